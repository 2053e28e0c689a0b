import { LOCALES } from '@waypost/domain';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import packageJson from '../../../package.json';

const readFile = path => readFileSync(`ios/${path}`, 'utf8');
const unquote = text => text.replaceAll('"', '');

const info = plist.parse(readFile('Waypost/Info.plist'));
const project = xcode
  .project('ios/Waypost.xcodeproj/project.pbxproj')
  .parseSync();
const { objects } = project.hash.project;
const fontNames = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const resourcePaths = project
  .pbxResourcesBuildPhaseObj()
  .files.map(({ value }) => objects.PBXBuildFile[value].fileRef)
  .flatMap(
    id =>
      objects.PBXVariantGroup[id]?.children.map(({ value }) => value) ?? [id],
  )
  .map(id => unquote(objects.PBXFileReference[id].path));

it.each(['Debug', 'Release'])(
  'has our id and the version of package.json in %s',
  configuration => {
    const getSetting = name =>
      unquote(project.getBuildProperty(name, configuration));
    expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('org.waypost.app');
    expect(getSetting('MARKETING_VERSION')).toBe(packageJson.version);
  },
);

it('copies only resources that exist or that are generated', () => {
  expect(
    resourcePaths.filter(
      path => path !== '../tiles' && !existsSync(`ios/${path}`),
    ),
  ).toEqual([]);
});

it('bundles the tiles', () => {
  expect(resourcePaths).toContain('../tiles');
});

it('bundles and lists the text fonts and the icon font', () => {
  expect(info.UIAppFonts).toEqual([...fontNames, 'MaterialDesignIcons.ttf']);
  expect(resourcePaths).toEqual(
    expect.arrayContaining(
      fontNames.map(name => `../src/assets/fonts/${name}`),
    ),
  );
});

it('declares every language', () => {
  expect(info.CFBundleLocalizations).toEqual(LOCALES);
});

it('explains each permission', () => {
  expect(
    Object.keys(info).filter(
      key => key.endsWith('UsageDescription') && info[key],
    ),
  ).toEqual(USAGE_KEYS);
});

it.each(LOCALES)('translates each explanation into %s', locale => {
  const path = `Waypost/${locale}.lproj/InfoPlist.strings`;
  expect(resourcePaths).toContain(path);
  expect(
    readFile(path)
      .match(/(?<=^")\w+(?=" = "[^"]+";$)/gm)
      .sort(),
  ).toEqual(USAGE_KEYS);
});

it('allows background fetch', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
  ]);
});

it('allows no plain HTTP outside the local network', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it.each([
  "setup_permissions(['Camera', 'LocationWhenInUse', 'Microphone'])",
  '$VCEnableLocation = false',
  '$VCEnableFrameProcessors = false',
])('has %s in the Podfile', setting => {
  expect(readFile('Podfile')).toContain(setting);
});

it('installs the image resizer without RCT-Folly and AssetsLibrary', () => {
  expect(
    readFileSync(
      'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
      'utf8',
    ),
  ).not.toMatch(/RCT-Folly|AssetsLibrary/);
});
