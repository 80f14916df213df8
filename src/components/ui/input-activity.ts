import { createContext } from 'react';

/** Called on each edit of an `Input`, because the system keyboard's touches do not reach the app. */
export const InputActivityContext = createContext<(() => void) | undefined>(undefined);
