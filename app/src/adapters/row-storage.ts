export interface StoredRow {
  tableName: string;
  id: string;
  json: string;
}

/** A null `json` deletes the row. */
export type RowChange = Omit<StoredRow, 'json'> & { json: string | null };

/** Durable storage on the device. Each user has rows of their own. */
export interface RowStorage {
  loadRows(userId: string): Promise<StoredRow[]>;
  /** Resolves once all changes are on disk. If it rejects, none was applied. */
  writeRows(userId: string, changes: RowChange[]): Promise<void>;
}
