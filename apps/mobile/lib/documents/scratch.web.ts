/** A browser keeps documents in memory only, so there is nothing to remove. */
export function discardScratchFiles(): void {}
