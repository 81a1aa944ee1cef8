import createQrCode from "qrcode-generator";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RADII, THEMES } from "../../ui/theme";

const SIZE = 240;
/** The light margin that ISO/IEC 18004 requires. */
const QUIET_ZONE_MODULES = 4;

function traceModules(text: string): { path: string; moduleCount: number } {
  const code = createQrCode(0, "M");
  code.addData(text);
  code.make();
  const moduleCount = code.getModuleCount();
  let path = "";
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (code.isDark(row, column))
        path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
    }
  }
  return { path, moduleCount: moduleCount + 2 * QUIET_ZONE_MODULES };
}

/** Dark on light in both themes, because some cameras do not read an inverted code. `text` is ASCII. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { path, moduleCount } = useMemo(() => traceModules(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={THEMES.light.colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: THEMES.light.colors.border,
    backgroundColor: THEMES.light.colors.surface,
  },
});
