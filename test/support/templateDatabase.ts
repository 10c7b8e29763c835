import { createTemporaryDatabase } from '../../dev/database/postgres';
import { migrateDatabase } from '../../server/src/core/db/migrate';
import { createLogger } from '../../server/src/core/logger';

/** A global set-up that migrates one database, which each test server copies. Returns the teardown. */
export default async function setUpTemplateDatabase() {
  const template = await createTemporaryDatabase();
  try {
    await migrateDatabase(template.url, createLogger('silent'));
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return template.drop;
}
