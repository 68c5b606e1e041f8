import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { describe, expect, it } from 'vitest';
import { baseKey, PLURAL_SUFFIX, TEXTS } from './testing/texts';

const languages = [...new Set(TEXTS.map(({ language }) => language))];
const english = TEXTS.filter(({ language }) => language === 'en');
const textsOf = (namespace: string, language: string) =>
  TEXTS.find((it) => it.namespace === namespace && it.language === language)?.texts ?? new Map<string, string>();
const distinct = (values: Iterable<string>) => [...new Set(values)].sort();

/** A singular may leave out its count: "one stop". */
const placeholders = (texts: Map<string, string>) =>
  Object.fromEntries(
    distinct([...texts.keys()].map(baseKey)).map((base) => [
      base,
      distinct(
        [...texts]
          .filter(([key]) => baseKey(key) === base)
          .flatMap(([, text]) => [...text.matchAll(/\{\{\s*(\w+)/g)].map(([, name]) => name!)),
      ),
    ]),
  );

describe.each(languages)('%s', (language) => {
  const catalogues = TEXTS.filter((it) => it.language === language);

  it('has the namespaces, keys and placeholders of English', () => {
    const shape = (all: typeof TEXTS) => Object.fromEntries(all.map((it) => [it.namespace, placeholders(it.texts)]));
    expect(shape(catalogues)).toEqual(shape(english));
  });

  it('has every plural form that it needs for counts up to a thousand', () => {
    const missing = english.flatMap(({ namespace, texts }) =>
      [...texts.keys()]
        .filter((key) => PLURAL_SUFFIX.test(key))
        .flatMap((key) => {
          const ordinal = key.includes('_ordinal_');
          const rules = new Intl.PluralRules(language, { type: ordinal ? 'ordinal' : 'cardinal' });
          return distinct(Array.from({ length: 1001 }, (_, count) => rules.select(count)))
            .map((form) => `${baseKey(key)}${ordinal ? '_ordinal' : ''}_${form}`)
            .filter((wanted) => !textsOf(namespace, language).has(wanted))
            .map((wanted) => `${namespace}:${wanted}`);
        }),
    );
    expect(distinct(missing)).toEqual([]);
  });

  const breaking = (fault: RegExp) =>
    catalogues.flatMap(({ namespace, texts }) =>
      [...texts].filter(([, text]) => fault.test(text)).map(([key, text]) => `${namespace}:${key} ${text}`),
    );

  it('has no empty text, stray space or broken placeholder', () => {
    expect(breaking(/^$|\s$|\s\s|(?<!\{)\{\w|\w\}(?!\})/)).toEqual([]);
  });

  if (language !== 'fr') return;

  it.each([
    ['a no-break space before : ; ! ? and %', / [:;!?%]|[\p{L}})»][;!?%]|[\p{L}})»]:(\s|$)/u],
    ['no-break spaces inside « »', /«[^\u00a0]|[^\u00a0]»/],
    ['curly apostrophes, guillemets and a real ellipsis', /['"“”]|\.\.\./],
    ['no space before a comma or a full stop', /\s[,.](\s|$)/],
  ])('uses %s', (_, fault) => expect(breaking(fault)).toEqual([]));

  // French counts 0 and 1.5 as singular too.
  it('shows the count in a singular wherever the plural does', () => {
    const hidden = catalogues.flatMap(({ namespace, texts }) =>
      [...texts]
        .filter(([key, text]) => key.endsWith('_one') && /(^|\s)1\s/.test(text) && !text.includes('{{count'))
        .map(([key]) => `${namespace}:${key}`),
    );
    expect(hidden).toEqual([]);
  });
});

describe('the code', () => {
  const sources = ['src', 'timing']
    .flatMap((root) => readdirSync(root, { recursive: true, encoding: 'utf8' }).map((path) => `${root}/${path}`))
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|testing|\.d\.ts$/.test(path))
    .concat('App.tsx')
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
  const words = new Set(
    sources.flatMap(({ text }) => [...(text.match(/\w+/g) ?? []), ...(text.match(/[\w-]+/g) ?? [])]),
  );

  /** Every string in a file, as a pattern in which each `${…}` captures a part of a key. */
  function stringsIn(path: string, text: string): RegExp[] {
    const escaped = (part: string) => part.replace(/\W/g, '\\$&');
    const found: RegExp[] = [];
    (function visit(node: ts.Node) {
      if (ts.isStringLiteralLike(node)) found.push(new RegExp(`^${escaped(node.text)}$`));
      if (ts.isTemplateExpression(node)) {
        const parts = [node.head, ...node.templateSpans.map(({ literal }) => literal)].map((part) => part.text);
        if (/[a-z]/i.test(parts.join(''))) found.push(new RegExp(`^${parts.map(escaped).join('([\\w.-]+)')}$`));
      }
      ts.forEachChild(node, visit);
    })(ts.createSourceFile(path, text, ts.ScriptTarget.Latest));
    return found;
  }
  const views = sources
    .filter(({ path }) => !path.startsWith('timing'))
    .map(({ path, text }) => ({ text, strings: stringsIn(path, text) }));

  // The phone's own permission prompts take their texts from there.
  const appConfig = readFileSync('app.config.ts', 'utf8');

  it.each(english)('uses every key of $namespace', ({ namespace, texts }) => {
    const users = views.filter(({ text }) => namespace === 'common' || new RegExp(`['\`]${namespace}[':]`).test(text));
    const names = (strings: RegExp[], key: string) =>
      strings.some((pattern) =>
        [key, `${namespace}:${key}`].some((form) =>
          pattern
            .exec(form)
            ?.slice(1)
            .every((filled) => filled.split('.').every((part) => words.has(part))),
        ),
      );
    const used = (key: string) =>
      (appConfig.includes(`i18n/${namespace}`) && appConfig.includes(key)) ||
      users.some(
        ({ text, strings }) =>
          names(strings, key) ||
          (text.includes('returnObjects') && names(strings, key.split('.')[0]!)) ||
          // A key held in a variable, whose type the compiler checks.
          (/\bt\([\w.]+[,)]/.test(text) && key.split('.').every((part) => words.has(part))),
      );
    expect(distinct([...texts.keys()].map(baseKey)).filter((key) => !used(key))).toEqual([]);
  });
});
