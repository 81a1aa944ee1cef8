export const settings = {
  editName: "Edit name",
  thisPhone: "This phone",
  fingerprint: "Fingerprint",
  address: { label: "Address", none: "No Wi-Fi" },
  myCode: "Show my code",
  myPet: "My pet",
  discovery: {
    label: "Discovery",
    on: "Nearby phones can see you, and you see them.",
    off: "You’re hidden. People can still connect by IP.",
  },
  appearance: { title: "Appearance", system: "Match system", light: "Light", dark: "Dark" },
  privacy: "Privacy and storage",
  receivedFiles: "Received files",
  blocked: {
    title: "Blocked devices",
    unblock: "Unblock",
    unblockDevice: "Unblock {{name}}",
    unblocked: "{{name}} can ask to connect again.",
    emptyTitle: "No blocked devices",
    emptyMessage: "A device that you block can’t ask to connect, and isn’t told why.",
  },
  clearHistory: {
    label: "Clear all chat history",
    title: "Clear all chat history?",
    message:
      "Every message, photo, video and voice note in your chats is deleted from this phone. Other people keep their copies. This can’t be undone.",
    confirm: "Clear history",
    done: "Chat history cleared.",
  },
  permissions: { title: "Permissions", granted: "Allowed", denied: "Off", undetermined: "Not asked" },
  version: "Lanyard {{version}}",
  tagline: "Everything stays on your phones and your Wi-Fi.",
  startup: {
    keyStoreUnreadable: {
      title: "Can’t open your keys",
      message:
        "Your phone’s secure storage didn’t answer. Unlock or restart your phone, then try again. Nothing has been deleted.",
    },
    databaseUnreadable: {
      title: "Can’t open your data",
      message: "Check that your phone has free storage, then try again. Nothing has been deleted.",
    },
    keysMissing: {
      title: "Your keys are missing",
      message:
        "Lanyard’s data is here, but the keys that unlock it are not. This can happen after restoring a phone. Nothing has been deleted.",
    },
    databaseTooNew: {
      title: "Update required",
      message: "Your data was saved by a newer Lanyard. Update the app to open it. Nothing has been changed.",
    },
    stillFailing: "It still can’t be opened.",
    erase: {
      label: "Start over",
      title: "Erase Lanyard’s data?",
      message:
        "Your chats, received files, saved devices and fingerprint are deleted from this phone. This can’t be undone.",
      confirm: "Erase and start over",
    },
  },
} as const;
