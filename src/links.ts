import { createContext, useContext } from 'react';

export const OpenPathContext = createContext<(path: string) => void>(() => {
  throw new Error('Links need the navigator above them.');
});

/** Opens an app link such as `request/42`, now or as soon as the person is signed in. */
export const useOpenPath = () => useContext(OpenPathContext);
