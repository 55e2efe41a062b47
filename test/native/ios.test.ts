import plist from '@expo/plist';
import { readdirSync, readFileSync } from 'node:fs';
import {
  appName,
  findTemplateNames,
  fontFileNames,
  packageJson,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const ASSET_CATALOG = 'ios/Jotback/Images.xcassets';
const infoPlist = plist.parse(readProjectFile('ios/Jotback/Info.plist'));
const privacyManifest = plist.parse(readProjectFile('ios/Jotback/PrivacyInfo.xcprivacy'));
const xcodeProject = readProjectFile('ios/Jotback.xcodeproj/project.pbxproj');
const podfile = readProjectFile('ios/Podfile');

/** Returns the distinct values across all build configurations. */
function getBuildSettingValues(name) {
  const matches = xcodeProject.matchAll(new RegExp(`\\b${name} = (.+);`, 'g'));
  return [...new Set([...matches].map(([, value]) => value))];
}

/** Returns the literal iOS versions in a package's podspecs. */
function listMinimumVersions(packageName) {
  const directory = `node_modules/${packageName}`;
  return readdirSync(resolveProjectPath(directory))
    .filter((fileName) => fileName.endsWith('.podspec'))
    .flatMap((fileName) => [
      ...readProjectFile(`${directory}/${fileName}`).matchAll(/\bios\W+(\d+\.\d+)/g),
    ])
    .map(([, version]) => Number(version));
}

it("has the app's id and version", () => {
  expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.jotback']);
  expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([packageJson.version]);
});

it('has no template name', () => {
  expect(findTemplateNames('ios')).toEqual([]);
});

it('starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Jotback/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

it('targets the highest iOS version that a pod requires', () => {
  const versions = Object.keys(packageJson.dependencies).flatMap(listMinimumVersions);
  const requiredVersion = Math.max(...versions).toFixed(1);
  expect(getBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([requiredVersion]);
  expect(podfile).toContain(`platform :ios, '${requiredVersion}'`);
});

it('has a usage description for each permission in use, and no other', () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const description = expect.stringMatching(/^Jotback .+\.$/);
  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: description,
    NSMicrophoneUsageDescription: description,
    NSPhotoLibraryAddUsageDescription: description,
    NSPhotoLibraryUsageDescription: description,
  });
});

it('compiles the permission handlers that the adapters request', () => {
  expect(podfile).toContain("setup_permissions(['Camera', 'Microphone'])");
});

it('registers every font', () => {
  expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
});

it.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])('copies %s into the app', (fileName) => {
  const [resourcesPhase] = /isa = PBXResourcesBuildPhase;[^}]*/.exec(xcodeProject);
  expect(resourcesPhase).toContain(`/* ${fileName} in Resources */`);
});

it('declares no tracking and no data collection', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it('declares the reason for reading free disk space', () => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

it('launches on the light or the dark background colour', () => {
  const colorSetPath = `${ASSET_CATALOG}/${infoPlist.UILaunchScreen.UIColorName}.colorset`;
  expect(JSON.parse(readProjectFile(`${colorSetPath}/Contents.json`)).colors).toMatchObject([
    { color: { components: { red: '0xF7', green: '0xF4', blue: '0xEA' } } },
    {
      appearances: [{ value: 'dark' }],
      color: { components: { red: '0x0F', green: '0x15', blue: '0x12' } },
    },
  ]);
});

it('has a 1024 px icon without an alpha channel', () => {
  const png = readFileSync(resolveProjectPath(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`));
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };
  const rgbColorType = 2;
  expect(header).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
});
