- title: Classic Bircher muesli with grated apple
  introduction: More fruit than oats, as the Swiss original was, and very fresh.
  meal: breakfast
  cuisine: central_european
  method: no_cook
  texture: firm
  temperature: cold
  form: porridge
  servings: 2
  minutes: 490
  activeMinutes: 8
  toppings: [apple, hazelnuts]
  ingredients:
    - 90 g oats
    - 2 tbsp ground-linseed
    - 220 ml semi-skimmed-milk
    - 2 apple, washed
    - 2 tsp lemon-juice
    - 160 g natural-yoghurt
    - 30 g hazelnuts, chopped
  steps:
    - Soak the oats and linseed in the milk, covered, in the fridge for 8 hours.
    - Coarsely grate the apples down to the core and toss at once with the lemon juice so that they stay pale.
    - Fold the yoghurt and most of the apple into the oats. Heap the rest on top with the hazelnuts.

- title: Mocha overnight oats
  introduction: Breakfast and the morning coffee in one cold, creamy jar.
  meal: breakfast
  cuisine: international
  method: no_cook
  texture: soft
  temperature: cold
  form: porridge
  servings: 1
  minutes: 485
  activeMinutes: 5
  toppings: [greek-yoghurt, dark-chocolate]
  ingredients:
    - 1 tsp instant-coffee
    - 2 tsp cocoa
    - 2 tsp maple-syrup
    - 150 ml whole-milk
    - 45 g oats
    - 90 g greek-yoghurt
    - 5 g dark-chocolate
  steps:
    - In a jar, dissolve the coffee and cocoa in a splash of boiling water, then add the maple syrup.
    - Stir in the milk, oats and half the yoghurt. Put the lid on and refrigerate for 8 hours.
    - Cap with the remaining yoghurt and grate the chocolate over it.

- title: Tropical overnight oats with pineapple and lime
  introduction: Sharp, juicy fruit wakes up a coconut-soaked base.
  meal: breakfast
  cuisine: caribbean
  method: no_cook
  texture: firm
  temperature: cold
  form: porridge
  servings: 2
  minutes: 490
  activeMinutes: 8
  toppings: [pineapple, passion-fruit]
  ingredients:
    - 220 g pineapple, peeled and cored
    - 90 g gluten-free-oats
    - 220 ml light-coconut-milk
    - 1 tbsp lime-juice
    - 2 passion-fruit
  steps:
    - Chop half the pineapple almost to a pulp and stir it, with its juice, into the oats and coconut milk.
    - Dice the remainder and toss with the lime juice in another tub. Chill both for 8 hours.
    - Loosen the oats with a little water, spoon on the diced fruit and scoop the passion fruit over.

- title: Rhubarb and custard overnight oats
  introduction: Tart pink rhubarb sits on oats soaked in a thin vanilla custard.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: soft
  temperature: cold
  form: porridge
  servings: 2
  minutes: 510
  activeMinutes: 12
  toppings: [rhubarb]
  ingredients:
    - 220 g rhubarb, cut in short lengths
    - 2 tbsp caster-sugar
    - 1 egg-yolk
    - 1 tbsp cornflour
    - 1 tsp vanilla
    - 400 ml semi-skimmed-milk
    - 70 g oats
  steps:
    - Cook the rhubarb with most of the sugar and a splash of water, covered, over a low heat for 8 minutes, until it collapses.
    - Meanwhile, whisk the yolk, cornflour, vanilla, milk and remaining sugar in another pan over a medium heat for 8 minutes, until the custard just bubbles and coats the back of a spoon.
    - Stir the oats into the custard, divide between jars and cool for 15 minutes.
    - Top with the rhubarb, cover and leave in the fridge for 8 hours.

- title: Peanut butter and strawberry oat jar
  introduction: Crushed berries thicken overnight into a fresh, spoonable layer over nutty oats.
  meal: breakfast
  cuisine: north_american
  method: no_cook
  texture: soft
  temperature: cold
  form: porridge
  servings: 1
  minutes: 487
  activeMinutes: 7
  toppings: [strawberries, peanut-butter]
  ingredients:
    - 1.5 tbsp peanut-butter
    - 170 ml soya-drink
    - 45 g oats
    - 110 g strawberries, washed and hulled
    - 1 tbsp chia-seeds
  steps:
    - Shake most of the peanut butter with the soya drink in a jar until blended, then stir in the oats.
    - Crush the strawberries with a fork, mix with the chia seeds and spoon over the oats.
    - Refrigerate for 8 hours, until both layers are thick, and finish with the last of the peanut butter.

- title: Mango and coconut chia pots
  introduction: Cool, softly set and topped with a thick layer of golden fruit.
  meal: breakfast
  cuisine: international
  method: no_cook
  texture: soft
  temperature: cold
  form: pudding
  servings: 2
  minutes: 260
  activeMinutes: 10
  toppings: [mango, desiccated-coconut]
  ingredients:
    - 45 g chia-seeds
    - 280 ml light-coconut-milk
    - 1 tsp maple-syrup
    - 1 mango, ripe, peeled and stoned
    - 1 tbsp desiccated-coconut
  steps:
    - Whisk the chia seeds with the coconut milk and maple syrup. Wait 10 minutes and whisk again to break up clumps.
    - Pour into glasses, cover and chill for 4 hours, until a spoon leaves a dent.
    - Purée half the mango and dice the rest. Layer both on the pots and sprinkle with the desiccated coconut.

- title: Blackberry and linseed breakfast pudding
  introduction: Linseed sets blended berries into a deep purple mousse, with no cooking.
  meal: breakfast
  cuisine: british
  method: no_cook
  texture: soft
  temperature: cold
  form: pudding
  servings: 1
  minutes: 36
  activeMinutes: 6
  toppings: [blackberries]
  ingredients:
    - 120 g blackberries, washed
    - 130 g soya-yoghurt
    - 70 ml soya-drink
    - 1 dates
    - 3 tbsp ground-linseed
  steps:
    - Save a few blackberries and blend the others with the yoghurt, soya drink and date until no flecks of date remain.
    - Add the linseed and pulse briefly, then scrape into a glass.
    - Chill for 30 minutes, until thick enough to hold up the saved berries, and set them on top.

- title: Maple and pecan granola
  introduction: One tray gives many mornings of crisp, toffee-scented clumps.
  meal: breakfast
  cuisine: north_american
  method: bake
  texture: crunchy
  temperature: room
  form: bowl
  servings: 8
  minutes: 75
  activeMinutes: 10
  toppings: [pecans, oats]
  ingredients:
    - 6 tbsp maple-syrup
    - 3 tbsp rapeseed-oil
    - 1 tsp cinnamon
    - 3 pinch salt
    - 300 g oats
    - 90 g pecans, broken
    - 40 g sunflower-seeds
  steps:
    - Heat the oven to 160 °C (140 °C fan) and whisk the maple syrup, oil, cinnamon and salt in a big bowl.
    - Toss in the oats, pecans and sunflower seeds, spread over a lined tray and bake for 18 minutes.
    - Stir, press flat with a spatula and bake for 14 minutes more, until evenly golden.
    - Leave untouched for 30 minutes to crisp, then break up. It keeps in a jar for up to 7 days.

- title: Buckwheat, cocoa and seed clusters
  introduction: Very crunchy and darkly chocolatey, good by the bowl or the handful.
  meal: breakfast
  cuisine: international
  method: bake
  texture: crunchy
  temperature: room
  form: bowl
  servings: 8
  minutes: 85
  activeMinutes: 10
  toppings: [buckwheat, pumpkin-seeds]
  ingredients:
    - 1 banana, very ripe
    - 3 tbsp coconut-oil, melted
    - 3 tbsp golden-syrup
    - 3 tbsp cocoa
    - 250 g buckwheat
    - 70 g pumpkin-seeds
    - 70 g sunflower-seeds
  steps:
    - With the oven heating to 160 °C (140 °C fan), mash the banana with the oil, syrup and cocoa to a glossy paste.
    - Coat the buckwheat, pumpkin seeds and sunflower seeds in it and pat out 1 cm thick on a lined tray.
    - Bake for 40 minutes, turning it over in large slabs halfway, until dry to the touch.
    - Cool for 30 minutes before snapping into clusters and storing airtight.

- title: Toasted muesli with apricots and hazelnuts
  introduction: A few minutes in a dry pan gives plain muesli a biscuity depth.
  meal: breakfast
  cuisine: central_european
  method: pan_cook
  texture: crunchy
  temperature: cold
  form: bowl
  servings: 2
  minutes: 16
  activeMinutes: 9
  toppings: [dried-apricots, hazelnuts]
  ingredients:
    - 90 g oats
    - 30 g hazelnuts, roughly chopped
    - 3 tbsp wheat-bran
    - 8 dried-apricots, snipped
    - 400 ml soya-drink, chilled
  steps:
    - Stir the oats and hazelnuts in a wide dry pan over a medium heat for 5 minutes, until a shade darker.
    - Add the bran for 1 minute, then spread everything on a plate for 7 minutes to cool and crisp.
    - Mix in the apricots and pour the soya drink over at the table.

- title: Stovetop sesame granola with orange yoghurt
  introduction: Tastes like a sesame snap crumbled over fruit, and the oven stays off.
  meal: breakfast
  cuisine: greek
  method: pan_cook
  texture: crunchy
  temperature: cold
  form: bowl
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [oats, orange, sesame-seeds]
  ingredients:
    - 2 tsp olive-oil
    - 60 g oats
    - 2 tbsp sesame-seeds
    - 1 tbsp honey
    - 1 orange, washed
    - 300 g natural-yoghurt
  steps:
    - Toast the oats and sesame seeds in the oil over a medium heat for 4 minutes, until pale gold.
    - Add the honey and stir for 1 minute as it bubbles. Tip on to baking paper and leave for 10 minutes to harden.
    - Meanwhile, grate a little of the orange rind into the yoghurt, then peel and slice the fruit.
    - Lay the slices on the yoghurt and crumble the granola over.

- title: Greek yoghurt with figs, walnuts and honey
  introduction: Ripe figs need very little, though a few thyme leaves make the honey sing.
  meal: breakfast
  cuisine: greek
  method: no_cook
  texture: firm
  temperature: cold
  form: bowl
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [fig, walnuts, honey]
  ingredients:
    - 2 tsp honey
    - 4 pinch thyme, leaves only, washed
    - 200 g greek-yoghurt
    - 2 fig, washed
    - 20 g walnuts
  steps:
    - Bruise the thyme in the honey with the back of a spoon.
    - Spread the yoghurt in a shallow bowl, making a few hollows. Tear the figs open and settle them in.
    - Crush the walnuts over in your hand and let the honey run into the hollows.

- title: Quark with linseed and kiwi
  introduction: A German spa breakfast, clean-tasting and sharp.
  meal: breakfast
  cuisine: central_european
  method: no_cook
  texture: soft
  temperature: cold
  form: bowl
  servings: 1
  minutes: 6
  activeMinutes: 6
  toppings: [kiwi, ground-linseed]
  ingredients:
    - 170 g quark
    - 40 ml whole-milk
    - 2 tsp honey
    - 2 tbsp ground-linseed
    - 2 kiwi, ripe, peeled
  steps:
    - Beat the quark with the milk and honey for 1 minute, until it turns from chalky to glossy.
    - Stir in most of the linseed and spoon into a bowl.
    - Slice the kiwis over, dust with the remaining linseed and eat straight away, as kiwi turns dairy bitter if it stands.

- title: Cottage cheese with cantaloupe
  introduction: Cold, mild and juicy, with next to no smell and nothing to cook.
  meal: breakfast
  cuisine: north_american
  method: no_cook
  texture: soft
  temperature: cold
  form: bowl
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [cantaloupe-melon, honey]
  ingredients:
    - 160 g cantaloupe-melon, very ripe, rind washed
    - 180 g cottage-cheese
    - 0.2 tsp vanilla
    - 1 tbsp honey
  steps:
    - Cut the melon from its rind and dice it small, catching the juice.
    - Mash the cottage cheese with that juice and the vanilla to soften the curds.
    - Pile the melon on top and drizzle with the honey.

- title: Whipped ricotta with nectarine and basil
  introduction: A minute of whisking makes ricotta as light as mousse.
  meal: breakfast
  cuisine: italian
  method: no_cook
  texture: firm
  temperature: cold
  form: bowl
  servings: 1
  minutes: 9
  activeMinutes: 6
  toppings: [nectarine, basil, flaked-almonds]
  ingredients:
    - 1 nectarine, washed and thinly sliced
    - 1 tsp caster-sugar
    - 3 g basil, washed and torn
    - 130 g ricotta
    - 20 ml whole-milk
    - 10 g flaked-almonds
  steps:
    - Toss the nectarine with the sugar and basil and leave for 5 minutes to draw out some syrup.
    - Meanwhile, whisk the ricotta and milk hard for 1 minute, until smooth and airy.
    - Spoon the fruit and its juices over the ricotta and add the almonds.

- title: Tea-soaked prunes with thick yoghurt
  introduction: A night in strong tea leaves prunes plump, glossy and sitting in their own syrup.
  meal: breakfast
  cuisine: british
  method: no_cook
  texture: firm
  temperature: cold
  form: bowl
  servings: 2
  minutes: 510
  activeMinutes: 5
  toppings: [prunes, almonds]
  ingredients:
    - 1 black-tea
    - 200 ml water, boiling
    - 14 prunes
    - 1 tsp orange-zest, from washed fruit
    - 300 g greek-yoghurt
    - 4 tbsp ground-linseed
    - 30 g almonds, chopped
  steps:
    - Brew the tea in the water for 4 minutes, then remove the bag and add the prunes and orange zest.
    - Let it cool for 20 minutes, cover and refrigerate for 8 hours.
    - Mix the yoghurt with the linseed and top with the prunes, some of their liquid and the almonds.

- title: Winter fruit compote with star anise
  introduction: Make this spiced fruit the evening before and breakfast is waiting in the fridge.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: soft
  temperature: cold
  form: bowl
  servings: 4
  minutes: 180
  activeMinutes: 8
  toppings: [pear, dried-apricots, dried-figs]
  ingredients:
    - 1 rooibos-tea
    - 500 ml water, boiling
    - 8 dried-figs, halved
    - 16 dried-apricots
    - 3 pear, cored and cut in wedges
    - 2 star-anise (infused)
    - 1 cinnamon-stick (infused)
  steps:
    - Steep the rooibos in the water in a saucepan for 5 minutes and take out the bag.
    - Add the figs, apricots, pears, star anise and cinnamon. Cover and simmer on low for 20 minutes, until a spoon cuts the pears.
    - Cool for 30 minutes, remove the spices and chill for 2 hours. Eat within 24 hours, or freeze it in portions.

- title: Purple berry smoothie bowl
  introduction: Thick, tangy and cold enough to need a spoon.
  meal: breakfast
  cuisine: international
  method: no_cook
  texture: firm
  temperature: cold
  form: bowl
  servings: 1
  minutes: 11
  activeMinutes: 6
  toppings: [blueberries, raspberries, sunflower-seeds]
  ingredients:
    - 25 g gluten-free-oats
    - 100 g blueberries, washed and chilled
    - 100 g raspberries, washed and chilled
    - 1 banana
    - 100 g soya-yoghurt
    - 1 tbsp sunflower-seeds
  steps:
    - Grind the oats to a powder in a blender.
    - Add most of the blueberries and raspberries, the banana and the yoghurt and blend until smooth.
    - Pour into a bowl and put in the freezer for 5 minutes to thicken. Arrange the other berries and the sunflower seeds in rows.

- title: Green smoothie bowl with kiwi and hemp
  introduction: Avocado makes it creamy, while mango and lime hide the spinach completely.
  meal: breakfast
  cuisine: international
  method: no_cook
  texture: soft
  temperature: cold
  form: bowl
  servings: 1
  minutes: 8
  activeMinutes: 8
  toppings: [kiwi, hemp-seeds]
  ingredients:
    - 30 g spinach, well washed
    - 80 ml coconut-water, chilled
    - 0.5 avocado
    - 0.5 mango, peeled and chilled
    - 2 kiwi, peeled
    - 2 tsp lime-juice
    - 1 tbsp hemp-seeds
  steps:
    - Blend the spinach with the coconut water first, until no specks of leaf are left.
    - Add the avocado, mango, half the kiwi and the lime juice and blend again to a thick purée.
    - Slice the remaining kiwi over the bowl and finish with a stripe of hemp seeds.

- title: Papaya boats with lime and coconut yoghurt
  introduction: The fruit is its own bowl, and lime brings out its perfume.
  meal: breakfast
  cuisine: south_american
  method: no_cook
  texture: firm
  temperature: cold
  form: stuffed
  servings: 2
  minutes: 6
  activeMinutes: 6
  toppings: [coconut-yoghurt, pumpkin-seeds, mint]
  ingredients:
    - 400 g papaya, ripe, washed
    - 1 tbsp lime-juice
    - 180 g coconut-yoghurt
    - 2 tbsp pumpkin-seeds
    - 4 g mint, washed and shredded
  steps:
    - Halve the papaya lengthways and scrape out the black pips. Shave a sliver from underneath so that each half sits flat.
    - Score the flesh in a lattice and sprinkle the lime juice into the cuts.
    - Fill the hollows with the yoghurt and scatter with the pumpkin seeds and mint.

- title: Chilled rice with banana and lactose-free yoghurt
  introduction: A sweet cousin of Indian curd rice, cool and plain.
  meal: breakfast
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: cold
  form: porridge
  servings: 2
  minutes: 58
  activeMinutes: 8
  toppings: [banana]
  ingredients:
    - 75 g basmati-rice
    - 280 g lactose-free-yoghurt
    - 120 ml lactose-free-milk
    - 1 tsp caster-sugar
    - 1 banana, ripe
  steps:
    - Boil the rice in plenty of water over a medium heat for 20 minutes, well past the usual point, until very soft.
    - Drain and rinse under the cold tap until completely cold, then crush lightly with a fork.
    - Mix with the yoghurt, milk and sugar and chill for 30 minutes.
    - Mash in half the banana and slice the rest on top. Keep it in the fridge and eat within 24 hours.

- title: Silken tofu and peach breakfast cream
  introduction: Blended until it is as smooth as a fruit fool, and just as easy to swallow.
  meal: breakfast
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: pudding
  servings: 1
  minutes: 9
  activeMinutes: 5
  ingredients:
    - 160 g silken-tofu, chilled, from a newly opened pack, drained
    - 110 g tinned-peaches
    - 0.5 banana, ripe
    - 20 g puffed-rice
    - 2 tsp cashew-butter
  steps:
    - Put the tofu, peaches, banana and cashew butter in a blender and run it for 30 seconds.
    - Stir in the puffed rice and let it soak for 4 minutes, until soggy, so that it thickens the mixture.
    - Blend for 1 minute more, until perfectly smooth, and pour into a glass.

- title: Breakfast couscous with dates and clementine
  introduction: Based on Tunisian mesfouf, with light, sweet grains and bursts of citrus.
  meal: breakfast
  cuisine: north_african
  method: no_cook
  texture: firm
  temperature: room
  form: bowl
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [clementine, dates, almonds]
  ingredients:
    - 110 g couscous
    - 2 tsp olive-oil
    - 0.5 tsp cinnamon
    - 150 ml water, boiling
    - 3 clementine
    - 3 dates, sliced
    - 20 g almonds, chopped
  steps:
    - Rub the couscous with the oil and cinnamon, pour on the water and cover with a plate for 6 minutes.
    - Fork through the juice of a third of the clementines and spread out for 6 minutes to cool.
    - Peel and slice the other clementines. Mound up the couscous and decorate with them, the dates and the almonds.

- title: Savoury yoghurt bowl with cucumber and za'atar
  introduction: Cool, herby and crunchy, for scooping up with pitta.
  meal: breakfast
  cuisine: middle_eastern
  method: no_cook
  texture: crunchy
  temperature: cold
  form: bowl
  servings: 1
  minutes: 8
  activeMinutes: 8
  toppings: [cucumber, radishes, zaatar, mint]
  ingredients:
    - 0.3 cucumber, washed
    - 3 radishes, washed
    - 6 g mint, washed and torn
    - 180 g greek-yoghurt
    - 1.5 tsp zaatar
    - 1 tsp olive-oil
    - 1 wholemeal-pitta
  steps:
    - Dice the cucumber, slice the radishes and tumble them together with the mint.
    - Sweep the yoghurt round a bowl and fill the middle with the vegetables.
    - Stir the za'atar into the oil, spoon it over and eat with torn pitta.

- title: Cranachan breakfast pots
  introduction: Scotland's pudding of toasted oats and raspberries, made with skyr for the morning.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: crunchy
  temperature: cold
  form: pudding
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [raspberries, oats, honey]
  ingredients:
    - 55 g oats
    - 40 ml double-cream
    - 260 g skyr
    - 4 tsp honey
    - 160 g raspberries, washed
  steps:
    - Toast the oats in a dry frying pan over a medium heat for 4 minutes, until browning at the edges. Cool on a plate for 5 minutes.
    - Whisk the cream to soft peaks and fold it into the skyr with half the honey.
    - Crush half the raspberries and layer in glasses with the skyr and oats. End with the whole berries and remaining honey.

- title: Pear, bran and yoghurt layers
  introduction: Juicy grated pear softens the bran into something like cake crumbs.
  meal: breakfast
  cuisine: british
  method: no_cook
  texture: firm
  temperature: cold
  form: pudding
  servings: 1
  minutes: 11
  activeMinutes: 6
  toppings: [pear, pecans]
  ingredients:
    - 1 pear, ripe, washed
    - 15 g wheat-bran
    - 1 tsp brown-sugar
    - 3 pinch mixed-spice
    - 180 g low-fat-yoghurt
    - 10 g pecans, chopped
  steps:
    - Grate half the pear into the bran, sugar and mixed spice. Stir and leave for 5 minutes, until the juice is soaked up.
    - Core and dice the other half.
    - Build thin layers of yoghurt, bran and diced pear in a tumbler, with the pecans last.

- title: Cold quinoa with strawberries and pistachios
  introduction: A summery breakfast salad with mint and a breath of rose.
  meal: breakfast
  cuisine: persian
  method: simmer
  texture: firm
  temperature: cold
  form: bowl
  servings: 2
  minutes: 25
  activeMinutes: 10
  toppings: [strawberries, pistachios, mint]
  ingredients:
    - 100 g quinoa, rinsed
    - 250 g strawberries, washed and quartered
    - 1 tbsp maple-syrup
    - 2 tsp lemon-juice
    - 0.5 tsp rose-water
    - 30 g pistachios, chopped
    - 6 g mint, washed and shredded
  steps:
    - Boil the quinoa over a medium heat for 15 minutes, until tender. Rinse it cold in a sieve and press out the water.
    - Meanwhile, steep the strawberries in the maple syrup, lemon juice and rose water in the fridge.
    - Fold the fruit and its pink juice through the quinoa, then add the pistachios and mint.

- title: Melon, grape and ginger breakfast salad
  introduction: Cold, watery fruit with a little ginger, for days when toast is too much.
  meal: breakfast
  cuisine: international
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 1
  minutes: 12
  activeMinutes: 7
  toppings: [honeydew-melon, grapes, puffed-rice]
  ingredients:
    - 8 g ginger (sieved), peeled
    - 1 tsp maple-syrup
    - 180 g honeydew-melon, chilled, washed, peeled and cubed
    - 60 g grapes, washed and halved
    - 15 g puffed-rice
  steps:
    - Grate the ginger and squeeze its juice into a bowl with the maple syrup. Throw away the fibres.
    - Turn the melon and grapes in it and return to the fridge for 5 minutes.
    - Add the puffed rice at the last moment so that it still crackles.
