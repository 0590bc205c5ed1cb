import type {Unsubscribe} from '../../utils/emitter';
import type {ServiceContext} from '../context';

/** The work that runs for as long as an account is open. */
export const BACKGROUND_JOBS: ((context: ServiceContext) => Unsubscribe)[] = [];
