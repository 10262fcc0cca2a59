import { readdir } from 'node:fs/promises';

/** The default exports of the files beside and below an index.js, as one list. */
export async function loadFolder(indexUrl) {
  const files = await readdir(new URL('.', indexUrl), { recursive: true });
  const modules = await Promise.all(
    files
      .filter((file) => file.endsWith('.js') && file !== 'index.js')
      .sort()
      .map((file) => import(new URL(file, indexUrl).href)),
  );
  return modules.flatMap((module) => module.default);
}
