import { readEnvironment } from '../src/config/environment';

// Fails the release build, and not the released app, when a required variable is missing.
try {
  readEnvironment();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
