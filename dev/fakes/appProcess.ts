export type AppProcess = ReturnType<typeof createAppProcess>;

/**
 * The lifetime of one app launch. After `kill`, no operation starts and none that has started
 * reports back, so the old app code stops where it is, without running its error handlers.
 */
export function createAppProcess() {
  let isKilled = false;
  let remainingStepCount = Infinity;
  let kill = () => {};
  const killed = new Promise<void>((resolve) => {
    kill = () => {
      isKilled = true;
      resolve();
    };
  });

  async function passStep(): Promise<void> {
    await Promise.resolve();
    if (remainingStepCount-- <= 0) kill();
    if (isKilled) await new Promise(() => {});
  }

  return {
    /** Resolves when the process is killed. */
    killed,
    kill,
    isKilled: () => isKilled,
    /** Kills after `stepCount` more steps. An operation has two: its start and its result. */
    killAfterSteps(stepCount: number) {
      remainingStepCount = stepCount;
    },
    async runOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
      await passStep();
      try {
        return await operation();
      } finally {
        await passStep();
      }
    },
  };
}
