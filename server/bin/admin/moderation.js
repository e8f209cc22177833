import {
  dismissReports,
  getReported,
  hideTarget,
  suspendPerson,
  unsuspendPerson,
} from '@hereabouts/core/wire/moderation';

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

// What a user wrote must not move the cursor, turn the line round or pass for a line of ours.
const quoted = (words) =>
  JSON.stringify(words).replace(
    /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function describe({ targetType, targetId, author, reasons, firstReportedAt, content }) {
  const standing = author.status === 'active' ? '' : ` (${author.status})`;
  const since = new Date(firstReportedAt).toISOString();
  return [
    `${targetType} ${targetId} by @${author.handle}${standing}: ${content?.status ?? 'gone'}`,
    `${counted(reasons.length, 'report')} since ${since}: ${[...new Set(reasons)].join(', ')}`,
    content?.text && quoted(content.text),
    content?.mediaUrl,
  ]
    .filter(Boolean)
    .join('\n  ');
}

export const reports = {
  takes: [],
  summary: 'List what has open reports, the most reported first',
  async run({ staff }) {
    let offset = 0;
    for (let more = true; more;) {
      const { targets, hasMore } = await staff.call(getReported, { query: { offset } });
      for (const target of targets) console.log(describe(target));
      offset += targets.length;
      more = hasMore;
    }
    if (offset === 0) console.log('No open reports.');
  },
};

const verdict = (endpoint, summary, outcome) => ({
  takes: ['TYPE', 'ID'],
  summary,
  async run({ staff }, targetType, targetId) {
    const { present, reportsClosed } = await staff.call(endpoint, { body: { targetType, targetId } });
    const state = present ? outcome(targetType) : 'has already gone';
    console.log(`The ${targetType} ${state}. ${counted(reportsClosed, 'report')} closed.`);
  },
});

export const hide = verdict(hideTarget, "Hide a post, message or review, or remove a user's bio and avatar", (type) =>
  type === 'user' ? 'no longer has a bio or an avatar' : 'is hidden',
);

export const dismiss = verdict(dismissReports, 'Dismiss its reports, and restore it if it was hidden', () => 'stays');

const standing = (endpoint, summary, outcome) => ({
  takes: ['HANDLE'],
  summary,
  async run({ staff }, typed) {
    const { handle, status } = await staff.call(endpoint, { params: { handle: typed.replace(/^@/, '') } });
    const leaving = status === 'deletionRequested' ? 'is being deleted; a new account of theirs will be' : 'is';
    console.log(`@${handle} ${leaving} ${outcome}.`);
  },
});

export const suspend = standing(suspendPerson, 'Make an account read-only', 'suspended');
export const unsuspend = standing(unsuspendPerson, 'Lift a suspension', 'active');
