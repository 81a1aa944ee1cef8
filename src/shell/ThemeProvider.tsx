import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { Appearance as SystemAppearance, useColorScheme } from "react-native";

import { createStore, type ReadableStore } from "../common/store";
import type { Appearance } from "../settings/settingsService";
import { THEMES } from "../ui/theme";
import { useStore } from "../ui/useStore";
import { ThemeContext } from "../ui/useTheme";

const SYSTEM_APPEARANCE = createStore<Appearance>("system");

export interface ThemeProviderProps {
  /** Absent while the settings are unreadable. */
  appearance?: ReadableStore<Appearance>;
  children: ReactNode;
}

export function ThemeProvider({ appearance = SYSTEM_APPEARANCE, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const selectedAppearance = useStore(appearance);
  const theme = THEMES[selectedAppearance === "system" ? systemScheme : selectedAppearance];

  // Pickers, the share sheet and text menus follow the override too.
  useEffect(() => {
    SystemAppearance.setColorScheme(selectedAppearance === "system" ? "auto" : selectedAppearance);
  }, [selectedAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
