import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { AircraftSymbol } from '../aircraft-symbol';
import { SvgLabel } from '../svg-label';
import { Backdrop } from './diagram-parts';
import type { FigureProps } from './figure-props';

type MarkingProps = FigureProps<'runway-marking'>;

// The markings of AIM 2-3-3 to 2-3-6, shortened along the pavement. x = 0 is the centreline.
export function RunwayMarking({ kind, runway }: MarkingProps): ReactElement {
  return (
    <G>
      <Backdrop color={paint.grass} />
      <G transform="translate(160 0)">
        <Rect x={-70} width={140} height={220} fill={paint.asphalt} />
        {renderMarking(kind, runway)}
      </G>
    </G>
  );
}

function renderMarking(kind: MarkingProps['kind'], runway: string | undefined): ReactElement {
  switch (kind) {
    case 'displaced-threshold':
      return (
        <G>
          <Threshold y={92} runway={runway} />
          <Path d="M-70 98H70" stroke={paint.white} strokeWidth={6} />
          <Path
            d="M-59 124l8-18 8 18M-25 124l8-18 8 18M9 124l8-18 8 18M43 124l8-18 8 18M0 168v-28M-7 150l7-14 7 14M0 214v-28M-7 196l7-14 7 14"
            stroke={paint.white}
            strokeWidth={3}
            fill="none"
          />
        </G>
      );
    case 'chevrons':
      return (
        <G>
          <Threshold y={92} runway={runway} />
          <Path d="M-70 98H70" stroke={paint.white} strokeWidth={6} />
          <Path
            d="M-68 174L0 106l68 68M-68 212L0 144l68 68M-68 250L0 182l68 68"
            stroke={paint.taxiwayYellow}
            strokeWidth={6}
            fill="none"
          />
        </G>
      );
    case 'closed-runway':
      return (
        <Path
          d="M-40 20l80 70M40 20l-80 70M-40 130l80 70M40 130l-80 70"
          stroke={paint.taxiwayYellow}
          strokeWidth={12}
        />
      );
    case 'precision-runway':
      return (
        <G>
          <Threshold y={214} runway={runway} />
          <G stroke={paint.white}>
            <Path d="M-67 0v220M67 0v220" strokeWidth={2.5} />
            <Path d="M0 130V0" strokeWidth={3} strokeDasharray="20 12" />
            <Path
              d="M-48 104v22M-39 104v22M-30 104v22M30 104v22M39 104v22M48 104v22M-39 10v22M-30 10v22M30 10v22M39 10v22"
              strokeWidth={5}
            />
            <Path d="M-38 48v40M38 48v40" strokeWidth={21} />
          </G>
        </G>
      );
    case 'holding-position-solid-side':
      return (
        <Taxiway>
          <HoldLines solidY={92} dashedY={72} />
        </Taxiway>
      );
    case 'holding-position-dashed-side':
      return (
        <Taxiway>
          <HoldLines solidY={72} dashedY={92} />
        </Taxiway>
      );
    case 'enhanced-taxiway-centerline':
      return (
        <Taxiway>
          <HoldLines solidY={92} dashedY={72} />
          <Path d="M-8 112v108M8 112v108" strokeWidth={3} strokeDasharray="17 7" />
        </Taxiway>
      );
    case 'ils-holding-position':
      return (
        <Taxiway>
          <Path d="M-70 72H70M-70 102H70" strokeWidth={5} />
          <Path d="M-70 87H70" strokeWidth={30} strokeDasharray="0 8 4 5 4 14" />
        </Taxiway>
      );
    case 'non-movement-boundary':
      return (
        <Taxiway>
          <Path d="M-70 81H70" strokeWidth={5} strokeDasharray="12.7" />
          <Path d="M-70 93H70" strokeWidth={5} />
        </Taxiway>
      );
  }
}

/** Threshold stripes that start at `y`, and the designator beyond them. */
function Threshold({ y, runway }: { y: number; runway: string | undefined }): ReactElement {
  // The letter of a parallel runway is painted before its number (AIM figure 2-3-1).
  const [, runwayNumber, parallelLetter] = /^(\d+)([LCR])$/.exec(runway ?? '') ?? [];
  return (
    <G>
      <Path
        d={[-56, -43, -30, -17, 17, 30, 43, 56].map((x) => `M${x} ${y}v-36`).join('')}
        stroke={paint.white}
        strokeWidth={7}
      />
      {parallelLetter ? (
        <G>
          <SvgLabel y={y - 49} size={24}>
            {parallelLetter}
          </SvgLabel>
          <SvgLabel y={y - 71} size={24}>
            {runwayNumber}
          </SvgLabel>
        </G>
      ) : (
        <SvgLabel y={y - 59} size={34}>
          {runway}
        </SvgLabel>
      )}
    </G>
  );
}

/** A centreline, interrupted where `children` cross it, and an aircraft short of them. */
function Taxiway({ children }: { children: ReactElement | ReactElement[] }): ReactElement {
  return (
    <G>
      <G stroke={paint.taxiwayYellow} fill="none">
        <Path d="M0 0v64M0 110v110" strokeWidth={4} />
        {children}
      </G>
      <AircraftSymbol y={192} scale={1.7} color={paint.white} />
    </G>
  );
}

function HoldLines({ solidY, dashedY }: { solidY: number; dashedY: number }): ReactElement {
  return (
    <G strokeWidth={5}>
      <Path d={`M-70 ${solidY}H70M-70 ${solidY + 10}H70`} />
      <Path d={`M-70 ${dashedY}H70`} strokeDasharray="12.7" />
      <Path d={`M-70 ${dashedY + 10}H70`} strokeDasharray="12.7" />
    </G>
  );
}
