import { setUpPlayer } from './setUpPlayer';

/** Runs `command` after all earlier commands. Resolves to false, and never rejects, if it fails. */
export type EnqueueCommand = (command: () => Promise<void>) => Promise<boolean>;

/** The first command sets the player up. After a failed setup, the next command tries again. */
export function createCommandQueue(): EnqueueCommand {
  let isSetUp = false;
  let lastResult = Promise.resolve(true);

  async function runCommand(command: () => Promise<void>): Promise<boolean> {
    try {
      if (!isSetUp) await setUpPlayer();
      isSetUp = true;
      await command();
      return true;
    } catch (error) {
      console.warn('A track player command failed.', error);
      return false;
    }
  }

  return (command) => {
    lastResult = lastResult.then(() => runCommand(command));
    return lastResult;
  };
}
