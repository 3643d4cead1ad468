// The zone rules ship with the app, so Hermes, browsers and Node give the same instants. The
// library's main file reads all 340 zones as it loads, and a collector needs two or three.
import data from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import moment from 'moment-timezone/moment-timezone.js';

export type ZoneRules = Pick<moment.MomentZone, 'utcOffset' | 'parse'>;

const firstField = (line: string): string => line.slice(0, line.indexOf('|'));

/** Each name's line of rules. A link is `zone|alias`. */
const lines = new Map<string, string | undefined>(
  data.zones.map((line) => [firstField(line), line]),
);
for (const link of data.links)
  lines.set(link.slice(link.indexOf('|') + 1), lines.get(firstField(link)));

const unpacked = new Map<string, ZoneRules>();

export function zoneNames(): string[] {
  return [...lines.keys()].sort();
}

/** `Intl` knows other names on each phone, and "BST". */
export function isKnownZone(name: string): boolean {
  return lines.has(name);
}

export function zoneRules(name: string): ZoneRules {
  const known = unpacked.get(name);
  if (known) return known;
  const line = lines.get(name);
  if (line) moment.tz.add(line);
  const rules = line && moment.tz.zone(firstField(line));
  if (!rules) throw new Error(`Unknown time zone: ${name}`);
  unpacked.set(name, rules);
  return rules;
}

let hasLoadedAll = false;

/** The zone that fits the device's clock best, for a device that names none of these. */
export function likeliestZone(): string {
  if (!hasLoadedAll) moment.tz.load(data);
  hasLoadedAll = true;
  return moment.tz.guess(true);
}
