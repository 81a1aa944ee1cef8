import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { FullPage } from "../ui/FullPage";
import { PetGroupIllustration } from "../ui/petArt/PetGroupIllustration";
import { TextField } from "../ui/TextField";
import { SPACING } from "../ui/theme";
import { useDisplayNameForm } from "../ui/useDisplayNameForm";
import { useServices } from "../ui/useServices";

export function NamePage({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const { identity } = useServices();
  const form = useDisplayNameForm(onSaved);
  return (
    <FullPage
      illustration={<PetGroupIllustration />}
      title={t("onboarding.name.title")}
      message={t("onboarding.name.message")}
      buttons={<Button label={t("onboarding.continue")} onPress={form.submit} />}
    >
      <View style={styles.row}>
        <Avatar fingerprint={identity.fingerprint} size={56} />
        <View style={styles.field}>
          <TextField {...form.fieldProps} />
        </View>
      </View>
    </FullPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  field: { flex: 1 },
});
