export { ScenariosPreloader } from './components/scenarios-preloader';
export { type ScenariosParamList, scenariosScreens } from './routes';
