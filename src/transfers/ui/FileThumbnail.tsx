import { Image } from "expo-image";
import type { Icon } from "phosphor-react-native";
import { FileIcon } from "phosphor-react-native/src/icons/File";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { FilesIcon } from "phosphor-react-native/src/icons/Files";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { FileZipIcon } from "phosphor-react-native/src/icons/FileZip";
import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import { FolderIcon } from "phosphor-react-native/src/icons/Folder";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { MusicNotesIcon } from "phosphor-react-native/src/icons/MusicNotes";
import { TableIcon } from "phosphor-react-native/src/icons/Table";
import mime from "mime";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { FileUri } from "../../platform/fileSystem";
import { RADII, type Tone } from "../../ui/theme";
import { useTheme } from "../../ui/useTheme";
import { isMediaType } from "../mimeTypes";
import type { SelectionSummary } from "../transferTypes";
import { useVideoThumbnail } from "./useVideoThumbnail";

export const THUMBNAIL_SIZE = 48;

interface TypeAppearance {
  icon: Icon;
  tone: Tone;
}

const DEFAULT_APPEARANCE: TypeAppearance = { icon: FileIcon, tone: "neutral" };
const TYPE_APPEARANCES: readonly (TypeAppearance & { pattern: RegExp })[] = [
  { pattern: /^image\//, icon: ImageIcon, tone: "accent" },
  { pattern: /^video\//, icon: FilmStripIcon, tone: "accent" },
  { pattern: /^audio\//, icon: MusicNotesIcon, tone: "accent" },
  { pattern: /pdf$/, icon: FilePdfIcon, tone: "danger" },
  { pattern: /zip|compressed|x-tar|rar$/, icon: FileZipIcon, tone: "warning" },
  { pattern: /spreadsheet|excel|csv$/, icon: TableIcon, tone: "success" },
  { pattern: /^text\/|word|json$/, icon: FileTextIcon, tone: "neutral" },
];

interface TileProps extends TypeAppearance {
  size?: number;
  isIconHidden?: boolean;
  children?: ReactNode;
}

function Tile({ icon: TypeIcon, tone, size = THUMBNAIL_SIZE, isIconHidden, children }: TileProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  const borderRadius = size < 40 ? RADII.small : RADII.field;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}
    >
      {!isIconHidden && (
        <TypeIcon size={Math.max(18, size / 2)} weight="duotone" color={text} duotoneColor={text} />
      )}
      {children}
    </View>
  );
}

export interface FileThumbnailProps {
  file: { name: string; mimeType?: string | null; uri?: FileUri | null };
  size?: number;
}

/** The type's icon, which the picture replaces once a photo or video has been decoded. */
export function FileThumbnail({ file: { name, mimeType, uri = null }, size }: FileThumbnailProps): ReactNode {
  const type = mimeType ?? mime.getType(name) ?? "";
  const { icon, tone } = TYPE_APPEARANCES.find(({ pattern }) => pattern.test(type)) ?? DEFAULT_APPEARANCE;
  const videoThumbnail = useVideoThumbnail(type.startsWith("video/") ? uri : null);
  const source = type.startsWith("image/") && isMediaType(type) ? uri : videoThumbnail;
  const [loadedUri, setLoadedUri] = useState<FileUri | null>(null);
  return (
    <Tile icon={icon} tone={tone} size={size} isIconHidden={source !== null && loadedUri === uri}>
      {source !== null && (
        // No cache: it would outlive a deleted file, and a later file can get the same URI.
        <Image
          source={source}
          recyclingKey={uri}
          cachePolicy="none"
          autoplay={false}
          // Otherwise iOS decodes each photo at its full resolution.
          enforceEarlyResizing
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tile>
  );
}

export function SelectionThumbnail({ selection }: { selection: SelectionSummary }): ReactNode {
  const { directoryName, fileCount, firstNames, isAllMedia } = selection;
  if (directoryName !== null) return <Tile icon={FolderIcon} tone="warning" />;
  if (fileCount === 1) return <FileThumbnail file={{ name: firstNames[0] ?? "" }} />;
  return <Tile icon={isAllMedia ? ImagesIcon : FilesIcon} tone="accent" />;
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
