import { runCommand } from '../server/src/cli/runCommand';
import { connectDatabase } from '../server/src/database/connection';
import { migrateDatabase } from '../server/src/database/migrate';
import { createPostgresStores } from '../server/src/database/postgresStores';
import { loadContentTables } from '../server/src/features/content/contentSources';
import { seedContent } from '../server/src/features/content/seedContent';
import { watchContentPools } from '../server/src/features/staff/watchContentPools';
import type { Mailer } from '../server/src/mailer';
import { environment } from './environment';
import { DEV_DATABASE_URL, ensureDevDatabase } from './server/databases';
import { DEMO_LOGINS } from './server/demoLogins';
import { startDevServer } from './server/devServer';
import { seedDemoData } from './server/seedDemoData';
import { loadShippedCatalogue } from './server/shippedCatalogue';
import { issueCode, TEST_PASSWORD } from './server/testAccounts';
import { startMetro } from './startMetro';

const terminalMailer: Mailer = {
  sendMail: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
};

runCommand(async () => {
  await ensureDevDatabase();
  const database = connectDatabase(DEV_DATABASE_URL);
  await migrateDatabase(database);
  await seedContent(database, loadContentTables());

  const server = await startDevServer({
    stores: createPostgresStores(database),
    mailer: terminalMailer,
    port: Number(environment.PORT ?? 4000),
    secretKey: environment.SECRET_KEY,
  });
  watchContentPools(database, server.api.log);
  await seedDemoData(server, loadShippedCatalogue);

  console.log('Building the preview. The first build takes about a minute.');
  const metroUrl = await startMetro(Number(environment.METRO_PORT ?? 8081));
  const loginLines = DEMO_LOGINS.map(
    ({ email, description }) => `  Test login       ${email} (${description})`,
  );
  console.log(`
  Preview          ${metroUrl}/index.html?api=${server.url}
  API              ${server.url}
${loginLines.join('\n')}
  Password         ${TEST_PASSWORD}
  Activation code  ${await issueCode(server)}
`);
});
