import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButtonStack } from "./ButtonStack";
import { Screen } from "./Screen";
import { Text } from "./Text";
import { SPACING } from "./theme";

/** Keeps the field's help or error line above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

export interface FullPageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  buttons: ReactNode;
  children?: ReactNode;
}

/** A page outside the navigator: an illustration and a title, with the buttons at the bottom. */
export function FullPage({ illustration, title, message, buttons, children }: FullPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <View style={styles.content}>
          <View style={styles.illustration}>{illustration}</View>
          <View style={styles.heading}>
            <Text variant="headline" role="heading" isCentered maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <Text color="muted" isCentered>
              {message}
            </Text>
          </View>
          {children}
        </View>
        <ButtonStack>{buttons}</ButtonStack>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.xl },
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.xl },
  illustration: { alignItems: "center" },
  heading: { gap: SPACING.sm },
});
