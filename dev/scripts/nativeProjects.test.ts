// Checks that the Android and iOS projects agree with the JavaScript and its libraries.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {SIGN_IN_APP_URL} from '@pitchfolio/domain';
import {name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {PROJECT_DIRECTORY} from '../paths';

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function getPermissions(manifest: string) {
  return [...manifest.matchAll(/android\.permission\.(\w+)/g)].map(match => match[1]);
}

const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/Pitchfolio/Info.plist');
const xcodeProject = readProjectFile('ios/Pitchfolio.xcodeproj/project.pbxproj');
const fontFileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts')).filter(fileName =>
  fileName.endsWith('.ttf'),
);

it('registers the scheme of the sign-in link on both systems', () => {
  const [scheme] = SIGN_IN_APP_URL.split(':');

  expect(androidManifest).toContain(`<data android:scheme="${scheme}" />`);
  expect(infoPlist).toMatch(
    new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}<`),
  );
});

it.each([
  'android/app/src/main/java/com/pitchfolio/app/MainActivity.kt',
  'ios/Pitchfolio/SceneDelegate.swift',
])('starts the registered component in %s', relativePath => {
  expect(readProjectFile(relativePath)).toContain(`"${appName}"`);
});

it('gives both stores the version that Settings shows', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([version, version]);
});

it.each(fontFileNames)('bundles and registers %s on iOS', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

it("keeps or removes each permission that a library's manifest declares", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(relativePath => existsSync(path.join(PROJECT_DIRECTORY, relativePath)))
    .flatMap(relativePath => getPermissions(readProjectFile(relativePath)));

  expect(libraryPermissions).toContain('WRITE_EXTERNAL_STORAGE');
  expect(getPermissions(androidManifest)).toEqual(expect.arrayContaining(libraryPermissions));
});
