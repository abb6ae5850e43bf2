stick-overhead-raise:
  base: seated
  view: [48, 8]
  props: [{ type: stick, heldBy: [hands] }]
  keys:
    - { move: 3, hold: 0.5, shoulder: [24, 72], elbow: 38, forearm: 88, grip: 0.75 }
    - { move: 3, hold: 1.5, shoulder: [155, 82], elbow: 8 }

towel-calf-stretch:
  base: seated
  view: [64, 9]
  props: [{ type: towel, heldBy: [handL, footL, handR] }]
  keys:
    - hold: 0.5
      at: [0, 0.585, 0.13]
      footR: [0.14, 0, 0.6, 5]
      footL: [0.1, 0, 0.96]
      heelL: -30
      hand: { on: air, at: [0.12, -0.12, 0.4], fingers: [0, -0.3, 1] }
      grip: 0.8
    - { hold: 3, heelL: -62, hand: { on: air, at: [0.13, -0.09, 0.33], fingers: [0, -0.3, 1] } }

shoulder-shrug:
  base: seated
  presenter: headscarf
  view: [14, 6]
  closeUp: upperBody
  keys:
    - { move: 2.2, hold: 0.8, shoulder: 15, elbow: 8, shrug: -5 }
    - { move: 1.5, hold: 1, shrug: 26 }

shoulder-roll:
  base: seated
  presenter: man
  view: [52, 8]
  closeUp: upperBody
  keys:
    - { move: 1.1, shrug: [-5, 0] }
    - { move: 1.1, shrug: [9, 22] }
    - { move: 1.1, shrug: [25, 0], poster: true }
    - { move: 1.1, shrug: [9, -20] }

elbow-circle:
  base: seated
  presenter: flatChested
  view: [22, 8]
  closeUp: upperBody
  keys:
    - { move: 1.3, hold: 0.4, shoulder: [22, 45, 20], elbow: 144, forearm: -80, wrist: 50, grip: 0.4 }
    - { move: 1.3, shoulder: [85, 80, 10] }
    - { move: 1, shoulder: [120, 42, 42] }
    - { move: 1.1, shoulder: [82, 2, 80], poster: true }

chin-tuck:
  base: seated
  presenter: flatChested
  view: [84, 4]
  closeUp: head
  keys:
    - { move: 1.5, hold: 0.8, chinTuck: -0.4 }
    - { move: 1.5, hold: 2, chinTuck: 1 }

neck-turn:
  base: seated
  presenter: older
  view: [4, 6]
  closeUp: upperBody
  secondSide: alternate
  keys:
    - { move: 1.8, hold: 0.5 }
    - { move: 1.8, hold: 1.2, neck: [0, 60] }

neck-side-stretch:
  base: seated
  presenter: bun
  view: [6, 6]
  closeUp: upperBody
  keys:
    - { hold: 0.5, shoulder: 15, elbow: 8 }
    - { hold: 3, neck: [0, 0, 32], shrugR: -4 }

pendulum:
  base: besideChair
  presenter: fuller
  view: [66, 12]
  keys:
    - { move: 1.3, hold: 0.4, footL: [0.1, 0, -0.02, 6], footR: [0.11, 0, 0.24, 6], handR: { on: sideChairBack, offset: [0, 0, 0.1] } }
    - { move: 1.3, hold: 0.3, at: [0, -0.004, -0.08], body: 28, spine: 8, shoulderL: [38, 76], elbowL: 4 }
    - { move: 0.7, shoulderL: [53, 78], poster: true }
    - { move: 0.65, shoulderL: [44, 56] }
    - { move: 0.65, shoulderL: [27, 72] }
    - { move: 0.65, shoulderL: [39, 96] }
    - { from: 2, move: 0.65 }
    - { from: 3, move: 0.65 }
    - { from: 4, move: 0.65 }
    - { from: 5, move: 0.65 }
    - { from: 1, move: 0.7, hold: 0.5 }

lying-clasped-arm-raise:
  base: supineKneesBent
  presenter: headscarf
  keys:
    - move: 1.6
      hold: 0.5
      hand: { on: air, at: [0.02, -0.14, 0.13], palm: [-0.7, 0, -1], fingers: [-1, -0.6, 0.6], elbow: [1, -0.3, -0.2] }
      grip: 0.5
    - { move: 1.6, hand: { on: air, at: [0.008, 0.14, 0.55], fingers: [0, 0.1, 1], elbow: [1, -0.8, 0] } }
    - { move: 1.6, hold: 1.5, hand: { on: air, at: [0.008, 0.66, 0.28], fingers: [0, 1, 0.4], elbow: [1, -0.3, 0.7] } }
    - { from: 1, move: 1.6 }

wall-climb:
  base: standing
  presenter: older
  view: [100, 8]
  props: [{ type: wall, at: [0, 0, 0.4], turn: 180 }]
  keys:
    - { move: 2, hold: 0.5, handL: { on: wall, at: [0.18, 1.3, 0.355] }, gripL: 0.08, pinchL: [0.4, 0, 0.4] }
    - { move: 0.6, hold: 0.1, handL: { on: wall, at: [0.18, 1.41, 0.355] }, pinchL: [0, 0.4, 0, 0.4] }
    - { move: 0.6, hold: 0.1, handL: { on: wall, at: [0.18, 1.52, 0.355] }, pinchL: [0.4, 0, 0.4] }
    - { move: 0.6, hold: 0.1, handL: { on: wall, at: [0.18, 1.62, 0.355] }, pinchL: [0, 0.4, 0, 0.4] }
    - { move: 0.6, hold: 0.1, handL: { on: wall, at: [0.18, 1.72, 0.355] }, pinchL: [0.4, 0, 0.4] }
    - { move: 0.6, hold: 2, handL: { on: wall, at: [0.18, 1.81, 0.355] }, pinchL: [0, 0.4, 0, 0.4] }

wall-angel:
  base: standing
  presenter: man
  view: [26, 8]
  props: [{ type: wall, at: [0, 0, -0.14] }]
  keys:
    - { move: 2.5, hold: 0.6, at: [0, 0, -0.14], foot: [0.11, 0, 0.24, 6], shoulder: [62, -11, 96], elbow: 112, grip: 0 }
    - { move: 2.5, hold: 0.8, shoulder: [138, -14, 108], elbow: 42 }

elbow-wing:
  base: seated
  presenter: fuller
  view: [16, 8]
  closeUp: upperBody
  keys:
    - { hold: 0.5, shoulder: [17, 25, -4], elbow: 100, grip: 0.3 }
    - { hold: 0.7, shoulder: [48, 10, -4] }

side-wall-climb:
  base: standing
  presenter: bun
  view: [14, 8]
  props: [{ type: wall, at: [-0.56, 0, 0], turn: 90 }]
  keys:
    - move: 2
      hold: 0.5
      handR: { on: wall, at: [0.515, 1.3, 0.08], palm: [1, 0, 0] }
      gripR: 0.08
      pinchR: [0.4, 0, 0.4]
    - { move: 0.7, hold: 0.1, handR: { on: wall, at: [0.515, 1.42, 0.08], palm: [1, 0, 0] }, pinchR: [0, 0.4, 0, 0.4] }
    - { move: 0.7, hold: 0.1, handR: { on: wall, at: [0.515, 1.54, 0.08], palm: [1, 0, 0] }, pinchR: [0.4, 0, 0.4] }
    - { move: 0.7, hold: 0.1, handR: { on: wall, at: [0.515, 1.66, 0.08], palm: [1, 0, 0] }, pinchR: [0, 0.4, 0, 0.4] }
    - { move: 0.7, hold: 2, handR: { on: wall, at: [0.515, 1.79, 0.08], palm: [1, 0, 0] }, pinchR: [0.4, 0, 0.4] }

snow-angel:
  base: supineKneesBent
  presenter: flatChested
  view: [50, 42]
  keys:
    - { move: 1.5, hold: 0.5, shoulder: [20, -16, 90], elbow: 6, forearm: 0, wrist: 0 }
    - { move: 1.5, shoulder: [85, -6, 94], elbow: 10 }
    - { move: 1.5, hold: 1.5, shoulder: [145, -10, 104], elbow: 16 }
    - { from: 1, move: 1.5 }

forearm-opener:
  base: seated
  presenter: older
  view: [14, 14]
  closeUp: upperBody
  keys:
    - { hold: 0.5, shoulder: [14, 25, -6], elbow: 86, forearm: -85, grip: 0.05 }
    - { hold: 1.5, shoulder: [14, 25, 55], elbow: 80 }

lying-elbow-opener:
  base: supineKneesBent
  presenter: flatChested
  view: [40, 44]
  closeUp: upperBody
  keys:
    - { move: 1.2, hold: 0.4 }
    - { move: 1.2, shoulder: [65, 75], elbow: 100, forearm: 10 }
    - { move: 1.2, hold: 0.6, hand: { on: ear, offset: [0, 0, 0.04], elbow: [0.2, 0, 1] } }
    - { move: 2.2, hold: 3, hand: { on: ear, offset: [0, 0, 0.02], palm: [-1, 0, 0.4], fingers: [-0.4, 0.7, -1], elbow: [1, 0.1, 0] }, poster: true }
    - { from: 2, move: 1.8, hold: 0.3 }
    - { from: 1, move: 1.2 }

wall-chest-stretch:
  base: standing
  presenter: man
  view: [20, 12]
  props: [{ type: wall, at: [-0.48, 0, 0], turn: 90 }]
  keys:
    - { move: 0.9, hold: 0.2 }
    - { move: 0.9, shoulderR: [40, 55, 10], elbowR: 115, forearmR: 60, gripR: 0 }
    - move: 0.9
      hold: 0.1
      handR: { on: wall, at: [0.474, 1.64, 0.06], palm: [1, 0, 0], fingers: [0, 1, 0], elbow: [1, -1, 0] }
    - { move: 0.9, footR: [0.13, 0, 0.38, 6], loadR: 0.6, at: [-0.012, 0, 0] }
    - move: 1.1
      hold: 2
      body: [0, 8]
      spine: [0, 20]
      neck: [0, 24]
      handR: { on: wall, at: [0.474, 1.64, 0.06], palm: [1, 0, 0], fingers: [0, 1, 0], elbow: [1, -1, -0.6] }
      poster: true
    - { from: 3, move: 1 }
    - { from: 2, move: 0.9 }
    - { from: 1, move: 0.9 }

hand-behind-back:
  base: standing
  presenter: bun
  view: [165, 8]
  closeUp: upperBody
  keys:
    - { move: 0.9, hold: 0.4 }
    - { move: 0.9, shoulderL: [36, -55, -65], elbowL: 40 }
    - { move: 0.9, hold: 0.4, handL: { on: behindBack, offset: [0, -0.03, 0], fingers: [-1, -0.3, 0] } }
    - { move: 1.4, hold: 1.2, handL: { on: behindBack, offset: [-0.01, 0.13, 0], fingers: [-1, 0.7, 0] }, poster: true }
    - { from: 2, move: 1.3 }
    - { from: 1, move: 0.9 }

cross-body-stretch:
  base: seated
  presenter: flatChested
  view: [24, 10]
  closeUp: upperBody
  secondSide: flip
  keys:
    - { move: 1.3, hold: 0.3 }
    - { move: 1.3, shoulderL: [80, 118], elbowL: 10, handR: { on: air, at: [0.02, -0.06, 0.28], palm: [-0.5, 1, -0.3], fingers: [-1, 0, 1] } }
    - { move: 1, hold: 0.2, handR: { on: oppositeElbow, elbow: [0.4, -1, 0.3] }, gripR: 0.15 }
    - { move: 1.2, hold: 2.5, shoulderL: [82, 144], elbowL: 16, poster: true }
    - { from: 2, move: 0.9 }
    - { from: 1, move: 0.9 }

towel-back-stretch:
  base: standing
  presenter: man
  view: [158, 8]
  closeUp: upperBody
  props: [{ type: towel, heldBy: [handL, handR] }]
  keys:
    - hold: 0.6
      handL: { on: air, at: [0.03, 0.45, -0.18], palm: [-0.7, 0, 0.6], fingers: [-0.6, 0, -0.7], elbow: [0.7, 0.5, 0.5] }
      handR: { on: behindBack, offset: [0, -0.02, 0], fingers: [-1, -0.2, 0] }
      grip: 0.8
    - hold: 1
      handL: { on: air, at: [0.03, 0.59, -0.18], palm: [-0.7, 0, 0.6], fingers: [-0.6, 0.4, -0.7], elbow: [0.7, 0.5, 0.5] }
      handR: { on: behindBack, offset: [0, 0.12, 0], fingers: [-1, 0.4, 0] }

wrist-circle:
  base: seated
  presenter: fuller
  view: [36, 10]
  closeUp: upperBody
  keys:
    - { move: 0.8, hold: 0.3, shoulder: [17, 35, 8], elbow: 92, forearm: 70, wrist: [-50, 0], grip: 0.55, poster: true }
    - { move: 0.8, wrist: [0, -32] }
    - { move: 0.7, wrist: [55, 0] }
    - { move: 0.7, wrist: [0, 26] }
    - { from: 0, move: 0.8, hold: 0.3 }
    - { from: 3, move: 0.8 }
    - { from: 2, move: 0.7 }
    - { from: 1, move: 0.7 }

wrist-bend:
  base: seated
  presenter: headscarf
  view: [62, 8]
  closeUp: upperBody
  keys:
    - { move: 1.2, hold: 0.4, shoulder: [22, 60], elbow: 74, forearm: 85, grip: 0.03 }
    - { move: 1.2, hold: 1.2, wrist: -62, poster: true }
    - { move: 2, hold: 1.2, wrist: 66 }

forearm-stretch:
  base: seated
  presenter: bun
  view: [56, 8]
  closeUp: upperBody
  secondSide: flip
  keys:
    - { move: 1.3, hold: 0.3 }
    - move: 1.3
      handL: { on: air, at: [0.03, 0.07, 0.53], palm: [0, -0.5, 1], fingers: [0, 1, 0.5] }
      handR: { on: air, at: [0.17, 0.06, 0.52] }
      grip: 0
    - move: 1
      hold: 0.2
      handR: { on: air, at: [-0.01, 0.13, 0.558], palm: [-0.4, 0.4, -1], fingers: [-1, 0, 0.4] }
      gripR: 0.15
    - move: 1.1
      hold: 2.5
      handL: { on: air, at: [0.03, 0.084, 0.515], palm: [0, -0.12, 1], fingers: [0, 1, 0.12] }
      handR: { on: air, at: [-0.01, 0.15, 0.526], palm: [-0.4, 0, -1], fingers: [-1, 0, 0.4] }
      poster: true
    - { from: 2, move: 0.8 }
    - { from: 1, move: 0.8 }

ankle-circle:
  base: seated
  presenter: older
  view: [8, 12]
  closeUp: feet
  secondSide: flip
  keys:
    - { move: 1, hold: 0.3, at: [0, 0.59, -0.08], foot: [0.12, 0, 0.45, 5] }
    - { move: 1, hold: 0.2, hipL: [86, 4], kneeL: 52, ankleL: [14, 0], poster: true }
    - { move: 0.7, ankleL: [-12, 28] }
    - { move: 0.6, ankleL: [-38, 0] }
    - { move: 0.6, ankleL: [-12, -26] }
    - { from: 1, move: 0.7, hold: 0.3 }
    - { from: 4, move: 0.7 }
    - { from: 3, move: 0.6 }
    - { from: 2, move: 0.6 }
    - { from: 1, move: 0.7, hold: 0.2 }

standing-calf-stretch:
  base: behindChair
  presenter: fuller
  view: [80, 8]
  keys:
    - { move: 1.3, hold: 0.4, foot: [0.11, 0, 0.14, 0] }
    - { move: 1.3, hold: 0.3, footL: [0.11, 0, -0.36, 0], loadL: 0.6, body: 10 }
    - { move: 1.4, hold: 2.5, at: [0, 0, 0.11], body: 16, neck: -8, poster: true }
    - { from: 1, move: 1 }

seated-hamstring-stretch:
  base: seated
  presenter: man
  view: [62, 9]
  secondSide: flip
  stepHeight: 0.02
  keys:
    - { move: 1.4, hold: 0.4, at: [0, 0.585, 0.155], foot: [0.12, 0, 0.655, 5], handR: { on: thigh, offset: [0.02, -0.04, 0] } }
    - move: 1.4
      hold: 0.3
      footL: [0.12, 0, 0.985]
      heelL: -52
      handL: { on: oppositeThigh, offset: [0.03, 0.05, 0], fingers: [-0.2, -1, 0] }
    - { move: 1.5, hold: 2.5, body: 20, spine: 2, neck: -8, poster: true }
    - { from: 1, move: 1.3 }

lying-hamstring-stretch:
  base: supineKneesBent
  presenter: bun
  keys:
    - { move: 1, hold: 0.3 }
    - { move: 1, hipL: 88, kneeL: 100, ankleL: -10, shoulder: [32, 50], elbow: 35, forearm: 20 }
    - { move: 0.9, hold: 0.2, hipL: 104, handL: backOfThigh, handR: oppositeBackOfThigh }
    - { move: 1.4, hold: 2.5, kneeL: 22, ankleL: 0, poster: true }
    - { from: 2, move: 1.3 }
    - { from: 1, move: 0.9 }

lying-knee-opener:
  base: supineKneesBent
  presenter: older
  view: [170, 40]
  keys:
    - { hold: 0.5 }
    - { hold: 1.2, footL: [0.11, 0, 0.57, 3, 25], kneeOutL: 44 }

seated-figure-four:
  base: seated
  presenter: headscarf
  view: [24, 14]
  secondSide: flip
  keys:
    - { move: 1, hold: 0.3, foot: [0.1, 0, 0.52, 3] }
    - { move: 1, hipL: [116, 22, 35], kneeL: 78, hand: { on: air, at: [0.22, -0.02, 0.34], palm: [0, -1, 0] } }
    - move: 1.1
      hold: 0.4
      hipL: [106, 33, 74]
      kneeL: 108
      handL: { on: innerShin, offset: [0, 0, 0.025], palm: [1, 0, 0], elbow: [1, -0.3, -0.8] }
      handR: { on: oppositeAnkle, offset: [0, 0.04, -0.01] }
    - { move: 1.2, hold: 2.5, body: 14, neck: -6, hipL: [121, 33, 74], poster: true }
    - { from: 2, move: 1.1 }
    - { from: 1, move: 1 }

side-lunge-stretch:
  base: standing
  presenter: bun
  view: [10, 8]
  keys:
    - { move: 1.8, hold: 0.5, foot: [0.42, 0, 0.12, 12], hand: hip }
    - { hold: 2.5, at: [0.21, 0, -0.14], body: 26, neck: -14 }

standing-hip-stretch:
  base: besideChair
  presenter: headscarf
  view: [68, 8]
  keys:
    - { move: 1.3, hold: 0.4, handR: { on: sideChairBack, offset: [0, 0, -0.12] } }
    - { move: 1.3, hold: 0.3, footL: [0.11, 0, -0.42, 0], heelL: 30, loadL: 0.7, body: 6, spine: -4 }
    - { move: 1.5, hold: 2.5, at: [0, -0.035, 0.06], heelL: 44, body: -8, spine: 7, poster: true }
    - { from: 1, move: 1.1 }

standing-thigh-stretch:
  base: besideChair
  presenter: bun
  view: [76, 8]
  keys:
    - { move: 0.5, hold: 0.3 }
    - { move: 0.5, loadL: 0, heelL: 30, footL: [0.11, 0.03, 0.12, 6] }
    - { move: 0.9, hipL: 22, kneeL: 105, ankleL: -10, shoulderL: [20, -40] }
    - { move: 0.9, hold: 0.2, hipL: 14, kneeL: 148, ankleL: -35, handL: ankle, gripL: 0.35, spine: [0, 0, 4] }
    - { move: 1.2, hold: 2.5, hipL: -3, kneeL: 143, spine: 0, poster: true }
    - { from: 2, move: 1.3 }
    - { from: 1, move: 0.9 }

seated-side-bend:
  base: seated
  presenter: headscarf
  view: [6, 8]
  secondSide: alternate
  keys:
    - { move: 1.8, hold: 0.4, shoulder: 15, elbow: 6 }
    - { move: 1.8, hold: 0.8, spine: [4, 0, 22], neck: [0, 0, 6], shoulderL: 27, shoulderR: 8 }

overhead-reach:
  base: standing
  presenter: fuller
  view: [8, 8]
  keys:
    - { move: 1.1, hold: 0.4, shoulder: 15 }
    - { move: 1.1, shoulderL: [85, 12, 55], forearmL: -40 }
    - { move: 1, shoulderL: [160, 14, 70], forearmL: -60, elbowL: 14 }
    - { move: 1.2, hold: 1.5, at: [0.025, 0, 0], spine: [0, 0, -19], shoulderL: [168, 14, 70], shoulderR: 24, poster: true }
    - { from: 2, move: 1.2 }
    - { from: 1, move: 1 }

seated-trunk-turn:
  base: seated
  presenter: fuller
  view: [4, 10]
  secondSide: alternate
  keys:
    - { move: 1.8, hold: 0.4 }
    - { hold: 1, spine: [3, 34], neck: [0, 30], handL: { on: thigh, offset: [0, 0.05, 0], elbow: [1, -0.3, -0.1] }, handR: { on: thigh, offset: [0, -0.05, 0], elbow: [1, -0.3, -0.4] } }
