export { AIRCRAFT, findAircraft, type Aircraft, type AircraftCategory } from './catalogue';
export { useHandbook } from './queries';
export { type AircraftParamList, aircraftScreens } from './routes';
