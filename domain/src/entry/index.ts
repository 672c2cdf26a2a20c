export * from './addresses';
export * from './inputs';
export * from './typedNumber';
export * from './wallTime';
