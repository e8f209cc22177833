import { hasExpired } from './expiry.js';

/**
 * The one rule for whether a viewer may see a message, post or review.
 * `hiddenAuthors` holds the people on either side of a block with the viewer, and those whose account is being deleted.
 */
export const isVisible = (item, authorId, hiddenAuthors, now) =>
  item.status === 'visible' && !hasExpired(item, now) && !hiddenAuthors.has(authorId);
