- title: Maple-roasted parsnips
  introduction: The syrup goes on late, so the tips turn to toffee without burning.
  meal: side
  cuisine: british
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 4
  minutes: 55
  activeMinutes: 10
  toppings: [parsnip, maple-syrup]
  ingredients:
    - 6 parsnip, peeled
    - 2 tbsp rapeseed-oil
    - 4 pinch salt
    - 2 tbsp maple-syrup
    - 2 tsp wholegrain-mustard
  steps:
    - Heat the oven to 200 °C (180 °C fan). Quarter the parsnips lengthways, cutting out any woody core, and slick them with the oil and salt.
    - Roast for 28 minutes, turning halfway, until tender and lightly coloured.
    - Mix the maple syrup with the mustard, toss it through and return to the oven for 8 minutes, until sticky.

- title: Tzimmes with prunes
  introduction: A sweet, slow-cooked pot of orange roots from the Jewish New Year table.
  meal: side
  cuisine: eastern_european
  method: bake
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 85
  activeMinutes: 12
  toppings: [carrot, prunes, sweet-potato]
  ingredients:
    - 5 carrot, cut in thick rounds
    - 1.5 sweet-potato, peeled and cut in chunks
    - 12 prunes
    - 1 cinnamon-stick (infused)
    - 180 ml orange-juice
    - 100 ml water
    - 1 tbsp olive-oil
    - 3 pinch salt
  steps:
    - Heat the oven to 180 °C (160 °C fan). Put the carrots, sweet potatoes, prunes and cinnamon stick in a casserole with the orange juice, water, oil and salt.
    - Bake with the lid on for 55 minutes, until the carrots are soft.
    - Stir gently and bake uncovered for 15 minutes, until the juices are syrupy. Remove the cinnamon stick.

- title: Braised red cabbage with cloves
  introduction: Long, low cooking turns it dark and mellow, and it reheats beautifully.
  meal: side
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 95
  activeMinutes: 15
  toppings: [red-cabbage]
  ingredients:
    - 1 onion, sliced
    - 1 tbsp rapeseed-oil
    - 650 g red-cabbage, shredded
    - 1 cooking-apple, peeled and grated
    - 3 tbsp red-wine-vinegar
    - 2 tbsp brown-sugar
    - 4 pinch ground-cloves
    - 5 pinch salt
    - 180 ml water
  steps:
    - Cook the onion in the oil in a heavy pot over a medium heat for 5 minutes, until limp.
    - Pack in the cabbage and apple and add the vinegar, sugar, cloves, salt and water.
    - Bring to the boil, cover tightly and cook on the lowest heat for 75 minutes, stirring now and then, until there is no bite left. Boil off any liquid that remains.

- title: Charred sweetheart cabbage with miso
  introduction: Wedges are blackened, steamed tender and painted with a savoury glaze.
  meal: side
  cuisine: japanese
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 19
  activeMinutes: 12
  toppings: [sweetheart-cabbage, spring-onion]
  ingredients:
    - 400 g sweetheart-cabbage, quartered through the root
    - 1 tbsp rapeseed-oil
    - 2.5 tsp miso
    - 3 tbsp apple-juice
    - 1 spring-onion, washed and sliced
  steps:
    - Press the cabbage into the oil in a pan over a medium-high heat for 3 minutes on each cut face, until very dark.
    - Add a good splash of water, cover and steam for 6 minutes, until a knife enters the core.
    - Stir the miso into the apple juice and spoon it between the leaves. Bubble for 1 minute, until piping hot, and scatter with the spring onion.

- title: Cabbage thoran
  introduction: Kerala's dry stir-fry keeps finely chopped cabbage light and a little crisp.
  meal: side
  cuisine: south_asian
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 18
  activeMinutes: 15
  toppings: [white-cabbage, desiccated-coconut, green-chilli]
  ingredients:
    - 300 g white-cabbage, finely chopped
    - 2 shallot, finely chopped
    - 30 g desiccated-coconut
    - 0.5 tsp turmeric
    - 3 pinch salt
    - 2 tsp coconut-oil
    - 1 tsp mustard-seeds
    - 1 green-chilli, washed, slit
  steps:
    - Mix the cabbage, shallots, desiccated coconut, turmeric and salt, pressing firmly so that everything dampens.
    - Melt the coconut oil in a wok on a high heat and let the mustard seeds pop with the chilli for 30 seconds.
    - Add the mixture with a sprinkle of water, cover and cook on medium for 4 minutes. Uncover and stir for 3 minutes, until dry and just tender.

- title: Roasted sprouts with balsamic
  introduction: A fierce oven makes the outer leaves crackle and the hearts go sweet.
  meal: side
  cuisine: international
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 3
  minutes: 40
  activeMinutes: 10
  toppings: [brussels-sprouts, shallot]
  ingredients:
    - 480 g brussels-sprouts, trimmed and halved
    - 3 shallot, quartered
    - 1.5 tbsp olive-oil
    - 3 pinch salt
    - 1.5 tbsp balsamic-vinegar
  steps:
    - Heat the oven to 220 °C (200 °C fan). Let a tray get hot in it while you toss the sprouts and shallots with the oil and salt.
    - Tip them on, loose leaves and all, and turn them cut side down with tongs. Roast for 20 minutes, until dark underneath.
    - Splash with the vinegar, shake, and give them 2 minutes more to glaze.

- title: Cauliflower cheese
  introduction: Tender florets bubble under a proper Cheddar sauce.
  meal: side
  cuisine: british
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 42
  activeMinutes: 16
  toppings: [cauliflower, cheddar]
  ingredients:
    - 650 g cauliflower, in large florets
    - 30 g butter
    - 30 g plain-flour
    - 420 ml whole-milk
    - 1 tsp dijon-mustard
    - 120 g cheddar, grated
  steps:
    - Heat the oven to 200 °C (180 °C fan). Boil the cauliflower for 6 minutes, until nearly tender. Drain very well and put it in a 20 by 28 cm ovenproof dish.
    - Melt the butter over a medium heat and stir in the flour for 1 minute. Whisk in the milk gradually and simmer for 4 minutes, until thick.
    - Off the heat, add the mustard and most of the Cheddar. Pour it over the florets and top with what is left.
    - Bake for 20 minutes, until blistered with brown.

- title: Long-stem broccoli with chilli and garlic
  introduction: Blanched, then dragged through flavoured oil, as they do in southern Italy.
  meal: side
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 12
  activeMinutes: 10
  toppings: [long-stem-broccoli, garlic, red-chilli]
  ingredients:
    - 240 g long-stem-broccoli
    - 1 tbsp olive-oil
    - 2 garlic, thinly sliced
    - 0.5 red-chilli, washed and thinly sliced
    - 2 pinch salt
  steps:
    - Split any fat broccoli stems and boil for 3 minutes, until bright and barely tender.
    - Start the oil, garlic and chilli in a cold frying pan and cook on medium for 2 minutes, until the slices are pale gold.
    - Lift the broccoli in, still dripping, add the salt and toss for 2 minutes, until the water has gone.

- title: Spinach with sesame dressing
  introduction: Goma-ae is a small, cool dish of squeezed greens in freshly ground seeds.
  meal: side
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 12
  activeMinutes: 12
  toppings: [spinach, sesame-seeds]
  ingredients:
    - 3 tbsp sesame-seeds
    - 1.5 tsp caster-sugar
    - 2 tsp tamari
    - 280 g spinach
  steps:
    - Toast the sesame seeds over a medium-low heat for 3 minutes, until one crushes between your fingers. Grind coarsely with the sugar and moisten with the tamari.
    - Push the spinach into boiling water for 45 seconds, until wilted, then straight into cold.
    - Wring it into a log, cut into short lengths and tease them apart in the dressing.

- title: Catalan spinach with raisins and pine nuts
  introduction: Sweet fruit and toasted nuts turn a pan of greens into a tapa.
  meal: side
  cuisine: iberian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 12
  activeMinutes: 12
  toppings: [spinach, raisins, pine-nuts, apple]
  ingredients:
    - 1 tbsp olive-oil
    - 0.5 apple, peeled and finely diced
    - 20 g pine-nuts
    - 30 g raisins
    - 350 g spinach
    - 1 pinch salt
  steps:
    - Cook the apple in the oil in your widest pan over a medium heat for 3 minutes, until it begins to colour.
    - Add the pine nuts and raisins and stir for 2 minutes, until the nuts are golden and the fruit puffs.
    - Turn the heat up and feed in the spinach with the salt. Toss for 3 minutes, until collapsed and no longer watery.

- title: Sukuma wiki
  introduction: The name of these everyday Kenyan greens means to stretch the week.
  meal: side
  cuisine: east_african
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 3
  minutes: 20
  activeMinutes: 16
  toppings: [kale, tomato]
  ingredients:
    - 1 onion, chopped
    - 1 tbsp rapeseed-oil
    - 2 tomato, chopped
    - 1 tsp ground-coriander
    - 300 g kale, stalks removed
    - 90 ml free-from-vegetable-stock
    - 3 pinch salt
  steps:
    - Cook the onion in the oil over a medium-high heat for 4 minutes, until its edges brown. Add the tomatoes and ground coriander for 3 minutes, until pulpy.
    - Meanwhile, roll the kale into tight bundles and cut into the finest shreds you can.
    - Stir it in with the stock and salt and cook for 7 minutes, until tender but still a strong green.

- title: Gomen, Ethiopian greens with ginger
  introduction: Sturdy leaves are stewed slowly with cardamom until mild and tender.
  meal: side
  cuisine: east_african
  method: simmer
  texture: firm
  temperature: hot
  form: plate
  servings: 3
  minutes: 42
  activeMinutes: 15
  toppings: [spring-greens, green-chilli]
  ingredients:
    - 1 red-onion, finely chopped
    - 2 tbsp rapeseed-oil
    - 20 g ginger, minced
    - 2 garlic, minced
    - 4 pinch cardamom
    - 450 g spring-greens, chopped
    - 4 pinch salt
    - 1 green-chilli, washed, deseeded and cut in strips
  steps:
    - Stir the onion in a dry pot over a medium heat for 4 minutes, until it softens in its own moisture.
    - Add the oil, ginger, garlic and cardamom and cook for 2 minutes, until fragrant.
    - Put in the spring greens, salt and a ladle of water. Cover and simmer on low for 22 minutes, until dark and tender.
    - Add the chilli and cook uncovered for 3 minutes, until the pot is dry.

- title: Steamed pak choi with oyster sauce
  introduction: Juicy stems under a glossy sauce, just as they arrive with dim sum.
  meal: side
  cuisine: chinese
  method: steam
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 10
  activeMinutes: 6
  toppings: [pak-choi, ginger]
  ingredients:
    - 300 g pak-choi, halved lengthways
    - 6 g ginger, cut in threads
    - 2.5 tsp oyster-sauce
    - 1 tsp sesame-oil
    - 0.5 tsp caster-sugar
  steps:
    - Rinse any grit from the base of the pak choi and lay it in a steamer with the ginger on top.
    - Steam over a high heat for 4 minutes, until the stems look glassy.
    - Thin the oyster sauce, oil and sugar with a spoonful of the hot water, and pour it in a stripe across the drained greens.

- title: Peas braised with lettuce
  introduction: Petits pois à la française are sweet, buttery and best eaten with a spoon.
  meal: side
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 15
  activeMinutes: 8
  toppings: [peas, little-gem, spring-onion]
  ingredients:
    - 20 g butter
    - 3 spring-onion, washed, cut in short lengths
    - 250 g peas
    - 120 ml gluten-free-vegetable-stock
    - 1 little-gem, washed, cut in thick ribbons
  steps:
    - Melt half the butter on a low heat and soften the spring onions for 2 minutes.
    - Add the peas and stock, lay the lettuce on top and cover. Simmer for 7 minutes, until the leaves have sunk into the pan.
    - Swirl in the remaining butter off the heat, so that the juices turn silky.

- title: Runner beans stewed with tomato
  introduction: Cooked the Turkish way, long and slow in olive oil, and eaten once cool.
  meal: side
  cuisine: turkish
  method: simmer
  texture: soft
  temperature: room
  form: stew
  servings: 3
  minutes: 95
  activeMinutes: 15
  toppings: [runner-beans, dill]
  ingredients:
    - 1 onion, finely chopped
    - 3 tbsp olive-oil
    - 500 g runner-beans, strings removed, cut in lengths
    - 300 g chopped-tomatoes
    - 1 tsp caster-sugar
    - 5 pinch salt
    - 120 ml water
    - 6 g dill, washed and chopped
  steps:
    - Let the onion go translucent in the oil over a medium heat, about 6 minutes. Add the beans and turn them for 3 minutes, until they brighten.
    - Add the tomatoes, sugar, salt and water. Cover and cook on low for 45 minutes, until the beans are floppy and the sauce is thick.
    - Cool in a shallow dish for 30 minutes and sprinkle with the dill.

- title: Roasted asparagus with orange zest
  introduction: A short blast of heat concentrates the spears, and orange is softer on them than most citrus.
  meal: side
  cuisine: international
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 30
  activeMinutes: 5
  toppings: [asparagus, orange-zest]
  ingredients:
    - 300 g asparagus
    - 2 tsp olive-oil
    - 2 pinch salt
    - 4 pinch fennel-seeds, crushed
    - 1.5 tsp orange-zest, from washed fruit
  steps:
    - Heat the oven to 220 °C (200 °C fan). Trim the dry ends from the asparagus and roll the spears on a tray with the oil, salt and fennel seeds.
    - Roast for 10 minutes, until the tips frizzle and the stems wrinkle slightly.
    - Scatter the orange zest over the hot tray and roll them once more.

- title: Leeks vinaigrette
  introduction: A bistro starter of poached leeks, cool and tender under a sharp dressing.
  meal: side
  cuisine: french
  method: simmer
  texture: firm
  temperature: room
  form: plate
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [leek, tarragon]
  ingredients:
    - 3 leek, slim, trimmed and well rinsed
    - 1.5 tsp dijon-mustard
    - 2 tsp red-wine-vinegar
    - 1.5 tbsp olive-oil
    - 5 g tarragon, washed and chopped
  steps:
    - Cut the leeks to fit your pan and simmer for 15 minutes, until a knife passes through the root end easily.
    - Drain on a cloth, press out the water and split them lengthways.
    - Whisk the mustard and vinegar, adding the oil in a thread until thick. Spoon it into the layers and leave for 15 minutes before adding the tarragon.

- title: Fennel baked with cream and crumbs
  introduction: Baking tames the aniseed and leaves the wedges sweet beneath a cheesy crust.
  meal: side
  cuisine: italian
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 2
  minutes: 42
  activeMinutes: 10
  toppings: [fennel, breadcrumbs, italian-hard-cheese]
  ingredients:
    - 2 fennel, cut in thin wedges
    - 130 ml single-cream
    - 0.5 tsp lemon-zest, from washed fruit
    - 30 g italian-hard-cheese, grated
    - 20 g breadcrumbs
  steps:
    - Heat the oven to 190 °C (170 °C fan). Parboil the fennel for 8 minutes, until it starts to soften, then drain and pack into an 18 cm baking dish.
    - Stir the cream with the lemon zest and half the hard cheese and pour it over.
    - Mix the other half with the breadcrumbs for the top. Bake for 25 minutes, until golden and bubbling at the sides.

- title: Slow-cooked courgettes with basil
  introduction: Given time, a heap of courgettes melts down to something sweet and almost spreadable.
  meal: side
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [courgette, basil]
  ingredients:
    - 3 courgette, thinly sliced
    - 1.5 tbsp olive-oil
    - 2 pinch salt
    - 1 shallot, minced
    - 8 g basil, washed and finely shredded
  steps:
    - Put the courgettes and shallot in a heavy pan with the oil and salt. Cover and let them stew in their own juice on a low heat for 25 minutes.
    - Uncover and cook for 12 minutes more, stirring, until they fall apart and the liquid has gone.
    - Stir in the basil to wilt and leave for 8 minutes, until just warm.

- title: Miso-glazed aubergine
  introduction: Nasu dengaku has a burnished top and flesh that you can scoop with a spoon.
  meal: side
  cuisine: japanese
  method: roast
  texture: soft
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 50
  activeMinutes: 8
  toppings: [aubergine, sesame-seeds]
  ingredients:
    - 2 aubergine, halved lengthways
    - 1 tbsp rapeseed-oil
    - 1 tbsp miso
    - 2 tsp brown-sugar
    - 1 tsp rice-vinegar
    - 1 tsp sesame-seeds
  steps:
    - Heat the oven to 210 °C (190 °C fan). Score the aubergine flesh deeply in diamonds and brush with the oil. Roast face down for 28 minutes, until the skins sag.
    - Mix the miso, sugar and vinegar with just enough water to spread.
    - Turn the halves over, coat them and grill on high for 4 minutes, until the glaze is piping hot and spotted brown. Sprinkle with the sesame seeds.

- title: Caponata
  introduction: Sicily's sweet and sour aubergine dish improves as it sits.
  meal: side
  cuisine: italian
  method: roast
  texture: firm
  temperature: room
  form: stew
  servings: 4
  minutes: 80
  activeMinutes: 20
  toppings: [aubergine, green-olives, celery, basil]
  ingredients:
    - 2.5 aubergine, cubed
    - 3 tbsp olive-oil
    - 1 onion, chopped
    - 3 celery, sliced
    - 300 g chopped-tomatoes
    - 40 g green-olives, halved
    - 1 tbsp capers, rinsed
    - 30 g sultanas
    - 2 tbsp red-wine-vinegar
    - 2 tsp caster-sugar
    - 12 g basil, washed
  steps:
    - Heat the oven to 220 °C (200 °C fan). Roast the aubergines in most of the oil for 28 minutes, until brown and soft.
    - Meanwhile, cook the onion and celery in the remaining oil on medium for 8 minutes. Add the tomatoes, olives, capers and sultanas and simmer for 12 minutes, until jammy.
    - Stir in the aubergine, vinegar and sugar and cook for 4 minutes, until the sharp smell fades.
    - Let it cool for 30 minutes before adding the basil.

- title: Peperonata
  introduction: Red and yellow strips stew down until slippery and sweet.
  meal: side
  cuisine: italian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 55
  activeMinutes: 15
  toppings: [red-pepper, yellow-pepper]
  ingredients:
    - 1 red-onion, sliced
    - 2.5 tbsp olive-oil
    - 3 red-pepper, cut in wide strips
    - 2 yellow-pepper, cut in wide strips
    - 1 garlic, sliced
    - 5 pinch salt
    - 200 ml passata
    - 1 bay-leaf (infused)
  steps:
    - Sweat the onion in the oil over a medium-low heat for 6 minutes.
    - Add the red peppers, yellow peppers, garlic and salt. Cover and cook for 15 minutes, until they slump.
    - Pour in the passata, add the bay leaf and simmer with the lid ajar for 25 minutes, until the sauce clings. Take out the leaf to serve.

- title: Crisp spiced okra
  introduction: Slivered and baked in gram flour, okra comes out crackly instead of sticky.
  meal: side
  cuisine: south_asian
  method: bake
  texture: crunchy
  temperature: hot
  form: traybake
  servings: 2
  minutes: 40
  activeMinutes: 12
  toppings: [okra]
  ingredients:
    - 280 g okra, completely dry
    - 1.5 tbsp rapeseed-oil
    - 3 tbsp gram-flour
    - 1 tsp garam-masala
    - 4 pinch chilli-powder
    - 3 pinch salt
    - 1 tsp lime-juice
  steps:
    - Heat the oven to 210 °C (190 °C fan). Quarter the okra lengthways and toss it in the oil.
    - Sift over the gram flour, garam masala, chilli powder and salt, tossing until no loose powder is left.
    - Spread thinly on a large lined tray and bake for 22 minutes, turning once, until brown and brittle. Flick the lime juice over as you serve.

- title: Mexican street corn
  introduction: Elotes are charred, slathered and rolled in cheese, so have a napkin ready.
  meal: side
  cuisine: mexican
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [corn-on-the-cob, feta, coriander, chilli-powder]
  ingredients:
    - 2 corn-on-the-cob
    - 1.5 tbsp soured-cream
    - 2 tsp mayonnaise
    - 2 tsp lime-juice
    - 30 g feta, finely crumbled
    - 6 g coriander, washed and chopped
    - 3 pinch chilli-powder
  steps:
    - Grill the corn close to a high heat for 12 minutes, turning often, until tender with some kernels blackened.
    - Mix the soured cream, mayonnaise and lime juice and brush it thickly over the hot cobs.
    - Roll them in the feta and coriander and dust with the chilli powder.

- title: Creamed sweetcorn
  introduction: Blending some of the kernels thickens the rest into a sweet, spoonable side.
  meal: side
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: mash
  servings: 3
  minutes: 18
  activeMinutes: 10
  toppings: [sweetcorn, black-pepper]
  ingredients:
    - 1 shallot, finely chopped
    - 15 g butter
    - 400 g sweetcorn
    - 150 ml semi-skimmed-milk
    - 3 tbsp double-cream
    - 3 pinch salt
    - 2 pinch black-pepper
  steps:
    - Cook the shallot in the butter over a medium heat for 3 minutes, until clear.
    - Add the sweetcorn, milk, cream and salt and simmer for 8 minutes, until the kernels are tender.
    - Blend about half, stir it back in and heat for 1 minute, until it plops. Season with the black pepper. Use a stick blender, as hot liquid can burst from a closed jug.

- title: Simmered squash, Japanese style
  introduction: Chunks sit in a lightly sweetened broth until they are soft enough to cut with chopsticks.
  meal: side
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 45
  activeMinutes: 10
  toppings: [butternut-squash, potato]
  ingredients:
    - 260 g butternut-squash, peeled and cut in large chunks
    - 0.8 potato, peeled and cut in small chunks
    - 250 ml water
    - 2 tsp caster-sugar
    - 1 tsp tamari
    - 1 tsp sesame-oil
  steps:
    - Arrange the squash and potato in a single layer in a small pan. Add the water, sugar and tamari and bring to a simmer.
    - Press a round of baking paper on to the surface and cook on low for 20 minutes, without stirring, until a skewer drops through.
    - Add the oil and leave in the pan for 15 minutes, until just warm. They take in the broth as they cool.

- title: Baked ripe plantain
  introduction: Wait until the skins are nearly black and the slices will caramelise by themselves.
  meal: side
  cuisine: west_african
  method: bake
  texture: soft
  temperature: hot
  form: traybake
  servings: 3
  minutes: 35
  activeMinutes: 6
  toppings: [plantain]
  ingredients:
    - 2 plantain, very ripe
    - 1 tbsp coconut-oil, melted
    - 1 tsp ground-ginger
    - 2 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Slit the plantain skins, peel them away and cut the flesh on the slant, 1 cm thick.
    - Mix the oil with the ginger and salt and brush both sides of each slice.
    - Bake on a lined tray for 12 minutes, then flip and bake for 8 minutes more, until amber and soft.

- title: Roast beetroot with cumin and yoghurt
  introduction: Sweet, dense wedges bleed pink into the cold yoghurt beneath them.
  meal: side
  cuisine: middle_eastern
  method: roast
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 65
  activeMinutes: 10
  toppings: [beetroot, natural-yoghurt, cumin-seeds]
  ingredients:
    - 450 g beetroot, peeled and cut in wedges
    - 1 tbsp olive-oil
    - 1 pinch salt
    - 1.5 tsp cumin-seeds
    - 1 tsp honey
    - 120 g natural-yoghurt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Toss the beetroot with the oil and salt in a tin, seal with foil and roast for 35 minutes.
    - Uncover, stir in the cumin seeds and honey and roast for 15 minutes more, until tender and starting to shrivel.
    - Spread the yoghurt on a plate and tumble the wedges on to it with every seed from the tin.

- title: Mooli simmered in ginger broth
  introduction: Slow simmering takes away all the heat and leaves juicy, translucent rounds.
  meal: side
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 68
  activeMinutes: 10
  toppings: [mooli]
  ingredients:
    - 400 g mooli, thickly peeled and cut in rounds
    - 180 ml free-from-vegetable-stock
    - 220 ml water
    - 12 g ginger (infused), sliced
    - 1 tsp caster-sugar
    - 2 tsp cornflour
    - 2 pinch salt
  steps:
    - Boil the mooli for 10 minutes and drain it, which removes the bitterness.
    - Return it to the pan with the stock, water, ginger, salt and sugar. Half cover and simmer on low for 35 minutes, until see-through and very soft.
    - Discard the ginger. Slake the cornflour in a little cold water and stir it in for 1 minute, until the broth is lightly thickened.
    - Cool in bowls for 12 minutes, until just warm inside.

- title: Mushrooms with sherry vinegar and parsley
  introduction: A tapas bar plate, browned hard and sharpened at the very end.
  meal: side
  cuisine: iberian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [mushrooms, oyster-mushrooms, parsley]
  ingredients:
    - 1.5 tbsp olive-oil
    - 220 g mushrooms, halved
    - 120 g oyster-mushrooms, torn
    - 2 garlic, chopped
    - 2 pinch salt
    - 2 tsp sherry-vinegar
    - 12 g parsley, washed and chopped
  steps:
    - Heat the oil on high, add the halved mushrooms and leave them alone for 4 minutes, until brown beneath.
    - Add the oyster mushrooms and toss for 4 minutes, until their frills crisp. Stir in the garlic and salt for 1 minute.
    - Pour in the vinegar, let it hiss away, and throw in the parsley.

- title: Sesame beansprouts
  introduction: Sukju namul is one of the mildest of the little dishes on a Korean table.
  meal: side
  cuisine: korean
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 10
  activeMinutes: 8
  toppings: [beansprouts, spring-onion, sesame-seeds]
  ingredients:
    - 300 g beansprouts
    - 2 tsp sesame-oil
    - 3 pinch salt
    - 1 spring-onion, washed and minced
    - 2 tsp sesame-seeds, lightly crushed
  steps:
    - Boil the beansprouts for 2 minutes, until piping hot all through and slightly translucent.
    - Cool them under the tap, then squeeze gently by the handful so that they do not water down the dressing.
    - Loosen with your fingers and mix with the sesame oil, salt, spring onion and sesame seeds.

- title: Braised chicory with orange
  introduction: Caramel and orange juice leave only a pleasant edge of bitterness.
  meal: side
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 35
  activeMinutes: 10
  toppings: [chicory, thyme]
  ingredients:
    - 1 tbsp olive-oil
    - 2 tsp brown-sugar
    - 360 g chicory, halved lengthways
    - 140 ml orange-juice
    - 2 g thyme, washed
    - 2 pinch salt
  steps:
    - Sprinkle the sugar over the oil in a frying pan and set the chicory on it, cut side down. Cook on medium for 5 minutes, until caramelised.
    - Turn, add the orange juice, thyme and salt, and cover. Braise on low for 20 minutes, until the bases are tender.
    - Boil uncovered for 3 minutes, basting, until the juice is a glaze.

- title: Roman-style artichokes with mint
  introduction: Tinned hearts take on the herbs and oil of the Roman dish, with none of the trimming.
  meal: side
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [artichoke-hearts, mint, parsley]
  ingredients:
    - 8 g mint, washed
    - 8 g parsley, washed
    - 1 garlic
    - 280 g artichoke-hearts, well rinsed
    - 1.5 tbsp olive-oil
    - 80 ml water
    - 1 tsp white-wine-vinegar
  steps:
    - Chop the mint, parsley and garlic together finely and push pinches of it between the leaves of the artichokes.
    - Stand them close together in a small pan and pour round the oil, water and vinegar.
    - Cover and simmer over a medium-low heat for 6 minutes, then uncovered for 5 minutes, until only a herby oil is left to spoon over them.

- title: Provençal baked tomatoes
  introduction: Each half softens under a green, garlicky crust.
  meal: side
  cuisine: french
  method: bake
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 48
  activeMinutes: 10
  toppings: [tomato, breadcrumbs, parsley]
  ingredients:
    - 4 tomato, halved round the middle
    - 2 pinch salt
    - 30 g breadcrumbs
    - 12 g parsley, washed and finely chopped
    - 1 tsp mixed-herbs
    - 1 garlic, grated
    - 1.5 tbsp olive-oil
  steps:
    - Heat the oven to 190 °C (170 °C fan). Flick the seeds out of the tomatoes, sprinkle with the salt and drain upside down for 10 minutes.
    - Rub the breadcrumbs with the parsley, mixed herbs, garlic and oil until damp, and heap on to the cut faces.
    - Bake for 28 minutes, until the skins wrinkle and the tops are crisp.
