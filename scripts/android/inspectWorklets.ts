import { type NodePath, parseSync, transformSync, traverse, types } from '@babel/core';

import { PROJECT_DIRECTORY } from './project';

const METRO_CALLER = {
  name: 'metro',
  platform: 'android',
  engine: 'hermes',
  supportsStaticESM: true,
};

interface WorkletReport {
  workletNames: string[];
  /** The captured functions that are called on the UI thread. */
  calledNames: string[];
  /** The captured variables that are read before they are initialized. */
  uninitializedNames: string[];
}

/** The Babel plugin replaces a worklet with `(function nameFactory({ a }) { ... })({ a })`. */
function isWorklet(node: types.Node | undefined): boolean {
  if (!types.isCallExpression(node) || !types.isFunctionExpression(node.callee)) return false;
  return node.callee.id?.name.endsWith('Factory') ?? false;
}

function getCapturedNames({ arguments: [closure] }: types.CallExpression): string[] {
  types.assertObjectExpression(closure);
  return closure.properties.flatMap((property) =>
    types.isObjectProperty(property) && types.isIdentifier(property.key) ? property.key.name : [],
  );
}

/** The plugin also converts the callbacks of a gesture that runs on the JS thread. */
function isJsGestureCallback({ parentPath }: NodePath): boolean {
  if (!parentPath?.isCallExpression()) return false;
  return parentPath.get('callee').toString().includes('.runOnJS(true)');
}

/** A worklet copies its captured variables when it is created, and is itself not hoisted. */
function isInitializedAfter(worklet: NodePath, name: string): boolean {
  const declaration = worklet.scope.getBinding(name)?.path;
  if (!declaration?.isVariableDeclarator()) return false;
  const isInSameFunction = declaration.getFunctionParent() === worklet.getFunctionParent();
  return isInSameFunction && Number(declaration.node.end) > Number(worklet.node.start);
}

/** On the UI thread, default parameters are evaluated before the captured variables are read. */
function isInParameter(reference: NodePath, factory: NodePath): boolean {
  const parameter = reference.findParent(({ listKey }) => listKey === 'params');
  return parameter?.parentPath?.getFunctionParent() === factory;
}

function addWorklet(report: WorkletReport, worklet: NodePath<types.CallExpression>): void {
  if (types.isVariableDeclarator(worklet.parent) && types.isIdentifier(worklet.parent.id)) {
    report.workletNames.push(worklet.parent.id.name);
  }
  const factory = worklet.get('callee');
  for (const name of getCapturedNames(worklet.node)) {
    const referencePaths = factory.scope.getOwnBinding(name)?.referencePaths ?? [];
    const isCalled = referencePaths.some(({ key }) => key === 'callee');
    if (isCalled && !isJsGestureCallback(worklet)) report.calledNames.push(name);
    const isDefaultValue = referencePaths.some((reference) => isInParameter(reference, factory));
    if (isDefaultValue || isInitializedAfter(worklet, name)) report.uninitializedNames.push(name);
  }
}

/** Compiles `source` as Metro does for Android, and reports what its worklets capture. */
export function inspectWorklets(source: string, filename: string): WorkletReport {
  const output = transformSync(source, { filename, cwd: PROJECT_DIRECTORY, caller: METRO_CALLER });
  const ast = parseSync(output?.code ?? '', { configFile: false });
  if (!ast) throw new Error(`Babel returned no syntax tree for ${filename}.`);

  const report: WorkletReport = { workletNames: [], calledNames: [], uninitializedNames: [] };
  traverse(ast, {
    CallExpression(call) {
      if (isWorklet(call.node)) addWorklet(report, call);
      // The plugin does not know this hook, so its callback needs the directive.
      const isFrameLoop = types.isIdentifier(call.node.callee, { name: 'useFrameLoop' });
      if (isFrameLoop && !isWorklet(call.node.arguments[1])) {
        report.calledNames.push('the callback of useFrameLoop');
      }
    },
  });
  return report;
}
