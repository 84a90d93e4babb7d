import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldText, tidyText } from '../text.js';
import { always } from './support.js';

test('tidy text is one well-formed line, and stays as it is', () => {
  const awkward = fc.constantFrom(' ', '\n', '\0', '\u202E', '\uD800', '\u0301', 'e', '\u2028');
  always(fc.array(fc.oneof(awkward, fc.string({ unit: 'binary' }))), (pieces) => {
    const tidy = tidyText(pieces.join(''));
    assert.ok(tidy.isWellFormed());
    assert.doesNotMatch(tidy, /[\p{Cc}\u202E\u2028]|^ | $| {2}/u);
    assert.equal(tidyText(tidy), tidy);
  });
});

test('folding drops case, accents and width, but not what changes a word', () => {
  assert.equal(foldText(' ASTÉRIX  ｅｔ Chi’s '), "asterix et chi's");
  assert.notEqual(foldText('ドラゴン'), foldText('トラコン'));
  assert.equal(tidyText('👨‍👩‍👧'), '👨‍👩‍👧');
});
