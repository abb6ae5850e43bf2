- title: Cottage pie with lentils
  introduction: Lentils stretch the beef and take on all the flavour of its gravy.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 25
  toppings: [potato]
  ingredients:
    - 350 g beef-mince
    - 1 onion, chopped
    - 3 carrot, diced
    - 2 celery, diced
    - 2 tbsp tomato-puree
    - 300 g cooked-lentils, rinsed
    - 400 ml gluten-free-chicken-stock
    - 1 tbsp tamari
    - 900 g potato, peeled and quartered
    - 30 g butter
    - 80 ml semi-skimmed-milk
  steps:
    - Brown the mince in a non-stick pan over a high heat for 5 minutes. Add the onion, carrots and celery and cook on medium for 6 minutes.
    - Heat the oven to 200 °C (180 °C fan). Stir the tomato purée, lentils, stock and tamari into the mince. Simmer for 20 minutes, until thick and the beef is cooked through.
    - Meanwhile, boil the potatoes for 18 minutes, until soft. Drain, let them steam dry and mash with the butter and milk.
    - Put the filling in a 20 by 28 cm dish, top with the mash and rough it up with a fork. Bake for 25 minutes, until the ridges brown.

- title: Beef stroganoff
  introduction: Seared strips and mushrooms in soured cream, on the table as soon as the noodles are.
  meal: main
  cuisine: eastern_european
  method: pan_cook
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [beef-steak, chestnut-mushrooms, gherkin]
  ingredients:
    - 200 g beef-steak, in thin strips
    - 2 tsp rapeseed-oil
    - 10 g butter
    - 2 shallot, sliced
    - 150 g chestnut-mushrooms, sliced
    - 120 g egg-noodles
    - 80 ml beef-stock
    - 2 tsp dijon-mustard
    - 80 g soured-cream
    - 1 gherkin, sliced
  steps:
    - Sear the beef in the oil over a high heat for 2 minutes and tip it on to a plate.
    - Add the butter, shallots and mushrooms to the pan and cook for 6 minutes, until browned.
    - Meanwhile, boil the egg noodles for 5 minutes, until tender, and drain them.
    - Return the beef to the mushrooms with the stock, mustard and soured cream. Simmer on low for 3 minutes, until no pink remains, and serve on the noodles with the gherkin.

- title: Stifado with shallots
  introduction: Whole shallots turn sweet and silky in this Greek stew with cinnamon and cloves.
  meal: main
  cuisine: greek
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 155
  activeMinutes: 30
  toppings: [stewing-beef, shallot, new-potatoes]
  ingredients:
    - 16 shallot, peeled and left whole
    - 3 tbsp olive-oil
    - 450 g stewing-beef, cubed
    - 3 tbsp red-wine-vinegar
    - 300 g passata
    - 450 ml water
    - 1 cinnamon-stick (infused)
    - 2 pinch ground-cloves
    - 2 bay-leaf (infused)
    - 0.5 tsp salt
    - 700 g new-potatoes
  steps:
    - Turn the shallots in the oil in a casserole over a medium-high heat for 6 minutes, until patched with brown. Lift out, then sear the beef for 6 minutes.
    - Add the vinegar, passata, water, cinnamon, cloves, bay and salt. Cover and simmer on the lowest heat for 75 minutes.
    - Put the shallots back and cook half covered for 50 minutes, until the beef falls apart.
    - Near the end of that time, boil the potatoes whole for 18 minutes, until tender. Remove the cinnamon and bay from the stew and serve them together.

- title: Steak strips with rocket and white beans
  introduction: Rosemary beans, peppery leaves and balsamic pan juices make a little steak go far.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [beef-steak, rocket, cannellini-beans, italian-hard-cheese]
  ingredients:
    - 1 garlic, sliced
    - 2 g rosemary, chopped
    - 4 tsp olive-oil
    - 400 g cannellini-beans, rinsed
    - 200 g beef-steak, in strips 1 cm wide
    - 1 tbsp balsamic-vinegar
    - 60 g rocket, washed
    - 15 g italian-hard-cheese, shaved
  steps:
    - Warm the garlic and rosemary in half the oil over a medium heat for 1 minute. Add the beans and a splash of water and simmer for 5 minutes, until creamy.
    - Meanwhile, sear the steak in the remaining oil in a very hot pan for 4 minutes, until browned with no pink inside. Take off the heat and swirl in the vinegar.
    - Layer the beans, rocket and steak on plates, pour over the juices and add the cheese.

- title: Swedish meatballs with mash and cranberries
  introduction: Small, allspice-scented meatballs in a creamy gravy, with tart berries on the side.
  meal: main
  cuisine: nordic
  method: pan_cook
  texture: firm
  temperature: hot
  form: mash
  servings: 4
  minutes: 45
  activeMinutes: 35
  toppings: [beef-mince, cranberries]
  ingredients:
    - 40 g breadcrumbs
    - 160 ml single-cream
    - 200 g beef-mince
    - 200 g pork-mince
    - 0.5 tsp allspice
    - 600 g potato, peeled and cubed
    - 100 g cranberries, washed
    - 2 tbsp caster-sugar
    - 30 g butter
    - 1 tbsp plain-flour
    - 220 ml beef-stock
    - 4 pinch salt
  steps:
    - Soak the breadcrumbs in a third of the cream for 5 minutes. Mix with the beef, pork, allspice and salt and shape balls 3 cm across.
    - Brown them in half the butter over a medium heat for 8 minutes. Stir in the flour, the stock and half the remaining cream and simmer for 8 minutes, until cooked through.
    - Meanwhile, boil the potatoes for 15 minutes. In a small pan, simmer the cranberries and sugar with a splash of water for 6 minutes, until they burst.
    - Drain and mash the potatoes with the last of the butter and cream. Top with the meatballs, gravy and cranberries.

- title: Königsberg meatballs in caper sauce
  introduction: These German meatballs are poached, then served in a white sauce sharpened with lemon.
  meal: main
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 40
  activeMinutes: 25
  toppings: [beef-mince, capers, parsley]
  ingredients:
    - 2 white-bread, crusts removed
    - 400 g beef-mince
    - 1 egg
    - 2 anchovy, mashed
    - 600 ml chicken-stock
    - 220 g long-grain-rice
    - 30 g butter
    - 30 g plain-flour
    - 2 tbsp capers, rinsed
    - 1 tbsp lemon-juice
    - 60 g creme-fraiche
    - 12 g parsley, washed and chopped
  steps:
    - Wet the bread, squeeze it out and knead it with the mince, egg and anchovies. Shape into balls 4 cm across.
    - Bring the stock to a gentle simmer in a wide pan. Add the meatballs, cover and poach for 14 minutes, turning once, until cooked through and piping hot, then lift them out.
    - Meanwhile, cook the rice in boiling water for 13 minutes, until soft, and drain.
    - Melt the butter in another pan over a medium heat, stir in the flour and gradually whisk in the poaching stock. Simmer for 5 minutes.
    - Add the capers, lemon juice, crème fraîche and meatballs, warm through and serve on the rice with the parsley.

- title: Stuffed cabbage rolls
  introduction: Polish-style parcels of pork and rice, baked slowly in tomato sauce.
  meal: main
  cuisine: eastern_european
  method: bake
  texture: firm
  temperature: hot
  form: stuffed
  servings: 4
  minutes: 100
  activeMinutes: 35
  toppings: [savoy-cabbage, soured-cream, dill]
  ingredients:
    - 500 g savoy-cabbage, large whole leaves
    - 160 g long-grain-rice
    - 1 onion, finely chopped
    - 20 g butter
    - 400 g pork-mince
    - 0.5 tsp salt
    - 400 g passata
    - 300 ml gluten-free-chicken-stock
    - 80 g soured-cream
    - 10 g dill, washed and chopped
  steps:
    - Heat the oven to 180 °C (160 °C fan). Boil the cabbage leaves for 3 minutes, until floppy, then lift out and pare down the thick ribs. Boil the rice in the same water for 7 minutes and drain.
    - Meanwhile, soften the onion in the butter over a medium heat for 7 minutes.
    - Mix the rice, onion, pork and salt. Put a heaped spoonful on each leaf, fold in the sides and turn up into a snug parcel.
    - Pack seam down in a 20 by 28 cm dish and pour on the passata and stock. Cover and bake for 65 minutes, until the filling is cooked through.
    - Serve with the sauce, soured cream and dill.

- title: Chilli con carne
  introduction: A spoonful of cocoa darkens the sauce and rounds off the heat.
  meal: main
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 65
  activeMinutes: 20
  toppings: [beef-mince, kidney-beans, red-pepper]
  ingredients:
    - 1 onion, chopped
    - 2 red-pepper, diced
    - 1 tbsp rapeseed-oil
    - 400 g beef-mince
    - 1 tbsp ground-cumin
    - 2 tsp chilli-powder
    - 800 g chopped-tomatoes
    - 480 g kidney-beans, rinsed
    - 2 tsp cocoa
    - 4 pinch salt
    - 240 g brown-rice
  steps:
    - Cook the onion and peppers in the oil over a medium heat for 7 minutes. Turn up the heat, add the mince and brown it for 5 minutes with the cumin and chilli powder.
    - Add the tomatoes, beans, cocoa and salt. Bring to the boil, half cover and simmer on low for 40 minutes, until dark, thick and cooked through, adding water if it sticks.
    - Near the end of that time, simmer the rice in plenty of water for 25 minutes, until tender, then drain and serve under the chilli.

- title: Cuban picadillo
  introduction: Savoury mince with sweet raisins and briny olives in every forkful.
  meal: main
  cuisine: caribbean
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 35
  activeMinutes: 18
  toppings: [beef-mince, green-olives, raisins]
  ingredients:
    - 0.5 onion, finely chopped
    - 1 green-pepper, finely chopped
    - 2 tsp olive-oil
    - 200 g beef-mince
    - 1.5 tsp ground-cumin
    - 1.5 tsp dried-oregano
    - 180 g passata
    - 30 g raisins
    - 40 g green-olives, sliced
    - 130 g long-grain-rice
    - 2 tsp sherry-vinegar
  steps:
    - Soften the onion and green pepper in the oil over a medium heat for 6 minutes, then add the beef, cumin and oregano and stir for 4 minutes.
    - Add the passata, raisins and olives. Cover and simmer for 15 minutes, until the raisins are plump and the meat is cooked through.
    - Meanwhile, boil the rice for 12 minutes, until tender, drain and leave it to steam under a lid.
    - Brighten the mince with the vinegar and spoon it next to the rice.

- title: Lomo saltado, Peruvian beef and potatoes
  introduction: A stir-fry of steak, onion and tomato, with oven chips tossed through at the end.
  meal: main
  cuisine: south_american
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 55
  activeMinutes: 20
  toppings: [beef-steak, potato, tomato, red-onion, coriander]
  ingredients:
    - 450 g potato, cut into chips
    - 5 tsp rapeseed-oil
    - 200 g beef-steak, in strips
    - 1 red-onion, in thin wedges
    - 0.5 red-chilli, sliced
    - 2 tomato, in wedges
    - 4 tsp soy-sauce
    - 1 tbsp red-wine-vinegar
    - 12 g coriander, washed and chopped
  steps:
    - Heat the oven to 220 °C (200 °C fan). Dry the potatoes, coat in half the oil and bake for 32 minutes, turning once, until golden.
    - Get the remaining oil very hot in a wok and sear the beef for 3 minutes. Add the onion and chilli for 2 minutes.
    - Add the tomatoes, soy sauce and vinegar and toss for 2 minutes, until the beef is cooked through but the tomatoes hold their shape.
    - Tumble in the chips and coriander and serve at once.

- title: Beef and broccoli in oyster sauce
  introduction: Slice the beef thinly across the grain and it stays tender when fully cooked.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [beef-steak, broccoli]
  ingredients:
    - 130 g jasmine-rice
    - 200 g beef-steak, very thinly sliced
    - 2 tsp cornflour
    - 250 g broccoli, in small florets
    - 1 tbsp rapeseed-oil
    - 2 garlic, sliced
    - 2 tbsp oyster-sauce
    - 80 ml beef-stock
  steps:
    - Set the rice boiling for 11 minutes, until tender, and rub the beef with the cornflour.
    - Meanwhile, cook the broccoli with a splash of water in a covered wok over a high heat for 3 minutes. Tip it out and dry the wok.
    - Stir-fry the beef in the oil for 3 minutes, adding the garlic as it browns.
    - Add the broccoli, oyster sauce and stock and boil for 2 minutes, until glossy with no pink in the meat. Serve on the drained rice.

- title: Bulgogi lettuce wraps
  introduction: Grated pear sweetens and softens the beef for these Korean parcels.
  meal: main
  cuisine: korean
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: wrap
  servings: 2
  minutes: 50
  activeMinutes: 20
  toppings: [round-lettuce, beef-steak, radishes, sesame-seeds]
  ingredients:
    - 200 g beef-steak, sliced paper thin
    - 0.5 pear, peeled and grated
    - 5 tsp soy-sauce
    - 8 g ginger, grated
    - 1 garlic, grated
    - 1 tbsp sesame-oil
    - 110 g sushi-rice
    - 8 radishes, washed and sliced
    - 1 tbsp rice-vinegar
    - 120 g round-lettuce, washed
    - 2 tsp sesame-seeds
  steps:
    - Massage the beef with the pear, soy sauce, ginger, garlic and oil. Marinate in the fridge for 30 minutes.
    - Meanwhile, leave the radishes to pickle in the vinegar.
    - Near the end of that time, boil the rice for 14 minutes, until tender, then drain and cover it.
    - Spread the beef in a very hot pan and cook for 5 minutes, until caramelised and no longer pink.
    - Fill the lettuce leaves with rice, beef, radishes and sesame seeds at the table.

- title: Nikujaga, beef and potato simmer
  introduction: Japanese home cooking at its plainest, in a light and slightly sweet broth.
  meal: main
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [potato, beef-steak, carrot, mangetout]
  ingredients:
    - 300 ml water
    - 5 tsp soy-sauce
    - 2 tsp caster-sugar
    - 8 g ginger, sliced
    - 180 g beef-steak, shaved into thin slices
    - 380 g potato, peeled and cut into chunks
    - 1 carrot, in chunks
    - 0.5 onion, in wedges
    - 40 g mangetout
  steps:
    - Bring the water, soy sauce, sugar and ginger to a simmer. Drop in the beef slice by slice and skim the surface.
    - Add the potatoes, carrot and onion and press a round of baking paper on top. Simmer on low for 20 minutes, until the potatoes are tender and the beef is cooked through.
    - Slip in the mangetout for 2 minutes, then rest off the heat for 5 minutes so that the broth soaks in.

- title: Bò kho, beef with star anise and carrots
  introduction: A fragrant Vietnamese stew, loose enough to ladle over noodles.
  meal: main
  cuisine: vietnamese
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 140
  activeMinutes: 20
  toppings: [stewing-beef, carrot, basil]
  ingredients:
    - 450 g stewing-beef, cubed
    - 1 tbsp rapeseed-oil
    - 3 lemongrass (infused), bruised
    - 25 g ginger, grated
    - 3 star-anise (infused)
    - 3 tbsp tomato-puree
    - 400 ml coconut-water
    - 500 ml gluten-free-chicken-stock
    - 1 tbsp fish-sauce
    - 5 carrot, thickly sliced
    - 220 g rice-noodles
    - 25 g basil, washed
  steps:
    - Brown the beef in the oil over a high heat for 6 minutes. Stir in the lemongrass, ginger, star anise and tomato purée for 2 minutes.
    - Pour in the coconut water, stock and fish sauce, cover and keep at a low simmer for 90 minutes.
    - Add the carrots and cook for 30 minutes, until the beef falls apart. Take out the lemongrass and star anise.
    - Near the end of that time, boil the noodles for 5 minutes, until just tender, and share them between bowls. Ladle on the stew and tear over the basil.

- title: Beef rendang with green beans
  introduction: The coconut sauce cooks right down until it is a dark, spiced coating.
  meal: main
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 4
  minutes: 150
  activeMinutes: 35
  toppings: [stewing-beef, green-beans, desiccated-coconut]
  ingredients:
    - 30 g desiccated-coconut
    - 5 shallot
    - 2 lemongrass, tender part sliced
    - 30 g ginger
    - 2 red-chilli
    - 400 ml light-coconut-milk
    - 450 g stewing-beef, cubed
    - 1 tsp cinnamon
    - 1 tbsp tamarind-paste
    - 0.5 tsp salt
    - 260 g jasmine-rice
    - 320 g green-beans, trimmed
  steps:
    - Stir the desiccated coconut in a dry, heavy pan over a medium heat for 3 minutes, until brown, and set aside.
    - Blend the shallots, lemongrass, ginger and chillies with the coconut milk. Pour into the pan with the beef, cinnamon, tamarind and salt.
    - Cover and simmer very gently for 110 minutes, until the meat falls apart when pressed, adding water if it dries out early.
    - Add the browned coconut and cook uncovered for 20 minutes, stirring often, until dark and nearly dry.
    - Meanwhile, boil the rice for 11 minutes, until tender, and the beans for 5 minutes, to serve alongside.

- title: Bobotie, curried beef under custard
  introduction: South Africa's fruity, mildly spiced mince, baked beneath a golden savoury top.
  meal: main
  cuisine: international
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 60
  activeMinutes: 20
  toppings: [bay-leaf]
  ingredients:
    - 2 white-bread
    - 280 ml whole-milk
    - 1 onion, chopped
    - 1 tbsp rapeseed-oil
    - 400 g beef-mince
    - 1 tbsp curry-powder
    - 4 pinch salt
    - 2 tbsp mango-chutney
    - 40 g sultanas
    - 2 egg
    - 4 bay-leaf (infused)
    - 200 g basmati-rice
    - 0.5 tsp turmeric
  steps:
    - Heat the oven to 180 °C (160 °C fan). Leave the bread in the milk while you soften the onion in the oil over a medium heat for 6 minutes. Add the beef, curry powder and salt and cook for 6 minutes, until no longer pink.
    - Squeeze the bread, saving the milk, and mash it into the meat with the chutney and sultanas. Press level in an 18 by 24 cm baking dish.
    - Beat the eggs into the milk, pour over and float the bay leaves on top. Bake for 35 minutes, until set.
    - Near the end of that time, boil the rice with the turmeric for 10 minutes, until tender, and drain. Lift off the bay as you serve.

- title: Suya beef skewers with tomato and onion
  introduction: Ribbons of beef in the peppery peanut crust of Nigerian night markets.
  meal: main
  cuisine: west_african
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 30
  activeMinutes: 20
  toppings: [beef-steak, plantain, tomato, red-onion]
  ingredients:
    - 35 g peanuts
    - 1 tsp ground-ginger
    - 1 tsp smoked-paprika
    - 0.5 tsp chilli-powder
    - 0.5 tsp garlic-granules
    - 4 pinch salt
    - 200 g beef-steak, in long thin slices
    - 1 tbsp rapeseed-oil
    - 1 plantain, ripe, peeled and sliced
    - 2 tomato, washed and sliced
    - 0.5 red-onion, in thin rings
  steps:
    - Pulse the peanuts to a coarse powder with the ginger, paprika, chilli powder, garlic granules and salt.
    - Weave the beef on to metal skewers, brush with half the oil and press into the powder, then wash your hands.
    - Brush the plantain with the remaining oil and grill on medium-high for 5 minutes. Add the skewers and grill both for 7 minutes, turning once, until the plantain is tender and the beef is cooked through.
    - Serve with the raw tomato and onion.

- title: Keema with peas
  introduction: Warmly spiced lamb mince, freshened with sweet peas and mint.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 40
  activeMinutes: 18
  toppings: [lamb-mince, peas, mint]
  ingredients:
    - 180 g lamb-mince
    - 1 onion, finely chopped
    - 12 g ginger, grated
    - 2 garlic, grated
    - 1 tbsp garam-masala
    - 2 tomato, chopped
    - 4 pinch salt
    - 220 g peas
    - 110 g brown-rice
    - 12 g mint, washed and chopped
  steps:
    - Start the lamb and onion in a dry pan over a medium-high heat and cook for 9 minutes, until browned. Spoon off any spare fat.
    - Meanwhile, boil the rice for 25 minutes, until tender, then drain and cover it.
    - Add the ginger, garlic, garam masala, tomatoes, salt and a splash of water to the lamb. Cover and simmer for 15 minutes.
    - Stir in the peas for 5 minutes, until they are tender and the mince is cooked through. Fold in the mint and serve with the rice.

- title: Lancashire hotpot
  introduction: Lamb and onions cook slowly under overlapping potatoes that crisp on top.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 150
  activeMinutes: 20
  toppings: [potato, thyme]
  ingredients:
    - 450 g lamb-leg, diced
    - 1 tbsp cornflour
    - 0.5 tsp salt
    - 0.5 tsp black-pepper
    - 900 g potato, peeled and sliced 4 mm thick
    - 2 onion, sliced
    - 3 carrot, sliced
    - 3 g thyme, washed, leaves only
    - 450 ml gluten-free-chicken-stock
    - 30 g butter, melted
  steps:
    - Heat the oven to 170 °C (150 °C fan). Toss the lamb with the cornflour, salt and black pepper.
    - Line a casserole with a third of the potatoes. Add the lamb, onions, carrots and most of the thyme, and pour in the stock.
    - Overlap the remaining potatoes on top and brush with the butter. Cover and bake for 100 minutes, until the meat is tender and cooked through.
    - Uncover, raise the heat to 210 °C (190 °C fan) and brown for 25 minutes. Sprinkle with the last of the thyme.

- title: Shepherd's pie with parsnip top
  introduction: Sweet, nutty parsnip mash suits lamb and rosemary especially well.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 25
  toppings: [parsnip]
  ingredients:
    - 380 g lamb-mince
    - 1 leek, sliced
    - 200 g swede, finely diced
    - 3 g rosemary, chopped
    - 1 tbsp gluten-free-flour
    - 400 ml gluten-free-vegetable-stock
    - 160 g peas
    - 6 parsnip, peeled and chopped
    - 2 potato, peeled and chopped
    - 100 ml whole-milk
    - 6 pinch salt
  steps:
    - Brown the lamb in its own fat over a medium-high heat for 6 minutes and pour off the excess. Stir in the leek, swede, rosemary and flour.
    - Heat the oven to 200 °C (180 °C fan). Add the stock to the lamb and simmer for 20 minutes, until the swede is tender and the meat is cooked through. Mix in the peas.
    - Meanwhile, boil the parsnips and potatoes for 17 minutes, drain and mash with the milk and salt.
    - Spoon the mash over the lamb in a 20 by 28 cm pie dish, edges first. Bake for 25 minutes, until gravy bubbles up at the sides.

- title: Moussaka
  introduction: Roasted aubergine, cinnamon lamb and a thick layer of cheese sauce.
  meal: main
  cuisine: greek
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 100
  activeMinutes: 35
  toppings: [italian-hard-cheese]
  ingredients:
    - 2 aubergine, sliced 1 cm thick
    - 2 potato, thinly sliced
    - 2 tbsp olive-oil
    - 350 g lamb-mince
    - 1 onion, chopped
    - 1 tsp cinnamon
    - 3 pinch salt
    - 400 g chopped-tomatoes
    - 30 g butter
    - 40 g plain-flour
    - 500 ml semi-skimmed-milk
    - 60 g italian-hard-cheese, grated
    - 1 egg
  steps:
    - Heat the oven to 210 °C (190 °C fan). Brush the aubergines and potatoes with the oil and roast on trays for 25 minutes, until tender.
    - Meanwhile, brown the lamb with the onion over a medium-high heat for 8 minutes. Add the cinnamon, salt and tomatoes and simmer for 15 minutes, until thick.
    - Whisk the butter, flour and milk over a medium heat for 7 minutes, until thickened. Off the heat, beat in most of the cheese, then the egg.
    - In a deep 20 by 28 cm dish, layer the potatoes, half the aubergine, the lamb and the remaining aubergine. Cover with the sauce and the rest of the cheese.
    - Lower the oven to 180 °C (160 °C fan) and bake for 35 minutes, until the top is set and the meat is cooked through. Stand for 15 minutes before cutting.

- title: Kleftiko parcels
  introduction: Lamb and potatoes steam in paper with lemon and oregano while you rest.
  meal: main
  cuisine: greek
  method: bake
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 145
  activeMinutes: 10
  toppings: [lamb-leg, new-potatoes, red-pepper, feta]
  ingredients:
    - 220 g lamb-leg, in large chunks
    - 400 g new-potatoes, halved
    - 1 red-pepper, in wide strips
    - 4 garlic, peeled
    - 2 tbsp lemon-juice
    - 1 tbsp olive-oil
    - 2 tsp dried-oregano
    - 3 g rosemary
    - 50 g feta
  steps:
    - Heat the oven to 160 °C (140 °C fan). Mix the lamb, potatoes, red pepper and garlic with the lemon juice, oil, oregano and rosemary.
    - Pile each serving on a double sheet of baking paper, add a splash of water and tie shut with string.
    - Bake in a tin for 2 hours, until the lamb falls apart.
    - Open the parcels, minding the steam, crumble in the feta and return to the oven for 10 minutes.

- title: Lamb and apricot tagine
  introduction: Apricots soften into the spiced sauce and give it a gentle sweetness.
  meal: main
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 110
  activeMinutes: 20
  toppings: [lamb-leg, dried-apricots, chickpeas, flaked-almonds]
  ingredients:
    - 400 g lamb-leg, cubed
    - 1 onion, sliced
    - 1 tbsp olive-oil
    - 4 tsp ras-el-hanout
    - 600 ml chicken-stock
    - 14 dried-apricots, halved
    - 360 g chickpeas, rinsed
    - 350 g butternut-squash, peeled and cubed
    - 220 g couscous
    - 4 pinch salt
    - 20 g flaked-almonds
  steps:
    - Brown the lamb and onion in the oil over a medium-high heat for 8 minutes, then stir in the ras el hanout.
    - Pour on the stock, cover and let it barely bubble for 1 hour.
    - Add the apricots, chickpeas and squash and cook half covered for 30 minutes, until the lamb falls apart.
    - Near the end of that time, just cover the couscous and salt with boiling water and leave under a plate for 6 minutes. Fluff it up and top with the tagine and almonds.

- title: Ghormeh sabzi, lamb and herb stew
  introduction: Whole bunches of herbs are the vegetable in this dark, tangy Persian stew.
  meal: main
  cuisine: persian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 130
  activeMinutes: 35
  toppings: [lamb-leg, kidney-beans]
  ingredients:
    - 400 g lamb-leg, diced
    - 1 tsp turmeric
    - 3 tbsp rapeseed-oil
    - 150 g parsley, washed and finely chopped
    - 100 g coriander, washed and finely chopped
    - 1 leek, with its green top, finely chopped
    - 100 g spinach, chopped
    - 600 ml water
    - 0.5 tsp salt
    - 480 g kidney-beans, rinsed
    - 3 tbsp lime-juice
    - 240 g basmati-rice
  steps:
    - Sear the lamb with the turmeric in a little of the oil over a high heat for 5 minutes, and lift it out.
    - Cook the parsley, coriander, leek and spinach in the remaining oil on medium for 15 minutes, stirring, until dry and very dark green.
    - Return the lamb with the water and salt. Cover and simmer on low for 70 minutes.
    - Add the beans and lime juice and cook for 20 minutes, until the meat falls apart.
    - Meanwhile, boil the rice for 9 minutes, until almost tender. Drain and let it steam in the covered pan until you are ready to eat.

- title: Lamb and rhubarb khoresh
  introduction: Rhubarb goes in at the end of this minty stew and makes it pleasantly sour.
  meal: main
  cuisine: persian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 115
  activeMinutes: 25
  toppings: [lamb-leg, rhubarb, mint]
  ingredients:
    - 2 onion, sliced
    - 420 g lamb-leg, cubed
    - 2 tbsp ghee
    - 60 g parsley, washed and chopped
    - 30 g mint, washed and chopped
    - 500 ml water
    - 2 pinch saffron
    - 0.5 tsp salt
    - 350 g rhubarb, in 4 cm lengths
    - 4 tsp caster-sugar
    - 260 g basmati-rice
  steps:
    - Cook the onions and lamb in the ghee over a medium-high heat for 10 minutes, until golden. Stir in the parsley and most of the mint for 3 minutes.
    - Add the water, saffron and salt, cover and simmer gently for 80 minutes, until the lamb is tender and cooked through.
    - Put the basmati rice on to boil for 10 minutes, until tender.
    - Meanwhile, lay the rhubarb on top of the stew, sprinkle with the sugar and cover for 8 minutes. Do not stir, so that it softens in whole pieces.
    - Spoon the stew over the drained rice and add the remaining mint.

- title: Kofta baked in tahini
  introduction: Spiced meat and sliced potatoes under a nutty sauce that thickens in the oven.
  meal: main
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 60
  activeMinutes: 20
  toppings: [beef-mince, pine-nuts, parsley]
  ingredients:
    - 600 g potato, sliced 5 mm thick
    - 1 tbsp olive-oil
    - 400 g beef-mince
    - 1 onion, grated and squeezed
    - 25 g parsley, washed and finely chopped
    - 1.5 tsp allspice
    - 0.5 tsp salt
    - 90 g tahini
    - 3 tbsp lemon-juice
    - 200 ml water
    - 15 g pine-nuts
  steps:
    - Heat the oven to 210 °C (190 °C fan). Toss the potatoes with the oil in a 23 by 33 cm dish and bake for 22 minutes.
    - Meanwhile, knead the beef with the onion, most of the parsley, the allspice and salt, and shape into short, fat fingers. Whisk the tahini, lemon juice and water until smooth.
    - Lay the kofta on the potatoes and bake for 12 minutes, until browned.
    - Pour on the sauce, add the pine nuts and bake for 10 minutes, until bubbling and cooked through. Finish with the remaining parsley.

- title: Lahmacun with parsley salad
  introduction: Thin Turkish breads spread with lamb, to fold around a lemony handful of leaves.
  meal: main
  cuisine: turkish
  method: bake
  texture: firm
  temperature: hot
  form: flatbread
  servings: 4
  minutes: 120
  activeMinutes: 35
  toppings: [lamb-mince, parsley, red-onion, sumac]
  ingredients:
    - 300 g strong-white-flour
    - 1 tsp dried-yeast
    - 0.8 tsp salt
    - 185 ml water, lukewarm
    - 1 red-pepper
    - 1 red-onion
    - 280 g lamb-mince
    - 2 tbsp tomato-puree
    - 1 tsp chilli-flakes
    - 50 g parsley, washed
    - 2 tsp sumac
    - 1 lemon, washed
  steps:
    - Knead the flour, yeast, half the salt and the water for 7 minutes. Cover and leave to double for 1 hour.
    - Meanwhile, chop the red pepper and half the onion very finely, squeeze dry and mix with the lamb, tomato purée, chilli flakes and remaining salt.
    - Heat the oven to 220 °C (200 °C fan) for 15 minutes, with baking trays inside. On baking paper, flatten the dough into rounds 20 cm across and 2 mm thick, and press the meat thinly right to the edges. Wash your hands.
    - Wearing oven gloves, slide them on their paper on to the hot trays. Bake for 9 minutes, until the rims brown and the lamb is cooked through. Allow 10 minutes for the next batch.
    - Slice the remaining onion, toss with the parsley, sumac and the juice of the lemon, and fold inside each one.

- title: Bamia, lamb and okra stew
  introduction: Small okra, left whole, turn silky in a garlicky tomato sauce.
  meal: main
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 105
  activeMinutes: 20
  toppings: [okra, lamb-leg]
  ingredients:
    - 400 g lamb-leg, diced
    - 1 onion, chopped
    - 2 tbsp olive-oil
    - 6 garlic, crushed
    - 1 tbsp ground-coriander
    - 600 g chopped-tomatoes
    - 300 ml water
    - 0.5 tsp salt
    - 550 g okra, stalks trimmed
    - 2 tsp tamarind-paste
    - 240 g brown-rice
  steps:
    - Colour the lamb and onion in the oil over a medium-high heat for 8 minutes. Add the garlic and ground coriander and stir for 1 minute.
    - Add the tomatoes, water and salt and simmer under a lid for 55 minutes.
    - Push the okra into the sauce with the tamarind. Cook for 25 minutes, shaking the pan rather than stirring, until the pods are soft and the lamb is cooked through.
    - Meanwhile, cook the rice in boiling water for 25 minutes, until tender, and drain it to serve with the stew.

- title: Cumin lamb with peppers
  introduction: A dry, aromatic stir-fry from north-west China, crusted with crushed seeds.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [lamb-leg, green-pepper, cumin-seeds, coriander]
  ingredients:
    - 130 g long-grain-rice
    - 200 g lamb-leg, thinly sliced
    - 1 tbsp soy-sauce
    - 1 tsp cornflour
    - 1 tbsp rapeseed-oil
    - 1.5 green-pepper, in strips
    - 0.5 red-onion, sliced
    - 1 tbsp cumin-seeds, lightly crushed
    - 0.5 tsp chilli-flakes
    - 15 g coriander, washed and roughly chopped
  steps:
    - Boil the rice for 12 minutes, until the grains are tender, then drain.
    - Meanwhile, mix the lamb with the soy sauce and cornflour. Sear in the oil in a very hot wok for 3 minutes, then add the peppers and onion for 3 minutes.
    - Throw in the cumin and chilli and toss for 1 minute, until fragrant and the lamb has no pink left.
    - Stir through the coriander and eat with the rice.

- title: Pork fillet with prunes and mustard
  introduction: Tender medallions in the sweet and savoury sauce of the Loire valley.
  meal: main
  cuisine: french
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 25
  activeMinutes: 20
  toppings: [pork-fillet, prunes, potato]
  ingredients:
    - 300 g potato, peeled and cubed
    - 200 g pork-fillet, in slices 2 cm thick
    - 20 g butter
    - 6 prunes, halved
    - 120 ml gluten-free-chicken-stock
    - 2 tsp wholegrain-mustard
    - 60 g creme-fraiche
    - 2 pinch salt
  steps:
    - Boil the potatoes for 15 minutes, until they break when prodded.
    - Meanwhile, brown the pork in half the butter over a medium-high heat for 5 minutes, turning once. Add the prunes and stock and simmer for 6 minutes, until no pink remains.
    - Stir in the mustard and crème fraîche and let the sauce thicken for 2 minutes.
    - Drain the potatoes, crush with the salt and remaining butter and serve with the pork and its sauce.

- title: Pork steaks with fennel and pear
  introduction: Fennel and pear roast to sweetness, and chickpeas catch the juices.
  meal: main
  cuisine: british
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [pork-loin, pear, fennel, chickpeas, sage]
  ingredients:
    - 1 fennel, in thin wedges
    - 2 pear, cored and quartered
    - 4 tsp olive-oil
    - 2 pork-loin
    - 3 g sage, washed and shredded
    - 3 pinch salt
    - 200 g chickpeas, rinsed
    - 2 tsp cider-vinegar
  steps:
    - Heat the oven to 210 °C (190 °C fan). Roast the fennel and pears in most of the oil for 20 minutes, until starting to colour.
    - Rub the pork with the sage, salt and remaining oil. Stir the chickpeas into the tin and lay the pork on top.
    - Roast for 16 minutes, until the juices run clear at the thickest part.
    - Sprinkle with the vinegar and rest for 3 minutes before serving.

- title: Pork and butter bean casserole
  introduction: Smoked paprika gives this Spanish-style pot a deep, slow-cooked taste.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 50
  activeMinutes: 20
  toppings: [pork-loin, butter-beans, spring-greens]
  ingredients:
    - 400 g pork-loin, cubed
    - 2 tbsp olive-oil
    - 1 onion, chopped
    - 3 carrot, sliced
    - 3 garlic, sliced
    - 1 tbsp smoked-paprika
    - 2 tbsp tomato-puree
    - 550 ml gluten-free-chicken-stock
    - 720 g butter-beans, rinsed
    - 200 g spring-greens, shredded
  steps:
    - Brown the pork in the oil over a medium-high heat for 5 minutes. Add the onion, carrots and garlic and cook for 6 minutes more.
    - Stir in the paprika, tomato purée and stock. Cover and simmer very gently for 15 minutes, until the carrots are nearly tender and the pork is cooked through.
    - Add the beans, crushing a few, and the greens. Simmer uncovered for 10 minutes, until the sauce is thick and the greens are soft.

- title: Sweet and sour pork with pineapple
  introduction: Fruity and sharp, with a thin, light coating in place of batter.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 25
  activeMinutes: 25
  toppings: [pork-fillet, pineapple, green-pepper]
  ingredients:
    - 2 tbsp rice-vinegar
    - 1 tbsp brown-sugar
    - 1 tbsp tomato-puree
    - 4 tsp soy-sauce
    - 80 ml water
    - 200 g pork-fillet, in 2 cm cubes
    - 4 tsp cornflour
    - 1 tbsp rapeseed-oil
    - 1 green-pepper, in squares
    - 180 g pineapple, in chunks
    - 10 g ginger, chopped
    - 120 g long-grain-rice
  steps:
    - Stir the vinegar, sugar, tomato purée, soy sauce and water together. Shake the pork in the cornflour.
    - Give the rice 12 minutes in a pan of boiling water, until tender.
    - Meanwhile, stir-fry the pork in the oil over a high heat for 6 minutes, until crusted. Add the green pepper, pineapple and ginger for 3 minutes.
    - Pour the sauce into the wok and toss for 2 minutes, until it shines and the pork is cooked through. Spoon over the drained rice.

- title: Char siu pork with pak choi
  introduction: Lacquered with hoisin and honey, then sliced thinly over rice.
  meal: main
  cuisine: chinese
  method: roast
  texture: firm
  temperature: hot
  form: bowl
  servings: 4
  minutes: 170
  activeMinutes: 15
  toppings: [pork-fillet, pak-choi]
  ingredients:
    - 3 tbsp hoisin-sauce
    - 2 tbsp soy-sauce
    - 1 tsp five-spice
    - 2 garlic, grated
    - 440 g pork-fillet
    - 2 tbsp honey
    - 260 g jasmine-rice
    - 400 g pak-choi, halved
    - 2 tsp sesame-oil
  steps:
    - Mix the hoisin, soy sauce, five-spice and garlic, turn the pork in it and refrigerate for 2 hours. Towards the end, heat the oven to 210 °C (190 °C fan).
    - Put the pork and its marinade in a small lined tin with a splash of water and roast for 15 minutes.
    - Baste, brush with the honey and roast for 12 minutes, until sticky and cooked through. Rest it for 5 minutes.
    - Meanwhile, boil the rice for 11 minutes, until tender. Steam the pak choi for 4 minutes and dress it with the sesame oil.
    - Carve the pork over the drained rice and pak choi and pour on the glaze from the tin.

- title: Lion's head meatballs with Chinese leaf
  introduction: Big, loose Shanghai meatballs, braised in a mane of melting leaves.
  meal: main
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: stew
  servings: 2
  minutes: 77
  activeMinutes: 15
  toppings: [pork-mince, chinese-leaf]
  ingredients:
    - 200 g pork-mince
    - 70 g silken-tofu
    - 1 tbsp cornflour
    - 1 spring-onion, very finely chopped
    - 6 g ginger, finely grated
    - 2 pinch salt
    - 300 g chinese-leaf, shredded
    - 400 ml gluten-free-chicken-stock
    - 90 g glass-noodles
  steps:
    - Stir the pork, tofu, cornflour, spring onion, ginger and salt in one direction for 2 minutes, until tacky. Shape into balls 6 cm across.
    - Bring half the Chinese leaf and the stock to a simmer. Lower in the meatballs and cover with the remaining leaves.
    - Put on a lid and cook on low for 40 minutes, until cooked through and soft enough to cut with a spoon.
    - Push the noodles into the broth for 6 minutes, then snip them short. Cool in wide bowls for 15 minutes, until just warm.

- title: Steamed pork and egg custard with rice
  introduction: A wobbly savoury custard with fine crumbs of pork, to spoon over soft rice.
  meal: main
  cuisine: chinese
  method: steam
  texture: soft
  temperature: warm
  form: bowl
  servings: 2
  minutes: 42
  activeMinutes: 10
  ingredients:
    - 130 g pork-mince
    - 200 ml gluten-free-chicken-stock, cold
    - 3 egg
    - 120 g jasmine-rice
    - 1 tsp tamari
  steps:
    - Loosen the pork in the stock with a fork until no lumps are left, then beat in the eggs.
    - Pour into a heatproof dish to a depth of about 2 cm, cover with foil and steam over gently simmering water for 22 minutes, until the custard is set in the middle and the pork is cooked through.
    - Near the end of that time, boil the rice for 16 minutes, so that it is softer than usual, and drain.
    - Lift out the dish in oven gloves and uncover it. Trickle the tamari over the custard and leave for 10 minutes, until just warm. Scoop it on to the rice.

- title: Ginger pork with shredded cabbage
  introduction: A Japanese lunch of hot, gingery slices against a cold, crisp heap of cabbage.
  meal: main
  cuisine: japanese
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [pork-loin, sweetheart-cabbage]
  ingredients:
    - 120 g sushi-rice, rinsed
    - 220 g pork-loin, sliced 4 mm thick
    - 2 tsp rapeseed-oil
    - 22 g ginger, grated
    - 5 tsp soy-sauce
    - 3 tbsp apple-juice
    - 160 g sweetheart-cabbage, washed and very finely shredded
    - 1 tbsp mayonnaise
  steps:
    - Simmer the rice in plenty of water for 14 minutes, until tender, and drain.
    - Meanwhile, lay the pork in the oil in a wide pan over a medium-high heat and cook for 4 minutes, turning once, until no longer pink.
    - Add the ginger, soy sauce and apple juice and let them bubble down for 2 minutes.
    - Lean the slices against the cabbage and pour over the juices. Serve with the rice and mayonnaise.

- title: Mapo tofu with pork
  introduction: Cubes of tofu in a red, savoury sauce, with miso and chilli standing in for Sichuan bean paste.
  meal: main
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [firm-tofu, pork-mince, spring-onion]
  ingredients:
    - 110 g pork-mince
    - 1 tbsp rapeseed-oil
    - 2 garlic, chopped
    - 1 tsp chilli-flakes
    - 4 tsp miso
    - 180 ml chicken-stock
    - 280 g firm-tofu, in 2 cm cubes
    - 110 g jasmine-rice
    - 1 tsp cornflour
    - 2 spring-onion, washed and sliced
  steps:
    - Cook the pork in the oil over a medium-high heat for 4 minutes, until crumbly and no longer pink. Stir in the garlic and chilli flakes for 1 minute.
    - Meanwhile, boil the rice for 11 minutes, until tender, and drain it into bowls.
    - Add the miso and stock to the pork, slide in the tofu and simmer for 6 minutes, until piping hot.
    - Mix the cornflour with a little cold water and nudge it through the sauce for 1 minute. Ladle on to the rice and top with the spring onions.

- title: Pork pibil tacos with pink onions
  introduction: Baked in citrus and warm spice until it shreds, in the manner of the Yucatán.
  meal: main
  cuisine: mexican
  method: bake
  texture: firm
  temperature: hot
  form: wrap
  servings: 4
  minutes: 100
  activeMinutes: 20
  toppings: [pork-fillet, red-onion, coriander]
  ingredients:
    - 180 ml orange-juice
    - 4 tbsp lime-juice
    - 1 tbsp paprika
    - 1 tsp allspice
    - 4 garlic, crushed
    - 2 tbsp rapeseed-oil
    - 0.5 tsp salt
    - 450 g pork-fillet, in thick lengths
    - 1 red-onion, very thinly sliced
    - 12 corn-tortilla
    - 15 g coriander, washed
  steps:
    - Heat the oven to 150 °C (130 °C fan). Whisk the orange juice, half the lime juice, the paprika, allspice, garlic, oil and salt in a small casserole, and turn the pork in it.
    - Seal with foil and a lid and bake for 75 minutes, until the meat is cooked through and parts along the grain. Fillet is lean, so it dries if left longer.
    - Meanwhile, scald the onion with boiling water, drain and chill in the remaining lime juice until bright pink.
    - Shred the pork into its juices. Warm the tortillas in a dry pan for 30 seconds each and top with the pork, onion and coriander.

- title: Pinchos morunos with chickpeas
  introduction: Andalusian pork skewers, rubbed with cumin and paprika, on a bed of chickpeas and spinach.
  meal: main
  cuisine: iberian
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 55
  activeMinutes: 20
  toppings: [pork-fillet, chickpeas, spinach, lemon]
  ingredients:
    - 220 g pork-fillet, in 2 cm cubes
    - 1.5 tsp ground-cumin
    - 1.5 tsp smoked-paprika
    - 1 tsp ground-coriander
    - 4 tsp olive-oil
    - 1 lemon, washed
    - 2 garlic, sliced
    - 320 g chickpeas, rinsed
    - 150 g spinach
  steps:
    - Rub the pork with the cumin, paprika, ground coriander, half the oil and the juice of half the lemon. Chill for 30 minutes.
    - Push on to metal skewers and grill on high for 10 minutes, turning, until browned and no pink shows inside.
    - Meanwhile, sizzle the garlic in the remaining oil over a medium heat, add the chickpeas and spinach and stir for 5 minutes, until wilted.
    - Rest the skewers on top so that their juices run in, and serve with the rest of the lemon.
