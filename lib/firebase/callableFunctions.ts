import { FirebaseError } from 'firebase/app';
import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod/v3';

import { ServerFunctionError, type ServerFunctions } from '@/lib/services/serverFunctions';

const DEFAULT_TIMEOUT_MS = 70_000;
const DELETE_ACCOUNT_TIMEOUT_MS = 540_000;

const analysisResponseSchema = z.object({ reportId: z.string() });

export function createCallableFunctions(functions: Functions): ServerFunctions {
  async function callFunction(
    name: keyof ServerFunctions,
    data: object,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<unknown> {
    try {
      return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
    } catch (error) {
      if (!(error instanceof FirebaseError)) throw error;
      throw new ServerFunctionError(name, error.code.replace('functions/', ''));
    }
  }

  return {
    async runAnalysis() {
      return analysisResponseSchema.parse(await callFunction('runAnalysis', {})).reportId;
    },
    async verifyPurchase(receipt) {
      await callFunction('verifyPurchase', { receipt });
    },
    async deleteAccount() {
      await callFunction('deleteAccount', {}, DELETE_ACCOUNT_TIMEOUT_MS);
    },
  };
}
