import { createContext, useContext } from 'react';

export const AdapterContext = createContext(null);

export const useAdapters = () => useContext(AdapterContext);
