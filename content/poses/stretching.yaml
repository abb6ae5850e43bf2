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
