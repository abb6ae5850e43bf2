sit-to-stand:
  base: seated
  view: [56, 9]
  keys:
    - { move: 1, hold: 0.5, foot: [0.12, 0, 0.47, 5], shoulder: [55, 86], elbow: 8, forearm: 75 }
    - { move: 0.8, at: [0, 0.585, 0.045], body: 30, spine: 8, neck: -18, shoulder: [88, 86] }
    - { move: 0.7, at: [0, 0.69, 0.16], body: 36, spine: 4, poster: true }
    - { move: 1.2, hold: 0.7, at: [0, 0.928, 0.345], body: 0, spine: 0, neck: 0, shoulder: [70, 86] }
    - { from: 2, move: 1.3 }
    - { from: 1, move: 0.8 }

side-leg-lift:
  base: sideLying
  keys:
    - hold: 0.5
      hipR: [0, -8]
      kneeR: 0
      ankleR: 0
      handR: { on: floor, at: [-0.22, 0, 0.2], fingers: [-0.8, 0, 0.6], elbow: [0.6, -1, 0.5] }
    - { hold: 0.8, hipR: [0, 30] }

glute-bridge:
  base: supineKneesBent
  keys:
    - { hold: 0.6, hand: { on: floor, at: [0.28, 0, 0.08], elbow: [1, 0, -0.25] } }
    - { hold: 1.5, body: -118, spine: 6, neck: 44 }

step-up:
  base: standing
  view: [62, 9]
  stepHeight: 0.13
  props:
    - { type: step, at: [0, 0, 0.42] }
    - { type: wall, at: [-0.56, 0, 0], turn: 90 }
  keys:
    - move: 1.1
      hold: 0.4
      handR: { on: wall, at: [0.56, 1.3, 0.26], palm: [1, 0, 0], fingers: [0, 1, 0.2], elbow: [0.3, -1, -0.5] }
      gripR: 0
    - { move: 1.1, footL: [0.11, 0.15, 0.48, 6], loadL: 0.4, body: 6, poster: true }
    - { move: 1.3, hold: 0.5, footR: [0.11, 0.15, 0.48, 6], loadL: 1, body: 0 }
    - { from: 1, move: 1.3 }

band-biceps-curl:
  base: standing
  view: [38, 8]
  props: [{ type: band, heldBy: [handL, footL, footR, handR] }]
  keys:
    - { hold: 0.5, shoulder: [13, 25], elbow: 14, forearm: -80, grip: 0.9 }
    - { hold: 0.6, elbow: 125 }

wall-push-up:
  base: standing
  anchor: ankles
  view: [100, 8]
  props: [{ type: wall, at: [0, 0, 0.72], turn: 180 }]
  keys:
    - { hold: 0.5, at: [0, 0.0745, 0], body: 9, hand: { on: wall, at: [0.22, 1.3, 0.72] }, grip: 0, spread: 0.5 }
    - { hold: 0.6, body: 19, neck: -5 }

kneeling-push-up:
  base: kneeling
  view: [70, 14]
  keys:
    - { hold: 0.5, at: [0, 0.05, -0.35], body: 56, knee: 36, neck: -4, hand: { on: floor, at: [0.25, 0, 0.5] }, grip: 0 }
    - { hold: 0.4, body: 68, knee: 24 }

lateral-raise:
  base: standing
  view: [16, 7]
  props: [{ type: dumbbells, heldBy: [handL, handR] }]
  keys:
    - { hold: 0.5, shoulder: [15, 15], elbow: 12, grip: 0.72 }
    - { hold: 0.7, shoulder: [84, 15, 5] }

heel-slide:
  base: supine
  stepHeight: 0
  keys:
    - { hold: 0.5, foot: [0.11, 0, 0.979], heel: -62 }
    - { hold: 0.5, footL: [0.11, 0, 0.57], heelL: -12 }

bird-dog:
  base: allFours
  keys:
    - { move: 1, hold: 0.5 }
    - { move: 1, hipL: 52, kneeL: 70, ankleL: -52, shoulderR: [120, 88], elbowR: 4, forearmR: 80, wristR: -58 }
    - { move: 1.3, hold: 1.5, hipL: -5, kneeL: 2, ankleL: -30, shoulderR: [166, 84], forearmR: 10, wristR: 0 }
    - { from: 1, move: 1.3 }
