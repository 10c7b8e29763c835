export * from './mediaRoutes';
