/**
 * Gives `note(cell, userId, messageId)`, which gathers who changed each room. After `delay` ms, `report` gets a map from
 * cell to `{userIds, lastMessageId}`. Reports never overlap, so however busy a room is, it costs one report a delay.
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
      for (const [cell, { userIds, lastMessageId }] of changes) userIds.forEach((id) => note(cell, id, lastMessageId));
    }
    timer = null;
    schedule();
  }

  function note(cell, userId, messageId = '') {
    if (!gathered.has(cell)) gathered.set(cell, { userIds: new Set(), lastMessageId: '' });
    const change = gathered.get(cell);
    change.userIds.add(userId);
    if (messageId > change.lastMessageId) change.lastMessageId = messageId;
    schedule();
  }

  onClose(() => {
    stopped = true;
    clearTimeout(timer);
    return reporting;
  });
  return note;
}
