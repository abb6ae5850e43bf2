seated-cross-tap:
  base: seated
  secondSide: alternate
  keys:
    - { move: 1, hold: 0.2, hand: air }
    - { move: 1, hold: 0.2, footL: [0.11, 0.12, 0.52, 5], heelL: 10, handR: oppositeKnee, spine: [8, 10] }

supported-march:
  base: behindChair
  secondSide: alternate
  keys:
    - { move: 0.7, foot: [0.11, 0, 0.06, 6] }
    - { move: 0.7, hipL: 40, kneeL: 72, ankleL: -4 }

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
