import { existsSync } from 'node:fs';
import path from 'node:path';
import { getAssetPath } from '../svg';
import {
  DEFAULT_FLOOR_FINISH,
  DEFAULT_WALL_FINISH,
  FLOOR_FINISHES,
  WALL_FINISHES,
  getFinish,
} from './finishes';

const ASSETS_DIRECTORY = path.join(__dirname, '../../../assets');

test('returns the finish with the given id', () => {
  expect(getFinish('wall', 'wall-blush-tile').name).toBe('Blush tile');
});

test('returns the default wall finish for an unknown id', () => {
  expect(getFinish('wall', 'wall-unknown')).toBe(DEFAULT_WALL_FINISH);
});

test('returns the default floor finish for the id of a wall finish', () => {
  expect(getFinish('floor', 'wall-blush-tile')).toBe(DEFAULT_FLOOR_FINISH);
});

test('ships an asset for every texture', () => {
  const missingPaths = [...WALL_FINISHES, ...FLOOR_FINISHES]
    .flatMap(({ textureUrl }) => (textureUrl === null ? [] : [getAssetPath(textureUrl)]))
    .filter(assetPath => !existsSync(`${ASSETS_DIRECTORY}/${assetPath}`));

  expect(missingPaths).toEqual([]);
});
