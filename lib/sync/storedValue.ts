import { Mutex } from 'es-toolkit/promise/mutex';
import { z } from 'zod/v3';

import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.number(), value: z.unknown() });

export interface StoredValueOptions<T> {
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  /** The value of a key that does not exist. */
  initialValue: T;
  /** Called after the first successful read and after each successful write. */
  onChange?: (value: T) => void;
}

export interface StoredValue<T> {
  read(): Promise<T>;
  /** Stores `apply(current)` in one write. Returning `current` itself writes nothing. */
  update(apply: (current: T) => T): Promise<void>;
}

function parseJson(key: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The message of a SyntaxError can quote `text`, which must not reach an error report.
    throw new Error(`Invalid JSON in ${key}`);
  }
}

/**
 * Returns a cached, versioned JSON value under `key`. Operations run one at a time, and an update
 * rejects if the read before it fails, so an unreadable key is never overwritten.
 */
export function createStoredValue<T>(
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
  key: string,
  { schema, initialValue, onChange }: StoredValueOptions<T>,
): StoredValue<T> {
  const mutex = new Mutex();
  let cache: { value: T } | undefined;

  function parseValue(text: string): T {
    const { formatVersion, value } = envelopeSchema.parse(parseJson(key, text));
    if (formatVersion !== STORAGE_FORMAT_VERSION) {
      throw new Error(
        `Unsupported formatVersion ${formatVersion} in ${key}; expected ${STORAGE_FORMAT_VERSION}`,
      );
    }
    return schema.parse(value);
  }

  function setCache(value: T): T {
    cache = { value };
    onChange?.(value);
    return value;
  }

  async function loadValue(): Promise<T> {
    if (cache) return cache.value;
    const text = await storage.getItem(key);
    return setCache(text === null ? initialValue : parseValue(text));
  }

  async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  }

  return {
    read: () => runExclusively(loadValue),
    update: (apply) =>
      runExclusively(async () => {
        const current = await loadValue();
        const value = apply(current);
        if (value === current) return;
        await storage.setItem(
          key,
          JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value }),
        );
        setCache(value);
      }),
  };
}
