import which from 'which';
import { exitWithAdvice, SetupError } from '../../../server/src/setupError';

export function chromiumOptions() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (
    CHROMIUM_PATH
      ? [CHROMIUM_PATH]
      : ['chromium', 'chromium-browser', 'google-chrome']
  )
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);

  return executablePath
    ? { executablePath }
    : exitWithAdvice(
        new SetupError(
          "Can't find Chromium. Put it on the PATH, or set CHROMIUM_PATH.",
        ),
      );
}
