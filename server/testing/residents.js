import assert from 'node:assert/strict';
import { cellAt, cellCentre } from '@hereabouts/core/cells';

let towns = 0;
let people = 0;

/** The body of a reply that must be a success. */
export async function ok(request) {
  const { status, body } = await request;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** The status and code of a reply, as in "404 not_found", or "200". */
export async function outcome(request) {
  const { status, body } = await request;
  return [status, body.code].filter(Boolean).join(' ');
}

/** Every item of a paged route. `field` names the list in its reply. */
export async function allPages(person, path, field) {
  const items = [];
  for (let more = true; more;) {
    const page = await ok(person.get(`${path}?before=${items.at(-1)?.id ?? ''}`));
    items.push(...page[field]);
    more = page.hasMore;
  }
  return items;
}

/** Somewhere with nothing within 20 km, so that tests which share a server do not see each other's posts. */
export function emptyTown(server, near = { lat: -40 + 0.2 * towns++, lon: 20 }) {
  const centre = cellCentre(cellAt(near));
  const resident = (at = centre) => server.signUp(`resident_${people++}`, at);
  return { centre, resident, residents: (count) => Promise.all(Array.from({ length: count }, () => resident())) };
}

export const pointsOf = async (person) => (await ok(person.get('/me'))).points;
