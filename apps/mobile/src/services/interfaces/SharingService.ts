/** Android never reports completion, so its outcome is always `unknown`. */
export type ShareOutcome = 'sent' | 'cancelled' | 'unknown';

export interface SharingService {
  /** On iOS the promise can stay pending when the chosen app is cancelled; never block on it. */
  shareText: (message: string) => Promise<ShareOutcome>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  canSendSms: () => Promise<boolean>;
  sendSms: (phoneNumbers: string[], message: string) => Promise<ShareOutcome>;
}
