import { openServices, type Services } from '../services';
import { parseSettings } from '../settings';

/** Runs a command on the data directory that the environment names. */
export async function withServices(
  work: (services: Services) => void | Promise<void>,
): Promise<void> {
  const services = openServices(parseSettings(process.env));
  try {
    await work(services);
  } finally {
    services.db.$client.close();
  }
}
