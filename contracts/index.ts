export * from './device';
export * from './errors';
export * from './escalation';
export * from './household';
