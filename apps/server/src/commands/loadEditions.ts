import { SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import { loadEditions } from '../isbn/load/loadEditions';
import type { Services } from '../services';
import { withServices } from './withServices';

async function loadWithProgress(services: Services, files: string[]): Promise<string> {
  const interrupted = new AbortController();
  process.once('SIGINT', () => interrupted.abort());
  const bar = new SingleBar({ format: '{bar} {percentage}% {step}', noTTYOutput: true });
  bar.start(1000, 0, { step: '' });
  const { loaded, skipped } = await loadEditions(services, files, {
    signal: interrupted.signal,
    onProgress: (step, fraction) => bar.update(fraction * 1000, { step }),
  }).finally(() => bar.stop());
  return `Loaded ${loaded} ISBNs. Skipped ${skipped} editions without a title or a valid ISBN.`;
}

export function addLoadEditionsCommand(program: Command): void {
  program
    .command('load-editions <files...>')
    .description('load ISBNs from CSV files, or from Open Library’s editions and authors dumps')
    .action((files: string[]) =>
      withServices(async (services) => console.log(await loadWithProgress(services, files))),
    );
}
