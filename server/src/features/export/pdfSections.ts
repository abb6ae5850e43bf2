import {
  appointmentCollection,
  favouriteCollection,
  getShareStatus,
  listShareFindingIds,
  planEnrolmentCollection,
  questionCollection,
} from '@sorrel/domain';
import sortBy from 'lodash/sortBy';

import type { TableColumn } from '../../pdf/pdfTable';
import { listDiaryDays } from './diary';
import { getAppointmentTypeLabel, getGoalLabel, listProfileAnswers, type GetContentTitle } from './labels';
import { getRecords, type UserData } from './userData';

const SHARE_STATUS_LABELS = { live: 'Live', expired: 'Ended', revoked: 'Revoked' };

// A calendar date parses as midnight UTC, so it must also be formatted in UTC.
const CALENDAR_DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

interface TableSection {
  title: string;
  columns: TableColumn[];
  rows: string[][];
}

/** For user text that can be longer than a page, which a table row cannot be. */
interface TextSection {
  title: string;
  entries: { heading: string; text: string }[];
}

export type PdfSection = TableSection | TextSection;

interface SectionContext {
  userData: UserData;
  getTitle: GetContentTitle;
  formatInstant: (instant: Date | string) => string;
  now: Date;
}

function formatCalendarDate(date: string): string {
  return CALENDAR_DATE_FORMAT.format(new Date(date));
}

function describeAccount({ userData: { account }, formatInstant }: SectionContext): PdfSection {
  return {
    title: 'Account and profile',
    columns: [{ header: 'Detail', width: 150 }, { header: 'Yours' }],
    rows: [
      ['E-mail address', account.email],
      ['Agreed to data storage', formatInstant(account.consentedAt)],
      ['End of licence', account.licence ? formatInstant(account.licence.validUntil) : 'Not activated'],
      ...listProfileAnswers(account).map(({ label, values }) => [label, values.join('\n')]),
    ],
  };
}

function describeAppointments({ userData, formatInstant }: SectionContext): PdfSection {
  return {
    title: 'Appointments',
    columns: [
      { header: 'When', width: 110 },
      { header: 'Title' },
      { header: 'Type', width: 100 },
      { header: 'Place' },
    ],
    rows: sortBy(getRecords(userData, appointmentCollection), 'startsAt').map(appointment => [
      formatInstant(appointment.startsAt),
      appointment.title,
      getAppointmentTypeLabel(appointment),
      appointment.place,
    ]),
  };
}

function describeQuestions({ userData, formatInstant }: SectionContext): PdfSection {
  return {
    title: 'Questions for your care team',
    entries: sortBy(getRecords(userData, questionCollection), 'createdAt').map(
      ({ createdAt, isAnswered, text }) => ({
        heading: `${formatInstant(createdAt)} · ${isAnswered ? 'Answered' : 'Open'}`,
        text,
      }),
    ),
  };
}

function describeFindings({ userData }: SectionContext): PdfSection {
  return {
    title: 'Findings',
    entries: userData.findings.map(({ date, title, note, imagePath }) => ({
      heading: `${formatCalendarDate(date)} · ${title}`,
      text: `${note}\nPhoto: ${imagePath}`.trim(),
    })),
  };
}

function describeShares({ userData: { findings, shares }, formatInstant, now }: SectionContext): PdfSection {
  const titlesById = new Map(findings.map(({ id, title }) => [id, title]));
  return {
    title: 'Shared links',
    columns: [
      { header: 'Created', width: 110 },
      { header: 'Findings' },
      { header: 'For' },
      { header: 'Status', width: 60 },
      { header: 'Views', width: 45 },
    ],
    rows: shares.map(share => [
      formatInstant(share.createdAt),
      listShareFindingIds(share)
        .map(id => titlesById.get(id) ?? 'A deleted finding')
        .join('; '),
      share.recipientLabel,
      SHARE_STATUS_LABELS[getShareStatus(share, now)],
      String(share.views),
    ]),
  };
}

function describeDiary({ userData, getTitle }: SectionContext): PdfSection {
  return {
    title: 'Day by day',
    columns: [{ header: 'Date', width: 80 }, { header: 'Done' }, { header: 'Check-in', width: 180 }],
    rows: listDiaryDays(userData).map(({ date, doneGoals, completions, answers }) => {
      const extraTitles = completions
        .filter(({ contentId }) => !doneGoals.some(goal => goal.contentRef === contentId))
        .map(({ contentId }) => getTitle(contentId));
      return [
        formatCalendarDate(date),
        [...doneGoals.map(getGoalLabel), ...extraTitles].join('\n'),
        answers.map(({ label, values }) => `${label}: ${values.join(', ')}`).join('\n'),
      ];
    }),
  };
}

function describePlans({ userData, getTitle }: SectionContext): PdfSection {
  return {
    title: 'Exercise plans',
    columns: [{ header: 'Plan' }, { header: 'Stage reached', width: 90 }],
    rows: getRecords(userData, planEnrolmentCollection).map(({ planId, stageIndex }) => [
      getTitle(planId),
      String(stageIndex + 1),
    ]),
  };
}

function describeFavourites({ userData, getTitle }: SectionContext): PdfSection {
  const favourites = getRecords(userData, favouriteCollection).filter(({ isFavourite }) => isFavourite);
  return {
    title: 'Favourites',
    columns: [{ header: 'Title' }],
    rows: favourites.map(({ contentId }) => [getTitle(contentId)]),
  };
}

function describeMessages({ userData, getTitle, formatInstant }: SectionContext): PdfSection {
  const messages = [
    ...userData.posts.map(post => ({ ...post, label: `Post in ${getTitle(post.groupId)}` })),
    ...userData.comments.map(comment => ({ ...comment, label: 'Comment' })),
  ];
  return {
    title: 'Your posts and comments',
    entries: sortBy(messages, 'createdAt').map(({ createdAt, label, body }) => ({
      heading: `${formatInstant(createdAt)} · ${label}`,
      text: body,
    })),
  };
}

/** In print order, without the empty sections. */
export function listPdfSections(context: SectionContext): PdfSection[] {
  return [
    describeAccount(context),
    describeAppointments(context),
    describeQuestions(context),
    describeFindings(context),
    describeShares(context),
    describePlans(context),
    describeFavourites(context),
    describeMessages(context),
    describeDiary(context),
  ].filter(section => ('rows' in section ? section.rows : section.entries).length > 0);
}
