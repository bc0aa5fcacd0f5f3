import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { SvgLabel } from '../svg-label';
import {
  AirportSymbol,
  AltitudeLimits,
  HatchedArea,
  LabelPair,
  LetteredCircle,
  MaximumElevation,
  Vignette,
} from './chart-symbol-parts';
import { Backdrop, CANVAS_CENTER } from './diagram-parts';
import type { FigureProps } from './figure-props';

type SymbolProps = FigureProps<'chart-symbol'>;

const { chartBlue: blue, chartMagenta: magenta } = paint;
const HEXAGON_PATH = 'M-16-28H16L32 0 16 28H-16L-32 0z';

/** Sectional chart symbols, enlarged, in the colours of the Aeronautical Chart Users' Guide. */
export function ChartSymbol({ kind, labels = [] }: SymbolProps): ReactElement {
  return (
    <G>
      <Backdrop color={paint.chartLand} />
      <Path d="M0 172q30-8 44 16t40 32H0z" fill={paint.chartWater} />
      <Path d="M230 0q10 34 44 40t46 34M262 0q6 18 28 22t30 18" stroke={paint.field} fill="none" />
      <G transform={CANVAS_CENTER}>{renderSymbol(kind, labels)}</G>
    </G>
  );
}

function renderSymbol(kind: SymbolProps['kind'], labels: string[]): ReactElement {
  switch (kind) {
    case 'class-b':
    case 'class-c': {
      const color = kind === 'class-b' ? blue : magenta;
      return (
        <G>
          <Circle cx={-150} r={90} stroke={color} strokeWidth={6} fill="none" />
          <Circle cx={-150} r={230} stroke={color} strokeWidth={6} fill="none" />
          <AltitudeLimits labels={labels} color={color} />
        </G>
      );
    }
    case 'class-d':
      return (
        <G>
          <Circle r={92} stroke={blue} strokeWidth={3} strokeDasharray="13 8" fill="none" />
          <AirportSymbol color={blue} radius={18} />
          {labels[0] ? (
            <Path
              d="M-16 34h-12v10M16 34h12v10M-16 68h-12v-10M16 68h12v-10"
              stroke={blue}
              strokeWidth={2}
              fill="none"
            />
          ) : null}
          <SvgLabel y={51} size={22} color={blue}>
            {labels[0]}
          </SvgLabel>
        </G>
      );
    case 'class-e-surface':
      return (
        <G>
          <Circle r={92} stroke={magenta} strokeWidth={3} strokeDasharray="13 8" fill="none" />
          <AirportSymbol color={magenta} radius={18} />
        </G>
      );
    case 'class-e-700':
      return (
        <G>
          <Vignette />
          <AirportSymbol color={magenta} radius={18} />
        </G>
      );
    case 'restricted-area':
      return <HatchedArea color={blue} labels={labels} />;
    case 'military-operations-area':
      return <HatchedArea color={magenta} labels={labels} />;
    case 'towered-airport':
    case 'nontowered-airport': {
      const color = kind === 'towered-airport' ? blue : magenta;
      return (
        <G>
          <AirportSymbol color={color} radius={34} />
          <LabelPair y={56} labels={labels} color={color} />
        </G>
      );
    }
    case 'private-airport':
      return <LetteredCircle letter="R" labels={labels} />;
    case 'heliport':
      return <LetteredCircle letter="H" labels={labels} />;
    case 'obstacle':
    case 'tall-obstacle':
      return (
        <G>
          <Path
            d={
              kind === 'obstacle'
                ? 'M-62 26L-40-24-18 26h-7L-40-2-55 26z'
                : 'M-62 26Q-43 12-42-66h4Q-37 12-18 26h-7Q-36 16-40-4-44 16-55 26z'
            }
            fill={blue}
          />
          <Circle cx={-40} cy={25} r={4.5} fill={blue} />
          <LabelPair x={32} y={-12} labels={labels} color={blue} size={24} />
        </G>
      );
    case 'maximum-elevation':
      return <MaximumElevation digits={labels.join('')} />;
    case 'vor':
    case 'vortac':
    case 'vor-dme':
      return (
        <G>
          <Path d={HEXAGON_PATH} stroke={blue} strokeWidth={3.5} fill="none" />
          <Circle r={4.5} fill={blue} />
          {kind === 'vor-dme' && (
            <Rect
              x={-33}
              y={-28}
              width={66}
              height={56}
              stroke={blue}
              strokeWidth={3.5}
              fill="none"
            />
          )}
          {kind === 'vortac' &&
            [0, 120, 240].map((angleDeg) => (
              <Rect
                key={angleDeg}
                x={-17}
                y={27}
                width={34}
                height={20}
                transform={`rotate(${angleDeg})`}
                fill={blue}
              />
            ))}
          <LabelPair y={66} labels={labels} color={blue} />
        </G>
      );
    case 'visual-checkpoint':
      return (
        <G>
          <Path d="M-16 36V-52h4l46 4-14 15 14 15-46 4V36z" fill={magenta} />
          <LabelPair y={56} labels={labels} color={paint.ink} />
          {labels[0] ? (
            <Path
              d={`M${-labels[0].length * 6} 67h${labels[0].length * 12}`}
              stroke={paint.ink}
              strokeWidth={1.5}
            />
          ) : null}
        </G>
      );
    case 'parachute-area':
      return (
        <G>
          <Path d="M-38-10a38 38 0 0 1 76 0q-12-10-25 0-13-10-26 0-13-10-25 0z" fill={magenta} />
          <Path
            d="M-37-10L0 44 37-10M-13-10L0 44 13-10"
            stroke={magenta}
            strokeWidth={2.5}
            fill="none"
          />
          <LabelPair y={66} labels={labels} color={magenta} />
        </G>
      );
    case 'isogonic-line':
      return (
        <G>
          <Path d="M-50 110L30-110" stroke={magenta} strokeWidth={2.5} strokeDasharray="24 9" />
          <LabelPair x={42} labels={labels} color={magenta} size={22} />
        </G>
      );
    case 'military-training-route':
      return (
        <G transform="rotate(-18)">
          <Path d="M-190 0H190" stroke={paint.chartGray} strokeWidth={4} />
          <Path d="M62-16H92l-8-5m8 5l-8 5" stroke={paint.metal} strokeWidth={2} fill="none" />
          <SvgLabel y={-16} size={20} color={paint.metal}>
            {labels.join(' ')}
          </SvgLabel>
        </G>
      );
  }
}
