import {createContext} from 'react';

/** True for what the app lock hides, which a hardware keyboard could otherwise still operate. */
export const BehindLockContext = createContext(false);
