import type { ReceivedPush } from '@/lib/services/pushService';
import type { NotificationText } from '@/lib/services/reminderScheduler';

export interface Push extends NotificationText {
  token: string;
  data: ReceivedPush;
}

export interface PushSender {
  /** Resolves to `unregistered` if `push.token` is permanently invalid; rejects on other failures. */
  sendPush(push: Push): Promise<'sent' | 'unregistered'>;
}
