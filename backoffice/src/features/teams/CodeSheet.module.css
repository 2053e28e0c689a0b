.sheet {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(23rem, 100%), 1fr));
  gap: var(--mantine-spacing-lg);
}

.card {
  overflow-wrap: anywhere;
}

/* Paper is white in either colour scheme. */
@media print {
  :global(html):has(.sheet),
  :global(body):has(.sheet) {
    background: white;
    color-scheme: light;
  }

  .screenOnly {
    display: none;
  }

  .sheet {
    grid-template-columns: 1fr 1fr;
  }

  .card.card[data-with-border] {
    border: thin dashed;
    background: none;
    color: black;
    break-inside: avoid;
  }
}
