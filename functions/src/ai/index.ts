export {personalise} from './personalise';
