// Import this before any function source. The Admin SDK then uses an emulator project for which no
// trigger is registered, so the test decides when each one runs.
process.env.GCLOUD_PROJECT = 'demo-without-triggers';
