import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";

function showNearby(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}

/** The next action of an empty state that only a connection can fill. */
export function FindDevicesButton(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t("common.findDevices")} variant="neutral" size="medium" onPress={showNearby} />;
}
