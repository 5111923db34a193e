export * from './place';
export * from './requests';
export * from './responses';
