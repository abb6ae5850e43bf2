import {
  composeCover,
  createHill,
  createHills,
  createTrail,
  createWater,
  drawMountains,
  drawRipples,
  drawSteppingStones,
  placeMotif,
} from './landscape';
import { drawBranch, drawFlower, drawSeedling, drawSongbird, drawTree, drawWaterLily } from './natureMotifs';
import { drawCup, drawGate, drawJug, drawLantern, drawTable, drawWindowFrame } from './objectMotifs';
import { PALETTES } from './palettes';
import { drawBalloon, drawCloud, drawFlock, drawMist, drawStars, drawSun } from './skyMotifs';

export const MINDFULNESS_COVERS = {
  'feet-on-the-floor': composeCover(
    PALETTES.golden,
    placeMotif(drawSun, 560, 150, 0.7),
    placeMotif(drawMountains, 400, 472, 1.2),
    createHill('near', 450, -20),
  ),
  'see-hear-feel': composeCover(
    PALETTES.coast,
    placeMotif(drawCloud, 190, 260, 0.8),
    placeMotif(drawCloud, 620, 170, 0.7),
    createHills(460, 40),
    placeMotif(drawBalloon, 400, 210, 1.3),
  ),
  'a-cup-of-something': composeCover(PALETTES.dawn, drawTable, placeMotif(drawCup, 390, 500, 1.2)),
  'the-view-from-your-window': composeCover(
    PALETTES.morning,
    placeMotif(drawSun, 500, 190, 0.55),
    placeMotif(drawCloud, 300, 230, 0.7),
    createHills(370, 50),
    drawWindowFrame,
    placeMotif(drawSeedling, 530, 508, 0.55),
  ),
  'check-in-with-your-energy': composeCover(
    PALETTES.coast,
    placeMotif(drawSun, 400, 270, 2),
    drawTable,
    placeMotif(drawJug, 385, 505, 1.25),
  ),
  'listening-near-and-far': composeCover(
    PALETTES.morning,
    placeMotif(drawSun, 420, 240, 1.8),
    createHills(480, 30),
    placeMotif(drawBranch, 380, 370, 1.1),
    placeMotif(drawSongbird, 400, 368, 1.5),
  ),
  'a-kind-word-for-yourself': composeCover(
    PALETTES.sunset,
    drawStars,
    createHills(400, -40),
    placeMotif(drawLantern, 400, 530, 1.3),
  ),
  'one-thing-at-a-time': composeCover(
    PALETTES.mist,
    placeMotif(drawSun, 400, 210, 0.8),
    createHills(350, 30),
    placeMotif(drawMist, 400, 350),
    placeMotif(drawMist, 460, 250),
    placeMotif(drawGate, 400, 530, 1.3),
  ),
  'one-small-good-thing': composeCover(
    PALETTES.dawn,
    createHills(430, -40),
    placeMotif(drawFlower, 400, 570, 1.75),
  ),
  'counting-to-five': composeCover(
    PALETTES.coast,
    placeMotif(drawCloud, 260, 140, 0.8),
    createHill('middle', 230, -40),
    createWater(250, 200),
    placeMotif(drawSteppingStones, 310, 530),
  ),
  'thoughts-like-weather': composeCover(
    PALETTES.coast,
    placeMotif(drawSun, 520, 190),
    placeMotif(drawCloud, 400, 310, 1.7),
    placeMotif(drawCloud, 170, 150, 0.7),
    placeMotif(drawCloud, 660, 370, 0.6),
    createHills(480, 40),
  ),
  'a-gentle-body-scan': composeCover(PALETTES.dawn, placeMotif(drawSun, 450, 260, 1.1), createHills(350, 70)),
  'room-around-an-ache': composeCover(
    PALETTES.dawn,
    createHill('middle', 230, 30),
    createWater(250),
    placeMotif(drawRipples, 400, 440, 1.3),
    placeMotif(drawWaterLily, 400, 440, 1.45),
  ),
  'ten-unhurried-steps': composeCover(
    PALETTES.golden,
    placeMotif(drawFlock, 240, 170),
    createHills(320, -44),
    createTrail(320, 'horizon'),
    placeMotif(drawTree, 600, 430, 0.7),
  ),
};
