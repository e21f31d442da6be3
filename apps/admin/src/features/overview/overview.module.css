.tile {
  container-type: inline-size;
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

/* Below this width, the icon would make the longest label wrap. */
@container (max-width: 195px) {
  .icon {
    display: none;
  }
}
