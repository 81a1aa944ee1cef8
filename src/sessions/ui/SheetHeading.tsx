import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";

export interface SheetHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The centred top of a connection sheet. A screen reader announces each change of its text. */
export function SheetHeading({ illustration, title, message, children }: SheetHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {illustration}
      <View aria-live="polite" style={styles.text}>
        <Text variant="pageTitle" role="heading" isCentered>
          {title}
        </Text>
        <Text variant="secondary" color="muted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: SPACING.md },
  text: { alignSelf: "stretch", gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
