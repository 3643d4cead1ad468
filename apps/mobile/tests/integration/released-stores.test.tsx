/** Each fixture is a phone's storage in one released format. Never edit one or write it again. */
import { recordSchemas, type RecordKind } from '@bookbox/schemas';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render, renderHook, screen } from '@testing-library/react-native';
import { useCommunityPhotos } from '../../src/api/photos/community';
import { queryClient } from '../../src/api/queryClient';
import { readRecords, readSettings, saveChanges } from '../../src/api/records';
import { openReplica, useMirrorState } from '../../src/api/replica';
import { eraseDeviceData, resumeSession, useSession } from '../../src/api/session';
import { useBookView } from '../../src/features/library/browse/browseState';
import { useReminderStatus } from '../../src/features/reminders/reconciler';
import { ReminderBanner } from '../../src/features/reminders/ReminderBanner';
import { useIsCovered } from '../../src/features/reveals/peeks';
import { useScanBatch } from '../../src/features/scan/batchStore';
import { deviceStorage } from '../../src/platform/storage';
import format1 from '../fixtures/device-store-1.json';
import format2 from '../fixtures/device-store-2.json';
import { answerRequests } from './support/account';

const ISBN = '9781526622426';

describe.each([
  [1, format1],
  [2, format2],
])('format %i', (_, stored) => {
  beforeEach(async () => {
    answerRequests({
      replies: { 'POST /auth/refresh': () => Promise.reject(new Error('Offline')) },
    });
    await deviceStorage.write(stored);
    await resumeSession();
  });
  afterEach(async () => {
    await cleanup();
    await eraseDeviceData();
  });

  test('the account and its records of every kind open with no network', () => {
    expect(useSession.getState()).toMatchObject({ status: 'signedIn', email: 'ann@example.com' });
    expect(readSettings()).toMatchObject({
      currency: 'GBP',
      defaultOffsets: [3, 1],
      reminderHour: 8,
    });
    const kinds = Object.keys(recordSchemas) as RecordKind[];
    const records = Object.fromEntries(kinds.map((kind) => [kind, readRecords(kind)]));
    expect(records).toMatchObject({
      subscriptions: [{ name: 'Moth', price: 3700, overrides: { maxSkipsPerYear: 4 } }],
      cycles: [
        { month: '2027-01', decision: 'skip', amount: 3500, rate: 0.79, lateLogged: true },
        { month: '2027-02', decision: 'keep' },
      ],
      editions: [{ title: 'Tehanu', seriesId: 'earthsea', seriesIndex: 4 }],
      copies: [{ signedKind: 'bookplate', numbered: '12/500', edgeKind: 'stencilled' }],
      shelves: [{ name: 'Fantasy ✨' }, { name: 'Unsent' }],
      series: [{ name: 'Earthsea', total: 6 }],
      photos: [{ face: 'jacket_front', width: 200, reviewStatus: 'approved' }],
      preorders: [{ price: 2499, status: 'ordered' }],
      reviews: [{ scores: { cost: 3, design: 5 } }],
      watches: [{ saleEventId: readRecords('saleEvents')[0]?.id }],
      waitlists: [{ name: 'Sphinx', position: 214 }],
      proposals: [{ status: 'pending', change: { box: { name: 'Sphinx' } } }],
      boxes: { length: 19 },
      plans: { length: 20 },
      reveals: [{ title: 'Midnight Libraries', spoiler: true }],
      saleEvents: [{ startsAt: '2027-03-01T18:00:00.000Z' }],
    });
    for (const kind of kinds) for (const row of readRecords(kind)) recordSchemas[kind].parse(row);
  });

  test('its unsent edits still wait, in order', () => {
    expect(useMirrorState.getState().queue.map(({ changes }) => changes)).toMatchObject([
      [{ kind: 'subscriptions', id: 'moth', fields: { price: 3700 } }],
      [{ id: 'moth:2027-02', fields: { decision: 'keep' }, onlyIf: { decision: 'undecided' } }],
      [{ kind: 'shelves', fields: { name: 'Unsent' } }],
    ]);
  });

  test('an edit on top of it opens again with all the rest', async () => {
    const before = { ...useMirrorState.getState().tables };
    await saveChanges([{ op: 'put', kind: 'shelves', id: 'new', fields: { name: 'New' } }]);
    await openReplica(Object.keys(stored)[0]!.replace(/head$/, ''));
    expect({ ...useMirrorState.getState().tables, shelves: before.shelves }).toEqual(before);
    expect(readRecords('shelves').map(({ name }) => name)).toEqual(['Fantasy ✨', 'Unsent', 'New']);
  });

  test('its scan batch, library view, peeks and saved reads come back', async () => {
    expect(useScanBatch.getState()).toMatchObject({
      books: [{ isbn: ISBN, found: { title: 'Piranesi' }, own: { numbered: '7/100' } }],
      all: { signed: true },
    });
    expect(useBookView.getState()).toMatchObject({ isGrid: false, order: 'author' });
    const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
    const { result } = await renderHook(
      () => ({
        isCovered: useIsCovered(readRecords('reveals')[0]!),
        photos: useCommunityPhotos({ isbn: ISBN, title: 'Piranesi', boxId: null, boxName: '' }),
      }),
      { wrapper },
    );
    expect(result.current).toMatchObject({ isCovered: false, photos: [{ creditName: 'Grace' }] });
  });

  test('the notice that was dismissed stays away, and no other', async () => {
    useReminderStatus.setState({ permission: 'granted', punctual: false });
    await render(<ReminderBanner />);
    expect(screen.queryByTestId('reminder-notice')).toBeNull();
    await act(async () => useReminderStatus.setState({ permission: 'unasked' }));
    expect(screen.getByTestId('reminder-notice')).toBeOnTheScreen();
  });
});
