- id: a-drink-within-reach
  title: Keep a drink within reach
  reason: On a hard day, sipping comes first
  tip: Fill a bottle or jug and put it where you rest. The recipe is there if you also feel like having something.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: let-someone-cook
  title: Ask someone to make you something
  reason: People often like to be given a job
  tip: Name a dish and a time. This recipe suits you, so you could pass it on.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: eat-at-your-best-hour
  title: Eat when you feel at your best
  reason: Mealtimes can bend around your day
  tip: If morning is your good time, have your main food then. Supper dishes are fine at breakfast.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: a-few-mouthfuls
  title: Have a few mouthfuls of something
  reason: A little is much better than nothing
  tip: Serve less than you think you can manage. You can always go back for more.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: a-hard-day-shelf
  title: Set aside three no-cook foods
  reason: Ready for when cooking is too much
  tip: Put them on one shelf and tell someone at home where it is. The recipe can wait for a better hour.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: sit-to-prepare
  title: Sit down to get your food ready
  reason: Saves your energy for eating
  tip: Bring everything to the table first, and leave the clearing up for later.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: eat-what-appeals
  title: Eat one thing that appeals to you
  reason: Today, enough matters more than balance
  tip: It does not have to be a proper meal. If nothing comes to mind, here is one idea.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: a-snack-by-your-seat
  title: Put a snack where you rest
  reason: No trip to the kitchen needed
  tip: Choose something that keeps out of the fridge, and cover it. The recipe is for when someone can lend a hand.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: choose-tomorrows-dish
  title: Choose one easy dish for tomorrow
  reason: One less thing to decide in the morning
  tip: Here is one that suits you. Check what you have in, and ask someone to fetch the rest.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: sip-on-waking
  title: Take a few sips each time you wake
  reason: Small sips add up over a day
  tip: Leave a covered cup by your bed or chair. When you feel ready for more, try this recipe.
  dayType: gentle
  traits: []
  excludedDiets: []

- id: protein-first
  title: Eat the protein on your plate first
  reason: It counts most when you eat only a little
  tip: Start with it while you have some appetite, and leave the rest if you need to.
  dayType: gentle
  traits: []
  excludedDiets: []
  recipeMeals: [main, breakfast, salad]
  minProtein: 12
