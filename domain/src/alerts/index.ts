export * from './arrival';
export * from './chase';
export * from './conditions';
export * from './hop';
export * from './recipients';
export * from './ruleCheck';
export * from './rulePreview';
export * from './ruleQuestion';
