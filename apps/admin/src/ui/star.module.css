.star {
  display: grid;
  flex: none;
  place-items: center;
  clip-path: polygon(
    50% 0,
    64.6% 14.6%,
    85.4% 14.6%,
    85.4% 35.4%,
    100% 50%,
    85.4% 64.6%,
    85.4% 85.4%,
    64.6% 85.4%,
    50% 100%,
    35.4% 85.4%,
    14.6% 85.4%,
    14.6% 64.6%,
    0 50%,
    14.6% 35.4%,
    14.6% 14.6%,
    35.4% 14.6%
  );
}

.pattern {
  background-color: var(--color-hero);
  background-image: url('./star-pattern.svg');
  background-size: 56px;
  color: white;
}
