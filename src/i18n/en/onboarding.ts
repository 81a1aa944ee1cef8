export const onboarding = {
  continue: "Continue",
  name: {
    title: "Welcome to Lanyard",
    message: "Send files, chat and call between phones on the same Wi-Fi. No internet, no account.",
  },
  permissions: {
    title: "Three quick permissions",
    message: "Your phone will ask about each one. You can say no, and change your mind later in Settings.",
    skip: "Not now",
  },
} as const;
