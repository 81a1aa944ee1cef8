import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";
import { goBack } from "./navigation";
import { Text } from "./Text";
import { SPACING } from "./theme";

export interface PageHeaderProps {
  title?: string;
  onBack?(): void;
  /** Follows the title, or takes its place. */
  children?: ReactNode;
}

export function PageHeader({ title, onBack = goBack, children }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon={CaretLeftIcon} label={t("common.back")} onPress={onBack} />
      {title !== undefined && (
        <Text
          variant="pageTitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
});
