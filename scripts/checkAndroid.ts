// Checks everything about the Android build that can be checked without the Android SDK.
// Usage: npm run check:android [-- CHECK_NAME...]
import { checkBindings } from './android/checkBindings';
import { checkBundle } from './android/checkBundle';
import { checkLinking } from './android/checkLinking';
import { checkManifest } from './android/checkManifest';
import { checkWorklets } from './android/checkWorklets';
import { CommandError, runCommand } from './commandError';

/** Each check returns a description of every problem that it finds. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  bindings: checkBindings,
  linking: checkLinking,
  manifest: checkManifest,
  worklets: checkWorklets,
  bundle: checkBundle,
};

runCommand(async () => {
  const allNames = Object.keys(CHECKS);
  const requestedNames = process.argv.slice(2);
  let problemCount = 0;
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    const runCheck = CHECKS[name];
    if (!runCheck) {
      throw new CommandError(`Unknown check "${name}"; expected one of: ${allNames.join(', ')}.`);
    }
    const problems = await runCheck();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const problem of problems) console.log(`  ${problem}`);
    problemCount += problems.length;
  }
  if (problemCount > 0) throw new CommandError(`Problems found: ${problemCount}.`);
});
