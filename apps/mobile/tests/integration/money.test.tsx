import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { readRecords } from '../../src/api/records';
import { CalendarScreen } from '../../src/screens/calendar/CalendarScreen';
import { CompareScreen } from '../../src/screens/membership/CompareScreen';
import { ReviewScreen } from '../../src/screens/membership/ReviewScreen';
import { SpendingScreen } from '../../src/screens/spending/SpendingScreen';
import { clockStore } from '../../src/state/clock';
import { mixedHistory } from '../e2e/money/history';
import { signInWith } from './support/account';

async function show(page: ReactElement) {
  clockStore.setState({ now: Date.parse('2027-01-20T12:00:00Z'), zone: 'Europe/London' });
  await signInWith(mixedHistory, { account: { isMember: true, memberUntil: '2027-12-31' } });
  await render(<NavigationContainer>{page}</NavigationContainer>);
}

test('Calendar lists the chosen day', async () => {
  await show(<CalendarScreen />);
  await fireEvent.press(screen.getByRole('radio', { name: /25 January 2027, 3 billing days/ }));
  expect(screen.getByText('Billing day · ¥3,500 · Skipped')).toBeOnTheScreen();
});

test('Spending totals the month', async () => {
  await show(<SpendingScreen />);
  expect(screen.getByTestId('spending-spent')).toHaveTextContent('Spent$83.88');
});

test('Compare names the box and the row in each cell', async () => {
  await show(<CompareScreen />);
  expect(screen.getByLabelText('Fable, Cost per book, $33.92, 3 books')).toBeOnTheScreen();
});

test('Review gives every box the measure that is picked', async () => {
  await show(<ReviewScreen />);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Design' }));
  await screen.findByRole('checkbox', { name: 'Design', checked: true });
  expect(readRecords('reviews').map(({ measures }) => measures)).toEqual(Array(3).fill(['design']));
});
