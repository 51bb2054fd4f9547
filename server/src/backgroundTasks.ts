import type {Logger} from 'pino';

/** Work that no request awaits. A failure is logged, and shutdown waits for completion. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<void>>();

  constructor(private readonly logger: Logger) {}

  run(taskName: string, task: () => Promise<void>): void {
    const pendingTask = task()
      .catch(error => this.logger.error({err: error}, `${taskName} failed`))
      .finally(() => this.pendingTasks.delete(pendingTask));
    this.pendingTasks.add(pendingTask);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.pendingTasks.size > 0) {
      await Promise.all(this.pendingTasks);
    }
  }
}
