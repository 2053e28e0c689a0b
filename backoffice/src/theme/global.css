body {
  background: var(--color-background);
  font-size: var(--mantine-font-size-sm);
}

.mantine-Paper-root[data-with-border] {
  border-color: var(--color-border);
}

.mantine-Button-root[data-size='xs'] {
  font-size: var(--font-size-compact);
}

.mantine-Button-section[data-position='left'] {
  margin-inline-end: var(--mantine-spacing-sm);
}

.mantine-Input-wrapper:not([data-error], :focus-within) {
  --input-bd: var(--color-inputOutline);
}

.mantine-Input-input:focus-visible {
  box-shadow: 0 0 0 1px var(--input-bd);
}

/* Typed text takes its own direction. Mantine would put `dir="auto"` on the wrapper, which has no text. */
.mantine-TextInput-input:not([inputmode='decimal']),
.mantine-Textarea-input {
  unicode-bidi: plaintext;
}

.mantine-Checkbox-input:not(:checked, [data-indeterminate]) {
  border-color: var(--color-inputOutline);
}

.mantine-InputWrapper-label {
  margin-block-end: var(--mantine-spacing-xs);
  color: var(--color-textSecondary);
  font-size: var(--font-size-compact);
  font-weight: 600;
}

.mantine-InputWrapper-description {
  margin-block-start: var(--mantine-spacing-xs);
}

.mantine-Modal-overlay,
.mantine-Drawer-overlay {
  background: var(--color-backdrop);
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
  line-height: var(--mantine-line-height-xs);
  overflow-wrap: anywhere;
}

.mantine-Skeleton-root::after {
  background: var(--color-surfaceVariant);
}

.mantine-Progress-root,
.mantine-SegmentedControl-root {
  background: var(--color-surfaceVariant);
}

.mantine-SegmentedControl-indicator {
  background: var(--color-surface);
}

.mantine-Alert-message {
  color: inherit;
}

.mantine-Menu-item {
  padding-block: var(--mantine-spacing-sm);
}

.mantine-Menu-itemSection[data-position='left'] {
  margin-inline-end: var(--mantine-spacing-md);
}

.mantine-Tabs-tab {
  color: var(--color-textMuted);
  padding-block: var(--mantine-spacing-md);
  font-weight: 600;
}

.mantine-Tabs-tab[data-active] {
  color: var(--color-primary);
}

[dir='rtl'] .directional-icon {
  transform: scaleX(-1);
}

.mantine-Select-input {
  text-overflow: ellipsis;
}

.mantine-Select-dropdown {
  max-width: min(60ch, 90vw);
  box-shadow: var(--mantine-shadow-md);
}

.filter-select input {
  field-sizing: content;
  min-width: 14ch;
  max-width: 26ch;
}

.filter-select input:not(:focus)::placeholder {
  color: var(--color-text);
}

.option-description {
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-xs);
}

.mantine-Notification-icon {
  color: var(--color-onPrimary);
}

.mantine-Notification-title {
  color: var(--color-text);
  font-weight: 600;
  overflow-wrap: anywhere;
}
