export interface StoredText {
  name: string;
  size: number;
  /** By the phone's clock. */
  writtenAt: number;
}

/** Texts too large for AsyncStorage, as files in a folder for each account. Only what is sealed goes here. */
export interface FileStorage {
  /** Null when there is none. */
  read(folder: string, name: string): Promise<string | null>;
  write(folder: string, name: string, text: string): Promise<void>;
  list(folder: string): Promise<StoredText[]>;
  /** With no name, it removes the whole folder. Removing what is not there is no failure. */
  remove(folder: string, name?: string): Promise<void>;
}
