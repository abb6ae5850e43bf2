- id: chair-yoga
  title: Chair yoga
  introduction: Slow poses that follow your breath, with one supported balance near the end.
  category: yoga
  symptoms: [anxiety, low_mood]
  level: 1
  minutes: 10
  items:
    - {exerciseId: seated-mountain, sets: 1}
    - {exerciseId: seated-cat-cow, sets: 2}
    - {exerciseId: seated-sun-breath, sets: 2}
    - {exerciseId: seated-trunk-turn, sets: 1}
    - {exerciseId: chair-warrior, sets: 2}
    - {exerciseId: supported-tree, sets: 1}
    - {exerciseId: side-rib-breathing, sets: 1}

- id: mat-yoga
  title: Yoga on the mat
  introduction: Standing poses first, then down to the mat and a quiet rest.
  category: yoga
  symptoms: [anxiety, low_mood]
  level: 2
  minutes: 21
  items:
    - {exerciseId: overhead-reach, sets: 1}
    - {exerciseId: warrior-2, sets: 2}
    - {exerciseId: warrior-1, sets: 2}
    - {exerciseId: supported-tree, sets: 2}
    - {exerciseId: cat-cow, sets: 2}
    - {exerciseId: sphinx, sets: 2}
    - {exerciseId: childs-pose, sets: 2}
    - {exerciseId: reclined-butterfly, sets: 1}
    - {exerciseId: belly-breathing, sets: 1}
