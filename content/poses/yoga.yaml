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
    - { move: 2.5, hold: 2.6, at: [0.105, 0.705, 0], shoulder: 90, elbow: 2, neck: [0, 65], grip: 0 }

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
