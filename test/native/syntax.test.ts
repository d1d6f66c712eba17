import { readdirSync, readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kt: kotlin, swift });

const sourcePaths = readdirSync('modules', { recursive: true }).filter(
  (filePath) => /\.(kt|swift)$/.test(filePath) && !filePath.includes('/build/')
);

// The parser recovers from a missing token by inserting an empty node.
function listSyntaxErrors(node) {
  const isMissing = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissing)
    return [`line ${node.range().start.line + 1}: ${node.kind()}`];
  return node.children().flatMap(listSyntaxErrors);
}

it.each(sourcePaths)('parses %s', (filePath) => {
  expect(
    listSyntaxErrors(
      parse(filePath.split('.').at(-1), readFileSync(`modules/${filePath}`, 'utf8')).root()
    )
  ).toEqual([]);
});

it.each([
  ['swift', 'func run() { print(1 }'],
  ['kt', 'fun run() { print(1 }']
])('detects a missing token in %s', (language, source) => {
  expect(listSyntaxErrors(parse(language, source).root())).not.toEqual([]);
});
