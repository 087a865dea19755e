import { createContext, useContext } from 'react';

export const TextContext = createContext(null);

/** `t` reads the app's texts; `wording` is core's dates, times and sentences; `explain` words an error. */
export const useText = () => useContext(TextContext);
