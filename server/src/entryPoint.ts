/** Runs `main`. If it throws, prints the message without a stack and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    // A connection that fails on several addresses has a code and an empty message.
    const {message, code} = error as NodeJS.ErrnoException;
    console.error(message || code);
    process.exit(1);
  }
}

/** Resolves on the first SIGTERM or SIGINT. Repeating that signal ends the process at once. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise(resolve => {
    process.once('SIGTERM', () => resolve());
    process.once('SIGINT', () => resolve());
  });
}
