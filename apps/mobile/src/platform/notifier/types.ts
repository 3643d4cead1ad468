/** What a tap opens. */
export interface TapTarget {
  kind: 'subscription' | 'sale' | 'reminders';
  /** The subscription's or the sale's, and otherwise empty. */
  id: string;
}

export interface NotifierPayload {
  title: string;
  body: string;
  target: TapTarget;
}

export interface NotifierAccess {
  permission: 'granted' | 'denied' | 'unasked' | 'unsupported';
  /** False where Android withholds exact alarms, and a reminder can be an hour late. */
  punctual: boolean;
}

export interface Notifier {
  /** Replaces any with the same id. Does nothing without permission, or for a time that has passed. */
  schedule(id: string, fireAt: number, payload: NotifierPayload): Promise<void>;
  /** Removes it, whether it is waiting or on show. */
  cancel(id: string): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns a function that stops it. */
  onTap(handler: (target: TapTarget) => void): () => void;
  /** The ids of those waiting or on show. */
  held(): Promise<string[]>;
  access(): Promise<NotifierAccess>;
  /** Shows the system's permission prompt. */
  ask(): Promise<void>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(page: 'notifications' | 'alarms'): Promise<void>;
  /** False in a browser, where reminders last only as long as the tab. */
  worksWhenClosed: boolean;
}
