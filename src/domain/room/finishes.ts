import { createAssetReference } from '../svg';

export interface Finish {
  id: string;
  kind: 'wall' | 'floor';
  name: string;
  /** The mean colour of the texture, or the colour of plain paint. */
  colorHex: string;
  /** An asset reference to a square, seamless image; null for plain paint. */
  textureUrl: string | null;
  /** The side of the square that the texture covers. */
  textureSizeMm: number;
  /** The size of a floor's tiles or planks: `across` the view and `along` it, out from the wall. */
  jointSpacingMm: { across: number; along: number } | null;
}

const TEXTURE_SIZE_MM = 1200;

function createWallFinish(id: string, name: string, colorHex: string): Finish {
  return {
    id,
    kind: 'wall',
    name,
    colorHex,
    textureUrl: createAssetReference(`room/${id}.jpg`),
    textureSizeMm: TEXTURE_SIZE_MM,
    jointSpacingMm: null,
  };
}

function createFloorFinish(
  id: string,
  name: string,
  colorHex: string,
  jointSpacingMm: Finish['jointSpacingMm'],
): Finish {
  return { ...createWallFinish(id, name, colorHex), kind: 'floor', jointSpacingMm };
}

export const DEFAULT_WALL_FINISH = createWallFinish('wall-sage-tile', 'Sage tile', '#aab9a7');

export const WALL_FINISHES: readonly Finish[] = [
  DEFAULT_WALL_FINISH,
  createWallFinish('wall-cream-plaster', 'Cream plaster', '#e6dcca'),
  createWallFinish('wall-blush-tile', 'Blush tile', '#deb7a4'),
  createWallFinish('wall-white-subway', 'White subway', '#ebeae5'),
  createWallFinish('wall-ivory-zellige', 'Ivory zellige', '#e2d9c7'),
  createWallFinish('wall-ocean-zellige', 'Ocean zellige', '#3f6470'),
  createWallFinish('wall-marble-tile', 'Marble tile', '#e5e4e0'),
  createWallFinish('wall-charcoal-tile', 'Charcoal tile', '#47484c'),
  createWallFinish('wall-clay-plaster', 'Clay plaster', '#be8b70'),
  createWallFinish('wall-oak-slats', 'Oak slats', '#a6845e'),
  createWallFinish('wall-forest-paneling', 'Forest panelling', '#36514a'),
  { ...createWallFinish('wall-chalk-paint', 'Chalk paint', '#e9e6df'), textureUrl: null },
];

export const DEFAULT_FLOOR_FINISH = createFloorFinish(
  'floor-greige-stone',
  'Greige stone',
  '#c5b9a9',
  { across: 600, along: 600 },
);

export const FLOOR_FINISHES: readonly Finish[] = [
  DEFAULT_FLOOR_FINISH,
  createFloorFinish('floor-grey-terrazzo', 'Grey terrazzo', '#bfc0bb', { across: 600, along: 600 }),
  createFloorFinish('floor-white-marble', 'White marble', '#e1e1de', { across: 600, along: 600 }),
  createFloorFinish('floor-travertine', 'Travertine', '#d6c4a5', { across: 800, along: 400 }),
  createFloorFinish('floor-oak-plank', 'Oak plank', '#be996d', { across: 1200, along: 200 }),
  createFloorFinish('floor-terracotta', 'Terracotta', '#b57250', { across: 300, along: 300 }),
  createFloorFinish('floor-concrete', 'Concrete', '#9d9c98', null),
  createFloorFinish('floor-dark-slate', 'Dark slate', '#424649', { across: 600, along: 300 }),
];

/** Returns the finish with `id`, or the default of `kind` when this release has no such finish. */
export function getFinish(kind: Finish['kind'], id: string): Finish {
  const [finishes, defaultFinish] =
    kind === 'wall' ? [WALL_FINISHES, DEFAULT_WALL_FINISH] : [FLOOR_FINISHES, DEFAULT_FLOOR_FINISH];
  return finishes.find(finish => finish.id === id) ?? defaultFinish;
}
