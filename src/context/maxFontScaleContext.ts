import { createContext } from 'react';

/** The default `maxFontSizeMultiplier` of each `AppText` in the subtree. Undefined sets no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
