import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { ArtworkProps } from './palette';

export function VanityArtwork({ palette }: ArtworkProps): ReactNode {
  return (
    <>
      <Path
        d="M84 68V42a26 26 0 0 1 52 0v26z"
        fill={palette.paper}
        stroke={palette.brass}
        strokeWidth={2.5}
      />
      <Path d="M94 48l17-18M100 57l22-23" stroke={palette.shade} strokeWidth={3} />
      <Rect x={52} y={116} width={116} height={38} rx={3} fill={palette.wood} />
      <Path d="M110 118v36" stroke="#000000" strokeOpacity={0.25} />
      <Path d="M72 131h18M130 131h18" stroke={palette.paper} strokeWidth={2.5} />
      <Path d="M56 98h108l12 15H44z" fill={palette.accent} />
      <Rect x={44} y={113} width={132} height={7} rx={1.5} fill={palette.accent} />
      <Path
        d="M45 113h130M58 109l10-4 6 1 7-6M140 111l9-5 8 1 6-4"
        stroke={palette.onAccent}
        strokeOpacity={0.4}
      />
      <Path d="M104 94V83a5.5 5.5 0 0 1 11 0v2" stroke={palette.brass} strokeWidth={3} />
      <Path d="M88 94c1 10 9 14 22 14s21-4 22-14z" fill={palette.paper} />
      <Ellipse
        cx={110}
        cy={94}
        rx={21.3}
        ry={4}
        fill={palette.shade}
        stroke={palette.paper}
        strokeWidth={1.5}
      />
    </>
  );
}

export function QuoteArtwork({ palette }: ArtworkProps): ReactNode {
  return (
    <>
      <Rect
        transform="rotate(-9 104 90)"
        x={58}
        y={32}
        width={88}
        height={114}
        rx={8}
        fill={palette.shade}
      />
      <Rect
        x={68}
        y={28}
        width={90}
        height={118}
        rx={8}
        fill={palette.paper}
        stroke={palette.line}
      />
      <Path d="M81 45h30" stroke={palette.accent} strokeWidth={5} />
      {[palette.accent, palette.wood, palette.line].map((color, index) => (
        <G key={color} transform={`translate(0 ${index * 20})`}>
          <Rect x={79} y={58} width={14} height={14} rx={4} fill={color} />
          <Path d="M100 65h24M137 65h9" stroke={palette.shade} strokeWidth={4} />
        </G>
      ))}
      <Path d="M79 121h68" stroke={palette.line} />
      <Path d="M81 133h24" stroke={palette.accent} strokeWidth={5} />
      <Circle cx={157} cy={134} r={17} fill={palette.brass} />
      <Path d="M150 134l5 5 9-10" stroke={palette.onAccent} strokeWidth={3} />
    </>
  );
}

export function SearchArtwork({ palette }: ArtworkProps): ReactNode {
  return (
    <>
      <Rect
        x={58}
        y={36}
        width={46}
        height={46}
        rx={10}
        fill={palette.paper}
        stroke={palette.line}
      />
      <Path d="M64 72l12-10 8 2 14-19M84 64l9 9" stroke={palette.line} strokeWidth={1.5} />
      <Rect x={111} y={36} width={46} height={46} rx={10} fill={palette.wood} />
      <Path
        d="M122 48h1M136 46h1M145 56h1M130 58h1M121 67h1M142 69h1"
        stroke={palette.paper}
        strokeWidth={3}
      />
      <Rect x={58} y={89} width={46} height={46} rx={10} fill={palette.accent} />
      <Path
        d="M64 122l13-7 7-11 14-6"
        stroke={palette.onAccent}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
      <Path d="M155 132l16 16" stroke={palette.brass} strokeWidth={8} />
      <Circle
        cx={136}
        cy={113}
        r={26}
        fill={palette.paper}
        stroke={palette.brass}
        strokeWidth={5}
      />
      <Rect
        x={124}
        y={101}
        width={24}
        height={24}
        rx={6}
        stroke={palette.line}
        strokeWidth={2}
        strokeDasharray="3 5"
      />
    </>
  );
}

export function EnvelopeArtwork({ palette }: ArtworkProps): ReactNode {
  return (
    <>
      <Path d="M56 86l54-38 54 38v30H56z" fill={palette.accent} />
      <Rect
        x={69}
        y={32}
        width={82}
        height={90}
        rx={6}
        fill={palette.paper}
        stroke={palette.line}
      />
      <Rect x={81} y={54} width={58} height={28} rx={2} stroke={palette.accent} strokeWidth={2} />
      <Rect x={99} y={61} width={22} height={14} rx={6} stroke={palette.accent} strokeWidth={1.5} />
      <Path d="M81 45h58M81 42v6M139 42v6" stroke={palette.brass} strokeWidth={1.5} />
      <Path d="M56 86l54 32 54-32v54a8 8 0 0 1-8 8H64a8 8 0 0 1-8-8z" fill={palette.accent} />
      <Path
        d="M60 144l40-31M160 144l-40-31"
        stroke={palette.onAccent}
        strokeOpacity={0.3}
        strokeWidth={1.5}
      />
      <Circle cx={110} cy={118} r={8} fill={palette.brass} />
    </>
  );
}

export function CrackedSlabArtwork({ palette }: ArtworkProps): ReactNode {
  return (
    <>
      <G fill={palette.paper} stroke={palette.line}>
        <Path
          transform="rotate(-5 104 130)"
          d="M58 56h50l-9 22 11 16-10 16 6 22H58a8 8 0 0 1-8-8V64a8 8 0 0 1 8-8z"
        />
        <Path
          transform="rotate(5 112 130)"
          d="M114 56h48a8 8 0 0 1 8 8v60a8 8 0 0 1-8 8h-50l-6-22 10-16-11-16z"
        />
      </G>
      <Path
        d="M56 116l13-14 9 2 10-22M130 118l10-12 10 1 12-13"
        stroke={palette.shade}
        strokeWidth={2}
      />
      <Circle cx={164} cy={58} r={18} fill={palette.danger} />
      <Path d="M164 49v10M164 66v1" stroke={palette.onAccent} strokeWidth={3.5} />
    </>
  );
}
