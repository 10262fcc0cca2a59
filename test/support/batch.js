import { readdir } from 'node:fs/promises';
import { describe } from 'node:test';
import { withTemplateDatabase } from './database.js';

const folder = new URL('../server/', import.meta.url);

/**
 * Runs, one after another, the server's test files whose names match. Loading the server costs more
 * than most files' tests do, so they share a process. Each still has its own server and database.
 */
export const runBatch = (pattern) =>
  withTemplateDatabase(async () => {
    const files = (await readdir(folder)).filter((file) => file.endsWith('.test.js'));
    for (const file of files.filter((name) => pattern.test(name))) {
      await describe(file, () => import(new URL(file, folder).href));
    }
  });
