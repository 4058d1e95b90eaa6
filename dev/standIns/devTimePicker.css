[data-testid='time-wheel'] {
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(transparent, black 40%, black 60%, transparent);
}

[data-testid='time-wheel'] [role='radio'] {
  scroll-snap-align: center;
}
