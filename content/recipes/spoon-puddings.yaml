- title: Baked rice pudding with nutmeg
  introduction: After a few minutes of your time, a slow oven does the rest.
  meal: dessert
  cuisine: british
  method: bake
  texture: soft
  temperature: warm
  form: pudding
  servings: 4
  minutes: 150
  activeMinutes: 6
  toppings: [nutmeg]
  ingredients:
    - 2 tsp butter
    - 90 g pudding-rice
    - 40 g caster-sugar
    - 900 ml whole-milk
    - 5 pinch nutmeg
  steps:
    - Heat the oven to 150 °C (130 °C fan) and rub a deep 18 by 24 cm baking dish with the butter.
    - Stir the rice, sugar and milk together in the dish and bake for 30 minutes.
    - Stir again, dust with the nutmeg and bake for a further 90 minutes, until the grains are very soft and the pudding wobbles lazily.
    - Spoon into bowls, leaving the skin behind if your mouth is tender, and cool for 15 minutes, until just warm. Chill leftovers promptly and eat within 24 hours.

- title: Kheer with pistachios
  introduction: Milk is simmered down with a little basmati until it is ivory-coloured and sweet.
  meal: dessert
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: warm
  form: pudding
  servings: 4
  minutes: 70
  activeMinutes: 20
  toppings: [pistachios, sultanas]
  ingredients:
    - 1000 ml whole-milk
    - 55 g basmati-rice, rinsed
    - 45 g caster-sugar
    - 0.5 tsp cardamom
    - 20 g sultanas
    - 30 g pistachios, sliced
  steps:
    - Bring the milk to the boil in a wide, heavy pan over a medium heat, which takes about 8 minutes, and add the rice.
    - Simmer on a low heat for 35 minutes, often scraping the base and sides, until the grains are breaking and the milk coats the spoon.
    - Add the sugar, cardamom and sultanas and cook for 5 minutes more. It should still pour.
    - Ladle into small bowls and top with the pistachios after 15 minutes, when just warm. Refrigerate any extra at once and use within 24 hours.

- title: Sholeh zard, saffron rice pudding
  introduction: This glowing Persian pudding is made with water, so it is light as well as soft.
  meal: dessert
  cuisine: persian
  method: simmer
  texture: soft
  temperature: warm
  form: pudding
  servings: 4
  minutes: 90
  activeMinutes: 15
  toppings: [cinnamon]
  ingredients:
    - 120 g jasmine-rice, rinsed
    - 1000 ml water
    - 3 pinch saffron
    - 90 g caster-sugar
    - 1 tbsp coconut-oil
    - 2 tsp rose-water
    - 4 pinch cinnamon
  steps:
    - Bring the rice and water to the boil and simmer over a low heat, partly covered, for 40 minutes, until a grain smears to nothing between your fingers.
    - Meanwhile, crush the saffron and steep it in a splash of hot water.
    - Stir in the saffron, sugar and coconut oil. Cook gently for 20 minutes, stirring often, until thick and evenly gold, then add the rose water.
    - Pour into shallow bowls and cool for 20 minutes, until lukewarm. Draw fine lines of cinnamon across the top.
    - Put any spare bowls straight in the fridge and eat them within 24 hours.

- title: Mango sticky rice
  introduction: Short-grain rice stands in for the Thai glutinous kind and soaks up sweet coconut just as well.
  meal: dessert
  cuisine: thai
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 4
  minutes: 48
  activeMinutes: 12
  toppings: [mango, light-coconut-milk]
  ingredients:
    - 150 g sushi-rice, rinsed
    - 230 ml water
    - 250 ml light-coconut-milk
    - 35 g caster-sugar
    - 2 pinch salt
    - 1.5 mango, very ripe, washed
  steps:
    - Bring the rice and water to a simmer, cover tightly and cook on a very low heat for 15 minutes, until tender.
    - Meanwhile, warm the coconut milk, sugar and salt over a low heat for 3 minutes, until the sugar has gone.
    - Take the rice off the heat and stir in most of this sauce. Cover and leave for 22 minutes, until absorbed and just warm.
    - Peel and slice the mango, lay it beside mounds of the rice and spoon the remaining sauce over. Eat it freshly made.

- title: Muhallabi with rose water
  introduction: Cool, white and barely set, this milk pudding slips down with no effort.
  meal: dessert
  cuisine: middle_eastern
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 3
  minutes: 145
  activeMinutes: 12
  toppings: [honey]
  ingredients:
    - 45 g cornflour
    - 700 ml lactose-free-milk
    - 25 g caster-sugar
    - 1.5 tsp rose-water
    - 2 tsp honey
  steps:
    - Slake the cornflour with a little of the cold milk. Heat the rest with the sugar over a medium heat for 5 minutes, until steaming.
    - Whisk in the paste and keep stirring for 4 minutes, until it bubbles thickly and has lost its chalky taste.
    - Add the rose water and pour into glasses. Stand for 10 minutes, then cover and chill for 2 hours.
    - Run a thin thread of honey over each before serving.

- title: Tapioca pudding with honeydew
  introduction: Slippery pearls float in cold, pale green melon and coconut in this Cantonese favourite.
  meal: dessert
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 100
  activeMinutes: 12
  toppings: [honeydew-melon]
  ingredients:
    - 90 g tapioca, small pearls
    - 500 g honeydew-melon, very ripe, washed, peeled and deseeded
    - 250 ml light-coconut-milk
    - 35 g caster-sugar
  steps:
    - Rain the tapioca into a large pan of boiling water and simmer over a medium heat for 12 minutes, stirring now and then.
    - Cover and leave off the heat for 12 minutes, until the white dots have vanished. Rinse in a sieve under the cold tap.
    - Finely dice the softest part of the melon. Blend the rest with the coconut milk and sugar.
    - Stir in the pearls and diced fruit, and chill for 1 hour. Eat it the same day, before the melon turns bitter.

- title: Vietnamese banana and tapioca pudding
  introduction: In chè chuối, bananas poach until silky in a loose coconut pudding.
  meal: dessert
  cuisine: vietnamese
  method: simmer
  texture: soft
  temperature: warm
  form: pudding
  servings: 4
  minutes: 55
  activeMinutes: 12
  toppings: [banana]
  ingredients:
    - 45 g tapioca, small pearls
    - 3 banana, ripe, thickly sliced
    - 30 g brown-sugar
    - 1 pinch salt
    - 300 ml water
    - 350 ml light-coconut-milk
  steps:
    - Soak the tapioca in a bowl of cold water for 15 minutes. Toss the bananas with the sugar and salt and let them wait alongside.
    - Bring the measured water to the boil, add the drained pearls and simmer over a medium-low heat for 10 minutes, stirring, until nearly clear.
    - Add the coconut milk and the bananas with their syrup. Cook very gently for 7 minutes, until the fruit is soft and the pearls are glassy.
    - Cool in bowls for 15 minutes, until just warm, by which time it will have thickened.

- title: Haupia, coconut milk squares
  introduction: Hawaii's cool, wobbly white squares are firm enough to pick up and melt as you eat.
  meal: dessert
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 205
  activeMinutes: 12
  ingredients:
    - 50 g cornflour
    - 220 ml coconut-water
    - 220 ml coconut-milk
    - 50 g caster-sugar
  steps:
    - Whisk the cornflour into the coconut water until no lumps remain.
    - Bring the coconut milk and sugar to a simmer, pour in the mixture and stir over a medium-low heat for 8 minutes, until very thick, glossy and pulling from the pan.
    - Scrape into a small wetted dish, to a depth of about 2 cm, and smooth the top. Cool for 10 minutes.
    - Cover and chill for 3 hours, then cut into squares with a wet knife.

- title: Semolina pudding with cherry sauce
  introduction: German children grow up on this soothing bowl, with its puddle of dark red fruit.
  meal: dessert
  cuisine: central_european
  method: simmer
  texture: smooth
  temperature: warm
  form: pudding
  servings: 2
  minutes: 32
  activeMinutes: 15
  toppings: [cherries]
  ingredients:
    - 150 g cherries (sieved), sweet, stoned
    - 4 tsp caster-sugar
    - 480 ml semi-skimmed-milk
    - 0.5 tsp vanilla
    - 45 g semolina
  steps:
    - Stew the cherries with a splash of water and a little of the sugar, covered, over a medium-low heat for 8 minutes, until collapsed. Blend and sieve.
    - Bring the milk, vanilla and remaining sugar to a simmer in another pan, and shower in the semolina as you whisk.
    - Stir over a low heat for 5 minutes, until the whisk leaves tracks.
    - Pour into bowls, leave for 10 minutes, until just warm, and spoon the sauce into the middle.

- title: Crème caramel
  introduction: A trembling custard turns out in its own pool of amber sauce.
  meal: dessert
  cuisine: french
  method: bake
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 450
  activeMinutes: 20
  ingredients:
    - 110 g caster-sugar
    - 450 ml whole-milk
    - 3 egg
    - 1 egg-yolk
    - 1 tsp vanilla
  steps:
    - Heat the oven to 150 °C (130 °C fan). Dissolve a good half of the sugar in a splash of water, then boil over a medium heat for 6 minutes, without stirring, until amber. Pour it carefully into ramekins.
    - Warm the milk for 3 minutes, until steaming. Stir it into the eggs, egg yolk, vanilla and remaining sugar, and strain over the caramel.
    - Stand the ramekins in a tin, add hot water to halfway up their sides and bake for 40 minutes, until set and a knife tip comes out clean.
    - Cool for 30 minutes and chill for 6 hours, so that the caramel melts. Loosen the edges and upend on to saucers.

- title: Pouring custard with sliced banana
  introduction: The nursery pudding, made properly, with a little cornflour to stop it curdling.
  meal: dessert
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: pudding
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [banana]
  ingredients:
    - 2 egg-yolk
    - 5 tsp cornflour
    - 1 tbsp caster-sugar
    - 420 ml lactose-free-milk
    - 0.5 tsp vanilla
    - 1 banana, ripe
  steps:
    - In a cold saucepan, whisk the egg yolks, cornflour and sugar to a paste, then gradually add the milk.
    - Stir over a medium heat for 7 minutes, until the first bubbles break and it thickly coats the back of the spoon. Add the vanilla.
    - Slice the banana thinly into wide bowls and pour the custard over. It will be just warm in 8 minutes.

- title: Ginger milk pudding
  introduction: Fresh ginger juice scents this Cantonese steamed milk, which is as delicate as a pudding can be.
  meal: dessert
  cuisine: chinese
  method: steam
  texture: smooth
  temperature: warm
  form: pudding
  servings: 2
  minutes: 58
  activeMinutes: 12
  ingredients:
    - 20 g ginger (infused), grated
    - 440 ml lactose-free-milk
    - 5 tsp caster-sugar
    - 3 egg-white
  steps:
    - Squeeze the ginger through a tea strainer into a pan and discard the pulp. Let the juice bubble over a medium heat for 20 seconds, so that it will not curdle the milk.
    - Add the milk and sugar, warm for 2 minutes to dissolve, then cool for 5 minutes.
    - Loosen the egg whites with a fork, stir in the milk and strain into small bowls. Cover each with foil.
    - Steam over gently simmering water for 18 minutes, until set with an even quiver.
    - Uncover and leave for 20 minutes, until just warm.

- title: Whipped cranberry semolina
  introduction: Beating turns a dark red porridge into Finnish vispipuuro, a tart pink cloud.
  meal: dessert
  cuisine: nordic
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 80
  activeMinutes: 22
  toppings: [oat-drink]
  ingredients:
    - 200 g cranberries (sieved)
    - 600 ml water
    - 80 g caster-sugar
    - 70 g semolina
    - 200 ml oat-drink, chilled
  steps:
    - Boil the cranberries in the water over a medium heat for 10 minutes, until all have popped. Rub through a sieve and return the juice to the pan.
    - Add the sugar, whisk in the semolina and simmer on a low heat for 7 minutes, stirring, until thick.
    - Sit the pan in a sink of very cold water for 45 minutes, until quite cold.
    - Beat with an electric whisk for 7 minutes, until pale and fluffy. Serve with the oat drink poured round it.

- title: Thai pumpkin custard
  introduction: Slivers of pumpkin steam to softness inside a caramel-tinted coconut custard.
  meal: dessert
  cuisine: thai
  method: steam
  texture: soft
  temperature: warm
  form: pudding
  servings: 4
  minutes: 85
  activeMinutes: 15
  toppings: [pumpkin]
  ingredients:
    - 250 g pumpkin, peeled and cut into thin strips
    - 3 egg
    - 60 g brown-sugar
    - 200 ml coconut-milk
    - 2 tsp rice-flour
    - 1 pinch salt
  steps:
    - Spread the pumpkin in a shallow heatproof dish and steam over a medium heat for 6 minutes, until starting to soften. Tip away any liquid.
    - Stir the eggs, sugar, coconut milk, rice flour and salt until the sugar dissolves, raising as little froth as you can. Strain it over the pumpkin.
    - Cover with a plate and steam on a low heat for 35 minutes, until the custard is set in the middle.
    - Rest for 30 minutes, until lukewarm, and serve in spoonfuls or squares.

- title: Tofu pudding with ginger syrup
  introduction: Thin scoops of silken tofu lie in a mellow brown syrup, like the douhua of Chinese street stalls.
  meal: dessert
  cuisine: chinese
  method: steam
  texture: smooth
  temperature: warm
  form: pudding
  servings: 2
  minutes: 20
  activeMinutes: 6
  toppings: [silken-tofu]
  ingredients:
    - 45 g brown-sugar
    - 120 ml water
    - 16 g ginger (infused), sliced and bruised
    - 350 g silken-tofu, drained
  steps:
    - Simmer the sugar, water and ginger over a medium-low heat for 10 minutes, until it smells warm and looks like a thin syrup.
    - Meanwhile, steam the tofu on a plate over a medium heat for 6 minutes, until heated to the centre.
    - Skim it into bowls in wide, shallow slices with a large spoon, and strain the syrup on top.
    - Give it 6 minutes, until just warm.

- title: Buttermilk panna cotta with peaches
  introduction: Lighter and fresher than the usual kind, with soft golden fruit on top.
  meal: dessert
  cuisine: italian
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 265
  activeMinutes: 10
  toppings: [tinned-peaches]
  ingredients:
    - 2 tsp gelatine
    - 150 ml single-cream
    - 45 g caster-sugar
    - 0.5 tsp vanilla
    - 320 ml buttermilk
    - 200 g tinned-peaches
  steps:
    - Sprinkle the gelatine over a splash of cold water and let it swell for 5 minutes.
    - Heat the cream and sugar over a low heat for 3 minutes, until hot but not boiling. Off the heat, stir in the gelatine and vanilla until dissolved.
    - Wait 8 minutes, then whisk in the buttermilk and pour into glasses.
    - Chill for 4 hours, until softly set. Chop the peaches small and pile them on.

- title: Almond jelly with lychees
  introduction: Milky white diamonds and perfumed fruit bob in a very cold, thin syrup.
  meal: dessert
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 120
  activeMinutes: 12
  toppings: [tinned-lychees]
  ingredients:
    - 500 ml almond-drink
    - 1 tsp agar, powdered
    - 55 g caster-sugar
    - 150 ml water, boiling
    - 230 g tinned-lychees, finely chopped
  steps:
    - Whisk the almond drink, agar and half the sugar in a pan. Bring to the boil and simmer over a medium-low heat for 3 minutes, until no specks cling to the spoon.
    - Pour into a shallow dish. Dissolve the other half of the sugar in the water and add the lychees.
    - After 15 minutes, move both to the fridge for 90 minutes, until the jelly is set and the syrup cold.
    - Cut the jelly into small diamonds and slide them into bowls with the fruit and syrup.

- title: Chocolate blancmange
  introduction: An old-fashioned moulded pudding that tastes like a cold cup of cocoa.
  meal: dessert
  cuisine: british
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 270
  activeMinutes: 12
  ingredients:
    - 55 g cornflour
    - 20 g cocoa
    - 30 g milk-powder
    - 45 g caster-sugar
    - 650 ml whole-milk
    - 30 g dark-chocolate, chopped
  steps:
    - Mix the cornflour, cocoa, milk powder and sugar in a saucepan and work in the whole milk a little at a time.
    - Whisk over a medium heat for 8 minutes, until it heaves with slow bubbles, then for 1 minute more. Melt in the chocolate.
    - Rinse a mould with cold water, fill it and press baking paper on the surface. Cool for 15 minutes.
    - Refrigerate for 4 hours. Draw the edge away with a fingertip and shake it out on to a plate.

- title: Silken tofu chocolate mousse
  introduction: The blender makes this rich and satiny, and there is no raw egg in it.
  meal: dessert
  cuisine: french
  method: microwave
  texture: smooth
  temperature: cold
  form: pudding
  servings: 3
  minutes: 20
  activeMinutes: 6
  toppings: [cocoa]
  ingredients:
    - 90 g vegan-dark-chocolate, in pieces
    - 350 g silken-tofu, from a newly opened pack, drained
    - 2 tbsp maple-syrup
    - 1 tsp vanilla
    - 0.5 tsp cocoa
  steps:
    - Melt the chocolate in the microwave on medium power for 2 minutes, stirring halfway, until no lumps are left.
    - Blend the tofu, maple syrup and vanilla for 1 minute, then pour in the chocolate and blend again until evenly dark.
    - Spoon into small cups and put them in the freezer for 12 minutes, until cold and softly thickened. Longer in the fridge makes it firmer.
    - Sift the cocoa over the top.

- title: Avocado and cocoa pots
  introduction: Ripe avocado and dates whip into something very like chocolate ganache.
  meal: dessert
  cuisine: south_american
  method: no_cook
  texture: smooth
  temperature: cold
  form: pudding
  servings: 2
  minutes: 18
  activeMinutes: 8
  ingredients:
    - 3 dates
    - 1 avocado, ripe, washed and chilled
    - 3 tbsp cocoa
    - 110 ml gluten-free-oat-drink, chilled
    - 2 pinch cinnamon
  steps:
    - Soften the dates in boiling water for 10 minutes. Rinse them cold and slip off their skins.
    - Scoop the avocado into a small blender with the dates, cocoa, oat drink and cinnamon.
    - Blend for 2 minutes, scraping the sides, until perfectly glossy. Spoon into pots and eat the same day.

- title: Butterscotch pudding
  introduction: Letting the sugar bubble in butter first gives a real toffee depth.
  meal: dessert
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 150
  activeMinutes: 15
  ingredients:
    - 25 g butter
    - 75 g brown-sugar
    - 170 ml evaporated-milk
    - 40 g cornflour
    - 570 ml semi-skimmed-milk
    - 2 pinch salt
  steps:
    - Stir the butter and sugar over a medium heat for 3 minutes, until foaming and smelling of toffee.
    - Take the pan off the heat and add the evaporated milk slowly, as it will spit. Stir until any hard bits dissolve.
    - Blend the cornflour with the semi-skimmed milk and salt, pour it in and whisk over a medium heat for 6 minutes, until boiling and thick.
    - Share among cups, cover after 10 minutes and chill for 2 hours.

- title: Sweet potato and maple pots
  introduction: They taste like the filling of an autumn pie, and are smooth enough to need no chewing.
  meal: dessert
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 130
  activeMinutes: 12
  toppings: [maple-syrup]
  ingredients:
    - 2 sweet-potato, peeled and thinly sliced
    - 250 ml rice-drink
    - 120 ml coconut-milk
    - 1 tbsp cornflour
    - 3 tbsp maple-syrup
    - 2 pinch nutmeg
  steps:
    - Simmer the sweet potatoes in the rice drink, covered, over a low heat for 16 minutes, until they fall off a fork.
    - Add the coconut milk, cornflour, nutmeg and most of the maple syrup, and blend until velvety. Use a stick blender, as hot liquid can burst from a closed jug.
    - Return to a low heat and stir for 3 minutes, until the purée plops and thickens.
    - Fill small pots, cool for 10 minutes and chill for 90 minutes. Pour the last of the syrup on top.

- title: Gooseberry fool
  introduction: Sharp green fruit rippled through soft cream is the taste of an English June.
  meal: dessert
  cuisine: british
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 80
  activeMinutes: 15
  toppings: [gooseberries]
  ingredients:
    - 400 g gooseberries, washed, topped and tailed
    - 50 g caster-sugar
    - 2 tbsp elderflower-cordial
    - 120 ml double-cream
    - 150 g greek-yoghurt
  steps:
    - Cook the gooseberries, sugar and cordial over a medium-low heat for 12 minutes, until burst and pulpy.
    - Crush with a fork, spread on a plate and chill for 55 minutes, until thoroughly cold.
    - Whip the cream until it just holds a shape, and fold in the yoghurt.
    - Streak most of the fruit through it, heap into glasses and top with the remainder.

- title: Rhubarb and ginger fool
  introduction: Roasting keeps the rhubarb pink and intense, and thick yoghurt keeps the fool light.
  meal: dessert
  cuisine: british
  method: roast
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 95
  activeMinutes: 10
  toppings: [rhubarb]
  ingredients:
    - 400 g rhubarb, cut into fingers
    - 15 g ginger, finely grated
    - 60 g caster-sugar
    - 2 tbsp orange-juice
    - 350 g greek-yoghurt
  steps:
    - Heat the oven to 200 °C (180 °C fan) and toss the rhubarb with the ginger, sugar and orange juice in a baking dish.
    - Roast for 18 minutes, until it slumps when nudged. Cool for 15 minutes, then refrigerate for 45 minutes.
    - Lift out a few neat pieces. Mash the rest without its syrup and fold it loosely into the yoghurt.
    - Serve topped with the whole pieces and a spoonful of the pink syrup.

- title: Prune whip
  introduction: Dark, mellow fruit is folded into something airy and mousse-like.
  meal: dessert
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 2
  minutes: 20
  activeMinutes: 8
  ingredients:
    - 16 prunes, soft
    - 120 ml water
    - 150 g natural-yoghurt, chilled
    - 0.5 tsp vanilla
    - 50 ml double-cream, chilled
  steps:
    - Simmer the prunes in the water over a medium heat for 5 minutes, until swollen and nearly dry, and blend to a smooth purée.
    - Spread it thinly on a plate and put it in the freezer for 9 minutes, until cold.
    - Meanwhile, whisk the cream and vanilla to floppy peaks.
    - Beat the purée into the yoghurt, then lift the cream through it. Have a drink of water too.

- title: Lemon posset with yoghurt
  introduction: Lemon juice alone sets these tiny, intensely tangy pots.
  meal: dessert
  cuisine: british
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 6
  minutes: 270
  activeMinutes: 12
  toppings: [lemon-zest]
  ingredients:
    - 300 ml double-cream
    - 90 g caster-sugar
    - 5 tbsp lemon-juice
    - 150 g greek-yoghurt
    - 1 tsp lemon-zest, from washed fruit
  steps:
    - Bring the cream and sugar slowly to the boil in a deep pan, then let it bubble over a medium heat for 3 minutes, stirring so that it does not climb.
    - Remove from the heat and add the lemon juice, which thickens it at once. Cool for 15 minutes.
    - Whisk in the yoghurt and pour into your smallest cups.
    - Chill for 4 hours, until a spoon leaves a clean hollow, and finish with the lemon zest.

- title: Shrikhand with saffron
  introduction: Thick, golden sweetened yoghurt from western India, with a quick way round the overnight draining.
  meal: dessert
  cuisine: south_asian
  method: no_cook
  texture: smooth
  temperature: cold
  form: pudding
  servings: 2
  minutes: 18
  activeMinutes: 6
  toppings: [saffron]
  ingredients:
    - 300 g greek-yoghurt, chilled
    - 2 pinch saffron
    - 15 ml whole-milk, hot
    - 30 g icing-sugar
    - 3 pinch cardamom
  steps:
    - Spread the yoghurt on a clean, folded tea towel, fold the cloth over and weight it with a plate for 12 minutes to draw out the whey.
    - Meanwhile, crumble the saffron into the milk and let it turn deep yellow.
    - Scrape the yoghurt into a bowl and beat with the icing sugar, cardamom and saffron milk for 1 minute, until satiny.

- title: Passion fruit and skyr mousse
  introduction: Skyr is so thick that this sharp, scented mousse needs no time to set.
  meal: dessert
  cuisine: nordic
  method: no_cook
  texture: soft
  temperature: cold
  form: pudding
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [passion-fruit]
  ingredients:
    - 4 passion-fruit, wrinkled, washed
    - 200 g skyr
    - 60 ml double-cream
    - 20 g icing-sugar
  steps:
    - Press the pulp of most of the passion fruit through a sieve and stir the juice into the skyr.
    - Whisk the cream with the icing sugar for 2 minutes, until it stands in soft peaks.
    - Fold the skyr in by spoonfuls to keep the air, pile into glasses and scoop the remaining fruit on top.

- title: Ricotta cream with coffee and chocolate
  introduction: Romans make this in moments when they want the taste of tiramisu.
  meal: dessert
  cuisine: italian
  method: no_cook
  texture: soft
  temperature: cold
  form: pudding
  servings: 2
  minutes: 8
  activeMinutes: 8
  toppings: [dark-chocolate]
  ingredients:
    - 1.5 tsp instant-coffee
    - 30 ml whole-milk
    - 250 g ricotta, chilled
    - 20 g icing-sugar
    - 15 g dark-chocolate
  steps:
    - Stir the coffee into the milk until the granules have dissolved.
    - Push the ricotta through a sieve, add the icing sugar and the coffee, and whisk for 2 minutes, until light.
    - Layer in small glasses, grating the chocolate finely between the layers and over the top.

- title: No-bake lime cheesecake pots
  introduction: A gingery oat crumb lies under a cool, zingy layer, with no tin to line.
  meal: dessert
  cuisine: north_american
  method: no_cook
  texture: crunchy
  temperature: cold
  form: pudding
  servings: 4
  minutes: 75
  activeMinutes: 14
  toppings: [lime]
  ingredients:
    - 6 oatcake
    - 20 g butter, very soft
    - 2 tsp brown-sugar
    - 0.5 tsp ground-ginger
    - 150 g cream-cheese
    - 150 g skyr
    - 120 g condensed-milk
    - 2 lime, washed
  steps:
    - Crush the oatcakes in a bag and rub them with the butter, sugar and ginger. Press lightly into the bottom of tumblers.
    - Beat the cream cheese until slack, then add the skyr and condensed milk.
    - Grate the rind from the limes and keep it aside. Squeeze in their juice and stir until the mixture tightens.
    - Spoon over the crumbs, chill for 1 hour and sprinkle with the rind.

- title: Baked quark cheesecake
  introduction: This German cheesecake has no base, so it is soft and mild from top to bottom.
  meal: dessert
  cuisine: central_european
  method: bake
  texture: soft
  temperature: cold
  form: cake
  servings: 8
  minutes: 290
  activeMinutes: 15
  ingredients:
    - 60 g butter, soft
    - 110 g caster-sugar
    - 3 egg
    - 600 g quark
    - 100 g creme-fraiche
    - 40 g cornflour
    - 2 tsp vanilla
  steps:
    - Heat the oven to 160 °C (140 °C fan) and line a 20 cm springform tin. Beat the butter and sugar until pale, then add the eggs in turn.
    - On a slow speed, mix in the quark, crème fraîche, cornflour and vanilla. Pour into the tin and rap it on the worktop.
    - Bake for 55 minutes, until set to the centre and only just coloured at the rim.
    - Leave in the switched-off oven with the door ajar for 40 minutes, then chill for 3 hours.

- title: Strawberry trifle cups
  introduction: A minute in the microwave makes just enough sponge for a few small trifles.
  meal: dessert
  cuisine: british
  method: microwave
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 110
  activeMinutes: 22
  toppings: [strawberries, greek-yoghurt]
  ingredients:
    - 2 egg
    - 60 g caster-sugar
    - 35 g self-raising-flour
    - 18 g cornflour
    - 300 ml whole-milk
    - 1 tsp vanilla
    - 300 g strawberries, washed and sliced
    - 4 tbsp orange-juice
    - 120 g greek-yoghurt
  steps:
    - Whisk half the egg with half the sugar for 3 minutes, until thick, and fold in the self-raising flour. Microwave in a bowl on high for 70 seconds, until set and springy.
    - Whisk the remaining egg and sugar with the cornflour, milk and vanilla. Stir over a medium heat for 6 minutes, until bubbling and it coats the back of a spoon, then cool for 20 minutes.
    - Tear the sponge into glasses. Crush half the strawberries with the orange juice and spoon them over it.
    - Pour on the custard and chill for 1 hour. Crown with the yoghurt and the other strawberries.

- title: Danish red berry pudding
  introduction: Rødgrød is a glossy, spoonable compote, served very cold with something creamy.
  meal: dessert
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 150
  activeMinutes: 14
  toppings: [coconut-yoghurt, strawberries]
  ingredients:
    - 200 g raspberries
    - 150 g cherries, stoned
    - 50 g caster-sugar
    - 150 ml water
    - 25 g cornflour
    - 250 g strawberries, washed and quartered
    - 120 g coconut-yoghurt
  steps:
    - Simmer the raspberries, cherries and sugar with most of the water over a medium heat for 6 minutes, until swimming in juice.
    - Mix the cornflour with the rest of the water and stir it in with the strawberries. Bubble for 2 minutes, until the cloudiness clears.
    - Pour into a bowl, let the steam go for 15 minutes and chill for 2 hours.
    - Serve with the yoghurt, stirred until it pours.

- title: Blueberry kissel
  introduction: Halfway between a drink and a jelly, this deep purple pudding can be sipped or spooned.
  meal: dessert
  cuisine: eastern_european
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 3
  minutes: 125
  activeMinutes: 12
  ingredients:
    - 300 g blueberries (sieved)
    - 450 ml water
    - 1 cinnamon-stick (infused)
    - 35 g caster-sugar
    - 28 g cornflour
  steps:
    - Boil the blueberries, water and cinnamon stick gently over a medium-low heat for 10 minutes, until the skins have given up their colour.
    - Press through a fine sieve into a clean pan and add the sugar.
    - Stir the cornflour with a splash of cold water, whisk it in and simmer for 2 minutes, until shiny and thick enough to cling to the spoon.
    - Cool in cups for 15 minutes and refrigerate for 90 minutes.

- title: Apple and elderflower jelly
  introduction: Clear, pale and floral, it is set lightly so that it breaks up on the tongue.
  meal: dessert
  cuisine: british
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 120
  activeMinutes: 8
  ingredients:
    - 180 ml water
    - 1 tsp agar, powdered
    - 380 ml apple-juice, clear, at room temperature
    - 3 tbsp elderflower-cordial
  steps:
    - Scatter the agar on the water in a small pan, bring to the boil and whisk over a medium heat for 2 minutes, until fully dissolved.
    - Turn the heat to low and add the apple juice in a slow stream, whisking, and then the cordial.
    - Pour into glasses without delay, as it begins to set while still warm.
    - Leave undisturbed for 20 minutes, then chill for 90 minutes.

- title: Clementine jelly
  introduction: Freshly squeezed juice makes a far brighter jelly than any packet, with whole segments caught inside.
  meal: dessert
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 125
  activeMinutes: 18
  toppings: [clementine]
  ingredients:
    - 9 clementine (sieved), washed
    - 220 ml water
    - 1 tsp agar, powdered
    - 30 g caster-sugar
  steps:
    - Peel a few of the clementines, pull off the pith and drop the segments into small dishes. Squeeze the others and strain the juice.
    - Boil the water and agar over a medium heat for 2 minutes, stirring, until clear, then dissolve the sugar in it.
    - Take it off the heat, stir in the juice briskly and pour over the segments.
    - Once it has stood for 15 minutes, refrigerate for 90 minutes, until set and cold.

- title: Chamomile and peach jelly
  introduction: A softly set, sunset-coloured jelly with the honeyed scent of a bedtime tea.
  meal: dessert
  cuisine: international
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 125
  activeMinutes: 10
  ingredients:
    - 2 chamomile-tea
    - 320 ml water, boiling
    - 250 g tinned-peaches
    - 2 tbsp maple-syrup
    - 1 tsp agar, powdered
  steps:
    - Infuse the chamomile tea in the water in a saucepan for 6 minutes, then squeeze out the bags.
    - Meanwhile, blend the peaches and maple syrup to a very fine purée.
    - Whisk the agar into the tea and simmer over a medium heat for 3 minutes, until no grains are visible. Stir in the purée.
    - Ladle into ramekins, cool for 15 minutes and give them 90 minutes in the fridge.

- title: Carrot halwa
  introduction: Grated carrots cook down slowly in milk to a fudgy Punjabi winter sweet.
  meal: dessert
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: pudding
  servings: 4
  minutes: 75
  activeMinutes: 35
  toppings: [cashews, raisins]
  ingredients:
    - 2 tbsp ghee
    - 25 g cashews, split
    - 20 g raisins
    - 6 carrot, peeled and grated
    - 750 ml whole-milk
    - 50 g caster-sugar
    - 0.5 tsp cardamom
  steps:
    - Melt half the ghee in a wide pan over a medium heat and turn the cashews and raisins in it for 2 minutes, until golden and puffed. Scoop them out.
    - Add the carrots and stir for 5 minutes, until limp.
    - Pour in the milk and simmer over a medium heat for 40 minutes, stirring regularly, until it has all but disappeared.
    - Add the sugar, cardamom and remaining ghee. Stir for 10 minutes, until the halwa is shiny and moves as a mass, and top with the nuts and fruit.

- title: Moong dal payasam
  introduction: In Kerala, toasted split mung beans are simmered with coconut into a pudding that tastes of caramel.
  meal: dessert
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: warm
  form: pudding
  servings: 4
  minutes: 65
  activeMinutes: 15
  toppings: [coconut-milk]
  ingredients:
    - 110 g moong-dal
    - 550 ml water
    - 75 g brown-sugar
    - 220 ml coconut-milk
    - 5 pinch cardamom
    - 4 pinch ground-ginger
  steps:
    - Toast the dal in a dry saucepan over a medium heat for 4 minutes, until some of it turns gold, then rinse.
    - Bring it to the boil in the water and simmer, half covered, over a low heat for 30 minutes, until completely soft. Mash well.
    - Stir in the sugar and cook for 5 minutes, until dark and glossy.
    - Add the cardamom, ginger and most of the coconut milk and heat for 2 minutes without boiling.
    - Leave in bowls for 15 minutes, until just warm, and swirl in the coconut milk that is left.

- title: Ashure, barley and fruit pudding
  introduction: Noah's pudding is made from a little of everything in the cupboard, and is shared with the neighbours in Turkey.
  meal: dessert
  cuisine: turkish
  method: simmer
  texture: firm
  temperature: warm
  form: pudding
  servings: 6
  minutes: 120
  activeMinutes: 18
  toppings: [walnuts, dried-figs, cinnamon]
  ingredients:
    - 130 g pearl-barley, rinsed
    - 1400 ml water
    - 120 g chickpeas, rinsed
    - 120 g haricot-beans, rinsed
    - 10 dried-apricots, diced
    - 80 g caster-sugar
    - 2 tsp orange-zest, from washed fruit
    - 4 dried-figs, sliced
    - 40 g walnuts, chopped
    - 0.5 tsp cinnamon
  steps:
    - Bring the barley and water to the boil and simmer over a low heat, with the lid tilted, for 60 minutes, until the grains split and the liquid is silky.
    - Add the chickpeas, beans and apricots and cook for 12 minutes, until the fruit is plump.
    - Stir in the sugar and orange zest and bubble for 8 minutes, until like a loose porridge.
    - Ladle into bowls and leave for 30 minutes, until lukewarm. Decorate with the figs, walnuts and cinnamon.

- title: Apricot and cashew cream
  introduction: Poached dried apricots blend into a thick, mellow, golden pudding.
  meal: dessert
  cuisine: international
  method: simmer
  texture: smooth
  temperature: cold
  form: pudding
  servings: 2
  minutes: 95
  activeMinutes: 8
  ingredients:
    - 15 dried-apricots
    - 250 ml water
    - 1 rooibos-tea
    - 3 tbsp cashew-butter
    - 100 g soya-yoghurt
    - 2 tsp ground-linseed
  steps:
    - Poach the apricots with the water and rooibos tea, covered, over a low heat for 18 minutes, until they squash easily. Discard the bag and cool for 10 minutes.
    - Blend the fruit and its liquid with the cashew butter, yoghurt and linseed for 2 minutes, until it feels silky between your fingers.
    - Chill in glasses for 1 hour, where it thickens further.
