import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../ui/Button";
import { ProgressBar } from "../../ui/ProgressBar";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { useStore } from "../../ui/useStore";
import { runningSave } from "./runningSave";

/** Covers the screen during a long save, so that its files cannot be deleted or saved twice meanwhile. */
export function SaveProgressSheet(): ReactNode {
  const { t } = useTranslation();
  const save = useStore(runningSave);
  const title = t("files.actions.saving", { count: save?.fileCount ?? 0 });
  return (
    <Sheet isOpen={save !== null} title={title} isDismissible={false} onClose={() => save?.cancel()}>
      {save && (
        <>
          <ProgressBar fraction={save.fraction} label={title} />
          {save.fileCount > 1 && (
            <Text variant="secondary" color="muted" isTabular>
              {t("files.actions.savedOfTotal", { savedCount: save.savedCount, total: save.fileCount })}
            </Text>
          )}
          <Button label={t("common.cancel")} variant="neutral" onPress={save.cancel} />
        </>
      )}
    </Sheet>
  );
}
