import { cellAt } from '@hereabouts/core/cells';

/**
 * Folds a fix into what is believed: `cell`, the latest `fix` inside it, and `doubt`, another cell seen once. A change
 * takes two fixes in a row, so that jitter on a border does not flip the user between rooms.
 */
export function believe(belief, fix) {
  const cell = cellAt(fix);
  if (!belief || cell === belief.cell || cell === belief.doubt) return { cell, fix, doubt: null };
  return { ...belief, doubt: cell };
}
