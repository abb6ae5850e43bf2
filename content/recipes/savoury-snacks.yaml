- title: Smoky roasted chickpeas
  introduction: A tin of chickpeas turns into something crunchy to pick at by the handful.
  meal: snack
  cuisine: iberian
  method: roast
  texture: crunchy
  temperature: room
  form: bowl
  servings: 2
  minutes: 55
  activeMinutes: 6
  toppings: [chickpeas, smoked-paprika]
  ingredients:
    - 240 g chickpeas, rinsed
    - 2 tsp olive-oil
    - 1 tsp smoked-paprika
    - 4 pinch garlic-granules
    - 2 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan) while you rub the chickpeas very dry in a clean tea towel, discarding any loose skins.
    - Roll them in the oil on a tray and roast for 30 to 35 minutes, shaking halfway, until deep gold and rattling.
    - Toss straight away with the paprika, garlic granules and salt, which would scorch if they went in sooner.
    - Leave on the tray for 10 minutes to crisp. They are best on the day.

- title: Rosemary and maple nuts
  introduction: These glossy, sweet and salty nuts are made in a frying pan, with no need for the oven.
  meal: snack
  cuisine: north_american
  method: pan_cook
  texture: crunchy
  temperature: room
  form: bowl
  servings: 6
  minutes: 20
  activeMinutes: 10
  toppings: [pecans, cashews, almonds, rosemary]
  ingredients:
    - 70 g pecans
    - 70 g cashews
    - 60 g almonds
    - 2 tbsp maple-syrup
    - 1 tbsp rosemary, washed and finely chopped
    - 3 pinch salt
  steps:
    - Toast the pecans, cashews and almonds in a wide dry pan over a medium heat for 5 minutes, tossing often, until patched with gold.
    - Add the maple syrup, rosemary and salt. Stir for 2 minutes, until the bubbling stops and the pan looks nearly dry.
    - Spread on baking paper and cool for 10 minutes, then break apart. They keep in a jar for up to 7 days.

- title: Tamari pumpkin seeds
  introduction: The seeds puff and pop in the pan, then take on a dark, savoury glaze.
  meal: snack
  cuisine: japanese
  method: pan_cook
  texture: crunchy
  temperature: room
  form: bowl
  servings: 4
  minutes: 17
  activeMinutes: 7
  toppings: [pumpkin-seeds, nori]
  ingredients:
    - 140 g pumpkin-seeds
    - 1 tbsp tamari
    - 0.5 tsp caster-sugar
    - 1 nori
  steps:
    - Shake the pumpkin seeds in a dry frying pan over a medium heat for 4 minutes, until they swell and begin to crackle.
    - Take off the heat, add the tamari and sugar and stir hard for 30 seconds, until the liquid has dried on to the seeds.
    - Crumble in the nori, tip on to a plate and leave for 10 minutes, until cool and crisp.

- title: Kale crisps with nutritional yeast
  introduction: A low oven makes the leaves shatteringly light, with a nutty, savoury dusting.
  meal: snack
  cuisine: north_american
  method: bake
  texture: crunchy
  temperature: room
  form: traybake
  servings: 2
  minutes: 35
  activeMinutes: 10
  toppings: [kale, nutritional-yeast]
  ingredients:
    - 150 g kale, washed and very well dried
    - 1 tbsp olive-oil
    - 2 tbsp nutritional-yeast
    - 2 pinch salt
  steps:
    - Heat the oven to 150 °C (130 °C fan) and strip the kale from its stalks in large pieces.
    - Massage the oil into every crinkle, then toss with the nutritional yeast and salt.
    - Spread in a single layer over lined trays and bake for 20 minutes, turning the leaves halfway, until dry and papery but still green.
    - Let the crisps stand for 3 minutes, and eat them before they soften.

- title: Edamame with lime and chilli
  introduction: Bright green beans from the freezer, tossed hot with something sharp and something fiery.
  meal: snack
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 10
  activeMinutes: 4
  toppings: [edamame, chilli-flakes, lime]
  ingredients:
    - 240 g edamame, podded
    - 1 lime, washed
    - 1 tsp sesame-oil
    - 4 pinch chilli-flakes
    - 2 pinch salt
  steps:
    - Drop the edamame into boiling water and cook over a high heat for 5 minutes, until tender with a little bite.
    - Meanwhile, finely grate the rind of the lime into a bowl, squeeze in its juice and add the sesame oil.
    - Drain the edamame well, turn them through the dressing and sprinkle with the chilli flakes and salt.

- title: Bhel puri with puffed rice
  introduction: Mumbai's seaside snack is sweet, sour and crackly, and must be eaten the moment it is mixed.
  meal: snack
  cuisine: south_asian
  method: simmer
  texture: crunchy
  temperature: room
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [puffed-rice, tomato, peanuts, coriander]
  ingredients:
    - 0.5 potato, peeled and finely diced
    - 2 tsp tamarind-paste
    - 2 tsp brown-sugar
    - 4 pinch ground-cumin
    - 1 tomato, washed and diced
    - 0.3 red-onion, finely chopped
    - 0.5 green-chilli, washed and finely chopped
    - 15 g coriander, washed and chopped
    - 40 g puffed-rice
    - 25 g peanuts
    - 2 pinch salt
  steps:
    - Boil the potato over a medium heat for 8 minutes, until tender, then cool it under the tap and drain well.
    - Meanwhile, stir the tamarind, sugar, cumin and salt with a splash of water to make a runny sauce.
    - Combine the potato, tomato, onion, chilli and coriander in a large bowl.
    - When you are ready to eat, add the puffed rice and peanuts, pour on the sauce and toss quickly.

- title: Beetroot and parsnip crisps
  introduction: Paper-thin roots dry slowly into sweet, curled crisps of crimson and gold.
  meal: snack
  cuisine: british
  method: bake
  texture: crunchy
  temperature: room
  form: traybake
  servings: 2
  minutes: 65
  activeMinutes: 15
  toppings: [beetroot, parsnip]
  ingredients:
    - 2 parsnip, scrubbed
    - 160 g beetroot, peeled
    - 1 tbsp rapeseed-oil
    - 4 pinch dried-thyme
    - 2 pinch salt
  steps:
    - Heat the oven to 150 °C (130 °C fan). Shave the parsnips into ribbons with a peeler and slice the beetroot about 1 mm thick.
    - Blot the slices, rub them with the oil and thyme and lay each vegetable on its own lined tray, without overlaps.
    - Bake for 25 minutes, turning halfway, and take out the parsnips when they are golden and dry.
    - Give the beetroot another 15 minutes, until shrunken and frilled at the edges.
    - Sprinkle with the salt and cool on a rack for 10 minutes, during which they turn crisp.

- title: Za'atar pitta chips
  introduction: Yesterday's pittas make thin, dry, herby shards to nibble or to dip.
  meal: snack
  cuisine: middle_eastern
  method: bake
  texture: crunchy
  temperature: room
  form: flatbread
  servings: 2
  minutes: 25
  activeMinutes: 5
  toppings: [zaatar]
  ingredients:
    - 2 white-pitta
    - 1 tbsp olive-oil
    - 2 tsp zaatar
    - 0.5 tsp lemon-zest, from washed fruit
  steps:
    - While the oven heats to 190 °C (170 °C fan), cut round the edge of each pitta and peel the layers apart.
    - Mix the oil, za'atar and lemon zest and brush it over the rough sides, then snip into triangles.
    - Bake in a single layer for 7 minutes, until lightly browned, and leave for 3 minutes to harden.

- title: Devilled eggs
  introduction: The old party favourite, with a mustardy filling lightened by yoghurt.
  meal: snack
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: cold
  form: stuffed
  servings: 2
  minutes: 30
  activeMinutes: 10
  toppings: [egg, paprika, chives]
  ingredients:
    - 3 egg
    - 1 tbsp mayonnaise
    - 1 tbsp greek-yoghurt
    - 1 tsp dijon-mustard
    - 2 pinch paprika
    - 1 tsp chives, washed and snipped
  steps:
    - Lower the eggs into boiling water and keep them at a steady simmer for 11 minutes, until hard-boiled.
    - Stand them in very cold water for 8 minutes, then peel and halve lengthways.
    - Ease out the yolks and mash them with the mayonnaise, yoghurt and mustard until fluffy.
    - Heap the filling back into the hollows and finish with the paprika and chives.

- title: Tea-marbled eggs
  introduction: Cracked shells let a spiced brew draw a fine brown web on each egg overnight.
  meal: snack
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: cold
  form: bowl
  servings: 4
  minutes: 530
  activeMinutes: 10
  toppings: [egg]
  ingredients:
    - 4 egg
    - 450 ml water (infused)
    - 2 black-tea
    - 4 tsp tamari (infused)
    - 2 star-anise (infused)
    - 1 cinnamon-stick (infused)
    - 1 tsp brown-sugar (infused)
  steps:
    - Boil the eggs over a medium heat for 10 minutes, until hard-boiled, and rinse until cool enough to hold.
    - Tap each shell all over with the back of a spoon, so that it crazes but stays on.
    - Put the water, tea, tamari, star anise, cinnamon and sugar in a small pan. Add the eggs and simmer on a low heat for 20 minutes, until the shells are deep brown.
    - Stand the pan in a sink of cold water for 10 minutes, then move everything to a covered tub and chill for 8 hours.
    - Lift out the eggs and peel just before eating. Keep them in the fridge and finish them within 24 hours.

- title: Plain onigiri with nori
  introduction: Lightly salted triangles of rice are about as quiet as food can be.
  meal: snack
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: warm
  form: balls
  servings: 3
  minutes: 65
  activeMinutes: 12
  toppings: [nori]
  ingredients:
    - 150 g sushi-rice
    - 200 ml water
    - 3 pinch salt
    - 1 nori, cut into wide strips
  steps:
    - Wash the rice until it no longer clouds the bowl, then soak it in the measured water in a small pan for 20 minutes.
    - Bring to the boil, cover and cook on the lowest heat for 12 minutes, until dry. Keep the lid on for 10 minutes more, off the heat.
    - Spread the rice on a plate for 8 minutes, until just warm.
    - Wet your clean hands, rub them with a little of the salt and press handfuls of rice into plump triangles.
    - Fold a strip of nori round the base of each. Eat now, or chill at once and eat within 24 hours.

- title: Cucumber maki
  introduction: Slim sushi rolls with a cool green centre and nothing else to think about.
  meal: snack
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: room
  form: wrap
  servings: 3
  minutes: 55
  activeMinutes: 20
  toppings: [cucumber, sesame-seeds]
  ingredients:
    - 150 g sushi-rice, well rinsed
    - 210 ml water
    - 4 tsp rice-vinegar
    - 2 tsp caster-sugar
    - 3 pinch salt
    - 2 nori, halved
    - 0.5 cucumber, washed, deseeded and cut into long sticks
    - 1 tsp sesame-seeds
  steps:
    - Bring the rice and water to the boil, clamp on a lid and turn the heat to its lowest for 13 minutes, until absorbed. Rest, covered, for 10 minutes.
    - Dissolve the sugar and salt in the vinegar. Fold it through the rice on a wide dish and leave for 10 minutes, until no longer steaming.
    - Lay a piece of nori shiny side down on a rolling mat. With wet fingers, pat on a thin layer of rice, leaving 1 cm bare at the far edge.
    - Run a line of cucumber and sesame seeds along the middle, roll up firmly and repeat with the rest.
    - Slice into short lengths with a wet knife. Chill any leftovers straight away and eat them within 24 hours.

- title: Summer rolls with mango and mint
  introduction: Sweet fruit and cool leaves show through a stretchy wrapper, with a gingery lime dip beside it.
  meal: snack
  cuisine: vietnamese
  method: no_cook
  texture: crunchy
  temperature: cold
  form: wrap
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [mango, mint]
  ingredients:
    - 1 tbsp lime-juice
    - 2 tsp maple-syrup
    - 5 g ginger, finely grated
    - 1 pinch salt
    - 6 rice-paper
    - 14 g mint, washed, leaves picked
    - 0.5 mango, peeled and cut into sticks
    - 1 carrot, washed and shredded
    - 0.5 little-gem, washed and shredded
  steps:
    - For the dip, stir the lime juice, maple syrup, ginger and salt with a splash of water.
    - Slide a sheet of rice paper through a dish of cool water for 10 seconds and lay it on a damp board, where it will go on softening.
    - Set a row of mint just below the middle and pile on some mango, carrot and lettuce.
    - Fold up the bottom, tuck in the sides and roll snugly. Make the others, keeping them apart so that they do not stick, and eat with the dip.

- title: Steamed rice paper rolls with soft tofu
  introduction: Steaming turns the wrappers silky and tender, in a mild shortcut to Vietnamese bánh cuốn.
  meal: snack
  cuisine: vietnamese
  method: steam
  texture: soft
  temperature: warm
  form: wrap
  servings: 2
  minutes: 20
  activeMinutes: 10
  ingredients:
    - 200 g silken-tofu, drained
    - 1 tsp tamari
    - 1 tsp cornflour
    - 6 rice-paper
    - 1.5 tsp sesame-oil
  steps:
    - Set a steamer over boiling water. Blot the tofu and mash it with the tamari and cornflour.
    - Soak each sheet of rice paper in warm water for 30 seconds, until completely limp, and fold it loosely round a spoonful of the filling.
    - Smear a heatproof plate with half the sesame oil, add the rolls and steam over a medium heat for 6 minutes, until they cut easily with a spoon.
    - Brush with the remaining oil and leave for 4 minutes, until just warm.

- title: Baked vegetable samosas
  introduction: Flaky filo triangles hold potato and peas scented with cumin and ginger.
  meal: snack
  cuisine: south_asian
  method: bake
  texture: crunchy
  temperature: hot
  form: stuffed
  servings: 6
  minutes: 65
  activeMinutes: 30
  toppings: [nigella-seeds]
  ingredients:
    - 2 potato, peeled and diced
    - 100 g peas
    - 3 tbsp rapeseed-oil
    - 1 tsp cumin-seeds
    - 1 onion, finely chopped
    - 15 g ginger, grated
    - 2 tsp garam-masala
    - 5 pinch salt
    - 180 g filo-pastry
    - 1 tsp nigella-seeds
  steps:
    - Boil the potatoes over a medium heat for 10 minutes, until tender, adding the peas for the last 3 minutes. Drain.
    - Meanwhile, warm a little of the oil over a medium heat and cook the cumin seeds, onion and ginger for 8 minutes, until golden.
    - Roughly crush in the potatoes and peas with the garam masala and salt. Cool for 10 minutes while the oven heats to 200 °C (180 °C fan).
    - Cut the filo into long strips 9 cm wide and brush with oil. Put a spoonful of filling at the end of each and fold it over and over into a triangle.
    - Brush with the last of the oil, scatter with the nigella seeds and bake on a tray for 20 minutes, until crisp and well browned.

- title: Oven onion bhajis
  introduction: Salting the onions first draws out enough juice to make a thin, clinging batter that bakes crisp.
  meal: snack
  cuisine: south_asian
  method: bake
  texture: crunchy
  temperature: hot
  form: patties
  servings: 4
  minutes: 60
  activeMinutes: 12
  toppings: [onion, coriander]
  ingredients:
    - 2 onion, very thinly sliced
    - 6 pinch salt
    - 90 g gram-flour
    - 1 tbsp rice-flour
    - 1 tsp cumin-seeds
    - 0.5 tsp turmeric
    - 4 pinch chilli-powder
    - 10 g coriander, washed and chopped
    - 2 tbsp rapeseed-oil
  steps:
    - Scrunch the onions with the salt and leave for 15 minutes, until wet and floppy. Heat the oven to 210 °C (190 °C fan).
    - Work in the gram flour, rice flour, cumin, turmeric, chilli powder and coriander, with just enough water to coat every strand.
    - Spread half the oil on a lined tray, drop on loose tangles of the mixture and flatten them to 1.5 cm.
    - Bake for 15 minutes, then turn, brush with the rest of the oil and bake for 10 minutes more, until the straggly ends are brown and the centres cooked.

- title: Khaman dhokla
  introduction: This Gujarati steamed sponge is savoury, sunny yellow and moist with a sweet and sour dressing.
  meal: snack
  cuisine: south_asian
  method: steam
  texture: soft
  temperature: room
  form: bars
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [coriander, mustard-seeds, green-chilli, desiccated-coconut]
  ingredients:
    - 150 g gram-flour
    - 160 ml water
    - 2 tbsp lemon-juice
    - 10 g ginger, finely grated
    - 2 pinch turmeric
    - 4 pinch salt
    - 4 tsp rapeseed-oil
    - 0.5 tsp bicarbonate-of-soda
    - 1 tsp mustard-seeds
    - 1 green-chilli, washed and sliced
    - 1 tbsp caster-sugar
    - 15 g coriander, washed and chopped
    - 1 tbsp desiccated-coconut
  steps:
    - Whisk the flour, water, lemon juice, ginger, turmeric and salt with half the oil. Rest for 10 minutes while you line an 18 cm tin and bring a steamer to the boil.
    - Beat in the bicarbonate of soda and, as soon as the batter foams, pour it into the tin.
    - Steam, covered, over a medium-high heat for 18 minutes, until a skewer comes out clean.
    - Heat the remaining oil over a medium heat and sizzle the mustard seeds and chilli for 30 seconds, until popping. Off the heat, stand back and add the sugar and a generous splash of water.
    - Cut the sponge into squares, spoon on the dressing and let it soak in for 10 minutes. Top with the coriander and coconut.

- title: Aloo tikki with mint
  introduction: Golden potato patties from the street stalls of Delhi, with a sharp green relish.
  meal: snack
  cuisine: south_asian
  method: pan_cook
  texture: soft
  temperature: hot
  form: patties
  servings: 4
  minutes: 50
  activeMinutes: 22
  toppings: [mint, coconut-yoghurt]
  ingredients:
    - 3 potato, peeled and quartered
    - 2 tbsp cornflour
    - 1 tsp ground-cumin
    - 0.5 tsp garam-masala
    - 6 pinch salt
    - 30 g mint, washed, leaves picked
    - 0.5 green-chilli
    - 1 tbsp lemon-juice
    - 60 g coconut-yoghurt
    - 1 tbsp rapeseed-oil
  steps:
    - Simmer the potatoes over a medium heat for 15 minutes, until a knife slides in. Drain and leave to steam dry for 10 minutes.
    - Meanwhile, blend the mint, chilli, lemon juice and yoghurt to a green sauce.
    - Mash the potatoes with the cornflour, cumin, garam masala and salt, and pat into rounds 6 cm across.
    - Film a non-stick pan with the oil and cook the tikki over a medium heat for 5 minutes a side, without moving them, until crusted with gold.
    - Spoon the sauce over them as they come out of the pan.

- title: Sigara börek with feta and parsley
  introduction: Slender Turkish pastry rolls crackle open on to hot, herby cheese.
  meal: snack
  cuisine: turkish
  method: bake
  texture: crunchy
  temperature: hot
  form: wrap
  servings: 4
  minutes: 38
  activeMinutes: 18
  toppings: [sesame-seeds, parsley]
  ingredients:
    - 80 g feta
    - 150 g ricotta
    - 80 g mozzarella, drained and finely chopped
    - 25 g parsley, washed and finely chopped
    - 0.5 tsp dried-mint
    - 120 g filo-pastry
    - 4 tsp olive-oil
    - 2 tsp sesame-seeds
  steps:
    - Heat the oven to 200 °C (180 °C fan) and fork the feta, ricotta and mozzarella together with the parsley and mint.
    - Cut the filo into long triangles about 12 cm wide at the base, and keep them under a damp cloth.
    - Brush each lightly with oil, lay a finger of filling along the base, fold in the corners and roll towards the point.
    - Line them up on a tray, brush with the remaining oil and add the sesame seeds. Bake for 16 minutes, until golden from end to end.

- title: Cauliflower and cheese bites
  introduction: All the comfort of cauliflower cheese, in pieces small enough to eat with your fingers.
  meal: snack
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: balls
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [cheddar]
  ingredients:
    - 400 g cauliflower, in florets
    - 140 g cheddar, grated
    - 1 egg
    - 40 g polenta
    - 2 spring-onion, finely sliced
    - 2 pinch nutmeg
  steps:
    - Steam the cauliflower over a high heat for 6 minutes, until barely tender, then spread it out for 5 minutes. Heat the oven to 200 °C (180 °C fan).
    - Chop it very finely and wring it in a clean cloth until it stops dripping.
    - Mix with the Cheddar, egg, polenta, spring onions and nutmeg, and squeeze into balls 4 cm across.
    - Bake on a lined tray for 22 minutes, until browned outside and firm in the middle.

- title: Mozzarella and tomato skewers
  introduction: A Caprese salad on a stick, for when a whole plate is too much.
  meal: snack
  cuisine: italian
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 8
  activeMinutes: 8
  toppings: [mozzarella, cherry-tomatoes, basil]
  ingredients:
    - 150 g mozzarella, pearls, drained
    - 1 tsp olive-oil
    - 2 pinch dried-oregano
    - 10 cherry-tomatoes, washed
    - 12 g basil, washed
    - 1 tsp balsamic-vinegar
  steps:
    - Pat the mozzarella dry and roll it in the oil and oregano.
    - Thread it on to short skewers by turns with the tomatoes, tucking a folded basil leaf between each piece.
    - Flick the vinegar over them just before eating.

- title: Halloumi fingers with honey
  introduction: Hot, salty cheese meets a trickle of honey and a few leaves of thyme.
  meal: snack
  cuisine: greek
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 4
  minutes: 10
  activeMinutes: 10
  toppings: [halloumi, honey, sesame-seeds, thyme]
  ingredients:
    - 150 g halloumi
    - 1 tbsp cornflour
    - 2 tsp olive-oil
    - 2 tsp sesame-seeds
    - 4 tsp honey
    - 1 tsp thyme, washed, leaves picked
  steps:
    - Cut the halloumi into fingers 1.5 cm thick, rinse and dry them, and turn them in the cornflour.
    - Cook in the oil in a non-stick pan over a medium-high heat for 4 minutes, turning, until golden on every side.
    - Add the sesame seeds and thyme for 30 seconds, until fragrant, then slide on to a plate and trickle with the honey.

- title: Dates stuffed with almond butter
  introduction: They taste like toffee, and take only a few minutes sitting at the table.
  meal: snack
  cuisine: middle_eastern
  method: no_cook
  texture: firm
  temperature: room
  form: stuffed
  servings: 2
  minutes: 5
  activeMinutes: 5
  toppings: [almond-butter, pistachios]
  ingredients:
    - 4 dates, large
    - 2 tbsp almond-butter
    - 1 pinch cardamom
    - 10 g pistachios, finely chopped
  steps:
    - Slit each date down its length and pinch the ends so that it gapes.
    - Stir the almond butter with the cardamom and spoon it into the gaps.
    - Press the sticky side into the pistachios. Keep any spare in the fridge and eat them within 24 hours.

- title: Apple rings with peanut butter and seeds
  introduction: Crisp slices of apple do the job of toast under a thick, nutty spread.
  meal: snack
  cuisine: north_american
  method: no_cook
  texture: crunchy
  temperature: room
  form: plate
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [apple, peanut-butter, sunflower-seeds, chia-seeds]
  ingredients:
    - 1 apple, washed
    - 1.5 tbsp peanut-butter
    - 2 tsp sunflower-seeds
    - 1.5 tsp chia-seeds
  steps:
    - Slice the apple across into rounds 1 cm thick, leaving the skin on, and cut the core from each.
    - Dab the rings dry so that the topping grips, then spread with the peanut butter.
    - Scatter on the sunflower seeds and chia seeds, and have a drink alongside.

- title: Cucumber cups with tinned salmon
  introduction: Cool, juicy little cups carry a creamy filling flecked with dill.
  meal: snack
  cuisine: nordic
  method: no_cook
  texture: crunchy
  temperature: cold
  form: stuffed
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [tinned-salmon, dill, poppy-seeds]
  ingredients:
    - 1 cucumber, washed
    - 170 g tinned-salmon
    - 90 g greek-yoghurt
    - 1 tsp horseradish-sauce
    - 6 g dill, washed and chopped
    - 2 tsp poppy-seeds
  steps:
    - Cut the cucumber into 3 cm lengths and scoop a hollow in each, leaving a floor. Stand them upside down on kitchen paper.
    - Mash the salmon thoroughly, soft bones included, then beat in the yoghurt, horseradish and most of the dill.
    - Turn the cups over, pile in the filling and top with the poppy seeds and remaining dill.

- title: Crispbread with sardine and lemon spread
  introduction: A store-cupboard pâté, made with a fork and sharpened with gherkin.
  meal: snack
  cuisine: nordic
  method: no_cook
  texture: crunchy
  temperature: cold
  form: toast
  servings: 2
  minutes: 7
  activeMinutes: 7
  toppings: [tinned-sardines, radishes]
  ingredients:
    - 95 g tinned-sardines
    - 60 g ricotta
    - 2 tsp lemon-juice
    - 0.5 gherkin, finely chopped
    - 4 rye-crispbread
    - 3 radishes, washed and thinly sliced
  steps:
    - Crush the sardines on a plate until their soft bones disappear into the flesh.
    - Work in the ricotta and lemon juice, then stir through the gherkin.
    - Spread on the crispbreads at the last moment, so that they stay crisp, and overlap the radishes on top.

- title: Cheddar and pear on oatcakes
  introduction: A very small cheeseboard, with juicy fruit to balance the crumbly biscuits.
  meal: snack
  cuisine: british
  method: no_cook
  texture: crunchy
  temperature: room
  form: toast
  servings: 1
  minutes: 4
  activeMinutes: 4
  toppings: [cheddar, pear, honey]
  ingredients:
    - 0.5 pear, ripe, washed
    - 35 g cheddar
    - 2 oatcake
    - 0.5 tsp honey
  steps:
    - Core the pear and cut it into thin wedges.
    - Slice the Cheddar and share it between the oatcakes.
    - Fan as much pear as will fit on top, dot with the honey and eat the spare wedges on the side.

- title: Steamed sweet potato with coconut
  introduction: Tender orange chunks sit in a little sweetened coconut milk, as they do at Thai market stalls.
  meal: snack
  cuisine: thai
  method: steam
  texture: soft
  temperature: warm
  form: bowl
  servings: 2
  minutes: 30
  activeMinutes: 8
  toppings: [sweet-potato, light-coconut-milk]
  ingredients:
    - 1.5 sweet-potato, peeled and cut into chunks
    - 120 ml light-coconut-milk
    - 8 g ginger (infused), sliced
    - 2 tsp brown-sugar
    - 0.5 tsp rice-flour
  steps:
    - Steam the sweet potato over a medium-high heat for 16 minutes, until it gives way under a fork.
    - Meanwhile, whisk the coconut milk, sugar and rice flour in a small pan, add the ginger and simmer on a low heat for 4 minutes, until slightly thickened.
    - Pick out the ginger, pour the sauce over the sweet potato and wait 7 minutes, until just warm.

- title: Mini potato and egg mash cups
  introduction: Buttery mash is baked under cover in little dishes, so it stays soft right to the edge.
  meal: snack
  cuisine: british
  method: bake
  texture: soft
  temperature: warm
  form: mash
  servings: 3
  minutes: 60
  activeMinutes: 12
  ingredients:
    - 2 potato, peeled and cubed
    - 2 tsp butter
    - 120 ml lactose-free-milk
    - 2 pinch salt
    - 3 egg, beaten
  steps:
    - Boil the potatoes over a medium heat for 14 minutes, until falling apart, while the oven heats to 180 °C (160 °C fan).
    - Grease small ramekins with a little of the butter. Drain the potatoes and mash very smoothly with the rest, then add the milk and salt.
    - Beat in the eggs, fill the ramekins and cover each with foil.
    - Bake for 22 to 25 minutes, until gently puffed and set in the centre.
    - Cool for 10 minutes, until just warm, and eat with a small spoon.

- title: Crisp tofu bites with sesame
  introduction: Torn rather than cut, the tofu has plenty of craggy edges to brown in the oven.
  meal: snack
  cuisine: chinese
  method: bake
  texture: crunchy
  temperature: hot
  form: traybake
  servings: 2
  minutes: 45
  activeMinutes: 8
  toppings: [firm-tofu, sesame-seeds]
  ingredients:
    - 280 g firm-tofu
    - 2 tsp tamari
    - 2 tsp rapeseed-oil
    - 2 tbsp cornflour
    - 1 tbsp sesame-seeds
    - 4 pinch five-spice
  steps:
    - Heat the oven to 220 °C (200 °C fan). Squeeze the tofu in a clean cloth and tear it into bite-sized nuggets.
    - Toss them first with the tamari and oil, then with the cornflour, sesame seeds and five-spice.
    - Space them out on a lined tray and bake for 25 minutes, turning halfway, until golden and hard when tapped.

- title: Chicken and ginger rice paper dumplings
  introduction: There is no dough to make for these mild, juicy steamed parcels.
  meal: snack
  cuisine: vietnamese
  method: steam
  texture: firm
  temperature: hot
  form: stuffed
  servings: 3
  minutes: 35
  activeMinutes: 20
  ingredients:
    - 180 g chicken-mince
    - 0.5 carrot, finely grated
    - 12 g ginger, finely grated
    - 1.5 tsp tamari
    - 2 tsp cornflour
    - 9 rice-paper
    - 1 tsp rapeseed-oil
  steps:
    - Stir the chicken, carrot, ginger, tamari and cornflour in the same direction for 1 minute, until sticky.
    - Dip a sheet of rice paper in water until it bends, put a spoonful of filling in the centre and fold in the sides to make a flat, square parcel. Repeat, then wash your hands and the board.
    - Line a steamer with pierced baking paper, brush it with the oil and set the dumplings on it well apart.
    - Steam over a medium-high heat for 12 minutes, until the chicken is cooked through with no pink when you cut a parcel open.
    - Leave uncovered for 2 minutes, so that the wrappers firm up enough to lift.

- title: Savoury cheese custard pots
  introduction: A silky, spoonable snack for days when you want something soft but not sweet.
  meal: snack
  cuisine: french
  method: bake
  texture: smooth
  temperature: warm
  form: pudding
  servings: 4
  minutes: 60
  activeMinutes: 10
  ingredients:
    - 440 ml lactose-free-milk
    - 65 g cheddar, mild, finely grated
    - 3 egg
    - 2 tsp cornflour
    - 1 bay-leaf (infused)
  steps:
    - Heat the oven to 160 °C (140 °C fan). Warm the milk with the bay leaf over a low heat for 5 minutes, until steaming, then remove the leaf and stir in the Cheddar to melt.
    - Whisk the eggs with the cornflour, pour on the milk gradually and strain into ramekins.
    - Stand them in a roasting tin, add hot water to halfway up and cover with foil. Bake for 30 minutes, until set and a knife comes out clean.
    - Lift out with oven gloves and cool for 18 minutes, until just warm. Put spare pots in the fridge and eat them within 24 hours.

- title: Quick pickled ginger with rice cakes
  introduction: Sweet, sharp slivers of ginger wake up the plainest of crackers.
  meal: snack
  cuisine: japanese
  method: simmer
  texture: crunchy
  temperature: room
  form: toast
  servings: 4
  minutes: 45
  activeMinutes: 10
  toppings: [ginger, radishes]
  ingredients:
    - 40 g ginger, peeled
    - 2 radishes, washed and thinly sliced
    - 3 tbsp rice-vinegar
    - 4 tsp caster-sugar
    - 2 pinch salt
    - 8 rice-cake
  steps:
    - Shave the ginger into see-through slices with a peeler. Boil them over a medium heat for 3 minutes, until limp and milder, and drain.
    - Warm the vinegar, sugar and salt over a low heat for 1 minute, until clear.
    - Pour it over the ginger and radishes in a clean jar and leave for 30 minutes, until cool and blushing pink.
    - Drain a few slices at a time to lay on the rice cakes. Refrigerate the jar and use it within 24 hours.

- title: Mango with chilli and lime
  introduction: Cold, ripe fruit is dusted with chilli salt, the way it is sold from carts in Mexico.
  meal: snack
  cuisine: mexican
  method: no_cook
  texture: soft
  temperature: cold
  form: bowl
  servings: 2
  minutes: 6
  activeMinutes: 6
  toppings: [mango, chilli-powder, lime]
  ingredients:
    - 1 mango, ripe, washed and chilled
    - 3 pinch chilli-powder
    - 1 pinch salt
    - 1 lime, washed
  steps:
    - Cut the cheeks from the mango, peel them and slice into long spears.
    - Rub the chilli powder and salt together with a little finely grated rind from the lime.
    - Stand the spears in cups, squeeze the lime over them and sprinkle with as much of the mixture as you like.

- title: Trail mix with figs and dark chocolate
  introduction: Keep a small tub of this in your bag for long waits and journeys home.
  meal: snack
  cuisine: north_american
  method: pan_cook
  texture: crunchy
  temperature: room
  form: bowl
  servings: 5
  minutes: 18
  activeMinutes: 8
  toppings: [dried-figs, walnuts, vegan-dark-chocolate, pumpkin-seeds, hazelnuts]
  ingredients:
    - 50 g walnuts
    - 50 g hazelnuts
    - 30 g pumpkin-seeds
    - 8 dried-figs
    - 40 g vegan-dark-chocolate
  steps:
    - Toss the walnuts, hazelnuts and pumpkin seeds in a dry pan over a medium heat for 4 minutes, until they smell roasted.
    - Spread them on a cold plate for 10 minutes, so that they will not melt anything.
    - Meanwhile, snip the figs into strips, discarding the stalks, and cut the chocolate into chunks.
    - Shake everything together in a jar, where it will keep for up to 7 days.
