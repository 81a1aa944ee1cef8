import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconDisc } from "./IconDisc";
import { Text } from "./Text";
import { SPACING, type Tone } from "./theme";

export interface EmptyStateProps {
  icon?: Icon;
  tone?: Tone;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = "accent",
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.emptyState}>
      {illustration}
      {icon && <IconDisc icon={icon} tone={tone} diameter={72} />}
      <View style={styles.text}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color="muted" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { gap: SPACING.xs, maxWidth: 320 },
});
