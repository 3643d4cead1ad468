// Plain JavaScript, because it runs on the machine's own Node before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const installedLock = 'node_modules/.pnpm/lock.yaml';
const upToDate =
  existsSync(installedLock) && readFileSync(installedLock).equals(readFileSync('pnpm-lock.yaml'));

if (!upToDate) {
  // Progress goes to standard error, which keeps the output of `probe` clean.
  const { status } = spawnSync('npx -y pnpm@10.34.11 install --frozen-lockfile', {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  process.exit(status ?? 1);
}
