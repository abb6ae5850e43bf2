- id: strength-from-the-start
  title: Strength from the start
  introduction: Six weeks from seated movements to standing strength. Leave a day between sessions, and let a week take longer whenever you need to.
  category: strength
  level: 1
  stages:
    - title: Begin in your chair
      description: Two short sessions to learn the movements. Finish feeling that you could have done a little more.
      workoutIds: [chair-strength, chair-strength]
    - title: Find your rhythm
      description: The same movements, three times. Try the time of day when you have most energy.
      workoutIds: [chair-strength, chair-strength, chair-strength]
    - title: Up on your feet
      description: One standing session between two seated ones. Mild stiffness the next day is common.
      workoutIds: [chair-strength, first-standing-strength, chair-strength]
    - title: Stand a little more
      description: Two standing sessions, with a lighter one in the middle.
      workoutIds: [first-standing-strength, chair-strength, first-standing-strength]
    - title: Add some balance
      description: Your legs keep working, and the middle session practises steadiness.
      workoutIds: [first-standing-strength, steady-feet, first-standing-strength]
    - title: Make it yours
      description: Three standing sessions. Notice how getting out of a chair feels now.
      workoutIds: [first-standing-strength, first-standing-strength, first-standing-strength]

- id: building-strength
  title: Building strength
  introduction: Six weeks with a band and light weights, for when everyday movement feels easy again. Leave a day between sessions.
  category: strength
  level: 2
  stages:
    - title: Meet the band
      description: One session with your own weight and one with your lightest band.
      workoutIds: [first-standing-strength, band-strength]
    - title: Upper and lower
      description: Your legs get a session of their own. Check your arm for swelling the day after band work.
      workoutIds: [leg-strength, band-strength]
    - title: A third session
      description: The resistance stays the same while you add a day.
      workoutIds: [leg-strength, band-strength, leg-strength]
    - title: First weights
      description: The last session is longer and brings in light weights. Small water bottles will do.
      workoutIds: [band-strength, leg-strength, strength-for-bones]
    - title: Settle in
      description: Two longer sessions. Keep every repetition slow and tidy.
      workoutIds: [strength-for-bones, band-strength, strength-for-bones]
    - title: Put it together
      description: The week ends with a whole-body session, matched to your level.
      workoutIds: [strength-for-bones, band-strength, full-strength]

- id: moving-more-freely
  title: Moving more freely
  introduction: Five weeks of stretching that begin with five minutes. A stretch should feel like a mild pull, never like pain.
  category: stretching
  level: 1
  stages:
    - title: Loosen up
      description: Five minutes on three days. Many people like to do it after a warm shower.
      workoutIds: [five-minute-loosener, five-minute-loosener, five-minute-loosener]
    - title: Head to toe
      description: Your neck, back and legs join in, still from your chair.
      workoutIds: [chair-stretch, five-minute-loosener, chair-stretch]
    - title: Move with your breath
      description: A fourth session this week, and a first taste of yoga.
      workoutIds: [chair-stretch, five-minute-loosener, chair-yoga, chair-stretch]
    - title: Stay a little longer
      description: One longer session gives your chest and hips more time.
      workoutIds: [chair-stretch, whole-body-stretch, five-minute-loosener, chair-yoga]
    - title: Your full reach
      description: Two longer sessions. Save the stretches that helped most as favourites.
      workoutIds: [whole-body-stretch, chair-yoga, five-minute-loosener, deep-stretch]

- id: finding-your-balance
  title: Finding your balance
  introduction: Five weeks from seated rhythms to surer steps. Practise in good light and flat shoes, with a support in reach.
  category: coordination
  level: 1
  stages:
    - title: Hands and feet
      description: Everything is seated this week, so you can give the patterns your full attention.
      workoutIds: [seated-rhythm, hands-and-feet, seated-rhythm]
    - title: Stand with support
      description: Your first standing session, with a hand on a chair or wall throughout.
      workoutIds: [seated-rhythm, steady-feet, seated-rhythm]
    - title: Trust your feet
      description: More time standing. Small wobbles mean that your balance is practising.
      workoutIds: [steady-feet, seated-rhythm, steady-feet]
    - title: New steps
      description: One longer session brings new patterns, chosen to suit how steady you are.
      workoutIds: [steady-feet, balance-and-steps, steady-feet]
    - title: Step out
      description: Two longer sessions. Notice how kerbs and stairs feel now.
      workoutIds: [balance-and-steps, steady-feet, balance-and-steps]
