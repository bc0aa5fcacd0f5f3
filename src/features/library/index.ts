export { type LibraryParamList, libraryScreens } from './routes';
