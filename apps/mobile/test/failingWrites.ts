import type { AppInstance } from "./appInstance";

/** "rejected" fails one write. "killed" fails that write and every later one. */
export const FAILURE_MODES = ["rejected", "killed"] as const;

/**
 * Runs `act` on a new instance once for each of its writes to storage or files, failing that
 * write. Returns the instances with their services working again.
 */
export async function failEachWrite(
  mode: (typeof FAILURE_MODES)[number],
  arrange: () => Promise<AppInstance>,
  act: (instance: AppInstance) => Promise<unknown>
): Promise<AppInstance[]> {
  const instances: AppInstance[] = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    const instance = await arrange();
    let writeCount = 0;

    function interceptWrite(service: object, name: string) {
      const write = service[name];
      return jest.spyOn(service, name).mockImplementation(async (...parameters) => {
        const index = writeCount++;
        if (mode === "killed" ? index >= failingIndex : index === failingIndex)
          throw new Error(`write ${index} failed`);
        return write(...parameters);
      });
    }

    const { fileSystem, storage } = instance.services;
    const spies = [
      jest.spyOn(console, "warn").mockImplementation(),
      ...["setItem", "multiRemove"].map((name) => interceptWrite(storage, name)),
      ...["writeFile", "copyFile", "moveFile", "deleteFile", "deleteDirectory"].map((name) =>
        interceptWrite(fileSystem, name)
      ),
    ];
    await Promise.allSettled([act(instance)]);
    spies.forEach((spy) => spy.mockRestore());

    instances.push(instance);
    // The last run has no failing write and gives the complete result.
    if (writeCount <= failingIndex) return instances;
  }
}
