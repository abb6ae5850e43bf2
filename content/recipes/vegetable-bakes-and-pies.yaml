- title: Aubergine parmigiana
  introduction: Roasting the slices saves standing over a frying pan, and the layers still melt together.
  meal: main
  cuisine: italian
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 95
  activeMinutes: 25
  toppings: [mozzarella, basil]
  ingredients:
    - 5 aubergine, in 1 cm slices
    - 4 tbsp olive-oil
    - 1 onion, finely chopped
    - 800 g chopped-tomatoes
    - 250 g mozzarella, sliced and dried
    - 20 g basil, washed
    - 70 g italian-hard-cheese, grated
  steps:
    - Heat the oven to 220 °C (200 °C fan). Brush the aubergines with most of the oil and roast on lined trays for 30 minutes, swapping shelves halfway, until golden and floppy.
    - Meanwhile, soften the onion in the remaining oil over a medium heat for 6 minutes, add the tomatoes and reduce for 20 minutes, until really thick.
    - Layer aubergine, sauce, mozzarella, most of the basil and the hard cheese in a 20 by 28 cm dish, finishing with cheese.
    - Lower the oven to 190 °C (170 °C fan) and bake for 30 minutes, until browned and bubbling. Rest for 15 minutes before cutting, and add the remaining basil.

- title: Spanakopita
  introduction: Shattering filo holds a thick layer of spinach, feta and dill.
  meal: main
  cuisine: greek
  method: bake
  texture: crunchy
  temperature: hot
  form: bake
  servings: 4
  minutes: 75
  activeMinutes: 25
  toppings: [sesame-seeds]
  ingredients:
    - 1 leek, finely sliced
    - 4 tbsp olive-oil
    - 650 g frozen-spinach, thawed and wrung dry
    - 170 g feta, crumbled
    - 3 egg, beaten
    - 30 g dill, washed and chopped
    - 3 pinch nutmeg
    - 220 g filo-pastry
    - 2 tsp sesame-seeds
  steps:
    - Set the oven to 190 °C (170 °C fan) and soften the leek in a little of the oil over a medium heat for 6 minutes. Mix in a bowl with the spinach, feta, eggs, dill and nutmeg.
    - Line a 20 by 28 cm tin with half the filo, brushing each sheet with oil and letting it overhang.
    - Spread in the filling, fold the edges over and cover with the remaining sheets, oiled in the same way. Score into squares and sprinkle with the sesame seeds.
    - Bake for 40 minutes, until deep gold and the filling is set. It cuts best after 10 minutes.

- title: Imam bayildi with bulgur
  introduction: Aubergines are packed with sweet onions and tomato and baked until they can be eaten with a spoon.
  meal: main
  cuisine: turkish
  method: bake
  texture: soft
  temperature: warm
  form: stuffed
  servings: 2
  minutes: 90
  activeMinutes: 20
  toppings: [aubergine, tomato, parsley]
  ingredients:
    - 2 aubergine, peeled in stripes
    - 3 tbsp olive-oil
    - 2 onion, thinly sliced
    - 4 garlic, sliced
    - 3 tomato, chopped
    - 1 tsp caster-sugar
    - 6 pinch salt
    - 100 ml water
    - 100 g bulgur
    - 12 g parsley, washed and chopped
  steps:
    - Heat the oven to 210 °C (190 °C fan), rub the whole aubergines with a little of the oil and bake in a snug dish for 30 minutes, until they give.
    - Meanwhile, stew the onions and garlic in the remaining oil over a low heat for 18 minutes, without browning. Add the tomatoes, sugar and salt for 5 minutes.
    - Slit each aubergine, ease it open and fill. Pour the water around, cover with foil and bake for 25 minutes, until slumped. Cool for 15 minutes, until just warm.
    - Near the end of that time, boil the bulgur for 12 minutes, until soft. Drain and serve with the aubergines, their juices and the parsley.

- title: Lentil shepherd's pie
  introduction: Savoury lentils with rosemary lie under olive oil mash, forked so that the ridges brown.
  meal: main
  cuisine: british
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 25
  toppings: [potato]
  ingredients:
    - 4 tbsp olive-oil
    - 1 onion, chopped
    - 3 carrot, finely diced
    - 2 tsp rosemary, chopped
    - 3 tbsp tomato-puree
    - 480 g cooked-lentils, rinsed
    - 400 ml free-from-vegetable-stock
    - 1 tbsp balsamic-vinegar
    - 150 g peas
    - 5 potato, peeled and quartered
    - 100 ml gluten-free-oat-drink
    - 0.5 tsp salt
  steps:
    - Cook the onion and carrots in half the oil over a medium heat for 10 minutes. Add the rosemary, tomato purée, lentils, stock and vinegar and simmer for 12 minutes, until thick, then add the peas.
    - Meanwhile, heat the oven to 200 °C (180 °C fan) and boil the potatoes for 18 minutes, until soft. Drain and mash with the oat drink, salt and remaining oil.
    - Spread the lentils in a deep 20 by 28 cm dish and cover with the mash, working from the edges inwards. Roughen with a fork.
    - Bake for 28 minutes, until the peaks are brown and gravy bubbles at the sides.

- title: Homity pie
  introduction: An open pie of potato, leek and Cheddar, filling enough that a small wedge will do.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 6
  minutes: 80
  activeMinutes: 25
  toppings: [cheddar, parsley]
  ingredients:
    - 4 potato, peeled, in 2 cm cubes
    - 20 g butter
    - 2 leek, sliced
    - 2 garlic, crushed
    - 100 ml single-cream
    - 15 g parsley, washed and chopped
    - 210 g cheddar, mature, grated
    - 300 g shortcrust-pastry
  steps:
    - Heat the oven to 200 °C (180 °C fan) with a tray in it. Boil the potatoes for 10 minutes, until just tender, and drain.
    - Meanwhile, cook the leeks and garlic in the butter over a medium-low heat for 10 minutes, until soft.
    - Fold both together with the cream, most of the parsley and half the Cheddar, and cool for 10 minutes. Line a deep 20 cm tin with the pastry.
    - Pile in the filling, cover with the remaining Cheddar and bake on the hot tray for 40 minutes, until the pastry is crisp and the top well browned. Scatter with the remaining parsley.

- title: Mushroom and chestnut Wellington
  introduction: A centrepiece with a dark, sage-scented filling that slices neatly.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: loaf
  servings: 4
  minutes: 95
  activeMinutes: 30
  toppings: [poppy-seeds]
  ingredients:
    - 1 tbsp olive-oil
    - 500 g chestnut-mushrooms, finely chopped
    - 3 shallot, finely chopped
    - 6 g sage, chopped
    - 180 g chestnuts, crumbled
    - 240 g cooked-lentils, well drained
    - 40 g breadcrumbs
    - 1 tbsp soy-sauce
    - 320 g puff-pastry, ready-rolled
    - 20 ml soya-drink
    - 1 tsp poppy-seeds
  steps:
    - Cook the mushrooms and shallots in the oil over a medium-high heat for 15 minutes, until the pan is completely dry.
    - Mash in the sage, chestnuts, lentils, breadcrumbs and soy sauce. Spread on a plate to cool for 25 minutes, and heat the oven to 210 °C (190 °C fan).
    - Press into a log along the pastry, wrap it up and seal the ends. Lay it seam down on a lined tray, score the top, brush with the soya drink and add the poppy seeds.
    - Bake for 35 minutes, until risen and brown underneath as well. Wait for 5 minutes and slice with a serrated knife.

- title: Parsnip and cashew nut roast
  introduction: Mashed parsnip keeps this loaf moist and sweet, with cabbage to eat alongside.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: loaf
  servings: 4
  minutes: 90
  activeMinutes: 25
  toppings: [cashews, thyme]
  ingredients:
    - 4 parsnip, peeled and chopped
    - 2 tbsp rapeseed-oil
    - 1 onion, finely chopped
    - 160 g cashews, chopped
    - 1 tbsp thyme, washed, leaves only
    - 2 tbsp ground-linseed
    - 2 tsp yeast-extract
    - 120 ml water, hot
    - 100 g breadcrumbs
    - 4 pinch nutmeg
    - 400 g savoy-cabbage, shredded
  steps:
    - Boil the parsnips for 15 minutes, until soft, then drain and mash them. Heat the oven to 190 °C (170 °C fan) and line a 21 cm loaf tin.
    - Meanwhile, cook the onion in the oil over a medium heat for 6 minutes, then add the cashews and thyme for 4 minutes, until golden. Stir the linseed and yeast extract into the hot water.
    - Mix all of these with the breadcrumbs and nutmeg and press into the tin. Bake for 45 minutes, until browned and firm, and leave in the tin for 10 minutes.
    - Near the end of that time, steam the cabbage for 5 minutes, until tender, to serve with thick slices.

- title: Roasted vegetable toad in the hole
  introduction: Mustardy batter billows up around carrots, parsnips and red onion.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 15
  toppings: [carrot, parsnip, red-onion]
  ingredients:
    - 4 carrot, halved lengthways
    - 2 parsnip, quartered
    - 2 red-onion, in wedges
    - 3 tbsp rapeseed-oil
    - 150 g plain-flour
    - 4 egg
    - 280 ml semi-skimmed-milk
    - 2 tsp wholegrain-mustard
    - 4 pinch salt
    - 60 g cheddar, grated
  steps:
    - Heat the oven to 220 °C (200 °C fan) and roast the carrots, parsnips and onions with the oil in a 23 by 33 cm metal tin for 25 minutes, until colouring.
    - Meanwhile, whisk the flour, eggs, milk, mustard and salt to a smooth batter and let it stand.
    - Wearing oven gloves and working quickly, pour the batter into the sizzling tin and scatter with the Cheddar.
    - Bake for 27 minutes without opening the door, until towering at the edges and set in the middle.

- title: Leek and Cheddar crustless quiche
  introduction: All the creamy middle of a quiche, with sliced potatoes to make it a meal.
  meal: main
  cuisine: british
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 60
  activeMinutes: 15
  toppings: [leek, cheddar]
  ingredients:
    - 20 g butter
    - 2 leek, thinly sliced
    - 350 g new-potatoes, sliced
    - 6 egg
    - 100 g creme-fraiche
    - 150 ml whole-milk
    - 1 tsp dijon-mustard
    - 120 g cheddar, grated
  steps:
    - Heat the oven to 180 °C (160 °C fan) and grease a 23 cm dish with a little of the butter. Cook the leeks in the rest, covered, over a low heat for 12 minutes, until silky.
    - Meanwhile, boil the potatoes for 8 minutes, until tender, and lay them in the dish.
    - Whisk the eggs, crème fraîche, milk and mustard. Stir in the leeks and most of the Cheddar, pour over the potatoes and add the remaining Cheddar.
    - Bake for 32 minutes, until set in the centre, and stand for 5 minutes before slicing.

- title: Tomato and mustard tart
  introduction: A French summer tart, with Dijon spread under the tomatoes and a peppery salad on top.
  meal: main
  cuisine: french
  method: bake
  texture: crunchy
  temperature: hot
  form: flatbread
  servings: 4
  minutes: 55
  activeMinutes: 15
  toppings: [tomato, rocket, thyme]
  ingredients:
    - 6 tomato, sliced
    - 3 pinch salt
    - 240 g cannellini-beans, rinsed
    - 2 tbsp dijon-mustard
    - 320 g puff-pastry, ready-rolled
    - 2 tsp thyme, washed, leaves only
    - 1 tbsp olive-oil
    - 60 g rocket, washed
  steps:
    - Sprinkle the tomatoes with the salt and drain on kitchen paper for 15 minutes while the oven and a baking sheet heat to 210 °C (190 °C fan).
    - Mash the beans smoothly with the mustard. Unroll the pastry on its paper, score a 2 cm border and spread the paste inside it.
    - Overlap the tomatoes on top and add the thyme and oil.
    - Slide on to the hot sheet and bake for 28 minutes, until the rim is puffed and the base is crisp. Top with the rocket.

- title: Red onion and goat's cheese galette
  introduction: No tin is needed for this rough-edged tart of jammy onions.
  meal: main
  cuisine: french
  method: bake
  texture: firm
  temperature: hot
  form: flatbread
  servings: 4
  minutes: 85
  activeMinutes: 22
  toppings: [red-onion, goats-cheese, walnuts]
  ingredients:
    - 5 red-onion, sliced
    - 1 tbsp olive-oil
    - 1 tbsp balsamic-vinegar
    - 2 tsp honey
    - 1 tsp dried-thyme
    - 300 g shortcrust-pastry
    - 170 g goats-cheese
    - 1 egg, beaten
    - 25 g walnuts, broken
  steps:
    - Cook the onions in the oil over a medium-low heat for 22 minutes, until collapsed. Stir in the vinegar, honey and thyme and cool for 15 minutes while the oven heats to 200 °C (180 °C fan).
    - Roll the pastry to a 32 cm round on baking paper and slide it on to a large tray. Mash half the goat's cheese with most of the egg and spread it on, leaving a wide border.
    - Add the onions and remaining goat's cheese, pleat the border over and brush with the last of the egg.
    - Bake for 32 minutes, adding the walnuts for the last 6 minutes, until the pastry is brown and the filling set.

- title: Squash and chickpea filo pastilla
  introduction: Morocco's sweet and savoury pie is turned out and dusted with cinnamon.
  meal: main
  cuisine: north_african
  method: bake
  texture: crunchy
  temperature: hot
  form: bake
  servings: 4
  minutes: 85
  activeMinutes: 25
  toppings: [flaked-almonds, cinnamon, icing-sugar]
  ingredients:
    - 700 g butternut-squash, peeled and diced
    - 2 onion, sliced
    - 1 tbsp ras-el-hanout
    - 4 tbsp olive-oil
    - 360 g chickpeas, rinsed
    - 6 dried-apricots, chopped
    - 50 g flaked-almonds, toasted
    - 5 pinch salt
    - 200 g filo-pastry
    - 1 tsp icing-sugar
    - 0.5 tsp cinnamon
  steps:
    - Heat the oven to 200 °C (180 °C fan). Roast the squash and onions with the ras el hanout and half the oil for 30 minutes, until soft.
    - Crush roughly with the chickpeas, apricots, salt and most of the almonds.
    - Brush the filo with the remaining oil and fan the sheets around a 23 cm round tin, overhanging well. Fill, then fold the ends over to seal.
    - Bake for 30 minutes, until crisp and golden. Wearing oven gloves, invert on to a plate and finish with the icing sugar, lines of cinnamon and the remaining almonds.

- title: Savoury crumble with celeriac and beans
  introduction: A cheesy oat topping covers celeriac and apple in a mustard sauce.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 60
  activeMinutes: 20
  toppings: [oats, cheddar]
  ingredients:
    - 600 g celeriac, peeled, in 2 cm cubes
    - 1 leek, sliced
    - 350 ml vegetable-stock
    - 480 g cannellini-beans, rinsed
    - 1 apple, cored and diced
    - 100 g creme-fraiche
    - 1 tbsp wholegrain-mustard
    - 50 g butter, cold
    - 90 g wholemeal-flour
    - 50 g oats
    - 90 g cheddar, grated
  steps:
    - Simmer the celeriac and leek in the stock, covered, over a medium heat for 14 minutes, until tender. Heat the oven to 200 °C (180 °C fan).
    - Meanwhile, rub the butter into the flour until it clumps, and toss in the oats and Cheddar.
    - Stir the beans, apple, crème fraîche and mustard into the undrained vegetables and tip into a deep 20 by 28 cm baking dish.
    - Scatter the crumble loosely over and bake for 28 minutes, until golden with sauce seeping up the sides.

- title: Twice-baked cheese soufflés
  introduction: They are allowed to sink, because a second baking in cream puffs them up again.
  meal: main
  cuisine: french
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 80
  activeMinutes: 25
  toppings: [cheddar]
  ingredients:
    - 45 g butter
    - 50 g plain-flour
    - 300 ml whole-milk
    - 2 pinch nutmeg
    - 120 g cheddar, mild, grated
    - 4 egg, separated
    - 160 ml single-cream
  steps:
    - Heat the oven to 180 °C (160 °C fan) and grease a large ramekin for each serving with a little of the butter. Melt the rest over a medium heat, stir in the flour, then whisk in the milk and cook for 4 minutes, until very thick.
    - Off the heat, beat in the nutmeg, most of the Cheddar and the yolks of the eggs. Whisk the whites to stiff peaks and fold them in.
    - Fill the ramekins, stand them in a tin of hot water and bake for 24 minutes, until risen and set. Cool for 15 minutes.
    - Turn out into a dish, pour on the cream and add the remaining Cheddar. Bake for 12 minutes, until puffed but not crusty, then leave for 10 minutes, until just warm.

- title: Courgette and rice tian
  introduction: This Provençal bake is cooked under foil, so that it stays pale and soft right to the edges.
  meal: main
  cuisine: french
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 2
  minutes: 65
  activeMinutes: 12
  toppings: [italian-hard-cheese]
  ingredients:
    - 120 g long-grain-rice
    - 1.5 courgette, peeled and grated
    - 1 egg
    - 200 ml lactose-free-milk
    - 32 g italian-hard-cheese, finely grated
    - 2 pinch salt
    - 0.5 tsp olive-oil
  steps:
    - Heat the oven to 180 °C (160 °C fan). Boil the rice for 12 minutes, adding the courgette for the last 3 minutes, then drain and press out the water.
    - Beat the egg with the milk, salt and most of the hard cheese, and stir in the rice.
    - Spoon into an 18 cm dish rubbed with the oil, add the remaining hard cheese and cover with foil. Bake for 28 minutes, until set in the middle.
    - Uncover and leave for 12 minutes, until just warm.

- title: Rakott krumpli, potato and egg bake
  introduction: Hungarian layers of potato and boiled egg, baked in soured cream until they merge.
  meal: main
  cuisine: central_european
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 18
  toppings: [soured-cream, paprika]
  ingredients:
    - 4.5 potato, peeled, in 1 cm slices
    - 6 egg
    - 20 g butter
    - 300 g soured-cream
    - 80 ml whole-milk
    - 7 pinch salt
    - 0.5 tsp paprika
  steps:
    - Simmer the potatoes for 11 minutes, until tender but whole, while the oven heats to 180 °C (160 °C fan).
    - Meanwhile, boil the eggs for 10 minutes, until hard-boiled, then cool under the tap, shell and slice.
    - Thin the soured cream with the milk and salt. Smear a 20 by 28 cm dish with the butter and layer potato, egg and sauce, ending with potato well covered in sauce.
    - Dust with the paprika, cover and bake for 28 minutes, until bubbling. Let it stand for 15 minutes, until just warm.

- title: Black bean and sweet potato enchiladas
  introduction: Soft rolled tortillas bake under a smoky red sauce and plenty of cheese.
  meal: main
  cuisine: mexican
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 50
  activeMinutes: 18
  toppings: [cheddar, spring-onion]
  ingredients:
    - 2.5 sweet-potato, peeled and diced
    - 500 ml passata
    - 1 tbsp chipotle-paste
    - 1 tsp garlic-granules
    - 400 g black-beans, rinsed
    - 2 tsp ground-cumin
    - 5 spring-onion, washed and sliced
    - 130 g cheddar, grated
    - 12 corn-tortilla
  steps:
    - Steam the sweet potatoes for 12 minutes, until soft, and heat the oven to 200 °C (180 °C fan). Stir the passata with the chipotle paste and garlic granules.
    - Crush the sweet potatoes with the beans, cumin, most of the spring onions and a handful of the Cheddar.
    - Microwave the tortillas in a damp cloth for 1 minute so that they bend. Roll them around the filling and pack into a 23 by 33 cm dish on a little of the sauce.
    - Cover with the remaining sauce and Cheddar and bake for 20 minutes, until bubbling. Add the last of the spring onion.

- title: Tamale pie with pinto beans
  introduction: Chilli beans are baked in their pan beneath a golden cornbread lid.
  meal: main
  cuisine: north_american
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 55
  activeMinutes: 18
  toppings: [sweetcorn]
  ingredients:
    - 4 tbsp rapeseed-oil
    - 1 onion, diced
    - 1 green-pepper, diced
    - 1 tsp chilli-powder
    - 2 tsp ground-cumin
    - 480 g pinto-beans, rinsed
    - 400 g chopped-tomatoes
    - 140 g polenta, fine
    - 70 g masa-harina
    - 2 tsp baking-powder
    - 4 pinch salt
    - 300 ml gluten-free-oat-drink
    - 150 g sweetcorn
  steps:
    - Heat the oven to 200 °C (180 °C fan). In a 28 cm ovenproof frying pan, soften the onion and green pepper in a little of the oil over a medium heat for 7 minutes.
    - Add the chilli powder, cumin, beans, tomatoes and a splash of water and simmer for 8 minutes, keeping it juicy.
    - Mix the polenta, masa harina, baking powder and salt, then stir in the oat drink, sweetcorn and remaining oil.
    - Spread over the beans and bake for 25 minutes, until the top is cracked and springs back. Lift it out in oven gloves, as the handle stays hot.

- title: Chilaquiles with tomato and feta
  introduction: Toasted tortilla pieces are folded through hot salsa and eaten while half crisp, half soft.
  meal: main
  cuisine: mexican
  method: grill
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [feta, radishes, greek-yoghurt, coriander]
  ingredients:
    - 7 corn-tortilla, in triangles
    - 4 tsp rapeseed-oil
    - 400 g chopped-tomatoes
    - 1 shallot
    - 1 green-chilli, deseeded
    - 70 g feta, crumbled
    - 100 g greek-yoghurt
    - 4 radishes, washed and sliced
    - 10 g coriander, washed
  steps:
    - Toss the tortillas in most of the oil and grill on a large tray on medium-high for 7 minutes, turning once, until crisp.
    - Meanwhile, blend the tomatoes with the shallot and chilli. Pour into the remaining oil in a hot frying pan and simmer for 7 minutes, until darker.
    - Fold the tortillas through the sauce for 1 minute, no longer.
    - Top with the feta, yoghurt, radishes and coriander and eat immediately.

- title: Enfrijoladas
  introduction: Warm corn tortillas are dipped in a velvety black bean sauce and folded on the plate.
  meal: main
  cuisine: mexican
  method: simmer
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 20
  activeMinutes: 16
  toppings: [avocado, red-onion]
  ingredients:
    - 1 red-onion, thinly sliced
    - 1 tbsp lime-juice
    - 2 tsp olive-oil
    - 2 garlic, chopped
    - 300 g black-beans, rinsed
    - 300 ml free-from-vegetable-stock
    - 1 tsp chipotle-paste
    - 0.5 tsp dried-oregano
    - 6 corn-tortilla
    - 1 avocado, sliced
  steps:
    - Scrunch a little of the onion with the lime juice and set aside. Cook the rest with the garlic in the oil over a medium-high heat for 4 minutes.
    - Add the beans, stock, chipotle paste and oregano, simmer for 5 minutes and blend to a sauce that coats a spoon. Use a stick blender, as hot liquid can burst from a closed jug.
    - Meanwhile, warm the tortillas in a dry pan for 20 seconds a side, until supple.
    - Dip each in the sauce, fold into quarters and pour the rest over. Top with the avocado and pink onion.

- title: Cauliflower tacos with chipotle
  introduction: Charred, smoky florets sit on crushed beans with a limey slaw.
  meal: main
  cuisine: mexican
  method: roast
  texture: crunchy
  temperature: hot
  form: wrap
  servings: 2
  minutes: 42
  activeMinutes: 18
  toppings: [cauliflower, red-cabbage, coriander]
  ingredients:
    - 400 g cauliflower, in small florets
    - 4 tsp rapeseed-oil
    - 1 tbsp chipotle-paste
    - 2 tsp maple-syrup
    - 120 g red-cabbage, washed and finely shredded
    - 2 tbsp lime-juice
    - 14 g coriander, washed and chopped
    - 200 g pinto-beans, rinsed
    - 6 corn-tortilla
  steps:
    - Heat the oven to 220 °C (200 °C fan). Rub the cauliflower with the oil, chipotle paste and maple syrup and roast for 22 minutes, until tender and blackened in places.
    - Meanwhile, squeeze the cabbage with the lime juice until it softens, and add the coriander.
    - Wrap the tortillas in foil and warm them in the oven for 4 minutes.
    - Meanwhile, crush the beans with a splash of water over a medium heat for 3 minutes, until hot and spreadable.
    - Spread each tortilla with beans and fill with cauliflower and slaw.

- title: Pupusas with beans and cheese
  introduction: El Salvador's thick, filled corn cakes always come with a sharp cabbage relish.
  meal: main
  cuisine: south_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 2
  minutes: 42
  activeMinutes: 30
  toppings: [white-cabbage, carrot]
  ingredients:
    - 140 g white-cabbage, washed and finely shredded
    - 1 carrot, washed and grated
    - 2 tbsp cider-vinegar
    - 0.5 tsp dried-oregano
    - 150 g masa-harina
    - 3 pinch salt
    - 220 ml water, warm
    - 130 g kidney-beans, rinsed
    - 110 g mozzarella, grated
    - 2 tsp rapeseed-oil
  steps:
    - Scald the cabbage with boiling water, drain and toss with the carrot, vinegar and oregano.
    - Knead the masa harina, salt and warm water to a soft dough that does not crack, and rest for 10 minutes. Mash the beans with the mozzarella.
    - With damp hands, roll balls 6 cm across and hollow each into a bowl. Fill, pinch shut and pat out 1 cm thick.
    - Cook in a pan wiped with the oil over a medium heat for 10 minutes, turning once, until spotted brown and slightly puffed. Pile the relish on top.

- title: Quinoa-stuffed peppers
  introduction: The peppers roast empty first, so they are sweet and slumping by the time they are filled.
  meal: main
  cuisine: international
  method: bake
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 52
  activeMinutes: 15
  toppings: [red-pepper, sunflower-seeds, basil]
  ingredients:
    - 3 red-pepper, halved and deseeded
    - 4 tsp olive-oil
    - 90 g quinoa, rinsed
    - 220 ml free-from-vegetable-stock
    - 160 g borlotti-beans, rinsed
    - 30 g sun-dried-tomatoes, chopped
    - 25 g green-olives, sliced
    - 1 garlic, crushed
    - 12 g basil, washed and torn
    - 20 g sunflower-seeds
  steps:
    - Heat the oven to 200 °C (180 °C fan), rub the red peppers with half the oil and roast cut side down for 20 minutes.
    - Meanwhile, bring the quinoa and stock to the boil and simmer under a lid on low for 15 minutes, until dry. Fork in the beans, sun-dried tomatoes, olives, garlic and half the basil.
    - Turn the peppers over and fill them. Add the sunflower seeds and remaining oil and bake for 15 minutes, until toasted on top.
    - Finish with the other half of the basil.

- title: Portobellos stuffed with spinach and cheese
  introduction: Big grilled mushrooms with a creamy filling, set on toast to catch the juices.
  meal: main
  cuisine: british
  method: grill
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [portobello-mushroom, spinach, cheddar]
  ingredients:
    - 4 portobello-mushroom, stalks removed
    - 2 tsp olive-oil
    - 200 g spinach, washed
    - 60 g cream-cheese
    - 4 pinch garlic-granules
    - 55 g cheddar, grated
    - 4 wholemeal-bread
  steps:
    - Brush the mushrooms with the oil and grill on high, gills down, for 7 minutes, until they start to weep.
    - Meanwhile, pour a kettle of boiling water over the spinach in a colander. Press dry, chop and mix with the cream cheese and garlic granules.
    - Turn the mushrooms, fill them and cover with the Cheddar. Grill for 5 minutes, until bubbling and hot through.
    - Toast the bread and sit a mushroom on each slice.

- title: Butternut with wild rice stuffing
  introduction: Roasted squash halves are heaped with chewy grains, apple and sage.
  meal: main
  cuisine: north_american
  method: roast
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 80
  activeMinutes: 18
  toppings: [butternut-squash, wild-rice, dried-cranberries, pumpkin-seeds]
  ingredients:
    - 700 g butternut-squash, halved and deseeded
    - 2 tbsp olive-oil
    - 100 g wild-rice
    - 2 shallot, chopped
    - 0.5 apple, diced
    - 4 g sage, shredded
    - 20 g dried-cranberries
    - 6 pinch salt
    - 25 g pumpkin-seeds
  steps:
    - Heat the oven to 200 °C (180 °C fan). Score the squash, brush with half the oil and roast for 50 minutes, until the neck is tender.
    - Meanwhile, boil the wild rice for 45 minutes, until the grains split and curl. Cook the shallots, apple and sage in the remaining oil over a medium heat for 6 minutes, until golden.
    - Scoop a channel from each squash half and mix that flesh with the drained rice, the shallot mixture, cranberries and salt.
    - Pile it back, add the pumpkin seeds and roast for 12 minutes, until crisp on top.

- title: Courgette boats with ricotta and lemon
  introduction: A light, lemony filling puffs up in the courgettes while potatoes crisp around them.
  meal: main
  cuisine: italian
  method: bake
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 55
  activeMinutes: 15
  toppings: [courgette, ricotta, pine-nuts, basil]
  ingredients:
    - 2 courgette, halved lengthways
    - 300 g new-potatoes, thinly sliced
    - 1 tbsp olive-oil
    - 3 pinch salt
    - 180 g ricotta
    - 1 egg
    - 25 g italian-hard-cheese, grated
    - 2 tsp lemon-zest, from washed fruit
    - 14 g basil, washed and shredded
    - 15 g pine-nuts
  steps:
    - Heat the oven to 200 °C (180 °C fan) and scrape the seedy middles out of the courgettes.
    - Toss the shells and potatoes with the oil and salt and bake for 15 minutes. Blot any water from the hollows.
    - Beat the ricotta with the egg, hard cheese, lemon zest and most of the basil. Spoon into the courgettes and press on the pine nuts.
    - Bake for 22 minutes, until the filling is set and the potatoes are golden, then add the remaining basil.

- title: Twice-baked potatoes with cottage cheese and chives
  introduction: Jackets are scooped, mashed with mild cheese and baked again until fluffy.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 95
  activeMinutes: 10
  toppings: [potato, cheddar, chives]
  ingredients:
    - 3 potato, scrubbed and pricked
    - 180 g cottage-cheese
    - 5 g butter
    - 8 g chives, washed and snipped
    - 25 g cheddar, grated
  steps:
    - Heat the oven to 200 °C (180 °C fan) and bake the potatoes directly on the shelf for 60 minutes, until soft inside.
    - Holding them in a cloth, halve and scoop into a bowl. Mash with the cottage cheese, butter and most of the chives.
    - Heap back into the skins, sprinkle with the Cheddar and bake for 15 minutes, until lightly golden.
    - Scatter with the remaining chives.

- title: Whole roast cauliflower with tahini
  introduction: A short boil first means that it is tender to the core by the time the outside is burnished.
  meal: main
  cuisine: middle_eastern
  method: roast
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 60
  activeMinutes: 15
  toppings: [cauliflower, tahini, chickpeas, parsley, sumac]
  ingredients:
    - 600 g cauliflower, a small whole head
    - 4 tsp olive-oil
    - 2 tsp ground-cumin
    - 4 pinch salt
    - 240 g chickpeas, rinsed
    - 55 g tahini
    - 2 tbsp lemon-juice
    - 80 g soya-yoghurt
    - 12 g parsley, washed and chopped
    - 1 tsp sumac
  steps:
    - Heat the oven to 230 °C (210 °C fan). Boil the whole cauliflower for 7 minutes, then lift it out with care and let it steam dry for 5 minutes.
    - Set it in a tin, rub with the oil, cumin and salt and roast for 35 minutes, adding the chickpeas for the last 15 minutes, until dark brown and a skewer slides to the centre.
    - Whisk the tahini with the lemon juice and yoghurt, adding cold water until it pours.
    - Spoon the sauce over, sprinkle with the parsley and sumac and carve into wedges.

- title: Halloumi, chickpea and pepper traybake
  introduction: Everything roasts together, and a thread of honey sets off the salty cheese.
  meal: main
  cuisine: greek
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 48
  activeMinutes: 10
  toppings: [halloumi, red-pepper, chickpeas]
  ingredients:
    - 2 red-pepper, in wide strips
    - 1 red-onion, in wedges
    - 240 g chickpeas, rinsed and dried
    - 1 tbsp olive-oil
    - 2 tsp dried-oregano
    - 10 cherry-tomatoes
    - 110 g halloumi, sliced
    - 2 tsp honey
    - 0.5 lemon, washed
  steps:
    - Heat the oven to 220 °C (200 °C fan). Toss the red peppers, onion and chickpeas with the oil and oregano and roast for 18 minutes.
    - Stir in the tomatoes, lay the halloumi on top and roast on the highest shelf for 14 minutes, until it is golden and the tomatoes have split.
    - Drizzle the honey over the halloumi, squeeze the lemon over everything and eat before the cheese firms up.

- title: Harissa carrots with lentils and mint
  introduction: Sticky, fiery carrots lie on lentils that are warmed in the same tin.
  meal: main
  cuisine: north_african
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 50
  activeMinutes: 10
  toppings: [carrot, coconut-yoghurt, mint]
  ingredients:
    - 6 carrot, halved lengthways
    - 3 shallot, halved
    - 4 tsp harissa
    - 4 tsp olive-oil
    - 1 tsp cumin-seeds
    - 360 g cooked-lentils, rinsed
    - 60 ml orange-juice
    - 2 pinch salt
    - 80 g coconut-yoghurt
    - 14 g mint, washed
  steps:
    - With the oven heating to 200 °C (180 °C fan), coat the carrots and shallots in the harissa, oil and cumin seeds.
    - Roast for 30 minutes, turning once, until tender and caught at the thin ends.
    - Push them aside, add the lentils, orange juice and salt and scrape up the sticky bits. Return to the oven for 5 minutes, until hot.
    - Serve the carrots on the lentils with the yoghurt and whole mint leaves.

- title: Celeriac steaks with caper dressing and beans
  introduction: Thick slices roast sweet and nutty, and sit on a bean mash under a piquant green dressing.
  meal: main
  cuisine: british
  method: roast
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 55
  activeMinutes: 18
  toppings: [celeriac, capers, parsley]
  ingredients:
    - 450 g celeriac, peeled, in 2 cm slices
    - 3 tbsp olive-oil
    - 320 g butter-beans, rinsed
    - 1 garlic, crushed
    - 100 ml water
    - 1 tbsp capers, rinsed and chopped
    - 16 g parsley, washed and chopped
    - 1 tsp dijon-mustard
    - 1 tbsp lemon-juice
  steps:
    - Heat the oven to 210 °C (190 °C fan). Brush the celeriac with a little of the oil and roast for 38 minutes, turning halfway, until browned and yielding.
    - Near the end of that time, simmer the beans with the garlic and water over a medium heat for 5 minutes and mash until creamy.
    - Stir the capers, parsley, mustard and lemon juice into the remaining oil.
    - Lean the slices on the mash and spoon the dressing over while they are hot.

- title: Frying-pan pizza margherita
  introduction: A hot pan below and a grill above give a blistered crust without a pizza oven.
  meal: main
  cuisine: italian
  method: grill
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 90
  activeMinutes: 25
  toppings: [mozzarella, basil]
  ingredients:
    - 200 g strong-white-flour
    - 1 tsp dried-yeast
    - 5 pinch salt
    - 130 ml water, warm
    - 120 ml passata
    - 125 g mozzarella, torn and dried
    - 2 tsp olive-oil
    - 8 g basil, washed
  steps:
    - Knead the flour, yeast, salt and water for 6 minutes, until smooth. Shape a ball for each serving, cover and leave for 60 minutes, until doubled.
    - Turn the grill to its highest and set a dry 28 cm ovenproof frying pan over a high heat. Stretch a ball to 24 cm and lay it in.
    - Spread with its share of passata, mozzarella and oil while the base cooks for 3 minutes, until brown-spotted underneath.
    - Wearing an oven glove, move the pan under the grill for 3 minutes, until the rim is puffed and charred, and add some basil. Allow 6 minutes for the next, and keep the glove on, as the handle stays hot.

- title: Potato and rosemary pizza
  introduction: Roman bakeries sell this plain white pizza by the slab, with no tomato and no cheese.
  meal: main
  cuisine: italian
  method: bake
  texture: crunchy
  temperature: hot
  form: flatbread
  servings: 4
  minutes: 125
  activeMinutes: 20
  toppings: [potato, rosemary]
  ingredients:
    - 290 g strong-white-flour
    - 1 tsp dried-yeast
    - 0.7 tsp salt
    - 210 ml water, warm
    - 2.5 potato, peeled and sliced paper-thin
    - 8 tsp olive-oil
    - 1 tbsp rosemary, washed, leaves only
  steps:
    - Beat the flour, yeast, half the salt and the water to a sticky dough. Cover and leave for 80 minutes, until bubbly and doubled.
    - Meanwhile, leave the potatoes to soak in cold water. Towards the end, heat the oven to 240 °C (220 °C fan).
    - Dry the slices very well and toss with the rosemary, remaining salt and half the oil.
    - Spread the remaining oil over a large tray and press the dough out thinly. Overlap the potatoes right to the edges.
    - Bake low in the oven for 22 minutes, until the slices curl and brown and the base is crisp.

- title: Turkish pide with spinach and egg
  introduction: Boat-shaped breads carry a cargo of spinach and cheese, with an egg baked in the middle.
  meal: main
  cuisine: turkish
  method: bake
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 95
  activeMinutes: 28
  toppings: [egg, spinach, feta, nigella-seeds]
  ingredients:
    - 170 g strong-white-flour
    - 1 tsp dried-yeast
    - 2 pinch salt
    - 110 ml water, warm
    - 1 tbsp olive-oil
    - 1 onion, finely chopped
    - 250 g spinach, chopped
    - 70 g feta, crumbled
    - 1 tsp nigella-seeds
    - 2 egg
  steps:
    - Work the flour, yeast, salt and water together for 7 minutes, until springy. Cover and let it rise for 55 minutes.
    - Meanwhile, soften the onion in half the oil over a medium heat for 6 minutes, add the spinach and cook for 5 minutes, until dry. Mix in the feta. Towards the end, heat the oven to 230 °C (210 °C fan).
    - Roll a long oval for each serving and lay on a lined tray. Fill, fold in the sides and twist the ends, then brush with the remaining oil and add the nigella seeds.
    - Bake for 6 minutes, crack an egg into a hollow in each and bake for 10 minutes more, until white and yolk are firm.

- title: Socca with courgette and rocket
  introduction: The chickpea pancake of Nice is crisp at the rim and custardy inside, with a salad piled on it.
  meal: main
  cuisine: french
  method: bake
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 65
  activeMinutes: 12
  toppings: [courgette, rocket, black-olives]
  ingredients:
    - 160 g gram-flour
    - 300 ml water
    - 4 pinch salt
    - 4 pinch black-pepper
    - 3 tbsp olive-oil
    - 1 courgette, washed and shaved into ribbons
    - 1 tbsp lemon-juice
    - 40 g rocket, washed
    - 25 g black-olives, torn
  steps:
    - Whisk the gram flour, water, salt and black pepper and rest for 30 minutes. Put a 28 cm ovenproof pan in the oven and heat to 240 °C (220 °C fan).
    - Wearing oven gloves, swirl most of the oil around the hot pan, pour in the batter and bake for 18 minutes, until firm, blistered and pulling from the sides.
    - Meanwhile, let the courgette soften in the lemon juice and remaining oil.
    - Toss it with the rocket and olives and heap on wedges of socca.

- title: Buckwheat galettes with egg and cheese
  introduction: Breton crêpes are folded into a square around melted cheese and an egg.
  meal: main
  cuisine: french
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 55
  activeMinutes: 22
  toppings: [egg, cheddar, watercress]
  ingredients:
    - 90 g buckwheat-flour
    - 200 ml water
    - 2 pinch salt
    - 15 g butter
    - 2 egg
    - 70 g cheddar, grated
    - 40 g watercress, washed
  steps:
    - Beat the flour, water and salt hard for 2 minutes, until glossy, and rest the batter for 30 minutes.
    - Melt a little of the butter in a large non-stick pan over a medium-high heat. Swirl in a serving of batter and cook for 2 minutes, until dry on top.
    - Crack on an egg, break the yolk and spread it about, then ring with Cheddar. Cover and cook on medium-low for 4 minutes, until the egg is set.
    - Fold in the sides to make a square and keep it warm for the 6 minutes that the next takes. Serve with the watercress.
