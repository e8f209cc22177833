// A timeline is an array of messages in the order of their ids, which is the server's order. It is never changed in
// place, and a message that it already holds keeps its identity, so rows that did not change do not redraw.

/** The index of the message with this id, or else where it would go. */
export function positionOf(messages, id) {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (messages[middle].id < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findMessage(messages, id) {
  const message = messages[positionOf(messages, id)];
  return message?.id === id ? message : undefined;
}

/** Puts a message in its place or, given null, takes the message with that id out. */
export function withChange(messages, id, message) {
  const index = positionOf(messages, id);
  const isHeld = messages[index]?.id === id;
  if (isHeld === Boolean(message)) return messages;
  return [...messages.slice(0, index), ...(message ? [message] : []), ...messages.slice(isHeld ? index + 1 : index)];
}

export function without(messages, isGone) {
  return messages.some(isGone) ? messages.filter((message) => !isGone(message)) : messages;
}

/** Swaps fetched messages for the copies already held. Only the sender's name and picture can differ. */
export const reusing = (held, fetched) =>
  fetched.map((message) => {
    const copy = findMessage(held, message.id);
    return copy?.handle === message.handle && copy.avatarUrl === message.avatarUrl ? copy : message;
  });

/** Whether a timeline that is complete from `floor` onwards would hold this id. A null floor is the room's start. */
export const isLoadedRange = (id, floor) => floor === null || id >= floor;
