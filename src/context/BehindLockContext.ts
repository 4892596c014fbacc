import {createContext} from 'react';

/** True for what the app lock hides, which a hardware keyboard could otherwise still work. */
export const BehindLockContext = createContext(false);
