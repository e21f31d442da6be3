.scrollArea {
  position: relative;
  overflow-x: auto;
}

.table {
  line-height: var(--mantine-line-height-sm);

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
  height: 56px;

  &[data-dense] {
    height: 42px;
  }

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

/* A phone has no room for columns, so each row becomes a block: its first cell, and the others with their labels. */
@media (max-width: 36em) {
  .toolbar > * {
    flex-grow: 1;
    max-width: 100%;
  }

  .table {
    &,
    tbody {
      display: block;
    }

    thead {
      display: none;
    }

    .row {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 4px;
      height: auto;
      padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
      border-top: 1px solid var(--color-border);
      border-bottom: 0;
    }

    section > div:first-child > .scrollArea:first-child & .row:first-child {
      border-top: 0;
    }

    .row td {
      padding: 0;
      text-align: start;

      &:first-child {
        margin-bottom: 4px;
      }

      &[data-label]:not(:first-child) {
        padding-inline-start: 112px;

        &::before {
          content: attr(data-label);
          position: absolute;
          inset-inline-start: var(--mantine-spacing-lg);
          pointer-events: none;
          color: var(--color-neutral);
        }
      }

      &:not([data-label]) {
        margin-top: 6px;
        justify-self: end;
      }

      &:empty {
        display: none;
      }
    }
  }
}
