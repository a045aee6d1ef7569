import { readdirSync, readFileSync } from 'fs';
import { join } from 'path';
import openApi from '../../server/openapi.json';
import { CLIENT_ERROR_CODES } from '../api/ApiError';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { it as italian } from './locales/it';

const SOURCE_DIRECTORY = join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function flattenTexts(
  tree: object,
  prefix = '',
): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** `_zero` forms are optional. */
function listRequiredKeys(tree: object): string[] {
  return flattenTexts(tree)
    .map(([key]) => key)
    .filter(key => !key.endsWith('_zero'))
    .sort();
}

/** `count` is omitted because a plural form may spell its number out. */
function listPlaceholders(text: string): string {
  return [...text.matchAll(/\{\{(?!count\})\w+\}\}|<\w+>/g)]
    .map(String)
    .sort()
    .join();
}

function readAppSource(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test|\.d)\.tsx?$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** Converts each key template in `source`, such as `common.plans.${plan}`, to a pattern. */
function findKeyPatterns(source: string): RegExp[] {
  return [...source.matchAll(/`(\w+\.(?:[\w.]|\$\{[^}`]+\})+)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template.replace(/\$\{[^}]+\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`,
      ),
  );
}

describe.each([
  ['German', de],
  ['French', fr],
  ['Italian', italian],
])('%s', (_, locale) => {
  it('has the same keys as English', () => {
    expect(listRequiredKeys(locale)).toEqual(listRequiredKeys(en));
  });

  it('has the same placeholders as English', () => {
    const englishTexts = new Map(flattenTexts(en));

    const mismatches = flattenTexts(locale).filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(englishTexts.get(key) ?? text),
    );

    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect(
      flattenTexts(locale).filter(([, text]) => text.trim() === ''),
    ).toEqual([]);
  });
});

it('uses Swiss spelling in German', () => {
  expect(flattenTexts(de).filter(([, text]) => text.includes('ß'))).toEqual([]);
});

it('has no unused key', () => {
  const source = readAppSource();
  const keyPatterns = findKeyPatterns(source);

  const unusedKeys = listRequiredKeys(en)
    .map(key => key.replace(PLURAL_SUFFIX, ''))
    .filter(key => !new RegExp(`['"]${key}['"]`).test(source))
    .filter(key => !keyPatterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

it('has a text for every key that the source passes to t()', () => {
  const keys = new Set(
    listRequiredKeys(en).map(key => key.replace(PLURAL_SUFFIX, '')),
  );

  const usedKeys = [...readAppSource().matchAll(/\bt\(\s*'([^']+)'/g)].map(
    ([, key]) => key,
  );

  expect(usedKeys.filter(key => !keys.has(key))).toEqual([]);
});

it('has a text for exactly the error codes of the server and the HTTP client', () => {
  const codes = [
    ...openApi.components.schemas.ErrorCode.enum,
    ...CLIENT_ERROR_CODES,
  ];

  expect(Object.keys(en.errors.codes).sort()).toEqual(codes.sort());
});

it('has a text for every field error code of the server', () => {
  const fieldCodes = openApi.components.schemas.FieldErrorCode.enum;

  expect(fieldCodes.filter(code => !(code in en.errors.fields))).toEqual([]);
});
