import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  computeBearingDeg,
  computeVorIndication,
  formatHeading,
  LOCAL_ORIGIN,
  computeRangeNm,
  movePoint,
} from '@/aviation';
import { Card } from '@/components/card';
import { DeferredInstrument } from '@/components/instruments/deferred-instrument';
import { MapCanvas } from '@/components/local-map/map-canvas';
import { MovingAircraft } from '@/components/local-map/moving-aircraft';
import { convertFromPixels, convertToPixels } from '@/components/local-map/viewport';
import { Notice } from '@/components/notice';
import type { Point } from '@/components/svg-geometry';

import { InstrumentPanel } from '../components/instrument-panel';
import { KnobControl } from '../components/knob-control';
import { MapArea, useMapAreaLayout } from '../components/map-area';
import { ObsIndicator } from '../components/obs-indicator';
import { useInstrumentSize } from '../use-instrument-size';
import { AIRCRAFT_DISTANCE_NM, CourseDrawing, createStationViewport } from './course-drawing';
import { describeIndication } from './radial-problem';

const INITIAL_RADIAL_DEG = 246;
const INITIAL_COURSE_DEG = 60;

/** Free play: the aircraft follows a finger and always points along the selected course. */
export function VorExplorer(): ReactElement {
  const { mapSize, onLayout } = useMapAreaLayout();
  const viewport = useMemo(() => createStationViewport(mapSize), [mapSize]);
  const [courseDeg, setCourseDeg] = useState(INITIAL_COURSE_DEG);
  const [radialDeg, setRadialDeg] = useState(INITIAL_RADIAL_DEG);
  const position = useSharedValue(
    movePoint(LOCAL_ORIGIN, INITIAL_RADIAL_DEG, AIRCRAFT_DISTANCE_NM),
  );
  const indication = computeVorIndication(radialDeg, courseDeg);

  const pose = useDerivedValue(() => {
    const { x, y } = convertToPixels(viewport, position.get());
    return { x, y, headingDeg: courseDeg };
  });
  const deflectionDots = useDerivedValue(
    () =>
      computeVorIndication(computeBearingDeg(LOCAL_ORIGIN, position.get()), courseDeg)
        .deflectionDots,
  );
  useAnimatedReaction(
    () => Math.round(computeBearingDeg(LOCAL_ORIGIN, position.get())),
    (nextDeg, previousDeg) => {
      if (nextDeg !== previousDeg) scheduleOnRN(setRadialDeg, nextDeg);
    },
  );

  function moveAircraft({ x, y }: Point): void {
    'worklet';
    position.set(
      convertFromPixels(viewport, {
        x: clamp(x, 0, viewport.width),
        y: clamp(y, 0, viewport.height),
      }),
    );
  }

  function changeRadial(changeDeg: number): void {
    const distanceNm = Math.min(AIRCRAFT_DISTANCE_NM, computeRangeNm(LOCAL_ORIGIN, position.get()));
    position.set(movePoint(LOCAL_ORIGIN, radialDeg + changeDeg, distanceNm));
  }

  const turnObs = (changeDeg: number): void => setCourseDeg((currentDeg) => currentDeg + changeDeg);

  const instrumentSize = useInstrumentSize();
  return (
    <>
      <Card padding="none" className="min-h-80 grow">
        <MapArea onLayout={onLayout}>
          <GestureDetector
            gesture={Gesture.Pan().minDistance(0).onStart(moveAircraft).onUpdate(moveAircraft)}
          >
            <View collapsable={false} className="overflow-hidden">
              <MapCanvas label="Map. Drag the aircraft around the station." viewport={viewport}>
                <CourseDrawing viewport={viewport} courseDeg={courseDeg} />
              </MapCanvas>
              <MovingAircraft pose={pose} size={40} />
            </View>
          </GestureDetector>
        </MapArea>
        <InstrumentPanel
          readouts={{
            Course: `${formatHeading(courseDeg)}°`,
            Flag: indication.flag.toUpperCase(),
            Radial: `${formatHeading(radialDeg)}°`,
            Needle: `${Math.abs(indication.deflectionDots).toFixed(1)} ${indication.deflectionDots < 0 ? 'L' : 'R'}`,
          }}
        >
          <DeferredInstrument size={instrumentSize}>
            <ObsIndicator
              courseDeg={courseDeg}
              deflectionDots={deflectionDots}
              flag={indication.flag}
              onTurn={turnObs}
            />
          </DeferredInstrument>
        </InstrumentPanel>
      </Card>
      <KnobControl
        label="OBS"
        value={`${formatHeading(courseDeg)}°`}
        fineStep={1}
        coarseStep={10}
        onChange={turnObs}
      />
      <KnobControl
        label="Radial"
        value={`${formatHeading(radialDeg)}°`}
        fineStep={1}
        coarseStep={10}
        onChange={changeRadial}
      />
      <Notice
        title="Drag the aircraft and turn the dial"
        message={describeIndication(indication, courseDeg)}
      />
    </>
  );
}
