warrior-2:
  base: standing
  presenter: bun
  anchor: pelvis
  view: [4, 10]
  props: [{ type: mat, turn: 90 }]
  keys:
    - move: 2.5
      hold: 0.4
      at: [0, 0.803, 0]
      body: [0, 16]
      spine: [0, -16]
      footL: [0.63, 0, 0.02, 84]
      footR: [0.49, 0, 0.12, -10]
      shoulder: 20
    - { move: 1.6, hold: 0.2, shoulder: 90, elbow: 2, grip: 0 }
    - { move: 1.8, hold: 2.6, at: [0.105, 0.705, 0], neck: [0, 65], poster: true }

supported-tree:
  base: besideChair
  view: [14, 8]
  keys:
    - { hold: 0.5, foot: [0.09, 0, 0.12, 6], handL: hip }
    - { hold: 3, footL: [0.08, 0, 0.06, 58], heelL: 50, loadL: 0 }

sphinx:
  base: prone
  presenter: flatChested
  keys:
    - { move: 2.5, hold: 0.5, spine: -6, hand: { on: floor, at: [0.24, 0, 0.7], elbow: [1, -0.6, 0] } }
    - { move: 2.5, hold: 3, body: 78, hip: [-5, 2], spine: -32, neck: 8, hand: { on: floor, at: [0.24, 0, 0.7], elbow: [0.35, -1, 0] } }

seated-mountain:
  base: seated
  presenter: older
  view: [36, 8]
  keys:
    - { move: 1, hold: 0.8, body: -6, spine: 11, neck: 2 }
    - { move: 1, shoulder: [24, 25, 12], elbow: 52, forearm: 30 }
    - { move: 1.2, hold: 0.3, shoulder: [21, 10, 45], elbow: 8, forearm: -45, grip: 0, spread: 0.4 }
    - { move: 1.5, hold: 2.5, body: 0, spine: -2, neck: 0, chinTuck: 0.3, breath: 0.5, shrug: [-2, -6], poster: true }
    - { from: 1, move: 1.5 }

seated-sun-breath:
  base: seated
  presenter: headscarf
  view: [20, 8]
  keys:
    - { move: 1, hold: 0.5, shoulder: [16, 10, 20], grip: 0 }
    - { move: 1.4, shoulder: [85, 15, 65], forearm: -65 }
    - { move: 1.1, shoulder: [145, 22, 65], elbow: 20, poster: true }
    - { move: 1, hold: 0.5, hand: { on: prayer, at: [-0.006, 0.71, 0.08], fingers: [0, 1, 0], elbow: [1, 0, 0.4] } }
    - { move: 1.3, hand: { on: prayer, at: [-0.006, 0.4, 0.28], fingers: [0, 1, 0.1], elbow: [1, -0.8, 0.3] } }
    - { move: 1.2, hold: 0.3, hand: prayer }
    - { move: 1, shoulder: [20, 20, 16], elbow: 62, forearm: 0 }

half-sun-salutation:
  base: standing
  presenter: flatChested
  view: [62, 8]
  props: [{ type: mat }]
  keys:
    - { move: 1.6, hold: 0.5 }
    - { move: 1, shoulder: [85, 20, 55], forearm: -50, grip: 0 }
    - { move: 1, hold: 0.5, shoulder: [165, 50, 55], neck: -8 }
    - { move: 1.3, at: [0, -0.03, -0.09], body: 48, spine: 10, neck: 0, shoulder: [95, 55, 10], forearm: 30 }
    - { move: 1.3, hold: 0.7, at: [0, -0.06, -0.12], body: 82, spine: 40, neck: 10, hand: { on: shin, offset: [0, -0.12, 0] } }
    - { move: 1.3, hold: 0.9, body: 84, spine: 2, neck: -8, hand: { on: shin, offset: [0, 0.03, 0] }, poster: true }
    - { from: 4, move: 1.3, hold: 0.5 }
    - { from: 3, move: 1.4 }
    - { from: 2, move: 1.4, hold: 0.3 }

seated-cat-cow:
  base: seated
  presenter: fuller
  view: [72, 8]
  keys:
    - { move: 1.4, at: [0, 0.585, 0.1], foot: [0.12, 0, 0.62, 5] }
    - { move: 1.4, hold: 0.8, body: 11, spine: -20, neck: -8, shrug: [0, -10], breath: 0.8, poster: true }
    - { move: 2.6, hold: 0.8, body: -14, spine: 30, neck: 20, shrug: [0, 10], breath: 0 }

cat-cow:
  base: allFours
  presenter: bun
  anchor: knees
  view: [82, 10]
  keys:
    - { move: 1.4, at: [0, 0.05, -0.15] }
    - { move: 1.4, hold: 0.8, body: 96, hip: 96, spine: -27, neck: -16 }
    - { move: 2.8, hold: 0.8, body: 53, hip: 53, spine: 44, neck: 28, poster: true }

downward-dog:
  base: allFours
  presenter: man
  view: [82, 10]
  keys:
    - { move: 1.3, hold: 0.6, foot: [0.09, 0, -0.557], heel: 75, hand: { on: floor, at: [0.19, 0, 0.42] }, spread: 1 }
    - { move: 1.3, at: [0, 0.62, -0.17], body: 106, heel: 58 }
    - { move: 1.5, hold: 3, at: [0, 0.775, -0.223], body: 138, spine: 4, neck: 0, heel: 30 }
    - { from: 1, move: 1.5 }

chair-warrior:
  base: seated
  presenter: older
  view: [12, 8]
  keys:
    - { move: 2.2, hold: 0.5, at: [0, 0.585, 0.11], foot: [0.38, 0, 0.55, 32] }
    - { move: 1.8, hold: 0.3, shoulder: [74, 12, 40], elbow: 6, forearm: 20, grip: 0 }
    - { move: 1.5, hold: 3, shoulder: [74, 12, 78], elbow: 102, forearm: 0, spread: 0.6, poster: true }

warrior-1:
  base: standing
  presenter: fuller
  view: [66, 8]
  stepHeight: 0.025
  props: [{ type: mat }]
  keys:
    - { move: 1.3, hold: 0.3, foot: [0.11, 0, 0.42, 3], shoulder: [15, 30] }
    - { move: 1.3, hold: 0.1, footL: [0.18, 0, -0.38, 35], body: 6, spine: -4 }
    - { move: 1, at: [0, 0, 0.12], body: 10, spine: -9, shoulder: [18, 55] }
    - { move: 1.5, hold: 2, shoulder: [165, 72, 15], elbow: 4, grip: 0, spine: -12, poster: true }
    - { from: 2, move: 1.4 }
    - { from: 1, move: 0.8 }

triangle:
  base: standing
  presenter: flatChested
  anchor: pelvis
  view: [4, 10]
  props: [{ type: mat, turn: 90 }]
  keys:
    - move: 2.8
      hold: 0.7
      at: [0, 0.84, 0]
      body: [0, 16]
      spine: [0, -16]
      footL: [0.55, 0, 0.02, 84]
      footR: [0.42, 0, 0.12, -10]
      shoulder: 88
      elbow: 2
      grip: 0
    - move: 2.8
      hold: 3
      at: [-0.09, 0.785, 0]
      body: [24, 25, 42]
      spine: [6, -30, 26]
      handL: { on: shin, offset: [0, 0.04, 0] }
      shoulderR: [106, 0, 70]

tree:
  base: standing
  presenter: headscarf
  view: [8, 8]
  props: [{ type: mat, turn: 90 }]
  keys:
    - { move: 0.5, hold: 0.1, foot: [0.08, 0, 0.12, 4], grip: 0 }
    - { move: 0.6, loadL: 0, heelL: 30, footL: [0.085, 0.03, 0.12, 25] }
    - { move: 1, hipL: [31, 34, 48], kneeL: 99, ankleL: -20, hand: { on: air, at: [0.2, -0.24, 0.27], fingers: [0, -0.5, 1] } }
    - { move: 0.9, hold: 0.1, hand: prayer }
    - { move: 0.8, hand: { on: prayer, at: [-0.006, 0.42, 0.28], fingers: [0, 1, 0.1], elbow: [1, -0.8, 0.3] } }
    - move: 0.8
      hold: 2
      hand: { on: prayer, at: [-0.006, 0.72, 0.06], fingers: [0, 1, 0], elbow: [1, 0, 0.4] }
      poster: true
    - { from: 4, move: 0.8 }
    - { from: 2, move: 1.2 }
    - { from: 1, move: 1 }

reclined-butterfly:
  base: supineKneesBent
  presenter: fuller
  view: [54, 42]
  stepHeight: 0
  keys:
    - { move: 2.5, hold: 0.6, foot: [0.07, 0, 0.57], hand: belly }
    - { move: 3, hold: 3, foot: [0.035, 0.02, 0.57, 0, 55], kneeOut: 48 }

childs-pose:
  base: allFours
  presenter: bun
  anchor: knees
  keys:
    - { move: 2.8, hold: 0.6, at: [0, 0.05, -0.15], hip: [80, 7, 8], hand: { on: floor, at: [0.19, 0, 0.39] } }
    - { move: 3, hold: 3, body: 78, hip: [138, 7, 8], knee: 149, spine: 35, neck: 10, hand: { on: floor, at: [0.19, 0, 0.52], elbow: [1, 0, 0.3] } }

locust:
  base: prone
  presenter: man
  keys:
    - { hold: 0.6 }
    - { move: 1, hold: 0.2, shrug: [0, -14], shoulder: [17, 10] }
    - { hold: 2, body: 81, hip: [-2, 2], spine: -20, neck: 4, shoulder: [24, -42], poster: true }
