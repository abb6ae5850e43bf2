import {
  applyOutline,
  drawCircle,
  drawRectangle,
  fillPath,
  groupShapes,
  placeShapes,
  strokePath,
} from '../svg';
import type { Motif } from './motif';

export const ACTIVITY_MOTIFS = {
  trainer: ({ accent, light, dark }) =>
    groupShapes(
      fillPath('M-96-20V-104Q-60-74-34-116Q10-66 70-56Q102-48 102-20Z', accent),
      strokePath('M-22-94l-12 14M-2-80l-12 14M20-68l-11 14', light, 6),
      fillPath('M-96-20V-76Q-58-66-54-20Z', dark),
      drawRectangle(-102, -26, 208, 24, light, 11),
      strokePath('M-94-2H98', dark, 6),
    ),
  dumbbell: ({ near, dark, accent }) =>
    groupShapes(
      strokePath('M-94-50H94', dark, 17),
      strokePath('M-78-76v52M78-76v52', near, 20),
      strokePath('M-52-86v72M52-86v72', accent, 28),
    ),
  waterBottle: ({ near, dark, light, accent }) =>
    groupShapes(
      strokePath('M-13-166v-24h26v24', dark, 7),
      drawRectangle(-25, -170, 50, 30, accent, 7),
      drawRectangle(-40, -146, 80, 146, near, 22),
      strokePath('M-24-84q12-12 24 0t24 0M-24-60q12-12 24 0t24 0', light, 6),
    ),
  bicycle: ({ dark, accent }) =>
    groupShapes(
      applyOutline(dark, 6, drawCircle(-66, -44, 41, 'none'), drawCircle(66, -44, 41, 'none')),
      strokePath('M-66-44L-30-104L-8-44ZM-8-44L46-108M66-44L40-128M-30-104l-6-16', accent, 7),
      strokePath('M-50-122h30M40-128l-4-12h-20', dark, 8),
      drawRectangle(52, -132, 36, 27, dark, 6),
    ),
  chair: ({ dark, accent }) =>
    groupShapes(
      strokePath('M-54-4L-46-84V-190M54-4L46-84V-190M-50-38H50M-16-170v84M16-170v84', dark, 9),
      drawRectangle(-56, -194, 112, 32, accent, 10),
      drawRectangle(-66, -94, 132, 22, accent, 10),
    ),
  exerciseMat: ({ near, dark, light }) =>
    groupShapes(
      fillPath('M-104 0L-62-44H80L44 0Z', near),
      strokePath('M42-30L76-66', dark, 60),
      drawCircle(42, -30, 30, near),
      strokePath('M42-30c10 0 8-12-2-12c-18 0-16 26 2 26c26 0 24-36-2-36', light, 3),
    ),
  kite: ({ accent, light, dark, near }) =>
    placeShapes(
      0,
      -30,
      1,
      strokePath('M-10-76C-20-30-70-60-60-20S-90 10-110 16', dark, 2.5),
      fillPath('M44-216L80-136L-10-76L-32-178Z', accent),
      fillPath('M44-216L23-157L80-136Z', light),
      fillPath('M-10-76L23-157L-32-178Z', near),
      fillPath('M-48-58l18 26l4-26l-26 22Z', accent),
    ),
  signpost: ({ dark, accent, light, near }) =>
    groupShapes(
      strokePath('M0-4V-200', dark, 12),
      fillPath('M-46-188H62L86-166L62-144H-46Z', accent),
      fillPath('M46-132H-62L-86-110L-62-88H46Z', near),
      strokePath('M-26-166H50M26-110H-50', light, 5),
    ),
  wateringCan: ({ near, accent, dark }) =>
    groupShapes(
      strokePath('M-46-104C-112-116-108-30-48-30', dark, 10),
      strokePath('M36-30L82-110', near, 15),
      strokePath('M68-124L100-106', dark, 13),
      drawRectangle(-56, -124, 102, 124, near, 14),
      drawRectangle(-56, -88, 102, 22, accent),
    ),
} satisfies Record<string, Motif>;
