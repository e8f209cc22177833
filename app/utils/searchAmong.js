import { cellCentre } from '@hereabouts/core/cells';
import { metresBetween } from '@hereabouts/core/distance';
import { SEARCH_COUNT, SEARCH_RADIUS_M } from '@hereabouts/core/limits';
import { fold, searchNames, searchRule } from '@hereabouts/core/search';

function holdsInOrder(names, [first, ...rest]) {
  const at = names.indexOf(first);
  return at >= 0 && (rest.length === 0 || holdsInOrder(names.slice(at + first.length), rest));
}

const AS_FUNCTIONS = {
  holds:
    (...texts) =>
    (names) =>
      holdsInOrder(names, texts),
  all: (tests) => (names) => tests.every((test) => test(names)),
  any: (tests) => (names) => tests.some((test) => test(names)),
};

/** The server's search around a cell, among these places. Their other names are known only to the server. */
export function searchAmong(places, typed, cell) {
  const text = fold(typed);
  if (!text) return [];
  const { matches, grades } = searchRule(text, AS_FUNCTIONS);
  const rank = ({ names }) => [...grades, matches].findIndex((meets) => meets(names));
  const centre = cellCentre(cell);
  return places
    .map((place) => ({ place, names: searchNames([place.name]), metres: metresBetween(centre, place) }))
    .filter(({ names, metres }) => metres <= SEARCH_RADIUS_M && matches(names))
    .sort((a, b) => rank(a) - rank(b) || a.metres - b.metres)
    .slice(0, SEARCH_COUNT)
    .map(({ place }) => place);
}
