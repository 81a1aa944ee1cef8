import { hmac } from "@noble/hashes/hmac.js";
import { sha1 } from "@noble/hashes/legacy.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { asn1, pkcs12, pki, util } from "node-forge";

import type { TlsCredentials } from "../../platform/sockets";

const OID_DATA = "1.2.840.113549.1.7.1";
const OID_SHROUDED_KEY_BAG = "1.2.840.113549.1.12.10.1.2";
const OID_CERTIFICATE_BAG = "1.2.840.113549.1.12.10.1.3";
const OID_X509_CERTIFICATE = "1.2.840.113549.1.9.22.1";
const OID_LOCAL_KEY_ID = "1.2.840.113549.1.9.21";
const OID_SHA1 = "1.3.14.3.2.26";

const PFX_VERSION = 3;
const MAC_KEY_PURPOSE = 3;
const SALT_BYTES = 8;

// The socket library accepts only an empty password, so more iterations would protect nothing.
const PASSWORD = "";
const ITERATION_COUNT = 2;

const { encode: toBinaryString, decode: fromBinaryString } = util.binary.raw;

function createNode(type: asn1.Type, value: string | asn1.Asn1[]): asn1.Asn1 {
  return asn1.create(asn1.Class.UNIVERSAL, type, Array.isArray(value), value);
}

const createSequence = (...items: asn1.Asn1[]): asn1.Asn1 => createNode(asn1.Type.SEQUENCE, items);
const createSet = (item: asn1.Asn1): asn1.Asn1 => createNode(asn1.Type.SET, [item]);
const createOid = (oid: string): asn1.Asn1 => createNode(asn1.Type.OID, asn1.oidToDer(oid).getBytes());
const createInteger = (value: number): asn1.Asn1 =>
  createNode(asn1.Type.INTEGER, asn1.integerToDer(value).getBytes());
const createOctetString = (bytes: Uint8Array): asn1.Asn1 =>
  createNode(asn1.Type.OCTETSTRING, toBinaryString(bytes));
const encodeDer = (node: asn1.Asn1): Uint8Array => fromBinaryString(asn1.toDer(node).getBytes());

/** ContentInfo, SafeBag and CertBag all have this shape: a type, an explicitly tagged value, attributes. */
function createTypedValue(oid: string, value: asn1.Asn1, ...attributes: asn1.Asn1[]): asn1.Asn1 {
  const taggedValue = asn1.create(asn1.Class.CONTEXT_SPECIFIC, 0, true, [value]);
  return createSequence(createOid(oid), taggedValue, ...attributes);
}

function createContentInfo(content: Uint8Array): asn1.Asn1 {
  return createTypedValue(OID_DATA, createOctetString(content));
}

function createMacData(content: Uint8Array): asn1.Asn1 {
  const salt = randomBytes(SALT_BYTES);
  const saltBuffer = util.createBuffer(toBinaryString(salt));
  const key = pkcs12.generateKey(PASSWORD, saltBuffer, MAC_KEY_PURPOSE, ITERATION_COUNT, sha1.outputLen);
  const digestInfo = createSequence(
    createSequence(createOid(OID_SHA1), createNode(asn1.Type.NULL, "")),
    createOctetString(hmac(sha1, fromBinaryString(key.getBytes()), content)),
  );
  return createSequence(digestInfo, createOctetString(salt), createInteger(ITERATION_COUNT));
}

/**
 * Encodes an RFC 7292 keystore with 3DES and a SHA-1 MAC, because Android rejects PBES2 with an empty
 * password. node-forge's own encoder supports only RSA keys.
 */
export function encodePkcs12({ certificateDer, privateKeyDer }: TlsCredentials): Uint8Array {
  const attributes = createSet(
    createSequence(createOid(OID_LOCAL_KEY_ID), createSet(createOctetString(sha1(certificateDer)))),
  );
  const certificate = createTypedValue(OID_X509_CERTIFICATE, createOctetString(certificateDer));
  const shroudedKey = pki.encryptPrivateKeyInfo(asn1.fromDer(toBinaryString(privateKeyDer)), PASSWORD, {
    algorithm: "3des",
    count: ITERATION_COUNT,
    saltSize: SALT_BYTES,
  });
  const bags = [
    createTypedValue(OID_CERTIFICATE_BAG, certificate, attributes),
    createTypedValue(OID_SHROUDED_KEY_BAG, shroudedKey, attributes),
  ];
  const authenticatedSafe = encodeDer(
    createSequence(...bags.map((bag) => createContentInfo(encodeDer(createSequence(bag))))),
  );
  return encodeDer(
    createSequence(
      createInteger(PFX_VERSION),
      createContentInfo(authenticatedSafe),
      createMacData(authenticatedSafe),
    ),
  );
}
