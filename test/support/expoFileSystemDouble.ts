// An in-memory double of the parts of expo-file-system that the picker, file action and share adapters use.
import { jest } from "@jest/globals";

/** File contents by URI. A directory maps to null. */
export const entries = new Map<string, Buffer | null>();
export const nativeCalls = {
  preview: jest.fn<(uri: string) => Promise<void>>(),
  beforeWrite: jest.fn<(uri: string) => void>(),
};

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };
export const Paths = { cache: "file:///cache", basename: (uri: string) => uri.split("/").pop() ?? "" };

class Entry {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join("/");
  }

  get name() {
    return Paths.basename(decodeURIComponent(this.uri));
  }

  get exists() {
    return entries.has(this.uri);
  }
}

function addEntry(uri: string, content: Buffer | null) {
  if (entries.has(uri)) throw new Error(`uri ${uri} already exists`);
  entries.set(uri, content);
  return uri;
}

function getContent(uri: string) {
  const content = entries.get(uri);
  if (!content) throw new Error(`uri ${uri} is not a file`);
  return content;
}

export class File extends Entry {
  type = "";

  preview() {
    return nativeCalls.preview(this.uri);
  }

  delete() {
    entries.delete(this.uri);
  }

  async move(directory: Directory) {
    const uri = addEntry(`${directory.uri}/${this.name}`, getContent(this.uri));
    this.delete();
    this.uri = uri;
  }

  open() {
    const content = getContent(this.uri);
    let offset = 0;
    return {
      readBytes: async (length: number) => content.subarray(offset, (offset += length)),
      writeBytes: async (bytes: Uint8Array) => {
        nativeCalls.beforeWrite(this.uri);
        entries.set(this.uri, Buffer.concat([getContent(this.uri), bytes]));
      },
      close() {},
    };
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<() => Promise<Directory>>();

  create() {
    addEntry(this.uri, null);
  }

  list() {
    return [...entries.keys()]
      .map((uri) => new Entry(uri))
      .filter(({ uri, name }) => uri === `${this.uri}/${name}`);
  }

  createFile(name: string) {
    return new File(addEntry(`${this.uri}/${name}`, Buffer.alloc(0)));
  }

  createDirectory(name: string) {
    return new Directory(addEntry(`${this.uri}/${name}`, null));
  }
}

export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}
