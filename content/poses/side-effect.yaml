belly-breathing:
  base: supineKneesBent
  closeUp: upperBody
  view: [80, 14]
  keys:
    - { move: 4, hold: 0.5, hand: belly, breath: -0.4 }
    - { move: 3, hold: 0.5, breath: 1.3 }

thumb-to-finger:
  base: seated
  view: [6, 6]
  closeUp: hands
  keys:
    - { move: 0.8, hold: 0.8, shoulder: [30, 35, 28], elbow: 118, forearm: 20, grip: 0, spread: 1 }
    - { move: 0.8, hold: 0.4, spread: 0.4, pinch: [1], poster: true }
    - { move: 0.7, hold: 0.4, pinch: [0, 1] }
    - { move: 0.7, hold: 0.4, pinch: [0, 0, 1] }
    - { move: 0.7, hold: 0.4, pinch: [0, 0, 0, 1] }

heel-toe-rock:
  base: behindChair
  closeUp: feet
  keys:
    - { move: 1.8, hold: 0.3, heel: -16 }
    - { move: 1.8, hold: 0.3, heel: 24 }

arm-sweep:
  base: seated
  presenter: flatChested
  view: [28, 10]
  closeUp: upperBody
  keys:
    - { move: 0.9, hold: 0.6, shoulderL: [22, 68, -38], elbowL: 48, forearmL: 70, handR: oppositeForearm, grip: 0.08 }
    - { move: 1.2, handR: { on: oppositeForearm, offset: [0, 0.12, 0] } }
    - { move: 1, handR: oppositeUpperArm, poster: true }
    - { move: 1.2, hold: 0.3, handR: { on: oppositeUpperArm, offset: [0, 0.13, 0], fingers: [-1, 0.7, 0] } }
    - { move: 1, handR: { on: air, at: [0, 0, 0.3], palm: [0, -0.6, -1], fingers: [-1, 0, 0.2], elbow: [1, -0.8, 0.2] } }

cushion-forearm-turn:
  base: seated
  presenter: headscarf
  view: [28, 18]
  closeUp: upperBody
  props: [{ type: cushion, at: [0, 0.585, 0.27], size: 0.11 }]
  keys:
    - { hold: 0.8, shoulder: [28, 86, -14], elbow: 64, forearm: 85, grip: 0.05 }
    - { hold: 0.8, forearm: -85 }

fist-pump:
  base: seated
  presenter: fuller
  view: [2, 6]
  closeUp: hands
  keys:
    - { move: 1.5, hold: 1, shoulderL: [38, 30, 36], elbowL: 122, forearmL: 35, gripL: 0, spreadL: 1, poster: true }
    - { move: 1.5, hold: 0.8, gripL: 0.95, spreadL: 0 }

ceiling-elbow-pump:
  base: supine
  presenter: older
  keys:
    - { move: 1.8, hold: 0.8, shoulderL: [96, 86], elbowL: 3, forearmL: 0, wristL: 0, gripL: 0, spreadL: 1, poster: true }
    - { move: 1.8, hold: 0.4, elbowL: 122, gripL: 0.6, spreadL: 0 }

seated-breaststroke:
  base: seated
  presenter: bun
  view: [30, 14]
  keys:
    - { move: 1, hold: 0.4, hand: { on: prayer, at: [-0.006, 0.04, 0.28], fingers: [0, 1, 1] }, grip: 0 }
    - { move: 1.4, hand: { on: prayer, at: [-0.006, 0.09, 0.56], fingers: [0, 0, 1] } }
    - { move: 0.9, shoulder: [80, 90, -35], elbow: 10, forearm: 95 }
    - { move: 1.4, shoulder: [76, 28, -10], poster: true }
    - { move: 1.2, shoulder: [32, 35, -5], elbow: 100, forearm: 40 }

ladder-reach:
  base: seated
  presenter: man
  view: [10, 8]
  secondSide: alternate
  keys:
    - { move: 1.4, hold: 0.2, shoulder: [28, 55, 18], elbow: 132, forearm: 68, grip: 0.7 }
    - { move: 1.4, hold: 0.2, shoulderL: [148, 66, 18], elbowL: 16, gripL: 0, spreadL: 1, poster: true }
    - { move: 0.6, gripL: 0.8, spreadL: 0 }

side-rib-breathing:
  base: seated
  presenter: flatChested
  view: [10, 6]
  closeUp: upperBody
  keys:
    - { move: 4, hold: 0.5, hand: ribs, breath: -0.6, grip: 0.1, spine: 7 }
    - { move: 3, hold: 0.5, breath: 1.6, spine: 0 }

floating-hands:
  base: seated
  presenter: older
  view: [54, 8]
  keys:
    - { move: 1.2, hold: 1 }
    - { move: 2.8, shoulder: [52, 76], elbow: 58, forearm: 85, wrist: 55, grip: 0.15, poster: true }
    - { move: 1.2, shoulder: [46, 76], elbow: 62, wrist: -30, grip: 0.03 }
    - { move: 1.8, shoulder: [24, 62], elbow: 56, wrist: -28 }

tense-and-release:
  base: supine
  presenter: man
  view: [80, 28]
  keys:
    - { move: 1.2, hold: 2.5, hip: [-3, 3, 24], ankle: -36, grip: 0.05, shoulder: [25, -15], forearm: 0 }
    - { move: 1.2, hold: 3, hip: [-3, 3, 0], ankle: 18, grip: 0.95 }

bed-long-stretch:
  base: supine
  presenter: bun
  keys:
    - { move: 1.4, hold: 1.2 }
    - { move: 1.4, shoulder: [75, 75], forearm: 30 }
    - { move: 1.4, shoulder: [156, 74, 10], elbow: 22, forearm: 20 }
    - { move: 1.2, hold: 2.2, shoulder: [168, 74, 10], elbow: 2, shrug: 12, ankle: 16, spread: 0.8, breath: 1, poster: true }
    - { from: 1, move: 1.7 }

knee-rock:
  base: supineKneesBent
  presenter: headscarf
  view: [14, 30]
  secondSide: alternate
  keys:
    - { move: 1.6, hold: 0.2, foot: [0.055, 0, 0.57], kneeOut: -3, shoulder: [28, -18] }
    - { move: 1.6, hold: 0.5, kneeOutL: 26, kneeOutR: -31 }

open-book:
  base: sideLying
  presenter: flatChested
  view: [46, 32]
  props: [{ type: bed, at: [0, 0, -0.05], turn: -90, size: 0.13 }]
  keys:
    - move: 1.6
      hold: 0.5
      at: [0.07, 0.172, -0.2]
      handL: { on: floor, at: [0.45, 0.045, 0.39], palm: [0, 1, 0], elbow: [0, -1, 0] }
      shoulderR: [86, 118]
      elbowR: 4
      grip: 0.05
    - move: 1.6
      spine: [0, -18, 2]
      neck: [0, -20, 6]
      handL: { on: floor, at: [0.45, 0.045, 0.43], palm: [0, 1, 0], elbow: [0, -1, 0] }
      shoulderR: [86, 22]
    - move: 1.6
      hold: 1.4
      spine: [0, -48, 6]
      neck: [0, -35, 0]
      handL: { on: floor, at: [0.45, 0.045, 0.48], palm: [0, 1, 0], elbow: [0, -1, 0] }
      shoulderR: [86, -18]
      poster: true
    - { from: 1, move: 1.6 }

tummy-circles:
  base: supineKneesBent
  presenter: bun
  view: [62, 48]
  closeUp: upperBody
  keys:
    - { move: 1.3, handR: { on: belly, offset: [0, -0.06, 0] } }
    - { move: 1.3, handR: { on: belly, offset: [0, 0.05, 0] }, poster: true }
    - { move: 1.3, handR: { on: belly, offset: [-0.13, 0.05, 0], palm: [0.15, 0, -1], elbow: [1, -0.4, 0.1] } }
    - { move: 1.3, handR: { on: belly, offset: [-0.13, -0.06, 0], palm: [0.15, 0, -1], elbow: [1, -0.4, 0.1] } }

pelvic-tilt:
  base: supineKneesBent
  presenter: flatChested
  view: [88, 10]
  closeUp: upperBody
  keys:
    - { hold: 0.6, body: -77, spine: -18, neck: 28, hand: { on: hip, elbow: [1, 0, 0.35] } }
    - { hold: 1.2, body: -102, spine: 16, neck: 20 }

knee-hug:
  base: supineKneesBent
  presenter: man
  keys:
    - { move: 1, hold: 0.4 }
    - { move: 1, hipL: 86, kneeL: 105, ankleL: -15, shoulder: [32, 50], elbow: 35, forearm: 20 }
    - { move: 0.9, hold: 0.2, hipL: 104, handL: backOfThigh, handR: oppositeBackOfThigh }
    - { move: 1.4, hold: 2.5, hipL: 126, kneeL: 112, poster: true }
    - { from: 1, move: 1.5 }

tendon-glide:
  base: seated
  presenter: headscarf
  view: [0, 6]
  closeUp: hands
  keys:
    - { move: 0.8, hold: 0.6, shoulder: [38, 38, 36], elbow: 124, forearm: -25, grip: 0 }
    - { move: 0.8, hold: 0.8, knuckles: [0, 90, 70] }
    - { from: 0, move: 0.8, hold: 0.4 }
    - { move: 0.8, hold: 0.8, knuckles: [80, 0, 0], poster: true }
    - { from: 0, move: 0.8, hold: 0.4 }
    - { move: 0.8, hold: 0.8, grip: 0.95 }

ball-squeeze:
  base: seated
  presenter: man
  view: [78, 16]
  closeUp: leftHand
  props: [{ type: ball, heldBy: [handL], size: 0.032 }]
  keys:
    - { move: 1, hold: 2, shoulderL: [16, 50, 8], elbowL: 92, forearmL: -75, gripL: 0.1, spreadL: 0.5 }
    - { move: 1, hold: 2, gripL: 0.62, spreadL: 0.2 }

ankle-pump:
  base: supine
  presenter: fuller
  view: [80, 14]
  closeUp: feet
  keys:
    - { move: 1.4, hold: 0.4, ankle: -48 }
    - { move: 1.4, hold: 0.4, ankle: 18 }

foot-ball-roll:
  base: seated
  presenter: bun
  view: [56, 8]
  closeUp: feet
  stepHeight: 0
  # A rolling ball travels half as far as the foot on top of it.
  props: [{ type: ball, heldBy: [[0.12, 0.035, 0.46], [0.12, 0.035, 0.61]], size: 0.035 }]
  keys:
    - { move: 2.4, hold: 0.3, footL: [0.12, 0.068, 0.45], footR: [0.2, 0, 0.5, 8], carry: 1, poster: true }
    - { move: 2.4, hold: 0.3, footL: [0.12, 0.068, 0.75], carry: -1 }

supported-weight-shift:
  base: behindChair
  presenter: older
  view: [5, 10]
  secondSide: alternate
  keys:
    - { move: 1.3, foot: [0.2, 0, 0.1, 6], hand: { on: chairBack, elbow: [1, -0.5, -0.5] } }
    - { move: 1.3, hold: 1, at: [0.13, 0, 0] }

supported-tandem-stand:
  base: besideChair
  presenter: man
  view: [70, 12]
  stepHeight: 0
  keys:
    - { move: 0.8, hold: 0.6, footL: [0.16, 0, 0.06, 4], footR: [0.04, 0, 0.06] }
    - { move: 0.9, footL: [0.11, 0.02, 0.28], loadL: 0 }
    - { move: 0.9, hold: 3, footL: [-0.04, 0, 0.325], loadL: 1, poster: true }
    - { from: 1, move: 0.9 }

wall-posture:
  base: standing
  presenter: flatChested
  view: [50, 8]
  props: [{ type: wall, at: [0, 0, -0.14] }]
  keys:
    - { hold: 0.8, at: [0, 0, -0.12], foot: [0.11, 0, 0.22, 6], body: -5, spine: 10, chinTuck: -0.6, shrug: [0, 14], shoulder: [12, 35, -15], forearm: 30 }
    - { move: 1.6, hold: 0.2, body: -3, spine: 3, shrug: [-2, -12], shoulder: [18, -18, 50], forearm: -40, grip: 0 }
    - { move: 1.3, hold: 3, body: -1, spine: 0, chinTuck: 0.2, breath: 0.4, poster: true }

standing-back-extension:
  base: standing
  presenter: headscarf
  view: [96, 8]
  keys:
    - { move: 1.8, hold: 0.6, foot: [0.15, 0, 0.12, 6], hand: { on: backOfHip, elbow: [1, 0, -0.9] } }
    - { move: 1.3, hand: { on: backOfHip, elbow: [0.4, 0, -1] }, shrug: [0, -12] }
    - { move: 1.5, hold: 2, at: [0, 0, 0.02], spine: -15, neck: 4, breath: 0.8, poster: true }
