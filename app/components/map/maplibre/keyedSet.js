/**
 * Keeps things on the map in step with a list of items that have a `key`.
 * `create(item)` returns `{update?, remove}`; the result is called with each new list.
 */
export function keyedSet(create) {
  const shown = new Map();
  return (items) => {
    const wanted = new Set(items.map(({ key }) => key));
    for (const [key, thing] of shown) {
      if (wanted.has(key)) continue;
      thing.remove();
      shown.delete(key);
    }
    for (const item of items) {
      if (!shown.has(item.key)) shown.set(item.key, create(item));
      shown.get(item.key).update?.(item);
    }
  };
}
