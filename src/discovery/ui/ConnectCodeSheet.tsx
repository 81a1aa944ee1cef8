import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatEndpoint } from "../../sessions/formatEndpoint";
import { SheetHeading } from "../../sessions/ui/SheetHeading";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { FingerprintBlock } from "../../ui/FingerprintBlock";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { formatConnectLink } from "../connectLink";
import { QrCode } from "./QrCode";
import { useOnRequestArrival } from "./useOnRequestArrival";

/** "Show my code". It closes when a request arrives, because the code has then done its job. */
export function ConnectCodeSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { identity, discovery } = useServices();
  const { fingerprint } = identity;
  const displayName = useStore(identity.displayName);
  const endpoint = useStore(discovery.ownEndpoint);
  useOnRequestArrival(isOpen, onClose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("discovery.code.title")}>
      {endpoint ? (
        <>
          <SheetHeading
            illustration={
              <QrCode
                text={formatConnectLink({ endpoint, fingerprint })}
                label={t("discovery.code.imageLabel")}
              />
            }
            title={displayName}
            message={t("discovery.code.message")}
          >
            <Text variant="mono" selectable isCentered>
              {formatEndpoint(endpoint)}
            </Text>
          </SheetHeading>
          <FingerprintBlock label={t("sessions.waiting.ownFingerprint")} fingerprint={fingerprint} />
        </>
      ) : (
        <EmptyState
          icon={WifiSlashIcon}
          tone="warning"
          title={t("discovery.code.unavailableTitle")}
          message={t("sessions.noNetwork.message")}
        />
      )}
      <Button label={t("common.done")} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
