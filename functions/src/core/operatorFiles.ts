import {readFile} from 'node:fs/promises';

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'you have no permission to read it',
};

/** The text of a file that an operator names, without any byte-order mark. Only UTF-8 is read, since a guess could store a wrong name. */
export async function readTextFile(path: string): Promise<string> {
  const bytes = await readFile(path).catch(({code}: {code: string}) => {
    throw new Error(
      `${path} cannot be read: ${CAUSES[code] ?? `the system answered ${code}`}.`,
    );
  });
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new Error(
      `${path} is not UTF-8. It may be in Windows-1252 (ANSI) or UTF-16 (Unicode). Save it again as UTF-8.`,
    );
  }
}

export async function readJsonFile(path: string): Promise<unknown> {
  const text = await readTextFile(path);
  try {
    return JSON.parse(text);
  } catch (failure) {
    throw new Error(
      `${path} is not JSON. Check its commas, and that its quotes are straight. ${(failure as Error).message}.`,
    );
  }
}
