seated-march:
  base: seated
  view: [-48, 9]
  secondSide: alternate
  keys:
    - { move: 0.65, hold: 0.05 }
    - { move: 0.65, footL: [0.12, 0.12, 0.52, 5], heelL: 10 }

seated-cross-tap:
  base: seated
  view: [-30, 9]
  secondSide: alternate
  keys:
    - { move: 0.85, hold: 0.15, hand: air }
    - { move: 0.85, hold: 0.15, footL: [0.11, 0.12, 0.52, 5], heelL: 10, handR: oppositeKnee, spine: [6, 6] }

standing-cross-tap:
  base: standing
  presenter: bun
  view: [-26, 8]
  secondSide: alternate
  keys:
    - { move: 0.85, hold: 0.15, shoulder: [16, 35], elbow: 78, grip: 0.05 }
    - { move: 0.85, hold: 0.15, at: [-0.045, 0, 0], spine: [5, 12], hipL: [88, -3], kneeL: 95, ankleL: -10, handR: { on: oppositeKnee, offset: [0, 0.02, 0] }, shoulderL: [20, -10], elbowL: 35 }

elbow-to-knee:
  base: standing
  view: [-14, 8]
  secondSide: alternate
  keys:
    - { move: 1.05, hold: 0.25, hand: { on: ear, elbow: [1, 0, 0.25] } }
    - move: 1.05
      hold: 0.15
      at: [-0.07, -0.015, -0.03]
      body: [6, 6]
      spine: [28, 38]
      handR: { on: ear, elbow: [0.8, -0.45, 0.7] }
      hipL: [102, -10]
      kneeL: 100
      ankleL: -15

supported-march:
  base: behindChair
  view: [-72, 8]
  secondSide: alternate
  keys:
    - { move: 0.7, foot: [0.11, 0, 0.06, 6] }
    - { move: 0.7, hipL: 40, kneeL: 72, ankleL: -4 }

arm-swing-march:
  base: standing
  view: [-62, 8]
  secondSide: alternate
  stepHeight: 0
  keys:
    - { move: 0.45, foot: [0.1, 0, 0.12, 6], at: [0, -0.008, 0], shoulder: [13, 0], elbow: 82, grip: 0.6 }
    - { move: 0.45, at: [0, -0.006, 0], footL: [0.09, 0.18, 0.31, 4], heelL: 22, loadL: 0, spine: [0, 5], shoulderL: [24, -55], shoulderR: [38, 72] }

jog-on-the-spot:
  base: standing
  presenter: bun
  anchor: pelvis
  view: [68, 8]
  stepHeight: 0
  keys:
    # Two marching steps.
    - { move: 0.33, at: [0, 0.918, 0.01], body: 3, foot: [0.1, 0, 0.12, 4], shoulder: [13, 0], elbow: 88, grip: 0.6 }
    - { move: 0.4, at: [-0.03, 0.922, 0.01], footL: [0.1, 0.11, 0.22, 4], heelL: 20, shoulderL: [26, -58], shoulderR: [26, 60] }
    - { from: 0, move: 0.4 }
    - { move: 0.4, at: [0.03, 0.922, 0.01], footR: [0.1, 0.11, 0.22, 4], heelR: 20, shoulderR: [26, -58], shoulderL: [26, 60] }
    - { from: 0, move: 0.4 }
    # Six jogging steps: a stance key, then an airborne key.
    - { move: 0.3, at: [-0.02, 0.915, 0.04], body: 5, footL: [0.1, 0.11, 0.06, 4], heelL: 40, heelR: 10, shoulderL: [26, -58], shoulderR: [24, 58], poster: true }
    - { from: 0, move: 0.21, at: [0, 0.975, 0.04], body: 5, foot: [0.1, 0.035, 0.12, 4], heel: 26 }
    - { move: 0.21, at: [0.02, 0.915, 0.04], footL: [0.1, 0, 0.12, 4], footR: [0.1, 0.11, 0.06, 4], heelL: 10, heelR: 40, shoulderR: [26, -58], shoulderL: [24, 58] }
    - { from: 6, move: 0.21 }
    - { from: 5, move: 0.21 }
    - { from: 6, move: 0.21 }
    - { from: 7, move: 0.21 }
    - { from: 6, move: 0.21 }
    - { from: 5, move: 0.21 }
    - { from: 6, move: 0.21 }
    - { from: 7, move: 0.21 }

seated-side-tap:
  base: seated
  view: [12, 10]
  secondSide: alternate
  stepHeight: 0.05
  keys:
    - { move: 0.85, hold: 0.15, foot: [0.075, 0, 0.52, 3] }
    - { move: 0.85, hold: 0.15, footL: [0.42, 0, 0.49, 26], heelL: 22 }

supported-side-step:
  base: standing
  view: [156, 9]
  secondSide: alternate
  stepHeight: 0.05
  props: [{ type: wall, at: [0, 0, 0.45], turn: 180, size: 2 }]
  keys:
    - move: 1
      hold: 0.5
      at: [0, -0.008, 0]
      footL: [-0.09, 0, 0.12]
      footR: [0.26, 0, 0.12]
      loadL: 0.6
      handL: { on: wall, at: [0.05, 1.19, 0.39], palm: [0, -0.6, 0.8] }
      handR: { on: wall, at: [0.36, 1.19, 0.39], palm: [0, -0.6, 0.8] }
      grip: 0.05
    - move: 1.1
      footL: [0.26, 0, 0.12]
      loadL: 0.8
      hand: { on: wall, at: [0.205, 1.19, 0.39], palm: [0, -0.6, 0.8] }
      poster: true
    - { move: 0.4, loadL: 1, loadR: 0.5, heelR: 8 }

step-touch:
  base: standing
  presenter: bun
  view: [30, 8]
  secondSide: alternate
  stepHeight: 0.04
  keys:
    - move: 0.6
      hold: 0.1
      at: [-0.02, -0.025, 0]
      footL: [-0.09, 0, 0.12, 4]
      footR: [0.26, 0, 0.12, 6]
      heelL: 30
      loadL: 0
      hand: { on: air, at: [-0.002, -0.09, 0.38], fingers: [0, 0.6, 1] }
      grip: 0
      poster: true
    - { move: 0.6, at: [0, -0.015, 0], footL: [0.26, 0, 0.12, 6], heelL: 0, loadL: 1, hand: { on: air, at: [0.32, -0.1, 0.28], palm: [-1, 0, 0.5], fingers: [0.4, 0.4, 1] } }

crossover-step:
  base: standing
  presenter: flatChested
  view: [0, 14]
  secondSide: alternate
  stepHeight: 0
  keys:
    - { move: 0.4, hold: 0.2, foot: [0.16, 0, 0.12, 6], shoulder: [30, 5] }
    - { move: 0.4, loadL: 0.3, heelL: 10 }
    - { move: 0.62, at: [0, -0.01, 0.02], footL: [0.02, 0.07, 0.42, 4], heelL: 4, loadL: 0 }
    - { move: 0.62, hold: 0.4, at: [0, -0.015, 0], body: [0, -18], spine: [0, 13], footL: [-0.31, 0, 0.49, 0], heelL: 0, loadL: 0.6, poster: true }
    - { from: 2, move: 0.62 }
    - { from: 1, move: 0.62 }

skater-step:
  base: standing
  anchor: pelvis
  view: [0, 10]
  secondSide: alternate
  stepHeight: 0
  keys:
    - move: 0.6
      hold: 0.3
      at: [-0.3, 0.84, -0.08]
      body: [24, -8]
      neck: [-14, 8]
      footL: [-0.5, 0, -0.39]
      footR: [0.35, 0, 0.12, 8]
      heelL: 50
      shoulderL: [48, 120]
      shoulderR: [34, 0]
      elbow: 24
      grip: 0.4
      poster: true
    - { move: 0.6, at: [-0.2, 0.84, -0.06], body: 22, neck: -14, footL: [0.04, 0.07, -0.08], heelL: 30, shoulderL: [38, 88], shoulderR: [32, 35] }
    - { move: 0.25, at: [0, 0.96, -0.01], body: 16, foot: [0.25, 0.06, 0.1, 6], heel: 22, shoulder: [34, 62] }
    - { move: 0.25, at: [0.21, 0.87, -0.05], body: 21, footL: [0.35, 0, 0.12, 8], footR: [0.02, 0.09, -0.1], heelL: 4, heelR: 34, shoulderL: [32, 35], shoulderR: [38, 88] }

seated-heel-toe:
  base: seated
  view: [-70, 9]
  stepHeight: 0.05
  keys:
    - { move: 0.6, hold: 0.3, at: [0, 0.588, 0.08], foot: [0.12, 0, 0.6, 5] }
    - { move: 1, hold: 0.4, footL: [0.12, 0, 0.86, 5], heelL: -38, poster: true }
    - { move: 1.3, hold: 0.4, footL: [0.12, 0, 0.4, 5], heelL: 48 }

heel-dig:
  base: standing
  presenter: older
  anchor: pelvis
  view: [-62, 8]
  secondSide: alternate
  stepHeight: 0.04
  keys:
    - { move: 0.75, hold: 0.1, at: [0, 0.921, 0], shoulder: [13, 15], forearm: -50, grip: 0.6 }
    - move: 0.75
      hold: 0.15
      at: [-0.05, 0.885, -0.01]
      body: 4
      footL: [0.11, 0, 0.42, 6]
      heelL: -34
      shoulder: [16, 45]
      elbow: 120
      forearm: -75

box-step:
  base: standing
  presenter: fuller
  view: [-50, 16]
  stepHeight: 0.05
  keys:
    - { move: 0.9, hold: 0.2, at: [0, -0.01, 0], foot: [0.17, 0, 0.12, 6], loadL: 0.45, shoulder: [16, 0], elbow: 75, grip: 0.4 }
    - move: 0.9
      footL: [0.19, 0, 0.5, 6]
      loadL: 1
      loadR: 0.6
      heelR: 16
      shoulderL: [20, -45]
      shoulderR: [20, 50]
      poster: true
    - { from: 0, move: 0.9, hold: 0.1, foot: [0.19, 0, 0.5, 6] }
    - { move: 0.9, footL: [0.17, 0, 0.12, 6], loadL: 1, loadR: 0.6, shoulderL: [20, 50], shoulderR: [20, -45] }

palm-flip:
  base: seated
  view: [30, 18]
  closeUp: upperBody
  keys:
    - move: 0.8
      hold: 0.4
      shoulder: [22, 66, -16]
      elbow: 64
      forearmL: -90
      forearmR: 76
      gripL: 0.18
      gripR: 0
      spread: 0.4
    - { move: 0.8, hold: 0.4, forearmL: 76, forearmR: -90, gripL: 0, gripR: 0.18 }

fist-and-palm:
  base: seated
  view: [-26, 12]
  closeUp: upperBody
  keys:
    - move: 1.1
      hold: 0.4
      handL: &fistAtWaist { on: air, at: [0.21, -0.11, 0.19], elbow: [0.3, -0.5, -1] }
      handR: &openHandForwards { on: air, at: [0.19, -0.08, 0.48], palm: [-0.1, -0.7, 0.7], fingers: [0, 0.7, 0.7] }
      gripL: 0.9
      gripR: 0
      spreadR: 1
    - { move: 1.1, hold: 0.4, handL: *openHandForwards, handR: *fistAtWaist, gripL: 0, gripR: 0.9, spreadL: 1, spreadR: 0 }

forearm-roll:
  base: seated
  view: [34, 8]
  closeUp: upperBody
  keys:
    # Two turns forwards.
    - move: 0.4
      hold: 0.2
      handL: &rollTop { on: air, at: [-0.04, 0.02, 0.29], palm: [0, -1, -0.5], fingers: [-1, 0.2, 0.3], elbow: [1, -0.7, 0.2] }
      handR: &rollBottom { on: air, at: [-0.04, -0.13, 0.29], palm: [0, -1, -0.5], fingers: [-1, -0.1, 0.3], elbow: [1, -0.7, 0.2] }
      grip: 0.85
      poster: true
    - move: 0.4
      handL: &rollFar { on: air, at: [-0.04, -0.055, 0.37], palm: [0, -1, -0.5], fingers: [-1, 0, 0.5], elbow: [1, -0.7, 0.2] }
      handR: &rollNear { on: air, at: [-0.04, -0.055, 0.22], palm: [0, -1, -0.5], fingers: [-1, 0, 0.1], elbow: [1, -0.7, 0.2] }
    - { move: 0.33, handL: *rollBottom, handR: *rollTop }
    - { move: 0.33, handL: *rollNear, handR: *rollFar }
    - { from: 0, move: 0.33 }
    - { from: 1, move: 0.33 }
    - { from: 2, move: 0.33 }
    - { from: 3, move: 0.33 }
    # Two turns backwards.
    - { from: 0, move: 0.4, hold: 0.2 }
    - { from: 3, move: 0.4 }
    - { from: 2, move: 0.33 }
    - { from: 1, move: 0.33 }
    - { from: 0, move: 0.33 }
    - { from: 3, move: 0.33 }
    - { from: 2, move: 0.33 }
    - { from: 1, move: 0.33 }

figure-of-eight:
  base: standing
  closeUp: upperBody
  presenter: man
  view: [10, 8]
  keys:
    - { move: 0.7, hold: 0.1, foot: [0.17, 0, 0.12, 8], shoulderL: [54, 78], elbowL: 14, neck: [12, 12] }
    - { move: 0.7, shoulderL: [72, 50, 20], neck: [5, 28], poster: true }
    - { move: 0.55, shoulderL: [58, 32, 25], neck: [10, 36] }
    - { move: 0.55, shoulderL: [40, 46, 15], neck: [15, 28] }
    - { from: 0, move: 0.6 }
    - { move: 0.6, shoulderL: [72, 106, -12], neck: [5, -4] }
    - { move: 0.55, shoulderL: [62, 120, -20], neck: [10, -14] }
    - { move: 0.55, shoulderL: [44, 108, -12], neck: [15, -4] }

ball-hand-pass:
  base: seated
  view: [14, 10]
  closeUp: upperBody
  secondSide: alternate
  props: [{ type: ball, heldBy: [handL, handR] }]
  keys:
    - { move: 1, hold: 0.3, carry: 1, hand: { on: air, at: [0.24, -0.06, 0.32], palm: [-0.4, 1, 0] }, grip: 0.3 }
    - { move: 1, hand: { on: air, at: [0.04, -0.04, 0.32], palm: [-1, 0.5, 0] } }
    - { move: 0.4, carry: -1 }

ball-around-waist:
  base: standing
  presenter: man
  view: [88, 14]
  closeUp: upperBody
  props: [{ type: ball, heldBy: [handL, handR], size: 0.06 }]
  keys:
    - move: 0.4
      hold: 0.2
      foot: [0.17, 0, 0.12, 8]
      carry: 1
      grip: 0.25
      hand: { on: air, at: [0.06, -0.16, 0.28], palm: [-0.7, 1, 0], fingers: [-0.3, -0.1, 1], elbow: [0.8, -1, -0.4] }
    - { move: 0.6, hand: { on: air, at: [0.27, -0.2, 0.2], palm: [-1, 0.5, 0.2], fingers: [0.1, -0.6, 1], elbow: [0.6, -0.5, -1] } }
    - { move: 0.4, hand: { on: air, at: [0.34, -0.27, 0.02], palm: [-1, 0, -0.2], fingers: [0.1, -1, 0.4], elbow: [0.7, -0.2, -1] } }
    - { move: 0.4, hand: { on: air, at: [0.27, -0.26, -0.15], palm: [-0.6, 0, -0.8], fingers: [-0.1, -1, 0], elbow: [1, 0, -0.7] } }
    - move: 0.6
      hand: { on: air, at: [0.08, -0.21, -0.21], palm: [-0.2, 0.4, -1], fingers: [-0.7, -0.7, -0.2], elbow: [1, -0.2, -0.3] }
      poster: true
    - { move: 0.4, carry: -1 }
    - { from: 3, move: 0.6, carry: -1 }
    - { from: 2, move: 0.4, carry: -1 }
    - { from: 1, move: 0.4, carry: -1 }
    - { from: 0, move: 0.6, carry: -1 }

ball-under-knee:
  base: standing
  presenter: bun
  view: [-52, 6]
  secondSide: alternate
  stepHeight: 0
  props: [{ type: ball, heldBy: [handL, handR], size: 0.05 }]
  keys:
    - move: 1
      hold: 0.4
      carry: 1
      grip: 0.3
      hand: { on: floor, at: [0.29, 0.92, 0.22], palm: [-0.7, 0.7, 0.3], fingers: [0, -0.4, 1], elbow: [0.5, -0.3, -1] }
    - move: 1
      at: [-0.03, -0.01, -0.03]
      body: 6
      spine: 20
      footL: [0.08, 0.42, 0.42, 4]
      heelL: 20
      loadL: 0
      handL: { on: floor, at: [0.28, 0.81, 0.22], palm: [-1, 0.2, 0], fingers: [-0.1, -1, 0.4], elbow: [1, 0, -0.6] }
      handR: { on: floor, at: [0.17, 0.81, 0.22], palm: [-1, 0.2, 0], fingers: [-0.1, -1, 0.4], elbow: [1, 0, -0.6] }
    - move: 0.6
      spine: 28
      handL: { on: floor, at: [0.115, 0.745, 0.2], palm: [-0.7, 0.7, 0], fingers: [-0.7, -0.7, 0.1], elbow: [1, 0, -0.2] }
      handR: { on: floor, at: [0.02, 0.745, 0.2], palm: [-0.7, 0.7, 0], fingers: [-0.7, -0.7, 0.1], elbow: [1, 0, -0.2] }
      poster: true
    - { move: 0.4, carry: -1 }
    - { from: 1, move: 0.6, carry: -1 }

supported-one-leg-stand:
  base: behindChair
  presenter: flatChested
  view: [-76, 8]
  stepHeight: 0
  keys:
    - { move: 1.2, hold: 0.5, foot: [0.1, 0, 0.06, 6] }
    - { move: 0.8, at: [-0.025, 0, 0], loadL: 0, heelL: 12 }
    - { move: 0.9, hold: 3.5, footL: [0.09, 0.1, 0.08, 6], heelL: 16 }

one-leg-stand:
  base: standing
  view: [-52, 8]
  stepHeight: 0
  keys:
    - { move: 0.5, hold: 0.4, foot: [0.1, 0, 0.12, 6], shoulder: [32, 5] }
    - { move: 0.6, at: [-0.042, -0.008, 0], loadL: 0, heelL: 12 }
    - { move: 1.2, hold: 3.5, footL: [0.06, 0.23, 0.38, 4], heelL: 20 }
    - { from: 1, move: 1.3 }

clock-reach:
  base: standing
  anchor: pelvis
  view: [48, 18]
  stepHeight: 0.04
  keys:
    - { move: 1.15, hold: 0.4, at: [-0.075, 0.91, 0], body: 5, hand: hip, footL: [0.08, 0.07, 0.12, 4], heelL: 24 }
    - { move: 1.2, hold: 0.25, at: [-0.075, 0.85, -0.01], footL: [0.06, 0, 0.46, 4], heelL: 18 }
    - { move: 1.25, hold: 0.25, at: [-0.09, 0.865, -0.03], body: 10, footL: [0.41, 0, 0.1, 14], heelL: 34, poster: true }
    - { move: 1.25, hold: 0.25, at: [-0.075, 0.855, -0.02], body: 16, neck: -8, footL: [0.07, 0, -0.41, 4], heelL: 52 }

single-leg-hinge:
  base: standing
  view: [76, 8]
  stepHeight: 0
  keys:
    - { move: 2.1, hold: 0.7, at: [-0.035, -0.012, 0], hand: hip, footL: [0.07, 0, -0.06, 2], heelL: 36, loadL: 0 }
    - { move: 2.2, hold: 0.9, at: [-0.035, -0.025, -0.05], body: 50, neck: -6, footL: [0.04, 0.22, -0.7], heelL: 66 }

forward-back-step:
  base: besideChair
  presenter: fuller
  view: [66, 8]
  stepHeight: 0.045
  props: [{ type: chair, at: [-0.605, 0, 0.2], turn: -90 }]
  keys:
    - { move: 1.1, hold: 0.4, at: [0, -0.006, 0], foot: [0.09, 0, 0.12, 5], handR: { on: sideChairBack, at: [0.36, 0.938, 0.21] } }
    - { move: 1.1, hold: 0.4, footL: [0.1, 0, 0.43, 5], loadL: 0.7, poster: true }
    - { from: 0, move: 1.1, hold: 0.3 }
    - { move: 1.1, hold: 0.4, footL: [0.1, 0, -0.19, 5], heelL: 12, loadL: 0.6 }

heel-to-toe-steps:
  base: standing
  view: [-58, 14]
  stepHeight: 0
  keys:
    - { move: 0.9, hold: 0.6, at: [0, -0.003, 0], footL: [0.17, 0, 0.12, 3], footR: [0, 0, 0.12, 3], shoulder: [30, 5] }
    - { move: 0.9, at: [-0.025, -0.004, 0.03], footL: [0.14, 0.06, 0.34, 3], loadL: 0 }
    - { move: 0.8, hold: 0.6, at: [0, -0.004, 0], footL: [0, 0, 0.39, 3], loadL: 1, poster: true }
    # Two keys take the right foot round the left one.
    - { move: 0.7, at: [0.02, -0.004, -0.03], footR: [0.13, 0.05, 0.2, 3], heelR: 18, loadR: 0 }
    - { move: 0.7, at: [0.02, -0.004, 0.03], footR: [0.13, 0.06, 0.6, 3], heelR: 0 }
    - { from: 2, move: 0.7, hold: 0.6, footR: [0, 0, 0.66, 3] }
    - { from: 4, move: 0.7 }
    - { from: 3, move: 0.7 }
    - { from: 2, move: 0.7, hold: 0.6 }
    - { from: 1, move: 0.8 }

towel-step-over:
  base: standing
  presenter: flatChested
  view: [-8, 12]
  secondSide: alternate
  stepHeight: 0
  props: [{ type: towel, at: [0, 0, 0.08], turn: 90, size: 0.045 }]
  keys:
    - { move: 0.5, hold: 0.4, footL: [-0.13, 0, 0.12, 2], footR: [0.29, 0, 0.12, 2], shoulder: [26, 10], elbow: 18 }
    - { move: 0.8, at: [-0.015, -0.005, 0], footL: [-0.07, 0.22, 0.26, 2], heelL: 14, loadL: 0 }
    - { move: 0.4, at: [0.05, -0.012, 0], footL: [0.12, 0.2, 0.24, 14], poster: true }
    - { move: 0.5, at: [0, -0.018, 0], footL: [0.29, 0, 0.12, 2], heelL: 0, loadL: 0.8 }
    - { move: 0.5, loadL: 1, loadR: 0.25, heelR: 22 }
    - { move: 0.5, at: [0.01, -0.012, 0], footR: [0.12, 0.2, 0.24, 14], heelR: 14, loadR: 0 }
    - { move: 0.4, at: [0.02, -0.005, 0], footR: [-0.1, 0.19, 0.24, 2] }

seated-jack:
  base: seated
  view: [10, 9]
  secondSide: alternate
  stepHeight: 0.05
  keys:
    - { move: 0.9, hold: 0.1, at: [0, 0.59, 0], foot: [0.075, 0, 0.52, 3], shoulder: [15, 0], elbow: 8 }
    - { move: 0.9, hold: 0.1, footL: [0.41, 0, 0.47, 28], shoulder: [52, 8, 20], grip: 0, spread: 0.6 }

step-jack:
  base: standing
  view: [10, 7]
  secondSide: alternate
  stepHeight: 0.04
  keys:
    - { move: 1, hold: 0.1, at: [0, -0.008, 0], foot: [0.075, 0, 0.12, 5], shoulder: [12, 12] }
    - { move: 1, hold: 0.1, at: [0, -0.012, 0], footL: [0.47, 0, 0.12, 14], heelL: 28, loadL: 0.1, shoulder: [152, 14, 65], elbow: 16, grip: 0 }
