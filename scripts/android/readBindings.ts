import { basename } from 'node:path';

import ts from 'typescript';

import { describeEvent, describeFunction, describeName, describeShape } from './moduleMembers';

interface Binding {
  /** The file's name without its extension, which is also the Kotlin class's name. */
  className: string;
  members: string[];
  /** The shape of each object and string union that the functions and events use. */
  shapes: string[];
}

function listShapes(checker: ts.TypeChecker, nullableType: ts.Type): string[] {
  const type = (checker.getAwaitedType(nullableType) ?? nullableType).getNonNullableType();
  if (type.isUnion()) {
    return type.types.every((member) => member.isStringLiteral())
      ? [describeShape(type.types.map(({ value }) => value))]
      : type.types.flatMap((member) => listShapes(checker, member));
  }
  if (!(type.flags & ts.TypeFlags.StructuredType)) return [];
  const elementType = type.getNumberIndexType();
  if (elementType) return listShapes(checker, elementType);
  const properties = type.getProperties();
  return [
    describeShape(properties.map(({ name }) => name)),
    ...properties.flatMap((property) => listShapes(checker, checker.getTypeOfSymbol(property))),
    ...type.getCallSignatures().flatMap((signature) => listSignatureShapes(checker, signature)),
  ];
}

function listSignatureShapes(checker: ts.TypeChecker, signature: ts.Signature): string[] {
  const parameterTypes = signature.parameters.map((symbol) => checker.getTypeOfSymbol(symbol));
  return [...parameterTypes, signature.getReturnType()].flatMap((type) =>
    listShapes(checker, type),
  );
}

function readBinding(checker: ts.TypeChecker, file: ts.SourceFile): Binding {
  const declaration = file.statements.find(ts.isClassDeclaration);
  const methods = declaration?.members.filter(ts.isMethodDeclaration) ?? [];
  // The event map is the type argument of NativeModule.
  const eventMaps = declaration?.heritageClauses?.[0]?.types[0]?.typeArguments ?? [];
  const events = eventMaps.flatMap((node) => checker.getTypeAtLocation(node).getProperties());
  return {
    className: basename(file.fileName, '.ts'),
    members: [
      describeName(/requireNativeModule<\w+>\(\s*'(\w+)'/.exec(file.text)?.[1] ?? ''),
      ...events.map(({ name }) => describeEvent(name)),
      ...methods.map(({ name, type, parameters }) => {
        const isAsync = type?.getText().startsWith('Promise<') ?? false;
        return describeFunction(name.getText(), isAsync, parameters.length);
      }),
    ],
    shapes: [...methods, ...eventMaps].flatMap((node) =>
      listShapes(checker, checker.getTypeAtLocation(node)),
    ),
  };
}

export function readBindings(paths: string[]): Binding[] {
  const program = ts.createProgram(paths, {
    strict: true,
    target: ts.ScriptTarget.ESNext,
    module: ts.ModuleKind.Preserve,
    types: [],
  });
  const checker = program.getTypeChecker();
  return paths
    .flatMap((path) => program.getSourceFile(path) ?? [])
    .map((file) => readBinding(checker, file));
}
