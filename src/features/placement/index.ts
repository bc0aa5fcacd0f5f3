export { type PlacementParamList, placementScreens } from './routes';
