import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { BackgroundHost } from "../background/ui/BackgroundHost";
import { CallOverlay } from "../calls/ui/CallOverlay";
import { ConnectionSheets } from "../sessions/ui/ConnectionSheets";
import { ShareHost } from "../sharing/ui/ShareHost";
import { PickWhileWaitingAction } from "../transfers/ui/PickWhileWaitingAction";
import { SaveProgressSheet } from "../transfers/ui/SaveProgressSheet";
import { TransferOfferHost } from "../transfers/ui/TransferOfferHost";
import { ModalHost } from "../ui/ModalHost";
import { ToastHost } from "../ui/ToastHost";
import { useTheme } from "../ui/useTheme";

export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <ToastHost>
      <ModalHost>
        <Stack
          screenOptions={{
            headerShown: false,
            animation,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
        <BackgroundHost />
        <CallOverlay />
        <ShareHost />
        <SaveProgressSheet />
        <TransferOfferHost />
        <ConnectionSheets renderWaitingAction={(attempt) => <PickWhileWaitingAction attempt={attempt} />} />
      </ModalHost>
    </ToastHost>
  );
}
