export type { ReadbackAirport } from './call-values';
export { ReadbackPractice } from './components/readback-practice';
export { ReadbacksPreloader } from './preloaders';
