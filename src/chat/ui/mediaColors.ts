/** For whatever lies over a photo or a video, in both colour schemes. */
export const MEDIA_COLORS = { backdrop: "#000000", scrim: "#000000a6", content: "#ffffff" } as const;
