import type { BlindSpot } from '@/lib/domain/report';

/** A possible blind spot, reported only if `pValue` survives the multiple-testing correction. */
export interface Hypothesis {
  pValue: number;
  blindSpot: BlindSpot;
  /** Completes "If the trigger comes up …" in the suggestion. */
  circumstance: string;
}
