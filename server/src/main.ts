import { readSettings } from './settings';
import { exitWithAdvice } from './setupError';
import { startServer } from './start';

try {
  const server = await startServer(readSettings(process.env));
  // npm passes a signal on as well, so the same one may come twice.
  process.on('SIGINT', server.close).on('SIGTERM', server.close);
} catch (error) {
  exitWithAdvice(error);
}
