- title: Coconut jasmine rice
  introduction: Soft, faintly sweet grains cling together, and are good even on their own.
  meal: side
  cuisine: thai
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 3
  minutes: 35
  activeMinutes: 5
  ingredients:
    - 180 g jasmine-rice
    - 140 ml coconut-milk
    - 240 ml water
    - 1 tsp caster-sugar
    - 3 pinch salt
  steps:
    - Wash the rice until the water runs clear. Stir it in a pan with the coconut milk, measured water, sugar and salt until it just boils.
    - Cover and cook on the lowest heat for 14 minutes, until the surface is pitted with holes, then rest it, still covered, for 8 minutes.
    - Fold in the rich layer from the top and leave open for 6 minutes, until just warm.

- title: Lebanese rice with vermicelli
  introduction: Golden threads of pasta give everyday rice a gentle, toasty flavour.
  meal: side
  cuisine: middle_eastern
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 4
  minutes: 38
  activeMinutes: 8
  toppings: [cinnamon]
  ingredients:
    - 50 g soup-pasta, short vermicelli
    - 1.5 tbsp olive-oil
    - 200 g long-grain-rice, rinsed
    - 540 ml water
    - 5 pinch salt
    - 1 pinch cinnamon
  steps:
    - Stir the pasta in the oil over a medium heat for 3 minutes, until golden brown. Watch it, as it turns quickly.
    - Add the rice and stir to coat, then the water and salt. Bring to the boil, cover and simmer on low for 17 minutes, until dry and tender.
    - Fluff into a dish, dust with the cinnamon and give it 10 minutes, until just warm.

- title: Persian dill rice
  introduction: Shevid polo is layered with so much dill that it steams green.
  meal: side
  cuisine: persian
  method: steam
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 55
  activeMinutes: 14
  toppings: [dill, saffron]
  ingredients:
    - 250 g basmati-rice, well rinsed
    - 2 tbsp rapeseed-oil
    - 60 g dill, washed and finely chopped
    - 6 pinch salt
    - 2 pinch saffron
  steps:
    - Boil the rice in a big pan of water for 5 minutes, until soft outside with a hard core, and drain.
    - Put the oil and a splash of water in a non-stick pot. Build the rice, dill and salt into a loose cone, in layers. Cover and set over a medium heat for 4 minutes, until steam rises.
    - Wrap the lid in a cloth, tying the corners well away from the heat, and steam on low for 30 minutes, until fluffy with a crust below.
    - Steep the saffron in a little hot water, sprinkle it over and serve with pieces of the crust.

- title: Mexican green rice
  introduction: The grains cook in a blended broth of leaves and mild chilli.
  meal: side
  cuisine: mexican
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 35
  activeMinutes: 12
  toppings: [coriander]
  ingredients:
    - 35 g coriander, washed
    - 60 g spinach
    - 1 green-chilli, deseeded
    - 0.5 onion
    - 450 ml free-from-vegetable-stock
    - 230 g long-grain-rice
    - 1 tbsp rapeseed-oil
    - 4 pinch salt
  steps:
    - Set aside a few coriander leaves and blend the rest with the spinach, chilli, onion, salt and stock until liquid.
    - Toast the rice in the oil over a medium heat for 3 minutes, until chalky white.
    - Pour in the green broth, bring to the boil, cover and cook on low for 16 minutes, until absorbed. Rest for 5 minutes.
    - The green will have risen to the top, so fork it back through before adding the saved leaves.

- title: South Indian tamarind rice
  introduction: Sour, nutty temple rice takes only minutes when you start from a pouch.
  meal: side
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 13
  activeMinutes: 12
  toppings: [peanuts, mustard-seeds]
  ingredients:
    - 2 tsp sesame-oil
    - 25 g peanuts
    - 1 tsp mustard-seeds
    - 3 pinch chilli-flakes
    - 0.5 tsp turmeric
    - 1 tbsp tamarind-paste
    - 1 tsp brown-sugar
    - 2 pinch salt
    - 250 g cooked-white-rice, from a pouch
  steps:
    - Warm the oil over a medium heat and stir the peanuts and mustard seeds for 2 minutes, until the nuts colour and the seeds pop.
    - Add the chilli flakes, turmeric, tamarind, sugar, salt and a good splash of water. Simmer for 3 minutes, until oil shows at the edge.
    - Crumble in the rice and turn it for 4 minutes, until evenly brown and piping hot.

- title: Carrot and cinnamon pilaf
  introduction: Grated carrot melts into the rice and tints it pale gold.
  meal: side
  cuisine: persian
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 3
  minutes: 40
  activeMinutes: 10
  toppings: [carrot]
  ingredients:
    - 2 carrot, peeled and finely grated
    - 1 tbsp rapeseed-oil
    - 1 cinnamon-stick (infused)
    - 170 g basmati-rice, rinsed
    - 380 ml water
    - 4 pinch salt
  steps:
    - Soften the carrots in the oil with the cinnamon stick over a medium-low heat for 5 minutes, until the oil takes their colour.
    - Stir in the rice, water and salt and bring to the boil. Put on a tight lid and cook on low for 15 minutes, until the grains are long and soft.
    - Take out the cinnamon stick, turn on to a platter and wait 10 minutes, until just warm.

- title: Sweet potato rice, Japanese style
  introduction: Cubes of sweet potato steam on top of sticky rice in this plain autumn dish.
  meal: side
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 3
  minutes: 62
  activeMinutes: 8
  toppings: [sweet-potato]
  ingredients:
    - 160 g sushi-rice, rinsed
    - 270 ml water
    - 4 pinch salt
    - 1 sweet-potato, peeled and cut in small cubes
  steps:
    - Soak the rice in the water in its pan for 20 minutes, until the grains turn white.
    - Add the salt and lay the sweet potato on top without mixing. Bring to the boil, cover and cook on very low for 15 minutes.
    - Keep the lid on for 10 minutes off the heat, until the cubes are completely soft.
    - Fold together with a wet spoon and cool in bowls for 7 minutes, until just warm.

- title: Soft polenta with olive oil
  introduction: A smooth, mild yellow pool that needs no chewing at all.
  meal: side
  cuisine: italian
  method: simmer
  texture: smooth
  temperature: warm
  form: mash
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [olive-oil]
  ingredients:
    - 280 ml water
    - 200 ml gluten-free-oat-drink
    - 2 pinch salt
    - 70 g polenta, fine and quick-cooking
    - 1 tbsp olive-oil
  steps:
    - Bring the water, oat drink and salt to a simmer and rain in the polenta, whisking all the time.
    - Stir over a low heat for 7 minutes, until a little on your tongue feels smooth.
    - Beat in half the oil and pour into shallow bowls. After 6 minutes, when just warm, top with the other half.

- title: Baked polenta chips with rosemary
  introduction: Crisp golden fingers with soft middles are easy to pick at.
  meal: side
  cuisine: italian
  method: bake
  texture: crunchy
  temperature: hot
  form: traybake
  servings: 4
  minutes: 115
  activeMinutes: 18
  toppings: [polenta, rosemary]
  ingredients:
    - 350 ml free-from-vegetable-stock
    - 280 ml water
    - 170 g polenta, quick-cooking
    - 4 g rosemary, washed and finely chopped
    - 2 tbsp olive-oil
    - 4 pinch salt
  steps:
    - Boil the stock, water and salt and whisk in the rosemary and nearly all the polenta. Stir on low for 5 minutes, until very stiff.
    - Press into a lined tin, 2 cm deep, and chill for 1 hour, until solid. Towards the end, heat the oven to 220 °C (200 °C fan).
    - Cut into fingers, brush with the oil and roll in the dry polenta you kept.
    - Bake for 30 minutes, turning once, until they sound hollow when tapped.

- title: Ugali
  introduction: East Africa's firm maize staple is completely plain, and made for pinching off and scooping.
  meal: side
  cuisine: east_african
  method: simmer
  texture: soft
  temperature: hot
  form: mash
  servings: 3
  minutes: 18
  activeMinutes: 12
  ingredients:
    - 520 ml water
    - 2 pinch salt
    - 190 g polenta, fine, white if you can find it
  steps:
    - Boil the water with the salt, whisk in a handful of the polenta and let it bubble for 2 minutes to a thin gruel.
    - Add the rest gradually over a medium heat, pressing lumps against the side with a wooden spoon, for 6 minutes, until it comes away in a mass.
    - Cover and leave on low for 5 minutes, until it smells toasted. Turn out and pat into a dome with the wet spoon.

- title: Cou-cou with okra
  introduction: In Barbados, okra and its cooking water make cornmeal silky and easy to swallow.
  meal: side
  cuisine: caribbean
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 3
  minutes: 40
  activeMinutes: 18
  toppings: [okra]
  ingredients:
    - 130 g polenta, fine
    - 700 ml water
    - 100 g okra, very thinly sliced
    - 2 g thyme (infused), on the sprig
    - 4 pinch salt
    - 1.5 tbsp dairy-free-spread
  steps:
    - Wet the polenta with enough of the water to cover it. Boil the okra, thyme and salt in the remainder for 10 minutes, until very soft, and remove the sprig.
    - Turn the heat to low, add the soaked polenta and stir for 12 minutes, until thick and pulling from the pan.
    - Beat in the dairy-free spread and press into a wet bowl. Leave for 12 minutes, until just warm, and unmould.

- title: Five-minute herb couscous
  introduction: The kettle does the cooking in the time it takes to chop the herbs.
  meal: side
  cuisine: north_african
  method: no_cook
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 8
  activeMinutes: 5
  toppings: [parsley, mint]
  ingredients:
    - 110 g couscous
    - 2 tsp olive-oil
    - 150 ml vegetable-stock, boiling
    - 10 g parsley, washed
    - 6 g mint, washed
    - 2 pinch salt
  steps:
    - Rub the couscous with the oil and salt in a bowl so that the grains stay separate. Pour on the stock and cover with a plate for 5 minutes, until absorbed.
    - Meanwhile, chop the parsley and mint leaves finely.
    - Scratch the grains loose with a fork, from the top down, and toss the herbs through.

- title: Tomato bulgur pilaf
  introduction: This moist red pilaf comes beside almost everything from a Turkish grill.
  meal: side
  cuisine: turkish
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 38
  activeMinutes: 14
  toppings: [green-pepper, tomato]
  ingredients:
    - 1 onion, finely diced
    - 1 green-pepper, finely diced
    - 2 tbsp olive-oil
    - 1.5 tbsp tomato-puree
    - 2 tomato, grated
    - 230 g bulgur, coarse
    - 400 ml vegetable-stock
    - 4 pinch salt
  steps:
    - Cook the onion and green pepper in the oil over a medium heat for 6 minutes, until soft. Stir in the tomato purée for 1 minute, until it darkens.
    - Add the grated tomatoes, bulgur, salt and stock, bring to the boil, cover and simmer on low for 12 minutes, until no liquid shows.
    - Take off the heat, lay kitchen paper under the lid and rest for 10 minutes before fluffing.

- title: Buckwheat with golden onions
  introduction: Kasha is earthy and plain until the slow-cooked onions go in.
  meal: side
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 3
  minutes: 35
  activeMinutes: 18
  toppings: [onion]
  ingredients:
    - 3 onion, sliced
    - 2 tbsp rapeseed-oil
    - 5 pinch salt
    - 190 g buckwheat
    - 380 ml water
    - 2 pinch black-pepper
  steps:
    - Cook the onions in the oil with the salt over a medium-low heat for 25 minutes, stirring now and again, until deep gold.
    - Meanwhile, toast the buckwheat in a dry saucepan for 3 minutes. Add the water carefully, as it will spit. Bring to the boil, cover and simmer on low for 13 minutes, until it has all gone.
    - Fork most of the onions through the grains with the black pepper and pile the rest on top.

- title: Buttered orzo with nutmeg
  introduction: Cooked in only a little water, the pasta makes its own silky sauce.
  meal: side
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 6
  toppings: [nutmeg]
  ingredients:
    - 400 ml water, boiling
    - 2 pinch salt
    - 120 g orzo
    - 18 g butter, cold
    - 2 pinch nutmeg
  steps:
    - Simmer the orzo in the water with the salt, uncovered, over a medium-low heat for 12 minutes. Stir often, until it is very soft and only a starchy film remains.
    - Off the heat, beat in the butter until creamy.
    - Spread on plates, add the nutmeg and leave for 5 minutes, until just warm.

- title: Spätzle
  introduction: These tender little egg noodles are simply pushed through a colander.
  meal: side
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 3
  minutes: 38
  activeMinutes: 16
  ingredients:
    - 180 g plain-flour
    - 2 egg
    - 90 ml sparkling-water
    - 4 pinch salt
    - 15 g butter
  steps:
    - Beat the flour, eggs, sparkling water and salt for 3 minutes, until the batter is stretchy and shows bubbles. Rest it for 15 minutes.
    - Wearing an oven glove against the steam, hold a large-holed colander over a pan of simmering water and scrape half the batter through.
    - Cook for 3 minutes, until the pieces float and are cooked through. Scoop them into a bowl with the butter and repeat.
    - Toss with a spoonful of the cooking water and leave for 5 minutes, until just warm.

- title: Millet and cauliflower mash
  introduction: The two cook down together into a fluffy, mild mash with a hint of nuttiness.
  meal: side
  cuisine: international
  method: simmer
  texture: smooth
  temperature: warm
  form: mash
  servings: 4
  minutes: 48
  activeMinutes: 10
  toppings: [olive-oil]
  ingredients:
    - 130 g millet, rinsed
    - 350 g cauliflower, chopped
    - 620 ml water
    - 6 pinch salt
    - 1 tbsp nutritional-yeast
    - 2 tbsp olive-oil
  steps:
    - Bring the millet, cauliflower, water and salt to the boil. Cover and cook on low for 30 minutes, until the grains have burst.
    - Blend with the nutritional yeast and most of the oil until quite smooth, loosening with hot water if it is stiff.
    - Cool for 8 minutes, until just warm, and finish with a thread of oil.

- title: Yorkshire puddings
  introduction: Rested batter and a very hot tin send them up tall and hollow.
  meal: side
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: muffins
  servings: 4
  minutes: 60
  activeMinutes: 10
  ingredients:
    - 100 g plain-flour
    - 3 pinch salt
    - 2 egg
    - 150 ml lactose-free-milk
    - 4 tsp rapeseed-oil
  steps:
    - Heat the oven to 220 °C (200 °C fan). Whisk the flour, salt and eggs to a paste, then thin it gradually with the milk. Rest the batter in a jug for 30 minutes.
    - Near the end of that time, share the oil between most of the holes of a muffin tin and heat it in the oven for 10 minutes.
    - Take the tin out in oven gloves and carefully half fill the oiled holes, where the batter should sizzle.
    - Bake for 22 minutes without opening the door, until well risen, brown and set.

- title: Sesame rice noodles
  introduction: Soft noodles in the thinnest coat of tahini, with no heat or sharpness.
  meal: side
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 16
  activeMinutes: 6
  ingredients:
    - 110 g rice-noodles, broken short
    - 1 tbsp tahini
    - 1 tsp sesame-oil
    - 1 tsp tamari
    - 1 tsp maple-syrup
  steps:
    - Simmer the noodles for 7 minutes, until a strand squashes easily against the pan.
    - Meanwhile, stir the tahini, sesame oil, tamari and maple syrup in a bowl, and whisk in a small ladle of the noodle water until milky.
    - Drain the noodles and turn them in the sauce. Leave for 5 minutes, until just warm, and turn again.

- title: Toasted quinoa with parsley and lemon zest
  introduction: A few minutes in the pan first makes quinoa nutty and keeps it from going soggy.
  meal: side
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 3
  minutes: 28
  activeMinutes: 9
  toppings: [parsley, lemon-zest]
  ingredients:
    - 160 g quinoa, rinsed and drained
    - 1 tbsp olive-oil
    - 300 ml free-from-vegetable-stock
    - 24 g parsley, washed and finely chopped
    - 2 tsp lemon-zest, from washed fruit
    - 3 pinch salt
  steps:
    - Stir the quinoa in the oil over a medium-high heat for 4 minutes, until dry and crackling.
    - Add the stock and salt and let it come to the boil. Cover and turn to low for 14 minutes, until each grain shows a white ring.
    - Stand for 5 minutes, then lift the parsley and lemon zest through with a fork.

- title: Refried pinto beans
  introduction: Despite the name they are only simmered and mashed, and this version has no heat.
  meal: side
  cuisine: mexican
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 20
  activeMinutes: 12
  ingredients:
    - 0.5 onion, grated
    - 1 tbsp rapeseed-oil
    - 0.5 tsp ground-cumin
    - 240 g pinto-beans, rinsed
    - 140 ml free-from-vegetable-stock
  steps:
    - Cook the onion in the oil over a medium heat for 5 minutes, until sweet and melted, adding the cumin near the end.
    - Tip in the beans and stock. Simmer for 7 minutes, crushing with a masher, until a spoon leaves a trail.
    - Take them off the heat while still loose, as they will stiffen, and leave for 4 minutes, until just warm.

- title: Cornmeal spoonbread
  introduction: This dish from the American South is somewhere between a soufflé and a savoury custard.
  meal: side
  cuisine: north_american
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 18
  ingredients:
    - 1 tsp butter
    - 620 ml lactose-free-milk
    - 110 g polenta, fine
    - 2 pinch salt
    - 40 g cheddar, grated
    - 2 egg
  steps:
    - Heat the oven to 180 °C (160 °C fan). Grease a deep 20 cm baking dish with the butter. Heat the milk until steaming, whisk in the polenta and salt and stir on low for 4 minutes, until thick.
    - Mix in the Cheddar and cool for 8 minutes. Separate the eggs and beat the yolks into the pan.
    - Whisk the whites to soft peaks, fold them in and scrape into the dish.
    - Bake for 30 minutes, until puffed and set in the centre.
    - Let it sink for 15 minutes, until just warm, and serve with a spoon.

- title: Steamed semolina idli
  introduction: Rava idli are light, spongy little cakes that need no overnight ferment.
  meal: side
  cuisine: south_asian
  method: steam
  texture: soft
  temperature: hot
  form: patties
  servings: 3
  minutes: 45
  activeMinutes: 14
  toppings: [carrot]
  ingredients:
    - 2 tsp ghee
    - 160 g semolina
    - 160 g lactose-free-yoghurt
    - 150 ml water
    - 6 g ginger, grated
    - 2 pinch salt
    - 0.5 carrot, peeled and finely grated
    - 4 pinch bicarbonate-of-soda
  steps:
    - Stir the semolina in half the ghee over a medium-low heat for 4 minutes, until fragrant but not coloured.
    - Tip into a bowl, mix with the yoghurt, water, ginger and salt and leave for 20 minutes to swell.
    - Grease idli moulds or small cups with the remaining ghee and put a little carrot in each. Stir the bicarbonate of soda into the batter and spoon it in, 2 cm deep.
    - Steam at once over a medium heat for 12 minutes, until a skewer comes out clean, and ease out with a wet spoon.

- title: Roman semolina gnocchi
  introduction: Milky, cheesy rounds are baked under foil here, so that they stay tender all over.
  meal: side
  cuisine: italian
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 85
  activeMinutes: 20
  toppings: [italian-hard-cheese]
  ingredients:
    - 560 ml lactose-free-milk
    - 2 pinch nutmeg
    - 130 g semolina
    - 45 g italian-hard-cheese, finely grated
    - 1 egg-yolk
    - 10 g butter, melted
  steps:
    - Bring the milk and nutmeg to a simmer, pour in the semolina in a stream and stir on low for 6 minutes, until the spoon stands up.
    - Heat the oven to 190 °C (170 °C fan). Off the heat, beat in most of the hard cheese and the egg yolk. Spread 1 cm thick on wet baking paper and chill for 30 minutes.
    - Stamp out rounds with a glass and overlap them in a 20 by 28 cm dish, with the trimmings hidden underneath. Top with the butter and remaining cheese.
    - Cover and bake for 22 minutes, until piping hot, then leave for 12 minutes, until just warm.

- title: Garlic rice, Filipino style
  introduction: Sinangag is scented right through and topped with crunchy golden bits.
  meal: side
  cuisine: southeast_asian
  method: stir_fry
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 13
  activeMinutes: 13
  toppings: [garlic, spring-onion]
  ingredients:
    - 5 garlic, chopped
    - 4 tsp rapeseed-oil
    - 250 g cooked-white-rice, from a pouch
    - 2 pinch salt
    - 1 spring-onion, washed and sliced
  steps:
    - Cook the garlic slowly in the oil in a wok over a low heat for 4 minutes, until light gold. Spoon it out, leaving the oil.
    - Raise the heat to high, break in the rice and add the salt. Toss for 4 minutes, until piping hot and the grains begin to hop.
    - Mix half the garlic back in and sprinkle the rest on top with the spring onion.

- title: Lentils braised with carrot and bay
  introduction: A savoury, saucy pot to put beside almost any plain supper.
  meal: side
  cuisine: italian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 55
  activeMinutes: 14
  toppings: [green-lentils, carrot]
  ingredients:
    - 2 carrot, finely diced
    - 1 celery, finely diced
    - 0.5 onion, finely diced
    - 2 tbsp olive-oil
    - 2 tsp tomato-puree
    - 200 g green-lentils, rinsed
    - 2 bay-leaf (infused)
    - 700 ml water
    - 7 pinch salt
  steps:
    - Soften the carrots, celery and onion in half the oil over a medium-low heat for 8 minutes, then stir in the tomato purée.
    - Add the lentils, bay leaves and water. Simmer half covered for 38 minutes, until creamy inside and barely covered by liquid.
    - Remove the leaves, add the salt and remaining oil, and stir briskly so that the juices thicken.
