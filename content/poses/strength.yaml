towel-knee-straighten:
  base: supine
  presenter: older
  view: [80, 16]
  props: [{ type: towel, at: [0.16, 0, 0.36], size: 0.085 }]
  keys:
    - { move: 1.7, hold: 0.5, hipL: [14, 2], kneeL: 36, ankleL: -15 }
    - { move: 1.5, hold: 1.2, kneeL: 1, ankleL: 5 }

seated-knee-extension:
  base: seated
  view: [-58, 9]
  keys:
    - { move: 1.8, hold: 0.5, at: [0, 0.59, -0.08], foot: [0.12, 0, 0.44, 5] }
    - { move: 1.8, hold: 0.9, hipL: [79, 4], kneeL: 6, ankleL: 14 }

straight-leg-raise:
  base: supineKneesBent
  presenter: flatChested
  view: [80, 14]
  keys:
    - { move: 2.2, hold: 0.5, hipL: [-3, 2], kneeL: 3, ankleL: -24 }
    - { move: 0.6, hold: 0.2, kneeL: 0, ankleL: 5 }
    - { move: 1.7, hold: 0.7, hipL: [24, 2] }

band-leg-press:
  base: seated
  presenter: headscarf
  view: [62, 9]
  stepHeight: 0
  props: [{ type: band, heldBy: [handL, footL, handR] }]
  keys:
    - move: 2.2
      hold: 0.5
      at: [0, 0.585, 0.07]
      footR: [0.19, 0, 0.57, 12]
      footL: [0.07, 0.22, 0.65]
      heelL: -18
      hand: { on: air, at: [0.15, -0.08, 0.21], fingers: [-0.2, -0.1, 1], elbow: [0.3, -0.6, -1] }
      grip: 0.9
    - { move: 1.7, hold: 0.5, footL: [0.07, 0.16, 1.02], heelL: -62 }

wall-sit:
  base: standing
  presenter: man
  anchor: pelvis
  view: [76, 8]
  props: [{ type: wall, at: [0, 0, -0.14] }]
  keys:
    - { hold: 0.6, at: [0, 0.835, -0.01], foot: [0.12, 0, 0.485, 5], shoulder: [13, -15] }
    - { hold: 4, at: [0, 0.71, -0.01] }

supported-mini-squat:
  base: behindChair
  keys:
    - { hold: 0.6 }
    - { hold: 0.4, at: [0, -0.09, -0.1], body: 22, neck: -12 }

sit-to-stand:
  base: seated
  presenter: headscarf
  view: [56, 9]
  keys:
    - { move: 1, hold: 0.5, foot: [0.12, 0, 0.47, 5], shoulder: [72, 86], elbow: 8, forearm: 75 }
    - { move: 0.8, at: [0, 0.585, 0.045], body: 30, spine: 2, neck: -18, shoulder: [104, 86] }
    - { move: 0.7, at: [0, 0.69, 0.2], body: 36, spine: 0, shoulder: [108, 86], poster: true }
    - { move: 1.2, hold: 0.7, at: [0, 0.928, 0.345], body: 0, neck: 0, shoulder: [72, 86] }
    - { from: 2, move: 1.3 }
    - { from: 1, move: 0.8 }

bodyweight-squat:
  base: standing
  view: [56, 8]
  keys:
    - { hold: 0.6, foot: [0.18, 0, 0.12, 14], shoulder: [12, 40] }
    - { hold: 0.4, at: [0, -0.28, -0.17], body: 33, spine: -4, neck: -18, shoulder: [104, 86], forearm: 70 }

goblet-squat:
  base: standing
  presenter: fuller
  view: [44, 8]
  props: [{ type: dumbbells, heldBy: [hands] }]
  keys:
    - hold: 0.6
      foot: [0.22, 0, 0.12, 20]
      hand: { on: air, at: [0.036, 0.03, 0.29], fingers: [-0.2, 0.5, 1], elbow: [0.25, -1, 0] }
      grip: 0.42
    - { hold: 0.4, at: [0, -0.33, -0.15], body: 28, spine: -4, neck: -14, kneeOut: 4 }

squat-jump:
  base: standing
  presenter: flatChested
  anchor: pelvis
  view: [62, 8]
  keys:
    - { move: 0.9, hold: 0.9, at: [0, 0.926, 0], shoulder: [13, 20] }
    - { move: 1, hold: 0.1, at: [0, 0.77, -0.13], body: 30, neck: -18, shoulder: [24, -48] }
    - { move: 0.42, at: [0, 0.975, 0.03], body: 4, neck: -2, heel: 28, shoulder: [36, 62], elbow: 20 }
    - { move: 0.17, at: [0, 1.075, 0.04], body: 2, foot: [0.11, 0.095, 0.12, 6], heel: 32, shoulder: [62, 80], elbow: 28, poster: true }
    - { move: 0.17, at: [0, 0.95, 0.02], body: 6, foot: [0.11, 0, 0.12, 6], heel: 22 }
    - { move: 0.33, at: [0, 0.8, -0.1], body: 24, neck: -14, heel: 0 }

heel-raise:
  base: seated
  closeUp: feet
  view: [66, 8]
  keys:
    - { move: 1.5, hold: 0.5, at: [0, 0.59, 0.04], foot: [0.12, 0, 0.53, 5] }
    - { move: 1.1, hold: 0.9, heel: 40 }

standing-heel-raise:
  base: behindChair
  view: [80, 6]
  keys:
    - { move: 1.5, hold: 0.5, foot: [0.11, 0, 0.08, 6] }
    - { move: 1.2, hold: 0.8, at: [0, 0, 0.03], heel: 36 }

single-leg-heel-raise:
  base: behindChair
  view: [80, 6]
  keys:
    - { move: 0.3, hold: 0.3, foot: [0.1, 0, 0.08, 6] }
    - { move: 0.3, heelR: 28, loadR: 0.3 }
    - { move: 0.7, hold: 0.2, at: [0.03, 0, 0], hipR: [10, 3], kneeR: 85, ankleR: -5 }
    - { move: 1.2, hold: 0.6, at: [0.03, 0, 0.03], heelL: 36, poster: true }
    - { from: 2, move: 1.5, hold: 0.2 }
    - { from: 1, move: 0.7 }

seated-toe-raise:
  base: seated
  closeUp: feet
  view: [66, 8]
  keys:
    - { move: 1.5, hold: 0.5, foot: [0.12, 0, 0.63, 5] }
    - { move: 1.1, hold: 0.9, heel: -36 }

wall-toe-raise:
  base: standing
  presenter: man
  view: [78, 7]
  props: [{ type: wall, at: [0, 0, -0.14] }]
  keys:
    - { move: 1.4, hold: 0.5, at: [0, 0, -0.19], foot: [0.11, 0, 0.3, 4], shoulder: [13, -15] }
    - { move: 1.3, hold: 0.8, at: [0, 0, -0.15], heel: -32 }

lying-leg-slide:
  base: supine
  presenter: flatChested
  view: [32, 40]
  keys:
    - { hold: 0.5, hip: [-3, 1], ankle: -4, shoulder: [22, -24] }
    - { hold: 0.5, hipL: [-3, 25] }

clamshell:
  base: sideLying
  presenter: headscarf
  view: [-24, 20]
  keys:
    - { move: 1.6, hold: 0.4 }
    - { move: 1.3, hold: 0.6, hipR: [39, 20.5, 44] }

side-leg-lift:
  base: sideLying
  keys:
    - hold: 0.5
      hipR: [0, -8]
      kneeR: 0
      ankleR: 0
      handR: { on: floor, at: [-0.22, 0, 0.2], fingers: [-0.8, 0, 0.6], elbow: [0.6, -1, 0.5] }
    - { hold: 0.8, hipR: [0, 30] }

band-side-step:
  base: standing
  view: [14, 8]
  secondSide: alternate
  stepHeight: 0.05
  props: [{ type: band, heldBy: [knees] }]
  keys:
    - move: 1
      hold: 0.5
      at: [0, -0.07, -0.06]
      body: 16
      neck: -10
      hand: hip
      footL: [-0.02, 0, 0.12, 6]
      footR: [0.29, 0, 0.12, 6]
      loadL: 0.5
      kneeOut: 6
    - { move: 0.95, at: [0, -0.05, -0.06], footL: [0.29, 0, 0.12, 6], loadL: 0.7, kneeOut: 14, poster: true }
    - { move: 0.55, at: [0, -0.035, -0.06], loadL: 1, loadR: 0.5 }

standing-leg-curl:
  base: behindChair
  view: [78, 8]
  keys:
    - { move: 0.35, hold: 0.3, foot: [0.1, 0, 0.1, 6] }
    - { move: 0.35, heelL: 20, loadL: 0.3 }
    - { move: 1.2, hold: 0.5, at: [-0.03, 0, 0], hipL: [2, 3], kneeL: 97, ankleL: 5 }
    - { from: 1, move: 1.3 }

standing-hip-extension:
  base: behindChair
  view: [82, 8]
  keys:
    - { move: 1.4, hold: 0.4, foot: [0.1, 0, 0.1, 6] }
    - { move: 1.4, hold: 0.8, at: [-0.02, 0, 0.02], body: 7, spine: -6, hipL: [-20, 3], kneeL: 0, ankleL: 6 }

glute-bridge:
  base: supineKneesBent
  keys:
    - { hold: 0.6, hand: { on: floor, at: [0.28, 0, 0.08], elbow: [1, 0, -0.25] } }
    - { hold: 1.5, body: -118, spine: 6, neck: 44 }

single-leg-bridge:
  base: supineKneesBent
  view: [-76, 16]
  keys:
    - { move: 0.9, hold: 0.3, hand: { on: floor, at: [0.28, 0, 0.08], elbow: [1, 0, -0.25] } }
    - { move: 1, hold: 0.2, hipL: [48, 1], kneeL: 2, ankleL: -10 }
    - { move: 1.4, hold: 0.8, body: -118, spine: 6, neck: 44, hipL: [0, 1], poster: true }
    - { from: 1, move: 1.5 }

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
      at: [0, -0.008, 0]
      handR: { on: wall, at: [0.56, 1.3, 0.26], palm: [1, 0, 0], fingers: [0, 1, 0.2], elbow: [0.3, -1, -0.5] }
      gripR: 0
    - { move: 1.1, footL: [0.11, 0.15, 0.48, 6], loadL: 0.4, body: 6, poster: true }
    - { move: 1.3, hold: 0.5, footR: [0.11, 0.15, 0.48, 6], loadL: 1, body: 0 }
    - { from: 1, move: 1.3 }

supported-split-squat:
  base: besideChair
  view: [68, 8]
  props: [{ type: chair, at: [-0.605, 0, -0.05], turn: -90 }]
  keys:
    - { move: 1.1, hold: 0.3, at: [0, -0.006, 0], handR: { on: sideChairBack, at: [0.36, 0.938, 0.02] }, handL: hip }
    - { move: 1.2, hold: 0.3, at: [0, -0.01, 0], body: 4, footL: [0.11, 0, -0.55, 2], heelL: 42, loadL: 0.8 }
    - { move: 1.5, hold: 0.4, at: [0, -0.12, 0], heelL: 54, poster: true }
    - { from: 1, move: 1.4, hold: 0.3 }

reverse-lunge:
  base: standing
  anchor: pelvis
  view: [78, 8]
  keys:
    - { move: 1.05, hold: 0.4, at: [0, 0.923, 0], hand: hip }
    - { move: 1.1, at: [-0.03, 0.825, -0.22], body: 10, neck: -6, footL: [0.11, 0, -0.66, 2], heelL: 48 }
    - { move: 1.1, hold: 0.3, at: [-0.01, 0.62, -0.3], body: 8, heelL: 72, poster: true }
    - { from: 1, move: 1.1 }

hip-hinge:
  base: standing
  view: [74, 8]
  keys:
    - { move: 2.1, hold: 0.8, hand: hip }
    - { move: 2.3, hold: 0.8, at: [0, -0.025, -0.11], body: 48, spine: -3, neck: -4 }

weighted-deadlift:
  base: standing
  presenter: fuller
  view: [62, 8]
  props: [{ type: dumbbells, heldBy: [handL, handR] }]
  keys:
    - { move: 2.2, hold: 0.8, shoulder: [15, 80], elbow: 6, forearm: 88, grip: 0.72 }
    - { move: 2.4, hold: 0.6, at: [0, -0.04, -0.17], body: 62, spine: -3, neck: -10, shoulder: [54, 87], elbow: 3 }

elbow-bend:
  base: seated
  view: [56, 9]
  keys:
    - { move: 1.7, hold: 0.4, shoulder: [15, 0, 8], elbow: 6, forearm: -80, grip: 0.05 }
    - { move: 1.5, hold: 0.4, shoulder: [13, 15, 8], elbow: 136 }

band-biceps-curl:
  base: standing
  view: [38, 8]
  props: [{ type: band, heldBy: [handL, footL, footR, handR] }]
  keys:
    - { hold: 0.5, shoulder: [13, 25], elbow: 14, forearm: -80, grip: 0.9 }
    - { hold: 0.6, elbow: 125 }

hammer-curl:
  base: standing
  presenter: bun
  view: [-52, 8]
  secondSide: alternate
  props: [{ type: dumbbells, heldBy: [handL, handR] }]
  keys:
    - { move: 1.4, hold: 0.2, shoulder: [13, 10], elbow: 8, grip: 0.72 }
    - { move: 1.15, hold: 0.25, shoulderL: [13, 25], elbowL: 122 }

shoulder-blade-squeeze:
  base: seated
  presenter: flatChested
  view: [132, 22]
  closeUp: upperBody
  keys:
    - { move: 1.6, hold: 1, at: [0, 0.585, 0.1], foot: [0.12, 0, 0.62, 5], shoulder: [16, 45], elbow: 85, shrug: [0, 8], grip: 0.3 }
    - { move: 1.6, hold: 1.8, spine: -2, neck: 4, shoulder: [17, -42, 12], elbow: 98, shrug: [-2, -18] }

band-row:
  base: seated
  presenter: fuller
  view: [62, 9]
  props: [{ type: band, heldBy: [handL, footL, footR, handR] }]
  keys:
    - move: 2.2
      hold: 0.5
      at: [0, 0.587, 0.13]
      foot: [0.08, 0, 0.93]
      heel: -42
      hand: { on: air, at: [0.18, -0.15, 0.5], fingers: [0, -0.5, 1], elbow: [0.25, -0.6, -1] }
      grip: 0.9
    - move: 1.7
      hold: 0.6
      hand: { on: air, at: [0.225, -0.11, 0.13], fingers: [0, -0.2, 1], elbow: [0.2, -0.4, -1] }
      shrug: [0, -8]

band-pull-apart:
  base: seated
  view: [20, 12]
  props: [{ type: band, heldBy: [hands] }]
  keys:
    - { hold: 0.5, shoulder: [76, 86], elbow: 8, forearm: 80, grip: 0.9 }
    - { move: 1.7, hold: 0.8, shoulder: [78, 22], forearm: 20, shrug: [0, -8] }

one-arm-row:
  base: standing
  presenter: bun
  view: [76, 9]
  props:
    - { type: chair, at: [-0.17, 0, 0.5], turn: 180 }
    - { type: dumbbells, heldBy: [handL] }
  keys:
    - move: 2.1
      hold: 0.6
      at: [0, -0.004, 0.06]
      body: 70
      neck: -8
      footL: [0.13, 0, -0.3, 10]
      footR: [0.12, 0, 0.18, 4]
      handR: { on: floor, at: [0.17, 0.455, 0.37] }
      gripR: 0
      handL: { on: floor, at: [0.2, 0.425, 0.26], palm: [-1, 0, 0], fingers: [0, -1, 0], elbow: [0.25, -1, -0.4] }
      gripL: 0.72
    - move: 1.7
      hold: 0.6
      handL: { on: floor, at: [0.22, 0.79, 0.08], palm: [-1, 0, 0], fingers: [0, -1, 0.2], elbow: [0.25, -0.6, -1] }
      shrugL: [0, -8]

palm-press:
  base: seated
  view: [22, 8]
  closeUp: upperBody
  keys:
    - { move: 0.6, hold: 0.3 }
    - { move: 0.6, hand: { on: air, at: [0.11, -0.07, 0.33], fingers: [-0.2, 0.5, 1] }, grip: 0 }
    - { move: 0.6, hand: { on: prayer, elbow: [0.6, -1, 0] } }
    - move: 0.6
      hold: 2.6
      hand: { on: prayer, at: [-0.006, 0.05, 0.25], fingers: [0, 1, 0.35], elbow: [1, -0.45, 0.1] }
      poster: true
    - { from: 1, move: 0.7 }

wall-push-up:
  base: standing
  anchor: ankles
  view: [100, 8]
  props: [{ type: wall, at: [0, 0, 0.72], turn: 180 }]
  keys:
    - { hold: 0.5, at: [0, 0.0745, 0], body: 9, hand: { on: wall, at: [0.22, 1.3, 0.72] }, grip: 0, spread: 0.5 }
    - { hold: 0.6, body: 19, neck: -5 }

band-chest-press:
  base: seated
  presenter: man
  view: [72, 16]
  props: [{ type: band, heldBy: [handL, [0.232, 0.82, -0.28], [-0.232, 0.82, -0.28], handR] }]
  keys:
    - move: 2.2
      hold: 0.5
      at: [0, 0.59, -0.09]
      body: -8
      neck: 4
      foot: [0.12, 0, 0.44, 5]
      hand: { on: air, at: [0.215, -0.06, 0.19], elbow: [0.7, -0.8, -1] }
      grip: 0.9
    - { move: 1.7, hold: 0.6, hand: { on: air, at: [0.19, 0.02, 0.575], fingers: [0, -0.1, 1], elbow: [0.7, -1, -0.3] } }

kneeling-push-up:
  base: kneeling
  view: [70, 14]
  keys:
    - { hold: 0.5, at: [0, 0.05, -0.35], body: 56, knee: 36, neck: -4, hand: { on: floor, at: [0.25, 0, 0.5] }, grip: 0 }
    - { hold: 0.4, body: 68, knee: 24 }

forward-arm-lift:
  base: seated
  presenter: headscarf
  view: [58, 9]
  keys:
    - { move: 1.1, hold: 0.5, shoulder: [15, 10], elbow: 6 }
    - { move: 1.1, shoulder: [38, 70] }
    - { move: 1.4, hold: 0.5, shoulder: [76, 84] }
    - { from: 1, move: 1.4 }

lateral-raise:
  base: standing
  view: [16, 7]
  props: [{ type: dumbbells, heldBy: [handL, handR] }]
  keys:
    - { hold: 0.5, shoulder: [15, 15], elbow: 12, grip: 0.72 }
    - { hold: 0.7, shoulder: [84, 15, 5] }

overhead-press:
  base: standing
  view: [26, 6]
  props: [{ type: dumbbells, heldBy: [handL, handR] }]
  keys:
    - move: 2.1
      hold: 0.6
      foot: [0.14, 0, 0.12, 6]
      hand: { on: air, at: [0.33, 0.22, 0.14], palm: [-0.5, 0, 1], fingers: [0, 1, 0], elbow: [0.6, -1, 0.3] }
      grip: 0.72
    - move: 1.8
      hold: 0.5
      hand: { on: air, at: [0.21, 0.775, 0.07], palm: [-0.3, 0, 1], fingers: [0, 1, 0], elbow: [1, -0.3, 0.5] }

heel-slide:
  base: supine
  stepHeight: 0
  keys:
    - { hold: 0.5, foot: [0.11, 0, 0.979], heel: -62 }
    - { hold: 0.5, footL: [0.11, 0, 0.57], heelL: -12 }

lying-march:
  base: supineKneesBent
  view: [-76, 18]
  secondSide: alternate
  keys:
    - { move: 1.7, hold: 0.3 }
    - { move: 1.6, hold: 0.4, hipL: [90, 2], kneeL: 98, ankleL: -12 }

dead-bug:
  base: supine
  view: [72, 16]
  keys:
    - { move: 2.2, hold: 0.6, hip: [88, 3], knee: 90, ankle: -10, shoulder: [90, 87], elbow: 4, forearm: 0, wrist: 0 }
    - { move: 2.3, hold: 0.9, shoulderR: [164, 84], hipL: [16, 2], kneeL: 4 }

bird-dog:
  base: allFours
  keys:
    - { move: 1, hold: 0.5 }
    - { move: 1, hipL: 52, kneeL: 70, ankleL: -52, shoulderR: [120, 88], elbowR: 4, forearmR: 80, wristR: -58 }
    - { move: 1.3, hold: 1.5, hipL: -5, kneeL: 2, ankleL: -30, shoulderR: [166, 84], forearmR: 10, wristR: 0 }
    - { from: 1, move: 1.3 }

forearm-plank:
  base: prone
  presenter: flatChested
  view: [80, 10]
  keys:
    - move: 0.5
      hold: 0.6
      at: [0, 0.228, 0.103]
      body: 77
      neck: -6
      hip: 11
      knee: 26
      hand: { on: floor, at: [0.12, 0, 0.8], fingers: [-0.15, 0, 1], elbow: [0.1, -1, 0.8] }
    - { move: 0.5, knee: 52, ankle: 0, toes: 30 }
    - { move: 0.5, hold: 0.2, foot: [0.09, 0.004, -0.75], heel: 84, toes: 0 }
    - { move: 1.3, hold: 4, at: [0, 0.272, 0.106], body: 83, heel: 68, poster: true }
    - { from: 2, move: 1.3, hold: 0.2 }
    - { from: 1, move: 0.5 }
