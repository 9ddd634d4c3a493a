// For work that should not hold up the frame being drawn.

export const nextPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
