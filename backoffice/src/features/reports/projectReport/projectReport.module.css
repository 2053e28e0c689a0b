.list {
  max-height: 64vh;
  margin: 0;
  padding: 0;
  overflow: auto;
  border-block: var(--border);
}

.update {
  display: flex;
  align-items: flex-start;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
}

.update + .update {
  border-block-start: var(--border);
}

.update[data-selected] {
  background: color-mix(
    in srgb,
    var(--color-primaryContainer) 45%,
    var(--color-surface)
  );
}

.text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.photo {
  position: relative;
  cursor: pointer;
}

.photo img {
  display: block;
  width: calc(2 * var(--mantine-spacing-xxl));
  aspect-ratio: 1;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surfaceVariant);
  object-fit: cover;
}

.photoCheckbox {
  position: absolute;
  inset-block-start: var(--mantine-spacing-xs);
  inset-inline-start: var(--mantine-spacing-xs);
}
