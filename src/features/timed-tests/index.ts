export { KnowledgeTestRow } from './components/knowledge-test-row';
export { RunningTestCard } from './components/running-test-card';
export { useRecentKnowledgeTests } from './queries';
export { type TimedTestsParamList, timedTestsScreens } from './routes';
export { planKnowledgeTest } from './test-plan';
