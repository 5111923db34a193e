import 'intl-pluralrules';
import { type Language, LANGUAGES } from '@hereabouts/shared/constants';
import { resources } from './resources';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/g;

interface MessageTree {
  [name: string]: string | MessageTree;
}

type MessageEntry = [key: string, message: string];

function flattenMessages(tree: MessageTree, keyPrefix = ''): MessageEntry[] {
  return Object.entries(tree).flatMap(([name, value]): MessageEntry[] =>
    typeof value === 'string'
      ? [[`${keyPrefix}${name}`, value]]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

const englishMessages = new Map(flattenMessages(resources.en.translation));

/** Returns the English keys, with each plural key expanded to the categories of `language`. */
function listExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishMessages.keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  return [...new Set(keys)].sort();
}

/** A plural category that English lacks resolves to the `_other` form. */
function getEnglishMessage(key: string): string | undefined {
  return (
    englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'))
  );
}

function listPlaceholders(message: string | undefined): string[] {
  return [...(message?.match(PLACEHOLDER_PATTERN) ?? [])].sort();
}

it.each(LANGUAGES)('%s has the English keys with its own plural categories', (language) => {
  const messages = flattenMessages(resources[language].translation);

  const keys = messages.map(([key]) => key).sort();

  expect(keys).toEqual(listExpectedKeys(language));
});

it.each(LANGUAGES)('%s has the English placeholders in each message', (language) => {
  const messages = flattenMessages(resources[language].translation);
  const expectedPlaceholders = Object.fromEntries(
    messages.map(([key]) => [key, listPlaceholders(getEnglishMessage(key))]),
  );

  const placeholders = Object.fromEntries(
    messages.map(([key, message]) => [key, listPlaceholders(message)]),
  );

  expect(placeholders).toEqual(expectedPlaceholders);
});

it.each(LANGUAGES)('%s has no empty message', (language) => {
  const messages = flattenMessages(resources[language].translation);

  const emptyMessages = messages.filter(([, message]) => message.trim() === '');

  expect(emptyMessages).toEqual([]);
});
