const {EMULATOR_CLIENT_ENVIRONMENT} = require('../emulatorEnvironment');

Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);
