import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import { formatFullDate } from '../../helpers/dateFormats';
import type { WalletFinding } from '../../storage/findingRepository';

/** The accessible name of a control that contains a `FindingSummary`. */
export function formatFindingLabel({ title, date, uploadStatus }: WalletFinding, t: TFunction): string {
  const statusText = uploadStatus !== 'uploaded' && t(`wallet.uploadStatus.${uploadStatus}`);
  return compact([title, formatFullDate(parseISO(date)), statusText]).join('. ');
}
