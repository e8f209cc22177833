import { cellAt, cellCentre, neighbours } from '@hereabouts/core/cells';
import fc from 'fast-check';
import { believe } from '../cellBelief';

const CELLS = ['u33dc0', ...neighbours('u33dc0').slice(0, 2)];

test('the believed cell is that of the last two fixes in a row to agree, and its fix lies inside it', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...CELLS), { minLength: 1 }), (cells) => {
      const belief = cells.map(cellCentre).reduce(believe, null);
      expect(belief.cell).toBe(cells.findLast((cell, index) => index === 0 || cell === cells[index - 1]));
      expect(cellAt(belief.fix)).toBe(belief.cell);
    }),
    { seed: 1 },
  );
});
