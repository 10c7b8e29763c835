export * from './alertRoutes';
export * from './alertSettings';
export * from './notifyRule';
export * from './pushMessage';
