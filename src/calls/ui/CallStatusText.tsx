import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "../../i18n/format";
import { Text, type TextProps } from "../../ui/Text";
import { useNow } from "../../ui/useNow";
import { getStatusKey } from "../callLabels";
import type { Call } from "../callTypes";

// Shorter than a second, so that the display never skips one.
const TIMER_REFRESH_MS = 250;

function CallTimer({ connectedAt, ...textProps }: TextProps & { connectedAt: number }): ReactNode {
  const now = useNow(TIMER_REFRESH_MS);
  return (
    <Text {...textProps} role="timer" color="success" isTabular>
      {formatDuration((now - connectedAt) / 1000)}
    </Text>
  );
}

/** The timer while audio flows, and otherwise the call's state in words. */
export function CallStatusText({ call, ...textProps }: TextProps & { call: Call }): ReactNode {
  const { t } = useTranslation();
  const statusKey = getStatusKey(call);
  if (statusKey === "status.onCall" && call.connectedAt !== null) {
    return <CallTimer {...textProps} connectedAt={call.connectedAt} />;
  }
  return (
    <Text {...textProps} aria-live="polite" color={call.isHeld || call.isInterrupted ? "warning" : "neutral"}>
      {t(`calls.${statusKey}`)}
    </Text>
  );
}
