import ts from 'typescript';

/** The arguments that the Babel plugin of react-native-worklets compiles without a directive. */
const WORKLET_ARGUMENT_INDEXES = new Map([
  ['useAnimatedProps', [0]],
  ['useAnimatedReaction', [0, 1]],
  ['useAnimatedScrollHandler', [0]],
  ['useAnimatedStyle', [0]],
  ['useDerivedValue', [0]],
  ['useFrameCallback', [0]],
  ['withDecay', [1]],
  ['withRepeat', [3]],
  ['withSpring', [2]],
  ['withTiming', [2]],
  ['executeOnUIRuntimeSync', [0]],
  ['runOnUI', [0]],
  ['runOnUIAsync', [0]],
  ['runOnUISync', [0]],
  ['scheduleOnUI', [0]],
]);
const GESTURE_CALLBACK_NAME = /^on(Begin|Start|End|Finalize|Update|Change|Touches\w+)$/;

export type FunctionNode = ts.FunctionLikeDeclaration & { body: ts.ConciseBody };

export function isFunctionNode(node: ts.Node): node is FunctionNode {
  return ts.isFunctionLike(node) && 'body' in node && node.body !== undefined;
}

export function getCalleeName({ expression }: ts.CallExpression): string {
  if (ts.isPropertyAccessExpression(expression)) return expression.name.text;
  return ts.isIdentifier(expression) ? expression.text : '';
}

export function visitDescendants(node: ts.Node, visit: (descendant: ts.Node) => void): void {
  node.forEachChild((child) => {
    if (ts.isTypeNode(child)) return;
    visit(child);
    visitDescendants(child, visit);
  });
}

const isChainLink = (node: ts.Node): node is ts.CallExpression | ts.PropertyAccessExpression =>
  ts.isCallExpression(node) || ts.isPropertyAccessExpression(node);

/** Whether `call` is a link of `Gesture.Pan()...` and no link of that chain is `runOnJS`. */
function isInUiGestureChain(call: ts.CallExpression): boolean {
  let link: ts.Node = call;
  while (isChainLink(link.parent) && link.parent.expression === link) link = link.parent;
  for (; isChainLink(link); link = link.expression) {
    if (ts.isCallExpression(link) && getCalleeName(link) === 'runOnJS') return false;
  }
  return ts.isIdentifier(link) && link.text === 'Gesture';
}

/** Returns the arguments of `call` that run on the UI thread. */
export function getUiCallbacks(call: ts.CallExpression): ts.Expression[] {
  const name = getCalleeName(call);
  const isGestureCallback = GESTURE_CALLBACK_NAME.test(name) && isInUiGestureChain(call);
  const indexes = isGestureCallback ? [0] : (WORKLET_ARGUMENT_INDEXES.get(name) ?? []);
  return call.arguments.filter((_, index) => indexes.includes(index));
}

function hasDirective(body: ts.Node): boolean {
  if (!ts.isBlock(body) && !ts.isSourceFile(body)) return false;
  const [first] = body.statements;
  return first !== undefined && /^['"]worklet['"];?$/.test(first.getText());
}

/** Returns the functions that the plugin finds in a value: itself, or an object's members. */
function getDirectFunctions(node: ts.Node | undefined): FunctionNode[] {
  if (!node) return [];
  if (isFunctionNode(node)) return [node];
  if (ts.isVariableStatement(node)) {
    return node.declarationList.declarations.flatMap(getDirectFunctions);
  }
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(getDirectFunctions);
  const hasValue = ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node);
  return hasValue ? getDirectFunctions(node.initializer) : [];
}

/** Returns the functions of `file` that the Babel plugin compiles to worklets. */
export function findWorklets(file: ts.SourceFile, checker: ts.TypeChecker): FunctionNode[] {
  const worklets = hasDirective(file) ? file.statements.flatMap(getDirectFunctions) : [];
  visitDescendants(file, (node) => {
    if (isFunctionNode(node) && hasDirective(node.body)) worklets.push(node);
    if (!ts.isCallExpression(node)) return;
    for (const callback of getUiCallbacks(node)) {
      // The plugin follows a name to its definition, but not through an import.
      const value = ts.isIdentifier(callback)
        ? checker.getSymbolAtLocation(callback)?.valueDeclaration
        : callback;
      worklets.push(...getDirectFunctions(value));
    }
  });
  return worklets;
}
