import { createContext, useContext } from 'react';

export const InFrontContext = createContext(true);

// False while a dialog, another screen or another tab covers the caller.
export const useInFront = () => useContext(InFrontContext);
