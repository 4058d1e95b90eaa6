import assert from 'node:assert/strict';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles, PROJECT_ROOT, readText } from './project';
import { runCheck } from './runCheck';

/** The parser reports unexpected text as an ERROR node and a missing token as an empty leaf. */
function listSyntaxErrors(node: SgNode): string[] {
  const lineNumber = node.range().start.line + 1;
  if (node.is('ERROR')) return [`line ${lineNumber}: unexpected ${node.text().slice(0, 60)}`];
  if (node.isLeaf() && node.text() === '') return [`line ${lineNumber}: missing ${node.kind()}`];
  return node.children().flatMap(listSyntaxErrors);
}

export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });

  runCheck('the parser reports an unclosed parenthesis', () => {
    assert.notDeepEqual(listSyntaxErrors(parse('swift', 'let count = max(1, 2').root()), []);
  });

  for (const directory of ['modules', 'targets']) {
    for (const file of listFiles(path.join(PROJECT_ROOT, directory), /\.swift$/)) {
      runCheck(`${path.relative(PROJECT_ROOT, file)} parses`, () => {
        assert.deepEqual(listSyntaxErrors(parse('swift', readText(file)).root()), []);
      });
    }
  }
}
