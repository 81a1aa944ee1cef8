const SHARE_LINK = /^lanyard:\/\/expo-sharing\/?$/;

/** True for the link with which the share extension, or Android's share intent, opens the app. */
export function isShareLink(url: string): boolean {
  return SHARE_LINK.test(url);
}

/** A share link is not a route: the share service takes its content, and `ShareHost` opens the screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isShareLink(path)) return path;
  return initial ? "/" : null;
}
