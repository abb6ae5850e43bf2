- title: Chicken korma with almonds
  introduction: Mild and fragrant, with a sauce made rich by almonds and yoghurt.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [chicken-breast, flaked-almonds]
  ingredients:
    - 0.5 onion, finely chopped
    - 2 tsp ghee
    - 10 g ginger, grated
    - 0.5 tsp cardamom
    - 1 tsp garam-masala
    - 220 g chicken-breast, cubed
    - 40 g ground-almonds
    - 180 ml whole-milk
    - 4 pinch salt
    - 120 g basmati-rice
    - 130 g natural-yoghurt
    - 10 g flaked-almonds
  steps:
    - Cook the onion in the ghee over a medium-low heat for 8 minutes, until gold. Add the ginger, cardamom and garam masala for 1 minute.
    - Stir in the chicken, ground almonds, milk and salt. Simmer gently for 14 minutes, until thick and the chicken is cooked through.
    - Meanwhile, boil the basmati for 10 minutes, until the rice is tender, and drain.
    - Off the heat, stir in the yoghurt a spoonful at a time. Serve on the rice with the flaked almonds.

- title: Tandoori chicken with mint raita
  introduction: A very hot oven gives the spiced yoghurt crust its dark edges.
  meal: main
  cuisine: south_asian
  method: roast
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 160
  activeMinutes: 15
  toppings: [chicken-thigh, cucumber, mint]
  ingredients:
    - 360 g natural-yoghurt
    - 2 tsp garam-masala
    - 2 tsp paprika
    - 15 g ginger, grated
    - 2 garlic, grated
    - 1 tbsp lemon-juice
    - 4 pinch salt
    - 3 chicken-thigh, deeply slashed
    - 120 g basmati-rice
    - 0.5 cucumber, washed and grated
    - 15 g mint, washed and chopped
  steps:
    - Mix a quarter of the yoghurt with the garam masala, paprika, ginger, garlic, lemon juice and salt. Work it into the chicken and chill for 2 hours. Towards the end, heat the oven to 230 °C (210 °C fan).
    - Roast on a rack over a lined tray for 22 minutes, until dark at the tips and the juices run clear.
    - Meanwhile, boil the rice for 10 minutes, until tender, and drain. With washed hands, squeeze the cucumber and stir it into the remaining yoghurt with the mint.
    - Slice the chicken over the rice, with a generous helping of raita.

- title: Chicken saag
  introduction: Plenty of spinach cooks down into a thick, deep green curry.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 45
  activeMinutes: 20
  toppings: [chicken-thigh, natural-yoghurt]
  ingredients:
    - 1 tsp cumin-seeds
    - 1 tbsp rapeseed-oil
    - 1 onion, chopped
    - 3 garlic, chopped
    - 1 green-chilli, chopped
    - 3 chicken-thigh, diced
    - 2 tsp ground-coriander
    - 300 g frozen-spinach
    - 3 pinch salt
    - 120 g brown-rice
    - 80 g natural-yoghurt
  steps:
    - Crackle the cumin seeds in the oil over a medium heat, then add the onion, garlic and chilli and cook for 8 minutes, until browning.
    - Meanwhile, boil the brown rice for 25 minutes, until tender with a little chew, then drain and cover it.
    - Add the chicken and ground coriander to the onion and stir for 4 minutes.
    - Tip in the spinach, salt and a good splash of water. Cover and simmer for 20 minutes, stirring now and then, until the chicken is cooked through.
    - Ripple the yoghurt through the curry and serve with the rice.

- title: Keralan chicken and potato ishtu
  introduction: A white coconut stew, scented with whole spices rather than heated by them.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 45
  activeMinutes: 15
  toppings: [chicken-thigh, potato, carrot]
  ingredients:
    - 1 tbsp coconut-oil
    - 1 cinnamon-stick (infused)
    - 1 onion, sliced
    - 30 g ginger, in matchsticks
    - 1 green-chilli (infused), slit
    - 5 chicken-thigh, quartered
    - 700 g potato, peeled and cubed
    - 2 carrot, sliced
    - 0.5 tsp cardamom
    - 0.5 tsp salt
    - 350 ml water
    - 250 ml coconut-milk
  steps:
    - Warm the oil over a medium-low heat and cook the cinnamon, onion, ginger and chilli for 6 minutes without letting them colour.
    - Add the chicken, potatoes, carrots, cardamom, salt and water. Cover and simmer for 22 minutes, until the meat is cooked through.
    - Crush some of the potato against the pan, pour in the coconut milk and heat for 3 minutes without boiling. Remove the cinnamon and chilli.

- title: Thai green chicken curry
  introduction: Aubergine drinks up the coconut sauce, and basil goes in by the handful.
  meal: main
  cuisine: thai
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 30
  activeMinutes: 15
  toppings: [chicken-breast, aubergine, sugar-snap-peas, basil]
  ingredients:
    - 300 ml light-coconut-milk
    - 4 tsp vegan-thai-green-curry-paste
    - 0.5 aubergine, in 2 cm cubes
    - 250 g chicken-breast, sliced
    - 100 g sugar-snap-peas
    - 120 g jasmine-rice
    - 1 tsp fish-sauce
    - 0.5 lime, washed
    - 15 g basil, washed
  steps:
    - Boil a ladle of the coconut milk with the curry paste over a medium-high heat for 3 minutes, until thick and fragrant.
    - Add the remaining coconut milk and the aubergine, cover and simmer for 8 minutes.
    - Meanwhile, boil the jasmine rice for 11 minutes, until tender, drain and keep it covered.
    - Slide the chicken and sugar snaps into the curry, cover again and simmer for 6 minutes, until the meat is no longer pink inside.
    - Season the curry with the fish sauce and lime, stir in the basil and ladle over the rice.

- title: Thai basil chicken
  introduction: A fast, garlicky street-stall dish, with the leaves wilted in at the last moment.
  meal: main
  cuisine: thai
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 18
  activeMinutes: 15
  toppings: [chicken-mince, basil, green-beans, red-chilli]
  ingredients:
    - 130 g jasmine-rice
    - 3 garlic, chopped
    - 1 red-chilli, washed and chopped
    - 2 tsp rapeseed-oil
    - 250 g chicken-mince
    - 120 g green-beans, in 1 cm lengths
    - 1 tbsp oyster-sauce
    - 2 tsp soy-sauce
    - 1 tsp brown-sugar
    - 25 g basil, washed
  steps:
    - Put the rice on to boil for 11 minutes, until soft, then drain it.
    - Meanwhile, sizzle the garlic and chilli in the oil in a hot wok for 30 seconds. Add the mince and beans and stir-fry for 7 minutes, until no pink remains.
    - Add the oyster sauce, soy sauce, sugar and a splash of water and toss for 1 minute.
    - Turn off the heat, fold in the basil and pile beside the rice.

- title: Chicken satay with cucumber relish
  introduction: Turmeric-yellow skewers with a warm peanut sauce and something sharp on the side.
  meal: main
  cuisine: southeast_asian
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 55
  activeMinutes: 25
  toppings: [chicken-thigh, cucumber, shallot]
  ingredients:
    - 240 g chicken-thigh, in strips
    - 1 tsp turmeric
    - 2 tsp ground-coriander
    - 120 ml light-coconut-milk
    - 150 g cucumber, washed and diced
    - 1 shallot, thinly sliced
    - 2 tbsp rice-vinegar
    - 2 tsp brown-sugar
    - 120 g jasmine-rice
    - 40 g peanut-butter
    - 2 tsp tamari
  steps:
    - Coat the chicken in the turmeric, ground coriander and a quarter of the coconut milk. Refrigerate for 30 minutes.
    - Meanwhile, steep the cucumber and shallot in the vinegar and half the sugar.
    - Weave the chicken on to metal skewers, wash your hands and grill on high for 10 minutes, turning once, until cooked through.
    - Meanwhile, boil the rice for 11 minutes, until the grains are soft.
    - Whisk the peanut butter and tamari with the remaining coconut milk and sugar over a low heat for 2 minutes. Serve with the skewers, drained rice and relish.

- title: Vietnamese ginger caramel chicken
  introduction: Dark, sticky and savoury, so a small helping goes a long way.
  meal: main
  cuisine: vietnamese
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [chicken-thigh, ginger, pak-choi]
  ingredients:
    - 5 tsp caster-sugar
    - 2 tsp rapeseed-oil
    - 3 chicken-thigh, in bite-sized pieces
    - 30 g ginger, in matchsticks
    - 1 shallot, sliced
    - 2.5 tsp fish-sauce
    - 100 ml water
    - 130 g jasmine-rice
    - 160 g pak-choi, quartered
  steps:
    - Melt the sugar in the oil over a medium heat for 3 minutes, until it turns deep amber.
    - Stand back as you add the chicken, ginger and shallot, and stir for 3 minutes to coat.
    - Pour in the fish sauce and water. Simmer uncovered for 15 minutes, until the sauce is sticky and the chicken is cooked through.
    - Meanwhile, boil the rice for 11 minutes, steaming the pak choi in a sieve above it for the last 4 minutes. Serve both with the chicken.

- title: Chicken adobo
  introduction: Vinegar, garlic and bay mellow into the tangy brown sauce loved across the Philippines.
  meal: main
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 55
  activeMinutes: 15
  toppings: [chicken-thigh, green-beans]
  ingredients:
    - 6 chicken-thigh
    - 1 tbsp rapeseed-oil
    - 8 garlic, bruised
    - 80 ml cider-vinegar
    - 7 tsp tamari
    - 200 ml water
    - 4 bay-leaf (infused)
    - 1 tsp black-pepper
    - 2 tsp brown-sugar
    - 300 g green-beans, halved
    - 280 g long-grain-rice
  steps:
    - Sear the chicken in the oil over a medium-high heat for 6 minutes, adding the garlic when you turn it.
    - Add the vinegar, tamari, water, bay, black pepper and sugar. Cover and simmer on low for 25 minutes.
    - Put the rice on to boil for 12 minutes, until tender.
    - Meanwhile, drop the beans into the adobo and boil uncovered for 10 minutes, until the sauce has halved and the chicken is cooked through.
    - Drain the rice and spoon the adobo on top, leaving the bay behind.

- title: Teriyaki chicken with broccoli
  introduction: The glaze reduces in the pan to a shine in a couple of minutes.
  meal: main
  cuisine: japanese
  method: pan_cook
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [chicken-thigh, long-stem-broccoli, sesame-seeds]
  ingredients:
    - 120 g sushi-rice, rinsed
    - 160 g long-stem-broccoli
    - 3 chicken-thigh, in 3 cm pieces
    - 2 tsp cornflour
    - 2 tsp rapeseed-oil
    - 2 tbsp soy-sauce
    - 1 tbsp honey
    - 8 g ginger, grated
    - 1 tsp sesame-seeds
  steps:
    - Boil the rice for 13 minutes, laying the broccoli in the pan for the last 4 minutes, then drain.
    - Meanwhile, dust the chicken with the cornflour and cook in the oil over a medium-high heat for 9 minutes, until golden and cooked through.
    - Add the soy sauce, honey, ginger and a splash of water and bubble for 2 minutes, turning the pieces in the glaze.
    - Arrange on the rice and broccoli and sprinkle with the sesame seeds.

- title: Baked chicken katsu with carrot curry sauce
  introduction: Crisp slices of chicken with a sweet, mild sauce blended from vegetables and apple.
  meal: main
  cuisine: japanese
  method: bake
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 45
  activeMinutes: 25
  toppings: [chicken-breast, breadcrumbs]
  ingredients:
    - 2 chicken-breast, flattened to 2 cm
    - 4 tsp mayonnaise
    - 45 g breadcrumbs
    - 2 carrot, thinly sliced
    - 0.5 onion, chopped
    - 2 tsp rapeseed-oil
    - 2 tsp curry-powder
    - 0.5 apple, peeled and grated
    - 300 ml chicken-stock
    - 120 g sushi-rice
    - 2 tsp soy-sauce
  steps:
    - Heat the oven to 210 °C (190 °C fan). Brush the chicken with the mayonnaise and press it into the breadcrumbs. Bake for 22 minutes, until golden with no pink inside.
    - Meanwhile, soften the carrots and onion in the oil over a medium heat for 5 minutes. Add the curry powder, apple and stock and simmer for 15 minutes.
    - Meanwhile, boil the sushi rice for 14 minutes, until tender and a little sticky, and drain.
    - Blend the carrot mixture with the soy sauce. Slice the chicken, set it on the rice and pour the sauce around it. Use a stick blender, as hot liquid can burst from a closed jug.

- title: Tsukune, soft chicken and tofu patties
  introduction: Silken tofu and a gentle poach make these Japanese patties tender enough for a spoon.
  meal: main
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: patties
  servings: 2
  minutes: 40
  activeMinutes: 15
  ingredients:
    - 120 g sushi-rice, rinsed
    - 200 g chicken-mince
    - 100 g silken-tofu, drained
    - 2 tbsp cornflour
    - 4 g ginger, finely grated
    - 200 ml water
    - 1 tsp tamari
    - 1 tsp caster-sugar
  steps:
    - Simmer the rice in plenty of water for 20 minutes, until very soft, then drain.
    - Meanwhile, knead the mince, tofu, ginger and most of the cornflour until sticky. With wet hands, shape ovals 5 cm long.
    - Meanwhile, bring the measured water, tamari and sugar to a simmer in a frying pan. Add the patties, cover and poach on low for 10 minutes, until cooked through.
    - Mix the remaining cornflour with a splash of cold water and swirl it in for 1 minute to glaze. Spoon over the rice and cool for 10 minutes, until just warm.

- title: Chicken and cashew stir-fry
  introduction: Golden nuts and crisp celery in a light hoisin glaze.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: crunchy
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [chicken-breast, cashews, red-pepper, celery]
  ingredients:
    - 120 g long-grain-rice
    - 50 g cashews
    - 1 tbsp rapeseed-oil
    - 250 g chicken-breast, in 2 cm dice
    - 2 tsp cornflour
    - 1 red-pepper, diced
    - 2 celery, sliced
    - 4 tsp hoisin-sauce
    - 1 tbsp soy-sauce
  steps:
    - Cook the rice in boiling water for 12 minutes, until tender, and drain.
    - Meanwhile, stir the cashews in the oil in a wok over a medium heat for 2 minutes, until gold, and scoop them out. Toss the chicken in the cornflour and stir-fry on high for 4 minutes.
    - Add the red pepper and celery and toss for 3 minutes, until the chicken is cooked through.
    - Stir in the hoisin, soy sauce, cashews and a splash of water, and serve on the rice as soon as it turns glossy.

- title: Velvet chicken with courgette
  introduction: A thin coat of egg white keeps finely chopped chicken slippery and soft.
  meal: main
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: bowl
  servings: 2
  minutes: 32
  activeMinutes: 15
  toppings: [chicken-breast, courgette]
  ingredients:
    - 120 g jasmine-rice
    - 1 courgette, peeled and finely diced
    - 220 ml gluten-free-chicken-stock
    - 200 g chicken-breast, chopped almost to a paste
    - 1 egg-white
    - 1 tbsp cornflour
    - 2 pinch salt
    - 2 tsp sesame-oil
  steps:
    - Boil the rice for 15 minutes, until very soft, and drain.
    - Meanwhile, simmer the courgette in the stock, covered, for 7 minutes, until it squashes easily. Beat the chicken with the egg white, cornflour, salt and a good splash of cold water.
    - Stir the chicken into the pan over a low heat for 4 minutes, until it forms soft white curds and is cooked through.
    - Add the sesame oil, spread over the rice in wide bowls and leave for 10 minutes, until just warm.

- title: Steamed chicken with shiitake
  introduction: A Cantonese home dish that makes its own clear, gingery gravy.
  meal: main
  cuisine: chinese
  method: steam
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [chicken-thigh, shiitake-mushrooms, spring-onion]
  ingredients:
    - 240 g chicken-thigh, in thin strips
    - 2 tsp tamari
    - 2 tsp cornflour
    - 1 tsp sesame-oil
    - 15 g ginger, shredded
    - 120 g shiitake-mushrooms, sliced
    - 120 g jasmine-rice
    - 1 spring-onion, washed and sliced
  steps:
    - Mix the chicken with the tamari, cornflour, oil, ginger and a splash of water, and leave in the fridge for 15 minutes.
    - Spread it in a heatproof rimmed dish with the mushrooms. Steam, covered, over briskly boiling water for 15 minutes, until no pink remains.
    - Meanwhile, give the rice 11 minutes in boiling water, until tender, and drain.
    - Lift out the dish in oven gloves and stir the juices, then spoon everything over the rice with the spring onion.

- title: Dak galbi with cabbage and sweet potato
  introduction: Korean chicken, sweet and fiery, cooked in one wide pan with its vegetables.
  meal: main
  cuisine: korean
  method: pan_cook
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 35
  activeMinutes: 20
  toppings: [chicken-thigh, sweet-potato, white-cabbage, sesame-seeds]
  ingredients:
    - 3 chicken-thigh, diced
    - 4 tsp gochujang
    - 1 tsp soy-sauce
    - 2 garlic, grated
    - 1 tsp curry-powder
    - 1 tbsp sesame-oil
    - 2 sweet-potato, in 1 cm batons
    - 300 g white-cabbage, roughly chopped
    - 2 tsp sesame-seeds
    - 120 ml water
  steps:
    - Coat the chicken in the gochujang, soy sauce, garlic and curry powder.
    - Put the oil in a wide pan and layer in the sweet potatoes, cabbage and chicken. Add the water, cover and cook over a medium heat for 12 minutes.
    - Uncover and turn everything for 8 minutes, until the sauce clings, the sweet potato is tender and the chicken is cooked through.
    - Shake the sesame seeds over and serve from the pan.

- title: Jerk chicken with pineapple
  introduction: Allspice, thyme and chilli meet fruit that turns golden in the same tin.
  meal: main
  cuisine: caribbean
  method: roast
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 105
  activeMinutes: 15
  toppings: [chicken-thigh, pineapple, kidney-beans]
  ingredients:
    - 3 spring-onion
    - 1 red-chilli
    - 2 tsp allspice
    - 4 g thyme, leaves only
    - 1 tbsp lime-juice
    - 2 tsp tamari
    - 2 tsp rapeseed-oil
    - 3 chicken-thigh
    - 200 g pineapple, in wedges
    - 110 g long-grain-rice
    - 120 g kidney-beans, rinsed
  steps:
    - Blend the spring onions, chilli, allspice, thyme, lime juice, tamari and oil to a paste. Rub it over the chicken and chill for 1 hour. Towards the end, heat the oven to 220 °C (200 °C fan).
    - Roast with the pineapple for 25 minutes, until well browned and the juices run clear.
    - Meanwhile, boil the rice for 12 minutes, with the beans for the last 4 minutes, and drain.
    - Chop the chicken and serve it with the pineapple, rice and tin juices.

- title: Chicken yassa
  introduction: From Senegal, a heap of soft onions made tangy with lemon and mustard.
  meal: main
  cuisine: west_african
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 120
  activeMinutes: 30
  toppings: [chicken-thigh, onion, green-olives]
  ingredients:
    - 6 chicken-thigh
    - 4 onion, sliced
    - 5 tbsp lemon-juice
    - 2 tbsp dijon-mustard
    - 15 g ginger, grated
    - 2 tbsp rapeseed-oil
    - 250 ml gluten-free-chicken-stock
    - 1 red-chilli (infused), left whole
    - 40 g green-olives
    - 260 g jasmine-rice
  steps:
    - Toss the chicken and onions with the lemon juice, mustard and ginger. Cover and refrigerate for 1 hour.
    - Pick out the chicken, pat it dry and brown in the oil over a high heat for 5 minutes. Set aside.
    - Lower the heat and cook the onions with their marinade for 18 minutes, until slumped and golden.
    - Add the chicken, stock, chilli and olives and simmer, covered, for 25 minutes, until cooked through.
    - Near the end of that time, boil the rice for 11 minutes, until tender, and drain. Remove the chilli and heap the yassa on top.

- title: Doro wat with egg
  introduction: Ethiopia's feast-day stew gets its depth from onions cooked very slowly.
  meal: main
  cuisine: east_african
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 80
  activeMinutes: 30
  toppings: [chicken-thigh, egg]
  ingredients:
    - 4 red-onion, very finely chopped
    - 2 tbsp ghee
    - 20 g ginger, grated
    - 4 garlic, grated
    - 2 tbsp paprika
    - 1 tsp chilli-powder
    - 1 tsp cardamom
    - 5 chicken-thigh, halved
    - 0.5 tsp salt
    - 350 ml water
    - 4 egg
    - 220 g millet
  steps:
    - Cook the onions in a covered heavy pan with a splash of the water over a low heat for 25 minutes, stirring often, until almost a paste.
    - Add the ghee, ginger, garlic, paprika, chilli powder and cardamom and stir for 5 minutes, until dark red.
    - Add the chicken, salt and remaining water and simmer for 30 minutes, until thick and cooked through.
    - Near the end of that time, boil the eggs for 10 minutes, until hard-boiled, and the millet in another pan for 15 minutes, until tender. Drain and cover the millet.
    - Cool the eggs under the tap, then peel and score them. Turn them in the sauce for 5 minutes and serve on the millet.

- title: Kuku paka, coconut chicken from Mombasa
  introduction: Grilling the chicken first lends a little smoke to the coconut sauce.
  meal: main
  cuisine: east_african
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 40
  activeMinutes: 20
  toppings: [chicken-thigh, coriander]
  ingredients:
    - 6 chicken-thigh
    - 1 tsp turmeric
    - 0.5 tsp salt
    - 1 tbsp rapeseed-oil
    - 1 onion
    - 2 tomato
    - 1 green-chilli
    - 2 tsp ground-cumin
    - 300 ml coconut-milk
    - 260 g basmati-rice
    - 2 tbsp lemon-juice
    - 25 g coriander, washed and chopped
  steps:
    - Rub the chicken with the turmeric, salt and half the oil, and grill on high for 12 minutes, turning once, until well coloured.
    - Meanwhile, blend the onion, tomatoes, chilli and cumin. Cook the paste in the remaining oil over a medium heat for 10 minutes, until nearly dry.
    - Add the coconut milk and chicken and simmer for 12 minutes, until the meat is cooked through.
    - Meanwhile, boil the rice for 10 minutes, until tender, then drain and fluff it.
    - Sharpen the sauce with the lemon juice, stir in the coriander and serve with the rice.
