// Foundation, component 1 (RTP), transport, priority, address, port, type, then extensions on the same line.
const HOST_CANDIDATE_PATTERN = /^candidate:[\w+/]+ 1 udp \d+ ([\d.]+) \d{1,5} typ host( [!-~]+)*$/i;

/** True only for a UDP host candidate on exactly `address`. */
export function isAllowedCandidate(candidate: string, address: string): boolean {
  return HOST_CANDIDATE_PATTERN.exec(candidate)?.[1] === address;
}

function filterSdpLine(line: string, address: string): string[] {
  if (/^a=candidate/i.test(line)) return isAllowedCandidate(line.slice("a=".length), address) ? [line] : [];
  // These lines repeat the address of the default candidate, which may be one that is not allowed.
  if (/^a=(rtcp:|remote-candidates)/i.test(line)) return [];
  return /^c=/i.test(line) ? ["c=IN IP4 0.0.0.0"] : [line];
}

/** Leaves `address` as the only transport address in `sdp`. Throws unless `sdp` is one audio section. */
export function filterSdp(sdp: string, address: string): string {
  const lines = sdp.split(/[\r\n]+/).filter((line) => line !== "");
  const mediaLines = lines.filter((line) => /^m=/i.test(line));
  if (mediaLines.length !== 1 || !mediaLines[0]?.startsWith("m=audio ")) {
    throw new Error(`sdp has ${mediaLines.length} media sections; expected exactly 1, of type audio`);
  }
  return `${lines.flatMap((line) => filterSdpLine(line, address)).join("\r\n")}\r\n`;
}
