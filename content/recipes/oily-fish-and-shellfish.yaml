- title: Salmon fishcakes with dill
  introduction: A tin of salmon and a couple of potatoes become something golden and comforting.
  meal: main
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 55
  activeMinutes: 25
  toppings: [dill, natural-yoghurt, watercress]
  ingredients:
    - 300 g potato, peeled and cubed
    - 200 g tinned-salmon
    - 12 g dill, washed and chopped
    - 1 tsp lemon-zest, from washed fruit
    - 1 egg, beaten
    - 35 g breadcrumbs
    - 1 tbsp rapeseed-oil
    - 80 g natural-yoghurt
    - 50 g watercress, washed
  steps:
    - Boil the potatoes for 15 minutes, drain and mash them dry. Mash in the salmon, soft bones and all, with most of the dill and the zest.
    - Shape into cakes 2 cm thick and firm them up in the fridge for 15 minutes.
    - Dip in the egg and breadcrumbs. Cook in the oil over a medium heat for 10 minutes, turning once, until golden and piping hot.
    - Stir the remaining dill into the yoghurt and serve with the fishcakes and watercress.

- title: Cold poached salmon with cucumber yoghurt
  introduction: Cook it in the morning and a cool summer plate is waiting at supper.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: cold
  form: plate
  servings: 2
  minutes: 85
  activeMinutes: 10
  toppings: [salmon, cucumber, new-potatoes, mint]
  ingredients:
    - 0.5 lemon, washed, sliced
    - 2 salmon
    - 260 g new-potatoes, halved
    - 140 g cucumber, washed, deseeded and diced
    - 100 g greek-yoghurt
    - 6 g mint, washed and chopped
    - 2 pinch salt
  steps:
    - Bring a shallow pan of water to a simmer with the lemon. Add the salmon, cover and poach on the lowest heat for 10 minutes, until opaque all through.
    - Meanwhile, boil the potatoes for 15 minutes, then rinse them in cold water.
    - Peel the skin from the fish and chill it with the potatoes, covered, for 1 hour.
    - Fold the cucumber, yoghurt, mint and salt together and spoon alongside.

- title: Maple and mustard salmon with sprouts
  introduction: Roasted sprouts turn nutty beside fish with a sweet, grainy glaze.
  meal: main
  cuisine: north_american
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 50
  activeMinutes: 10
  toppings: [salmon, brussels-sprouts, new-potatoes]
  ingredients:
    - 280 g new-potatoes, quartered
    - 180 g brussels-sprouts, halved
    - 1 tbsp olive-oil
    - 4 tsp maple-syrup
    - 1 tbsp wholegrain-mustard
    - 2 salmon
    - 2 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Turn the potatoes and sprouts in the oil and salt and set them cut side down on a tray. Roast for 20 minutes.
    - Mix the maple syrup with the mustard. Clear a space for the salmon and spoon the glaze on thickly.
    - Roast for 13 minutes, until the fish flakes easily, then nudge the sprouts through any glaze that has run.

- title: Salmon with Puy lentils and herbs
  introduction: Dress the lentils while they are hot and they drink in the vinaigrette.
  meal: main
  cuisine: french
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 35
  activeMinutes: 18
  toppings: [salmon, puy-lentils, parsley, tarragon]
  ingredients:
    - 140 g puy-lentils, rinsed
    - 2 carrot, finely diced
    - 1 shallot, finely chopped
    - 2 salmon
    - 3 pinch salt
    - 4 tsp olive-oil
    - 2 tsp dijon-mustard
    - 1 tbsp sherry-vinegar
    - 12 g parsley, washed and chopped
    - 4 g tarragon, washed and chopped
  steps:
    - Simmer the lentils, carrots and shallot in plenty of water for 23 minutes, until tender but whole.
    - Near the end of that time, season the salmon with the salt and cook skin down in a little of the oil over a medium heat for 6 minutes. Turn and give it 4 minutes, until opaque in the middle.
    - Drain the lentils and stir in the mustard, vinegar, remaining oil, parsley and tarragon. Set the fish on top.

- title: Harissa salmon with couscous
  introduction: Clementine and mint cool the chilli in this very quick supper.
  meal: main
  cuisine: north_african
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [salmon, couscous, clementine, mint, pistachios]
  ingredients:
    - 1 tbsp harissa
    - 1 tsp honey
    - 2 salmon
    - 110 g couscous
    - 150 ml vegetable-stock, boiling
    - 2 clementine, peeled and sliced
    - 12 g mint, washed and torn
    - 15 g pistachios, chopped
  steps:
    - Heat the grill to medium-high. Spread the harissa and honey over the salmon on a foil-lined tray and grill for 11 minutes, until darkened on top and cooked through.
    - Meanwhile, put the couscous in a bowl with the stock and cover for 6 minutes.
    - Fork the clementines, mint and pistachios through the grains and serve under the fish.

- title: Salmon and spinach filo parcels
  introduction: Shattering pastry around moist fish and a creamy green layer.
  meal: main
  cuisine: british
  method: bake
  texture: crunchy
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 45
  activeMinutes: 18
  toppings: [filo-pastry, poppy-seeds]
  ingredients:
    - 200 g frozen-spinach
    - 110 g ricotta
    - 6 g dill, washed and chopped
    - 2 pinch black-pepper
    - 90 g filo-pastry
    - 15 g butter, melted
    - 2 salmon, skinned
    - 1 tsp poppy-seeds
  steps:
    - Heat the oven to 200 °C (180 °C fan). Cook the spinach in a covered pan over a medium heat for 5 minutes, then press it very dry in a sieve. Mix with the ricotta, dill and black pepper.
    - Brush the filo with most of the butter and stack a double layer for each serving. Add the salmon, cover with the spinach and fold up, tucking in the ends.
    - Brush with the last of the butter and sprinkle with the poppy seeds.
    - Bake seam down on a lined tray for 23 minutes, until crisp and the fish is cooked through.

- title: Tikka salmon with kachumber salad
  introduction: Spiced, grilled fish with a finely chopped salad sharpened by lime.
  meal: main
  cuisine: south_asian
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [salmon, cucumber, tomato, red-onion, coriander]
  ingredients:
    - 40 g greek-yoghurt
    - 2 tsp garam-masala
    - 0.5 tsp turmeric
    - 4 pinch salt
    - 2 salmon, in large cubes
    - 110 g basmati-rice
    - 0.5 cucumber, washed
    - 2 tomato, washed
    - 0.5 red-onion
    - 1 lime, washed
    - 12 g coriander, washed
  steps:
    - Heat the grill to high and put a pan of water on to boil. Stir the yoghurt with the garam masala, turmeric and half the salt, and coat the salmon.
    - Space the pieces on a foil-lined tray and grill for 9 minutes, turning once, until browned at the corners and opaque inside.
    - Meanwhile, boil the rice for 10 minutes, until tender. Dice the cucumber, tomatoes and onion and toss with the lime juice, coriander and remaining salt.
    - Drain the rice and serve with the salmon and salad.

- title: Tinned salmon and potato bake
  introduction: Based on the Swedish salmon pudding, with soft layers set in a dill custard.
  meal: main
  cuisine: nordic
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 2
  minutes: 70
  activeMinutes: 15
  toppings: [potato, dill]
  ingredients:
    - 320 g potato, peeled and thinly sliced
    - 15 g butter
    - 140 g tinned-salmon
    - 2 egg
    - 200 ml whole-milk
    - 5 g dill, washed and finely chopped
  steps:
    - Heat the oven to 180 °C (160 °C fan). Simmer the potato slices for 9 minutes, until tender, and drain them carefully.
    - Grease an 18 cm dish with some of the butter. Mash the salmon finely, so that no bone can be felt, and sandwich it between layers of potato.
    - Whisk the eggs, milk and dill, pour over and dot with the remaining butter.
    - Cover and bake for 35 minutes, until set in the centre. Stand for 15 minutes, until just warm.

- title: Trout with almonds and green beans
  introduction: Almonds browned in butter are all the sauce that trout needs.
  meal: main
  cuisine: french
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [trout, flaked-almonds, green-beans, new-potatoes]
  ingredients:
    - 260 g new-potatoes, thickly sliced
    - 160 g green-beans, trimmed
    - 2 trout
    - 2 pinch salt
    - 20 g butter
    - 25 g flaked-almonds
    - 1 tbsp lemon-juice
  steps:
    - Boil the potatoes for 12 minutes, adding the beans for the last 5 minutes, and drain.
    - Meanwhile, sprinkle the trout with the salt and cook skin down in half the butter over a medium heat for 4 minutes. Turn for 2 minutes, until it flakes easily, and lift out.
    - Add the remaining butter and the almonds and stir for 2 minutes, until golden.
    - Stop the browning with the lemon juice and pour over the fish and vegetables.

- title: Oat-crusted trout with rhubarb
  introduction: A Scottish coating for oily fish, with a tart pink sauce to cut the richness.
  meal: main
  cuisine: british
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 30
  activeMinutes: 20
  toppings: [trout, oats, rhubarb, new-potatoes]
  ingredients:
    - 260 g new-potatoes
    - 160 g rhubarb, chopped
    - 1 tbsp caster-sugar
    - 6 g ginger, grated
    - 2 trout, skinned
    - 2 tsp dijon-mustard
    - 40 g oats
    - 1 tbsp rapeseed-oil
  steps:
    - Boil the potatoes in their skins for 17 minutes, until tender.
    - Meanwhile, stew the rhubarb with the sugar, ginger and a splash of water over a low heat for 8 minutes, until it slumps.
    - Meanwhile, brush the trout with the mustard and press firmly into the oats. Cook in the oil over a medium heat for 7 minutes, turning once, until crisp and cooked through.
    - Serve with the potatoes and a good spoonful of the rhubarb.

- title: Grilled mackerel with gooseberry sauce
  introduction: An early summer pairing of rich fish and sharp fruit.
  meal: main
  cuisine: british
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [mackerel, gooseberries, new-potatoes, chives]
  ingredients:
    - 350 g new-potatoes, quartered
    - 180 g gooseberries, washed, topped and tailed
    - 1 tbsp caster-sugar
    - 0.5 tsp fennel-seeds, crushed
    - 2 mackerel
    - 2 pinch salt
    - 12 g chives, washed and snipped
  steps:
    - Line the grill pan with foil and heat the grill to high.
    - Cook the potatoes in boiling water for 14 minutes, until soft in the middle.
    - Meanwhile, simmer the gooseberries, sugar and fennel seeds with a splash of water for 8 minutes, then crush to a rough sauce.
    - Meanwhile, slash the mackerel skin, rub in the salt and grill skin up on high for 6 minutes, until blistered and the flesh is opaque.
    - Drain the potatoes, toss with the chives and serve with the fish and sauce.

- title: Mackerel escabeche
  introduction: The fish is cooked first, then chilled in a sweet and sour bath of carrots and onion.
  meal: main
  cuisine: iberian
  method: pan_cook
  texture: firm
  temperature: cold
  form: plate
  servings: 2
  minutes: 155
  activeMinutes: 20
  toppings: [mackerel, carrot, red-onion, butter-beans]
  ingredients:
    - 2 mackerel
    - 4 tsp olive-oil
    - 2 carrot, in thin coins
    - 0.5 red-onion, sliced
    - 1 tsp paprika
    - 1 tsp ground-coriander
    - 2 bay-leaf (infused)
    - 3 tbsp sherry-vinegar
    - 100 ml orange-juice
    - 240 g butter-beans, rinsed
  steps:
    - Cook the mackerel in a little of the oil over a medium-high heat for 5 minutes, turning once, until cooked through. Lay it in a shallow dish.
    - Soften the carrots and onion in the remaining oil for 5 minutes. Add the paprika, ground coriander, bay, vinegar, orange juice and beans and simmer for 4 minutes.
    - Pour over the fish and cool for 15 minutes, then cover and refrigerate for 2 hours. Serve cold, without the bay, within 24 hours.

- title: Sardine and tomato stew, Ghanaian style
  introduction: A cupboard supper with plenty of ginger, onion and warmth.
  meal: main
  cuisine: west_african
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [tinned-sardines, red-onion]
  ingredients:
    - 1 red-onion, thinly sliced
    - 1 tbsp rapeseed-oil
    - 15 g ginger, grated
    - 0.5 red-chilli, chopped
    - 1 tsp curry-powder
    - 300 g chopped-tomatoes
    - 130 g long-grain-rice
    - 180 g tinned-sardines
  steps:
    - Boil the rice for 12 minutes, until it has no hard centre, then drain and cover.
    - Meanwhile, cook the onion in the oil over a medium-high heat for 4 minutes. Stir in the ginger, chilli and curry powder, add the tomatoes and let them bubble hard for 8 minutes, until darker and thick.
    - Lay the sardines in the sauce for 3 minutes, until piping hot, and spoon over the rice.

- title: Marmitako, Basque tuna stew
  introduction: Snapping the potatoes instead of slicing them releases the starch that thickens the broth.
  meal: main
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 55
  activeMinutes: 20
  toppings: [tuna-steak, potato, green-pepper]
  ingredients:
    - 1 onion, chopped
    - 2 green-pepper, chopped
    - 3 tbsp olive-oil
    - 900 g potato, peeled
    - 1 tbsp paprika
    - 150 g passata
    - 750 ml gluten-free-vegetable-stock
    - 4 tuna-steak, in 3 cm cubes
    - 6 pinch salt
  steps:
    - Stew the onion and peppers in the oil over a medium-low heat for 12 minutes.
    - Cut part way into the potatoes and twist the knife to crack off chunks. Add them with the paprika, passata and stock and simmer for 25 minutes, until their edges crumble.
    - Season the tuna with the salt and stir it in. Cover and cook on the lowest heat for 5 minutes, until opaque all through.

- title: Sicilian tuna with sweet and sour onions
  introduction: Thin steaks stay juicy under a pile of vinegary onions and mint.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [tuna-steak, red-onion, mint, borlotti-beans]
  ingredients:
    - 2 red-onion, thinly sliced
    - 2 tbsp olive-oil
    - 2 tuna-steak, 1 cm thick
    - 2 pinch salt
    - 2 tbsp red-wine-vinegar
    - 2 tsp caster-sugar
    - 240 g borlotti-beans, rinsed
    - 12 g mint, washed and torn
  steps:
    - Cook the onions with most of the oil and a splash of water in a covered pan over a medium heat for 10 minutes, until limp.
    - Near the end of that time, season the tuna with the salt and sear it in the remaining oil in a second pan on medium-high for 4 minutes, turning once, until cooked through.
    - Add the vinegar, sugar and beans to the onions and simmer uncovered for 3 minutes.
    - Heap over the tuna and finish with the mint.

- title: Jacket potato with tuna and sweetcorn
  introduction: The microwave gets this old friend to the table in a quarter of an hour or so.
  meal: main
  cuisine: british
  method: microwave
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 18
  activeMinutes: 6
  toppings: [tinned-tuna, sweetcorn, spring-onion]
  ingredients:
    - 500 g potato, large, scrubbed
    - 100 g sweetcorn
    - 150 g tinned-tuna
    - 1 tbsp mayonnaise
    - 50 g greek-yoghurt
    - 1 spring-onion, washed and sliced
  steps:
    - Prick the potatoes all over and microwave on full power for 12 minutes, turning halfway, until a skewer slides in. Let them stand for 2 minutes.
    - Meanwhile, boil the sweetcorn for 3 minutes and cool it under the tap. Mix with the tuna, mayonnaise and yoghurt.
    - Cut a cross in each potato, squeeze it open and pile in the filling. Top with the spring onion.

- title: Garlic prawns with butter beans
  introduction: A tapas-bar sizzle, with big soft beans to take up the garlicky oil.
  meal: main
  cuisine: iberian
  method: pan_cook
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [prawns, butter-beans, red-pepper, parsley]
  ingredients:
    - 1 red-pepper, thinly sliced
    - 2 tbsp olive-oil
    - 4 garlic, sliced
    - 0.5 tsp smoked-paprika
    - 160 g prawns
    - 340 g butter-beans, rinsed
    - 1 tsp sherry-vinegar
    - 12 g parsley, washed and chopped
  steps:
    - Soften the red pepper in the oil over a medium heat for 4 minutes, adding the garlic for the last 2 minutes.
    - Add the paprika and prawns and turn for 3 minutes, until pink and opaque.
    - Tip in the beans with a splash of water and heat for 3 minutes. Finish with the vinegar and parsley.

- title: Prawn saganaki with feta
  introduction: A Greek pan of prawns and softened cheese in tomato, with fennel seed for a note of aniseed.
  meal: main
  cuisine: greek
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [prawns, feta, dill]
  ingredients:
    - 2 garlic, sliced
    - 1 tsp fennel-seeds, crushed
    - 1 tbsp olive-oil
    - 4 tomato, chopped
    - 120 g long-grain-rice
    - 80 g spinach
    - 170 g prawns
    - 55 g feta
    - 12 g dill, washed and chopped
  steps:
    - Boil the rice for 12 minutes, until tender, then shake it dry in a sieve and cover.
    - Meanwhile, heat the garlic and fennel seeds in the oil for 1 minute, add the tomatoes and cook over a medium-high heat for 7 minutes, until saucy.
    - Stir the spinach and prawns into the sauce and crumble the feta over. Cover for 5 minutes, until the prawns are opaque and the cheese is soft.
    - Scatter with the dill and serve with the rice.

- title: Goan prawn curry
  introduction: Tamarind gives this orange coconut curry its sour edge.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 30
  activeMinutes: 18
  toppings: [prawns, okra]
  ingredients:
    - 1 onion, finely chopped
    - 2 tsp coconut-oil
    - 3 garlic, grated
    - 1 tbsp ground-coriander
    - 2 tsp paprika
    - 0.5 tsp turmeric
    - 1 green-chilli, slit
    - 280 ml light-coconut-milk
    - 2 tsp tamarind-paste
    - 120 g okra, halved
    - 220 g prawns
    - 120 g basmati-rice
  steps:
    - Cook the onion in the oil over a medium heat for 7 minutes, until golden. Add the garlic, ground coriander, paprika, turmeric and chilli for 1 minute.
    - Pour in the coconut milk with the tamarind and okra and simmer for 8 minutes.
    - Meanwhile, boil the rice for 10 minutes, until the grains lengthen and soften, then drain.
    - Add the prawns to the curry and cook for 4 minutes, until curled and opaque. Ladle over the rice.

- title: Prawn and mangetout stir-fry
  introduction: Pink and green in a clear, light sauce, with everything still snappy.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: crunchy
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 16
  activeMinutes: 12
  toppings: [prawns, mangetout, water-chestnuts]
  ingredients:
    - 130 g jasmine-rice
    - 12 g ginger, shredded
    - 1 tbsp rapeseed-oil
    - 220 g prawns, patted dry
    - 200 g mangetout
    - 80 g water-chestnuts, sliced
    - 1 tsp cornflour
    - 1 tsp tamari
    - 70 ml water
  steps:
    - Get the rice going in boiling water and cook for 11 minutes, until tender.
    - Meanwhile, stir-fry the ginger, oil and prawns over a high heat for 2 minutes. Add the mangetout and water chestnuts for 3 minutes, until the prawns are opaque.
    - Mix the cornflour, tamari and water, pour round the wok and toss for 1 minute. Serve over the drained rice.

- title: Prawns and cheesy grits
  introduction: From the Carolinas, a bowl of soft cornmeal with buttery prawns on top.
  meal: main
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: mash
  servings: 2
  minutes: 18
  activeMinutes: 18
  toppings: [prawns, spring-onion]
  ingredients:
    - 220 ml whole-milk
    - 200 ml water
    - 90 g polenta
    - 45 g cheddar, grated
    - 180 g prawns
    - 0.5 tsp smoked-paprika
    - 12 g butter
    - 2 spring-onion, washed and sliced
    - 1 tsp lemon-juice
  steps:
    - Bring the milk and water to a simmer, rain in the polenta and whisk over a low heat for 6 minutes, until thick. Stir in the Cheddar and cover.
    - Dust the prawns with the paprika and cook in the butter over a medium-high heat for 4 minutes, until opaque.
    - Add the spring onions and lemon juice to the prawns, then tip them with their juices over bowls of the polenta.

- title: Prawn and okra gumbo
  introduction: Patiently browned flour gives this Louisiana stew its deep, toasty taste.
  meal: main
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 4
  minutes: 65
  activeMinutes: 30
  toppings: [prawns, okra, green-pepper]
  ingredients:
    - 3 tbsp rapeseed-oil
    - 45 g plain-flour
    - 1 onion, diced
    - 2 celery, diced
    - 1 green-pepper, diced
    - 700 ml chicken-stock
    - 400 g okra, sliced
    - 240 g black-eyed-beans, rinsed
    - 1 tbsp smoked-paprika
    - 1 tsp dried-thyme
    - 240 g brown-rice
    - 360 g prawns
  steps:
    - Stir the oil and flour in a heavy pan over a medium-low heat for 14 minutes, until a rich brown.
    - Add the onion, celery and green pepper and cook for 5 minutes, then work in the stock gradually.
    - Add the okra, beans, paprika and thyme and simmer, half covered, for 28 minutes.
    - Meanwhile, boil the brown rice for 25 minutes, until tender, and drain it into deep bowls.
    - Drop the prawns into the gumbo for 4 minutes, until cooked through, and ladle over the rice.

- title: Soft eggs and prawns, Cantonese style
  introduction: A little cornflour keeps the eggs tender even when they are fully cooked.
  meal: main
  cuisine: chinese
  method: pan_cook
  texture: firm
  temperature: hot
  form: bowl
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [egg, prawns, chives]
  ingredients:
    - 120 g jasmine-rice
    - 2 tsp cornflour
    - 3 tbsp water
    - 3 egg
    - 160 g prawns
    - 1 tsp rapeseed-oil
    - 4 g chives, washed and snipped
  steps:
    - Boil the rice for 11 minutes, until tender, drain and keep it hot under a lid.
    - Meanwhile, stir the cornflour into the water and beat in the eggs. Cook the prawns in the oil in a non-stick pan over a medium heat for 3 minutes, until opaque.
    - Pour in the eggs and push them into wide folds on low for 3 minutes, until set with no liquid left.
    - Slide on to the rice and add the chives.

- title: Mussels with fennel and tomato
  introduction: Ready-shelled mussels make this a fisherman's stew without the scrubbing.
  meal: main
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [mussels, fennel, parsley]
  ingredients:
    - 1 fennel, very thinly sliced
    - 2 garlic, sliced
    - 4 tsp olive-oil
    - 300 g chopped-tomatoes
    - 1 tsp orange-zest, from washed fruit
    - 200 g haricot-beans, rinsed
    - 150 ml water
    - 200 g mussels
    - 12 g parsley, washed and chopped
  steps:
    - Cook the fennel and garlic in the oil in a covered pan over a medium heat for 5 minutes, until wilted.
    - Add the tomatoes, zest, beans and water and simmer briskly for 6 minutes.
    - Stir in the mussels and simmer for 4 minutes, until piping hot right through. Serve in bowls with the parsley.

- title: Squid stewed with peas
  introduction: A long, slow simmer makes squid tender in this Roman spring dish.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: stew
  servings: 2
  minutes: 70
  activeMinutes: 15
  toppings: [squid, peas, potato]
  ingredients:
    - 1 onion, finely sliced
    - 2 tbsp olive-oil
    - 300 g squid, cut into rings
    - 200 g passata
    - 200 ml water
    - 3 pinch salt
    - 250 g potato, peeled and diced
    - 260 g peas
    - 2 pinch black-pepper
  steps:
    - Soften the onion in the oil over a medium heat for 6 minutes, then stir in the squid for 2 minutes, until opaque.
    - Add the passata, water and salt. Cover and simmer very gently for 25 minutes.
    - Add the potato and cook for 20 minutes, until the squid cuts easily with a fork.
    - Tip in the peas for a final 7 minutes with the lid off, and season with the black pepper.

- title: Scallops with pea purée
  introduction: Sweet scallops are poached in butter and chopped small over a sieved green purée.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 25
  activeMinutes: 18
  toppings: [scallops]
  ingredients:
    - 200 g potato, peeled and finely diced
    - 240 g peas (sieved)
    - 180 g scallops, side muscle removed
    - 25 g butter
    - 60 ml single-cream
    - 2 g mint, washed, leaves only
  steps:
    - Boil the potato for 11 minutes, until soft, and drain. Give the peas the last 5 minutes of that time in a second pan.
    - Meanwhile, cover the scallops, butter and a splash of water in a small pan and poach on low for 6 minutes, turning once, until opaque to the centre.
    - Blend the drained peas with the cream and mint, rub through a sieve and mash with the potato.
    - Chop the scallops very finely and spoon them over the purée with their butter. Wait 3 minutes, until just warm.

- title: Baked crab cakes with mango salsa
  introduction: Sweet crab in a light crumb, with a fresh, fruity spoonful on top.
  meal: main
  cuisine: caribbean
  method: bake
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 50
  activeMinutes: 20
  toppings: [mango, coriander, red-chilli]
  ingredients:
    - 260 g potato, peeled and diced
    - 170 g tinned-crab, well drained
    - 1 egg-yolk
    - 2 spring-onion, finely chopped
    - 40 g breadcrumbs
    - 4 tsp rapeseed-oil
    - 180 g mango, peeled and diced
    - 0.5 red-chilli, washed and finely chopped
    - 1 tbsp lime-juice
    - 12 g coriander, washed and chopped
  steps:
    - Heat the oven to 210 °C (190 °C fan). Boil the potato for 12 minutes, drain, mash and spread out to lose its steam.
    - Fold in the crab, yolk and spring onions and shape into cakes 7 cm across. Moisten the breadcrumbs with the oil and press them all over.
    - Bake on a lined tray for 20 minutes, turning once, until golden and piping hot.
    - Meanwhile, mix the mango, chilli, lime juice and coriander to serve with them.
