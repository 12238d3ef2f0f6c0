import type { Slot } from '@/lib/domain/fields';

/** `undetermined` means that the system has not asked the member yet. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The data of a reminder that the server sent. */
export interface ReceivedPush {
  slot: Slot;
  localDate: string;
}

export interface PushService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the permission is `undetermined`; iOS never prompts a second time. */
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to this device's token, whatever the permission; null if it has none. */
  getToken(): Promise<string | null>;
  /** Calls `listener` for a push that arrives while the app is in the foreground. */
  onReceive(listener: (push: ReceivedPush) => void): () => void;
}
