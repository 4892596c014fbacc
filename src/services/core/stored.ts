import {z} from 'zod';
import type {DeviceStorage} from '../device/storage';
import {nextTurn} from './nextTurn';
import {reportTrouble, type Trouble} from './troubles';

function thrice<Result>(read: () => Promise<Result>) {
  const again = () => nextTurn().then(read);
  return read().catch(again).catch(again);
}

/** A phone's storage can fail a read and answer the next, as when its database is busy. */
export const withRereads = (storage: DeviceStorage): DeviceStorage => ({
  getItem: key => thrice(() => storage.getItem(key)),
  getAllKeys: () => thrice(() => storage.getAllKeys()),
  setItem: (key, value) => storage.setItem(key, value),
  removeItem: key => storage.removeItem(key),
});

/** Undefined for a text that is cut short or has another shape. */
export function parseStored<Value>(
  text: string,
  shape: z.ZodType = z.looseObject({}),
): Value | undefined {
  try {
    const value: Value = JSON.parse(text);
    return shape.safeParse(value).success ? value : undefined;
  } catch {
    return undefined;
  }
}

/** A stored object, or null. A damaged one is removed, and the person is told of it as `trouble`. */
export async function readStored<Value>(
  storage: DeviceStorage,
  key: string,
  {trouble, shape}: {trouble?: Trouble; shape?: z.ZodType} = {},
): Promise<Value | null> {
  const text = await storage.getItem(key);
  const value = text === null ? null : parseStored<Value>(text, shape);
  if (value === undefined) {
    if (trouble) {
      reportTrouble(trouble);
    }
    await storage.removeItem(key);
  }
  return value ?? null;
}
