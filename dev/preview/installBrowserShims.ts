import { Appearance, TextInput } from "react-native";

import { i18n } from "../../src/i18n/i18n";
import { installFontScale } from "./fontScale";

/** Supplies the phone behaviour that react-native-web lacks. */
export function installBrowserShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A multiline input grows with its text on a phone.
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: "textarea { field-sizing: content }" }),
  );
  // A browser scrolls a clipping view to reveal a focused element, which displaces a sheet. A phone does not.
  document.addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden")
        target.scrollTop = 0;
    },
    true,
  );

  installFontScale();
  // A phone reads a font's weight from its file, whereas a browser would embolden a bold file again.
  document.documentElement.style.fontSynthesis = "none";
  // The language selects the system font's Japanese, Korean or Chinese glyph forms.
  i18n.on("languageChanged", (language) => (document.documentElement.lang = language));

  // A browser has no system sheets to restyle.
  Object.assign(Appearance, { setColorScheme() {} });
}
