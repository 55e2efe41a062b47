import { XMLParser } from 'fast-xml-parser';
import { textVariants } from '../../src/shared/theme/tokens';
import {
  appName,
  findTemplateNames,
  fontFileNames,
  packageJson,
  readProjectFile,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function readXml(relativePath) {
  const shouldValidate = true;
  return parser.parse(readProjectFile(relativePath), shouldValidate);
}

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const buildScript = readProjectFile('android/app/build.gradle');

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter((permission) => (permission.node === 'remove') === isRemoved)
    .map((permission) => permission.name.replace('android.permission.', ''));
}

it("has the app's id and version", () => {
  expect(buildScript).toContain('applicationId "app.jotback"');
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});

it('has no template name', () => {
  expect(findTemplateNames('android')).toEqual([]);
});

it('starts the component that index.js registers', () => {
  expect(readProjectFile(`${MAIN}/java/app/jotback/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('declares the permissions in use, without CAMERA, which would break capture', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

it('removes the storage permissions that libraries add', () => {
  expect(listPermissions({ isRemoved: true })).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

it("removes the WebView provider that shares the document viewer's authority", () => {
  expect(manifest.application.provider).toMatchObject({
    name: 'com.reactnativecommunity.webview.RNCWebViewFileProvider',
    node: 'remove',
  });
});

it('excludes every storage domain from cloud backup', () => {
  const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  expect(rules['cloud-backup'].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  );
});

it('never signs a release with the debug key', () => {
  const [, releaseBuildType] = /buildTypes \{.*?release \{(.*)/s.exec(buildScript);
  expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

it.each(['com.margelo.nitro', 'com.op.sqlite'])('keeps %s, which C++ loads by name', (name) => {
  expect(readProjectFile('android/app/proguard-rules.pro')).toContain(
    `-keep class ${name}.** { *; }`,
  );
});

it('packages assets/fonts', () => {
  expect(buildScript).toContain('assets.srcDir "../../assets"');
});

it('has an asset named after the title font', () => {
  expect(fontFileNames).toContain(`${textVariants.display.fontFamily}.ttf`);
});

it('registers the body font under the family name that the theme uses', () => {
  expect(readProjectFile(`${MAIN}/java/app/jotback/MainApplication.kt`)).toContain(
    `addCustomFont(this, "${textVariants.body.fontFamily}", R.font.jetbrains_mono)`,
  );
});

it.each(fontFileNames.filter((name) => name.startsWith('JetBrainsMono')))(
  'has %s in the body font family',
  (fileName) => {
    const resourceName = fileName.toLowerCase().replace('-', '_').replace('.ttf', '');
    expect(readProjectFile(`${MAIN}/res/font/jetbrains_mono.xml`)).toContain(
      `"@font/${resourceName}"`,
    );
    expect(readProjectFile(`${MAIN}/res/font/${resourceName}.ttf`)).toBe(
      readProjectFile(`assets/fonts/${fileName}`),
    );
  },
);

it('has the window mode that KeyboardProvider expects', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  expect(manifest.application.activity.windowSoftInputMode).toBe('adjustResize');
});

it.each([
  ['values', '#F7F4EA'],
  ['values-night', '#0F1512'],
])('launches on the background colour in %s', (directory, expectedColor) => {
  const { resources } = readXml(`${MAIN}/res/${directory}/colors.xml`);
  expect(resources.color).toContainEqual({ name: 'app_background', '#text': expectedColor });
});

it('has an adaptive launcher icon with a monochrome layer', () => {
  expect(readXml(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)['adaptive-icon']).toMatchObject({
    foreground: { drawable: '@drawable/ic_launcher_foreground' },
    monochrome: { drawable: '@drawable/ic_launcher_foreground' },
  });
});

it.each(['ic_launcher_foreground', 'ic_notification'])(
  'has %s up to date with icon.svg',
  (name) => {
    const { vector } = readXml(`${MAIN}/res/drawable/${name}.xml`);
    expect(vector.group.path.pathData).toBe(readXml('assets/icon.svg').svg.path.d);
  },
);

it('registers the palette module under the name and package of its spec', () => {
  const [, moduleName] = /get<Spec>\('(\w+)'\)/.exec(
    readProjectFile('src/device/specs/NativeSystemPalette.ts'),
  );
  const moduleSource = readProjectFile(`${MAIN}/java/app/jotback/palette/SystemPaletteModule.kt`);
  expect(moduleSource).toContain(`package ${packageJson.codegenConfig.android.javaPackageName}\n`);
  expect(moduleSource).toContain(`NAME = "${moduleName}"`);
  expect(readProjectFile(`${MAIN}/java/app/jotback/MainApplication.kt`)).toContain(
    'add(SystemPalettePackage())',
  );
});
