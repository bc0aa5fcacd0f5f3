export { type ScenariosParamList, scenariosScreens } from './routes';
