.checklist {
  max-width: 76ch;
  margin-inline: auto;
  padding: var(--mantine-spacing-xxl) var(--mantine-spacing-xl);
}

.steps {
  margin: var(--mantine-spacing-lg) 0 0;
  padding: 0;
  list-style: none;
}

.step {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-lg);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-lg);
}

.step[aria-current] {
  background: var(--color-primaryContainer);
}
