export { ReadinessCard } from './components/readiness-card';
export { useWeakAreas } from './queries';
export { type ReadinessParamList, readinessScreens } from './routes';
