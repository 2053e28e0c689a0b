.layout {
  display: flex;
  min-height: 100dvh;
}

.content {
  flex: 1;
  min-width: 0;
}

.main {
  padding: var(--mantine-spacing-xl)
    calc(var(--mantine-spacing-xl) + var(--mantine-spacing-xs));
  outline: none;
}

.skipLink {
  position: fixed;
  inset-block-start: var(--mantine-spacing-sm);
  inset-inline-start: var(--mantine-spacing-sm);
  z-index: var(--mantine-z-index-overlay);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary);
  color: var(--color-onPrimary);
  font-weight: 600;
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}

.bannerRegion {
  position: sticky;
  inset-block-start: 0;
  z-index: var(--mantine-z-index-app);
}

.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-xl);
  background: var(--color-offlineBanner);
  color: var(--color-onOfflineBanner);
  font-weight: 500;
}

@media (width < 64em) {
  .main {
    padding-inline: var(--mantine-spacing-lg);
  }
}

@media print {
  .layout {
    display: block;
    min-height: 0;
  }

  .skipLink,
  .bannerRegion {
    display: none;
  }

  .main {
    padding: 0;
  }
}
