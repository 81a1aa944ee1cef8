import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { Text } from "../../src/ui/Text";
import { RADII, SPACING } from "../../src/ui/theme";
import { useAction } from "../../src/ui/useAction";
import { createThemedStyles, useTheme } from "../../src/ui/useTheme";
import { DEMO_EVENTS } from "./demo/demoEvents";

/** A tab on the screen's edge that triggers what another phone or the system would do. */
export function DeveloperPanel(): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const runAction = useAction();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.panel}>
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <WrenchIcon size={14} weight="fill" color={tones.warning.text} />
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.menu}>
          {Object.entries(DEMO_EVENTS).map(([label, triggerEvent]) => (
            <Pressable
              key={label}
              role="button"
              style={styles.item}
              onPress={() => {
                setIsOpen(false);
                void runAction(() => triggerEvent(preview));
              }}
            >
              <Text variant="secondary">{label}</Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  panel: {
    position: "absolute",
    right: 0,
    top: "35%",
    maxHeight: "60%",
    flexDirection: "row",
    pointerEvents: "box-none",
  },
  handle: {
    width: 18,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: RADII.small,
    borderBottomLeftRadius: RADII.small,
    backgroundColor: tones.warning.border,
  },
  menu: { borderWidth: 1, borderColor: tones.warning.border, backgroundColor: colors.surface },
  item: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
