export { SignInScreen } from './screens/sign-in-screen';
export { useSignIn } from './use-sign-in';
