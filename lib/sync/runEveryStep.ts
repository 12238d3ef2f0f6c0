export type SyncStep = () => Promise<void>;

/** Runs `steps` in order, continuing after a failed one, then rejects with the first error. */
export async function runEveryStep(steps: SyncStep[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) await step().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
