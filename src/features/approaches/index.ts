export { ApproachesView } from './components/approaches-view';
export { ApproachesPreloader } from './preloaders';
export { type ApproachesParamList, approachesScreens } from './routes';
