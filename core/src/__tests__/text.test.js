import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { typedText } from '../wire/common.js';
import { holds } from './seeded.js';

const accepts = (text, most = 1000) => typedText(most).safeParse(text).success;

test('a limit counts what a reader sees as one character', () => {
  const character = fc.constantFrom('a', 'e\u0301', '👨‍👩‍👧‍👦', '🇵🇹', '한', '👍🏽');
  holds(fc.array(character, { maxLength: 12 }), (characters) => {
    assert.equal(accepts(characters.join(''), 6), characters.length <= 6);
  });
});

test('1,000 family emoji fit a message and 1,001 do not', () => {
  assert.equal(accepts('👨‍👩‍👧‍👦'.repeat(1000)), true);
  assert.equal(accepts('👨‍👩‍👧‍👦'.repeat(1001)), false);
});

test('one character of more than 64 KB is refused', () => {
  assert.equal(accepts(`a${'\u0301'.repeat(33_000)}`), false);
});

test('text that a database would refuse or alter is refused', () => {
  assert.equal(accepts('a\0b'), false);
  assert.equal(accepts('a\ud83db'), false);
});
