export * from './addresses';
export * from './digits';
export * from './inputs';
export * from './typedField';
export * from './typedNumber';
export * from './typedOptions';
export * from './wallTime';
