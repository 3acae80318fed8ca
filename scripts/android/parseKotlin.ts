import { describeEvent, describeFunction, describeName, describeShape } from './moduleMembers';

interface KotlinFile {
  /** The qualified name of the file's Module class, if it has one. */
  moduleClass: string | null;
  members: string[];
  /** The shape of each Record and Enumerable class, and of each map with literal keys in a module. */
  shapes: string[];
}

/** Returns the first capture group of each match. */
function listCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Returns the text in the parentheses that open at the end of each match, without nested ones. */
function listArguments(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => {
    let depth = 1;
    let text = '';
    for (const character of source.slice(match.index + match[0].length)) {
      if (character === '(') depth += 1;
      if (character === ')') depth -= 1;
      if (depth === 0) break;
      if (depth === 1) text += character;
    }
    return text;
  });
}

function inlineStringConstants(source: string): string {
  return [...source.matchAll(/const val (\w+) = ("\w+")/g)].reduce(
    (text, [, name, literal = '']) => text.replace(new RegExp(`\\b${name}\\b`, 'g'), literal),
    source,
  );
}

function listFunctions(source: string): string[] {
  const pattern = /\b(Async)?Function(?:<.*>)?\("(\w+)"\)[^{]*\{(?:\s*(\w+:[^{}]*?)->)?/g;
  return [...source.matchAll(pattern)].map(([, asyncPrefix, name = '', parameters = '']) => {
    // Expo supplies a trailing Promise parameter itself.
    const parameterCount = parameters.match(/\w+: (?!Promise\b)/g)?.length ?? 0;
    return describeFunction(name, asyncPrefix !== undefined, parameterCount);
  });
}

function listMembers(source: string): string[] {
  const events = listCaptures(listArguments(source, /\bEvents\(/g).join(), /"(\w+)"/g);
  return [
    ...listCaptures(source, /\bName\("(\w+)"\)/g).map(describeName),
    ...listFunctions(source),
    ...events.map(describeEvent),
    ...listCaptures(source, /\bsendEvent\(\s*"(\w+)"/g)
      .filter((name) => !events.includes(name))
      .map((name) => `Undeclared event "${name}"`),
  ];
}

function listShapes(source: string, isModule: boolean): string[] {
  const records = listArguments(source, /\bclass \w+\((?=\s*@Field)/g).concat(
    listCaptures(source, /\bclass \w+ : Record \{([^]*?)^\}/gm),
  );
  const enums = listCaptures(source, /: Enumerable \{([^}]*)/g);
  const maps = isModule ? listArguments(source, /\bmapOf(?:<.*?>)?\((?=\s*")/g) : [];
  return [
    ...records.map((text) => listCaptures(text, /@Field\s+va[lr] (\w+)/g)),
    ...enums.map((text) => listCaptures(text, /"(\w+)"/g)),
    ...maps.map((text) => listCaptures(text, /"(\w+)" to\b/g)),
  ].map(describeShape);
}

/** Extracts the names that cross to JavaScript from Kotlin source in ktlint's format. */
export function parseKotlin(rawSource: string): KotlinFile {
  const source = inlineStringConstants(rawSource.replace(/^\s*(\/\/|\/?\*).*/gm, ''));
  const [packageName] = listCaptures(source, /^package (\S+)/gm);
  const [className] = listCaptures(source, /\bclass (\w+) : Module\(\)/g);
  return {
    moduleClass: className ? `${packageName}.${className}` : null,
    members: listMembers(source),
    shapes: listShapes(source, className !== undefined),
  };
}
