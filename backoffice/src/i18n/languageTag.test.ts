import { expect, it } from 'vitest';
import { resolveLanguageTag } from './languageTag';

it.each([
  ['en', ['sw-KE', 'en', 'en-GB'], 'en-GB'],
  ['es', ['es-419'], 'es-419'],
  ['fr', ['en-GB'], 'fr'],
  ['en', ['en-US@posix'], 'en-US'],
])('resolves %s in a browser set to %j as %s', (language, tags, expected) => {
  expect(resolveLanguageTag(language, tags)).toBe(expected);
});
