import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { caretAfterEdit, formatKey, isCompleteKey, KEY_ALPHABET, keySymbols } from '../key.js';
import { always, symbolsFrom } from './support.js';

const DISGUISES = [
  (symbol) => symbol,
  (symbol) => symbol.toLowerCase(),
  (symbol) => String.fromCharCode(symbol.charCodeAt(0) + 0xfee0),
  (symbol) => ({ 0: 'O', 1: 'I' })[symbol] ?? symbol,
  (symbol) => ({ 0: 'o', 1: 'l' })[symbol] ?? symbol,
];
const GAPS = ['', '', ' ', '-', '–', '—', '\u2011', '\u30FC', '\u200B', '\u200E', '\u00A0', '\r\n'];
const quirks = fc.array(fc.tuple(fc.constantFrom(...DISGUISES), fc.constantFrom(...GAPS)), {
  minLength: 12,
  maxLength: 12,
});

test('a key is the same however it is typed', () => {
  always(symbolsFrom(KEY_ALPHABET, 12), quirks, (key, habits) => {
    const typed = habits.map(([disguise, gap], i) => gap + disguise(key[i])).join('');
    assert.equal(keySymbols(typed), key);
    assert.ok(isCompleteKey(typed));
  });
});

test('formatting keeps every symbol, and a second pass changes nothing', () => {
  always(fc.string({ unit: 'binary' }), (typed) => {
    const shown = formatKey(typed);
    assert.match(shown, /^(\w{4}-)*\w{0,4}$/);
    assert.equal(keySymbols(shown), keySymbols(typed));
    assert.equal(formatKey(shown), shown);
  });
});

test('a key is found in a pasted note, and is incomplete at 11 or 13 symbols', () => {
  assert.equal(formatKey('Our key: 7k2m-9xqa-bo1d.\n'), '7K2M-9XQA-B01D');
  assert.equal(formatKey('7K2M'), '7K2M');
  for (const typed of ['7K2M-9XQA-B01', '7K2M-9XQA-B01D-5', '7K2M-9XQA-B01D 5'])
    assert.equal(isCompleteKey(typed), false, typed);
});

test('the caret stays where the parent is editing', () => {
  assert.equal(caretAfterEdit('ABCD', 'ABCDE'), 6);
  assert.equal(caretAfterEdit('ABCD-EFGH', 'ABxCD-EFGH'), 3);
  assert.equal(caretAfterEdit('ABCD-EFGH', 'ABCD-EGH'), 6);
  assert.equal(caretAfterEdit('ABCD-EFGH', 'ABCDEFGH'), 4);
  assert.equal(caretAfterEdit('', 'abcd efgh jkmn'), 14);
});
