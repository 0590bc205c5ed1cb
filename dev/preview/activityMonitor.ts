const IDLE_FRAME_COUNT = 4;
const IDLE_TIMEOUT_MS = 10_000;

export interface ActivityMonitor {
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
  /** Resolves after a few frames with no tracked task and no DOM change, or after a timeout. */
  waitUntilIdle(): Promise<void>;
}

export function createActivityMonitor(): ActivityMonitor {
  let pendingTaskCount = 0;
  let idleFrameCount = 0;

  new MutationObserver(() => {
    idleFrameCount = 0;
  }).observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });

  return {
    trackTask(task) {
      pendingTaskCount += 1;
      return task.finally(() => {
        pendingTaskCount -= 1;
        idleFrameCount = 0;
      });
    },
    async waitUntilIdle() {
      const deadline = Date.now() + IDLE_TIMEOUT_MS;
      idleFrameCount = 0;
      while (idleFrameCount < IDLE_FRAME_COUNT && Date.now() < deadline) {
        await new Promise(requestAnimationFrame);
        idleFrameCount = pendingTaskCount > 0 ? 0 : idleFrameCount + 1;
      }
    },
  };
}
