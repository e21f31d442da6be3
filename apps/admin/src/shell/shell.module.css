.shell {
  min-height: 100dvh;

  @media (min-width: 62em) {
    display: grid;
    grid-template-columns: 248px minmax(0, 1fr);
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-sm) var(--mantine-spacing-sm);
  overflow-y: auto;
  border-inline-end: 1px solid var(--color-border);
  background: var(--color-surface);
}

.topBar {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.main {
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: clamp(20px, 3vw, 32px) clamp(16px, 3vw, 40px) 48px;
  outline: none;
}

.skipButton {
  position: absolute;
  z-index: 1;
  padding: 10px 20px;
  border: 0;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-brand);
  color: var(--color-on-fill);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -100px;
  }
}

.link {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 36px;
  padding-inline: 10px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;

  svg {
    color: var(--color-neutral);
  }

  &:hover {
    background: var(--color-neutral-soft);
  }

  &[aria-current='page'] {
    background: var(--color-brand-soft);
    font-weight: 700;

    &,
    svg {
      color: var(--color-brand);
    }
  }
}
