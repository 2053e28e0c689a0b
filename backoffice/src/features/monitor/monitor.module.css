.tile {
  border-block-start: var(--border-width-edge) solid var(--accent) !important;
}

.overviewCard {
  height: calc(10 * var(--mantine-spacing-xl));
}

.timeCell {
  display: grid;
  grid-template-columns: minmax(var(--mantine-spacing-xxl), 1fr) minmax(
      10ch,
      auto
    );
  align-items: center;
  gap: var(--mantine-spacing-sm);
  font-size: var(--font-size-compact);
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}
