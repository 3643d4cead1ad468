import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';

/** These load binaries for the machine they run on, so they are installed rather than bundled. */
export const NATIVE_PACKAGES = ['better-sqlite3', 'sharp'] as const;

export function inCheckout(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

/** The `bookbox` command as one file, which starts faster and in less memory than the sources. */
export async function bundleServer(outfile: string): Promise<void> {
  await build({
    entryPoints: [inCheckout('apps/server/src/cli.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node22',
    minifyWhitespace: true,
    lineLimit: 200,
    external: [...NATIVE_PACKAGES],
    banner: {
      js: `#!/usr/bin/env node
import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`,
    },
  });
}
