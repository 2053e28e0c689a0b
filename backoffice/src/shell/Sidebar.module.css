.sidebar {
  position: sticky;
  inset-block-start: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  width: 14.25rem;
  height: 100dvh;
  padding: var(--mantine-spacing-md);
  overflow-y: auto;
  border-inline-end: var(--border);
  background: var(--color-surface);
}

.brand,
.link,
.user {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
}

.brand {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm)
    var(--mantine-spacing-sm);
}

.caption {
  min-width: 0;
}

.sections {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: calc(var(--mantine-spacing-xs) / 2);
}

.link {
  position: relative;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  color: var(--color-textSecondary);
  font-weight: 500;
  text-decoration: none;
}

.link:hover,
.link:global(.pending),
.user:hover {
  background: var(--color-surfaceVariant);
}

.link:focus-visible {
  outline: var(--border-width-focus) solid var(--color-primary);
}

.link[aria-current] {
  background: var(--color-primaryContainer);
  color: var(--tone-info-text);
  font-weight: 600;
}

.badge {
  margin-inline-start: auto;
  padding-inline: var(--mantine-spacing-sm);
  border-radius: var(--radius-full);
  background: var(--tone-review-background);
  color: var(--tone-review-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
}

.footer {
  padding-block-start: var(--mantine-spacing-sm);
  border-block-start: var(--border);
}

.user {
  width: 100%;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
}

/* A navigation rail, which leaves the width to the tables. */
@media (width < 64em) {
  .sidebar {
    width: 5.75rem;
    padding-inline: var(--mantine-spacing-xs);
  }

  .brand,
  .user {
    justify-content: center;
  }

  .caption {
    display: none;
  }

  .link {
    flex-direction: column;
    gap: var(--mantine-spacing-xs);
    padding-inline: 0;
    font-size: var(--mantine-font-size-xs);
    line-height: var(--mantine-line-height-xs);
    text-align: center;
    overflow-wrap: anywhere;
    hyphens: auto;
  }

  .badge {
    position: absolute;
    inset-block-start: var(--mantine-spacing-xs);
    inset-inline-end: var(--mantine-spacing-xs);
  }
}

@media print {
  .sidebar {
    display: none;
  }
}
