import { randomUUID } from 'node:crypto';

import type * as Fhir from '@medplum/fhirtypes';
import {
  APPOINTMENT_DURATION_MINUTES,
  appointmentCollection,
  checkInCollection,
  type Activity,
  type Appointment,
  type CheckIn,
  type Goal,
} from '@sorrel/domain';
import { addMinutes } from 'date-fns/addMinutes';

import { listDiaryDays } from './diary';
import {
  getAppointmentTypeLabel,
  getGoalLabel,
  listCheckInAnswers,
  listProfileAnswers,
  type GetContentTitle,
} from './labels';
import { getRecords, type ExportedAccount, type ExportedFinding, type UserData } from './userData';

// Sorrel's questions and scales are its own and are not mapped to LOINC or SNOMED CT, so they are text.
// FHIR forbids empty strings and arrays, so an empty value is omitted.

const OBSERVATION_CATEGORY_SYSTEM = 'http://terminology.hl7.org/CodeSystem/observation-category';
const UCUM_SYSTEM = 'http://unitsofmeasure.org';
const URI_SYSTEM = 'urn:ietf:rfc:3986';

type PatientReference = Fhir.Reference<Fhir.Patient>;

function toUrn(uuid: string): string {
  return `urn:uuid:${uuid}`;
}

function toPatient({ pseudonymousId, email, profile }: ExportedAccount, publicUrl: string): Fhir.Patient {
  return {
    resourceType: 'Patient',
    id: pseudonymousId,
    identifier: [{ system: new URL('/fhir/Patient', publicUrl).href, value: pseudonymousId }],
    name: profile ? [{ use: 'nickname', text: profile.nickname }] : undefined,
    telecom: [{ system: 'email', value: email }],
  };
}

/** Not a `Condition`, because the profile is self-reported and holds no diagnosis. */
function toProfileResponse(account: ExportedAccount, patient: PatientReference): Fhir.QuestionnaireResponse {
  return {
    resourceType: 'QuestionnaireResponse',
    status: 'completed',
    subject: patient,
    source: patient,
    item: listProfileAnswers(account).map(({ name, label, values }) => ({
      linkId: name,
      text: label,
      answer: values.map(valueString => ({ valueString })),
    })),
  };
}

function toCheckInObservations(checkIn: CheckIn, patient: PatientReference): Fhir.Observation[] {
  return listCheckInAnswers(checkIn).map(({ label, values }) => ({
    resourceType: 'Observation',
    status: 'final',
    category: [{ coding: [{ system: OBSERVATION_CATEGORY_SYSTEM, code: 'survey' }] }],
    code: { text: label },
    subject: patient,
    performer: [patient],
    effectiveDateTime: checkIn.date,
    valueCodeableConcept: { text: values.join(', ') },
  }));
}

function toActivityObservation(
  activity: Activity,
  title: string,
  patient: PatientReference,
): Fhir.Observation {
  return {
    resourceType: 'Observation',
    status: 'final',
    category: [{ coding: [{ system: OBSERVATION_CATEGORY_SYSTEM, code: 'activity' }] }],
    code: { text: title },
    subject: patient,
    performer: [patient],
    effectiveDateTime: activity.date,
    valueQuantity: { value: activity.minutes, unit: 'minutes', system: UCUM_SYSTEM, code: 'min' },
  };
}

function toGoal(goal: Goal, patient: PatientReference): Fhir.Goal {
  return {
    resourceType: 'Goal',
    lifecycleStatus: 'completed',
    description: { text: getGoalLabel(goal) },
    subject: patient,
    startDate: goal.date,
  };
}

function toAppointment(appointment: Appointment, patient: PatientReference): Fhir.Appointment {
  const { id, title, startsAt, place } = appointment;
  const location: Fhir.AppointmentParticipant = {
    actor: { type: 'Location', display: place },
    status: 'accepted',
  };
  return {
    resourceType: 'Appointment',
    identifier: [{ system: URI_SYSTEM, value: toUrn(id) }],
    status: 'booked',
    serviceType: [{ text: getAppointmentTypeLabel(appointment) }],
    description: title,
    start: startsAt,
    end: addMinutes(startsAt, APPOINTMENT_DURATION_MINUTES).toISOString(),
    comment: 'Entered by the patient. The end time is assumed.',
    participant: [{ actor: patient, status: 'accepted' }, ...(place ? [location] : [])],
  };
}

/** Links to the image instead of embedding it, which would hold every image in memory at once. */
function toDocumentReference(finding: ExportedFinding, patient: PatientReference): Fhir.DocumentReference {
  const { id, title, date, note, createdAt, imagePath } = finding;
  return {
    resourceType: 'DocumentReference',
    identifier: [{ system: URI_SYSTEM, value: toUrn(id) }],
    status: 'current',
    subject: patient,
    date: createdAt,
    description: note || undefined,
    content: [{ attachment: { contentType: 'image/jpeg', url: imagePath, title, creation: date } }],
  };
}

/** The health records in `userData` as a FHIR R4 collection. Each `fullUrl` is an identity and is not served. */
export function createFhirBundle(
  userData: UserData,
  getTitle: GetContentTitle,
  now: Date,
  publicUrl: string,
): Fhir.Bundle {
  const { account, findings } = userData;
  const patient = { reference: `Patient/${account.pseudonymousId}` };
  const days = listDiaryDays(userData);
  const exercises = days.flatMap(day => day.completions).filter(({ area }) => area === 'exercise');
  const doneGoals = days.flatMap(day => day.doneGoals);
  const resources = [
    toPatient(account, publicUrl),
    ...(account.profile ? [toProfileResponse(account, patient)] : []),
    ...getRecords(userData, checkInCollection).flatMap(checkIn => toCheckInObservations(checkIn, patient)),
    ...exercises.map(activity => toActivityObservation(activity, getTitle(activity.contentId), patient)),
    ...doneGoals.map(goal => toGoal(goal, patient)),
    ...getRecords(userData, appointmentCollection).map(appointment => toAppointment(appointment, patient)),
    ...findings.map(finding => toDocumentReference(finding, patient)),
  ];
  return {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: now.toISOString(),
    entry: resources.map(({ id = randomUUID(), ...resource }) => ({
      fullUrl: new URL(`/fhir/${resource.resourceType}/${id}`, publicUrl).href,
      resource: { ...resource, id },
    })),
  };
}
