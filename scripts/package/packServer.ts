import { execSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import server from '../../apps/server/package.json' with { type: 'json' };
import { bundleServer, inCheckout, NATIVE_PACKAGES } from './bundleServer';

const manifest = {
  name: 'bookbox',
  version: server.version,
  description: 'The Book Box server, with its browser app',
  type: 'module',
  bin: { bookbox: 'server/dist/cli.js' },
  engines: { node: '>=22' },
  dependencies: Object.fromEntries(
    NATIVE_PACKAGES.map((name) => [name, server.dependencies[name]]),
  ),
};

/** Returns the path of an npm tarball. Its layout mirrors apps/, so the server's paths hold. */
export async function packServer(webDir: string, outDir: string): Promise<string> {
  const stage = mkdtempSync(join(tmpdir(), 'bookbox-pack-'));
  try {
    await bundleServer(join(stage, manifest.bin.bookbox));
    const tree = { recursive: true };
    cpSync(inCheckout('apps/server/migrations'), join(stage, 'server/migrations'), tree);
    cpSync(webDir, join(stage, 'mobile/dist/web'), tree);
    writeFileSync(join(stage, 'package.json'), JSON.stringify(manifest, null, 2));
    execSync('npm pack --silent', { cwd: stage });

    const tarball = `${manifest.name}-${manifest.version}.tgz`;
    mkdirSync(outDir, tree);
    cpSync(join(stage, tarball), join(outDir, tarball));
    return resolve(outDir, tarball);
  } finally {
    rmSync(stage, { recursive: true });
  }
}
