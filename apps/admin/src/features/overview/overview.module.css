.tile {
  display: block;
  padding: 14px var(--mantine-spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  color: inherit;
  text-decoration: none;

  &:hover {
    border-color: var(--color-brand);
  }
}
