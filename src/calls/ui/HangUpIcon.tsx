import type { IconProps } from "phosphor-react-native";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The handset turned face down, as on both systems' call screens. */
export function HangUpIcon(props: IconProps): ReactNode {
  return (
    <View style={styles.faceDown}>
      <PhoneIcon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ faceDown: { transform: [{ rotate: "135deg" }] } });
