export * from './colors';
export * from './layout';
export * from './serviceColors';
export * from './typography';
