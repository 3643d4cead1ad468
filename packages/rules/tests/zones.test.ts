import { isKnownZone, zoneNames, zoneRules } from '@bookbox/schemas';
import { expect, test } from 'vitest';

test('zones that are read one at a time agree with the whole library, aliases included', async () => {
  const instants = ['1995-07-01', '2027-01-15', '2027-07-15', '2060-07-15'].map(Date.parse);
  const ours = zoneNames().map((name) => [
    name,
    instants.map((at) => zoneRules(name).utcOffset(at)),
  ]);
  const { default: moment } = await import('moment-timezone');
  expect(ours).toEqual(
    moment.tz
      .names()
      .map((name) => [name, instants.map((at) => moment.tz.zone(name).utcOffset(at))]),
  );
});

test.each(['BST', 'europe/london', '', 'constructor'])('“%s” is not a zone', (name) => {
  expect(isKnownZone(name)).toBe(false);
  expect(() => zoneRules(name)).toThrow('Unknown time zone');
});
