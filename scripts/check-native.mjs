// Runs the steps of a native build that need no Android or Apple SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/native';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const EXPECTED_CODEGEN_FILES = { android: 'NativeSystemPaletteSpec.java', ios: 'JotbackSpec.h' };

/** Returns stdout. On failure the error includes stdout and stderr. */
function runCommand(executable, commandArguments) {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', command, ...flags]);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function hasNativeCode(packageName) {
  const fileNames = readdirSync(path.join('node_modules', packageName));
  return packageName !== 'react-native' && fileNames.some((name) => name.endsWith('.podspec'));
}

function checkAutolinking(platform, directory) {
  const output = runReactNative('config', { platform });
  writeFileSync(path.join(directory, 'autolinking.json'), output);
  const { project, dependencies } = JSON.parse(output);
  if (!project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const nativePackages = Object.keys(readJson('package.json').dependencies).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(
    (name) => !dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} libraries autolinked`);
}

function checkCodegen(platform, directory) {
  const outputPath = path.join(directory, 'codegen');
  // React Native also regenerates its own core specs, inside node_modules.
  runReactNative('codegen', { platform, outputPath });
  const expectedFile = EXPECTED_CODEGEN_FILES[platform];
  if (!readdirSync(outputPath, { recursive: true }).some((file) => file.endsWith(expectedFile))) {
    throw new Error(`Codegen wrote no ${expectedFile} under ${outputPath}`);
  }
  console.log(`${platform}: codegen passed`);
}

function checkBundle(platform, directory) {
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(directory, 'assets'),
    // As in a release build, where Hermes makes minification unnecessary.
    minify: 'false',
  });

  const modulePaths = readJson(sourceMapPath).sources.map((source) => path.relative('.', source));
  const developmentModules = modulePaths.filter((modulePath) =>
    DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  if (developmentModules.length > 0) {
    throw new Error(`Development code in the ${platform} bundle: ${developmentModules.join(', ')}`);
  }

  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`;
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${modulePaths.length} modules bundled and compiled for Hermes`);
}

process.chdir(path.resolve(import.meta.dirname, '..'));
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  mkdirSync(directory, { recursive: true });
  checkAutolinking(platform, directory);
  checkCodegen(platform, directory);
  checkBundle(platform, directory);
}
