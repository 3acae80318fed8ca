interface TaskStackLimits {
  maxRunningCount: number;
  maxWaitingCount: number;
}

interface TaskStack {
  /**
   * Resolves to the result of `task`, or to null when the task is discarded before it starts. While
   * `hasPriority` returns true, the task starts before any other and is not discarded.
   */
  runTask<Result>(task: () => Promise<Result>, hasPriority: () => boolean): Promise<Result | null>;
}

interface WaitingTask {
  hasPriority(): boolean;
  start(): void;
  discard(): void;
}

/** Limits concurrency. The newest waiting task starts first, and the oldest is discarded first. */
export function createTaskStack({ maxRunningCount, maxWaitingCount }: TaskStackLimits): TaskStack {
  const waitingTasks: WaitingTask[] = [];
  let runningCount = 0;

  function startNextTask(): void {
    if (runningCount >= maxRunningCount) return;
    const nextTask = removeFirstTask((task) => task.hasPriority()) ?? waitingTasks.pop();
    nextTask?.start();
  }

  function removeFirstTask(predicate: (task: WaitingTask) => boolean): WaitingTask | undefined {
    const index = waitingTasks.findIndex(predicate);
    return index === -1 ? undefined : waitingTasks.splice(index, 1)[0];
  }

  function discardExcessTask(): void {
    if (waitingTasks.length <= maxWaitingCount) return;
    removeFirstTask((task) => !task.hasPriority())?.discard();
  }

  async function executeTask<Result>(task: () => Promise<Result>): Promise<Result> {
    runningCount++;
    try {
      return await task();
    } finally {
      runningCount--;
      startNextTask();
    }
  }

  return {
    runTask: (task, hasPriority) =>
      new Promise((resolve) => {
        waitingTasks.push({
          hasPriority,
          start: () => resolve(executeTask(task)),
          discard: () => resolve(null),
        });
        startNextTask();
        discardExcessTask();
      }),
  };
}
