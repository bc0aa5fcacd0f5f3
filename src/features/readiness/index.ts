export { ReadinessCard } from './components/readiness-card';
export { ReadinessPreloader } from './components/readiness-preloader';
export { useWeakAreas } from './queries';
export { type ReadinessParamList, readinessScreens } from './routes';
export { MIN_AREA_ANSWER_COUNT } from './readiness';
