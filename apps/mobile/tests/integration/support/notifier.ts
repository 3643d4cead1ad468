import { createTapRelay } from '../../../src/platform/notifier/taps';
import type {
  Notifier,
  NotifierAccess,
  NotifierPayload,
} from '../../../src/platform/notifier/types';

interface Entry extends NotifierPayload {
  id: string;
  fireAt: number;
}

const IOS_LIMIT = 64;

const entries = new Map<string, Entry>();
let taps = createTapRelay();

const bySoonest = () => [...entries.values()].sort((a, b) => a.fireAt - b.fireAt);

/** The phone behind the notifier. It fires by `Date.now()`, so Jest's clock is its clock. */
export const device = {
  access: { permission: 'granted', punctual: true } as NotifierAccess,
  /** What the user says to the permission prompt. */
  answer: 'granted' as NotifierAccess['permission'],
  waiting: () => bySoonest().filter(({ fireAt }) => fireAt > Date.now()),
  shown: () => bySoonest().filter(({ fireAt }) => fireAt <= Date.now()),
  tap({ id, target }: Entry) {
    entries.delete(id);
    taps.report(id, target);
  },
  reset() {
    entries.clear();
    taps = createTapRelay();
    device.access = { permission: 'granted', punctual: true };
    device.answer = 'granted';
  },
};

export const notifier: Notifier = {
  worksWhenClosed: true,
  async schedule(id, fireAt, payload) {
    if (device.access.permission !== 'granted' || fireAt <= Date.now()) return;
    if (!entries.has(id) && device.waiting().length >= IOS_LIMIT) return;
    entries.set(id, { id, fireAt, ...payload });
  },
  cancel: async (id) => void entries.delete(id),
  held: async () => [...entries.keys()],
  onTap: (handler) => taps.onTap(handler),
  access: async () => device.access,
  async ask() {
    device.access = { ...device.access, permission: device.answer };
  },
  openSettings: jest.fn(),
};
