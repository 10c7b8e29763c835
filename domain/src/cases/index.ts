export * from './alarmRules';
export * from './caseRoutes';
export * from './caseText';
export * from './caseTransitions';
export * from './emergencyCase';
export * from './emergencyRestriction';
export * from './monitoring';
