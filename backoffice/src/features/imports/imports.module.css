.step:focus {
  outline: none;
}

.completedIcon {
  color: var(--color-onPrimary);
}

.dropArea {
  padding: var(--mantine-spacing-xl);
  border: var(--border);
  border-color: var(--color-inputOutline);
  border-style: dashed;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-background);
  overflow-wrap: anywhere;
  text-align: center;
}

.dropArea[data-dragging] {
  border-color: var(--color-primary);
  background: var(--color-primaryContainer);
}

.radio:not(:checked) {
  border-color: var(--color-inputOutline);
}

.fieldGrid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(24ch, 1fr));
  gap: var(--mantine-spacing-lg);
}

.example,
.cellText {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cellText {
  display: block;
  width: fit-content;
  max-width: 28ch;
}

.tableFrame {
  max-height: 42vh;
  overflow: auto;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
}

.tableFrame table {
  --table-border-color: var(--color-border);
}

.tableFrame thead th {
  background: var(--color-background);
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}
