.drawer {
  display: flex;
  flex-direction: column;
}

.tabs {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.panel {
  flex: 1;
  overflow-y: auto;
  padding: var(--mantine-spacing-lg) var(--mantine-spacing-xl);
}

.footer {
  outline: none;
  border-block-start: var(--border);
}

.userText {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.answers {
  margin: 0;
}

.answers > div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: var(--mantine-spacing-lg);
  padding-block: calc(var(--mantine-spacing-xs) / 2);
}

.answers dt {
  color: var(--color-textMuted);
}

.answers dd {
  margin: 0;
  font-weight: 600;
}

.attachment {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-xs);
  width: calc(4 * var(--mantine-spacing-xl) + var(--mantine-spacing-sm));
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surfaceVariant);
  color: var(--color-textSecondary);
  text-align: center;
  text-decoration: none;
}

.attachment img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.viewerMedia {
  width: 100%;
  height: 60vh;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surfaceVariant);
  object-fit: contain;
}
