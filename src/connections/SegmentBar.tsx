import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";

import type { SessionSegment } from "../ui/navigation";
import { FONT_STYLES, MIN_TOUCH_TARGET, RADII } from "../ui/theme";
import { useServices } from "../ui/useServices";
import { useStoreSelector } from "../ui/useStore";
import { createThemedStyles, useTheme } from "../ui/useTheme";

export const SESSION_SEGMENTS: readonly SessionSegment[] = ["chat", "files", "call"];

const MAX_FONT_SCALE = 1.3;

export interface SegmentBarProps {
  peerId: string;
  selectedSegment: SessionSegment;
  onSelect(segment: SessionSegment): void;
}

export function SegmentBar({ peerId, selectedSegment, onSelect }: SegmentBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme, colors, tones } = useTheme();
  const unreadCount = useStoreSelector(useServices().chat.unreadCounts, (counts) => counts.get(peerId) ?? 0);
  const { fontScale } = useWindowDimensions();
  // The library has no `maxFontSizeMultiplier`, and its iOS control does not scale.
  const sizeFactor = Platform.OS === "ios" ? 1 : Math.min(1, MAX_FONT_SCALE / fontScale);
  const font = { ...FONT_STYLES.semiBold, fontSize: 15 * sizeFactor };

  function getLabel(name: SessionSegment): string {
    const segment = t(`connections.session.segments.${name}`);
    const hasCount = name === "chat" && unreadCount > 0;
    return hasCount ? t("connections.session.segmentWithCount", { segment, unreadCount }) : segment;
  }

  const labels = SESSION_SEGMENTS.map(getLabel);
  // On Android the library uses each test id as the segment's accessibility label. Its types omit both props.
  const accessibilityProps = { testIDS: labels, accessibilityHintSeperator: "/" };
  return (
    <SegmentedControl
      {...accessibilityProps}
      values={labels}
      selectedIndex={SESSION_SEGMENTS.indexOf(selectedSegment)}
      onChange={({ nativeEvent }) =>
        onSelect(SESSION_SEGMENTS[nativeEvent.selectedSegmentIndex] ?? selectedSegment)
      }
      appearance={scheme}
      backgroundColor={scheme === "dark" ? colors.surface : tones.neutral.solid}
      tintColor={scheme === "dark" ? tones.neutral.solid : colors.surface}
      fontStyle={{ ...font, color: colors.muted }}
      activeFontStyle={{ ...font, color: colors.text }}
      style={styles.control}
      tabStyle={styles.tab}
      sliderStyle={styles.slider}
    />
  );
}

const useStyles = createThemedStyles(() => ({
  control: { height: MIN_TOUCH_TARGET, borderRadius: RADII.pill },
  tab: { height: MIN_TOUCH_TARGET },
  slider: { borderRadius: RADII.pill },
}));
