export const sharing = {
  title: "Send with Lanyard",
  loading: "Getting your files ready…",
  textFileName: "Shared text",
  unreadable_one: "{{count, number}} file couldn’t be read and is left out",
  unreadable_other: "{{count, number}} files couldn’t be read and are left out",
  failedTitle: "Couldn’t read what you shared",
  failedMessage: "Share it again from the other app, or pick it from Files in a connection.",
  emptyTitle: "Nothing to send",
  emptyMessage: "Use the Share button in another app and choose Lanyard.",
  sections: { connected: "Connected", nearby: "Nearby", saved: "Saved" },
  hints: {
    connected: "Ready to receive",
    nearby: "Sends once they accept",
    saved: "Not nearby right now",
    waiting: "Sends as soon as it connects",
  },
  sendTo: "Send to {{name}}, {{trust}}",
} as const;
