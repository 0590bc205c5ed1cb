// Checks as much of a release build as is possible without Gradle or Xcode.
import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {dependencies} from '../../package.json';
import {getExecutablePath, getOutputPath, PROJECT_DIRECTORY} from '../paths';
import {findBundleErrors} from './bundleSources';
import {runScript} from './runScript';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = getOutputPath('native');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const REACT_NATIVE_PATH = getExecutablePath('react-native');
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'unused',
  FIREBASE_APP_ID: 'unused',
  FIREBASE_PROJECT_ID: 'unused',
  // Metro caches under TMPDIR. A separate cache keeps the values above out of real builds.
  TMPDIR: path.join(OUTPUT_DIRECTORY, 'cache'),
};

async function runCommand(command: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...ENVIRONMENT},
    maxBuffer: Infinity,
  });
  return stdout;
}

async function checkAutolinking(): Promise<void> {
  const config = JSON.parse(await runCommand(REACT_NATIVE_PATH, ['config']));
  const nativePackageNames = Object.keys(dependencies).filter(packageName =>
    readdirSync(path.join(MODULES_DIRECTORY, packageName)).includes('android'),
  );
  for (const packageName of nativePackageNames) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[packageName]?.platforms[platform]) {
        throw new Error(`${packageName} is not autolinked for ${platform}`);
      }
    }
  }
  console.log(`Autolinking: ${nativePackageNames.length} packages`);
}

async function checkCodegen(platform: string): Promise<void> {
  await runCommand(REACT_NATIVE_PATH, [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log(`Codegen for ${platform}: generated`);
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  await runCommand(REACT_NATIVE_PATH, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode builds, hermesc does the optimisation.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--max-workers=${Math.ceil(availableParallelism() / PLATFORMS.length)}`,
  ]);

  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const errors = findBundleErrors(
    sourceMap.sources.map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath)),
  );
  if (errors.length > 0) {
    throw new Error(`The ${platform} release bundle ${errors.join(', ')}`);
  }

  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`Release bundle for ${platform}: ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode`);
}

void runScript(async () => {
  mkdirSync(ENVIRONMENT.TMPDIR, {recursive: true});
  await checkAutolinking();
  for (const platform of PLATFORMS) {
    await checkCodegen(platform);
  }
  // hermesc uses one core, so the platforms run side by side.
  await Promise.all(PLATFORMS.map(checkBundle));
  return 0;
});
