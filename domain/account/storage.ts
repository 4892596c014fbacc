/** What one account may store of what it seals. Daily entries and messages for ten years take a few per cent. */
export const STORAGE_ALLOWANCE_GB = 2;

/** Each document also counts this much, for its other fields and its index entries. */
const BYTES_PER_DOCUMENT = 2000;

interface Stored {
  documents: number;
  /** The sum of their `size`, which the rules hold to each envelope's length. */
  size: number;
}

export const fillsAllowance = (collections: Stored[]): boolean =>
  collections.reduce(
    (bytes, {documents, size}) => bytes + documents * BYTES_PER_DOCUMENT + size,
    0,
  ) >=
  STORAGE_ALLOWANCE_GB * 1e9;
