- title: Kale salad with tahini and crisp chickpeas
  introduction: A short massage makes raw kale silky, and roasted chickpeas do the job of croutons.
  meal: salad
  cuisine: international
  method: roast
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 45
  activeMinutes: 12
  toppings: [chickpeas, kale, tahini]
  ingredients:
    - 240 g chickpeas, rinsed
    - 1 tbsp olive-oil
    - 1 tsp paprika
    - 200 g kale, washed and stripped from the stalks
    - 3 pinch salt
    - 2 tbsp lemon-juice
    - 3 tbsp tahini
    - 1 tbsp nutritional-yeast
    - 1 tsp maple-syrup
  steps:
    - Heat the oven to 210 °C (190 °C fan). Rub the chickpeas dry in a cloth and toss with the oil and paprika. Roast for 25 minutes, until they rattle.
    - Meanwhile, shred the kale and knead it with the salt and half the lemon juice for 2 minutes, until dark and shrunken.
    - Stir the tahini, nutritional yeast, maple syrup and remaining lemon juice with cold water until it flows.
    - Coat the leaves well and tip the chickpeas over at the last moment.

- title: Roasted cauliflower, raisin and caper salad
  introduction: Sicilian sweet and sour flavours soak into well-browned florets and lentils.
  meal: salad
  cuisine: italian
  method: roast
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [cauliflower, raisins, capers, parsley]
  ingredients:
    - 500 g cauliflower, in small florets
    - 2 tbsp olive-oil
    - 40 g raisins
    - 1.5 tbsp red-wine-vinegar
    - 1 tbsp capers, rinsed
    - 200 g cooked-lentils, rinsed
    - 20 g parsley, washed and chopped
  steps:
    - Heat the oven to 220 °C (200 °C fan). Toss the cauliflower in the oil and roast, flat sides down, for 25 minutes, until deep brown underneath.
    - Meanwhile, plump the raisins in the vinegar with a splash of boiling water.
    - Pour them over the hot tray, stir in the capers and lentils and leave for 10 minutes, until just warm.
    - Turn the parsley through as you serve.

- title: Sweet potato and lentil salad with harissa
  introduction: Fiery roasted cubes are calmed by earthy lentils and a cool spoonful on top.
  meal: salad
  cuisine: north_african
  method: roast
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [sweet-potato, green-lentils, coconut-yoghurt, coriander]
  ingredients:
    - 2 sweet-potato, scrubbed and cubed
    - 1 tbsp harissa
    - 1.5 tbsp olive-oil
    - 110 g green-lentils, rinsed
    - 1.5 tbsp lemon-juice
    - 2 pinch salt
    - 15 g coriander, washed and chopped
    - 60 g coconut-yoghurt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Smear the sweet potatoes with the harissa and half the oil. Roast for 28 minutes, until soft with dark edges.
    - Meanwhile, simmer the lentils for 25 minutes, until no longer chalky. Drain and season with the lemon juice, salt and remaining oil.
    - Mix them gently together and cool for 8 minutes, until just warm.
    - Add the coriander and blobs of coconut yoghurt.

- title: Charred broccoli, almond and white bean salad
  introduction: Blackened stems sit on creamy beans, with almonds in the dressing and on top.
  meal: salad
  cuisine: international
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 14
  toppings: [long-stem-broccoli, haricot-beans, almonds, chilli-flakes]
  ingredients:
    - 320 g long-stem-broccoli
    - 1 tbsp olive-oil
    - 300 g haricot-beans, rinsed
    - 2 tbsp almond-butter
    - 1.5 tbsp lemon-juice
    - 3 pinch salt
    - 35 g almonds, roughly chopped
    - 2 pinch chilli-flakes
  steps:
    - Lay the broccoli in a wide pan with the oil over a high heat and leave for 3 minutes a side, until charred in places.
    - Turn the heat to medium and add the beans and a good splash of water, which will spit. Cover and steam for 3 minutes, until the stalks are just tender.
    - Loosen the almond butter with the lemon juice, salt and a little warm water.
    - Tip on to plates, zigzag with the dressing and sprinkle with the chopped almonds and chilli flakes.

- title: Roasted parsnip, pear and hazelnut salad
  introduction: Two winter sweetnesses are balanced by bitter leaves and sherry vinegar.
  meal: salad
  cuisine: british
  method: roast
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 60
  activeMinutes: 12
  toppings: [parsnip, pear, hazelnuts, chicory]
  ingredients:
    - 3 parsnip, cut in long wedges
    - 1.5 tbsp rapeseed-oil
    - 3 g thyme, washed, leaves picked
    - 3 pinch salt
    - 2 pear, cored and quartered
    - 35 g hazelnuts
    - 1 tbsp sherry-vinegar
    - 120 g chicory, washed and separated
  steps:
    - Heat the oven to 200 °C (180 °C fan). Roast the parsnips with the oil, thyme and salt for 15 minutes.
    - Turn them, add the pears and roast for 18 minutes more, until both are golden. Put the hazelnuts in a corner of the tin for the last 5 minutes.
    - Sprinkle with the vinegar and leave for 8 minutes, until just warm.
    - Crack the nuts under a mug and arrange everything among the chicory leaves.

- title: Aubergine and mint salad with yoghurt
  introduction: Collapsing rounds of aubergine and spiced chickpeas lie on cold garlic yoghurt.
  meal: salad
  cuisine: turkish
  method: roast
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 65
  activeMinutes: 12
  toppings: [aubergine, chickpeas, greek-yoghurt, mint]
  ingredients:
    - 2 aubergine, cut in thick rounds
    - 2.5 tbsp olive-oil
    - 4 pinch salt
    - 160 g chickpeas, rinsed
    - 1 tsp ground-coriander
    - 180 g greek-yoghurt
    - 0.5 garlic, grated
    - 18 g mint, washed and torn
  steps:
    - Heat the oven to 220 °C (200 °C fan). Brush the aubergines with most of the oil, sprinkle with the salt and roast for 22 minutes.
    - Flip them, add the chickpeas tossed in the ground coriander and remaining oil, and roast for 10 minutes, until the rounds are brown and yielding. Cool for 15 minutes.
    - Stir the garlic into the yoghurt and spread it on a platter.
    - Overlap the aubergine on it and bury under the chickpeas and mint.

- title: Taco salad with pinto beans
  introduction: Smoky beans, cold lettuce and crisp tortilla strips all land in one bowl.
  meal: salad
  cuisine: mexican
  method: pan_cook
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 16
  toppings: [corn-tortilla, pinto-beans, avocado, tomato]
  ingredients:
    - 3 corn-tortilla, cut in strips
    - 2 tsp rapeseed-oil
    - 240 g pinto-beans, rinsed
    - 2 tsp chipotle-paste
    - 1 avocado
    - 1.5 tbsp lime-juice
    - 2 pinch salt
    - 160 g romaine-lettuce, washed and shredded
    - 2 tomato, washed and chopped
  steps:
    - Toss the tortilla strips with the oil in a pan over a medium heat for 5 minutes, until crisp, and tip them out.
    - Add the beans, chipotle paste and a splash of water. Bubble for 3 minutes, until sticky.
    - Mash half the avocado with the lime juice, salt and a little water for a dressing, and dice the other half.
    - Coat the lettuce, then pile on the beans, tomatoes, diced avocado and strips.

- title: Olivier salad with peas and gherkins
  introduction: Everything is cut to the same small size in this creamy New Year classic.
  meal: salad
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: cold
  form: salad
  servings: 3
  minutes: 50
  activeMinutes: 20
  toppings: [potato, peas, carrot, egg, dill]
  ingredients:
    - 3 potato, peeled and finely diced
    - 2 carrot, peeled and finely diced
    - 150 g peas
    - 3 egg
    - 3 gherkin, finely diced
    - 3 tbsp mayonnaise
    - 3 tbsp soured-cream
    - 8 g dill, washed and chopped
  steps:
    - Simmer the potatoes and carrots for 6 minutes, add the peas and cook for 3 minutes more, until tender with their corners intact.
    - Meanwhile, boil the eggs in a small pan for 10 minutes, until hard-boiled.
    - Drain it all, spread the vegetables on a tray and chill with the eggs for 25 minutes.
    - Peel and dice the eggs, then fold everything with the gherkins, mayonnaise, soured cream and dill.

- title: Vinegret, beetroot and potato salad
  introduction: A ruby winter salad of roots and beans, sharpened with pickles.
  meal: salad
  cuisine: eastern_european
  method: steam
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 40
  activeMinutes: 15
  toppings: [cooked-beetroot, potato, gherkin, spring-onion]
  ingredients:
    - 1.5 potato, peeled and diced
    - 1 carrot, peeled and diced
    - 250 g cooked-beetroot, diced
    - 1.5 tbsp rapeseed-oil
    - 140 g kidney-beans, rinsed
    - 2 gherkin, chopped
    - 2 tsp red-wine-vinegar
    - 2 spring-onion, washed and sliced
  steps:
    - Steam the potato and carrot over a medium heat for 12 minutes, until tender, and leave uncovered for 15 minutes to go cold.
    - Toss the beetroot in the oil by itself first, which stops it staining everything at once.
    - Add the cooled roots, beans, gherkins and vinegar, turn lightly and top with the spring onions.

- title: Asparagus mimosa with butter beans
  introduction: Grated egg falls over the spears like yellow blossom.
  meal: salad
  cuisine: french
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [asparagus, egg, butter-beans, tarragon]
  ingredients:
    - 2 egg
    - 300 g asparagus, woody ends snapped off
    - 1.5 tbsp olive-oil
    - 2 tsp white-wine-vinegar
    - 1 tsp dijon-mustard
    - 2 tsp capers, chopped
    - 260 g butter-beans, rinsed
    - 3 g tarragon, washed, leaves picked
  steps:
    - Boil the eggs for 11 minutes, until hard-boiled and firm enough to grate. Cool them under the tap.
    - Meanwhile, simmer the asparagus for 4 minutes, until a spear droops slightly when lifted. Refresh and dry.
    - Whisk the oil, vinegar, mustard and capers, and roll the butter beans and asparagus in it.
    - Peel the eggs and grate them over the top, then add the tarragon.

- title: Succotash salad with basil
  introduction: Corn cut from the cob is barely cooked with late-summer beans and courgette.
  meal: salad
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 14
  toppings: [corn-on-the-cob, broad-beans, cherry-tomatoes, basil]
  ingredients:
    - 2 corn-on-the-cob
    - 1 courgette, diced
    - 1.5 tbsp olive-oil
    - 240 g broad-beans
    - 10 cherry-tomatoes, washed and quartered
    - 2 tsp cider-vinegar
    - 3 pinch salt
    - 15 g basil, washed
  steps:
    - Slice the kernels from the corn and cook them with the courgette in the oil over a high heat for 6 minutes, until speckled.
    - Meanwhile, boil the broad beans for 5 minutes, until tender, and drain.
    - Combine in a bowl with the tomatoes, vinegar and salt. After 7 minutes, when just warm, rip in the basil.
