/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { DRIVE_ERROR_CODES, DRIVE_REASONS } from '../../src/constants/cloudDrive';

// No test compiles the native sources. These catch syntax errors and drift from the adapter.
registerDynamicLanguage({ kotlin, swift });

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const MODULE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules/cloud-drive');

function readSources(language, directory, extension) {
  return fs
    .readdirSync(path.join(MODULE_DIRECTORY, directory), { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => ({
      language,
      name: path.basename(name),
      text: fs.readFileSync(path.join(MODULE_DIRECTORY, directory, name), 'utf8'),
    }));
}

/** The parser recovers from an error with an ERROR node or with an empty, inserted token. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

function findDistinctMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

const swiftSources = readSources('swift', 'ios', '.swift');
const kotlinSources = readSources('kotlin', 'android/src', '.kt');
const joinSources = (sources) => sources.map(({ text }) => text).join('\n');

test.each([...swiftSources, ...kotlinSources])('$name parses', ({ language, text }) => {
  expect(findSyntaxErrors(parse(language, text).root())).toEqual([]);
});

test.each([
  ['swift', 'func run() { call(1 }'],
  ['kotlin', 'fun run() { call(1 }'],
])('the %s parser reports an unclosed parenthesis', (language, text) => {
  expect(findSyntaxErrors(parse(language, text).root())).not.toEqual([]);
});

describe.each([
  { language: 'Swift', text: joinSources(swiftSources), omittedNames: ['setDirectory'] },
  { language: 'Kotlin', text: joinSources(kotlinSources), omittedNames: [] },
])('the $language module', ({ text, omittedNames }) => {
  const functionNames = findDistinctMatches(text, /AsyncFunction[^(]*\("(\w+)"\)/g);

  test('defines exactly the functions that the adapter calls', () => {
    const adapter = fs.readFileSync(
      path.join(REPOSITORY_ROOT, 'src/services/cloudDrive.js'),
      'utf8',
    );
    const calledNames = findDistinctMatches(adapter, /nativeModule\.(?!addListener)(\w+)\(/g);

    expect([...functionNames, ...omittedNames].sort()).toEqual(calledNames);
  });

  test("keeps every function off Expo's shared queue", () => {
    expect(text.match(/\.runOnQueue\(/g)).toHaveLength(functionNames.length);
  });

  test('throws only codes of DRIVE_ERROR_CODES', () => {
    const codes = findDistinctMatches(text, /(?:CodedException\(|code: )"(\w+)"/g);

    expect(codes).toContain(DRIVE_ERROR_CODES.unavailable);
    expect(Object.values(DRIVE_ERROR_CODES)).toEqual(expect.arrayContaining(codes));
  });
});

test('the native modules report every reason but moduleMissing', () => {
  const text = joinSources([...swiftSources, ...kotlinSources]);
  const reasons = findDistinctMatches(text, /(?:"reason": |createUnavailableStatus\()"(\w+)"/g);

  expect([...reasons, DRIVE_REASONS.moduleMissing].sort()).toEqual(
    Object.values(DRIVE_REASONS).sort(),
  );
});
