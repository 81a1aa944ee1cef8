import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { FileUri } from "../../platform/fileSystem";

interface PlaintextImageProps extends Pick<
  ImageProps,
  "contentFit" | "onError" | "allowDownscaling" | "alt"
> {
  uri: FileUri;
}

/** Fills its parent. The default cache policy would leave a decrypted copy in expo-image's disk cache. */
export function PlaintextImage({ uri, ...props }: PlaintextImageProps): ReactNode {
  return <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} {...props} />;
}
