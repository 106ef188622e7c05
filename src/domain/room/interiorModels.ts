import type { ItemKind } from '../project';

export type ModelIdOf<Kind extends ItemKind> = Extract<InteriorModelId, `${Kind}-${string}`>;

interface ModelOfKind<Kind extends ItemKind> {
  id: ModelIdOf<Kind>;
  kind: Kind;
  name: string;
  widthMm: number;
  heightMm: number;
  /** The model's lower edge, measured up from the top's surface. */
  bottomMm: number;
}

export type InteriorModel = { [Kind in ItemKind]: ModelOfKind<Kind> }[ItemKind];

// prettier-ignore
export const INTERIOR_MODELS = [
  { id: 'mirror-halo', kind: 'mirror', name: 'Halo', widthMm: 600, heightMm: 600, bottomMm: 330 },
  { id: 'mirror-arch', kind: 'mirror', name: 'Arch', widthMm: 480, heightMm: 680, bottomMm: 330 },
  { id: 'mirror-pill', kind: 'mirror', name: 'Pill', widthMm: 380, heightMm: 680, bottomMm: 330 },
  { id: 'mirror-panorama', kind: 'mirror', name: 'Panorama', widthMm: 1100, heightMm: 620, bottomMm: 330 },
  { id: 'faucet-swan', kind: 'faucet', name: 'Swan brass', widthMm: 160, heightMm: 220, bottomMm: 0 },
  { id: 'faucet-arc', kind: 'faucet', name: 'Arc black', widthMm: 160, heightMm: 220, bottomMm: 0 },
  { id: 'faucet-block', kind: 'faucet', name: 'Block chrome', widthMm: 160, heightMm: 170, bottomMm: 0 },
  { id: 'cabinet-oak', kind: 'cabinet', name: 'Fluted oak', widthMm: 600, heightMm: 390, bottomMm: -390 },
  { id: 'cabinet-walnut', kind: 'cabinet', name: 'Walnut drawers', widthMm: 600, heightMm: 460, bottomMm: -460 },
  { id: 'cabinet-sage', kind: 'cabinet', name: 'Reeded sage', widthMm: 600, heightMm: 390, bottomMm: -390 },
  { id: 'cabinet-shaker', kind: 'cabinet', name: 'Navy shaker', widthMm: 600, heightMm: 860, bottomMm: -860 },
  { id: 'shelf-oak', kind: 'shelf', name: 'Oak ledge', widthMm: 380, heightMm: 240, bottomMm: 380 },
  { id: 'shelf-glass', kind: 'shelf', name: 'Glass and brass', widthMm: 360, heightMm: 205, bottomMm: 380 },
  { id: 'shelf-ladder', kind: 'shelf', name: 'Two-tier black', widthMm: 320, heightMm: 480, bottomMm: 340 },
] as const;

export type InteriorModelId = (typeof INTERIOR_MODELS)[number]['id'];

/** Returns undefined for a model that this version of the app does not have. */
export function findInteriorModel(id: string): InteriorModel | undefined {
  return INTERIOR_MODELS.find(model => model.id === id);
}
