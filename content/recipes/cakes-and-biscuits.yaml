- title: Banana and walnut bread
  introduction: The blacker the bananas, the sweeter and moister this egg-free loaf will be.
  meal: baking
  cuisine: north_american
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 10
  minutes: 100
  activeMinutes: 12
  toppings: [walnuts]
  ingredients:
    - 4 banana, very ripe
    - 5 tbsp rapeseed-oil
    - 80 g brown-sugar
    - 150 g plain-flour
    - 100 g wholemeal-flour
    - 3 tsp baking-powder
    - 1 tsp cinnamon
    - 70 g walnuts, chopped
  steps:
    - Heat the oven to 180 °C (160 °C fan). Mash the bananas almost to a liquid and beat in the oil and sugar.
    - Fold in the plain flour, wholemeal flour, baking powder, cinnamon and most of the walnuts.
    - Turn into a lined 21 cm loaf tin and strew the other nuts down the middle.
    - Bake for 55 minutes, laying foil on top if it darkens early, until a skewer finds no wet batter. Let it settle in the tin for 30 minutes.

- title: Sticky malt-style loaf with prunes
  introduction: Dark and squidgy, it is stickier still after a night wrapped in paper.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 10
  minutes: 150
  activeMinutes: 15
  toppings: [prunes]
  ingredients:
    - 1 black-tea
    - 200 ml water, boiling
    - 28 prunes, chopped
    - 3 tbsp black-treacle
    - 3 tbsp golden-syrup
    - 2 egg
    - 260 g wholemeal-flour
    - 15 g wheat-bran
    - 50 g malted-milk-powder
    - 2 tsp baking-powder
  steps:
    - Brew the tea in the water for 4 minutes, take out the bag and pour the tea over the prunes, treacle and most of the syrup. Soak for 20 minutes while the oven heats to 160 °C (140 °C fan).
    - Beat in the eggs, followed by the flour, bran, malted milk powder and baking powder.
    - Pour into a lined 21 cm loaf tin and bake for 75 minutes, until firm in the centre and a skewer finds no wet batter.
    - Brush the hot top with the last of the syrup and cool in the tin for 40 minutes.

- title: Bara brith
  introduction: Wales's speckled bread gets all its moisture from fruit left to swell in strong tea.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 12
  minutes: 535
  activeMinutes: 12
  toppings: [raisins, sultanas]
  ingredients:
    - 2 black-tea
    - 280 ml water, boiling
    - 175 g raisins
    - 150 g sultanas
    - 90 g brown-sugar
    - 1 egg, beaten
    - 270 g self-raising-flour
    - 2 tsp mixed-spice
  steps:
    - Steep the tea in the water for 5 minutes and take out the bags. Add the raisins, sultanas and sugar and cool for 30 minutes, then cover and leave in the fridge for 6 hours.
    - Heat the oven to 160 °C (140 °C fan). Stir the egg, flour and mixed spice into the fruit and all its liquid.
    - Level the mixture in a lined 23 cm loaf tin and bake for 75 minutes, until a skewer pushed to the bottom comes out clean.
    - Cool on a rack for 45 minutes, and cut into thick slices.

- title: Yorkshire parkin
  introduction: This chewy oat gingerbread belongs to Bonfire Night, and is even softer the next day.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: bars
  servings: 12
  minutes: 130
  activeMinutes: 15
  ingredients:
    - 110 g butter
    - 150 g golden-syrup
    - 70 g black-treacle
    - 70 g brown-sugar
    - 180 g oats, pulsed to a coarse meal
    - 130 g self-raising-flour
    - 4 tsp ground-ginger
    - 0.5 tsp nutmeg
    - 2 egg
    - 45 ml whole-milk
  steps:
    - Heat the oven to 150 °C (130 °C fan). Melt the butter, syrup, treacle and sugar over a low heat for 4 minutes, without letting them boil.
    - Pour on to the oats, flour, ginger and nutmeg and mix well, then beat in the eggs and milk.
    - Bake in a lined 20 cm square tin for 70 minutes, until dark and firm to the touch.
    - Leave in the tin for 45 minutes and cut into squares. Store them airtight, and freeze what you will not eat within 24 hours.

- title: Lemon and yoghurt loaf
  introduction: A sharp syrup, poured on while the cake is hot, runs right through the crumb.
  meal: baking
  cuisine: french
  method: bake
  texture: soft
  temperature: room
  form: loaf
  servings: 10
  minutes: 105
  activeMinutes: 15
  toppings: [lemon-zest, thyme]
  ingredients:
    - 170 g caster-sugar
    - 1 tbsp lemon-zest, from washed fruit
    - 2 tsp thyme, washed, leaves picked
    - 3 egg
    - 180 g natural-yoghurt
    - 6 tbsp rapeseed-oil
    - 220 g self-raising-flour
    - 5 tbsp lemon-juice
  steps:
    - Heat the oven to 180 °C (160 °C fan). Put a few spoonfuls of the sugar aside and rub the rest with the lemon zest and thyme until damp and scented.
    - Whisk in the eggs, yoghurt and oil, and finally the flour.
    - Bake in a lined 21 cm loaf tin for 48 minutes, until risen and a skewer comes out clean.
    - Meanwhile, simmer the lemon juice and reserved sugar over a low heat for 2 minutes, until dissolved.
    - Prick the hot loaf deeply, spoon on the syrup and leave it to soak for 40 minutes.

- title: Date and bran loaf
  introduction: Dates melt into the batter and do all the sweetening in this sturdy teatime loaf.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 10
  minutes: 130
  activeMinutes: 12
  toppings: [dates]
  ingredients:
    - 400 ml oat-drink
    - 12 dates, chopped
    - 0.5 tsp bicarbonate-of-soda
    - 70 g wheat-bran
    - 4 tbsp rapeseed-oil
    - 2 tsp orange-zest, from washed fruit
    - 190 g self-raising-flour
  steps:
    - Heat the oat drink over a medium heat for 3 minutes, until nearly boiling. Take it off and add the dates, bicarbonate of soda and bran.
    - Leave to soften for 15 minutes, and heat the oven to 170 °C (150 °C fan).
    - Squash the dates roughly with a fork, then mix in the oil, orange zest and flour.
    - Spread in a lined 21 cm loaf tin and bake for 65 minutes, until a skewer in the centre finds no wet batter.
    - Slice after 35 minutes, and have something to drink with it.

- title: Carrot cake with quark frosting
  introduction: A softly spiced square of cake sits under a topping that is fresh rather than sugary.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: cake
  servings: 12
  minutes: 120
  activeMinutes: 25
  toppings: [quark, pecans]
  ingredients:
    - 3 egg
    - 140 g brown-sugar
    - 8 tbsp rapeseed-oil
    - 3 carrot, finely grated
    - 60 g sultanas
    - 200 g self-raising-flour
    - 0.5 tsp bicarbonate-of-soda
    - 2 tsp cinnamon
    - 250 g quark
    - 25 g icing-sugar
    - 30 g pecans, chopped
  steps:
    - Heat the oven to 180 °C (160 °C fan) and whisk the eggs, brown sugar and oil for 2 minutes, until thickened.
    - Stir in the carrots and sultanas, then sift over the flour, bicarbonate of soda and cinnamon and fold together.
    - Bake in a lined 20 cm square tin for 38 minutes, until springy and a skewer comes out clean. Cool for 1 hour.
    - Stir the icing sugar gently into the quark, as beating thins it. Swirl over the cake and add the pecans.
    - Keep what is left in the fridge and eat it within 24 hours, or freeze it in squares.

- title: Whole orange and almond cake
  introduction: Boiled oranges go in peel and all, for a damp, fragrant cake with a hint of marmalade.
  meal: baking
  cuisine: iberian
  method: bake
  texture: soft
  temperature: room
  form: cake
  servings: 12
  minutes: 235
  activeMinutes: 20
  toppings: [flaked-almonds]
  ingredients:
    - 2 orange, scrubbed
    - 5 egg
    - 180 g caster-sugar
    - 250 g ground-almonds
    - 1 tsp baking-powder
    - 20 g flaked-almonds
  steps:
    - Cover the oranges with water and simmer, lid on, over a low heat for 90 minutes, until a spoon goes through the skin. Drain and cool for 15 minutes.
    - Heat the oven to 170 °C (150 °C fan). Break the fruit open, pick out the pips and blend the rest to a purée.
    - Whisk the eggs and sugar for 2 minutes, until foamy, and fold in the purée, ground almonds and baking powder.
    - Pour into a lined 23 cm springform tin, sprinkle with the flaked almonds and bake for 55 minutes, until set in the middle.
    - It is fragile when hot, so wait 1 hour before unclipping the tin.

- title: Dorset apple cake
  introduction: Tart chunks of apple collapse into a rubbed-in farmhouse cake with a sugary crust.
  meal: baking
  cuisine: british
  method: bake
  texture: soft
  temperature: warm
  form: cake
  servings: 10
  minutes: 90
  activeMinutes: 20
  toppings: [cooking-apple, brown-sugar]
  ingredients:
    - 225 g self-raising-flour
    - 1 tsp mixed-spice
    - 110 g butter, cold
    - 120 g brown-sugar
    - 1.5 cooking-apple, peeled, cored and diced
    - 2 egg
    - 50 ml semi-skimmed-milk
  steps:
    - Line a 20 cm round tin and heat the oven to 180 °C (160 °C fan). Rub the flour, mixed spice and butter between your fingertips until sandy.
    - Add the apple and all but a spoonful of the sugar, then bind with the eggs and milk. The mixture should be stiff.
    - Push it to the edges of the tin and sprinkle with the last of the sugar.
    - Bake for 45 minutes, until brown and a skewer comes out clean of batter. Serve after 25 minutes, just warm.

- title: Beetroot chocolate cake
  introduction: You taste only chocolate, while the beetroot keeps every slice dark and velvety.
  meal: baking
  cuisine: british
  method: bake
  texture: soft
  temperature: room
  form: cake
  servings: 12
  minutes: 115
  activeMinutes: 18
  toppings: [vegan-dark-chocolate]
  ingredients:
    - 250 g cooked-beetroot, not pickled
    - 240 ml soya-drink
    - 6 tbsp rapeseed-oil
    - 170 g brown-sugar
    - 2 tsp cider-vinegar
    - 210 g plain-flour
    - 45 g cocoa
    - 1 tsp bicarbonate-of-soda
    - 70 g vegan-dark-chocolate, chopped
  steps:
    - Heat the oven to 180 °C (160 °C fan). Hold back a generous splash of the soya drink and blend the rest with the beetroot, oil, sugar and vinegar.
    - Sift the flour, cocoa and bicarbonate of soda into a bowl and whisk in the crimson liquid.
    - Pour at once into a lined 20 cm round tin. Bake for 50 minutes, until a skewer brings out only damp crumbs, and cool for 45 minutes.
    - Warm the chocolate with the reserved soya drink over a very low heat for 2 minutes, stirring until glossy, and spread it on top.

- title: Olive oil and polenta cake with plums
  introduction: Halved plums sink into jammy pools in a golden, slightly gritty crumb.
  meal: baking
  cuisine: italian
  method: bake
  texture: soft
  temperature: room
  form: cake
  servings: 12
  minutes: 105
  activeMinutes: 15
  toppings: [plum]
  ingredients:
    - 3 egg
    - 150 g caster-sugar
    - 9 tbsp olive-oil, mild
    - 120 g polenta, fine
    - 150 g ground-almonds
    - 1.5 tsp baking-powder
    - 2 tsp lemon-zest, from washed fruit
    - 6 plum, halved and stoned
  steps:
    - Heat the oven to 170 °C (150 °C fan). Beat the eggs and sugar with an electric whisk for 4 minutes, until pale, then trickle in the oil with the beaters running.
    - Fold through the polenta, almonds, baking powder and lemon zest.
    - Scrape into a lined 23 cm tin and rest the plums on the surface, cut side up.
    - Bake for 45 to 50 minutes, until the cake between the fruit is set and golden. Cool for 35 minutes in the tin.

- title: Pear and ginger upside-down cake
  introduction: Turn it out to find a wheel of syrupy pears on a light ginger sponge.
  meal: baking
  cuisine: british
  method: bake
  texture: soft
  temperature: warm
  form: cake
  servings: 10
  minutes: 90
  activeMinutes: 20
  toppings: [pear]
  ingredients:
    - 3 tbsp golden-syrup
    - 3 pear, ripe, peeled, cored and cut into wedges
    - 90 g butter, soft
    - 100 g brown-sugar
    - 2 egg
    - 25 g ginger, finely grated
    - 180 g self-raising-flour
    - 2 tsp ground-ginger
    - 90 ml buttermilk
  steps:
    - Heat the oven to 180 °C (160 °C fan). Line a solid-based 22 cm tin, spread the syrup over the bottom and arrange the pears in a circle.
    - Beat the butter and sugar for 3 minutes, until fluffy, then beat in the eggs and fresh ginger.
    - Fold in the flour and ground ginger by turns with the buttermilk, and smooth the batter over the fruit.
    - Bake for 45 to 50 minutes, until the sponge is firm and a skewer in the centre comes out clean.
    - Wait 20 minutes, until just warm, then invert on to a plate in oven gloves and peel away the paper.

- title: Rhubarb crumble cake
  introduction: Sponge, sharp pink fruit and a rubbly top come together in a single tin.
  meal: baking
  cuisine: central_european
  method: bake
  texture: firm
  temperature: room
  form: cake
  servings: 12
  minutes: 110
  activeMinutes: 20
  toppings: [rhubarb, oats]
  ingredients:
    - 260 g plain-flour
    - 160 g caster-sugar
    - 130 g butter, cold and cubed
    - 30 g oats
    - 2 tsp baking-powder
    - 2 egg
    - 120 g soured-cream
    - 1 tsp vanilla
    - 350 g rhubarb, in short lengths
  steps:
    - Heat the oven to 180 °C (160 °C fan) and rub the flour, sugar and butter to coarse crumbs.
    - Move a little under half to another bowl, add the oats and pinch into clumps for the topping.
    - Beat the baking powder, eggs, soured cream and vanilla into the larger share. Spread it in a lined 23 cm springform tin.
    - Cover with the rhubarb and then the clumps. Bake for 50 minutes, until the top is golden and a skewer comes out clean.
    - Let it cool for 40 minutes, so that the juices thicken.

- title: Basbousa with rose water
  introduction: Egypt's semolina cake is cut into diamonds and drenched in scented syrup.
  meal: baking
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: room
  form: bars
  servings: 12
  minutes: 125
  activeMinutes: 15
  toppings: [almonds]
  ingredients:
    - 280 g semolina
    - 40 g desiccated-coconut
    - 1.5 tsp baking-powder
    - 200 g caster-sugar
    - 90 g butter, melted
    - 220 g natural-yoghurt
    - 25 g almonds, blanched
    - 150 ml water
    - 2 tsp lemon-juice
    - 2 tsp rose-water
  steps:
    - Mix the semolina, coconut, baking powder and a small handful of the sugar with the butter and yoghurt. Press into a lined 20 cm square tin and rest for 15 minutes.
    - Heat the oven to 190 °C (170 °C fan). Score the top into diamonds, push an almond into each and bake for 32 minutes, until deep gold.
    - Meanwhile, boil the remaining sugar with the water and lemon juice over a medium heat for 6 minutes, until lightly syrupy. Add the rose water.
    - Cut along the lines, pour the syrup over the hot cake and leave it to drink it in for 1 hour.

- title: Fatless sponge with strawberries
  introduction: Nothing but whisked eggs lifts this feather-light sandwich cake.
  meal: baking
  cuisine: british
  method: bake
  texture: soft
  temperature: room
  form: cake
  servings: 8
  minutes: 75
  activeMinutes: 22
  toppings: [strawberries, icing-sugar]
  ingredients:
    - 4 egg, at room temperature
    - 110 g caster-sugar
    - 110 g plain-flour
    - 300 g strawberries, washed and sliced
    - 150 g greek-yoghurt
    - 2 tsp icing-sugar
  steps:
    - Line a pair of 18 cm sandwich tins and heat the oven to 180 °C (160 °C fan).
    - Whisk the eggs and caster sugar on high speed for 8 minutes, until the beaters leave a thick trail. Sift in the flour and fold it through with a metal spoon.
    - Share between the tins and bake for 20 minutes, until set and springing back from a fingertip. Cool on a rack for 30 minutes.
    - Sandwich with the yoghurt and most of the strawberries. Put the rest on top, dust with the icing sugar and eat the same day.

- title: Steamed Chinese sponge
  introduction: Known in dim sum houses as ma lai go, it is bouncy, caramel-coloured and soft all over.
  meal: baking
  cuisine: chinese
  method: steam
  texture: soft
  temperature: warm
  form: cake
  servings: 6
  minutes: 90
  activeMinutes: 15
  ingredients:
    - 3 egg
    - 110 g brown-sugar
    - 70 ml lactose-free-milk
    - 3 tbsp rapeseed-oil
    - 1 tsp vanilla
    - 150 g plain-flour
    - 15 g cornflour
    - 2 tsp baking-powder
  steps:
    - Whisk the eggs and sugar for 5 minutes, until doubled in volume, then add the milk, oil and vanilla.
    - Sift in the plain flour and cornflour, fold until smooth and rest the batter for 25 minutes.
    - Sift over the baking powder, fold it in thoroughly and pour into a lined 18 cm tin.
    - Tie a cloth round the steamer lid to catch drips, with its ends well clear of the hob. Steam over a medium-high heat for 30 minutes, topping up with boiling water if it runs low, until a skewer comes out clean.
    - Slice after 18 minutes, when it is just warm.

- title: Courgette and lime cake
  introduction: Green flecks run through a moist sponge with a thin, mouth-watering lime icing.
  meal: baking
  cuisine: british
  method: bake
  texture: soft
  temperature: room
  form: cake
  servings: 12
  minutes: 120
  activeMinutes: 18
  toppings: [lime, icing-sugar]
  ingredients:
    - 2 lime, washed
    - 1.5 courgette, finely grated
    - 150 g caster-sugar
    - 7 tbsp rapeseed-oil
    - 100 g coconut-yoghurt
    - 25 g ginger, finely grated
    - 280 g self-raising-flour
    - 0.5 tsp bicarbonate-of-soda
    - 70 g icing-sugar
  steps:
    - Heat the oven to 180 °C (160 °C fan). Grate the rind from the limes and squeeze them.
    - Stir the courgette, caster sugar, oil, yoghurt and ginger with half the juice and most of the rind. Add the flour and bicarbonate of soda and mix briefly.
    - Bake in a lined 20 cm round tin for 55 minutes, until a skewer in the centre comes out clean. Leave on a rack for 45 minutes.
    - Slacken the icing sugar with enough of the remaining juice to make it pour, drizzle it over and finish with the rest of the rind.

- title: Honey spice cake with rye
  introduction: Pain d'épices is a lean, chewy loaf from Dijon that smells of Christmas.
  meal: baking
  cuisine: french
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 12
  minutes: 120
  activeMinutes: 12
  ingredients:
    - 250 g honey
    - 130 ml semi-skimmed-milk
    - 40 g butter
    - 150 g rye-flour
    - 110 g plain-flour
    - 1 tsp bicarbonate-of-soda
    - 3 tsp ground-ginger
    - 1.5 tsp cinnamon
    - 3 pinch ground-cloves
    - 1 egg
  steps:
    - Warm the honey, milk and butter over a low heat for 3 minutes, until melted together. Heat the oven to 160 °C (140 °C fan).
    - Combine the rye flour, plain flour, bicarbonate of soda, ginger, cinnamon and cloves. Whisk in the warm liquid little by little, then the egg.
    - Pour into a lined 21 cm loaf tin and bake for 55 minutes, until a deep, shiny brown and a skewer comes out clean.
    - Cool for 50 minutes, then wrap well. Slice it thinly.

- title: Puto, steamed rice cakes
  introduction: These small white Filipino cakes are mild, springy and only just sweet.
  meal: baking
  cuisine: southeast_asian
  method: steam
  texture: soft
  temperature: room
  form: muffins
  servings: 6
  minutes: 70
  activeMinutes: 10
  ingredients:
    - 200 g rice-flour
    - 70 g caster-sugar
    - 180 ml light-coconut-milk
    - 90 ml water
    - 1 tsp coconut-oil
    - 2.5 tsp baking-powder
  steps:
    - Whisk the rice flour, sugar, coconut milk and water, and let the batter stand for 30 minutes so that it loses its grittiness.
    - Rub small moulds or cups with the coconut oil and get a steamer simmering.
    - Stir the baking powder into the batter and fill the moulds to 1 cm below the rim.
    - Steam over a medium heat for 15 minutes, until domed and a cocktail stick comes out dry. Ease them out after 15 minutes.

- title: Blueberry and oat muffins
  introduction: Soaking the oats in buttermilk first makes these especially tender.
  meal: baking
  cuisine: north_american
  method: bake
  texture: soft
  temperature: room
  form: muffins
  servings: 12
  minutes: 65
  activeMinutes: 12
  toppings: [blueberries, oats]
  ingredients:
    - 80 g oats
    - 300 ml buttermilk
    - 1 egg
    - 5 tbsp rapeseed-oil
    - 100 g brown-sugar
    - 80 g apple-puree
    - 200 g plain-flour
    - 3 tsp baking-powder
    - 180 g blueberries, washed
  steps:
    - Soak most of the oats in the buttermilk for 15 minutes while the oven heats to 200 °C (180 °C fan).
    - Beat in the egg, oil, sugar and apple purée.
    - Add the flour, baking powder and blueberries together and fold with as few strokes as you can. Put a paper case for each serving in a muffin tin, fill them and sprinkle with the dry oats.
    - Bake for 22 minutes, until the berries have burst and the tops are firm. Move to a rack for 15 minutes.

- title: Pumpkin and seed muffins
  introduction: Deep orange and warmly spiced, with a crunchy green cap of seeds.
  meal: baking
  cuisine: north_american
  method: bake
  texture: firm
  temperature: room
  form: muffins
  servings: 10
  minutes: 70
  activeMinutes: 12
  toppings: [pumpkin-seeds]
  ingredients:
    - 2 tbsp ground-linseed
    - 120 ml gluten-free-oat-drink
    - 280 g pumpkin-puree
    - 120 ml maple-syrup
    - 5 tbsp rapeseed-oil
    - 160 g gluten-free-flour
    - 80 g buckwheat-flour
    - 3 tsp baking-powder
    - 2 tsp mixed-spice
    - 50 g pumpkin-seeds
  steps:
    - Heat the oven to 190 °C (170 °C fan). Stir the linseed into the oat drink and give it 5 minutes to thicken.
    - Whisk in the pumpkin purée, maple syrup and oil, then the gluten-free flour, buckwheat flour, baking powder and mixed spice.
    - Put a paper case for each serving in a muffin tin, mound in the batter and press the pumpkin seeds thickly over the tops.
    - Bake for 27 minutes, until cracked and a skewer comes out dry. They need 25 minutes of cooling for the crumb to firm.

- title: Raspberry and ricotta muffins
  introduction: Ricotta gives a rich, close crumb, broken by sharp bursts of fruit.
  meal: baking
  cuisine: italian
  method: bake
  texture: soft
  temperature: room
  form: muffins
  servings: 12
  minutes: 58
  activeMinutes: 13
  toppings: [raspberries]
  ingredients:
    - 250 g ricotta
    - 3 egg
    - 110 g caster-sugar
    - 50 g butter, melted
    - 1 tsp vanilla
    - 180 g self-raising-flour
    - 50 g ground-almonds
    - 150 g raspberries, washed
  steps:
    - Heat the oven to 190 °C (170 °C fan) and beat the ricotta until smooth. Add the eggs, sugar, butter and vanilla.
    - Fold in the flour and almonds to make a thick batter.
    - Put a paper case for each serving in a muffin tin, half fill them and drop in half the raspberries. Cover with the remaining batter and press the other berries on top.
    - Bake for 24 minutes, until pale gold and firm in the centre, and cool for 20 minutes.

- title: Lemon and poppy seed muffins
  introduction: Bright and speckled, with a crackly, sour-sweet top.
  meal: baking
  cuisine: north_american
  method: bake
  texture: soft
  temperature: room
  form: muffins
  servings: 10
  minutes: 55
  activeMinutes: 13
  toppings: [poppy-seeds, lemon-zest]
  ingredients:
    - 270 g plain-flour
    - 3 tsp baking-powder
    - 2 tbsp poppy-seeds
    - 150 g caster-sugar
    - 200 g soya-yoghurt
    - 80 ml soya-drink
    - 6 tbsp rapeseed-oil
    - 4 tsp lemon-zest, from washed fruit
    - 4 tbsp lemon-juice
  steps:
    - Heat the oven to 190 °C (170 °C fan). Mix the flour, baking powder and poppy seeds with most of the sugar.
    - In a jug, whisk the yoghurt, soya drink, oil, lemon zest and half the lemon juice. Pour into the bowl and stir until barely combined.
    - Put a paper case for each serving in a muffin tin, fill them and bake for 21 minutes, until peaked and springy.
    - Stir the leftover sugar into the leftover juice and spoon it over the hot muffins. It dries to a crust in 20 minutes.

- title: Banana and rice flour mini muffins
  introduction: Each is just a couple of plain, soft bites, for when you can manage only a little.
  meal: baking
  cuisine: international
  method: bake
  texture: soft
  temperature: room
  form: muffins
  servings: 6
  minutes: 50
  activeMinutes: 10
  ingredients:
    - 2 banana, very ripe
    - 80 ml rice-drink
    - 2 tbsp rapeseed-oil
    - 1 tbsp maple-syrup
    - 120 g rice-flour
    - 20 g cornflour
    - 1.5 tsp baking-powder
  steps:
    - Blend the bananas, rice drink, oil, maple syrup, rice flour and cornflour until smooth.
    - Let the batter sit for 15 minutes, while the oven heats to 180 °C (160 °C fan), then pulse in the baking powder.
    - Pour into a silicone mini muffin tray and bake for 15 minutes, until risen and no longer shiny.
    - Pop them out after 10 minutes. Freeze any that you will not eat by tomorrow.

- title: Plain scones
  introduction: A light hand and a hot oven are all that a good scone asks for.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: muffins
  servings: 8
  minutes: 45
  activeMinutes: 15
  ingredients:
    - 320 g self-raising-flour
    - 1 tsp baking-powder
    - 70 g butter, cold
    - 35 g caster-sugar
    - 180 ml lactose-free-milk
  steps:
    - Put a tray in the oven and heat it to 220 °C (200 °C fan). Save a little flour for the worktop, and rub the butter into the rest with the baking powder.
    - Add the sugar and nearly all the milk, and stir with a knife until the dough gathers.
    - Fold it over on itself a few times, press out 2.5 cm deep and cut into rounds 6 cm across.
    - Paint the tops with the remaining milk and bake on the hot tray for 12 minutes, until tall and golden with a split round the middle.
    - Cool under a tea towel for 15 minutes.

- title: Welsh cakes
  introduction: Somewhere between a scone and a biscuit, and cooked on the hob in minutes.
  meal: baking
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: biscuits
  servings: 4
  minutes: 20
  activeMinutes: 20
  toppings: [raisins, caster-sugar]
  ingredients:
    - 55 g butter, cold
    - 120 g self-raising-flour
    - 3 pinch nutmeg
    - 40 g caster-sugar
    - 35 g raisins
    - 1 egg-yolk
    - 20 ml semi-skimmed-milk
  steps:
    - Rub all but a scrap of the butter into the flour and nutmeg. Add the raisins and most of the sugar.
    - Bind with the egg yolk and milk, roll out 7 mm thick on baking paper and cut into small fluted rounds.
    - Wipe a large heavy pan with the scrap of butter. Cook over a medium-low heat for 3 to 4 minutes a side, until brown and cooked through.
    - Sprinkle with the remaining sugar straight from the pan.

- title: Swedish cardamom buns
  introduction: Soft knots of sweet dough with a cool, almost minty scent.
  meal: baking
  cuisine: nordic
  method: bake
  texture: firm
  temperature: room
  form: muffins
  servings: 12
  minutes: 175
  activeMinutes: 35
  toppings: [cardamom]
  ingredients:
    - 430 g strong-white-flour
    - 7 g dried-yeast
    - 0.5 tsp salt
    - 270 ml whole-milk, lukewarm
    - 110 g caster-sugar
    - 110 g butter, soft
    - 4 tsp cardamom, freshly ground if you can
  steps:
    - Put the flour, yeast, salt and nearly all the milk in a bowl with half each of the sugar, butter and cardamom. Knead for 10 minutes, until glossy, and let it rise for 1 hour.
    - Mash the remaining butter with most of the remaining sugar and cardamom.
    - Roll the dough into a 40 cm square, spread with the paste and fold in half. Cut a strip for each serving, twist it, wind it round your fingers and tuck the end through.
    - Prove on lined trays for 45 minutes, until puffy, and heat the oven to 220 °C (200 °C fan).
    - Brush with the last of the milk, sprinkle on the spare sugar and spice, and bake for 11 minutes, until golden brown. Cool for 25 minutes under a cloth.

- title: Madeleines
  introduction: Little shell-shaped sponges, faintly honeyed, are made for dipping in a cup.
  meal: baking
  cuisine: french
  method: bake
  texture: soft
  temperature: room
  form: biscuits
  servings: 6
  minutes: 100
  activeMinutes: 18
  ingredients:
    - 2 egg
    - 70 g caster-sugar
    - 1 tbsp honey
    - 120 g plain-flour
    - 1 tsp baking-powder
    - 1 tsp lemon-zest, from washed fruit
    - 70 g butter, melted
  steps:
    - Whisk the eggs, sugar and honey for 3 minutes, until pale. Fold in the flour, baking powder and lemon zest, then most of the butter.
    - Cover and chill for 1 hour, since cold batter is what raises the bump.
    - Heat the oven to 200 °C (180 °C fan). Brush a madeleine tin with the remaining butter and drop a spoonful into each shell, without spreading it.
    - Bake for 10 minutes, until the edges are brown and the bumps are firm. Knock them out and cool for 10 minutes.

- title: Hazelnut financiers
  introduction: Browned butter and roasted nuts give these small French cakes a praline flavour.
  meal: baking
  cuisine: french
  method: bake
  texture: firm
  temperature: room
  form: muffins
  servings: 8
  minutes: 55
  activeMinutes: 18
  toppings: [hazelnuts]
  ingredients:
    - 75 g butter
    - 100 g hazelnuts, roasted and skinned
    - 90 g icing-sugar
    - 35 g buckwheat-flour
    - 3 egg-white
  steps:
    - Cook the butter over a medium heat for 5 minutes, until it is flecked brown and smells toasty. Brush a little into a bun tin and cool the rest for 10 minutes.
    - Heat the oven to 190 °C (170 °C fan). Chop a few hazelnuts for the tops and grind the others finely with the icing sugar and flour.
    - Fork the egg whites to a light froth, stir in the ground mixture and then the butter.
    - Fill the hollows, add the chopped nuts and bake for 15 minutes, until crisp at the rim and set in the centre. Unmould after 10 minutes.

- title: Apricot flapjacks
  introduction: These are the chewy kind, with plenty of tangy fruit in every bar.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: bars
  servings: 10
  minutes: 100
  activeMinutes: 12
  toppings: [oats, dried-apricots]
  ingredients:
    - 130 g dairy-free-spread
    - 110 g golden-syrup
    - 40 g brown-sugar
    - 280 g oats
    - 5 tbsp ground-linseed
    - 22 dried-apricots, snipped small
  steps:
    - Heat the oven to 170 °C (150 °C fan). Let the dairy-free spread, syrup and sugar melt over a medium-low heat for 3 minutes, until just bubbling.
    - Stir in the oats, linseed and apricots, and press very firmly into a lined 20 cm square tin.
    - Bake for 27 minutes, until golden round the edge but still a little soft in the middle.
    - Mark into bars, then leave in the tin for 1 hour, or they will crumble.

- title: Black bean brownies
  introduction: Blended beans vanish completely, leaving a dense and fudgy square.
  meal: baking
  cuisine: north_american
  method: bake
  texture: soft
  temperature: room
  form: bars
  servings: 9
  minutes: 85
  activeMinutes: 12
  toppings: [vegan-dark-chocolate]
  ingredients:
    - 60 g gluten-free-oats
    - 360 g black-beans, well rinsed
    - 40 g cocoa
    - 150 ml maple-syrup
    - 4 tbsp coconut-oil, melted
    - 2 tsp vanilla
    - 1 tsp baking-powder
    - 70 g vegan-dark-chocolate, chopped
  steps:
    - Heat the oven to 180 °C (160 °C fan) and grind the oats finely in a food processor.
    - Add the beans, cocoa, maple syrup, coconut oil, vanilla and baking powder. Process for 3 minutes, until not a fleck of skin shows.
    - Stir in half the chocolate, spread in a lined 18 cm square tin and scatter the rest over.
    - Bake for 24 minutes, until the surface is dry and beginning to crack. Cool for 45 minutes before cutting, and keep in the fridge.

- title: Date and oat slices
  introduction: A thick seam of soft dates lies between layers of oaty crumble.
  meal: baking
  cuisine: north_american
  method: bake
  texture: firm
  temperature: room
  form: bars
  servings: 12
  minutes: 105
  activeMinutes: 20
  toppings: [oats, dates]
  ingredients:
    - 18 dates, chopped
    - 200 ml water
    - 1 tbsp lemon-juice
    - 190 g oats
    - 180 g wholemeal-flour
    - 60 g brown-sugar
    - 4 pinch bicarbonate-of-soda
    - 160 g dairy-free-spread
  steps:
    - Simmer the dates, water and lemon juice over a medium heat for 7 minutes, stirring, until they make a spreadable paste. Heat the oven to 180 °C (160 °C fan).
    - Rub the oats, flour, sugar, bicarbonate of soda and dairy-free spread into moist clumps.
    - Tamp a good half into a lined 20 cm square tin. Cover with the dates, then crumble on the rest and pat it down lightly.
    - Bake for 32 minutes, until evenly browned, and allow 50 minutes to cool before slicing.

- title: Tahini blondies
  introduction: They have the shiny top of a brownie and the taste of halva.
  meal: baking
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: room
  form: bars
  servings: 9
  minutes: 80
  activeMinutes: 12
  toppings: [sesame-seeds, dark-chocolate]
  ingredients:
    - 2 egg
    - 130 g brown-sugar
    - 200 g tahini, well stirred
    - 2 tsp vanilla
    - 70 g ground-almonds
    - 0.5 tsp baking-powder
    - 50 g dark-chocolate, chopped
    - 1 tbsp sesame-seeds
  steps:
    - Heat the oven to 170 °C (150 °C fan). Whisk the eggs with the sugar for 2 minutes, until thick and fawn-coloured.
    - Stir in the tahini and vanilla, which will stiffen the batter, then the almonds, baking powder and chocolate.
    - Coax into the corners of a lined 18 cm square tin and sprinkle with the sesame seeds.
    - Bake for 23 minutes, until puffed and set right across. They sink and turn chewy over 40 minutes of cooling.

- title: Cherry and almond bars
  introduction: Think of a Bakewell tart with fresh fruit and no pastry to roll.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: bars
  servings: 9
  minutes: 90
  activeMinutes: 20
  toppings: [cherries, flaked-almonds]
  ingredients:
    - 80 g butter, soft
    - 100 g caster-sugar
    - 3 egg
    - 190 g ground-almonds
    - 40 g gluten-free-flour
    - 2 tbsp raspberry-jam
    - 220 g cherries, stoned and halved
    - 25 g flaked-almonds
  steps:
    - Heat the oven to 180 °C (160 °C fan). Beat the butter and sugar until light, then add the eggs gradually with the ground almonds and flour.
    - Spread in a lined 20 cm square tin, dot with the jam and marble it in with the tip of a knife.
    - Lay the cherries on top and fill the gaps with the flaked almonds.
    - Bake for 33 minutes, until golden and firm at the centre. Cut into bars after 35 minutes.

- title: Oat and raisin cookies
  introduction: Crisp at the edge and bendy in the middle, with a good shake of cinnamon.
  meal: baking
  cuisine: north_american
  method: bake
  texture: firm
  temperature: room
  form: biscuits
  servings: 12
  minutes: 50
  activeMinutes: 14
  toppings: [raisins, oats]
  ingredients:
    - 90 g raisins
    - 100 g dairy-free-spread
    - 100 g brown-sugar
    - 50 g apple-puree
    - 100 g plain-flour
    - 0.5 tsp bicarbonate-of-soda
    - 1 tsp cinnamon
    - 140 g oats
  steps:
    - Plump the raisins in hot water for 5 minutes and drain them. Heat the oven to 180 °C (160 °C fan).
    - Beat the dairy-free spread, sugar and apple purée, then mix in the flour, bicarbonate of soda, cinnamon, oats and raisins.
    - Put a heap for each serving on lined trays, with room to spread, and squash to 1 cm thick.
    - Bake for 13 minutes, until browned at the edges only. Leave on the trays for 15 minutes to firm.

- title: Wholemeal digestives
  introduction: The home-made sort is crumblier and wheatier than the packet, and still stands up to dunking.
  meal: baking
  cuisine: british
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 10
  minutes: 70
  activeMinutes: 18
  ingredients:
    - 160 g wholemeal-flour
    - 70 g oat-bran
    - 55 g brown-sugar
    - 1 tsp baking-powder
    - 3 pinch salt
    - 100 g butter, cold and diced
    - 40 ml semi-skimmed-milk
  steps:
    - Stir the flour, oat bran, sugar, baking powder and salt, rub in the butter and add just enough of the milk to hold it together.
    - Flatten into a disc and chill for 20 minutes. Heat the oven to 180 °C (160 °C fan).
    - Roll to 4 mm between sheets of baking paper, cut out 7 cm rounds and prick each with a skewer.
    - Bake on lined trays for 15 minutes, until a shade darker all over, then crisp on a rack for 15 minutes.

- title: Rice flour shortbread
  introduction: Pale, fine and sandy, these thin fingers dissolve as you bite.
  meal: baking
  cuisine: british
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 10
  minutes: 100
  activeMinutes: 12
  toppings: [caster-sugar]
  ingredients:
    - 130 g butter, soft
    - 65 g caster-sugar
    - 0.5 tsp vanilla
    - 150 g rice-flour
    - 60 g cornflour
  steps:
    - Work the butter, vanilla and most of the sugar together with a wooden spoon, then add the rice flour and cornflour and squeeze into a dough.
    - Press evenly into a lined 18 cm square tin, prick in rows and chill for 20 minutes while the oven heats to 160 °C (140 °C fan).
    - Bake for 35 minutes, until the colour of pale straw.
    - Cut into fingers while hot, dredge with the remaining sugar and do not move them for 30 minutes.

- title: Pistachio and cranberry biscotti
  introduction: Baked, sliced and baked again, they are dry, jewelled and made for dunking.
  meal: baking
  cuisine: italian
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 10
  minutes: 95
  activeMinutes: 18
  toppings: [pistachios, dried-cranberries]
  ingredients:
    - 2 egg
    - 120 g caster-sugar
    - 2 tsp orange-zest, from washed fruit
    - 250 g plain-flour
    - 1 tsp baking-powder
    - 80 g pistachios
    - 70 g dried-cranberries
  steps:
    - Heat the oven to 180 °C (160 °C fan). Beat the eggs, sugar and orange zest, and mix in the flour, baking powder, pistachios and cranberries.
    - With damp hands, shape into flat logs 6 cm wide on a lined tray. Bake for 25 minutes, until firm and lightly coloured.
    - Cool for 15 minutes and lower the oven to 150 °C (130 °C fan). Saw on the slant into 1 cm slices.
    - Lay them flat and bake for 20 minutes, turning halfway, until dry. They finish hardening in 15 minutes on a rack.

- title: Soft amaretti
  introduction: A snowy, cracked shell hides a middle as tender as marzipan.
  meal: baking
  cuisine: italian
  method: bake
  texture: firm
  temperature: room
  form: biscuits
  servings: 10
  minutes: 55
  activeMinutes: 15
  toppings: [icing-sugar]
  ingredients:
    - 2 egg-white
    - 200 g ground-almonds
    - 130 g caster-sugar
    - 1 tbsp apricot-jam
    - 25 g icing-sugar
  steps:
    - Heat the oven to 160 °C (140 °C fan) and whisk the egg whites to soft peaks.
    - Stir in the almonds, caster sugar and jam. The foam will collapse into a sticky paste, as it should.
    - Roll into balls 3 cm across, coat thickly in the icing sugar and set on a lined tray.
    - Bake for 20 minutes, until crazed, golden underneath and cooked through. Cool for 20 minutes on the paper.

- title: Coconut macaroons
  introduction: Warming the mixture in a pan first keeps these toasty little peaks moist inside.
  meal: baking
  cuisine: french
  method: bake
  texture: firm
  temperature: room
  form: biscuits
  servings: 8
  minutes: 58
  activeMinutes: 15
  toppings: [desiccated-coconut]
  ingredients:
    - 3 egg-white
    - 100 g caster-sugar
    - 2 tsp honey
    - 160 g desiccated-coconut
    - 0.5 tsp vanilla
  steps:
    - Stir the egg whites, sugar, honey and coconut over a low heat for 5 minutes, until sticky and hot to the touch. Add the vanilla.
    - Cool for 10 minutes while the oven heats to 170 °C (150 °C fan).
    - Pinch spoonfuls into pyramids on a lined tray, using wet fingers.
    - Bake for 16 minutes, until firm with brown tips, and leave for 15 minutes before peeling them off.

- title: Flourless peanut butter cookies
  introduction: A bowl, a fork and a few things from the cupboard make a tray of rich, crumbly cookies.
  meal: baking
  cuisine: north_american
  method: bake
  texture: firm
  temperature: warm
  form: biscuits
  servings: 8
  minutes: 35
  activeMinutes: 8
  toppings: [peanuts]
  ingredients:
    - 240 g peanut-butter
    - 110 g brown-sugar
    - 1 egg
    - 0.5 tsp bicarbonate-of-soda
    - 20 g peanuts, chopped
  steps:
    - As the oven heats to 180 °C (160 °C fan), stir the peanut butter, sugar, egg and bicarbonate of soda until the mixture stiffens.
    - Roll into balls 3 cm across, flatten them on a lined tray with a criss-cross of the fork and press on the chopped peanuts.
    - Bake for 11 minutes, until puffed and set.
    - They break if moved hot, so wait 8 minutes, until just warm.

- title: Persian chickpea biscuits
  introduction: Tiny, clover-shaped nan-e nokhodchi are baked for New Year and melt away in the mouth.
  meal: baking
  cuisine: persian
  method: bake
  texture: firm
  temperature: room
  form: biscuits
  servings: 10
  minutes: 130
  activeMinutes: 28
  toppings: [pumpkin-seeds]
  ingredients:
    - 220 g gram-flour
    - 100 g icing-sugar
    - 1.5 tsp cardamom
    - 100 g coconut-oil, soft
    - 1 tsp rose-water
    - 10 g pumpkin-seeds, finely chopped
  steps:
    - Stir the flour in a dry pan over a medium-low heat for 8 minutes, until it smells roasted. Cool for 15 minutes, then sift with the icing sugar and cardamom.
    - Knead in the coconut oil and rose water for 4 minutes, until it holds together. Pat out 1.5 cm thick and rest somewhere cool for 40 minutes.
    - Heat the oven to 150 °C (130 °C fan). Stamp out shapes 3 cm wide, lift on to a lined tray and press a few bits of pumpkin seed on each.
    - Bake for 20 minutes, until the bases are faintly golden and the tops still pale. Leave untouched for 30 minutes.

- title: Orange and fennel seed rusks
  introduction: Greek paximadia are hard, lightly sweet and meant to be softened in a warm drink.
  meal: baking
  cuisine: greek
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 12
  minutes: 125
  activeMinutes: 18
  toppings: [fennel-seeds]
  ingredients:
    - 7 tbsp olive-oil
    - 130 ml orange-juice
    - 1 tbsp orange-zest, from washed fruit
    - 80 g caster-sugar
    - 2 tsp fennel-seeds, crushed
    - 350 g plain-flour
    - 2 tsp baking-powder
  steps:
    - Heat the oven to 180 °C (160 °C fan). Whisk the oil, orange juice, orange zest, sugar and fennel seeds until cloudy, then work in the flour and baking powder.
    - Form low, narrow loaves on a lined tray and cut most of the way through them at 1.5 cm intervals.
    - Bake for 25 minutes, until pale gold. Rest for 10 minutes, then finish the cuts.
    - Lower the oven to 130 °C (110 °C fan) and dry the slices on their sides for 50 minutes, until they do not give when pressed. Cool for 20 minutes.
