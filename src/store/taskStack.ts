interface TaskStackLimits {
  maxRunningCount: number;
  maxWaitingCount: number;
}

interface TaskStack {
  /** Resolves to the result of `task`, or to null when the task is discarded before it starts. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result | null>;
}

/** Limits concurrency. The newest waiting task starts first, and the oldest is discarded first. */
export function createTaskStack({ maxRunningCount, maxWaitingCount }: TaskStackLimits): TaskStack {
  const waitingTasks: { start(): void; discard(): void }[] = [];
  let runningCount = 0;

  function startNextTask(): void {
    if (runningCount < maxRunningCount) waitingTasks.pop()?.start();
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
    runTask: (task) =>
      new Promise((resolve) => {
        waitingTasks.push({
          start: () => resolve(executeTask(task)),
          discard: () => resolve(null),
        });
        startNextTask();
        if (waitingTasks.length > maxWaitingCount) waitingTasks.shift()?.discard();
      }),
  };
}
