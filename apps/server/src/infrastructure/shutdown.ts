const SHUTDOWN_TIMEOUT_MS = 40_000;

/** Resolves on SIGINT or SIGTERM. The process exits with status 1 if it is still running `SHUTDOWN_TIMEOUT_MS` later. */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  setTimeout(() => {
    console.error(`A request or job was still running ${SHUTDOWN_TIMEOUT_MS} ms after the shutdown signal.`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
