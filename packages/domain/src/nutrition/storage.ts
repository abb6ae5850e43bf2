/** Selects the advice on leftovers. `rice` is stricter than `chilled`, because its spores survive cooking. */
export const STORAGE_CATEGORIES = ['chilled', 'rice', 'baked', 'dry', 'frozen'] as const;
export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

/**
 * The limits for low white cell counts. They apply to every profile, because a user may not know their count.
 * docs/nutrition.md lists the sources.
 */
export const STORAGE_LIMITS = {
  coolingHours: 2,
  riceCoolingHours: 1,
  perishableHours: 24,
  dryDays: 7,
} as const;
