export const calls = {
  incoming: "Incoming call",
} as const;
