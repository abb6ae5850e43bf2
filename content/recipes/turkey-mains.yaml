- title: Turkey and sweet potato cottage pie
  introduction: Red lentils melt into the gravy under a soft orange top.
  meal: main
  cuisine: british
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 75
  activeMinutes: 20
  toppings: [sweet-potato]
  ingredients:
    - 1 leek, finely chopped
    - 3 carrot, grated
    - 2 tbsp olive-oil
    - 400 g turkey-mince
    - 80 g red-lentils, rinsed
    - 550 ml gluten-free-chicken-stock
    - 1 tsp mixed-herbs
    - 900 g sweet-potato, peeled and cubed
  steps:
    - Soften the leek and carrots in half the oil over a medium heat for 6 minutes, then break in the turkey finely.
    - Heat the oven to 180 °C (160 °C fan). Add the lentils, stock and herbs to the pan and simmer for 25 minutes, until the lentils dissolve and the meat is cooked through.
    - Meanwhile, boil the sweet potatoes for 15 minutes, drain and mash with the remaining oil.
    - Spread the mash over the filling in a deep 20 by 28 cm dish, cover with foil so that no crust forms and bake for 20 minutes.
    - Serve out and leave for 10 minutes, until just warm.

- title: Turkey burgers with apple and sage
  introduction: Grated apple keeps lean mince juicy.
  meal: main
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [round-lettuce]
  ingredients:
    - 0.5 apple, grated
    - 240 g turkey-mince
    - 15 g breadcrumbs
    - 3 g sage, finely chopped
    - 2 pinch salt
    - 2 tsp rapeseed-oil
    - 2 wholemeal-roll
    - 1 tbsp mayonnaise
    - 30 g round-lettuce, washed
  steps:
    - Squeeze the apple lightly and mix it with the turkey, breadcrumbs, sage and salt. Pat out a burger 15 mm thick for each serving.
    - Cook in the oil over a medium heat for 12 minutes, turning once, until browned with no pink in the middle.
    - Split the rolls, spread with the mayonnaise and fill with the lettuce and burgers.

- title: Turkey escalopes with mushroom sauce
  introduction: Thin slices cook in moments, and the sauce comes together in the same pan.
  meal: main
  cuisine: french
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [turkey-breast, mushrooms, new-potatoes, chives]
  ingredients:
    - 280 g new-potatoes, quartered
    - 240 g turkey-breast, in slices 1 cm thick
    - 3 pinch salt
    - 1 tbsp olive-oil
    - 150 g mushrooms, sliced
    - 100 ml single-cream
    - 5 g chives, washed and snipped
  steps:
    - Boil the potatoes for 13 minutes, until tender right through.
    - Meanwhile, season the turkey with the salt and cook in half the oil over a medium-high heat for 6 minutes, turning once, until cooked through. Lift out, then brown the mushrooms in the remaining oil for 5 minutes.
    - Lower the heat, pour in the cream and return the turkey for 2 minutes, until the sauce coats it.
    - Add the chives and serve with the drained potatoes.

- title: Turkey and courgette koftas with sumac yoghurt
  introduction: Light, minty and flecked with green, with a tart pink sauce for dipping.
  meal: main
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [greek-yoghurt, sumac, mint]
  ingredients:
    - 150 g courgette, grated
    - 250 g turkey-mince
    - 2 tbsp gram-flour
    - 1 tsp ground-cumin
    - 12 g mint, washed and chopped
    - 4 pinch salt
    - 2 tsp olive-oil
    - 100 g quinoa, rinsed
    - 120 g greek-yoghurt
    - 2 tsp sumac
  steps:
    - Heat the oven to 220 °C (200 °C fan). Wring the courgette dry in a cloth and work it into the turkey with the gram flour, cumin, most of the mint and the salt.
    - Shape into stubby fingers, brush with the oil and bake for 18 minutes, until browned and cooked through.
    - Meanwhile, boil the quinoa for 14 minutes, until the grains uncurl, and drain. Stir the sumac into the yoghurt.
    - Set the koftas on the quinoa with the yoghurt and the last of the mint.

- title: Turkey meatloaf with soft carrots
  introduction: Baked under foil so that it stays moist from edge to edge.
  meal: main
  cuisine: north_american
  method: bake
  texture: soft
  temperature: warm
  form: plate
  servings: 4
  minutes: 75
  activeMinutes: 20
  toppings: [turkey-mince, carrot]
  ingredients:
    - 3 white-bread, crusts removed
    - 260 ml lactose-free-milk
    - 420 g turkey-mince
    - 1 egg
    - 60 g apple-puree
    - 3 pinch salt
    - 440 g potato, peeled and cubed
    - 180 g carrot, peeled and thinly sliced
  steps:
    - Heat the oven to 180 °C (160 °C fan). Mash the bread to a paste with half the milk. Mix in the turkey, egg, apple purée and salt with a light hand.
    - Pat into a lined 21 cm loaf tin, cover tightly with foil and bake for 50 minutes, until cooked through and piping hot in the centre.
    - Near the end of that time, boil the potatoes and carrots in separate pans for 20 minutes, until very soft. Drain both and mash the potatoes with the remaining milk.
    - Rest the loaf for 10 minutes, then slice, moisten with its juices and serve just warm with the mash and carrots.

- title: Turkey lettuce cups with water chestnuts
  introduction: Gingery mince and fine noodles in cold, crisp leaves, to eat with your fingers.
  meal: main
  cuisine: chinese
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: wrap
  servings: 2
  minutes: 18
  activeMinutes: 18
  toppings: [little-gem, turkey-mince, carrot, water-chestnuts]
  ingredients:
    - 200 g turkey-mince
    - 1 tsp sesame-oil
    - 15 g ginger, grated
    - 70 g rice-vermicelli
    - 100 g water-chestnuts, chopped
    - 1 carrot, finely diced
    - 2 tbsp hoisin-sauce
    - 2 tsp rice-vinegar
    - 2 little-gem, washed and separated
  steps:
    - Crumble the turkey into a non-stick pan with the oil and ginger. Cook over a medium heat for 7 minutes, until no longer pink.
    - Meanwhile, soak the vermicelli in boiling water for 4 minutes, rinse cold and snip short.
    - Stir the water chestnuts, carrot, hoisin and vinegar into the mince and cook for 3 minutes.
    - Put a tangle of noodles in each lettuce leaf and spoon the turkey on top.

- title: Turkey blanquette with rice
  introduction: An old French white stew, with nothing browned and nothing sharp.
  meal: main
  cuisine: french
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 4
  minutes: 95
  activeMinutes: 20
  toppings: [turkey-breast, carrot]
  ingredients:
    - 400 g turkey-breast, cubed
    - 2 carrot, peeled and sliced
    - 500 ml gluten-free-chicken-stock
    - 1 bay-leaf (infused)
    - 240 g long-grain-rice
    - 2 tbsp cornflour
    - 120 ml lactose-free-milk
    - 80 g lactose-free-cream-cheese
    - 2 pinch salt
  steps:
    - Cover and barely simmer the turkey, carrots, stock and bay leaf for 70 minutes, until the meat falls apart under a fork.
    - Near the end of that time, boil the rice for 17 minutes, until very tender.
    - Remove the bay and crush the turkey into fine shreds. Whisk the cornflour into the milk, add it to the pan and simmer for 3 minutes.
    - Melt in the cream cheese with the salt. Ladle over the drained rice and wait 7 minutes, until just warm.

- title: Orange and ginger turkey stir-fry
  introduction: Fresh orange makes a bright, light sauce for quick-cooked strips.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [turkey-breast, sugar-snap-peas, orange, carrot]
  ingredients:
    - 2 orange, washed
    - 1 tbsp tamari
    - 2 tsp cornflour
    - 250 g turkey-breast, in strips
    - 1 tbsp rapeseed-oil
    - 20 g ginger, shredded
    - 150 g sugar-snap-peas
    - 1 carrot, in matchsticks
    - 110 g rice-noodles
  steps:
    - Squeeze half the oranges and whisk the juice with the tamari and cornflour. Peel and slice the rest.
    - Stir-fry the turkey in the oil in a wok over a high heat for 4 minutes. Add the ginger, sugar snaps and carrot for 3 minutes, until the meat is cooked through.
    - Meanwhile, boil the noodles for 5 minutes, until supple, and drain.
    - Pour the sauce into the wok and let it thicken for 1 minute. Fold in the orange slices and serve on the noodles.
