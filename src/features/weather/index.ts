export { type WeatherParamList, weatherScreens } from './routes';
