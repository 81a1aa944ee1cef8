import { FlashList } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { ArrowsDownUpIcon } from "phosphor-react-native/src/icons/ArrowsDownUp";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { HardDrivesIcon } from "phosphor-react-native/src/icons/HardDrives";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { TextAaIcon } from "phosphor-react-native/src/icons/TextAa";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { FindDevicesButton } from "../../ui/FindDevicesButton";
import { MenuSheet } from "../../ui/MenuSheet";
import { goBack } from "../../ui/navigation";
import { PageHeader } from "../../ui/PageHeader";
import { Screen } from "../../ui/Screen";
import { SectionLabel } from "../../ui/SectionLabel";
import { TextField } from "../../ui/TextField";
import { SPACING } from "../../ui/theme";
import { useBackButton } from "../../ui/useBackButton";
import { useNow } from "../../ui/useNow";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { useTheme } from "../../ui/useTheme";
import type { ReceivedFile, ReceivedFileSort } from "../transferTypes";
import { getReceivedFileDetails } from "./fileDetails";
import { FileDetailsSheet } from "./FileDetailsSheet";
import { ReceivedFileRow } from "./ReceivedFileRow";
import { SelectionBar } from "./SelectionBar";
import { StorageSummary } from "./StorageSummary";
import { useReceivedFiles } from "./useReceivedFiles";

const CLOCK_INTERVAL_MS = 60_000;
const SCROLL_ANCHORING = { disabled: true };
const SORTS = [
  { value: "newest", icon: ClockIcon },
  { value: "name", icon: TextAaIcon },
  { value: "largest", icon: HardDrivesIcon },
] as const;

export function ReceivedFilesScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow(CLOCK_INTERVAL_MS);
  const params = useLocalSearchParams<{ sort?: string }>();
  const sort = SORTS.find(({ value }) => value === params.sort)?.value ?? "newest";
  const [search, setSearch] = useState("");
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [detailsFile, setDetailsFile] = useState<ReceivedFile | null>(null);
  const hasFiles = useStoreSelector(useServices().transfers.storageUsage, ({ fileCount }) => fileCount > 0);
  const { files, hasFailed, reload } = useReceivedFiles({ search: search.trim(), sort });

  // A selected file that the search hides is not acted on.
  const selectedFiles = files?.filter(({ id }) => selectedIds?.has(id)) ?? [];
  const isAllSelected = selectedFiles.length === files?.length;
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(selectedIds !== null, endSelection);

  function toggleFile(fileId: string): void {
    const ids = new Set(selectedIds);
    if (!ids.delete(fileId)) ids.add(fileId);
    setSelectedIds(ids);
  }

  if (!hasFiles) {
    return (
      <Screen>
        <PageHeader title={t("files.received.title")} />
        <EmptyState
          icon={TrayArrowDownIcon}
          title={t("files.received.emptyTitle")}
          message={t("files.received.emptyMessage")}
        >
          <FindDevicesButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <PageHeader
        title={
          selectedIds
            ? t("files.received.selectedCount", { selectedCount: selectedFiles.length })
            : t("files.received.title")
        }
        onBack={selectedIds ? endSelection : goBack}
      >
        <Button
          label={t(selectedIds ? "common.done" : "files.received.select")}
          variant="neutral"
          size="small"
          onPress={() => setSelectedIds(selectedIds ? null : new Set())}
        />
      </PageHeader>
      <FlashList
        data={files}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: SPACING.lg + (selectedIds ? 0 : insets.bottom) }}
        renderItem={({ item: file }) => (
          <ReceivedFileRow
            file={file}
            now={now}
            isSelected={selectedIds?.has(file.id)}
            onToggle={() => toggleFile(file.id)}
            onShowDetails={() => setDetailsFile(file)}
          />
        )}
        ListHeaderComponent={
          <>
            <View style={styles.controls}>
              <StorageSummary />
              <TextField
                label={t("files.received.search")}
                placeholder={t("files.received.search")}
                isLabelHidden
                icon={MagnifyingGlassIcon}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                value={search}
                onChangeText={setSearch}
              />
            </View>
            {files && files.length > 0 && (
              <SectionLabel
                label={t("files.fileCount", { count: files.length })}
                trailing={
                  selectedIds ? (
                    <Button
                      label={t(isAllSelected ? "files.received.deselectAll" : "files.received.selectAll")}
                      variant="ghost"
                      size="small"
                      style={styles.edgeButton}
                      onPress={() => setSelectedIds(new Set(isAllSelected ? [] : files.map(({ id }) => id)))}
                    />
                  ) : (
                    <SortButton sort={sort} />
                  )
                }
              />
            )}
          </>
        }
        ListEmptyComponent={
          <NoResults
            isLoading={files === null || search === ""}
            hasFailed={hasFailed}
            onReload={reload}
            onClearSearch={() => setSearch("")}
          />
        }
      />
      {selectedIds && <SelectionBar files={selectedFiles} onDeleted={endSelection} />}
      <FileDetailsSheet
        file={detailsFile && getReceivedFileDetails(detailsFile)}
        onClose={() => setDetailsFile(null)}
      />
    </Screen>
  );
}

function SortButton({ sort }: { sort: ReceivedFileSort }): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const order = t(`files.received.sorts.${sort}`);
  const items = SORTS.map(({ value, icon }) => ({
    label: t(`files.received.sorts.${value}`),
    icon,
    isSelected: value === sort,
    onPress: () => router.setParams({ sort: value }),
  }));
  return (
    <>
      <Button
        label={order}
        accessibilityLabel={t("files.received.sortLabel", { order })}
        icon={ArrowsDownUpIcon}
        variant="ghost"
        size="small"
        style={styles.edgeButton}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={t("files.received.sortBy")}
        items={items}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

interface NoResultsProps {
  isLoading: boolean;
  hasFailed: boolean;
  onReload(): void;
  onClearSearch(): void;
}

function NoResults({ isLoading, hasFailed, onReload, onClearSearch }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (hasFailed) {
    return (
      <EmptyState icon={WarningCircleIcon} tone="danger" title={t("files.received.loadFailed")}>
        <Button label={t("common.retry")} size="medium" onPress={onReload} />
      </EmptyState>
    );
  }
  if (isLoading)
    return (
      <ActivityIndicator
        aria-label={t("files.received.loading")}
        color={colors.muted}
        style={styles.spinner}
      />
    );
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t("files.received.noMatchTitle")}
      message={t("files.received.noMatchMessage")}
    >
      <Button
        label={t("files.received.clearSearch")}
        variant="neutral"
        size="medium"
        onPress={onClearSearch}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  edgeButton: { marginRight: -SPACING.md },
  spinner: { padding: SPACING.xxl },
});
