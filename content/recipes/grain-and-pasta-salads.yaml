- title: Kisir, spicy bulgur salad
  introduction: Brick-red, herby bulgur to scoop up in crisp lettuce leaves.
  meal: salad
  cuisine: turkish
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 30
  activeMinutes: 12
  toppings: [bulgur, parsley, spring-onion, little-gem]
  ingredients:
    - 150 g bulgur
    - 280 ml water
    - 2 tbsp tomato-puree
    - 1 tsp chilli-flakes
    - 1 tsp ground-cumin
    - 3 pinch salt
    - 2 tbsp olive-oil
    - 2 tbsp lemon-juice
    - 3 spring-onion, washed and finely sliced
    - 40 g parsley, washed and finely chopped
    - 2 little-gem, washed
  steps:
    - Bring the bulgur and water to the boil and simmer over a low heat for 3 minutes. Cover and leave off the heat for 15 minutes, until swollen and dry.
    - Work in the tomato purée, chilli flakes, cumin and salt with the back of a spoon, until every grain is red. Spread out to cool for 5 minutes.
    - Mix in the oil, lemon juice, spring onions and parsley.
    - Separate the lettuce leaves and use them as scoops.

- title: Freekeh with roasted carrots and dates
  introduction: Smoky green wheat meets sticky carrots and a splash of orange.
  meal: salad
  cuisine: middle_eastern
  method: roast
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 55
  activeMinutes: 12
  toppings: [carrot, dates, freekeh, dill]
  ingredients:
    - 4 carrot, quartered lengthways
    - 2 tbsp olive-oil
    - 1 tsp cumin-seeds
    - 3 pinch salt
    - 120 g freekeh, rinsed
    - 3 dates, sliced
    - 3 tbsp orange-juice
    - 12 g dill, washed and chopped
  steps:
    - Heat the oven to 210 °C (190 °C fan). Roll the carrots in half the oil with the cumin seeds and salt. Roast for 28 minutes, until wrinkled and brown at the tips.
    - Meanwhile, boil the freekeh for 20 minutes, until pleasantly chewy, and soak the dates in the orange juice.
    - Drain the freekeh and tip it into the roasting tin with the dates, their juice and the remaining oil, scraping up the sticky bits.
    - Cool for 8 minutes, until just warm, then add the dill.

- title: Giant couscous with apricots and pistachios
  introduction: Toasted pearls of couscous are flecked with orange fruit and green nuts.
  meal: salad
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [giant-couscous, dried-apricots, pistachios, mint]
  ingredients:
    - 140 g giant-couscous
    - 1 tbsp olive-oil
    - 4 pinch cinnamon
    - 300 ml vegetable-stock
    - 8 dried-apricots, sliced
    - 1 tbsp lemon-juice
    - 15 g mint, washed and shredded
    - 40 g rocket, washed
    - 35 g pistachios, chopped
    - 1 pinch salt
  steps:
    - Stir the couscous in the oil over a medium heat for 2 minutes, until patchily golden.
    - Add the cinnamon, stock, salt and apricots. Cover and simmer gently for 9 minutes, until the liquid has gone and the pearls are bouncy.
    - Spread over a large plate, sprinkle with the lemon juice and cool for 6 minutes.
    - Fork through the mint, rocket and pistachios.

- title: Pearl barley, mushroom and parsley salad
  introduction: Deeply browned mushrooms and whole parsley leaves make an earthy autumn bowl.
  meal: salad
  cuisine: central_european
  method: simmer
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 50
  activeMinutes: 15
  toppings: [chestnut-mushrooms, pearl-barley, parsley, sunflower-seeds]
  ingredients:
    - 130 g pearl-barley, rinsed
    - 2 tbsp rapeseed-oil
    - 300 g chestnut-mushrooms, quartered
    - 1 leek, thinly sliced
    - 0.5 tsp caraway-seeds
    - 4 pinch salt
    - 1 tbsp cider-vinegar
    - 30 g parsley, washed, leaves picked
    - 20 g sunflower-seeds
  steps:
    - Simmer the barley in plenty of water for 35 minutes, until plump with a little chew, and drain.
    - Meanwhile, heat the oil in a wide pan and brown the mushrooms over a high heat for 7 minutes. Lower the heat, add the leek, caraway and salt and soften for 5 minutes.
    - Splash the vinegar into the pan, stir in the barley and set aside for 10 minutes, until just warm.
    - Toss with the parsley and sunflower seeds.

- title: Spelt with roasted squash and sage
  introduction: Nutty grains catch the sweet juices of squash and onion, under crisp sage leaves.
  meal: salad
  cuisine: italian
  method: roast
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 55
  activeMinutes: 12
  toppings: [butternut-squash, pearled-spelt, sage, pumpkin-seeds]
  ingredients:
    - 400 g butternut-squash, peeled and cubed
    - 1 red-onion, cut in wedges
    - 2 tbsp olive-oil
    - 3 pinch salt
    - 130 g pearled-spelt
    - 6 g sage, washed, leaves picked
    - 20 g pumpkin-seeds
    - 1 tbsp balsamic-vinegar
  steps:
    - Heat the oven to 200 °C (180 °C fan). Spread the squash and onion on a tray with the salt and most of the oil. Roast for 25 minutes, until soft.
    - Meanwhile, boil the spelt for 20 minutes, until the grains begin to split, then drain.
    - Rub the sage and pumpkin seeds with the last of the oil, scatter them on the tray and roast for 5 minutes more, until crisp.
    - Fold everything together with the vinegar and rest for 8 minutes, until just warm.

- title: Wild rice, cranberry and pecan salad
  introduction: Dark, chewy grains with tart fruit and toasted nuts, good for a festive table.
  meal: salad
  cuisine: north_american
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [wild-rice, dried-cranberries, pecans, celery]
  ingredients:
    - 130 g wild-rice
    - 40 g pecans
    - 40 g dried-cranberries
    - 1 tbsp cider-vinegar
    - 1 tsp orange-zest, from washed fruit
    - 1 tbsp olive-oil
    - 3 pinch salt
    - 2 celery, washed and thinly sliced
    - 12 g parsley, washed and chopped
  steps:
    - Simmer the wild rice in a deep pan of water for 45 minutes, until most grains have burst to show their pale insides.
    - Meanwhile, toast the pecans in a dry pan over a medium heat for 3 minutes, until fragrant. Soak the cranberries with the vinegar, orange zest, oil and salt.
    - Rinse the rice under the tap until cold and drain it thoroughly.
    - Mix with the cranberries and their dressing, the celery, parsley and broken pecans. Eat now, or chill and eat within 24 hours.

- title: Brown rice, edamame and avocado bowl
  introduction: A pouch of rice and a gingery dressing make this green bowl a very easy lunch.
  meal: salad
  cuisine: japanese
  method: microwave
  texture: firm
  temperature: room
  form: bowl
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [avocado, edamame, radishes, nori]
  ingredients:
    - 180 g edamame
    - 250 g cooked-brown-rice, from a pouch
    - 1 tbsp tamari
    - 1 tbsp rice-vinegar
    - 1 tsp maple-syrup
    - 8 g ginger, grated
    - 1 avocado, sliced
    - 6 radishes, washed and sliced
    - 1 nori
  steps:
    - Boil the edamame for 5 minutes, until tender, and refresh in cold water.
    - Meanwhile, microwave the rice on full power for 2 minutes, until piping hot, and spread it in wide bowls to lose its steam.
    - Mix the tamari, vinegar, maple syrup and ginger, and stir half into the rice.
    - Arrange the edamame, avocado and radishes on top. Spoon on the rest of the dressing and snip the nori over with scissors.

- title: Millet salad with roasted peppers and basil
  introduction: Toasting keeps the millet fluffy, and a jar of peppers brings the sweetness.
  meal: salad
  cuisine: international
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 35
  activeMinutes: 10
  toppings: [roasted-peppers, millet, basil, green-olives]
  ingredients:
    - 130 g millet
    - 280 ml water
    - 160 g roasted-peppers, cut in strips
    - 25 g green-olives, sliced
    - 1.5 tbsp olive-oil
    - 2 tsp sherry-vinegar
    - 20 g basil, washed and torn
  steps:
    - Shake the millet in a dry saucepan over a medium heat for 3 minutes, until it smells toasty.
    - Pour in the water carefully, as it will spit. Once it boils, cover and cook on low for 15 minutes, until absorbed, then rake on to a plate and cool for 10 minutes.
    - Meanwhile, let the roasted peppers and olives sit in the oil and vinegar.
    - Crumble in the millet, breaking up any clumps, and toss with the basil.

- title: Buckwheat, cucumber and dill salad
  introduction: A cool, clean-tasting grain salad with hardly any smell.
  meal: salad
  cuisine: eastern_european
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 25
  activeMinutes: 10
  toppings: [cucumber, buckwheat, radishes, dill]
  ingredients:
    - 130 g buckwheat
    - 0.7 cucumber, washed and diced
    - 5 radishes, washed and quartered
    - 3 pinch salt
    - 1 tbsp rapeseed-oil
    - 1 tbsp lemon-juice
    - 15 g dill, washed and chopped
  steps:
    - Simmer the buckwheat in lots of water for 10 minutes, until tender but not burst.
    - Rinse until cold, then leave it in the sieve for 10 minutes to drip dry.
    - Meanwhile, sprinkle the cucumber and radishes with the salt, and pour off the liquid that gathers.
    - Combine the grains and vegetables with the oil, lemon juice and dill.

- title: Orzo salad with lemon and asparagus
  introduction: Tiny pasta and spring vegetables share a pan, then a light, zesty dressing.
  meal: salad
  cuisine: italian
  method: simmer
  texture: firm
  temperature: cold
  form: short_pasta
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [asparagus, peas, chives, lemon-zest]
  ingredients:
    - 140 g orzo
    - 160 g asparagus, sliced on the slant
    - 50 g peas
    - 1 tbsp olive-oil
    - 1 tsp lemon-zest, from washed fruit
    - 1 tbsp lemon-juice
    - 2 pinch salt
    - 8 g chives, washed and snipped
  steps:
    - Boil the orzo for 6 minutes. Drop in the asparagus and peas and boil for another 3 minutes, until all are just tender.
    - Drain in a fine sieve and cool under the tap, shaking well afterwards.
    - Stir in the oil first, to separate the pasta, then the lemon zest, lemon juice, salt and chives.

- title: Pesto pasta salad with cherry tomatoes
  introduction: Fresh pesto takes a moment in the blender and clings to every twist.
  meal: salad
  cuisine: italian
  method: simmer
  texture: firm
  temperature: cold
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [cherry-tomatoes, mozzarella, basil]
  ingredients:
    - 140 g fusilli
    - 35 g basil, washed
    - 20 g pine-nuts
    - 20 g italian-hard-cheese, grated
    - 0.5 garlic
    - 2 tbsp olive-oil
    - 10 cherry-tomatoes, washed and halved
    - 80 g mozzarella, torn
  steps:
    - Boil the fusilli for 12 minutes, until a little softer than usual, because it firms as it cools.
    - Meanwhile, blend most of the basil with the pine nuts, hard cheese, garlic, oil and a good splash of cold water to a loose paste.
    - Rinse the pasta cold, drain and coat it in the pesto.
    - Tumble in the tomatoes, mozzarella and the basil leaves you kept back.

- title: Italian rice salad with tuna and artichokes
  introduction: This is the cold lunch that Italian families take to the beach, full of small sharp surprises.
  meal: salad
  cuisine: italian
  method: simmer
  texture: firm
  temperature: cold
  form: rice_dish
  servings: 2
  minutes: 50
  activeMinutes: 10
  toppings: [artichoke-hearts, tinned-tuna, peas, red-pepper]
  ingredients:
    - 130 g long-grain-rice
    - 80 g peas
    - 110 g tinned-tuna
    - 120 g artichoke-hearts, quartered
    - 1 gherkin, diced
    - 0.5 red-pepper, washed and diced
    - 1.5 tbsp olive-oil
    - 2 tsp white-wine-vinegar
  steps:
    - Boil the rice in plenty of water for 12 minutes, until tender, adding the peas for the last 3 minutes.
    - Cool it at once under cold running water and drain hard.
    - Flake in the tuna and mix with the artichokes, gherkin, red pepper, oil and vinegar.
    - Cover and chill for 30 minutes. Keep it in the fridge and eat within 24 hours.

- title: Plain chicken and rice salad with melon
  introduction: Poached chicken, white rice and cold sweet melon, for days when you want nothing loud.
  meal: salad
  cuisine: international
  method: simmer
  texture: firm
  temperature: cold
  form: rice_dish
  servings: 2
  minutes: 45
  activeMinutes: 10
  toppings: [cantaloupe-melon, chicken-breast, mint]
  ingredients:
    - 1.5 chicken-breast
    - 120 g basmati-rice, rinsed
    - 200 g cantaloupe-melon, washed, peeled and cubed
    - 1 tbsp olive-oil
    - 3 pinch salt
    - 3 g mint, washed and finely shredded
  steps:
    - Poach the chicken in barely bubbling water for 15 minutes, until no pink remains in the thickest part. A lid keeps the smell down.
    - Meanwhile, boil the rice for 11 minutes, until soft, and rinse it cold straight away.
    - Shred the chicken on to a plate and chill it with the rice for 20 minutes.
    - Toss both with the melon, oil, salt and mint. Keep cold and finish within 24 hours.

- title: Curd rice with cucumber and ginger
  introduction: South India's comfort food is soft rice folded through cool, mild yoghurt.
  meal: salad
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: cold
  form: rice_dish
  servings: 2
  minutes: 45
  activeMinutes: 10
  toppings: [cucumber]
  ingredients:
    - 110 g basmati-rice, rinsed
    - 380 ml water
    - 6 g ginger, finely grated
    - 120 ml lactose-free-milk, cold
    - 300 g lactose-free-yoghurt
    - 0.3 cucumber, washed, peeled and deseeded
    - 2 pinch salt
  steps:
    - Bring the rice, water and ginger to the boil, then cover and cook over a low heat for 20 minutes, until very soft.
    - Mash it lightly with the cold milk, spread it in a shallow dish and chill for 15 minutes.
    - Grate the cucumber finely and fold most of it into the rice with the yoghurt and salt.
    - Top with the remaining cucumber. Keep any extra in the fridge and eat within 24 hours.

- title: Soft potato and carrot salad, Japanese style
  introduction: Halfway to mash, this creamy salad is dotted with tender carrot and egg.
  meal: salad
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: cold
  form: mash
  servings: 2
  minutes: 55
  activeMinutes: 15
  toppings: [carrot, egg]
  ingredients:
    - 2 potato, peeled and cubed
    - 1 carrot, peeled and cut in thin quarter moons
    - 1 egg
    - 4 tsp mayonnaise
    - 45 ml lactose-free-milk
    - 0.5 tsp caster-sugar
    - 2 pinch salt
  steps:
    - Simmer the potatoes and carrot together for 15 minutes, until both squash under a fork.
    - Meanwhile, boil the egg for 10 minutes, until hard-boiled, then cool it under the tap, shell it and chop it finely.
    - Drain the vegetables and crush the potato, leaving the carrot in pieces. Spread out and chill for 30 minutes.
    - Stir the mayonnaise, milk, sugar and salt together and fold in with the egg, until it holds in a soft mound.

- title: Cold rice noodles with peeled cucumber and silken tofu
  introduction: Short, slippery noodles and tofu rest in a faintly savoury iced broth.
  meal: salad
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: cold
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [silken-tofu, cucumber]
  ingredients:
    - 120 g rice-vermicelli
    - 0.4 cucumber, peeled, deseeded and thinly sliced
    - 1 tsp tamari
    - 1 tsp sesame-oil
    - 1 tsp caster-sugar
    - 100 ml water
    - 2 ice
    - 300 g silken-tofu, from a sealed carton
  steps:
    - Simmer the noodles and cucumber together for 5 minutes, until the noodles are very soft and the slices are translucent.
    - Rinse in a sieve until quite cold, then snip into short lengths with scissors.
    - Stir the tamari, oil and sugar into the water with the ice, until it melts.
    - Share the noodles between bowls, add scoops of tofu and pour the cold broth round.

- title: Macaroni salad with egg and mild yoghurt dressing
  introduction: The pasta is cooked soft on purpose, as it is in Hawaii, and there is no onion or vinegar.
  meal: salad
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: cold
  form: short_pasta
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [egg, carrot]
  ingredients:
    - 120 g macaroni
    - 0.5 carrot, peeled and finely grated
    - 2 egg
    - 140 g lactose-free-yoghurt
    - 1 tsp mayonnaise
    - 2 pinch salt
  steps:
    - Boil the macaroni for 15 minutes, until fat and very soft, with the carrot added for the last 5 minutes. Drain and rinse cold.
    - Meanwhile, give the eggs 10 minutes in boiling water, until hard-boiled. Cool and peel them.
    - Mash the yolks into the yoghurt, mayonnaise and salt, and chop the whites small.
    - Fold everything together and chill for 15 minutes, so that the pasta takes up the dressing.

- title: Strawberry, spinach and quinoa salad
  introduction: Some of the berries are crushed to make the pink dressing for this summer plate.
  meal: salad
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 25
  activeMinutes: 10
  toppings: [strawberries, spinach, quinoa, sunflower-seeds]
  ingredients:
    - 110 g quinoa, rinsed
    - 250 g strawberries, washed and hulled
    - 1 tbsp balsamic-vinegar
    - 1 tbsp olive-oil
    - 1 tsp poppy-seeds
    - 2 pinch salt
    - 80 g spinach, washed
    - 25 g sunflower-seeds
  steps:
    - Boil the quinoa for 14 minutes, until the little tails uncurl. Rinse cold and press out the water.
    - Crush the ripest few strawberries with a fork and mix with the vinegar, oil, poppy seeds and salt. Quarter the others.
    - Toss the quinoa and spinach in the dressing, then add the quartered berries and sunflower seeds.
