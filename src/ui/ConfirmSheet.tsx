import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ButtonStack } from "./ButtonStack";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="muted">{message}</Text>
      <ButtonStack>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label={t("common.cancel")} variant="neutral" onPress={onClose} />
      </ButtonStack>
    </Sheet>
  );
}
