import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/TabHeader";

export function ConnectionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.connections")} />
    </Screen>
  );
}
