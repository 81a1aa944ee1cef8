import { router } from "expo-router";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../ui/Button";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { usePeer } from "../../ui/usePeer";
import type { Batch, Progress, Transfer } from "../transferTypes";
import { formatRate, getFraction } from "./transferText";

interface ProgressFooterProps {
  name: string;
  progress: Progress;
  detail?: string;
}

export function ProgressFooter({ name, progress, detail }: ProgressFooterProps): ReactNode {
  return (
    <>
      <ProgressBar fraction={getFraction(progress)} label={name} />
      <View style={styles.rateLine}>
        <Text variant="caption" color="muted" isTabular>
          {formatRate(progress)}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted" isTabular>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

interface FailureFooterProps {
  name: string;
  item: Transfer | Batch;
  onRetry(): void;
  onPickAgain?(): void;
}

/** Says what to do after a failure, and offers the buttons for it. */
export function FailureFooter({ name, item, onRetry, onPickAgain }: FailureFooterProps): ReactNode {
  const { t } = useTranslation();
  const { peerId, direction, stopReason, canRetry } = item;
  const peerName = usePeer(peerId)?.displayName ?? "";
  if (
    !stopReason ||
    stopReason === "declined" ||
    stopReason === "cancelledLocally" ||
    stopReason === "cancelledByPeer"
  )
    return null;
  return (
    <View>
      <Text variant="secondary" color="muted">
        {t(`files.nextSteps.${direction}.${stopReason}`, { name: peerName })}
      </Text>
      <View style={styles.buttons}>
        {direction === "in" && stopReason === "notEnoughStorage" && (
          <Button
            label={t("files.queue.freeUpSpace")}
            variant="neutral"
            size="small"
            onPress={openLargestFiles}
          />
        )}
        {direction === "out" && stopReason === "sourceMissing" && onPickAgain && (
          <Button label={t("files.queue.pickAgain")} variant="neutral" size="small" onPress={onPickAgain} />
        )}
        {canRetry && (
          <Button
            label={t("common.retry")}
            accessibilityLabel={t("files.queue.retry", { name })}
            icon={ArrowClockwiseIcon}
            variant="neutral"
            size="small"
            onPress={onRetry}
          />
        )}
      </View>
    </View>
  );
}

export function openLargestFiles(): void {
  router.navigate({ pathname: "/received", params: { sort: "largest" } });
}

const styles = StyleSheet.create({
  rateLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    minHeight: 16,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, rowGap: SPACING.xs },
});
