import range from 'lodash/range';

import type { DemoScenario } from './demoHistory';
import { TEST_PROFILE } from './testAccounts';

export interface DemoLogin extends DemoScenario {
  email: string;
  description: string;
  /** Counted from sign-up, which is the first day of the history. */
  licenceDays: number;
  /** Moves the whole scenario this many days into the past. */
  inactiveDays: number;
}

const INFUSION_DAY_OFFSETS = [-61, -40, -19, 2, 23, 44];

export const CHEMOTHERAPY_LOGIN: DemoLogin = {
  email: 'wren@example.com',
  description: 'in chemotherapy',
  historyDays: 66,
  licenceDays: 365,
  inactiveDays: 0,
  profile: {
    ...TEST_PROFILE,
    sideEffects: ['fatigue', 'nausea', 'taste_change'],
    precautions: ['port_or_picc'],
    // Ofcom reserves 020 7946 0xxx for fiction.
    careTeamPhone: '020 7946 0123',
  },
  appointments: [
    ...INFUSION_DAY_OFFSETS.flatMap((dayOffset, index): DemoScenario['appointments'] => [
      {
        dayOffset: dayOffset - 1,
        time: '09:30',
        type: 'blood_test',
        title: 'Blood test',
        place: 'Outpatients',
      },
      {
        dayOffset,
        time: '10:00',
        type: 'chemotherapy',
        title: `Cycle ${index + 1}`,
        place: 'Day unit, second floor',
      },
    ]),
    { dayOffset: 9, time: '14:15', type: 'consultation', title: 'Oncology review', place: 'Breast clinic' },
  ],
  feverDayOffset: -11,
  questions: [
    'The sickness is worst on the third day. Is there anything else we could try?',
    'Is it all right to go swimming with my port?',
    'My fingertips tingle in the mornings. Should I be worried?',
  ],
};

export const SURGERY_LOGIN: DemoLogin = {
  email: 'robin@example.com',
  description: 'just after surgery',
  historyDays: 24,
  licenceDays: 365,
  inactiveDays: 0,
  profile: {
    ...TEST_PROFILE,
    nickname: 'Robin',
    therapyPhase: 'surgery_recovery',
    sideEffects: ['stiff_shoulder', 'sleep_disorders', 'anxiety'],
    diets: ['vegetarian'],
    precautions: ['no_arm_raising', 'no_arm_loading', 'lymph_nodes_removed'],
    fitnessLevel: 2,
  },
  appointments: [
    {
      dayOffset: -15,
      time: '11:00',
      type: 'consultation',
      title: 'Pre-operative check',
      place: 'Breast clinic',
    },
    { dayOffset: -8, time: '07:30', type: 'surgery', title: 'Operation', place: 'Surgical admissions' },
    {
      dayOffset: 3,
      time: '10:45',
      type: 'consultation',
      title: 'Wound check and results',
      place: 'Breast clinic',
    },
    { dayOffset: 10, time: '15:00', type: 'physiotherapy', title: 'Physiotherapy', place: 'Therapy centre' },
  ],
  questions: ['When can I lift my arm above my shoulder?', 'When can I drive again?'],
};

export const EXPIRED_LOGIN: DemoLogin = {
  email: 'linnet@example.com',
  description: 'expired licence',
  historyDays: 90,
  licenceDays: 90,
  inactiveDays: 3,
  profile: {
    ...TEST_PROFILE,
    nickname: 'Linnet',
    therapyPhase: 'antihormonal',
    sideEffects: ['fatigue', 'hot_flushes', 'joint_pain'],
    fitnessLevel: 2,
  },
  appointments: [
    ...range(-75, -70).map(dayOffset => ({
      dayOffset,
      time: '08:45',
      type: 'radiotherapy' as const,
      title: 'Radiotherapy',
      place: 'Radiotherapy department',
    })),
    { dayOffset: 17, time: '13:30', type: 'consultation', title: 'Follow-up', place: 'Breast clinic' },
  ],
  questions: ['Do I need a bone density scan?'],
};

export const DEMO_LOGINS = [CHEMOTHERAPY_LOGIN, SURGERY_LOGIN, EXPIRED_LOGIN];
