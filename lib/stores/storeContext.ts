import type { MemberStorage } from '@/lib/sync/memberStorage';

/** What the profile store and every collection store of one member share. */
export interface StoreContext {
  userId: string;
  memberStorage: MemberStorage;
  getNowMs: () => number;
  /** Called after a local change is stored, with the longest delay allowed before its upload. */
  requestUpload: (delayMs: number) => void;
}

export const UPLOAD_DELAY_MS = 300;
