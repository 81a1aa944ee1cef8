/**
 * Entry N upgrades `PRAGMA user_version` from N to N + 1. Released entries never change.
 * `nonce` and `body` hold the encrypted record; the other columns exist for queries.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE key_check (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);
  CREATE TABLE peers (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);
  CREATE TABLE blocked_devices (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);
  CREATE TABLE saved_devices (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);
  CREATE TABLE device_groups (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);
  CREATE TABLE invitation_tokens (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);
  CREATE TABLE pets (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);

  CREATE TABLE calls (
    id TEXT PRIMARY KEY,
    peer_id TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    nonce BLOB NOT NULL,
    body BLOB NOT NULL
  );
  CREATE INDEX calls_by_peer ON calls (peer_id, sort_order);
  `,
];
