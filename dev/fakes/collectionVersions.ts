import type { CollectionRecords, Manifest, Shade } from '../../src/domain/collection';

/** The content of `collection/bundle.json`. */
export interface CollectionBundle extends CollectionRecords {
  manifest: Manifest;
  imageFileNames: Record<string, string>;
}

export const ADDED_SHADE: Shade = {
  id: 's990',
  articleCode: 'AC-990',
  name: 'Harbour Dawn',
  group: 'White',
  swatchUrl: '/media/collection/images/harbour-dawn-5f0c2d7a91b34e68.jpg',
  colorHex: '#e9e4dc',
  textureWidthMm: 600,
  textureHeightMm: 600,
  basePricePerM2: 6400,
  active: true,
};

export const CHANGED_PRICE_PER_M2 = 7777;

/** Discontinues the first shade, changes the price of the second and adds `ADDED_SHADE`. */
export function createSecondVersion(bundle: CollectionBundle): CollectionBundle {
  const [firstShade, secondShade, ...otherShades] = bundle.shades as [Shade, Shade, ...Shade[]];
  const version = bundle.manifest.version + 1;
  return {
    ...bundle,
    manifest: {
      ...bundle.manifest,
      version,
      publishedAt: new Date(Date.parse(bundle.manifest.publishedAt) + 86_400_000).toISOString(),
      shadesUrl: `/media/collection/${version}/shades.json`,
      sinksUrl: `/media/collection/${version}/sinks.json`,
      edgesUrl: `/media/collection/${version}/edges.json`,
    },
    shades: [
      { ...firstShade, active: false },
      { ...secondShade, basePricePerM2: CHANGED_PRICE_PER_M2 },
      ...otherShades,
      ADDED_SHADE,
    ],
    imageFileNames: {
      ...bundle.imageFileNames,
      [ADDED_SHADE.swatchUrl]: bundle.imageFileNames[secondShade.swatchUrl]!,
    },
  };
}
