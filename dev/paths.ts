import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns a path under .dev/, which holds all generated output and is ignored by Git. */
export function getOutputPath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, '.dev', ...segments);
}

export function getExecutablePath(commandName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', commandName);
}
