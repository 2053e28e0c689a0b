.chip {
  display: inline-flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: var(--radius-full);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: var(--mantine-spacing-lg);
  vertical-align: middle;
  white-space: nowrap;
}
