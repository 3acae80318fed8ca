// The Kotlin and TypeScript readers describe their members as these strings, which are then compared.

export function describeName(name: string): string {
  return `Name("${name}")`;
}

export function describeEvent(name: string): string {
  return `Event "${name}"`;
}

export function describeFunction(name: string, isAsync: boolean, parameterCount: number): string {
  return `${isAsync ? 'AsyncFunction' : 'Function'}("${name}") of arity ${parameterCount}`;
}

/** Describes the fields of a record or the values of an enum, regardless of their order. */
export function describeShape(names: readonly string[]): string {
  return `{ ${[...names].sort().join(', ')} }`;
}
