export const MAX_NAME_LENGTH = 60;

export type NameError = 'empty' | 'tooLong' | 'duplicate';

function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

/** Validates a playlist or preset name after trimming. `reservedNames` match in any letter case. */
export function validateName(
  name: string,
  reservedNames: readonly string[] = [],
): NameError | null {
  const characterCount = [...name.trim().normalize()].length;
  if (characterCount === 0) return 'empty';
  if (characterCount > MAX_NAME_LENGTH) return 'tooLong';
  return reservedNames.map(normalizeName).includes(normalizeName(name)) ? 'duplicate' : null;
}
