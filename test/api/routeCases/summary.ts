import { SUMMARY_REQUEST } from '../../support/progressFixtures';
import type { RouteCases } from '../routeCase';

export const routeCases: RouteCases = {
  'POST /summary': { access: 'anyLicence', prepareRequest: () => ({ payload: SUMMARY_REQUEST }) },
};
