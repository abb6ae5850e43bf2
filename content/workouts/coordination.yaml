- id: seated-rhythm
  title: Seated rhythm
  introduction: Small puzzles for your hands and feet. Put on some music if you like.
  category: coordination
  symptoms: [fatigue, brain_fog]
  level: 1
  minutes: 8
  items:
    - {exerciseId: seated-march, sets: 1}
    - {exerciseId: palm-flip, sets: 1}
    - {exerciseId: seated-side-tap, sets: 1}
    - {exerciseId: fist-and-palm, sets: 1}
    - {exerciseId: seated-heel-toe, sets: 1}
    - {exerciseId: seated-cross-tap, sets: 1}
    - {exerciseId: floating-hands, sets: 1}

- id: steady-feet
  title: Steady on your feet
  introduction: Balance practice with a hand on a support the whole time. Wear flat, closed shoes.
  category: coordination
  symptoms: [polyneuropathy, osteoporosis]
  level: 1
  minutes: 11
  items:
    - {exerciseId: seated-heel-toe, sets: 1}
    - {exerciseId: supported-weight-shift, sets: 2}
    - {exerciseId: supported-march, sets: 1}
    - {exerciseId: forward-back-step, sets: 1}
    - {exerciseId: supported-side-step, sets: 2}
    - {exerciseId: heel-toe-rock, sets: 1}
    - {exerciseId: supported-one-leg-stand, sets: 2}

- id: balance-and-steps
  title: Balance and steps
  introduction: Stepping patterns and still balances take turns. Stay within reach of a worktop.
  category: coordination
  symptoms: [brain_fog, low_mood]
  level: 2
  minutes: 16
  items:
    - {exerciseId: heel-dig, sets: 1}
    - {exerciseId: step-touch, sets: 2}
    - {exerciseId: one-leg-stand, sets: 2}
    - {exerciseId: box-step, sets: 1}
    - {exerciseId: heel-to-toe-steps, sets: 2}
    - {exerciseId: standing-cross-tap, sets: 2}
    - {exerciseId: towel-step-over, sets: 2}
    - {exerciseId: standing-calf-stretch, sets: 1}

- id: quick-feet
  title: Quick feet
  introduction: Lively footwork and harder balances that raise your pulse. You need trainers and a clear floor.
  category: coordination
  symptoms: [weight_gain, low_mood]
  level: 3
  minutes: 25
  items:
    - {exerciseId: arm-swing-march, sets: 1}
    - {exerciseId: step-jack, sets: 2}
    - {exerciseId: crossover-step, sets: 2}
    - {exerciseId: clock-reach, sets: 2}
    - {exerciseId: skater-step, sets: 2}
    - {exerciseId: ball-under-knee, sets: 2}
    - {exerciseId: jog-on-the-spot, sets: 2}
    - {exerciseId: single-leg-hinge, sets: 1}
    - {exerciseId: step-touch, sets: 1}
    - {exerciseId: standing-calf-stretch, sets: 1}
