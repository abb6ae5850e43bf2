- title: Spaghetti with tomato and basil
  introduction: Cherry tomatoes burst into a sweet, fresh sauce in the time that the pasta takes.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [cherry-tomatoes, basil]
  ingredients:
    - 160 g spaghetti
    - 2 tbsp olive-oil
    - 2 garlic (infused), flattened
    - 26 cherry-tomatoes, halved
    - 5 pinch salt
    - 16 g basil, washed
  steps:
    - Boil the spaghetti for 9 minutes, so that it is still a little firm.
    - Meanwhile, warm the oil and garlic in a wide pan over a medium heat for 1 minute. Add the tomatoes and salt, cover and cook for 8 minutes, until collapsed. Discard the garlic.
    - Lift the spaghetti straight into the sauce and toss for 2 minutes with a splash of its water, until coated.
    - Tear in the basil once the pan is off the heat.

- title: Penne arrabbiata with olives
  introduction: A store-cupboard sauce with a proper kick of chilli.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [black-olives, parsley]
  ingredients:
    - 2 tbsp olive-oil
    - 3 garlic, sliced
    - 0.5 tsp chilli-flakes
    - 400 g chopped-tomatoes
    - 50 g black-olives, halved
    - 160 g penne
    - 8 g parsley, washed and chopped
    - 3 pinch salt
  steps:
    - Start the oil, garlic and chilli flakes in a cold pan and set over a medium heat for 2 minutes, until sizzling and barely gold.
    - Add the tomatoes, olives and salt and bubble for 12 minutes, until no longer watery.
    - Meanwhile, boil the penne for 11 minutes, until tender with a slight bite.
    - Drain, stir into the sauce until the tubes fill, and sprinkle with the parsley.

- title: Pasta alla Norma
  introduction: Sicily's aubergine and tomato pasta, with the aubergine roasted and a salty crumble of cheese.
  meal: main
  cuisine: italian
  method: roast
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 45
  activeMinutes: 15
  toppings: [aubergine, feta, basil]
  ingredients:
    - 1.5 aubergine, in 2 cm cubes
    - 3 tbsp olive-oil
    - 2 garlic, chopped
    - 350 ml passata
    - 0.5 tsp dried-oregano
    - 150 g wholewheat-penne
    - 12 g basil, washed
    - 50 g feta
    - 3 pinch salt
  steps:
    - Heat the oven to 220 °C (200 °C fan). Spread the aubergine on a tray with the salt and most of the oil and roast for 25 minutes, until dark gold and creamy inside.
    - Near the end of that time, sizzle the garlic in the remaining oil over a medium heat for 1 minute, add the passata and oregano and simmer for 12 minutes. Boil the penne alongside for 11 minutes, until just tender.
    - Fold the aubergine and drained pasta through the sauce for 2 minutes.
    - Add the basil and crumble the feta finely over each plate.

- title: Linguine with pesto, potato and green beans
  introduction: In Genoa all three share one pot, and the potato helps the pesto to cling.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 25
  activeMinutes: 12
  toppings: [green-beans, basil, pine-nuts]
  ingredients:
    - 150 g new-potatoes, in 5 mm slices
    - 140 g linguine
    - 100 g green-beans, halved
    - 45 g basil, washed
    - 20 g pine-nuts
    - 1 garlic
    - 35 g italian-hard-cheese, grated
    - 3 tbsp olive-oil
    - 2 pinch salt
  steps:
    - Boil the potatoes in a large pan for 3 minutes. Add the linguine and beans and cook for 10 minutes, until all are tender.
    - Meanwhile, keep back a few basil leaves and pine nuts, and pulse the rest with the garlic, hard cheese, oil and salt to a rough paste.
    - Loosen the pesto in a big bowl with a ladleful of the cooking water. Drain the pan and toss everything in the bowl, away from the heat, to keep it green.
    - Top with the reserved basil and pine nuts.

- title: Cacio e pepe
  introduction: Cheese, black pepper and starchy pasta water are all there is to this Roman sauce.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [italian-hard-cheese, black-pepper]
  ingredients:
    - 170 g spaghetti
    - 700 ml water
    - 1 tsp black-pepper, coarsely ground
    - 10 g butter
    - 80 g italian-hard-cheese, very finely grated
  steps:
    - Boil the spaghetti in the water in a wide, shallow pan for 9 minutes, stirring often, until nearly tender and the water is cloudy with starch.
    - Meanwhile, toast the black pepper in the butter in a frying pan over a medium heat for 1 minute. In a bowl, mash most of the hard cheese to a paste with a little pasta water.
    - Move the spaghetti to the frying pan with a ladleful of its water. Take off the heat and wait for 1 minute, as too much heat makes the cheese clump.
    - Add the paste and toss hard until creamy, then sprinkle with the remaining hard cheese.

- title: Courgette carbonara
  introduction: Golden coins of courgette and a little smoked paprika bring the savoury note to this eggy sauce.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [courgette, italian-hard-cheese, black-pepper]
  ingredients:
    - 150 g linguine
    - 1 tbsp olive-oil
    - 1.5 courgette, thinly sliced
    - 4 pinch smoked-paprika
    - 2 egg
    - 55 g italian-hard-cheese, grated
    - 4 pinch black-pepper
  steps:
    - Boil the linguine for 10 minutes, until tender, and save some of its water.
    - Meanwhile, cook the courgettes in the oil over a medium-high heat for 8 minutes, until well browned, and dust with the smoked paprika. Beat the eggs with most of the hard cheese and the black pepper.
    - Turn the heat to low, add the pasta and half the saved water, then the eggs. Stir without stopping for 3 minutes, until the sauce is thick and the egg is cooked through.
    - Loosen with more of the water if it needs it, and add the remaining hard cheese.

- title: Lemon and ricotta spaghetti
  introduction: The sauce is stirred together in the serving bowl and tastes fresh and light.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 16
  activeMinutes: 7
  toppings: [lemon-zest, mint]
  ingredients:
    - 160 g spaghetti
    - 180 g ricotta
    - 25 g italian-hard-cheese, grated
    - 2 tsp lemon-zest, from washed fruit
    - 4 tsp lemon-juice
    - 2 tsp olive-oil
    - 3 pinch salt
    - 12 g mint, washed and shredded
  steps:
    - Cook the spaghetti at a steady boil for 10 minutes, until no white core shows when you bite a strand.
    - Meanwhile, beat the ricotta in a large bowl with the hard cheese, most of the lemon zest, the lemon juice, oil and salt.
    - Whisk in enough hot pasta water to make it pourable, then toss with the drained spaghetti.
    - Scatter with the mint and remaining lemon zest.

- title: Mushroom tagliatelle with thyme
  introduction: Leave the mushrooms alone to brown and they will flavour the whole creamy sauce.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [chestnut-mushrooms, thyme]
  ingredients:
    - 20 g butter
    - 280 g chestnut-mushrooms, sliced
    - 1 shallot, finely chopped
    - 2 tsp thyme, washed, leaves only
    - 3 pinch salt
    - 150 g tagliatelle
    - 70 g creme-fraiche
    - 25 g italian-hard-cheese, grated
  steps:
    - Let the butter foam in a large frying pan over a medium-high heat. Add the mushrooms and cook for 7 minutes, turning only once or twice, until brown and dry.
    - Meanwhile, boil the tagliatelle for 7 minutes, until the ribbons are supple, and drain, keeping some of the water.
    - Add the shallot, thyme and salt to the frying pan and cook on a lower heat for 3 minutes.
    - Melt the crème fraîche into the mushrooms with a ladleful of pasta water, scraping the pan. Toss with the pasta and hard cheese for 1 minute.

- title: Lentil ragù with wholewheat spaghetti
  introduction: A slow, savoury sauce with plenty of body, and one that freezes well.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 4
  minutes: 65
  activeMinutes: 15
  toppings: [nutritional-yeast]
  ingredients:
    - 3 tbsp olive-oil
    - 1 onion, finely diced
    - 2 carrot, finely diced
    - 2 celery, finely diced
    - 180 g green-lentils, rinsed
    - 2 tsp mixed-herbs
    - 700 ml vegetable-stock
    - 400 g chopped-tomatoes
    - 40 g sun-dried-tomatoes, finely chopped
    - 280 g wholewheat-spaghetti
    - 2 tbsp nutritional-yeast
    - 5 pinch salt
  steps:
    - Cook the onion, carrots and celery in the oil over a medium-low heat for 12 minutes, until shrunken and sweet.
    - Add the lentils, mixed herbs and stock. Cover and simmer for 22 minutes, until almost soft.
    - Stir in the chopped tomatoes, sun-dried tomatoes and salt and cook uncovered for 20 minutes, until thick, then crush a little with a masher.
    - Near the end of that time, boil the spaghetti for 11 minutes, until tender. Drain, toss with the ragù and dust with the nutritional yeast.

- title: Pasta e fagioli
  introduction: Pasta cooks right in among the borlotti beans, until a spoon will almost stand in the pot.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 15
  toppings: [borlotti-beans, olive-oil]
  ingredients:
    - 2 tbsp olive-oil
    - 1 celery, finely chopped
    - 2 garlic, chopped
    - 1 tsp rosemary, finely chopped
    - 1 tbsp tomato-puree
    - 360 g borlotti-beans, rinsed
    - 700 ml vegetable-stock
    - 120 g macaroni
  steps:
    - Soften the celery, garlic and rosemary in half the oil over a medium-low heat for 6 minutes.
    - Add the tomato purée, beans and stock and simmer for 10 minutes. Blend a couple of ladlefuls and pour them back. Use a stick blender, as hot liquid can burst from a closed jug.
    - Add the macaroni and cook for 12 minutes, scraping the bottom often and adding hot water if it sticks, until soft.
    - Stand for 3 minutes to thicken, then serve with the remaining oil poured over.

- title: Pasta e patate
  introduction: Neapolitan comfort food, in which potato dissolves into a creamy coat for little pasta shapes.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 45
  activeMinutes: 12
  toppings: [italian-hard-cheese]
  ingredients:
    - 1 tsp olive-oil
    - 1 potato, peeled, in 1 cm dice
    - 0.5 carrot, peeled and finely grated
    - 600 ml water
    - 1 bay-leaf (infused)
    - 120 g soup-pasta
    - 55 g italian-hard-cheese, finely grated
  steps:
    - Stir the potato and carrot in the oil over a low heat for 2 minutes. Add the water and bay leaf, cover and simmer for 14 minutes, until the potato is crumbling.
    - Remove the bay leaf and mash about half the potato into the water.
    - Add the pasta and simmer for 10 minutes, stirring often, until very soft and the liquid has turned creamy.
    - Beat in most of the hard cheese and rest for 10 minutes, until just warm. Sprinkle on the remainder.

- title: Fusilli with walnut sauce
  introduction: Milk-soaked bread makes this pale Ligurian sauce creamy without any cooking.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [walnuts]
  ingredients:
    - 140 g fusilli
    - 1 white-bread, crust removed
    - 120 ml whole-milk
    - 60 g walnuts
    - 0.5 garlic
    - 25 g italian-hard-cheese, grated
    - 2 pinch dried-oregano
    - 2 pinch salt
  steps:
    - Boil the fusilli for 11 minutes, until tender at the centre of the twist.
    - Meanwhile, soak the bread in the milk for 5 minutes. Blend both with most of the walnuts, the garlic, hard cheese, oregano and salt until nearly smooth.
    - Drain the pasta, keeping some water, and stir in the sauce off the heat. It thickens fast, so add the water until it flows.
    - Break the remaining walnuts on top.

- title: Spaghetti with Trapani almond pesto
  introduction: Raw tomatoes, almonds and basil make a rosy pesto for hot days.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [almonds, basil]
  ingredients:
    - 160 g spaghetti
    - 45 g almonds
    - 1 garlic
    - 20 g basil, washed
    - 5 g mint, washed
    - 5 pinch salt
    - 3 tomato, ripe, washed and deseeded
    - 2 tbsp olive-oil
  steps:
    - Drop the spaghetti into boiling water and cook for 10 minutes, until just tender.
    - Meanwhile, toast the almonds in a dry pan over a medium heat for 4 minutes, until they smell nutty. Pulse to coarse grit and set a spoonful aside.
    - Add the garlic, most of the basil, the mint and salt and pulse again, then the tomatoes and oil, stopping while it still has texture.
    - Toss with the drained spaghetti in a bowl and finish with the reserved almonds and basil.

- title: Cavolo nero green sauce penne
  introduction: Dark leaves boiled with garlic blend to a surprisingly mellow, emerald sauce.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [flaked-almonds]
  ingredients:
    - 150 g wholewheat-penne
    - 260 g cavolo-nero, stripped from the stalks
    - 3 garlic, peeled
    - 100 ml soya-drink
    - 2 tbsp olive-oil
    - 2 tbsp nutritional-yeast
    - 4 pinch salt
    - 2 tsp lemon-juice
    - 20 g flaked-almonds
  steps:
    - Set the penne boiling for 11 minutes, until cooked but not flabby.
    - Meanwhile, boil the cavolo nero and garlic in another pan for 6 minutes, until a leaf tears easily.
    - Lift both into a blender with the soya drink, oil, nutritional yeast and salt. Blend for 1 minute, until no flecks remain.
    - Stir through the drained pasta with the lemon juice and scatter with the almonds.

- title: Sicilian cauliflower pasta with raisins
  introduction: Sweet, savoury and yellow with saffron, it has toasted crumbs in place of cheese.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 35
  activeMinutes: 20
  toppings: [breadcrumbs, raisins, pine-nuts]
  ingredients:
    - 350 g cauliflower, in small florets
    - 25 g breadcrumbs
    - 20 g pine-nuts
    - 2 tbsp olive-oil
    - 1 onion, finely sliced
    - 30 g raisins
    - 1 tbsp capers
    - 2 pinch saffron
    - 140 g wholewheat-spaghetti
    - 3 pinch salt
  steps:
    - Boil the cauliflower for 6 minutes, until soft, and scoop it out, keeping the water.
    - Meanwhile, toast the breadcrumbs and pine nuts in a little of the oil over a medium heat for 3 minutes, until golden, and tip into a dish.
    - Soften the onion in the remaining oil for 6 minutes. Add the cauliflower, raisins, capers, saffron, salt and a ladleful of the water and simmer for 10 minutes, crushing to a rough sauce.
    - Meanwhile, boil the spaghetti in the cauliflower water for 11 minutes, until tender. Toss with the sauce and cover with the toasted crumbs.

- title: Roasted pepper and cashew penne
  introduction: A jar of peppers and a blender give you a sweet, smoky sauce with almost no chopping.
  meal: main
  cuisine: international
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [rocket]
  ingredients:
    - 160 g penne
    - 55 g cashews
    - 1 garlic, peeled
    - 200 g roasted-peppers
    - 0.5 tsp smoked-paprika
    - 1 tbsp tomato-puree
    - 30 g rocket, washed
  steps:
    - Boil the penne for 10 minutes, until almost done.
    - Meanwhile, simmer the cashews and garlic in a small pan of water for 8 minutes, until swollen. Drain and blend with the roasted peppers, smoked paprika, tomato purée and a ladleful of pasta water until velvety.
    - Pour over the drained penne and stir over a low heat for 2 minutes, until the sauce grips.
    - Pile the rocket on top to wilt a little.

- title: Avocado and basil fusilli
  introduction: Ripe avocado makes a cool green sauce that needs only the heat of the pasta.
  meal: main
  cuisine: international
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [peas, basil, pumpkin-seeds]
  ingredients:
    - 150 g fusilli
    - 140 g peas
    - 1.5 avocado, ripe
    - 25 g basil, washed
    - 1 spring-onion, washed
    - 2 tbsp lemon-juice
    - 5 pinch salt
    - 15 g pumpkin-seeds
  steps:
    - Boil the fusilli for 11 minutes, adding the peas for the last 3 minutes, until both are tender.
    - Meanwhile, blend the avocado with most of the basil, the spring onion, lemon juice, salt and a splash of cold water until smooth.
    - Drain the pasta and peas and fold in the sauce off the heat, as cooked avocado turns bitter.
    - Eat straight away, with the pumpkin seeds and remaining basil.

- title: Beetroot and goat's cheese orzo
  introduction: Slippery little grains of pasta in a smooth, magenta sauce.
  meal: main
  cuisine: international
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 7
  toppings: [goats-cheese]
  ingredients:
    - 150 g orzo
    - 200 g cooked-beetroot, not in vinegar
    - 80 g goats-cheese, soft
    - 80 ml whole-milk
    - 10 g butter
  steps:
    - Cover the orzo generously with water from the kettle and boil for 11 minutes, until very soft.
    - Meanwhile, blend the beetroot with the milk and half the goat's cheese to a fine purée.
    - Drain the orzo and stir it with the purée and butter over a low heat for 1 minute.
    - Spread on plates, dot with the remaining goat's cheese and leave for 4 minutes, until just warm.

- title: Asparagus and mascarpone shells
  introduction: Slices of asparagus tuck themselves into the pasta along with a little tarragon sauce.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [asparagus, tarragon]
  ingredients:
    - 150 g pasta-shells
    - 230 g asparagus, stalks sliced and tips left whole
    - 80 g mascarpone
    - 30 g italian-hard-cheese, grated
    - 1 tsp lemon-zest, from washed fruit
    - 3 pinch salt
    - 4 g tarragon, washed and chopped
  steps:
    - Boil the pasta for 8 minutes, add the asparagus and cook for 3 minutes more, until a tip is tender to a knife.
    - Drain, leaving a shallow puddle of water in the pan.
    - Add the mascarpone, hard cheese, lemon zest and salt to the puddle and stir over a low heat for 1 minute, until melted.
    - Return the pasta and asparagus, toss well and add the tarragon.

- title: Silken tofu Alfredo
  introduction: Blended tofu makes a mild, creamy sauce with no dairy and no garlic.
  meal: main
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 7
  toppings: [nutmeg]
  ingredients:
    - 150 g linguine, broken short
    - 280 g silken-tofu, drained
    - 1 tbsp nutritional-yeast
    - 2 tsp olive-oil
    - 4 pinch salt
    - 1 pinch nutmeg
  steps:
    - Boil the linguine in water from the kettle for 12 minutes, until soft enough to cut with a fork.
    - Meanwhile, blend the tofu with the nutritional yeast, oil and salt until glossy.
    - Drain the pasta, pour on the sauce and stir over a low heat for 2 minutes, until steaming.
    - Dust with the nutmeg and let the plates cool for 4 minutes, until just warm.

- title: Gluten-free penne in creamy carrot sauce
  introduction: Carrots simmered in oat drink blend to a sweet, sunny sauce with nothing sharp in it.
  meal: main
  cuisine: international
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 35
  activeMinutes: 10
  ingredients:
    - 1.5 carrot, peeled and thinly sliced
    - 200 ml gluten-free-oat-drink
    - 2 pinch dried-thyme
    - 3 pinch salt
    - 160 g gluten-free-penne
    - 1 tbsp olive-oil
  steps:
    - Simmer the carrots in the oat drink with the thyme and salt, half covered, over a low heat for 18 minutes, until they crush easily.
    - Meanwhile, boil the penne for 12 minutes, stirring early on so that it does not clump, until soft. Save some of the water.
    - Blend the carrots and their liquid with the oil until silky, thinning with the saved water. Use a stick blender, as hot liquid can burst from a closed jug.
    - Fold in the drained penne gently and leave for 6 minutes, until just warm.

- title: Pumpkin and sage soft spaghetti
  introduction: Tinned pumpkin makes an instant sauce, and the sage leaves only its scent behind.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 8
  ingredients:
    - 160 g gluten-free-spaghetti, snapped into short lengths
    - 4 tsp olive-oil
    - 2 g sage (infused), whole leaves
    - 160 g pumpkin-puree
    - 120 ml rice-drink
    - 1 pinch nutmeg
    - 4 pinch salt
  steps:
    - Boil the spaghetti for 12 minutes, a little past the time on the packet, until it has no bite left.
    - Meanwhile, warm the sage in the oil over a low heat for 3 minutes and lift the leaves out. Whisk in the pumpkin purée, rice drink, nutmeg and salt and simmer for 4 minutes.
    - Turn the drained spaghetti through the sauce, then give it 4 minutes on the plates, until just warm.

- title: Spinach and ricotta cannelloni
  introduction: Rolling softened lasagne sheets is far easier than filling tubes.
  meal: main
  cuisine: italian
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 65
  activeMinutes: 25
  toppings: [mozzarella]
  ingredients:
    - 12 lasagne-sheet
    - 350 g frozen-spinach, thawed and squeezed dry
    - 350 g ricotta
    - 50 g italian-hard-cheese, grated
    - 4 pinch nutmeg
    - 450 ml passata
    - 1 tbsp olive-oil
    - 5 pinch salt
    - 125 g mozzarella, torn
  steps:
    - Heat the oven to 190 °C (170 °C fan) and boil the lasagne sheets for 5 minutes, until bendy. Lay them on a damp cloth.
    - Chop the spinach and mix with the ricotta, nutmeg and half the hard cheese. Spoon a line along the short end of each sheet and roll up.
    - Season the passata with the oil and salt and spread half in a 23 by 33 cm baking dish. Add the rolls, seam down, and cover with the rest, then the mozzarella and remaining hard cheese.
    - Bake under foil for 20 minutes, then uncovered for 15 minutes, until bubbling and a knife meets no resistance.

- title: Roasted vegetable lasagne
  introduction: The tomato sauce makes itself in the roasting tin while you stir the white one.
  meal: main
  cuisine: italian
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 100
  activeMinutes: 30
  toppings: [cheddar]
  ingredients:
    - 2 aubergine, diced
    - 2 courgette, diced
    - 2 red-pepper, diced
    - 1 red-onion, chopped
    - 3 tbsp olive-oil
    - 2 tsp dried-oregano
    - 600 ml passata
    - 6 pinch salt
    - 35 g butter
    - 40 g plain-flour
    - 550 ml semi-skimmed-milk
    - 100 g cheddar, grated
    - 10 lasagne-sheet
  steps:
    - Heat the oven to 220 °C (200 °C fan). Roast the aubergines, courgettes, red peppers and onion with the oil and oregano in roomy tins for 30 minutes, until browned, then stir in the passata and salt.
    - Meanwhile, melt the butter over a medium heat, stir in the flour for 1 minute and whisk in the milk. Simmer for 5 minutes, until thick, and add half the Cheddar.
    - Lower the oven to 190 °C (170 °C fan). Layer vegetables, lasagne sheets and a little white sauce in a deep 20 by 28 cm dish, ending with plenty of sauce and the remaining Cheddar.
    - Bake for 35 minutes, until blistered and tender to a knife, and rest for 10 minutes so that it cuts cleanly.

- title: Alpine macaroni with apple purée
  introduction: Swiss herders cook macaroni and potato in milk and eat it with apple on the side.
  meal: main
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 35
  activeMinutes: 12
  toppings: [apple-puree]
  ingredients:
    - 1 potato, peeled, in 1 cm dice
    - 110 g macaroni
    - 150 ml whole-milk
    - 30 ml double-cream
    - 1 pinch nutmeg
    - 70 g cheddar, grated
    - 140 g apple-puree
  steps:
    - Boil the potato and macaroni together for 12 minutes, until both are soft, and drain.
    - Return them to the pan with the milk, cream and nutmeg and stir over a low heat for 4 minutes, until the potato has thickened the milk.
    - Take off the heat, stir in the Cheddar until melted and leave for 8 minutes, until just warm.
    - Serve with the apple purée, taking a little with each forkful.

- title: Hungarian noodles with cottage cheese
  introduction: Buttered egg noodles with cool curds and soured cream, ready with almost no effort.
  meal: main
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 5
  toppings: [cottage-cheese, soured-cream]
  ingredients:
    - 150 g tagliatelle, crushed into short pieces
    - 15 g butter
    - 80 g soured-cream
    - 200 g cottage-cheese
  steps:
    - Boil the tagliatelle for 10 minutes, until thoroughly soft, then drain and return it to the hot pan.
    - Stir in the butter and half the soured cream until every piece is slippery.
    - Fold through most of the cottage cheese and spoon the rest on top with the remaining soured cream. Wait for 3 minutes, until just warm.

- title: Baked feta and tomato pasta
  introduction: A block of feta slumps among roasting tomatoes and stirs into a tangy sauce.
  meal: main
  cuisine: international
  method: bake
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 45
  activeMinutes: 8
  toppings: [cherry-tomatoes, basil]
  ingredients:
    - 24 cherry-tomatoes
    - 2 shallot, thinly sliced
    - 4 tsp olive-oil
    - 120 g feta, in one piece
    - 3 pinch chilli-flakes
    - 150 g fusilli
    - 80 g spinach, washed
    - 12 g basil, washed
  steps:
    - Heat the oven to 200 °C (180 °C fan). Roll the tomatoes and shallots in the oil in a snug dish, nestle the feta in the middle and sprinkle with the chilli flakes.
    - Bake for 28 minutes, until the tomatoes have burst and the feta is golden at the corners.
    - Near the end of that time, boil the fusilli for 11 minutes, until tender, pushing the spinach in just before you drain it.
    - Mash the feta into the tomatoes with a fork, then stir in the pasta and basil.

- title: Gnocchi alla sorrentina
  introduction: Gnocchi in tomato sauce go under the grill with mozzarella until it pulls into strings.
  meal: main
  cuisine: italian
  method: grill
  texture: soft
  temperature: hot
  form: bake
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [mozzarella, basil]
  ingredients:
    - 2 tsp olive-oil
    - 1 garlic, crushed
    - 300 g chopped-tomatoes
    - 280 g gnocchi
    - 10 g basil, washed
    - 100 g mozzarella, sliced and patted dry
  steps:
    - Turn the grill to high. Warm the oil and garlic in an ovenproof frying pan over a medium heat for 1 minute, add the tomatoes and simmer for 7 minutes.
    - Meanwhile, boil the gnocchi for 2 minutes, until they bob to the surface.
    - Scoop them into the sauce with half the basil and lay the mozzarella over.
    - Grill for 5 minutes, until molten and spotted brown. Use an oven glove to take it out, and add the remaining basil.

- title: Crisp gnocchi traybake with peppers
  introduction: Roasted straight from the packet, gnocchi turn crunchy outside and chewy within.
  meal: main
  cuisine: international
  method: roast
  texture: crunchy
  temperature: hot
  form: traybake
  servings: 2
  minutes: 45
  activeMinutes: 10
  toppings: [red-pepper, yellow-pepper, ricotta, parsley]
  ingredients:
    - 350 g gnocchi
    - 1 red-pepper, in chunks
    - 1 yellow-pepper, in chunks
    - 1 red-onion, in wedges
    - 2 tbsp olive-oil
    - 1 tsp fennel-seeds
    - 1 tbsp balsamic-vinegar
    - 80 g ricotta
    - 14 g parsley, washed and chopped
  steps:
    - While the oven heats to 220 °C (200 °C fan), separate the gnocchi and toss on your largest tray with the red pepper, yellow pepper, onion, oil and fennel seeds.
    - Roast for 28 minutes, shaking once, until the gnocchi are golden and the vegetables are charred at the tips.
    - Splash the vinegar on to the hot tray and stir. Dot with the ricotta and throw on the parsley.

- title: Ricotta gnudi with butter
  introduction: These pillowy dumplings are like the inside of ravioli, and soft enough to eat with a spoon.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 60
  activeMinutes: 20
  toppings: [italian-hard-cheese]
  ingredients:
    - 250 g ricotta
    - 1 egg-yolk
    - 35 g italian-hard-cheese, finely grated
    - 2 pinch nutmeg
    - 60 g plain-flour
    - 25 g semolina
    - 20 g butter
  steps:
    - Press the ricotta between sheets of kitchen paper until it stops wetting them. Mix with the egg yolk, nutmeg and most of the hard cheese, then fold in the flour.
    - Shape into balls 3 cm across, roll in the semolina and chill for 30 minutes.
    - Poach in barely simmering water for 5 minutes, until they have floated and are set in the middle.
    - Melt the butter with a splash of the poaching water and spoon over the gnudi. Add the remaining hard cheese and leave for 5 minutes, until just warm.

- title: Sweet potato gnocchi with olive oil
  introduction: Microwaving keeps the sweet potato dry, so the dough needs little flour and stays tender.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 45
  activeMinutes: 20
  toppings: [olive-oil]
  ingredients:
    - 1.5 sweet-potato, scrubbed and pricked
    - 100 g gluten-free-flour
    - 20 g cornflour
    - 4 pinch salt
    - 1 pinch cinnamon
    - 4 tsp olive-oil
  steps:
    - Microwave the sweet potato on high for 9 minutes, turning once, until soft throughout. Split and let it steam dry for 10 minutes.
    - Scoop out the flesh and mash until smooth. Work in most of the gluten-free flour with the cornflour, salt and cinnamon to make a soft dough.
    - Dust the worktop with the remaining gluten-free flour, roll into ropes 2 cm thick and cut into short pillows.
    - Simmer gently for 3 minutes, until they float and taste cooked. Lift out, turn in the oil and cool for 5 minutes, until just warm.

- title: Giant couscous with tomato and chickpeas
  introduction: Toasted pearls of couscous swell in a cumin-scented sauce, all in one pan.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [chickpeas, tahini, parsley]
  ingredients:
    - 1 tbsp olive-oil
    - 130 g giant-couscous
    - 1 tsp ground-cumin
    - 4 pinch cinnamon
    - 200 ml passata
    - 350 ml vegetable-stock, hot
    - 240 g chickpeas, rinsed
    - 4 tsp tahini
    - 12 g parsley, washed and chopped
  steps:
    - Stir the couscous in the oil over a medium heat for 2 minutes, until some pearls are tanned. Add the cumin and cinnamon.
    - Pour in the passata and stock, add the chickpeas and cover. Simmer on low for 12 minutes, stirring twice, until plump and saucy.
    - Spoon into bowls, zigzag with the tahini and add the parsley.
