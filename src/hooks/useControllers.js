import { createContext, useContext } from 'react';

export const ControllerContext = createContext(null);

export const useControllers = () => useContext(ControllerContext);
