/** The callable Cloud Functions. Each rejects with a `ServerFunctionError`. */
export interface ServerFunctions {
  /** Resolves to the id of the new report, whose status is `ready` or `failed`. */
  runAnalysis(): Promise<string>;
  verifyPurchase(receipt: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export class ServerFunctionError extends Error {
  override name = 'ServerFunctionError';

  /** `code` is the `HttpsError` code. An unreachable server also gives `internal`. */
  constructor(
    functionName: string,
    readonly code: string,
  ) {
    super(`Callable ${functionName} failed with code ${code}`);
  }
}
