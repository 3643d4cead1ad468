import { isKnownZone, zoneNames, zoneRules } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import { instantAt } from '../src';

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

test('a wall time near a change of the clocks is the instant that the library gives', async () => {
  const { default: moment } = await import('moment-timezone');
  const zones = [
    'Europe/London',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Apia',
    'Africa/Casablanca',
  ];
  for (const zone of zones) {
    const changes = moment.tz
      .zone(zone)
      .untils.filter((at) => at > Date.UTC(2010, 0) && at < Date.UTC(2030, 0));
    const walls = changes.flatMap((at) =>
      Array.from({ length: 100 }, (_, hours) =>
        moment
          .tz(at, zone)
          .utc(true)
          .add(hours - 50, 'hours')
          .format('YYYY-MM-DD HH:30'),
      ),
    );
    expect(walls).not.toEqual([]);
    expect(
      walls.map((wall) => instantAt(wall.slice(0, 10), zone, Number(wall.slice(11, 13)), 30)),
    ).toEqual(walls.map((wall) => moment.tz(wall, zone).valueOf()));
  }
});

test.each(['BST', 'europe/london', '', 'constructor'])('“%s” is not a zone', (name) => {
  expect(isKnownZone(name)).toBe(false);
  expect(() => zoneRules(name)).toThrow('Unknown time zone');
});
