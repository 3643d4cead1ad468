import { act, render, screen, userEvent } from '@testing-library/react-native';
import NetInfo from '@react-native-community/netinfo';
import { Text } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { readRecords, useRecords } from '../../src/api/records';
import { leaveAccount } from '../../src/api/session';
import { SessionGate } from '../../src/features/session/SessionGate';
import { deviceStorage } from '../../src/platform/storage';
import { PaletteProvider } from '../../src/theme/palette';
import { answerRequests, READER, signInWith } from './support/account';

function Shelves() {
  return <Text>Shelves: {useRecords('shelves').map(({ name }) => name)}</Text>;
}

const renderGate = () =>
  render(
    <PaletteProvider>
      <SessionGate>
        <Shelves />
      </SessionGate>
    </PaletteProvider>,
  );

async function signInAt(address: string) {
  await userEvent.paste(await screen.findByLabelText('E-mail'), READER.email);
  await userEvent.paste(screen.getByLabelText('Server address'), address);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await userEvent.paste(await screen.findByLabelText('Six-digit code'), '123 456');
}

test('a phone signs in at the address typed, and keeps its token in the keychain only', async () => {
  answerRequests();
  await renderGate();
  await signInAt(' Books.Example.com/app/ ');
  await screen.findByText('Shelves:');

  expect(await getGenericPassword({ service: 'bookbox.refresh' })).toEqual({
    username: 'https://books.example.com',
    password: 'refresh',
  });
  expect((await deviceStorage.read(await deviceStorage.keys(''))).join()).not.toContain('refresh');
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://books.example.com/health' }),
  );
});

test('a bad server address is refused beside its field', async () => {
  await renderGate();
  await userEvent.paste(await screen.findByLabelText('Server address'), 'ftp://books');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  expect(await screen.findByText('Enter an address such as books.example.com')).toBeOnTheScreen();
});

test('unsent edits wait for their own server, even if another has the same account id', async () => {
  await signInWith([{ op: 'put', kind: 'shelves', id: 'a', fields: { name: 'Fantasy' } }]);
  await renderGate();
  await screen.findByText('Shelves: Fantasy');
  await act(leaveAccount);
  expect(await getGenericPassword({ service: 'bookbox.refresh' })).toBe(false);

  await signInAt('other.test');
  await screen.findByText('Shelves:');
  expect(readRecords('shelves')).toEqual([]);

  await act(leaveAccount);
  await signInAt('books.test');
  expect(await screen.findByText('Shelves: Fantasy')).toBeOnTheScreen();
});
