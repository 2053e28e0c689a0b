.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) calc(14 * var(--mantine-spacing-xl));
  align-items: start;
  gap: var(--mantine-spacing-xl);
}

.preview {
  position: sticky;
  inset-block-start: var(--mantine-spacing-lg);
}

@media (width < 75em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }
}

.card[data-open] {
  outline: var(--border-width-focus) solid var(--color-primary);
  outline-offset: -1px;
}

.card[data-dragging] {
  position: relative;
  z-index: 1;
  box-shadow: var(--mantine-shadow-md);
}

.handle {
  cursor: grab;
  touch-action: none;
}

.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--mantine-spacing-md);
  min-width: 0;
  min-height: calc(2 * var(--mantine-spacing-xl));
  padding-inline-end: var(--mantine-spacing-md);
}

.typeIcon {
  display: flex;
  color: var(--color-primary);
}

.version[aria-pressed='true'] {
  background: var(--color-primaryContainer);
  color: var(--tone-info-text);
  font-weight: 600;
}

.version :global(.mantine-NavLink-description) {
  color: var(--color-textSecondary);
  font-weight: 400;
}
