import { test } from 'node:test';
import { RuleTester } from 'eslint';
import { hermesLookbehind } from '../../dev/hermesLookbehind.js';

test('the lint rule finds the lookbehinds that Hermes fails, and no others', () => {
  new RuleTester().run('hermes-lookbehind', hermesLookbehind, {
    valid: ['/(?<=^a)z/', '/(?<=^|a)z/', '/(?<=(?:^|q)a)z/', '/^a|b/', '/(?<=(?<![^])a|b)z/'],
    invalid: [
      '/(?<=^a|b)z/',
      '/(?<!(?:q|^a)b)z/',
      "'(?<=^a|b)z'",
      'String.raw`(?<=\\(|^${a})z`',
    ].map((code) => ({ code, errors: [{ messageId: 'split' }] })),
  });
});
