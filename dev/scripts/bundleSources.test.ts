import {findBundleErrors} from './bundleSources';

const RELEASE_SOURCES = [
  'index.js',
  'node_modules/react/index.js',
  'node_modules/@firebase/app/dist/index.cjs.js',
  'node_modules/some-library/dev/helper.js',
];

it('accepts a bundle of shipped code', () => {
  expect(findBundleErrors(RELEASE_SOURCES)).toEqual([]);
});

it.each([
  ['dev/testLogins.ts', 'includes dev/testLogins.ts'],
  ['__tests__/support/server.ts', 'includes __tests__/support/server.ts'],
  ['node_modules/@firebase/app/dist/esm/index.esm.js', 'has 2 copies of @firebase/app'],
  ['node_modules/some-library/node_modules/react/index.js', 'has 2 copies of react'],
])('refuses a bundle that also has %s', (sourcePath, expectedError) => {
  expect(findBundleErrors([...RELEASE_SOURCES, sourcePath])).toEqual([expectedError]);
});

it('refuses absolute paths, in which it could not recognise dev/', () => {
  const absolutePaths = RELEASE_SOURCES.map(sourcePath => `/project/${sourcePath}`);

  expect(findBundleErrors(absolutePaths)).toEqual(['lacks the relative path index.js']);
});
