import { memo, type ReactElement } from 'react';

import type { Figure } from '@/content/figure-schema';

import { CodedText } from './coded-text';
import { DiagramFigure } from './diagram-figure';
import { InstrumentFigure, isInstrumentFigure } from './instrument-figure';
import { OfficialFigure } from './official-figure';

interface FigureViewProps {
  figure: Figure;
  /** The figure keeps its aspect ratio inside `width` by `maxHeight`. Coded text fills its parent. */
  width?: number;
  maxHeight?: number;
}

export const FigureView = memo(function FigureView({
  figure,
  width = 320,
  maxHeight = 220,
}: FigureViewProps): ReactElement {
  if (figure.type === 'coded-text') return <CodedText lines={figure.lines} />;
  if (figure.type === 'official')
    return <OfficialFigure figure={figure} width={width} maxHeight={maxHeight} />;
  if (isInstrumentFigure(figure))
    return <InstrumentFigure figure={figure} width={width} maxHeight={maxHeight} />;
  return <DiagramFigure figure={figure} width={width} maxHeight={maxHeight} />;
});
