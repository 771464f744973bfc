import { createContext, useContext } from 'react';
import { useStore } from './app_context.js';

export const GoContext = createContext(null);

// The ways to move about the app; navigation/go.js defines them.
export const useGo = () => useContext(GoContext);

// Where the user is: {tab, folderId, open: [{name, params}], itemId}. `itemId` is the open note or list.
export const usePlace = (select) => useStore(useGo(), select);
