export { AIRCRAFT, findAircraft, type Aircraft } from './catalog';
export { AircraftPicker } from './components/aircraft-picker';
export { AirspeedGauge } from './components/airspeed-gauge';
export { HandbookLoader } from './components/handbook-loader';
export { ResultSaver } from './components/result-saver';
export { SourceCard } from './components/source-card';
export { useHandbook } from './queries';
export { type AircraftParamList, aircraftScreens } from './routes';
export { useChosenAircraft } from './use-chosen-aircraft';
