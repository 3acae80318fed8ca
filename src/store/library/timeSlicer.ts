import { splitIntoBatches } from '../../domain/library/collections';

const BATCH_SIZE = 100;
const TIME_SLICE_MS = 8;

/** Divides long work so that input and rendering can run. Both functions reject after an abort. */
export interface TimeSlicer {
  /** Yields to the event loop first when the current time slice is used up. */
  runStep<Result>(step: () => Result): Promise<Result>;
  processInBatches<Item>(
    items: readonly Item[],
    processBatch: (batch: Item[]) => void,
  ): Promise<void>;
}

export function createTimeSlicer(signal: AbortSignal): TimeSlicer {
  let sliceStartMs = performance.now();

  async function yieldIfDue(): Promise<void> {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }

  async function runStep<Result>(step: () => Result): Promise<Result> {
    await yieldIfDue();
    // React Native's AbortSignal has no throwIfAborted method.
    if (signal.aborted) throw new Error('The signal was aborted.');
    return step();
  }

  return {
    runStep,
    async processInBatches(items, processBatch) {
      for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
        await runStep(() => processBatch(batch));
      }
    },
  };
}
