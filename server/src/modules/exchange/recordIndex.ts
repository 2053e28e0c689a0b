export interface RecordKey {
  id?: string | null;
  externalRef?: string | null;
}

export interface IdentifiedRow {
  id: string;
  externalRef: string | null;
}

/** An `id` that the organisation does not have serves as `externalRef`, which makes its import repeatable. */
export function getExternalRef({ id, externalRef }: RecordKey) {
  return externalRef ?? id ?? null;
}

export function listLookupKeys(keys: RecordKey[]) {
  return {
    ids: keys.flatMap(({ id }) => id ?? []),
    externalRefs: keys.flatMap(key => getExternalRef(key) ?? []),
  };
}

export type RecordIndex<Row extends IdentifiedRow> = ReturnType<
  typeof createRecordIndex<Row>
>;

export function createRecordIndex<Row extends IdentifiedRow>(rows: Row[]) {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const rowsByExternalRef = new Map(rows.map(row => [row.externalRef, row]));
  return {
    /** Matches on `id`, else on `externalRef`. */
    findRow(key: RecordKey): Row | undefined {
      return (
        rowsById.get(key.id ?? '') ??
        rowsByExternalRef.get(getExternalRef(key) ?? '')
      );
    },
  };
}
