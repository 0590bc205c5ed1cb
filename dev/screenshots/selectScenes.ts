import path from 'node:path';
import {loadExports} from '../loadExports';
import type {Scene} from './types';

/** Returns the scenes whose file is named in `filters` or whose name starts with one; or all. */
export function selectScenes(filters: string[]): Scene[] {
  const scenesByFile = loadExports<Scene[]>(path.join(__dirname, 'scenes'), 'scenes');
  const selectedScenes = [...scenesByFile].flatMap(([fileName, scenes]) =>
    scenes.filter(
      scene =>
        filters.length === 0 ||
        filters.some(filter => filter === fileName || scene.name.startsWith(filter)),
    ),
  );
  if (selectedScenes.length === 0) {
    throw new Error(`No scene or scene file matches "${filters.join(' ')}".`);
  }
  return selectedScenes;
}
