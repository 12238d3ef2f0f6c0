import * as logger from 'firebase-functions/logger';

import type { PushSender } from '@/functions/src/pushSender';

/** Records each push in the emulator's log. */
export const fakePushSender: PushSender = {
  async sendPush(push) {
    logger.info('Simulated push', push);
    return 'sent';
  },
};
