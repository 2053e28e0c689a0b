.phone {
  display: flex;
  flex-direction: column;
  max-width: calc(14 * var(--mantine-spacing-xl));
  overflow: hidden;
  border: var(--mantine-spacing-sm) solid var(--color-offlineBanner);
  border-radius: var(--mantine-spacing-xxl);
  background: var(--color-background);
  overflow-wrap: anywhere;
}

.fields {
  flex: 1;
  overflow-y: auto;
}
