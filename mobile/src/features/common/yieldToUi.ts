/** Resolves in a later task, so that React can render and touches can arrive before more work. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
