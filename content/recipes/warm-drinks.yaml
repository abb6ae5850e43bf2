- title: Golden turmeric milk
  introduction: A cook's pinch of turmeric and a few slices of ginger make a glowing evening drink.
  meal: drink
  cuisine: south_asian
  method: simmer
  texture: smooth
  temperature: hot
  form: hot_drink
  servings: 1
  minutes: 9
  activeMinutes: 4
  toppings: [cinnamon]
  ingredients:
    - 280 ml soya-drink
    - 4 pinch turmeric
    - 6 g ginger (infused), thinly sliced
    - 2 tsp maple-syrup
    - 1 pinch cinnamon
  steps:
    - Whisk the turmeric into the soya drink, add the ginger and hold just under the boil on a low heat for 5 minutes, until deep yellow.
    - Strain into a mug, sweeten with the maple syrup and tap the cinnamon over.

- title: Masala chai
  introduction: The tea is boiled with its spices and milk, as it is on Indian railway platforms.
  meal: drink
  cuisine: south_asian
  method: simmer
  texture: smooth
  temperature: hot
  form: hot_drink
  servings: 2
  minutes: 13
  activeMinutes: 7
  ingredients:
    - 300 ml water
    - 12 g ginger (infused), crushed
    - 1 cinnamon-stick (infused)
    - 4 pinch cardamom
    - 1 pinch ground-cloves
    - 2 black-tea
    - 250 ml whole-milk
    - 1 tbsp caster-sugar
  steps:
    - Boil the water with the ginger, cinnamon, cardamom and cloves for 4 minutes, then add the tea for 2 minutes, until very dark.
    - Add the milk and sugar and watch it over a medium heat for 3 minutes, until it rises up the pan.
    - Let it sink, bring it up once more and strain into cups.

- title: Rooibos vanilla latte
  introduction: Brewing the tea in milk gives a round, honeyed cup with no caffeine.
  meal: drink
  cuisine: international
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 13
  activeMinutes: 4
  ingredients:
    - 260 ml lactose-free-milk
    - 2 rooibos-tea
    - 0.5 tsp vanilla
    - 1.5 tsp brown-sugar
  steps:
    - Heat the milk with the rooibos over a medium-low heat for 3 minutes, until steaming. Leave off the heat for 7 minutes, until tawny and just warm.
    - Squeeze out the bags, add the vanilla and sugar and whisk briskly to raise a froth.

- title: Proper hot chocolate
  introduction: Made with real chocolate, this is dark and thick enough to coat the cup.
  meal: drink
  cuisine: french
  method: simmer
  texture: smooth
  temperature: hot
  form: hot_drink
  servings: 1
  minutes: 8
  activeMinutes: 8
  toppings: [cocoa]
  ingredients:
    - 230 ml whole-milk
    - 2 tsp cocoa
    - 1 tsp brown-sugar
    - 30 g dark-chocolate, finely chopped
  steps:
    - Whisk the milk with the sugar and most of the cocoa over a medium heat for 3 minutes, until small bubbles ring the pan.
    - Lower the heat, add the chocolate and whisk for 2 minutes, until melted and shiny. Pour out and sift the last of the cocoa on top.

- title: Bedtime malted milk with nutmeg
  introduction: A cosy mug for the end of the day, made in the microwave.
  meal: drink
  cuisine: british
  method: microwave
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 7
  activeMinutes: 3
  toppings: [nutmeg]
  ingredients:
    - 2 tbsp malted-milk-powder
    - 240 ml whole-milk
    - 1 tsp honey
    - 1 pinch nutmeg
  steps:
    - In a large mug, work the malted milk powder and honey to a paste with a little of the whole milk, then stir in the rest.
    - Microwave on full power for 80 seconds and stir well to even out hot spots. Add the nutmeg and wait 3 minutes, until just warm.

- title: Chamomile and apple infusion
  introduction: Chamomile already smells faintly of apples, and a real one sweetens it.
  meal: drink
  cuisine: international
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 19
  activeMinutes: 4
  ingredients:
    - 0.5 apple (infused), washed and very thinly sliced
    - 320 ml water
    - 1 chamomile-tea
    - 0.2 tsp vanilla
  steps:
    - Simmer the apple in the water over a low heat for 6 minutes, until the slices are limp and clear.
    - Turn off the heat and steep the chamomile in it for 4 minutes.
    - Strain into a wide cup, add the vanilla and leave for 6 minutes, until just warm.

- title: Moroccan mint tea
  introduction: Use more mint than seems sensible, and pour from a height.
  meal: drink
  cuisine: north_african
  method: no_cook
  texture: smooth
  temperature: hot
  form: hot_drink
  servings: 2
  minutes: 9
  activeMinutes: 4
  toppings: [mint]
  ingredients:
    - 25 g mint (infused), washed
    - 1 green-tea
    - 1 tbsp caster-sugar
    - 500 ml water, freshly boiled
  steps:
    - Pack most of the mint into a warmed pot with the green tea and sugar. Add the water and press the leaves under it.
    - Brew for 5 minutes, then pour a glass and tip it back in to mix. Serve in heatproof glasses with a sprig of the remaining mint.

- title: Fennel and coriander seed tea
  introduction: Naturally sweet and softly aniseedy, this is a traditional cup for after a meal.
  meal: drink
  cuisine: south_asian
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 18
  activeMinutes: 3
  ingredients:
    - 1 tsp fennel-seeds (infused)
    - 4 pinch ground-coriander (infused)
    - 320 ml water
    - 0.5 tsp brown-sugar
  steps:
    - Crack the fennel seeds under a heavy mug and simmer them with the ground coriander and water over a low heat for 5 minutes, until straw-coloured.
    - Add the sugar and infuse for 10 minutes, until lukewarm, then pour through a paper filter so that no grit gets through.

- title: Warm spiced prune juice
  introduction: Warmth and a little citrus peel turn prune juice into a pleasant morning cup.
  meal: drink
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 13
  activeMinutes: 3
  ingredients:
    - 140 ml prune-juice
    - 90 ml water
    - 1 star-anise (infused)
    - 0.5 tsp orange-zest (infused), from washed fruit
    - 2 pinch ground-ginger
  steps:
    - Heat the prune juice and water with the star anise, orange zest and ginger over a medium-low heat for 4 minutes, until wisps of steam rise.
    - Let the spices steep for 6 minutes, until it is just warm, and strain.

- title: Mulled apple and blackberry
  introduction: Blackberries stain this bonfire-night drink a deep garnet red.
  meal: drink
  cuisine: british
  method: simmer
  texture: smooth
  temperature: hot
  form: hot_drink
  servings: 2
  minutes: 17
  activeMinutes: 5
  toppings: [cinnamon-stick]
  ingredients:
    - 380 ml apple-juice
    - 120 ml water
    - 100 g blackberries (sieved), washed
    - 2 cinnamon-stick (infused)
    - 1 bay-leaf (infused)
    - 1 pinch ground-cloves
  steps:
    - Mull the apple juice, water, blackberries, cinnamon, bay leaf and cloves in a covered pan over a low heat for 12 minutes, until the berries have given up their colour.
    - Crush the fruit with a masher and sieve into mugs, rescuing a cinnamon stick for each.

- title: Atole with cinnamon
  introduction: This ancient Mexican maize drink is thick, mild and as comforting as custard.
  meal: drink
  cuisine: mexican
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 18
  activeMinutes: 10
  toppings: [cinnamon]
  ingredients:
    - 20 g masa-harina
    - 100 ml water
    - 200 ml rice-drink
    - 2 tsp brown-sugar
    - 3 pinch cinnamon
  steps:
    - Whisk the masa harina into the cold water in a small pan until it is free of lumps.
    - Add the rice drink, sugar and most of the cinnamon and whisk over a medium-low heat for 8 minutes, until thick and no longer floury to taste.
    - Pour into a mug, add the remaining cinnamon and cool for 8 minutes, until just warm right through.

- title: Sahlab with pistachios
  introduction: Halfway between a drink and a pudding, this is sold on winter streets across the Levant.
  meal: drink
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: hot
  form: hot_drink
  servings: 1
  minutes: 9
  activeMinutes: 9
  toppings: [pistachios, desiccated-coconut, cinnamon]
  ingredients:
    - 1 tbsp cornflour
    - 250 ml whole-milk
    - 2 tsp caster-sugar
    - 0.5 tsp rose-water
    - 10 g pistachios, finely chopped
    - 1 tsp desiccated-coconut
    - 1 pinch cinnamon
  steps:
    - Dissolve the cornflour and sugar in the cold milk, then stir over a medium heat for 5 minutes, until it boils and is thick enough to hold up a topping.
    - Add the rose water, pour into a cup and cover with the pistachios, coconut and cinnamon. Serve with a spoon.

- title: Badam milk with saffron
  introduction: Almonds simmered in milk make a rich, primrose-yellow drink for a small appetite.
  meal: drink
  cuisine: south_asian
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 17
  activeMinutes: 9
  ingredients:
    - 20 g ground-almonds
    - 250 ml whole-milk
    - 1 pinch saffron
    - 1 pinch cardamom
    - 2 tsp caster-sugar
  steps:
    - Stir the ground almonds, milk and saffron over a low heat for 8 minutes, scraping the sides, until golden and a little reduced.
    - Add the cardamom and sugar and blend for 1 minute, until no graininess is left.
    - Strain into a glass and give it 5 minutes, until just warm.

- title: Korean sweet potato latte
  introduction: There is no coffee in this café favourite, only sweet potato whipped into warm soya.
  meal: drink
  cuisine: korean
  method: microwave
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 14
  activeMinutes: 6
  toppings: [cinnamon]
  ingredients:
    - 0.5 sweet-potato, peeled and diced
    - 250 ml soya-drink
    - 1 tsp golden-syrup
    - 1 pinch cinnamon
  steps:
    - Microwave the sweet potato with a splash of water in a covered jug on full power for 5 minutes, until it mashes easily.
    - Add the soya drink and syrup, heat for 1 minute more and blend until foamy.
    - Top with the cinnamon and leave for 2 minutes, until just warm.

- title: Sujeonggwa, cinnamon and persimmon punch
  introduction: Korea's ginger and cinnamon punch is often chilled, but is just as good warm.
  meal: drink
  cuisine: korean
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 3
  minutes: 60
  activeMinutes: 7
  ingredients:
    - 4 cinnamon-stick (infused)
    - 30 g ginger (infused), sliced
    - 900 ml water
    - 3 tbsp brown-sugar
    - 1 persimmon (infused), ripe, washed, peeled and sliced
  steps:
    - Bring the cinnamon, ginger and water to the boil and simmer, covered, over a low heat for 30 minutes, until reddish brown.
    - Stir in the sugar, add the persimmon and steep off the heat, uncovered, for 20 minutes, until just warm.
    - Strain into small cups, pressing the fruit lightly to sweeten the punch.

- title: Toasted rice tea
  introduction: Plain and nutty, with a smell a little like popcorn.
  meal: drink
  cuisine: korean
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 2
  minutes: 30
  activeMinutes: 9
  ingredients:
    - 40 g brown-rice (infused)
    - 600 ml water
    - 0.5 tsp caster-sugar
  steps:
    - Keep the dry rice moving in a saucepan over a medium heat for 7 minutes, until it is tan and some grains have popped.
    - Add the water carefully, as it will hiss, and simmer for 10 minutes, until pale amber.
    - Strain out the grains, stir in the sugar and cool for 10 minutes, until lukewarm.

- title: Salted rice water
  introduction: An old household drink, thin and bland, to sip slowly when your stomach is unsettled.
  meal: drink
  cuisine: south_asian
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 2
  minutes: 38
  activeMinutes: 4
  ingredients:
    - 45 g basmati-rice (infused), briefly rinsed
    - 750 ml water
    - 3 pinch salt
  steps:
    - Boil the rice gently in the water, half covered, for 25 minutes, until the liquid is milky.
    - Strain it into a jug, pressing a little of the starch through, and stir in the salt.
    - Leave for 10 minutes, until lukewarm. Chill what you do not drink straight away and use it within 24 hours.

- title: Savoury chicken sipping broth
  introduction: A clear, mild mugful for when you are tired of sweet drinks.
  meal: drink
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 4
  minutes: 80
  activeMinutes: 10
  ingredients:
    - 2 chicken-thigh (infused), chopped
    - 1 carrot (infused), sliced
    - 0.5 leek (infused), washed and sliced
    - 2 g thyme (infused)
    - 1200 ml water
    - 6 pinch salt
  steps:
    - Start the chicken, carrot, leek and thyme in the cold water and bring slowly to a simmer, skimming as it heats.
    - Half cover and keep on the lowest heat for 1 hour, until the chicken is cooked through and the broth is golden.
    - Strain through a fine sieve, keeping the meat for a sandwich. Add the salt and blot any fat from the top with kitchen paper.
    - Cool a mugful for 10 minutes, until just warm. Chill the rest and the meat and use them within 24 hours, or freeze them.

- title: Warm sesame and soya drink
  introduction: Toasty and lightly thickened, this is a sippable take on Cantonese sweet sesame soup.
  meal: drink
  cuisine: chinese
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 13
  activeMinutes: 6
  ingredients:
    - 2.5 tsp tahini
    - 2 tsp rice-flour
    - 2 tsp brown-sugar
    - 250 ml soya-drink
  steps:
    - Mash the tahini, rice flour and sugar together in a pan and thin gradually with the soya drink.
    - Stir over a medium-low heat for 5 minutes, until it simmers and turns satiny. Let the cup stand for 6 minutes, until just warm.

- title: Cooked eggnog with vanilla
  introduction: This is really a thin custard to drink, with the egg properly cooked.
  meal: drink
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 1
  minutes: 17
  activeMinutes: 10
  toppings: [nutmeg]
  ingredients:
    - 1 egg
    - 1 tbsp maple-syrup
    - 210 ml lactose-free-milk
    - 1 pinch allspice
    - 0.5 tsp vanilla
    - 1 pinch nutmeg
  steps:
    - Beat the egg and maple syrup in a cold saucepan until no strands of white remain, then beat in the milk and allspice.
    - Stir constantly over a low heat for 8 minutes, until the egg is cooked through and the mixture coats the back of the spoon, at 71 °C or above. Do not let it boil.
    - Sieve into a mug, add the vanilla and nutmeg and cool for 6 minutes, until just warm.

- title: Peruvian quinoa and apple drink
  introduction: Lima's breakfast carts ladle out this thick, fruity drink on grey mornings.
  meal: drink
  cuisine: south_american
  method: simmer
  texture: smooth
  temperature: hot
  form: hot_drink
  servings: 2
  minutes: 35
  activeMinutes: 8
  ingredients:
    - 40 g quinoa
    - 1 apple, peeled, cored and chopped
    - 650 ml water
    - 1 cinnamon-stick (infused)
    - 1 pinch ground-cloves
    - 1 tbsp brown-sugar
  steps:
    - Rub the quinoa in a sieve under the tap until it stops foaming, which removes its bitterness.
    - Bring it to the boil with the apple, water, cinnamon and cloves, then simmer, covered, over a low heat for 25 minutes, until the grains have burst.
    - Take out the stick, add the sugar and blend until it is smooth enough to drink from a mug. Use a stick blender, as hot liquid can burst from a closed jug.
