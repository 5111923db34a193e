import type { StorageValue } from 'zustand/middleware';

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function hasTypeOf(initialValue: unknown, storedValue: unknown): boolean {
  if (Array.isArray(initialValue)) {
    return Array.isArray(storedValue) && storedValue.every(isRecord);
  }
  if (isRecord(initialValue)) {
    return isRecord(storedValue);
  }
  return initialValue === null || typeof storedValue === typeof initialValue;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Returns null for invalid JSON, another `version`, or a top-level field of the wrong type. */
export function parseStoredValue<State extends object>(
  json: string,
  version: number,
  initialState: State,
): StorageValue<State> | null {
  const value = parseJson(json);
  if (!isRecord(value) || value.version !== version || !isRecord(value.state)) {
    return null;
  }
  const state = { ...initialState, ...value.state };
  const isValid = Object.entries(initialState).every(([field, initialValue]) =>
    hasTypeOf(initialValue, state[field]),
  );
  return isValid ? { state, version } : null;
}
