.weeks {
  display: flex;
  align-items: flex-start;
  gap: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-xs);
  overflow-x: auto;
}

.week {
  flex: 1 0 8ch;
  max-width: 14ch;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-md);
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.week:hover {
  background: var(--color-background);
}

.week[aria-pressed='true'] {
  background: var(--color-primaryContainer);
  color: var(--tone-info-text);
  font-weight: 600;
}

.plot {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  height: calc(4 * var(--mantine-spacing-xxl));
  margin-block-end: var(--mantine-spacing-xs);
}

.bar {
  display: flex;
  flex-direction: column-reverse;
  width: var(--mantine-spacing-xxl);
  min-height: var(--border-width-focus);
  margin-inline: auto;
  overflow: hidden;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-border);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding-block: var(--mantine-spacing-sm);
  border-block-start: var(--border);
}

.row:last-child {
  padding-block-end: 0;
}
