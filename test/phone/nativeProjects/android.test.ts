import { colors } from '@waypost/design-tokens';
import { LOCALES } from '@waypost/domain';
import { readFileSync } from 'node:fs';
import packageJson from '../../../package.json';

const readFile = path => readFileSync(`android/${path}`, 'utf8');
const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const manifest = readFile('app/src/main/AndroidManifest.xml');
const appGradle = readFile('app/build.gradle');

it('has our application id and the version of package.json', () => {
  expect(appGradle).toContain('applicationId "org.waypost.app"');
  expect(appGradle).toContain(`versionName "${packageJson.version}"`);
});

it('asks only for the network, the camera and the foreground location', () => {
  expect(listMatches(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'CAMERA',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]);
});

it('removes the storage permissions that libraries merge in', () => {
  expect(
    listMatches(manifest, /(\w+)_EXTERNAL_STORAGE" tools:node="remove"/g),
  ).toEqual(['READ', 'WRITE']);
});

it('installs on a device without a camera', () => {
  expect(manifest).toContain(
    '"android.hardware.camera" android:required="false"',
  );
});

it('excludes its data from backups and device transfers', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(
    listMatches(
      readFile('app/src/main/res/xml/data_extraction_rules.xml'),
      /<([\w-]+)>\s*<exclude domain="root" path="\."/g,
    ),
  ).toEqual(['cloud-backup', 'device-transfer']);
});

it('declares every language and right-to-left support', () => {
  expect(
    listMatches(
      readFile('app/src/main/res/xml/locales_config.xml'),
      /android:name="(\w+)"/g,
    ),
  ).toEqual(LOCALES);
  expect(manifest).toContain('android:localeConfig="@xml/locales_config"');
  expect(manifest).toContain('android:supportsRtl="true"');
});

it.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('takes the colours in %s from the %s tokens', (directory, scheme) => {
  const resources = readFile(`app/src/main/res/${directory}/colors.xml`);
  expect(resources).toContain(`"primary">${colors[scheme].primary}<`);
  expect(resources).toContain(`"background">${colors[scheme].background}<`);
});

it('restores its screens after being killed behind the camera', () => {
  expect(readFile('app/src/main/java/org/waypost/app/MainActivity.kt')).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

it('signs only the debug build with the debug key', () => {
  expect(
    listMatches(appGradle, /(\w+) \{\s+signingConfig signingConfigs\.debug/g),
  ).toEqual(['debug']);
  expect(appGradle).toContain(
    'signingConfig = signingConfigs.findByName("release")',
  );
});

it('gives the map and the location library the same Play Services version', () => {
  expect(
    listMatches(readFile('build.gradle'), /ServicesLocationVersion = "(.+)"/g),
  ).toEqual(['21.3.0', '21.3.0']);
});

it('bundles the QR scanner, so that it works offline', () => {
  expect(readFile('gradle.properties')).toContain(
    'VisionCamera_enableCodeScanner=true',
  );
});

it('builds op-sqlite with SQLCipher', () => {
  expect(packageJson['op-sqlite']).toEqual({ sqlcipher: true });
});
