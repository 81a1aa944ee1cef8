import { PortalProvider } from "@gorhom/portal";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { BackgroundHost } from "../background/ui/BackgroundHost";
import { CallOverlay } from "../calls/ui/CallOverlay";
import { ConnectionSheets } from "../sessions/ui/ConnectionSheets";
import { ToastHost } from "../ui/ToastHost";
import { useTheme } from "../ui/useTheme";

export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <PortalProvider>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
        <BackgroundHost />
        <CallOverlay />
        <ConnectionSheets />
      </PortalProvider>
      <ToastHost />
    </>
  );
}
