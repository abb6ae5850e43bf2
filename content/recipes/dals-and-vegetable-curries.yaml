- title: Tarka dal
  introduction: Plain golden lentils come alive when sizzling cumin and garlic are poured over at the end.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 15
  toppings: [coriander, cumin-seeds]
  ingredients:
    - 160 g red-lentils, rinsed
    - 650 ml water
    - 0.5 tsp turmeric
    - 120 g brown-rice
    - 4 tsp rapeseed-oil
    - 1 tsp cumin-seeds
    - 3 garlic, sliced
    - 1 green-chilli, slit
    - 2 tomato, chopped
    - 6 pinch salt
    - 8 g coriander, washed and chopped
  steps:
    - Bring the lentils and water to the boil and skim off the froth. Add the turmeric, half cover and simmer over a low heat for 25 minutes, until collapsed.
    - Meanwhile, boil the rice for 25 minutes, until tender with a little chew, and drain it.
    - Heat the oil in a small pan over a medium heat and sizzle the cumin seeds, garlic and chilli for 1 minute, until the garlic is pale gold. Add the tomatoes and cook for 4 minutes, until pulpy.
    - Whisk the salt into the dal, pour the hot tarka over it and scatter with the coriander. Eat with the rice.

- title: Dal makhani
  introduction: Dark lentils and kidney beans are simmered slowly until they turn rich and velvety.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 75
  activeMinutes: 20
  toppings: [single-cream]
  ingredients:
    - 220 g puy-lentils, rinsed
    - 900 ml water
    - 40 g butter
    - 1 onion, finely chopped
    - 20 g ginger, grated
    - 3 garlic, crushed
    - 2 tsp garam-masala
    - 250 ml passata
    - 240 g kidney-beans, rinsed
    - 0.7 tsp salt
    - 240 g basmati-rice, rinsed
    - 80 ml single-cream
  steps:
    - Simmer the lentils in the water, half covered, over a medium-low heat for 35 minutes, until they squash between finger and thumb.
    - Meanwhile, melt the butter over a medium heat and cook the onion for 10 minutes, until golden. Stir in the ginger, garlic, garam masala and passata and reduce for 5 minutes.
    - Scrape this into the lentils with the beans and salt. Simmer on the lowest heat for 30 minutes, mashing against the pan now and then and adding water if it catches.
    - Near the end of that time, boil the rice for 10 minutes, until the grains are long and tender, then drain.
    - Stir most of the cream through the dal, swirl the rest on top and serve beside the rice.

- title: Chana dal with courgette
  introduction: Nutty split chickpeas keep their shape while the courgette melts into the sauce.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 85
  activeMinutes: 15
  toppings: [courgette, nigella-seeds]
  ingredients:
    - 300 g chana-dal, rinsed
    - 1200 ml water
    - 1 tsp turmeric
    - 2 tbsp rapeseed-oil
    - 1 tsp nigella-seeds
    - 1 onion, sliced
    - 20 g ginger, shredded
    - 2 tsp ground-coriander
    - 2 courgette, in 2 cm cubes
    - 0.7 tsp salt
    - 200 g basmati-rice, rinsed
    - 1 tbsp lemon-juice
  steps:
    - Boil the chana dal hard in the water for 10 minutes, skimming well. Add the turmeric, cover and simmer over a low heat for 50 minutes, until no chalky centre remains.
    - Meanwhile, warm the oil over a medium heat and cook the nigella seeds and onion for 8 minutes, until browning. Stir in the ginger and ground coriander for 1 minute.
    - Tip the spiced onion, courgettes and salt into the dal and simmer for 15 minutes, until the cubes look glassy.
    - Meanwhile, cook the rice in plenty of boiling water for 10 minutes and drain when tender.
    - Sharpen the dal with the lemon juice and ladle it over the rice.

- title: Sri Lankan coconut dal
  introduction: Known as parippu, this creamy dal is scented with cinnamon and finished with browned shallots.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 35
  activeMinutes: 12
  toppings: [shallot, mustard-seeds]
  ingredients:
    - 150 g red-lentils, rinsed
    - 400 ml water
    - 1 cinnamon-stick (infused)
    - 0.5 tsp turmeric
    - 200 ml light-coconut-milk
    - 100 g spinach
    - 6 pinch salt
    - 2 tsp coconut-oil
    - 1 tsp mustard-seeds
    - 3 shallot, sliced
    - 4 pinch chilli-flakes
    - 250 g cooked-brown-rice
  steps:
    - Simmer the lentils with the water, cinnamon stick and turmeric over a medium-low heat for 18 minutes, until soft and nearly dry.
    - Pour in the coconut milk, add the spinach and salt and let it bubble gently for 5 minutes.
    - Meanwhile, melt the coconut oil over a medium heat and let the mustard seeds pop. Add the shallots and chilli flakes and cook for 5 minutes, until brown at the edges.
    - Microwave the rice for 2 minutes, until piping hot. Take out the cinnamon stick and serve the dal with the shallots spooned on top.

- title: Sambar with aubergine and okra
  introduction: Tamarind gives this brothy South Indian dal its mouth-watering sourness.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 80
  activeMinutes: 20
  toppings: [okra, coriander]
  ingredients:
    - 250 g yellow-split-peas, rinsed
    - 1400 ml water
    - 2 tbsp rapeseed-oil
    - 2 tsp mustard-seeds
    - 6 shallot, halved
    - 200 g okra, in short lengths
    - 1 aubergine, cubed
    - 4 tsp curry-powder
    - 2 tbsp tamarind-paste
    - 0.7 tsp salt
    - 240 g long-grain-rice
    - 25 g coriander, washed and chopped
  steps:
    - Boil the split peas in most of the water for 10 minutes, then cover and simmer over a low heat for 50 minutes, until they whisk to a purée.
    - Meanwhile, heat the oil in a wide pan over a medium heat. When the mustard seeds crackle in it, add the shallots, okra and aubergine and cook for 8 minutes. Add the curry powder, tamarind, salt and remaining water, cover and simmer for 10 minutes, until tender.
    - Pour the dal over the vegetables and simmer for 12 minutes, keeping it thin enough to pour.
    - Meanwhile, boil the rice for 12 minutes, until soft. Drain, flood with the sambar and top with the coriander.

- title: Soft khichdi with carrot
  introduction: Rice and moong dal cooked to a mild porridge, the dish that Indian homes make for anyone under the weather.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 50
  activeMinutes: 8
  ingredients:
    - 1 tbsp rapeseed-oil
    - 1 carrot, peeled and finely grated
    - 6 g ginger, finely grated
    - 4 pinch turmeric
    - 130 g basmati-rice, rinsed
    - 40 g moong-dal, rinsed
    - 800 ml water
    - 4 pinch salt
  steps:
    - Warm the oil in a deep pan over a low heat and stir the carrot, ginger and turmeric for 2 minutes, without browning.
    - Add the rice, moong dal, water and salt. Bring to the boil, cover and cook on the lowest heat for 30 minutes, until the dal has dissolved.
    - Beat with a wooden spoon, adding hot water if it does not slide easily off.
    - Spread in shallow bowls and leave for 10 minutes, until just warm.

- title: Mango dal
  introduction: Choose a hard, underripe mango, which cooks down tart and fruity among the lentils.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 45
  activeMinutes: 12
  toppings: [mango, red-chilli]
  ingredients:
    - 140 g moong-dal, rinsed
    - 650 ml water
    - 0.5 tsp turmeric
    - 110 g brown-rice
    - 1 mango, underripe, peeled and cubed
    - 6 pinch salt
    - 1 tbsp coconut-oil
    - 1 tsp mustard-seeds
    - 15 g ginger, shredded
    - 1 red-chilli, washed and sliced
    - 1 tbsp lime-juice
  steps:
    - Put the moong dal, water and turmeric over a medium-low heat and simmer, half covered, for 22 minutes, until the dal starts to break up.
    - Meanwhile, set the rice boiling in another pan for 25 minutes, and drain it once tender.
    - Add the mango and salt to the dal and cook for 12 minutes, until the fruit gives under a spoon.
    - Heat the coconut oil over a medium-high heat and crackle the mustard seeds, ginger and chilli for 1 minute. Stir into the dal with the lime juice and serve on the rice.

- title: Chana masala
  introduction: Well-browned onion is the secret of these tangy, deeply spiced chickpeas.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 18
  toppings: [coriander, ginger]
  ingredients:
    - 1 tbsp rapeseed-oil
    - 1 onion, finely chopped
    - 20 g ginger, in fine matchsticks
    - 2 garlic, crushed
    - 2 tsp ground-cumin
    - 2 tsp garam-masala
    - 200 g chopped-tomatoes
    - 360 g chickpeas, rinsed
    - 200 ml water
    - 4 pinch salt
    - 110 g basmati-rice
    - 1 tbsp lemon-juice
    - 12 g coriander, washed and chopped
  steps:
    - Cook the onion in the oil over a medium heat for 12 minutes, stirring often, until a deep reddish brown.
    - Add most of the ginger with the garlic, cumin and garam masala and stir for 1 minute.
    - Tip in the tomatoes, chickpeas, water and salt. Simmer for 18 minutes, crushing a few chickpeas, until the gravy clings.
    - Meanwhile, boil the rice for 10 minutes, until tender, then drain and cover.
    - Stir the lemon juice into the masala and serve with the rice, topped with the coriander and remaining ginger.

- title: Aloo gobi
  introduction: A dry curry in which potato and cauliflower steam in their own spiced juices.
  meal: main
  cuisine: south_asian
  method: pan_cook
  texture: soft
  temperature: hot
  form: bowl
  servings: 2
  minutes: 40
  activeMinutes: 15
  toppings: [cauliflower, peas, coriander]
  ingredients:
    - 2 tbsp rapeseed-oil
    - 1 tsp cumin-seeds
    - 2 potato, peeled, in 2 cm cubes
    - 400 g cauliflower, in small florets
    - 15 g ginger, grated
    - 1 tsp turmeric
    - 4 pinch chilli-powder
    - 6 pinch salt
    - 1 tomato, chopped
    - 140 g peas
    - 8 g coriander, washed and chopped
  steps:
    - Heat the oil in a wide lidded pan over a medium heat. Add the cumin seeds and potatoes and turn for 6 minutes, until the corners colour.
    - Add the cauliflower and cook for 4 minutes, until speckled, then toss with the ginger, turmeric, chilli powder and salt.
    - Scatter on the tomato and a splash of water. Cover tightly and cook over a low heat for 15 minutes, until a knife slips into the potato.
    - Fold in the peas and cook uncovered for 4 minutes, until they are hot and the pan is dry. Finish with the coriander.

- title: Baingan bharta with peas
  introduction: Aubergines are blackened under the grill, then mashed into a smoky Punjabi curry.
  meal: main
  cuisine: south_asian
  method: grill
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 55
  activeMinutes: 20
  toppings: [peas, coriander]
  ingredients:
    - 2 aubergine
    - 4 tsp rapeseed-oil
    - 1 red-onion, chopped
    - 3 garlic, chopped
    - 1 green-chilli, chopped
    - 2 tomato, chopped
    - 1 tsp garam-masala
    - 160 g peas
    - 6 pinch salt
    - 120 g basmati-rice
    - 15 g coriander, washed and chopped
  steps:
    - Prick the aubergines and grill on high for 25 minutes, turning now and then, until charred and collapsed. Cool for 10 minutes, then peel and chop the flesh.
    - Meanwhile, soften the onion in the oil over a medium heat for 7 minutes. Add the garlic, chilli and tomatoes and cook for 8 minutes, until jammy.
    - Mash in the aubergine with the garam masala, then add the peas and salt. Cook for 10 minutes, stirring, until it leaves the sides of the pan.
    - Meanwhile, give the rice 10 minutes in boiling water, until tender. Drain and serve with the bharta and plenty of coriander.

- title: Palak paneer
  introduction: Soft cubes of paneer sit in a spinach sauce that stays bright because it is cooked so briefly.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 30
  activeMinutes: 20
  toppings: [paneer]
  ingredients:
    - 350 g spinach, washed
    - 1 green-chilli, deseeded
    - 15 g ginger, sliced
    - 2 tsp ghee
    - 1 onion, finely chopped
    - 2 garlic, crushed
    - 1 tsp ground-cumin
    - 1 tsp garam-masala
    - 110 g basmati-rice
    - 170 g paneer, cubed
    - 4 pinch salt
  steps:
    - Plunge the spinach into boiling water for 2 minutes, then cool it under the tap. Blend, still dripping, with the chilli and ginger until smooth.
    - Melt the ghee over a medium heat and cook the onion for 8 minutes, until light gold. Add the garlic, cumin and garam masala for 1 minute more.
    - Meanwhile, boil the rice for 10 minutes, until no hard core is left, and drain.
    - Pour the green purée over the onion, add the paneer and salt and simmer gently for 5 minutes, until the cubes are soft and hot. Serve with the rice.

- title: Paneer jalfrezi
  introduction: More stir-fry than curry, with peppers that keep their bite and a sharp finish.
  meal: main
  cuisine: south_asian
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [paneer, green-pepper, red-pepper]
  ingredients:
    - 2 tsp rapeseed-oil
    - 170 g paneer, in fingers
    - 1 tsp cumin-seeds
    - 1 red-onion, in thin wedges
    - 1 green-pepper, in strips
    - 1 red-pepper, in strips
    - 15 g ginger, shredded
    - 0.5 tsp chilli-powder
    - 2 tomato, in wedges
    - 4 pinch salt
    - 2 tsp cider-vinegar
    - 250 g cooked-white-rice
  steps:
    - Heat the oil in a wok over a medium-high heat and turn the paneer for 3 minutes, until golden. Lift it out.
    - Raise the heat and stir-fry the cumin seeds, onion, green pepper and red pepper for 4 minutes, until blistered.
    - Meanwhile, microwave the rice for 2 minutes, until piping hot, and share it between plates.
    - Add the ginger, chilli powder, tomatoes and salt to the wok and toss for 3 minutes, until the tomatoes slump. Return the paneer, sprinkle with the vinegar and spoon over the rice.

- title: Tofu makhani
  introduction: Blended cashews make the mellow, silky tomato sauce of a restaurant masala without any dairy.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 35
  activeMinutes: 18
  toppings: [firm-tofu]
  ingredients:
    - 300 g chopped-tomatoes
    - 35 g cashews
    - 2 shallot, sliced
    - 15 g ginger, sliced
    - 2 garlic
    - 200 ml water
    - 20 g dairy-free-spread
    - 280 g firm-tofu, dried and torn into chunks
    - 2 tsp garam-masala
    - 4 pinch cardamom
    - 5 pinch salt
    - 110 g basmati-rice
  steps:
    - Simmer the tomatoes, cashews, shallots, ginger, garlic and water under a lid over a medium-low heat for 15 minutes, until the cashews are soft. Blend until completely smooth. Use a stick blender, as hot liquid can burst from a closed jug.
    - Meanwhile, melt half the dairy-free spread in a non-stick pan over a medium heat and brown the tofu lightly for 8 minutes.
    - Add the remaining dairy-free spread, garam masala and cardamom to the tofu, then the sauce and salt. Simmer for 10 minutes, until glossy and a shade darker.
    - Meanwhile, boil the rice for 10 minutes, until tender, and drain it to serve under the curry.

- title: Baked malai kofta
  introduction: Tender paneer and potato dumplings, baked until golden and set in a mild, creamy gravy.
  meal: main
  cuisine: south_asian
  method: bake
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 65
  activeMinutes: 30
  toppings: [single-cream]
  ingredients:
    - 2 potato, peeled and cubed
    - 280 g paneer, grated
    - 3 tbsp cornflour
    - 30 g sultanas, chopped
    - 0.5 tsp salt
    - 4 tsp rapeseed-oil
    - 1 onion, grated
    - 2 tsp garam-masala
    - 350 ml passata
    - 40 g ground-almonds
    - 250 ml water
    - 100 ml single-cream
    - 4 white-pitta
  steps:
    - Boil the potatoes for 14 minutes, until soft, while the oven heats to 210 °C (190 °C fan). Drain, let the steam die away and mash.
    - Knead in the paneer, cornflour, sultanas and half the salt. Roll into balls 4 cm across, brush with half the oil and bake on a lined tray for 25 minutes, until golden.
    - Meanwhile, cook the onion in the remaining oil over a medium heat for 8 minutes. Add the garam masala, passata, ground almonds, water and remaining salt and simmer for 12 minutes, until thick, then stir in most of the cream.
    - Warm the pittas in the oven for 2 minutes. Sit the kofta in the gravy only as you serve, so that they hold together, and trickle on the remaining cream.

- title: Gujarati kadhi with rice
  introduction: A light, sweet-sour yoghurt curry with ginger, thin enough to sip from the spoon.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 25
  activeMinutes: 18
  toppings: [cumin-seeds, coriander]
  ingredients:
    - 320 g low-fat-yoghurt
    - 25 g gram-flour
    - 350 ml water
    - 12 g ginger, finely grated
    - 2 tsp brown-sugar
    - 4 pinch salt
    - 110 g basmati-rice, rinsed
    - 2 tsp ghee
    - 0.5 tsp cumin-seeds
    - 1 cinnamon-stick (infused)
    - 5 g coriander, washed and chopped
  steps:
    - Whisk the yoghurt and gram flour in a cold pan until free of lumps, then whisk in the water, ginger, sugar and salt.
    - Stir over a medium heat for 8 minutes, until it just bubbles, then simmer on low for 9 minutes, until it no longer tastes floury.
    - Meanwhile, boil the rice for 11 minutes, until quite soft, and drain.
    - Melt the ghee in a tiny pan over a medium heat and sizzle the cumin seeds and cinnamon stick for 30 seconds. Tip into the kadhi, then ladle over the rice, leaving the stick behind, and add the coriander.

- title: Avial with coconut and yoghurt
  introduction: Batons of vegetables in a thick, cool-tasting coconut dressing, as served at Keralan feasts.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 35
  activeMinutes: 18
  toppings: [carrot, green-beans]
  ingredients:
    - 2 carrot, in batons
    - 1 plantain, green, peeled and in batons
    - 160 g green-beans, halved
    - 4 pinch turmeric
    - 5 pinch salt
    - 250 ml water
    - 45 g desiccated-coconut
    - 1 green-chilli
    - 1 tsp cumin-seeds
    - 90 g long-grain-rice
    - 150 g natural-yoghurt
  steps:
    - Lay the carrots, plantain and beans in a pan with the turmeric, salt and most of the water. Cover and cook over a medium heat for 14 minutes, until tender but unbroken.
    - Meanwhile, boil the rice for 12 minutes, until tender, then drain and cover it. Grind the coconut, chilli and cumin seeds to a coarse paste with the remaining water.
    - Spoon the paste over the vegetables, cover again and cook on low for 5 minutes.
    - Off the heat, fold in the yoghurt with care and serve with the rice.

- title: Egg curry with tomato and fennel seed
  introduction: Boiled eggs are rolled in a thick, sweet onion masala with a hint of aniseed.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [egg, coriander]
  ingredients:
    - 1 tbsp coconut-oil
    - 1 tsp fennel-seeds, crushed
    - 2 red-onion, thinly sliced
    - 4 egg
    - 12 g ginger, grated
    - 2 tsp curry-powder
    - 3 tomato, chopped
    - 4 pinch salt
    - 120 g basmati-rice
    - 12 g coriander, washed and chopped
  steps:
    - Melt the oil over a medium heat and cook the fennel seeds and onions for 14 minutes, until limp and brown.
    - Meanwhile, boil the eggs for 10 minutes, until hard-boiled. Cool in cold water, peel and score each lightly.
    - Stir the ginger, curry powder, tomatoes and salt into the onions with a good splash of water. Cover and simmer for 10 minutes, until the tomatoes have melted.
    - Meanwhile, cook the rice at a rolling boil for 10 minutes, until tender, and drain.
    - Turn the eggs in the masala for 3 minutes to heat them, then halve and serve on the rice with the coriander.

- title: Sri Lankan beetroot curry
  introduction: Matchsticks of beetroot turn their coconut sauce a startling pink.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 45
  activeMinutes: 15
  toppings: [beetroot, green-chilli]
  ingredients:
    - 2 tsp coconut-oil
    - 1 red-onion, sliced
    - 1 green-chilli, washed and sliced
    - 2 garlic, sliced
    - 2 tsp ground-coriander
    - 4 pinch cinnamon
    - 400 g beetroot, peeled, in thick matchsticks
    - 250 ml light-coconut-milk
    - 4 pinch salt
    - 130 g basmati-rice
    - 2 tsp cider-vinegar
  steps:
    - Soften the onion, chilli and garlic in the coconut oil over a medium heat for 5 minutes.
    - Add the ground coriander, cinnamon and beetroot and stir for 3 minutes, until every piece shines.
    - Pour in the coconut milk, add the salt, cover and simmer over a low heat for 22 minutes, until the beetroot bends easily.
    - Meanwhile, boil the rice for 10 minutes, until tender, then drain it and leave it under a lid.
    - Stir the vinegar into the curry to balance its sweetness, and spoon it alongside the rice.

- title: Cashew and pea curry
  introduction: Soaked cashews become plump and tender in this mild Sri Lankan celebration dish.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 70
  activeMinutes: 10
  toppings: [cashews, peas]
  ingredients:
    - 90 g cashews
    - 1 tsp rapeseed-oil
    - 1 onion, finely chopped
    - 1 lemongrass (infused), bruised
    - 1 tsp curry-powder
    - 4 pinch cardamom
    - 200 ml light-coconut-milk
    - 150 ml water
    - 5 pinch salt
    - 100 g brown-rice
    - 220 g peas
  steps:
    - Cover the cashews with boiling water and soak for 30 minutes, then drain.
    - Sweat the onion and lemongrass in the oil over a medium-low heat for 6 minutes. Add the curry powder, cardamom, cashews, coconut milk, water and salt, cover and simmer for 20 minutes, until the cashews have lost their crunch.
    - Meanwhile, simmer the rice in a large pan of water for 25 minutes, until tender, and drain.
    - Add the peas to the curry and bubble for 4 minutes, until hot and bright. Discard the lemongrass and serve with the rice.

- title: Pav bhaji
  introduction: Mumbai's spiced vegetable mash, scooped up with toasted rolls and sharp raw onion.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: mash
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [red-onion, coriander, lime]
  ingredients:
    - 1 potato, peeled and diced
    - 150 g cauliflower, chopped
    - 120 g peas
    - 25 g dairy-free-spread
    - 1 red-onion, finely chopped
    - 1 green-pepper, finely chopped
    - 1 tbsp garam-masala
    - 1 tsp paprika
    - 200 ml passata
    - 2 wholemeal-roll, split
    - 12 g coriander, washed and chopped
    - 1 lime, washed, in wedges
  steps:
    - Boil the potato and cauliflower for 15 minutes, adding the peas for the last 4 minutes, until all are very soft. Drain, saving some of the water.
    - Meanwhile, melt most of the dairy-free spread over a medium heat and cook most of the onion with the green pepper for 8 minutes, until soft. Stir in the garam masala, paprika and passata.
    - Add the boiled vegetables and mash them in the pan. Simmer for 10 minutes, loosening with the saved water, until thick and spoonable.
    - Toast the rolls in the remaining dairy-free spread in a hot pan for 2 minutes. Serve with the bhaji, topped with the remaining onion, the coriander and lime.

- title: Masala dosa-style pancakes with potato
  introduction: A lacy, crisp pancake that needs no fermenting, folded around turmeric potatoes.
  meal: main
  cuisine: south_asian
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 50
  activeMinutes: 35
  toppings: [coconut-yoghurt]
  ingredients:
    - 90 g rice-flour
    - 50 g gram-flour
    - 320 ml water
    - 6 pinch salt
    - 2 potato, peeled and diced
    - 5 tsp rapeseed-oil
    - 1 tsp mustard-seeds
    - 1 onion, sliced
    - 1 green-chilli, chopped
    - 0.5 tsp turmeric
    - 80 g coconut-yoghurt
  steps:
    - Whisk the rice flour, gram flour, water and half the salt to a very thin batter. Let it rest while you boil the potatoes for 12 minutes, until soft.
    - Pop the mustard seeds in half the oil over a medium heat, add the onion and chilli and cook for 6 minutes. Crush in the drained potatoes with the turmeric, remaining salt and a splash of water, and cover.
    - Wipe a large non-stick pan with some of the remaining oil and set over a medium-high heat. Stir the batter, swirl in a ladleful and cook for 4 minutes, until brown and lifting at the rim. Allow 12 minutes for the rest.
    - Fold each pancake over some potato and eat straight away with the yoghurt.

- title: Jackfruit biryani
  introduction: Spiced jackfruit steams beneath saffron-streaked rice and a layer of mint.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 65
  activeMinutes: 30
  toppings: [onion, mint]
  ingredients:
    - 3 tbsp rapeseed-oil
    - 2 onion, thinly sliced
    - 480 g jackfruit, squeezed
    - 25 g ginger, grated
    - 4 garlic, crushed
    - 4 tsp garam-masala
    - 200 g coconut-yoghurt
    - 0.6 tsp salt
    - 300 g basmati-rice, well rinsed
    - 3 pinch saffron
    - 80 ml water, hot
    - 28 g mint, washed, leaves picked
  steps:
    - Brown the onions in the oil in a heavy casserole over a medium heat for 15 minutes, and set half aside.
    - Add the jackfruit, ginger, garlic and garam masala to the pot and cook for 7 minutes, until the edges catch. Take off the heat and stir in the yoghurt and salt.
    - Meanwhile, boil the rice for 6 minutes, so that it is still firm in the middle, and drain. Steep the saffron in the hot water.
    - Cover the jackfruit with most of the mint, then the rice, and trickle the saffron water over. Seal with foil and a lid and cook on the lowest heat for 20 minutes, until the top grains are tender.
    - Rest for 5 minutes, then lift out in layers and scatter with the reserved onions and mint.

- title: Thai red curry with pumpkin and tofu
  introduction: Sweet pumpkin softens at the edges and thickens a fragrant, chilli-red sauce.
  meal: main
  cuisine: thai
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [firm-tofu, pumpkin, basil]
  ingredients:
    - 200 ml coconut-milk
    - 5 tsp vegan-thai-red-curry-paste
    - 350 g pumpkin, peeled, in 3 cm chunks
    - 200 ml water
    - 120 g jasmine-rice
    - 280 g firm-tofu, cubed
    - 1 tsp tamari
    - 1 tbsp lime-juice
    - 14 g basil, washed
  steps:
    - Boil the thick top of the coconut milk in a saucepan over a medium heat for 3 minutes, until it looks oily, then stir in the curry paste for 1 minute.
    - Add the pumpkin, water and remaining coconut milk and simmer for 12 minutes, until nearly tender.
    - Meanwhile, boil the rice for 11 minutes, until soft and slightly clinging, then drain.
    - Slip the tofu into the curry for 5 minutes. Season with the tamari and lime juice, drop in the basil and serve with the rice.

- title: Massaman curry with potatoes and peanuts
  introduction: Cinnamon and star anise make this the mellowest and most warming of Thai curries.
  meal: main
  cuisine: thai
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 45
  activeMinutes: 15
  toppings: [new-potatoes, peanuts]
  ingredients:
    - 80 g peanuts
    - 400 ml coconut-milk
    - 3 tbsp vegan-thai-red-curry-paste
    - 1 cinnamon-stick (infused)
    - 2 star-anise (infused)
    - 0.5 tsp cardamom
    - 600 g new-potatoes, halved
    - 6 shallot, halved
    - 300 ml water
    - 220 g jasmine-rice
    - 1 tbsp tamarind-paste
    - 1 tbsp tamari
    - 1 tbsp brown-sugar
  steps:
    - Toast the peanuts in a dry casserole over a medium heat for 3 minutes, until patched with brown, and tip out half.
    - Add a ladleful of the coconut milk with the curry paste, cinnamon stick, star anise and cardamom and stir for 3 minutes, until darkened.
    - Put in the potatoes, shallots, water and remaining coconut milk. Bring to the boil, then simmer, half covered, over a low heat for 28 minutes, until the potatoes are tender right through.
    - Near the end of that time, boil the rice for 11 minutes, until tender, and drain it well.
    - Stir the tamarind, tamari and sugar into the curry and pick out the whole spices. Serve over the rice with the reserved peanuts.

- title: Sayur lodeh with tempeh
  introduction: This soupy Javanese stew poaches vegetables in lemongrass and coconut.
  meal: main
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [tempeh, green-beans]
  ingredients:
    - 3 shallot
    - 2 garlic
    - 1 red-chilli, deseeded
    - 0.5 tsp turmeric
    - 2 tsp rapeseed-oil
    - 1 lemongrass (infused), bruised
    - 250 ml light-coconut-milk
    - 300 ml free-from-vegetable-stock
    - 4 pinch salt
    - 160 g tempeh, cubed
    - 120 g green-beans, halved
    - 150 g sweetheart-cabbage, in squares
    - 110 g jasmine-rice
  steps:
    - Blend the shallots, garlic, chilli and turmeric to a paste. Cook it in the oil with the lemongrass over a medium heat for 5 minutes, until the raw smell has gone.
    - Add the coconut milk, stock, salt and tempeh and simmer gently for 8 minutes.
    - Meanwhile, put the rice on to boil for 11 minutes, until soft, then drain and cover it.
    - Add the beans and cabbage to the stew and cook for 8 minutes more, until they are tender and the tempeh is piping hot.
    - Press the rice into bowls and ladle the stew around it, leaving out the lemongrass.

- title: Vietnamese sweet potato and lemongrass curry
  introduction: Light, golden and brothy, it is ladled over noodles and heaped with herbs.
  meal: main
  cuisine: vietnamese
  method: simmer
  texture: soft
  temperature: hot
  form: noodles
  servings: 2
  minutes: 40
  activeMinutes: 15
  toppings: [sweet-potato, basil, lime]
  ingredients:
    - 2 tsp rapeseed-oil
    - 2 sweet-potato, peeled, in chunks
    - 1 carrot, thickly sliced
    - 2 shallot, chopped
    - 2 lemongrass (infused), bruised
    - 1 tbsp curry-powder
    - 400 ml free-from-vegetable-stock
    - 200 ml light-coconut-milk
    - 100 g rice-vermicelli
    - 14 g basil, washed
    - 1 lime, washed, halved
  steps:
    - Sear the sweet potatoes and carrot in the oil over a medium-high heat for 5 minutes, which helps them keep their shape.
    - Lower the heat and stir in the shallots, lemongrass and curry powder for 2 minutes. Add the stock, cover and simmer for 15 minutes, until the vegetables are soft.
    - Pour in the coconut milk, heat for 4 minutes without boiling hard and remove the lemongrass.
    - Meanwhile, soak the vermicelli in boiling water for 4 minutes, until supple. Drain into bowls, cover with curry and add the basil and a squeeze of lime.

- title: Japanese vegetable curry rice
  introduction: Grated apple sweetens the thick, glossy sauce of this homely curry.
  meal: main
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 45
  activeMinutes: 20
  toppings: [carrot, edamame]
  ingredients:
    - 4 tsp rapeseed-oil
    - 1 onion, in wedges
    - 2 tbsp plain-flour
    - 1 tbsp curry-powder
    - 250 ml vegetable-stock
    - 250 ml water
    - 2 carrot, in chunks
    - 1 potato, peeled, in chunks
    - 0.5 apple, grated
    - 110 g sushi-rice, rinsed
    - 120 g edamame
    - 2 tsp soy-sauce
  steps:
    - Cook the onion in the oil over a medium heat for 8 minutes, until golden, then stir in the flour and curry powder for 2 minutes.
    - Work in the stock and water gradually. Add the carrots, potato and apple and simmer on low, half covered, for 20 minutes, stirring along the bottom, until tender.
    - Meanwhile, put the rice in a small pan with water to cover by 1 cm. Bring to the boil, then cook under a lid over a low heat for 12 minutes, until absorbed, and rest for 8 minutes.
    - Add the edamame and soy sauce to the curry and simmer for 5 minutes. Serve with rice on one side of the plate and curry on the other.

- title: Mild coconut and potato stew with rice noodles
  introduction: A pale, quiet stew after Kerala's ishtu, with only ginger and cinnamon to scent it.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [potato]
  ingredients:
    - 1.5 potato, peeled, in 1 cm dice
    - 10 g ginger (infused), sliced
    - 1 cinnamon-stick (infused)
    - 300 ml water
    - 4 pinch salt
    - 120 g rice-noodles, broken short
    - 220 ml light-coconut-milk
  steps:
    - Simmer the potatoes with the ginger, cinnamon stick, water and salt in a covered pan over a medium-low heat for 15 minutes, until falling apart at the edges.
    - Near the end of that time, boil the noodles for 7 minutes, until very soft, and drain.
    - Lift out the ginger and cinnamon stick. Crush some of the potato to thicken the broth, add the coconut milk and heat gently for 3 minutes.
    - Pour over the noodles and let the bowls stand for 12 minutes, until just warm.

- title: Rajma with rice
  introduction: Kidney beans in a thick, gingery gravy are Sunday lunch in much of northern India.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 55
  activeMinutes: 20
  toppings: [kidney-beans]
  ingredients:
    - 2 red-onion, quartered
    - 30 g ginger, sliced
    - 4 garlic
    - 2 tbsp rapeseed-oil
    - 2 bay-leaf (infused)
    - 1 tbsp ground-coriander
    - 0.5 tsp chilli-powder
    - 3 pinch ground-cloves
    - 350 ml passata
    - 720 g kidney-beans, rinsed
    - 400 ml water
    - 260 g basmati-rice
  steps:
    - Blend the onions, ginger and garlic to a pulp. Cook in the oil with the bay leaves over a medium heat for 12 minutes, until dry and starting to brown.
    - Add the ground coriander, chilli powder, ground cloves and passata and stir for 5 minutes, until the oil shows at the edges.
    - Add the beans and water and simmer over a low heat for 25 minutes, mashing a ladleful halfway, until the gravy is creamy.
    - Near the end of that time, rinse the rice and boil it for 10 minutes, until tender. Drain it, remove the bay leaves and pour the rajma generously over.
