import {runJest} from './runJest';
import {runScript} from './runScript';

void runScript(addServer => runJest(addServer, process.argv.slice(2)));
