import {
  createDecipheriv,
  createECDH,
  createHash,
  createPrivateKey,
  createPublicKey,
  hkdfSync,
  sign,
  verify,
  X509Certificate,
} from "node:crypto";

import { expect, test } from "vitest";

import { computeFingerprint, encodeSpki, splitFingerprint } from "./fingerprint";
import {
  deriveSessionKeys,
  encodeTranscript,
  generateKeyPair,
  signTranscript,
  verifyTranscript,
} from "./handshake";
import { encodeSealedFrame, unsealPayload } from "./sealing";
import { createTlsCredentials } from "./tlsCredentials";

const TRANSCRIPT = Buffer.from("transcript");
const KEY = Buffer.alloc(32, 7);

const toHex = (bytes: Uint8Array) => Buffer.from(bytes).toString("hex");

function encodeField(text: string) {
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(Buffer.byteLength(text));
  return Buffer.concat([lengthPrefix, Buffer.from(text)]);
}

function createSealedFrame() {
  const [, nonce, body] = encodeSealedFrame(KEY, "msg", "a", { text: "hi" });
  return { version: 1, type: "msg" as const, id: "a", payload: Buffer.concat([nonce, body]) };
}

test("the TLS certificate is a self-signed P-256 certificate for the generated key", () => {
  const { certificateDer, privateKeyDer } = createTlsCredentials();
  const certificate = new X509Certificate(certificateDer);

  expect(certificate.publicKey.asymmetricKeyDetails?.namedCurve).toBe("prime256v1");
  expect(certificate.verify(certificate.publicKey)).toBe(true);
  expect(
    certificate.checkPrivateKey(
      createPrivateKey({ key: Buffer.from(privateKeyDer), format: "der", type: "pkcs8" }),
    ),
  ).toBe(true);
});

test("the fingerprint is the SHA-256 of the SPKI DER", () => {
  const { certificateDer, publicKey } = createTlsCredentials();
  const spki = new X509Certificate(certificateDer).publicKey.export({ format: "der", type: "spki" });

  expect(computeFingerprint(publicKey)).toBe(createHash("sha256").update(spki).digest("hex"));
});

test("a fingerprint is shown as 8 groups of 4", () => {
  expect(splitFingerprint("0123456789abcdef".repeat(4)).join(" ")).toBe(
    "0123 4567 89AB CDEF 0123 4567 89AB CDEF",
  );
});

test("the transcript length-prefixes the version, session id, TLS key and every hello field", () => {
  const hello = {
    deviceId: "d",
    name: "名",
    identityKey: "i",
    sessionKey: "s",
    port: 5,
    purpose: "session" as const,
  };
  const helloFields = ["d", "名", "i", "s", "5", "session"];

  const transcript = encodeTranscript({
    sessionId: "x",
    tlsPublicKey: Uint8Array.of(171),
    initiatorHello: hello,
    responderHello: hello,
  });

  expect(Buffer.from(transcript)).toEqual(
    Buffer.concat(["1", "x", "ab", ...helloFields, ...helloFields].map(encodeField)),
  );
});

test("a transcript signature verifies in OpenSSL", () => {
  const { privateKey, publicKey } = generateKeyPair();
  const key = createPublicKey({ key: Buffer.from(encodeSpki(publicKey)), format: "der", type: "spki" });
  const message = Buffer.concat([encodeField("lanyard initiator signature"), TRANSCRIPT]);

  const signature = Buffer.from(signTranscript("initiator", TRANSCRIPT, privateKey), "hex");

  expect(verify("sha256", message, { key, dsaEncoding: "ieee-p1363" }, signature)).toBe(true);
});

test("OpenSSL's signatures verify, whichever half their s is in", () => {
  const { privateKeyDer, publicKey } = createTlsCredentials();
  const key = createPrivateKey({ key: Buffer.from(privateKeyDer), format: "der", type: "pkcs8" });
  const message = Buffer.concat([encodeField("lanyard responder signature"), TRANSCRIPT]);

  const signatures = Array.from({ length: 16 }, () =>
    toHex(sign("sha256", message, { key, dsaEncoding: "ieee-p1363" })),
  );

  expect(
    signatures.filter((signature) => !verifyTranscript("responder", TRANSCRIPT, signature, toHex(publicKey))),
  ).toEqual([]);
});

test("a signature for one role does not verify for the other", () => {
  const { privateKey, publicKey } = generateKeyPair();

  expect(
    verifyTranscript(
      "responder",
      TRANSCRIPT,
      signTranscript("initiator", TRANSCRIPT, privateKey),
      toHex(publicKey),
    ),
  ).toBe(false);
});

test("session keys match ECDH and HKDF in OpenSSL", () => {
  const local = generateKeyPair();
  const remote = createECDH("prime256v1");
  const remoteKey = remote.generateKeys("hex");
  const salt = createHash("sha256").update(TRANSCRIPT).digest();
  const deriveKey = (info: string) =>
    new Uint8Array(hkdfSync("sha256", remote.computeSecret(local.publicKey), salt, info, 32));

  expect(deriveSessionKeys("initiator", TRANSCRIPT, local.privateKey, remoteKey)).toEqual({
    sendKey: deriveKey("lanyard initiator key"),
    receiveKey: deriveKey("lanyard responder key"),
  });
});

test("a sealed payload opens in OpenSSL with type:id as additional data", () => {
  const { payload } = createSealedFrame();
  const decipher = createDecipheriv("aes-256-gcm", KEY, payload.subarray(0, 12));
  decipher.setAAD(Buffer.from("msg:a")).setAuthTag(payload.subarray(-16));

  expect(Buffer.concat([decipher.update(payload.subarray(12, -16)), decipher.final()]).toString()).toBe(
    '{"text":"hi"}',
  );
});

test.each([
  ["another id", { id: "b" }],
  ["another type", { type: "pet" as const }],
  ["an empty payload", { payload: new Uint8Array(0) }],
])("a sealed frame with %s does not open", (_description, changes) => {
  expect(unsealPayload(KEY, { ...createSealedFrame(), ...changes })).toBeUndefined();
});
