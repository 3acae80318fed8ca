interface NameList {
  source: string;
  names: readonly string[];
}

function listMissingNames(from: NameList, to: NameList): string[] {
  return [...new Set(from.names)]
    .filter((name) => !to.names.includes(name))
    .map((name) => `${name} is in ${from.source} but not in ${to.source}.`);
}

/** Describes each name that is in only one of the two lists. */
export function compareNames(first: NameList, second: NameList): string[] {
  return [...listMissingNames(first, second), ...listMissingNames(second, first)];
}
