- title: Lemon and thyme chicken traybake
  introduction: The potatoes soak up the lemony juices while the chicken browns on top.
  meal: main
  cuisine: british
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 60
  activeMinutes: 10
  toppings: [chicken-thigh, new-potatoes, courgette, lemon, thyme]
  ingredients:
    - 400 g new-potatoes, halved
    - 1 tbsp olive-oil
    - 3 pinch salt
    - 3 chicken-thigh, halved
    - 1 courgette, thickly sliced
    - 4 garlic, unpeeled
    - 5 g thyme, washed
    - 1 lemon, washed, in wedges
  steps:
    - Heat the oven to 200 °C (180 °C fan). Toss the potatoes in a tin with half the oil and the salt. Roast for 15 minutes.
    - Turn the chicken, courgette, garlic and thyme in the remaining oil and add them to the tin with the lemon.
    - Roast for 30 minutes more, until the chicken is golden and its juices run clear.
    - With a fork, as they are very hot, press the garlic from its skins and the juice from the lemon, and stir to coat everything.

- title: Chicken cacciatore
  introduction: A hunter's stew of tomato, rosemary and olives, spooned over soft polenta.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 55
  activeMinutes: 25
  toppings: [chicken-thigh, black-olives, chestnut-mushrooms]
  ingredients:
    - 6 chicken-thigh, halved
    - 2 tbsp olive-oil
    - 1 onion, sliced
    - 200 g chestnut-mushrooms, quartered
    - 2 garlic, sliced
    - 600 g chopped-tomatoes
    - 4 g rosemary, chopped
    - 50 g black-olives
    - 200 g polenta
    - 1000 ml water
    - 4 pinch salt
  steps:
    - Brown the chicken in the oil in a casserole over a medium-high heat for 6 minutes, then lift it out.
    - Cook the onion, mushrooms and garlic in the same pan for 7 minutes, until the mushroom liquid has gone.
    - Return the chicken with the tomatoes, rosemary and olives. Half cover and simmer gently for 30 minutes, until tender and cooked through.
    - Near the end of that time, boil the water with the salt, whisk in the polenta and stir over a low heat for 8 minutes, until thick. Serve under the stew.

- title: Chicken with tarragon and crème fraîche
  introduction: A bistro supper with a pale, silky sauce that tastes faintly of aniseed.
  meal: main
  cuisine: french
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 25
  activeMinutes: 20
  toppings: [chicken-breast, tarragon]
  ingredients:
    - 120 g long-grain-rice
    - 2 chicken-breast, sliced in half through the middle
    - 10 g butter
    - 2 shallot, finely chopped
    - 120 ml gluten-free-chicken-stock
    - 80 g creme-fraiche
    - 1 tsp dijon-mustard
    - 8 g tarragon, washed and chopped
    - 2 pinch salt
  steps:
    - Boil the rice for 12 minutes, until tender, and drain it well.
    - Meanwhile, season the chicken with the salt and cook it in the butter over a medium heat for 6 minutes, turning once, until lightly golden.
    - Scatter the shallots around the chicken and soften for 3 minutes. Pour in the stock and simmer for 5 minutes, until the chicken has no pink inside.
    - Stir the crème fraîche, mustard and tarragon into the pan, warm for 1 minute and spoon over the chicken and rice.

- title: Poule au pot with spring vegetables
  introduction: Chicken and young roots are poached so slowly that a spoon will cut them.
  meal: main
  cuisine: french
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 4
  minutes: 100
  activeMinutes: 15
  toppings: [chicken-thigh, carrot, leek, turnip]
  ingredients:
    - 6 chicken-thigh
    - 900 ml gluten-free-chicken-stock
    - 2 bay-leaf (infused)
    - 3 g thyme (infused), sprigs
    - 600 g potato, peeled and quartered
    - 3 carrot, peeled and sliced
    - 2 turnip, peeled and cut into wedges
    - 1 leek, pale part thinly sliced
  steps:
    - Bring the chicken, stock, bay and thyme to a simmer and skim off the froth. Cover and cook on the lowest heat for 35 minutes.
    - Add the potatoes, carrots, turnips and leek and poach for 35 minutes more, until the vegetables crush easily and the chicken falls apart.
    - Lift out the bay and thyme, and pull the meat into short, fine shreds.
    - Ladle into wide bowls with plenty of broth and leave for 15 minutes, until just warm.

- title: Normandy chicken with apples
  introduction: Buttery apple wedges bring a soft sweetness to a creamy pan sauce.
  meal: main
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 40
  activeMinutes: 20
  toppings: [chicken-thigh, apple, new-potatoes]
  ingredients:
    - 1 apple, cored and cut into wedges
    - 15 g butter
    - 240 g chicken-thigh
    - 1 shallot, sliced
    - 80 ml apple-juice
    - 1 tsp cider-vinegar
    - 3 pinch salt
    - 220 g new-potatoes, halved
    - 50 ml double-cream
  steps:
    - Colour the apple in half the butter over a medium heat for 4 minutes, then set it aside.
    - Brown the chicken and shallot in the remaining butter for 6 minutes.
    - Add the apple juice, vinegar and salt, cover and simmer on low for 18 minutes, until the chicken is cooked through.
    - Meanwhile, boil the potatoes for 15 minutes, until a knife slides in.
    - Stir the cream and apple wedges into the pan and bubble for 3 minutes to thicken. Serve with the potatoes.

- title: Chicken and leek filo pie
  introduction: Crumpled filo makes a light, crackly lid for a cheesy filling.
  meal: main
  cuisine: british
  method: bake
  texture: crunchy
  temperature: hot
  form: bake
  servings: 4
  minutes: 55
  activeMinutes: 25
  toppings: [filo-pastry]
  ingredients:
    - 2 leek, sliced
    - 25 g butter
    - 3 chicken-breast, diced
    - 35 g plain-flour
    - 450 ml semi-skimmed-milk
    - 60 g cheddar, grated
    - 2 tsp wholegrain-mustard
    - 135 g filo-pastry
    - 1 tbsp rapeseed-oil
  steps:
    - Heat the oven to 190 °C (170 °C fan). Soften the leeks in the butter over a medium heat for 7 minutes. Add the chicken and stir for 4 minutes, until white all over.
    - Sprinkle in the flour, then add the milk little by little and simmer for 4 minutes, until thick. Mix in the Cheddar and mustard.
    - Tip into a deep 23 cm pie dish. Brush the filo with the oil, scrunch each sheet loosely and cover the filling.
    - Bake for 25 minutes, until the pastry is deep gold and the chicken is cooked through.

- title: Chicken and dumplings
  introduction: Fluffy dumplings steam on top of a mild, thick stew.
  meal: main
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 4
  minutes: 92
  activeMinutes: 25
  toppings: [chicken-thigh, carrot]
  ingredients:
    - 3 carrot, peeled and diced
    - 2 celery, strings removed, finely diced
    - 1 onion, finely chopped
    - 45 g butter, cold
    - 180 g self-raising-flour
    - 600 ml chicken-stock
    - 300 ml water
    - 5 chicken-thigh
    - 100 ml whole-milk
  steps:
    - Sweat the carrots, celery and onion in a third of the butter over a medium-low heat for 8 minutes. Stir in a heaped spoonful of the flour, then the stock and water.
    - Add the chicken, cover and simmer for 40 minutes, until it falls apart. Shred it finely in the pot.
    - Rub the remaining butter into the remaining flour and stir in the milk to make a sticky dough.
    - Drop small spoonfuls on to the stew, cover and simmer for 15 minutes, until puffed and dry in the middle.
    - Split the dumplings in bowls so that they soak up the gravy, and wait 15 minutes, until just warm.

- title: Chicken piccata with green beans
  introduction: Thin cutlets in a sharp, glossy sauce of lemon and capers.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [chicken-breast, green-beans, capers, parsley]
  ingredients:
    - 2 chicken-breast
    - 2 tbsp plain-flour
    - 1 tbsp olive-oil
    - 200 g green-beans, trimmed
    - 120 ml chicken-stock
    - 2 tbsp lemon-juice
    - 1 tbsp capers, rinsed
    - 15 g butter
    - 12 g parsley, washed and chopped
    - 2 sourdough
  steps:
    - Split the chicken into cutlets, flatten them to 1 cm under baking paper and dust with the flour.
    - Cook in the oil over a medium-high heat for 7 minutes, turning once, until golden with no pink inside. Move to plates.
    - Meanwhile, boil the beans for 5 minutes, until they bend without snapping.
    - Boil the stock, lemon juice and capers in the chicken pan for 2 minutes, then swirl in the butter and parsley.
    - Pour the sauce over the cutlets and beans, with the sourdough to mop up.

- title: Oven chicken schnitzel with cucumber salad
  introduction: Browning the crumbs first gives a proper crunch without a pan of fat.
  meal: main
  cuisine: central_european
  method: bake
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 35
  activeMinutes: 20
  toppings: [chicken-breast, cucumber, dill]
  ingredients:
    - 70 g breadcrumbs
    - 4 tsp rapeseed-oil
    - 2 chicken-breast
    - 20 g plain-flour
    - 1 egg, beaten
    - 200 g cucumber, washed and thinly sliced
    - 40 g soured-cream
    - 2 tsp white-wine-vinegar
    - 6 g dill, washed and chopped
    - 2 pinch salt
  steps:
    - Heat the oven to 220 °C (200 °C fan). Stir the breadcrumbs and oil in a frying pan over a medium heat for 4 minutes, until pale gold, and tip on to a plate.
    - Beat the chicken out to 1 cm thick and season it with the salt. Coat it in the flour, then the egg, then the crumbs.
    - Bake on a rack for 15 minutes, until crisp and cooked through.
    - Meanwhile, wash your hands and the board. Squeeze the cucumber in a clean cloth and dress it with the soured cream, vinegar and dill. Heap beside the schnitzels.

- title: Chicken paprikash
  introduction: Slow-cooked onion and sweet paprika make a brick-red sauce for ribbons of pasta.
  meal: main
  cuisine: central_european
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 55
  activeMinutes: 20
  toppings: [chicken-thigh, red-pepper, soured-cream]
  ingredients:
    - 1.5 onion, finely chopped
    - 1 red-pepper, sliced
    - 2 tbsp rapeseed-oil
    - 2 tbsp paprika
    - 5 chicken-thigh, quartered
    - 250 ml chicken-stock
    - 1 tbsp tomato-puree
    - 0.5 tsp salt
    - 240 g tagliatelle
    - 140 g soured-cream
    - 1 tbsp plain-flour
  steps:
    - Cook the onions and red pepper in the oil over a medium-low heat for 10 minutes. Take the pan off the heat to stir in the paprika, which scorches easily.
    - Add the chicken, stock, tomato purée and salt. Cover and simmer for 30 minutes, until the meat is cooked through.
    - Near the end of that time, boil the tagliatelle for 8 minutes, until tender, then drain.
    - Whisk the soured cream with the flour and a ladle of sauce. Stir it in, simmer gently for 3 minutes and serve on the pasta.

- title: Chicken souvlaki with tomato salad
  introduction: Oregano-scented skewers with a juicy salad and rice to catch the dressing.
  meal: main
  cuisine: greek
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 55
  activeMinutes: 20
  toppings: [chicken-breast, tomato, red-onion, dried-oregano]
  ingredients:
    - 2 tbsp olive-oil
    - 2 tbsp lemon-juice
    - 1 tbsp dried-oregano
    - 4 pinch salt
    - 2 chicken-breast, in 3 cm cubes
    - 1 garlic, grated
    - 120 g long-grain-rice
    - 3 tomato, washed and cut into wedges
    - 0.5 red-onion, thinly sliced
    - 10 g parsley, washed
  steps:
    - Whisk the oil, lemon juice, oregano and salt, and set half aside for the salad. Mix the rest with the chicken and garlic and chill for 30 minutes.
    - Thread on to metal skewers, wash your hands and grill on high for 12 minutes, turning often, until browned with no pink in the centre.
    - Meanwhile, boil the rice for 12 minutes, until tender, and drain. Toss the tomatoes, onion and parsley in the saved dressing.
    - Lay the skewers on the rice and spoon the salad and its juices alongside.

- title: Piri piri chicken with sweet potato
  introduction: A smoky, tangy pepper sauce that you can make as mild as you like.
  meal: main
  cuisine: iberian
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [chicken-thigh, sweet-potato, watercress]
  ingredients:
    - 2 sweet-potato, in wedges
    - 4 tsp olive-oil
    - 80 g roasted-peppers
    - 1 red-chilli, deseeded
    - 2 garlic
    - 2 tsp smoked-paprika
    - 1 tbsp red-wine-vinegar
    - 3 chicken-thigh, slashed
    - 50 g watercress, washed
    - 2 pinch salt
  steps:
    - Heat the oven to 210 °C (190 °C fan). Coat the sweet potatoes in the salt and half the oil and give them 10 minutes in the oven.
    - Meanwhile, blend the peppers, chilli, garlic, paprika, vinegar and remaining oil, and rub the sauce into the chicken.
    - Add the chicken and all its sauce to the tin. Roast for 28 minutes, until the edges darken and the juices run clear.
    - Slice the chicken and serve with the wedges and watercress.

- title: Catalan chicken with prunes and pine nuts
  introduction: Prunes swell in a cinnamon-scented sauce, with beans to make it a meal.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 60
  activeMinutes: 25
  toppings: [chicken-thigh, prunes, pine-nuts]
  ingredients:
    - 30 g pine-nuts
    - 6 chicken-thigh
    - 2 tbsp olive-oil
    - 2 onion, finely chopped
    - 3 tomato, grated
    - 14 prunes
    - 1 cinnamon-stick (infused)
    - 350 ml gluten-free-chicken-stock
    - 480 g haricot-beans, rinsed
  steps:
    - Shake the pine nuts in a dry casserole over a medium heat for 2 minutes, until gold, and tip them out.
    - Brown the chicken in the oil for 6 minutes and lift it out. Cook the onions for 8 minutes, then the tomatoes for 5 minutes, until jammy.
    - Put back the chicken with the prunes, cinnamon, stock and beans. Cover and simmer for 25 minutes, until the meat is cooked through.
    - Remove the cinnamon and finish with the pine nuts.

- title: Chicken tagine with olives and lemon
  introduction: Golden with saffron and ginger, and sharpened by lemon slices that melt as they cook.
  meal: main
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 65
  activeMinutes: 20
  toppings: [chicken-thigh, green-olives, lemon, coriander]
  ingredients:
    - 2 onion, grated
    - 3 garlic, crushed
    - 2 tbsp olive-oil
    - 2 tsp ground-ginger
    - 2 pinch saffron
    - 6 chicken-thigh
    - 700 g potato, peeled and cut into wedges
    - 400 ml water
    - 1 lemon, washed, thinly sliced
    - 80 g green-olives
    - 25 g coriander, washed and chopped
  steps:
    - Cook the onions and garlic in the oil over a medium heat for 8 minutes. Stir in the ginger and saffron and turn the chicken in the mixture.
    - Tuck in the potatoes, add the water, cover and simmer on low for 30 minutes.
    - Meanwhile, boil the lemon slices for 4 minutes to draw out their bitterness, then drain.
    - Add the lemon and olives and simmer uncovered for 12 minutes, until the sauce is thick and the chicken is cooked through. Strew with the coriander.

- title: Musakhan, sumac chicken on flatbread
  introduction: The Palestinian way with chicken, on bread soaked in sweet, tangy onions.
  meal: main
  cuisine: middle_eastern
  method: roast
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 45
  activeMinutes: 20
  toppings: [chicken-thigh, red-onion, pine-nuts, sumac, parsley]
  ingredients:
    - 3 chicken-thigh
    - 2 tbsp olive-oil
    - 0.5 tsp allspice
    - 4 tsp sumac
    - 2 red-onion, sliced
    - 2 pinch salt
    - 2 wholemeal-pitta
    - 15 g pine-nuts
    - 8 g parsley, washed and chopped
  steps:
    - Heat the oven to 200 °C (180 °C fan). Rub the chicken with a little of the oil, the allspice and a quarter of the sumac. Roast for 25 minutes, until the juices run clear.
    - Meanwhile, stew the onions and salt in the remaining oil over a low heat for 22 minutes, until meltingly soft. Stir in the rest of the sumac.
    - Spread the onions over the pittas and top with the sliced chicken, its juices and the pine nuts.
    - Return to the oven for 5 minutes to crisp the edges, then add the parsley.

- title: Shish taouk with bulgur
  introduction: Yoghurt and lemon keep these Lebanese skewers tender under the grill.
  meal: main
  cuisine: middle_eastern
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 85
  activeMinutes: 15
  toppings: [chicken-breast, bulgur, mint]
  ingredients:
    - 120 g greek-yoghurt
    - 1 tbsp lemon-juice
    - 1 tbsp tomato-puree
    - 2 garlic, crushed
    - 0.5 tsp allspice
    - 4 pinch salt
    - 2 chicken-breast, cubed
    - 95 g bulgur
    - 1 tbsp olive-oil
    - 12 g mint, washed and shredded
  steps:
    - Mix half the yoghurt with the lemon juice, tomato purée, garlic, allspice and salt. Coat the chicken and marinate in the fridge for 1 hour.
    - Thread the pieces loosely on to metal skewers and cook under a hot grill for 13 minutes, turning twice, until flecked brown and cooked through.
    - Meanwhile, boil the bulgur for 10 minutes, until tender, drain and fork in the oil and most of the mint.
    - Serve the skewers on the bulgur with the remaining yoghurt and mint.

- title: Saffron chicken skewers with grilled tomatoes
  introduction: Crush the blistered tomatoes into the buttered rice, as they do in Iran.
  meal: main
  cuisine: persian
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 90
  activeMinutes: 20
  toppings: [chicken-thigh, tomato, basil, sumac]
  ingredients:
    - 3 pinch saffron
    - 0.5 onion, grated
    - 1 tbsp lime-juice
    - 4 pinch salt
    - 3 chicken-thigh, in large pieces
    - 3 tomato, halved
    - 130 g basmati-rice, rinsed
    - 15 g butter
    - 1 tsp sumac
    - 10 g basil, washed
  steps:
    - Crumble the saffron into a splash of hot water and steep for 5 minutes. Add the onion, lime juice, salt and chicken, then refrigerate for 1 hour.
    - Thread the chicken on to metal skewers and grill on high beside the tomatoes for 15 minutes, turning, until the juices run clear and the tomato skins blister.
    - Meanwhile, boil the rice for 10 minutes, until tender, drain and cover with the butter on top.
    - Serve everything together, dusted with the sumac, with the basil to eat between mouthfuls.

- title: Honey and mustard chicken with roots
  introduction: Sticky parsnips, carrots and swede share a tin with glazed chicken.
  meal: main
  cuisine: british
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 65
  activeMinutes: 10
  toppings: [chicken-thigh, parsnip, carrot, swede]
  ingredients:
    - 3 parsnip, quartered lengthways
    - 2 carrot, quartered lengthways
    - 200 g swede, peeled and cut into 2 cm cubes
    - 1 tbsp rapeseed-oil
    - 2 pinch salt
    - 1 tbsp honey
    - 4 tsp wholegrain-mustard
    - 2 g rosemary, chopped
    - 3 chicken-thigh
  steps:
    - Heat the oven to 200 °C (180 °C fan). Spread the parsnips, carrots and swede in a large tin with the oil and salt, and roast for 20 minutes.
    - Stir the honey, mustard and rosemary together and smear over the chicken.
    - Sit the chicken on the roots and roast for 28 minutes, until glossy and cooked through. Turn the vegetables in the sticky juices before serving.

- title: Chicken quenelles with carrot sauce
  introduction: Airy poached dumplings in a sweet, smooth sauce that need hardly any chewing.
  meal: main
  cuisine: french
  method: simmer
  texture: soft
  temperature: warm
  form: plate
  servings: 2
  minutes: 58
  activeMinutes: 25
  ingredients:
    - 3 white-bread, crusts removed
    - 180 ml lactose-free-milk, cold
    - 220 g chicken-breast, diced
    - 1 egg-white
    - 1 pinch nutmeg
    - 140 g carrot, peeled and sliced
    - 30 g long-grain-rice
    - 10 g butter
  steps:
    - Soak the bread in half the milk, then blend with the chicken, egg white and nutmeg to a very smooth paste. Chill for 25 minutes.
    - Meanwhile, boil the carrot and rice for 20 minutes, until very soft. Drain and blend in a clean jug with the butter, the remaining milk and enough hot water to make a pouring sauce.
    - Shape the paste into ovals with two spoons and slip them into barely simmering water. Poach for 10 minutes, turning once, until set and cooked through.
    - Heat the sauce through in a small pan. Drain the quenelles, coat them in the sauce and leave for 5 minutes, until just warm.

- title: Milk-braised chicken with sage and polenta
  introduction: Long, slow cooking in milk leaves the meat tender enough to mash into its sauce.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 75
  activeMinutes: 15
  toppings: [chicken-thigh]
  ingredients:
    - 200 g chicken-thigh, trimmed
    - 420 ml lactose-free-milk
    - 3 g sage (infused), whole leaves
    - 1 bay-leaf (infused)
    - 2 pinch salt
    - 100 g polenta
    - 10 g italian-hard-cheese, finely grated
    - 500 ml water
  steps:
    - Put the chicken, milk, sage, bay leaf and salt in a small pan. Half cover and keep at the gentlest simmer for 55 minutes, stirring now and then and adding water if it runs low, until the meat falls apart. The milk may separate.
    - Near the end of that time, bring the water to the boil in another pan, whisk in the polenta and stir on low for 10 minutes, adding more water to keep it loose. Beat in the cheese.
    - Discard the sage and bay, chop the chicken very finely and blend the milk smooth, then stir them back together. Use a stick blender, as hot liquid can burst from a closed jug.
    - Spoon over the polenta and let it stand for 10 minutes, until just warm.

- title: Cold poached chicken with green sauce and potatoes
  introduction: Cool slices with a bright herb dressing, and almost no cooking smell.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: cold
  form: plate
  servings: 2
  minutes: 90
  activeMinutes: 15
  toppings: [chicken-breast, new-potatoes, parsley, radishes]
  ingredients:
    - 2 chicken-breast
    - 1 bay-leaf (infused)
    - 350 g new-potatoes, halved
    - 20 g parsley, washed
    - 8 g basil, washed
    - 2 tsp capers, rinsed
    - 1 tbsp olive-oil
    - 2 tsp white-wine-vinegar
    - 6 radishes, washed and sliced
    - 3 pinch salt
  steps:
    - Cover the chicken and bay leaf with water and poach at a bare simmer for 16 minutes, until there is no pink at the thickest part.
    - Meanwhile, boil the potatoes for 15 minutes, until tender, and cool them under the tap.
    - Discard the bay leaf. Slice the chicken, spread it on a plate with the potatoes, cover and chill for 1 hour.
    - Chop the parsley, basil and capers finely and loosen with the oil, vinegar, salt and a splash of cold water. Spoon over the plate and add the radishes.

- title: Chicken stuffed with spinach and ricotta
  introduction: A soft green filling keeps the meat moist while little potatoes crisp around it.
  meal: main
  cuisine: italian
  method: bake
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 55
  activeMinutes: 15
  toppings: [chicken-breast, new-potatoes, spinach]
  ingredients:
    - 250 g new-potatoes, sliced
    - 1 tbsp olive-oil
    - 100 g spinach
    - 100 g ricotta
    - 25 g italian-hard-cheese, grated
    - 1 tsp lemon-zest, from washed fruit
    - 2 chicken-breast
    - 2 pinch black-pepper
  steps:
    - Heat the oven to 200 °C (180 °C fan). Slick the potatoes with most of the oil and start them in the oven for 10 minutes.
    - Meanwhile, wilt the spinach with a kettle of boiling water, cool, squeeze dry and chop. Mix with the ricotta, hard cheese and zest.
    - Cut a deep pocket in each chicken breast, fill and close with a cocktail stick. Rub with the remaining oil and the black pepper.
    - Bake among the potatoes for 27 minutes, until the meat is cooked through and the filling is piping hot. Remove the sticks.

- title: Minced chicken and potato in gentle gravy
  introduction: A pale, mild take on mince and tatties, all cooked in one pan.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 50
  activeMinutes: 10
  toppings: [chicken-mince, potato]
  ingredients:
    - 260 g chicken-mince
    - 300 ml gluten-free-chicken-stock
    - 380 g potato, peeled and cut into 1 cm dice
    - 2 pinch dried-thyme
    - 2 pinch salt
    - 4 tsp cornflour
  steps:
    - Stir the mince into the cold stock in a saucepan, breaking it up completely so that it cooks in fine, soft grains.
    - Bring to a simmer with the potato, thyme and salt. Cover and cook on low for 25 minutes, until the chicken is cooked through and the potato is collapsing.
    - Slake the cornflour with a little cold water and stir it in for 2 minutes to make a gravy.
    - Spoon into shallow bowls and leave for 12 minutes, until just warm.

- title: Ají de gallina, creamy Peruvian chicken
  introduction: Shredded chicken in a yellow sauce thickened with bread and walnuts.
  meal: main
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 45
  activeMinutes: 25
  toppings: [chicken-breast, black-olives]
  ingredients:
    - 3 chicken-breast
    - 1 onion, chopped
    - 1 yellow-pepper, chopped
    - 1 red-chilli, deseeded
    - 1 tbsp rapeseed-oil
    - 1 tsp turmeric
    - 2 white-bread, torn
    - 250 ml evaporated-milk
    - 40 g walnuts
    - 30 g italian-hard-cheese, grated
    - 240 g long-grain-rice
    - 30 g black-olives
  steps:
    - Poach the chicken in simmering water for 16 minutes, until no longer pink inside. Shred it and keep the water.
    - Meanwhile, soften the onion, yellow pepper and chilli in the oil over a medium heat for 12 minutes, then add the turmeric.
    - Blend them with the bread, milk, walnuts, cheese and a large ladle of the poaching water.
    - Boil the rice for 12 minutes, until tender. While it cooks, stir the sauce and chicken over a low heat until thick and piping hot.
    - Serve on the drained rice, dotted with the olives.

- title: White chicken chilli
  introduction: Green chilli, creamy beans and lime take the place of the usual red sauce.
  meal: main
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 50
  activeMinutes: 15
  toppings: [cannellini-beans, sweetcorn, soured-cream, coriander]
  ingredients:
    - 1 onion, chopped
    - 1 green-pepper, diced
    - 2 green-chilli, deseeded and chopped
    - 1 tbsp rapeseed-oil
    - 2 tsp ground-cumin
    - 5 chicken-thigh
    - 600 ml gluten-free-chicken-stock
    - 720 g cannellini-beans, rinsed
    - 200 g sweetcorn
    - 1 lime, washed
    - 80 g soured-cream
    - 15 g coriander, washed
  steps:
    - Soften the onion, green pepper and chillies in the oil over a medium heat for 6 minutes, adding the cumin at the end.
    - Add the chicken and stock and simmer, covered, for 22 minutes, until cooked through. Lift out the meat and shred it.
    - Mash a third of the beans. Add them to the pot with the whole beans, sweetcorn and chicken, and bubble for 8 minutes to thicken.
    - Squeeze in the lime and top each bowl with soured cream and coriander.

- title: Chicken tinga tacos
  introduction: Smoky shreds of chicken folded into warm corn tortillas with cool avocado.
  meal: main
  cuisine: mexican
  method: simmer
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 45
  activeMinutes: 15
  toppings: [chicken-thigh, avocado, coriander]
  ingredients:
    - 1 onion, thinly sliced
    - 2 tsp rapeseed-oil
    - 250 g chopped-tomatoes
    - 2 tsp chipotle-paste
    - 1 tsp dried-oregano
    - 2 pinch salt
    - 3 chicken-thigh
    - 6 corn-tortilla
    - 0.5 avocado, sliced
    - 12 g coriander, washed
  steps:
    - Cook the onion in the oil over a medium heat for 6 minutes, until limp, then add the tomatoes, chipotle, oregano and salt.
    - Bury the chicken in the sauce, cover and simmer on low for 25 minutes, until cooked through.
    - Shred it in the pan and cook uncovered for 4 minutes, until the sauce clings.
    - Heat the tortillas in a dry pan for 30 seconds each and fill with the chicken, avocado and coriander.

- title: Traybake chicken fajitas
  introduction: The oven does the sizzling, so there is no standing over a pan.
  meal: main
  cuisine: mexican
  method: roast
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 35
  activeMinutes: 10
  toppings: [chicken-breast, red-pepper, yellow-pepper, red-onion]
  ingredients:
    - 250 g chicken-breast, in thick strips
    - 1 red-pepper, sliced
    - 1 yellow-pepper, sliced
    - 1 red-onion, sliced
    - 1 tbsp rapeseed-oil
    - 2 tsp smoked-paprika
    - 1 tsp ground-cumin
    - 2 tortilla-wrap
    - 1 lime, washed
    - 60 g natural-yoghurt
    - 3 pinch salt
  steps:
    - Heat the oven to 220 °C (200 °C fan). On a large tray, toss the chicken, red pepper, yellow pepper and onion with the oil, paprika, cumin and salt.
    - Roast in a single layer for 18 minutes, until the vegetables catch and the chicken has no pink inside.
    - Lay the tortillas on top for 1 minute to warm through.
    - Squeeze the lime over the tray, spread the tortillas with the yoghurt, then fill and fold. Eat what does not fit alongside.
