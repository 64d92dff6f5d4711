import { createContext } from 'react';

/** The enclosing form's submit. In a browser, Enter in a one-line field calls it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
