import type {Context} from '../context.js';
import {applyDeadline, findDueShopIds} from '../services/deadlines.js';

const PASS_INTERVAL_MS = 1000;
/** Leaves most of the pool to requests when many shops reach midnight together. */
const WORKER_COUNT = 4;

/** Applies the break starts, break ends and midnights that are due. */
export async function runDeadlinePass(context: Context): Promise<void> {
  const dueShopIds = (await findDueShopIds(context)).values();
  const runWorker = async () => {
    for (const shopId of dueShopIds) {
      await applyDeadline(context, shopId).catch(error =>
        context.logger.error({err: error, shopId}, 'Shop deadline failed'),
      );
    }
  };
  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
}

export function startDeadlineJob(context: Context): {stop(): void} {
  let isPassRunning = false;
  const timer = setInterval(() => {
    if (!isPassRunning) {
      isPassRunning = true;
      context.backgroundTasks.run('Deadline pass', () =>
        runDeadlinePass(context).finally(() => (isPassRunning = false)),
      );
    }
  }, PASS_INTERVAL_MS);
  return {stop: () => clearInterval(timer)};
}
