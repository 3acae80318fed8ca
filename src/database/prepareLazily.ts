type PlaceholderValues = Record<string, unknown>;

interface Statement {
  run(values: PlaceholderValues): unknown;
}

/**
 * Returns a function that runs one statement. The statement is reused because Drizzle's Expo driver
 * never finalizes any, and is prepared at its first use so that it does not delay the launch.
 */
export function prepareLazily(
  prepareStatement: () => Statement,
): (values: PlaceholderValues) => void {
  let statement: Statement | undefined;
  return (values) => {
    statement ??= prepareStatement();
    statement.run(values);
  };
}
