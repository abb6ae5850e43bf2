- title: Black bean burgers
  introduction: Drying the beans in the pan first makes a burger that holds its shape in the bun.
  meal: main
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 40
  activeMinutes: 22
  toppings: [tomato, little-gem]
  ingredients:
    - 240 g black-beans, rinsed
    - 2 shallot, finely chopped
    - 4 tsp rapeseed-oil
    - 35 g oats
    - 1 tbsp tomato-puree
    - 1 tsp smoked-paprika
    - 1 tsp soy-sauce
    - 2 wholemeal-roll, split
    - 0.5 avocado, mashed
    - 1 tomato, washed and sliced
    - 0.5 little-gem, washed
  steps:
    - Cook the beans and shallots in a little of the oil over a medium heat for 6 minutes, until the skins split and look dry.
    - Mash with the oats, tomato purée, smoked paprika and soy sauce, leaving some texture. Press into a patty for each serving and chill for 15 minutes.
    - Cook in the remaining oil over a medium heat for 10 minutes, turning once, until crusty and hot in the centre.
    - Spread the rolls with the avocado and stack with the lettuce, burgers and tomato.

- title: Beetroot and quinoa burgers
  introduction: Ruby patties bake without any fuss and are eaten in lettuce leaves with a dill sauce.
  meal: main
  cuisine: international
  method: bake
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 65
  activeMinutes: 20
  toppings: [round-lettuce, dill]
  ingredients:
    - 80 g quinoa, rinsed
    - 180 g beetroot, peeled and finely grated
    - 200 g kidney-beans, rinsed
    - 2 tbsp ground-linseed
    - 1 tsp ground-cumin
    - 4 pinch salt
    - 1 tbsp olive-oil
    - 80 g coconut-yoghurt
    - 1 gherkin, chopped
    - 8 g dill, washed and chopped
    - 60 g round-lettuce, washed
  steps:
    - Boil the quinoa for 14 minutes, until tender, and drain it very well. Heat the oven to 200 °C (180 °C fan).
    - Squeeze the juice from the beetroot. Mash the beans, work in the beetroot, quinoa, linseed, cumin and salt and leave for 10 minutes to bind.
    - Shape into patties 2 cm thick, brush with the oil and bake on a lined tray for 26 minutes, turning once, until firm with dark edges.
    - Stir the yoghurt with the gherkin and dill. Cradle each burger in lettuce with a spoonful on top.

- title: Glamorgan sausages
  introduction: Wales's meatless sausages are made of leek, cheese and crumbs, and are good with sharp apple.
  meal: main
  cuisine: british
  method: fry
  texture: crunchy
  temperature: hot
  form: patties
  servings: 2
  minutes: 52
  activeMinutes: 28
  toppings: [watercress, apple]
  ingredients:
    - 1 leek, finely chopped
    - 5 tsp rapeseed-oil
    - 90 g breadcrumbs
    - 90 g cheddar, grated
    - 1 tsp thyme, leaves only
    - 1 tsp dijon-mustard
    - 1 egg, separated
    - 55 ml semi-skimmed-milk
    - 40 g watercress, washed
    - 1 apple, washed and sliced
  steps:
    - Soften the leek in a little of the oil over a medium-low heat for 7 minutes. Mix with most of the breadcrumbs, the Cheddar, thyme, mustard, milk and the yolk of the egg.
    - Squeeze into short, fat sausages and chill for 20 minutes.
    - Froth the white with a fork, dip the sausages in it and roll in the remaining breadcrumbs.
    - Fry in the remaining oil over a medium heat for 10 minutes, turning often, until golden all round and cooked through. Serve with the watercress and apple.

- title: Courgette and feta fritters
  introduction: Wring the courgettes hard and these minty Turkish fritters will be light, not soggy.
  meal: main
  cuisine: turkish
  method: fry
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 28
  activeMinutes: 28
  toppings: [natural-yoghurt, mint, sumac]
  ingredients:
    - 2 courgette, coarsely grated
    - 2 egg
    - 70 g self-raising-flour
    - 80 g feta, crumbled
    - 3 spring-onion, sliced
    - 14 g mint, washed and chopped
    - 2 tbsp olive-oil
    - 120 g natural-yoghurt
    - 0.5 tsp sumac
  steps:
    - Twist the courgettes in a clean cloth until no more water comes. Stir with the eggs, flour, feta, spring onions and most of the mint.
    - Heat half the oil in your largest frying pan over a medium heat, drop in heaped spoonfuls and flatten to 1 cm.
    - Fry for 8 minutes, turning once, until well browned and set inside. Keep them warm for the 8 minutes that the rest take in the remaining oil.
    - Serve with the yoghurt, sprinkled with the sumac and remaining mint.

- title: Sweetcorn fritters with avocado
  introduction: Gram flour binds these golden, juicy fritters with no need for egg.
  meal: main
  cuisine: international
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 29
  activeMinutes: 27
  toppings: [avocado, red-chilli]
  ingredients:
    - 110 g gram-flour
    - 0.5 tsp baking-powder
    - 1 tsp ground-coriander
    - 4 pinch salt
    - 110 ml water
    - 260 g sweetcorn, thawed and dried
    - 3 spring-onion, sliced
    - 4 tsp rapeseed-oil
    - 1 avocado
    - 1 tbsp lime-juice
    - 0.5 red-chilli, washed and finely chopped
  steps:
    - Whisk the gram flour, baking powder, ground coriander, salt and water to a thick batter, and fold in the sweetcorn and spring onions.
    - Film a wide pan with half the oil over a medium heat and spoon in flat rounds. Cook for 9 minutes, turning once and standing back as kernels may pop, until brown with no wet batter inside. Allow 9 minutes for the rest, in the remaining oil.
    - Meanwhile, crush the avocado with the lime juice.
    - Stack the fritters with the avocado and chilli on top.

- title: Red lentil köfte in lettuce leaves
  introduction: Lentils and bulgur are squeezed into shape by hand, with no frying at all.
  meal: main
  cuisine: turkish
  method: simmer
  texture: firm
  temperature: room
  form: patties
  servings: 4
  minutes: 65
  activeMinutes: 25
  toppings: [little-gem, parsley, lemon]
  ingredients:
    - 220 g red-lentils, rinsed
    - 700 ml water
    - 160 g bulgur, fine
    - 4 tbsp olive-oil
    - 1 onion, finely chopped
    - 3 tbsp tomato-puree
    - 2 tsp harissa
    - 2 tsp ground-cumin
    - 0.6 tsp salt
    - 40 g parsley, washed and finely chopped
    - 3 little-gem, washed, leaves separated
    - 2 lemon, washed, in wedges
  steps:
    - Bring the lentils and water to the boil and simmer over a medium-low heat for 17 minutes, until collapsed but still wet. Stir in the bulgur, cover and leave off the heat for 20 minutes.
    - Meanwhile, cook the onion in the oil over a medium heat for 8 minutes, then add the tomato purée, harissa, cumin and salt for 2 minutes.
    - Mix the lot in a wide bowl and cool for 10 minutes. Knead in the parsley, then squeeze small handfuls into ridged ovals.
    - Lay each in a lettuce leaf and squeeze lemon over as you eat.

- title: Llapingachos, cheese-filled potato cakes
  introduction: Ecuador's golden potato cakes have a molten middle and a warm peanut sauce.
  meal: main
  cuisine: south_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 65
  activeMinutes: 28
  toppings: [tomato, spring-onion]
  ingredients:
    - 3 potato, floury, peeled and quartered
    - 4 spring-onion, washed and finely chopped
    - 1 tsp paprika
    - 1 tbsp cornflour
    - 4 pinch salt
    - 100 g mozzarella, grated
    - 1 tbsp rapeseed-oil
    - 35 g peanut-butter
    - 130 ml semi-skimmed-milk
    - 2 tomato, washed and sliced
  steps:
    - Boil the potatoes for 18 minutes, until soft, and drain until dry. Mash with most of the spring onions, the paprika, cornflour and salt, and leave for 20 minutes to firm up.
    - Roll into balls 6 cm across, push some mozzarella into each, seal and flatten.
    - Cook in the oil in a non-stick pan over a medium heat for 10 minutes, turning only once, until each side has a brown crust.
    - Meanwhile, whisk the peanut butter and milk over a low heat for 4 minutes, until smooth. Pour over the cakes and serve with the tomatoes and remaining spring onion.

- title: Baked arancini with mozzarella
  introduction: Toasting the crumbs beforehand gives these rice balls a proper crunch from the oven.
  meal: main
  cuisine: italian
  method: bake
  texture: crunchy
  temperature: hot
  form: balls
  servings: 4
  minutes: 85
  activeMinutes: 30
  toppings: [passata]
  ingredients:
    - 240 g risotto-rice
    - 620 ml vegetable-stock
    - 2 pinch saffron
    - 65 g italian-hard-cheese, grated
    - 80 g breadcrumbs
    - 2 tbsp olive-oil
    - 1 egg, beaten
    - 140 g mozzarella, cubed
    - 280 ml passata
    - 1 garlic, crushed
  steps:
    - Bring the rice, stock and saffron to the boil, then simmer, covered, on low for 18 minutes, until tender and stiff. Stir in the hard cheese and spread thinly on a tray for 20 minutes to cool.
    - Meanwhile, stir the breadcrumbs in the oil over a medium heat for 4 minutes, until golden, and heat the oven to 220 °C (200 °C fan).
    - Mix the egg into the rice. With wet hands, mould balls 5 cm across around the mozzarella and roll in the breadcrumbs.
    - Bake on a lined tray for 20 minutes, until crisp and piping hot in the centre.
    - Meanwhile, simmer the passata with the garlic for 10 minutes, until thick enough for dipping.

- title: Aubergine polpette in tomato sauce
  introduction: In Calabria these tender, minty little balls are as well loved as any made with meat.
  meal: main
  cuisine: italian
  method: bake
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 60
  activeMinutes: 25
  toppings: [italian-hard-cheese, mint]
  ingredients:
    - 2 aubergine, cubed
    - 80 g breadcrumbs
    - 1 egg
    - 50 g italian-hard-cheese, grated
    - 8 g mint, washed and chopped
    - 2 garlic, crushed
    - 2 tbsp olive-oil
    - 400 g chopped-tomatoes
    - 0.5 tsp fennel-seeds, crushed
  steps:
    - Boil the aubergines for 10 minutes, until soft, while the oven heats to 210 °C (190 °C fan). Drain, press hard in the colander and chop.
    - Mix with the breadcrumbs, egg, half the garlic and most of the hard cheese and mint. Roll into balls 4 cm across and brush with half the oil.
    - Bake on a lined tray for 22 minutes, until browned and firm.
    - Meanwhile, warm the remaining oil and garlic with the fennel seeds over a medium heat, add the tomatoes and simmer for 15 minutes.
    - Turn the polpette in the sauce for 3 minutes and finish with the remaining hard cheese and mint.

- title: Soft potato and rice cakes with carrot sauce
  introduction: Steaming keeps these plain little cakes tender all through, in a pool of sweet carrot sauce.
  meal: main
  cuisine: international
  method: steam
  texture: soft
  temperature: warm
  form: patties
  servings: 2
  minutes: 48
  activeMinutes: 18
  ingredients:
    - 1.5 potato, peeled and cubed
    - 1 carrot, peeled and thinly sliced
    - 200 ml free-from-vegetable-stock
    - 100 g flaked-rice
    - 4 tsp olive-oil
    - 3 pinch salt
  steps:
    - Boil the potato for 15 minutes, until it breaks easily, and drain.
    - Meanwhile, simmer the carrot in the stock under a lid for 15 minutes, until very soft, and blend with half the oil. Soak the flaked rice in boiling water for 5 minutes and squeeze it out in a sieve. Use a stick blender, as hot liquid can burst from a closed jug.
    - Mash the potato and flaked rice with the salt and remaining oil, and pat into cakes 2 cm thick.
    - Steam on baking paper over a medium heat for 10 minutes, until no grain feels firm. Set in the sauce and leave for 7 minutes, until just warm.
