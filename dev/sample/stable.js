import { hash } from 'node:crypto';

/** The same key always gives the same id, so that rows can name each other before they exist. */
export const idFor = (...key) =>
  hash('md5', key.join('/')).replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');

/** A number from 0 up to 1 that looks random and is the same on every run. */
export const chance = (...key) => parseInt(hash('md5', key.join('/')).slice(0, 8), 16) / 2 ** 32;
