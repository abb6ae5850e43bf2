import { PRECAUTIONS } from '@sorrel/domain';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import without from 'lodash/without';

import { createBlankImage } from '../support/walletFixtures';
import { RECORD_KINDS } from './recordKinds';

const RECENT_FINDING_COUNT = 3;

/** A recent finding is the most likely to be still queued, or to be changed on the other phone too. */
async function selectRecentFinding(phone, index: number) {
  const findings = sortBy(await phone.session.findings.listFindings(), 'createdAt').slice(
    -RECENT_FINDING_COUNT,
  );
  return findings[index % findings.length];
}

/** Makes writes on phones, and keeps the result that one fault-free device would reach. */
export class MixedWriter {
  private sequence = 0;
  private readonly expectedByCollection = new Map(
    RECORD_KINDS.map(({ collection }) => [collection, new Map()]),
  );
  private readonly expectedFindingsById = new Map();

  constructor(private expectedProfile) {}

  /** Advances by one second with each write. The phones use it as their clock. */
  getTime() {
    return new Date(this.sequence * 1000);
  }

  async writeRecord(phone, { kind: { collection, buildRecord, getExpected }, index, isDeletion }) {
    this.sequence += 1;
    const record = buildRecord(index, this.sequence, this.getTime().toISOString());
    const key = collection.getKey(record);
    const expected = this.expectedByCollection.get(collection);

    if (isDeletion && collection.isDeletable) {
      await phone.session.records.deleteRecord(collection, key);
      expected.set(key, null);
      return;
    }
    await phone.session.records.saveRecord(collection, record);
    const earlier = expected.get(key);
    if (earlier !== null) {
      expected.set(key, earlier && getExpected ? getExpected(earlier, record) : record);
    }
  }

  async setCareTeamPhone(phone) {
    this.sequence += 1;
    const changes = { careTeamPhone: `0100 ${this.sequence}` };
    await phone.session.account.updateProfile(changes);
    this.expectedProfile = { ...this.expectedProfile, ...changes };
  }

  /** Toggles what this phone shows, which can lack the other phone's edits. */
  async togglePrecaution(phone, { index }) {
    this.sequence += 1;
    const { account } = phone.session;
    const precaution = PRECAUTIONS[index % PRECAUTIONS.length];
    const shownPrecautions = account.getAccount().profile.precautions;
    const applyToggle = precautions =>
      shownPrecautions.includes(precaution)
        ? without(precautions, precaution)
        : union(precautions, [precaution]);
    await account.updateProfile({ precautions: applyToggle(shownPrecautions) });
    this.expectedProfile = {
      ...this.expectedProfile,
      precautions: applyToggle(this.expectedProfile.precautions),
    };
  }

  /** The image's width identifies it after the server has re-encoded it. */
  async addFinding(phone, { index }) {
    this.sequence += 1;
    const { findings } = phone.session;
    const details = this.buildFindingDetails();
    const imageWidth = index + 1;
    const imageData = (await createBlankImage(imageWidth, 8).jpeg().toBuffer()).toString('base64');
    await findings.addFinding(details, { imageData, thumbnailData: imageData }, this.getTime());
    const { id } = (await findings.listFindings()).find(({ title }) => title === details.title);
    this.expectedFindingsById.set(id, { id, ...details, imageWidth });
  }

  async editFinding(phone, { index }) {
    const finding = await selectRecentFinding(phone, index);
    if (!finding) {
      return this.addFinding(phone, { index });
    }
    this.sequence += 1;
    const details = this.buildFindingDetails();
    await phone.session.findings.editFinding(finding, details, this.getTime());
    const earlier = this.expectedFindingsById.get(finding.id);
    if (earlier) {
      this.expectedFindingsById.set(finding.id, { ...earlier, ...details });
    }
  }

  async deleteFinding(phone, { index }) {
    const finding = await selectRecentFinding(phone, index);
    if (!finding) {
      return this.addFinding(phone, { index });
    }
    this.sequence += 1;
    await phone.session.findings.deleteFinding(finding.id);
    this.expectedFindingsById.delete(finding.id);
  }

  listExpectedRecords(collection) {
    const expected = this.expectedByCollection.get(collection);
    return [...expected.keys()].sort().flatMap(key => expected.get(key) ?? []);
  }

  listExpectedFindings() {
    return sortBy([...this.expectedFindingsById.values()], 'id');
  }

  getExpectedProfile() {
    return this.expectedProfile;
  }

  private buildFindingDetails() {
    return { title: `Letter ${this.sequence}`, date: '2027-01-04', note: `Note ${this.sequence}` };
  }
}
