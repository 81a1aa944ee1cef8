import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "../../i18n/format";
import { Text } from "../../ui/Text";
import { useNow } from "../../ui/useNow";

export function Countdown({ expiresAt }: { expiresAt: number }): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = Math.round((expiresAt - useNow(1000)) / 1000);
  return (
    <Text variant="label" color="muted" isTabular isCentered>
      {t("sessions.expiresIn", { time: formatDuration(remainingSeconds) })}
    </Text>
  );
}
