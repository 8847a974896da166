import { join, relative } from 'node:path';
import ts from 'typescript';

import { findWorkletViolations } from '@/dev/worklets/findWorkletViolations';

import { ROOT_DIRECTORY } from './expoCli';

const { config } = ts.readConfigFile(join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY);
const violations = findWorkletViolations(ts.createProgram(fileNames, options));

for (const { node, message } of violations) {
  const file = node.getSourceFile();
  const lineNumber = file.getLineAndCharacterOfPosition(node.getStart()).line + 1;
  console.error(`${relative(ROOT_DIRECTORY, file.fileName)}:${lineNumber}: ${message}`);
}
console.log(`Worklet violations: ${violations.length}`);
process.exitCode = violations.length > 0 ? 1 : 0;
