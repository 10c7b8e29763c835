export * from './detections';
export * from './event';
export * from './eventReport';
export * from './eventRoutes';
export * from './labels';
