export * from './records';
export * from './search';
export {wordsOf} from './words';
