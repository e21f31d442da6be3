body {
  background: var(--color-background);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
  /* The typeface has a narrow space, which runs words together at small sizes. */
  word-spacing: 0.06em;
}

:focus-visible {
  outline-color: var(--color-brand);
}

.lucide {
  flex: none;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  min-width: 0;
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: 1.3;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.mantine-Badge-root {
  flex: none;
  min-width: max-content;
}

.mantine-Combobox-option[data-combobox-selected] {
  background: var(--color-brand-soft);
  color: var(--color-text);
}

.mantine-Modal-content {
  border: 1px solid var(--color-border);
}

button,
input,
select,
textarea {
  word-spacing: inherit;
}

.mantine-Skeleton-root::after {
  background-color: var(--color-neutral-soft);
}

.mantine-Button-root[data-variant='default']:disabled:not([data-loading]) {
  border-color: var(--color-border);
  background: transparent;
}

.mantine-Checkbox-input:not(:checked) {
  border-color: var(--color-neutral);
}

.mantine-Alert-message .mantine-Anchor-root {
  text-decoration: underline;
}
