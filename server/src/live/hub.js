import { Groups } from './groups.js';
import { createWatchers } from './watchers.js';

/** This server's open links: by person, by room, and by the map area that they follow. */
export function createHub() {
  const links = new Set();
  // Each is `{id, links, blocked}`. The blocks are kept here so that a broadcast never has to wait.
  const people = new Map();
  const rooms = new Groups();
  const watchers = createWatchers();

  return {
    links,
    people,
    watchers,
    linksOf: (userId) => people.get(userId)?.links ?? [],
    linksIn: (cell) => rooms.get(cell),

    add(link, userId, blocked) {
      if (!people.has(userId)) people.set(userId, { id: userId, links: [], blocked });
      link.person = people.get(userId);
      link.person.links = link.person.links.concat(link);
      links.add(link);
      if (link.cell) rooms.add(link.cell, link);
    },

    remove(link) {
      const { person } = link;
      person.links = person.links.filter((other) => other !== link);
      if (person.links.length === 0) people.delete(person.id);
      links.delete(link);
      rooms.delete(link.cell, link);
      watchers.release(link);
    },
  };
}
