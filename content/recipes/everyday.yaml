- title: Soft yoghurt flatbreads with herby chickpeas
  introduction: Pillowy pan breads with no yeast and no rising, torn and scooped through lemony chickpeas.
  meal: main
  cuisine: middle_eastern
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 45
  activeMinutes: 30
  toppings: [chickpeas, parsley]
  ingredients:
    - 300 g plain-flour
    - 2 tsp baking-powder
    - 240 g low-fat-yoghurt
    - 120 g chickpeas, rinsed
    - 2 tsp olive-oil
    - 1 tbsp lemon-juice
    - 0.5 tsp ground-cumin
    - 15 g parsley, washed and chopped
  steps:
    - Keep back a little of the flour for rolling. Stir the rest with the baking powder and yoghurt, then knead for 2 minutes to a soft dough, adding a splash of water if it feels dry.
    - Cover the dough and let it rest for 10 minutes.
    - Meanwhile, lightly crush the chickpeas with the oil, lemon juice, cumin and parsley.
    - Pull off pieces of dough the size of a tennis ball and roll each 5 mm thick on the floured worktop.
    - Cook them one at a time in a dry frying pan over a medium-high heat for 2 minutes a side, until puffed and freckled brown. Stack them under a cloth so that they stay soft, and allow 12 minutes for the rest.
    - Spoon the chickpeas over the flatbreads, or tear and scoop.

- title: Banana and cinnamon porridge
  introduction: Mashed banana melts into the oats, so it needs no sugar.
  meal: breakfast
  cuisine: british
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 1
  minutes: 15
  activeMinutes: 7
  toppings: [banana, cinnamon]
  ingredients:
    - 1 banana, ripe
    - 45 g oats
    - 250 ml semi-skimmed-milk
    - 4 pinch cinnamon
  steps:
    - Mash most of the banana in a small pan and thinly slice the rest.
    - Stir in the oats and milk. Simmer over a medium-low heat for 5 minutes, stirring often, until thick and creamy.
    - Pour into a bowl and leave for 5 minutes, until just warm. Finish with the banana slices and cinnamon.

- title: Ginger rice congee with silken tofu
  introduction: Plain, soothing rice porridge that hardly smells as it cooks.
  meal: breakfast
  cuisine: chinese
  method: simmer
  texture: soft
  temperature: warm
  form: porridge
  servings: 2
  minutes: 60
  activeMinutes: 8
  toppings: [silken-tofu]
  ingredients:
    - 120 g jasmine-rice, rinsed
    - 900 ml water
    - 10 g ginger (infused), sliced
    - 200 g silken-tofu, cubed
    - 1 tsp tamari
    - 1 tsp sesame-oil
  steps:
    - Bring the rice, water and ginger to the boil in a deep pan, stirring so that nothing sticks.
    - Half cover and simmer on the lowest heat for 40 minutes, stirring now and then, until the grains have burst into a loose porridge.
    - Lift out the ginger, slide in the tofu and simmer for 3 minutes to heat it through.
    - Stir in the tamari and sesame oil, ladle into bowls and cool for 10 minutes, until just warm.

- title: Pear and prune overnight oats
  introduction: Stir it together at bedtime and wake to a breakfast full of fibre.
  meal: breakfast
  cuisine: central_european
  method: no_cook
  texture: firm
  temperature: cold
  form: porridge
  servings: 2
  minutes: 490
  activeMinutes: 8
  toppings: [pear, walnuts]
  ingredients:
    - 90 g oats
    - 2 tbsp ground-linseed
    - 6 prunes, chopped
    - 320 ml soya-drink
    - 1 pear, washed
    - 20 g walnuts, broken
  steps:
    - Stir the oats, linseed, prunes and soya drink together in a lidded tub.
    - Cover and chill for 8 hours, or overnight.
    - In the morning, grate in most of the pear, skin and all, and loosen with a splash of water if it is stiff.
    - Slice the remaining pear over the top and add the walnuts. Have a large drink alongside, to help the fibre work.

- title: Chive scrambled eggs on toast
  introduction: Cottage cheese keeps the eggs creamy even when they are fully cooked.
  meal: breakfast
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 1
  minutes: 8
  activeMinutes: 8
  toppings: [egg, chives]
  ingredients:
    - 2 egg
    - 50 g cottage-cheese
    - 1 tsp butter
    - 1 wholemeal-bread
    - 1 tbsp chives, washed and snipped
  steps:
    - Beat the eggs with the cottage cheese, and put the bread in the toaster.
    - Melt the butter in a small non-stick pan over a medium-low heat. Pour in the eggs and fold slowly for 3 to 4 minutes, until set with no liquid left.
    - Pile on to the toast and shower with the chives.

- title: Blueberry buckwheat pancakes
  introduction: Nutty little pancakes with pockets of hot fruit, made without egg or dairy.
  meal: breakfast
  cuisine: north_american
  method: pan_cook
  texture: soft
  temperature: hot
  form: pancakes
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [blueberries, maple-syrup]
  ingredients:
    - 110 g buckwheat-flour
    - 1 tbsp ground-linseed
    - 1.5 tsp baking-powder
    - 190 ml gluten-free-oat-drink
    - 2 tsp rapeseed-oil
    - 120 g blueberries, washed
    - 4 tsp maple-syrup
  steps:
    - Whisk the flour, linseed, baking powder and oat drink to a thick batter. Let it stand for 5 minutes.
    - Wipe a large non-stick pan with the oil and set it over a medium heat. Drop in spoonfuls of batter and press a few blueberries into each.
    - Cook for 2 to 3 minutes, until bubbles break on top, then flip and cook for 2 minutes more, until springy.
    - Stack up with the remaining blueberries and the maple syrup.

- title: Mango and skyr breakfast bowl
  introduction: Cold, sharp and high in protein, with nothing to cook.
  meal: breakfast
  cuisine: nordic
  method: no_cook
  texture: crunchy
  temperature: cold
  form: bowl
  servings: 1
  minutes: 5
  activeMinutes: 5
  toppings: [mango, pumpkin-seeds, puffed-rice]
  ingredients:
    - 200 g skyr
    - 1 tsp honey
    - 0.5 lime, washed
    - 0.5 mango, peeled and diced
    - 1 tbsp pumpkin-seeds
    - 10 g puffed-rice
  steps:
    - Beat the skyr with the honey and a little grated lime zest until glossy.
    - Squeeze the lime over the mango and spoon it on top.
    - Scatter with the pumpkin seeds and puffed rice just before eating, so that they stay crisp.

- title: Red lentil soup with lemon and mint
  introduction: A Turkish everyday soup that cooks down to velvet.
  meal: soup
  cuisine: turkish
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 40
  activeMinutes: 15
  toppings: [dried-mint, olive-oil]
  ingredients:
    - 2 tbsp olive-oil
    - 1 onion, chopped
    - 2 carrot, chopped
    - 1 tbsp tomato-puree
    - 2 tsp ground-cumin
    - 260 g red-lentils, rinsed
    - 1300 ml free-from-vegetable-stock
    - 1 lemon, washed
    - 2 tsp dried-mint
    - 4 pinch salt
  steps:
    - Warm most of the oil in a large pan over a medium heat. Soften the onion and carrots in it for 7 minutes.
    - Stir in the tomato purée and cumin and cook for 1 minute, until brick red.
    - Add the lentils, stock and salt. Simmer, half covered, for 20 minutes, until the lentils have collapsed.
    - Blend until smooth, then squeeze in the lemon a little at a time, tasting as you go. Use a stick blender, as hot liquid can burst from a closed jug.
    - Mix the mint with the remaining oil and trickle it over each bowl.

- title: Carrot, rice and ginger soup
  introduction: Rice gives this mild soup its body, with no onion and no cream.
  meal: soup
  cuisine: international
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 40
  activeMinutes: 10
  ingredients:
    - 2 carrot, peeled and thinly sliced
    - 80 g long-grain-rice, rinsed
    - 8 g ginger, peeled and grated
    - 750 ml free-from-vegetable-stock
    - 1 tbsp olive-oil
  steps:
    - Put the carrots, rice, ginger and stock in a pan and bring to the boil.
    - Cover and simmer over a low heat for 22 minutes, until the carrots crush easily and the rice is very soft.
    - Add the oil and blend until silky, thinning with boiled water if you would like to sip it from a mug. Use a stick blender, as hot liquid can burst from a closed jug.
    - Let the soup stand for 10 minutes, until just warm.

- title: Pea and basil soup
  introduction: Bright green and on the table in a quarter of an hour, mostly from the freezer.
  meal: soup
  cuisine: italian
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 15
  activeMinutes: 8
  toppings: [basil, peas]
  ingredients:
    - 1 tbsp olive-oil
    - 3 spring-onion, sliced
    - 320 g peas
    - 120 g cannellini-beans, rinsed
    - 500 ml gluten-free-vegetable-stock, hot
    - 20 g basil, washed
  steps:
    - Soften the spring onions in the oil over a medium heat for 2 minutes.
    - Tip in the peas, beans and stock, and simmer for 5 minutes, until the peas are tender but still bright.
    - Scoop out a spoonful of peas. Add most of the basil to the pan and blend until smooth. Use a stick blender, as hot liquid can burst from a closed jug.
    - Serve topped with the saved peas and the smallest basil leaves.

- title: Chicken and orzo broth
  introduction: A clear, light bowl for days when you want something plain.
  meal: soup
  cuisine: greek
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 35
  activeMinutes: 10
  toppings: [chicken-breast, carrot, dill]
  ingredients:
    - 800 ml chicken-stock
    - 1 chicken-breast
    - 1 carrot, peeled and finely diced
    - 1 bay-leaf (infused)
    - 80 g orzo
    - 1 tsp dill, washed and finely chopped
  steps:
    - Bring the stock to a gentle simmer with the carrot and bay leaf. Halve the chicken through its thickness and lower it in.
    - Poach over a low heat for 12 minutes, until no pink remains in the thickest part, then lift it on to a clean board.
    - Add the orzo to the pan and simmer for 11 minutes, until very soft.
    - Meanwhile, shred the chicken as finely as you can.
    - Discard the bay leaf, return the chicken with the dill, and cool in bowls for 7 minutes, until just warm.

- title: Tuscan bean and cavolo nero soup
  introduction: Thick enough to stand a spoon in, and even better the next day.
  meal: soup
  cuisine: italian
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 40
  activeMinutes: 15
  toppings: [cavolo-nero, borlotti-beans]
  ingredients:
    - 3 tbsp olive-oil
    - 1 red-onion, chopped
    - 2 celery, chopped
    - 2 garlic, sliced
    - 2 tsp rosemary, chopped
    - 400 g chopped-tomatoes
    - 480 g borlotti-beans, rinsed
    - 800 ml vegetable-stock
    - 200 g cavolo-nero, stalks removed, shredded
  steps:
    - Cook the onion and celery in most of the oil over a medium heat for 8 minutes, adding the garlic and rosemary towards the end.
    - Mash half the beans with a fork. Add all of them to the pan with the tomatoes and stock, and simmer for 10 minutes.
    - Push in the cavolo nero, cover and cook for 12 minutes, until dark and tender.
    - Ladle out and finish with a thread of the remaining oil.

- title: Chilled cucumber and avocado soup
  introduction: Cool and silky, with nothing sharp to sting.
  meal: soup
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: smooth_soup
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [mint]
  ingredients:
    - 1 cucumber, washed, chilled
    - 1 avocado, ripe
    - 200 g greek-yoghurt
    - 100 ml water, cold
    - 4 g mint, washed
    - 2 pinch salt
  steps:
    - Peel the cucumber, halve it lengthways and scrape out the seeds. Chop it roughly.
    - Blend it with the avocado flesh, yoghurt, water, salt and most of the mint for 1 minute, until completely smooth.
    - Pour into cold bowls, float the remaining mint on top and eat straight away, while it is still pale green.

- title: Watermelon, feta and mint salad
  introduction: Sweet, salty and very cold, for when other food tastes flat.
  meal: salad
  cuisine: greek
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [watermelon, feta, mint, pistachios]
  ingredients:
    - 450 g watermelon, chilled, washed before cutting, weighed without rind
    - 0.5 cucumber, washed
    - 1 lime, washed
    - 2 tsp olive-oil
    - 80 g feta
    - 12 g mint, washed
    - 20 g pistachios, chopped
  steps:
    - Cut the watermelon into bite-sized chunks and the cucumber into half moons, and spread them over a plate.
    - Squeeze the lime over everything and drizzle with the oil.
    - Crumble on the feta, tear over the mint and finish with the pistachios.

- title: Lentil, beetroot and orange salad
  introduction: Earthy lentils and juicy orange in a mustard dressing, with no cooking at all.
  meal: salad
  cuisine: french
  method: no_cook
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 12
  activeMinutes: 12
  toppings: [cooked-beetroot, orange, watercress]
  ingredients:
    - 1 orange, washed
    - 1 tsp dijon-mustard
    - 2 tsp red-wine-vinegar
    - 4 tsp olive-oil
    - 250 g cooked-lentils, rinsed
    - 180 g cooked-beetroot, cut into wedges
    - 50 g watercress, washed
  steps:
    - Cut the peel from the orange and slice the flesh, tipping any juice from the board into a salad bowl.
    - Whisk the mustard, vinegar and oil into that juice, then turn the lentils through it.
    - Tuck in the watercress, beetroot and orange slices, tossing only once so that the colours stay clear.

- title: Quinoa tabbouleh
  introduction: More herb than grain, as it should be, with plenty of lemon.
  meal: salad
  cuisine: middle_eastern
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 30
  activeMinutes: 15
  toppings: [tomato, parsley, mint]
  ingredients:
    - 100 g quinoa, rinsed
    - 50 g parsley, washed
    - 15 g mint, washed
    - 3 tomato, washed and finely diced
    - 2 spring-onion, washed and finely sliced
    - 1 lemon, washed
    - 5 tsp olive-oil
    - 4 pinch allspice
    - 3 pinch salt
  steps:
    - Boil the quinoa in plenty of water for 13 minutes, until the grains show their little tails. Drain very well.
    - Spread it on a plate and let it cool for 10 minutes.
    - Meanwhile, dry the parsley and mint and slice them finely with your sharpest knife.
    - Squeeze the lemon into a bowl, stir in the oil, allspice and salt, and toss with the quinoa, herbs, tomatoes and spring onions.

- title: Cold soba with edamame and ginger
  introduction: Cool, slippery noodles with little smell, which helps on queasy days.
  meal: salad
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: cold
  form: noodles
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [edamame, radishes, sesame-seeds]
  ingredients:
    - 130 g soba-noodles
    - 120 g edamame
    - 10 g ginger, peeled and grated
    - 1 tbsp soy-sauce
    - 1 tbsp rice-vinegar
    - 1 tsp sesame-oil
    - 6 radishes, washed and thinly sliced
    - 2 tsp sesame-seeds
  steps:
    - Boil the soba and edamame together for 5 minutes, until the noodles are tender.
    - Drain and rinse under the cold tap, rubbing gently, until they feel cold and no longer sticky.
    - Stir the ginger, soy sauce, vinegar and sesame oil together in a bowl and toss the noodles and beans through.
    - Top with the radishes and sesame seeds.

- title: Salmon traybake with new potatoes and fennel
  introduction: One tin, and the oven does nearly all the work.
  meal: main
  cuisine: nordic
  method: roast
  texture: firm
  temperature: hot
  form: traybake
  servings: 2
  minutes: 55
  activeMinutes: 10
  toppings: [salmon, new-potatoes, fennel, dill, lemon]
  ingredients:
    - 400 g new-potatoes, halved
    - 1 fennel, cut into thin wedges
    - 1 tbsp rapeseed-oil
    - 3 pinch salt
    - 2 salmon
    - 0.5 lemon, washed
    - 80 g natural-yoghurt
    - 12 g dill, washed and chopped
  steps:
    - Heat the oven to 200 °C (180 °C fan). Toss the potatoes and fennel with the oil and salt in a roasting tin.
    - Roast for 25 minutes, until the edges are turning gold.
    - Make room for the salmon and roast for 12 to 15 minutes more, until it is opaque right through and flakes easily.
    - Meanwhile, stir most of the dill into the yoghurt with a squeeze of the lemon.
    - Scatter the tin with the remaining dill, and serve with the sauce and the rest of the lemon in wedges.

- title: Chickpea, spinach and coconut curry
  introduction: A mild cupboard curry that is ready as soon as the rice is.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [chickpeas, spinach, coriander]
  ingredients:
    - 120 g basmati-rice, rinsed
    - 2 tsp rapeseed-oil
    - 2 garlic, grated
    - 15 g ginger, peeled and grated
    - 2 tsp garam-masala
    - 0.5 tsp turmeric
    - 240 g chickpeas, rinsed
    - 200 ml light-coconut-milk
    - 150 g passata
    - 3 pinch salt
    - 120 g spinach, washed
    - 8 g coriander, washed
  steps:
    - Boil the rice in plenty of water for 11 minutes, until tender, then drain and cover.
    - Meanwhile, sizzle the garlic and ginger in the oil over a medium heat for 1 minute. Stir in the garam masala and turmeric, then the chickpeas, coconut milk, passata and salt, and simmer for 8 minutes.
    - Fold in the spinach by the handful and cook for 2 minutes, until wilted.
    - Spoon the curry over the rice and tear the coriander on top.

- title: Poached cod with olive oil mash
  introduction: Soft white fish on smooth potato, gentle on both mouth and stomach.
  meal: main
  cuisine: iberian
  method: simmer
  texture: soft
  temperature: warm
  form: mash
  servings: 2
  minutes: 30
  activeMinutes: 15
  toppings: [cod]
  ingredients:
    - 450 g potato, peeled and cubed
    - 400 ml free-from-vegetable-stock
    - 1 bay-leaf (infused)
    - 2 cod
    - 4 tsp olive-oil
  steps:
    - Boil the potatoes for 15 minutes, until they slip off the tip of a knife.
    - Meanwhile, bring the stock and bay leaf to a bare simmer in a lidded pan. Add the cod, cover and poach over a low heat for 7 minutes, until opaque and easy to flake.
    - Discard the bay leaf. Drain the potatoes and mash them with the oil and enough poaching liquid to make a loose purée.
    - Flake the fish over the mash, feeling for bones. Moisten with a little more of the liquid and leave for 5 minutes, until just warm.

- title: Butternut macaroni cheese
  introduction: Squash makes the sauce golden and smooth without any whisking.
  meal: main
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 30
  activeMinutes: 15
  ingredients:
    - 300 g butternut-squash, peeled and diced small
    - 220 ml semi-skimmed-milk
    - 140 g macaroni
    - 60 g cheddar, grated
    - 2 pinch nutmeg
  steps:
    - Simmer the squash in the milk over a low heat, half covered, for 15 minutes, until completely tender. Watch that it does not boil over.
    - Meanwhile, boil the macaroni for 12 minutes, a little beyond the packet time, so that it is soft.
    - Blend the squash and milk with the Cheddar and nutmeg until glossy. Use a stick blender, as hot liquid can burst from a closed jug.
    - Drain the pasta, fold it into the sauce and let it sit for 5 minutes, until thickened and just warm.

- title: Tofu and pak choi stir-fry
  introduction: Golden tofu and juicy greens in a glossy ginger sauce, rich in calcium.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: stir_fry
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [firm-tofu, pak-choi, red-pepper]
  ingredients:
    - 280 g firm-tofu, patted dry and cubed
    - 1 tbsp cornflour
    - 1 tbsp rapeseed-oil
    - 250 g pak-choi, washed and sliced
    - 1 red-pepper, sliced
    - 15 g ginger, cut into matchsticks
    - 4 tsp soy-sauce
    - 60 ml water
    - 250 g cooked-brown-rice
  steps:
    - Toss the tofu in the cornflour. Fry it in the oil in a wok over a medium-high heat for 7 minutes, turning, until golden, then lift it out.
    - Turn the heat to high and stir-fry the red pepper, ginger and pak choi for 3 minutes.
    - Return the tofu with the soy sauce and water, and toss for 1 minute, until the sauce clings.
    - Microwave the rice for 2 minutes, until piping hot, and serve the stir-fry on top.

- title: Turkey meatballs in tomato and oregano sauce
  introduction: Grated courgette keeps these light meatballs moist.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 4
  minutes: 40
  activeMinutes: 25
  toppings: [turkey-mince, basil]
  ingredients:
    - 450 g turkey-mince
    - 1 courgette, grated and squeezed dry
    - 40 g breadcrumbs
    - 2 tsp dried-oregano
    - 0.5 tsp salt
    - 1 tbsp olive-oil
    - 2 garlic, sliced
    - 600 g passata
    - 280 g wholewheat-spaghetti
    - 10 g basil, washed
  steps:
    - Mix the turkey, courgette, breadcrumbs, salt and half the oregano. Shape into balls 3 cm across, then wash your hands.
    - Brown the meatballs in the oil in a wide pan over a medium-high heat for 6 minutes, adding the garlic near the end.
    - Pour in the passata, add the remaining oregano, cover and simmer for 15 minutes, until a meatball cut open shows no pink.
    - Meanwhile, boil the spaghetti for 10 minutes, until just tender, and drain it.
    - Twirl into bowls, spoon over the meatballs and sauce, and add the basil.

- title: Sweet potatoes stuffed with smoky black beans
  introduction: The microwave turns a slow jacket supper into a quick one.
  meal: main
  cuisine: mexican
  method: microwave
  texture: soft
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [black-beans, avocado, coriander]
  ingredients:
    - 2 sweet-potato, scrubbed
    - 240 g black-beans, rinsed
    - 8 cherry-tomatoes, quartered
    - 1 tsp smoked-paprika
    - 0.5 avocado, diced
    - 0.5 lime, washed
    - 8 g coriander, washed and chopped
  steps:
    - Prick the sweet potatoes all over and microwave on full power for 9 to 11 minutes, turning once, until soft to the centre.
    - Stir the beans, tomatoes and paprika with a splash of water in a bowl. Cover and microwave for 3 minutes, until steaming.
    - Split the sweet potatoes, fluff the insides and pile in the beans.
    - Top with the avocado and coriander, and squeeze the lime over.

- title: Oven risotto with courgette and silken tofu
  introduction: No stirring and little cooking smell; blended tofu makes it creamy.
  meal: main
  cuisine: italian
  method: bake
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 50
  activeMinutes: 10
  toppings: [courgette]
  ingredients:
    - 150 g risotto-rice
    - 1 courgette, peeled and finely diced
    - 1 tbsp olive-oil
    - 520 ml free-from-vegetable-stock, boiling
    - 150 g silken-tofu
    - 1 tbsp nutritional-yeast
  steps:
    - Heat the oven to 190 °C (170 °C fan). Stir the rice, courgette, oil and stock together in a casserole.
    - Cover tightly and bake for 25 minutes, until the rice is soft and most of the liquid has gone.
    - Meanwhile, blend the tofu and nutritional yeast until perfectly smooth.
    - Wearing oven gloves, lift the lid, beat this into the rice, cover and return to the oven for 3 minutes. Spread on plates and cool for 5 minutes, until just warm.

- title: Spinach and ricotta frittata
  introduction: Good hot for supper, and just as good cold from the fridge tomorrow.
  meal: main
  cuisine: italian
  method: grill
  texture: soft
  temperature: hot
  form: omelette
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [spinach, ricotta]
  ingredients:
    - 2 tsp olive-oil
    - 150 g spinach, washed
    - 80 g peas
    - 5 egg
    - 20 g italian-hard-cheese, grated
    - 100 g ricotta
  steps:
    - Heat the grill to high. Wilt the spinach with the peas in the oil in an ovenproof frying pan over a medium heat for 3 minutes, until the pan is dry.
    - Beat the eggs with the hard cheese, pour them in and dot with the ricotta. Cook over a low heat for 6 minutes.
    - Slide under the grill for 4 minutes, until puffed, golden and set in the centre.
    - Holding the handle in an oven glove, loosen the edge and cut into wedges.

- title: Beef, barley and root vegetable stew
  introduction: A slow pot with a little beef and a lot of vegetables, which freezes well.
  meal: main
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: stew
  servings: 4
  minutes: 140
  activeMinutes: 20
  toppings: [stewing-beef, carrot, swede]
  ingredients:
    - 1 tbsp rapeseed-oil
    - 400 g stewing-beef, cubed
    - 2 leek, washed and sliced
    - 3 carrot, thickly sliced
    - 350 g swede, peeled and cubed
    - 1200 ml beef-stock
    - 1 tsp dried-thyme
    - 130 g pearl-barley
  steps:
    - Brown the beef in the oil in a heavy pan over a high heat for 6 minutes.
    - Lower the heat, add the leeks and stir for 4 minutes. Pour in the stock, add the thyme, bring to the boil, cover and simmer very gently for 1 hour.
    - Add the barley, carrots and swede. Cover again and cook for 55 minutes, until the beef falls apart under a spoon.
    - Loosen with boiled water if the barley has drunk the gravy, and serve in deep bowls.

- title: Parsnip and potato purée
  introduction: Sweet, mild and smooth enough to need no chewing.
  meal: side
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: mash
  servings: 2
  minutes: 30
  activeMinutes: 10
  ingredients:
    - 1 parsnip, peeled, cored and chopped
    - 1 potato, peeled and chopped
    - 90 ml lactose-free-milk
    - 2 tsp rapeseed-oil
    - 1 pinch nutmeg
    - 2 pinch salt
  steps:
    - Boil the parsnip and potato together for 18 minutes, until both are falling apart.
    - Drain, then press through a ricer or sieve back into the pan.
    - Beat in the milk, oil, salt and nutmeg over a low heat. Take off the hob and leave for 5 minutes, until just warm.

- title: Green beans with lemon and almonds
  introduction: A sharp, toasty finish that wakes up a plain plate.
  meal: side
  cuisine: french
  method: simmer
  texture: crunchy
  temperature: hot
  form: plate
  servings: 2
  minutes: 12
  activeMinutes: 10
  toppings: [green-beans, flaked-almonds]
  ingredients:
    - 240 g green-beans, trimmed
    - 20 g flaked-almonds
    - 2 tsp olive-oil
    - 0.5 lemon, washed
    - 5 g tarragon, washed and chopped
    - 2 pinch salt
  steps:
    - Boil the green beans for 5 minutes, until tender with a little bite.
    - Meanwhile, shake the almonds in a dry pan over a medium heat for 3 minutes, until pale gold.
    - Drain the beans and toss with the oil, salt, tarragon, a little lemon zest and a good squeeze of the juice. Scatter the almonds over.

- title: Cardamom-scented rice
  introduction: Fluffy white rice with a faint perfume, easy on an unsettled stomach.
  meal: side
  cuisine: persian
  method: simmer
  texture: soft
  temperature: warm
  form: rice_dish
  servings: 2
  minutes: 25
  activeMinutes: 5
  ingredients:
    - 120 g basmati-rice
    - 260 ml water
    - 3 pinch cardamom
    - 1 pinch saffron
    - 1 tsp olive-oil
    - 2 pinch salt
  steps:
    - Rinse the rice in a sieve until it no longer clouds the bowl beneath.
    - Bring it to the boil with the water, cardamom, saffron, oil and salt. Cover and cook on the lowest heat for 11 minutes.
    - Rest off the heat, still covered, for 5 minutes. Fluff on to plates and eat as soon as it is just warm.

- title: Butter bean and rosemary dip
  introduction: Creamy and lemony, with sweet pepper strips for scooping.
  meal: snack
  cuisine: italian
  method: no_cook
  texture: crunchy
  temperature: room
  form: dip
  servings: 2
  minutes: 8
  activeMinutes: 8
  toppings: [olive-oil, rosemary]
  ingredients:
    - 240 g butter-beans, rinsed
    - 1 tbsp olive-oil
    - 1 tbsp lemon-juice
    - 1 tsp rosemary, washed and finely chopped
    - 2 tbsp water
    - 1 yellow-pepper, washed
  steps:
    - Blend the butter beans with the lemon juice, water and most of the oil and rosemary until fluffy.
    - Swirl into a bowl and top with the last of the oil and rosemary.
    - Cut the yellow pepper into wide strips for dipping. Keep any spare dip in the fridge and eat it within 24 hours.

- title: Peanut butter and date bites
  introduction: A lot of energy in a mouthful or so, for when a meal is too much.
  meal: snack
  cuisine: international
  method: no_cook
  texture: firm
  temperature: cold
  form: balls
  servings: 6
  minutes: 30
  activeMinutes: 10
  toppings: [oats]
  ingredients:
    - 6 dates
    - 120 g peanut-butter
    - 60 g oats
    - 30 g milk-powder
    - 1 tbsp water
  steps:
    - Pulse the dates in a food processor until they form a sticky paste.
    - Add the peanut butter, milk powder, water and most of the oats, and pulse until the mixture holds when pinched.
    - Shape into balls 3 cm across and press them into the remaining oats.
    - Chill for 20 minutes to firm up. Eat them from the fridge within 24 hours, and freeze the rest in a tub.

- title: Rice cakes with banana and ginger
  introduction: Dry, plain and quick, to nibble before you get out of bed or between meals.
  meal: snack
  cuisine: international
  method: no_cook
  texture: crunchy
  temperature: room
  form: toast
  servings: 1
  minutes: 3
  activeMinutes: 3
  toppings: [banana]
  ingredients:
    - 2 rice-cake
    - 1 banana
    - 2 pinch ground-ginger
    - 1 tsp maple-syrup
  steps:
    - Mash half the banana with the ginger and spread it over the rice cakes.
    - Slice the other half on top, trickle with the maple syrup and eat slowly, in small bites.

- title: Fresh ginger and honey tea
  introduction: A mild infusion to sip slowly when you feel queasy.
  meal: drink
  cuisine: international
  method: simmer
  texture: smooth
  temperature: warm
  form: hot_drink
  servings: 2
  minutes: 20
  activeMinutes: 3
  toppings: [ginger]
  ingredients:
    - 16 g ginger (infused), thinly sliced
    - 550 ml water
    - 2 tsp honey
  steps:
    - Simmer the ginger in the water in a covered pan over a low heat for 8 minutes.
    - Strain into mugs and stir in the honey.
    - Leave for 10 minutes, until just warm, and take it in small sips.

- title: Vanilla and peach build-up shake
  introduction: Milk powder adds protein and calcium without making the glass any bigger.
  meal: drink
  cuisine: british
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 4
  activeMinutes: 4
  ingredients:
    - 180 ml whole-milk, cold
    - 2 tbsp milk-powder
    - 70 g tinned-peaches
    - 0.5 tsp vanilla
  steps:
    - Whisk the milk powder into the milk until it has dissolved.
    - Add the peaches and vanilla and blend for 40 seconds, until frothy and free of lumps.
    - Pour a small glass and keep the rest in the fridge to finish the same day.

- title: Banana and rice drink smoothie
  introduction: Mild, cold and free of dairy, for days when your stomach is upset.
  meal: drink
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: cold_drink
  servings: 1
  minutes: 3
  activeMinutes: 3
  toppings: [cinnamon]
  ingredients:
    - 1 banana, ripe
    - 200 ml rice-drink, cold
    - 2 ice
    - 1 pinch cinnamon
  steps:
    - Break the banana into a blender, add the rice drink and ice, and blend for 45 seconds, until no chips of ice remain.
    - Pour into a glass, dust with the cinnamon and drink before it darkens.

- title: Apple and bran muffins
  introduction: Moist, lightly spiced and high in fibre; freeze what you do not need.
  meal: baking
  cuisine: british
  method: bake
  texture: soft
  temperature: room
  form: muffins
  servings: 12
  minutes: 60
  activeMinutes: 15
  toppings: [apple]
  ingredients:
    - 190 g wholemeal-flour
    - 70 g wheat-bran
    - 2.5 tsp baking-powder
    - 2 tsp mixed-spice
    - 70 g brown-sugar
    - 2 egg
    - 280 ml buttermilk
    - 70 ml rapeseed-oil
    - 2 apple, washed
    - 70 g sultanas
  steps:
    - Heat the oven to 190 °C (170 °C fan) and put a paper case for each serving in a muffin tin. Mix the flour, bran, baking powder, mixed spice and sugar.
    - Beat the eggs with the buttermilk and oil. Cut a few thin slices of apple for the tops and grate in the rest, without the cores.
    - Fold the wet mixture and sultanas into the dry, stopping as soon as no flour shows. Fill the cases and lay the slices on top.
    - Bake for 22 to 25 minutes, until a skewer comes out clean, and lift on to a rack to cool for 15 minutes.

- title: Ginger oat thins
  introduction: Crisp, plain biscuits to keep by the bed or take to treatment.
  meal: baking
  cuisine: british
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 8
  minutes: 35
  activeMinutes: 12
  ingredients:
    - 120 g gluten-free-oats
    - 60 g rice-flour
    - 2 tsp ground-ginger
    - 0.5 tsp bicarbonate-of-soda
    - 50 g coconut-oil
    - 70 g golden-syrup
    - 1 tbsp water
  steps:
    - Heat the oven to 180 °C (160 °C fan) and line a tray. Grind the oats coarsely in a blender and mix with the rice flour, ginger and bicarbonate of soda.
    - Melt the coconut oil with the syrup and water over a low heat, and stir it in to make a soft dough.
    - Space small spoonfuls on the tray and press each 5 mm thick.
    - Bake for 11 to 13 minutes, until deep gold. Leave on the tray for 10 minutes, where they will crisp.

- title: Coconut rice pudding with melon
  introduction: Soft, cool and dairy-free, with a smooth melon sauce.
  meal: dessert
  cuisine: thai
  method: simmer
  texture: soft
  temperature: cold
  form: pudding
  servings: 4
  minutes: 105
  activeMinutes: 12
  toppings: [cantaloupe-melon]
  ingredients:
    - 110 g pudding-rice
    - 400 ml light-coconut-milk
    - 350 ml water
    - 2 tbsp caster-sugar
    - 240 g cantaloupe-melon, washed before cutting, weighed without rind
  steps:
    - Bring the rice, coconut milk, water and sugar to a simmer. Cook over a low heat for 30 minutes, stirring often, until the grains are completely soft.
    - Spread in a shallow dish so that it cools fast. After 10 minutes, cover and chill for 1 hour.
    - Blend the melon to a smooth sauce and pour it over the pudding. Keep it in the fridge and eat within 24 hours.

- title: Honeydew and mint ice lollies
  introduction: Clean and cooling for a dry mouth or a hot flush.
  meal: dessert
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: frozen
  form: lollies
  servings: 6
  minutes: 310
  activeMinutes: 10
  ingredients:
    - 450 g honeydew-melon (sieved), washed before cutting, weighed without rind
    - 100 ml coconut-water
    - 4 g mint, washed
    - 1 tbsp maple-syrup
  steps:
    - Blend the melon, coconut water, mint and maple syrup until liquid, then pour through a sieve into a jug.
    - Fill lolly moulds to just below the rim, add sticks and freeze for 5 hours, until solid.
    - Dip a mould briefly in warm water to release it. Let the surface start to melt first if your mouth is tender.

- title: Baked vanilla custards
  introduction: Little pots that slip down easily and bring useful protein.
  meal: dessert
  cuisine: french
  method: bake
  texture: smooth
  temperature: cold
  form: pudding
  servings: 4
  minutes: 180
  activeMinutes: 10
  toppings: [nutmeg]
  ingredients:
    - 500 ml lactose-free-milk
    - 3 egg
    - 40 g caster-sugar
    - 1 tsp vanilla
    - 2 pinch nutmeg
  steps:
    - Heat the oven to 160 °C (140 °C fan). Warm the milk in a pan until it steams.
    - Whisk the eggs, sugar and vanilla, then slowly whisk in the milk. Strain into ramekins and dust with the nutmeg.
    - Stand them in a roasting tin with hot water halfway up their sides. Bake for 35 to 40 minutes, until set and a knife in the centre comes out clean.
    - Cool on a rack for 30 minutes, then chill for 90 minutes.
