import {createContext} from 'react';

export const OpenSheetContext = createContext(null);
