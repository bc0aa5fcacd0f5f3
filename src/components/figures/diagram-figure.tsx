import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Figure } from '@/content/figure-schema';

import { AirportSign } from './airport-sign';
import { AirspaceProfile } from './airspace-profile';
import { ChartSymbol } from './chart-symbol';
import { CrosswindChart } from './crosswind-chart';
import { DragCurve, HeightVelocityDiagram, LoadFactorGraph, LoadingEnvelope } from './graphs';
import { HoldDiagram } from './hold-diagram';
import type { InstrumentFigureData } from './instrument-figure';
import { LightGun, Papi, Vasi } from './light-signals';
import { RunwayMarking } from './runway-marking';
import { SegmentedCircle } from './segmented-circle';
import { TrafficPattern } from './traffic-pattern';
import { WeatherFront } from './weather-front';

/** Every diagram is drawn on a canvas of this size. */
const CANVAS_WIDTH = 320;
const CANVAS_HEIGHT = 220;

type DiagramFigureData = Exclude<
  Figure,
  InstrumentFigureData | { type: 'official' | 'coded-text' }
>;

interface DiagramFigureProps {
  figure: DiagramFigureData;
  width: number;
  maxHeight: number;
}

export function DiagramFigure({ figure, width, maxHeight }: DiagramFigureProps): ReactElement {
  const scale = Math.min(width / CANVAS_WIDTH, maxHeight / CANVAS_HEIGHT);
  return (
    <View accessible role="img" aria-label="Diagram" className="overflow-hidden rounded-xl">
      <Svg
        width={CANVAS_WIDTH * scale}
        height={CANVAS_HEIGHT * scale}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        {renderDiagram(figure)}
      </Svg>
    </View>
  );
}

function renderDiagram(figure: DiagramFigureData): ReactElement {
  switch (figure.type) {
    case 'airport-sign':
      return <AirportSign {...figure} />;
    case 'runway-marking':
      return <RunwayMarking {...figure} />;
    case 'segmented-circle':
      return <SegmentedCircle {...figure} />;
    case 'vasi':
      return <Vasi {...figure} />;
    case 'papi':
      return <Papi {...figure} />;
    case 'light-gun':
      return <LightGun {...figure} />;
    case 'airspace-profile':
      return <AirspaceProfile {...figure} />;
    case 'chart-symbol':
      return <ChartSymbol {...figure} />;
    case 'front':
      return <WeatherFront {...figure} />;
    case 'crosswind-chart':
      return <CrosswindChart {...figure} />;
    case 'loading-envelope':
      return <LoadingEnvelope {...figure} />;
    case 'load-factor-graph':
      return <LoadFactorGraph {...figure} />;
    case 'hold':
      return <HoldDiagram {...figure} />;
    case 'height-velocity':
      return <HeightVelocityDiagram {...figure} />;
    case 'drag-curve':
      return <DragCurve {...figure} />;
    case 'traffic-pattern':
      return <TrafficPattern {...figure} />;
  }
}
