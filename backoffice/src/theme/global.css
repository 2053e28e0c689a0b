body {
  background: var(--color-background);
}
