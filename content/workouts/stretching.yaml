- id: five-minute-loosener
  title: Five-minute loosener
  introduction: A short round of your joints, from shoulders to ankles, without leaving your chair.
  category: stretching
  symptoms: [fatigue, joint_pain]
  level: 1
  minutes: 5
  items:
    - {exerciseId: shoulder-roll, sets: 1}
    - {exerciseId: elbow-wing, sets: 1}
    - {exerciseId: wrist-circle, sets: 1}
    - {exerciseId: wrist-bend, sets: 1}
    - {exerciseId: ankle-circle, sets: 1}

- id: chair-stretch
  title: Head-to-toe chair stretch
  introduction: Unhurried stretches for your neck, back and legs, all sitting down.
  category: stretching
  symptoms: [joint_pain]
  level: 1
  minutes: 10
  items:
    - {exerciseId: shoulder-shrug, sets: 1}
    - {exerciseId: neck-turn, sets: 1}
    - {exerciseId: neck-side-stretch, sets: 1}
    - {exerciseId: forearm-opener, sets: 1}
    - {exerciseId: seated-side-bend, sets: 1}
    - {exerciseId: seated-trunk-turn, sets: 1}
    - {exerciseId: seated-hamstring-stretch, sets: 2}
    - {exerciseId: towel-calf-stretch, sets: 2}

- id: whole-body-stretch
  title: Whole-body stretch
  introduction: Longer holds for your chest, shoulders and legs. It feels best when you are already warm.
  category: stretching
  symptoms: [joint_pain, stiff_shoulder]
  level: 2
  minutes: 18
  items:
    - {exerciseId: supported-march, sets: 1}
    - {exerciseId: overhead-reach, sets: 1}
    - {exerciseId: wall-chest-stretch, sets: 2}
    - {exerciseId: standing-hip-stretch, sets: 2}
    - {exerciseId: standing-calf-stretch, sets: 2}
    - {exerciseId: stick-overhead-raise, sets: 1}
    - {exerciseId: cross-body-stretch, sets: 1}
    - {exerciseId: seated-figure-four, sets: 2}
    - {exerciseId: lying-hamstring-stretch, sets: 2}

- id: deep-stretch
  title: Deeper stretch
  introduction: Takes shoulders and hips that already move well towards their full reach.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 3
  minutes: 25
  items:
    - {exerciseId: arm-swing-march, sets: 1}
    - {exerciseId: wall-angel, sets: 2}
    - {exerciseId: towel-back-stretch, sets: 1}
    - {exerciseId: overhead-reach, sets: 1}
    - {exerciseId: side-lunge-stretch, sets: 2}
    - {exerciseId: standing-thigh-stretch, sets: 2}
    - {exerciseId: seated-figure-four, sets: 2}
    - {exerciseId: lying-hamstring-stretch, sets: 2}
    - {exerciseId: open-book, sets: 1}
