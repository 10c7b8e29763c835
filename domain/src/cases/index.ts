export * from './emergencyCase';

export const caseRoutes = {};
