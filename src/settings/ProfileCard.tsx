import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PetSheet } from "../pets/ui/PetSheet";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { ButtonStack } from "../ui/ButtonStack";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { SPACING } from "../ui/theme";
import { useDisplayNameForm } from "../ui/useDisplayNameForm";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { identity } = useServices();
  const displayName = useStore(identity.displayName);
  const [openSheet, setOpenSheet] = useState<"name" | "pet" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View style={styles.profile}>
      <Avatar fingerprint={identity.fingerprint} size={72} />
      <View style={styles.details}>
        <Text variant="pageTitle" numberOfLines={2}>
          {displayName}
        </Text>
        <View style={styles.buttons}>
          <Button
            label={t("settings.editName")}
            icon={PencilSimpleIcon}
            variant="neutral"
            size="small"
            onPress={() => setOpenSheet("name")}
          />
          <Button
            label={t("settings.myPet")}
            icon={PawPrintIcon}
            variant="neutral"
            size="small"
            onPress={() => setOpenSheet("pet")}
          />
        </View>
      </View>
      <Sheet
        isOpen={openSheet === "name"}
        title={t("settings.editName")}
        isDismissible={false}
        onClose={closeSheet}
      >
        <NameForm onDone={closeSheet} />
      </Sheet>
      <PetSheet peerId={null} isOpen={openSheet === "pet"} onClose={closeSheet} />
    </View>
  );
}

function NameForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useDisplayNameForm(onDone);
  return (
    <>
      <TextField {...form.fieldProps} selectTextOnFocus />
      <ButtonStack>
        <Button label={t("common.save")} onPress={form.submit} />
        <Button label={t("common.cancel")} variant="neutral" onPress={onDone} />
      </ButtonStack>
    </>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  details: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
