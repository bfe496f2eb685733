import ts from 'typescript';

/** Matches `className`, `contentContainerClassName`, `fillClassName` and `SIZE_CLASS_NAMES`. */
const CLASS_NAME_IDENTIFIER = /class_?names?$/i;

function isClassNameDeclaration(node: ts.Node): boolean {
  const isDeclaration =
    ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node);
  return isDeclaration && CLASS_NAME_IDENTIFIER.test(node.name.getText());
}

function collectClassNames(node: ts.Node, isInDeclaration: boolean): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    // A string in `status === 'pass'` is compared, not applied.
    const isApplied = isInDeclaration && !ts.isBinaryExpression(node.parent);
    return isApplied ? (node.text.match(/\S+/g) ?? []) : [];
  }
  return node
    .getChildren()
    .flatMap((child) => collectClassNames(child, isInDeclaration || isClassNameDeclaration(node)));
}

/** Returns each distinct Tailwind class in the TypeScript files under `directory`. */
export function findClassNames(directory: string): string[] {
  const classNames = ts.sys.readDirectory(directory, ['.ts', '.tsx']).flatMap((path) => {
    const source = ts.sys.readFile(path) ?? '';
    return collectClassNames(
      ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true),
      false,
    );
  });
  return [...new Set(classNames)];
}
