import { queryClient } from '../../src/api/queryClient';
import { eraseDeviceData, onSignOut, leaveAccount } from '../../src/api/session';
import { deviceStorage } from '../../src/platform/storage';
import { createDeviceStore } from '../../src/state/deviceStore';
import { signInWith } from './support/account';

const usePeeks = createDeviceStore('test-peeks', { ids: [] as string[] });
const peek = (id: string) => usePeeks.setState(({ ids }) => ({ ids: [...ids, id] }));

test('device stores and saved reads come back for their own account only', async () => {
  await signInWith();
  await queryClient.fetchQuery({ queryKey: ['isbn'], queryFn: async () => 'Piranesi' });
  await Promise.all([peek('a'), peek('b')]);
  await leaveAccount();

  await signInWith([], { account: { id: 'other' } });
  expect(usePeeks.getState().ids).toEqual([]);
  expect(queryClient.getQueryData(['isbn'])).toBeUndefined();
  await eraseDeviceData();

  await signInWith();
  expect(usePeeks.getState().ids).toEqual(['a', 'b']);
  expect(queryClient.getQueryData(['isbn'])).toBe('Piranesi');
});

test('a change builds on what another tab has stored', async () => {
  await signInWith();
  await peek('a');
  const key = (await deviceStorage.keys('')).find((name) => name.endsWith('test-peeks'))!;
  await deviceStorage.write({ [key]: '{"ids":["a","theirs"]}' });
  await peek('mine');
  expect(usePeeks.getState().ids).toEqual(['a', 'theirs', 'mine']);
});

test('a change that the disk refuses is taken back', async () => {
  await signInWith();
  jest.spyOn(deviceStorage, 'write').mockRejectedValueOnce(new Error('full'));
  await expect(peek('a')).rejects.toThrow('full');
  expect(usePeeks.getState().ids).toEqual([]);
});

test('erasing leaves nothing of the account, and says so to those with files', async () => {
  await signInWith([{ op: 'put', kind: 'shelves', id: 'a', fields: { name: 'Fantasy' } }]);
  await peek('a');
  const listener = jest.fn();
  const stop = onSignOut(listener);
  await eraseDeviceData();
  stop();
  expect(listener).toHaveBeenLastCalledWith({ accountId: 'reader', erased: true });
  expect(await deviceStorage.keys('')).toEqual(['session']);
  expect((await deviceStorage.read(['session'])).join()).not.toContain('reader');
});
