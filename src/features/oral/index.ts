export { OralPreloader } from './components/oral-preloader';
export { type OralParamList, oralScreens } from './routes';
