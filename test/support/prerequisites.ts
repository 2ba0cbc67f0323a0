import { exitWithAdvice } from '../../server/src/setupError';
import { createTestDatabase } from './database';

/** Says once what to set, where every test would otherwise fail with the same trace. */
export default async function checkPrerequisites() {
  const database = await createTestDatabase().catch(exitWithAdvice);
  await database.drop();
}
