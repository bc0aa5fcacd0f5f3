export { LibraryPreloader } from './components/library-preloader';
export { SourceLink } from './components/source-link';
export { libraryScreens, type LibraryParamList } from './routes';
