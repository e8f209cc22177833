import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fold, searchNames } from '../search.js';

const SEEDED = { seed: 7, numRuns: 500 };
const anyText = fc.string({ unit: 'grapheme', maxLength: 12 });

test('spellings that a reader takes for the same fold to the same', () => {
  for (const [name, ...typed] of [
    ['Bélâbre', 'belabre', 'BÉLÂBRE', 'Be\u0301la\u0302bre'],
    ['Vendœuvres', 'vendoeuvres', 'VENDŒUVRES'],
    ['Łódź', 'lodz'],
    ['Straße', 'strasse', 'STRAẞE'],
    ['Nørrebro Æblehave', 'norrebro aeblehave'],
    ['Þórsmörk', 'thorsmork'],
    ['Đà Nẵng', 'da nang'],
    ['İstanbul Kadıköy', 'istanbul kadikoy', 'ISTANBUL KADIKOY'],
    ['Ο Κήπος', 'ο κηποσ', 'Ο ΚΗΠΟΣ'],
    ['Ёлки-Палки', 'елки палки'],
    ['مَقْهَى أحمد', 'مقهى احمد', 'مقـــهى احمد'],
    ['קָפֶה', 'קפה'],
    ['カフェ', 'ｶﾌｪ', 'かふぇ'],
    ['O’Malley’s', "o'malley's", 'O´Malley`s', 'OʼMalleyʼs', 'omalleys'],
    ['St. John', '  st \u00a0 john\t', 'Ｓｔ　Ｊｏｈｎ'],
    ['Kaffee\u00adhaus', 'kaffeehaus'],
  ]) {
    for (const text of typed) assert.equal(fold(text), fold(name), `${text} for ${name}`);
  }
});

test('symbols and other scripts are kept', () => {
  assert.equal(fold('100% B_r \\ 東京 ☕'), '100% b_r \\ 東京 ☕');
});

test('case and the way that accents are encoded never matter', () => {
  const property = fc.property(anyText, (text) => {
    for (const other of [text.toUpperCase(), text.toLowerCase(), text.normalize('NFD'), ` ${text}  `]) {
      assert.equal(fold(other), fold(text));
    }
  });
  fc.assert(property, SEEDED);
});

test('each name takes one line, whatever it holds', () => {
  assert.equal(
    searchNames(['Café\nCentral', 'CAFE CENTRAL', '’', 'Кафе\0']),
    '\ncafe central\nкафе\n\tcafecentral\tкафе\t',
  );
});
