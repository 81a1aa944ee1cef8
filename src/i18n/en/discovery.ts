export const discovery = {
  connect: "Connect",
  connectByIp: "Connect by IP",
  showMyCode: "Show my code",
  deviceCount_one: "{{count, number}} device",
  deviceCount_other: "{{count, number}} devices",
  ownDevice: {
    visible: "Visible",
    hidden: "Hidden",
    offline: "Offline",
  },
  row: {
    label: "{{name}}, {{trust}}, {{state}}",
    connected: "Connected",
    connecting: "Connecting…",
    available: "Tap to connect",
    saved: "Saved",
    renamed: "Now called {{name}}",
  },
  sort: {
    title: "Sort by",
    label: "Sort by: {{order}}",
    name: "Name",
    mostRecent: "Most recent",
    savedFirst: "Saved first",
  },
  searching: {
    title: "Looking for devices…",
    message: "Open Lanyard on the other phone.",
  },
  empty: {
    title: "Nobody here yet",
    message: "No devices found. Make sure both phones are on the same Wi-Fi.",
    searchAgain: "Search again",
  },
  noNetwork: {
    title: "Waiting for a network",
    message: "Nearby devices appear here as soon as you’re back on Wi-Fi.",
  },
  permission: {
    title: "Local network access is off",
    message: "Lanyard needs it to find and reach devices on your Wi-Fi.",
    allow: "Allow access",
  },
  off: {
    title: "Discovery is off",
    message: "Others can’t see you here, and you can’t see them. Your code and Connect by IP still work.",
    turnOn: "Turn on discovery",
  },
  help: {
    title: "Can’t find a device?",
    direct: "Or skip the search and connect directly.",
  },
  manual: {
    address: "IP address",
    addressHelp: "It’s at the top of the Nearby tab on the other device.",
    port: "Port",
    errors: {
      empty: "Enter the other device’s address.",
      ipv6: "Use an IPv4 address, like 192.168.1.20. IPv6 isn’t supported.",
      invalidCharacters: "Use only numbers and dots, like 192.168.1.20.",
      octetCount: "An address has four numbers, like 192.168.1.20.",
      octetRange: "Each of the four numbers must be 255 or less.",
      invalidPort: "The port must be a number from 1 to 65535.",
      nonLocalAddress:
        "That address is outside your local network. Lanyard never connects over the internet.",
      ownAddress: "That’s this phone’s address. Enter the other device’s.",
    },
  },
  code: {
    title: "My code",
    imageLabel: "QR code that connects to this phone",
    message: "Scan it with the other phone’s camera app. Both phones need the same Wi-Fi.",
    unavailableTitle: "No code without Wi-Fi",
  },
  link: {
    header: "Connect with a code",
    title: "Connect to this device?",
    knownTitle: "Connect to {{name}}?",
    message: "Lanyard connects to {{address}} only if the device there proves this fingerprint.",
    malformedTitle: "This code doesn’t work",
    malformedMessage:
      "It is incomplete or damaged, so Lanyard didn’t connect. Tap Show my code on the other phone and scan it again.",
    ownTitle: "That’s your own code",
    ownMessage: "Scan it with the other phone’s camera app to connect.",
  },
} as const;
