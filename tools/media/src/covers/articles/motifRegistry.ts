import * as food from '../foodMotifs';
import { placeMotif } from '../landscape';
import * as nature from '../natureMotifs';
import * as objects from '../objectMotifs';
import { drawBalloon } from '../skyMotifs';
import { placeShapes } from '../svg';
import { ACTIVITY_MOTIFS } from './activityMotifs';
import { CARE_MOTIFS } from './careMotifs';
import { HOME_MOTIFS } from './homeMotifs';
import { KITCHEN_MOTIFS } from './kitchenMotifs';
import type { Motif } from './motif';

/** Motifs shared with the other covers are translated and scaled to the bounds of `Motif`. */
export const MOTIFS = {
  ...ACTIVITY_MOTIFS,
  ...CARE_MOTIFS,
  ...HOME_MOTIFS,
  ...KITCHEN_MOTIFS,
  balloon: placeMotif(drawBalloon, 0, -160, 0.75),
  bench: placeMotif(objects.drawBench, 0, 0, 0.8),
  cottage: placeMotif(objects.drawCottage, 0, -10, 0.9),
  cup: placeMotif(objects.drawCup, 0, -12, 0.58),
  flower: placeMotif(nature.drawFlower, 0, 0, 0.75),
  jug: placeMotif(objects.drawJug, -10, -6, 0.66),
  lantern: placeMotif(objects.drawLantern, 0, -4, 0.8),
  lighthouse: placeMotif(objects.drawLighthouse, 0, -24, 0.75),
  sailingBoat: placeMotif(objects.drawSailingBoat, 0, -10, 0.76),
  seedling: placeMotif(nature.drawSeedling, 0, 0, 0.7),
  songbird: placeMotif(nature.drawSongbird, 10, 0, 1),
  songbirdPair: placeMotif(nature.drawSongbirdPair, 0, 0, 0.78),
  tree: placeMotif(nature.drawTree, 0, -4, 0.76),
  umbrella: placeMotif(objects.drawUmbrella, 0, -110, 0.62),
  waterLily: placeMotif(nature.drawWaterLily, 0, -20, 0.95),
  almonds: () => placeShapes(0, -66, 1.4, food.ALMONDS),
  aubergine: () => placeShapes(0, -88, 1.6, food.AUBERGINE),
  beans: () => placeShapes(0, -66, 1.6, food.BEANS),
  bread: () => placeShapes(0, -82, 1.6, food.BREAD),
  broccoli: () => placeShapes(0, -90, 1.45, food.BROCCOLI),
  carrot: () => placeShapes(0, -90, 1.4, food.CARROT),
  cheese: () => placeShapes(0, -60, 1.45, food.CHEESE),
  mug: () => placeShapes(-10, -62, 1.35, food.drawMug('#bd7c42')),
  oil: () => placeShapes(0, -90, 1, food.OIL_BOTTLE),
  porridge: () => placeShapes(0, -58, 1.2, food.drawBowl('#e6cd9c')),
  soup: () => placeShapes(0, -58, 1.2, food.drawBowl('#f5a53f')),
  tomato: () => placeShapes(0, -62, 1.6, food.TOMATO),
  water: () => placeShapes(0, -88, 1.25, food.drawGlass('#8ed5ee')),
  wheat: () => placeShapes(0, -104, 1.15, food.WHEAT),
  yoghurt: () => placeShapes(0, -58, 1.2, food.drawBowl('#ffffff')),
} satisfies Record<string, Motif>;
