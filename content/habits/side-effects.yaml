- id: stock-a-quick-meal
  title: Get in the makings of a quick meal
  reason: So tiredness does not cost you a meal
  tip: This one needs ten minutes of work or less. Put what is missing on your shopping list.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [fatigue]
  recipeHelpsWith: [fatigue]
  recipeMeals: [main, breakfast, soup, salad]

- id: eat-before-the-dip
  title: Eat something before your energy dips
  reason: Long gaps can make fatigue feel worse
  tip: Notice when you usually flag, and have something about half an hour earlier.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [fatigue]
  recipeHelpsWith: [fatigue]

- id: nibble-often
  title: Nibble something every few hours
  reason: An empty stomach makes nausea worse
  tip: Every two or three hours, have a few mouthfuls of something plain.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [nausea]
  recipeHelpsWith: [nausea]

- id: try-it-cold
  title: Have one meal cool instead of hot
  reason: Cool food smells less when you feel sick
  tip: Open a window, and stay out of the kitchen while others cook.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [nausea]
  recipeHelpsWith: [nausea]
  recipeMeals: [salad, drink, dessert]

- id: a-little-ginger
  title: Try a little ginger
  reason: Some people find it settles nausea
  tip: Use it in food or a drink, and start with a small amount.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [nausea]
  recipeHelpsWith: [nausea]
  recipeIngredients: [ginger, ground-ginger]

- id: upright-after-eating
  title: Stay upright for a while after eating
  reason: Gives a queasy stomach time to settle
  tip: Rest in a chair or propped on pillows instead of lying flat.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [nausea]
  recipeHelpsWith: [nausea]

- id: let-it-cool
  title: Let your food cool before you eat
  reason: Lukewarm is kinder to a sore mouth
  tip: Test a little on your lip first, and take small spoonfuls.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [sore_mouth]
  recipeHelpsWith: [sore_mouth]

- id: rinse-after-eating
  title: Rinse your mouth after you eat
  reason: Keeps a sore mouth clean
  tip: Use plain water, or the rinse that your team gave you.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [sore_mouth]
  recipeHelpsWith: [sore_mouth]

- id: try-one-new-flavour
  title: Try one flavour you rarely use
  reason: New tastes may work when old ones do not
  tip: A fresh herb is a good place to start. Keep a note of anything that tastes right.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [taste_change]
  recipeHelpsWith: [taste_change]

- id: freshen-before-eating
  title: Rinse your mouth before a meal
  reason: Can clear a bitter or metal taste
  tip: Plain water is enough. If food still tastes of metal, try cutlery made of wood or plastic.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [taste_change]
  recipeHelpsWith: [taste_change]

- id: a-smaller-plate
  title: Serve a small portion on a small plate
  reason: Less daunting when you are not hungry
  tip: Make up for it with a snack in an hour or two.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [appetite_loss]
  recipeHelpsWith: [appetite_loss]
  recipeMeals: [main, breakfast, salad, side, snack]

- id: eat-by-the-clock
  title: Eat by the clock today
  reason: Hunger may not remind you just now
  tip: Aim for three small meals and two snacks. An alarm can help.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [appetite_loss]
  recipeHelpsWith: [appetite_loss]

- id: drink-some-nourishment
  title: Have a nourishing drink between meals
  reason: Sipping can be easier than eating
  tip: Take your time over it, and keep it chilled until you want it.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [appetite_loss]
  recipeHelpsWith: [appetite_loss]
  recipeMeals: [drink]

- id: a-warm-drink-first
  title: Begin the day with a warm drink
  reason: It can help to wake up your bowel
  tip: Have it soon after you get up, and leave yourself some unhurried time afterwards.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [constipation]
  recipeHelpsWith: [constipation]
  recipeMeals: [breakfast, drink]

- id: fibre-with-a-glass-of-water
  title: Pair your fibre with a glass of water
  reason: Fibre needs fluid to ease constipation
  tip: Add fibre slowly, unless your team has asked you to eat less of it. If you are being sick or your tummy is swollen, call them now instead.
  dayType: any
  traits: [high_fibre]
  excludedDiets: []
  helpsWith: [constipation]
  recipeHelpsWith: [constipation]

- id: replace-lost-fluid
  title: Drink a cup after each loose stool
  reason: Puts back the fluid that you lose
  tip: Sip it slowly. Call your care team now for four or more loose stools in a day, any with blood, or any during or after immunotherapy.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [diarrhoea]
  recipeHelpsWith: [diarrhoea]

- id: plain-and-pale
  title: Keep one meal plain and low in fibre
  reason: Gives an upset gut less to do
  tip: White rice and peeled potato are good choices until things settle.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [diarrhoea]
  recipeHelpsWith: [diarrhoea]
  recipeMeals: [main, breakfast, soup, side]

- id: vegetables-first
  title: Start a meal with the vegetables
  reason: Filling, and good for a steady weight
  tip: There is nothing to cut out or count. Eat the rest of the meal as usual.
  dayType: ordinary
  traits: [high_fibre, low_energy]
  excludedDiets: []
  helpsWith: [weight_gain]
  recipeHelpsWith: [weight_gain]

- id: something-cool-to-hand
  title: Keep something cool in the fridge
  reason: Ready for when a hot flush comes
  tip: A jug of water is enough, and this recipe is served cold too.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [hot_flushes]
  recipeHelpsWith: [hot_flushes]

- id: check-for-calcium
  title: Check one food label for calcium
  reason: Thinning bones need a steady supply
  tip: If an everyday food has little, look for a fortified kind. With cancer in your bones or kidney disease, ask your team first.
  dayType: any
  traits: []
  excludedDiets: []
  helpsWith: [osteoporosis]
  recipeHelpsWith: [osteoporosis]

- id: no-caffeine-after-lunch
  title: Go without caffeine after lunch
  reason: It can linger long enough to spoil sleep
  tip: Coffee, tea, cola and cocoa all contain it. Make the morning their time, if you have them at all.
  dayType: any
  traits: [caffeine]
  excludedDiets: []
  helpsWith: [sleep_disorders]
  recipeMeals: [breakfast]
