export { BotPreloader } from './components/bot-preloader';
export { type BotParamList, botScreens } from './routes';
