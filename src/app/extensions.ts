import { type ReactElement, createContext } from 'react';

/** Elements that an entry point can add to two screens. */
export interface Extensions {
  signInFooter?: ReactElement;
  moreFooter?: ReactElement;
}

export const ExtensionsContext = createContext<Extensions>({});
