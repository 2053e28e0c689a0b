.map {
  height: 100%;
  border-radius: inherit;
  /* Keeps Leaflet's z-index values below drawers and menus. */
  isolation: isolate;
}

.map:global(.leaflet-container) {
  font-family: inherit;
  font-size: var(--mantine-font-size-xs);
}

.map[role='application'] {
  cursor: crosshair;
}

:global([data-mantine-color-scheme='dark']) .map {
  background: var(--color-surfaceVariant) !important;
}

:global([data-mantine-color-scheme='dark']) .map :global(.leaflet-tile-pane) {
  filter: invert(1) hue-rotate(180deg) brightness(1.3) contrast(0.85);
}

.map :global(.leaflet-bar a),
.map :global(.leaflet-bar a:hover),
.map :global(.leaflet-control.leaflet-control-attribution),
.map :global(.leaflet-control-scale-line),
.map :global(.leaflet-tooltip),
.map :global(.leaflet-popup-content-wrapper),
.map :global(.leaflet-popup-tip) {
  border-color: var(--color-border);
  background: var(--color-surface);
  color: var(--color-textSecondary);
  text-shadow: none;
}

.map :global(.leaflet-control-scale-line) {
  border-color: var(--color-inputOutline);
}

.map :global(.leaflet-tooltip)::before {
  display: none;
}

.map :global(.leaflet-popup-content) button {
  display: block;
  padding: var(--mantine-spacing-xs) 0;
  border: none;
  background: none;
  color: var(--color-primary);
  text-align: start;
  cursor: pointer;
}

.pin svg {
  fill: var(--mantine-color-white);
}

.pin path {
  stroke: var(--mantine-color-white);
  stroke-width: 2;
  paint-order: stroke;
}

.cluster > div {
  height: 100%;
  padding: calc(var(--mantine-spacing-md) / 2);
  border-radius: 50%;
  box-shadow: var(--mantine-shadow-sm);
}

.cluster span {
  display: grid;
  height: 100%;
  place-content: center;
  border-radius: 50%;
  background: var(--color-surface);
  color: var(--color-text);
  font-weight: 600;
  white-space: nowrap;
}
