export { BackendError, delayResponse } from './backend/routeHandler';
export * from './fixedBilling';
export * from './fixtureBuilders';
export * from './fixtures';
export * from './renderApp';
export * from './sampleMedia';
export * from './userActions';
