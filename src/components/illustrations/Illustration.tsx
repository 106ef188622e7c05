import type { ReactNode } from 'react';
import { Circle, G, Svg } from 'react-native-svg';
import { useTheme } from '../theme';
import {
  CrackedSlabArtwork,
  EnvelopeArtwork,
  QuoteArtwork,
  SearchArtwork,
  VanityArtwork,
} from './artworks';
import { createIllustrationPalette } from './palette';

const ARTWORK_BY_NAME = {
  projects: VanityArtwork,
  quotes: QuoteArtwork,
  noResults: SearchArtwork,
  sends: EnvelopeArtwork,
  error: CrackedSlabArtwork,
};

export type IllustrationName = keyof typeof ARTWORK_BY_NAME;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const palette = createIllustrationPalette(useTheme());
  const Artwork = ARTWORK_BY_NAME[name];
  return (
    <Svg aria-hidden width={220} height={172} viewBox="0 0 220 172">
      <Circle cx={110} cy={86} r={84} fill={palette.backdrop} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Artwork palette={palette} />
      </G>
    </Svg>
  );
}
