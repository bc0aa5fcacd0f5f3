import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Diagram } from '../tool';
import { BarsDiagram, EnvelopeDiagram } from './chart-diagrams';
import { CANVAS } from './diagram-parts';
import { OffCourseDiagram, RunwayDiagram, WindTriangleDiagram } from './plan-view-diagrams';
import {
  AltitudesDiagram,
  BankDiagram,
  SlopeDiagram,
  WeightShiftDiagram,
} from './side-view-diagrams';

function DiagramContent({ diagram }: { diagram: Diagram }): ReactElement {
  switch (diagram.kind) {
    case 'windTriangle':
      return <WindTriangleDiagram {...diagram} />;
    case 'runway':
      return <RunwayDiagram {...diagram} />;
    case 'offCourse':
      return <OffCourseDiagram {...diagram} />;
    case 'altitudes':
      return <AltitudesDiagram {...diagram} />;
    case 'slope':
      return <SlopeDiagram {...diagram} />;
    case 'bank':
      return <BankDiagram {...diagram} />;
    case 'weightShift':
      return <WeightShiftDiagram {...diagram} />;
    case 'bars':
      return <BarsDiagram {...diagram} />;
    case 'envelope':
      return <EnvelopeDiagram {...diagram} />;
  }
}

/** Hidden from screen readers, because the results beside it carry the same values. */
export function DiagramView({ diagram }: { diagram: Diagram }): ReactElement {
  return (
    <View
      aria-hidden
      className="w-full self-center"
      style={{ maxWidth: 440, aspectRatio: CANVAS.width / CANVAS.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <DiagramContent diagram={diagram} />
      </Svg>
    </View>
  );
}
