import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns a path under .dev/, which holds all generated output and is ignored by Git. */
export function getOutputPath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, '.dev', ...segments);
}
