- id: moving-in-bed
  title: Moving in bed
  introduction: For days when getting up is too much. Stop whenever you like, because any part of it counts.
  category: side_effect
  symptoms: [fatigue]
  level: 1
  minutes: 7
  items:
    - {exerciseId: ankle-pump, sets: 1}
    - {exerciseId: heel-slide, sets: 1}
    - {exerciseId: towel-knee-straighten, sets: 1}
    - {exerciseId: lying-leg-slide, sets: 1}
    - {exerciseId: lying-knee-opener, sets: 1}

- id: wind-down
  title: Wind down for sleep
  introduction: Each movement is quieter than the last, and all of them are done in bed.
  category: side_effect
  symptoms: [sleep_disorders, anxiety]
  level: 1
  minutes: 9
  items:
    - {exerciseId: bed-long-stretch, sets: 1}
    - {exerciseId: knee-rock, sets: 1}
    - {exerciseId: knee-hug, sets: 1}
    - {exerciseId: reclined-butterfly, sets: 1}
    - {exerciseId: tense-and-release, sets: 1}
    - {exerciseId: belly-breathing, sets: 1}

- id: lighter-arms
  title: Easy movement for your arm
  introduction: Starts with your breath, then works from shoulder to fingers. Wear your compression sleeve if you have one.
  category: side_effect
  symptoms: [lymphoedema]
  level: 1
  minutes: 9
  items:
    - {exerciseId: side-rib-breathing, sets: 1}
    - {exerciseId: shoulder-shrug, sets: 1}
    - {exerciseId: shoulder-roll, sets: 1}
    - {exerciseId: forward-arm-lift, sets: 1}
    - {exerciseId: elbow-bend, sets: 1}
    - {exerciseId: cushion-forearm-turn, sets: 1}
    - {exerciseId: wrist-circle, sets: 1}
    - {exerciseId: fist-pump, sets: 1}
    - {exerciseId: floating-hands, sets: 1}

- id: hands-and-feet
  title: Tingling hands and feet
  introduction: Seated practice for fingers and feet that feel numb or clumsy. Check your skin before you start.
  category: side_effect
  symptoms: [polyneuropathy]
  level: 1
  minutes: 9
  items:
    - {exerciseId: tendon-glide, sets: 1}
    - {exerciseId: thumb-to-finger, sets: 1}
    - {exerciseId: ball-hand-pass, sets: 1}
    - {exerciseId: ankle-circle, sets: 1}
    - {exerciseId: seated-toe-raise, sets: 1}
    - {exerciseId: heel-raise, sets: 1}
    - {exerciseId: foot-ball-roll, sets: 2}

- id: shoulder-first-days
  title: 'After surgery: first days'
  introduction: Small movements with your elbows below your shoulders. If your hospital gave you an exercise sheet, that comes first.
  category: side_effect
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 5
  items:
    - {exerciseId: side-rib-breathing, sets: 1}
    - {exerciseId: shoulder-shrug, sets: 1}
    - {exerciseId: shoulder-roll, sets: 1}
    - {exerciseId: elbow-bend, sets: 1}
    - {exerciseId: elbow-wing, sets: 1}
    - {exerciseId: forward-arm-lift, sets: 1}

- id: shoulder-reaching-up
  title: 'After surgery: reaching up'
  introduction: For when your drains are out and your care team has cleared you to lift your arm above your shoulder.
  category: side_effect
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 9
  items:
    - {exerciseId: shoulder-roll, sets: 1}
    - {exerciseId: shoulder-blade-squeeze, sets: 1}
    - {exerciseId: forearm-opener, sets: 1}
    - {exerciseId: wall-climb, sets: 1}
    - {exerciseId: side-wall-climb, sets: 1}
    - {exerciseId: lying-clasped-arm-raise, sets: 1}

- id: shoulder-full-reach
  title: 'After surgery: fuller reach'
  introduction: Wider stretches for your chest and armpit, once your wound has healed and your care team agrees.
  category: side_effect
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 13
  items:
    - {exerciseId: shoulder-roll, sets: 1}
    - {exerciseId: seated-sun-breath, sets: 2}
    - {exerciseId: wall-climb, sets: 1}
    - {exerciseId: side-wall-climb, sets: 1}
    - {exerciseId: hand-behind-back, sets: 1}
    - {exerciseId: lying-elbow-opener, sets: 3}
    - {exerciseId: bed-long-stretch, sets: 1}

- id: shoulder-strength
  title: 'After surgery: strength'
  introduction: The first light resistance, for when your care team has cleared you to push, pull and lift.
  category: side_effect
  symptoms: [stiff_shoulder]
  level: 2
  minutes: 11
  items:
    - {exerciseId: elbow-circle, sets: 1}
    - {exerciseId: stick-overhead-raise, sets: 1}
    - {exerciseId: palm-press, sets: 1}
    - {exerciseId: band-row, sets: 1}
    - {exerciseId: band-biceps-curl, sets: 1}
    - {exerciseId: wall-push-up, sets: 1}
    - {exerciseId: wall-chest-stretch, sets: 1}
    - {exerciseId: fist-pump, sets: 1}
