/** Caches `compute` for each row. Rows are immutable, so an edited row is a new cache key. */
export function memoizeByRow<Row extends object, Value>(compute: (row: Row) => Value) {
  const cache = new WeakMap<Row, Value>();
  return (row: Row): Value => {
    let value = cache.get(row);
    if (value === undefined) {
      value = compute(row);
      cache.set(row, value);
    }
    return value;
  };
}
