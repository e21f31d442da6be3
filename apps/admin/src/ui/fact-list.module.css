.list {
  margin: 0;
}

.fact {
  display: grid;
  grid-template-columns: minmax(96px, 34%) minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  padding-block: 9px;

  & + & {
    border-top: 1px solid var(--color-border);
  }

  dt {
    color: var(--color-neutral);
  }

  dd {
    margin: 0;
    font-weight: 500;
    white-space: pre-line;
  }
}
