export { ApproachesView } from './components/approaches-view';
export { type ApproachesParamList, approachesScreens } from './routes';
