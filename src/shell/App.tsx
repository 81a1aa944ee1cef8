import { AtkinsonHyperlegibleMono_500Medium } from "@expo-google-fonts/atkinson-hyperlegible-mono/500Medium";
import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold";
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { i18n } from "../i18n/i18n";
import { FONTS } from "../ui/theme";
import { ServicesContext } from "../ui/useServices";
import { useStore } from "../ui/useStore";
import { AppContent } from "./AppContent";
import type { Startup } from "./startup";
import { StartupErrorScreen } from "./StartupErrorScreen";
import { ThemeProvider } from "./ThemeProvider";

const FONT_FILES = {
  [FONTS.regular]: AtkinsonHyperlegibleNext_400Regular,
  [FONTS.semiBold]: AtkinsonHyperlegibleNext_600SemiBold,
  [FONTS.bold]: AtkinsonHyperlegibleNext_700Bold,
  [FONTS.mono]: AtkinsonHyperlegibleMono_500Medium,
};

export function App({ startup, overlay }: { startup: Startup; overlay?: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const state = useStore(startup.state);
  const isLoading = state.status === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  const services = state.status === "ready" ? state.services : null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <ThemeProvider appearance={services?.settings.appearance}>
                {state.status === "failed" ? (
                  <StartupErrorScreen startup={startup} failure={state.failure} />
                ) : (
                  <AppContent />
                )}
                {services && overlay}
              </ThemeProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
