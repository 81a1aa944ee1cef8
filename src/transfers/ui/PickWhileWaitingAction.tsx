import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OutgoingAttempt } from "../../sessions/sessionTypes";
import { useAttemptSubject } from "../../sessions/ui/useAttemptSubject";
import { openSession } from "../../ui/navigation";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { PickerTiles } from "./PickerTiles";
import { useFilePicker, type PickerKind } from "./useFilePicker";
import { WaitingSelectionRow } from "./WaitingSelectionRow";

/** Lets the user pick files while `attempt` waits for approval. They are offered when its session opens. */
export function PickWhileWaitingAction({ attempt }: { attempt: OutgoingAttempt }): ReactNode {
  const { t } = useTranslation();
  const { transfers, sessions } = useServices();
  const { activeKind, pickFiles } = useFilePicker();
  const subject = useAttemptSubject(attempt);
  const isSharing = usePathname() === "/share";
  const selections = useStore(transfers.waitingSelections).filter(
    ({ fingerprint }) => fingerprint === null || fingerprint === subject.fingerprint,
  );
  if (isSharing) return null;

  function handlePick(kind: PickerKind): void {
    // Joins the attempt now: once the picker has closed, the same call could dial a device that has declined.
    const connection = sessions.connect(attempt.target);
    void pickFiles(kind, (files) => {
      transfers.sendWhenConnected({ connection }, files);
      void connection.then(
        (result) => result.status === "connected" && openSession(result.session.peerId, "files"),
      );
    });
  }

  return (
    <View style={styles.action}>
      {selections.length === 0 ? (
        <Text variant="label" color="muted" isCentered>
          {t("files.pick.whileWaiting")}
        </Text>
      ) : (
        <View style={styles.selections}>
          {selections.map((selection) => (
            <WaitingSelectionRow key={selection.id} selection={selection} />
          ))}
        </View>
      )}
      <PickerTiles activeKind={activeKind} isCompact onPick={handlePick} />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: "stretch", gap: SPACING.sm, paddingBottom: SPACING.sm },
  selections: { marginHorizontal: -SPACING.lg },
});
