/** Like `Promise.all`, but rejects only after every promise has settled, so no work is left running. */
export async function waitForAll(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
