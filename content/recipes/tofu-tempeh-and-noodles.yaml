- title: Salt and pepper baked tofu
  introduction: Torn edges crisp up in the oven, ready for a last toss with chilli and spring onion.
  meal: main
  cuisine: chinese
  method: bake
  texture: crunchy
  temperature: hot
  form: bowl
  servings: 2
  minutes: 45
  activeMinutes: 15
  toppings: [firm-tofu, spring-onion, red-chilli]
  ingredients:
    - 320 g firm-tofu, pressed dry and torn
    - 2 tbsp rapeseed-oil
    - 3 tbsp cornflour
    - 0.5 tsp five-spice
    - 0.5 tsp black-pepper
    - 7 pinch salt
    - 120 g jasmine-rice
    - 1 green-pepper, diced
    - 4 spring-onion, washed and sliced
    - 1 red-chilli, washed and sliced
  steps:
    - Heat the oven to 220 °C (200 °C fan). Turn the tofu in most of the oil, then in the cornflour mixed with the five-spice, black pepper and salt.
    - Space it out on a lined tray and bake for 26 minutes, turning once, until the pieces rattle.
    - Near the end of that time, boil the rice for 11 minutes, until tender, and let it drain thoroughly.
    - Sizzle the green pepper, spring onions and chilli in the remaining oil over a high heat for 2 minutes. Toss in the tofu and serve on the rice while it is still crisp.

- title: Kung pao tofu
  introduction: Hot, sour and sweet at once, with peanuts and celery for crunch.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: crunchy
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [firm-tofu, peanuts, celery]
  ingredients:
    - 4 tsp soy-sauce
    - 1 tbsp balsamic-vinegar
    - 2 tsp caster-sugar
    - 1 tsp cornflour
    - 60 ml water
    - 1 tbsp rapeseed-oil
    - 280 g firm-tofu, in small cubes
    - 3 celery, diced
    - 12 g ginger, sliced
    - 1 tsp chilli-flakes
    - 40 g peanuts
    - 250 g cooked-white-rice
  steps:
    - Stir the soy sauce, vinegar, sugar, cornflour and water together and keep by the hob.
    - Stir-fry the tofu in the oil over a high heat for 6 minutes, until golden on most sides. Add the celery, ginger and chilli flakes for 2 minutes.
    - Pour in the sauce and toss for 1 minute, until it turns clear and clings, then add the peanuts.
    - Heat the rice for 2 minutes in the microwave, until piping hot, and serve alongside.

- title: Sticky orange tofu
  introduction: Orange juice boils down with ginger to a shiny, tangy glaze.
  meal: main
  cuisine: chinese
  method: pan_cook
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 30
  activeMinutes: 20
  toppings: [firm-tofu, long-stem-broccoli, orange-zest]
  ingredients:
    - 280 g firm-tofu, patted dry, in triangles
    - 2 tbsp cornflour
    - 4 tsp rapeseed-oil
    - 120 g long-grain-rice
    - 160 g long-stem-broccoli
    - 160 ml orange-juice
    - 1 tbsp tamari
    - 1 tbsp maple-syrup
    - 2 tsp rice-vinegar
    - 12 g ginger, grated
    - 1 tsp orange-zest, from washed fruit
  steps:
    - Dust the tofu with the cornflour and cook in the oil over a medium-high heat for 10 minutes, turning, until crusted. Lift it out.
    - Meanwhile, boil the rice for 12 minutes, steaming the broccoli in a covered sieve above it for the last 5 minutes, until both are tender.
    - Boil the orange juice, tamari, maple syrup, vinegar and ginger in the tofu pan for 4 minutes, until reduced by half.
    - Roll the tofu in the glaze for 1 minute, sprinkle with the orange zest and serve with the drained rice and broccoli.

- title: Vietnamese tofu in tomato sauce
  introduction: An everyday Hanoi dish in which golden tofu soaks up fresh tomato juices.
  meal: main
  cuisine: vietnamese
  method: pan_cook
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [firm-tofu, spring-onion, coriander]
  ingredients:
    - 4 tsp rapeseed-oil
    - 300 g firm-tofu, in thick squares
    - 4 tomato, in wedges
    - 3 spring-onion, washed and sliced, white and green kept apart
    - 1 tbsp tamari
    - 1 tsp caster-sugar
    - 120 g jasmine-rice
    - 12 g coriander, washed
    - 2 pinch black-pepper
  steps:
    - Brown the tofu in the oil over a medium-high heat for 6 minutes, turning once.
    - Meanwhile, cook the rice in boiling water for 11 minutes, until soft, then drain it into bowls.
    - Add the tomatoes, the white of the spring onions, the tamari, sugar and a splash of water to the tofu. Cover and simmer for 8 minutes, until the tomatoes have become a loose sauce.
    - Spoon the tofu and its sauce over the rice and finish with the green of the spring onions, the coriander and black pepper.

- title: Korean braised tofu
  introduction: Seared slices simmer in soy, garlic and chilli until they have drunk almost all of it.
  meal: main
  cuisine: korean
  method: simmer
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 14
  toppings: [firm-tofu, sesame-seeds, chilli-flakes]
  ingredients:
    - 340 g firm-tofu, in 1 cm slices
    - 1 tbsp sesame-oil
    - 4 tsp soy-sauce
    - 2 garlic, crushed
    - 0.5 tsp chilli-flakes
    - 1 tsp paprika
    - 1 tsp brown-sugar
    - 140 ml water
    - 0.5 onion, very thinly sliced
    - 250 g cooked-brown-rice
    - 2 tsp sesame-seeds
  steps:
    - Pat the tofu dry and cook in the sesame oil over a medium heat for 7 minutes, turning once, until it has a pale gold skin.
    - Meanwhile, mix the soy sauce, garlic, chilli flakes, paprika, sugar and water.
    - Slide the onion under the tofu, pour the sauce over and simmer for 7 minutes, basting, until only a few spoonfuls remain.
    - Microwave the rice for 2 minutes, until piping hot. Overlap the tofu on it and add the sesame seeds.

- title: Yudofu, simmered tofu with rice
  introduction: Kyoto's temple dish is simply tofu warmed in a clear broth, here with soft rice.
  meal: main
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 7
  toppings: [firm-tofu, chinese-leaf]
  ingredients:
    - 130 g sushi-rice
    - 300 ml free-from-vegetable-stock
    - 100 g chinese-leaf, leafy parts only, finely shredded
    - 280 g firm-tofu, in large cubes
    - 1 tsp tamari
  steps:
    - Boil the rice in plenty of water from the kettle for 14 minutes, until very soft, and drain.
    - Meanwhile, simmer the Chinese leaf in the stock over a medium heat for 6 minutes, until limp. Turn to low, add the tofu and let it tremble for 5 minutes without boiling, which would toughen it.
    - Lift the tofu and leaves on to the rice and moisten with the broth and tamari. Leave for 4 minutes, until just warm.

- title: Chilled silken tofu with ginger and rice
  introduction: Cool, custardy tofu on barely warm rice, for days when cooking smells are too much.
  meal: main
  cuisine: japanese
  method: microwave
  texture: soft
  temperature: room
  form: bowl
  servings: 2
  minutes: 15
  activeMinutes: 6
  toppings: [silken-tofu, ginger, chives]
  ingredients:
    - 350 g silken-tofu, chilled, from a newly opened long-life carton
    - 330 g cooked-white-rice
    - 10 g ginger, peeled and finely grated
    - 4 g chives, washed and snipped
    - 2 tsp tamari
    - 1 tsp sesame-oil
  steps:
    - Microwave the rice for 2 minutes, until piping hot, then spread it in bowls and let it cool for 8 minutes.
    - Meanwhile, slide the tofu on to kitchen paper to drain, and cut a block for each serving.
    - Set it on the rice with a little heap of ginger and the chives. Spoon over the tamari and sesame oil and eat at once.

- title: Tofu and carrot soft patties with glaze
  introduction: Steamed in the pan so that they form no crust, these mild patties come in a slippery, savoury glaze.
  meal: main
  cuisine: japanese
  method: steam
  texture: soft
  temperature: warm
  form: patties
  servings: 2
  minutes: 45
  activeMinutes: 18
  ingredients:
    - 100 g sushi-rice
    - 1 carrot, peeled and finely grated
    - 280 g firm-tofu, squeezed dry
    - 3 tbsp cornflour
    - 1 tsp rapeseed-oil
    - 180 ml free-from-vegetable-stock, cold
    - 1 tsp tamari
    - 2 tsp maple-syrup
  steps:
    - Boil the rice and carrot together for 15 minutes, until very soft, and drain well.
    - Mash with the tofu and most of the cornflour until it holds together. Shape with wet hands into small patties 2 cm thick.
    - Wipe a non-stick pan with the oil, add the patties and a splash of the stock, cover and steam over a low heat for 8 minutes, until springy. Move to plates.
    - Whisk the remaining cornflour and stock with the tamari and maple syrup and simmer in the pan for 2 minutes, until clear. Pour over and cool for 6 minutes, until just warm.

- title: Tofu skewers with peanut sauce
  introduction: Turmeric-stained tofu is grilled until charred at the corners and dipped in a rich satay sauce.
  meal: main
  cuisine: southeast_asian
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 45
  activeMinutes: 18
  toppings: [firm-tofu, cucumber]
  ingredients:
    - 280 g firm-tofu, in 3 cm cubes
    - 100 ml coconut-milk
    - 1 tbsp tamari
    - 1 tsp ground-coriander
    - 0.5 tsp turmeric
    - 100 g jasmine-rice
    - 50 g peanut-butter
    - 2 tsp sweet-chilli-sauce
    - 2 tsp lime-juice
    - 0.3 cucumber, washed, in chunks
  steps:
    - Coat the tofu in a little of the coconut milk with half the tamari, the ground coriander and turmeric. Marinate in the fridge for 20 minutes, and soak your skewers if they are wooden.
    - Thread it on and grill on high for 12 minutes, turning twice, until browned at the corners.
    - Meanwhile, boil the rice for 11 minutes, until tender. Stir the peanut butter, sweet chilli sauce and remaining coconut milk and tamari over a low heat for 2 minutes, until smooth, then add the lime juice.
    - Serve the skewers with the drained rice, cucumber and sauce.

- title: Tofu steaks with chimichurri
  introduction: Scoring the tofu gives the sharp Argentinian herb sauce somewhere to go.
  meal: main
  cuisine: south_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [firm-tofu, parsley, new-potatoes]
  ingredients:
    - 360 g new-potatoes, quartered
    - 320 g firm-tofu, in thick slabs
    - 1 tsp smoked-paprika
    - 6 pinch salt
    - 3 tbsp olive-oil
    - 25 g parsley, washed and finely chopped
    - 1 garlic, grated
    - 1 tsp dried-oregano
    - 3 pinch chilli-flakes
    - 1 tbsp red-wine-vinegar
  steps:
    - Boil the potatoes for 14 minutes, until tender, and drain.
    - Meanwhile, dry the tofu, score it in a criss-cross and rub with the smoked paprika, half the salt and a little of the oil. Cook in a heavy pan over a medium-high heat for 4 minutes a side, until well marked.
    - Stir the parsley, garlic, oregano, chilli flakes and vinegar with the remaining oil and salt.
    - Spoon this over the hot tofu and potatoes, pushing it into the cuts.

- title: Sukiyaki-style tofu and mushroom pot
  introduction: Everything simmers in its own corner of a shallow pan of sweet soy broth.
  meal: main
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 30
  activeMinutes: 15
  toppings: [firm-tofu, shiitake-mushrooms, leek, watercress]
  ingredients:
    - 2 tsp rapeseed-oil
    - 280 g firm-tofu, thickly sliced
    - 1 leek, sliced on the slant
    - 4 tsp brown-sugar
    - 5 tsp soy-sauce
    - 400 ml water
    - 140 g shiitake-mushrooms, stalks removed
    - 200 g chinese-leaf, in wide strips
    - 90 g glass-noodles
    - 40 g watercress, washed
  steps:
    - Sear the tofu and leek in the oil in a deep frying pan over a medium-high heat for 6 minutes, until browned on both sides.
    - Sprinkle in the sugar, let it melt, then add the soy sauce and water. Arrange the mushrooms and Chinese leaf in separate heaps, cover and simmer for 7 minutes.
    - Clear a space, push the noodles into the broth and cook for 4 minutes, until brown and transparent.
    - Wilt the watercress on top for 1 minute and take the pan to the table.

- title: Sweet soy tempeh with green beans
  introduction: Matchsticks of tempeh are fried crisp, then caramelised with tamarind in the Javanese way.
  meal: main
  cuisine: southeast_asian
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [tempeh, green-beans]
  ingredients:
    - 5 tsp rapeseed-oil
    - 200 g tempeh, in thick matchsticks
    - 220 g green-beans, in short lengths
    - 1 lemongrass, tender part finely chopped
    - 2 garlic, sliced
    - 70 ml water
    - 4 tsp soy-sauce
    - 4 tsp brown-sugar
    - 1 tsp tamarind-paste
    - 250 g cooked-brown-rice
  steps:
    - Fry the tempeh in the oil in a wok over a medium-high heat for 6 minutes, until deep gold and piping hot, and scoop it out.
    - Add the beans, lemongrass and garlic for 1 minute, then the water. Cover for 4 minutes, until the beans lose their squeak.
    - Meanwhile, microwave the rice for 2 minutes, until piping hot, and keep it covered.
    - Return the tempeh to the wok with the soy sauce, sugar and tamarind and toss for 2 minutes, until sticky. Serve on the rice.

- title: Maple and smoked paprika tempeh traybake
  introduction: Sweet, smoky slices roast beside sprouts and sweet potato.
  meal: main
  cuisine: north_american
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 50
  activeMinutes: 12
  toppings: [tempeh, sweet-potato, brussels-sprouts]
  ingredients:
    - 2 sweet-potato, in wedges
    - 2 tbsp olive-oil
    - 200 g tempeh, in 1 cm slices
    - 4 tsp maple-syrup
    - 1 tbsp tamari
    - 2 tsp smoked-paprika
    - 2 tsp cider-vinegar
    - 200 g brussels-sprouts, halved
  steps:
    - Heat the oven to 210 °C (190 °C fan) and give the sweet potatoes a start of 15 minutes on a lined tray with half the oil.
    - Meanwhile, simmer the tempeh in water for 5 minutes to take away any bitterness. Drain and turn in the maple syrup, tamari, smoked paprika and vinegar.
    - Add the tempeh and sprouts to the tray with the remaining oil. Roast for 18 minutes, brushing with any spare glaze halfway, until the tempeh is lacquered and piping hot and the wedges are soft.

- title: Sichuan aubergine with garlic sauce
  introduction: Steaming makes the aubergine silky without a pan of oil, and it soaks up the hot-sour sauce.
  meal: main
  cuisine: chinese
  method: steam
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [aubergine, red-chilli]
  ingredients:
    - 140 g brown-rice
    - 2 aubergine, in batons
    - 4 tsp rapeseed-oil
    - 5 garlic, chopped
    - 15 g ginger, chopped
    - 1 red-chilli, washed and chopped
    - 2 tsp miso
    - 2 tsp soy-sauce
    - 4 tsp rice-vinegar
    - 2 tsp brown-sugar
    - 1 tsp cornflour
    - 120 ml water
  steps:
    - Put the rice on to boil for 27 minutes, until well cooked, then drain.
    - Meanwhile, steam the aubergines over a high heat for 12 minutes, until a chopstick goes through. Whisk the miso, soy sauce, vinegar, sugar, cornflour and water.
    - Sizzle the garlic, ginger and chilli in the oil over a medium heat for 1 minute. Add the sauce and aubergines and fold for 3 minutes, until glossy and piping hot.
    - Spoon over the rice with all the sauce.

- title: Buddha's delight
  introduction: This mild New Year braise is all about contrast, from slippery noodles to crisp water chestnuts.
  meal: main
  cuisine: chinese
  method: simmer
  texture: crunchy
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [firm-tofu, mangetout, carrot]
  ingredients:
    - 1 tbsp sesame-oil
    - 260 g firm-tofu, in triangles
    - 1 carrot, thinly sliced
    - 100 g shiitake-mushrooms, halved
    - 180 g chinese-leaf, chopped
    - 80 g water-chestnuts, sliced
    - 250 ml vegetable-stock
    - 1 tbsp soy-sauce
    - 2 tsp hoisin-sauce
    - 80 g glass-noodles
    - 80 g mangetout
  steps:
    - Colour the tofu in the sesame oil in a wok over a medium heat for 5 minutes.
    - Add the carrot, mushrooms, Chinese leaf, water chestnuts, stock, soy sauce and hoisin. Cover and simmer for 5 minutes.
    - Meanwhile, soften the noodles in boiling water for 3 minutes and drain.
    - Stir in the noodles and mangetout and cook uncovered for 3 minutes, until most of the broth is absorbed.

- title: Black pepper oyster mushrooms
  introduction: Torn mushrooms sear until chewy and take a dark, boldly peppery sauce.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [oyster-mushrooms, red-pepper, black-pepper]
  ingredients:
    - 2 tbsp rapeseed-oil
    - 350 g oyster-mushrooms, torn
    - 1 onion, in petals
    - 1 red-pepper, in squares
    - 1 tsp black-pepper, coarsely crushed
    - 130 g jasmine-rice
    - 1 tbsp soy-sauce
    - 1 tbsp hoisin-sauce
    - 50 ml water
  steps:
    - Put the rice on to boil for 11 minutes, until the grains are tender.
    - Meanwhile, press the mushrooms into most of the oil in a very hot wok and cook for 6 minutes, turning once, until frilled with brown. Add the remaining oil, the onion, red pepper and black pepper and stir-fry for 4 minutes, until scorched but still crisp.
    - Add the soy sauce, hoisin and water to the wok, toss for 1 minute to coat and tip over the drained rice.

- title: Japchae, Korean glass noodles
  introduction: Springy sesame noodles are tossed with vegetables that each keep their own colour.
  meal: main
  cuisine: korean
  method: pan_cook
  texture: firm
  temperature: warm
  form: noodles
  servings: 2
  minutes: 32
  activeMinutes: 25
  toppings: [spinach, carrot, shiitake-mushrooms, sesame-seeds]
  ingredients:
    - 4 tsp tamari
    - 1 tbsp sesame-oil
    - 1 tbsp brown-sugar
    - 1 garlic, grated
    - 140 g glass-noodles
    - 120 g spinach
    - 2 tsp rapeseed-oil
    - 1 carrot, in matchsticks
    - 1 yellow-pepper, finely sliced
    - 120 g shiitake-mushrooms, sliced
    - 1 tbsp sesame-seeds
  steps:
    - Stir the tamari, sesame oil, sugar and garlic in your biggest bowl.
    - Boil the noodles for 5 minutes, until clear and springy, adding the spinach just at the end. Drain well, snip a few times and toss in the bowl.
    - Cook the carrot and yellow pepper in half the rapeseed oil over a medium-high heat for 3 minutes and add to the noodles. Give the mushrooms 4 minutes in the rest, until golden, and add those too.
    - Leave for 5 minutes, until just warm, then mix thoroughly with the sesame seeds.

- title: Peanut noodles with crunchy vegetables
  introduction: Cool soba in a thick, limey dressing, tangled with raw cabbage and sugar snaps.
  meal: main
  cuisine: international
  method: simmer
  texture: crunchy
  temperature: cold
  form: noodles
  servings: 2
  minutes: 15
  activeMinutes: 12
  toppings: [red-cabbage, sugar-snap-peas, carrot]
  ingredients:
    - 140 g soba-noodles
    - 60 g peanut-butter
    - 2 tsp soy-sauce
    - 2 tbsp lime-juice
    - 2 tsp maple-syrup
    - 8 g ginger, grated
    - 140 g red-cabbage, washed and finely shredded
    - 2 carrot, washed, in ribbons
    - 100 g sugar-snap-peas, washed and split
  steps:
    - Boil the noodles for 5 minutes, until just tender, and rinse under the cold tap until they no longer feel sticky.
    - Whisk the peanut butter, soy sauce, lime juice, maple syrup and ginger, adding warm water by the spoonful until it runs off the whisk.
    - Toss the noodles in the dressing first, then work in the cabbage, carrots and sugar snap peas.

- title: Spring onion oil noodles
  introduction: Spring onions are frizzled slowly until sweet, and their oil dresses thin spaghetti, standing in for Shanghai noodles.
  meal: main
  cuisine: chinese
  method: fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [spring-onion, edamame]
  ingredients:
    - 3 tbsp rapeseed-oil
    - 10 spring-onion, washed, dried well and shredded lengthways
    - 150 g spaghetti, thin if possible
    - 120 g edamame
    - 5 tsp soy-sauce
    - 2 tsp caster-sugar
  steps:
    - Fry the spring onions in the oil over a medium-low heat for 13 minutes, until brown and brittle, and lift them out.
    - Meanwhile, boil the spaghetti for 9 minutes, with the edamame for the last 5 minutes, until tender.
    - Take the pan of oil off the heat and add the soy sauce and sugar, standing back as it spits. Let it foam for 30 seconds.
    - Toss in the drained spaghetti and edamame until evenly dark, and heap the spring onions on top.

- title: Miso butter udon with sweetcorn
  introduction: Fat, chewy noodles in a salty-sweet sauce that takes moments.
  meal: main
  cuisine: japanese
  method: pan_cook
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [sweetcorn, nori, chives]
  ingredients:
    - 25 g butter
    - 200 g sweetcorn
    - 360 g udon-noodles
    - 4 tsp miso
    - 1 nori, crumbled
    - 6 g chives, washed and snipped
  steps:
    - Cook the sweetcorn in half the butter over a medium-high heat for 5 minutes, until some kernels brown.
    - Meanwhile, boil the noodles for 3 minutes, until they loosen, and thin the miso with a small ladleful of their water.
    - Add the drained noodles, miso and remaining butter to the sweetcorn and toss for 2 minutes, until creamy and piping hot.
    - Sprinkle with the nori and chives.

- title: Drunken noodles with basil
  introduction: There is no drink in them, only wide noodles, chilli and handfuls of basil.
  meal: main
  cuisine: thai
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [basil, long-stem-broccoli, red-chilli]
  ingredients:
    - 140 g rice-noodles, wide
    - 4 garlic
    - 1 red-chilli, washed
    - 5 tsp rapeseed-oil
    - 120 g smoked-tofu, thinly sliced
    - 160 g long-stem-broccoli, split lengthways
    - 2 tsp tamari
    - 2 tsp brown-sugar
    - 25 g basil, washed
  steps:
    - Boil the noodles for 5 minutes, until pliable but underdone, and rinse. Pound the garlic and chilli roughly.
    - Stir-fry the tofu and broccoli in the oil over a high heat for 4 minutes, then add the pounded mixture for 30 seconds.
    - Add the noodles, tamari and sugar. Spread out and leave for 1 minute to char, then toss for 1 minute more, until tender.
    - Turn off the heat and fold in the basil until it wilts.

- title: Mee goreng with tofu
  introduction: Malaysian hawker noodles, red with tomato and sweet chilli and sharpened with lime.
  meal: main
  cuisine: southeast_asian
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [firm-tofu, beansprouts, lime]
  ingredients:
    - 4 tsp rapeseed-oil
    - 240 g firm-tofu, in strips
    - 125 g egg-noodles
    - 150 g pak-choi, sliced
    - 120 g beansprouts
    - 1 tsp curry-powder
    - 1 tbsp tomato-puree
    - 1 tbsp sweet-chilli-sauce
    - 1 tbsp soy-sauce
    - 1 lime, washed, halved
  steps:
    - Fry the tofu in the oil in a wok over a high heat for 5 minutes, until golden.
    - Meanwhile, boil the noodles for 3 minutes, until they separate, and drain.
    - Add the pak choi, beansprouts and curry powder to the wok and toss for 3 minutes, until the beansprouts are piping hot.
    - Add the noodles, tomato purée, sweet chilli sauce, soy sauce and a splash of water. Stir-fry for 2 minutes, until red and fairly dry, and squeeze the lime over.

- title: Coconut vermicelli with carrot, Keralan style
  introduction: Fine rice noodles are soaked in cardamom-scented coconut milk, in the manner of string hoppers.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 7
  toppings: [carrot]
  ingredients:
    - 1 carrot, peeled and finely grated
    - 240 ml light-coconut-milk
    - 280 ml water, hot
    - 2 pinch cardamom
    - 3 pinch salt
    - 150 g rice-vermicelli, crushed short
  steps:
    - Simmer the carrot in the coconut milk and water with the cardamom and salt over a medium heat for 5 minutes, until soft.
    - Press in the vermicelli, cover and cook on low for 5 minutes, stirring once, until the strands are very tender and still moist.
    - Loosen with a fork on to plates and leave for 5 minutes, until just warm.

- title: Braised glass noodles with courgette
  introduction: Peeled courgette turns as soft as the slippery noodles in this light, gingery braise.
  meal: main
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [courgette, silken-tofu]
  ingredients:
    - 1 courgette, peeled and coarsely grated
    - 5 g ginger, finely grated
    - 1 tbsp sesame-oil
    - 450 ml free-from-vegetable-stock, hot
    - 1 tsp tamari
    - 140 g glass-noodles
    - 180 g silken-tofu, diced
  steps:
    - Stir the courgette and ginger in the sesame oil over a medium-low heat for 2 minutes, until the juices run.
    - Add the stock, tamari and noodles and lay the tofu on top. Cover and simmer for 7 minutes, until the noodles are swollen and very soft.
    - Snip the noodles short with scissors and cool in wide bowls for 6 minutes, until just warm.

- title: Okonomiyaki, Japanese cabbage pancake
  introduction: Thick, tender and mostly cabbage, it is finished with stripes of sweet sauce and mayonnaise.
  meal: main
  cuisine: japanese
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 30
  activeMinutes: 18
  toppings: [mayonnaise, spring-onion, nori]
  ingredients:
    - 100 g self-raising-flour
    - 3 egg
    - 70 ml water
    - 260 g sweetheart-cabbage, finely chopped
    - 3 spring-onion, washed and sliced
    - 10 g ginger, shredded
    - 1 tbsp rapeseed-oil
    - 4 tsp hoisin-sauce
    - 4 tsp mayonnaise
    - 1 nori, crumbled
  steps:
    - Whisk the flour, eggs and water briefly, then fold in the cabbage, ginger and most of the spring onions.
    - Heat the oil in a large frying pan over a medium-low heat and pat in the mixture, 2 cm thick. Cover and cook for 8 minutes, until brown underneath.
    - Turn it with the help of a plate and cook uncovered for 7 minutes, without pressing, until set in the centre.
    - Brush with the hoisin, stripe with the mayonnaise and scatter on the nori and remaining spring onion.

- title: Korean vegetable pancake
  introduction: Very cold batter barely holds the vegetables together, so the edges fry up lacy.
  meal: main
  cuisine: korean
  method: fry
  texture: crunchy
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [spring-onion, carrot]
  ingredients:
    - 110 g plain-flour
    - 30 g cornflour
    - 170 ml sparkling-water, very cold
    - 6 spring-onion, washed, split and cut in lengths
    - 1 carrot, coarsely grated
    - 0.5 courgette, in matchsticks
    - 2 tbsp rapeseed-oil
    - 4 tsp soy-sauce
    - 1 tbsp rice-vinegar
    - 2 pinch chilli-flakes
  steps:
    - Stir the plain flour, cornflour and sparkling water to a lumpy batter and mix in the spring onions, carrot and courgette.
    - Heat half the oil in your widest frying pan over a medium-high heat. Spread the mixture thinly and fry for 5 minutes, until crisp below.
    - Flip, run the remaining oil around the rim and press flat. Fry for 5 minutes, until no wet batter shows inside.
    - Cut into squares and dip in the soy sauce mixed with the vinegar and chilli flakes.

- title: Bánh xèo with mushrooms and herbs
  introduction: Tear these crackling turmeric crêpes into lettuce leaves, add mint and dip.
  meal: main
  cuisine: vietnamese
  method: fry
  texture: crunchy
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 55
  activeMinutes: 32
  toppings: [mint, round-lettuce, beansprouts]
  ingredients:
    - 120 g rice-flour
    - 0.5 tsp turmeric
    - 80 ml coconut-milk
    - 200 ml water
    - 5 pinch salt
    - 0.5 red-chilli, washed and chopped
    - 2 tbsp lime-juice
    - 2 tsp caster-sugar
    - 2 tbsp rapeseed-oil
    - 200 g oyster-mushrooms, torn
    - 150 g beansprouts
    - 80 g round-lettuce, washed
    - 20 g mint, washed
  steps:
    - Whisk the rice flour, turmeric, coconut milk and water and rest for 20 minutes. For the dip, stir the salt, chilli, lime juice and sugar with a splash of water.
    - Near the end of that time, brown the mushrooms in a little of the oil in a non-stick pan over a high heat for 4 minutes. Add the beansprouts for 3 minutes, until piping hot, and tip out.
    - Oil the pan again over a medium-high heat and swirl in a thin layer of batter, which should hiss. Cook for 5 minutes, until crisp and lifting, then add some filling and fold.
    - Allow 15 minutes for the rest, and eat each as it comes with the lettuce, mint and dip.
