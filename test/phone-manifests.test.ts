import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';

const APP_DIRECTORY = path.join(import.meta.dirname, '../app');
const EXPO_CLI = path.join(import.meta.dirname, '../node_modules/expo/bin/cli');

// Prebuild rewrites package.json, so it runs on a copy. Below the app, the copy still resolves its modules.
await mkdir(path.join(APP_DIRECTORY, '.expo'), { recursive: true });
const projectDirectory = await mkdtemp(path.join(APP_DIRECTORY, '.expo/prebuild-'));
afterAll(() => rm(projectDirectory, { recursive: true }));
for (const name of ['app.config.ts', 'package.json', 'assets', 'native-locales']) {
  await cp(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
}

function runPrebuild(serverUrl) {
  const env = {
    ...process.env,
    SERVER_URL: serverUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_GIT_STATUS: '1',
  };
  return promisify(execFile)(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], { cwd: projectDirectory, env });
}

await runPrebuild('https://patrol.example.com');
const readGeneratedFile = (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8');
const androidManifest = await readGeneratedFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = await readGeneratedFile('ios/Patrol/Info.plist');
const entitlements = await readGeneratedFile('ios/Patrol/Patrol.entitlements');

/** Leaves out the development launcher's key, which a build phase removes from release builds. */
function findUsageKeys(text) {
  return text
    .match(/\w+UsageDescription\w*/g)
    .filter((key) => key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

test('Android asks only for the permissions that the app uses', () => {
  const permissions = androidManifest.match(
    /(?<=<uses-permission android:name="android\.permission\.)\w+(?="(?![^>]*"remove"))/g,
  );

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'NFC',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS asks only for NFC, the camera and the location while in use', () => {
  expect(findUsageKeys(infoPlist)).toEqual([
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test("a release build removes the development launcher's local network permission", async () => {
  expect(await readGeneratedFile('ios/Patrol.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
});

test('each iOS permission has a German text', async () => {
  expect(findUsageKeys(await readGeneratedFile('ios/Patrol/Supporting/de.lproj/InfoPlist.strings'))).toEqual(
    findUsageKeys(infoPlist),
  );
});

test('the NFC entitlement covers tags and not NDEF', () => {
  expect(entitlements).toMatch(/readersession\.formats<\/key>\s*<array>\s*<string>TAG<\/string>\s*<\/array>/);
});

test("both platforms open the server's invitation links", () => {
  expect(entitlements).toContain('applinks:patrol.example.com');
  expect(androidManifest).toContain('android:host="patrol.example.com" android:pathPrefix="/set-password"');
});

test('a build with a plain HTTP server URL fails', async () => {
  await expect(runPrebuild('http://patrol.example.com')).rejects.toThrow('SERVER_URL must be an https URL');
});
