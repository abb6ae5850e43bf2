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
