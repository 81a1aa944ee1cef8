import { PhoneCallIcon } from "phosphor-react-native/src/icons/PhoneCall";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";

/** Offers Android's calling account until it is enabled, also to someone who only receives calls. */
export function CallingAccountBanner(): ReactNode {
  const { t } = useTranslation();
  const { calls } = useServices();
  const runAction = useAction();
  if (useStore(calls.systemAvailability) !== "needsAccount") return null;
  return (
    <Banner
      tone="accent"
      icon={PhoneCallIcon}
      title={t("calls.account.title")}
      message={t("calls.account.hint")}
      actions={
        <Button
          label={t("calls.account.setUp")}
          variant="ghost"
          size="small"
          onPress={() => void runAction(calls.requestCallingAccount)}
        />
      }
    />
  );
}
