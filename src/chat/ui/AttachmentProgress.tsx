import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatBytes } from "../../i18n/format";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { createThemedStyles } from "../../ui/useTheme";
import type { Message } from "../chatTypes";

/** Lies over the bottom of a media bubble while its attachment is in transit. */
export function AttachmentProgress({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useStore(useServices().chat.getAttachmentProgress(message));
  if (!progress) return null;
  const { transferredBytes, totalBytes } = progress;
  return (
    <View style={styles.panel}>
      <Text variant="chip" isTabular maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {t("chat.media.progress", {
          transferred: formatBytes(transferredBytes),
          total: formatBytes(totalBytes),
        })}
      </Text>
      <ProgressBar fraction={transferredBytes / totalBytes} label={t(`chat.status.${message.status}`)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
}));
