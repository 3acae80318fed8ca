/** A failure that the user of a script can correct. It is reported without a stack trace. */
export class CommandError extends Error {}

/** Node's file system and argument errors have a `code`, and a message that needs no stack trace. */
function isUserError(error: unknown): error is Error {
  return error instanceof CommandError || (error instanceof Error && 'code' in error);
}

/** Runs a script's `main` function, and reports a user's error as one line with exit code 1. */
export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(isUserError(error) ? error.message.replaceAll('\n', ' ') : error);
      process.exitCode = 1;
    });
}
