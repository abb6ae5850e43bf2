- title: Cream of rice with vanilla and peach purée
  introduction: A pale, silky bowl with a pool of mild peach in the middle.
  meal: breakfast
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: warm
  form: porridge
  servings: 1
  minutes: 16
  activeMinutes: 9
  toppings: [tinned-peaches]
  ingredients:
    - 45 g ground-rice
    - 300 ml gluten-free-oat-drink
    - 0.5 tsp vanilla
    - 90 g tinned-peaches
  steps:
    - Whisk the ground rice into the cold oat drink in a small pan. Stir over a medium-low heat for 6 minutes, until thick with no grittiness.
    - Beat in the vanilla, pour into a bowl and leave for 6 minutes, until just warm.
    - Meanwhile, blend the peaches to a purée, then spoon it into the middle.

- title: Millet porridge with pumpkin, Ukrainian style
  introduction: Pumpkin collapses into the milk and turns the whole pan gold.
  meal: breakfast
  cuisine: eastern_european
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [butter, honey]
  ingredients:
    - 80 g millet
    - 250 g pumpkin, peeled and coarsely grated
    - 200 ml water
    - 450 ml semi-skimmed-milk
    - 2 tsp butter
    - 2 tsp honey
  steps:
    - Pour boiling water over the millet in a sieve to wash away its bitterness.
    - Bring it to the boil with the pumpkin and measured water, then simmer, covered, over a medium-low heat for 10 minutes.
    - Add the milk and cook on the lowest heat for 25 minutes, stirring often, until the grains have burst.
    - Mash in the butter, stand for 10 minutes until just warm, and trickle with the honey.

- title: Semolina porridge with a spoonful of apricot jam
  introduction: The nursery breakfast of half of Europe, smooth and milky.
  meal: breakfast
  cuisine: central_european
  method: simmer
  texture: smooth
  temperature: warm
  form: porridge
  servings: 1
  minutes: 14
  activeMinutes: 8
  toppings: [apricot-jam]
  ingredients:
    - 300 ml semi-skimmed-milk
    - 1 pinch salt
    - 35 g semolina
    - 2 tsp apricot-jam, smooth
  steps:
    - Warm the milk and salt over a medium heat for 3 minutes, until steaming.
    - Rain in the semolina while you whisk, then stir over a low heat for 3 minutes, until the whisk leaves a trail.
    - Cool in a shallow bowl for 5 minutes, until just warm, and swirl in the jam.

- title: Jamaican cornmeal porridge
  introduction: Sweet with condensed milk and scented with bay and nutmeg.
  meal: breakfast
  cuisine: caribbean
  method: simmer
  texture: smooth
  temperature: warm
  form: porridge
  servings: 2
  minutes: 24
  activeMinutes: 14
  toppings: [nutmeg]
  ingredients:
    - 80 g polenta, fine
    - 100 ml water
    - 550 ml whole-milk
    - 1 bay-leaf (infused)
    - 1 cinnamon-stick (infused)
    - 3 tbsp condensed-milk
    - 2 pinch nutmeg
  steps:
    - Stir the polenta and water to a paste while the milk comes to a simmer with the bay leaf and cinnamon stick.
    - Whisk in the paste and cook over a low heat for 12 minutes, whisking often, until it feels smooth on the tongue.
    - Remove the leaf and stick and stir in the condensed milk. Leave in bowls for 5 minutes, until just warm, then dust with the nutmeg.

- title: Plantain porridge with nutmeg
  introduction: Green plantain, blended raw, cooks to a velvety porridge with no grain at all.
  meal: breakfast
  cuisine: caribbean
  method: simmer
  texture: smooth
  temperature: warm
  form: porridge
  servings: 2
  minutes: 32
  activeMinutes: 18
  toppings: [nutmeg]
  ingredients:
    - 1.5 plantain, green
    - 400 ml water
    - 200 ml light-coconut-milk
    - 4 tsp brown-sugar
    - 1 tsp vanilla
    - 3 pinch nutmeg
  steps:
    - Slit the plantain skin lengthways and prise it off. Slice the flesh and blend with the water until completely smooth.
    - Stir over a medium heat for 5 minutes, until it thickens, then add the coconut milk and sugar.
    - Simmer on low for 12 minutes, stirring often, until the raw, chalky taste has gone.
    - Add the vanilla and cool for 8 minutes, until just warm. Grate the nutmeg on top.

- title: Carrot cake porridge
  introduction: Finely grated carrot, raisins and spice make oats taste of teatime.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: porridge
  servings: 1
  minutes: 14
  activeMinutes: 10
  toppings: [walnuts, soya-yoghurt, raisins]
  ingredients:
    - 1 carrot, finely grated
    - 45 g oats
    - 20 g raisins
    - 0.5 tsp mixed-spice
    - 300 ml oat-drink
    - 2 tbsp soya-yoghurt
    - 15 g walnuts, broken
  steps:
    - Put the carrot, oats, most of the raisins, the mixed spice and oat drink in a pan and bring to a bubble.
    - Cook over a medium-low heat for 8 minutes, stirring now and then, until the carrot has lost its bite.
    - Spread the yoghurt on top like icing and add the walnuts and remaining raisins.

- title: Salted tahini and date porridge
  introduction: Dates melt to a kind of toffee, and tahini keeps it from being too sweet.
  meal: breakfast
  cuisine: middle_eastern
  method: simmer
  texture: soft
  temperature: hot
  form: porridge
  servings: 1
  minutes: 11
  activeMinutes: 9
  toppings: [tahini, sesame-seeds]
  ingredients:
    - 2 dates, chopped
    - 60 ml water
    - 50 g oats
    - 240 ml soya-drink
    - 1 tbsp tahini
    - 1 tsp sesame-seeds
    - 1 pinch salt
  steps:
    - Simmer the dates in the water over a medium heat for 2 minutes, crushing them to a paste.
    - Add the oats and soya drink and stir for 5 minutes, until thick and the colour of fudge.
    - Ripple the tahini through in the bowl, then sprinkle with the sesame seeds and salt.

- title: Finnish rye porridge with blueberries
  introduction: Dark, malty and stained purple, with cold milk poured round the edge.
  meal: breakfast
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: hot
  form: porridge
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [blueberries]
  ingredients:
    - 650 ml water
    - 240 g blueberries, washed
    - 1 pinch salt
    - 120 g rye-flour
    - 1 tbsp caster-sugar
    - 200 ml whole-milk
  steps:
    - Bring the water to the boil with the salt and most of the blueberries.
    - Shake in the rye flour a little at a time, whisking hard so that no lumps form.
    - Simmer on low for 14 minutes, stirring now and then, until glossy and no longer floury.
    - Sweeten with the sugar and serve with the cold milk and the last of the berries.

- title: Buckwheat kasha with milk and butter
  introduction: Toasty grains, cooked until very tender and eaten in their milk like cereal.
  meal: breakfast
  cuisine: eastern_european
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 35
  activeMinutes: 7
  toppings: [butter]
  ingredients:
    - 100 g buckwheat
    - 250 ml water
    - 1 pinch salt
    - 460 ml whole-milk
    - 2 tsp caster-sugar
    - 2 tsp butter
  steps:
    - Toast the buckwheat in a dry saucepan over a medium heat for 3 minutes, until it smells nutty.
    - Add the water and salt, bring to the boil, cover and cook on low for 14 minutes, until the pan is dry.
    - Pour in the milk, add the sugar and simmer for 7 minutes, until the grains split and squash easily.
    - Melt the butter on top and wait 7 minutes, until just warm.

- title: Quinoa porridge with cherries and almond
  introduction: All the flavours of a Bakewell tart in a light, beady porridge.
  meal: breakfast
  cuisine: international
  method: simmer
  texture: firm
  temperature: hot
  form: porridge
  servings: 2
  minutes: 30
  activeMinutes: 10
  toppings: [cherries, flaked-almonds]
  ingredients:
    - 110 g quinoa, well rinsed
    - 500 ml almond-drink
    - 240 g cherries, stoned
    - 2 tsp maple-syrup
    - 2 tbsp ground-linseed
    - 2 tbsp almond-butter
    - 15 g flaked-almonds
  steps:
    - Bring the quinoa and almond drink to the boil, then simmer, half covered, over a low heat for 22 minutes, until each grain shows its curly tail.
    - Meanwhile, cook the cherries with the maple syrup over a medium heat for 5 minutes, until their juice runs.
    - Beat the linseed and almond butter into the quinoa, then top with the cherries and flaked almonds.

- title: Barley porridge with baked plums
  introduction: A slow weekend porridge with a pleasant chew and sharp, jammy fruit.
  meal: breakfast
  cuisine: nordic
  method: simmer
  texture: firm
  temperature: hot
  form: porridge
  servings: 2
  minutes: 58
  activeMinutes: 10
  toppings: [plum, hazelnuts]
  ingredients:
    - 110 g pearl-barley, rinsed
    - 450 ml water
    - 300 ml oat-drink
    - 4 plum, halved and stoned
    - 1 tbsp brown-sugar
    - 4 pinch allspice
    - 20 g hazelnuts, chopped
  steps:
    - Bring the barley and water to the boil and simmer over a low heat, lid on, for 30 minutes.
    - Heat the oven to 190 °C (170 °C fan). Add the oat drink to the barley and cook uncovered for 20 minutes, stirring now and then, until plump and creamy.
    - Meanwhile, sprinkle the plums with the sugar and allspice and bake for 18 minutes, until slumped.
    - Spoon the plums and their syrup over the barley and scatter with the hazelnuts.

- title: Oat bran porridge with stewed figs
  introduction: Finer and quicker than ordinary porridge, under a spoonful of orangey figs.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: porridge
  servings: 1
  minutes: 14
  activeMinutes: 8
  toppings: [dried-figs]
  ingredients:
    - 2 dried-figs, stalks removed, sliced
    - 100 ml water
    - 0.5 tsp orange-zest, from washed fruit
    - 40 g oat-bran
    - 280 ml semi-skimmed-milk
  steps:
    - Stew the figs with the water and orange zest over a low heat for 10 minutes, until swollen and syrupy.
    - Meanwhile, stir the oat bran and milk in another pan over a medium heat for 4 minutes, until it plops thickly.
    - Scrape into a bowl and tip the figs on top with all their juice.

- title: Egg-whipped custard oats
  introduction: An egg beaten in at the end makes these oats fluffy and rich.
  meal: breakfast
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 1
  minutes: 16
  activeMinutes: 9
  toppings: [maple-syrup]
  ingredients:
    - 40 g oats
    - 250 ml whole-milk
    - 1 egg
    - 0.5 tsp vanilla
    - 2 tsp maple-syrup
  steps:
    - Cook the oats in the milk over a medium-low heat for 4 minutes, until beginning to thicken.
    - Beat the egg with the vanilla in a cup, then beat in a spoonful of the hot oats.
    - Pour it back into the pan and whisk briskly for 3 minutes, until puffed and piping hot.
    - Give it 6 minutes in the bowl, until just warm, and pour on the maple syrup.

- title: Champorado, Filipino chocolate rice porridge
  introduction: Sticky, dark and not too sweet, with a white swirl of coconut.
  meal: breakfast
  cuisine: southeast_asian
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 43
  activeMinutes: 10
  toppings: [coconut-milk]
  ingredients:
    - 100 g pudding-rice
    - 650 ml water
    - 2 tbsp cocoa
    - 2 tbsp brown-sugar
    - 1 pinch salt
    - 100 ml coconut-milk
  steps:
    - Bring the rice and water to the boil and simmer over a low heat for 20 minutes, scraping the base now and then, until swollen and sticky.
    - Mix the cocoa, sugar and salt with a ladleful of the hot liquid and stir it in. Cook for 7 minutes more, until glossy.
    - Cool for 8 minutes, until just warm, then pour the coconut milk over in a spiral.

- title: Hausa koko, ginger-spiced millet porridge
  introduction: A quick, unfermented version of the Ghanaian street breakfast, thin enough to sip.
  meal: breakfast
  cuisine: west_african
  method: simmer
  texture: smooth
  temperature: hot
  form: porridge
  servings: 1
  minutes: 14
  activeMinutes: 12
  ingredients:
    - 45 g millet-flakes
    - 8 g ginger (sieved), peeled and sliced
    - 1 pinch ground-cloves
    - 400 ml water
    - 1 tbsp brown-sugar
    - 1 tsp lime-juice
  steps:
    - Blend the millet flakes, ginger, cloves and water for 1 minute, then press through a sieve into a pan.
    - Stir over a medium heat for 7 minutes, until it bubbles and thickens to a pouring consistency.
    - Add the sugar, and the lime juice for the traditional sour edge. Serve in a deep bowl or a mug.

- title: Breakfast polenta with maple and apple purée
  introduction: Sunny, mild and spoonable, with cool apple stirred through.
  meal: breakfast
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: warm
  form: porridge
  servings: 1
  minutes: 17
  activeMinutes: 10
  toppings: [apple-puree, maple-syrup]
  ingredients:
    - 150 ml rice-drink
    - 150 ml water
    - 45 g polenta
    - 1 tsp dairy-free-spread
    - 70 g apple-puree
    - 1 tsp maple-syrup
  steps:
    - Bring the rice drink and water to a simmer and pour in the polenta in a thin stream, whisking.
    - Stir over a low heat for 7 minutes, until soft and no longer sandy, then beat in the dairy-free spread.
    - Fold in half the apple purée and leave for 5 minutes, until just warm. Top with the rest and the maple syrup.

- title: Savoury miso oats with spring greens
  introduction: For mornings when nothing sweet appeals, oats cooked like a quick risotto.
  meal: breakfast
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: porridge
  servings: 1
  minutes: 13
  activeMinutes: 10
  toppings: [spring-greens, edamame, sesame-seeds]
  ingredients:
    - 350 ml water
    - 50 g spring-greens, finely shredded
    - 50 g edamame
    - 45 g oats
    - 2 tsp miso
    - 1 tsp sesame-oil
    - 1 tsp sesame-seeds
  steps:
    - Boil the water in a small pan, drop in the spring greens and edamame and cook for 2 minutes.
    - Add the oats and simmer over a medium-low heat for 5 minutes, until the greens are tender.
    - Stir in the miso for 1 minute, until dissolved and piping hot. Finish with the sesame oil and sesame seeds.

- title: Cheddar and leek porridge
  introduction: Buttery leeks and melted cheese turn oats into something close to a sauce.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: porridge
  servings: 1
  minutes: 16
  activeMinutes: 10
  toppings: [cheddar, leek]
  ingredients:
    - 1 tsp butter
    - 0.5 leek, finely sliced
    - 40 g oats
    - 230 ml semi-skimmed-milk
    - 30 g cheddar, grated
    - 0.5 tsp dijon-mustard
  steps:
    - Sweat the leek in the butter with a splash of water, covered, over a low heat for 7 minutes, until silky. Set a spoonful aside.
    - Tip in the oats and milk, raise the heat to medium and stir for 5 minutes, until thick.
    - Off the heat, melt in the mustard and most of the Cheddar. Top with the saved leek and remaining cheese.

- title: Korean pine nut porridge
  introduction: Jatjuk is ivory white, delicate and traditionally made for someone who needs looking after.
  meal: breakfast
  cuisine: korean
  method: simmer
  texture: smooth
  temperature: warm
  form: porridge
  servings: 2
  minutes: 92
  activeMinutes: 20
  ingredients:
    - 90 g sushi-rice, rinsed
    - 700 ml water
    - 45 g pine-nuts
    - 2 pinch salt
  steps:
    - Soak the rice in the water for 1 hour, until a grain crumbles between your fingers.
    - Blend both with the pine nuts for 2 minutes, then pour through a fine sieve into a heavy pan.
    - Stir over a medium-low heat for 15 minutes, until it falls from the spoon in a smooth ribbon.
    - Let it stand for 8 minutes, until just warm, and add the salt only as you serve.

- title: Hobakjuk, Korean squash porridge
  introduction: Bright orange and naturally sweet, somewhere between a soup and a pudding.
  meal: breakfast
  cuisine: korean
  method: simmer
  texture: smooth
  temperature: warm
  form: porridge
  servings: 2
  minutes: 38
  activeMinutes: 14
  ingredients:
    - 350 g butternut-squash, peeled and cubed
    - 750 ml water
    - 90 g rice-flour
    - 2 tbsp brown-sugar
    - 2 pinch salt
  steps:
    - Simmer the squash in all but a quarter of the water over a medium heat for 15 minutes, until it falls off a knife. Blend it in the pan. Use a stick blender, as hot liquid can burst from a closed jug.
    - Mix the rice flour with the remaining cold water and whisk it into the squash.
    - Add the sugar and salt and stir over a low heat for 6 minutes, until thick and shining.
    - Ladle out and allow 8 minutes for it to become just warm.

- title: Japanese egg and rice okayu
  introduction: Soft rice with fine ribbons of egg and barely any seasoning.
  meal: breakfast
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 1
  minutes: 45
  activeMinutes: 6
  toppings: [egg]
  ingredients:
    - 55 g sushi-rice, rinsed
    - 380 ml water
    - 1 egg
    - 0.5 tsp tamari
  steps:
    - Bring the rice and water to the boil in a small heavy pan. Cover and leave on the lowest heat for 30 minutes, without stirring.
    - Beat the egg with the tamari and trickle it over the surface. Cover for 2 minutes, until the egg is set.
    - Fold once, spoon into a bowl and rest for 8 minutes, until just warm.

- title: Cantonese white fish congee
  introduction: Thin slices of fish poach in the rice at the very end and stay silky.
  meal: breakfast
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 73
  activeMinutes: 10
  toppings: [haddock]
  ingredients:
    - 100 g jasmine-rice, rinsed
    - 950 ml water
    - 8 g ginger (infused), in thick slices
    - 1.5 haddock, skinned and boned
    - 1 tsp cornflour
    - 2 tsp rapeseed-oil
    - 3 pinch salt
  steps:
    - Bring the rice, water and ginger to the boil and simmer over a low heat with the lid ajar for 50 minutes, until the grains lose their shape.
    - Meanwhile, slice the haddock 5 mm thick, turn it in the cornflour, oil and salt and keep it in the fridge.
    - Discard the ginger and whisk the congee until creamy. Slip in the fish and simmer for 3 minutes, until opaque.
    - Leave in wide bowls for 10 minutes, until just warm.

- title: Arroz caldo with chicken and ginger
  introduction: A mild take on the Filipino rice pot, tinted yellow with saffron.
  meal: breakfast
  cuisine: southeast_asian
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 60
  activeMinutes: 12
  toppings: [chicken-thigh]
  ingredients:
    - 1 tsp rapeseed-oil
    - 12 g ginger, finely grated
    - 100 g pudding-rice
    - 2 chicken-thigh, boneless
    - 250 ml gluten-free-chicken-stock
    - 550 ml water
    - 1 pinch saffron
  steps:
    - Warm the oil over a medium heat and stir the ginger and rice in it for 2 minutes, without browning.
    - Add the chicken, stock, water and saffron and bring to the boil. Simmer on low for 40 minutes, stirring now and then, until the chicken falls apart.
    - Lift out the meat, chop it very finely and return most of it to the pan.
    - Pile the rest on top of each bowl and cool for 10 minutes, until just warm.

- title: Sweet potato and millet congee
  introduction: A northern Chinese breakfast, loose and golden, with melting cubes of sweet potato.
  meal: breakfast
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 55
  activeMinutes: 8
  toppings: [sweet-potato]
  ingredients:
    - 950 ml water
    - 60 g millet, rinsed
    - 50 g jasmine-rice, rinsed
    - 1 sweet-potato, peeled and diced small
    - 2 tsp brown-sugar
  steps:
    - Bring the water to a rolling boil, then add the millet and rice. Turn to low and cook for 15 minutes.
    - Add the sweet potato and simmer, half covered, for 25 minutes, until its edges blur and a sheen forms on top.
    - Stir in the sugar and set aside for 10 minutes, until just warm.

- title: Thai jok with little pork meatballs
  introduction: Breaking the rice first gives a smooth porridge in half the usual time.
  meal: breakfast
  cuisine: thai
  method: simmer
  texture: firm
  temperature: hot
  form: porridge
  servings: 2
  minutes: 40
  activeMinutes: 15
  toppings: [pork-mince, ginger, spring-onion]
  ingredients:
    - 100 g jasmine-rice
    - 300 ml gluten-free-chicken-stock
    - 600 ml water
    - 150 g pork-mince
    - 1.5 tsp tamari
    - 1 tsp cornflour
    - 8 g ginger, cut in fine shreds
    - 1 spring-onion, washed and sliced
  steps:
    - Pulse the dry rice in a blender to coarse grit. Bring to the boil with the stock and water, then simmer over a low heat for 25 minutes, stirring often.
    - Meanwhile, work the pork with the tamari and cornflour until sticky.
    - Drop marble-sized lumps into the bubbling rice and cook for 6 minutes, until there is no pink inside.
    - Serve with the ginger and spring onion heaped on top.

- title: Ven pongal with cashews
  introduction: Tamil rice and dal, cooked to a mash and finished with sizzling spiced ghee.
  meal: breakfast
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: porridge
  servings: 2
  minutes: 42
  activeMinutes: 10
  toppings: [cashews, cumin-seeds]
  ingredients:
    - 60 g moong-dal
    - 80 g basmati-rice, rinsed
    - 700 ml water
    - 4 pinch salt
    - 4 tsp ghee
    - 20 g cashews
    - 1 tsp cumin-seeds
    - 6 pinch black-pepper, coarsely ground
    - 10 g ginger, finely chopped
  steps:
    - Stir the dal in a dry pan over a medium heat for 3 minutes, until fragrant, then rinse it.
    - Bring it to the boil with the rice, water and salt, then simmer, covered, on low for 30 minutes, until mushy. Mash with the spoon.
    - Heat the ghee in a small pan over a medium heat. Add the cashews, cumin, black pepper and ginger for 2 minutes, until the cashews are golden.
    - Pour the sizzling mixture over the pongal and half stir it in.

- title: Vegetable upma
  introduction: Savoury toasted semolina, fluffy and flecked with carrot and beans.
  meal: breakfast
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: bowl
  servings: 2
  minutes: 25
  activeMinutes: 17
  toppings: [coriander, carrot]
  ingredients:
    - 120 g semolina, coarse
    - 1 tbsp rapeseed-oil
    - 1 tsp mustard-seeds
    - 1 shallot, finely chopped
    - 8 g ginger, grated
    - 1 carrot, finely diced
    - 60 g green-beans, thinly sliced
    - 420 ml water, boiling
    - 4 pinch salt
    - 12 g coriander, washed and chopped
  steps:
    - Pop the mustard seeds in the oil over a medium heat, then soften the shallot and ginger for 2 minutes.
    - Add the carrot, beans, water and salt. Cover and boil for 7 minutes, until tender.
    - Meanwhile, toast the semolina in a dry frying pan over a medium heat for 4 minutes, until it smells biscuity but is still pale.
    - Stir it gradually into the vegetables, cover and steam on the lowest heat for 3 minutes. Fluff up with the coriander.

- title: Lemon poha with peas and peanuts
  introduction: Flaked rice needs only a rinse and a few minutes to become a light, tangy breakfast.
  meal: breakfast
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: rice_dish
  servings: 2
  minutes: 17
  activeMinutes: 14
  toppings: [peanuts, peas, coriander]
  ingredients:
    - 120 g flaked-rice, thick
    - 1 tbsp rapeseed-oil
    - 30 g peanuts
    - 0.5 tsp mustard-seeds
    - 0.5 onion, finely chopped
    - 100 g peas
    - 0.5 tsp turmeric
    - 4 pinch salt
    - 1 tbsp lemon-juice
    - 12 g coriander, washed and chopped
  steps:
    - Rinse the flaked rice in a sieve until damp all through and leave it to drain.
    - Brown the peanuts in the oil over a medium heat for 2 minutes. Add the mustard seeds, onion and peas and cook for 5 minutes, until the onion is clear.
    - Fold in the turmeric, salt and rice with a sprinkle of water. Cover and cook on low for 4 minutes, until steaming and tender.
    - Toss with the lemon juice and coriander just before eating.

- title: Sweet flaked rice with coconut milk and cardamom
  introduction: Like a fragrant rice pudding, but ready in a fraction of the time.
  meal: breakfast
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 1
  minutes: 18
  activeMinutes: 6
  toppings: [banana]
  ingredients:
    - 45 g flaked-rice, rinsed
    - 120 ml light-coconut-milk
    - 160 ml water
    - 2 tsp brown-sugar
    - 2 pinch cardamom
    - 0.5 banana, ripe
  steps:
    - Put the flaked rice, coconut milk and water over a medium-low heat and simmer for 9 minutes, until the flakes melt together.
    - Stir in the sugar and cardamom and take off the heat for 6 minutes, until just warm.
    - Slice the banana very thinly and lay it over the top.

- title: Belila, Egyptian warm wheat with milk and sultanas
  introduction: Plump, chewy spelt stands in for whole wheat in a bowl of sweet hot milk.
  meal: breakfast
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: hot
  form: porridge
  servings: 2
  minutes: 42
  activeMinutes: 6
  toppings: [sultanas, pistachios, desiccated-coconut]
  ingredients:
    - 120 g pearled-spelt, rinsed
    - 450 ml semi-skimmed-milk
    - 40 g sultanas
    - 3 tbsp wheat-bran
    - 2 tsp honey
    - 2 tbsp desiccated-coconut
    - 15 g pistachios, chopped
  steps:
    - Boil the spelt in plenty of water over a medium heat for 28 minutes, until the grains begin to split, then drain.
    - Return it to the pan with the milk, sultanas and bran and simmer gently for 8 minutes. It should stay soupy.
    - Sweeten with the honey and sprinkle each bowl with the coconut and pistachios.

- title: Norwegian rice porridge with cinnamon
  introduction: Saturday porridge in Norway, served with an eye of butter melting in the centre.
  meal: breakfast
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [cinnamon, butter]
  ingredients:
    - 90 g pudding-rice
    - 200 ml water
    - 520 ml lactose-free-milk
    - 2 pinch salt
    - 2 tsp butter
    - 2 tsp caster-sugar
    - 4 pinch cinnamon
  steps:
    - Cook the rice in the water over a medium-low heat for 8 minutes, until nearly dry.
    - Add the milk and salt and keep at the barest simmer for 35 minutes, stirring every 5 minutes, until thick and very soft.
    - Spoon into bowls, press the butter into the centre and dust with the sugar and cinnamon. Eat after 8 minutes, when just warm.

- title: Microwave mug porridge with raspberries
  introduction: There is no pan to wash, and the berries burst into a pink ripple.
  meal: breakfast
  cuisine: british
  method: microwave
  texture: soft
  temperature: hot
  form: porridge
  servings: 1
  minutes: 7
  activeMinutes: 3
  toppings: [raspberries]
  ingredients:
    - 45 g oats
    - 1 tbsp ground-linseed
    - 230 ml semi-skimmed-milk
    - 100 g raspberries, washed
    - 1 tsp golden-syrup
  steps:
    - Stir the oats, linseed and milk in a very large mug, no more than half full. Microwave at 800 W for 2 minutes.
    - Stir in half the raspberries and give it 1 minute more, watching that it does not climb over, until thick.
    - Stand for 1 minute, then add the syrup and the other raspberries.

- title: Black treacle and ginger porridge
  introduction: Tastes like Yorkshire parkin, dark and gently warming.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: porridge
  servings: 1
  minutes: 10
  activeMinutes: 9
  toppings: [black-treacle]
  ingredients:
    - 45 g oats
    - 0.5 tsp ground-ginger
    - 1 pinch nutmeg
    - 280 ml soya-drink
    - 1 tsp golden-syrup
    - 2 tsp black-treacle
  steps:
    - Shake the oats in a dry pan over a medium heat for 2 minutes, until they smell toasted, then add the ginger and nutmeg.
    - Pour in the soya drink, which will hiss, and stir on low for 5 minutes, until creamy.
    - Mix in the golden syrup and half the treacle. Drizzle the rest from a hot spoon.

- title: Creamy grits with soft courgette
  introduction: Peeled, grated courgette all but vanishes into mild, cheesy cornmeal.
  meal: breakfast
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 32
  activeMinutes: 15
  toppings: [cheddar]
  ingredients:
    - 1 courgette, peeled and grated
    - 200 ml water
    - 350 ml lactose-free-milk
    - 85 g polenta, fine
    - 35 g cheddar, mild, finely grated
    - 1 pinch salt
  steps:
    - Simmer the courgette in the water with the salt over a medium heat for 5 minutes, until translucent.
    - Add the milk, and when it steams whisk in the polenta. Cook on low for 14 minutes, stirring often, until soft and loose.
    - Stir in most of the Cheddar, scatter the rest over the bowls and cool for 7 minutes, until just warm.
