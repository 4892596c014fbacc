export * as account from './account';
export * as common from './common';
export * as crisis from './crisis';
export * as sessions from './sessions';
export * as terms from './terms';
