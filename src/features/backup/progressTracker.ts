/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const STEP_COUNT = 50;

/**
 * Returns a function that adds completed work. File calls are synchronous, so it yields to the event
 * loop at each step of progress: the screen could not render otherwise.
 */
export function createProgressTracker(
  totalAmount: number,
  onProgress?: ProgressListener,
): (amount: number) => Promise<void> {
  let completedAmount = 0;
  let reportedStep = 0;
  return async (amount) => {
    completedAmount += amount;
    const step = Math.floor((completedAmount / totalAmount) * STEP_COUNT);
    if (!onProgress || !(step > reportedStep)) return;
    reportedStep = step;
    onProgress(step / STEP_COUNT);
    await new Promise((resolve) => setTimeout(resolve));
  };
}
