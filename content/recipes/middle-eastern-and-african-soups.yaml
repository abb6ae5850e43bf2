- title: Yayla, Turkish yoghurt and rice soup
  introduction: Named for the high summer pastures, this is soft, white and finished with mint butter.
  meal: soup
  cuisine: turkish
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 45
  activeMinutes: 15
  toppings: [dried-mint, butter]
  ingredients:
    - 40 g pudding-rice
    - 600 ml water
    - 400 g natural-yoghurt
    - 1 egg-yolk
    - 1 tbsp plain-flour
    - 3 pinch salt
    - 12 g butter
    - 1 tsp dried-mint
  steps:
    - Bring the rice and water to the boil, then cover and cook over a low heat for 20 minutes, until bursting.
    - Whisk the yoghurt, egg yolk and flour together, thin with a ladle of the hot liquid and stir back into the pan.
    - Keep stirring until it bubbles, then simmer for 8 minutes, until the egg is cooked through and the soup is creamy. Add the salt last, so that it does not split.
    - Froth the butter with the mint over a medium heat for 30 seconds and pour it over. Cool for 8 minutes, until just warm.

- title: Ezogelin, bulgur and lentil soup
  introduction: Turkey's bride's soup is nubbly and warming, with plenty of dried mint.
  meal: soup
  cuisine: turkish
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 45
  activeMinutes: 15
  toppings: [dried-mint, chilli-flakes, lemon]
  ingredients:
    - 240 g red-lentils, rinsed
    - 60 g bulgur
    - 1700 ml vegetable-stock
    - 1 onion, finely chopped
    - 3 tbsp olive-oil
    - 2 garlic, crushed
    - 3 tbsp tomato-puree
    - 1 tbsp dried-mint
    - 1 tsp chilli-flakes
    - 1 lemon, washed and cut into wedges
  steps:
    - Bring the lentils and bulgur to the boil in the stock. Simmer over a medium-low heat for 28 minutes, stirring now and then, until the lentils have broken down.
    - Meanwhile, cook the onion in the oil over a medium heat for 8 minutes, until golden. Add the garlic, tomato purée, mint and chilli flakes for 2 minutes, until the oil runs red.
    - Stir this into the soup and simmer for 7 minutes, beating with a whisk to make it creamy.
    - Squeeze lemon into each bowl at the table.

- title: Harira
  introduction: Morocco's velvety soup of chickpeas, lentils and herbs is warm with cinnamon and ginger.
  meal: soup
  cuisine: north_african
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 65
  activeMinutes: 18
  toppings: [chickpeas, coriander, green-lentils]
  ingredients:
    - 1 onion, grated
    - 2 celery, finely chopped
    - 2 tbsp olive-oil
    - 1.5 tsp ground-ginger
    - 1 tsp turmeric
    - 0.5 tsp cinnamon
    - 120 g green-lentils, rinsed
    - 1400 ml vegetable-stock
    - 400 ml passata
    - 240 g chickpeas, rinsed
    - 40 g coriander, washed and chopped
    - 3 tbsp plain-flour
  steps:
    - Stir the onion and celery in the oil with the ginger, turmeric and cinnamon over a medium heat for 5 minutes, until fragrant.
    - Add the lentils and stock and simmer, covered, for 25 minutes.
    - Add the passata, chickpeas and half the coriander and cook for 15 minutes, until the lentils are quite soft.
    - Mix the flour with enough cold water to make a thin paste and stream it in, stirring. Simmer for 7 minutes, until the foam disappears, then add the remaining coriander.

- title: Lablabi, Tunisian chickpea broth
  introduction: You tear bread into your bowl and ladle a fiery, garlicky broth on top.
  meal: soup
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 3
  minutes: 20
  activeMinutes: 8
  toppings: [chickpeas, harissa, capers, parsley]
  ingredients:
    - 480 g chickpeas, rinsed
    - 800 ml water
    - 4 garlic, crushed
    - 2 tsp ground-cumin
    - 1 tbsp harissa
    - 3 wholemeal-bread, stale
    - 2 tbsp lemon-juice
    - 2 tbsp olive-oil
    - 1 tbsp capers, rinsed
    - 10 g parsley, washed and chopped
  steps:
    - Boil the chickpeas in the water with the garlic, cumin and half the harissa over a medium heat for 12 minutes, until very tender. Crush a few against the pan.
    - Meanwhile, tear the bread into small pieces in deep bowls.
    - Ladle the soup over and dress with the lemon juice, oil, capers, parsley and remaining harissa. Stir it all up before eating.

- title: Freekeh and chicken soup
  introduction: Roasted green wheat lends a gentle smokiness to this Palestinian soup.
  meal: soup
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 60
  activeMinutes: 18
  toppings: [chicken-thigh, freekeh, parsley]
  ingredients:
    - 4 chicken-thigh
    - 1 tbsp olive-oil
    - 1 onion, diced
    - 2 carrot, diced
    - 160 g freekeh, cracked, rinsed
    - 0.5 tsp allspice
    - 0.5 tsp cardamom
    - 1600 ml chicken-stock
    - 240 g chickpeas, rinsed
    - 15 g parsley, washed and chopped
  steps:
    - Brown the chicken in the oil over a medium-high heat for 6 minutes, turning once, and push it to one side.
    - Add the onion and carrots for 4 minutes, then the freekeh, allspice and cardamom for 1 minute, until the grains crackle.
    - Pour in the stock, add the chickpeas, bring to the boil and simmer on low for 35 minutes, until the freekeh is tender and the chicken is cooked through.
    - Pull the meat into shreds in the pot and add the parsley.

- title: Ash-e reshteh, Persian herb and noodle soup
  introduction: Herbs are used like vegetables in this thick New Year soup, topped with dark, sweet onions.
  meal: soup
  cuisine: persian
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 65
  activeMinutes: 30
  toppings: [onion, greek-yoghurt, dried-mint, kidney-beans]
  ingredients:
    - 2 onion, thinly sliced
    - 3 tbsp rapeseed-oil
    - 2 tsp dried-mint
    - 1 tsp turmeric
    - 1500 ml vegetable-stock
    - 240 g kidney-beans, rinsed
    - 240 g cooked-lentils, rinsed
    - 250 g spinach, washed and chopped
    - 60 g parsley, washed and chopped
    - 30 g dill, washed and chopped
    - 120 g linguine, broken in half
    - 120 g greek-yoghurt
  steps:
    - Cook the onions in the oil over a medium heat for 18 minutes, until deep brown. Scoop half into a dish and stir the mint into them while hot.
    - Add the turmeric, stock, beans, lentils, spinach, parsley and dill to the pot, bring to the boil and simmer on low for 20 minutes, until the greens are dark and mellow.
    - Stir in the linguine and cook for 14 minutes, until soft and the soup is thick.
    - Top each bowl with yoghurt and a tangle of the minted onions.

- title: Persian barley and milk soup
  introduction: Soup-e jo is cooked until the barley is as soft as porridge.
  meal: soup
  cuisine: persian
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 3
  minutes: 105
  activeMinutes: 15
  toppings: [carrot, pearl-barley]
  ingredients:
    - 1 shallot, grated
    - 15 g ghee
    - 90 g pearl-barley, rinsed
    - 750 ml chicken-stock
    - 2 carrot, peeled and finely grated
    - 620 ml whole-milk
    - 2 pinch salt
  steps:
    - Turn the shallot in the ghee over a low heat for 3 minutes, then add the barley and stock and bring to the boil.
    - Cover tightly and simmer on the lowest heat for 1 hour, adding water if it looks dry, until the grains have split open.
    - Add the carrots, milk and salt and cook uncovered for 20 minutes, stirring often, until a grain smears between your fingers.
    - Blend half with a stick blender, stir it back and cool for 10 minutes, until just warm.

- title: Adas bi hamod, lentil and chard soup
  introduction: A Lebanese soup with so much lemon that it wakes up the whole mouth.
  meal: soup
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [chard, puy-lentils, coriander]
  ingredients:
    - 250 g puy-lentils, rinsed
    - 1600 ml water
    - 300 g chard, washed, stalks diced and leaves shredded
    - 2 potato, peeled and diced
    - 0.5 tsp salt
    - 3 tbsp olive-oil
    - 5 garlic, crushed
    - 30 g coriander, washed and chopped
    - 5 tbsp lemon-juice
  steps:
    - Simmer the lentils in the water over a medium heat for 15 minutes.
    - Add the chard stalks, potatoes and salt and cook for 15 minutes, until tender, then add the leaves for 5 minutes.
    - Sizzle the garlic and coriander in the oil in a small pan over a medium heat for 1 minute, until fragrant but not brown.
    - Tip this into the soup, turn off the heat and add the lemon juice.

- title: West African peanut soup
  introduction: Peanut butter, tomato and ginger simmer into something rich and deeply savoury.
  meal: soup
  cuisine: west_african
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 45
  activeMinutes: 18
  toppings: [sweet-potato, kale, peanuts]
  ingredients:
    - 1 red-onion, chopped
    - 25 g ginger, grated
    - 1 red-chilli, chopped
    - 1 tbsp rapeseed-oil
    - 4 tbsp tomato-puree
    - 120 g peanut-butter
    - 1200 ml gluten-free-vegetable-stock, hot
    - 2 sweet-potato, peeled and cubed
    - 240 g black-eyed-beans, rinsed
    - 120 g kale, shredded
    - 20 g peanuts, chopped
  steps:
    - Cook the onion, ginger and chilli in the oil over a medium heat for 5 minutes, then add the tomato purée for 2 minutes, until it darkens.
    - Whisk the peanut butter with some of the stock in a jug until runny. Add it to the pan with the rest of the stock and the sweet potatoes.
    - Simmer for 18 minutes, stirring now and then, until red oil beads on the surface.
    - Add the beans and kale for 6 minutes, until the leaves are tender, and scatter with the chopped peanuts.

- title: Ghanaian light soup with chicken
  introduction: Vegetables are boiled whole and blended to make a thin, spicy broth with no oil.
  meal: soup
  cuisine: west_african
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 62
  activeMinutes: 15
  toppings: [chicken-thigh]
  ingredients:
    - 6 chicken-thigh, halved
    - 30 g ginger, grated
    - 3 garlic, grated
    - 0.7 tsp salt
    - 1200 ml water
    - 4 tomato (sieved), whole
    - 1 onion, halved
    - 0.5 aubergine (sieved), peeled
    - 1 red-chilli, stalk removed
    - 1 tbsp tomato-puree
  steps:
    - Put the chicken in a pot with the ginger, garlic, salt and a splash of the water. Cover and let it steam in its juices over a medium-low heat for 10 minutes.
    - Add the remaining water, the whole tomatoes, onion, aubergine, chilli and tomato purée and boil gently for 18 minutes, until the vegetables are soft.
    - Lift the vegetables into a deep jug, purée them with a stick blender and sieve back into the pot.
    - Simmer uncovered for 20 minutes, until the froth has cleared and the chicken is cooked through.
