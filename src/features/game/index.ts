export { GamePreloader } from './components/game-preloader';
export { type GameParamList, gameScreens } from './routes';
