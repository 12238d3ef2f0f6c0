import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@/lib/services/errorReporter';
import type { ServerFunctions } from '@/lib/services/serverFunctions';

import type { SyncStore } from './syncStore';

export type AnalysisState =
  { status: 'idle' | 'running' | 'failed' } | { status: 'finished'; reportId: string };

export interface AnalysisStore {
  state: StoreApi<AnalysisState>;
  /** Uploads the write queue, runs the analysis and downloads its report. Never rejects. */
  runAnalysis(): Promise<void>;
  /** Returns to `idle` once a screen has shown the result. */
  clearResult(): void;
}

export function createAnalysisStore(
  functions: Pick<ServerFunctions, 'runAnalysis'>,
  sync: SyncStore,
  reportError: ErrorReporter,
): AnalysisStore {
  const state = createStore<AnalysisState>(() => ({ status: 'idle' }));

  async function requestReport(): Promise<AnalysisState> {
    if (!(await sync.flush())) return { status: 'failed' };
    try {
      return { status: 'finished', reportId: await functions.runAnalysis() };
    } catch (error) {
      reportError(error);
      return { status: 'failed' };
    } finally {
      // After a refusal this fetches its cause, such as a run on another device.
      await sync.sync();
    }
  }

  return {
    state,
    async runAnalysis() {
      if (state.getState().status === 'running') return;
      state.setState({ status: 'running' }, true);
      state.setState(await requestReport(), true);
    },
    clearResult() {
      if (state.getState().status !== 'running') state.setState({ status: 'idle' }, true);
    },
  };
}
