import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BookBoxApp } from '../../src/App';
import { stackPaths, tabPaths } from '../../src/navigation/paths';
import { aBox, inPounds } from '../e2e/support/boxes';
import { signInWith } from './support/account';
import { device } from './support/notifier';

jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...require('./support/worklets').workerRuntimes,
}));

// One id for a record of each kind, so that any path's parameter finds something.
const ID = 'Lantern';
const records = [
  inPounds,
  aBox(ID, '2027-03'),
  { op: 'put', kind: 'editions', id: ID, fields: { title: 'The Salt Orchard' } },
  { op: 'put', kind: 'copies', id: ID, fields: { editionId: ID, signed: true, numbered: '4/50' } },
];
const catalog = { boxes: [{ id: ID, name: ID }], plans: [{ id: ID, boxId: ID, name: 'Monthly' }] };

async function launch(link: string | null) {
  await signInWith(records, { catalog, account: { isMember: true, role: 'maintainer' } });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  await render(<BookBoxApp />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-06-01T12:00:00Z'), advanceTimers: true });
  device.reset();
});

// The browser forgives what crashes a phone, such as bare text in a view or a use of `document`.
test.each(Object.entries({ ...tabPaths, ...stackPaths }))(
  'a bookbox:// link opens %s on a phone',
  async (name, path) => {
    await launch(`bookbox://${path.replace(':month', '2027-07').replace(/:\w+/, ID)}`);
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(screen.queryByRole('heading', { name: 'Dashboard' }) !== null).toBe(
      name === 'Dashboard',
    );
    expect(screen.queryByText(/^(This is no longer here|This screen .*|Book Box)$/)).toBeNull();
  },
);

test('a reminder tapped from a cold start opens its subscription, with the tabs behind it', async () => {
  device.tap({
    id: 'one',
    fireAt: 0,
    title: '',
    body: '',
    target: { kind: 'subscription', id: ID },
  });
  await launch(null);
  expect(screen.getByRole('heading', { name: ID })).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});
