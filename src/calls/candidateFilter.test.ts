import { expect, it } from "vitest";

import { filterSdp, isAllowedCandidate } from "./candidateFilter";

const ADDRESS = "192.168.1.20";
const HOST_CANDIDATE = `candidate:842163049 1 udp 2122260223 ${ADDRESS} 54321 typ host generation 0 ufrag a+/B network-id 1`;
const MEDIA_LINE = "m=audio 9 UDP/TLS/RTP/SAVPF 111";

it("allows a UDP host candidate on the address", () => {
  expect(isAllowedCandidate(HOST_CANDIDATE, ADDRESS)).toBe(true);
});

it.each([
  ["server reflexive", HOST_CANDIDATE.replace("host", "srflx")],
  ["peer reflexive", HOST_CANDIDATE.replace("host", "prflx")],
  ["relay", HOST_CANDIDATE.replace("host", "relay")],
  ["TCP", HOST_CANDIDATE.replace("udp", "tcp")],
  ["same-subnet", HOST_CANDIDATE.replace(ADDRESS, "192.168.1.200")],
  ["IPv6", HOST_CANDIDATE.replace(ADDRESS, "2001:db8::1")],
  ["mDNS", HOST_CANDIDATE.replace(ADDRESS, "abc.local")],
  ["two-line", `${HOST_CANDIDATE}\r\na=${HOST_CANDIDATE.replace(ADDRESS, "203.0.113.7")}`],
  ["empty", ""],
])("refuses a %s candidate", (_kind, candidate) => {
  expect(isAllowedCandidate(candidate, ADDRESS)).toBe(false);
});

it.each(["\r\n", "\n"])("leaves only the allowed address in SDP with line ending %j", (lineEnding) => {
  const sdp = [
    MEDIA_LINE,
    "c=IN IP4 203.0.113.7",
    "a=rtcp:9 IN IP4 203.0.113.7",
    `a=${HOST_CANDIDATE.replace(ADDRESS, "203.0.113.7")}`,
    `a=${HOST_CANDIDATE}`,
    "a=remote-candidates:1 203.0.113.7 9",
    "a=rtcp-mux",
  ].join(lineEnding);

  expect(filterSdp(sdp, ADDRESS)).toBe(
    `${MEDIA_LINE}\r\nc=IN IP4 0.0.0.0\r\na=${HOST_CANDIDATE}\r\na=rtcp-mux\r\n`,
  );
});

it.each([
  ["no media", "v=0"],
  ["only video", "m=video 9 UDP/TLS/RTP/SAVPF 96"],
  ["a data channel", `${MEDIA_LINE}\r\nm=application 9 UDP/DTLS/SCTP webrtc-datachannel`],
])("refuses SDP with %s", (_content, sdp) => {
  expect(() => filterSdp(sdp, ADDRESS)).toThrow("expected exactly 1, of type audio");
});
