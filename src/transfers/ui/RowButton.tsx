import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../ui/IconButton";
import { useAction } from "../../ui/useAction";

const ICONS = {
  cancel: XIcon,
  retry: ArrowClockwiseIcon,
  share: ExportIcon,
  more: DotsThreeIcon,
};

export interface RowButtonProps {
  action: keyof typeof ICONS;
  /** The file or batch, for the accessibility label. */
  name: string;
  /** A failure is reported in a toast. */
  onPress(): unknown;
}

export function RowButton({ action, name, onPress }: RowButtonProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useAction();
  return (
    <IconButton
      icon={ICONS[action]}
      label={t(`files.queue.${action}`, { name })}
      variant="ghost"
      onPress={() => void runAction(onPress)}
    />
  );
}
