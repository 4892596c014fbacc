export * as account from './account';
export * as common from './common';
export * as crisis from './crisis';
export * as finding from './finding';
export * as matching from './matching';
export * as sessions from './sessions';
export * as terms from './terms';
