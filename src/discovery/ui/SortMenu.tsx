import { ArrowsDownUpIcon } from "phosphor-react-native/src/icons/ArrowsDownUp";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { TextAaIcon } from "phosphor-react-native/src/icons/TextAa";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../ui/Button";
import { MenuSheet } from "../../ui/MenuSheet";
import { SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { sortOrderSchema } from "../nearbyDevices";

const ICONS = { name: TextAaIcon, mostRecent: ClockIcon, savedFirst: BookmarkSimpleIcon };

export function SortMenu(): ReactNode {
  const { t } = useTranslation();
  const { discovery } = useServices();
  const runAction = useAction();
  const sortOrder = useStore(discovery.sortOrder);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`discovery.sort.${sortOrder}`);
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={t("discovery.sort.label", { order: label })}
        icon={ArrowsDownUpIcon}
        variant="ghost"
        size="small"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <MenuSheet
        isOpen={isOpen}
        title={t("discovery.sort.title")}
        items={sortOrderSchema.options.map((order) => ({
          label: t(`discovery.sort.${order}`),
          icon: ICONS[order],
          isSelected: order === sortOrder,
          onPress: () => void runAction(() => discovery.sortOrder.set(order)),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

// The margin cancels the ghost button's padding, so that its label aligns with the chips below.
const styles = StyleSheet.create({ button: { marginRight: -SPACING.md } });
