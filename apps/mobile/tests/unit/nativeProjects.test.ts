import { palettes, typefaces } from '@bookbox/design';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';
import { describe, expect, test } from 'vitest';

const inApp = (file: string) => path.resolve(import.meta.dirname, '../..', file);
const read = (file: string) => readFileSync(inApp(file), 'utf8');
const manifestOf = (name: string) => JSON.parse(read(`node_modules/${name}/package.json`));

const info = parse(read('ios/BookBox/Info.plist'));
const android = (file: string) => read(`android/app/src/main/${file}`);

describe('autolinking', () => {
  const cli = inApp('node_modules/react-native/cli.js');
  const config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config'], { cwd: inApp('.'), encoding: 'utf8' }),
  );
  const dependencies = Object.keys(JSON.parse(read('package.json')).dependencies);
  const native = dependencies.filter((name) => existsSync(inApp(`node_modules/${name}/android`)));

  test('finds both projects', () => {
    expect(config.project.android.applicationId).toBe('app.bookbox');
    expect(config.project.ios.sourceDir).toBe(inApp('ios'));
  });

  test.each(native)('links %s on both platforms, with the peers that it needs', (name) => {
    const { ios, android } = config.dependencies[name].platforms;
    expect(existsSync(ios.podspecPath)).toBe(true);
    expect(android.packageInstance).toMatch(/^new \w+\(/);

    // pnpm installs a missing peer out of autolinking's sight.
    const { peerDependencies = {}, peerDependenciesMeta = {} } = manifestOf(name);
    const peers = Object.keys(peerDependencies).filter((p) => !peerDependenciesMeta[p]?.optional);
    expect(dependencies).toEqual(
      expect.arrayContaining(peers.filter((peer) => peer.startsWith('react-native'))),
    );
  });
});

// Gradle looks for these beside the app, and bytecode from another compiler would not load.
test.each(['hermes-compiler', '@react-native/codegen', '@react-native/gradle-plugin'])(
  '%s is the version that React Native asks for',
  (name) => expect(manifestOf(name).version).toBe(manifestOf('react-native').dependencies[name]),
);

test('every typeface is bundled under the name that styles use', () => {
  const files = Object.values(typefaces).map((name) => `fonts/${name}.ttf`);
  expect(info.UIAppFonts).toEqual(files.sort());
  expect(files.filter((file) => !existsSync(inApp(`assets/${file}`)))).toEqual([]);
});

test('the launch screens have the app’s ground', () => {
  expect(android('res/values/colors.xml')).toContain(`"ground">${palettes.light.ground}<`);
  expect(android('res/values-night/colors.xml')).toContain(`"ground">${palettes.dark.ground}<`);
  const { colors } = JSON.parse(read('ios/BookBox/Images.xcassets/Ground.colorset/Contents.json'));
  const hex = ({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
  expect(colors.map(({ color }) => hex(color.components))).toEqual([
    palettes.light.ground,
    palettes.dark.ground,
  ]);
});

test('only a debug build may use cleartext, and on iOS it differs in nothing else', () => {
  expect(android('AndroidManifest.xml')).toContain('CleartextTraffic="${usesCleartextTraffic}"');
  expect(info.NSAppTransportSecurity).toBeUndefined();
  expect(parse(read('ios/BookBox/Info.debug.plist'))).toEqual({
    ...info,
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
  });
});

test('both projects take bookbox:// links and may ask for the camera', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['bookbox']);
  expect(info.NSCameraUsageDescription).toMatch(/barcodes/);
  expect(android('AndroidManifest.xml')).toContain('<data android:scheme="bookbox" />');
  expect(android('AndroidManifest.xml')).toContain('"android.permission.CAMERA"');
});
