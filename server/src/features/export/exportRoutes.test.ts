import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { COLLECTIONS } from '@sorrel/domain';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildAppointment } from '../../../../test/support/appointmentFixtures';
import { describeApi } from '../../../../test/support/describeApi';
import { createNoiseImage } from '../../../../test/support/letterPhoto';
import {
  createUserWithData,
  downloadExport,
  OWN_DATA_CONTENT,
  SAMPLE_RECORDS,
} from '../../../../test/support/ownDataFixtures';
import { readPdfPages } from '../../../../test/support/readPdfPages';
import { createUser } from '../../../../test/support/testServer';
import { shareFinding, uploadFinding, uploadPages } from '../../../../test/support/walletFixtures';
import { consumeAttempt } from '../rateLimits/rateLimits';
import { createExportStream } from './exportArchive';
import { EXPORT_RATE_LIMIT } from './exportRoutes';

const listImagePaths = archive => Object.keys(archive.files).filter(path => path.endsWith('.jpg'));
const readPdfText = async archive => (await readPdfPages(archive.files['overview.pdf'])).join(' ');

describeApi(
  'GET /me/export',
  server => {
    describe('for a user with data', () => {
      let fixture;
      let archive;
      beforeAll(async () => {
        fixture = await createUserWithData(server);
        archive = await downloadExport(fixture.user, '?timeZone=Europe/London');
      });
      const readAllJson = () =>
        Object.keys(archive.files)
          .filter(path => path.endsWith('.json'))
          .map(archive.readText)
          .join('');

      it('has a file for every collection', () => {
        const expectedPaths = COLLECTIONS.map(({ name }) => `data/${name}.json`);
        expect(Object.keys(archive.files)).toEqual(expect.arrayContaining(expectedPaths));
      });

      it.each(Object.keys(SAMPLE_RECORDS))('holds the records of %s', name => {
        expect(archive.readJson(`data/${name}.json`)).toEqual([SAMPLE_RECORDS[name]]);
      });

      it('holds the account and profile', () => {
        const { email, profile } = fixture.user;
        expect(archive.readJson('data/account.json')).toMatchObject({
          email,
          profile,
          licence: { status: 'active' },
        });
      });

      it('holds the stored JPEG at the imagePath of its finding', async () => {
        const { body } = await fixture.user.sendRequest('GET', `/findings/${fixture.finding.id}`);
        const [{ imagePath }] = archive.readJson('data/findings.json');
        expect(Buffer.from(archive.files[imagePath]).toString('base64')).toBe(body.imageData);
      });

      it('holds the appointments as a calendar', () => {
        expect(archive.readText('appointments.ics')).toContain('DTSTART:20270714T083000Z');
      });

      it.each([
        ['the profile', 'Therapy Chemotherapy'],
        ['an appointment in the requested time zone', '14 Jul 2027, 09:30 Oncology review'],
        ['a question', 'Can I go swimming?'],
        ["a finding's note", 'Ask about the white cells'],
        ['a share', 'Blood test My GP Live'],
        ['a done goal', 'Mind: Slow breathing'],
        ['a check-in', 'Energy: Low Nausea: Mild'],
        ['a post', 'Ginger tea helps me'],
      ])('prints %s in the PDF', async (_name, expectedText) => {
        expect(await readPdfText(archive)).toContain(expectedText);
      });

      it('holds no hash of a password, token or code', () => {
        expect(readAllJson()).not.toMatch(/hash|argon2/i);
      });

      it('omits the user id, which authorises POST /auth/deletion-status', async () => {
        const texts = [...Object.keys(archive.files).map(archive.readText), await readPdfText(archive)];
        expect(texts.filter(text => text.includes(fixture.user.id))).toEqual([]);
      });

      it("holds neither another member's id, address nor post", () => {
        const { member, memberPost } = fixture;
        expect(readAllJson()).not.toMatch(new RegExp([member.id, member.email, memberPost.body].join('|')));
      });
    });

    it('holds every page of a share', async () => {
      const user = await createUser(server);
      const [findingId, ...additionalFindingIds] = await uploadPages(user, 3);
      await shareFinding(user, findingId, { additionalFindingIds });
      const archive = await downloadExport(user);
      expect(archive.readJson('data/shares.json')).toMatchObject([{ findingId, additionalFindingIds }]);
      expect(await readPdfText(archive)).toContain('Page 1; Page 2; Page 3 My GP');
    });

    it('works before activation', async () => {
      const user = await createUser(server, { licenceDays: null });
      expect(await readPdfText(await downloadExport(user))).toContain(user.email);
    });

    it('holds the findings after the licence has expired', async () => {
      const user = await createUser(server, { licenceDays: 1 });
      await uploadFinding(user);
      server.clock.advanceBy({ days: 2 });
      expect(listImagePaths(await downloadExport(user))).toEqual(['findings/0001-2027-01-04-blood-test.jpg']);
    });

    it('omits a deleted finding', async () => {
      const user = await createUser(server);
      await user.sendRequest('DELETE', `/findings/${(await uploadFinding(user)).id}`);
      expect(listImagePaths(await downloadExport(user))).toEqual([]);
    });

    it('gives each image a safe and unique path, whatever its title', async () => {
      const user = await createUser(server);
      for (const title of ['../../Ärztin: 1/2', '検査', '検査']) {
        await uploadFinding(user, { title });
      }
      expect(listImagePaths(await downloadExport(user))).toEqual([
        'findings/0001-2027-01-04-arztin-1-2.jpg',
        'findings/0002-2027-01-04.jpg',
        'findings/0003-2027-01-04.jpg',
      ]);
    });

    it('prints a note that is longer than a page to its end', async () => {
      const user = await createUser(server);
      await uploadFinding(user, { note: `${'line\n'.repeat(200)}The last line` });
      expect(await readPdfText(await downloadExport(user))).toContain('The last line');
    });

    describe('with an appointment timestamp before 1970', () => {
      // The zero value of a time in Go and .NET.
      const ZERO_TIMESTAMP = '0001-01-01T00:00:00.000Z';

      async function exportAppointment(overrides) {
        const user = await createUser(server);
        await user.sendRequest('PUT', '/appointments', buildAppointment(overrides));
        return downloadExport(user);
      }

      it('holds the calendar event if the timestamp is updatedAt', async () => {
        const archive = await exportAppointment({ updatedAt: ZERO_TIMESTAMP });
        expect(archive.readText('appointments.ics')).toContain('DTSTART:20270114T093000Z');
      });

      it('holds the record if the timestamp is startsAt', async () => {
        const archive = await exportAppointment({ startsAt: ZERO_TIMESTAMP });
        expect(archive.readJson('data/appointments.json')).toMatchObject([{ startsAt: ZERO_TIMESTAMP }]);
      });
    });

    it('refuses an unknown time zone', async () => {
      const { body } = await (
        await createUser(server)
      ).sendRequest('GET', '/me/export?timeZone=Europe/Atlantis');
      expect(body).toMatchObject({ code: 'invalid_request', message: expect.stringContaining('timeZone') });
    });

    it('is rate-limited', async () => {
      const user = await createUser(server);
      for (let index = 0; index < EXPORT_RATE_LIMIT.maxAttempts; index += 1) {
        await consumeAttempt(server, EXPORT_RATE_LIMIT, user.id);
      }
      expect((await user.sendRequest('GET', '/me/export')).status).toBe(429);
    });

    describe('with images larger than the stream buffers', () => {
      const FINDING_COUNT = 5;

      async function createUserWithLargeImages() {
        const user = await createUser(server);
        const jpeg = await createNoiseImage(700, 700, 60).jpeg().toBuffer();
        const findings = [];
        for (let index = 0; index < FINDING_COUNT; index += 1) {
          findings.push(await uploadFinding(user, { jpeg }));
        }
        return { user, findings };
      }

      it('fails instead of ending when a finding is deleted before its image is read', async () => {
        const { user, findings } = await createUserWithLargeImages();
        const stream = await createExportStream(server, user.id, 'UTC');
        await once(stream, 'readable');

        await user.sendRequest('DELETE', `/findings/${findings.at(-1).id}`);

        await expect(buffer(stream)).rejects.toThrow('was deleted during the export');
      });

      it('aborts the HTTP response when an image cannot be read', async () => {
        const { user } = await createUserWithLargeImages();
        const findImage = vi
          .spyOn(server.stores.findings, 'findImage')
          .mockRejectedValue(new Error('Connection lost'));
        onTestFinished(() => findImage.mockRestore());
        const headers = { authorization: `Bearer ${user.tokens.accessToken}` };

        const download = fetch(`${server.url}/me/export`, { headers }).then(response =>
          response.arrayBuffer(),
        );

        await expect(download).rejects.toThrow(TypeError);
      });
    });
  },
  OWN_DATA_CONTENT,
);
