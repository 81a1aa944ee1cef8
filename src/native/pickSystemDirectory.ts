import { Directory } from "expo-file-system";

/** Android's code, then iOS's. */
const CANCELLATION_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Resolves to null on cancellation, which the library reports as a rejection. */
export async function pickSystemDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}
