import { runUntilStopped } from './runUntilStopped.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

await runUntilStopped((environment) => startServer({ settings: readSettings(environment) }));
