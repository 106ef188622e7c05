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

export const DEFAULT_WALL_FINISH = createWallFinish('wall-sage-tile', 'Sage tile', '#a9b8a5');

export const WALL_FINISHES: readonly Finish[] = [
  DEFAULT_WALL_FINISH,
  createWallFinish('wall-cream-plaster', 'Cream plaster', '#e6dcc9'),
  createWallFinish('wall-blush-tile', 'Blush tile', '#dfb8a5'),
  createWallFinish('wall-white-subway', 'White subway', '#ecebe6'),
  createWallFinish('wall-ivory-zellige', 'Ivory zellige', '#e4dccb'),
  createWallFinish('wall-ocean-zellige', 'Ocean zellige', '#3f6672'),
  createWallFinish('wall-marble-tile', 'Marble tile', '#e6e5e2'),
  createWallFinish('wall-charcoal-tile', 'Charcoal tile', '#45474a'),
  createWallFinish('wall-clay-plaster', 'Clay plaster', '#bd8a6e'),
  createWallFinish('wall-oak-slats', 'Oak slats', '#a9825a'),
  createWallFinish('wall-forest-paneling', 'Forest panelling', '#35504a'),
  { ...createWallFinish('wall-chalk-paint', 'Chalk paint', '#e9e6df'), textureUrl: null },
];

export const DEFAULT_FLOOR_FINISH = createFloorFinish(
  'floor-greige-stone',
  'Greige stone',
  '#c5b9a8',
  { across: 600, along: 600 },
);

export const FLOOR_FINISHES: readonly Finish[] = [
  DEFAULT_FLOOR_FINISH,
  createFloorFinish('floor-grey-terrazzo', 'Grey terrazzo', '#bfbfbc', { across: 600, along: 600 }),
  createFloorFinish('floor-white-marble', 'White marble', '#e4e3e0', { across: 600, along: 600 }),
  createFloorFinish('floor-travertine', 'Travertine', '#d6c3a3', { across: 800, along: 400 }),
  createFloorFinish('floor-oak-plank', 'Oak plank', '#bb9669', { across: 200, along: 1200 }),
  createFloorFinish('floor-terracotta', 'Terracotta', '#b5714f', { across: 300, along: 300 }),
  createFloorFinish('floor-concrete', 'Concrete', '#9c9b97', null),
  createFloorFinish('floor-dark-slate', 'Dark slate', '#44474a', { across: 600, along: 300 }),
];

/** Returns the finish with `id`, or the default of `kind` when this release has no such finish. */
export function getFinish(kind: Finish['kind'], id: string): Finish {
  const [finishes, defaultFinish] =
    kind === 'wall' ? [WALL_FINISHES, DEFAULT_WALL_FINISH] : [FLOOR_FINISHES, DEFAULT_FLOOR_FINISH];
  return finishes.find(finish => finish.id === id) ?? defaultFinish;
}
