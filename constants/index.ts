export * from './metrics';
export * from './palette';
export * from './swatches';
export * from './typeScale';
