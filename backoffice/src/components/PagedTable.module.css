.frame {
  overflow: clip;
}

.table {
  --mantine-datatable-border-color: var(--color-border);
  --mantine-datatable-row-border-color: var(--color-border);
  --mantine-datatable-highlight-on-hover-color: var(--color-background);
  --mantine-datatable-selection-color: color-mix(
    in srgb,
    var(--color-primaryContainer) 45%,
    var(--color-surface)
  );
  border-block-end: var(--border);
}

.table[aria-busy='true'] tbody {
  opacity: 0.6;
}

.table thead th {
  background: var(--color-background);
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.table :is(th, td):first-child {
  padding-inline-start: var(--mantine-spacing-md);
}

.table tbody td {
  box-sizing: border-box;
  height: calc(2 * var(--mantine-spacing-xl));
  padding-block: var(--mantine-spacing-xs);
}

.table th :global(.mantine-Group-root) {
  gap: var(--mantine-spacing-xs);
}

.table
  th:not(:hover, :focus-within)
  :global(.mantine-datatable-header-cell-sortable-unsorted-icon) {
  opacity: 0;
}

.actions {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: var(--mantine-spacing-sm);
}

/* In right-to-left layouts the library draws column borders that were not asked for. */
.table :is(th, td) {
  border-inline: 0;
}
