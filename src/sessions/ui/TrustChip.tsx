import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../ui/Chip";

const CHIP_STYLES = {
  new: { tone: "accent", icon: SparkleIcon },
  firstTime: { tone: "accent", icon: SparkleIcon },
  trusted: { tone: "success", icon: ShieldCheckIcon },
  changed: { tone: "danger", icon: ShieldWarningIcon },
} as const;

export function TrustChip({ status }: { status: keyof typeof CHIP_STYLES }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`sessions.trust.${status}`)} {...CHIP_STYLES[status]} />;
}
