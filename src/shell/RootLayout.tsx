import { PortalProvider } from "@gorhom/portal";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { BackgroundHost } from "../background/ui/BackgroundHost";
import { CallOverlay } from "../calls/ui/CallOverlay";
import { ConnectionSheets } from "../sessions/ui/ConnectionSheets";
import { ShareHost } from "../sharing/ui/ShareHost";
import { PickWhileWaitingAction } from "../transfers/ui/PickWhileWaitingAction";
import { SaveProgressSheet } from "../transfers/ui/SaveProgressSheet";
import { TransferOfferHost } from "../transfers/ui/TransferOfferHost";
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
        <ShareHost />
        <SaveProgressSheet />
        <TransferOfferHost />
        <ConnectionSheets renderWaitingAction={(attempt) => <PickWhileWaitingAction attempt={attempt} />} />
      </PortalProvider>
      <ToastHost />
    </>
  );
}
