/** An item's position in a list. */
export interface Position {
  id: string;
  at: number;
}

/** The order of every synced list. It is Firestore's own for a descending query. */
export const newestFirst = (a: Position, b: Position): number =>
  b.at - a.at || Number(a.id < b.id) - Number(a.id > b.id);
