/** Uses no timer for 0, so that a fake with no delay also settles while Jest's fake timers are stopped. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
