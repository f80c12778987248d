/** Runs a cleanup step whose failure must not fail the caller. The next launch repeats it. */
export async function attemptCleanup(cleanup: () => Promise<void>): Promise<void> {
  try {
    await cleanup();
  } catch (error) {
    console.warn("cleanup failed and is deferred to the next launch", error);
  }
}
