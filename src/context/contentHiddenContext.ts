import { createContext } from 'react';

/** True while the app lock hides the app's content. */
export const ContentHiddenContext = createContext(false);
