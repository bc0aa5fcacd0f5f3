export { AircraftDrawing } from './drawing/aircraft-drawing';
export { Barn, Cloud, createPinePath, WaterTower } from './drawing/scenery-parts';
export { ManeuversPreloader } from './preloaders';
export { type ManeuversParamList, maneuversScreens } from './routes';
