import { runCommand } from './cli/runCommand';
import { createServer } from './createServer';
import { connectDatabase } from './database/connection';
import { createPostgresStores } from './database/postgresStores';
import { watchContentPools } from './features/staff/watchContentPools';
import { createSmtpMailer } from './mailer';
import { environmentSchema, readEnvironment, readSecretKeys } from './settings';

runCommand(async () => {
  const environment = readEnvironment(environmentSchema);
  const database = connectDatabase(environment.DATABASE_URL);
  const server = createServer({
    stores: createPostgresStores(database),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    settings: { publicUrl: environment.PUBLIC_URL, ...readSecretKeys(), logLevel: 'info' },
  });
  const stopWatchingPools = watchContentPools(database, server.log);
  server.addHook('onClose', async () => {
    await stopWatchingPools();
    await database.destroy();
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
  await server.listen({ host: environment.HOST, port: environment.PORT });
});
