import type * as z from 'zod';
import {parseJson} from '../api/json';
import type {Device} from '../device/ports';

export interface TabValue<Value> {
  get(): Value | undefined;
  set(value: Value | undefined): void;
}

/** A value of this running copy of the app alone. In a browser it outlives a reload. */
export function createTabValue<Value>(
  {tab}: Pick<Device, 'tab'>,
  key: string,
  schema: z.ZodType<Value>,
): TabValue<Value> {
  let value = parseJson(schema, tab?.get(key) ?? '');
  return {
    get: () => value,
    set(next) {
      value = next;
      tab?.set(key, JSON.stringify(next ?? null));
    },
  };
}
