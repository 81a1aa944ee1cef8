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

  CREATE TABLE transfer_batches (
    sort_order INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    peer_id TEXT NOT NULL,
    wire_key TEXT NOT NULL,
    is_hidden INTEGER NOT NULL,
    needs_recovery INTEGER NOT NULL,
    stored_count INTEGER NOT NULL,
    stored_bytes INTEGER NOT NULL,
    nonce BLOB NOT NULL,
    body BLOB NOT NULL
  );
  CREATE INDEX transfer_batches_by_peer ON transfer_batches (peer_id, wire_key);
  CREATE INDEX transfer_batches_to_recover ON transfer_batches (sort_order) WHERE needs_recovery = 1;
  CREATE TABLE transfer_pages (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);

  CREATE TABLE messages (
    sort_order INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    peer_id TEXT NOT NULL,
    status TEXT NOT NULL,
    failure TEXT,
    is_read INTEGER NOT NULL,
    nonce BLOB NOT NULL,
    body BLOB NOT NULL
  );
  CREATE INDEX messages_by_peer ON messages (peer_id, sort_order);
  CREATE INDEX messages_unread ON messages (peer_id) WHERE is_read = 0;
  CREATE INDEX messages_undelivered ON messages (peer_id, status, sort_order) WHERE status != 'delivered';
  CREATE TABLE deleted_messages (id TEXT PRIMARY KEY);
  CREATE TABLE drafts (id TEXT PRIMARY KEY, nonce BLOB NOT NULL, body BLOB NOT NULL);
  `,
];
