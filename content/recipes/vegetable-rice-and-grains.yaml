- title: Mushroom risotto
  introduction: Half the mushrooms cook into the rice and the rest are browned to go on top.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 40
  activeMinutes: 35
  toppings: [chestnut-mushrooms, parsley]
  ingredients:
    - 30 g butter
    - 250 g chestnut-mushrooms, half sliced and half finely chopped
    - 2 shallot, finely chopped
    - 1 garlic, crushed
    - 150 g risotto-rice
    - 650 ml gluten-free-vegetable-stock, hot
    - 45 g italian-hard-cheese, grated
    - 6 g parsley, washed and chopped
  steps:
    - Brown the sliced mushrooms in a little of the butter over a medium-high heat for 4 minutes and set aside.
    - Cook the chopped mushrooms, shallots and garlic in half the remaining butter over a medium heat for 6 minutes, until dry. Stir in the rice.
    - Add the stock a ladleful at a time, stirring, for 18 minutes, until the rice is tender and the risotto ripples when you shake the pan.
    - Beat in the hard cheese and last of the butter. Lay the browned mushrooms on top, cover for 2 minutes to warm them and serve with the parsley.

- title: Risi e bisi, Venetian rice and peas
  introduction: Looser than a risotto and needing far less stirring, this is eaten with a spoon.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 30
  activeMinutes: 12
  toppings: [peas, italian-hard-cheese]
  ingredients:
    - 20 g butter
    - 4 spring-onion, finely sliced
    - 130 g risotto-rice
    - 750 ml gluten-free-vegetable-stock
    - 280 g peas, thawed
    - 10 g parsley, washed
    - 55 g italian-hard-cheese, grated
  steps:
    - Melt the butter over a medium-low heat and wilt the spring onions for 3 minutes.
    - Add the rice and most of the stock and simmer for 12 minutes, stirring now and then.
    - Meanwhile, blend half the peas with the parsley and remaining stock.
    - Stir in the purée and whole peas and cook for 6 minutes, until the rice is soft and still soupy. Mix in most of the hard cheese and sprinkle the rest over.

- title: Saffron risotto
  introduction: Golden and plain, this version is made without onion and cooked until the rice is quite soft.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 42
  activeMinutes: 25
  toppings: [saffron]
  ingredients:
    - 2 pinch saffron
    - 300 ml free-from-vegetable-stock, hot
    - 300 ml water, hot
    - 8 g butter
    - 150 g risotto-rice
    - 150 ml lactose-free-milk
    - 42 g italian-hard-cheese, finely grated
  steps:
    - Crumble the saffron into the stock and water and let it steep for 5 minutes, until deep yellow.
    - Melt the butter over a medium-low heat and coat the rice in it. Add the stock by the ladleful for 20 minutes, stirring as each one disappears.
    - Pour in the milk and stir for 4 minutes more, until a grain squashes with no firm centre.
    - Beat in the hard cheese, spread on plates and wait for 7 minutes, until just warm.

- title: Beetroot and dill barley risotto
  introduction: Barley stays pleasantly chewy and looks after itself while the beetroot dyes it crimson.
  meal: main
  cuisine: nordic
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 60
  activeMinutes: 15
  toppings: [soya-yoghurt, dill, sunflower-seeds]
  ingredients:
    - 1 tbsp rapeseed-oil
    - 1 red-onion, chopped
    - 0.5 tsp caraway-seeds
    - 140 g pearl-barley, rinsed
    - 280 g beetroot, peeled and grated
    - 800 ml vegetable-stock
    - 2 tsp cider-vinegar
    - 12 g dill, washed and chopped
    - 80 g soya-yoghurt
    - 20 g sunflower-seeds
  steps:
    - Soften the onion with the caraway in the oil over a medium heat for 5 minutes.
    - Add the barley, beetroot and stock and bring to the boil. Half cover and simmer on low for 40 minutes, stirring occasionally, until the barley is swollen and tender.
    - Stir hard for 2 minutes to make it creamy, then add the vinegar and half the dill.
    - Top with the yoghurt, sunflower seeds and remaining dill.

- title: Fennel and lemon risotto
  introduction: Slowly softened fennel and a last beating of olive oil make it creamy without cheese.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 42
  activeMinutes: 28
  toppings: [dill, lemon-zest]
  ingredients:
    - 1.5 fennel, finely diced
    - 3 tbsp olive-oil
    - 3 pinch salt
    - 150 g risotto-rice
    - 700 ml free-from-vegetable-stock, hot
    - 1 tbsp nutritional-yeast
    - 4 tsp lemon-juice
    - 2 tsp lemon-zest, from washed fruit
    - 12 g dill, washed and chopped
  steps:
    - Stew the fennel with half the oil and the salt under a lid over a medium-low heat for 12 minutes, until translucent and sweet.
    - Raise the heat to medium, add the rice and feed in the stock little by little for 19 minutes, stirring, until the grains are tender.
    - Off the heat, beat in the remaining oil with the nutritional yeast and lemon juice until it shines.
    - Scatter each plate with the lemon zest and dill.

- title: Spelt risotto with leeks and hazelnuts
  introduction: Nutty grains and sweet leeks are bound with mashed white beans.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 50
  activeMinutes: 18
  toppings: [hazelnuts, leek]
  ingredients:
    - 30 g hazelnuts, roughly chopped
    - 4 tsp olive-oil
    - 2 leek, sliced
    - 3 g sage, shredded
    - 140 g pearled-spelt
    - 650 ml vegetable-stock
    - 120 g cannellini-beans, rinsed and mashed
    - 1 tsp dijon-mustard
  steps:
    - Shake the hazelnuts in a dry saucepan over a medium heat for 3 minutes, until golden, and tip out.
    - Add the oil, leeks and sage and cook for 8 minutes, until soft but still green.
    - Stir in the spelt and stock and simmer uncovered on medium-low for 25 minutes, until the grains are tender with a spring to them.
    - Beat in the beans and mustard and heat for 2 minutes, until creamy. Serve under the hazelnuts.

- title: Rice and potato pot, Lombardy style
  introduction: Two of the plainest things in the cupboard simmer into something soft and quietly satisfying.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 45
  activeMinutes: 10
  toppings: [olive-oil]
  ingredients:
    - 1.5 potato, peeled and finely diced
    - 4 tsp olive-oil
    - 750 ml free-from-vegetable-stock
    - 1 g rosemary (infused), a small sprig
    - 120 g risotto-rice
    - 2 pinch salt
  steps:
    - Turn the potato in half the oil over a medium-low heat for 2 minutes. Add the stock and rosemary, simmer for 5 minutes and take out the sprig before it sheds.
    - Add the rice and salt and simmer for 20 minutes, stirring from time to time, until the rice is very soft and the potato has lost its corners.
    - Stir briskly to thicken, then cool in bowls for 10 minutes, until just warm. Trickle over the remaining oil.

- title: Artichoke and broad bean paella
  introduction: Resist stirring, and the rice will form a toasted crust beneath the vegetables.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 50
  activeMinutes: 20
  toppings: [artichoke-hearts, broad-beans, lemon]
  ingredients:
    - 4 tbsp olive-oil
    - 280 g artichoke-hearts, halved and dried
    - 200 g runner-beans, sliced
    - 3 tomato, grated
    - 4 garlic, chopped
    - 2 tsp smoked-paprika
    - 300 g paella-rice
    - 950 ml free-from-vegetable-stock, hot
    - 3 pinch saffron
    - 350 g broad-beans
    - 1 lemon, washed, in wedges
  steps:
    - Brown the artichokes in the oil in your widest pan over a medium-high heat for 4 minutes and lift out.
    - Add the runner beans, tomatoes, garlic and smoked paprika and cook for 6 minutes, until the tomato is a dark paste.
    - Stir in the rice, stock, saffron and broad beans and shake level. Boil for 8 minutes, then set the artichokes on top and cook on low for 10 minutes, until the liquid has gone and the base crackles.
    - Take off the heat, rest under a cloth for 5 minutes and serve from the pan with the lemon.

- title: Portuguese tomato and bean rice
  introduction: This rice is meant to be runny enough to spread across the plate.
  meal: main
  cuisine: iberian
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 40
  activeMinutes: 14
  toppings: [kidney-beans, coriander]
  ingredients:
    - 2 tbsp olive-oil
    - 1 onion, finely chopped
    - 0.5 green-pepper, finely diced
    - 1 bay-leaf (infused)
    - 4 tomato, very ripe, chopped
    - 600 ml free-from-vegetable-stock
    - 130 g paella-rice
    - 240 g kidney-beans, rinsed
    - 8 g coriander, washed and chopped
  steps:
    - Cook the onion, green pepper and bay leaf in the oil over a medium heat for 7 minutes, until golden.
    - Add the tomatoes and cook for 7 minutes, pressing them to a pulp.
    - Pour in the stock, bring to the boil and add the rice and beans. Half cover and simmer for 16 minutes, until the rice is tender with plenty of sauce around it.
    - Remove the bay leaf, add the coriander and serve at once, while it is still runny.

- title: Spanakorizo, Greek spinach rice
  introduction: There is more spinach than rice here, brightened with dill and a lot of lemon.
  meal: main
  cuisine: greek
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 38
  activeMinutes: 12
  toppings: [dill, olive-oil]
  ingredients:
    - 3 tbsp olive-oil
    - 6 spring-onion, sliced
    - 450 g spinach, washed and roughly chopped
    - 120 g risotto-rice
    - 380 ml water, hot
    - 4 pinch salt
    - 20 g dill, washed and chopped
    - 2 tbsp lemon-juice
  steps:
    - Soften the spring onions in most of the oil in a large pan over a medium heat for 3 minutes. Add the spinach by handfuls for 4 minutes, until it has all sunk.
    - Stir in the rice, water and salt, bring to a simmer, cover and cook on low for 18 minutes, until soft and still moist.
    - Add most of the dill and the lemon juice, and stand with the lid on for 5 minutes.
    - Finish with the last of the oil and dill.

- title: Gemista, herb-stuffed tomatoes
  introduction: Minty rice cooks inside the tomatoes in their own juice, with potatoes wedged between.
  meal: main
  cuisine: greek
  method: bake
  texture: soft
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 100
  activeMinutes: 25
  toppings: [tomato, mint]
  ingredients:
    - 6 tomato, large and firm
    - 3 tbsp olive-oil
    - 1 onion, grated
    - 90 g risotto-rice
    - 12 g mint, washed and chopped
    - 12 g parsley, washed and chopped
    - 6 pinch salt
    - 1 potato, peeled, in thin wedges
    - 150 ml water
  steps:
    - Heat the oven to 190 °C (170 °C fan). Slice a lid off each tomato, scoop out the middle and chop it finely.
    - Soften the onion in half the oil over a medium heat for 5 minutes. Add the rice and the pulp and simmer for 6 minutes, then stir in most of the mint, the parsley and salt.
    - Fill the shells loosely, replace the lids and prop them in a snug dish with the potato. Pour on the water and remaining oil.
    - Bake under foil for 40 minutes and uncovered for 25 minutes, until the tops are wrinkled and the rice is soft. Add the remaining mint.

- title: Chard dolmas with rice and mint
  introduction: Chard leaves are bigger and more forgiving to roll than vine leaves.
  meal: main
  cuisine: turkish
  method: simmer
  texture: firm
  temperature: warm
  form: stuffed
  servings: 2
  minutes: 80
  activeMinutes: 30
  toppings: [chard, lemon]
  ingredients:
    - 350 g chard, large leaves
    - 3 tbsp olive-oil
    - 1 onion, finely chopped
    - 120 g pudding-rice, rinsed
    - 25 g raisins
    - 0.5 tsp allspice
    - 16 g mint, washed and chopped
    - 2 pinch salt
    - 350 ml water, hot
    - 1 lemon, washed, halved
  steps:
    - Cut out the chard stalks and dice a handful finely. Dip the leaves in boiling water for 1 minute, until limp.
    - Cook the onion and diced stalks in half the oil over a medium heat for 7 minutes, then stir in the rice, raisins, allspice, mint and salt.
    - Cut the leaves to the size of your hand and roll a spoonful of filling loosely in each, tucking in the sides. Pack them, seam down, on the spare stalks in a saucepan.
    - Add the water, remaining oil and the juice of half the lemon. Weigh down with a plate, cover and simmer on low for 35 minutes, until the rice in one is soft.
    - Cool for 15 minutes, until lukewarm, and serve with the rest of the lemon.

- title: Mujaddara, lentils and rice with onions
  introduction: Take the onions darker than feels wise, because they are the whole flavour of the dish.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 65
  activeMinutes: 25
  toppings: [onion, sumac]
  ingredients:
    - 5 tbsp olive-oil
    - 4 onion, thinly sliced
    - 260 g green-lentils, rinsed
    - 2 tsp cumin-seeds
    - 0.5 tsp allspice
    - 180 g basmati-rice, rinsed
    - 420 ml water
    - 0.9 tsp salt
    - 2 tsp sumac
  steps:
    - Cook the onions in the oil in a wide pan over a medium heat for 28 minutes, stirring more often towards the end, until dark brown. Lift out half.
    - Meanwhile, boil the lentils for 18 minutes, until nearly tender, and drain.
    - Stir the cumin seeds, allspice, rice and lentils into the pan. Add the water and salt, bring to the boil, cover and cook on low for 15 minutes, until absorbed.
    - Leave unopened off the heat for 10 minutes, then fork up and crown with the reserved onions and the sumac.

- title: Koshari
  introduction: Cairo's street-food bowl of rice, lentils and macaroni comes with a vinegary tomato sauce.
  meal: main
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 4
  minutes: 50
  activeMinutes: 30
  toppings: [onion, chickpeas]
  ingredients:
    - 150 g green-lentils, rinsed
    - 140 g long-grain-rice
    - 120 g macaroni
    - 4 tbsp rapeseed-oil
    - 3 onion, in thin rings
    - 4 garlic, crushed
    - 2 tsp ground-cumin
    - 0.5 tsp chilli-flakes
    - 500 ml passata
    - 240 g chickpeas, rinsed
    - 0.6 tsp salt
    - 2 tbsp red-wine-vinegar
  steps:
    - Boil the lentils in a big pan for 15 minutes. Add the rice and macaroni and boil for 12 minutes more, until all are tender, then drain.
    - Meanwhile, cook the onions in the oil over a medium-high heat for 20 minutes, until brown and crisping. Lift on to kitchen paper.
    - In the same pan, stir the garlic, cumin and chilli flakes for 1 minute. Add the passata, chickpeas and salt, simmer for 10 minutes and stir in the vinegar.
    - Heap the rice mixture in bowls, then the sauce, then the onions.

- title: Adas polo with dates
  introduction: Persian lentil rice steams over a golden crust and is topped with soft, cinnamon-warmed dates.
  meal: main
  cuisine: persian
  method: steam
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 70
  activeMinutes: 25
  toppings: [dates, onion]
  ingredients:
    - 220 g green-lentils, rinsed
    - 260 g basmati-rice, well rinsed
    - 0.7 tsp salt
    - 4 tbsp rapeseed-oil
    - 3 pinch saffron
    - 80 ml water, hot
    - 2 onion, sliced
    - 6 dates, halved
    - 40 g raisins
    - 1 tsp cinnamon
  steps:
    - Boil the lentils in plenty of water for 15 minutes, add the rice for 5 minutes more, then drain and toss with the salt.
    - Heat half the oil in a non-stick pan, pile in the rice as a pyramid and pour over the saffron mixed with the hot water. Cook over a medium heat for 5 minutes, until steam rises.
    - Cover with a lid wrapped in a cloth, corners tied on top, and steam on low for 30 minutes, until fluffy above and crisp below.
    - Meanwhile, brown the onions in the remaining oil over a medium heat for 15 minutes. Add the dates, raisins and cinnamon for 2 minutes, until plump.
    - Spoon the rice on to a platter, cover with the fruit and break the crust around it.

- title: Jewelled rice with carrots and pistachios
  introduction: A wedding dish, glinting with glazed carrot, orange zest and tart red fruit.
  meal: main
  cuisine: persian
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 35
  activeMinutes: 20
  toppings: [pistachios, dried-cranberries, carrot, flaked-almonds]
  ingredients:
    - 140 g basmati-rice, rinsed
    - 260 ml water
    - 2 pinch saffron
    - 5 pinch salt
    - 35 g pistachios, sliced
    - 20 g flaked-almonds
    - 1 tbsp olive-oil
    - 2 carrot, in fine matchsticks
    - 2 tsp orange-zest, from washed fruit
    - 1 tsp caster-sugar
    - 4 pinch cardamom
    - 35 g dried-cranberries
  steps:
    - Bring the rice, water, saffron and salt to the boil. Cover, cook on low for 10 minutes and rest for 10 minutes, until the grains stand apart.
    - Meanwhile, toast the pistachios and almonds in a dry frying pan over a medium heat for 2 minutes and tip out. Add the oil, carrots, orange zest, sugar, cardamom and a splash of water and cook for 8 minutes, until glazed.
    - Stir the cranberries into the carrots for 1 minute, until they swell.
    - Layer the rice, carrots and nuts on a plate, finishing with the brightest pieces.

- title: Jamaican rice and peas with greens
  introduction: The peas are kidney beans, cooked with coconut and thyme and served with quickly steamed greens.
  meal: main
  cuisine: caribbean
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 45
  activeMinutes: 15
  toppings: [kidney-beans, spring-greens]
  ingredients:
    - 480 g kidney-beans, rinsed
    - 250 ml coconut-milk
    - 320 ml water
    - 4 spring-onion (infused), bruised
    - 4 g thyme (infused), in sprigs
    - 1 tsp allspice
    - 0.5 tsp salt
    - 260 g long-grain-rice, rinsed
    - 1 tbsp rapeseed-oil
    - 1 onion, sliced
    - 2 tomato, chopped
    - 400 g spring-greens, shredded
  steps:
    - Simmer the beans with the coconut milk, water, spring onions, thyme, allspice and salt over a medium heat for 5 minutes.
    - Stir in the rice once, cover and cook on the lowest heat for 20 minutes, until dry and tender. Rest for 5 minutes.
    - Meanwhile, soften the onion in the oil over a medium heat for 5 minutes. Add the tomatoes and spring greens, cover and cook for 7 minutes, until tender.
    - Pull out the thyme stalks and spring onions, fluff the rice and serve with the greens.

- title: Mushroom pilau, Zanzibar style
  introduction: Cloves, cardamom and dark onions stain the rice brown and perfume the kitchen.
  meal: main
  cuisine: east_african
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 50
  activeMinutes: 22
  toppings: [mushrooms, tomato]
  ingredients:
    - 2 tbsp rapeseed-oil
    - 1 red-onion, thinly sliced
    - 250 g mushrooms, quartered
    - 1 potato, peeled, in 1 cm dice
    - 1 tsp cumin-seeds
    - 0.5 tsp cardamom
    - 2 pinch ground-cloves
    - 1 cinnamon-stick (infused)
    - 130 g basmati-rice, rinsed
    - 300 ml free-from-vegetable-stock
    - 4 pinch salt
    - 1 tomato, washed and thinly sliced
  steps:
    - Cook the onion in the oil over a medium heat for 12 minutes, until really brown.
    - Raise the heat, add the mushrooms and potato and cook for 6 minutes, until the pan is dry. Stir in the cumin seeds, cardamom, ground cloves and cinnamon stick.
    - Add the rice, stock and salt, bring to the boil, cover and cook on low for 15 minutes, until the potato and rice are tender.
    - Stand for 5 minutes, discard the cinnamon stick and serve with the cool tomato on top.

- title: Bibimbap with tofu
  introduction: Arrange everything neatly on the rice, admire it, then stir it all together.
  meal: main
  cuisine: korean
  method: pan_cook
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 38
  activeMinutes: 28
  toppings: [firm-tofu, carrot, spinach, beansprouts, sesame-seeds]
  ingredients:
    - 140 g sushi-rice, rinsed
    - 200 ml water
    - 150 g spinach
    - 120 g beansprouts
    - 1 tbsp sesame-oil
    - 2 tsp soy-sauce
    - 2 tsp rapeseed-oil
    - 1 carrot, in matchsticks
    - 240 g firm-tofu, in slabs
    - 4 tsp gochujang
    - 2 tsp rice-vinegar
    - 2 tsp sesame-seeds
  steps:
    - Bring the rice and water to the boil, cover and cook over a low heat for 12 minutes, then leave it shut off the heat for 10 minutes.
    - Meanwhile, boil the spinach for 1 minute and the beansprouts for 3 minutes, until piping hot. Squeeze each dry and dress separately with the soy sauce and half the sesame oil.
    - Meanwhile, heat the rapeseed oil over a medium-high heat. Cook the carrot for 2 minutes and lift out, then brown the tofu for 4 minutes a side.
    - Mix the gochujang with the vinegar and remaining sesame oil. Set the vegetables and tofu in heaps on the rice, with the sauce and sesame seeds in the middle.

- title: Egg fried rice with peas
  introduction: A pouch of rice is dry enough to fry well, so supper is ten minutes or so away.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 12
  activeMinutes: 10
  toppings: [egg, peas, spring-onion]
  ingredients:
    - 3 egg
    - 1 tsp sesame-oil
    - 1 tbsp rapeseed-oil
    - 300 g cooked-white-rice
    - 130 g peas
    - 1 tbsp tamari
    - 3 spring-onion, washed and sliced
  steps:
    - Beat the eggs with the sesame oil. Scramble in half the rapeseed oil in a wok over a high heat for 1 minute, until set, and slide on to a plate.
    - Add the remaining rapeseed oil, the rice and peas and stir-fry for 5 minutes, pressing out lumps, until piping hot and the grains jump.
    - Return the egg, pour the tamari around the edge of the wok and toss with the spring onions for 1 minute.

- title: Nasi goreng with tempeh
  introduction: Indonesian fried rice is dark and a little sweet, with cucumber to cool it.
  meal: main
  cuisine: southeast_asian
  method: stir_fry
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [tempeh, cucumber, red-chilli]
  ingredients:
    - 5 tsp rapeseed-oil
    - 160 g tempeh, finely diced
    - 3 shallot, sliced
    - 2 garlic, chopped
    - 1 red-chilli, washed and sliced
    - 300 g cooked-white-rice
    - 4 tsp soy-sauce
    - 2 tsp black-treacle
    - 0.3 cucumber, washed and sliced
    - 1 lime, washed, halved
  steps:
    - Stir-fry the tempeh in the oil over a medium-high heat for 5 minutes, until crisp and piping hot.
    - Add the shallots, garlic and chilli for 2 minutes, until they colour.
    - Crumble in the rice, add the soy sauce and treacle and toss on high for 4 minutes, until evenly brown, steaming and catching a little.
    - Serve with the cucumber and lime at the side.

- title: Omurice with mushrooms
  introduction: A Japanese café favourite of sweet tomato rice tucked under a thin omelette.
  meal: main
  cuisine: japanese
  method: pan_cook
  texture: firm
  temperature: hot
  form: omelette
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [parsley]
  ingredients:
    - 20 g butter
    - 120 g mushrooms, diced
    - 1 shallot, finely chopped
    - 2 tbsp tomato-puree
    - 2 tsp tamari
    - 1 tsp honey
    - 250 g cooked-white-rice
    - 4 egg
    - 30 ml whole-milk
    - 3 g parsley, washed and chopped
  steps:
    - Cook the mushrooms and shallot in half the butter over a medium-high heat for 4 minutes. Stir in the tomato purée, tamari and honey, then the rice, and cook for 4 minutes, until piping hot.
    - Shape into an oval mound on each plate and wipe the pan.
    - Beat the eggs with the milk. Make a thin omelette for each serving in the remaining butter over a medium heat, cooking for 3 minutes, until set on top.
    - Drape over the rice, tuck the edges under and sprinkle with the parsley.

- title: Scattered sushi bowl with omelette and mangetout
  introduction: All the clean taste of sushi with no rolling, topped with ribbons of egg.
  meal: main
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: warm
  form: bowl
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [egg, mangetout, radishes, nori]
  ingredients:
    - 140 g sushi-rice, rinsed until the water is clear
    - 190 ml water
    - 100 g mangetout
    - 2 egg, beaten
    - 1 tsp rapeseed-oil
    - 2 tbsp rice-vinegar
    - 2 tsp caster-sugar
    - 4 pinch salt
    - 6 g ginger, finely grated
    - 4 radishes, washed and thinly sliced
    - 1 nori, snipped into strips
  steps:
    - Bring the rice and water to the boil, cover and cook on low for 12 minutes. Let it steam off the heat for 10 minutes.
    - Meanwhile, boil the mangetout for 2 minutes, rinse cold and slice. Cook the eggs as a thin sheet in the oil over a medium-low heat for 3 minutes, until set, then roll up and shred.
    - Dissolve the sugar and salt in the vinegar with the ginger. Cut this through the rice in a wide dish and fan for 5 minutes, until glossy and just warm.
    - Scatter with the egg, mangetout, radishes and nori, and eat straight away.

- title: Chestnut and shiitake rice
  introduction: In this Japanese autumn dish the toppings steam on the rice and season it as they cook.
  meal: main
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [chestnuts, shiitake-mushrooms, sesame-seeds]
  ingredients:
    - 150 g sushi-rice, rinsed
    - 210 ml water
    - 1 tbsp tamari
    - 1 tsp maple-syrup
    - 120 g chestnuts, halved
    - 120 g shiitake-mushrooms, sliced
    - 1 carrot, in short matchsticks
    - 2 tsp sesame-seeds
  steps:
    - Soak the rice in the water in a heavy pan for 20 minutes, until the grains turn chalk white.
    - Stir in the tamari and maple syrup, then lay the chestnuts, mushrooms and carrot on top without mixing.
    - Cover, bring to the boil and cook on low for 14 minutes, until you hear a faint crackle. Rest, still covered, for 10 minutes.
    - Fold together from the bottom and sprinkle with the sesame seeds.

- title: Shanghai rice with pak choi
  introduction: Plain, gingery rice flecked with greens that are folded in at the last moment.
  meal: main
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 25
  activeMinutes: 10
  toppings: [pak-choi]
  ingredients:
    - 160 g jasmine-rice, rinsed
    - 260 ml free-from-vegetable-stock
    - 1 tbsp rapeseed-oil
    - 10 g ginger, finely chopped
    - 220 g pak-choi, finely chopped
    - 4 pinch salt
    - 1 tsp sesame-oil
  steps:
    - Bring the rice and stock to the boil, cover and cook on low for 11 minutes, until holes appear in the surface.
    - Meanwhile, warm the rapeseed oil and ginger over a medium heat, add the pak choi and salt and turn for 2 minutes, until barely wilted.
    - Tip the greens on to the rice, replace the lid quickly and leave off the heat for 7 minutes.
    - Add the sesame oil and fork everything together.

- title: Black bean burrito bowl
  introduction: Smoky beans, lime rice and a chunky salsa, with only one pan to wash.
  meal: main
  cuisine: mexican
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [black-beans, avocado, cherry-tomatoes, sweetcorn, coriander]
  ingredients:
    - 240 g black-beans, rinsed
    - 120 g sweetcorn
    - 2 tsp chipotle-paste
    - 80 ml water
    - 10 cherry-tomatoes, washed and quartered
    - 1 avocado, diced
    - 2 spring-onion, washed and sliced
    - 2 tbsp lime-juice
    - 2 pinch salt
    - 250 g cooked-brown-rice
    - 14 g coriander, washed and chopped
  steps:
    - Simmer the beans and sweetcorn with the chipotle paste and water over a medium heat for 6 minutes, until hot and sticky.
    - Meanwhile, toss the tomatoes, avocado and spring onions with half the lime juice and the salt.
    - Microwave the rice for 2 minutes, until piping hot, and fork through the coriander and remaining lime juice.
    - Set the rice, beans and salsa side by side in bowls.

- title: Quinoa and cheese pot, Peruvian style
  introduction: Around Lake Titicaca quinoa is cooked until it bursts, then beaten with milk and cheese.
  meal: main
  cuisine: south_american
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 45
  activeMinutes: 12
  toppings: [cheddar]
  ingredients:
    - 130 g quinoa, very well rinsed
    - 170 ml evaporated-milk
    - 10 g butter
    - 2 pinch turmeric
    - 55 g cheddar, mild, grated
  steps:
    - Boil the quinoa in plenty of water for 22 minutes, well past the usual point, until burst and very soft. Drain in a sieve.
    - Return it to the pan and pound with a wooden spoon. Add the evaporated milk, butter and turmeric and stir over a low heat for 6 minutes, until thick and creamy.
    - Melt in most of the Cheddar and scatter the rest over the bowls. Leave for 8 minutes, until just warm.

- title: Polenta with mushrooms and rosemary
  introduction: Juicy, garlicky mushrooms sink into a pool of soft polenta.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: mash
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [portobello-mushroom, rosemary]
  ingredients:
    - 3 tbsp olive-oil
    - 5 portobello-mushroom, thickly sliced
    - 2 garlic, chopped
    - 2 tsp rosemary, washed and finely chopped
    - 4 pinch salt
    - 2 tsp balsamic-vinegar
    - 650 ml free-from-vegetable-stock
    - 120 g polenta
    - 2 tbsp nutritional-yeast
  steps:
    - Sear the mushrooms in half the oil over a high heat for 7 minutes, until dark. Add the garlic, rosemary and salt for 2 minutes, then the vinegar and a splash of the stock to make a little gravy.
    - Bring the remaining stock to the boil and whisk in the polenta. Stir on low for 5 minutes, until smooth and slowly plopping.
    - Beat in the nutritional yeast and remaining oil, pour into bowls and spoon the mushrooms and their juices over.

- title: Baked polenta with tomato and mozzarella
  introduction: Slabs of set polenta are overlapped like roof tiles and baked under sauce and cheese.
  meal: main
  cuisine: italian
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 18
  toppings: [mozzarella, dried-oregano]
  ingredients:
    - 780 ml water
    - 200 g polenta
    - 25 g butter
    - 50 g italian-hard-cheese, grated
    - 4 pinch salt
    - 300 ml passata
    - 1 tsp dried-oregano
    - 0.5 tsp garlic-granules
    - 220 g mozzarella, sliced
  steps:
    - Boil the water, whisk in the polenta and stir over a low heat for 5 minutes, until stiff. Beat in the butter, salt and half the hard cheese.
    - Spread 1.5 cm thick on a lined tray and leave for 25 minutes, until set, while the oven heats to 210 °C (190 °C fan).
    - Season the passata with the oregano and garlic granules. Cut the polenta into squares and overlap in a 20 by 28 cm dish with the sauce and mozzarella between them.
    - Sprinkle with the remaining hard cheese and bake for 25 minutes, until the ridges are browned.

- title: Buckwheat with roasted roots and horseradish
  introduction: Earthy toasted grains and sweet roots are woken up by a cold, fiery spoonful on top.
  meal: main
  cuisine: eastern_european
  method: roast
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 55
  activeMinutes: 15
  toppings: [beetroot, parsnip, soured-cream, dill]
  ingredients:
    - 220 g beetroot, peeled, in slim wedges
    - 2 parsnip, quartered
    - 2 carrot, quartered
    - 4 tsp rapeseed-oil
    - 4 pinch salt
    - 120 g buckwheat
    - 250 ml water
    - 70 g soured-cream
    - 1 tbsp horseradish-sauce
    - 8 g dill, washed
  steps:
    - Heat the oven to 210 °C (190 °C fan) and roast the beetroot, parsnips and carrots with the oil and salt for 35 minutes, until caramelised and tender.
    - Meanwhile, toast the buckwheat in a dry pan over a medium heat for 3 minutes. Add the water, bring to the boil, cover and cook on low for 12 minutes, until absorbed, then leave it to steam.
    - Stir the soured cream with the horseradish.
    - Tumble the buckwheat through the roots on their tray and serve with the sauce and dill.

- title: Millet pilaf with apricots and chickpeas
  introduction: Toasting millet first keeps it light and separate, ready for sweet fruit and warm spice.
  meal: main
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 42
  activeMinutes: 12
  toppings: [dried-apricots, chickpeas, mint, pumpkin-seeds]
  ingredients:
    - 4 tsp olive-oil
    - 1 leek, finely sliced
    - 120 g millet
    - 2 tsp ras-el-hanout
    - 7 dried-apricots, sliced
    - 240 g chickpeas, rinsed
    - 320 ml free-from-vegetable-stock
    - 1 tbsp lemon-juice
    - 10 g mint, washed and torn
    - 15 g pumpkin-seeds
  steps:
    - Soften the leek in the oil over a medium heat for 5 minutes. Add the millet and stir for 3 minutes, until it ticks and smells toasty.
    - Add the ras el hanout, apricots, chickpeas and stock and bring to the boil. Cover and cook on low for 18 minutes, until the liquid has gone.
    - Keep the lid on for 10 minutes off the heat, then fluff with the lemon juice and top with the mint and pumpkin seeds.

- title: Freekeh with chard and garlic yoghurt
  introduction: Smoky green wheat makes a pilaf that uses both the stalks and the leaves.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 42
  activeMinutes: 15
  toppings: [natural-yoghurt, chard, flaked-almonds]
  ingredients:
    - 4 tsp olive-oil
    - 1 onion, chopped
    - 280 g chard, stalks diced and leaves shredded
    - 140 g freekeh, cracked, rinsed
    - 0.5 tsp allspice
    - 380 ml vegetable-stock
    - 220 g natural-yoghurt
    - 1 garlic, finely grated
    - 25 g flaked-almonds, toasted
  steps:
    - Cook the onion and chard stalks in the oil over a medium heat for 8 minutes, until lightly coloured.
    - Add the freekeh, allspice and stock, bring to the boil, cover and simmer on low for 17 minutes.
    - Pack the chard leaves on top and cover for 6 minutes more, until they have wilted and the grains are tender. Stir together.
    - Beat the yoghurt with the garlic, spoon it over and add the almonds.

- title: Lemongrass coconut rice with soft pumpkin
  introduction: Lightly scented rice is cooked wetter than usual, with pumpkin steaming on top.
  meal: main
  cuisine: southeast_asian
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 42
  activeMinutes: 10
  toppings: [pumpkin]
  ingredients:
    - 150 g jasmine-rice, rinsed
    - 220 ml light-coconut-milk
    - 220 ml water
    - 1 lemongrass (infused), bruised and left whole
    - 1 tsp brown-sugar
    - 4 pinch salt
    - 260 g pumpkin, peeled, in 1.5 cm dice
  steps:
    - Stir the rice with the coconut milk, water, lemongrass, sugar and salt over a medium heat until it starts to bubble.
    - Lay the pumpkin on top, cover and cook on the lowest heat for 20 minutes, until it mashes under a fork and the rice is very soft.
    - Pull out the lemongrass and fold gently, so that some pumpkin streaks the rice.
    - Spoon into bowls and give it 10 minutes, until just warm.
