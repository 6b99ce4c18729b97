// Fails when a translation key is not used in src/, or when its placeholders differ between the
// languages. A missing key already fails tsc.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const SOURCE_DIRECTORY = 'src';
const I18N_DIRECTORY = path.join(SOURCE_DIRECTORY, 'i18n');

/** Returns [key, text] pairs with dotted keys; an array counts as one key. */
function flattenEntries(value, prefix) {
  if (typeof value === 'string' || Array.isArray(value)) {
    return [[prefix, String(value)]];
  }
  return Object.entries(value).flatMap(([name, child]) =>
    flattenEntries(child, prefix ? `${prefix}.${name}` : name),
  );
}

async function loadTranslations(language) {
  const directory = path.join(I18N_DIRECTORY, language);
  const entries = [];
  for (const fileName of readdirSync(directory)) {
    const source = readFileSync(path.join(directory, fileName), 'utf8');
    const code = ts.transpile(source, { module: 'esnext', target: 'esnext' });
    const namespace = await import(`data:text/javascript,${encodeURIComponent(code)}`);
    entries.push(...flattenEntries(namespace, ''));
  }
  return new Map(entries);
}

/** Returns a pattern for each key-like literal in src/; `${...}` matches one key segment. */
function listKeyPatterns() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/['"`](\w+(?:\.(?:\w|\$\{[^}]+\})+)+)['"`]/g)])
    .map(([, literal]) => literal.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.'))
    .map((pattern) => new RegExp(`^${pattern}(_one|_other)?$`));
}

function listPlaceholders(text = '') {
  const names = [...text.matchAll(/\{\{-? *(\w+)/g)].map(([, name]) => name);
  // A singular may spell its count as a word.
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

const english = await loadTranslations('en');
const urdu = await loadTranslations('ur');
const keyPatterns = listKeyPatterns();
const problems = [];

for (const [key, text] of english) {
  if (!keyPatterns.some((pattern) => pattern.test(key))) {
    problems.push(`Unused translation key: ${key}`);
  }
  if (listPlaceholders(text) !== listPlaceholders(urdu.get(key))) {
    problems.push(`Placeholders differ between en and ur: ${key}`);
  }
}

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
