import type { Api } from '../http/api';
import { recordStore } from '../records/store';
import type { Services } from '../services';
import { seedCatalog } from './seed';
import { publishWaits } from './waits';

/** The catalog has no routes of its own: it is read as records, and changed by proposals. */
export function openCatalog(_api: Api, services: Services): void {
  seedCatalog(recordStore(services));
  publishWaits(services);
  services.afterAccountDeleted.push(() => publishWaits(services));
}
