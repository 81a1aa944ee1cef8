import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "./theme";

/** Full-width buttons, with the main action first. */
export function ButtonStack({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { alignSelf: "stretch", gap: SPACING.sm } });
