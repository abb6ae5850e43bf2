- title: Champ with spring onions
  introduction: Ulster's green-flecked mash is eaten from the outside in, towards the melted butter.
  meal: side
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: mash
  servings: 2
  minutes: 28
  activeMinutes: 12
  toppings: [spring-onion, butter]
  ingredients:
    - 2.5 potato, floury, peeled and quartered
    - 160 ml whole-milk
    - 25 g milk-powder
    - 5 spring-onion, washed and finely sliced
    - 3 pinch salt
    - 20 g butter
  steps:
    - Boil the potatoes for 18 minutes, until they break when prodded, and drain.
    - Meanwhile, whisk the whole milk with the milk powder, add the spring onions and keep it just below a simmer for 5 minutes, until they are soft.
    - Mash the potatoes with the salt and beat in the contents of the small pan.
    - Mound up, make a hollow and drop in the butter.

- title: Colcannon
  introduction: Ribbons of buttery Savoy cabbage run through this Irish mash.
  meal: side
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: mash
  servings: 4
  minutes: 32
  activeMinutes: 18
  toppings: [savoy-cabbage, black-pepper]
  ingredients:
    - 4 potato, peeled and cut in chunks
    - 35 g butter
    - 250 g savoy-cabbage, finely shredded
    - 0.5 leek, thinly sliced
    - 130 ml semi-skimmed-milk
    - 6 pinch salt
    - 3 pinch black-pepper
  steps:
    - Start the potatoes in cold water and simmer for 20 minutes, until floury at the edges.
    - Meanwhile, melt the butter and cook the cabbage and leek under a lid on medium-low for 12 minutes, with a splash of water, until tender. Pour in the milk to warm.
    - Drain and crush the potatoes, then fold in the greens with all their liquid and the salt. Grind the black pepper over.

- title: Clapshot
  introduction: Orkney's golden mash of swede and potato is mild and slightly sweet.
  meal: side
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 4
  minutes: 45
  activeMinutes: 14
  toppings: [chives]
  ingredients:
    - 450 g swede, peeled and diced
    - 2.5 potato, peeled and cut in chunks
    - 35 g butter
    - 5 pinch salt
    - 8 g chives, washed, very finely snipped
  steps:
    - Give the swede a head start of 10 minutes in boiling water. Add the potatoes and cook for 18 minutes more, until both are falling apart.
    - Drain and shake over a low heat for 1 minute, as swede holds a lot of water.
    - Mash hard with the butter and salt. Add the chives and let it stand for 6 minutes, until just warm.

- title: Sweet potato and ginger mash
  introduction: The microwave keeps this bright mash quick, with little smell in the kitchen.
  meal: side
  cuisine: international
  method: microwave
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 22
  activeMinutes: 7
  ingredients:
    - 2 sweet-potato, scrubbed
    - 6 g ginger, very finely grated
    - 2 tsp dairy-free-spread
    - 50 ml gluten-free-oat-drink
    - 1 pinch salt
  steps:
    - Prick the sweet potatoes all over and microwave on full power for 10 minutes, turning once, until they give when squeezed in a cloth.
    - Split them, minding the steam, and scrape the flesh on to the ginger and dairy-free spread in a bowl.
    - Whip with a fork, adding the oat drink and salt. Wait 6 minutes, until just warm.

- title: Silky carrot purée
  introduction: A little rice cooked with the carrots blends to a velvet finish.
  meal: side
  cuisine: french
  method: simmer
  texture: smooth
  temperature: warm
  form: mash
  servings: 3
  minutes: 42
  activeMinutes: 10
  toppings: [olive-oil]
  ingredients:
    - 3.5 carrot, peeled and thinly sliced
    - 60 g pudding-rice
    - 450 ml water
    - 3 pinch salt
    - 4 tsp olive-oil
  steps:
    - Bring the carrots, rice, water and salt to the boil, then cover and cook on low for 25 minutes, until the grains smear between your fingers.
    - Blend with the liquid left in the pan and most of the oil for 2 minutes, until glossy. Add a splash of water if the blades stick. Use a stick blender, as hot liquid can burst from a closed jug.
    - Cool for 8 minutes, until lukewarm, and finish with the last drops of oil.

- title: Cauliflower and cream cheese purée
  introduction: Steaming instead of boiling keeps this white purée thick and rich.
  meal: side
  cuisine: international
  method: steam
  texture: smooth
  temperature: warm
  form: mash
  servings: 2
  minutes: 20
  activeMinutes: 6
  toppings: [nutmeg]
  ingredients:
    - 380 g cauliflower, chopped small
    - 70 g cream-cheese, cold
    - 30 ml whole-milk
    - 1 pinch salt
    - 1 pinch nutmeg
  steps:
    - Steam the cauliflower over fast-boiling water for 11 minutes, until even the stalks crush easily.
    - Blend it with the cream cheese, milk and salt, scraping down the sides, until no graininess is left. Use a stick blender, as hot liquid can burst from a closed jug.
    - Spoon into a bowl, dust with the nutmeg and leave for 3 minutes, until just warm.

- title: Celeriac and apple mash
  introduction: Lighter than most mashes, with an eating apple to round off the earthy root.
  meal: side
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 3
  minutes: 45
  activeMinutes: 14
  ingredients:
    - 550 g celeriac, peeled and cut in small cubes
    - 1.5 tbsp rapeseed-oil
    - 200 ml free-from-vegetable-stock
    - 1 bay-leaf (infused)
    - 1 apple, peeled, cored and chopped
  steps:
    - Turn the celeriac in the oil over a medium heat for 3 minutes, without browning it.
    - Add the stock and bay leaf, cover and simmer gently for 14 minutes. Put in the apple and cook for 10 minutes more, until all is soft and the pan is nearly dry.
    - Remove the bay leaf and mash thoroughly. It will be ready in 6 minutes, when just warm.

- title: Minted mushy peas
  introduction: A fresher, greener take on the chip shop side, made from the freezer.
  meal: side
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 17
  activeMinutes: 5
  toppings: [mint]
  ingredients:
    - 320 g peas
    - 120 ml free-from-vegetable-stock
    - 1 tbsp dairy-free-spread
    - 6 g mint, washed, leaves only
  steps:
    - Cook the peas in the stock in a covered pan over a medium heat for 8 minutes, until the skins are quite soft.
    - Add the dairy-free spread and most of the mint and pulse with a stick blender until no whole peas remain.
    - Leave for 5 minutes to thicken, until just warm, and top with the last leaves, finely chopped.

- title: White bean and olive oil mash
  introduction: Tinned beans and a sprig of rosemary make a creamy side with nothing to peel.
  meal: side
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 17
  activeMinutes: 7
  toppings: [olive-oil]
  ingredients:
    - 1.5 tbsp olive-oil
    - 3 g rosemary (infused), on the sprig
    - 240 g cannellini-beans, rinsed
    - 100 ml water
    - 1 pinch salt
  steps:
    - Warm the oil with the rosemary over a low heat for 3 minutes, until scented. Discard the sprig and save a little of the oil in a cup.
    - Add the beans, water and salt and simmer for 5 minutes, until they begin to burst.
    - Mash until creamy, rest for 4 minutes, until just warm, and pour on the saved oil.

- title: Santorini split pea purée
  introduction: The island's fava is a smooth yellow purée, always served barely warm.
  meal: side
  cuisine: greek
  method: simmer
  texture: smooth
  temperature: warm
  form: mash
  servings: 4
  minutes: 85
  activeMinutes: 10
  toppings: [olive-oil]
  ingredients:
    - 220 g yellow-split-peas, well rinsed
    - 800 ml water
    - 1 red-onion, quartered
    - 1 bay-leaf (infused)
    - 5 pinch salt
    - 3 tbsp olive-oil
  steps:
    - Boil the split peas hard in the water for 10 minutes, skimming off the froth.
    - Add the onion and bay leaf, half cover and cook on low for 50 minutes, until the peas have collapsed. Top up with water if they catch.
    - Take out the bay leaf and blend with the salt and most of the oil.
    - Pour into a shallow dish and leave for 15 minutes, until lukewarm and thickened, then trickle with the remaining oil.

- title: Aligot, stretchy cheese potato
  introduction: In the hills of the Aubrac, cheese is beaten into mash until it lifts in ribbons.
  meal: side
  cuisine: french
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 3
  minutes: 40
  activeMinutes: 16
  ingredients:
    - 3 potato, peeled and sliced
    - 60 g creme-fraiche
    - 60 ml whole-milk
    - 0.5 garlic, crushed to a paste
    - 80 g gouda, grated
    - 80 g mozzarella, dried and finely chopped
  steps:
    - Simmer the potatoes for 17 minutes, until very tender. Drain and push through a ricer or sieve back into the pan.
    - Set over a low heat and stir in the crème fraîche, milk and garlic.
    - Beat in the Gouda and mozzarella by the handful for 4 minutes, until the mixture stretches from the spoon.
    - Spoon on to plates and eat after 5 minutes, when just warm but still supple.

- title: Pumpkin and coconut mash
  introduction: Pumpkin and potato cook right in the coconut milk, so there is nothing to drain.
  meal: side
  cuisine: caribbean
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [light-coconut-milk]
  ingredients:
    - 300 g pumpkin, peeled and cubed
    - 1 potato, peeled and finely diced
    - 180 ml light-coconut-milk
    - 1 pinch allspice
    - 2 pinch salt
  steps:
    - Put the pumpkin and potato in a small pan with the allspice, salt and all but a spoonful of the coconut milk. Bring to a simmer, cover and cook on low for 20 minutes, until collapsing.
    - Uncover and bubble for 2 minutes to thicken, then mash in the pan.
    - Let it sit for 7 minutes, until just warm, and swirl in the coconut milk you saved.

- title: Potatoes braised in saffron stock
  introduction: Thick slices turn gold and spoon-tender in their own light sauce.
  meal: side
  cuisine: iberian
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 42
  activeMinutes: 8
  toppings: [potato, saffron]
  ingredients:
    - 200 ml free-from-vegetable-stock
    - 120 ml water
    - 2 pinch saffron
    - 2 potato, peeled and thickly sliced
    - 1 tbsp olive-oil
    - 2 pinch salt
  steps:
    - Bring the stock, water and salt to a simmer in a wide pan and crumble in the saffron.
    - Lay in the potatoes, add the oil and cook covered on a low heat for 20 minutes, until a spoon cuts them.
    - Remove the lid and rock the pan over a medium heat for 4 minutes, until the liquid turns creamy.
    - Baste the slices and set aside for 8 minutes, until just warm.

- title: Boulangère potatoes
  introduction: Once left in the baker's cooling oven, these are soft below and crisp on top.
  meal: side
  cuisine: french
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 90
  activeMinutes: 20
  toppings: [potato, thyme]
  ingredients:
    - 2 onion, thinly sliced
    - 2 tbsp olive-oil
    - 4 g thyme, washed, leaves picked
    - 5 potato, peeled and thinly sliced
    - 3 pinch black-pepper
    - 400 ml free-from-vegetable-stock, hot
    - 5 pinch salt
  steps:
    - Heat the oven to 190 °C (170 °C fan). Soften the onions with the thyme in half the oil over a medium heat for 8 minutes, until straw coloured.
    - Layer them in a 20 by 28 cm dish with the potatoes, salt and black pepper, ending with neat overlapping slices. Pour in the stock and brush with the remaining oil.
    - Cover with foil and bake for 35 minutes.
    - Uncover and bake for 30 minutes more, until browned and a knife meets no resistance.

- title: Gratin dauphinois
  introduction: Baked slowly under cover, the creamy layers stay soft right to the top.
  meal: side
  cuisine: french
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 100
  activeMinutes: 20
  toppings: [potato, cheddar]
  ingredients:
    - 400 ml whole-milk
    - 150 ml single-cream
    - 1 garlic, crushed
    - 2 pinch nutmeg
    - 3 pinch salt
    - 4 potato, peeled and very thinly sliced
    - 70 g cheddar, grated
  steps:
    - Heat the oven to 160 °C (140 °C fan). Heat the milk and cream with the garlic, nutmeg and salt. Add the potatoes, unrinsed, and simmer gently for 8 minutes, nudging them, until the liquid thickens.
    - Slide it all into a 20 by 28 cm baking dish, level it and scatter with the Cheddar.
    - Cover and bake for 55 minutes, until the centre is meltingly tender.
    - Stand for 20 minutes, until just warm and settled enough to cut.

- title: Greek lemon potatoes
  introduction: The wedges drink up a lemony broth before they start to roast.
  meal: side
  cuisine: greek
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 4
  minutes: 80
  activeMinutes: 10
  toppings: [potato, dried-oregano]
  ingredients:
    - 5 potato, peeled and cut in fat wedges
    - 350 ml free-from-vegetable-stock
    - 4 tbsp lemon-juice
    - 3 tbsp olive-oil
    - 3 garlic, grated
    - 1 tbsp dried-oregano
    - 6 g rosemary (infused), on the sprig
    - 5 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Fit the potatoes snugly in a metal tin and pour over the stock, lemon juice and oil. Stir in the garlic, oregano, salt and rosemary.
    - Roast for 40 minutes, until most of the liquid has gone.
    - Turn carefully and roast for 25 minutes more, until sticky and bronzed along the edges. Remove the rosemary and scrape the juices over to serve.

- title: Patatas bravas from the oven
  introduction: Crunchy cubes come with a smoky red sauce and no pan of hot fat.
  meal: side
  cuisine: iberian
  method: roast
  texture: crunchy
  temperature: hot
  form: traybake
  servings: 3
  minutes: 55
  activeMinutes: 14
  toppings: [potato, passata, smoked-paprika]
  ingredients:
    - 3.5 potato, cut in bite-sized cubes
    - 2 tbsp olive-oil
    - 4 pinch salt
    - 2 garlic, chopped
    - 1.5 tsp smoked-paprika
    - 3 pinch chilli-powder
    - 180 ml passata
    - 1 tsp sherry-vinegar
  steps:
    - Heat the oven to 220 °C (200 °C fan). Rinse and dry the potatoes, and toss with the salt and most of the oil. Roast well apart for 38 minutes, shaking once, until crisp.
    - Near the end of that time, sizzle the garlic in the remaining oil over a medium heat for 1 minute. Stir in the paprika, chilli powder and passata and simmer on low for 10 minutes, until thick.
    - Sharpen the sauce with the vinegar and spoon it over the middle of the pile.

- title: Hasselback potatoes with bay
  introduction: Fine cuts fan open in the oven and hold the scent of the leaves.
  meal: side
  cuisine: nordic
  method: roast
  texture: crunchy
  temperature: hot
  form: traybake
  servings: 3
  minutes: 65
  activeMinutes: 14
  toppings: [new-potatoes, bay-leaf]
  ingredients:
    - 600 g new-potatoes, large ones
    - 6 bay-leaf (infused), halved
    - 2 tbsp rapeseed-oil
    - 5 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Sit each potato in a wooden spoon and slice down at 3 mm intervals. The rim stops the knife from going through.
    - Slot a piece of bay leaf into each, brush with half the oil and sprinkle with the salt.
    - Roast for 25 minutes. Brush the rest of the oil into the opening cuts and roast for 25 minutes more, until crisp outside and soft within.
    - Pull out the leaves before eating.

- title: Bombay potatoes
  introduction: Yellow with turmeric and crusted with seeds, these are dry-spiced rather than saucy.
  meal: side
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 3
  minutes: 32
  activeMinutes: 18
  toppings: [potato, coriander, mustard-seeds]
  ingredients:
    - 3 potato, peeled and cubed
    - 1 tsp turmeric
    - 1.5 tbsp rapeseed-oil
    - 1 tsp mustard-seeds
    - 1 tsp cumin-seeds
    - 1 tomato, chopped
    - 0.5 tsp chilli-powder
    - 5 pinch salt
    - 18 g coriander, washed and chopped
  steps:
    - Boil the potatoes with the turmeric for 9 minutes, until barely tender, and let them steam dry in the colander.
    - Heat the oil on medium-high and add the mustard seeds and cumin seeds. When they crackle, add the tomato, chilli powder and salt and cook for 3 minutes to a paste.
    - Turn the potatoes in it for 8 minutes, until they catch and brown in places. Finish with the coriander.

- title: Batata harra
  introduction: Lebanon's spicy potatoes are tossed in sizzling garlic and a whole bunch of coriander.
  meal: side
  cuisine: middle_eastern
  method: roast
  texture: crunchy
  temperature: hot
  form: traybake
  servings: 3
  minutes: 50
  activeMinutes: 12
  toppings: [potato, coriander, red-chilli]
  ingredients:
    - 3 potato, cut in small dice
    - 2 tbsp olive-oil
    - 4 pinch salt
    - 3 garlic, minced
    - 1 red-chilli, washed, deseeded and chopped
    - 30 g coriander, washed, chopped with its stalks
    - 1 tbsp lemon-juice
  steps:
    - Heat the oven to 230 °C (210 °C fan). Coat the potatoes with the salt and half the oil and roast for 28 minutes, until golden on every side.
    - When they are nearly done, stir the garlic and chilli in the remaining oil in a big pan over a medium heat for 2 minutes. Add half the coriander to wilt.
    - Tip in the potatoes and toss with the lemon juice and the rest of the coriander.

- title: New potatoes with dill butter
  introduction: Swedish cooks put the dill stalks in the water, so the flavour goes right through.
  meal: side
  cuisine: nordic
  method: simmer
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 5
  toppings: [new-potatoes, dill]
  ingredients:
    - 380 g new-potatoes, small, scrubbed
    - 12 g dill, washed
    - 18 g butter
    - 2 pinch salt
  steps:
    - Drop the potatoes into boiling water with the dill stalks and simmer for 15 minutes, until a skewer glides in.
    - Meanwhile, chop the fronds and mash them into the butter with the salt.
    - Drain, discard the stalks and add the dill butter. Put the lid on and swirl until each one shines.

- title: Korean soy-glazed potatoes
  introduction: Gamja jorim are little cubes simmered until their sweet, savoury sauce turns to a shine.
  meal: side
  cuisine: korean
  method: simmer
  texture: soft
  temperature: hot
  form: plate
  servings: 3
  minutes: 28
  activeMinutes: 10
  toppings: [potato, sesame-seeds]
  ingredients:
    - 2.5 potato, waxy, peeled and cubed
    - 200 ml water
    - 1 tbsp soy-sauce
    - 1 tbsp golden-syrup
    - 2 tsp sesame-oil
    - 1 tsp sesame-seeds
  steps:
    - Rinse the starch off the potatoes and put them in a single layer in a pan with the water, soy sauce and syrup.
    - Cover and simmer over a medium heat for 12 minutes, until tender.
    - Take off the lid and cook for 6 minutes, spooning the liquid over, until it has almost vanished. Gloss with the sesame oil and add the sesame seeds.

- title: Paprika sweet potato wedges
  introduction: A dusting of polenta gives these soft-centred wedges a gritty, smoky crust.
  meal: side
  cuisine: north_american
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 50
  activeMinutes: 8
  toppings: [sweet-potato, smoked-paprika]
  ingredients:
    - 2.5 sweet-potato, scrubbed
    - 1 tbsp rapeseed-oil
    - 1 tbsp polenta
    - 1 tsp smoked-paprika
    - 0.5 tsp garlic-granules
    - 2 pinch salt
  steps:
    - Heat the oven to 220 °C (200 °C fan). Cut the sweet potatoes lengthways into wedges, keeping the skin, and rub them with the oil.
    - Mix the polenta, paprika, garlic granules and salt and shake it over until they are evenly dusty.
    - Stand them skin side down on a tray and roast for 30 minutes, until the points darken and the middles are soft.

- title: Swabian potato salad with broth
  introduction: Hot stock and the potatoes' own starch make the dressing in southern Germany.
  meal: side
  cuisine: central_european
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 4
  minutes: 65
  activeMinutes: 16
  toppings: [new-potatoes, chives]
  ingredients:
    - 700 g new-potatoes
    - 180 ml free-from-vegetable-stock
    - 0.5 onion, very finely chopped
    - 2 tbsp white-wine-vinegar
    - 2 tsp dijon-mustard
    - 2 tbsp rapeseed-oil
    - 12 g chives, washed and snipped
    - 5 pinch salt
  steps:
    - Boil the potatoes in their skins for 20 minutes, until tender. Peel them as soon as you can hold them and slice thinly.
    - Simmer the onion in the stock for 2 minutes, whisk in the vinegar, mustard and salt and pour it over the slices.
    - Leave for 30 minutes, turning occasionally, until nearly all has soaked in.
    - Only then fold in the oil and chives. It should look wet and glossy.

- title: Potato dumplings, Silesian style
  introduction: These smooth, dimpled Polish dumplings are plain, tender and easy to eat.
  meal: side
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: warm
  form: plate
  servings: 3
  minutes: 60
  activeMinutes: 22
  toppings: [potato]
  ingredients:
    - 2.5 potato, floury, peeled and quartered
    - 80 g cornflour
    - 4 pinch salt
    - 1.5 tbsp dairy-free-spread
  steps:
    - Boil the potatoes for 18 minutes, until soft. Drain, mash until free of lumps and cool for 12 minutes.
    - Knead in the cornflour and salt to make a smooth dough, wetting your hands if it cracks.
    - Roll into balls 3 cm across, flatten slightly and press a dimple into each with your thumb.
    - Lower into barely simmering water and cook for 5 minutes, until they have floated and look satiny.
    - Lift into a dish with the dairy-free spread and a ladle of their water. Leave for 6 minutes, until just warm.
