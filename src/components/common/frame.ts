import { createContext } from 'react';
import { space } from '../../theme';

/** Provided above the navigator; every screen shows the Offline banner while it is true. */
export const OfflineContext = createContext(false);

/** The room that scrolling content leaves at its end, for the home bar, the tab bar and "+". */
export const ClearanceContext = createContext<number>(space.lg);

export const TAB_BAR_HEIGHT = 64;
export const ADD_BUTTON_SIZE = 56;

export const tabBarOffset = (bottomInset: number) => Math.max(bottomInset, space.sm);
