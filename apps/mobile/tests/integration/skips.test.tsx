import { decisionBoard } from '@bookbox/rules';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readRecords } from '../../src/api/records';
import { closeMonth, decide } from '../../src/features/skips/actions';
import { readBoxes } from '../../src/features/skips/useBoxes';
import { DashboardScreen } from '../../src/screens/skips/DashboardScreen';
import { DecisionsScreen } from '../../src/screens/skips/DecisionsScreen';
import { PastBoxesScreen } from '../../src/screens/skips/PastBoxesScreen';
import { SkipFlowScreen } from '../../src/screens/skips/SkipFlowScreen';
import { SubscriptionScreen } from '../../src/screens/skips/SubscriptionScreen';
import { clockStore } from '../../src/state/clock';
import { useToastMessages } from '../../src/state/toasts';
import { aBox, decided, inPounds } from '../e2e/support/boxes';
import { signInWith } from './support/account';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const Stack = createNativeStackNavigator();
const screens = {
  Dashboard: DashboardScreen,
  Decisions: DecisionsScreen,
  PastBoxes: PastBoxesScreen,
  SkipFlow: SkipFlowScreen,
  Subscription: SubscriptionScreen,
};

async function show(name, changes) {
  await signInWith([inPounds, ...changes]);
  await render(
    <NavigationContainer
      initialState={{ routes: [{ name: 'Dashboard' }, { name, params: { id: 'Lantern' } }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([route, component]) => (
          <Stack.Screen key={route} name={route} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const choose = (decision) => (month) => decide(month.listed[0], decision);
const decisions = () => Object.fromEntries(readRecords('cycles').map((c) => [c.id, c.decision]));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-06-01T12:00:00Z'), advanceTimers: true });
  clockStore.setState({ now: Date.now(), zone: 'Europe/London' });
});

test('the Dashboard card has the deadline and the skips left', async () => {
  await show('Dashboard', [aBox('Lantern', '2027-06', { maxSkipsPerYear: 4 })]);
  expect(await screen.findByTestId('box-card')).toHaveTextContent(/Skip by 5 June, 23:59.*4 of 4/);
});

test('a skip warns, opens the portal in the web view, and is recorded by Yes alone', async () => {
  const history = decided('Lantern', { '2027-04': 'skip', '2027-05': 'skip' });
  await show('Subscription', [
    aBox('Lantern', '2027-04', { cancelAfterSkips: 3, maxSkipsInRow: 3 }),
    ...history,
  ]);
  await press('Skip this cycle');
  expect(await screen.findByText(/The 3rd skip.*risks cancellation/)).toBeVisible();
  expect(screen.queryByTestId('portal')).toBeNull();

  await press('Open the portal');
  expect(await screen.findByTestId('portal')).toHaveProp('source', {
    uri: 'https://boxes.example/skip',
  });
  await press('Open in browser');
  expect(Linking.openURL).toHaveBeenCalledWith('https://boxes.example/skip');
  expect(decisions()['Lantern:2027-06']).toBe('undecided');

  await press('Yes');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Skip this cycle' })).toBeDisabled(),
  );
  expect(decisions()['Lantern:2027-06']).toBe('skip');
});

test('the web view is put away when the deadline passes', async () => {
  await show('Subscription', [aBox('Lantern', '2027-06')]);
  await press('Skip this cycle');
  await press('Open the portal');
  await screen.findByTestId('portal');
  jest.setSystemTime(Date.parse('2027-06-05T23:00:00Z'));
  await press('Open in browser');
  expect(await screen.findByText('The deadline has passed')).toBeVisible();
  expect(screen.queryByTestId('portal')).toBeNull();
});

test('a late skip is flagged, and a box that never shipped uses none', async () => {
  await show('Subscription', [aBox('Lantern', '2027-04', { maxSkipsPerYear: 3 })]);
  await press('Log past skip');
  await press(/April 2027/, 'radio');
  await screen.findByText(/Skipped, logged late/);
  await press('Record not shipped');
  await press(/May 2027/, 'radio');
  await screen.findByText(/Not shipped · £27.00/);
  expect(screen.getByTestId('skips-left')).toHaveTextContent(/2 of 3/);
});

test('Close month keeps the undecided and leaves a skip', async () => {
  const boxes = ['Lantern', 'Moth', 'Tide'].map((name) => aBox(name, '2027-06'));
  await show('Decisions', [...boxes, ...decided('Moth', { '2027-06': 'skip' })]);
  await press('Close month, June 2027');
  await screen.findByText('June closed: 2 boxes set to keep.');
  expect(decisions()).toEqual({
    'Lantern:2027-06': 'keep',
    'Moth:2027-06': 'skip',
    'Tide:2027-06': 'keep',
  });
});

test('resubscribing asks about nothing in the gap', async () => {
  const cancelled = { status: 'cancelled', cancelledAt: '2026-12-20' };
  await show('Subscription', [
    aBox('Lantern', '2026-12', {}, cancelled),
    ...decided('Lantern', { '2026-12': 'keep' }),
  ]);
  await press('I resubscribed');
  expect(await screen.findByTestId('current-cycle')).toHaveTextContent(/June 2027/);
  expect(screen.getAllByTestId('history-row')).toHaveLength(1);
});

test.each([
  ['Close month twice', closeMonth, closeMonth, 'undecided'],
  ['Yes twice', choose('skip'), choose('skip'), 'undecided'],
  ['Keep, then Sell on', choose('keep'), choose('sell'), 'keep'],
])('%s, before the screen has followed, can be undone', async (_, first, second, restored) => {
  await signInWith([inPounds, aBox('Lantern', '2027-06')]);
  const clock = clockStore.getState();
  const [shown] = decisionBoard(readBoxes(clock), clock).months;
  await first(shown);
  await second(shown);
  await useToastMessages.getState().messages.at(-1).undo();
  expect(decisions()).toEqual({ 'Lantern:2027-06': restored });
});
