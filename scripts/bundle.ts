// Builds what a release build embeds, with no SDK: Metro's bundle, compiled to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const inApp = (file: string): string => path.resolve(import.meta.dirname, '../apps/mobile', file);

function run(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: inApp('.'), stdio: ['ignore', 'ignore', 'inherit'] });
}

const compiler = HERMESC[process.platform];
if (!compiler || (process.platform === 'linux' && process.arch !== 'x64')) {
  console.error(`The Hermes compiler has no build for ${process.platform} on ${process.arch}.`);
  process.exit(1);
}

mkdirSync(inApp('dist'), { recursive: true });
for (const platform of ['ios', 'android']) {
  const [source, bytecode] = [`dist/${platform}.js`, `dist/${platform}.hbc`];
  run(process.execPath, [
    inApp('node_modules/react-native/cli.js'),
    ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--bundle-output', source],
    ...['--dev', 'false', '--minify', 'false', '--assets-dest', `dist/${platform}-assets`],
    ...process.argv.slice(2),
  ]);
  run(inApp(`node_modules/hermes-compiler/hermesc/${compiler}`), [
    ...['-O', '-w', '-emit-binary', '-out', bytecode, source],
  ]);
  const megabytes = (statSync(inApp(bytecode)).size / 1e6).toFixed(1);
  console.log(`apps/mobile/${bytecode}  ${megabytes} MB`);
}
