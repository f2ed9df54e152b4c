import {createContext} from 'react';

/**
 * True around buttons that must answer while other fingers hold keys or knobs.
 * React Native's own Pressable follows only the first finger.
 */
export const MultiTouchContext = createContext(false);
