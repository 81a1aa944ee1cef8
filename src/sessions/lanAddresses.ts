import type { LanInterface } from "../platform/lanMonitor";

/** RFC 1918 and link-local ranges, as network address and prefix length. */
const LOCAL_RANGES: readonly [string, number][] = [
  ["10.0.0.0", 8],
  ["172.16.0.0", 12],
  ["192.168.0.0", 16],
  ["169.254.0.0", 16],
];

// No leading zeros: some resolvers read them as octal.
const OCTET_PATTERN = /^(0|[1-9]\d{0,2})$/;

/** Returns the address as an unsigned 32-bit number, or null unless it is strict dotted decimal. */
export function parseIpv4(address: string): number | null {
  const octets = address.split(".");
  const isValid =
    octets.length === 4 && octets.every((octet) => OCTET_PATTERN.test(octet) && Number(octet) <= 255);
  return isValid ? octets.reduce((value, octet) => value * 256 + Number(octet), 0) : null;
}

function isInSubnet(address: string, subnetAddress: string, prefixLength: number): boolean {
  const value = parseIpv4(address);
  const subnetValue = parseIpv4(subnetAddress);
  if (value === null || subnetValue === null) return false;
  const subnetSize = 2 ** (32 - prefixLength);
  return Math.floor(value / subnetSize) === Math.floor(subnetValue / subnetSize);
}

function isPrivateAddress(address: string): boolean {
  return LOCAL_RANGES.some(([subnetAddress, prefixLength]) =>
    isInSubnet(address, subnetAddress, prefixLength),
  );
}

/** Returns the interface that may carry traffic to `address`, or undefined if the address is not local. */
export function findLanInterface(
  lanInterfaces: readonly LanInterface[],
  address: string,
): LanInterface | undefined {
  const subnetInterface = lanInterfaces.find((lan) => isInSubnet(address, lan.address, lan.prefixLength));
  if (subnetInterface) return subnetInterface;
  // A hotspot host routes other subnets over cellular.
  return isPrivateAddress(address) ? lanInterfaces.find((lan) => lan.kind !== "hotspot") : undefined;
}
