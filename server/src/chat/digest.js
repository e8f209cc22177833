/**
 * Gathers who changed each room, and hands `report` a map from cell to user ids after `delay` ms. Reports never
 * overlap, so however busy a room is, it costs one report a delay.
 */
export function createDigest({ log, onClose }, delay, report) {
  let gathered = new Map();
  let timer = null;
  let reporting;
  let stopped = false;

  function schedule() {
    if (stopped || gathered.size === 0) return;
    timer ??= setTimeout(() => (reporting = deliver()), delay);
  }

  async function deliver() {
    const changes = gathered;
    gathered = new Map();
    try {
      await report(changes);
    } catch (err) {
      log.warn({ err }, 'room activity could not be reported, and will be tried again');
      for (const [cell, userIds] of changes) userIds.forEach((userId) => note(cell, userId));
    }
    timer = null;
    schedule();
  }

  function note(cell, userId) {
    if (!gathered.has(cell)) gathered.set(cell, new Set());
    gathered.get(cell).add(userId);
    schedule();
  }

  onClose(() => {
    stopped = true;
    clearTimeout(timer);
    return reporting;
  });
  return note;
}
