// Checks the phone app as far as that is possible without the iOS and Android SDKs.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';

import { checkNativeSources } from './check-native-sources.mjs';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'out/native';
const REACT_NATIVE_CLI = 'node_modules/.bin/react-native';
const HERMES_COMPILER = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_ONLY_PATH =
  /^(dev|test|e2e|server|node_modules\/(react-native-web|react-dom|pdfjs-dist))\/|\.test\.tsx?$/;

async function runCommand(command, commandArguments) {
  try {
    return (await promisify(execFile)(command, commandArguments)).stdout;
  } catch (error) {
    // The message has the command line and its standard error.
    console.error(error.message);
    process.exit(1);
  }
}

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

async function checkAutolinking() {
  const { dependencies } = JSON.parse(
    await runCommand(REACT_NATIVE_CLI, ['config']),
  );
  const nativePackageNames = Object.keys(
    readJson('package.json').dependencies,
  ).filter(name =>
    ['build.gradle', 'build.gradle.kts'].some(fileName =>
      existsSync(join('node_modules', name, 'android', fileName)),
    ),
  );
  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(
    `${nativePackageNames.length} native packages autolink on both platforms`,
  );
}

async function checkCodegen() {
  await runCommand(REACT_NATIVE_CLI, [
    'codegen',
    '--platform=all',
    `--outputPath=${join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('Codegen accepts the native specifications');
}

async function buildReleaseBundle(platform) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  await runCommand(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkBundleContent(bundlePath) {
  const modulePaths = readJson(`${bundlePath}.map`).sources.map(path =>
    relative('.', path),
  );
  assert.deepEqual(
    modulePaths.filter(path => DEVELOPMENT_ONLY_PATH.test(path)),
    [],
    `${bundlePath} contains development-only modules`,
  );

  const bundle = readFileSync(bundlePath, 'utf8');
  const testLogins = readFileSync('dev/README.md', 'utf8').match(
    /[\w.]+@[\w.-]+\w/g,
  );
  assert.deepEqual(
    testLogins.filter(address => bundle.includes(address)),
    [],
    `${bundlePath} contains test logins`,
  );
}

async function compileBundle(bundlePath) {
  await runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${bundlePath} compiles with Hermes and has no stand-in or test login`,
  );
}

process.chdir(join(import.meta.dirname, '..'));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkNativeSources();
await checkAutolinking();
await checkCodegen();

// Metro uses every core, whereas the Hermes compiler uses one.
const bundlePaths = [];
for (const platform of PLATFORMS) {
  bundlePaths.push(await buildReleaseBundle(platform));
}
bundlePaths.forEach(checkBundleContent);
await Promise.all(bundlePaths.map(compileBundle));
