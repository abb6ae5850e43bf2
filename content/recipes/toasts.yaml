- title: Avocado toast with lime and pumpkin seeds
  introduction: Creamy and sharp, with hot seeds that crackle on top.
  meal: breakfast
  cuisine: international
  method: pan_cook
  texture: crunchy
  temperature: room
  form: toast
  servings: 1
  minutes: 8
  activeMinutes: 8
  toppings: [avocado, pumpkin-seeds]
  ingredients:
    - 1 tbsp pumpkin-seeds
    - 2 pinch ground-cumin
    - 2 wholemeal-bread
    - 1 avocado, small and ripe
    - 2 tsp lime-juice
    - 1 pinch salt
  steps:
    - Shake the pumpkin seeds in a dry pan over a medium heat for 2 minutes, until they swell and pop. Toss with the cumin off the heat.
    - While the bread toasts, crush the avocado with the lime juice and salt, keeping it chunky.
    - Fork it right to the crusts and press the seeds in.

- title: Smashed peas and mint on sourdough
  introduction: A bright green topping from the freezer drawer, lifted with lemon.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: crunchy
  temperature: hot
  form: toast
  servings: 1
  minutes: 9
  activeMinutes: 7
  toppings: [peas, mint]
  ingredients:
    - 150 g peas
    - 6 g mint, washed and chopped
    - 2 tsp olive-oil
    - 0.5 tsp lemon-zest, from washed fruit
    - 1 spring-onion, washed and finely sliced
    - 2 sourdough
  steps:
    - Boil the peas for 4 minutes, until tender, and drain them, holding back a little of the water.
    - Go at them with a masher, adding the oil, lemon zest, spring onion, most of the mint and enough of the water to make them hold together.
    - Toast the sourdough, mound the peas on it and finish with the remaining mint.

- title: Garlic mushrooms on rye
  introduction: A spoonful of cashew butter melts into the pan juices and makes a rich sauce.
  meal: breakfast
  cuisine: central_european
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 14
  activeMinutes: 14
  toppings: [chestnut-mushrooms, parsley]
  ingredients:
    - 1 tbsp olive-oil
    - 320 g chestnut-mushrooms, thickly sliced
    - 2 garlic, chopped
    - 1 tbsp cashew-butter
    - 1 tsp soy-sauce
    - 4 rye-bread
    - 12 g parsley, washed and chopped
  steps:
    - Cook the mushrooms in the oil in a wide pan on high for 6 minutes, stirring seldom, until well browned.
    - Lower the heat and add the garlic for 1 minute. Stir in the cashew butter, soy sauce and a good splash of water to make a sauce.
    - Toast the rye bread and cover with the mushrooms and parsley.

- title: Pan con tomate, Catalan tomato bread
  introduction: Rough toast, a whisper of garlic and the ripest tomatoes you can find.
  meal: breakfast
  cuisine: iberian
  method: grill
  texture: crunchy
  temperature: room
  form: toast
  servings: 2
  minutes: 10
  activeMinutes: 9
  toppings: [tomato, olive-oil]
  ingredients:
    - 3 tomato, very ripe, washed and halved
    - 1 pinch salt
    - 4 sourdough
    - 1 garlic, halved
    - 4 tsp olive-oil
  steps:
    - Rub the tomatoes down a coarse grater until only the skins are left in your hand. Season the pulp with the salt.
    - Grill the sourdough on high for 2 minutes a side, until dark at the edges, and scrape the garlic lightly across it.
    - Soak with the oil, spoon on the pulp and eat before it softens.

- title: Sardines on toast with lemon and parsley
  introduction: A quick, sharp relish cuts through the richness of the fish.
  meal: main
  cuisine: british
  method: grill
  texture: crunchy
  temperature: hot
  form: toast
  servings: 1
  minutes: 10
  activeMinutes: 8
  toppings: [tinned-sardines, parsley, shallot]
  ingredients:
    - 0.5 shallot, sliced paper thin
    - 2 tsp lemon-juice
    - 2 wholemeal-bread
    - 1 tsp butter
    - 90 g tinned-sardines
    - 8 g parsley, washed and roughly chopped
  steps:
    - Scrunch the shallot with the lemon juice to take away its sting.
    - Toast the bread lightly, spread it with the butter and crush the sardines on top, soft bones and all.
    - Grill on high for 2 minutes, until sizzling. Toss the parsley with the shallot and pile it on.

- title: Welsh rarebit with leeks
  introduction: A thick, mustardy cheese paste that blisters under the grill.
  meal: main
  cuisine: british
  method: grill
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [cheddar, leek]
  ingredients:
    - 2 tsp butter
    - 1 leek, finely shredded
    - 1 tbsp plain-flour
    - 100 ml semi-skimmed-milk
    - 80 g cheddar, mature, grated
    - 1.5 tsp wholegrain-mustard
    - 4 white-bread
  steps:
    - Melt the butter and cook the leek over a medium-low heat for 7 minutes, until floppy.
    - Work in the flour, then the milk, and stir for 2 minutes, until very thick. Beat in the Cheddar and mustard away from the heat.
    - Toast the bread and spread the mixture over every corner so that the crusts cannot burn.
    - Grill on high for 3 minutes, until it bubbles and browns in spots.

- title: Ricotta toast with roasted grapes
  introduction: Grapes turn jammy in a hot oven and bleed into the cool cheese.
  meal: breakfast
  cuisine: italian
  method: roast
  texture: crunchy
  temperature: hot
  form: toast
  servings: 2
  minutes: 30
  activeMinutes: 6
  toppings: [grapes, ricotta, rosemary]
  ingredients:
    - 220 g grapes, washed and halved
    - 2 tsp olive-oil
    - 0.5 tsp rosemary, washed and finely chopped
    - 4 sourdough
    - 190 g ricotta
    - 1 tsp balsamic-vinegar
  steps:
    - Heat the oven to 220 °C (200 °C fan). Roll the grapes in the oil and rosemary in a small tin and roast for 14 minutes, until wrinkled.
    - Put the sourdough on the oven rack for the last 4 minutes to crisp, then spread it thickly with the ricotta.
    - Stir the vinegar into the sticky tin and scrape grapes and juices over the toast.

- title: Almond butter and pear toast
  introduction: Cool, juicy slices over a layer of gingery almond butter.
  meal: breakfast
  cuisine: international
  method: grill
  texture: crunchy
  temperature: room
  form: toast
  servings: 1
  minutes: 7
  activeMinutes: 6
  toppings: [pear, chia-seeds]
  ingredients:
    - 2 wholemeal-bread
    - 1.5 tbsp almond-butter
    - 2 pinch ground-ginger
    - 1 pear, ripe, washed
    - 1 tsp chia-seeds
  steps:
    - Toast the bread on a medium setting for 3 minutes, until golden.
    - Mix the almond butter with the ginger and spread it on while the toast is hot enough to loosen it.
    - Core the pear, slice it thinly and overlap the slices like roof tiles. Speckle with the chia seeds.

- title: Cannellini beans and sage on toast
  introduction: Tuscany's beans on toast, creamy and topped with brittle sage leaves.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 15
  activeMinutes: 11
  toppings: [cannellini-beans, sage]
  ingredients:
    - 2 tbsp olive-oil
    - 5 g sage, washed, leaves only
    - 1 garlic, thinly sliced
    - 240 g cannellini-beans, rinsed
    - 120 ml water
    - 2 pinch black-pepper
    - 4 wholemeal-bread
  steps:
    - Sizzle the sage in the oil over a medium heat for 1 minute, until it darkens, and lift it on to kitchen paper.
    - Let the garlic turn pale gold in the same oil, then add the beans, water and black pepper.
    - Simmer for 7 minutes, squashing some as you stir, until the liquid is thick.
    - Toast the bread, spoon the beans over it and crumble the sage on top.

- title: Creamed spinach on an English muffin
  introduction: The comforting part of eggs Florentine, with nutmeg and a little cheese.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: toast
  servings: 1
  minutes: 10
  activeMinutes: 10
  toppings: [spinach, italian-hard-cheese]
  ingredients:
    - 150 g spinach, washed
    - 30 g cream-cheese
    - 30 ml semi-skimmed-milk
    - 1 pinch nutmeg
    - 12 g italian-hard-cheese, grated
    - 1 english-muffin, split
  steps:
    - Wilt the wet spinach in a covered pan over a medium heat for 2 minutes. Press it dry in a sieve and chop.
    - Melt the cream cheese into the milk in the same pan, add the spinach and nutmeg and bubble for 2 minutes, until thick.
    - Toast the muffin, load each half with spinach and sprinkle with the hard cheese.

- title: Mackerel and beetroot smørrebrød
  introduction: A Danish open sandwich to eat with a knife and fork.
  meal: main
  cuisine: nordic
  method: no_cook
  texture: firm
  temperature: cold
  form: toast
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [tinned-mackerel, cooked-beetroot, dill, apple]
  ingredients:
    - 3 tbsp soured-cream
    - 2 tsp horseradish-sauce
    - 4 rye-bread
    - 120 g cooked-beetroot, sliced
    - 160 g tinned-mackerel
    - 0.5 apple, washed and cut in matchsticks
    - 12 g dill, washed
  steps:
    - Mix the soured cream with the horseradish sauce and cover the rye bread with it.
    - Blot the beetroot and lay it on in overlapping rows, followed by the mackerel in large flakes.
    - Crown each slice with apple and a good tuft of dill.

- title: New potato and chive open sandwich
  introduction: Cold waxy potatoes on dark bread are a Danish summer lunch, and milder than most.
  meal: snack
  cuisine: nordic
  method: simmer
  texture: firm
  temperature: cold
  form: toast
  servings: 2
  minutes: 32
  activeMinutes: 7
  toppings: [new-potatoes, chives]
  ingredients:
    - 220 g new-potatoes, scrubbed
    - 2 tsp mayonnaise
    - 2 tbsp skyr
    - 2 rye-bread
    - 1 tsp butter
    - 6 g chives, washed and snipped
  steps:
    - Simmer the potatoes whole over a medium heat for 16 minutes, until tender, then sit them in cold water for 10 minutes.
    - Scrape the butter over the rye bread and cover it with the potatoes, cut into coins.
    - Blend the mayonnaise with the skyr, run a line of it down the middle and bury it in chives.

- title: Cottage cheese and radish rye
  introduction: A Polish spring breakfast, cool and peppery with plenty of crunch.
  meal: breakfast
  cuisine: eastern_european
  method: no_cook
  texture: crunchy
  temperature: cold
  form: toast
  servings: 1
  minutes: 6
  activeMinutes: 6
  toppings: [cottage-cheese, radishes, dill]
  ingredients:
    - 5 radishes, washed
    - 100 g cottage-cheese
    - 30 g quark
    - 3 g dill, washed and chopped
    - 3 pinch caraway-seeds, crushed
    - 1.5 rye-bread
  steps:
    - Grate most of the radishes, give them a squeeze and slice the others into thin discs.
    - Stir the grated radish into the cottage cheese and quark with the caraway and half the dill.
    - Heap on the rye bread and decorate with the discs and the other half of the dill.

- title: Molletes with black beans and fresh salsa
  introduction: Mexico's cheese on toast has a layer of beans beneath and cold tomato on top.
  meal: main
  cuisine: mexican
  method: grill
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 18
  activeMinutes: 16
  toppings: [cheddar, tomato, coriander]
  ingredients:
    - 2 tomato, washed and diced
    - 0.3 red-onion, finely chopped
    - 12 g coriander, washed and chopped
    - 1 tbsp lime-juice
    - 240 g black-beans, rinsed
    - 0.5 tsp smoked-paprika
    - 2 wholemeal-roll, split
    - 70 g cheddar, grated
  steps:
    - For the salsa, combine the tomatoes, onion, coriander and lime juice.
    - Mash the beans in a pan with the paprika and a good splash of water over a medium heat for 4 minutes, until spreadable.
    - Grill the cut sides of the rolls on high for 1 minute. Add the beans and Cheddar and grill for 3 minutes, until molten.
    - Spoon on the salsa as they come out.

- title: Broad bean and lemon bruschetta
  introduction: Slipping the beans from their skins takes a few minutes and leaves them sweet and bright.
  meal: snack
  cuisine: italian
  method: simmer
  texture: crunchy
  temperature: room
  form: toast
  servings: 2
  minutes: 18
  activeMinutes: 14
  toppings: [broad-beans, basil, lemon-zest]
  ingredients:
    - 220 g broad-beans
    - 1 tbsp olive-oil
    - 2 tsp lemon-juice
    - 1 pinch salt
    - 8 g basil, washed and torn
    - 2 sourdough
    - 0.5 tsp lemon-zest, from washed fruit
  steps:
    - Boil the broad beans for 5 minutes, until tender, cool them under the tap and pinch off their grey jackets.
    - Pound half to a paste with the lemon juice, salt and most of the oil, then fold in the whole beans and basil.
    - Char the sourdough on a hot griddle for 1 minute a side. Top with the beans, lemon zest and the last drops of oil.

- title: Tahini and treacle toast
  introduction: Modelled on Turkish tahin pekmez, it tastes like runny halva.
  meal: snack
  cuisine: turkish
  method: grill
  texture: crunchy
  temperature: hot
  form: toast
  servings: 1
  minutes: 5
  activeMinutes: 4
  toppings: [tahini, black-treacle, walnuts]
  ingredients:
    - 1 wholemeal-bread
    - 1 tbsp tahini
    - 1.5 tsp black-treacle
    - 8 g walnuts, chopped
  steps:
    - Give the bread 3 minutes in the toaster on a medium setting, until crisp.
    - Stir the tahini well in its jar, then marble it with the treacle in a saucer. Stop while it is streaky, or it will stiffen.
    - Spread on the hot toast and stud with the walnuts.

- title: Cinnamon toast with apple purée
  introduction: Plain, sweet fingers of toast with a pot of cool apple for dipping.
  meal: snack
  cuisine: british
  method: grill
  texture: crunchy
  temperature: hot
  form: toast
  servings: 1
  minutes: 8
  activeMinutes: 6
  toppings: [cinnamon, apple-puree]
  ingredients:
    - 1.5 tsp dairy-free-spread
    - 1.5 tsp brown-sugar
    - 4 pinch cinnamon
    - 2 white-bread
    - 90 g apple-puree
  steps:
    - Work the dairy-free spread, sugar and cinnamon into a paste.
    - Grill the bread on medium-high for 1 minute, turn it over, scrape the paste across the pale side and grill for 2 minutes, until it fizzes.
    - Wait 1 minute for the sugar to harden, then cut into fingers and dip in the apple purée.

- title: Tuna melt with sweetcorn
  introduction: A store-cupboard lunch, lightened with yoghurt and sealed under cheese.
  meal: main
  cuisine: north_american
  method: grill
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 14
  activeMinutes: 9
  toppings: [cheddar, sweetcorn, tinned-tuna]
  ingredients:
    - 80 g sweetcorn
    - 120 g tinned-tuna
    - 1 spring-onion, sliced
    - 1 tbsp mayonnaise
    - 2 tbsp greek-yoghurt
    - 2 english-muffin, split
    - 60 g cheddar, grated
  steps:
    - Boil the sweetcorn for 3 minutes, drain and fork it together with the tuna, spring onion, mayonnaise and yoghurt.
    - Toast the muffin halves, mound the tuna on them and press the Cheddar over it.
    - Grill on medium-high for 4 minutes, until the filling is hot and the cheese runs down the sides.

- title: Crab toast with lime and chilli
  introduction: Sweet crab, barely dressed, on thin slices of cool cucumber.
  meal: snack
  cuisine: british
  method: grill
  texture: crunchy
  temperature: room
  form: toast
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [tinned-crab, cucumber, red-chilli, coriander]
  ingredients:
    - 100 g tinned-crab, well drained
    - 1.5 tbsp creme-fraiche
    - 2 tsp lime-juice
    - 0.5 red-chilli, washed, deseeded and finely chopped
    - 6 g coriander, washed and chopped
    - 2 wholemeal-bread
    - 0.2 cucumber, washed and thinly sliced
  steps:
    - Feel through the crab for bits of shell, then fold it with the crème fraîche, lime juice and most of the chilli and coriander.
    - Brown the bread under a hot grill for 1 to 2 minutes a side and let the steam leave it.
    - Layer on the cucumber and crab and fleck with the remaining chilli and coriander.

- title: Courgette ribbons and goat's cheese tartine
  introduction: Raw courgette relaxes in lemon and oil until it drapes over the toast.
  meal: main
  cuisine: french
  method: grill
  texture: crunchy
  temperature: room
  form: toast
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [courgette, goats-cheese, mint, pine-nuts]
  ingredients:
    - 1 courgette, washed
    - 1 tbsp lemon-juice
    - 2 tsp olive-oil
    - 4 sourdough
    - 80 g goats-cheese
    - 8 g mint, washed and torn
    - 15 g pine-nuts
  steps:
    - Shave the courgette lengthways with a peeler and leave it in the lemon juice and oil for 8 minutes, until supple.
    - Meanwhile, grill the sourdough on high for 2 minutes a side and spread with most of the goat's cheese.
    - Curl the ribbons on top and add the mint, pine nuts and crumbs of the remaining cheese.

- title: Curried chickpeas on toast
  introduction: Thick with coconut and tomato, and finished with a dab of chutney.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [chickpeas, mango-chutney, nigella-seeds]
  ingredients:
    - 2 tsp rapeseed-oil
    - 2 spring-onion, sliced
    - 2 tsp curry-powder
    - 1.5 tbsp tomato-puree
    - 240 g chickpeas, rinsed
    - 150 ml light-coconut-milk
    - 4 wholemeal-bread
    - 1 tbsp mango-chutney
    - 4 pinch nigella-seeds
  steps:
    - Stir the spring onions, curry powder and tomato purée in the oil over a medium heat for 2 minutes, until brick red.
    - Add the chickpeas and coconut milk and simmer for 7 minutes, crushing a few so that they will not roll off.
    - Toast the bread and top with the chickpeas, chutney and nigella seeds.

- title: Strawberry and cream cheese bagel
  introduction: Like a slice of cheesecake that you can have for breakfast.
  meal: breakfast
  cuisine: north_american
  method: no_cook
  texture: firm
  temperature: cold
  form: toast
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [strawberries, cream-cheese]
  ingredients:
    - 90 g strawberries, washed and hulled
    - 35 g cream-cheese
    - 1 tsp icing-sugar
    - 0.2 tsp vanilla
    - 1 bagel, split
  steps:
    - Mash the ripest of the strawberries into the cream cheese with the icing sugar and vanilla, until streaked pink.
    - Spread it round both halves of the bagel.
    - Slice the other berries and press them on in a ring.

- title: Roasted pepper and anchovy toasts
  introduction: Sweet, salty and sharp, like something from a tapas bar.
  meal: snack
  cuisine: iberian
  method: grill
  texture: crunchy
  temperature: hot
  form: toast
  servings: 2
  minutes: 20
  activeMinutes: 9
  toppings: [red-pepper, anchovy, parsley]
  ingredients:
    - 1.5 red-pepper, cut in thin strips
    - 2 tsp olive-oil
    - 1 tsp sherry-vinegar
    - 2 sourdough
    - 2 anchovy, halved lengthways
    - 6 g parsley, washed and chopped
  steps:
    - Coat the peppers in the oil and roast close under a hot grill for 12 minutes, turning once, until soft and scorched. Splash with the vinegar.
    - Toast the sourdough, tangle the peppers on it and cross the anchovy over them.
    - Return to the grill for 2 minutes, until the anchovy is melting and piping hot. Add the parsley.

- title: Artichoke and mozzarella melt
  introduction: A white pizza in all but name, with peppery leaves thrown on at the end.
  meal: main
  cuisine: italian
  method: grill
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 13
  activeMinutes: 8
  toppings: [mozzarella, artichoke-hearts, rocket]
  ingredients:
    - 100 g artichoke-hearts, rinsed and sliced
    - 2 tsp olive-oil
    - 0.5 tsp dried-oregano
    - 0.5 tsp lemon-zest, from washed fruit
    - 4 white-bread
    - 125 g mozzarella, torn
    - 25 g rocket, washed
  steps:
    - Dry the artichokes in a cloth and dress them with the oil, oregano and lemon zest.
    - Crisp the bread under a hot grill for 1 minute a side, then cover with the artichokes and mozzarella.
    - Grill for 4 minutes, until the cheese has pooled and freckled, and top with the rocket.

- title: Baked sesame prawn toast
  introduction: The takeaway favourite, crisped on a hot tray.
  meal: snack
  cuisine: chinese
  method: bake
  texture: crunchy
  temperature: hot
  form: toast
  servings: 2
  minutes: 30
  activeMinutes: 8
  toppings: [sesame-seeds]
  ingredients:
    - 100 g prawns
    - 1 spring-onion, chopped
    - 5 g ginger, grated
    - 1 tsp cornflour
    - 0.5 tsp soy-sauce
    - 2 white-bread
    - 2 tsp rapeseed-oil
    - 2 tbsp sesame-seeds
  steps:
    - Heat the oven to 210 °C (190 °C fan), with a baking tray inside. Pulse the prawns, spring onion, ginger, cornflour and soy sauce to a sticky paste.
    - Brush the underside of the bread with the oil, spread the paste on top and press it into the sesame seeds.
    - Cut in triangles and bake seed side up for 11 minutes, until the prawn layer is opaque throughout and the base is crisp.
