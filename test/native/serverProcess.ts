import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { createUser, getShippedContent, startMemoryServer } from '../support/testServer';

// Jest skips its teardown when it is killed.
process.on('disconnect', () => process.exit());

const server = await startMemoryServer(getShippedContent());
const { email } = await createUser(server);
process.send({ url: server.url, email, password: TEST_PASSWORD });
