- title: Baked oats with pear and cardamom
  introduction: Golden on top and custardy beneath, and it reheats well for tomorrow.
  meal: breakfast
  cuisine: nordic
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 50
  activeMinutes: 10
  toppings: [pear]
  ingredients:
    - 2 tsp butter
    - 2 egg
    - 650 ml semi-skimmed-milk
    - 2 tbsp brown-sugar
    - 1 tsp cardamom
    - 190 g oats
    - 4 tbsp ground-linseed
    - 1 tsp baking-powder
    - 4 pear, ripe, cored
  steps:
    - Grease a 20 by 28 cm baking dish with the butter and set the oven to 180 °C (160 °C fan).
    - Beat the eggs, milk, sugar and cardamom together, then stir in the oats, linseed and baking powder.
    - Dice most of the pears into the mixture and pour it into the dish. Slice the rest and fan them on top.
    - Bake for 35 minutes, until the centre is set and the edges are brown.

- title: Breakfast apricot and quinoa crumble
  introduction: Mostly fruit, under a nubbly lid that crisps in the oven.
  meal: breakfast
  cuisine: british
  method: bake
  texture: crunchy
  temperature: hot
  form: bake
  servings: 4
  minutes: 52
  activeMinutes: 12
  toppings: [quinoa, apricot]
  ingredients:
    - 90 g quinoa, rinsed
    - 16 apricot, halved and stoned
    - 60 ml orange-juice
    - 90 g gluten-free-oats
    - 60 g ground-almonds
    - 5 tbsp ground-linseed
    - 3 tbsp maple-syrup
    - 1.5 tbsp coconut-oil
  steps:
    - Boil the quinoa for 10 minutes, until nearly tender, and let it steam dry in a sieve while the oven heats to 190 °C (170 °C fan).
    - Lay the apricots in a shallow 20 by 28 cm dish with the orange juice.
    - Mix the hot quinoa with the oil, oats, almonds, linseed and maple syrup and drop it over the fruit in loose clumps.
    - Bake for 30 minutes, until the top is crisp and juice bubbles at the sides.

- title: Cottage cheese breakfast bake with sultanas
  introduction: Zapekanka is a plain, tender cheesecake that counts as breakfast across eastern Europe.
  meal: breakfast
  cuisine: eastern_european
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 80
  activeMinutes: 10
  toppings: [sultanas]
  ingredients:
    - 500 g cottage-cheese, drained
    - 3 egg
    - 3 tbsp caster-sugar
    - 60 g semolina
    - 60 g sultanas
    - 1 tsp butter
    - 3 tbsp soured-cream
  steps:
    - Heat the oven to 180 °C (160 °C fan). Blend the cottage cheese, eggs and sugar until smooth. Stir in the semolina and sultanas and leave for 15 minutes to swell.
    - Rub an 18 cm baking dish with the butter, pour in the mixture and brush the soured cream over the top.
    - Bake for 40 minutes, until set in the middle and patchily golden.
    - It slices best after 15 minutes, when just warm.

- title: Scotch pancakes with honey
  introduction: Small, plain and springy, and as good cold as they are from the pan.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: soft
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 17
  activeMinutes: 17
  toppings: [honey]
  ingredients:
    - 120 g self-raising-flour
    - 2 tsp caster-sugar
    - 1 egg
    - 120 ml lactose-free-milk
    - 1 tsp rapeseed-oil
    - 4 tsp honey
  steps:
    - Make a well in the flour and sugar, break in the egg and whisk in the milk to give a batter that drops slowly from a spoon.
    - Smear a heavy pan with the oil and put it over a medium heat. Drop in rounds 7 cm across.
    - Turn after 2 minutes, when bubbles pop, and give them 1 minute more, until cooked through.
    - Wrap each batch in a clean cloth as you go, then spread with the honey.

- title: Banana and egg pancakes
  introduction: Soft and custardy, so keep them small and they will flip without trouble.
  meal: breakfast
  cuisine: international
  method: pan_cook
  texture: soft
  temperature: warm
  form: pancakes
  servings: 1
  minutes: 15
  activeMinutes: 10
  toppings: [lactose-free-yoghurt]
  ingredients:
    - 1 banana, very ripe
    - 1 egg
    - 20 g rice-flour
    - 4 pinch baking-powder
    - 0.5 tsp coconut-oil
    - 2 tbsp lactose-free-yoghurt
  steps:
    - Mash the banana until liquid and beat in the egg, rice flour and baking powder.
    - Melt the oil in a non-stick pan over a medium-low heat and spoon in little pools, well apart.
    - Leave for 3 minutes, until dry at the rim, then turn gently and cook for 2 minutes, until set right through.
    - Let them sit for 3 minutes, until just warm, and add the yoghurt.

- title: Lemon ricotta hotcakes
  introduction: Whisked egg whites make these tall and cloud-light.
  meal: breakfast
  cuisine: international
  method: pan_cook
  texture: soft
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [lemon-zest, mint]
  ingredients:
    - 2 egg, separated
    - 160 g ricotta
    - 80 ml semi-skimmed-milk
    - 2 tsp lemon-zest, from washed fruit
    - 75 g self-raising-flour
    - 1 tsp butter
    - 1 tbsp lemon-juice
    - 2 tbsp icing-sugar
    - 4 g mint, small leaves, washed
  steps:
    - Stir the yolks with the ricotta, milk, flour and most of the lemon zest. Whisk the whites to soft peaks and fold them in.
    - Melt the butter in your widest pan over a medium-low heat and add heaped spoonfuls of batter.
    - Cook for 3 minutes a side, until risen and set in the centre.
    - Mix the lemon juice with the icing sugar, pour it over and finish with the mint and remaining lemon zest.

- title: Thin crêpes with warm apple purée
  introduction: Cooked pale and stacked to steam, so that there are no crisp edges.
  meal: breakfast
  cuisine: french
  method: pan_cook
  texture: soft
  temperature: warm
  form: pancakes
  servings: 2
  minutes: 42
  activeMinutes: 18
  toppings: [apple-puree]
  ingredients:
    - 85 g plain-flour
    - 1 egg
    - 210 ml lactose-free-milk
    - 2 tsp butter, melted
    - 180 g apple-puree
  steps:
    - Whisk the flour, egg, milk and half the butter to a thin batter and rest it for 20 minutes.
    - Brush a small frying pan with a little of the remaining butter over a medium heat and swirl in just enough batter to cover the base.
    - Cook for 1 minute a side, until set but barely coloured. Stack under an upturned plate as you make the others.
    - Heat the apple purée on low for 1 minute, until just warm, spread it over the cooling crêpes and fold them up.

- title: Syrniki, curd cheese pancakes with cherry compote
  introduction: Plump little cakes with a thin golden skin and a tangy, tender middle.
  meal: breakfast
  cuisine: eastern_european
  method: pan_cook
  texture: soft
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 45
  activeMinutes: 22
  toppings: [cherries]
  ingredients:
    - 300 g quark
    - 1 egg-yolk
    - 5 tsp caster-sugar
    - 70 g plain-flour
    - 1 tbsp rapeseed-oil
    - 180 g cherries, stoned
    - 0.5 tsp cornflour
  steps:
    - Wrap the quark in a clean cloth and press it under a heavy pan for 20 minutes to dry it.
    - Mix it with the yolk and most of the sugar and plain flour. Use the remaining plain flour to pat out rounds 6 cm wide and 2 cm thick.
    - Cook in the oil, covered, over a medium-low heat for 5 minutes a side, until golden and firm.
    - Meanwhile, simmer the cherries with the last of the sugar and the cornflour, mixed with a good splash of cold water, for 6 minutes, until glossy. Spoon over the syrniki.

- title: Dutch baby with roasted rhubarb
  introduction: One big oven pancake that billows up and then sinks to hold the fruit.
  meal: breakfast
  cuisine: north_american
  method: bake
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 35
  activeMinutes: 10
  toppings: [rhubarb]
  ingredients:
    - 3 egg
    - 80 g plain-flour
    - 150 ml whole-milk
    - 200 g rhubarb, cut in fingers
    - 2.5 tbsp caster-sugar
    - 1 tsp orange-zest, from washed fruit
    - 1 tbsp butter
  steps:
    - Put a 26 cm ovenproof frying pan in the oven as it heats to 220 °C (200 °C fan). Whisk the eggs, flour and milk until frothy.
    - Roll the rhubarb in the sugar and orange zest in a snug dish and cover with foil.
    - Wearing oven gloves, swirl the butter round the hot pan, pour in the batter and return it to the oven with the rhubarb on the shelf below.
    - Keep the door shut for 17 minutes, until the pancake is puffed, brown and set. Fill it with the rhubarb and its syrup.

- title: Baghrir, Moroccan thousand-hole pancakes
  introduction: Cooked on one side only, they come out as spongy as a crumpet and drink up syrup.
  meal: breakfast
  cuisine: north_african
  method: pan_cook
  texture: soft
  temperature: warm
  form: pancakes
  servings: 2
  minutes: 55
  activeMinutes: 22
  toppings: [golden-syrup]
  ingredients:
    - 120 g semolina, fine
    - 25 g plain-flour
    - 1 tsp dried-yeast
    - 1 tsp baking-powder
    - 1 pinch salt
    - 260 ml water, lukewarm
    - 5 tsp golden-syrup
    - 2 tsp dairy-free-spread
  steps:
    - Blend the semolina, flour, yeast, baking powder, salt and water for 1 minute. Cover and leave for 30 minutes, until foamy.
    - Pour a small ladleful into a dry non-stick pan over a medium heat. Cook for 2 minutes without turning, until full of holes and no longer wet.
    - Lay them side by side on a cloth until just warm, cooling the pan a little between pancakes.
    - Melt the syrup and dairy-free spread in the empty pan and pour over.

- title: Staffordshire oatcakes with melted cheese
  introduction: Floppy, yeasty oat pancakes from the Potteries, rolled round hot Cheddar.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 85
  activeMinutes: 22
  toppings: [cheddar]
  ingredients:
    - 60 g oats
    - 60 g wholemeal-flour
    - 1 tsp dried-yeast
    - 2 pinch salt
    - 130 ml semi-skimmed-milk, lukewarm
    - 130 ml water, lukewarm
    - 2 tsp rapeseed-oil
    - 70 g cheddar, grated
  steps:
    - Blitz the oats finely and whisk with the flour, yeast, salt, milk and water. Leave somewhere warm for 1 hour, until bubbly.
    - Film a frying pan with oil over a medium-high heat and tilt a ladleful of batter across it.
    - Cook for 2 minutes, until pitted and dry on top, then flip.
    - Scatter with Cheddar, give it 2 minutes to melt and roll it up. Carry on until the batter is used.

- title: Spinach and oat blender pancakes
  introduction: Vivid green and savoury, poured straight from the blender jug.
  meal: breakfast
  cuisine: nordic
  method: pan_cook
  texture: soft
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 18
  activeMinutes: 16
  toppings: [cottage-cheese, chives]
  ingredients:
    - 90 g oats
    - 70 g spinach, washed
    - 2 egg
    - 90 ml whole-milk
    - 1 tsp baking-powder
    - 2 pinch nutmeg
    - 2 tsp olive-oil
    - 120 g cottage-cheese
    - 4 g chives, washed and snipped
  steps:
    - Whizz the oats, spinach, eggs, milk, baking powder and nutmeg for 1 minute, until evenly green.
    - Heat a little of the oil in a large pan on medium and pour in saucer-sized rounds.
    - Allow 2 minutes a side, until firm when pressed, adding more oil for each batch.
    - Top with the cottage cheese and chives.

- title: Pumpkin spice pancakes
  introduction: Thick, moist and amber-coloured, with the smell of an autumn kitchen.
  meal: breakfast
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 26
  activeMinutes: 20
  toppings: [pecans, maple-syrup]
  ingredients:
    - 100 g pumpkin-puree
    - 170 ml soya-drink
    - 2 tbsp maple-syrup
    - 120 g spelt-flour
    - 1.5 tsp baking-powder
    - 1 tsp mixed-spice
    - 2 tsp rapeseed-oil
    - 20 g pecans, chopped
  steps:
    - Whisk the pumpkin purée with the soya drink and a little of the maple syrup.
    - Fold in the flour, baking powder and mixed spice, stopping while it is still a bit lumpy. Wait 5 minutes for it to puff.
    - Spread spoonfuls 1 cm thick in a pan greased with the oil. Cook over a medium-low heat for 3 minutes a side, until the middles spring back.
    - Serve in a stack under the pecans and remaining maple syrup.

- title: Cornmeal griddle cakes with peaches
  introduction: Lacy-edged buttermilk cakes with fruit seared in the same pan.
  meal: breakfast
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 20
  activeMinutes: 17
  toppings: [peach, honey]
  ingredients:
    - 110 g polenta, fine
    - 90 ml water, boiling
    - 110 ml buttermilk
    - 1 egg
    - 4 pinch bicarbonate-of-soda
    - 2 tsp butter
    - 2 peach, stoned and cut in wedges
    - 2 tsp honey
  steps:
    - Scald the polenta with the water and let it soften for 3 minutes. Beat in the buttermilk, then the egg and bicarbonate of soda.
    - Melt half the butter on a flat griddle over a medium heat. Cook spoonfuls for 2 minutes a side, until golden and cooked through.
    - Sear the peaches in the remaining butter for 3 minutes, toss with the honey and tip over the cakes.

- title: Neer dosa with sweet coconut milk
  introduction: Snow-white rice crêpes from Mangalore, as soft as a handkerchief.
  meal: breakfast
  cuisine: south_asian
  method: pan_cook
  texture: soft
  temperature: warm
  form: pancakes
  servings: 2
  minutes: 265
  activeMinutes: 22
  toppings: [light-coconut-milk]
  ingredients:
    - 120 g long-grain-rice, rinsed
    - 280 ml water
    - 2 pinch salt
    - 1.5 tsp coconut-oil
    - 160 ml light-coconut-milk
    - 4 tsp brown-sugar
  steps:
    - Cover the rice with cold water, soak it in the fridge for 4 hours and drain. Blend with a little of the measured water until no grit remains, then add the rest and the salt. It should be very thin.
    - Wipe a non-stick pan with the oil over a medium-high heat. Stir the batter and splash in a ladleful, leaving the holes unfilled.
    - Cover for 1 minute, until the edges lift, and fold into a triangle without flipping. Set each aside until just warm.
    - Dissolve the sugar in the coconut milk and pour it over to soak in.

- title: Besan chilla, gram flour pancakes with tomato and coriander
  introduction: A savoury north Indian breakfast with the salad stirred into the batter.
  meal: breakfast
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 1
  minutes: 18
  activeMinutes: 18
  toppings: [tomato, coriander]
  ingredients:
    - 65 g gram-flour
    - 100 ml water
    - 0.5 tsp cumin-seeds
    - 2 pinch salt
    - 1 tomato, washed, deseeded and finely chopped
    - 1 shallot, finely chopped
    - 0.5 green-chilli, finely chopped
    - 8 g coriander, washed and chopped
    - 2 tsp rapeseed-oil
  steps:
    - Work the water gradually into the gram flour, cumin and salt. Add the shallot, chilli and most of the tomato and coriander.
    - Spread a ladleful thinly in a pan brushed with the oil, over a medium heat.
    - Cook for 2 to 3 minutes a side, pressing with a spatula, until spotted brown with no wet batter inside. Repeat with the rest.
    - Fold and top with the saved tomato and coriander.

- title: Moong dal pancakes with ginger
  introduction: Soaked yellow dal blends into a light batter that needs no flour or egg.
  meal: breakfast
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 205
  activeMinutes: 22
  toppings: [coconut-yoghurt]
  ingredients:
    - 110 g moong-dal, rinsed
    - 25 g basmati-rice
    - 14 g ginger, peeled
    - 3 pinch salt
    - 140 ml water
    - 2 tsp rapeseed-oil
    - 60 g coconut-yoghurt
  steps:
    - Cover the dal and rice generously with cold water and soak in the fridge for 3 hours.
    - Drain, then blend with the ginger, salt and measured water until pale and fluffy.
    - Ladle into a non-stick pan over a medium heat and spiral outwards with the back of the ladle. Dribble a little oil round the edge.
    - Cook each for 2 minutes, until golden underneath, and for 1 minute on the other side. Dip in the yoghurt.

- title: Rava uttapam, semolina pancakes with peppers
  introduction: Thick, tangy pancakes with a bright confetti of vegetables pressed into the top.
  meal: breakfast
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 38
  activeMinutes: 23
  toppings: [red-pepper, green-pepper, coriander]
  ingredients:
    - 140 g semolina
    - 120 g natural-yoghurt
    - 130 ml water
    - 3 pinch salt
    - 0.5 red-pepper, finely diced
    - 0.5 green-pepper, finely diced
    - 0.5 red-onion, finely diced
    - 14 g coriander, washed and chopped
    - 3 pinch bicarbonate-of-soda
    - 1 tbsp rapeseed-oil
  steps:
    - Stir the semolina, yoghurt, water and salt together and leave for 15 minutes to thicken.
    - Meanwhile, mix the red pepper, green pepper, onion and coriander.
    - Beat the bicarbonate of soda into the batter. Pour rounds 1 cm thick into a pan slicked with the oil and press vegetables into each.
    - Cover and cook over a medium heat for 3 minutes, then turn for 2 minutes, until the vegetables catch at the edges.

- title: Kaiserschmarrn, torn pancake with plum compote
  introduction: An Austrian pancake that is meant to fall apart, then caramelised in butter.
  meal: breakfast
  cuisine: central_european
  method: pan_cook
  texture: soft
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 28
  activeMinutes: 24
  toppings: [plum, icing-sugar]
  ingredients:
    - 3 egg
    - 130 ml whole-milk
    - 80 g plain-flour
    - 2 tbsp caster-sugar
    - 1 tbsp butter
    - 4 plum, stoned and quartered
    - 1 cinnamon-stick (infused)
    - 1 tsp icing-sugar
  steps:
    - Separate the eggs and beat the yolks with the milk and flour. Whisk the whites stiff with a third of the caster sugar and fold together.
    - Pour into half the butter in a large pan over a medium-low heat and cover for 6 minutes. Cut in quarters, turn and cook for 3 minutes, until set.
    - Meanwhile, stew the plums with the cinnamon, another third of the caster sugar and a splash of water for 9 minutes, until soft.
    - Tear up the pancake with two forks and toss with the remaining butter and caster sugar for 2 minutes, until glazed. Dust with the icing sugar and serve with the plums, without the cinnamon.

- title: Swedish oven pancake with berries
  introduction: All the batter goes into one tin, so nobody has to stand and flip.
  meal: breakfast
  cuisine: nordic
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 50
  activeMinutes: 8
  toppings: [strawberries, blueberries, raspberry-jam]
  ingredients:
    - 1 tbsp butter
    - 180 g plain-flour
    - 3 pinch salt
    - 700 ml semi-skimmed-milk
    - 4 egg
    - 2 tbsp raspberry-jam
    - 150 g strawberries, washed and sliced
    - 120 g blueberries, washed
  steps:
    - Heat the oven to 220 °C (200 °C fan) with a 25 by 32 cm roasting tin inside.
    - Whisk the flour and salt with half the milk until smooth, then add the other half and the eggs.
    - Wearing oven gloves, melt the butter in the hot tin and brush it up the sides. Pour in the batter about 1.5 cm deep and bake for 27 minutes, until blistered, golden and set. Let it settle for 5 minutes.
    - Stir the jam through the strawberries and blueberries and spoon over squares of pancake.

- title: Cachapas, Venezuelan sweetcorn pancakes
  introduction: Sweet, rough-textured pancakes folded over stretchy white cheese.
  meal: breakfast
  cuisine: south_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 30
  activeMinutes: 22
  toppings: [mozzarella, butter]
  ingredients:
    - 300 g sweetcorn, thawed
    - 1 egg
    - 60 ml whole-milk
    - 40 g masa-harina
    - 2 pinch salt
    - 2 tsp butter
    - 125 g mozzarella, sliced and patted dry
  steps:
    - Pulse the sweetcorn, egg, milk, masa harina and salt to a thick batter with some kernels left in. Stand for 5 minutes.
    - Melt a dab of the butter over a medium-low heat and spread out a pancake 16 cm wide for each serving.
    - Cook for 5 minutes before you try to turn it, then for 3 minutes more, until cooked through.
    - Lay mozzarella on half, fold and cover for 2 minutes to melt. Rub the last of the butter over the top.

- title: Vibibi, Swahili rice and coconut pancakes
  introduction: Yeast-raised and fragrant with cardamom, as they are made on the Kenyan coast.
  meal: breakfast
  cuisine: east_african
  method: pan_cook
  texture: soft
  temperature: warm
  form: pancakes
  servings: 2
  minutes: 85
  activeMinutes: 20
  ingredients:
    - 120 g rice-flour
    - 2 tbsp caster-sugar
    - 1 tsp dried-yeast
    - 0.5 tsp cardamom
    - 180 ml light-coconut-milk, lukewarm
    - 1 tsp rapeseed-oil
  steps:
    - Beat the rice flour, sugar, yeast and cardamom with the coconut milk. Cover and let it rise for 1 hour, until frothy and nearly doubled.
    - Rub a small pan with the oil, set it over a medium-low heat and pour in a ladleful without spreading it.
    - Cover for 3 minutes, until the top is dry and pitted, then turn for 1 minute to colour lightly.
    - Pile them under a cloth and eat when just warm.

- title: Cinnamon eggy bread
  introduction: Soft in the middle, with a sandy coat of cinnamon sugar like a doughnut.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: soft
  temperature: hot
  form: toast
  servings: 1
  minutes: 12
  activeMinutes: 10
  toppings: [cinnamon]
  ingredients:
    - 1 egg
    - 70 ml whole-milk
    - 2 white-bread, a day old
    - 1.5 tsp butter
    - 1.5 tsp caster-sugar
    - 4 pinch cinnamon
  steps:
    - Beat the egg and milk in a shallow dish and lay the bread in it for 2 minutes, turning once, until it has drunk the lot.
    - Cook in the foaming butter over a medium heat for 3 minutes a side, until mottled brown and set inside.
    - Mix the sugar and cinnamon, shake it over the hot slices and cut into triangles.

- title: Vegan French toast with orange
  introduction: A cornflour batter gives a delicate crust, and warm orange slices make the sauce.
  meal: breakfast
  cuisine: french
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 18
  activeMinutes: 16
  toppings: [orange, maple-syrup]
  ingredients:
    - 2 orange, washed
    - 180 ml almond-drink
    - 2 tbsp cornflour
    - 1 tbsp ground-linseed
    - 4 sourdough
    - 1 tbsp coconut-oil
    - 1 tbsp maple-syrup
  steps:
    - Finely grate a little orange rind into the almond drink and whisk in the cornflour and linseed. Peel and slice the oranges.
    - Dunk the sourdough for 20 seconds a side, stirring the batter between slices.
    - Cook in the oil over a medium heat for 3 to 4 minutes a side, until crisp and golden, and move to plates.
    - Bubble the orange slices and maple syrup in the pan for 1 minute and pour over.

- title: Bombay masala toast
  introduction: Savoury eggy bread with onion, chilli and coriander clinging to the crust.
  meal: breakfast
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 1
  minutes: 14
  activeMinutes: 14
  toppings: [coriander, shallot, green-chilli]
  ingredients:
    - 2 egg
    - 1 shallot, very finely chopped
    - 0.5 green-chilli, washed and finely chopped
    - 8 g coriander, washed and chopped
    - 3 pinch turmeric
    - 4 pinch garam-masala
    - 2 white-bread
    - 1.5 tsp ghee
  steps:
    - Fork the eggs together with the shallot, chilli, coriander, turmeric and garam masala.
    - Melt the ghee over a medium heat. Coat the bread in the egg, lay it in the pan and spoon whatever is left in the dish on top.
    - Cook for 3 minutes, flip quickly and press down for 3 minutes more, until the egg is firm and the shallot browned.

- title: Tattie scones with grilled tomatoes
  introduction: Thin Scottish potato breads, floury outside and tender within.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 42
  activeMinutes: 24
  toppings: [tomato]
  ingredients:
    - 2 potato, floury, peeled and cubed
    - 4 tsp dairy-free-spread
    - 3 pinch salt
    - 90 g plain-flour
    - 3 tomato, halved
    - 2 pinch black-pepper
  steps:
    - Boil the potatoes for 14 minutes, until tender. Drain well and mash with the salt and most of the dairy-free spread.
    - While still warm, work in most of the flour. Roll out on the rest into rounds 5 mm thick, prick all over and cut in quarters.
    - Cook in a dry pan over a medium heat for 6 minutes, turning once, until dappled brown.
    - Meanwhile, dot the tomatoes with the remaining dairy-free spread and the black pepper and grill on high for 7 minutes, until soft enough to squash on to the scones.

- title: Irish boxty with apple
  introduction: Half mashed and half grated potato gives these pancakes their particular chew.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 40
  activeMinutes: 28
  toppings: [apple]
  ingredients:
    - 2 potato, peeled
    - 70 g plain-flour
    - 4 pinch bicarbonate-of-soda
    - 2 pinch salt
    - 140 ml buttermilk
    - 1 tbsp butter
    - 1 apple, peeled, cored and sliced
  steps:
    - Dice half the potato, boil for 12 minutes until soft, drain and mash. Grate the other half and wring it dry in a cloth.
    - Mix both with the flour, bicarbonate of soda, salt and buttermilk to a stiff batter.
    - Flatten spoonfuls in most of the butter over a medium-low heat and cook for 5 minutes a side, until brown with no raw taste.
    - Turn the apple in the remaining butter for 3 minutes, until bendy, and lay it over the boxty.
