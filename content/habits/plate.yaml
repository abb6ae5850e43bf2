- id: half-a-plate-of-vegetables
  title: Fill half your plate with vegetables
  reason: The simplest way to balance a meal
  tip: Judge it by eye at one meal. Frozen and tinned vegetables count too.
  dayType: ordinary
  traits: [high_fibre, low_energy]
  excludedDiets: []
  recipeMeals: [main, salad, side]
  recipeIngredients: [broccoli, long-stem-broccoli, cauliflower, courgette, aubergine, green-beans, red-pepper, butternut-squash, carrot]

- id: three-colours
  title: Eat three colours of fruit and veg
  reason: Each colour brings different nutrients
  tip: Count across the whole day. Something green, something orange and something red will do it.
  dayType: ordinary
  traits: [high_fibre]
  excludedDiets: []
  recipeMeals: [main, salad, soup, side]
  recipeIngredients: [red-pepper, yellow-pepper, carrot, red-cabbage, cooked-beetroot, cherry-tomatoes, sweetcorn]

- id: a-handful-of-greens
  title: Add a handful of greens to a meal
  reason: One easy step towards five a day
  tip: Wash them well, then stir them in at the end of cooking. They shrink to almost nothing.
  dayType: ordinary
  traits: [high_fibre]
  excludedDiets: []
  recipeMeals: [breakfast, soup, salad, main, side]
  recipeIngredients: [spinach, frozen-spinach, kale, cavolo-nero, chard, spring-greens, pak-choi, watercress]

- id: fruit-at-breakfast
  title: Have some fruit with breakfast
  reason: Your first portion, early in the day
  tip: Fresh, frozen, stewed or tinned all count. Choose one that is kind to your mouth and stomach, but not grapefruit or pomegranate.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [breakfast]
  recipeIngredients: [banana, apple, pear, peach, blueberries, strawberries, raspberries, mango, papaya, apple-puree, tinned-peaches]

- id: vegetables-from-the-freezer
  title: Use a vegetable from the freezer
  reason: All the goodness, with no chopping
  tip: Tip a handful into whatever you are cooking, and heat it right through.
  dayType: ordinary
  traits: [high_fibre]
  excludedDiets: []
  recipeMeals: [breakfast, soup, salad, main, side]
  recipeIngredients: [peas, sweetcorn, broad-beans, frozen-spinach]

- id: an-orange-vegetable
  title: Put an orange vegetable on your plate
  reason: Your body makes vitamin A from them
  tip: Carrot, squash and sweet potato are mild, and turn soft when they are well cooked.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [main, soup, side, salad]
  recipeIngredients: [carrot, butternut-squash, pumpkin, sweet-potato]

- id: a-handful-of-berries
  title: Enjoy a handful of berries
  reason: A portion of fruit with nothing to peel
  tip: Wash fresh ones just before you eat them. Cook frozen ones for a few minutes.
  dayType: ordinary
  traits: [acidic, rough]
  excludedDiets: []
  recipeIngredients: [strawberries, raspberries, blueberries, blackberries]

- id: fruit-for-pudding
  title: Let fruit be your pudding
  reason: Something sweet that counts as a portion
  tip: Stewed, baked or simply sliced. Leave out grapefruit and pomegranate, which can affect some medicines.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [dessert, snack]
  recipeIngredients: [apple, pear, peach, plum, mango, banana, cherries, cantaloupe-melon, honeydew-melon, papaya]

- id: vegetables-in-a-bowl
  title: Have your vegetables as soup
  reason: A portion and a drink in one bowl
  tip: Make a little extra and get it into the fridge within two hours. Eat it within 24 hours, and reheat it only once.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [soup]
  recipeIngredients: [carrot, butternut-squash, pumpkin, courgette, leek, parsnip, cauliflower, broccoli, spinach, peas, cucumber]

- id: choose-wholemeal-bread
  title: Choose wholemeal bread today
  reason: More fibre from a food you already eat
  tip: Half wholemeal and half white is a fine start. Have an extra drink with it.
  dayType: ordinary
  traits: [high_fibre, rough]
  excludedDiets: [gluten_free]
  recipeIngredients: [wholemeal-bread, wholemeal-pitta, wholemeal-wrap, wholemeal-roll, rye-bread]

- id: try-a-wholegrain
  title: Give a wholegrain a place at one meal
  reason: Wholegrains keep you going for longer
  tip: Aim for a quarter of the plate. Brown rice, quinoa, millet and buckwheat all count.
  dayType: ordinary
  traits: [high_fibre]
  excludedDiets: []
  recipeMeals: [breakfast, soup, salad, main, side]
  recipeIngredients: [brown-rice, cooked-brown-rice, quinoa, millet, buckwheat, bulgur, freekeh, wholewheat-spaghetti, wholewheat-penne]

- id: oats-in-the-morning
  title: Start the day with oats
  reason: Gentle fibre that lasts the morning
  tip: Have them warm or soaked cold, whichever appeals to you.
  dayType: ordinary
  traits: [high_fibre]
  excludedDiets: [gluten_free]
  recipeMeals: [breakfast, drink]
  recipeIngredients: [oats, gluten-free-oats]

- id: a-few-spoonfuls-of-pulses
  title: Add beans or lentils to a meal
  reason: Protein and fibre in the same spoonful
  tip: Tinned ones only need a rinse. Begin with two or three spoonfuls if you are not used to them.
  dayType: ordinary
  traits: [high_fibre]
  excludedDiets: []
  recipeMeals: [breakfast, soup, salad, main, side]
  recipeIngredients: [chickpeas, cannellini-beans, butter-beans, haricot-beans, kidney-beans, black-beans, borlotti-beans, pinto-beans, black-eyed-beans, cooked-lentils, red-lentils, green-lentils, puy-lentils, moong-dal]

- id: protein-at-breakfast
  title: Have some protein at breakfast
  reason: The meal where it is most often missed
  tip: Your body uses protein best when it is spread over the day. A small portion is enough.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [breakfast]
  minProtein: 12

- id: protein-at-lunch
  title: Build your lunch around protein
  reason: Helps your body to repair itself
  tip: Choose the protein first, about a quarter of the plate, and add the rest around it.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [main, soup, salad]
  minProtein: 18

- id: a-snack-with-protein
  title: Pick a snack with protein in it
  reason: Helps you hold on to your muscle
  tip: Get it ready before you are hungry, so that it is the easiest thing to reach for.
  dayType: any
  traits: []
  excludedDiets: []
  recipeMeals: [snack, drink]
  minProtein: 7

- id: a-meal-from-plants
  title: Get one meal’s protein from plants
  reason: Plant protein brings fibre with it
  tip: Beans, lentils and chickpeas are filling and cheap, and a few tins in the cupboard are always handy.
  dayType: ordinary
  traits: [high_fibre]
  excludedDiets: []
  recipeMeals: [main, salad, soup]
  recipeIngredients: [chickpeas, cannellini-beans, butter-beans, haricot-beans, kidney-beans, black-beans, borlotti-beans, pinto-beans, black-eyed-beans, cooked-lentils, red-lentils, green-lentils, puy-lentils, moong-dal]
  recipeDiets: [vegan]
  minProtein: 12

- id: oily-fish-today
  title: Put oily fish on the menu
  reason: A good source of omega-3 and vitamin D
  tip: Tinned salmon, sardines and mackerel count. Cook fresh fish right through.
  dayType: ordinary
  traits: [strong_smell, fatty]
  excludedDiets: [vegetarian, vegan, fish_free]
  recipeIngredients: [salmon, trout, mackerel, tinned-salmon, tinned-sardines, tinned-mackerel]

- id: white-fish-today
  title: Have white fish for a change
  reason: Light, soft and rich in protein
  tip: Frozen fillets are handy. Cook them until they flake easily all the way through.
  dayType: ordinary
  traits: [strong_smell]
  excludedDiets: [vegetarian, vegan, fish_free]
  recipeIngredients: [cod, haddock, hake, pollock, plaice, sea-bass]

- id: a-soya-food
  title: Try tofu or another soya food
  reason: Mild plant protein that is quick to use
  tip: Soya as an everyday food is fine with breast cancer. It is the concentrated supplements that are best left out.
  dayType: ordinary
  traits: []
  excludedDiets: [soy_free]
  recipeIngredients: [firm-tofu, silken-tofu, smoked-tofu, edamame]

- id: cook-with-plant-oil
  title: Use olive or rapeseed oil today
  reason: Plant oils are kinder to your heart
  tip: Cook with it, or finish a dish with a small drizzle.
  dayType: ordinary
  traits: [fatty]
  excludedDiets: []
  recipeMeals: [main, side, salad, soup]
  recipeIngredients: [olive-oil, rapeseed-oil]

- id: a-few-nuts
  title: Have a small handful of nuts
  reason: Good fats and protein in a few bites
  tip: Choose unsalted ones. Ground or chopped, they can go into almost anything.
  dayType: ordinary
  traits: [rough, fatty, high_fibre]
  excludedDiets: [nut_free, peanut_free]
  recipeIngredients: [almonds, flaked-almonds, walnuts, cashews, hazelnuts, pecans, pistachios]

- id: a-spoonful-of-seeds
  title: Scatter a spoonful of seeds on a dish
  reason: Adds fibre and good fats in seconds
  tip: Keep a jar of pumpkin or sunflower seeds where you eat, so that you remember.
  dayType: ordinary
  traits: [rough, high_fibre]
  excludedDiets: [sesame_free]
  recipeIngredients: [pumpkin-seeds, sunflower-seeds, ground-linseed, chia-seeds, hemp-seeds]

- id: calcium-at-two-meals
  title: Have calcium-rich food at two meals
  reason: Your bones draw on it every day
  tip: Spreading it over the day helps your body take it in. This recipe covers one meal. With cancer in your bones or kidney disease, ask your team first.
  dayType: ordinary
  traits: []
  excludedDiets: []
  minCalciumMg: 250

- id: herbs-before-salt
  title: Reach for herbs before the salt
  reason: Plenty of flavour with less salt
  tip: Wash them, add them at the end, and taste before you season.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [main, soup, salad, side]
  recipeIngredients: [basil, parsley, coriander, mint, dill, chives, tarragon]

- id: a-drink-with-each-meal
  title: Have a drink at every meal
  reason: Three of your six to eight cups, done
  tip: Pour it before you sit down. If your team has set you a fluid limit, keep to that.
  dayType: any
  traits: []
  excludedDiets: []
  recipeMeals: [drink]

- id: one-unhurried-meal
  title: Eat one meal slowly, sitting down
  reason: Easier to digest, and more to enjoy
  tip: Put the screen away, and rest your fork or spoon between mouthfuls.
  dayType: any
  traits: []
  excludedDiets: []
  recipeMeals: [main, soup, salad, breakfast]

- id: cook-once-eat-twice
  title: Cook once and freeze a portion
  reason: A meal in hand for a harder day
  tip: Cool it within two hours and label it. Reheat it once, right through, then let it cool as much as you need.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [soup]
  recipeIngredients: [red-lentils, carrot, butternut-squash, pumpkin, parsnip, leek, sweet-potato]

- id: share-a-meal
  title: Share a meal with someone
  reason: Food often goes down better in company
  tip: A call at the table counts too. Let them do the washing-up if they are there.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [main, soup]

- id: wash-your-produce
  title: Wash fruit and veg before you start
  reason: A small step that keeps food safe
  tip: Rub them under running water, even the ones you will peel, and use a clean board.
  dayType: ordinary
  traits: []
  excludedDiets: []
  recipeMeals: [salad]
