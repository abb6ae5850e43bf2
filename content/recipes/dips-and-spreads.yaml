- title: Classic hummus with warm pitta
  introduction: Simmering tinned chickpeas first is the secret to a really smooth bowl.
  meal: snack
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: room
  form: dip
  servings: 3
  minutes: 20
  activeMinutes: 9
  toppings: [chickpeas, olive-oil, paprika]
  ingredients:
    - 240 g chickpeas, rinsed
    - 3 tbsp tahini
    - 1.5 tbsp lemon-juice
    - 1 garlic
    - 2 pinch salt
    - 2 ice
    - 2 wholemeal-pitta
    - 2 tsp olive-oil
    - 2 pinch paprika
  steps:
    - Boil the chickpeas for 10 minutes, until their skins loosen. Drain, and keep a few for the top.
    - Blend the rest with the tahini, lemon juice, garlic and salt, then drop in the ice and run for 3 minutes, until pale and whipped.
    - Toast the pittas for 2 minutes, until they puff, and cut into strips.
    - Swirl the hummus in a bowl and fill the groove with the oil, paprika and whole chickpeas.

- title: Baba ganoush
  introduction: Burning the skins gives this aubergine dip its smoke, so be bold with the grill.
  meal: snack
  cuisine: middle_eastern
  method: grill
  texture: crunchy
  temperature: room
  form: dip
  servings: 3
  minutes: 55
  activeMinutes: 12
  toppings: [olive-oil, sumac, red-pepper]
  ingredients:
    - 2 aubergine
    - 2 tbsp tahini
    - 1 tbsp lemon-juice
    - 0.5 garlic, crushed
    - 4 pinch salt
    - 2 tsp olive-oil
    - 0.5 tsp sumac
    - 2 red-pepper, washed and cut in wide strips
  steps:
    - Prick the aubergines and grill on the highest heat for 30 minutes, turning, until charred and caved in.
    - Slit them, minding the steam, then scoop the flesh into a sieve and let it drain for 15 minutes.
    - Beat with a fork, adding the tahini, lemon juice, garlic and salt, until creamy but still stranded.
    - Top with the oil and sumac and scoop up with the red pepper.

- title: Muhammara with walnuts
  introduction: Aleppo's red dip is sweet, nutty and a little hot, with tamarind here for the sour note.
  meal: snack
  cuisine: middle_eastern
  method: pan_cook
  texture: crunchy
  temperature: room
  form: dip
  servings: 4
  minutes: 14
  activeMinutes: 12
  toppings: [walnuts, chilli-flakes, little-gem]
  ingredients:
    - 80 g walnuts
    - 220 g roasted-peppers, patted dry
    - 30 g breadcrumbs
    - 2 tsp tamarind-paste
    - 1.5 tsp ground-cumin
    - 1 tsp chilli-flakes
    - 1 tbsp olive-oil
    - 6 g mint, washed
    - 2 little-gem, washed and separated
  steps:
    - Toast the walnuts in a dry pan over a medium heat for 4 minutes, until they smell sweet.
    - Pulse most of them with the roasted peppers, breadcrumbs, tamarind, cumin, chilli flakes and oil, stopping while it is still nubbly.
    - Spread in a dish, add the mint and remaining nuts, and dip in the lettuce leaves.

- title: Tzatziki with carrot sticks
  introduction: Well-wrung cucumber keeps this cooling dip thick enough to stand a carrot in.
  meal: snack
  cuisine: greek
  method: no_cook
  texture: crunchy
  temperature: cold
  form: dip
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [carrot, mint, olive-oil]
  ingredients:
    - 0.5 cucumber, washed
    - 200 g greek-yoghurt
    - 0.5 garlic, grated
    - 1 tsp white-wine-vinegar
    - 2 pinch salt
    - 6 g mint, washed and chopped
    - 1 tsp olive-oil
    - 2 carrot, washed, peeled and cut in sticks
  steps:
    - Grate the cucumber into a clean cloth and twist it over the sink until it stops dripping.
    - Stir it into the yoghurt with the garlic, vinegar, salt and most of the mint.
    - Add the oil and the rest of the mint on top, with the carrots alongside.

- title: Guacamole with baked tortilla chips
  introduction: Chunky, limey avocado is ready just as the chips come out of the oven.
  meal: snack
  cuisine: mexican
  method: bake
  texture: crunchy
  temperature: room
  form: dip
  servings: 3
  minutes: 25
  activeMinutes: 12
  toppings: [corn-tortilla, coriander, green-chilli]
  ingredients:
    - 5 corn-tortilla
    - 2 tsp rapeseed-oil
    - 0.3 onion, finely chopped
    - 0.5 green-chilli, washed and finely chopped
    - 15 g coriander, washed and chopped
    - 3 pinch salt
    - 2 avocado, ripe
    - 1.5 tbsp lime-juice
  steps:
    - Heat the oven to 190 °C (170 °C fan). Brush the tortillas with the oil, stack them and cut into triangles. Bake in a single layer for 11 minutes, until curled and crisp.
    - Meanwhile, crush the onion, chilli and half the coriander with the salt until juicy.
    - Mash in the avocados roughly, then add the lime juice and remaining coriander. Serve with the chips.

- title: Beetroot and dill yoghurt dip
  introduction: Shocking pink and mild, with soft fingers of potato to dip in place of anything scratchy.
  meal: snack
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: cold
  form: dip
  servings: 2
  minutes: 20
  activeMinutes: 9
  toppings: [dill, potato]
  ingredients:
    - 1.5 potato, waxy, peeled and cut in thick fingers
    - 160 g cooked-beetroot, the kind without vinegar
    - 140 g greek-yoghurt
    - 4 g dill, washed, fronds only
    - 1 pinch salt
  steps:
    - Simmer the potatoes for 10 minutes, until tender but unbroken, then cool them in cold water for 4 minutes.
    - Meanwhile, blend the beetroot with half the yoghurt, the salt and most of the dill until perfectly smooth.
    - Ripple in the remaining yoghurt, add the last fronds and serve with the drained potato fingers.

- title: Whipped feta with honey and thyme
  introduction: Salty, fluffy and sweet on top, this is very good on slices of pear.
  meal: snack
  cuisine: greek
  method: no_cook
  texture: firm
  temperature: cold
  form: dip
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [honey, thyme, pear]
  ingredients:
    - 70 g feta
    - 110 g ricotta
    - 30 ml whole-milk
    - 2 tsp honey
    - 1 g thyme, washed, leaves picked
    - 1 pear, washed, cored and sliced
  steps:
    - Rinse the feta, crumble it into a small processor and blitz to fine crumbs.
    - Add the ricotta and milk and whip for 2 minutes, until light and no longer grainy.
    - Scrape on to a saucer, run the honey over it and scatter with the thyme. Fan the pear round the edge.

- title: Edamame and lime dip
  introduction: A fresh, pale green dip with a little ginger, for scooping with radishes.
  meal: snack
  cuisine: japanese
  method: simmer
  texture: crunchy
  temperature: cold
  form: dip
  servings: 2
  minutes: 15
  activeMinutes: 8
  toppings: [radishes, edamame, sesame-oil]
  ingredients:
    - 200 g edamame
    - 1.5 tbsp lime-juice
    - 6 g ginger, chopped
    - 10 g coriander, washed
    - 2 tsp sesame-oil
    - 3 pinch salt
    - 12 radishes, washed and halved
  steps:
    - Boil the edamame for 7 minutes, a little beyond tender, and rinse until cold.
    - Put a few aside and blend the others with the lime juice, ginger, coriander, oil and salt, trickling in cold water until it turns over freely.
    - Dot with the whole beans and surround with the radishes.

- title: Mackerel pâté with oatcakes
  introduction: A fork, a tin and a few minutes make a small snack with plenty in it.
  meal: snack
  cuisine: british
  method: no_cook
  texture: crunchy
  temperature: cold
  form: dip
  servings: 3
  minutes: 7
  activeMinutes: 7
  toppings: [oatcake, chives]
  ingredients:
    - 70 g cream-cheese
    - 1 tsp horseradish-sauce
    - 1 tsp lemon-zest, from washed fruit
    - 120 g tinned-mackerel
    - 4 g chives, washed and snipped
    - 6 oatcake
  steps:
    - Soften the cream cheese with a fork and work in the horseradish and lemon zest.
    - Mash in half the mackerel until smooth, then fold in the rest as flakes.
    - Pack into a small pot, cover with the chives and spread thickly on the oatcakes.

- title: Mushroom and walnut pâté
  introduction: Dark, savoury and rich, it is spooned into cool chicory leaves.
  meal: snack
  cuisine: french
  method: pan_cook
  texture: crunchy
  temperature: cold
  form: dip
  servings: 4
  minutes: 85
  activeMinutes: 20
  toppings: [walnuts, thyme, chicory]
  ingredients:
    - 80 g walnuts
    - 1 tbsp olive-oil
    - 2 shallot, chopped
    - 300 g chestnut-mushrooms, sliced
    - 3 g thyme, washed, leaves picked
    - 2 tsp tamari
    - 1 tsp balsamic-vinegar
    - 160 g chicory, washed and separated
  steps:
    - Colour the walnuts in a dry frying pan over a medium heat for 3 minutes and tip most into a processor.
    - Add the oil, shallots, mushrooms and thyme to the pan and cook for 12 minutes, until all their liquid has gone and they brown.
    - Blend with the nuts, tamari and vinegar until spreadable. Press into a dish and chill for 1 hour.
    - Break the remaining walnuts over and serve with the chicory.

- title: Borani, Persian spinach yoghurt
  introduction: Soft spinach in thick, cold yoghurt is mild enough to eat by the spoonful.
  meal: snack
  cuisine: persian
  method: pan_cook
  texture: soft
  temperature: cold
  form: dip
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [saffron, spinach]
  ingredients:
    - 1 pinch saffron
    - 1 shallot, very finely chopped
    - 2 tsp olive-oil
    - 200 g spinach, young leaves
    - 260 g greek-yoghurt, well chilled
    - 2 pinch salt
  steps:
    - Soak the saffron in a spoonful of hot water. Cook the shallot in the oil on medium-low for 5 minutes, until completely soft.
    - Add the spinach for 3 minutes, until wilted. Press dry in a sieve, chop very finely and spread on a cold plate for 6 minutes.
    - Fold into the yoghurt with the salt and streak the saffron water across the top.

- title: Sikil pak, pumpkin seed dip
  introduction: This Mayan dip of toasted seeds and charred tomato is surprisingly creamy.
  meal: snack
  cuisine: mexican
  method: pan_cook
  texture: crunchy
  temperature: room
  form: dip
  servings: 4
  minutes: 20
  activeMinutes: 18
  toppings: [pumpkin-seeds, coriander, cucumber]
  ingredients:
    - 110 g pumpkin-seeds
    - 2 tomato, halved
    - 0.5 red-chilli, deseeded
    - 2 tbsp orange-juice
    - 1 tbsp lime-juice
    - 5 pinch salt
    - 16 g coriander, washed and chopped
    - 1 cucumber, washed and cut in spears
  steps:
    - Shake the pumpkin seeds in a dry pan over a medium heat for 4 minutes, until they swell and pop. Grind nearly all to a meal.
    - Turn the heat up and scorch the tomatoes and chilli in the same pan for 7 minutes, until blackened and soft.
    - Blend them into the meal with the orange juice, lime juice and salt. Stir in the coriander, top with the whole seeds and dip with the cucumber.

- title: Romesco with charred spring onions
  introduction: Catalans hold whole feasts for dragging blackened onions through this nutty sauce.
  meal: snack
  cuisine: iberian
  method: grill
  texture: firm
  temperature: room
  form: dip
  servings: 3
  minutes: 18
  activeMinutes: 15
  toppings: [spring-onion, almonds, parsley]
  ingredients:
    - 55 g almonds
    - 15 spring-onion, washed, trimmed
    - 6 cherry-tomatoes
    - 2 tbsp olive-oil
    - 130 g roasted-peppers
    - 1 garlic
    - 2 tsp sherry-vinegar
    - 1 tsp smoked-paprika
    - 6 g parsley, washed and chopped
    - 2 pinch salt
  steps:
    - Brown the almonds under a medium grill for 3 minutes and tip them into a blender.
    - Rub the spring onions and tomatoes with a little oil and grill on high for 7 minutes, turning, until limp and black in patches.
    - Add the tomatoes to the nuts with the roasted peppers, garlic, vinegar, paprika, salt and remaining oil, and blend to a coarse sauce.
    - Sprinkle with the parsley and dip the spring onions, holding them by their green ends.

- title: Roasted carrot and tahini dip
  introduction: Carrots roast soft in a parcel for this sweet, smooth dip, served with ripe avocado to scoop it.
  meal: snack
  cuisine: middle_eastern
  method: roast
  texture: soft
  temperature: room
  form: dip
  servings: 3
  minutes: 75
  activeMinutes: 12
  toppings: [tahini, avocado]
  ingredients:
    - 5 carrot, peeled and sliced
    - 2 tsp olive-oil
    - 0.5 tsp ground-coriander
    - 3 pinch salt
    - 2.5 tbsp tahini
    - 90 ml water
    - 1 avocado, ripe, cut in thick wedges
  steps:
    - Heat the oven to 200 °C (180 °C fan). Seal the carrots in a foil parcel with the oil, ground coriander and salt. Roast for 40 minutes, until a spoon squashes them through the foil.
    - Open it, minding the steam, and cool for 15 minutes.
    - Blend with the water and most of the tahini until velvety. Drizzle with the remainder and eat with the avocado and a fork.

- title: Pineapple salsa with plantain crisps
  introduction: Juicy, hot and sweet, piled on thin crisps that you bake yourself.
  meal: snack
  cuisine: caribbean
  method: bake
  texture: crunchy
  temperature: room
  form: dip
  servings: 2
  minutes: 40
  activeMinutes: 16
  toppings: [pineapple, plantain, red-chilli, mint]
  ingredients:
    - 1 plantain, green
    - 2 tsp rapeseed-oil
    - 2 pinch salt
    - 180 g pineapple, finely diced
    - 1 spring-onion, washed and minced
    - 0.5 red-chilli, washed, deseeded and minced
    - 2 tsp lime-juice
    - 8 g mint, washed and chopped
  steps:
    - Heat the oven to 190 °C (170 °C fan). Score and prise off the plantain skin, slice the flesh 2 mm thick and toss with the oil and salt.
    - Bake on lined trays for 18 minutes, turning once, until golden. They harden in 5 minutes on a rack.
    - Meanwhile, mix the pineapple, spring onion, chilli, lime juice and mint, ready to spoon on to the crisps.

- title: Warm artichoke and cheese dip
  introduction: Baked until bubbling, then left to settle before the celery goes in.
  meal: snack
  cuisine: north_american
  method: bake
  texture: crunchy
  temperature: warm
  form: dip
  servings: 4
  minutes: 55
  activeMinutes: 8
  toppings: [cheddar, artichoke-hearts, celery]
  ingredients:
    - 180 g artichoke-hearts, rinsed
    - 80 g cream-cheese
    - 120 g greek-yoghurt
    - 0.5 tsp garlic-granules
    - 100 g cheddar, grated
    - 4 celery, washed and cut in sticks
  steps:
    - Heat the oven to 190 °C (170 °C fan). Squeeze the artichokes dry and chop them. Mix with the cream cheese, yoghurt, garlic granules and most of the Cheddar.
    - Smooth into an 18 cm ovenproof dish, cover with the last of the Cheddar and bake for 20 minutes, until brown round the rim.
    - Wait 20 minutes, until just warm, and dig in with the celery.

- title: Red lentil and apricot spread
  introduction: Dried apricots dissolve into the lentils and leave a gentle, fruity tang.
  meal: snack
  cuisine: middle_eastern
  method: simmer
  texture: crunchy
  temperature: room
  form: dip
  servings: 3
  minutes: 50
  activeMinutes: 10
  toppings: [nigella-seeds, rice-cake]
  ingredients:
    - 110 g red-lentils, rinsed
    - 8 dried-apricots, chopped
    - 1 shallot, chopped
    - 0.5 tsp ground-cumin
    - 330 ml water
    - 1 tbsp olive-oil
    - 4 pinch salt
    - 0.5 tsp nigella-seeds
    - 6 rice-cake
  steps:
    - Simmer the lentils, apricots, shallot and cumin in the water, covered, over a low heat for 20 minutes, stirring towards the end, until shapeless and thick.
    - Blend with the oil and salt, then leave in a shallow bowl for 20 minutes to cool and firm up.
    - Speckle with the nigella seeds and serve on the rice cakes.

- title: Liptauer on crispbread
  introduction: Vienna's coral-coloured cheese spread is lively with paprika, caraway and pickle.
  meal: snack
  cuisine: central_european
  method: no_cook
  texture: crunchy
  temperature: cold
  form: toast
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [chives, paprika, gherkin]
  ingredients:
    - 20 g butter, soft
    - 140 g quark
    - 1.5 tsp paprika
    - 0.5 tsp dijon-mustard
    - 4 pinch caraway-seeds, crushed
    - 1 gherkin, finely chopped
    - 4 rye-crispbread
    - 4 g chives, washed and snipped
  steps:
    - Beat the butter until pale, then beat in the quark a spoonful at a time so that it stays smooth.
    - Stir in the paprika, mustard, caraway and gherkin until evenly coloured.
    - Spread on the crispbreads just before eating and top with the chives.

- title: Cashew and chive cream
  introduction: Cashew butter whisks up as smooth as any dairy dip, here with tender batons of sweet potato.
  meal: snack
  cuisine: international
  method: simmer
  texture: soft
  temperature: room
  form: dip
  servings: 3
  minutes: 30
  activeMinutes: 10
  toppings: [chives, sweet-potato]
  ingredients:
    - 1.5 sweet-potato, peeled and cut in thick batons
    - 100 g cashew-butter
    - 120 g soya-yoghurt
    - 1 tbsp nutritional-yeast
    - 2 pinch salt
    - 8 g chives, washed, very finely snipped
  steps:
    - Simmer the sweet potatoes for 8 minutes, until soft but still holding their shape. Drain and cool on a plate for 15 minutes.
    - Meanwhile, whisk the cashew butter with the soya yoghurt, nutritional yeast and salt. It will stiffen at first, so add cold water until it relaxes.
    - Fold in most of the chives, sprinkle on the others and serve with the batons.
