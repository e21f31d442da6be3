.scrollArea {
  position: relative;
  overflow-x: auto;
}

.table {
  th {
    border-top: 1px solid var(--color-border);
    background: color-mix(in srgb, var(--color-background) 70%, transparent);
    color: var(--color-neutral);
    font-size: var(--mantine-font-size-xs);
    font-weight: 700;
    white-space: nowrap;
  }

  :is(th, td):first-child {
    padding-inline-start: var(--mantine-spacing-lg);
  }

  :is(th, td):last-child {
    padding-inline-end: var(--mantine-spacing-lg);
  }

  /* A table at the top of its card shares the card's border. */
  section > div:first-child > .scrollArea:first-child & th {
    border-top: 0;
  }
}

.row {
  position: relative;

  &:has(.rowLink):hover {
    background: var(--color-background);
  }

  &:has(.rowLink:focus-visible) {
    outline: 2px solid var(--color-brand);
    outline-offset: -2px;
  }

  /* Keeps other controls above the row's link. */
  :is(button, a:not(.rowLink)) {
    position: relative;
  }
}

.rowLink {
  color: inherit;
  text-decoration: none;
  outline: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.compact {
  white-space: nowrap;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}
