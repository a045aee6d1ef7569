import { replaceEqualDeep } from '@tanstack/react-query';

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return Object.prototype.toString.call(value) === '[object Object]';
}

function indexRowsById(value: unknown, rowsById = new Map<unknown, unknown>()) {
  if (isPlainObject(value) && 'id' in value) {
    rowsById.set(value.id, value);
  } else if (isPlainObject(value) || Array.isArray(value)) {
    Object.values(value).forEach(child => indexRowsById(child, rowsById));
  }
  return rowsById;
}

function reuseEqualRows(
  value: unknown,
  rowsById: Map<unknown, unknown>,
): unknown {
  if (Array.isArray(value)) {
    return value.map(child => reuseEqualRows(child, rowsById));
  }
  if (!isPlainObject(value)) {
    return value;
  }
  if ('id' in value) {
    return replaceEqualDeep(rowsById.get(value.id), value);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key,
      reuseEqualRows(child, rowsById),
    ]),
  );
}

/**
 * Returns `nextData`, in which every unchanged row is the object from `previousData`.
 *
 * React Query's default matches rows by index. One inserted row would give all following rows a
 * new identity, and their memoised components would render again.
 */
export function shareRowsById(
  previousData: unknown,
  nextData: unknown,
): unknown {
  if (replaceEqualDeep(previousData, nextData) === previousData) {
    return previousData;
  }
  return reuseEqualRows(nextData, indexRowsById(previousData));
}
