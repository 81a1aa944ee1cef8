export const background = {
  channel: {
    invitation: "Invitations",
    message: "Messages",
    fileOffer: "Incoming files",
    call: "Incoming calls",
    missedCall: "Missed calls",
    service: "Running in the background",
  },
  notification: {
    invitation: "Wants to connect. Tap to answer.",
    message: "New message",
    fileOffer: "Wants to send you files. Tap to answer.",
  },
  service: {
    listening: "Ready for invitations",
    listeningDetail: "Your saved devices can reach you on this network.",
    noNetwork: "Waiting for Wi-Fi",
    noNetworkDetail: "Invitations arrive once you join a network.",
    connecting: "Connecting…",
    connected_one: "Connected to {{count, number}} device",
    connected_other: "Connected to {{count, number}} devices",
    inCall: "Call in progress",
    transferring: "Transferring files",
    progress: "{{percent}}% · {{done}} of {{total}}",
    tapToOpen: "Tap to open Lanyard.",
  },
  settings: {
    title: "Notifications",
    label: "Background invitations",
    hint: "Get a notification when a saved device wants to connect.",
    denied: "Notifications are off, so invitations arrive only while Lanyard is open.",
    serviceFooter: "While this is on, Lanyard keeps running and shows a silent notification.",
    suspensionFooter:
      "iOS pauses Lanyard about 30 seconds after you leave it or lock the screen. Invitations can’t arrive after that, because Lanyard uses no push server.",
    enabledNotice: "Background invitations are on. Saved devices can now reach you while you use other apps.",
    brieflyEnabledNotice:
      "Background invitations are on. They arrive for about 30 seconds after you leave Lanyard.",
  },
  reconnect: {
    title: "Disconnected from {{name}}",
    titleWithCount_one: "Disconnected from {{count, number}} device",
    titleWithCount_other: "Disconnected from {{count, number}} devices",
    message: "The connection ended while Lanyard was in the background.",
    messageWithTransfers: "Your files will continue from where they stopped.",
    resume: "Reconnect and resume",
  },
} as const;
