const SECOND_MS = 1000;
const DAY_MS = 24 * 60 * 60 * SECOND_MS;
const MEGABYTE = 1_000_000;

// Frames
export const DEFAULT_PORT = 47474;
export const MAX_FRAME_HEADER_BYTES = 256;
export const MAX_FRAME_PAYLOAD_BYTES = 1024 * 1024;

// Sessions
export const MAX_ACTIVE_SESSIONS = 5;
export const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
export const REDIAL_INTERVAL_MS = 2 * SECOND_MS;
export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_HANDSHAKE_PAYLOAD_BYTES = 4096;
export const MAX_HANDSHAKES_PER_SECOND = 5;
export const MAX_PENDING_CONNECTIONS = 16;
export const MAX_PENDING_CONNECTIONS_PER_ADDRESS = 3;
export const APPROVAL_TIMEOUT_MS = 30 * SECOND_MS;
export const DECLINE_COOLDOWN_MS = 30 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
export const IDLE_TIMEOUT_MS = 20 * SECOND_MS;

// Devices
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_DISCOVERED_PEERS = 256;

// Transfers
export const CHUNK_SIZE_BYTES = 262_144;
export const MAX_UNACKNOWLEDGED_CHUNKS = 8;
export const MAX_BATCH_FILE_COUNT = 100_000;
export const MAX_PATH_DEPTH = 32;
export const MAX_FILE_NAME_BYTES = 255;
export const PARTIAL_FILE_EXPIRY_MS = 7 * DAY_MS;

// Chat
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ATTACHMENT_BYTES = 200 * MEGABYTE;
export const MIN_FREE_BYTES_AFTER_ATTACHMENT = 500 * MEGABYTE;
export const MIN_VOICE_NOTE_MS = SECOND_MS;
export const MAX_VOICE_NOTE_MS = 300 * SECOND_MS;

// Calls
export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const MEDIA_CONNECT_TIMEOUT_MS = 15 * SECOND_MS;

// Invitations
export const INVITATION_RETRY_DELAY_MS = 5 * SECOND_MS;

// Pets
export const PET_HUNGER_MS = DAY_MS;
export const PET_LIFE_STAGE_MS = 7 * DAY_MS;
