import type { WalkthroughScript } from '@/lib/domain/walkthrough';

import { ANY_TIME_SCRIPTS } from './anyTime';
import { buildScript } from './buildScript';
import { EVENING_SCRIPTS } from './evening';
import { MORNING_SCRIPTS } from './morning';

export const WALKTHROUGHS: WalkthroughScript[] = [
  ...MORNING_SCRIPTS,
  ...EVENING_SCRIPTS,
  ...ANY_TIME_SCRIPTS,
].map(buildScript);

export function findWalkthrough(ritualId: string): WalkthroughScript | undefined {
  return WALKTHROUGHS.find((script) => script.ritualId === ritualId);
}
