- title: Banana soft-serve
  introduction: Frozen bananas go from rubble to a smooth, whippy swirl in the food processor.
  meal: dessert
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 2
  minutes: 195
  activeMinutes: 8
  ingredients:
    - 3 banana, freckled
    - 45 ml gluten-free-oat-drink
    - 0.5 tsp vanilla
    - 1 pinch nutmeg
  steps:
    - Slice the bananas thinly, spread them on a lined tray and freeze for 3 hours, until hard.
    - Let them sit in the food processor for 5 minutes, then add the oat drink, vanilla and nutmeg.
    - Process for 3 minutes, pushing the pieces down between bursts, until suddenly pale and creamy. Eat straight away.

- title: Mango and lime sorbet
  introduction: Freezing the fruit first gives a dense, vivid sorbet with no churning.
  meal: dessert
  cuisine: caribbean
  method: no_cook
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 4
  minutes: 285
  activeMinutes: 14
  toppings: [lime]
  ingredients:
    - 2 mango, ripe, washed, peeled and cubed
    - 2 lime, washed
    - 2 tbsp golden-syrup
    - 60 ml coconut-water
  steps:
    - Freeze the mango in a single layer for 4 hours.
    - Finely grate a little rind from the limes, then squeeze them and stir the juice with the syrup and coconut water.
    - Grind the frozen fruit in a food processor and pour in the liquid as it runs, until thick and smooth.
    - Firm it in a tub in the freezer for 30 minutes, and serve in scoops with the rind on top.

- title: Raspberry frozen yoghurt
  introduction: Shocking pink and properly tart, with the pips sieved out.
  meal: dessert
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 6
  minutes: 270
  activeMinutes: 18
  ingredients:
    - 350 g raspberries (sieved), washed
    - 60 g caster-sugar
    - 2 tbsp honey
    - 450 g greek-yoghurt
    - 2 tsp lemon-juice
  steps:
    - Crush the raspberries with the sugar and leave for 10 minutes to run, then rub through a sieve.
    - Whisk the purée with the honey, yoghurt and lemon juice.
    - Freeze in a shallow tub for 4 hours, beating the frozen edges into the middle every hour, until it holds a scoop.
    - If it has been stored for longer, soften it in the fridge before serving.

- title: Lemon and basil granita
  introduction: Sharp Sicilian crystals cut through a dull or metallic taste.
  meal: dessert
  cuisine: italian
  method: simmer
  texture: soft
  temperature: frozen
  form: pudding
  servings: 4
  minutes: 225
  activeMinutes: 15
  toppings: [basil]
  ingredients:
    - 450 ml water
    - 95 g caster-sugar
    - 2 tsp lemon-zest (infused), from washed fruit
    - 25 g basil (infused), washed
    - 8 tbsp lemon-juice
  steps:
    - Heat the water, sugar and lemon zest over a medium heat for 4 minutes, until it just boils.
    - Save the smallest basil leaves. Bruise the rest, push them into the syrup and leave off the heat for 30 minutes.
    - Add the lemon juice and strain into a shallow freezer dish.
    - Freeze for 3 hours, raking with a fork every 40 minutes, until it is all loose crystals. Heap into glasses with the saved leaves.

- title: Watermelon granita
  introduction: Soft pink snow melts at once into a mouthful of juice.
  meal: dessert
  cuisine: italian
  method: no_cook
  texture: soft
  temperature: frozen
  form: pudding
  servings: 4
  minutes: 200
  activeMinutes: 14
  ingredients:
    - 700 g watermelon (sieved), washed, rind and pips removed
    - 40 g caster-sugar
    - 60 ml water
    - 0.5 tsp rose-water
  steps:
    - Liquidise the watermelon with the sugar, water and rose water for 1 minute, until the sugar has dissolved.
    - Sieve into a wide metal tin and freeze for 1 hour, until icy round the sides.
    - Mash with a fork and freeze for 2 hours more, mashing every 30 minutes to keep the flakes fine.
    - Let it stand in bowls for 5 minutes, until slushy.

- title: Pear sorbet
  introduction: Poaching the pears keeps this sorbet pale and mellow without anything sharp.
  meal: dessert
  cuisine: french
  method: simmer
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 6
  minutes: 350
  activeMinutes: 20
  ingredients:
    - 5 pear, very ripe, peeled, cored and chopped
    - 180 ml water
    - 70 g caster-sugar
    - 10 g ginger (infused), in thick slices
  steps:
    - Cook the pears, water, sugar and ginger under a lid over a medium-low heat for 12 minutes, until the fruit is soft and glassy.
    - Take out the ginger, blend the rest and pass it through a fine sieve. Cool for 30 minutes.
    - Freeze flat in a sealed bag for 4 hours.
    - Snap into pieces, whizz in a food processor until white and creamy, and refreeze for 50 minutes before scooping.

- title: Coconut and vanilla ice
  introduction: A little cornflour, as in Sicilian gelato, keeps this mild white ice smooth.
  meal: dessert
  cuisine: thai
  method: simmer
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 5
  minutes: 295
  activeMinutes: 18
  ingredients:
    - 650 ml light-coconut-milk
    - 25 g cornflour
    - 65 g caster-sugar
    - 2 tbsp golden-syrup
    - 2 tsp vanilla
  steps:
    - Whisk the coconut milk, cornflour, sugar and syrup together while cold.
    - Stir over a medium heat for 7 minutes, until it simmers and thickens to a thin custard. Add the vanilla.
    - Cool the pan in a basin of cold water for 30 minutes, stirring now and again.
    - Freeze in a deep tub for 4 hours, smoothing it with a stick blender every 80 minutes.
    - Let each scoop soften for 5 minutes, so that it is kind to the mouth.

- title: Pistachio kulfi
  introduction: Denser and slower to melt than other ices, it has the cooked-milk sweetness of an Indian summer evening.
  meal: dessert
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 420
  activeMinutes: 25
  toppings: [pistachios]
  ingredients:
    - 60 g pistachios
    - 400 ml evaporated-milk
    - 300 ml whole-milk
    - 2 tsp cornflour
    - 130 g condensed-milk
    - 0.5 tsp cardamom
  steps:
    - Grind most of the pistachios to a powder and chop the remainder.
    - Whisk the evaporated milk, whole milk and cornflour in a wide pan. Simmer over a medium-low heat for 18 minutes, stirring often, until noticeably thicker.
    - Add the condensed milk, cardamom and ground nuts, and cool for 30 minutes.
    - Fill cone or lolly moulds, add sticks and freeze for 6 hours.
    - Roll each mould between your palms to free it, and dip the tip in the chopped nuts.

- title: Dark chocolate sorbet
  introduction: Made with water, it tastes more purely of chocolate than any dairy ice.
  meal: dessert
  cuisine: french
  method: simmer
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 6
  minutes: 350
  activeMinutes: 18
  ingredients:
    - 500 ml water
    - 120 g caster-sugar
    - 50 g cocoa
    - 1 tsp decaf-coffee
    - 100 g vegan-dark-chocolate, finely chopped
  steps:
    - Whisk the water, sugar, cocoa and coffee over a medium heat for 5 minutes, until it has boiled up and turned glossy.
    - Off the heat, add the chocolate and mix with a stick blender for 30 seconds, so that it will not separate.
    - Pour into a tub and cool for 35 minutes.
    - Freeze for 5 hours, whisking hard every hour, until thick enough to scoop.

- title: Peanut butter ice cream
  introduction: Silken tofu takes the place of custard in a rich, smooth scoop that is filling for its size.
  meal: dessert
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 6
  minutes: 265
  activeMinutes: 12
  ingredients:
    - 300 g silken-tofu, from a newly opened pack, drained
    - 140 g peanut-butter
    - 120 ml maple-syrup
    - 220 ml soya-drink
    - 1 pinch salt
  steps:
    - Blend the tofu, peanut butter, maple syrup and salt with most of the soya drink for 2 minutes, until like satin.
    - Pour into cube trays and freeze for 4 hours. Keep the remaining soya drink in the fridge.
    - Turn the cubes into a food processor, wait 10 minutes and whizz with the reserved drink until thick and whipped.
    - Serve as it is, or return it to the freezer for a firmer scoop.

- title: Ricotta and honey ice
  introduction: Milky and gently floral, this Sicilian ice has no custard to cook.
  meal: dessert
  cuisine: italian
  method: no_cook
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 6
  minutes: 260
  activeMinutes: 12
  toppings: [honey]
  ingredients:
    - 500 g ricotta
    - 200 ml whole-milk
    - 25 g milk-powder
    - 120 g honey
    - 2 pinch cinnamon
  steps:
    - Put the ricotta, whole milk, milk powder, cinnamon and most of the honey in a blender and run it for 2 minutes, until no grain remains.
    - Freeze in a loaf tin for 2 hours, then beat thoroughly with a fork or whisk.
    - Cover and freeze for another 2 hours, beating again halfway, until it holds its shape.
    - Soften for 8 minutes and serve with the last of the honey.

- title: Ginger and lemon ice chips
  introduction: Thin, zingy slivers to let melt on your tongue when even sipping is an effort.
  meal: dessert
  cuisine: international
  method: simmer
  texture: firm
  temperature: frozen
  form: bowl
  servings: 4
  minutes: 165
  activeMinutes: 8
  ingredients:
    - 30 g ginger (infused), thinly sliced
    - 400 ml water
    - 2 tbsp golden-syrup
    - 2 tbsp lemon-juice
  steps:
    - Simmer the ginger in the water over a low heat for 10 minutes, until pale gold.
    - Stir in the syrup and lemon juice and cool for 25 minutes.
    - Strain into a large freezer bag, seal it and lay it on a tray so that the liquid is about 4 mm deep. Freeze for 2 hours, until solid.
    - Tap the bag with a rolling pin to make small chips. Suck them slowly instead of crunching.

- title: Peaches and cream lollies
  introduction: Tinned peaches make a smooth, mild lolly with a white vanilla tip.
  meal: dessert
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 355
  activeMinutes: 10
  ingredients:
    - 150 ml single-cream
    - 25 g icing-sugar
    - 0.5 tsp vanilla
    - 400 g tinned-peaches
  steps:
    - Stir the cream, icing sugar and vanilla, and share half of it between lolly moulds. Freeze for 45 minutes, until firm on top.
    - Blend the peaches with the other half until completely smooth.
    - Top up the moulds, push in sticks and freeze for 5 hours. A moment under the warm tap releases them.

- title: Pineapple and mint lollies
  introduction: Green-flecked and tingling, they leave your mouth feeling fresh.
  meal: dessert
  cuisine: south_american
  method: no_cook
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 315
  activeMinutes: 12
  toppings: [mint]
  ingredients:
    - 500 g pineapple (sieved), ripe, peeled, cored and chopped
    - 80 ml water
    - 2 tbsp caster-sugar
    - 1 tbsp lime-juice
    - 12 g mint, washed, leaves picked
  steps:
    - Purée the pineapple with the water, sugar and lime juice, and push it through a coarse sieve to catch the fibres.
    - Return it to the blender with the mint and pulse until the leaves are tiny specks.
    - Skim off the foam, pour into moulds with sticks and freeze for 5 hours, until hard.

- title: Cucumber and apple lollies
  introduction: These are barely sweet and very cooling, more like a drink on a stick.
  meal: dessert
  cuisine: british
  method: no_cook
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 310
  activeMinutes: 8
  ingredients:
    - 1 cucumber (sieved), washed
    - 200 ml apple-juice
    - 120 g apple-puree
    - 1 tbsp maple-syrup
  steps:
    - Peel the cucumber, halve it lengthways and scrape out the watery middle.
    - Blend the flesh with the apple juice and strain it, then whisk in the apple purée and maple syrup.
    - Fill lolly moulds to 5 mm below the top, as the mixture expands. Add sticks and freeze for 5 hours.

- title: Strawberry milk lollies
  introduction: Cooking the berries briefly gives the flavour of a proper milkshake and stops the lollies turning icy.
  meal: dessert
  cuisine: british
  method: simmer
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 335
  activeMinutes: 12
  ingredients:
    - 300 g strawberries (sieved), hulled and chopped
    - 2 tsp caster-sugar
    - 250 ml whole-milk
    - 80 g condensed-milk
  steps:
    - Stir the strawberries and sugar over a medium heat for 7 minutes, until soft and syrupy. Cool for 20 minutes.
    - Blend with the whole milk and condensed milk until evenly pink, and sieve into a jug.
    - Pour into small moulds, fit the sticks and freeze for 5 hours, until solid to the centre.

- title: Avocado and coconut paletas
  introduction: Pale green Mexican lollies stay velvety even when frozen hard.
  meal: dessert
  cuisine: mexican
  method: no_cook
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 312
  activeMinutes: 10
  ingredients:
    - 300 ml light-coconut-milk
    - 70 g caster-sugar
    - 1 pinch salt
    - 2 avocado, ripe, washed
  steps:
    - Run the coconut milk, sugar and salt in a blender for 30 seconds to dissolve the sugar.
    - Add the avocado flesh, leaving out any brown or stringy parts, and blend until thick and flawless.
    - Spoon into moulds and bang them on the worktop to shift air pockets. Insert sticks and freeze for 5 hours.

- title: Rice pudding paletas
  introduction: Mexico's cinnamon-scented arroz con leche is blended smooth here and frozen on a stick.
  meal: dessert
  cuisine: mexican
  method: simmer
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 360
  activeMinutes: 15
  toppings: [cinnamon]
  ingredients:
    - 70 g pudding-rice
    - 550 ml rice-drink
    - 200 ml coconut-milk, chilled
    - 55 g brown-sugar
    - 0.5 tsp cinnamon
  steps:
    - Simmer the pudding rice in the rice drink over a low heat, partly covered, for 30 minutes, stirring at times, until mushy.
    - Add the coconut milk, sugar and cinnamon and blend for 2 minutes, since whole grains would freeze hard. Use a stick blender, as hot liquid can burst from a closed jug.
    - Cool it fast by standing the jug in very cold water for 15 minutes.
    - Fill lolly moulds, add sticks and freeze at once for 5 hours. Do not refreeze any that have thawed.

- title: Frozen custard lollies
  introduction: Real egg custard freezes into a mellow, nourishing lolly that you can take slowly.
  meal: dessert
  cuisine: british
  method: simmer
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 4
  minutes: 345
  activeMinutes: 15
  ingredients:
    - 3 egg
    - 3 tbsp golden-syrup
    - 2 tsp cornflour
    - 400 ml lactose-free-milk
    - 1 tsp vanilla
    - 1 pinch nutmeg
  steps:
    - Beat the eggs, syrup and cornflour in a heavy pan, then add the milk.
    - Stir without stopping over a medium-low heat for 10 minutes, until it is steaming and coats the back of the spoon. Do not let it boil.
    - Add the vanilla and nutmeg, strain into a jug and stand that in cold water for 25 minutes.
    - Pour into large lolly moulds with sticks and freeze for 5 hours. Let a lolly lose its frost before it touches your lips.

- title: Fudge lollies with malt
  introduction: Like a malted chocolate bedtime drink, frozen until soft and fudgy.
  meal: dessert
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 4
  minutes: 340
  activeMinutes: 12
  ingredients:
    - 45 g malted-milk-powder
    - 35 g milk-powder
    - 2 tbsp cocoa
    - 1 tbsp brown-sugar
    - 1 tbsp cornflour
    - 450 ml whole-milk
  steps:
    - Put the malted milk powder, plain milk powder, cocoa, sugar and cornflour in a pan. Make a paste with a little of the whole milk before adding the rest.
    - Whisk over a medium heat for 6 minutes, until it simmers and turns as thick as a sauce.
    - Cool for 25 minutes, whisking occasionally so that no skin forms.
    - Divide between large moulds, set the sticks in place and freeze for 5 hours.

- title: Blueberry and skyr ripple pops
  introduction: Ribbons of inky fruit run through a thick, white, creamy lolly.
  meal: dessert
  cuisine: nordic
  method: simmer
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 335
  activeMinutes: 14
  ingredients:
    - 220 g blueberries (sieved)
    - 3 tbsp honey
    - 320 g skyr
    - 90 ml whole-milk
  steps:
    - Cook the blueberries with half the honey over a medium heat for 8 minutes, until burst and thick. Sieve out the skins and cool for 15 minutes.
    - Loosen the skyr with the milk and the rest of the honey.
    - Drop alternate spoonfuls of white and purple into lolly moulds and draw a skewer through them just once.
    - Add sticks and freeze for 5 hours, until firm.

- title: Orange and buttermilk sherbet
  introduction: Halfway to a sorbet, it is light, tangy and the palest shade of orange.
  meal: dessert
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: frozen
  form: pudding
  servings: 6
  minutes: 315
  activeMinutes: 15
  toppings: [orange-zest]
  ingredients:
    - 100 g caster-sugar
    - 1 tbsp orange-zest (infused), from washed fruit
    - 300 ml orange-juice
    - 1 tbsp lemon-juice
    - 350 ml buttermilk
  steps:
    - Rub the sugar with most of the orange zest for 1 minute, until it is wet and bright.
    - Stir in the orange juice and lemon juice until dissolved, then strain into the buttermilk.
    - Freeze in a shallow box for 3 hours, until nearly solid, and beat to a smooth slush in a food processor.
    - Freeze again for 2 hours. Top the scoops with the remaining zest.
