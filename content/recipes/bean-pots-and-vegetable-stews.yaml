- title: Smoky three-bean chilli
  introduction: Chipotle and a little cocoa give depth to a dark, generous pot of beans.
  meal: main
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [avocado]
  ingredients:
    - 2 tbsp olive-oil
    - 1 onion, chopped
    - 2 red-pepper, diced
    - 1 tbsp ground-cumin
    - 4 tsp chipotle-paste
    - 800 g chopped-tomatoes
    - 240 g kidney-beans, rinsed
    - 240 g black-beans, rinsed
    - 240 g pinto-beans, rinsed
    - 2 tsp cocoa
    - 240 g brown-rice
    - 1 avocado, diced
  steps:
    - Cook the onion and red peppers in the oil over a medium heat for 8 minutes, until soft, then stir in the cumin and chipotle paste for 1 minute.
    - Add the tomatoes, kidney beans, black beans, pinto beans and cocoa. Simmer uncovered over a low heat for 30 minutes, stirring now and then, until a spoon leaves a trail.
    - Meanwhile, boil the rice for 25 minutes, until the grains begin to split, and drain.
    - Spoon generously over the rice and top with the avocado.

- title: Gigantes, baked butter beans with dill
  introduction: Big, creamy beans bake in olive oil and tomato until the edges of the dish turn sticky.
  meal: main
  cuisine: greek
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 2
  minutes: 65
  activeMinutes: 15
  toppings: [butter-beans, dill]
  ingredients:
    - 3 tbsp olive-oil
    - 1 red-onion, chopped
    - 1 carrot, thinly sliced
    - 1 celery, thinly sliced
    - 400 g chopped-tomatoes
    - 1 tsp dried-oregano
    - 2 pinch cinnamon
    - 480 g butter-beans, rinsed
    - 100 ml water
    - 15 g dill, washed and chopped
  steps:
    - Heat the oven to 180 °C (160 °C fan) and soften the onion, carrot and celery in most of the oil in an ovenproof pan over a medium heat for 10 minutes.
    - Add the tomatoes, oregano and cinnamon and bubble for 5 minutes. Fold in the beans, water and half the dill.
    - Trickle on the remaining oil and bake uncovered for 35 minutes, until the top beans have browned and the sauce is thick.
    - Take it out in oven gloves and let it settle for 5 minutes before adding the rest of the dill.

- title: Vegetable cassoulet
  introduction: Haricot beans and winter roots bubble under a crisp, garlicky crust.
  meal: main
  cuisine: french
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 75
  activeMinutes: 20
  toppings: [breadcrumbs, thyme]
  ingredients:
    - 4 tbsp olive-oil
    - 2 leek, thickly sliced
    - 3 carrot, in chunks
    - 300 g celeriac, peeled and cubed
    - 4 garlic, crushed
    - 2 tbsp tomato-puree
    - 2 tsp thyme, washed, leaves only
    - 720 g haricot-beans, rinsed
    - 500 ml vegetable-stock
    - 80 g breadcrumbs
  steps:
    - With the oven heating to 190 °C (170 °C fan), brown the leeks, carrots and celeriac in half the oil in a casserole over a medium-high heat for 10 minutes.
    - Stir in half the garlic, the tomato purée and most of the thyme, then the beans and stock. Cover and bake for 30 minutes, until the roots are tender.
    - Rub the breadcrumbs with the remaining oil, garlic and thyme. Stir a handful into the beans to thicken them and spread the rest on top.
    - Bake without the lid for 20 minutes, until deep gold with sauce breaking through.

- title: Boston beans with treacle
  introduction: Dark, sweet and mustardy, these beans share the oven with their jacket potatoes.
  meal: main
  cuisine: north_american
  method: bake
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 85
  activeMinutes: 10
  toppings: [haricot-beans]
  ingredients:
    - 2 tbsp rapeseed-oil
    - 1 onion, chopped
    - 720 g haricot-beans, rinsed
    - 300 ml passata
    - 2 tbsp black-treacle
    - 1 tbsp dijon-mustard
    - 2 tsp smoked-paprika
    - 250 ml water
    - 4 potato, scrubbed and pricked
    - 1 tbsp cider-vinegar
  steps:
    - Set the oven to 190 °C (170 °C fan). Cook the onion in most of the oil in a small casserole over a medium heat for 6 minutes, until translucent.
    - Stir in the beans, passata, treacle, mustard, smoked paprika and water, and put on the lid. Rub the potatoes with the remaining oil.
    - Bake the potatoes on the top shelf and the beans low down for 65 minutes, adding a splash of water halfway, until the potatoes give when squeezed and the sauce is mahogany.
    - Stir the vinegar into the beans and pile them into the split potatoes.

- title: Brazilian black bean stew with orange
  introduction: Inky, smoky beans come with the traditional trio of rice, shredded greens and fresh orange.
  meal: main
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 45
  activeMinutes: 20
  toppings: [orange, spring-greens]
  ingredients:
    - 3 tbsp olive-oil
    - 2 onion, finely chopped
    - 5 garlic, chopped
    - 1 tbsp smoked-paprika
    - 2 tsp ground-cumin
    - 2 bay-leaf (infused)
    - 720 g black-beans, rinsed
    - 500 ml free-from-vegetable-stock
    - 240 g long-grain-rice
    - 200 g spring-greens, finely shredded
    - 2 orange, peeled and sliced
  steps:
    - Cook the onions in most of the oil over a medium heat for 10 minutes, until golden. Add most of the garlic with the smoked paprika, cumin and bay leaves.
    - Pour in the beans and stock and simmer on low for 20 minutes, pressing some beans against the pot, until the liquid is dark and thick. Take out the bay leaves.
    - Meanwhile, boil the rice for 12 minutes, until fluffy, and drain.
    - Toss the spring greens with the remaining oil and garlic in a frying pan over a high heat for 3 minutes, until wilted. Plate beside the beans and rice, with the orange slices and their juice.

- title: Porotos granados, Chilean beans with squash
  introduction: Blended sweetcorn and basil thicken this late-summer stew.
  meal: main
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 45
  activeMinutes: 15
  toppings: [basil, sweetcorn]
  ingredients:
    - 3 tbsp olive-oil
    - 1 onion, diced
    - 2 tsp paprika
    - 1 tsp dried-oregano
    - 600 g butternut-squash, peeled and diced
    - 700 ml free-from-vegetable-stock
    - 400 g sweetcorn, thawed
    - 25 g basil, washed
    - 720 g borlotti-beans, rinsed
  steps:
    - Soften the onion in the oil over a medium heat for 6 minutes, then stir in the paprika and oregano until the oil turns red.
    - Add the squash and most of the stock, cover and simmer for 15 minutes, until the squash crumbles.
    - Blend half the sweetcorn with half the basil and the remaining stock.
    - Stir this into the pot with the beans and whole sweetcorn. Simmer on low for 12 minutes, stirring often, until thick, and tear the remaining basil over.

- title: Locro, Andean squash and cheese stew
  introduction: Squash and potato collapse into a milky, golden stew with soft pockets of cheese.
  meal: main
  cuisine: south_american
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 50
  activeMinutes: 15
  toppings: [mozzarella]
  ingredients:
    - 2 tsp rapeseed-oil
    - 2 shallot, finely chopped
    - 4 pinch ground-cumin
    - 400 g butternut-squash, peeled and diced
    - 2 potato, peeled and diced
    - 250 ml water
    - 200 ml whole-milk
    - 100 g mozzarella, finely diced
  steps:
    - Sweat the shallots and cumin in the oil over a low heat for 4 minutes, until clear.
    - Add the squash, potatoes and water. Cover and simmer for 22 minutes, until the squash falls to a purée when stirred.
    - Pour in the milk and heat for 3 minutes, breaking up the larger pieces of potato.
    - Ladle into bowls and cool for 10 minutes, until just warm, folding in the mozzarella halfway so that it softens without turning stringy.

- title: Spanish spinach and chickpeas
  introduction: In Seville the sauce is made from golden bread pounded with cumin and vinegar.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [chickpeas, smoked-paprika]
  ingredients:
    - 2 tbsp olive-oil
    - 2 white-bread, cubed
    - 3 garlic, sliced
    - 1 tsp ground-cumin
    - 1.5 tsp smoked-paprika
    - 2 tsp sherry-vinegar
    - 180 ml water
    - 300 g spinach, washed
    - 300 g chickpeas, rinsed
  steps:
    - Turn the bread in the oil in a deep frying pan over a medium heat for 3 minutes, until golden. Add the garlic, cumin and most of the smoked paprika for 1 minute.
    - Pound or blend this with the vinegar and water to a rough paste.
    - Wilt the spinach in the same pan for 3 minutes, then add the chickpeas and the paste.
    - Simmer for 6 minutes, until thick but still juicy, and dust with the remaining smoked paprika.

- title: Lentil and chestnut bourguignon
  introduction: Browned shallots and balsamic vinegar give this dark winter stew its richness.
  meal: main
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 60
  activeMinutes: 20
  toppings: [chestnuts, chestnut-mushrooms, thyme]
  ingredients:
    - 3 tbsp olive-oil
    - 8 shallot, halved
    - 300 g chestnut-mushrooms, halved
    - 2 carrot, sliced
    - 1 tbsp plain-flour
    - 2 tbsp tomato-puree
    - 900 ml vegetable-stock
    - 160 g puy-lentils, rinsed
    - 2 tsp thyme, washed, leaves only
    - 4 pinch salt
    - 600 g new-potatoes
    - 180 g chestnuts
    - 2 tbsp balsamic-vinegar
  steps:
    - Brown the shallots and mushrooms in the oil in a casserole over a medium-high heat for 10 minutes, stirring only now and then.
    - Add the carrots, flour and tomato purée for 1 minute, then the stock, lentils, thyme and salt. Half cover and simmer on low for 30 minutes, until the lentils are tender.
    - Near the end of that time, boil the potatoes for 18 minutes, until they slip off a knife. Drain and crush them lightly.
    - Add the chestnuts and vinegar to the stew and bubble for 6 minutes, until glossy. Ladle over the potatoes.

- title: Ratatouille with white beans
  introduction: The vegetables are browned in turn before they meet, so each still tastes of itself.
  meal: main
  cuisine: french
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 60
  activeMinutes: 30
  toppings: [basil, courgette]
  ingredients:
    - 5 tbsp olive-oil
    - 2 aubergine, cubed
    - 2 courgette, thickly sliced
    - 1 onion, sliced
    - 2 yellow-pepper, in squares
    - 3 garlic, sliced
    - 6 tomato, chopped
    - 1 tsp dried-thyme
    - 4 pinch salt
    - 720 g cannellini-beans, rinsed
    - 20 g basil, washed
  steps:
    - Brown the aubergines in half the oil in a wide casserole over a medium-high heat for 8 minutes and lift out. Give the courgettes 5 minutes in a little more, and lift those out too.
    - Lower the heat to medium and soften the onion and yellow peppers in the remaining oil for 8 minutes.
    - Return everything with the garlic, tomatoes, thyme and salt. Cover and simmer on low for 18 minutes, until silky.
    - Fold in the beans and cook uncovered for 8 minutes, until the juices are syrupy. Tear in the basil.

- title: Vignarola, Roman spring vegetable stew
  introduction: Peas, broad beans, artichokes and lettuce are braised for just long enough to turn sweet.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [artichoke-hearts, peas, mint]
  ingredients:
    - 2 tbsp olive-oil
    - 5 spring-onion, sliced
    - 220 g broad-beans
    - 220 g peas
    - 200 ml free-from-vegetable-stock
    - 160 g artichoke-hearts, quartered
    - 1 little-gem, washed and shredded
    - 12 g mint, washed and torn
    - 1 tsp lemon-zest, from washed fruit
    - 2 vegan-gluten-free-bread, toasted
  steps:
    - Let the spring onions wilt in half the oil over a medium heat for 2 minutes.
    - Add the broad beans, peas and stock, cover and simmer for 7 minutes, until the beans are tender.
    - Tuck in the artichokes and lettuce and cook for 4 minutes, until the leaves have collapsed.
    - Finish with the mint, lemon zest and remaining oil, and mop up the juices with the bread.

- title: Creamy leek and butter bean pot
  introduction: Buttery leeks, Cheddar and a little mustard make a tin of beans feel like supper.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [cheddar, chives]
  ingredients:
    - 15 g butter
    - 2 leek, thinly sliced
    - 400 g butter-beans, rinsed
    - 180 ml semi-skimmed-milk
    - 2 tbsp creme-fraiche
    - 1 tsp wholegrain-mustard
    - 45 g cheddar, grated
    - 5 g chives, washed and snipped
  steps:
    - Melt the butter over a medium heat, add the leeks and a splash of water, cover and cook for 9 minutes, until floppy.
    - Add the butter beans and milk and simmer for 5 minutes, squashing some beans so that the sauce thickens.
    - Off the heat, stir in the crème fraîche, mustard and most of the Cheddar. Top with the rest and the chives.

- title: Brothy cannellini with lemon and kale
  introduction: A spoon-and-bowl supper of beans in a cloudy broth with rosemary and good olive oil.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [kale, lemon-zest, olive-oil]
  ingredients:
    - 3 tbsp olive-oil
    - 4 garlic, thinly sliced
    - 1 tsp rosemary, chopped
    - 400 g cannellini-beans, rinsed
    - 400 ml water
    - 220 g kale, stalks removed, torn
    - 1 tbsp nutritional-yeast
    - 1 tbsp lemon-juice
    - 1 tsp lemon-zest, from washed fruit
  steps:
    - Warm most of the oil with the garlic and rosemary over a medium-low heat for 3 minutes, until the garlic is straw-coloured.
    - Add the beans and water and boil briskly for 4 minutes, so that the broth turns cloudy.
    - Push in the kale, cover and simmer for 6 minutes, until tender.
    - Stir in the nutritional yeast and lemon juice. Ladle out and finish with the lemon zest and remaining oil.

- title: Mushroom goulash
  introduction: Plenty of sweet paprika and slowly cooked onion make a brick-red gravy for mushrooms and potatoes.
  meal: main
  cuisine: central_european
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 50
  activeMinutes: 20
  toppings: [mushrooms, parsley]
  ingredients:
    - 2 tbsp rapeseed-oil
    - 400 g mushrooms, quartered
    - 1 onion, finely chopped
    - 1 green-pepper, sliced
    - 4 tsp paprika
    - 0.5 tsp caraway-seeds
    - 1 tbsp tomato-puree
    - 3 potato, peeled, in chunks
    - 450 ml free-from-vegetable-stock
    - 4 pinch salt
    - 8 g parsley, washed and chopped
  steps:
    - Sear the mushrooms in half the oil over a high heat for 6 minutes, until browned, and tip on to a plate.
    - Cook the onion and green pepper in the remaining oil over a medium-low heat for 10 minutes. Take the pan off the heat to stir in the paprika and caraway, as scorched paprika is bitter.
    - Add the tomato purée, potatoes, stock, salt and mushrooms. Simmer, half covered, for 22 minutes, until the potatoes are soft enough to thicken the gravy.
    - Serve in deep plates with the parsley.

- title: Hungarian potato főzelék
  introduction: Sliced potatoes in a bay-scented white sauce, halfway between a soup and a stew.
  meal: main
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 12
  toppings: [soured-cream, paprika]
  ingredients:
    - 3 potato, peeled, in 1 cm slices
    - 2 bay-leaf (infused)
    - 350 ml water
    - 4 pinch salt
    - 2 tbsp rice-flour
    - 200 ml semi-skimmed-milk
    - 90 g soured-cream
    - 4 pinch paprika
  steps:
    - Simmer the potatoes with the bay leaves, water and salt, covered, over a medium-low heat for 15 minutes, until soft. Do not drain.
    - Whisk the rice flour with the milk and most of the soured cream, then whisk in a ladleful of the hot cooking water.
    - Pour into the pan and simmer for 4 minutes, stirring gently, until the sauce coats the slices. Remove the bay leaves.
    - Cool in bowls for 10 minutes, until just warm, and add the remaining soured cream and the paprika.

- title: Lobio, Georgian kidney beans with walnuts
  introduction: Half-mashed beans are seasoned with a pounded paste of walnuts, garlic and fresh herbs.
  meal: main
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [walnuts, coriander]
  ingredients:
    - 2 tsp rapeseed-oil
    - 1 onion, finely chopped
    - 480 g kidney-beans, rinsed
    - 250 ml water
    - 0.5 tsp dried-mint
    - 50 g walnuts
    - 2 garlic
    - 25 g coriander, washed
    - 3 pinch chilli-flakes
    - 2 tsp red-wine-vinegar
  steps:
    - Soften the onion in the oil over a medium heat for 6 minutes. Add the beans, water and dried mint and simmer for 6 minutes, mashing about half.
    - Meanwhile, pound most of the walnuts and coriander with the garlic and chilli flakes to a coarse green paste.
    - Stir the paste and vinegar into the beans and cook for 2 minutes, until fragrant.
    - Crumble the remaining walnuts over and add the last of the coriander.

- title: Seven-vegetable couscous
  introduction: Casablanca's Friday dish, with big pieces of vegetable and a saffron broth to moisten the grains.
  meal: main
  cuisine: north_african
  method: simmer
  texture: soft
  temperature: hot
  form: bowl
  servings: 4
  minutes: 60
  activeMinutes: 20
  toppings: [carrot, courgette, pumpkin, chickpeas]
  ingredients:
    - 3 tbsp olive-oil
    - 1 onion, sliced
    - 2 tomato, grated
    - 1 tbsp ras-el-hanout
    - 2 pinch saffron
    - 1200 ml vegetable-stock
    - 3 carrot, halved lengthways
    - 2 turnip, peeled and quartered
    - 250 g white-cabbage, in wedges
    - 350 g pumpkin, peeled, in large pieces
    - 1 courgette, quartered
    - 240 g chickpeas, rinsed
    - 260 g couscous
  steps:
    - Cook the onion in most of the oil in a large pot over a medium heat for 5 minutes. Add the tomatoes, ras el hanout, saffron and stock.
    - Put in the carrots, turnips and cabbage, cover and simmer for 18 minutes.
    - Add the pumpkin, courgette and chickpeas and cook for 15 minutes, until everything cuts with a spoon.
    - Rub the remaining oil through the couscous, ladle on enough hot broth just to cover and leave under a plate for 6 minutes.
    - Fork it into a mound, lean the vegetables around it and hand round the remaining broth.

- title: Squash, date and chickpea tagine
  introduction: Dates melt into a cinnamon and ginger sauce, with fluffy quinoa to soak it up.
  meal: main
  cuisine: north_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [butternut-squash, dates, coriander]
  ingredients:
    - 2 tbsp olive-oil
    - 2 red-onion, in wedges
    - 2 tsp ground-ginger
    - 1 tsp cinnamon
    - 2 tsp harissa
    - 700 g butternut-squash, peeled, in 3 cm chunks
    - 480 g chickpeas, rinsed
    - 500 ml free-from-vegetable-stock
    - 5 dates, quartered
    - 200 g quinoa, rinsed
    - 1 tbsp lemon-juice
    - 15 g coriander, washed
  steps:
    - Cook the onions in the oil over a medium heat for 8 minutes, until their layers loosen. Stir in the ginger, cinnamon and harissa.
    - Add the squash, chickpeas and stock, cover and simmer on low for 15 minutes.
    - Meanwhile, boil the quinoa for 14 minutes, until the little tails show, then drain well and keep it covered.
    - Drop the dates into the tagine and cook uncovered for 12 minutes, until the squash is tender and the sauce is syrupy.
    - Add the lemon juice to the tagine and serve on the quinoa with the coriander.

- title: Maghmour, Lebanese aubergine stew
  introduction: Silky roasted aubergine with chickpeas and dried mint, at its best once the heat has gone out of it.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 80
  activeMinutes: 15
  toppings: [aubergine, chickpeas]
  ingredients:
    - 2 aubergine, peeled in stripes, in large chunks
    - 3 tbsp olive-oil
    - 1 onion, sliced
    - 5 garlic, sliced
    - 400 g chopped-tomatoes
    - 240 g chickpeas, rinsed
    - 4 pinch allspice
    - 4 pinch salt
    - 2 tsp dried-mint
  steps:
    - Heat the oven to 220 °C (200 °C fan), toss the aubergines in most of the oil and roast for 25 minutes, until browned.
    - Meanwhile, cook the onion and garlic in the remaining oil over a medium-low heat for 10 minutes, until sweet.
    - Add the tomatoes, chickpeas, allspice, salt and roasted aubergine with a splash of water. Cover and simmer for 20 minutes, stirring as little as you can.
    - Rub the mint in between your palms, then leave for 15 minutes, until just warm.

- title: Gheymeh with split peas and aubergine
  introduction: Lime and cinnamon run through this tomato-rich Persian stew.
  meal: main
  cuisine: persian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 95
  activeMinutes: 25
  toppings: [aubergine, lime]
  ingredients:
    - 4 tbsp rapeseed-oil
    - 2 onion, finely chopped
    - 2 tsp turmeric
    - 1 tsp cinnamon
    - 220 g yellow-split-peas, rinsed
    - 1100 ml water
    - 2 aubergine, in long wedges
    - 4 tbsp tomato-puree
    - 0.9 tsp salt
    - 240 g basmati-rice
    - 2 lime, washed
  steps:
    - Brown the onions in half the oil over a medium heat for 12 minutes. Add the turmeric, cinnamon, split peas and water, boil for 10 minutes, then cover and simmer for 40 minutes, until tender.
    - Meanwhile, heat the oven to 220 °C (200 °C fan), brush the aubergines with the remaining oil and roast for 25 minutes, until bronzed.
    - Stir the tomato purée and salt into the pot, lay the aubergines on top and simmer on low for 15 minutes, until thick.
    - Meanwhile, boil the rice for 8 minutes, until almost tender, drain and let it steam under a cloth and lid for 5 minutes.
    - Squeeze half the limes into the stew and serve with the rice and the rest in wedges.

- title: Baghali ghatogh, dill beans with egg
  introduction: From the Caspian coast comes a stew that uses dill almost as a vegetable.
  meal: main
  cuisine: persian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [egg, dill]
  ingredients:
    - 400 g broad-beans
    - 25 g butter
    - 4 garlic, crushed
    - 0.5 tsp turmeric
    - 50 g dill, washed and finely chopped
    - 300 ml water
    - 5 pinch salt
    - 110 g basmati-rice
    - 2 egg
  steps:
    - Cover the beans with boiling water for 2 minutes, then drain and pinch them out of their skins.
    - Melt the butter over a medium-low heat and stir the garlic, turmeric, dill and beans for 3 minutes. Add the water and salt, cover and simmer for 10 minutes, until soft.
    - Meanwhile, boil the rice for 10 minutes, until tender, and keep it covered after draining.
    - Crack the eggs into the stew, cover and cook for 7 minutes, until the whites and yolks are set. Spoon over the rice.

- title: Turkish leeks with rice and carrots
  introduction: Leeks are braised in olive oil until meltingly sweet, then eaten barely warm with lemon.
  meal: main
  cuisine: turkish
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 65
  activeMinutes: 12
  toppings: [leek, carrot, parsley]
  ingredients:
    - 3 tbsp olive-oil
    - 2 carrot, sliced on the slant
    - 3 leek, in 3 cm lengths
    - 70 g long-grain-rice, rinsed
    - 1 tsp caster-sugar
    - 5 pinch salt
    - 300 ml water
    - 2 tbsp lemon-juice
    - 12 g parsley, washed and chopped
  steps:
    - Turn the carrots and leeks in the oil in a wide pan over a medium heat for 6 minutes, without letting them colour.
    - Sprinkle in the rice, sugar and salt and add the water and half the lemon juice. Bring to the boil, cover and cook on low for 25 minutes, until the leeks are soft and only a little liquid is left.
    - Leave in the open pan for 20 minutes, until lukewarm.
    - Dress with the remaining lemon juice and the parsley.

- title: Misir wat, Ethiopian red lentils
  introduction: A great deal of slowly cooked onion lies behind these deep red, warmly spiced lentils.
  meal: main
  cuisine: east_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 65
  activeMinutes: 20
  ingredients:
    - 3 red-onion, very finely chopped
    - 4 tbsp rapeseed-oil
    - 5 garlic, crushed
    - 2 tbsp paprika
    - 1 tsp chilli-powder
    - 0.5 tsp cardamom
    - 0.5 tsp allspice
    - 2 tbsp tomato-puree
    - 280 g red-lentils, rinsed
    - 900 ml water
    - 0.7 tsp salt
    - 200 g millet
  steps:
    - Cook the onions in a dry, covered pan over a medium-low heat for 8 minutes, stirring often, until collapsed. Add the oil and cook uncovered for 7 minutes more.
    - Stir in the garlic, paprika, chilli powder, cardamom, allspice and tomato purée for 3 minutes, with a splash of water to stop them catching.
    - Add the lentils, water and salt and bring to the boil. Simmer on low for 28 minutes, stirring often and adding water if it catches, until thick enough to stand in a mound.
    - Meanwhile, boil the millet for 18 minutes, until the beads open. Drain and serve with the lentils.

- title: Shiro with tomato salad
  introduction: Toasted gram flour whisks into a smooth Ethiopian stew in minutes, with a sharp salad for contrast.
  meal: main
  cuisine: east_african
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [tomato, green-chilli]
  ingredients:
    - 2 tbsp rapeseed-oil
    - 3 shallot, finely chopped
    - 2 garlic, crushed
    - 110 g gram-flour
    - 2 tsp paprika
    - 0.5 tsp ground-ginger
    - 550 ml water, hot
    - 6 pinch salt
    - 3 tomato, washed and diced
    - 1 green-chilli, washed, deseeded and sliced
    - 1 tbsp lemon-juice
  steps:
    - Soften most of the shallots with the garlic in the oil over a medium heat for 3 minutes.
    - Add the gram flour, paprika and ginger and stir for 2 minutes, until it smells toasted.
    - Whisk in the water gradually, add the salt and simmer on low for 10 minutes, half covered as it spits, until smooth with no raw taste.
    - Meanwhile, toss the tomatoes with the chilli, lemon juice and remaining shallot. Heap on the shiro to serve.

- title: Atakilt wat, cabbage and potato with turmeric
  introduction: The mild one on an Ethiopian platter, sweet with carrots and warm with ginger.
  meal: main
  cuisine: east_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 45
  activeMinutes: 15
  toppings: [carrot, white-cabbage]
  ingredients:
    - 2 tbsp olive-oil
    - 1 onion, sliced
    - 2 carrot, in batons
    - 15 g ginger, grated
    - 1 tsp turmeric
    - 0.5 tsp ground-cumin
    - 2 potato, peeled, in slim wedges
    - 350 g white-cabbage, in squares
    - 6 pinch salt
    - 120 ml water
  steps:
    - Cook the onion and carrots in the oil over a medium heat for 6 minutes, until the onion is limp.
    - Add the ginger, turmeric, cumin and potatoes and stir for 2 minutes, until evenly yellow.
    - Pile the cabbage on top with the salt and water. Cover and cook on low for 25 minutes, turning twice, until the potatoes are soft and the cabbage is silky.
    - Take off the lid for 2 minutes to drive off any liquid before serving.

- title: Red red with baked plantain
  introduction: Ghana's gingery black-eyed beans are partnered by sweet, caramelised plantain.
  meal: main
  cuisine: west_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 50
  activeMinutes: 15
  toppings: [plantain]
  ingredients:
    - 2 plantain, mostly black, peeled and thickly sliced
    - 2 tbsp rapeseed-oil
    - 1 onion, sliced
    - 20 g ginger, grated
    - 1 red-chilli, chopped
    - 2 tsp paprika
    - 300 g chopped-tomatoes
    - 300 g black-eyed-beans, rinsed
    - 3 pinch salt
  steps:
    - Heat the oven to 210 °C (190 °C fan). Coat the plantain in a little of the oil and bake on a lined tray for 25 minutes, turning once, until sticky and brown.
    - Meanwhile, cook the onion in the remaining oil over a medium heat for 7 minutes. Add the ginger, chilli, paprika and tomatoes and reduce for 8 minutes, until the oil runs red.
    - Stir in the beans, salt and a good splash of water and simmer for 8 minutes, until they begin to break.
    - Serve with the plantain fanned alongside.

- title: Maafe with sweet potato and greens
  introduction: Peanut butter and tomato simmer into the rich, savoury sauce loved across West Africa.
  meal: main
  cuisine: west_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [sweet-potato, spring-greens]
  ingredients:
    - 1 tbsp rapeseed-oil
    - 1 onion, chopped
    - 3 tbsp tomato-puree
    - 3 garlic, crushed
    - 3 sweet-potato, peeled, in chunks
    - 1 red-chilli (infused), whole and pricked
    - 900 ml free-from-vegetable-stock
    - 4 pinch salt
    - 140 g peanut-butter
    - 200 g spring-greens, shredded
    - 200 g long-grain-rice
    - 1 tbsp lime-juice
  steps:
    - Soften the onion in the oil over a medium heat for 6 minutes, then cook the tomato purée and garlic with it for 3 minutes, until rust-coloured.
    - Add the sweet potatoes, chilli, stock and salt and simmer for 12 minutes.
    - Thin the peanut butter with a ladleful of the broth and stir it in with the spring greens. Simmer on low for 15 minutes, stirring along the bottom, until small beads of oil rise.
    - Meanwhile, boil the rice for 12 minutes, until cooked, and drain it.
    - Take out the chilli, add the lime juice and serve the stew on the rice.

- title: Maharagwe, coconut kidney beans
  introduction: Cardamom and coconut give these quick beans the flavour of the Swahili coast.
  meal: main
  cuisine: east_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [kidney-beans]
  ingredients:
    - 2 tsp rapeseed-oil
    - 1 onion, finely chopped
    - 2 tomato, grated
    - 4 pinch cardamom
    - 0.5 tsp turmeric
    - 300 g kidney-beans, rinsed
    - 160 ml coconut-milk
    - 3 pinch salt
    - 250 g cooked-white-rice
  steps:
    - Cook the onion in the oil over a medium-high heat for 4 minutes, then add the tomatoes, cardamom and turmeric for 2 minutes.
    - Add the beans, coconut milk and salt. Simmer over a medium heat for 9 minutes, until the sauce coats a spoon.
    - Meanwhile, heat the rice in the microwave for 2 minutes, until piping hot, and divide between bowls for the beans to go over.

- title: Chakalaka with soft maize pap
  introduction: A lively South African relish of beans, carrot and peppers on a plain, soothing maize porridge.
  meal: main
  cuisine: international
  method: simmer
  texture: soft
  temperature: hot
  form: bowl
  servings: 2
  minutes: 35
  activeMinutes: 22
  toppings: [haricot-beans, green-pepper]
  ingredients:
    - 4 tsp rapeseed-oil
    - 1 onion, diced
    - 1 green-pepper, diced
    - 2 carrot, coarsely grated
    - 1 tbsp curry-powder
    - 0.5 tsp dried-thyme
    - 200 g chopped-tomatoes
    - 240 g haricot-beans, rinsed
    - 550 ml water
    - 4 pinch salt
    - 120 g polenta
  steps:
    - Cook the onion and green pepper in the oil over a medium heat for 6 minutes. Add the carrots, curry powder and thyme and stir for 3 minutes.
    - Add the tomatoes and beans, cover and simmer on low for 15 minutes, until thick and soft.
    - Meanwhile, boil the water with the salt and rain in the polenta, whisking. Cook on low for 10 minutes, beating often, until it holds a soft peak.
    - Mound the pap in bowls, make a hollow and fill it with the chakalaka.

- title: Ital stew
  introduction: Thyme, allspice and coconut season this Jamaican pot of pumpkin and plantain.
  meal: main
  cuisine: caribbean
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [okra, pumpkin, spring-onion]
  ingredients:
    - 400 ml coconut-milk
    - 600 ml free-from-vegetable-stock
    - 6 spring-onion, washed and sliced
    - 3 garlic, crushed
    - 1 tbsp thyme, leaves only
    - 1 tsp allspice
    - 1 red-chilli (infused), whole
    - 500 g pumpkin, peeled, in chunks
    - 2 plantain, just yellow, peeled and thickly sliced
    - 480 g kidney-beans, rinsed
    - 160 g okra, trimmed
  steps:
    - Simmer the coconut milk and stock with most of the spring onions, the garlic, thyme, allspice and chilli over a medium heat for 5 minutes.
    - Add the pumpkin and plantain, half cover and cook over a medium-low heat for 20 minutes, until the pumpkin starts to dissolve.
    - Add the beans and okra and simmer for 10 minutes, until the okra is tender and has thickened the broth.
    - Remove the chilli without bursting it and scatter with the remaining spring onion.

- title: Root vegetable stew with herb dumplings
  introduction: Fluffy parsley dumplings steam on top of swede, parsnip and barley.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 70
  activeMinutes: 25
  toppings: [carrot, parsley]
  ingredients:
    - 1 tbsp rapeseed-oil
    - 1 onion, chopped
    - 3 carrot, in chunks
    - 2 parsnip, in chunks
    - 350 g swede, peeled and diced
    - 80 g pearl-barley
    - 1200 ml vegetable-stock
    - 1 tsp yeast-extract
    - 60 g dairy-free-spread, cold
    - 160 g self-raising-flour
    - 20 g parsley, washed and chopped
    - 80 ml water
  steps:
    - Colour the onion, carrots, parsnips and swede in the oil in a casserole over a medium-high heat for 8 minutes.
    - Add the barley, stock and yeast extract, cover and simmer on low for 28 minutes.
    - Meanwhile, rub the dairy-free spread into the flour, add most of the parsley and bind with the water. Shape lightly into balls 3 cm across.
    - Sit the dumplings on the stew, well apart. Cover and simmer for 18 minutes without lifting the lid, until doubled and dry in the middle, then add the remaining parsley.

- title: Green pozole with pinto beans
  introduction: Pumpkin seeds and coriander blend into a vivid broth, with radishes on top for crunch.
  meal: main
  cuisine: mexican
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 35
  activeMinutes: 18
  toppings: [radishes, coriander, lime]
  ingredients:
    - 40 g pumpkin-seeds
    - 1 green-pepper, chopped
    - 1 green-chilli, deseeded
    - 4 spring-onion
    - 30 g coriander, washed
    - 1 tsp dried-oregano
    - 550 ml free-from-vegetable-stock
    - 2 tsp rapeseed-oil
    - 300 g pinto-beans, rinsed
    - 180 g sweetcorn
    - 4 radishes, washed and sliced
    - 1 lime, washed, halved
  steps:
    - Toast the pumpkin seeds in a dry saucepan over a medium heat for 3 minutes, until they swell and pop.
    - Blend them with the green pepper, chilli, spring onions, most of the coriander, the oregano and a ladleful of the stock until smooth.
    - Heat the oil in the pan, pour in the purée and stir for 6 minutes, until darker and thick.
    - Add the remaining stock, beans and sweetcorn and simmer gently for 12 minutes. Serve with the radishes, remaining coriander and a good squeeze of lime.

- title: Soft tofu stew, Korean style
  introduction: Spoonfuls of silken tofu wobble in a bubbling red broth.
  meal: main
  cuisine: korean
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [silken-tofu, spring-onion]
  ingredients:
    - 1 tbsp sesame-oil
    - 100 g shiitake-mushrooms, sliced
    - 150 g chinese-leaf, chopped
    - 2 garlic, crushed
    - 4 tsp gochujang
    - 400 ml vegetable-stock
    - 350 g silken-tofu
    - 1 tsp rice-vinegar
    - 250 g cooked-white-rice
    - 2 spring-onion, washed and sliced
  steps:
    - Cook the mushrooms and Chinese leaf in the sesame oil over a medium heat for 4 minutes, until limp. Stir in the garlic and gochujang.
    - Add the stock and boil for 4 minutes, then drop in the tofu in large spoonfuls. Simmer for 4 minutes without stirring, until hot in the centre, and add the vinegar.
    - Meanwhile, give the rice 2 minutes in the microwave, until piping hot.
    - Top the stew with the spring onions and eat with the rice on the side.
