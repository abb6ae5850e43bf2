- title: Fish pie with Cheddar mash
  introduction: Baked under cover, so that the cheesy top stays as soft as the filling.
  meal: main
  cuisine: british
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 75
  activeMinutes: 25
  toppings: [potato]
  ingredients:
    - 650 g potato, peeled and cubed
    - 35 g butter
    - 30 g plain-flour
    - 400 ml whole-milk
    - 80 g cheddar, grated
    - 200 g pollock, skinned, boned and cubed
    - 180 g salmon, skinned, boned and cubed
    - 5 g chives, washed and finely snipped
    - 4 pinch salt
  steps:
    - Heat the oven to 190 °C (170 °C fan). Boil the potatoes for 16 minutes, until they fall off a fork, and drain well.
    - Meanwhile, whisk the butter, flour, salt and most of the milk over a medium heat for 6 minutes, until thick and smooth.
    - Mash the potatoes with the Cheddar and remaining milk. Fold the pollock, salmon and chives into the sauce, pour into an 18 by 24 cm dish and spread the mash on top.
    - Tent with foil and bake for 35 minutes, until bubbling and the fish is opaque.
    - Spoon on to plates and leave for 10 minutes, until just warm.

- title: Oven fish and chips with crushed peas
  introduction: Friday's favourite, with a crumb coat and thick chips from one hot oven.
  meal: main
  cuisine: british
  method: bake
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 60
  activeMinutes: 20
  toppings: [haddock, potato, peas, lemon]
  ingredients:
    - 500 g potato, scrubbed and cut into chips
    - 2 tbsp rapeseed-oil
    - 2 pinch salt
    - 45 g breadcrumbs
    - 2 haddock
    - 1 tbsp plain-flour
    - 1 egg, beaten
    - 200 g peas
    - 0.5 lemon, washed
  steps:
    - Heat the oven to 220 °C (200 °C fan). Rinse and dry the potatoes, toss with half the oil and the salt and bake for 25 minutes.
    - Meanwhile, rub the remaining oil into the breadcrumbs. Dip the haddock in the flour, egg and crumbs in turn.
    - Turn the chips, add the fish to the tray and bake for 15 minutes, until the coating is crisp and the fish is cooked through.
    - Meanwhile, boil the peas for 4 minutes, drain and crush. Plate everything with wedges of the lemon.

- title: Haddock in parsley sauce
  introduction: The poaching milk becomes the sauce, in the old-fashioned way.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 30
  activeMinutes: 20
  toppings: [haddock, parsley]
  ingredients:
    - 350 g potato, peeled and diced
    - 2 haddock, skinned and boned
    - 400 ml whole-milk
    - 25 g butter
    - 20 g plain-flour
    - 14 g parsley, washed, leaves very finely chopped
  steps:
    - Put the potatoes on to boil for 15 minutes, until completely soft.
    - Meanwhile, bring the milk to a bare simmer, poach the haddock in it over a low heat for 6 minutes, until it flakes easily, and lift it out.
    - Stir half the butter with the flour over a medium heat, whisk in most of the poaching milk and simmer for 4 minutes. Add the parsley.
    - Drain the potatoes and mash with the remaining butter and milk. Top with the fish and sauce and wait 4 minutes, until just warm.

- title: Smoked haddock and spinach gratin
  introduction: Smoky flakes, greens and sliced potatoes bubble under a cheese crust, with no sauce to make.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 2
  minutes: 40
  activeMinutes: 12
  toppings: [cheddar, spinach]
  ingredients:
    - 280 g new-potatoes, thinly sliced
    - 160 g spinach
    - 150 g smoked-haddock, skinned and cubed
    - 140 g creme-fraiche
    - 2 pinch nutmeg
    - 35 g cheddar, grated
  steps:
    - Heat the oven to 200 °C (180 °C fan). Boil the potatoes for 8 minutes, until just tender. Drain them over the spinach in a colander to wilt it, then press the leaves dry.
    - Layer the potatoes, spinach and haddock in a shallow 20 cm dish.
    - Spread with the crème fraîche, dust with the nutmeg and cover with the Cheddar.
    - Bake for 22 minutes, until browned on top and the fish is cooked through.

- title: Cod with a herb crust and tomatoes
  introduction: Green, lemony crumbs on top and bursting tomatoes underneath.
  meal: main
  cuisine: french
  method: bake
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 30
  activeMinutes: 7
  toppings: [cod, breadcrumbs, cherry-tomatoes, parsley]
  ingredients:
    - 30 g breadcrumbs
    - 15 g parsley, washed and finely chopped
    - 1 tsp lemon-zest, from washed fruit
    - 4 tsp olive-oil
    - 16 cherry-tomatoes, halved
    - 240 g cannellini-beans, rinsed
    - 2 cod
    - 2 tsp dijon-mustard
  steps:
    - While the oven heats to 220 °C (200 °C fan), rub the breadcrumbs with the parsley, zest and half the oil.
    - Toss the tomatoes and beans in a tin with the remaining oil. Nestle in the cod, spread it with the mustard and pat on the crumbs.
    - Bake for 13 minutes, until the crust is golden and the fish is opaque to the centre.

- title: Cod and chickpea stew with saffron
  introduction: A Spanish Lenten pot, thickened with almonds and stained gold.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [cod, chickpeas, chard]
  ingredients:
    - 1 onion, finely chopped
    - 2 garlic, chopped
    - 1 tbsp olive-oil
    - 300 g chickpeas, rinsed
    - 400 ml gluten-free-vegetable-stock
    - 2 pinch saffron
    - 20 g ground-almonds
    - 120 g chard, shredded
    - 2 cod, in large chunks
  steps:
    - Let the onion and garlic soften in the oil over a medium-low heat for 8 minutes.
    - Add the chickpeas, stock, saffron, almonds and chard, and simmer for 12 minutes, until the broth has some body.
    - Sit the cod on top, cover and cook on low for 6 minutes, until it flakes easily. Ladle out gently to keep the pieces whole.

- title: Cod à Brás, with egg and straw potatoes
  introduction: Lisbon's tangle of fish, sweet onion and fine potatoes, bound with scrambled egg.
  meal: main
  cuisine: iberian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 45
  activeMinutes: 25
  toppings: [potato, cod, black-olives, parsley]
  ingredients:
    - 280 g potato, in fine matchsticks
    - 2 tbsp olive-oil
    - 1 onion, thinly sliced
    - 170 g cod, skinned
    - 3 egg, beaten
    - 20 g black-olives
    - 6 g parsley, washed and chopped
    - 3 pinch salt
  steps:
    - Heat the oven to 220 °C (200 °C fan). Rinse the potatoes, dry them well and toss with half the oil. Bake for 22 minutes, turning once, until pale gold.
    - Meanwhile, cook the onion in the remaining oil over a low heat for 12 minutes. Lay in the cod, cover for 7 minutes, until opaque, and break it into shreds.
    - Add the potatoes, eggs and salt and fold over a medium-low heat for 3 minutes, until the egg is fully set.
    - Mound on plates and dot with the olives and parsley.

- title: Brandade with soft carrots
  introduction: Fresh cod beaten with potato, milk and olive oil makes a mild version of the Provençal purée.
  meal: main
  cuisine: french
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [carrot, olive-oil]
  ingredients:
    - 290 g potato, peeled and quartered
    - 110 g carrot, peeled and cut into thin coins
    - 220 g cod, skinned and boned
    - 150 ml lactose-free-milk
    - 5 tsp olive-oil
    - 2 pinch salt
  steps:
    - Boil the potatoes and carrot together for 20 minutes, until both squash under a fork. Drain and set the carrot aside.
    - Meanwhile, bring the milk to a bare simmer in a small pan. Add the cod, cover and cook over a low heat for 7 minutes, until it flakes easily.
    - Pound the fish to fine threads with a wooden spoon, working in most of the oil. Mash in the potatoes, salt and poaching milk until light.
    - Top with the carrot and the last of the oil, and let it cool for 4 minutes, until just warm.

- title: Miso cod with sesame greens
  introduction: A sweet, savoury glaze blisters under the grill while the greens cook.
  meal: main
  cuisine: japanese
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [cod, pak-choi, kale, sesame-seeds]
  ingredients:
    - 4 tsp miso
    - 2 tsp honey
    - 2 cod
    - 110 g jasmine-rice
    - 250 g pak-choi, sliced
    - 120 g kale, shredded
    - 2 tsp sesame-oil
    - 2 tbsp sesame-seeds, lightly crushed
  steps:
    - Mix the miso and honey and spread over the cod on a foil-lined tray.
    - Grill on medium-high, well below the element, for 11 minutes, until the glaze is spotted brown and the fish is opaque and piping hot.
    - Meanwhile, boil the rice for 11 minutes, until tender, and drain. Steam the pak choi and kale for 5 minutes, until tender.
    - Toss the vegetables with the sesame oil and sesame seeds and serve beside the cod and rice.

- title: Cod baked in tahini with onions
  introduction: From the Lebanese coast, fish under a lemony sesame sauce and deep brown onions.
  meal: main
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 2
  minutes: 45
  activeMinutes: 20
  toppings: [onion, cod, pine-nuts]
  ingredients:
    - 1.5 onion, thinly sliced
    - 1 tbsp olive-oil
    - 50 g tahini
    - 2 tbsp lemon-juice
    - 100 ml water
    - 0.5 tsp ground-cumin
    - 3 pinch salt
    - 2 cod
    - 10 g pine-nuts
    - 100 g basmati-rice
  steps:
    - Heat the oven to 190 °C (170 °C fan). Cook the onions in the oil over a medium heat for 16 minutes, stirring often, until well browned.
    - Whisk the tahini with the lemon juice, water, cumin and salt. It will stiffen first, then turn smooth.
    - Pour it over the cod in a snug dish and top with the onions and pine nuts. Bake for 18 minutes, until the fish flakes easily.
    - Meanwhile, boil the rice for 10 minutes, until tender, and drain it, ready to soak up the sauce.

- title: Hake in green sauce with peas
  introduction: Swirling the pan turns oil, stock and parsley into a light Basque sauce.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [hake, peas, asparagus, parsley]
  ingredients:
    - 2 garlic, finely chopped
    - 2 tbsp olive-oil
    - 2 tsp cornflour
    - 220 ml gluten-free-vegetable-stock, cold
    - 2 hake
    - 120 g peas
    - 100 g asparagus, tips only
    - 300 g new-potatoes, sliced
    - 20 g parsley, washed and finely chopped
  steps:
    - Warm the garlic in the oil in a wide pan over a medium heat for 1 minute. Whisk the cornflour into the stock, pour it in and bring to a simmer.
    - Add the hake, peas and asparagus, cover and cook for 8 minutes, until the fish is opaque throughout.
    - Meanwhile, boil the potato slices for 10 minutes, until tender, and drain.
    - Add the potatoes and parsley to the fish and swirl the pan for 1 minute, until the sauce is green and glossy.

- title: Chermoula hake with potatoes
  introduction: A Moroccan paste of coriander, cumin and lemon seasons everything in the dish.
  meal: main
  cuisine: north_african
  method: bake
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 65
  activeMinutes: 15
  toppings: [hake, potato, tomato, green-pepper]
  ingredients:
    - 30 g coriander, washed
    - 2 garlic
    - 1.5 tsp ground-cumin
    - 1 tsp paprika
    - 2 tbsp lemon-juice
    - 2 tbsp olive-oil
    - 4 pinch salt
    - 400 g potato, thinly sliced
    - 1 green-pepper, in rings
    - 2 tomato, sliced
    - 2 hake
  steps:
    - Heat the oven to 200 °C (180 °C fan). Blend the coriander, garlic, cumin, paprika, lemon juice, oil and salt to a rough paste.
    - Toss half with the potatoes, green pepper and tomatoes in a 20 by 28 cm dish. Add a splash of water, cover and bake for 35 minutes, until tender.
    - Meanwhile, coat the hake in the remaining paste and keep it in the fridge.
    - Lay the fish on the vegetables and bake uncovered for 13 minutes, until it flakes easily.

- title: Plaice with lemon butter and capers
  introduction: Delicate fillets with a nut-brown, foaming sauce.
  meal: main
  cuisine: french
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [plaice, new-potatoes, capers, watercress]
  ingredients:
    - 380 g new-potatoes, quartered
    - 2 plaice
    - 1 tbsp plain-flour
    - 2 tsp rapeseed-oil
    - 25 g butter
    - 0.5 lemon, washed
    - 2 tsp capers, rinsed
    - 12 g chives, washed and snipped
    - 60 g watercress, washed
  steps:
    - Simmer the potatoes for 13 minutes, until a knife meets no resistance.
    - Meanwhile, pat the plaice dry and dust it with the flour. Cook in the oil over a medium-high heat for 5 minutes, turning once, until golden and opaque, then slide on to plates.
    - Melt the butter in the wiped pan for 2 minutes, until it smells nutty. Off the heat, squeeze in the lemon and add the capers and chives.
    - Spoon over the fish and serve with the drained potatoes and watercress.

- title: Rolled plaice poached in milk
  introduction: Little coils of fine, soft fish on a smooth savoury base made from their poaching milk.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 25
  activeMinutes: 10
  toppings: [plaice]
  ingredients:
    - 200 g plaice, skinned and halved lengthways
    - 500 ml lactose-free-milk
    - 1 bay-leaf (infused)
    - 75 g ground-rice
    - 1 pinch nutmeg
  steps:
    - Coil each strip of plaice from the tail end and stand it in a small pan with the milk and bay leaf. Bring to a bare simmer over a medium heat, then cover and poach on low for 7 minutes, until opaque in the centre.
    - Lift out the fish and discard the bay. Whisk the ground rice and nutmeg into the milk and stir for 5 minutes, thinning with hot water to a soft purée.
    - Spread it on plates, set the fish on top and leave for 3 minutes or so, until just warm.

- title: Plaice parcels with courgette and rice
  introduction: Steaming in paper keeps the fish moist and its smell out of the kitchen.
  meal: main
  cuisine: french
  method: steam
  texture: soft
  temperature: warm
  form: plate
  servings: 2
  minutes: 22
  activeMinutes: 10
  toppings: [plaice, courgette]
  ingredients:
    - 130 g jasmine-rice
    - 1 courgette, peeled and coarsely grated
    - 2 plaice, skinned and boned
    - 18 g butter
    - 2 g dill (infused), washed, sprigs
  steps:
    - Boil the rice for 15 minutes, until the grains crush between finger and thumb.
    - Meanwhile, pile the courgette on a sheet of baking paper for each serving and add the plaice, butter and dill. Fold shut and steam for 10 minutes, until the fish is opaque.
    - Drain the rice and empty the parcels over it with all their juices, leaving out the dill. Break up the fish and leave for 4 minutes, until just warm.

- title: Steamed sea bass with ginger and spring onion
  introduction: Clean, light and quick, in the Cantonese manner.
  meal: main
  cuisine: chinese
  method: steam
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [sea-bass, spring-onion, ginger]
  ingredients:
    - 130 g jasmine-rice, rinsed
    - 2 sea-bass
    - 15 g ginger, in fine shreds
    - 2 spring-onion, washed, in fine shreds
    - 2 tsp tamari
    - 0.5 tsp caster-sugar
    - 2 tsp sesame-oil
  steps:
    - Cook the rice in plenty of boiling water for 11 minutes, until tender.
    - Meanwhile, lay the sea bass on a plate, cover with the ginger and steam for 7 minutes, until opaque, adding the spring onions for the last 2 minutes.
    - Stir the tamari, sugar and oil with a little of the hot juice from the plate.
    - Pour this over the fish and serve with the drained rice.

- title: Sea bass in acqua pazza, a light tomato broth
  introduction: Neapolitan fishermen's fare, in which a few tomatoes turn plain water into a sauce.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [sea-bass, cherry-tomatoes, basil]
  ingredients:
    - 2 garlic, sliced
    - 2 pinch chilli-flakes
    - 2 tbsp olive-oil
    - 18 cherry-tomatoes, halved
    - 300 g new-potatoes, sliced 3 mm thick
    - 250 ml water, boiling
    - 4 pinch salt
    - 2 sea-bass
    - 12 g basil, washed
  steps:
    - Sizzle the garlic and chilli briefly in the oil in a deep frying pan, then add the tomatoes, potatoes, water and salt.
    - Cover and boil over a medium-high heat for 9 minutes, until the tomatoes collapse.
    - Rest the sea bass on top, lower the heat and cover for 5 minutes, until it flakes easily and the potatoes are tender. Tear in the basil.

- title: Thai steamed sea bass with lime
  introduction: A sour, hot, garlicky broth that wakes up a dull palate.
  meal: main
  cuisine: thai
  method: steam
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [sea-bass, coriander, red-chilli, lime]
  ingredients:
    - 130 g jasmine-rice
    - 160 g chinese-leaf, sliced
    - 1 lemongrass (infused), split
    - 2 sea-bass
    - 100 ml gluten-free-chicken-stock
    - 3 garlic, chopped
    - 1 red-chilli, washed and sliced
    - 2 tsp brown-sugar
    - 2 tsp fish-sauce
    - 1 lime, washed
    - 12 g coriander, washed
  steps:
    - Start the rice in boiling water and give it 11 minutes, until tender, before draining.
    - Meanwhile, make a bed of the Chinese leaf and lemongrass in a deep plate, add the sea bass and steam for 8 minutes, until the flesh is opaque.
    - Simmer the stock with the garlic, chilli and sugar for 2 minutes. Off the heat, add the fish sauce and the juice of the lime.
    - Discard the lemongrass, flood the fish with the broth and top with the coriander. Eat with the rice.

- title: Sea bass baked on sliced potatoes
  introduction: Plain and soothing, with potatoes that soften in stock and bay.
  meal: main
  cuisine: iberian
  method: bake
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 60
  activeMinutes: 10
  toppings: [sea-bass, potato, thyme]
  ingredients:
    - 360 g potato, peeled and sliced 3 mm thick
    - 2 bay-leaf (infused)
    - 180 ml free-from-vegetable-stock
    - 1 tbsp olive-oil
    - 240 g sea-bass
    - 2 pinch salt
    - 1 g thyme, washed, leaves only
  steps:
    - Heat the oven to 200 °C (180 °C fan). Fan the potatoes over a shallow 18 by 24 cm dish with the bay leaves and pour on the stock and half the oil.
    - Bake for 35 minutes, until tender and most of the liquid has gone.
    - Rub the sea bass with the remaining oil, the salt and thyme. Lay it on top and bake for 9 minutes, until opaque. Leave the bay in the dish.

- title: Pollock tacos with lime slaw
  introduction: Spiced flakes of fish with a crunchy purple slaw.
  meal: main
  cuisine: mexican
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: wrap
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [pollock, red-cabbage, coriander, soured-cream]
  ingredients:
    - 160 g red-cabbage, washed and finely shredded
    - 2 tbsp lime-juice
    - 2 pinch salt
    - 12 g coriander, washed and chopped
    - 2 pollock
    - 1 tsp ground-cumin
    - 1 tsp smoked-paprika
    - 2 tsp rapeseed-oil
    - 6 corn-tortilla
    - 60 g soured-cream
  steps:
    - Scrunch the cabbage with the lime juice and salt until it softens a little, then add the coriander.
    - Dust the pollock with the cumin and paprika. Cook in the oil over a medium-high heat for 7 minutes, turning once, until it flakes easily.
    - Soften the tortillas in a hot, dry pan for 1 minute. Spread with the soured cream and load with slaw and big flakes of fish.

- title: Veracruz-style pollock
  introduction: Olives, capers and green chilli make this Mexican tomato sauce lively.
  meal: main
  cuisine: mexican
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [pollock, tomato, green-olives, capers]
  ingredients:
    - 1 onion, sliced
    - 1 green-chilli, in strips
    - 1 tbsp olive-oil
    - 4 tomato, chopped
    - 30 g green-olives, halved
    - 2 tsp capers, rinsed
    - 1 tsp dried-oregano
    - 2 pollock
    - 120 g long-grain-rice
    - 12 g parsley, washed and chopped
    - 0.5 lime, washed
  steps:
    - Cook the onion and chilli in the oil over a medium heat for 5 minutes. Add the tomatoes, olives, capers and oregano and simmer for 12 minutes, until pulpy.
    - Meanwhile, boil the long-grain rice for 12 minutes, until tender, and drain it.
    - Slip the pollock under the sauce, cover and cook on low for 7 minutes, until opaque.
    - Finish the fish with the parsley and a squeeze of the lime, and lift it on to the rice.

- title: Norwegian fish balls in white sauce
  introduction: Smooth, mild and white, these are what Norwegian children grow up on.
  meal: main
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 25
  toppings: [haddock, potato]
  ingredients:
    - 230 g potato, peeled and diced
    - 200 g haddock, skinned, boned and very cold
    - 2 pinch salt
    - 35 g cornflour
    - 300 ml lactose-free-milk, cold
    - 16 g butter
    - 2 pinch nutmeg
  steps:
    - Boil the potato for 14 minutes, until very tender, and drain.
    - Meanwhile, process the haddock with the salt and half the cornflour to a paste, then trickle in a third of the milk with the motor running.
    - Scoop small balls into barely simmering water with a wet spoon. Poach for 8 minutes, until they float and are cooked through.
    - Whisk the remaining cornflour and milk with the butter and nutmeg over a medium heat for 4 minutes, loosening with poaching water to a pouring sauce.
    - Fold in the fish balls and potato and leave for 5 minutes, until just warm.

- title: Thai fishcakes with cucumber
  introduction: Springy little cakes with red curry paste and a sweet, sharp relish.
  meal: main
  cuisine: thai
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 28
  activeMinutes: 25
  toppings: [cucumber, coriander, peanuts]
  ingredients:
    - 280 g pollock, skinned and boned
    - 1 tbsp thai-red-curry-paste
    - 1 egg-white
    - 1 tbsp cornflour
    - 50 g green-beans, sliced into thin rounds
    - 1 tbsp rapeseed-oil
    - 100 g rice-vermicelli
    - 0.5 cucumber, washed and diced
    - 1 tbsp sweet-chilli-sauce
    - 1 tbsp rice-vinegar
    - 12 g coriander, washed and chopped
    - 15 g peanuts, crushed
  steps:
    - Pulse the pollock, curry paste, egg white and cornflour until sticky, then stir in the beans. With wet hands, pat into cakes 6 cm wide and 1 cm thick.
    - Cook in the oil over a medium heat for 8 minutes, turning once, until browned, springy and cooked through.
    - Meanwhile, cover the vermicelli with boiling water for 4 minutes and drain.
    - Mix the cucumber with the chilli sauce, vinegar, coriander and peanuts, and spoon over the cakes and noodles.

- title: Moroccan fish balls in tomato sauce
  introduction: Herby and light, they poach straight in the sauce with no browning.
  meal: main
  cuisine: north_african
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [hake, roasted-peppers, coriander]
  ingredients:
    - 2 garlic, crushed
    - 1 tbsp olive-oil
    - 300 g passata
    - 80 g roasted-peppers, sliced
    - 2 hake, skinned and finely chopped
    - 25 g breadcrumbs
    - 1 egg-yolk
    - 1.5 tsp ras-el-hanout
    - 1 tsp lemon-zest, from washed fruit
    - 20 g coriander, washed and finely chopped
    - 110 g couscous
  steps:
    - Heat the garlic in the oil until fragrant, add the passata, peppers and a splash of water and simmer on medium-low for 10 minutes.
    - Meanwhile, squeeze together the hake, breadcrumbs, yolk, ras el hanout, zest and most of the coriander, and form balls 3 cm across.
    - Lower them into the sauce, cover and simmer for 12 minutes, until firm and cooked through.
    - Soak the couscous in its own volume of boiling water for 5 minutes. Fork it through and top with the fish balls and remaining coriander.

- title: Cha ca, turmeric fish with dill
  introduction: In this Hanoi dish, dill and spring onions are used as generously as greens.
  meal: main
  cuisine: vietnamese
  method: pan_cook
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [haddock, dill, spring-onion, peanuts]
  ingredients:
    - 2 haddock, in 4 cm pieces
    - 1 tsp turmeric
    - 10 g ginger, grated
    - 1 tbsp rice-flour
    - 4 tsp rapeseed-oil
    - 110 g rice-vermicelli
    - 6 spring-onion, washed, in lengths
    - 30 g dill, washed and torn
    - 1.5 tsp fish-sauce
    - 2 tbsp lime-juice
    - 2 tsp caster-sugar
    - 20 g peanuts, chopped
  steps:
    - Turn the haddock in the turmeric, ginger and rice flour. Cook in the oil over a medium-high heat for 6 minutes, until golden outside and opaque within.
    - Meanwhile, steep the vermicelli in boiling water for 4 minutes, then drain into bowls.
    - Add the spring onions and dill to the pan and let them wilt for 2 minutes.
    - Stir the fish sauce, lime juice and sugar with a splash of water. Pile the haddock and herbs on the noodles and add the dressing and peanuts.

- title: Fish amok, steamed coconut custard
  introduction: Cambodia's fragrant curry sets softly in the steamer.
  meal: main
  cuisine: southeast_asian
  method: steam
  texture: soft
  temperature: hot
  form: bowl
  servings: 2
  minutes: 40
  activeMinutes: 15
  toppings: [coconut-milk, red-chilli]
  ingredients:
    - 2 lemongrass, tender part finely sliced
    - 1 shallot
    - 0.5 red-chilli, washed and sliced
    - 0.5 tsp turmeric
    - 180 ml coconut-milk
    - 2 tsp fish-sauce
    - 1 tsp brown-sugar
    - 2 egg
    - 220 g cod, thinly sliced
    - 40 g spinach
    - 110 g jasmine-rice
  steps:
    - Blend the lemongrass, shallot, most of the chilli and the turmeric with most of the coconut milk until very smooth.
    - Beat in the fish sauce, sugar and eggs, then fold in the cod.
    - Line a heatproof bowl for each serving with the spinach and fill. Cover and steam over a medium heat for 25 minutes, until the custard is set and the cod is opaque.
    - Near the end of that time, boil the rice for 11 minutes, until tender, and drain. Top the custards with the remaining coconut milk and chilli and serve with it.

- title: Keralan fish molee
  introduction: A thin, sunny coconut curry that lets the fish be tasted.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 28
  activeMinutes: 15
  toppings: [hake, tomato, green-chilli, mustard-seeds]
  ingredients:
    - 1 tsp mustard-seeds
    - 2 tsp coconut-oil
    - 3 shallot, sliced
    - 15 g ginger, shredded
    - 1 green-chilli, washed, split
    - 0.5 tsp turmeric
    - 280 ml light-coconut-milk
    - 4 pinch salt
    - 2 hake, halved
    - 1 tomato, in rounds
    - 120 g basmati-rice
    - 1 tbsp lime-juice
  steps:
    - Pop the mustard seeds in the oil over a medium heat. Add the shallots, ginger and chilli and soften for 5 minutes.
    - Stir in the turmeric, coconut milk and salt and simmer for 4 minutes.
    - Meanwhile, cook the basmati rice in boiling water for 10 minutes and drain.
    - Add the hake and tomato to the sauce and poach on low for 7 minutes, basting, until the fish flakes easily. Swirl in the lime juice and serve with the rice.

- title: Bengali mustard fish
  introduction: Ground mustard seed makes a pungent yellow gravy that tingles in the nose.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 38
  activeMinutes: 15
  toppings: [sea-bass, green-chilli, coriander, nigella-seeds]
  ingredients:
    - 4 tsp mustard-seeds, yellow if possible
    - 1 tbsp poppy-seeds
    - 150 ml water, warm
    - 2 green-chilli, washed
    - 4 pinch salt
    - 60 g natural-yoghurt
    - 3 sea-bass, halved
    - 1 tsp turmeric
    - 1 tbsp rapeseed-oil
    - 0.5 tsp nigella-seeds
    - 130 g basmati-rice
    - 12 g coriander, washed
  steps:
    - Soak the mustard seeds and poppy seeds in the water for 15 minutes. Blend smooth with half the chillies, the salt and yoghurt.
    - Near the end of that time, set the rice to boil for 10 minutes, until soft, then drain and cover it.
    - Rub the sea bass with the turmeric and sear it in the oil over a medium-high heat for 2 minutes, with the nigella seeds.
    - Pour in the paste, add the remaining chilli whole and simmer on low for 6 minutes, until the fish is cooked through. Hard boiling makes it bitter. Spoon over the rice and add the coriander.

- title: Moqueca, Brazilian fish stew
  introduction: Layers of sweet peppers, tomato and fish simmer in coconut milk without a stir.
  meal: main
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 40
  activeMinutes: 15
  toppings: [cod, red-pepper, yellow-pepper, coriander]
  ingredients:
    - 4 cod, halved
    - 3 tbsp lime-juice
    - 0.5 tsp salt
    - 1 tbsp olive-oil
    - 1 onion, in rings
    - 1 red-pepper, in rings
    - 1 yellow-pepper, in rings
    - 3 tomato, sliced
    - 2 tsp paprika
    - 300 ml coconut-milk
    - 240 g long-grain-rice
    - 25 g coriander, washed and chopped
  steps:
    - Sprinkle the cod with the lime juice and salt and put it in the fridge while you start the pot.
    - Layer the oil, onion, red pepper, yellow pepper and tomatoes in a wide pan. Add the paprika and coconut milk, cover and simmer on medium for 15 minutes.
    - Meanwhile, boil the rice for 12 minutes, until tender, drain and cover with a cloth.
    - Push the fish and its juices down among the vegetables and cook for 8 minutes, until opaque. Shower with the coriander and serve with the rice.

- title: Silky fish slices with tofu and rice
  introduction: Everything in this bowl slips down easily, in a clear sauce with a hint of ginger.
  meal: main
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [pollock, silken-tofu]
  ingredients:
    - 120 g jasmine-rice
    - 220 ml free-from-vegetable-stock
    - 8 g ginger (infused), in thick slices
    - 200 g pollock, skinned, boned and sliced 1 cm thick
    - 1 tbsp cornflour
    - 180 g silken-tofu, cubed
    - 2 tsp sesame-oil
    - 2 pinch salt
  steps:
    - Tip the rice into boiling water and cook for 14 minutes, until quite soft.
    - Meanwhile, simmer the stock with the ginger for 4 minutes. Coat the pollock in the cornflour and salt, slip it in with the tofu and poach on low for 4 minutes, until opaque and the broth has thickened.
    - Take out the ginger and add the sesame oil. Spoon over the drained rice in wide bowls and give it 4 minutes, until just warm.
