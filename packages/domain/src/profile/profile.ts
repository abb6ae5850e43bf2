import { number, object, string, type InferType } from 'yup';

import { createEnumField, createEnumListField } from '../schemaFields';
import { countCodePoints } from '../text';
import {
  DIETS,
  FITNESS_LEVELS,
  PRECAUTIONS,
  SIDE_EFFECTS,
  THERAPY_PHASES,
  type FitnessLevel,
} from './vocabulary';

const MIN_NICKNAME_LENGTH = 3;
const MAX_NICKNAME_LENGTH = 20;

const RESERVED_NICKNAMES = ['formermember', 'moderator'];
const NICKNAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} ._'’-]*$/u;
/** A number copied from a contacts app can be wrapped in invisible direction marks, which are in `\p{Cf}`. */
const PHONE_NUMBER_PATTERN = /^[\s\p{Cf}]*\(?\+?(?:[\s()./\p{Pd}]*\d){3,20}[\s\p{Cf})]*$/u;

export function normalizeNickname(nickname: string): string {
  return nickname.normalize('NFKC').trim().replace(/\s+/g, ' ');
}

function isReservedNickname(nickname: string): boolean {
  return RESERVED_NICKNAMES.includes(nickname.toLowerCase().replace(/[ ._'’-]/g, ''));
}

const nicknameField = string()
  .required()
  .test({
    name: 'nicknameLength',
    message: `nickname must have ${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters`,
    skipAbsent: true,
    test: value => {
      const length = countCodePoints(normalizeNickname(value));
      return length >= MIN_NICKNAME_LENGTH && length <= MAX_NICKNAME_LENGTH;
    },
  })
  .test({
    name: 'nicknameCharacters',
    message: "nickname may contain only letters, digits, spaces and . _ ' -",
    skipAbsent: true,
    test: value => NICKNAME_PATTERN.test(normalizeNickname(value)),
  })
  .test({
    name: 'nicknameReserved',
    message: 'nickname is reserved',
    skipAbsent: true,
    test: value => !isReservedNickname(normalizeNickname(value)),
  });

export const profileSchema = object({
  nickname: nicknameField,
  therapyPhase: createEnumField(THERAPY_PHASES),
  otherTherapies: createEnumListField(THERAPY_PHASES),
  sideEffects: createEnumListField(SIDE_EFFECTS),
  diets: createEnumListField(DIETS),
  precautions: createEnumListField(PRECAUTIONS),
  fitnessLevel: number<FitnessLevel>().required().oneOf(FITNESS_LEVELS),
  careTeamPhone: string()
    .nullable()
    .defined()
    .max(40)
    .matches(PHONE_NUMBER_PATTERN, { name: 'phoneNumber', message: 'careTeamPhone must be a phone number' }),
});
export type Profile = InferType<typeof profileSchema>;

/** The profile fields that decide what suits a user. */
export type HealthProfile = Omit<Profile, 'nickname' | 'careTeamPhone'>;
