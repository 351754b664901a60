export type SqlValue = string | number | null;

/** One connection. The caller keeps statements from overlapping. */
export interface Sqlite {
  /** Runs one statement of any kind, and gives each resulting row as a list of values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  /** Runs a script of statements. */
  exec(sql: string): Promise<void>;
}

/** The keychain. A key may hold letters, digits, ".", "-" and "_". */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/**
 * A `path` is relative to the documents folder, which iOS moves, so only paths are ever stored.
 * A `uri` is a full address that holds while the app runs. Whatever writes makes missing folders
 * and replaces an existing file.
 */
export interface Files {
  uriOf(path: string): string;
  exists(path: string): Promise<boolean>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** The first `length` bytes, or all of a shorter file. */
  readStart(uri: string, length: number): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  copy(fromUri: string, toPath: string): Promise<void>;
  move(fromUri: string, toPath: string): Promise<void>;
  /** Removes a file, if it is there. */
  remove(uri: string): Promise<void>;
  /** Removes a folder with all in it, if it is there. */
  removeFolder(path: string): Promise<void>;
}

export interface PickedFile {
  /** In a cache that may be purged. */
  uri: string;
  name: string;
  size: number;
}

export interface Documents {
  /** The system's file picker. Gives nothing when cancelled. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Prints to an A4 PDF in the cache, and gives its uri. The margin is in points. */
  printPdf(html: string, margin: number): Promise<string>;
  /** Opens the share sheet. */
  sharePdf(path: string): Promise<void>;
  /** Copies PDFs to a folder that the person picks. False when they cancel. */
  savePdfs(paths: string[]): Promise<boolean>;
}
