export { type BotParamList, botScreens } from './routes';
