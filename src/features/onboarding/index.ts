export { FirstSyncScreen } from './screens/first-sync-screen';
export { OnboardingScreen } from './screens/onboarding-screen';
