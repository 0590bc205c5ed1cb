export {processVcardTask} from './processVcardTask';
export {resumeVcards} from './resumeVcards';
export {sendVcards} from './sendVcards';
