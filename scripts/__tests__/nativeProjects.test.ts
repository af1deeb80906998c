import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path: string) => readFileSync(resolve(project, path), 'utf8');
const node = (...args: string[]) => execFileSync(process.execPath, args, { stdio: 'pipe' });

function permissionsIn(manifest: string, { isRemoved = false } = {}) {
  return [...manifest.matchAll(/<uses-permission[^>]*?android:name="(?:[\w.]*\.)?(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);
}

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins', 'src/assets'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  node('scripts/expo.cjs', 'prebuild', project, '--no-install');
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

it('gives iOS the Live Activity, tablets and split screen', () => {
  const xcode = read('ios/Tunnelwise.xcodeproj/project.pbxproj');
  expect(xcode).toContain('com.apple.product-type.app-extension');
  expect(new Set(xcode.match(/TARGETED_DEVICE_FAMILY = .*/g))).toEqual(
    new Set(['TARGETED_DEVICE_FAMILY = "1,2";']),
  );
  expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
  const info = read('ios/Tunnelwise/Info.plist');
  expect(info).toMatch(/NSSupportsLiveActivities<\/key>\s*<true/);
  expect(info).toMatch(/UIRequiresFullScreen<\/key>\s*<false/);
});

it('asks iOS for no permission, push or background mode', () => {
  expect(read('ios/Tunnelwise/Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes/);
  expect(read('ios/Tunnelwise/Tunnelwise.entitlements').match(/(?<=<key>)[^<]*/g)).toEqual([
    'com.apple.security.application-groups',
  ]);
});

it('lets Android resize on a fold without restarting', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest.match(/configChanges="(.*?)"/)![1].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']),
  );
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).not.toContain('resizeableActivity="false"');
});

it('asks Android for exactly these permissions, and links the countdown module', () => {
  const linked = (command: string) =>
    JSON.parse(
      node(
        'node_modules/expo/bin/autolinking',
        command,
        '--platform',
        'android',
        '--json',
      ).toString(),
    );
  const { modules } = linked('resolve');
  expect(modules.map(({ packageName }) => packageName)).toContain('notification-countdown');

  // Gradle would also merge in the libraries that these download, which cannot be read here.
  const libraryFolders = [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const app = read('android/app/src/main/AndroidManifest.xml');
  const manifests = libraryFolders
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(read);
  const removed = permissionsIn(app, { isRemoved: true });
  const asked = new Set([app, ...manifests].flatMap((manifest) => permissionsIn(manifest)));
  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});
