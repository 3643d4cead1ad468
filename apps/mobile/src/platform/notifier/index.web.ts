import type { Notifier, NotifierAccess, NotifierPayload, TapTarget } from './types';

// A timer stands still while the computer sleeps, so a long wait is taken in short steps.
const LONGEST_WAIT_MS = 30_000;

const waiting = new Map<string, { fireAt: number; payload: NotifierPayload }>();
const shown = new Map<string, Notification>();
const tapHandlers = new Set<(target: TapTarget) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function permission(): NotifierAccess['permission'] {
  // Android's browsers have the class, but let only a service worker use it.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function show(id: string, { title, body, target }: NotifierPayload): void {
  // With a tag, two open tabs show it once.
  const notification = new Notification(title, { body, tag: id, requireInteraction: true });
  shown.set(id, notification);
  notification.onclose = () => shown.delete(id);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapHandlers.forEach((handler) => handler(target));
  };
}

function waitForNext(): void {
  clearTimeout(timer);
  if (waiting.size === 0) return;
  const next = Math.min(...[...waiting.values()].map(({ fireAt }) => fireAt));
  timer = setTimeout(showDue, Math.min(next - Date.now(), LONGEST_WAIT_MS));
}

function showDue(): void {
  for (const [id, { fireAt, payload }] of waiting) {
    if (fireAt > Date.now()) continue;
    waiting.delete(id);
    show(id, payload);
  }
  waitForNext();
}

export const notifier: Notifier = {
  worksWhenClosed: false,
  access: async () => ({ permission: permission(), punctual: true }),
  async schedule(id, fireAt, payload) {
    if (permission() !== 'granted' || fireAt <= Date.now()) return;
    waiting.set(id, { fireAt, payload });
    waitForNext();
  },
  async cancel(id) {
    waiting.delete(id);
    shown.get(id)?.close();
    shown.delete(id);
  },
  held: async () => [...waiting.keys(), ...shown.keys()],
  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
  async ask() {
    await Notification.requestPermission();
  },
};
