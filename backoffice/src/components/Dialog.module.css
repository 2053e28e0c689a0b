.footer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  margin: var(--mantine-spacing-xl) calc(-1 * var(--mantine-spacing-xl))
    calc(-1 * var(--mantine-spacing-xl));
  padding: var(--mantine-spacing-lg) var(--mantine-spacing-xl);
  border-block-start: var(--border);
  background: var(--color-surface);
}

.header {
  padding-block-end: var(--mantine-spacing-md);
}

/* Keeps a focused field clear of the sticky header and footer. */
.content {
  scroll-padding-block: calc(4 * var(--mantine-spacing-xxl));
}
