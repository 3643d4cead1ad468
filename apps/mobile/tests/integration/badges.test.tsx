import { NO_BADGES } from '@bookbox/rules';
import type { Badges } from '@bookbox/schemas';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { readRecords, useRecords } from '../../src/api/records';
import { BadgeEditor } from '../../src/features/library/badges/BadgeEditor';
import { BadgeRow } from '../../src/features/library/badges/BadgeRow';
import { CopyBadges } from '../../src/features/library/copy/CopyBadges';
import { signInWith } from './support/account';

test.each<[Partial<Badges>, string, string]>([
  [{ signed: true }, 'Signed', 'Signed'],
  [{ signed: true, signedKind: 'tipped_in' }, 'Signed · tipped-in', 'Signed (Tipped-in page)'],
  [{ numbered: '' }, 'Numbered', 'Numbered'],
  [{ numbered: '42/500' }, 'Numbered 42/500', 'Numbered 42 of 500'],
  [{ numbered: '42 of 500' }, 'Numbered 42/500', 'Numbered 42 of 500'],
  [{ numbered: '#42' }, 'Numbered 42', 'Numbered 42'],
  [{ numbered: 'PC' }, 'Numbered PC', 'Numbered PC'],
  [{ numbered: 'Letter Q' }, 'Letter Q', 'Letter Q'],
  [{ numbered: '$t(title)' }, 'Numbered $t(title)', 'Numbered $t(title)'],
  [{ sprayedEdges: true, edgeKind: 'gilded' }, 'Sprayed · gilded', 'Sprayed edges (Gilded)'],
])('%j shows as “%s” and is said as “%s”', async (badges, shown, said) => {
  await render(<BadgeRow badges={{ ...NO_BADGES, ...badges }} />);
  expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: said })).toBeOnTheScreen();
});

test('a plain copy shows nothing', async () => {
  await render(<BadgeRow badges={NO_BADGES} />);
  expect(screen.toJSON()).toBeNull();
});

function Editing() {
  const [badges, setBadges] = useState(NO_BADGES);
  return (
    <>
      <BadgeRow badges={badges} />
      <BadgeEditor value={badges} onChange={setBadges} />
    </>
  );
}

const tap = (role: 'checkbox' | 'radio', name: string) =>
  userEvent.press(screen.getByRole(role, { name }));

test('a kind is optional, and goes off with its badge', async () => {
  await render(<Editing />);
  await tap('checkbox', 'Signed');
  await tap('radio', 'Bookplate');
  await tap('checkbox', 'Sprayed edges');
  await tap('radio', 'Solid');
  await tap('radio', 'Solid');
  expect(screen.getByRole('img', { name: 'Signed (Bookplate), Sprayed edges' })).toBeOnTheScreen();
  await tap('checkbox', 'Signed');
  await tap('checkbox', 'Signed');
  expect(screen.getByRole('img', { name: 'Signed, Sprayed edges' })).toBeOnTheScreen();
});

test('a number above its run is pointed out only once typing stops', async () => {
  await render(<Editing />);
  await tap('checkbox', 'Numbered');
  await userEvent.type(screen.getByLabelText('Number'), '42/5', { skipBlur: true });
  expect(screen.queryByText(/cannot be above the run/)).toBeNull();
  await fireEvent(screen.getByLabelText('Number'), 'blur');
  expect(screen.getByText(/cannot be above the run/)).toBeOnTheScreen();
});

test('a number still being typed is saved when the screen is left', async () => {
  await signInWith([
    { op: 'put', kind: 'editions', id: 'salt', fields: { title: 'The Salt Crown' } },
    { op: 'put', kind: 'copies', id: 'one', fields: { editionId: 'salt', numbered: '' } },
  ]);
  const Saved = () => useRecords('copies').map((copy) => <CopyBadges key={copy.id} copy={copy} />);
  await render(<Saved />);
  await fireEvent.changeText(screen.getByLabelText('Number'), '42/500');
  await screen.unmount();
  await waitFor(() => expect(readRecords('copies')[0]?.numbered).toBe('42/500'));
});
