import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, describe, expect, it } from 'vitest';

import { createUser, startPostgresServer } from '../../../../test/support/testServer';
import { shareFinding, uploadFinding } from '../../../../test/support/walletFixtures';

const server = await startPostgresServer();
afterAll(() => server.close());

const user = await createUser(server);
const finding = await uploadFinding(user, { title: 'Pathology report', note: 'Ask about the margins' });
const share = await shareFinding(user, finding.id, { recipientLabel: 'My breast care nurse' });
const { imageData } = (await user.sendRequest('GET', `/findings/${finding.id}`)).body;
const { stdout: dump } = await promisify(execFile)('pg_dump', ['--data-only', server.databaseUrl]);

describe('a dump of the database', () => {
  it('holds the rows of the finding and its share', () => {
    expect(dump).toContain(finding.id);
    expect(dump).toContain(share.id);
  });

  it.each([
    ['title', Buffer.from(finding.title)],
    ['note', Buffer.from(finding.note)],
    ['recipient label', Buffer.from('My breast care nurse')],
    ['share token', Buffer.from(share.path.replace('/s/', ''))],
    ['image', Buffer.from(imageData, 'base64').subarray(0, 30)],
    ['thumbnail', Buffer.from(finding.thumbnailData, 'base64').subarray(0, 30)],
  ])('shows no %s as text, hexadecimal or base64', (_name, secret) => {
    const leakingEncodings = ['utf8', 'hex', 'base64'].filter(encoding =>
      dump.includes(secret.toString(encoding)),
    );
    expect(leakingEncodings).toEqual([]);
  });
});
