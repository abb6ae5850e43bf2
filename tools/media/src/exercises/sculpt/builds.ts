// All builds share one skeleton and nearly the same back, so a pose fits every presenter.
export interface Build {
  /** Millimetres, one value for each of TRUNK_HEIGHTS. */
  halfWidths: number[];
  fronts: number[];
  /** Centre and radius in metres; null for a flat chest. */
  bust: { x: number; y: number; z: number; radius: number } | null;
  buttockOffset: number;
  armScale: number;
  legScale: number;
  neckScale: number;
  jawScale: number;
}

export const TRUNK_HEIGHTS = [795, 840, 900, 960, 1020, 1090, 1150, 1220, 1290, 1340, 1375, 1410];
export const TRUNK_BACKS = [-40, -85, -110, -108, -92, -84, -90, -100, -105, -95, -80, -60];

export const BUILDS = {
  slim: {
    halfWidths: [30, 120, 160, 163, 147, 129, 131, 138, 142, 133, 90, 40],
    fronts: [10, 60, 85, 99, 99, 93, 96, 100, 88, 58, 30, 0],
    bust: { x: 0.058, y: 1.232, z: 0.06, radius: 0.066 },
    buttockOffset: 0.07,
    armScale: 1,
    legScale: 1,
    neckScale: 1,
    jawScale: 1,
  },
  flatChested: {
    halfWidths: [30, 122, 163, 167, 153, 137, 136, 139, 142, 133, 90, 40],
    fronts: [10, 60, 88, 104, 106, 100, 96, 92, 82, 57, 30, 0],
    bust: null,
    buttockOffset: 0.072,
    armScale: 1.02,
    legScale: 1.03,
    neckScale: 1,
    jawScale: 1,
  },
  full: {
    halfWidths: [34, 138, 186, 194, 184, 168, 161, 157, 152, 138, 95, 44],
    fronts: [12, 72, 110, 136, 143, 135, 127, 120, 100, 66, 35, 3],
    bust: { x: 0.066, y: 1.218, z: 0.078, radius: 0.078 },
    buttockOffset: 0.092,
    armScale: 1.22,
    legScale: 1.17,
    neckScale: 1.12,
    jawScale: 1.08,
  },
  male: {
    halfWidths: [30, 118, 154, 159, 157, 154, 155, 160, 162, 150, 105, 48],
    fronts: [10, 62, 88, 106, 114, 115, 114, 113, 102, 72, 40, 6],
    bust: null,
    buttockOffset: 0.062,
    armScale: 1.18,
    legScale: 1.02,
    neckScale: 1.22,
    jawScale: 1.12,
  },
} satisfies Record<string, Build>;
export type BuildName = keyof typeof BUILDS;
