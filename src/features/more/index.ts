export { MoreScreen } from './screens/more-screen';
