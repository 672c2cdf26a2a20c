export {Units as Unit} from './Units';
