- title: Mango lassi
  introduction: Thick, golden and cooling, and best with a mango so ripe that it dents.
  meal: drink
  cuisine: south_asian
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  toppings: [cardamom]
  ingredients:
    - 0.5 mango, washed, peeled and chopped
    - 150 g natural-yoghurt, cold
    - 80 ml whole-milk, cold
    - 2 pinch cardamom
  steps:
    - Purée the mango with the milk first, for 30 seconds, until no threads remain.
    - Add the yoghurt and half the cardamom and blend until frothy. Sprinkle the rest on the foam.

- title: Salted mint ayran
  introduction: Turkey's savoury yoghurt drink is a relief when everything else tastes too sweet.
  meal: drink
  cuisine: turkish
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [mint]
  ingredients:
    - 6 g mint (infused), washed, leaves only
    - 1 pinch salt
    - 230 g natural-yoghurt
    - 130 ml water, very cold
  steps:
    - Bruise most of the mint with the salt in the bottom of a large jar, using the end of a wooden spoon.
    - Add the yoghurt and water, screw on the lid and shake for 45 seconds, until it has a good head. Strain into a glass and add the remaining leaves.

- title: Rose and cardamom milk
  introduction: Cold, lightly sweet milk with the scent of Turkish delight.
  meal: drink
  cuisine: south_asian
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 4
  activeMinutes: 4
  ingredients:
    - 2 tsp caster-sugar
    - 2 pinch cardamom
    - 0.5 tsp rose-water
    - 260 ml lactose-free-milk, well chilled
  steps:
    - Stir the sugar, cardamom and rose water with a splash of the milk for 1 minute, until the grains stop scratching the glass.
    - Top up with the remaining milk and pour through a fine strainer into a clean, cold tumbler.

- title: Strawberry and oat smoothie
  introduction: A short soak lets the oats blend away and makes this filling enough for a small breakfast.
  meal: drink
  cuisine: british
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 10
  activeMinutes: 5
  ingredients:
    - 20 g oats
    - 180 ml oat-drink, cold
    - 150 g strawberries, washed and hulled
    - 60 g soya-yoghurt
    - 1 tsp maple-syrup
  steps:
    - Leave the oats in the oat drink in the blender jug for 5 minutes to soften.
    - Add the strawberries, yoghurt and maple syrup and run it for 1 minute, until evenly pink.

- title: Blueberry and almond butter shake
  introduction: Deep purple and nutty, this tastes a little like a blueberry muffin.
  meal: drink
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  ingredients:
    - 220 ml soya-drink, cold
    - 120 g blueberries, washed and chilled
    - 1.5 tbsp almond-butter
    - 1 dates
    - 0.5 tsp vanilla
  steps:
    - Pour the soya drink into the blender before the blueberries, almond butter, date and vanilla, so that nothing sticks under the blades.
    - Blend on high for 90 seconds, until the skins are fine specks. Drink it soon, as it thickens on standing.

- title: Chocolate and peanut build-up shake
  introduction: When a meal is too much, this fits a good deal of one into a glass.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  ingredients:
    - 15 g dark-chocolate, chopped
    - 220 ml whole-milk, cold
    - 2 tbsp milk-powder
    - 1.5 tbsp peanut-butter
    - 1 tsp golden-syrup
  steps:
    - Microwave the chocolate with a splash of the whole milk on medium power for 30 seconds and stir until melted.
    - Scrape it into a blender with the milk powder, peanut butter, syrup and remaining whole milk and blend for 40 seconds, until thick. Sip half now and keep half in the fridge for later today, if that is easier.

- title: Vietnamese avocado shake
  introduction: Sinh tố bơ is so thick and buttery that you may want a spoon.
  meal: drink
  cuisine: vietnamese
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [condensed-milk]
  ingredients:
    - 0.5 avocado, ripe, washed before cutting
    - 160 ml whole-milk
    - 1.5 tbsp condensed-milk
    - 3 ice
  steps:
    - Scoop the avocado into a blender and add the whole milk, ice and most of the condensed milk.
    - Blend for 1 minute, until the rattling stops and it folds over on itself. Drizzle the last of the condensed milk on top.

- title: Date and tahini shake
  introduction: Dates and sesame together taste of halva and caramel.
  meal: drink
  cuisine: middle_eastern
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 15
  activeMinutes: 5
  toppings: [cinnamon]
  ingredients:
    - 2 dates, torn
    - 1.5 tbsp tahini
    - 240 ml soya-drink, cold
    - 2 ice
    - 2 pinch cinnamon
  steps:
    - Cover the dates with boiling water for 10 minutes, until squidgy, and drain them.
    - Blend to a paste with the tahini and a little soya drink, then add the rest with the ice and blend for 1 minute more. Finish with the cinnamon.

- title: Papaya milk
  introduction: A Taiwanese night-market drink, mellow and the colour of coral.
  meal: drink
  cuisine: chinese
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  ingredients:
    - 130 g papaya, fully ripe, washed
    - 230 ml lactose-free-milk, cold
    - 0.5 tsp caster-sugar
    - 2 ice
  steps:
    - Peel the papaya, scrape out every black pip and cut the flesh into chunks.
    - Blend with the milk, sugar and ice for 45 seconds, until silky. Drink it within 15 minutes, as it sets and turns bitter if it waits.

- title: Prune and cocoa smoothie
  introduction: Dark and fudgy, this is a very pleasant way to eat prunes.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 14
  activeMinutes: 4
  ingredients:
    - 5 prunes
    - 1 tbsp cocoa
    - 50 ml water, freshly boiled
    - 220 ml almond-drink, cold
    - 2 tsp ground-linseed
    - 3 ice
  steps:
    - Stir the prunes and cocoa into the hot water and leave for 10 minutes, until the fruit swells.
    - Blend it all, liquid included, with the almond drink, linseed and ice for 1 minute, until glossy.

- title: Kiwi, spinach and linseed smoothie
  introduction: It looks very green but tastes only of tangy fruit.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  ingredients:
    - 25 g spinach, well washed
    - 1 tbsp ground-linseed
    - 180 ml coconut-water, cold
    - 0.5 banana
    - 2 kiwi, washed, peeled and quartered
  steps:
    - Blend the spinach, linseed, coconut water and banana for 1 minute, until no leaf is visible.
    - Add the kiwis and blend for only 15 seconds, since their pips taste bitter when ground.

- title: Pear and ginger smoothie
  introduction: Delicate and cool, with a small glow of ginger at the end.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  ingredients:
    - 1 pear, very ripe, washed
    - 5 g ginger, peeled and finely grated
    - 1 tbsp gluten-free-oats
    - 160 ml gluten-free-oat-drink, cold
    - 2 ice
  steps:
    - Core and chop the pear, leaving its skin on for the fibre.
    - Whizz it with the ginger, oats, oat drink and ice for 90 seconds, until smooth, and pour straight away before it browns.

- title: Raspberry and skyr smoothie
  introduction: Icelandic skyr makes this sharp pink drink thick and satisfying.
  meal: drink
  cuisine: nordic
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 7
  activeMinutes: 7
  ingredients:
    - 80 g raspberries (sieved), washed
    - 1 tbsp honey
    - 130 g skyr
    - 140 ml whole-milk, cold
  steps:
    - Crush the raspberries with the honey and rub them through a sieve into a jug, until only pips are left.
    - Whisk in the skyr, then the milk, for 30 seconds, until no white streaks show.

- title: Cherry and silken tofu shake
  introduction: Tofu gives the body of a milkshake, and almond brings out the cherries.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 9
  activeMinutes: 9
  ingredients:
    - 120 g cherries, sweet and dark, washed
    - 100 g silken-tofu, chilled, from a newly opened pack
    - 180 ml soya-drink, cold
    - 1 tbsp ground-almonds
    - 1 tsp maple-syrup
  steps:
    - Halve and stone the cherries over the blender to catch their juice.
    - Add the tofu, soya drink, ground almonds and maple syrup and blend for 2 minutes, until velvety. Strain it if your mouth is tender.

- title: Pineapple and coconut cooler
  introduction: A frothy holiday drink with a sharp edge of lime.
  meal: drink
  cuisine: caribbean
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 7
  activeMinutes: 7
  ingredients:
    - 170 g pineapple, peeled
    - 120 ml light-coconut-milk
    - 2 tsp lime-juice
    - 4 ice
  steps:
    - Cut away the woody core and any eyes from the pineapple, then blend it with the lime juice for 40 seconds, until foamy.
    - Add the coconut milk and ice and blend again until the jug frosts over.

- title: Beetroot and blackberry smoothie
  introduction: Earthy and tart, and the darkest purple that you will ever drink.
  meal: drink
  cuisine: british
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  toppings: [coconut-yoghurt]
  ingredients:
    - 70 g cooked-beetroot, chopped
    - 100 g blackberries, washed
    - 140 ml apple-juice, cold
    - 1 tsp lemon-juice
    - 2 tbsp coconut-yoghurt
  steps:
    - Give the beetroot, blackberries, apple juice and lemon juice a full 2 minutes in the blender, until the pips are ground fine.
    - Pour into a glass and marble the yoghurt through with a straw.

- title: Carrot, orange and turmeric smoothie
  introduction: Grating the carrot first means that any blender can manage this zingy drink.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 9
  activeMinutes: 9
  ingredients:
    - 1 carrot, washed, peeled and finely grated
    - 120 ml water, cold
    - 1 orange, peeled and pips removed
    - 3 pinch turmeric
    - 3 g ginger, peeled
    - 2 ice
  steps:
    - Blend the carrot, ginger and water for 1 minute, to a fine pulp.
    - Pull the loose pith off the orange, add it with the turmeric and ice, and blend for 1 minute more, until it pours freely.

- title: Pumpkin pie smoothie
  introduction: Softly spiced and custardy, this uses up an opened tin of pumpkin.
  meal: drink
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [mixed-spice]
  ingredients:
    - 55 g pumpkin-puree, chilled
    - 0.5 banana, ripe
    - 200 ml rice-drink, cold
    - 1 tsp maple-syrup
    - 2 pinch mixed-spice
  steps:
    - Spoon the pumpkin into a tall jug with the banana, rice drink, maple syrup and half the mixed spice.
    - Work a stick blender up and down for 40 seconds, until creamy, and dust the glass with the remaining spice.

- title: Malted banana milk
  introduction: A milk-bar classic that tastes of biscuits and ripe banana.
  meal: drink
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 4
  activeMinutes: 4
  ingredients:
    - 1 banana, well freckled
    - 2 tbsp malted-milk-powder
    - 220 ml whole-milk, very cold
    - 1 tbsp double-cream
  steps:
    - Break the banana into a blender, add the malted milk powder and whole milk and blend for 45 seconds, until lump-free.
    - Pour in the cream and pulse for 5 seconds, just until it has a soft foam.

- title: Iced decaf coffee frappé
  introduction: Shaken the Greek way, instant coffee makes a remarkably thick foam.
  meal: drink
  cuisine: greek
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 4
  activeMinutes: 4
  ingredients:
    - 2 tsp decaf-coffee
    - 2 tsp caster-sugar
    - 30 ml water, cold
    - 2 ice
    - 130 ml whole-milk, cold
    - 80 ml evaporated-milk
  steps:
    - Seal the coffee, sugar and water in a jar and shake hard for 40 seconds, until it is all pale brown foam.
    - Tip it over the ice in a tall glass, then pour the whole milk and evaporated milk slowly down the side.

- title: Cashew and vanilla milk
  introduction: Soaked cashews blend into a sweet, rich milk with nothing left over.
  meal: drink
  cuisine: international
  method: simmer
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 25
  activeMinutes: 7
  ingredients:
    - 52 g cashews
    - 400 ml water, very cold
    - 1.5 tbsp maple-syrup
    - 1 tsp vanilla
    - 1 pinch salt
  steps:
    - Simmer the cashews in a small pan of boiling water over a low heat for 15 minutes, until one squashes between your fingers. Drain and rinse until cold.
    - Blend them to a paste with a little of the measured water, then add the rest with the maple syrup, vanilla and salt and blend for 2 minutes.
    - Pour through a fine sieve. Keep it in the fridge, shake it before pouring and drink it within 24 hours.

- title: Mexican rice horchata
  introduction: The rice is cooked for this version, so it is smooth and never chalky.
  meal: drink
  cuisine: mexican
  method: simmer
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 100
  activeMinutes: 8
  toppings: [cinnamon]
  ingredients:
    - 35 g long-grain-rice
    - 1 cinnamon-stick (infused)
    - 350 ml water
    - 1.5 tbsp caster-sugar
    - 300 ml rice-drink, cold
    - 2 pinch cinnamon
  steps:
    - Bring the long-grain rice, cinnamon stick and water to the boil, then cover and cook over a low heat for 25 minutes, until mushy.
    - Remove the stick, stir in the sugar and sit the pan in cold water for 5 minutes.
    - Blend with the rice drink, strain and chill for 1 hour.
    - Stir, pour and top with the ground cinnamon. Drink it within 24 hours.

- title: Cantaloupe and coconut milk cooler
  introduction: Inspired by a Thai pudding, this is perfumed, mild and not at all sharp.
  meal: drink
  cuisine: thai
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  ingredients:
    - 200 g cantaloupe-melon, washed and chilled
    - 110 ml light-coconut-milk
    - 1 tsp brown-sugar
    - 2 ice
  steps:
    - Scrub the netted skin of the melon before you cut it, then remove the rind and pips.
    - Liquidise the flesh with the coconut milk, sugar and ice for 1 minute, until not a chip is left.

- title: Watermelon agua fresca
  introduction: Lighter than juice and more tempting than plain water.
  meal: drink
  cuisine: mexican
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 8
  activeMinutes: 8
  ingredients:
    - 450 g watermelon (sieved), washed before cutting, cubed
    - 200 ml water, cold
    - 2 tsp caster-sugar
    - 2 g basil, washed
    - 4 ice
  steps:
    - Blend the watermelon, water, sugar and basil on a low speed for 20 seconds, so that any pips stay whole.
    - Let it drip through a sieve into a jug, skim off the pink froth and serve over the ice.

- title: Cucumber and mint water
  introduction: Make a jug of this in the morning when tap water tastes of metal.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 20
  activeMinutes: 5
  ingredients:
    - 0.5 cucumber (infused), well washed
    - 12 g mint (infused), well washed
    - 550 ml water, cold
    - 4 ice
  steps:
    - Shave the cucumber into ribbons with a peeler, clap the mint between your hands and put both in a jug with the water.
    - Refrigerate for 15 minutes, until it smells fresh and green, then strain over the ice. Finish it the same day.

- title: Lemon barley water
  introduction: The home-made kind is softer and far less sweet than the bottled squash.
  meal: drink
  cuisine: british
  method: simmer
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 4
  minutes: 175
  activeMinutes: 10
  ingredients:
    - 70 g pearl-barley (infused)
    - 1200 ml water
    - 2 tsp lemon-zest (infused), from washed fruit
    - 3 tbsp caster-sugar
    - 5 tbsp lemon-juice
  steps:
    - Rinse the barley until the water runs clear, then simmer it in the measured water, half covered, over a low heat for 25 minutes, until the liquid is pearly.
    - Add the lemon zest and sugar and leave off the heat for 20 minutes.
    - Strain into a jug, add the lemon juice and chill for 2 hours. Stir before pouring and use within 24 hours.

- title: Home-made ginger fizz
  introduction: A quick fresh syrup gives you ginger ale with real ginger in it.
  meal: drink
  cuisine: british
  method: simmer
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 16
  activeMinutes: 6
  ingredients:
    - 22 g ginger (infused), coarsely grated
    - 2 tbsp brown-sugar
    - 80 ml water
    - 6 ice
    - 400 ml sparkling-water, cold
  steps:
    - Bubble the ginger, sugar and still water in your smallest pan over a medium heat for 5 minutes, until reduced by half.
    - Press through a strainer and cool for 6 minutes.
    - Pour the syrup over the ice and top up with the sparkling water. Stir out some of the bubbles if you prefer it flatter.

- title: Iced rooibos with peach
  introduction: Rooibos never turns bitter, so it makes a very mellow iced tea with no caffeine.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 85
  activeMinutes: 6
  ingredients:
    - 2 rooibos-tea
    - 400 ml water, freshly boiled
    - 160 g tinned-peaches
    - 6 ice
  steps:
    - Brew the rooibos in the water for 20 minutes, until deep red and no longer steaming, and remove the bags.
    - Purée the peaches, whisk them into the tea and put the jug in the fridge for 1 hour.
    - Sieve into glasses filled with the ice.

- title: Iced green tea with lemongrass
  introduction: A short brew keeps this pale tea clean and fragrant.
  meal: drink
  cuisine: thai
  method: simmer
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 90
  activeMinutes: 6
  ingredients:
    - 2 lemongrass (infused), sliced
    - 500 ml water
    - 2 tsp caster-sugar
    - 2 green-tea
    - 6 ice
  steps:
    - Simmer the lemongrass with the water and sugar over a low heat for 6 minutes, then take it off the hob for 3 minutes.
    - Add the green tea for just 2 minutes, until pale gold, and strain.
    - Cool for 15 minutes, chill for 1 hour and serve with the ice.

- title: Elderflower and apple spritz
  introduction: Something light and celebratory to hold when others are raising a glass.
  meal: drink
  cuisine: british
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 3
  activeMinutes: 3
  toppings: [mint]
  ingredients:
    - 2 tsp elderflower-cordial
    - 100 ml apple-juice, cloudy
    - 3 ice
    - 140 ml sparkling-water, cold
    - 1 g mint, a washed sprig
  steps:
    - Swirl the cordial, apple juice and ice in a large stemmed glass for 15 seconds, until the outside mists.
    - Tilt the glass, run in the sparkling water and tuck the mint in at the side.

- title: Limonana, frozen mint lemonade
  introduction: Bright green, icy and very sharp, this clears a stale taste at once.
  meal: drink
  cuisine: middle_eastern
  method: no_cook
  texture: smooth
  temperature: frozen
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  ingredients:
    - 3 tbsp lemon-juice
    - 1.5 tbsp caster-sugar
    - 8 g mint, washed, leaves only
    - 90 ml water
    - 8 ice
  steps:
    - Blend the lemon juice, sugar, mint and water for 30 seconds, until the sugar has dissolved.
    - Add the ice and pulse to a fine snow. Drink it through a wide straw before it melts.

- title: Nimbu pani with cumin
  introduction: India's street-stall lemonade is sweet, sour and salty all at once.
  meal: drink
  cuisine: south_asian
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [ground-cumin]
  ingredients:
    - 3 pinch ground-cumin
    - 1.5 tbsp lemon-juice
    - 1 tbsp caster-sugar
    - 1 pinch salt
    - 280 ml water, very cold
  steps:
    - Shake the cumin in a small dry pan over a medium heat for 30 seconds, until a shade darker.
    - Stir the lemon juice, sugar and salt into the water until it clears, and sprinkle the toasted spice on top.

- title: Tamarind cooler
  introduction: Amber and tangy, with a flavour somewhere between dates and sherbet.
  meal: drink
  cuisine: caribbean
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 4
  ingredients:
    - 1 tbsp tamarind-paste
    - 1 tbsp brown-sugar
    - 1 pinch allspice
    - 250 ml water
    - 4 ice
  steps:
    - Boil a little of the water and stir it into the tamarind, sugar and allspice. Leave for 2 minutes, until dissolved.
    - Add the rest of the water cold and strain over the ice. Pastes vary, so dilute it further if it makes you wince.

- title: Sekanjabin, Persian mint and vinegar cooler
  introduction: One of the oldest soft drinks there is, sweet and sour and scented with cucumber.
  meal: drink
  cuisine: persian
  method: simmer
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 4
  minutes: 50
  activeMinutes: 10
  ingredients:
    - 80 g caster-sugar
    - 1000 ml water, cold
    - 3 tbsp white-wine-vinegar
    - 25 g mint (infused), washed
    - 0.5 cucumber (infused), washed and grated
    - 12 ice
  steps:
    - Barely cover the sugar with some of the water and dissolve it over a medium heat. Add the vinegar and simmer for 8 minutes, until syrupy.
    - Push in the mint and leave off the heat for 30 minutes.
    - Stir in the cucumber and remaining water, then strain over the ice, pressing well.

- title: Lychee and coconut water slush
  introduction: Floral and snow white, this melts to nothing on the tongue.
  meal: drink
  cuisine: southeast_asian
  method: no_cook
  texture: smooth
  temperature: frozen
  form: cold_drink
  servings: 1
  minutes: 6
  activeMinutes: 6
  ingredients:
    - 110 g tinned-lychees (sieved)
    - 120 ml coconut-water, cold
    - 0.2 tsp rose-water
    - 6 ice
  steps:
    - Purée the lychees with the coconut water and rose water, and sieve out the papery bits.
    - Return the liquid to the blender with the ice and run it for 1 minute, until soft and slushy with no shards.

- title: Passion fruit and orange sparkler
  introduction: Choose wrinkled passion fruit, which are the sweetest and most fragrant.
  meal: drink
  cuisine: south_american
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  ingredients:
    - 2 passion-fruit (sieved), washed and halved
    - 110 ml orange-juice, cold
    - 3 ice
    - 130 ml sparkling-water
  steps:
    - Beat the passion fruit pulp with the orange juice for 30 seconds, using a fork, until the pips come free.
    - Strain on to the ice and add the sparkling water slowly, as it foams up.

- title: Frozen grape slush
  introduction: Keep a bag of grapes in the freezer and this is only ever a few minutes away.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: frozen
  form: cold_drink
  servings: 1
  minutes: 188
  activeMinutes: 7
  ingredients:
    - 150 g grapes, black, washed
    - 110 ml water, cold
    - 1 g mint, washed
    - 2 ice
  steps:
    - Dry the grapes, spread them on a tray and freeze for 3 hours, until hard as marbles.
    - Blend them with the water, mint and ice for 2 minutes, stopping to scrape down, until the skins have vanished into a soft purple slush.

- title: Jamaican peanut punch
  introduction: Rich, sweet and heavy with nutmeg, this is almost a meal.
  meal: drink
  cuisine: caribbean
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [nutmeg]
  ingredients:
    - 15 g oats
    - 2 tbsp peanut-butter
    - 260 ml soya-drink, very cold
    - 1 tbsp brown-sugar
    - 0.5 tsp vanilla
    - 2 pinch nutmeg
  steps:
    - Grind the oats alone in a dry blender for 20 seconds, to a powder.
    - Add the peanut butter, soya drink, sugar and vanilla and blend for 1 minute, until thick enough to coat the glass. Grate the nutmeg over.

- title: Apple pie smoothie
  introduction: Cooked apple is softer in flavour than raw, and cinnamon does the rest.
  meal: drink
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 4
  activeMinutes: 4
  toppings: [cinnamon]
  ingredients:
    - 130 g apple-puree, chilled
    - 150 ml gluten-free-oat-drink, cold
    - 50 g coconut-yoghurt
    - 0.5 tsp vanilla
    - 2 pinch cinnamon
  steps:
    - Put the apple purée, oat drink, yoghurt, vanilla and half the cinnamon in a jar with a tight lid.
    - Shake for 30 seconds, until evenly creamy, with no blender to wash. Add the remaining cinnamon on top.

- title: Apricot and yoghurt drink
  introduction: Tinned apricots are always ripe, and make a mild, sunny drinking yoghurt.
  meal: drink
  cuisine: central_european
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 5
  activeMinutes: 5
  ingredients:
    - 110 g tinned-apricots
    - 1 tsp honey
    - 130 g low-fat-yoghurt
    - 90 ml semi-skimmed-milk, cold
  steps:
    - Slip off any loose skins from the apricots and blend them with the honey for 30 seconds, to a shiny purée.
    - Blend in the yoghurt, then add milk until it is thin enough to come up a straw.

- title: Fig and walnut smoothie
  introduction: An autumn drink that tastes rather like a fig roll.
  meal: drink
  cuisine: turkish
  method: no_cook
  texture: soft
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 18
  activeMinutes: 6
  ingredients:
    - 3 dried-figs, stalks removed, chopped
    - 20 g walnuts
    - 250 ml almond-drink, cold
    - 4 pinch orange-zest, from washed fruit
    - 2 ice
  steps:
    - Soak the figs and walnuts together in boiling water for 12 minutes, then drain, which takes away any bitterness.
    - Blend them with the almond drink, orange zest and ice for 2 minutes, until thick and toffee-coloured.

- title: Hemp and maple protein shake
  introduction: Hemp and tofu supply the protein here, with no chalky powder.
  meal: drink
  cuisine: north_american
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 7
  activeMinutes: 7
  ingredients:
    - 1 tbsp hemp-seeds
    - 200 ml soya-drink, cold
    - 50 g silken-tofu, from a newly opened pack
    - 0.5 banana
    - 4 tsp maple-syrup
  steps:
    - Blend the hemp seeds with half the soya drink for 90 seconds, until milky and free of grit.
    - Add the tofu, banana, maple syrup and remaining soya drink, blend again and pass through a fine strainer.

- title: Colombian chilled oat drink
  introduction: Avena is cooked like a very thin porridge, then served as cold as a milkshake.
  meal: drink
  cuisine: south_american
  method: simmer
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 2
  minutes: 210
  activeMinutes: 12
  ingredients:
    - 30 g oats
    - 550 ml lactose-free-milk
    - 1 cinnamon-stick (infused)
    - 1 pinch ground-cloves
    - 1.5 tbsp brown-sugar
  steps:
    - Simmer the oats in the milk with the cinnamon, cloves and sugar over a low heat for 10 minutes, stirring, until slightly thickened.
    - Cool for 15 minutes, then cover and refrigerate for 3 hours.
    - Remove the stick, blend for 1 minute and strain into tall glasses.
