import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useCallback, useEffect, useId, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";
import { DURATIONS_MS, MAX_CONTENT_WIDTH, RADII, SPACING } from "./theme";
import { useModal } from "./useModal";
import { createThemedStyles } from "./useTheme";

const ANIMATION = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  isOpen: boolean;
  /** Called for a drag, the backdrop and Android's Back button. It must set `isOpen` to false. */
  onClose(): void;
  title?: string;
  /** False where only an answer may close the sheet. Back still calls `onClose`. */
  isDismissible?: boolean;
  /** Mounted at each opening. Keep a form's state in a child component, so that typing stays synchronous. */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  // The portal host renders its nodes as an array, so without a key a panel inherits another's state.
  // The key also changes at each opening, because the library reports a close if it reopens while closing.
  const sheetId = useId();
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (opening.isOpen !== isOpen) setOpening({ isOpen, count: opening.count + Number(isOpen) });

  // The library ignores a close during its opening animation, so a timer ends the sheet in every case.
  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), DURATIONS_MS.sheet);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? (
    <Portal>
      <SheetPanel key={`${sheetId}/${opening.count}`} {...props} />
    </Portal>
  ) : null;
}

function SheetPanel({ isOpen, onClose, title, isDismissible = true, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  // The content of the last open render stays on screen while the sheet slides away.
  const [content, setContent] = useState({ title, children });
  if (isOpen && (content.title !== title || content.children !== children)) setContent({ title, children });

  const isTopmost = useModal(isOpen, onClose);
  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.close();
  }, [isOpen]);

  // A new backdrop component would be remounted, so it reads the callback through a ref.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        // "close" is ignored while the sheet moves, so a press stays at index 0 and `isOpen` closes it.
        pressBehavior={isDismissible ? 0 : "none"}
        onPress={() => latestOnClose.current()}
        accessible={isDismissible}
        accessibilityRole={isDismissible ? "button" : "none"}
        accessibilityLabel={isDismissible ? t("common.dismiss") : ""}
        accessibilityHint=""
      />
    ),
    [isDismissible, t],
  );

  return (
    <View
      role="dialog"
      aria-modal={isOpen && isTopmost}
      aria-label={content.title}
      aria-hidden={!isOpen || !isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        topInset={insets.top + SPACING.lg}
        enablePanDownToClose={isDismissible}
        keyboardBlurBehavior="restore"
        onClose={isOpen ? onClose : undefined}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }]}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          {content.title !== undefined && (
            <Text variant="sheetTitle" role="heading">
              {content.title}
            </Text>
          )}
          {content.children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  inert: { pointerEvents: "box-only" },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: scheme === "dark" ? colors.pressed : colors.border,
  },
  content: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
}));
