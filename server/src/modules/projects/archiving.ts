/** `archived` is the optional flag of a PATCH body; absent, it leaves the entity as it is. */
export function resolveArchivedAt(
  stored: { archivedAt: Date | null },
  archived: boolean | undefined,
  now: Date,
): Date | null {
  const isArchived = archived ?? stored.archivedAt !== null;
  return isArchived ? (stored.archivedAt ?? now) : null;
}

export function getAuditAction(archived: boolean | undefined) {
  if (archived === undefined) {
    return 'edit';
  }
  return archived ? 'archive' : 'restore';
}
