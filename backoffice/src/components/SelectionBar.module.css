.bar {
  display: flex;
  align-items: center;
  min-height: calc(2 * var(--mantine-spacing-xl));
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-block-end: var(--border);
}

/* Stays above the table's pinned cells while the page scrolls. */
.bar[data-active] {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  background: var(--color-primaryContainer);
}
