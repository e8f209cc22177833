import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readAddress, readCode } from '../sign-in/typed.js';

const SEEDED = { seed: 20270106, numRuns: 300 };

test('reads an address as people type and paste it', () => {
  for (const [typed, address] of [
    ['  Ana.Silva@Example.COM \n', 'ana.silva@example.com'],
    ['ana+town@example.co.uk', 'ana+town@example.co.uk'],
    ['o’neil@example.ie', "o'neil@example.ie"],
    ['Ana Silva <ana@example.com>', 'ana@example.com'],
    ['mailto:ana@example.com', 'ana@example.com'],
    ['\u200eana@example.com.', 'ana@example.com'],
    ['ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ana@example.com'],
    ['jose\u0301@München.example', 'josé@xn--mnchen-3ya.example'],
  ]) {
    assert.equal(readAddress(typed), address);
  }
});

test('refuses what is not one address', () => {
  const long = `${'a'.repeat(250)}@example.com`;
  for (const typed of [
    '',
    'ana',
    'ana@example',
    'ana@example..com',
    'a@b.com, c@d.com',
    'a@b.com\r\nBcc: c@d.com',
    long,
  ]) {
    assert.equal(readAddress(typed), undefined, typed);
  }
});

test('an address that was read is one line, and reads as itself', () => {
  const part = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 2 }), fc.stringMatching(/^[a-zA-ZÀ-ſ.+-]{1,6}$/));
  const property = fc.property(part, part, (mailbox, host) => {
    const address = readAddress(`${mailbox}@${host}.example`);
    fc.pre(address !== undefined);
    assert.doesNotMatch(address, /[\s<>",;]/);
    assert.equal(readAddress(address), address);
  });
  fc.assert(property, SEEDED);
});

test('reads a code as people type and paste it', () => {
  const sentence = 'Your code is 012345. It works for 10 minutes.';
  for (const typed of [
    '012345',
    ' 012 345\n',
    '012-345',
    '０１２３４５',
    '٠١٢٣٤٥',
    '۰۱۲۳۴۵',
    '\u200b012345',
    sentence,
  ]) {
    assert.equal(readCode(typed), '012345', typed);
  }
  for (const typed of ['', '12345', '1234567', 'abcdef']) assert.equal(readCode(typed), undefined);
});
