export { type PlanningParamList, planningScreens } from './routes';
export const FlyScreen = (_props: { approaches: React.ReactElement }): null => null;
