import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../ui/toastStore";
import { useServices } from "../../ui/useServices";
import { ReconnectBanner } from "./ReconnectBanner";
import { useNotificationTaps } from "./useNotificationTaps";

/** Mounted once, after the navigator. */
export function BackgroundHost(): ReactNode {
  const { t } = useTranslation();
  const { invitations, platform } = useServices();
  useNotificationTaps();

  useEffect(() => {
    const notice =
      platform.backgroundExecution.kind === "backgroundTask" ? "brieflyEnabledNotice" : "enabledNotice";
    return invitations.onAutomaticallyEnabled(() =>
      showToast({ message: t(`background.settings.${notice}`) }),
    );
  }, [invitations, platform, t]);

  return <ReconnectBanner />;
}
