export { type PlanningParamList, planningScreens } from './routes';
export { FlyScreen } from './screens/fly-screen';
