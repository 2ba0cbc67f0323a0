import { migrate } from './database/migrations';
import { readDatabaseUrl } from './settings';
import { exitWithAdvice } from './setupError';

try {
  for (const step of await migrate(readDatabaseUrl(process.env))) {
    console.log(`Applied ${step}`);
  }
  console.log('The database is up to date.');
} catch (error) {
  exitWithAdvice(error);
}
