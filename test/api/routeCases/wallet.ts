import { buildUpload, shareFinding, uploadFinding } from '../../support/walletFixtures';
import { PRIVATE_TEXT, type RouteCases } from '../routeCase';

async function createSharedFinding(owner) {
  const finding = await uploadFinding(owner, { title: PRIVATE_TEXT, note: PRIVATE_TEXT });
  const secondPage = await uploadFinding(owner, { title: PRIVATE_TEXT, note: PRIVATE_TEXT });
  const additionalFindingIds = [secondPage.id];
  const share = await shareFinding(owner, finding.id, { additionalFindingIds, recipientLabel: PRIVATE_TEXT });
  return { finding, additionalFindingIds, share };
}

function createWalletCase(access, buildRequest) {
  return { access, prepareRequest: async owner => buildRequest(await createSharedFinding(owner)) };
}

const edit = { title: 'Edited', date: '2027-01-05', note: '', editedAt: '2027-01-11T09:00:00.000Z' };

export const routeCases: RouteCases = {
  'GET /findings': createWalletCase('anyLicence', () => ({})),
  'POST /findings': createWalletCase('anyLicence', async ({ finding }) => ({
    payload: await buildUpload({ id: finding.id }),
  })),
  'GET /findings/{id}': createWalletCase('anyLicence', ({ finding }) => ({ url: `/findings/${finding.id}` })),
  'PATCH /findings/{id}': createWalletCase('anyLicence', ({ finding }) => ({
    url: `/findings/${finding.id}`,
    payload: edit,
  })),
  'DELETE /findings/{id}': createWalletCase('anyLicence', ({ finding }) => ({
    url: `/findings/${finding.id}`,
  })),
  'GET /shares': createWalletCase('anyLicence', () => ({})),
  'POST /shares': createWalletCase('activeLicence', ({ finding, additionalFindingIds }) => ({
    payload: { findingId: finding.id, additionalFindingIds, recipientLabel: 'My GP', days: 7 },
  })),
  'DELETE /shares/{id}': createWalletCase('anyLicence', ({ share }) => ({ url: `/shares/${share.id}` })),
  'GET /s/{token}': createWalletCase('public', ({ share }) => ({ url: share.path })),
  'POST /s/{token}': createWalletCase('public', ({ share }) => ({ url: share.path })),
};
