import ts from 'typescript';

import { findWorkletViolations } from './findWorkletViolations';

const MODULES = {
  '/plain.ts': 'export function plain() {}',
  '/compiled.ts': `'worklet'; export function compiled() {}`,
  '/node_modules/library/index.d.ts': 'export function libraryFunction(): void;',
  '/node_modules/react-native-worklets/index.d.ts':
    'export function scheduleOnRN(callback: () => void): void;',
};
const IMPORTS = `
  import { plain } from './plain';
  import { compiled } from './compiled';
  import { libraryFunction } from 'library';
  import { scheduleOnRN } from 'react-native-worklets';
`;
const NOT_A_WORKLET = expect.stringContaining('is not a worklet');

function getMessages(source, fileDirective = '') {
  const sources = { ...MODULES, '/main.ts': fileDirective + IMPORTS + source };
  const options = { noLib: true, types: [], moduleResolution: ts.ModuleResolutionKind.Bundler };
  const host = {
    ...ts.createCompilerHost(options),
    directoryExists: () => true,
    fileExists: (path) => path in sources,
    getSourceFile: (path) => ts.createSourceFile(path, sources[path], ts.ScriptTarget.Latest, true),
  };
  const program = ts.createProgram(['/main.ts'], options, host);
  return findWorkletViolations(program).map(({ message }) => message);
}

it.each([
  ['an imported function', `function run() { 'worklet'; plain(); }`],
  ['a library function', `function run() { 'worklet'; libraryFunction(); }`],
  ['a function passed as an argument', `function run(items) { 'worklet'; items.map(plain); }`],
  ['a call in a nested function', `function run(items) { 'worklet'; items.map(() => plain()); }`],
  ['a call in a Reanimated callback', `useDerivedValue(() => plain());`],
  ['a call in a named callback', `const getStyle = () => plain(); useAnimatedStyle(getStyle);`],
  ['a call in a gesture callback', `Gesture.Pan().minDistance(0).onUpdate(() => plain());`],
  ['an imported gesture callback', `Gesture.Pan().onEnd(plain);`],
  [
    'a memoized callback',
    `const save = useCallback(() => {}); function run() { 'worklet'; save(); }`,
  ],
  [
    'a parameter of the enclosing function',
    `function create(onEnd: () => void) { return () => { 'worklet'; onEnd(); }; } create(plain);`,
  ],
  [
    'an implementation of an interface',
    `interface Guide { snap(): void }
     const ruler: Guide = { snap() {} };
     function run(guide: Guide) { 'worklet'; guide.snap(); }`,
  ],
])('reports %s that runs on the UI thread without being a worklet', (_, source) => {
  expect(getMessages(source)).toEqual([NOT_A_WORKLET]);
});

it('reports a call in a file with the directive', () => {
  expect(getMessages('export const run = () => plain();', `'worklet';`)).toEqual([NOT_A_WORKLET]);
});

it.each([
  ['worklet', `function run() { 'worklet'; later(); } function later() { 'worklet'; }`],
  ['constant', `function run() { 'worklet'; return { later }; } const later = 1;`],
])('reports a %s that is defined below the worklet that captures it', (_, source) => {
  expect(getMessages(source)).toEqual(['later is captured before it is defined']);
});

it('reports a captured value in a default parameter', () => {
  const actual = getMessages(`const LIMIT = 1; function run(limit = LIMIT) { 'worklet'; }`);
  expect(actual).toEqual([expect.stringContaining('default parameter')]);
});

it('reports the construction of a class', () => {
  const actual = getMessages(`class Index {} function run() { 'worklet'; new Index(); }`);
  expect(actual).toEqual(['class Index does not exist on the UI thread']);
});

it.each([
  ['a worklet from a file with the directive', `function run() { 'worklet'; compiled(); }`],
  ['a call through scheduleOnRN', `function run() { 'worklet'; scheduleOnRN(plain); }`],
  ['a gesture that runs on the JS thread', `Gesture.Tap().onEnd(() => plain()).runOnJS(true);`],
  ['recursion', `function run() { 'worklet'; run(); }`],
  [
    'a module constant below a hook, which runs after the module',
    `function useWidth() { useDerivedValue(() => WIDTH); } const WIDTH = 1;`,
  ],
])('accepts %s', (_, source) => {
  expect(getMessages(source)).toEqual([]);
});
