export const sessions = {
  block: "Block",
  blocked: "Device blocked. You can unblock it in Settings.",
  connected: "Connected to {{name}}",
  expiresIn: "Expires in {{time}}",
  fingerprint: "Fingerprint",
  trust: {
    new: "New",
    firstTime: "First time",
    trusted: "Trusted",
    changed: "Fingerprint changed",
  },
  noNetwork: {
    title: "No Wi-Fi",
    message: "Join a Wi-Fi network or turn on your hotspot. You don’t need internet.",
  },
  request: {
    position: "{{position}} of {{total}}",
    wantsToConnect: "wants to connect",
    compare: "Check that their screen shows the same fingerprint.",
    knownNameTitle: "Same name, different device",
    knownNameMessage: "You have connected to another device with this name. This is not that one.",
    declined: "You declined {{name}}.",
    trustAndSave: "Trust & save",
  },
  changed: {
    message:
      "This device says it is {{name}}, but its fingerprint is not the one you saved. Someone may be pretending to be them. Connect only if the new fingerprint matches the one in their Settings.",
    savedFingerprint: "Saved fingerprint",
    newFingerprint: "New fingerprint",
    connectAnyway: "Connect anyway",
    notNow: "Not now",
  },
  waiting: {
    dialing: "Connecting…",
    dialingMessage: "Looking for {{name}} on this network.",
    redialing: "No answer yet",
    redialingMessage: "Open Lanyard on {{name}}. We’ll keep trying while this is open.",
    awaitingApproval: "Waiting for approval…",
    awaitingApprovalMessage: "{{name}} needs to accept. Their screen shows your fingerprint.",
    ownFingerprint: "Your fingerprint",
    remoteFingerprint: "Their fingerprint",
    showHelp: "Still no answer?",
  },
  failure: {
    tryAgain: "Try again",
    showConnections: "Show connections",
    showBlockedDevices: "Show blocked devices",
    declined: {
      title: "Declined",
      message: "{{name}} declined your request. If that was a mistake, wait 30 seconds and ask again.",
    },
    approvalTimeout: {
      title: "Request expired",
      message: "{{name}} didn’t answer within 30 seconds. Ask them to open Lanyard, then try again.",
    },
    busy: {
      title: "Device is busy",
      message: "{{name}} already has 5 connections. Ask them to disconnect one, then try again.",
    },
    connectionLimit: {
      title: "Maximum 5 connections",
      message: "Disconnect one of your devices to make room for {{name}}.",
    },
    localUpdateRequired: {
      title: "Update required",
      message: "{{name}} has a newer version of Lanyard. Update Lanyard on this phone, then connect again.",
    },
    remoteUpdateRequired: {
      title: "Update required",
      message: "{{name}} has an older version of Lanyard. Ask them to update it, then connect again.",
    },
    noNetwork: {
      title: "No Wi-Fi",
      message: "Join the same Wi-Fi as {{name}}, or share a hotspot, then try again.",
    },
    nonLocalAddress: {
      title: "Not on this network",
      message: "{{name}} is outside your local network. Join the same Wi-Fi, then try again.",
    },
    ownAddress: {
      title: "That’s this phone",
      message: "Use the address at the top of the Nearby tab on the other device.",
    },
    refused: {
      title: "Lanyard isn’t open there",
      message: "Open Lanyard on {{name}} and check the address at the top of its Nearby tab.",
    },
    timeout: {
      title: "No answer",
      message: "{{name}} didn’t respond. Check the address, and that Lanyard is open on it.",
    },
    wrongDevice: {
      title: "A different device answered",
      message:
        "Its fingerprint is not the one you chose, so Lanyard didn’t connect. Choose the device again in Nearby, or scan its code.",
    },
    blocked: {
      title: "You blocked this device",
      message: "Unblock it, then connect again.",
    },
    handshakeFailed: {
      title: "Couldn’t connect securely",
      message: "{{name}} closed the connection or couldn’t be verified. Check that Lanyard is open on it.",
    },
    connectionLost: {
      title: "Connection lost",
      message: "{{name}} went away before answering. Check that Lanyard is open on it, then try again.",
    },
    storageFailed: {
      title: "Couldn’t save this device",
      message: "Your phone may be out of space. Free some up, then try again.",
    },
  },
  versionMismatch: {
    localUpdateRequired: "Update required. Update Lanyard on this phone so that {{address}} can connect.",
    remoteUpdateRequired: "Update required. The device at {{address}} must update Lanyard to connect.",
  },
  help: {
    sameNetwork: {
      title: "Use the same Wi-Fi",
      message: "Both devices need the same network, with Lanyard open. You don’t need internet.",
    },
    vpn: {
      title: "Pause your VPN",
      message: "Some VPNs hide the local network. Pause yours, or let it allow local traffic.",
    },
    isolation: {
      title: "Avoid guest networks",
      message: "Hotel, café and guest routers often isolate devices from each other.",
    },
    hotspot: {
      title: "Or use a hotspot",
      message: "Turn on the hotspot on one phone and join it from the other. Lanyard uses no mobile data.",
    },
  },
} as const;
