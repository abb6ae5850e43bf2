- title: Hainanese chicken rice
  introduction: The chicken is poached with ginger, then the rice is cooked in its broth.
  meal: main
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 45
  activeMinutes: 12
  toppings: [chicken-breast, cucumber]
  ingredients:
    - 250 g chicken-breast
    - 20 g ginger (infused), sliced
    - 2 spring-onion (infused)
    - 600 ml water
    - 130 g jasmine-rice, rinsed
    - 2 tsp tamari
    - 1.5 tsp sesame-oil
    - 120 g cucumber, washed, peeled and sliced
  steps:
    - Poach the chicken with the ginger and spring onions in the water at a bare simmer for 17 minutes, until no pink remains. Lift out and cover.
    - Strain the broth. Put the rice in a small pan with enough broth to cover it by 1 cm. Bring to the boil and cook with a lid on low for 12 minutes.
    - Rest the rice for 5 minutes, then fluff it on to plates and let it cool until just warm.
    - Slice the chicken over it and dress with the tamari, oil and a little broth. Add the cucumber, and sip any spare broth alongside.

- title: Oyakodon, chicken and egg rice bowl
  introduction: Chicken and onion in a sweet broth, held together by egg and slid over rice.
  meal: main
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [egg, chicken-thigh, nori]
  ingredients:
    - 0.5 onion, thinly sliced
    - 2 chicken-thigh, in small slices
    - 140 ml gluten-free-chicken-stock
    - 2.5 tsp tamari
    - 2 tsp caster-sugar
    - 3 egg, lightly beaten
    - 130 g sushi-rice, rinsed
    - 0.5 nori, shredded
  steps:
    - Boil the rice for 14 minutes, until tender, drain and pack loosely into bowls.
    - Meanwhile, simmer the onion and chicken with the stock, tamari and sugar in a small covered frying pan over a medium-low heat for 9 minutes, until the meat is cooked through.
    - Pour the eggs over the chicken in a spiral, cover and cook on low for 4 minutes, until fully set.
    - Slide the egg and its juices on to the rice and add the nori.

- title: Three-colour soboro rice bowl
  introduction: Neat stripes of sweet ginger chicken, fine egg and green peas.
  meal: main
  cuisine: japanese
  method: pan_cook
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [chicken-mince, egg, peas]
  ingredients:
    - 120 g sushi-rice, rinsed
    - 180 g chicken-mince
    - 1 tbsp tamari
    - 2 tsp brown-sugar
    - 10 g ginger, grated
    - 120 g peas
    - 2 egg, beaten
  steps:
    - Cook the rice at a steady boil for 14 minutes, until tender, and drain it.
    - Meanwhile, stir the mince, tamari, sugar and ginger over a medium heat for 7 minutes, until crumbly with no pink left. Boil the peas for 3 minutes.
    - Stir the eggs briskly in a non-stick pan on medium-low for 2 minutes, until set in tiny curds.
    - Level the rice in bowls and lay the chicken, egg and peas over it in bands.

- title: Chicken biryani
  introduction: Layers of spiced chicken, brown onions and saffron rice steam together under a tight lid.
  meal: main
  cuisine: south_asian
  method: steam
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 80
  activeMinutes: 35
  toppings: [chicken-thigh, onion, mint]
  ingredients:
    - 5 chicken-thigh, quartered
    - 180 g natural-yoghurt
    - 25 g ginger, grated
    - 4 garlic, grated
    - 5 tsp garam-masala
    - 0.8 tsp salt
    - 2 onion, thinly sliced
    - 3 tbsp ghee
    - 280 g basmati-rice, rinsed
    - 3 pinch saffron
    - 30 g mint, washed and torn
  steps:
    - Mix the chicken with the yoghurt, ginger, garlic, garam masala and salt, and keep it in the fridge.
    - Cook the onions in the ghee in a casserole over a medium heat for 20 minutes, until deep brown. Remove half, add the chicken and cook for 10 minutes.
    - Meanwhile, boil the rice for 6 minutes, until half cooked, and drain. Steep the saffron in a good splash of hot water.
    - Layer most of the mint and all the rice over the chicken and sprinkle with the saffron water. Seal with foil and a lid and steam on the lowest heat for 22 minutes, until the meat is cooked through.
    - Rest for 10 minutes, then turn out gently and top with the saved onions and mint.

- title: Chicken and green bean paella
  introduction: The inland Valencian kind, with rosemary and beans rather than seafood.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 50
  activeMinutes: 22
  toppings: [chicken-thigh, green-beans, butter-beans, rosemary]
  ingredients:
    - 5 chicken-thigh, in chunks
    - 3 tbsp olive-oil
    - 250 g green-beans, halved
    - 2 tomato, grated
    - 2 tsp paprika
    - 1000 ml gluten-free-chicken-stock
    - 3 pinch saffron
    - 4 pinch salt
    - 200 g butter-beans, rinsed
    - 300 g paella-rice
    - 3 g rosemary (infused), washed, sprigs
  steps:
    - Brown the chicken thoroughly in the oil in your widest pan over a medium-high heat for 9 minutes.
    - Add the green beans for 3 minutes, then the tomatoes and paprika for 3 minutes, until dry.
    - Add the stock, saffron, salt and butter beans and bring to the boil. Scatter in the rice, level it and lay the rosemary on top.
    - Simmer without stirring for 19 minutes, until the liquid has gone and the chicken is cooked through. Remove the rosemary and rest off the heat under a cloth for 5 minutes.

- title: Arroz con pollo with coriander
  introduction: Peru's chicken and rice is bright green from a whole bunch of herbs.
  meal: main
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 50
  activeMinutes: 20
  toppings: [chicken-thigh, red-pepper, peas, coriander]
  ingredients:
    - 70 g coriander, washed
    - 3 garlic
    - 1 green-chilli, deseeded
    - 550 ml gluten-free-chicken-stock
    - 6 chicken-thigh
    - 2 tbsp rapeseed-oil
    - 1 red-onion, chopped
    - 2 tsp ground-cumin
    - 280 g long-grain-rice, rinsed
    - 0.5 tsp salt
    - 1 red-pepper, in strips
    - 150 g peas
  steps:
    - Blend most of the coriander, stalks included, with the garlic, chilli and stock.
    - Brown the chicken in the oil over a medium-high heat for 7 minutes. Add the onion and cumin and cook for 4 minutes.
    - Stir in the rice, salt and green stock. When it boils, lay the red pepper and peas on top, cover and cook on low for 20 minutes, until the chicken is cooked through.
    - Leave covered for 5 minutes, then fork up and add the remaining leaves.

- title: Jollof rice with chicken
  introduction: Red, peppery party rice, with thyme-roasted chicken on top.
  meal: main
  cuisine: west_african
  method: bake
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 65
  activeMinutes: 25
  toppings: [chicken-thigh]
  ingredients:
    - 2 red-pepper
    - 3 tomato
    - 1 onion
    - 1 red-chilli
    - 3 tbsp tomato-puree
    - 3 tbsp rapeseed-oil
    - 1 tbsp curry-powder
    - 300 g long-grain-rice, well rinsed
    - 400 ml gluten-free-chicken-stock
    - 6 chicken-thigh
    - 2 tsp dried-thyme
    - 0.5 tsp salt
  steps:
    - Blend the peppers, tomatoes, onion and chilli until smooth.
    - Heat the oven to 190 °C (170 °C fan). Stir the tomato purée in most of the oil in a casserole over a medium heat for 2 minutes. Add the blended mixture and curry powder and reduce for 14 minutes, until thick.
    - Stir in the rice, stock and half the salt, bring to the boil and cover tightly. Rub the chicken with the thyme and the remaining salt and oil on a tray.
    - Bake both for 30 minutes, until the rice is tender and the chicken juices run clear.
    - Let the rice stand for 8 minutes before fluffing it and adding the chicken.

- title: Trinidad pelau with chicken and beans
  introduction: Browned sugar gives this coconut rice its dark colour and toasty depth.
  meal: main
  cuisine: caribbean
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 65
  activeMinutes: 20
  toppings: [chicken-thigh, black-eyed-beans, butternut-squash, spring-onion]
  ingredients:
    - 2 tbsp brown-sugar
    - 1 tbsp rapeseed-oil
    - 5 chicken-thigh, halved and patted dry
    - 5 spring-onion, washed and sliced
    - 4 g thyme, leaves only
    - 240 g brown-rice, rinsed
    - 480 g black-eyed-beans, rinsed
    - 400 g butternut-squash, peeled and cut into chunks
    - 2 carrot, sliced
    - 200 ml light-coconut-milk
    - 500 ml gluten-free-chicken-stock
    - 0.5 tsp salt
  steps:
    - Heat the sugar in the oil in a deep, heavy pot on medium for 3 minutes, until frothy and dark brown.
    - Add the chicken carefully, as it will spit, and stir for 6 minutes. Mix in most of the spring onions and the thyme.
    - Add the rice, beans, squash, carrots, coconut milk, stock and salt. Bring to the boil, cover and simmer on low for 38 minutes, until the rice is tender and the chicken is cooked through.
    - Stand for 5 minutes and finish with the remaining spring onion.

- title: Maqluba with chicken and aubergine
  introduction: The pot is turned upside down at the table to show its layers.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 80
  activeMinutes: 25
  toppings: [aubergine, tomato, chicken-thigh, flaked-almonds]
  ingredients:
    - 2 aubergine, in rounds 1 cm thick
    - 3 tbsp olive-oil
    - 5 chicken-thigh, halved
    - 2 tsp allspice
    - 2 tomato, sliced
    - 280 g basmati-rice, rinsed
    - 550 ml gluten-free-chicken-stock, hot
    - 1 tsp turmeric
    - 0.5 tsp salt
    - 25 g flaked-almonds
  steps:
    - Heat the oven to 220 °C (200 °C fan). Brush the aubergines with most of the oil and roast for 25 minutes, until bronzed.
    - Meanwhile, dust the chicken with the allspice and brown it in the remaining oil over a medium-high heat for 7 minutes.
    - Line the base of a saucepan with baking paper. Layer in the tomatoes, aubergine, chicken and rice, and pour on the stock mixed with the turmeric and salt.
    - Bring to a simmer, cover and cook on low for 25 minutes, until the rice is dry and the chicken is cooked through.
    - Rest for 10 minutes. Wearing oven gloves, invert on to a platter, peel off the paper and add the almonds.

- title: Tahchin, saffron yoghurt rice cake with chicken
  introduction: A crisp golden shell of rice around a soft middle, cut into wedges.
  meal: main
  cuisine: persian
  method: bake
  texture: crunchy
  temperature: hot
  form: bake
  servings: 4
  minutes: 105
  activeMinutes: 20
  toppings: [dried-cranberries, pistachios]
  ingredients:
    - 400 g chicken-breast
    - 300 g basmati-rice, rinsed
    - 6 pinch saffron, ground
    - 250 g greek-yoghurt
    - 3 egg-yolk
    - 0.8 tsp salt
    - 50 g butter, melted
    - 30 g dried-cranberries, chopped
    - 15 g pistachios, sliced
  steps:
    - Heat the oven to 200 °C (180 °C fan). Simmer the chicken in water for 17 minutes, until cooked through, and tear it into strips.
    - Meanwhile, parboil the rice for 6 minutes and drain. Dissolve the saffron in a splash of boiling water.
    - Beat the yoghurt, yolks, salt, saffron and half the butter, and fold in the rice. Coat a 23 cm glass baking dish with the remaining butter.
    - Press in half the rice, add the chicken and press the rest on top. Cover and bake for 65 minutes, until set and deep gold underneath.
    - Wait 10 minutes and loosen the edge with a knife. Wearing oven gloves, turn it out and decorate with the cranberries and pistachios.

- title: Chicken and squash risotto
  introduction: Grated squash dissolves into the rice, which is cooked on until it has no bite at all.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 45
  activeMinutes: 25
  ingredients:
    - 160 g butternut-squash, peeled and grated
    - 8 g butter
    - 150 g chicken-mince
    - 125 g risotto-rice
    - 550 ml gluten-free-chicken-stock, hot
    - 1 g sage (infused), whole leaves
    - 12 g italian-hard-cheese, finely grated
  steps:
    - Soften the squash in the butter over a medium-low heat for 4 minutes. Add the mince with a splash of the stock and break it up finely, without browning.
    - Stir in the rice and sage. Add the remaining stock a ladle at a time for 26 minutes, until the grains are completely soft and the chicken is cooked through.
    - Remove the sage and beat in the cheese. Spread on plates for 5 minutes, until just warm.

- title: Turkey jambalaya
  introduction: A smoky Creole one-pot built on onion, celery and green pepper.
  meal: main
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 50
  activeMinutes: 18
  toppings: [turkey-breast, green-pepper, celery]
  ingredients:
    - 450 g turkey-breast, cubed
    - 1 tbsp smoked-paprika
    - 1 tsp chilli-powder
    - 2 tbsp rapeseed-oil
    - 1 onion, diced
    - 3 celery, diced
    - 2 green-pepper, diced
    - 280 g long-grain-rice
    - 2 tsp mixed-herbs
    - 400 g chopped-tomatoes
    - 500 ml gluten-free-chicken-stock
    - 6 pinch salt
  steps:
    - Coat the turkey in the paprika and chilli powder and sear in the oil over a medium-high heat for 4 minutes. Lift it out.
    - Cook the onion, celery and peppers in the pan for 7 minutes, scraping up the brown bits.
    - Add the rice, herbs, tomatoes, stock, salt and turkey and bring to the boil. Cover and cook on low for 23 minutes, until the rice is tender and the meat has no pink inside.
    - Leave the lid on for 5 minutes, then turn it over with a fork.

- title: Uzbek plov with lamb and carrots
  introduction: Rice steams over lamb and sweet carrots, with whole cloves of garlic buried in it.
  meal: main
  cuisine: international
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 110
  activeMinutes: 30
  toppings: [lamb-leg, carrot, garlic]
  ingredients:
    - 400 g lamb-leg, in chunks
    - 3 tbsp rapeseed-oil
    - 2 onion, sliced
    - 5 carrot, in thick matchsticks
    - 1 tbsp cumin-seeds
    - 0.8 tsp salt
    - 10 garlic, unpeeled
    - 450 ml water
    - 300 g long-grain-rice, well rinsed
    - 30 g raisins
  steps:
    - Brown the lamb in the oil over a high heat for 6 minutes. Add the onions and carrots and cook on medium for 12 minutes, until golden.
    - Add the cumin, salt, garlic and water, cover and simmer for 50 minutes, until the meat is tender and cooked through.
    - Spread the rice and raisins on top without stirring and add boiling water to cover by 1 cm. Boil uncovered for 6 minutes, until the surface is dry.
    - Poke a few holes, cover and steam on the lowest heat for 18 minutes. Serve the rice with the lamb, carrots and garlic on top.

- title: Hashweh, cinnamon rice with lamb
  introduction: A Levantine stuffing so good that it is eaten as a dish of its own.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 35
  activeMinutes: 12
  toppings: [lamb-mince, flaked-almonds, pine-nuts, natural-yoghurt]
  ingredients:
    - 15 g flaked-almonds
    - 10 g pine-nuts
    - 170 g lamb-mince
    - 1 tsp cinnamon
    - 0.5 tsp allspice
    - 3 pinch salt
    - 130 g basmati-rice, rinsed
    - 260 ml gluten-free-chicken-stock
    - 120 g natural-yoghurt
  steps:
    - Stir the almonds and pine nuts in a dry saucepan over a medium heat for 3 minutes, until golden, and tip them out.
    - Brown the lamb in the same pan for 6 minutes, until no longer pink. Add the cinnamon, allspice, salt and rice.
    - Pour in the stock, bring to the boil, cover and cook on low for 13 minutes, then rest off the heat for 5 minutes.
    - Top with the nuts and serve with the yoghurt.

- title: Peppers stuffed with beef and rice
  introduction: Balkan-style peppers, baked until they slump into their paprika sauce.
  meal: main
  cuisine: eastern_european
  method: bake
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 85
  activeMinutes: 15
  toppings: [yellow-pepper, beef-mince, parsley]
  ingredients:
    - 90 g long-grain-rice
    - 200 g beef-mince
    - 0.5 onion, grated
    - 2 tsp paprika
    - 8 g parsley, washed and chopped
    - 5 pinch salt
    - 4 yellow-pepper, small
    - 250 g passata
    - 1 tbsp olive-oil
    - 120 ml water
  steps:
    - Heat the oven to 190 °C (170 °C fan). Boil the rice for 6 minutes, until half cooked, rinse it cold and mix with the beef, onion, half the paprika, most of the parsley and the salt.
    - Cut lids from the peppers, pull out the cores and fill loosely. Stand them in a snug dish with their lids on.
    - Stir the passata with the oil, remaining paprika and water and pour around them.
    - Cover and bake for 50 minutes, then uncover for 15 minutes, until wrinkled and the filling is cooked through. Add the remaining parsley.

- title: Pineapple fried rice with prawns
  introduction: Sweet, golden and studded with cashews, and quick with a pouch of rice.
  meal: main
  cuisine: thai
  method: stir_fry
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 18
  activeMinutes: 18
  toppings: [prawns, pineapple, cashews, coriander]
  ingredients:
    - 160 g prawns
    - 1 tbsp rapeseed-oil
    - 1 egg, beaten
    - 160 g pineapple, diced
    - 3 spring-onion, sliced
    - 300 g cooked-white-rice, from a freshly opened pouch
    - 1.5 tsp curry-powder
    - 1 tsp fish-sauce
    - 30 g cashews
    - 12 g coriander, washed
  steps:
    - Toss the prawns in the oil in a wok over a high heat for 3 minutes, until opaque. Move them aside and scramble the egg for 1 minute, until firm.
    - Add the pineapple and spring onions and let them colour for 2 minutes.
    - Crumble in the rice with the curry powder and fish sauce and stir-fry for 4 minutes, until piping hot.
    - Finish with the cashews and coriander.

- title: Portuguese seafood rice
  introduction: It should be wet enough to run across the plate, with plenty of coriander.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 45
  activeMinutes: 20
  toppings: [prawns, mussels, squid, coriander]
  ingredients:
    - 1 onion, finely chopped
    - 4 garlic, chopped
    - 3 tbsp olive-oil
    - 4 tomato, chopped
    - 4 pinch chilli-flakes
    - 280 g paella-rice
    - 600 ml gluten-free-vegetable-stock
    - 600 ml water
    - 220 g prawns
    - 200 g squid, in rings
    - 150 g mussels
    - 30 g coriander, washed and chopped
  steps:
    - Soften the onion and garlic in the oil over a medium heat for 7 minutes. Add the tomatoes and chilli and cook for 6 minutes, to a pulp.
    - Add the rice, stock and water and simmer uncovered for 14 minutes, stirring from time to time.
    - Stir in the prawns, squid and mussels and simmer for 5 minutes, until opaque and piping hot.
    - Mix in the coriander and serve straight away, while it is still soupy.

- title: Smoked haddock and leek risotto
  introduction: The milk that poaches the fish goes into the rice, so none of the smoky flavour is lost.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 42
  activeMinutes: 30
  toppings: [smoked-haddock, leek]
  ingredients:
    - 160 g smoked-haddock
    - 320 ml whole-milk
    - 1 leek, finely sliced
    - 20 g butter
    - 140 g risotto-rice
    - 300 ml water, boiling
    - 15 g italian-hard-cheese, grated
    - 2 pinch black-pepper
  steps:
    - Poach the haddock in the milk over a low heat for 7 minutes, until it flakes easily. Lift out, discard the skin and bones and keep the milk.
    - Meanwhile, soften the leek in the butter on medium-low for 7 minutes, then stir in the rice.
    - Add the water and then the warm milk by the ladle, stirring for 22 minutes, until creamy and tender.
    - Fold in the fish, cheese and black pepper and cover for 2 minutes before serving.

- title: Sayadieh, fish with onion rice
  introduction: Onions cooked almost to mahogany darken and sweeten this fishermen's rice.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 55
  activeMinutes: 28
  toppings: [hake, onion, flaked-almonds, lemon]
  ingredients:
    - 2 onion, thinly sliced
    - 2 tbsp olive-oil
    - 1.5 tsp ground-cumin
    - 0.5 tsp cinnamon
    - 300 ml gluten-free-vegetable-stock
    - 130 g basmati-rice, rinsed
    - 2 hake
    - 3 pinch salt
    - 15 g flaked-almonds
    - 0.5 lemon, washed
  steps:
    - Cook the onions in the oil over a medium heat for 22 minutes, until very dark but not burnt. Set a third aside.
    - Add half the cumin, the cinnamon and stock and simmer, covered, for 3 minutes. Stir in the rice, cover and cook on low for 5 minutes.
    - Rub the hake with the salt and remaining cumin, lay it on the rice and cover for 10 minutes, until it flakes easily.
    - Rest for 5 minutes and serve with the saved onions, the almonds and the lemon.

- title: Thieboudienne, Senegalese fish and rice
  introduction: Big pieces of vegetable, then fish, then rice take turns in the same red broth.
  meal: main
  cuisine: west_african
  method: simmer
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 4
  minutes: 85
  activeMinutes: 30
  toppings: [hake, carrot, white-cabbage, sweet-potato]
  ingredients:
    - 25 g parsley, washed
    - 1 red-chilli, deseeded
    - 4 hake
    - 2 onion, chopped
    - 3 tbsp rapeseed-oil
    - 5 tbsp tomato-puree
    - 1000 ml water
    - 1 tbsp fish-sauce
    - 4 carrot, halved
    - 450 g white-cabbage, in wedges
    - 2 sweet-potato, peeled and quartered
    - 260 g jasmine-rice, rinsed
  steps:
    - Pound the parsley and chilli, push the paste into slits in the hake and refrigerate.
    - Brown the onions in the oil over a medium heat for 8 minutes, then stir in the tomato purée for 3 minutes.
    - Heat the oven to 120 °C (100 °C fan). Add the water, fish sauce, carrots, cabbage and sweet potatoes to the pot, cover and simmer for 22 minutes. Lay the hake on top for 8 minutes, until opaque.
    - Lift the hake and vegetables into a covered dish and keep hot in the oven. Add the rice to the pot and ladle off broth until it is covered by 1 cm.
    - Bring back to the boil, cover and cook on low for 17 minutes, until dry, then rest for 5 minutes. Spread on a platter, arrange everything on top and moisten with the spare broth.

- title: Cod and carrot soft rice pot
  introduction: One pan and very little stirring give a moist, mild rice with fish melted through it.
  meal: main
  cuisine: international
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 42
  activeMinutes: 8
  toppings: [cod, carrot]
  ingredients:
    - 120 g pudding-rice
    - 2 carrot, peeled and finely grated
    - 550 ml free-from-vegetable-stock
    - 200 g cod, skinned and boned
    - 16 g butter
  steps:
    - Bring the rice, carrots and stock to the boil, then cover and cook on low for 20 minutes, stirring once or twice.
    - Lay the cod on the rice, replace the lid and cook for 8 minutes, until the fish is opaque and the grains are very soft.
    - Add the butter and stir the fish through in small flakes. Spoon into bowls and leave for 6 minutes, until just warm.

- title: One-pot salmon and ginger rice
  introduction: The fish steams on top of the rice and is flaked through it at the end.
  meal: main
  cuisine: japanese
  method: steam
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 50
  activeMinutes: 10
  toppings: [salmon, edamame, oyster-mushrooms, ginger]
  ingredients:
    - 140 g sushi-rice, rinsed
    - 200 ml water
    - 1 tbsp tamari
    - 18 g ginger, in fine shreds
    - 80 g oyster-mushrooms, torn
    - 2 salmon, skinned
    - 70 g edamame
  steps:
    - Soak the rice in the measured water in a small, heavy pan for 15 minutes.
    - Stir in the tamari, then lay the ginger, mushrooms and salmon on top. Bring to the boil, cover and cook on low for 14 minutes, until the fish is opaque.
    - Leave off the heat with the lid on for 10 minutes.
    - Meanwhile, boil the edamame for 5 minutes. Drain and fold them through the rice, breaking the salmon into flakes.
