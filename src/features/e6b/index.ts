export { E6bButton } from './components/e6b-button';
export { WorkingCard } from './components/working-card';
export { type E6bParamList, e6bScreens } from './routes';
export type { WorkingStep } from './tool';
