- title: Apricot and coconut balls
  introduction: Chewy, tangy and bright orange inside, these need no cooking at all.
  meal: snack
  cuisine: international
  method: no_cook
  texture: firm
  temperature: room
  form: balls
  servings: 6
  minutes: 17
  activeMinutes: 12
  toppings: [desiccated-coconut]
  ingredients:
    - 24 dried-apricots
    - 70 g desiccated-coconut
    - 30 g gluten-free-oats
    - 1 tsp orange-zest, from washed fruit
  steps:
    - Cover the apricots with boiling water for 5 minutes to plump them, then drain and pat dry.
    - Whizz them in a food processor with the oats, orange zest and most of the coconut for 1 minute, until the mixture clumps.
    - Shape into balls 3 cm across and roll in the coconut that is left. Keep them in the fridge, and freeze those that you will not eat within 24 hours.

- title: Prune and cocoa truffles
  introduction: Soft prunes give these dark mouthfuls the fudgy middle of a real truffle.
  meal: snack
  cuisine: french
  method: no_cook
  texture: soft
  temperature: room
  form: balls
  servings: 5
  minutes: 15
  activeMinutes: 15
  toppings: [cocoa]
  ingredients:
    - 70 g hazelnuts
    - 20 prunes, soft
    - 2 tbsp ground-linseed
    - 4 tbsp cocoa
    - 0.5 tsp vanilla
  steps:
    - Grind the hazelnuts in a food processor for 1 minute, until fine and just starting to cling together.
    - Add the prunes, linseed, vanilla and most of the cocoa, and run the machine until you have a thick, dark paste.
    - Roll into small truffles with damp palms and shake them in a bowl with the remaining cocoa. Have plenty of water with them.

- title: Lemon and cashew bites
  introduction: Pale, zesty little squares taste surprisingly like cheesecake.
  meal: snack
  cuisine: international
  method: no_cook
  texture: firm
  temperature: cold
  form: bars
  servings: 6
  minutes: 20
  activeMinutes: 10
  toppings: [lemon-zest]
  ingredients:
    - 150 g cashews
    - 90 g sultanas
    - 2 tsp lemon-zest, from washed fruit
    - 1 tbsp lemon-juice
    - 2 tsp coconut-oil
    - 1 pinch salt
  steps:
    - Pulse the cashews to a coarse meal in a food processor.
    - Add the sultanas, lemon juice, coconut oil, salt and most of the lemon zest, and pulse until a squeezed lump holds its shape.
    - Press into a slab 2 cm thick between sheets of baking paper and freeze for 10 minutes to firm.
    - Sprinkle with the last of the zest and cut into cubes. Keep them chilled, or frozen if you will not eat them within 24 hours.

- title: Fig and sesame rolls
  introduction: A log of spiced figs is coated in toasted seeds and sliced into coins, as in southern Spain.
  meal: snack
  cuisine: iberian
  method: pan_cook
  texture: firm
  temperature: room
  form: biscuits
  servings: 5
  minutes: 15
  activeMinutes: 15
  toppings: [sesame-seeds]
  ingredients:
    - 3 tbsp sesame-seeds
    - 0.5 tsp fennel-seeds
    - 13 dried-figs, soft, stalks removed
    - 1 tbsp tahini
    - 1 pinch ground-cloves
    - 40 g almonds, roughly chopped
  steps:
    - Stir the sesame seeds in a dry pan over a medium heat for 3 minutes, until golden, and tip on to a plate.
    - Process the figs, fennel seeds, tahini and cloves to a stiff paste, adding a few drops of water if it will not gather.
    - Knead in the almonds and roll into a log 4 cm thick.
    - Press the log into the toasted sesame until covered, then cut it into thick slices with a wet knife.

- title: Ginger and sunflower energy balls
  introduction: Both fresh and dried ginger go into these nut-free bites with a gingerbread flavour.
  meal: snack
  cuisine: british
  method: no_cook
  texture: firm
  temperature: room
  form: balls
  servings: 7
  minutes: 15
  activeMinutes: 15
  toppings: [sunflower-seeds]
  ingredients:
    - 80 g sunflower-seeds
    - 70 g gluten-free-oats
    - 1 tsp ground-ginger
    - 8 dates
    - 15 g ginger, finely grated
    - 2 tsp black-treacle
  steps:
    - Chop the sunflower seeds briefly in a food processor and set a handful aside on a saucer.
    - Add the oats and ground ginger to the machine and grind until sandy.
    - With the motor running, drop in the dates, fresh ginger and treacle, and stop when a dough forms.
    - Roll into bite-sized balls and dab each in the reserved seeds. Refrigerate what you will eat within 24 hours and freeze the others.

- title: Besan ladoo
  introduction: Slowly toasted gram flour makes a festival sweet that crumbles and melts on the tongue.
  meal: snack
  cuisine: south_asian
  method: pan_cook
  texture: soft
  temperature: room
  form: balls
  servings: 10
  minutes: 70
  activeMinutes: 30
  toppings: [pistachios]
  ingredients:
    - 90 g ghee
    - 200 g gram-flour, sifted
    - 110 g icing-sugar
    - 0.5 tsp cardamom
    - 15 g pistachios, slivered
  steps:
    - Melt the ghee in a heavy pan and stir in the flour, which will seem too dry at first.
    - Cook over a low heat for 20 minutes, stirring all the time, until it loosens to a glossy, golden-brown paste that smells toasted and no longer tastes raw.
    - Scrape into a bowl and cool for 20 minutes, until barely warm, then knead in the icing sugar and cardamom.
    - Squeeze into balls 3 cm across, press a few pistachios on to each and leave for 20 minutes to firm up.

- title: Puffed rice and tahini squares
  introduction: The crispy cakes of childhood, grown up a little with sesame and a thread of dark chocolate.
  meal: snack
  cuisine: international
  method: simmer
  texture: crunchy
  temperature: cold
  form: bars
  servings: 9
  minutes: 75
  activeMinutes: 12
  toppings: [vegan-dark-chocolate]
  ingredients:
    - 120 g tahini
    - 100 g golden-syrup
    - 1 tbsp coconut-oil
    - 90 g puffed-rice
    - 40 g vegan-dark-chocolate, chopped
  steps:
    - Stir the tahini, syrup and coconut oil in a large pan over a low heat for 2 minutes, until runny and blended.
    - Off the heat, fold in the puffed rice, then pack it hard into a lined 18 cm square tin.
    - Melt the chocolate in a cup standing in hot water for 4 minutes, and zigzag it over the top.
    - Chill for 1 hour, until solid enough to cut into squares.

- title: Chickpea cookie dough bites
  introduction: All the pleasure of scraping the mixing bowl, with no raw egg or flour in it.
  meal: snack
  cuisine: north_american
  method: no_cook
  texture: firm
  temperature: room
  form: balls
  servings: 4
  minutes: 15
  activeMinutes: 15
  toppings: [vegan-dark-chocolate]
  ingredients:
    - 240 g chickpeas, well rinsed and dried
    - 3 tbsp cashew-butter
    - 2 tbsp brown-sugar
    - 2 tsp vanilla
    - 2 tbsp ground-linseed
    - 25 g ground-almonds
    - 30 g vegan-dark-chocolate, finely chopped
  steps:
    - Blend the chickpeas, cashew butter, sugar and vanilla in a food processor for 3 minutes, scraping down, until no graininess is left.
    - Work in the linseed and ground almonds with a spoon to make a rollable dough, then add the chocolate.
    - Scoop into small rough balls. Keep them covered in the fridge and eat within 24 hours, or freeze them.

- title: Sesame snaps with honey
  introduction: Greek pasteli is thin, glassy and breaks with a satisfying crack.
  meal: snack
  cuisine: greek
  method: simmer
  texture: crunchy
  temperature: room
  form: bars
  servings: 8
  minutes: 42
  activeMinutes: 15
  toppings: [sesame-seeds]
  ingredients:
    - 150 g sesame-seeds
    - 70 g honey
    - 60 g caster-sugar
    - 0.5 tsp lemon-zest, from washed fruit
  steps:
    - Toast the sesame seeds in a dry saucepan over a medium heat for 4 minutes, until straw-coloured, and tip them out.
    - Boil the honey and sugar in the same pan over a medium heat for 5 minutes, until amber and a drop turns brittle in cold water, at about 150 °C.
    - Stir in the seeds and lemon zest and scrape on to baking paper. It is fiercely hot, so cover with more paper before rolling it 4 mm thick.
    - After 3 minutes, peel off the top sheet and cut into fingers. Leave for 25 minutes to harden, then store airtight.

- title: Frozen yoghurt bark with berries
  introduction: Snap off a cold, tangy shard whenever you pass the freezer.
  meal: snack
  cuisine: international
  method: no_cook
  texture: firm
  temperature: frozen
  form: bars
  servings: 6
  minutes: 190
  activeMinutes: 8
  toppings: [strawberries, blueberries, raspberries]
  ingredients:
    - 400 g greek-yoghurt
    - 2 tbsp maple-syrup
    - 1 tsp lemon-zest, from washed fruit
    - 80 g raspberries, washed
    - 100 g strawberries, washed and thinly sliced
    - 60 g blueberries, washed and halved
  steps:
    - Sweeten the yoghurt with the maple syrup, add the lemon zest and spread it 7 mm thick on a lined tray.
    - Crush the raspberries and drag them through it in streaks, then press in the strawberries and blueberries.
    - Freeze flat for 3 hours, until rigid.
    - Break into pieces and keep them in a freezer bag, as they melt quickly.

- title: Frozen banana and chocolate coins
  introduction: Under a thin, cracking shell, the frozen fruit is as creamy as a choc ice.
  meal: snack
  cuisine: north_american
  method: microwave
  texture: firm
  temperature: frozen
  form: biscuits
  servings: 4
  minutes: 135
  activeMinutes: 12
  toppings: [vegan-dark-chocolate, hemp-seeds]
  ingredients:
    - 2 banana, ripe but firm
    - 70 g vegan-dark-chocolate, broken up
    - 2 tsp coconut-oil
    - 2 tsp hemp-seeds
  steps:
    - Cut the bananas into coins 1 cm thick and freeze on a lined tray for 90 minutes.
    - Microwave the chocolate and coconut oil on medium power for 90 seconds, stopping to stir, until fluid.
    - Dip each coin on a fork, return it to the tray and sprinkle with hemp seeds before the shell hardens.
    - Freeze for another 30 minutes, then tip into a tub. Let them soften briefly before you bite.
