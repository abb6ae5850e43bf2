- title: Apple and blackberry crumble
  introduction: Purple juice bubbles up round the edge of a nutty wholemeal topping.
  meal: dessert
  cuisine: british
  method: bake
  texture: crunchy
  temperature: hot
  form: bake
  servings: 6
  minutes: 62
  activeMinutes: 17
  toppings: [oats, blackberries, hazelnuts]
  ingredients:
    - 3 cooking-apple, peeled, cored and sliced
    - 250 g blackberries, washed
    - 100 g brown-sugar
    - 130 g wholemeal-flour
    - 85 g dairy-free-spread, cold
    - 60 g oats
    - 30 g hazelnuts, chopped
  steps:
    - Heat the oven to 190 °C (170 °C fan). Tumble the apples and blackberries in a 20 by 28 cm baking dish with a little under half the sugar.
    - Rub the dairy-free spread into the flour, leaving it lumpy, and mix in the oats, hazelnuts and remaining sugar.
    - Scatter it over the fruit without pressing down.
    - Bake for 40 minutes, until browned and a knife meets no resistance in the apples. Let it stand for 5 minutes.

- title: Baked apples with dates
  introduction: Each apple puffs into a fluffy heap round a sticky, spiced core.
  meal: dessert
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [dates]
  ingredients:
    - 2 cooking-apple, washed
    - 3 dates, chopped
    - 2 tsp dairy-free-spread
    - 0.5 tsp mixed-spice
    - 80 ml apple-juice
  steps:
    - Heat the oven to 180 °C (160 °C fan). Core the cooking apples and score the skin round their middles, so that they do not burst.
    - Squash the dates with the dairy-free spread and mixed spice, and pack this into the holes.
    - Stand them in a snug dish, pour in the apple juice and lay a scrap of foil over each filling.
    - Bake for 40 minutes, until soft right through, and serve with the juices spooned over.

- title: Vanilla poached pears
  introduction: Cooked until a spoon slides through, they are lovely cold in their own light syrup.
  meal: dessert
  cuisine: french
  method: simmer
  texture: soft
  temperature: cold
  form: bowl
  servings: 4
  minutes: 130
  activeMinutes: 12
  toppings: [pear]
  ingredients:
    - 500 ml water
    - 45 g caster-sugar
    - 2 tsp vanilla
    - 1 bay-leaf (infused)
    - 4 pear, just ripe, peeled, halved and cored
  steps:
    - Bring the water, sugar, vanilla and bay leaf to a simmer in a pan that will hold the fruit closely.
    - Slip in the pears, cover with a circle of baking paper and poach over a low heat for 25 minutes, until translucent and very tender.
    - Lift them into a dish. Boil the liquid over a high heat for 8 minutes, until reduced by half, and strain it over.
    - Cool for 20 minutes and chill for 1 hour. Eat them within 24 hours.

- title: Roasted plums with star anise
  introduction: Even hard, disappointing plums turn rich and winey in a hot oven.
  meal: dessert
  cuisine: international
  method: roast
  texture: soft
  temperature: warm
  form: traybake
  servings: 2
  minutes: 50
  activeMinutes: 7
  toppings: [plum, star-anise]
  ingredients:
    - 5 plum, halved and stoned
    - 2 star-anise (infused)
    - 6 g ginger (infused), sliced
    - 4 tbsp orange-juice
    - 1 tbsp brown-sugar
  steps:
    - Heat the oven to 200 °C (180 °C fan) and fit the plums into a small dish, cut side up.
    - Tuck the star anise and ginger between them, add the orange juice and sprinkle the sugar on the fruit.
    - Roast for 22 minutes, basting halfway, until the skins wrinkle and the juice runs crimson.
    - Cool for 10 minutes, until just warm, and leave the ginger and star anise in the dish when you serve.

- title: Grilled pineapple with lime and mint
  introduction: Hot, caramelised wedges get a scattering of fresh green mint sugar.
  meal: dessert
  cuisine: caribbean
  method: grill
  texture: firm
  temperature: hot
  form: plate
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [pineapple, mint, lime]
  ingredients:
    - 320 g pineapple, peeled, cored and cut into long wedges
    - 1 tsp coconut-oil, melted
    - 2 pinch allspice
    - 12 g mint, washed, leaves picked
    - 2 tsp caster-sugar
    - 0.5 lime, washed
  steps:
    - Turn the grill to high. Dry the pineapple, rub it with the coconut oil and allspice and lay it on foil.
    - Grill for 4 minutes a side, until the edges are scorched brown.
    - Meanwhile, pound the mint with the sugar to a damp green sand.
    - Squeeze the lime over the hot fruit and sprinkle on the mint sugar.

- title: Baked figs with orange and ricotta
  introduction: The figs open like flowers, ready for a cool spoonful of soft cheese.
  meal: dessert
  cuisine: italian
  method: bake
  texture: soft
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 30
  activeMinutes: 7
  toppings: [fig, ricotta, honey]
  ingredients:
    - 4 fig, ripe, washed
    - 0.5 orange, washed
    - 1 tbsp honey
    - 100 g ricotta
  steps:
    - While the oven heats to 210 °C (190 °C fan), cut a deep cross in each fig and pinch the base to spread it. Put them in a snug dish.
    - Grate a little of the orange rind into the ricotta and beat it smooth. Squeeze the juice over the figs and add the honey.
    - Bake for 12 minutes, until slumped and syrupy.
    - Drop the ricotta into the centres and baste with the juices.

- title: Peaches baked with almonds
  introduction: A simple almond paste fills the hollows and bakes to a chewy macaroon top.
  meal: dessert
  cuisine: italian
  method: bake
  texture: firm
  temperature: warm
  form: stuffed
  servings: 4
  minutes: 60
  activeMinutes: 12
  toppings: [peach, flaked-almonds]
  ingredients:
    - 4 peach, ripe, halved and stoned
    - 60 g ground-almonds
    - 2 tbsp brown-sugar
    - 1 tsp cocoa
    - 2 tsp olive-oil
    - 15 g flaked-almonds
  steps:
    - Heat the oven to 180 °C (160 °C fan). Scoop a little flesh from each peach half to widen the hollow, and chop it to a pulp.
    - Mix the pulp with the ground almonds, sugar, cocoa and oil, and mound it back into the fruit.
    - Arrange in a snug dish with a splash of water, press on the flaked almonds and bake for 30 minutes, until the peaches are tender and the filling has a crust.
    - They taste best after 12 minutes, just warm.

- title: Foil-baked bananas with maple
  introduction: Sealed in a parcel, the fruit turns soft and saucy with little smell and no washing-up.
  meal: dessert
  cuisine: north_american
  method: bake
  texture: soft
  temperature: warm
  form: plate
  servings: 2
  minutes: 35
  activeMinutes: 4
  toppings: [banana, maple-syrup]
  ingredients:
    - 2 banana, ripe
    - 1 tbsp maple-syrup
    - 1 tsp dairy-free-spread
    - 3 pinch ground-ginger
  steps:
    - Heat the oven to 200 °C (180 °C fan). Split the peeled bananas lengthways and lay each on its own sheet of foil.
    - Add the maple syrup, dots of the dairy-free spread and the ginger, and crimp the foil shut.
    - Bake for 12 minutes, until the parcels feel squashy when pressed with a spoon.
    - Open them away from your face and wait 6 minutes, until just warm.

- title: Strawberries with balsamic and basil
  introduction: A few drops of vinegar make the berries taste more of themselves.
  meal: dessert
  cuisine: italian
  method: no_cook
  texture: soft
  temperature: cold
  form: bowl
  servings: 2
  minutes: 20
  activeMinutes: 5
  toppings: [strawberries, basil]
  ingredients:
    - 300 g strawberries, washed and hulled
    - 2 tsp caster-sugar
    - 2 tsp balsamic-vinegar
    - 5 g basil, washed
    - 1 pinch black-pepper
  steps:
    - Halve the strawberries, or quarter the big ones, and turn them in the sugar and vinegar.
    - Put them in the fridge for 15 minutes, until they sit in a ruby syrup.
    - Tear in the basil, add the black pepper and stir once more.

- title: Moroccan oranges with cinnamon
  introduction: A plate of cold, thinly sliced oranges is the most refreshing way to end a meal.
  meal: dessert
  cuisine: north_african
  method: no_cook
  texture: firm
  temperature: cold
  form: plate
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [orange, cinnamon, mint]
  ingredients:
    - 3 orange, washed and chilled
    - 0.5 tsp rose-water
    - 2 tsp icing-sugar
    - 5 pinch cinnamon
    - 3 g mint, washed, small leaves
  steps:
    - Cut the peel and pith from the oranges, working over a bowl to catch the juice, and slice them into thin wheels.
    - Overlap them on a plate, flicking out any pips.
    - Stir the rose water and icing sugar into the juice and pour it over. Dust with the cinnamon and dot with the mint.

- title: Tropical fruit salad with lemongrass
  introduction: A thin, fragrant syrup ties together cubes of gold, coral and white fruit.
  meal: dessert
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: cold
  form: bowl
  servings: 4
  minutes: 60
  activeMinutes: 15
  toppings: [papaya, pineapple, kiwi, tinned-lychees]
  ingredients:
    - 2 lemongrass (infused), bashed and chopped
    - 100 ml water
    - 4 tsp caster-sugar
    - 250 g papaya, washed, peeled and deseeded
    - 200 g pineapple, peeled and cored
    - 2 kiwi, washed and peeled
    - 100 g tinned-lychees
    - 1 tbsp lime-juice
  steps:
    - Simmer the lemongrass, water and sugar over a low heat for 5 minutes, until strongly scented, and leave to infuse for 15 minutes.
    - Meanwhile, cut the papaya, pineapple and kiwis into even cubes and halve the lychees.
    - Strain the syrup over the fruit, add the lime juice and chill for 30 minutes.

- title: Khoshaf, soaked dried fruit with pistachios
  introduction: Dried fruit swells overnight and makes its own amber syrup, with no sugar added.
  meal: dessert
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: cold
  form: bowl
  servings: 4
  minutes: 515
  activeMinutes: 8
  toppings: [dried-apricots, prunes, pistachios, pine-nuts]
  ingredients:
    - 12 dried-apricots
    - 10 prunes
    - 4 dried-figs, quartered
    - 30 g raisins
    - 500 ml water
    - 1 tsp rose-water
    - 25 g pistachios, halved
    - 10 g pine-nuts
  steps:
    - Put the apricots, prunes, figs and raisins in a pan with the water. Bring to the boil and simmer over a low heat for 2 minutes, just until they start to swell.
    - Tip into a bowl, cool for 25 minutes and add the rose water.
    - Cover and refrigerate for 8 hours, until the fruit is fat and the liquid sweet.
    - Serve in glasses with plenty of the syrup, and float the pistachios and pine nuts on top.

- title: Cherry clafoutis
  introduction: Dark cherries bake in a batter that comes out part pancake and part custard.
  meal: dessert
  cuisine: french
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 70
  activeMinutes: 15
  toppings: [cherries, icing-sugar]
  ingredients:
    - 15 g butter
    - 350 g cherries, stoned
    - 3 egg
    - 50 g caster-sugar
    - 55 g plain-flour
    - 270 ml whole-milk
    - 1 tsp icing-sugar
  steps:
    - Heat the oven to 180 °C (160 °C fan). Smear a shallow 23 cm dish with all the butter and spread the cherries in it.
    - Whisk the eggs and caster sugar, then the flour, and thin gradually with the milk.
    - Pour round the fruit and bake for 35 minutes, until puffed at the edges and set in the middle.
    - It will sink as it cools. Dust with the icing sugar after 20 minutes, when just warm.

- title: Bread and butter pudding
  introduction: With the crusts off and a cover on, this version is soft and custardy all the way through.
  meal: dessert
  cuisine: british
  method: bake
  texture: soft
  temperature: warm
  form: bake
  servings: 4
  minutes: 100
  activeMinutes: 12
  toppings: [nutmeg]
  ingredients:
    - 6 white-bread, crusts removed
    - 25 g butter, soft
    - 2 tbsp apricot-jam, smooth
    - 3 egg
    - 550 ml whole-milk
    - 30 g caster-sugar
    - 3 pinch nutmeg
  steps:
    - Spread the bread with the butter and jam, cut it into triangles and overlap them in an 18 by 24 cm baking dish.
    - Beat the eggs, milk and sugar, pour over and push the bread under. Soak for 25 minutes while the oven heats to 170 °C (150 °C fan).
    - Sprinkle with the nutmeg, cover loosely with foil and bake for 42 minutes, until the custard is set when you part the middle.
    - Let it stand for 20 minutes, until just warm.

- title: Summer pudding
  introduction: Bread and berries are pressed overnight into a glistening crimson dome.
  meal: dessert
  cuisine: british
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 6
  minutes: 520
  activeMinutes: 22
  toppings: [raspberries, blackberries]
  ingredients:
    - 250 g blackberries, washed
    - 150 g blueberries, washed
    - 100 g caster-sugar
    - 1 tbsp lemon-juice
    - 400 g raspberries, washed
    - 7 white-bread, a day old, crusts removed
  steps:
    - Heat the blackberries, blueberries, sugar and lemon juice over a medium heat for 4 minutes, until the juices flow. Add the raspberries for 2 minutes more.
    - Drain in a sieve over a bowl for 15 minutes.
    - Dip the bread in the juice and line a 16 cm pudding basin with it, leaving no gaps. Fill with most of the fruit and close with a lid of bread.
    - Put a saucer and a heavy tin on top and refrigerate for 8 hours, along with the spare juice and fruit.
    - Turn out, paint any pale patches with the juice and pile the fruit on top.

- title: Sticky date pudding
  introduction: A dark, tender sponge soaks up hot toffee sauce, and a small square is plenty.
  meal: dessert
  cuisine: british
  method: bake
  texture: soft
  temperature: hot
  form: cake
  servings: 9
  minutes: 60
  activeMinutes: 20
  ingredients:
    - 10 dates, chopped
    - 220 ml water, boiling
    - 1 tsp bicarbonate-of-soda
    - 90 g butter, soft
    - 160 g brown-sugar
    - 2 egg
    - 170 g self-raising-flour
    - 170 ml single-cream
    - 2 tsp black-treacle
  steps:
    - Steep the dates in the water with the bicarbonate of soda for 10 minutes, then mash. Heat the oven to 180 °C (160 °C fan).
    - Beat half the butter with half the sugar. Add the eggs, the flour and finally the warm date mixture.
    - Pour the loose batter into a lined 20 cm square tin and bake for 30 minutes, until risen and firm.
    - Near the end of that time, melt the remaining butter and sugar with the treacle over a low heat. Stir in the cream and barely simmer for 3 minutes, until smooth.
    - Prick the sponge, flood it with half the sauce and hand round the rest.

- title: Lemon surprise pudding
  introduction: One batter separates in the oven into a light sponge above and a sharp sauce below.
  meal: dessert
  cuisine: british
  method: bake
  texture: soft
  temperature: hot
  form: bake
  servings: 4
  minutes: 65
  activeMinutes: 18
  toppings: [lemon-zest]
  ingredients:
    - 45 g butter, soft
    - 100 g caster-sugar
    - 1 tbsp lemon-zest, from washed fruit
    - 2 egg, separated
    - 50 g self-raising-flour
    - 5 tbsp lemon-juice
    - 260 ml semi-skimmed-milk
  steps:
    - Heat the oven to 180 °C (160 °C fan). Beat the butter, sugar and lemon zest, then add the yolks of the eggs, the flour, lemon juice and milk. It will look curdled.
    - With clean beaters, whisk the whites until they hold a peak, and fold them in.
    - Pour into a deep 18 cm dish, stand it in a roasting tin and add hot water to reach halfway up.
    - Bake for 45 minutes, until the top is golden and firm and the sauce beneath is piping hot. Dig to the bottom as you serve.

- title: Peach cobbler
  introduction: Fluffy dumplings of scone dough bake on top of tinned peaches, so it can be made all year.
  meal: dessert
  cuisine: north_american
  method: bake
  texture: firm
  temperature: warm
  form: bake
  servings: 6
  minutes: 62
  activeMinutes: 14
  toppings: [tinned-peaches]
  ingredients:
    - 720 g tinned-peaches, a little juice kept
    - 2 tsp cornflour
    - 1 tsp ground-ginger
    - 170 g self-raising-flour
    - 60 g dairy-free-spread
    - 50 g caster-sugar
    - 90 ml oat-drink
  steps:
    - Heat the oven to 190 °C (170 °C fan). In an 18 by 24 cm baking dish, stir the peaches and a good splash of their juice with the cornflour and ginger.
    - Rub the dairy-free spread into the self-raising flour, add most of the sugar and stir in the oat drink to make a sticky dough.
    - Drop it over the fruit in rough spoonfuls, with gaps between, and sprinkle on the sugar that is left.
    - Bake for 32 minutes, until golden and dry underneath when you lift the middle piece. Cool for 15 minutes, until just warm.

- title: Microwave ginger sponge
  introduction: You get a proper syrup-topped steamed pudding without the hours of steaming.
  meal: dessert
  cuisine: british
  method: microwave
  texture: soft
  temperature: hot
  form: cake
  servings: 4
  minutes: 14
  activeMinutes: 8
  toppings: [golden-syrup]
  ingredients:
    - 45 g butter, soft
    - 2 tbsp golden-syrup
    - 45 g brown-sugar
    - 1 egg
    - 85 g self-raising-flour
    - 2 tsp ground-ginger
    - 45 ml semi-skimmed-milk
  steps:
    - Grease a 14 cm microwave-safe pudding basin with a little of the butter and spoon the syrup into the bottom.
    - Beat the rest of the butter with the sugar, egg, flour, ginger and milk for 1 minute, and scrape it on top.
    - Cover with a plate and microwave on high for 3 minutes, until risen and a skewer comes out clean. Add short bursts if it is still wet.
    - Stand for 2 minutes, then turn out carefully, as the syrup is very hot.

- title: Chocolate mug cake
  introduction: Pudding for one, mixed and cooked in the same mug, with a melted middle.
  meal: dessert
  cuisine: north_american
  method: microwave
  texture: soft
  temperature: hot
  form: pudding
  servings: 1
  minutes: 8
  activeMinutes: 4
  toppings: [vegan-dark-chocolate]
  ingredients:
    - 35 g self-raising-flour
    - 1 tbsp cocoa
    - 5 tsp caster-sugar
    - 55 ml almond-drink
    - 2 tsp rapeseed-oil
    - 10 g vegan-dark-chocolate
  steps:
    - Fork the flour, cocoa and sugar together in a large mug.
    - Add the almond drink and oil and mix, reaching right into the corners. Rest the chocolate on top.
    - Microwave on high for 70 to 80 seconds, until well risen with no wet batter round the chocolate.
    - Leave it for 2 minutes to finish cooking before you dig in.

- title: Filo apple strudel
  introduction: Leaves of crisp pastry are rolled round cinnamon apples in the Viennese way.
  meal: dessert
  cuisine: central_european
  method: bake
  texture: crunchy
  temperature: warm
  form: wrap
  servings: 6
  minutes: 80
  activeMinutes: 25
  toppings: [icing-sugar]
  ingredients:
    - 40 g breadcrumbs
    - 50 g dairy-free-spread, melted
    - 4 apple, peeled, cored and thinly sliced
    - 50 g raisins
    - 35 g caster-sugar
    - 1 tsp cinnamon
    - 1 tbsp lemon-juice
    - 160 g filo-pastry
    - 2 tsp icing-sugar
  steps:
    - Heat the oven to 190 °C (170 °C fan). Stir the breadcrumbs with a little of the dairy-free spread over a medium heat for 3 minutes, until golden.
    - Toss the apples with the raisins, caster sugar, cinnamon and lemon juice.
    - Stack the filo on baking paper, brushing each sheet with dairy-free spread. Lay the crumbs in a band along a long side and heap the fruit on them.
    - Turn in the ends and use the paper to roll it up, seam down. Brush again and bake on a tray for 35 minutes, until brown and a skewer finds the apple tender.
    - Cool for 20 minutes, until just warm, and sift the icing sugar over.

- title: Apricot galette
  introduction: A free-form tart that needs no tin and looks better for being a little untidy.
  meal: dessert
  cuisine: french
  method: bake
  texture: firm
  temperature: warm
  form: cake
  servings: 6
  minutes: 70
  activeMinutes: 15
  toppings: [apricot]
  ingredients:
    - 250 g shortcrust-pastry
    - 35 g ground-almonds
    - 45 g caster-sugar
    - 12 apricot, stoned and quartered
    - 1 tbsp apricot-jam
  steps:
    - Slide a tray into the oven and heat it to 200 °C (180 °C fan). Roll the pastry on baking paper to a rough 30 cm circle.
    - Sprinkle with the almonds and half the sugar, leaving a 5 cm border, and crowd the apricots on top with their points up.
    - Pleat the border over the fruit, dampen it with water and scatter the remaining sugar over everything.
    - Wearing oven gloves, slide it on its paper on to the hot tray. Bake for 35 minutes, until the pastry is well browned and the tips of the fruit catch.
    - Dab the jam over the hot fruit and leave for 20 minutes, until just warm.

- title: Crustless pumpkin pie
  introduction: It is all filling, cool and silky, with only a gentle amount of spice.
  meal: dessert
  cuisine: north_american
  method: bake
  texture: smooth
  temperature: cold
  form: bake
  servings: 5
  minutes: 225
  activeMinutes: 8
  toppings: [cinnamon]
  ingredients:
    - 1 tsp butter
    - 3 egg
    - 70 g brown-sugar
    - 1 tbsp cornflour
    - 425 g pumpkin-puree
    - 400 ml evaporated-milk
    - 1 tsp cinnamon
    - 3 pinch allspice
  steps:
    - Grease a deep 23 cm pie dish with the butter and heat the oven to 160 °C (140 °C fan).
    - Whisk the eggs, sugar and cornflour, then stir in the pumpkin purée, evaporated milk, allspice and most of the cinnamon.
    - Pour into the dish and bake for 55 to 60 minutes, until set and a knife near the centre comes out clean.
    - Cool for 30 minutes and chill for 2 hours. Dust with the remaining cinnamon and serve with a spoon.

- title: Persimmon with yoghurt and honey
  introduction: Wait until the fruit feels like a water balloon, and its flesh is a ready-made jelly.
  meal: dessert
  cuisine: turkish
  method: no_cook
  texture: soft
  temperature: cold
  form: pudding
  servings: 2
  minutes: 6
  activeMinutes: 6
  toppings: [persimmon, honey, tahini]
  ingredients:
    - 2 persimmon, very ripe, washed
    - 200 g greek-yoghurt
    - 2 tsp honey
    - 2 tsp tahini
  steps:
    - Pull the leafy caps from the persimmons, halve them and spoon the flesh from the skins. Break it up with a fork, removing any pips.
    - Spread the yoghurt in shallow bowls, making a dip for the fruit.
    - Stir the honey and tahini together and trail them across the top.
