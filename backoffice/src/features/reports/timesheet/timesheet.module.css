.scroller {
  max-height: 68vh;
  overflow: auto;
  border-block-end: var(--border);
  outline-offset: calc(-1 * var(--border-width-focus));
}

.table {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-xs);
}

.table[aria-busy='true'] {
  opacity: 0.6;
}

.table :where(th, td) {
  min-width: calc(var(--mantine-spacing-xxl) + var(--mantine-spacing-sm));
  padding: var(--mantine-spacing-xs);
  border-block-end: var(--border);
  text-align: center;
}

.table td {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.table thead th {
  position: sticky;
  inset-block-start: 0;
  z-index: 2;
  background: var(--color-background);
  color: var(--color-textMuted);
  font-weight: 600;
}

.weekday {
  font-weight: 400;
}

.weekend {
  background: var(--color-background);
}

.name,
.total {
  position: sticky;
  z-index: 1;
  background: var(--color-surface);
}

.table .name {
  inset-inline-start: 0;
  width: 28ch;
  min-width: 28ch;
  border-inline-end: var(--border);
  font-weight: 400;
  text-align: start;
  overflow-wrap: anywhere;
}

.table .total {
  inset-inline-end: 0;
  padding-inline: var(--mantine-spacing-md);
  border-inline-start: var(--border);
  font-size: var(--font-size-compact);
  font-weight: 600;
  text-align: end;
}

.table thead :is(.name, .total) {
  z-index: 3;
  font-size: inherit;
  font-weight: 600;
}

.table :is(thead, .projectRow) .name {
  padding-inline-start: calc(
    var(--mantine-spacing-xxl) + var(--mantine-spacing-xs)
  );
}

.table .projectRow > * {
  color: var(--color-textMuted);
  font-weight: 400;
}

.table tr:not(.projectRow) > * {
  height: calc(2 * var(--mantine-spacing-xl));
}

/* Expanded to many projects, the totals would cover the people. */
.table tfoot:not(:has(> :nth-child(7))) {
  position: sticky;
  inset-block-end: 0;
  z-index: 2;
  background: var(--color-surface);
}

.table tfoot tr:first-child > * {
  background: var(--color-surfaceVariant);
  font-weight: 600;
}

.table tfoot tr:last-child > * {
  border-block-end: 0;
}
