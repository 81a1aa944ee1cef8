import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionHelp } from "../../sessions/ui/ConnectionHelp";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";

export interface DiscoveryHelpSheetProps {
  isOpen: boolean;
  onClose(): void;
  onShowCode?(): void;
  onConnectByIp(): void;
}

export function DiscoveryHelpSheet({
  isOpen,
  onClose,
  onShowCode,
  onConnectByIp,
}: DiscoveryHelpSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("discovery.help.title")}>
      <ConnectionHelp />
      <Text variant="secondary" color="muted" isCentered>
        {t("discovery.help.direct")}
      </Text>
      <ButtonStack>
        {onShowCode && <Button label={t("discovery.showMyCode")} icon={QrCodeIcon} onPress={onShowCode} />}
        <Button
          label={t("discovery.connectByIp")}
          icon={PlusIcon}
          variant={onShowCode ? "neutral" : "primary"}
          onPress={onConnectByIp}
        />
      </ButtonStack>
    </Sheet>
  );
}
