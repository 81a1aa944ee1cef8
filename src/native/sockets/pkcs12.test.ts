import { once } from "node:events";
import type { AddressInfo } from "node:net";
import tls from "node:tls";

import { describe, expect, it, onTestFinished } from "vitest";

import { createTlsCredentials } from "../../protocol/tlsCredentials";
import { encodePkcs12 } from "./pkcs12";

const credentials = createTlsCredentials();
const pfx = Buffer.from(encodePkcs12(credentials));

describe("encodePkcs12", () => {
  it.each(["TLSv1.2", "TLSv1.3"] as const)(
    "serves %s from OpenSSL with an empty password",
    async (version) => {
      const server = tls.createServer({ pfx, passphrase: "", minVersion: version, maxVersion: version });
      await once(server.listen(0, "127.0.0.1"), "listening");
      const { port } = server.address() as AddressInfo;
      const client = tls.connect({ host: "127.0.0.1", port, rejectUnauthorized: false });
      onTestFinished(() => {
        client.destroy();
        server.close();
      });

      await once(client, "secureConnect");

      expect(client.getPeerCertificate().raw).toEqual(Buffer.from(credentials.certificateDer));
    },
  );

  it("has a MAC that fails for another password", () => {
    expect(() => tls.createSecureContext({ pfx, passphrase: "other" })).toThrow(/mac verify failure/);
  });

  it("shrouds the key with pbeWithSHAAnd3-KeyTripleDES-CBC, which Android accepts", () => {
    expect(pfx.toString("hex")).toContain("060a2a864886f70d010c0103");
  });
});
