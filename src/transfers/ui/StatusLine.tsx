import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatBytes } from "../../i18n/format";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { usePeer } from "../../ui/usePeer";
import { useTheme } from "../../ui/useTheme";
import type { Batch, Transfer } from "../transferTypes";
import { formatPercent, formatTransferredBytes, joinFacts } from "./transferText";

const RESULT_APPEARANCES = {
  done: { icon: SealCheckIcon, tone: "success" },
  failed: { icon: WarningCircleIcon, tone: "danger" },
} as const;

function useStateText(item: Transfer | Batch): string {
  const { t } = useTranslation();
  const name = usePeer(item.peerId)?.displayName ?? "";
  const { state, stopReason } = item;
  if (state === "failed" || state === "cancelled") {
    return t(`files.stopReasons.${stopReason ?? "cancelledLocally"}`, { name });
  }
  return state === "transferring" ? formatPercent(item) : t(`files.status.${state}`);
}

/** The state and size of a file or a batch. `detail` follows the size. */
export function StatusLine({ item, detail }: { item: Transfer | Batch; detail?: string | false }): ReactNode {
  const { tones } = useTheme();
  const stateText = useStateText(item);
  const { state } = item;
  const isPartial = state === "transferring" || (state === "failed" && item.transferredBytes > 0);
  const size = isPartial ? formatTransferredBytes(item) : formatBytes(item.totalBytes);
  if (state !== "done" && state !== "failed") {
    return (
      <Text variant="secondary" color="muted" isTabular>
        {state === "transferring" ? joinFacts(stateText, size) : joinFacts(size, detail, stateText)}
      </Text>
    );
  }

  const { icon: ResultIcon, tone } = RESULT_APPEARANCES[state];
  return (
    <View style={styles.line}>
      <View style={styles.result}>
        <ResultIcon size={16} weight="fill" color={tones[tone].text} />
        <Text variant="secondaryStrong" color={tone} style={styles.resultText}>
          {stateText}
        </Text>
      </View>
      <Text variant="secondary" color="muted" isTabular>
        {joinFacts(size, detail)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  result: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.xs },
  resultText: { flexShrink: 1 },
});
