import { ApiError } from './http/api-error.ts';
import { SettingsError } from './settings.ts';

/** Runs an entry point, and reports an operator's mistake as one line. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SettingsError || error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
