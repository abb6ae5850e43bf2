- title: Gado-gado
  introduction: Indonesia's cooked salad puts vegetables, egg and tofu under a rich peanut sauce.
  meal: salad
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 35
  activeMinutes: 25
  toppings: [egg, firm-tofu, green-beans, new-potatoes, peanut-butter]
  ingredients:
    - 250 g new-potatoes, thickly sliced
    - 2 egg
    - 200 g green-beans, halved
    - 120 g beansprouts
    - 200 g firm-tofu, cut in triangles
    - 2 tsp rapeseed-oil
    - 4 tbsp peanut-butter
    - 2 tsp tamarind-paste
    - 2 tsp tamari
    - 1 tbsp sweet-chilli-sauce
  steps:
    - Boil the potatoes and eggs for 10 minutes, until the eggs are hard-boiled, and lift the eggs into cold water.
    - Add the green beans to the pan for 3 minutes, then the beansprouts for 2 minutes, until piping hot. Drain and leave to cool.
    - Brown the tofu in the oil over a medium-high heat for 3 minutes a side.
    - Whisk the peanut butter, tamarind, tamari and sweet chilli sauce with enough hot water to make it pour thickly.
    - Lay out the vegetables, tofu and peeled, halved eggs and cover with the sauce.

- title: Vietnamese chicken and cabbage salad
  introduction: Gỏi gà is a light tangle of shredded chicken, crisp cabbage and mint.
  meal: salad
  cuisine: vietnamese
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 35
  activeMinutes: 18
  toppings: [chicken-breast, white-cabbage, carrot, mint, peanuts]
  ingredients:
    - 2 chicken-breast
    - 1 shallot, sliced in rings
    - 2 tbsp rice-vinegar
    - 1 tbsp caster-sugar
    - 220 g white-cabbage, washed and finely shredded
    - 1 carrot, peeled and cut in matchsticks
    - 2 tsp fish-sauce
    - 15 g mint, washed and torn
    - 30 g peanuts, crushed
  steps:
    - Slip the chicken into simmering water and cook gently for 15 minutes, until cooked through. Cool it on a board for 10 minutes.
    - Meanwhile, pickle the shallot in the vinegar and sugar, and squeeze the cabbage and carrot in your hands until they relax.
    - Pull the chicken into fine shreds. Toss with the vegetables, the shallot and its liquid, and the fish sauce.
    - Add the mint and peanuts last.

- title: Bún with lemongrass pork and herbs
  introduction: Caramelised pork goes over cool noodles with handfuls of leaves.
  meal: salad
  cuisine: vietnamese
  method: grill
  texture: firm
  temperature: room
  form: noodles
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [pork-fillet, cucumber, mint, coriander]
  ingredients:
    - 240 g pork-fillet, thinly sliced
    - 2 lemongrass, tender part minced
    - 2 tsp rapeseed-oil
    - 2 tsp fish-sauce
    - 4 tsp brown-sugar
    - 110 g rice-vermicelli
    - 2 tbsp lime-juice
    - 60 g round-lettuce, washed and shredded
    - 0.4 cucumber, washed and cut in batons
    - 10 g mint, washed
    - 10 g coriander, washed
  steps:
    - Mix the pork with the lemongrass, oil and half each of the fish sauce and sugar. Marinate in the fridge for 20 minutes.
    - Meanwhile, boil the noodles for 3 minutes, until just tender, and rinse cold. Stir the remaining fish sauce and sugar with the lime juice and the same amount of water.
    - Spread the pork on a tray and grill on high for 4 minutes a side, until charred at the edges with no pink.
    - Fill bowls with the lettuce, noodles, cucumber, mint and coriander. Add the pork and pour the dressing over.

- title: Thai beef salad with mint
  introduction: Quickly seared strips of steak soak up a hot and sour dressing.
  meal: salad
  cuisine: thai
  method: pan_cook
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 15
  toppings: [beef-steak, cherry-tomatoes, cucumber, mint, red-chilli]
  ingredients:
    - 2 tbsp lime-juice
    - 2 tsp fish-sauce
    - 2 tsp brown-sugar
    - 0.5 red-chilli, washed and sliced
    - 2 tsp rapeseed-oil
    - 280 g beef-steak, cut in thin strips across the grain
    - 0.5 cucumber, washed and sliced
    - 10 cherry-tomatoes, washed and halved
    - 1 celery, washed and finely sliced
    - 20 g mint, washed, leaves picked
  steps:
    - Stir the lime juice, fish sauce, sugar and chilli in a large bowl.
    - Get the oil very hot in a wide pan and sear the beef for 4 minutes, turning once, until browned and no longer pink.
    - Tip it into the dressing with its juices and let it sit for 5 minutes.
    - Toss in the cucumber, tomatoes, celery and mint.

- title: Larb with turkey and toasted rice
  introduction: Ground toasted rice gives this limey minced salad its nutty, sandy crunch.
  meal: salad
  cuisine: thai
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [turkey-mince, little-gem, coriander, shallot]
  ingredients:
    - 20 g jasmine-rice
    - 300 g turkey-mince
    - 2 shallot, thinly sliced
    - 2 tsp fish-sauce
    - 0.5 tsp chilli-flakes
    - 2 tbsp lime-juice
    - 20 g coriander, washed and chopped
    - 2 little-gem, washed and separated
  steps:
    - Toast the rice in a dry pan over a medium heat for 5 minutes, until deep gold. Pound it to a fine powder in a mortar.
    - Put the turkey in the pan with a good splash of water. Cook for 8 minutes, breaking it up, until no pink is left.
    - Stir in the rice powder for 1 minute. Off the heat, add the shallots, fish sauce, chilli flakes, lime juice and coriander.
    - Spoon into the lettuce cups and eat with your hands.

- title: Glass noodle salad with prawns and lime
  introduction: Clear, springy noodles carry a lively dressing in this oil-free Thai favourite.
  meal: salad
  cuisine: thai
  method: simmer
  texture: firm
  temperature: room
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [prawns, tomato, coriander, peanuts]
  ingredients:
    - 100 g glass-noodles
    - 170 g prawns
    - 2 tbsp lime-juice
    - 1 tsp fish-sauce
    - 2 tsp sweet-chilli-sauce
    - 1 tomato, washed and cut in thin wedges
    - 2 spring-onion, washed and shredded
    - 12 g coriander, washed and torn
    - 20 g peanuts, chopped
  steps:
    - Simmer the noodles for 4 minutes, until see-through. Lift them into a sieve with tongs, rinse and snip shorter.
    - Poach the prawns in the same water for 3 minutes, until pink and opaque all through.
    - Mix the lime juice, fish sauce and sweet chilli sauce, and turn the drained prawns in it.
    - Add the noodles, tomato, spring onions and coriander, lift to mix, and top with the peanuts.

- title: Mango, tofu and cashew salad
  introduction: Golden cubes of tofu are tossed with juicy mango and crisp leaves.
  meal: salad
  cuisine: southeast_asian
  method: pan_cook
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [mango, firm-tofu, cashews, basil]
  ingredients:
    - 280 g firm-tofu, patted dry and cubed
    - 1 tbsp cornflour
    - 1 tbsp rapeseed-oil
    - 35 g cashews
    - 1 tbsp tamari
    - 1 mango, washed, peeled and cut in strips
    - 150 g chinese-leaf, washed and shredded
    - 2 tbsp lime-juice
    - 15 g basil, washed
  steps:
    - Dust the tofu with the cornflour and cook in the oil over a medium-high heat for 8 minutes, turning, until crusty.
    - Add the cashews for 2 minutes to colour. Take off the heat and shake in the tamari.
    - Toss the mango and Chinese leaf with the lime juice and basil, then scatter the tofu and nuts over.

- title: Bang bang chicken salad
  introduction: The name comes from tapping the chicken to loosen it, ready for a sesame sauce.
  meal: salad
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 50
  activeMinutes: 15
  toppings: [chicken-thigh, cucumber, spring-onion, sesame-seeds]
  ingredients:
    - 3 chicken-thigh
    - 10 g ginger (infused), sliced
    - 3 tbsp tahini
    - 1 tbsp soy-sauce
    - 1 tbsp rice-vinegar
    - 2 tsp caster-sugar
    - 4 pinch chilli-flakes
    - 0.6 cucumber, washed and cut in matchsticks
    - 1 spring-onion, washed and shredded
    - 2 tsp sesame-seeds
  steps:
    - Cover the chicken and ginger with water, bring to the boil and simmer on low for 18 minutes, until the juices run clear. Lift out the meat to cool for 15 minutes, keeping the broth.
    - Beat the tahini, soy sauce, vinegar, sugar and chilli flakes with enough broth to run off a spoon.
    - Tap the chicken with a rolling pin until the fibres part, and tear it into strips.
    - Pile it on the cucumber, coat with the sauce and add the spring onion and sesame seeds.

- title: Hiyashi chuka, chilled noodles with omelette ribbons
  introduction: Japan's hot-weather noodles come ice cold in a light sweet-sour sauce.
  meal: salad
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: cold
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [egg, cucumber, tomato]
  ingredients:
    - 125 g egg-noodles
    - 2 egg
    - 1 tsp sesame-oil
    - 1 tbsp soy-sauce
    - 1.5 tbsp rice-vinegar
    - 2 tsp caster-sugar
    - 5 g ginger, grated
    - 0.3 cucumber, washed and cut in fine strips
    - 1 tomato, washed and sliced
  steps:
    - Boil the noodles for 4 minutes, until springy, then rub them under cold water until thoroughly chilled.
    - Beat the eggs. Wipe a large non-stick pan with half the oil and cook them in a thin sheet over a medium heat for 3 minutes, until fully set. Roll up and slice finely.
    - Mix the soy sauce, vinegar, sugar, ginger and remaining oil with a good splash of cold water.
    - Fan the omelette, cucumber and tomato over the noodles and pour the sauce around.

- title: Bibim guksu, spicy cold noodles
  introduction: Glossy red Korean noodles are cooled down with slivers of pear.
  meal: salad
  cuisine: korean
  method: simmer
  texture: firm
  temperature: cold
  form: noodles
  servings: 2
  minutes: 15
  activeMinutes: 12
  toppings: [pear, red-cabbage, nori, sesame-seeds]
  ingredients:
    - 4 tsp gochujang
    - 1.5 tbsp rice-vinegar
    - 2 tsp maple-syrup
    - 1 tbsp sesame-oil
    - 1 pear, washed
    - 140 g soba-noodles
    - 80 g red-cabbage, washed and finely shredded
    - 1 nori, crumbled
    - 2 tsp sesame-seeds
  steps:
    - Stir the gochujang, vinegar, maple syrup and sesame oil together. Grate in half the pear and cut the other half into slivers.
    - Cook the noodles in fast-boiling water for 5 minutes, until tender, and wash in cold water until they no longer feel starchy.
    - Work the sauce through the noodles and cabbage until evenly red.
    - Crown with the pear slivers, nori and sesame seeds.

- title: Cooked salmon poke bowl
  introduction: Glazed cubes of salmon stand in for the raw fish of the Hawaiian bowl.
  meal: salad
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: warm
  form: bowl
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [salmon, mango, edamame, spring-onion]
  ingredients:
    - 120 g sushi-rice, rinsed
    - 170 ml water
    - 80 g edamame
    - 2 salmon, skinned and cubed
    - 1 tsp sesame-oil
    - 1 tbsp tamari
    - 2 tsp honey
    - 1 tbsp rice-vinegar
    - 0.4 mango, washed, peeled and diced
    - 1 spring-onion, washed and sliced
  steps:
    - Bring the rice and water to the boil, cover tightly and cook on a low heat for 12 minutes. Leave it unopened off the heat for 10 minutes.
    - Meanwhile, boil the edamame for 5 minutes. Sear the salmon in the oil over a medium heat for 6 minutes, until opaque to the centre, then bubble the tamari and honey around it to glaze.
    - Cut the vinegar through the rice, spoon into bowls and wait 5 minutes, until just warm.
    - Set the salmon, edamame and mango on top in clusters and sprinkle with the spring onion.

- title: Tempeh and pineapple salad
  introduction: Sticky, savoury tempeh is set against sharp fruit and raw crunch.
  meal: salad
  cuisine: southeast_asian
  method: pan_cook
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 25
  activeMinutes: 18
  toppings: [tempeh, pineapple, red-pepper, coriander]
  ingredients:
    - 200 g tempeh, cut in thin batons
    - 1 tbsp coconut-oil
    - 1 tbsp tamari
    - 2 tsp brown-sugar
    - 220 g pineapple, cut in small wedges
    - 1 red-pepper, washed and thinly sliced
    - 100 g romaine-lettuce, washed and sliced
    - 1 tbsp lime-juice
    - 15 g coriander, washed
  steps:
    - Simmer the tempeh in water for 5 minutes to take away any bitterness, and dry it on a cloth.
    - Cook it in the oil over a medium-high heat for 6 minutes, until golden and piping hot. Add the tamari and sugar and toss for 30 seconds, until lacquered.
    - Mix the pineapple, red pepper and lettuce with the lime juice.
    - Strew the tempeh and coriander sprigs on top.

- title: Smoked tofu, sugar snap and sesame salad
  introduction: Split pods catch a creamy orange and sesame dressing.
  meal: salad
  cuisine: international
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 12
  toppings: [smoked-tofu, sugar-snap-peas, carrot, sesame-seeds]
  ingredients:
    - 220 g sugar-snap-peas
    - 1 tbsp sesame-seeds
    - 1.5 tbsp tahini
    - 4 tbsp orange-juice
    - 1 tsp soy-sauce
    - 225 g smoked-tofu, from a newly opened pack, thinly sliced
    - 1 carrot, peeled and shaved into ribbons
  steps:
    - Blanch the sugar snap peas in boiling water for 90 seconds, until vivid green. Chill under the tap and split lengthways.
    - Toast the sesame seeds in the dried pan over a medium heat for 2 minutes, until they start to jump.
    - Whisk the tahini, orange juice and soy sauce until creamy.
    - Layer the pods with the tofu and carrot, trickling on dressing and seeds as you go.

- title: Paneer tikka salad
  introduction: Spiced paneer is charred under the grill and served with a cool mint dressing.
  meal: salad
  cuisine: south_asian
  method: grill
  texture: firm
  temperature: hot
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [paneer, green-pepper, red-onion, mint]
  ingredients:
    - 140 g natural-yoghurt
    - 1.5 tsp garam-masala
    - 0.5 tsp turmeric
    - 3 pinch salt
    - 180 g paneer, cubed
    - 1 green-pepper, cut in squares
    - 0.5 red-onion, cut in petals
    - 15 g mint, washed and chopped
    - 1 tbsp mango-chutney
    - 70 g spinach, washed
  steps:
    - Mix half the yoghurt with the garam masala, turmeric and salt, and coat the paneer, green pepper and onion in it.
    - Grill on a foil-lined tray under a high heat for 10 minutes, turning halfway, until blackened at the corners.
    - Meanwhile, stir the chutney and most of the mint into the remaining yoghurt.
    - Slide the tikka on to the spinach and finish with the dressing and the last of the mint.
