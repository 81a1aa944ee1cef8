import mime from "mime";

export const UNKNOWN_MIME_TYPE = "application/octet-stream";

const MIME_TYPE_PATTERN = /^[\w.+-]{1,64}\/[\w.+-]{1,128}$/;

/** The extension wins, because the system opens a saved file by it. `claimedType` covers the rest. */
export function resolveMimeType(name: string, claimedType?: string | null): string {
  const extensionType = name.includes(".") ? mime.getType(name) : null;
  if (extensionType && extensionType !== UNKNOWN_MIME_TYPE) return extensionType;
  return claimedType && MIME_TYPE_PATTERN.test(claimedType) ? claimedType.toLowerCase() : UNKNOWN_MIME_TYPE;
}

/** True for a photo or a video. */
export function isMediaType(mimeType: string): boolean {
  return /^(image|video)\//.test(mimeType) && mimeType !== "image/svg+xml";
}
