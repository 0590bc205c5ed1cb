const DEV_SOURCE_PATTERN = /^(dev|__tests__|bench)\//;

// A second copy of either breaks the app at start, as when Metro loads both ESM and CommonJS.
const SINGLETON_PATTERNS = {
  '@firebase/app': /@firebase\/app\/dist\//,
  react: /node_modules\/react\/index\.js$/,
};

/** Returns what is wrong with a release bundle made of `sourcePaths`, relative to the project. */
export function findBundleErrors(sourcePaths: string[]): string[] {
  const errors = sourcePaths
    .filter(sourcePath => DEV_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `includes ${sourcePath}`);
  if (!sourcePaths.includes('index.js')) {
    errors.push('lacks the relative path index.js');
  }
  for (const [packageName, pattern] of Object.entries(SINGLETON_PATTERNS)) {
    const copyCount = sourcePaths.filter(sourcePath => pattern.test(sourcePath)).length;
    if (copyCount !== 1) {
      errors.push(`has ${copyCount} copies of ${packageName}`);
    }
  }
  return errors;
}
