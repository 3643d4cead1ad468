import { cycleId, SETTINGS_ID, type Change } from '@bookbox/schemas';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { saveChanges } from '../../src/api/records';
import { eraseDeviceData, leaveAccount } from '../../src/api/session';
import { ReminderBanner } from '../../src/features/reminders/ReminderBanner';
import { useReminders } from '../../src/features/reminders/useReminders';
import { clockStore } from '../../src/state/clock';
import { signInWith } from './support/account';
import { device, notifier } from './support/notifier';

const Stack = createNativeStackNavigator();
const Opened = ({ route }) => <Text>{`${route.name} ${route.params.id}`}</Text>;
const Background = () => (useReminders(), null);

function Shell() {
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer onReady={() => setReady(true)}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={ReminderBanner} />
        <Stack.Screen name="Subscription" component={Opened} />
        <Stack.Screen name="Sales" component={Opened} />
      </Stack.Navigator>
      {ready && <Background />}
    </NavigationContainer>
  );
}

const box = (policy = {}, id = 'lantern'): Change => ({
  op: 'put',
  kind: 'subscriptions',
  id,
  fields: {
    name: 'Lantern',
    price: 2700,
    currency: 'GBP',
    billingDay: 1,
    startedAt: '2027-01-10',
    overrides: { daysBeforeCharge: 1, timeZone: 'Europe/London', maxSkipsPerYear: 2, ...policy },
  },
});
const cycle = (month: string, fields: object): Change => ({
  op: 'put',
  kind: 'cycles',
  id: cycleId('lantern', month),
  fields: { subscriptionId: 'lantern', month, ...fields },
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const times = (count: number) =>
  device
    .waiting()
    .slice(0, count)
    .map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));

async function moveTo(time: string, zone = 'Europe/London') {
  jest.setSystemTime(Date.parse(time));
  await act(async () => clockStore.setState({ now: Date.now(), zone }));
  await settle();
}

async function edit(...changes: Change[]) {
  await act(async () => expect(await saveChanges(changes)).toBe(true));
  await settle();
}

async function launch(changes: Change[], options?: Parameters<typeof signInWith>[1]) {
  await signInWith(changes, options);
  await render(<Shell />);
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.restoreAllMocks();
  device.reset();
  await moveTo('2027-01-20T12:00Z');
});

test('a reminder arrives on time, and a tap opens its subscription', async () => {
  await launch([box()]);
  expect(times(3)).toEqual(['2027-01-24T09:00', '2027-01-28T09:00', '2027-01-30T09:00']);
  await moveTo('2027-01-24T09:00Z');
  expect(device.shown()).toMatchObject([
    {
      title: 'Lantern: 7 days to decide',
      body: 'Skip the February box by Sun 31 Jan, 23:59, or pay £27.00. 2 skips left.',
    },
  ]);
  await act(async () => device.tap(device.shown()[0]));
  expect(screen.getByText('Subscription lantern')).toBeOnTheScreen();
});

test('a tap made before the app is running opens it there', async () => {
  const target = { kind: 'subscription', id: 'lantern' } as const;
  device.tap({ id: 'earlier', fireAt: 0, title: '', body: '', target });
  await launch([box()]);
  expect(screen.getByText('Subscription lantern')).toBeOnTheScreen();
});

test('deciding removes the cycle’s reminders, the one on show too, and undoing restores them', async () => {
  await launch([box()]);
  await moveTo('2027-01-25T12:00Z');
  await edit(cycle('2027-02', { decision: 'skip' }));
  expect(device.shown()).toEqual([]);
  expect(device.waiting()[0].body).toMatch(/^Skip the March box .* 1 skip left\.$/);
  await edit(cycle('2027-02', { decision: 'undecided' }));
  expect(times(1)).toEqual(['2027-01-28T09:00']);
  expect(device.waiting()[2].body).toMatch(/^Skip the March box .* 2 skips left\.$/);
});

test.each([
  [{ method: 'none' }, 'This box cannot be skipped.'],
  [{ firstBoxUnskippable: true }, 'A first box cannot be skipped.'],
  [{ maxSkipsPerYear: 0 }, 'You have no skips left.'],
  [{ maxSkipsInRow: 0 }, 'You cannot skip another in a row.'],
  [{ noSkipUntil: '2027-01-29' }, 'It cannot be skipped before 29 Jan 2027.'],
])('under %o it does not invite a skip', async (policy, reason) => {
  await launch([box(policy)]);
  expect(device.waiting()[0]).toMatchObject({
    title: 'Lantern: the February box is coming',
    body: `${reason} £27.00 is charged on 1 February.`,
  });
});

test('the words are those of the day it fires', async () => {
  await launch([box({ noSkipUntil: '2027-01-29', cancelAfterSkips: 1, boxMonthOffset: 1 })]);
  expect(device.waiting()[2].body).toBe(
    'Skip the March box by Sun 31 Jan, 23:59, or pay £27.00. 2 skips left. Skipping could cancel your subscription.',
  );
});

test('a pencilled or unconfirmed skip is still reminded, and says which it is', async () => {
  await launch([box(), cycle('2027-02', { pencilled: true })]);
  expect(device.waiting()[0].body).toMatch(/^You pencilled in a skip\. Skip the February box/);
  await edit(cycle('2027-02', { skipStartedAt: '2027-01-20T12:00:00.000Z' }));
  expect(device.waiting()[0].title).toBe('Lantern: did you skip?');
});

test('a new hour or zone moves the reminders and their wording', async () => {
  await launch([box()]);
  await edit({ op: 'put', kind: 'settings', id: SETTINGS_ID, fields: { reminderHour: 18 } });
  expect(times(2)).toEqual(['2027-01-24T18:00', '2027-01-28T18:00']);
  await moveTo('2027-01-21T12:00Z', 'America/Los_Angeles');
  expect(times(2)).toEqual(['2027-01-25T02:00', '2027-01-29T02:00']);
  expect(device.waiting()[0].body).toContain('Sun 31 Jan, 16:00');
});

test('a watched sale alerts an hour before, is set again in a new zone, and opens Sales', async () => {
  const sale = { name: 'Spring sale', kind: 'drop', url: 'https://box.example' };
  await launch([{ op: 'put', kind: 'watches', id: 'watch', fields: { saleEventId: 'spring' } }], {
    catalog: { saleEvents: [{ id: 'spring', startsAt: '2027-01-22T17:00:00.000Z', ...sale }] },
  });
  expect(times(9)).toEqual(['2027-01-22T16:00']);
  const schedule = jest.spyOn(notifier, 'schedule');
  await moveTo('2027-01-21T12:00Z');
  expect(schedule).not.toHaveBeenCalled();
  await moveTo('2027-01-21T13:00Z', 'Europe/Lisbon');
  expect(schedule).toHaveBeenCalledTimes(1);

  await moveTo('2027-01-22T16:00Z', 'Europe/Lisbon');
  expect(device.shown()).toMatchObject([
    { title: 'Spring sale starts in an hour', body: 'It opens at 17:00.' },
  ]);
  await act(async () => device.tap(device.shown()[0]));
  expect(screen.getByText('Sales spring')).toBeOnTheScreen();
});

test('thirty boxes stay within the device’s limit as the plan is replaced', async () => {
  await launch(Array.from({ length: 30 }, (_, index) => box({}, `box${index}`)));
  await edit({ op: 'put', kind: 'settings', id: SETTINGS_ID, fields: { reminderHour: 18 } });
  expect(device.waiting()).toHaveLength(61);
  expect(device.waiting()[60].title).toBe('Open Book Box to keep your reminders');
});

test.each([leaveAccount, eraseDeviceData])('%p clears them all', async (leave) => {
  await launch([box()]);
  await moveTo('2027-01-25T12:00Z');
  await act(leave);
  await settle();
  expect(await notifier.held()).toEqual([]);
});

test('permission is offered once there is a box, and granting it schedules', async () => {
  device.access = { permission: 'unasked', punctual: true };
  await launch([]);
  expect(screen.queryByTestId('reminder-notice')).toBeNull();
  await edit(box());
  expect(device.waiting()).toEqual([]);
  await fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await settle();
  expect(times(1)).toEqual(['2027-01-24T09:00']);
  expect(screen.queryByTestId('reminder-notice')).toBeNull();
});

test('a denial stays on the Dashboard with a link to Settings, until it is lifted', async () => {
  device.access = { permission: 'denied', punctual: true };
  await launch([box()]);
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  await fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(notifier.openSettings).toHaveBeenLastCalledWith('notifications');

  device.access = { permission: 'granted', punctual: false };
  await moveTo('2027-01-20T12:05Z');
  expect(times(1)).toEqual(['2027-01-24T09:00']);
  expect(screen.getByText('Reminders may be an hour late')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(notifier.openSettings).toHaveBeenLastCalledWith('alarms');
});

test('one refused reminder is reported, holds up no other, and is tried again', async () => {
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Database is full'));
  await launch([box()]);
  expect(times(1)).toEqual(['2027-01-28T09:00']);
  expect(screen.getByText('Some reminders could not be scheduled')).toBeOnTheScreen();
  await moveTo('2027-01-20T12:01Z');
  expect(times(1)).toEqual(['2027-01-24T09:00']);
  expect(screen.queryByTestId('reminder-notice')).toBeNull();
});
