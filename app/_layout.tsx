export { RootLayout as default } from "../src/shell/RootLayout";

// A screen that a link opens gets the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };
