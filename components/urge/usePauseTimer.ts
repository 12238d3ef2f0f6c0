import { useEffect, useState } from 'react';

import { PAUSE_DURATION_SEC } from '@/lib/domain/urgePause';

const TICK_INTERVAL_MS = 250;

/** Counts the whole seconds of the pause by the clock, so that a slow frame does not lengthen it. */
export function usePauseTimer(): { elapsedSec: number; isOver: boolean; skipPause: () => void } {
  const [elapsedSec, setElapsedSec] = useState(0);
  const isOver = elapsedSec >= PAUSE_DURATION_SEC;

  useEffect(() => {
    if (isOver) return;
    const startedAt = Date.now();
    const intervalId = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startedAt) / 1_000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isOver]);

  return { elapsedSec, isOver, skipPause: () => setElapsedSec(PAUSE_DURATION_SEC) };
}
