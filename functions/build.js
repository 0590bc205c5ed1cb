/* eslint-env node */
// Bundles the functions with the domain workspace, so that the deployed package installs alone.
const {buildSync, context} = require('esbuild');
const {dependencies, main} = require('./package.json');

const options = {
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: main,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'info',
};

if (process.argv.includes('--watch')) {
  context(options).then(buildContext => buildContext.watch());
} else {
  buildSync(options);
}
