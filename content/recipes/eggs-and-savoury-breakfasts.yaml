- title: Shakshuka with red peppers
  introduction: Eggs cooked in a thick, cumin-scented sauce of slowly softened peppers.
  meal: breakfast
  cuisine: north_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 38
  activeMinutes: 15
  toppings: [egg, parsley]
  ingredients:
    - 1 tbsp olive-oil
    - 2 red-pepper, thinly sliced
    - 2 garlic, sliced
    - 1 tsp ground-cumin
    - 2 tsp harissa
    - 400 g chopped-tomatoes
    - 2 pinch salt
    - 4 egg
    - 12 g parsley, washed and chopped
  steps:
    - Cook the peppers in the oil in a lidded frying pan over a medium heat for 12 minutes, until limp and sweet.
    - Stir in the garlic, cumin and harissa, then the tomatoes and salt. Simmer uncovered for 10 minutes, until a spoon leaves a track.
    - Make hollows, crack in the eggs and cover. Cook on low for 9 minutes, until whites and yolks are firm.
    - Strew with the parsley and take the pan to the table.

- title: Green baked eggs with chard and dill
  introduction: A dish of soft greens with salty feta and a squeeze of lemon.
  meal: breakfast
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 2
  minutes: 33
  activeMinutes: 16
  toppings: [egg, feta, dill]
  ingredients:
    - 300 g chard, washed
    - 1 leek, sliced
    - 1 tbsp olive-oil
    - 14 g dill, washed and chopped
    - 2 tsp lemon-juice
    - 4 egg
    - 60 g feta
  steps:
    - Chop the chard stalks and shred the leaves while the oven heats to 190 °C (170 °C fan).
    - Soften the stalks and leek in the oil in an ovenproof pan over a medium heat for 7 minutes. Add the leaves for 3 minutes to wilt.
    - Mix in the lemon juice and most of the dill. Break the eggs into nests among the greens and crumble the feta around them.
    - Bake for 15 minutes, until the yolks are set. Lift the pan out in oven gloves and add the remaining dill.

- title: Menemen, Turkish eggs with tomato
  introduction: A juicy scramble in which streaks of white and yolk stay distinct.
  meal: breakfast
  cuisine: turkish
  method: pan_cook
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [green-pepper, chilli-flakes]
  ingredients:
    - 4 tsp olive-oil
    - 1 green-pepper, finely diced
    - 3 tomato, ripe, halved
    - 0.5 tsp dried-oregano
    - 3 pinch salt
    - 4 egg
    - 4 pinch chilli-flakes
  steps:
    - Grate the tomatoes into a bowl, leaving the skins behind.
    - Let the green pepper sizzle in the oil over a medium heat for 6 minutes, until soft but not brown.
    - Add the tomatoes, oregano and salt and reduce for 5 minutes.
    - Crack in the eggs, break the yolks and drag a spoon through now and then for 4 minutes, until set. Sprinkle with the chilli flakes.

- title: French omelette with fines herbes
  introduction: Pale, tender and rolled, with a good handful of soft herbs.
  meal: breakfast
  cuisine: french
  method: pan_cook
  texture: soft
  temperature: hot
  form: omelette
  servings: 1
  minutes: 8
  activeMinutes: 8
  toppings: [chives, parsley]
  ingredients:
    - 3 egg
    - 1 pinch salt
    - 3 g chives, washed and finely snipped
    - 3 g parsley, washed and finely chopped
    - 1 g tarragon, washed and finely chopped
    - 2 tsp butter
  steps:
    - Beat the eggs and salt until no strands of white remain, then add the tarragon and most of the chives and parsley.
    - Melt the butter in a small non-stick pan on medium-low. Add the eggs and stir quickly for 1 minute to make tiny curds.
    - Smooth the top, cover and leave on the lowest heat for 2 minutes, until set but uncoloured.
    - Roll it out of the pan on to a plate and add the remaining herbs.

- title: Mushroom and thyme folded omelette
  introduction: Browning the mushrooms properly first is what gives this its savoury depth.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: omelette
  servings: 1
  minutes: 14
  activeMinutes: 14
  toppings: [chestnut-mushrooms, thyme]
  ingredients:
    - 2 tsp olive-oil
    - 110 g chestnut-mushrooms, sliced
    - 1 g thyme, washed, leaves only
    - 1 pinch salt
    - 1 tbsp creme-fraiche
    - 3 egg, beaten
  steps:
    - Sear the mushrooms in half the oil in a small non-stick pan over a medium-high heat for 5 minutes, until dry and brown. Tip into a bowl with the thyme, salt and crème fraîche.
    - Lower the heat to medium, add the remaining oil and pour in the eggs. Draw the edges inwards for 3 minutes, until the top is set.
    - Spoon the mushrooms over half, flip the other half across and slide on to a plate.

- title: Spanish potato tortilla
  introduction: Potatoes and onion stew under a lid, so it needs far less oil than usual.
  meal: main
  cuisine: iberian
  method: pan_cook
  texture: soft
  temperature: warm
  form: omelette
  servings: 2
  minutes: 58
  activeMinutes: 22
  ingredients:
    - 2 tbsp olive-oil
    - 2 potato, peeled and sliced 3 mm thick
    - 0.5 onion, thinly sliced
    - 4 pinch salt
    - 5 egg
  steps:
    - Turn the potatoes, onion and salt in most of the oil in a small non-stick pan. Cover and cook on medium-low for 20 minutes, turning often, until breaking up.
    - Beat the eggs in a large bowl, fold in the hot vegetables and let them soak for 5 minutes.
    - Return everything to the pan with the remaining oil and cook on low for 8 minutes, until nearly set, tucking in the edge.
    - Wearing oven gloves, invert it on to a plate, slide it back in and cook for 5 minutes, until firm at the centre.
    - Rest for 10 minutes, until just warm, before cutting in wedges.

- title: Kuku sabzi, Persian herb omelette
  introduction: There is only enough egg to hold the herbs together, with walnuts and sour berries dotted through.
  meal: breakfast
  cuisine: persian
  method: pan_cook
  texture: firm
  temperature: hot
  form: omelette
  servings: 2
  minutes: 32
  activeMinutes: 20
  toppings: [walnuts, dried-cranberries]
  ingredients:
    - 50 g parsley, washed
    - 50 g coriander, washed
    - 25 g dill, washed
    - 3 spring-onion
    - 4 egg
    - 0.5 tsp turmeric
    - 3 pinch salt
    - 25 g walnuts, chopped
    - 20 g dried-cranberries, chopped
    - 1 tbsp olive-oil
  steps:
    - Dry the parsley, coriander and dill thoroughly and chop them finely with the spring onions.
    - Mix with the eggs, turmeric, salt and most of the walnuts and cranberries.
    - Press into a small pan with the oil, cover and cook over a medium-low heat for 10 minutes.
    - Cut in wedges, turn each over and cook for 5 minutes, until dark green and firm. Top with the remaining walnuts and cranberries.

- title: Tamagoyaki, Japanese rolled omelette with rice
  introduction: Faintly sweet layers of egg, sliced into neat spirals.
  meal: breakfast
  cuisine: japanese
  method: pan_cook
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 20
  activeMinutes: 14
  toppings: [egg]
  ingredients:
    - 110 g jasmine-rice, rinsed
    - 200 ml water
    - 3 egg
    - 2 tsp caster-sugar
    - 1 tsp tamari
    - 1 tsp rapeseed-oil
  steps:
    - Bring the rice and water to the boil, cover and cook on low for 11 minutes. Leave the lid on for 5 minutes off the heat.
    - Meanwhile, beat the eggs with the sugar and tamari. Wipe a small non-stick pan with the oil over a medium heat, add a thin layer of egg and roll it to the side when set, after about 1 minute.
    - Pour in another layer, letting it run under the roll, and roll back the other way. Repeat until the egg is used up and the roll is firm.
    - Slice thickly and lay the pieces on the rice.

- title: Chawanmushi, silky Japanese egg custard
  introduction: A savoury custard so delicate that it slips down without chewing.
  meal: breakfast
  cuisine: japanese
  method: steam
  texture: smooth
  temperature: warm
  form: pudding
  servings: 1
  minutes: 36
  activeMinutes: 7
  ingredients:
    - 2 egg
    - 100 ml gluten-free-chicken-stock, cold
    - 130 ml water
    - 0.2 tsp tamari
    - 60 g silken-tofu
  steps:
    - Stir the eggs, stock, water and tamari together gently, without raising a froth.
    - Spoon the tofu into heatproof cups in thin scoops, strain the egg over it and cover with foil.
    - Steam over barely simmering water, lid ajar, for 18 minutes, until set and a skewer draws clear liquid.
    - Uncover and cool for 10 minutes, until just warm.

- title: Korean steamed egg with soft rice
  introduction: Gyeran-jjim puffs up in the microwave and is spooned over loose, wet rice.
  meal: breakfast
  cuisine: korean
  method: microwave
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 18
  activeMinutes: 7
  toppings: [egg]
  ingredients:
    - 250 g cooked-white-rice, from a pouch
    - 420 ml water
    - 3 egg
    - 0.5 carrot, very finely grated
    - 2 pinch salt
    - 1 tsp sesame-oil
  steps:
    - Simmer the rice with a little over half the water on a medium heat for 9 minutes, until piping hot and very soft.
    - Meanwhile, whisk the eggs, carrot, salt and remaining water in a deep bowl. Cover and microwave at 600 W for 5 minutes, stirring once early on, until risen and set throughout.
    - Scoop the egg over the rice, add the sesame oil and wait 6 minutes, until just warm.

- title: Chinese tomato and egg over rice
  introduction: Big soft curds in a sweet-sharp sauce, the first dish many Chinese cooks learn.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 18
  activeMinutes: 14
  toppings: [egg, tomato, spring-onion]
  ingredients:
    - 130 g long-grain-rice
    - 4 egg
    - 4 pinch salt
    - 4 tsp rapeseed-oil
    - 4 tomato, ripe, cut in wedges
    - 1 tsp caster-sugar
    - 2 spring-onion, washed and thinly sliced
  steps:
    - Cook the rice in a large pan of boiling water for 12 minutes, until tender, and drain.
    - Meanwhile, beat the eggs with half the salt. Scramble in half the oil in a wok on high for 1 minute, then lift out.
    - Meanwhile, with the wok still hot, stir-fry the tomatoes, sugar and remaining salt in the rest of the oil for 4 minutes, until saucy.
    - Return the eggs with the spring onions for 1 minute, until cooked through, and spoon over the rice.

- title: Akuri, Parsi spiced scrambled eggs
  introduction: Lively with ginger, green chilli and plenty of coriander.
  meal: breakfast
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 17
  activeMinutes: 17
  toppings: [egg, coriander, tomato]
  ingredients:
    - 2 tsp ghee
    - 0.5 red-onion, finely chopped
    - 8 g ginger, grated
    - 1 green-chilli, deseeded and chopped
    - 0.5 tsp ground-cumin
    - 1 tomato, diced
    - 4 egg, lightly beaten
    - 2 pinch salt
    - 14 g coriander, washed and chopped
    - 2 wholemeal-bread
  steps:
    - Cook the onion in the ghee over a medium heat for 4 minutes, until turning gold.
    - Add the ginger, chilli, cumin and tomato and stir for 2 minutes, until pulpy.
    - Turn the heat low, pour in the eggs with the salt and fold for 4 minutes, until the curds are set.
    - Toast the bread, stir the coriander into the eggs and heap them on top.

- title: Huevos rancheros with pinto beans
  introduction: Corn tortillas layered with crushed beans, eggs and a smoky tomato sauce.
  meal: main
  cuisine: mexican
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [egg, pinto-beans, coriander]
  ingredients:
    - 250 g chopped-tomatoes
    - 2 tsp chipotle-paste
    - 1 garlic, grated
    - 240 g pinto-beans, rinsed
    - 0.5 tsp ground-cumin
    - 4 corn-tortilla
    - 2 tsp rapeseed-oil
    - 4 egg
    - 12 g coriander, washed
  steps:
    - Bubble the tomatoes, chipotle paste and garlic over a medium heat for 7 minutes, until thick.
    - Meanwhile, heat the beans with the cumin and a splash of water for 4 minutes, crushing them roughly.
    - Warm the tortillas in a dry frying pan for 30 seconds a side and spread with the beans.
    - Add the oil to that pan and cook the eggs for 3 minutes, then flip for 2 minutes, until the yolks are firm. Set them on the beans with the sauce and coriander.

- title: Migas with corn tortillas and avocado
  introduction: Crisp scraps of tortilla scrambled into eggs, Texas fashion.
  meal: breakfast
  cuisine: mexican
  method: fry
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 16
  activeMinutes: 16
  toppings: [avocado, corn-tortilla, cheddar]
  ingredients:
    - 1 tbsp rapeseed-oil
    - 3 corn-tortilla, cut in short strips
    - 2 spring-onion, sliced
    - 0.5 green-chilli, sliced
    - 4 egg, beaten
    - 30 g cheddar, grated
    - 0.5 avocado, sliced
    - 2 tsp lime-juice
    - 2 pinch salt
  steps:
    - Fry the tortilla strips in the oil over a medium-high heat for 4 minutes, until they rattle in the pan.
    - Add the spring onions and chilli for 1 minute, then lower the heat and stir in the eggs and salt for 3 minutes, until set.
    - Let the Cheddar melt over the top and serve with the avocado, sharpened with the lime juice.

- title: Rolex, Ugandan omelette roll
  introduction: The name is short for rolled eggs, and it is Kampala's favourite breakfast on the move.
  meal: breakfast
  cuisine: east_african
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 1
  minutes: 12
  activeMinutes: 12
  toppings: [egg, tomato, white-cabbage]
  ingredients:
    - 2 egg
    - 40 g white-cabbage, very finely shredded
    - 0.3 red-onion, finely chopped
    - 1 pinch salt
    - 1.5 tsp rapeseed-oil
    - 1 wholemeal-wrap
    - 0.5 tomato, washed and thinly sliced
  steps:
    - Beat the eggs in a mug with the cabbage, onion and salt.
    - Heat the oil on medium and spread the mixture as wide as the wrap. Cook for 2 minutes, flip and cook for 2 minutes more, until firm.
    - Lay the wrap on top for 30 seconds to warm, then turn both out together, egg upwards.
    - Line the tomato down the middle and roll tightly.

- title: Tortang talong, Filipino aubergine omelette
  introduction: A smoky grilled aubergine is pressed flat and cooked in a coat of egg.
  meal: main
  cuisine: southeast_asian
  method: pan_cook
  texture: soft
  temperature: hot
  form: omelette
  servings: 2
  minutes: 52
  activeMinutes: 22
  toppings: [aubergine]
  ingredients:
    - 2 aubergine, long and slim
    - 120 g jasmine-rice
    - 3 egg
    - 1.5 tsp fish-sauce
    - 1 tbsp rapeseed-oil
  steps:
    - Prick the aubergines and grill on high for 22 minutes, turning, until black and collapsed. Cover for 10 minutes, then peel, leaving the stalks on.
    - Near the end of that time, boil the rice for 11 minutes, until soft, then drain and keep covered.
    - Fan out the aubergine flesh with a fork. Beat the eggs with the fish sauce and bathe each aubergine in it.
    - Lay them in the oil in a wide non-stick pan over a medium heat, pour on any spare egg and cook for 4 minutes a side, until golden and set. Eat with the rice.

- title: Smoked haddock omelette
  introduction: A simpler omelette Arnold Bennett, served flat and bubbling from the grill.
  meal: main
  cuisine: british
  method: grill
  texture: soft
  temperature: hot
  form: omelette
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [smoked-haddock, chives]
  ingredients:
    - 1 smoked-haddock, skinned
    - 180 ml whole-milk
    - 2 tsp cornflour
    - 2 tsp butter
    - 5 egg, beaten
    - 30 g cheddar, grated
    - 4 g chives, washed and snipped
  steps:
    - Heat the grill to high. Bring the milk to a bare simmer and poach the haddock in it on low for 5 minutes, until it flakes easily. Lift it out and check for bones.
    - Mix the cornflour with a little cold water, stir it into the milk for 2 minutes to thicken and add the flaked fish.
    - Cook the eggs in the butter in an ovenproof pan over a medium heat for 3 minutes, lifting the edges.
    - Cover with the sauce and Cheddar and grill on high for 3 minutes, until browned and set. Hold the pan in an oven glove and sprinkle with the chives.

- title: Baked eggs in cream with tarragon
  introduction: A water bath keeps the eggs tender even when the yolks are cooked firm.
  meal: breakfast
  cuisine: french
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 2
  minutes: 50
  activeMinutes: 6
  toppings: [egg, tarragon]
  ingredients:
    - 1 tsp butter
    - 4 egg
    - 100 ml single-cream
    - 2 g tarragon, washed and finely chopped
    - 15 g italian-hard-cheese, finely grated
  steps:
    - Heat the oven to 170 °C (150 °C fan). Rub a large 10 cm ramekin for each person with the butter and stand them in a deep tin.
    - Break in the eggs. Stir the cream with the tarragon and hard cheese and pour it over.
    - Pour boiling water into the tin to reach halfway up the ramekins, cover with foil and bake for 22 to 27 minutes, until the yolks are firm.
    - Lift out and leave for 10 minutes, until just warm, then mash the eggs into the cream as you eat.

- title: Hard-boiled eggs with asparagus and dukkah
  introduction: Dip each bite in a warm, crushed mixture of hazelnuts and spice.
  meal: breakfast
  cuisine: north_african
  method: simmer
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [egg, asparagus, hazelnuts, sesame-seeds]
  ingredients:
    - 4 egg
    - 250 g asparagus, trimmed
    - 25 g hazelnuts
    - 1 tbsp sesame-seeds
    - 1 tsp cumin-seeds
    - 0.5 tsp ground-coriander
    - 2 pinch salt
    - 2 tsp olive-oil
  steps:
    - Lower the eggs into boiling water and cook for 10 minutes, until hard-boiled, adding the asparagus for the last 3 minutes.
    - Meanwhile, toast the hazelnuts, sesame seeds and cumin seeds on medium for 3 minutes. Pound coarsely with the ground coriander and salt.
    - Drain the pan. Run the eggs under the cold tap, peel and halve them. Lay on the asparagus, gloss with the oil and cover with the dukkah.

- title: Egg in a cup with soft buttered bread
  introduction: Chopped egg and crustless bread mashed together, the way many of us had it when small.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: bowl
  servings: 1
  minutes: 17
  activeMinutes: 6
  toppings: [egg]
  ingredients:
    - 1 egg
    - 2 white-bread, crusts removed
    - 0.5 tsp butter
    - 90 ml lactose-free-milk
  steps:
    - Simmer the egg over a medium heat for 10 minutes, until hard-boiled.
    - Meanwhile, spread the bread with the butter and tear it into a large cup. Heat the milk for 1 minute and pour it over to soak.
    - Shell the egg under cold water, add it to the cup and mash everything with a fork until moist, fine and just warm.

- title: Broccoli and Cheddar egg muffins
  introduction: Little crustless quiches to eat now or keep in the fridge for the next morning.
  meal: breakfast
  cuisine: british
  method: bake
  texture: soft
  temperature: hot
  form: muffins
  servings: 3
  minutes: 36
  activeMinutes: 10
  toppings: [broccoli, cheddar]
  ingredients:
    - 2 tsp rapeseed-oil
    - 150 g broccoli, in tiny florets
    - 6 egg
    - 60 ml semi-skimmed-milk
    - 1 tsp dijon-mustard
    - 90 g cheddar, grated
  steps:
    - Brush the holes of a muffin tin well with the oil and turn the oven to 180 °C (160 °C fan).
    - Boil the broccoli for 4 minutes, until tender, pat it dry and half fill as many holes as it takes.
    - Whisk the eggs, milk and mustard in a jug, pour over the broccoli almost to the top and cover with the Cheddar.
    - Bake for 18 minutes, until domed and firm, and ease out with a knife.

- title: Microwave mug omelette with sweet pepper
  introduction: A hot, cheesy breakfast with only a mug and a fork to wash.
  meal: breakfast
  cuisine: international
  method: microwave
  texture: soft
  temperature: hot
  form: omelette
  servings: 1
  minutes: 8
  activeMinutes: 5
  toppings: [yellow-pepper, gouda]
  ingredients:
    - 0.5 yellow-pepper, finely diced
    - 0.5 tsp olive-oil
    - 2 egg
    - 30 ml semi-skimmed-milk
    - 30 g gouda, grated
    - 2 pinch paprika
  steps:
    - Microwave the yellow pepper with the oil in a big covered mug at 800 W for 2 minutes, until soft.
    - Add the milk to cool it, then beat in the eggs, paprika and most of the Gouda.
    - Cook for 2 minutes, stirring every 30 seconds, until set with no wet patches. Drop the remaining cheese on top and stand for 1 minute.

- title: Pea, mint and goat's cheese frittata
  introduction: Sweet peas and cool mint with melting, tangy pockets of cheese.
  meal: breakfast
  cuisine: italian
  method: grill
  texture: soft
  temperature: hot
  form: omelette
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [peas, goats-cheese, mint]
  ingredients:
    - 2 tsp olive-oil
    - 160 g peas
    - 2 spring-onion, sliced
    - 4 egg
    - 12 g mint, washed and chopped
    - 2 pinch black-pepper
    - 60 g goats-cheese
  steps:
    - Heat the grill to high. Stir the peas and spring onions in the oil in a small ovenproof pan over a medium heat for 4 minutes, until bright and tender.
    - Beat the eggs with the black pepper and most of the mint, pour over and leave alone for 4 minutes.
    - Dot with the goat's cheese and put under the grill for 4 minutes, until puffed and set to the middle. Take it out with an oven glove and add the last of the mint.

- title: Leftover spaghetti frittata
  introduction: Naples turns yesterday's pasta into a crisp-edged cake, and it is worth boiling some specially.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: omelette
  servings: 2
  minutes: 30
  activeMinutes: 14
  toppings: [italian-hard-cheese]
  ingredients:
    - 120 g spaghetti
    - 3 egg
    - 30 g italian-hard-cheese, grated
    - 3 pinch black-pepper
    - 1 tbsp olive-oil
    - 60 g mozzarella, sliced
  steps:
    - Boil the spaghetti for 9 minutes, until just tender, and rinse it cool, or use some that was cooked yesterday and kept in the fridge.
    - Toss it with the beaten eggs, black pepper and most of the hard cheese.
    - Heat the oil in a small non-stick pan on medium-low. Press in half the pasta, then the mozzarella, then the other half, and cook for 7 minutes, until crusty below.
    - Wearing oven gloves, flip it with the help of a plate and cook for 6 minutes, until the egg is set inside. Dust with the remaining hard cheese.

- title: Savoury bread pudding with tomato and basil
  introduction: Stale bread swells in a cheesy custard and bakes to crisp peaks.
  meal: main
  cuisine: italian
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 68
  activeMinutes: 10
  toppings: [cherry-tomatoes, basil, mozzarella]
  ingredients:
    - 4 egg
    - 450 ml whole-milk
    - 1 garlic, grated
    - 25 g basil, washed and torn
    - 6 sourdough, stale, cubed
    - 1 tbsp olive-oil
    - 20 cherry-tomatoes, halved
    - 125 g mozzarella, torn
  steps:
    - Heat the oven to 180 °C (160 °C fan). Whisk the eggs, milk and garlic, add the sourdough and most of the basil and leave for 20 minutes, pushing the bread under now and then.
    - Tip into a 20 by 28 cm dish greased with half the oil. Tuck in the tomatoes and mozzarella and drizzle with the other half.
    - Bake for 38 minutes, until a knife in the centre comes out clean. Scatter with the remaining basil.

- title: Kedgeree with parsley and lemon
  introduction: Buttery, lightly curried rice with smoky flakes of fish and quartered eggs.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 32
  activeMinutes: 18
  toppings: [egg, smoked-haddock, parsley]
  ingredients:
    - 2 egg
    - 130 g basmati-rice, rinsed
    - 160 g smoked-haddock
    - 1 bay-leaf (infused)
    - 4 tsp butter
    - 0.5 onion, finely chopped
    - 2 tsp curry-powder
    - 15 g parsley, washed and chopped
    - 1 tbsp lemon-juice
  steps:
    - In separate pans, boil the eggs and the rice for 10 minutes, until the eggs are hard-boiled and the rice is tender. Drain both.
    - Meanwhile, poach the haddock with the bay leaf in barely simmering water for 6 minutes, until opaque. Flake it, discarding skin and bones.
    - Soften the onion in the butter over a medium-low heat for 7 minutes, then stir in the curry powder for 1 minute.
    - Fold in the rice, fish, parsley and lemon juice and heat for 2 minutes. Peel and quarter the eggs to go on top.

- title: Sweet potato hash with baked eggs
  introduction: The oven does the browning, and the eggs cook on the same tray.
  meal: main
  cuisine: north_american
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [egg, sweet-potato, kale]
  ingredients:
    - 2 sweet-potato, scrubbed and diced small
    - 1 red-onion, cut in thin wedges
    - 4 tsp olive-oil
    - 1 tsp smoked-paprika
    - 3 pinch salt
    - 70 g kale, stalks removed, torn
    - 4 egg
  steps:
    - Heat the oven to 210 °C (190 °C fan). Toss the sweet potatoes and onion with the paprika, salt and most of the oil. Roast for 25 minutes, until browning.
    - Scrunch the kale with the remaining oil and a splash of water and stir it through.
    - Clear gaps on the tray, crack an egg into each and return to the oven for 10 minutes, until the yolks are firm.

- title: Bubble and squeak cakes
  introduction: Potato, swede and cabbage, left in the pan long enough to grow a proper crust.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 45
  activeMinutes: 20
  ingredients:
    - 2 potato, peeled and cut in chunks
    - 120 g swede, peeled and diced small
    - 140 g savoy-cabbage, shredded
    - 2 spring-onion, chopped
    - 4 pinch salt
    - 3 pinch black-pepper
    - 2 tbsp rice-flour
    - 4 tsp rapeseed-oil
  steps:
    - Boil the potatoes and swede for 17 minutes, until soft, with the cabbage added for the last 4 minutes. Drain and steam dry for 5 minutes.
    - Crush together with the spring onions, salt and black pepper. Shape into cakes 2 cm thick and pat with the rice flour.
    - Cook in the oil over a medium heat for 5 minutes a side, without nudging them, until deep brown.

- title: Turmeric tofu scramble with spinach
  introduction: Golden, savoury curds, kept moist with a splash of soya drink.
  meal: breakfast
  cuisine: international
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 12
  activeMinutes: 10
  toppings: [firm-tofu, spinach]
  ingredients:
    - 80 ml soya-drink
    - 2 tbsp nutritional-yeast
    - 0.5 tsp turmeric
    - 4 pinch garlic-granules
    - 3 pinch salt
    - 2 tsp olive-oil
    - 280 g firm-tofu, drained
    - 80 g spinach, washed
    - 2 vegan-gluten-free-bread
  steps:
    - Stir the soya drink, nutritional yeast, turmeric, garlic granules and salt together in a cup.
    - Crumble the tofu into the oil over a medium-high heat and cook for 4 minutes, until its water has gone.
    - Pour in the yellow liquid, add the spinach and fold for 2 minutes, until wilted and creamy. Toast the bread and spoon the scramble over.

- title: Soft silken tofu with rice and nori
  introduction: A quiet Japanese breakfast of warmed tofu, plain rice and a dab of ginger.
  meal: breakfast
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 1
  minutes: 9
  activeMinutes: 6
  toppings: [silken-tofu, nori, ginger]
  ingredients:
    - 150 g silken-tofu, in large cubes
    - 150 g cooked-white-rice, from a pouch
    - 3 g ginger, finely grated
    - 1 tsp tamari
    - 0.5 nori
  steps:
    - Lower the tofu into a pan of water that is just trembling and warm it on low for 5 minutes.
    - Meanwhile, microwave the rice with a splash of water for 2 minutes, until steaming right through.
    - Lift the tofu on to the rice with a slotted spoon. Add the ginger and tamari and crumble the nori over to wilt.

- title: Chickpea flour omelette with mushrooms
  introduction: A sturdy, savoury fold-over with seared oyster mushrooms inside.
  meal: breakfast
  cuisine: international
  method: pan_cook
  texture: firm
  temperature: hot
  form: omelette
  servings: 1
  minutes: 18
  activeMinutes: 15
  toppings: [oyster-mushrooms, rocket]
  ingredients:
    - 55 g gram-flour
    - 1 tbsp nutritional-yeast
    - 4 pinch baking-powder
    - 2 pinch salt
    - 110 ml water
    - 2 tsp olive-oil
    - 100 g oyster-mushrooms, torn
    - 15 g rocket, washed
  steps:
    - Whisk the gram flour, nutritional yeast, baking powder, salt and water and set the batter aside.
    - Brown the mushrooms in half the oil in a non-stick pan over a medium-high heat for 4 minutes and take them out.
    - Add the remaining oil and the batter, cover and cook on medium-low for 5 minutes, until dry on top. Turn for 2 minutes so that none stays raw.
    - Fold it round the mushrooms and rocket.

- title: Ful medames with cumin and lemon
  introduction: Egypt's breakfast beans, made here with borlotti and broad beans and plenty of good oil.
  meal: breakfast
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 17
  activeMinutes: 10
  toppings: [tomato, parsley, olive-oil]
  ingredients:
    - 240 g borlotti-beans, rinsed
    - 150 g broad-beans
    - 180 ml water
    - 1 tsp ground-cumin
    - 1 garlic, crushed
    - 3 pinch salt
    - 1.5 tbsp lemon-juice
    - 1 tomato, washed and diced
    - 12 g parsley, washed and chopped
    - 1.5 tbsp olive-oil
  steps:
    - Simmer the borlotti beans and broad beans with the water, cumin, garlic and salt over a medium heat for 12 minutes, until very tender.
    - Crush about half against the side of the pan to thicken the liquid, then add the lemon juice.
    - Spread in shallow bowls, pile the tomato and parsley in the centre and pour the oil around.

- title: Home-made baked beans on toast
  introduction: Darker and smokier than the tin, and not much slower.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 19
  activeMinutes: 9
  toppings: [haricot-beans]
  ingredients:
    - 2 tsp olive-oil
    - 1 shallot, grated
    - 0.5 tsp smoked-paprika
    - 220 ml passata
    - 2 tsp black-treacle
    - 1 tsp cider-vinegar
    - 240 g haricot-beans, rinsed
    - 4 wholemeal-bread
  steps:
    - Cook the shallot and paprika in the oil over a medium heat for 2 minutes, until the raw smell fades.
    - Add the passata, treacle, vinegar and beans. Let them blip on low for 12 minutes, until the sauce clings.
    - Toast the bread well, so that it stands up to the sauce, and ladle the beans over.

- title: Gallo pinto, Costa Rican rice and beans
  introduction: Speckled rice and black beans with sweet pepper and a tang of tamarind.
  meal: breakfast
  cuisine: south_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 18
  activeMinutes: 16
  toppings: [black-beans, coriander, red-pepper]
  ingredients:
    - 1 tbsp rapeseed-oil
    - 0.5 onion, finely chopped
    - 1 red-pepper, finely diced
    - 240 g black-beans, rinsed
    - 1 tsp ground-cumin
    - 1 tsp tamarind-paste
    - 3 pinch salt
    - 250 g cooked-brown-rice, from a pouch
    - 14 g coriander, washed and chopped
  steps:
    - Sweat the onion and red pepper in the oil over a medium heat for 5 minutes, until glossy and soft.
    - Add the beans, cumin, tamarind, salt and a good splash of water and simmer for 3 minutes.
    - Turn the rice through for 4 minutes, until stained and piping hot, and finish with the coriander.

- title: Vegetarian grill-up with halloumi
  introduction: A cooked breakfast on one grill pan, with crushed potatoes to catch the juices.
  meal: main
  cuisine: british
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 36
  activeMinutes: 14
  toppings: [halloumi, portobello-mushroom, tomato, new-potatoes]
  ingredients:
    - 350 g new-potatoes
    - 2 portobello-mushroom
    - 2 tomato, halved
    - 1 tbsp olive-oil
    - 0.5 tsp dried-thyme
    - 110 g halloumi, sliced
    - 40 g watercress, washed
  steps:
    - Boil the potatoes for 15 minutes, until a knife slides in. Heat the grill to high, then drain them and squash them flat on a large tray.
    - Add the mushrooms and tomatoes, brush everything with the oil and thyme and grill on high for 8 minutes.
    - Turn the potatoes, fit in the halloumi and grill for 6 minutes more, flipping it once, until blotched with brown.
    - Share between plates with the watercress.

- title: Mangú, Dominican plantain mash with pink onions
  introduction: Smooth, savoury mash under a tangle of sharp, warm onion rings.
  meal: breakfast
  cuisine: caribbean
  method: simmer
  texture: soft
  temperature: hot
  form: mash
  servings: 2
  minutes: 38
  activeMinutes: 15
  toppings: [red-onion]
  ingredients:
    - 2 plantain, green, peeled and cut in chunks
    - 1 red-onion, sliced in thin rings
    - 5 tsp olive-oil
    - 1.5 tbsp cider-vinegar
    - 4 pinch salt
    - 120 ml water, cold
  steps:
    - Boil the plantains over a medium heat for 25 minutes, until a fork meets no resistance.
    - Meanwhile, soften the onion in half the oil on medium-low for 8 minutes. Add the vinegar and a little of the salt and watch it turn pink.
    - Drain the plantains and mash at once with the remaining oil and salt, working in the cold water, which keeps the mash soft.
    - Spoon the onions and their juices on top.

- title: Changua, Colombian milk and egg broth
  introduction: Bogotá starts cold mornings with an egg poached in milk and bread sinking into the bowl.
  meal: breakfast
  cuisine: south_american
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 1
  minutes: 20
  activeMinutes: 7
  toppings: [egg, coriander]
  ingredients:
    - 230 ml whole-milk
    - 100 ml water
    - 1 spring-onion (infused), halved
    - 1 egg
    - 1 white-bread, crusts removed, torn
    - 2 g coriander, washed and very finely chopped
  steps:
    - Heat the milk, water and spring onion on medium for 4 minutes, until small bubbles ring the pan.
    - Slip in the egg, turn the heat low and poach for 7 minutes, until the yolk is firm. Discard the spring onion.
    - Pour over the bread in a bowl, add the coriander and leave for 7 minutes, until soaked and just warm.

- title: Turkish breakfast plate
  introduction: A little of everything, salty, fresh and sweet, to pick at slowly.
  meal: breakfast
  cuisine: turkish
  method: simmer
  texture: crunchy
  temperature: room
  form: plate
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [egg, tomato, cucumber, feta, black-olives]
  ingredients:
    - 2 egg
    - 2 tomato, washed
    - 0.5 cucumber, washed
    - 12 g parsley, washed
    - 40 g feta
    - 16 g black-olives
    - 160 g greek-yoghurt
    - 2 tsp honey
    - 2 white-pitta
  steps:
    - Give the eggs 10 minutes in simmering water, until hard-boiled, and 3 minutes in cold. Peel and quarter them.
    - Meanwhile, cut the tomatoes in wedges and the cucumber in sticks. Set them out in separate heaps with the parsley sprigs, feta and olives.
    - Spoon the yoghurt into a saucer and top with the honey. Add the eggs to the plates and serve with the pitta.

- title: Rösti with apple and Gouda
  introduction: A crackling potato cake with thin slices of apple under melted cheese.
  meal: main
  cuisine: central_european
  method: fry
  texture: crunchy
  temperature: hot
  form: patties
  servings: 2
  minutes: 38
  activeMinutes: 20
  toppings: [gouda, apple]
  ingredients:
    - 3 potato, peeled
    - 0.5 tsp caraway-seeds
    - 2 pinch salt
    - 1 tbsp rapeseed-oil
    - 2 tsp butter
    - 1 apple, washed, cored and very thinly sliced
    - 70 g gouda, grated
  steps:
    - Grate the potatoes coarsely, squeeze out all the liquid you can and toss with the caraway and salt.
    - Pat into a cake in the oil in a wide non-stick pan and fry over a medium heat for 12 minutes, until it slides about in one piece.
    - Wearing oven gloves, turn it out on a plate, melt the butter in the pan and fry the other side for 8 minutes.
    - Cover with the apple and Gouda and put a lid on for 4 minutes, until the cheese runs.

- title: Jianbing, Beijing egg crêpe
  introduction: A thin pancake with egg spread over it, folded round sweet sauce and something crisp.
  meal: breakfast
  cuisine: chinese
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 1
  minutes: 13
  activeMinutes: 13
  toppings: [spring-onion, sesame-seeds]
  ingredients:
    - 30 g plain-flour
    - 15 g gram-flour
    - 85 ml water
    - 1 tsp rapeseed-oil
    - 2 egg, beaten
    - 1 spring-onion, washed and finely sliced
    - 1 tsp sesame-seeds
    - 2 tsp hoisin-sauce
    - 30 g romaine-lettuce, washed
  steps:
    - Whisk the plain flour, gram flour and water. Swirl over a large, hot non-stick pan wiped with the oil and cook on medium for 1 minute.
    - Spread the eggs across it, sprinkle with the spring onion and sesame seeds and cover for 2 minutes.
    - Flip and cook for 1 minute, until the egg is set, brushing the bare side with the hoisin sauce.
    - Lay the lettuce in the centre, fold in the sides like a parcel and cut in half.

- title: Tofu and potato breakfast burrito
  introduction: Browned potato and smoky crumbled tofu, wrapped up with fresh tomato.
  meal: breakfast
  cuisine: mexican
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 27
  activeMinutes: 20
  toppings: [firm-tofu, potato, cherry-tomatoes]
  ingredients:
    - 1 potato, diced small
    - 1 tbsp rapeseed-oil
    - 240 g firm-tofu, crumbled
    - 2 tsp chipotle-paste
    - 0.5 tsp dried-oregano
    - 2 pinch salt
    - 8 cherry-tomatoes, washed and chopped
    - 2 tsp lime-juice
    - 2 tortilla-wrap
  steps:
    - Parboil the potato for 5 minutes, drain, then brown in the oil over a medium-high heat for 6 minutes.
    - Add the tofu, chipotle paste, oregano and salt and toss for 5 minutes, until catching in places.
    - Divide between the wraps with the tomatoes and lime juice. Fold in the ends and roll up.
    - Set them seam down in the wiped pan for 1 minute to seal.

- title: Cheese soufflé omelette
  introduction: Whisking the whites gives an omelette as thick as a duvet that melts in the mouth.
  meal: breakfast
  cuisine: french
  method: pan_cook
  texture: soft
  temperature: warm
  form: omelette
  servings: 1
  minutes: 17
  activeMinutes: 8
  toppings: [cheddar]
  ingredients:
    - 2 egg
    - 1 tbsp cream-cheese
    - 1 pinch nutmeg
    - 30 g cheddar, mild, finely grated
    - 1 tsp butter
  steps:
    - Separate the eggs. Mix the yolks with the cream cheese, nutmeg and most of the Cheddar.
    - Whisk the whites until they hold a peak and fold them in with a metal spoon.
    - Pile into the melted butter in a small pan, cover and cook over a low heat for 7 minutes, until risen and set right through.
    - Fold, sprinkle with the remaining Cheddar and leave for 4 minutes, until just warm. It will sink a little.
