- title: Warm mackerel, potato and horseradish salad
  introduction: Crisp-skinned fish is flaked over potatoes in a dressing with a gentle kick.
  meal: salad
  cuisine: british
  method: grill
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 30
  activeMinutes: 12
  toppings: [mackerel, new-potatoes, watercress, chives]
  ingredients:
    - 350 g new-potatoes, quartered
    - 2 mackerel
    - 2 tbsp creme-fraiche
    - 1 tbsp horseradish-sauce
    - 2 tsp lemon-juice
    - 8 g chives, washed and snipped
    - 50 g watercress, washed
    - 3 pinch salt
  steps:
    - Heat the grill to high and line its tray with foil.
    - Simmer the potatoes for 14 minutes, until they slide off a knife.
    - Meanwhile, grill the mackerel skin side up on high for 6 minutes, until the skin blisters and the flesh is opaque.
    - Drain the potatoes and leave them with the fish for 6 minutes, until just warm. Coat them in the crème fraîche, horseradish, lemon juice, chives and salt.
    - Tuck in the watercress and flake the mackerel over, feeling for bones.

- title: Trout, watercress and apple salad
  introduction: Delicate poached trout lies among peppery leaves and thin slices of apple.
  meal: salad
  cuisine: nordic
  method: simmer
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [trout, apple, watercress, dill]
  ingredients:
    - 2 trout
    - 1 bay-leaf (infused)
    - 1 tbsp cider-vinegar
    - 1 tbsp rapeseed-oil
    - 1 tsp wholegrain-mustard
    - 12 g dill, washed and chopped
    - 1 apple, washed
    - 80 g watercress, washed
    - 15 g pumpkin-seeds
    - 2 pinch salt
  steps:
    - Lay the trout and bay leaf in a shallow pan of simmering water and poach on low for 8 minutes, until the fish flakes easily. Discard the bay and cool the fish on a plate for 6 minutes.
    - Meanwhile, whisk the vinegar, oil, mustard, dill and salt, and slice the apple thinly into it.
    - Toss with the watercress. Peel the skin from the trout, break it over in big pieces and add the pumpkin seeds.

- title: Sardine, tomato and caper salad
  introduction: A tin of sardines becomes a Portuguese-style lunch on a bed of sliced tomatoes.
  meal: salad
  cuisine: iberian
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [tinned-sardines, tomato, capers, parsley]
  ingredients:
    - 4 tomato, washed
    - 2 tsp capers, rinsed
    - 1 shallot
    - 12 g parsley, washed
    - 1 tbsp olive-oil
    - 2 tsp sherry-vinegar
    - 180 g tinned-sardines
    - 2 pinch smoked-paprika
  steps:
    - Slice the tomatoes and overlap them on a large plate.
    - Chop the capers, shallot and parsley together on a board, then scrape into a cup with the oil and vinegar.
    - Split the sardines lengthways, leaving in the soft bones, and lay them on the tomatoes. Spoon the relish over and dust with the paprika.

- title: Prawn, avocado and papaya salad
  introduction: Pink, green and coral, with passion fruit for a dressing.
  meal: salad
  cuisine: caribbean
  method: pan_cook
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 15
  toppings: [prawns, papaya, avocado, passion-fruit, mint]
  ingredients:
    - 220 g prawns
    - 3 pinch allspice
    - 1 tbsp olive-oil
    - 2 passion-fruit
    - 1 tbsp lime-juice
    - 250 g papaya, washed, peeled and deseeded
    - 1 avocado
    - 12 g mint, washed, leaves picked
  steps:
    - Toss the prawns with the allspice and half the oil. Cook in a hot pan for 4 minutes, until curled and opaque, then set aside for 5 minutes.
    - Scoop the passion fruit pulp into the lime juice and remaining oil.
    - Slice the papaya and avocado and alternate them on plates. Add the prawns, the dressing and the mint.

- title: Squid, chickpea and parsley salad
  introduction: A very hot pan and a very short time keep the squid tender.
  meal: salad
  cuisine: iberian
  method: pan_cook
  texture: firm
  temperature: hot
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [squid, chickpeas, roasted-peppers, parsley]
  ingredients:
    - 2 tbsp olive-oil
    - 1 garlic, sliced
    - 300 g chickpeas, rinsed
    - 100 g roasted-peppers, torn
    - 0.5 tsp smoked-paprika
    - 250 g squid, cut in rings
    - 1.5 tbsp lemon-juice
    - 30 g parsley, washed, leaves picked
  steps:
    - Warm half the oil with the garlic over a medium heat. Add the chickpeas, roasted peppers and paprika, stir for 3 minutes and tip into a bowl.
    - Wipe the pan and turn the heat to high. Dry the squid well and sear it in the remaining oil for 2 minutes, until opaque and lightly caught.
    - Add it to the chickpeas with the lemon juice and parsley, toss and eat straight away.

- title: Crab, fennel and new potato salad
  introduction: Sweet crab and icy shavings of fennel taste of a seaside holiday.
  meal: salad
  cuisine: british
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 35
  activeMinutes: 12
  toppings: [tinned-crab, fennel, new-potatoes, dill]
  ingredients:
    - 350 g new-potatoes
    - 1 fennel, washed
    - 1.5 tbsp mayonnaise
    - 50 g natural-yoghurt
    - 1 tbsp lemon-juice
    - 170 g tinned-crab
    - 8 g dill, washed, in sprigs
  steps:
    - Boil the potatoes whole for 18 minutes, until tender. Sit them in cold water for 8 minutes, then cut into coins.
    - Meanwhile, shave the fennel as thinly as you can into a bowl of very cold water, where it will curl.
    - Mix the mayonnaise, yoghurt and lemon juice. Fold a little into the crab, and the rest through the potatoes and well-dried fennel.
    - Spoon the crab on top of the vegetables and add the dill.

- title: Tinned salmon, pea and Little Gem salad
  introduction: Crisp lettuce wedges hold flakes of salmon and a minty buttermilk dressing.
  meal: salad
  cuisine: british
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 12
  activeMinutes: 9
  toppings: [tinned-salmon, little-gem, peas, mint]
  ingredients:
    - 180 g peas
    - 100 ml buttermilk
    - 60 g greek-yoghurt
    - 1 tsp dijon-mustard
    - 8 g mint, washed and finely chopped
    - 2 little-gem, washed and cut in wedges
    - 210 g tinned-salmon
  steps:
    - Give the peas 3 minutes in boiling water, until tender, then cool them quickly in cold.
    - Shake the buttermilk, yoghurt, mustard and most of the mint in a lidded jar.
    - Set the lettuce cut side up and fill the gaps with the peas and salmon, crushing its soft bones in with a fork.
    - Pour the dressing into the leaves and sprinkle on the remaining mint.

- title: Chicken, grape and tarragon salad
  introduction: A cold, creamy salad in the Véronique style, with potatoes to make it a meal.
  meal: salad
  cuisine: french
  method: steam
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 55
  activeMinutes: 12
  toppings: [chicken-breast, grapes, tarragon, flaked-almonds]
  ingredients:
    - 1.5 chicken-breast
    - 240 g new-potatoes, sliced
    - 80 g low-fat-yoghurt
    - 1 tbsp mayonnaise
    - 2 tsp white-wine-vinegar
    - 5 g tarragon, washed and chopped
    - 140 g grapes, washed and halved
    - 10 g flaked-almonds
    - 2 pinch salt
  steps:
    - Steam the chicken and potatoes over simmering water for 20 minutes, until the meat has no pink at its centre and the slices are tender.
    - Dice the chicken, spread everything on a plate and chill for 25 minutes.
    - Blend the yoghurt, mayonnaise, vinegar, tarragon and salt with a fork, and fold in the chicken, potatoes and grapes.
    - Scatter with the almonds and serve cold.

- title: Pork, plum and watercress salad
  introduction: Plums soften in the pork pan and their juices become the dressing.
  meal: salad
  cuisine: international
  method: pan_cook
  texture: firm
  temperature: hot
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 16
  toppings: [pork-fillet, plum, watercress]
  ingredients:
    - 260 g pork-fillet, cut in thin medallions
    - 1 tsp five-spice
    - 1 tbsp rapeseed-oil
    - 4 plum, stoned and quartered
    - 8 g ginger, shredded
    - 2 tsp tamari
    - 2 tsp rice-vinegar
    - 90 g watercress, washed
  steps:
    - Rub the pork with the five-spice. Cook in the oil over a medium-high heat for 4 minutes a side, until no longer pink in the middle, and move to a plate.
    - Put the plums and ginger in the pan for 3 minutes, until the cut sides brown and the skins loosen.
    - Off the heat, swirl in the tamari, vinegar and the juices from the plate.
    - Nestle the pork and plums in the watercress and pour the pan dressing over.

- title: Grilled halloumi and nectarine salad
  introduction: Salty cheese and scorched fruit come off the same griddle.
  meal: salad
  cuisine: greek
  method: grill
  texture: firm
  temperature: hot
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 14
  toppings: [halloumi, nectarine, rocket, mint, pistachios]
  ingredients:
    - 2 nectarine, washed and cut in thick wedges
    - 1 tbsp olive-oil
    - 120 g halloumi, sliced
    - 60 g rocket, washed
    - 12 g mint, washed, leaves picked
    - 1 tbsp lime-juice
    - 20 g pistachios, crushed
  steps:
    - Brush the nectarines with a little oil and griddle over a high heat for 2 minutes a side, until striped.
    - Pat the halloumi dry and griddle for 90 seconds a side, until it is marked and lifts away cleanly.
    - Dress the rocket and mint with the lime juice and remaining oil. Top with the fruit, cheese and pistachios, and eat while the halloumi is soft.

- title: Mozzarella, peach and basil salad
  introduction: A sweeter cousin of the Caprese, for when peaches are dripping ripe.
  meal: salad
  cuisine: italian
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 8
  activeMinutes: 8
  toppings: [peach, mozzarella, basil]
  ingredients:
    - 16 g basil, washed
    - 1 pinch salt
    - 1 tbsp olive-oil
    - 3 peach, washed
    - 180 g mozzarella, drained
    - 2 tsp balsamic-vinegar
  steps:
    - Pound the larger basil leaves with the salt, then stir in the oil to make it green.
    - Cut the peaches from their stones over the serving plate, so that no juice is lost.
    - Tear the mozzarella between the slices. Dot with the green oil and the vinegar, and add the small leaves.

- title: Fig, rocket and hard cheese salad
  introduction: Honeyed figs and savoury shavings of cheese need very little doing to them.
  meal: salad
  cuisine: italian
  method: grill
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 14
  activeMinutes: 8
  toppings: [fig, rocket, italian-hard-cheese, hazelnuts]
  ingredients:
    - 6 fig, washed and halved
    - 2 tsp honey
    - 1 tbsp olive-oil
    - 2 tsp red-wine-vinegar
    - 80 g rocket, washed
    - 55 g italian-hard-cheese
    - 20 g hazelnuts, chopped
  steps:
    - Heat the grill to high. Set the figs cut side up in a small tin, trickle with the honey and grill for 4 minutes, until bubbling. Let them cool for 5 minutes.
    - Lift them out and stir the oil and vinegar into the syrup left behind.
    - Toss the rocket in this, add the figs, shave the hard cheese over with a peeler and finish with the hazelnuts.

- title: Ploughman's salad with Cheddar and pickled onion
  introduction: The pub lunch goes into a bowl, with onion that pickles while you chop.
  meal: salad
  cuisine: british
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [cheddar, apple, red-onion, wholemeal-bread]
  ingredients:
    - 0.5 red-onion, cut in fine rings
    - 2 tbsp cider-vinegar
    - 1 tsp brown-sugar
    - 2 wholemeal-bread
    - 1 apple, washed and sliced
    - 2 celery, washed and sliced
    - 1 little-gem, washed and torn
    - 1 tbsp rapeseed-oil
    - 1 tsp wholegrain-mustard
    - 90 g cheddar
  steps:
    - Scald the onion with water from the kettle, drain, and steep in the vinegar and sugar for 12 minutes, until bright pink.
    - Meanwhile, toast the bread and cut it into squares. Put it in a bowl with the apple, celery and lettuce.
    - Whisk half the pickling liquid with the oil and mustard and toss it through.
    - Break the Cheddar over in rough nuggets and drape with the onion.

- title: Cottage cheese, pineapple and pepper bowl
  introduction: An old favourite that is cold, fresh and ready without any cooking.
  meal: salad
  cuisine: british
  method: no_cook
  texture: crunchy
  temperature: cold
  form: bowl
  servings: 1
  minutes: 6
  activeMinutes: 6
  toppings: [pineapple, cottage-cheese, red-pepper, chives]
  ingredients:
    - 100 g pineapple
    - 0.5 red-pepper, washed
    - 160 g cottage-cheese
    - 4 g chives, washed and snipped
    - 3 rice-cake
  steps:
    - Dice the pineapple and red pepper small and blot them on kitchen paper.
    - Stir half into the cottage cheese, and heap the other half on top with the chives.
    - Snap the rice cakes into pieces for scooping. Eat soon, as fresh pineapple turns the mixture bitter if it stands.

- title: Dakos with tomato and feta
  introduction: In Crete, hard rusks are softened under a mound of grated tomato.
  meal: salad
  cuisine: greek
  method: bake
  texture: crunchy
  temperature: room
  form: toast
  servings: 2
  minutes: 30
  activeMinutes: 8
  toppings: [tomato, feta, capers, dried-oregano]
  ingredients:
    - 3 rye-bread, halved
    - 4 tomato, washed
    - 2 tbsp olive-oil
    - 60 g feta
    - 1 tsp capers, rinsed
    - 1.5 tsp dried-oregano
  steps:
    - Heat the oven to 190 °C (170 °C fan). Bake the bread straight on the oven shelf for 12 minutes, until dry and hard.
    - Meanwhile, halve the tomatoes and grate them coarsely, throwing away the skins.
    - Moisten the rusks with half the oil, pile on the pulp and wait 3 minutes for the juice to sink in.
    - Crumble the feta on top, then add the capers, oregano and the rest of the oil.
