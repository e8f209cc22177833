import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@hereabouts/core/time';
import { createLocalLimiter } from '../cluster/limiter.js';
import { createJobs } from '../jobs.js';

test('the start waits for periodic work, but not for the end of work that is slow', async () => {
  const clock = { now: () => 0 };
  const jobs = createJobs({ clock, limiter: createLocalLimiter(clock) });
  const done = [];
  let finishSlow;
  jobs.every('quick', MINUTE, () => new Promise(setImmediate).then(() => done.push('quick')));
  jobs.every('slow', MINUTE, () => new Promise((resolve) => (finishSlow = resolve)).then(() => done.push('slow')), {
    slow: true,
  });

  await jobs.start();
  assert.deepEqual(done, ['quick']);
  finishSlow();
  await jobs.stop();
  assert.deepEqual(done, ['quick', 'slow']);
});
