import type { Icon } from "phosphor-react-native";
import { PhoneIncomingIcon } from "phosphor-react-native/src/icons/PhoneIncoming";
import { PhoneOutgoingIcon } from "phosphor-react-native/src/icons/PhoneOutgoing";
import { PhoneXIcon } from "phosphor-react-native/src/icons/PhoneX";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDay, formatDuration, formatTime } from "../../i18n/format";
import { IconDisc } from "../../ui/IconDisc";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import type { Tone } from "../../ui/theme";
import { getRecentCallKind } from "../callLabels";
import { isMissedIncomingCall } from "../callStateMachine";
import type { CallRecord } from "../callTypes";

function getAppearance(call: CallRecord): { icon: Icon; tone: Tone } {
  if (isMissedIncomingCall(call)) return { icon: PhoneXIcon, tone: "danger" };
  return {
    icon: call.direction === "incoming" ? PhoneIncomingIcon : PhoneOutgoingIcon,
    tone: call.connectedAt === null ? "neutral" : "success",
  };
}

export function RecentCallRow({ call, now }: { call: CallRecord; now: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconDisc {...getAppearance(call)} />}
      title={t(`calls.recent.${getRecentCallKind(call)}`)}
      subtitle={t("calls.recent.when", {
        day: formatDay(call.startedAt, now),
        time: formatTime(call.startedAt),
      })}
      trailing={
        call.connectedAt !== null && (
          <Text variant="secondary" color="muted" isTabular>
            {formatDuration(call.durationSec)}
          </Text>
        )
      }
    />
  );
}
