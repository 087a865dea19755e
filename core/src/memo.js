/** Remembers `compute(object)` for as long as the object lives. The object must never be altered. */
export function perObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

const MOST_REMEMBERED = 2000;

/** Remembers `compute(key)` by its key, and starts afresh when full so that memory stays bounded. */
export function perKey(compute, most = MOST_REMEMBERED) {
  const results = new Map();
  return (key) => {
    const known = results.get(key);
    if (known !== undefined || results.has(key)) return known;
    if (results.size >= most) results.clear();
    return results.set(key, compute(key)).get(key);
  };
}
