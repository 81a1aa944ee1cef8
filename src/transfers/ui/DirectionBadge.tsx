import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADII, SPACING } from "../../ui/theme";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { Direction } from "../transferTypes";

/** Puts an arrow on the corner of a thumbnail. */
export function DirectionBadge({
  direction,
  children,
}: {
  direction: Direction;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOutgoing = direction === "out";
  const { solid, onSolid } = useTheme().tones[isOutgoing ? "accent" : "neutral"];
  const ArrowIcon = isOutgoing ? ArrowUpIcon : ArrowDownIcon;
  return (
    <View>
      {children}
      <View
        role="img"
        aria-label={t(`files.queue.directions.${direction}`)}
        style={[styles.badge, { backgroundColor: solid }]}
      >
        <ArrowIcon size={11} weight="bold" color={onSolid} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
