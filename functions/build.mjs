// Bundles the functions with the domain workspace, so that the deployed package installs alone.
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {build, context} from 'esbuild';

const {dependencies, main} = JSON.parse(readFileSync(new URL('package.json', import.meta.url)));

const options = {
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: ['src/index.ts'],
  outfile: main,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'info',
};

if (process.argv.includes('--watch')) {
  const buildContext = await context(options);
  await buildContext.watch();
} else {
  await build(options);
}
