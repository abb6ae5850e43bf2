import { SIDE_EFFECTS, type Account, type Appointment, type CheckIn, type Goal } from '@sorrel/domain';

import appointmentTexts from '../../../../src/locales/en/appointments.json' with { type: 'json' };
import checkInTexts from '../../../../src/locales/en/checkIn.json' with { type: 'json' };
import vocabulary from '../../../../src/locales/en/vocabulary.json' with { type: 'json' };
import type { ContentStore } from '../content/contentStore';

const TITLED_TABLES = [
  'recipes',
  'exercises',
  'workouts',
  'plans',
  'mind_sessions',
  'library_items',
  'community_groups',
] as const;

/** A question and its answers, in the words that the app shows. */
export interface LabelledAnswer {
  name: string;
  label: string;
  values: string[];
}

export type GetContentTitle = (contentId: string) => string;

export async function loadContentTitles(store: ContentStore): Promise<GetContentTitle> {
  const titlesById = new Map<string, string>();
  for (const table of TITLED_TABLES) {
    for (const row of await store.listRows(table)) {
      if ('title' in row && typeof row.title === 'string') {
        titlesById.set(row.id, row.title);
      }
    }
  }
  return contentId => titlesById.get(contentId) ?? 'An item that is no longer in Sorrel';
}

export function getAppointmentTypeLabel({ type }: Appointment): string {
  return appointmentTexts.types[type].title;
}

/** Omits the fields without a value. */
export function listProfileAnswers({ profile }: Pick<Account, 'profile'>): LabelledAnswer[] {
  if (!profile) {
    return [];
  }
  const { therapies, sideEffects, precautions, diets, fitnessLevels } = vocabulary;
  return [
    { name: 'nickname', label: 'Nickname', values: [profile.nickname] },
    { name: 'therapyPhase', label: 'Therapy', values: [therapies[profile.therapyPhase].title] },
    {
      name: 'otherTherapies',
      label: 'Other therapies',
      values: profile.otherTherapies.map(name => therapies[name].title),
    },
    {
      name: 'sideEffects',
      label: 'Side effects',
      values: profile.sideEffects.map(name => sideEffects[name].title),
    },
    {
      name: 'precautions',
      label: 'Precautions',
      values: profile.precautions.map(name => precautions[name].title),
    },
    { name: 'diets', label: 'Food', values: profile.diets.map(name => diets[name].title) },
    { name: 'fitnessLevel', label: 'Fitness', values: [fitnessLevels[profile.fitnessLevel].description] },
    {
      name: 'careTeamPhone',
      label: 'Care team’s number',
      values: profile.careTeamPhone ? [profile.careTeamPhone.trim()] : [],
    },
  ].filter(({ values }) => values.length > 0);
}

/** Omits unanswered questions. An unticked warning sign is the default, so it is not an answer. */
export function listCheckInAnswers(checkIn: CheckIn): LabelledAnswer[] {
  const answers: LabelledAnswer[] = [];
  for (const name of ['energy', 'mood'] as const) {
    const rating = checkIn[name];
    if (rating !== null) {
      answers.push({ name, label: checkInTexts[name], values: [checkInTexts.ratings[rating]] });
    }
  }
  for (const name of SIDE_EFFECTS) {
    const severity = checkIn.symptoms[name];
    if (severity !== undefined) {
      answers.push({
        name,
        label: vocabulary.sideEffects[name].title,
        values: [checkInTexts.severities[severity]],
      });
    }
  }
  if (checkIn.hasWarningSign) {
    answers.push({ name: 'hasWarningSign', label: checkInTexts.warningSign.title, values: ['Yes'] });
  }
  return answers;
}

/** A rest goal has no text of its own. */
export function getGoalLabel({ area, text }: Goal): string {
  return `${vocabulary.areas[area]}: ${text.trim() || 'Rest'}`;
}
