import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services/services';

import { useToast } from './Toast';

interface Action<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps an asynchronous handler. `run` ignores calls while one is in progress, and turns a
 * rejection into a report and a toast with `failureMessage`, by default that of a failed save.
 */
export function useAction<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => Promise<unknown>,
  failureMessage?: string,
): Action<Parameters> {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that sets `isRunning`.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await handler(...parameters);
    } catch (error) {
      reportError(error);
      showToast(failureMessage ?? t('common.saveFailed'), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
