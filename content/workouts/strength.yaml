- id: chair-strength
  title: Strength from a chair
  introduction: Arms and legs take turns, with nothing to lift and no need to stand.
  category: strength
  symptoms: [fatigue]
  level: 1
  minutes: 10
  items:
    - {exerciseId: seated-march, sets: 1}
    - {exerciseId: seated-knee-extension, sets: 1}
    - {exerciseId: elbow-bend, sets: 2}
    - {exerciseId: heel-raise, sets: 2}
    - {exerciseId: shoulder-blade-squeeze, sets: 2}
    - {exerciseId: seated-toe-raise, sets: 1}
    - {exerciseId: shoulder-roll, sets: 1}

- id: first-standing-strength
  title: First standing strength
  introduction: The basic strength movements, with a chair or a wall always close by.
  category: strength
  symptoms: [fatigue, osteoporosis]
  level: 1
  minutes: 14
  items:
    - {exerciseId: supported-march, sets: 1}
    - {exerciseId: supported-mini-squat, sets: 2}
    - {exerciseId: wall-push-up, sets: 2}
    - {exerciseId: standing-heel-raise, sets: 2}
    - {exerciseId: standing-hip-extension, sets: 1}
    - {exerciseId: sit-to-stand, sets: 2}
    - {exerciseId: shoulder-blade-squeeze, sets: 2}
    - {exerciseId: seated-hamstring-stretch, sets: 1}

- id: band-strength
  title: Upper body with a band
  introduction: Light, steady resistance for your arms and back. Start with your lightest band and see how your arm feels the next day.
  category: strength
  symptoms: [lymphoedema]
  level: 2
  minutes: 19
  items:
    - {exerciseId: shoulder-roll, sets: 1}
    - {exerciseId: forward-arm-lift, sets: 1}
    - {exerciseId: band-row, sets: 2}
    - {exerciseId: band-chest-press, sets: 2}
    - {exerciseId: band-pull-apart, sets: 2}
    - {exerciseId: band-biceps-curl, sets: 2}
    - {exerciseId: wall-push-up, sets: 2}
    - {exerciseId: elbow-circle, sets: 1}
    - {exerciseId: fist-pump, sets: 1}

- id: leg-strength
  title: Legs and hips
  introduction: Strength for stairs, hills and getting up from the floor. It starts standing and ends on the mat.
  category: strength
  symptoms: [weight_gain]
  level: 2
  minutes: 20
  items:
    - {exerciseId: arm-swing-march, sets: 1}
    - {exerciseId: bodyweight-squat, sets: 2}
    - {exerciseId: step-up, sets: 2}
    - {exerciseId: standing-leg-curl, sets: 1}
    - {exerciseId: wall-sit, sets: 2}
    - {exerciseId: standing-calf-stretch, sets: 1}
    - {exerciseId: glute-bridge, sets: 2}
    - {exerciseId: side-leg-lift, sets: 2}

- id: strength-for-bones
  title: Strength for your bones
  introduction: Works your hips, back and wrists and practises balance, with no jumping, deep bending or twisting.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 27
  items:
    - {exerciseId: arm-swing-march, sets: 2}
    - {exerciseId: hip-hinge, sets: 2}
    - {exerciseId: supported-split-squat, sets: 2}
    - {exerciseId: wall-push-up, sets: 2}
    - {exerciseId: standing-heel-raise, sets: 2}
    - {exerciseId: hammer-curl, sets: 2}
    - {exerciseId: supported-tandem-stand, sets: 2}
    - {exerciseId: standing-back-extension, sets: 2}
    - {exerciseId: band-row, sets: 2}
    - {exerciseId: shoulder-roll, sets: 1}

- id: full-strength
  title: Whole-body strength
  introduction: A full session with weights, for when you are training regularly again. Leave a day before you repeat it.
  category: strength
  symptoms: [weight_gain]
  level: 3
  minutes: 28
  items:
    - {exerciseId: arm-swing-march, sets: 1}
    - {exerciseId: goblet-squat, sets: 3}
    - {exerciseId: one-arm-row, sets: 2}
    - {exerciseId: weighted-deadlift, sets: 2}
    - {exerciseId: overhead-press, sets: 2}
    - {exerciseId: reverse-lunge, sets: 2}
    - {exerciseId: kneeling-push-up, sets: 2}
    - {exerciseId: single-leg-bridge, sets: 1}
    - {exerciseId: forearm-plank, sets: 2}
    - {exerciseId: childs-pose, sets: 1}
