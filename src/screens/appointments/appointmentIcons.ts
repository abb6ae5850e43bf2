import type { AppointmentType } from '@sorrel/domain';

import { THERAPY_ICONS, type IconName } from '../../constants/icons';

export const APPOINTMENT_ICONS: Record<AppointmentType, IconName> = {
  consultation: 'stethoscope',
  chemotherapy: THERAPY_ICONS.chemotherapy,
  radiotherapy: THERAPY_ICONS.radiotherapy,
  surgery: THERAPY_ICONS.surgery_recovery,
  other_treatment: 'needle',
  blood_test: 'test-tube',
  scan: 'line-scan',
  physiotherapy: 'human-handsup',
  counselling: 'account-voice',
  other: 'calendar-outline',
};
