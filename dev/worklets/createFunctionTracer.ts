import ts from 'typescript';

import { getCalleeName, isFunctionNode, visitDescendants } from './findWorklets';

/** Returns the implementations, or library declarations, that an expression may evaluate to. */
type FunctionTracer = (expression: ts.Node) => ts.Node[];

export function isCallable(node: ts.Node, checker: ts.TypeChecker): boolean {
  return checker.getTypeAtLocation(node).getNonNullableType().getCallSignatures().length > 0;
}

export function getValueSymbol(name: ts.Node, checker: ts.TypeChecker): ts.Symbol | undefined {
  return ts.isShorthandPropertyAssignment(name.parent)
    ? checker.getShorthandAssignmentValueSymbol(name.parent)
    : checker.getSymbolAtLocation(name);
}

function getPropertyDeclarations(type: ts.Type | undefined, name: ts.Node): ts.Declaration[] {
  return type?.getNonNullableType().getProperty(name.getText())?.declarations ?? [];
}

/** Maps each parameter and each property of a type to the values that the program gives it. */
function indexAssignedValues(
  files: readonly ts.SourceFile[],
  checker: ts.TypeChecker,
): Map<ts.Node, ts.Node[]> {
  const valuesByDeclaration = new Map<ts.Node, ts.Node[]>();

  function addValue(declaration: ts.Node | undefined, value: ts.Node): void {
    if (!declaration) return;
    valuesByDeclaration.set(declaration, [...(valuesByDeclaration.get(declaration) ?? []), value]);
  }

  function indexNode(node: ts.Node): void {
    if (ts.isCallExpression(node)) {
      const parameters = checker.getResolvedSignature(node)?.declaration?.parameters;
      node.arguments.forEach((argument, index) => addValue(parameters?.[index], argument));
    } else if (ts.isObjectLiteralExpression(node) || ts.isJsxAttributes(node)) {
      const type = checker.getContextualType(node);
      for (const property of node.properties) {
        if (!property.name) continue;
        getPropertyDeclarations(type, property.name).forEach((each) => addValue(each, property));
      }
    }
  }

  files.forEach((file) => visitDescendants(file, indexNode));
  return valuesByDeclaration;
}

export function createFunctionTracer(
  files: readonly ts.SourceFile[],
  checker: ts.TypeChecker,
): FunctionTracer {
  const valuesByDeclaration = indexAssignedValues(files, checker);

  function getSignatureDeclarations(node: ts.Node): (ts.Node | undefined)[] {
    const signatures = checker.getTypeAtLocation(node).getNonNullableType().getCallSignatures();
    return signatures.map((signature) => signature.declaration);
  }

  /** Returns the nodes that the value of `node` comes from, one step back. */
  function getSources(node: ts.Node): (ts.Node | undefined)[] {
    if (ts.isIdentifier(node)) {
      const symbol = getValueSymbol(node, checker);
      const isAlias = symbol !== undefined && (symbol.flags & ts.SymbolFlags.Alias) !== 0;
      return (isAlias ? checker.getAliasedSymbol(symbol) : symbol)?.declarations ?? [];
    }
    if (ts.isPropertyAccessExpression(node) || ts.isShorthandPropertyAssignment(node)) {
      return [node.name];
    }
    if (
      ts.isVariableDeclaration(node) ||
      ts.isPropertyAssignment(node) ||
      ts.isJsxAttribute(node)
    ) {
      return [node.initializer];
    }
    if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node)) return [node.expression];
    if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse];
    if (ts.isCallExpression(node) && getCalleeName(node) === 'useCallback') {
      return [node.arguments[0]];
    }
    if (ts.isBindingElement(node) && ts.isObjectBindingPattern(node.parent)) {
      const type = checker.getTypeAtLocation(node.parent);
      return getPropertyDeclarations(type, node.propertyName ?? node.name);
    }
    if (ts.isParameter(node) || ts.isPropertySignature(node) || ts.isMethodSignature(node)) {
      return valuesByDeclaration.get(node) ?? [];
    }
    return ts.isTypeNode(node) ? [] : getSignatureDeclarations(node);
  }

  return (expression) => {
    const origins: ts.Node[] = [];
    // A Set visits the members that are added during the loop, each once.
    const nodes = new Set([expression]);
    for (const node of nodes) {
      if (isFunctionNode(node) || node.getSourceFile().isDeclarationFile) origins.push(node);
      else getSources(node).forEach((source) => source && nodes.add(source));
    }
    return origins;
  };
}
