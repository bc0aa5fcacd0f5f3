import { CompositeAirplane, HighWingAirplane, LowWingAirplane } from './drawings/airplanes';
import { createDrawing, type AircraftDrawing } from './drawings/create-drawing';
import { LIVERIES } from './drawings/drawing-colors';
import {
  LargeTeeteringHelicopter,
  LongNoseHelicopter,
  ShroudedTailHelicopter,
  SmallTeeteringHelicopter,
} from './drawings/helicopters';

export type AircraftCategory = 'airplane' | 'helicopter';

export interface Aircraft {
  /** The name of the aircraft's file in `content/aircraft/`. */
  id: string;
  name: string;
  variant: string;
  category: AircraftCategory;
  Drawing: AircraftDrawing;
}

export const AIRCRAFT: readonly Aircraft[] = [
  {
    id: 'cessna-152',
    name: 'Cessna 152',
    variant: 'Two-seat trainer',
    category: 'airplane',
    Drawing: createDrawing(<HighWingAirplane color={LIVERIES.red} seatCount={2} />),
  },
  {
    id: 'cessna-162',
    name: 'Cessna 162',
    variant: 'Skycatcher, G300',
    category: 'airplane',
    Drawing: createDrawing(
      <HighWingAirplane color={LIVERIES.violet} seatCount={2} hasAftStrut hasFairings />,
    ),
  },
  {
    id: 'cessna-172n',
    name: 'Cessna 172N',
    variant: 'Skyhawk, 1978',
    category: 'airplane',
    Drawing: createDrawing(<HighWingAirplane color={LIVERIES.orange} seatCount={4} />),
  },
  {
    id: 'cessna-172p',
    name: 'Cessna 172P',
    variant: 'Skyhawk, 2,400 lb',
    category: 'airplane',
    Drawing: createDrawing(<HighWingAirplane color={LIVERIES.green} seatCount={4} />),
  },
  {
    id: 'cessna-172s',
    name: 'Cessna 172S',
    variant: 'Skyhawk, G1000',
    category: 'airplane',
    Drawing: createDrawing(<HighWingAirplane color={LIVERIES.blue} seatCount={4} hasFairings />),
  },
  {
    id: 'cessna-182t',
    name: 'Cessna 182T',
    variant: 'Skylane, G1000',
    category: 'airplane',
    Drawing: createDrawing(<HighWingAirplane color={LIVERIES.magenta} seatCount={4} hasFairings />),
  },
  {
    id: 'piper-pa28-161',
    name: 'Piper Warrior II',
    variant: 'PA-28-161',
    category: 'airplane',
    Drawing: createDrawing(<LowWingAirplane color={LIVERIES.teal} windowCount={3} />),
  },
  {
    id: 'piper-pa28-180',
    name: 'Piper Cherokee 180',
    variant: 'PA-28-180 E',
    category: 'airplane',
    Drawing: createDrawing(<LowWingAirplane color={LIVERIES.yellow} windowCount={2} hasFairings />),
  },
  {
    id: 'piper-pa28-181',
    name: 'Piper Archer II',
    variant: 'PA-28-181',
    category: 'airplane',
    Drawing: createDrawing(<LowWingAirplane color={LIVERIES.navy} windowCount={3} hasFairings />),
  },
  {
    id: 'piper-pa28r-201',
    name: 'Piper Arrow III',
    variant: 'PA-28R-201',
    category: 'airplane',
    Drawing: createDrawing(<LowWingAirplane color={LIVERIES.red} windowCount={3} isGearUp />),
  },
  {
    id: 'diamond-da40d',
    name: 'Diamond DA40 D',
    variant: 'Diesel single',
    category: 'airplane',
    Drawing: createDrawing(<CompositeAirplane color={LIVERIES.teal} />),
  },
  {
    id: 'diamond-da42',
    name: 'Diamond DA42',
    variant: 'Twin Star',
    category: 'airplane',
    Drawing: createDrawing(<CompositeAirplane color={LIVERIES.blue} isTwin />),
  },
  {
    id: 'robinson-r22',
    name: 'Robinson R22',
    variant: 'Two-seat piston',
    category: 'helicopter',
    Drawing: createDrawing(<SmallTeeteringHelicopter color={LIVERIES.red} />),
  },
  {
    id: 'robinson-r44',
    name: 'Robinson R44',
    variant: 'Raven I',
    category: 'helicopter',
    Drawing: createDrawing(<LargeTeeteringHelicopter color={LIVERIES.blue} hasRearWindow />),
  },
  {
    id: 'robinson-r44-ii',
    name: 'Robinson R44 II',
    variant: 'Raven II',
    category: 'helicopter',
    Drawing: createDrawing(<LargeTeeteringHelicopter color={LIVERIES.green} hasRearWindow />),
  },
  {
    id: 'robinson-r44-cadet',
    name: 'Robinson R44 Cadet',
    variant: 'Two-seat R44',
    category: 'helicopter',
    Drawing: createDrawing(<LargeTeeteringHelicopter color={LIVERIES.yellow} />),
  },
  {
    id: 'robinson-r66',
    name: 'Robinson R66',
    variant: 'Turbine',
    category: 'helicopter',
    Drawing: createDrawing(
      <LargeTeeteringHelicopter color={LIVERIES.violet} hasRearWindow isTurbine />,
    ),
  },
  {
    id: 'guimbal-cabri-g2',
    name: 'Guimbal Cabri G2',
    variant: 'Two-seat piston',
    category: 'helicopter',
    Drawing: createDrawing(<ShroudedTailHelicopter color={LIVERIES.orange} />),
  },
  {
    id: 'bell-206b',
    name: 'Bell 206B',
    variant: 'JetRanger III',
    category: 'helicopter',
    Drawing: createDrawing(<LongNoseHelicopter color={LIVERIES.navy} />),
  },
];

export function findAircraft(aircraftId: string | null | undefined): Aircraft | undefined {
  return AIRCRAFT.find(({ id }) => id === aircraftId);
}
