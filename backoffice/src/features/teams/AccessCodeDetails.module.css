.details {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-lg);
}

.qrCode {
  flex: none;
  width: 42%;
  height: auto;
  border: var(--border);
  border-radius: var(--mantine-radius-lg);
}

.values {
  min-width: 0;
  margin: 0;
}

.values dt {
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-xs);
}

.values dd {
  margin: 0 0 var(--mantine-spacing-sm);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.values .code {
  margin: 0;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.12em;
  line-height: var(--mantine-line-height-xs);
  white-space: nowrap;
}

@media print {
  .values dt {
    color: inherit;
  }
}
