export { Debrief } from './components/debrief';
export { FlightMap } from './components/flight-map';
export { FlightScreen } from './components/flight-screen';
export {
  InstrumentPanel,
  useInstrumentSize,
  useTrainerMapSize,
} from './components/instrument-panel';
export { KnobControl } from './components/knob-control';
export { RadioCallCard } from './components/radio-call-card';
export { ContinueButton, RoundProgress } from './components/round-progress';
export { TrainerDrawing } from './components/trainer-drawing';
export { TrainerTile } from './components/trainer-tile';
export { type TrainersParamList, trainersScreens } from './routes';
export { type Round, useRound } from './use-round';
export { type TrainerSession, useTrainerSession } from './use-trainer-session';
export { useSimulation, useSmoothedValue } from './flight/use-simulation';
export { type Check, scoreFlight, scoreRound } from './results';
