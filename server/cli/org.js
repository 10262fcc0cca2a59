import { parseArgs } from 'node:util';
import { Refusal } from '@hereabouts/domain/refusal';
import dotenv from 'dotenv';
import * as z from 'zod';
import { systemClock } from '../clock.js';
import { migrateDatabase, openDatabase } from '../db/connection.js';
import { StartError } from '../settings.js';
import { COMMANDS } from './commands.js';

const usageOf = (name) => `  npm run org -- ${name} ${COMMANDS[name].usage}`.trimEnd();
const USAGE = ['Usage:', ...Object.keys(COMMANDS).map(usageOf)].join('\n');

function readOptions(name, args) {
  const shape = COMMANDS[name].options;
  const options = Object.fromEntries(Object.keys(shape).map((key) => [key, { type: 'string' }]));
  const { data, error } = z.object(shape).safeParse(parseArgs({ args, options }).values);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `--${path[0]}: ${message}`);
  throw new StartError([...problems, 'Usage:', usageOf(name)].join('\n'));
}

async function run([name = '--help', ...args], { DATABASE_URL: databaseUrl }) {
  if ([name, ...args].includes('--help')) return USAGE;
  if (!Object.hasOwn(COMMANDS, name)) throw new StartError(USAGE);
  const options = readOptions(name, args);
  if (!databaseUrl) throw new StartError("Set DATABASE_URL to the server's database.");
  const db = openDatabase({ databaseUrl, databasePoolSize: 2 }, console);
  try {
    await migrateDatabase(db);
    return await COMMANDS[name].run({ db, clock: systemClock }, options);
  } finally {
    await db.$client.end();
  }
}

dotenv.config({ quiet: true });
try {
  console.log(await run(process.argv.slice(2), process.env));
} catch (error) {
  const explained =
    error instanceof StartError ||
    error instanceof Refusal ||
    error.code?.startsWith('ERR_PARSE_ARGS');
  if (!explained) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
