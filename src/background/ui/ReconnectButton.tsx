import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../ui/Button";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useHasInterruptedTransfers } from "./useHasInterruptedTransfers";

export function ReconnectButton({ peerIds }: { peerIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { background } = useServices();
  const runAction = useAction();
  const hasTransfers = useHasInterruptedTransfers(peerIds);
  return (
    <Button
      label={t(hasTransfers ? "background.reconnect.resume" : "common.reconnect")}
      size="small"
      style={styles.button}
      onPress={() => void runAction(() => background.reconnectAndResume(peerIds))}
    />
  );
}

// With large text, the label wraps inside its banner.
const styles = StyleSheet.create({ button: { flexShrink: 1 } });
