.card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
}

.card:hover {
  box-shadow: 0 0 0 1px var(--color-primary);
}

/* Stretches the link over the card. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
}
