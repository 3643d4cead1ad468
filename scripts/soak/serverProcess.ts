/** The real server on its real database. Only its clock and its mail belong to the soak. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApi } from '../../apps/server/src/app';
import { listen } from '../../apps/server/src/http/listen';
import { openServices } from '../../apps/server/src/services';
import { parseSettings } from '../../apps/server/src/settings';

const services = openServices(parseSettings(process.env));
services.now = () => Number(readFileSync(join(services.settings.dataDir, 'clock'), 'utf8'));
services.mailer = { delivery: 'smtp', send: async ({ text }) => void process.send?.(text) };
process.on('disconnect', () => process.exit());
process.send?.((await listen(createApi(services).fetch, services.settings)).url);
