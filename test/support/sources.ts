import {readFileSync, readdirSync} from 'node:fs';

export const text = path => readFileSync(path, 'utf8');

/** The first group of every match. */
export const found = (pattern, source) =>
  [...source.matchAll(pattern)].map(match => match[1]);

export const filesIn = (folder, pattern) =>
  readdirSync(folder, {recursive: true})
    .filter(file => pattern.test(file))
    .map(file => `${folder}/${file}`);
