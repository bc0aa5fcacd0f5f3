import { createContext, type ReactNode } from 'react';

/** A header button that the app supplies to every lesson, drill and test, such as the E6B. */
export const QuestionToolsContext = createContext<ReactNode>(null);
