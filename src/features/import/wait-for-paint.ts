/** Resolves after the next frame, so that a busy state is visible before synchronous work starts. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
}
