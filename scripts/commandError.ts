/** A failure that the user of a script can correct. It is reported without a stack trace. */
export class CommandError extends Error {}

/** Runs a script's `main` function, and reports a CommandError as one line with exit code 1. */
export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      process.exitCode = 1;
    });
}
