const PAGE_BITS = 16;
const PAGE_SIZE = 1 << PAGE_BITS;
const IN_PAGE = PAGE_SIZE - 1;
// OpenStreetMap keeps seven decimals, which fit 32 bits.
const SCALE = 1e7;

/**
 * The position of every node by its id, in 12 bytes each: a large city has more nodes than a Map can hold.
 * Add them all, in any order, and then look them up.
 */
export function createNodeIndex() {
  const ids = [];
  const bases = [];
  const positions = [];
  let count = 0;
  let sorted = true;
  let order = null;
  let lastFound = 0;

  const idIn = (slot) => bases[slot >>> PAGE_BITS] + ids[slot >>> PAGE_BITS][slot & IN_PAGE];
  const slotAt = (rank) => (order ? order[rank] : rank);

  /** Ids have outgrown 32 bits, but those of one page are nearly always that close to its first. */
  function compact(page) {
    const base = ids[page][0];
    if (!ids[page].every((id) => id >= base && id - base < 2 ** 32)) return;
    bases[page] = base;
    ids[page] = new Uint32Array(ids[page].map((id) => id - base));
  }

  function rankOf(id) {
    // A way's nodes were usually made together, so their ids run on.
    const guess = lastFound + id - idIn(slotAt(lastFound));
    if (guess >= 0 && guess < count && idIn(slotAt(guess)) === id) return guess;
    for (let low = 0, high = count - 1; low <= high;) {
      const middle = (low + high) >>> 1;
      const found = idIn(slotAt(middle));
      if (found === id) return middle;
      if (found < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  return {
    add(id, lon, lat) {
      const at = count & IN_PAGE;
      if (at === 0) {
        ids.push(new Float64Array(PAGE_SIZE));
        bases.push(0);
        positions.push(new Int32Array(PAGE_SIZE * 2));
      }
      if (count > 0 && id < idIn(count - 1)) sorted = false;
      const page = count++ >>> PAGE_BITS;
      ids[page][at] = id;
      positions[page][at * 2] = Math.round(lon * SCALE);
      positions[page][at * 2 + 1] = Math.round(lat * SCALE);
      if (at === IN_PAGE) compact(page);
    },

    /** Gives `[lon, lat]`, or null for a node that the file lacks. */
    get(id) {
      if (!sorted) order ??= Uint32Array.from({ length: count }, (_, slot) => slot).sort((a, b) => idIn(a) - idIn(b));
      const rank = count > 0 ? rankOf(id) : -1;
      if (rank < 0) return null;
      const slot = slotAt((lastFound = rank));
      const page = positions[slot >>> PAGE_BITS];
      return [page[(slot & IN_PAGE) * 2] / SCALE, page[(slot & IN_PAGE) * 2 + 1] / SCALE];
    },
  };
}
