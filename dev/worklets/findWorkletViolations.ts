import ts from 'typescript';

import { createFunctionTracer, getValueSymbol, isCallable } from './createFunctionTracer';
import {
  findWorklets,
  type FunctionNode,
  getCalleeName,
  getUiCallbacks,
  isFunctionNode,
  visitDescendants,
} from './findWorklets';

/** Packages whose functions are built in, native or already worklets. */
const UI_THREAD_PACKAGES = [
  'typescript',
  '@types/node',
  '@shopify/react-native-skia',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
];
/** Globals that react-native-worklets installs on the UI runtime. */
const UI_THREAD_GLOBAL_NAME =
  /^((request|cancel)AnimationFrame|(set|clear)(Immediate|Interval|Timeout)|(console|performance)\.\w+)$/;
/** These take a function that runs on the React Native thread. */
const THREAD_SWITCH_NAMES = ['scheduleOnRN', 'runOnJS'];

interface WorkletViolation {
  readonly node: ts.Node;
  readonly message: string;
}

const contains = (ancestor: ts.Node, node: ts.Node): boolean =>
  ts.findAncestor(node, (each) => each === ancestor) !== undefined;

/** Returns the function or file during whose execution `node` is evaluated. */
function getEvaluationScope(node: ts.Node): ts.Node {
  const scope = ts.findAncestor(node.parent, isFunctionNode) ?? node.getSourceFile();
  const isCalledAtOnce =
    scope.parent && ts.isCallExpression(scope.parent) && getCalleeName(scope.parent) === 'useMemo';
  return isCalledAtOnce ? getEvaluationScope(scope) : scope;
}

/** Checks the rules of worklets that only a phone enforces. The browser and Jest have one thread. */
export function findWorkletViolations(program: ts.Program): WorkletViolation[] {
  const checker = program.getTypeChecker();
  const files = program
    .getSourceFiles()
    .filter((file) => !file.fileName.includes('/node_modules/'));
  const worklets = new Set<ts.Node>(files.flatMap((file) => findWorklets(file, checker)));
  const traceFunction = createFunctionTracer(files, checker);
  const violations: WorkletViolation[] = [];

  const findEnclosingWorklet = (node: ts.Node): ts.Node | undefined =>
    ts.findAncestor(node, (each) => worklets.has(each));

  function canRunOnUiThread(origin: ts.Node): boolean {
    const { fileName, isDeclarationFile } = origin.getSourceFile();
    if (!isDeclarationFile) return findEnclosingWorklet(origin) !== undefined;
    return UI_THREAD_PACKAGES.some((name) => fileName.includes(`/node_modules/${name}/`));
  }

  function checkFunction(node: ts.Node): void {
    const origin = traceFunction(node).find((each) => !canRunOnUiThread(each));
    if (!origin) return;
    const { fileName } = origin.getSourceFile();
    violations.push({ node, message: `${node.getText()} is not a worklet (see ${fileName})` });
  }

  /** A function in a worklet's own variable was checked where a worklet passed it in. */
  function checkUsedFunction(node: ts.Expression, worklet: FunctionNode): void {
    const declaration = ts.isIdentifier(node) && getValueSymbol(node, checker)?.valueDeclaration;
    if (declaration && contains(worklet, declaration)) return;
    if (ts.isCallExpression(node) || UI_THREAD_GLOBAL_NAME.test(node.getText())) return;
    checkFunction(node);
  }

  function checkCall(call: ts.CallExpression, worklet: FunctionNode): void {
    const isThreadSwitch = THREAD_SWITCH_NAMES.includes(getCalleeName(call));
    checkUsedFunction(call.expression, worklet);
    if (isThreadSwitch) return;
    const callbacks = call.arguments.filter((argument) => isCallable(argument, checker));
    callbacks.forEach((callback) => checkUsedFunction(callback, worklet));
  }

  /** A worklet copies its captured values when it is created, and is itself not hoisted. */
  function checkCapture(name: ts.Identifier, worklet: FunctionNode): void {
    const declaration = getValueSymbol(name, checker)?.declarations?.[0];
    if (declaration?.getSourceFile() !== name.getSourceFile()) return;
    const isMember = ts.isPropertyAccessExpression(name.parent) && name.parent.name === name;
    const isKey = ts.isBindingElement(name.parent) && name.parent.propertyName === name;
    if (isMember || isKey || contains(worklet, declaration)) return;

    if (worklet.parameters.some((parameter) => contains(parameter, name))) {
      const message = `${name.text} is captured in a default parameter, where it is undefined`;
      violations.push({ node: name, message });
    }
    const isHoisted = ts.isFunctionDeclaration(declaration) && !worklets.has(declaration);
    const isDefinedLater = !isHoisted && declaration.end >= worklet.end;
    if (isDefinedLater && getEvaluationScope(declaration) === getEvaluationScope(worklet)) {
      violations.push({ node: name, message: `${name.text} is captured before it is defined` });
    }
  }

  function checkNode(node: ts.Node): void {
    const worklet = findEnclosingWorklet(node.parent);
    if (!worklet || !isFunctionNode(worklet)) {
      if (ts.isCallExpression(node)) getUiCallbacks(node).forEach(checkFunction);
    } else if (ts.isCallExpression(node)) checkCall(node, worklet);
    else if (ts.isNewExpression(node)) checkConstructor(node);
    else if (ts.isIdentifier(node)) checkCapture(node, worklet);
  }

  function checkConstructor({ expression }: ts.NewExpression): void {
    const declarations = checker.getTypeAtLocation(expression).getSymbol()?.declarations ?? [];
    if (declarations.length === 0 || declarations.some(canRunOnUiThread)) return;
    const message = `class ${expression.getText()} does not exist on the UI thread`;
    violations.push({ node: expression, message });
  }

  files.forEach((file) => visitDescendants(file, checkNode));
  return violations;
}
