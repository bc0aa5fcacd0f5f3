export { type GameParamList, gameScreens } from './routes';
