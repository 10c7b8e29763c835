export * from './alertRoutes';
export * from './alertSettings';
export * from './pushMessage';
