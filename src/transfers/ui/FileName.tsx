import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "../../ui/Text";
import { useIsTextLarge } from "../../ui/useIsTextLarge";
import { splitExtension } from "./transferText";

/** One line. A long name is shortened before its extension. With large text it wraps instead. */
export function FileName({
  name,
  variant = "row",
}: {
  name: string;
  variant?: TextProps["variant"];
}): ReactNode {
  const { stem, extension } = splitExtension(name);
  if (useIsTextLarge()) {
    return (
      <Text variant={variant} numberOfLines={3} style={styles.stem}>
        {name}
      </Text>
    );
  }
  return (
    <View accessible aria-label={name} style={styles.name}>
      <Text variant={variant} numberOfLines={1} style={styles.stem}>
        {stem}
      </Text>
      <Text variant={variant} style={styles.extension}>
        {extension}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: "row", flexShrink: 1 },
  stem: { flexShrink: 1 },
  extension: { flexShrink: 0 },
});
