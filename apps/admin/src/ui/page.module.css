.card {
  min-width: 0;
  overflow: clip;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
}

.columns {
  display: grid;
  gap: var(--mantine-spacing-lg);
  align-items: start;
  grid-template-columns: minmax(0, 1fr);

  @media (min-width: 68em) {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);

    &[data-even] {
      grid-template-columns: repeat(2, minmax(0, 1fr));
    }
  }
}

.row {
  position: relative;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-top: 1px solid var(--color-border);
}

.flushBody > :global(.mantine-Alert-root) {
  margin: 0 var(--mantine-spacing-lg) var(--mantine-spacing-lg);
}

/* The badge follows the last word of a title that wraps. */
.heading h1 {
  display: inline;
  margin-right: 8px;
  unicode-bidi: isolate;
  vertical-align: middle;
}

.heading > :global(.mantine-Badge-root) {
  margin-block: 4px;
  vertical-align: middle;
}
