- title: Egg and watercress sandwich
  introduction: Mashing the yolks separately makes a creamy filling with very little mayonnaise.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: cold
  form: toast
  servings: 1
  minutes: 19
  activeMinutes: 6
  toppings: [egg, watercress]
  ingredients:
    - 2 egg
    - 2 tsp mayonnaise
    - 1 tbsp natural-yoghurt
    - 1 pinch black-pepper
    - 2 wholemeal-bread
    - 20 g watercress, well washed
  steps:
    - Boil the eggs steadily for 10 minutes, until hard-boiled, and chill in cold water for 4 minutes before peeling.
    - Mash the yolks with the mayonnaise, yoghurt and black pepper, then chop the whites and stir them in.
    - Sandwich in the bread with a thick layer of watercress.

- title: Soft cucumber and cream cheese fingers
  introduction: Small, cool and crustless, to nibble one at a time.
  meal: snack
  cuisine: british
  method: no_cook
  texture: firm
  temperature: cold
  form: toast
  servings: 1
  minutes: 11
  activeMinutes: 6
  toppings: [cucumber]
  ingredients:
    - 0.2 cucumber, washed and peeled
    - 30 g lactose-free-cream-cheese
    - 1 g mint, washed and very finely chopped
    - 2 white-bread
  steps:
    - Shave the cucumber into ribbons, stopping at the seeds, and leave between sheets of kitchen paper for 5 minutes.
    - Beat the cream cheese with the mint and spread it on every slice of bread, which keeps the damp out.
    - Close the cucumber inside, trim away the crusts and cut into fingers.

- title: Cheddar, apple and celery roll
  introduction: A ploughman's lunch chopped into a crunchy filling that stays put.
  meal: main
  cuisine: british
  method: no_cook
  texture: crunchy
  temperature: cold
  form: toast
  servings: 1
  minutes: 7
  activeMinutes: 7
  toppings: [cheddar, apple, celery]
  ingredients:
    - 0.5 apple, washed and cored
    - 0.5 celery, washed
    - 45 g cheddar, coarsely grated
    - 1 tbsp greek-yoghurt
    - 0.5 tsp wholegrain-mustard
    - 1 wholemeal-roll
  steps:
    - Cut the apple into small dice. Pull the strings from the celery and slice it finely.
    - Bind both with the Cheddar, yoghurt and mustard.
    - Split the roll, press a hollow in the base with your thumb and pack the filling in.

- title: Chickpea smash sandwich with gherkins and dill
  introduction: A tangy, deli-style filling that is even better after a night in the fridge.
  meal: main
  cuisine: north_american
  method: no_cook
  texture: firm
  temperature: cold
  form: toast
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [chickpeas, gherkin, dill, round-lettuce]
  ingredients:
    - 240 g chickpeas, rinsed
    - 3 tbsp soya-yoghurt
    - 1 tbsp tahini
    - 0.5 tsp dijon-mustard
    - 1.5 gherkin, finely chopped
    - 10 g dill, washed and chopped
    - 4 wholemeal-bread
    - 30 g round-lettuce, washed
  steps:
    - Crush the chickpeas with a fork until flaky, with none left whole.
    - Work in the yoghurt, tahini and mustard, followed by the gherkins and dill.
    - Line half the bread with lettuce, pile on the filling and press the other slices on firmly.

- title: Coronation chicken pitta
  introduction: Cold poached chicken in a mild, fruity curry dressing.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: cold
  form: wrap
  servings: 2
  minutes: 42
  activeMinutes: 12
  toppings: [chicken-breast, coriander, flaked-almonds]
  ingredients:
    - 1.5 chicken-breast
    - 1.5 tsp curry-powder
    - 90 g greek-yoghurt
    - 1 tbsp mango-chutney
    - 20 g sultanas
    - 12 g coriander, washed and chopped
    - 2 white-pitta
    - 15 g flaked-almonds
  steps:
    - Poach the chicken in gently simmering water for 15 minutes, until no pink remains. Shred it on to a plate and, once it stops steaming, chill for 20 minutes.
    - Meanwhile, stir the curry powder in a dry pan on low for 1 minute, until fragrant. Mix it with the yoghurt, chutney and sultanas.
    - Coat the chicken in the dressing, add the coriander and spoon into the opened pittas with the almonds.

- title: Tinned salmon and cucumber bagel
  introduction: Salmon beaten into a quick pâté, with lightly pickled cucumber.
  meal: main
  cuisine: north_american
  method: no_cook
  texture: firm
  temperature: cold
  form: toast
  servings: 2
  minutes: 11
  activeMinutes: 8
  toppings: [tinned-salmon, cucumber, chives]
  ingredients:
    - 0.3 cucumber, washed and finely sliced
    - 2 tsp white-wine-vinegar
    - 160 g tinned-salmon
    - 100 g ricotta
    - 5 g chives, washed and snipped
    - 2 bagel, split
  steps:
    - Sprinkle the cucumber with the vinegar and set it aside for 5 minutes.
    - Remove any skin from the salmon and mash the rest, including the soft bones, with the ricotta and chives.
    - Spread deeply over the bagel bases, add the drained cucumber and put the tops on.

- title: Pan bagnat, Niçoise salad in a roll
  introduction: Pressed for an hour so that the tomato juices and oil soak into the bread.
  meal: main
  cuisine: french
  method: simmer
  texture: firm
  temperature: cold
  form: toast
  servings: 2
  minutes: 82
  activeMinutes: 12
  toppings: [tinned-tuna, egg, tomato, black-olives, basil]
  ingredients:
    - 2 egg
    - 2 wholemeal-roll
    - 4 tsp olive-oil
    - 2 tsp red-wine-vinegar
    - 1 tomato, washed and sliced
    - 110 g tinned-tuna
    - 4 radishes, washed and sliced
    - 20 g black-olives, halved
    - 8 g basil, washed
  steps:
    - Cook the eggs in boiling water for 10 minutes, until hard-boiled. Cool under the tap, shell and slice.
    - Halve the rolls, pull out a little crumb and moisten the insides with the oil and vinegar.
    - Stack in the tomato, tuna, radishes, eggs, olives and basil.
    - Wrap tightly and leave in the fridge under a heavy plate for 1 hour.

- title: Smoked tofu, lettuce and tomato sandwich
  introduction: Thin, sticky, smoky slices against cold lettuce and juicy tomato.
  meal: main
  cuisine: north_american
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: toast
  servings: 2
  minutes: 14
  activeMinutes: 14
  toppings: [smoked-tofu, tomato, little-gem]
  ingredients:
    - 180 g smoked-tofu
    - 2 tsp rapeseed-oil
    - 2 tsp maple-syrup
    - 0.5 tsp smoked-paprika
    - 4 white-bread
    - 0.5 avocado, ripe
    - 0.5 little-gem, washed
    - 1 tomato, washed and sliced
  steps:
    - Slice the tofu 3 mm thick and cook in the oil over a medium-high heat for 3 minutes a side, until the edges crisp.
    - Take the pan off the heat and turn the slices in the maple syrup and paprika.
    - Toast the bread and squash the avocado over it. Build the sandwiches with the lettuce, tomato and hot tofu.

- title: Lemongrass tofu bánh mì
  introduction: A Vietnamese roll of fragrant tofu, sweet-sour pickles and whole sprigs of herbs.
  meal: main
  cuisine: vietnamese
  method: pan_cook
  texture: crunchy
  temperature: room
  form: toast
  servings: 2
  minutes: 32
  activeMinutes: 22
  toppings: [firm-tofu, carrot, coriander, mooli]
  ingredients:
    - 1 carrot, peeled and cut in matchsticks
    - 80 g mooli, peeled and cut in matchsticks
    - 2 tbsp rice-vinegar
    - 1 tbsp caster-sugar
    - 250 g firm-tofu, sliced and patted dry
    - 1 tbsp rapeseed-oil
    - 2 lemongrass, tender part, very finely chopped
    - 1 tbsp soy-sauce
    - 2 wholemeal-roll
    - 14 g coriander, washed
  steps:
    - Massage the carrot and mooli with the vinegar and most of the sugar and leave to pickle for 20 minutes.
    - Meanwhile, brown the tofu in the oil over a medium-high heat for 4 minutes a side. Add the lemongrass for 1 minute, then the soy sauce and remaining sugar, and turn until glazed.
    - Slit the rolls and fill with the tofu, all the scrapings from the pan, the drained pickles and the coriander.

- title: Bombay potato and green chutney sandwich
  introduction: Layers of potato, beetroot and cucumber with a fierce green relish.
  meal: main
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: cold
  form: toast
  servings: 2
  minutes: 24
  activeMinutes: 15
  toppings: [potato, cooked-beetroot, cucumber, coriander]
  ingredients:
    - 1 potato, peeled and sliced 5 mm thick
    - 30 g coriander, washed
    - 10 g mint, washed
    - 0.5 green-chilli, washed
    - 20 g peanuts
    - 1 tbsp lemon-juice
    - 2 pinch salt
    - 4 white-bread
    - 70 g cooked-beetroot, thinly sliced
    - 0.2 cucumber, washed and thinly sliced
    - 4 pinch ground-cumin
  steps:
    - Simmer the potato slices over a medium heat for 8 minutes, until tender but whole, then cool them in cold water for 3 minutes and pat dry.
    - Blend the fresh coriander, mint, chilli, peanuts, lemon juice and salt with just enough water to make a thick chutney.
    - Spread it on all the bread. Layer up the potato, beetroot and cucumber, dusting with the cumin, then close and cut in quarters.

- title: Sabich, pitta with aubergine and egg
  introduction: An Iraqi Jewish breakfast turned street food, dripping with tahini and mango.
  meal: main
  cuisine: middle_eastern
  method: roast
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 45
  activeMinutes: 14
  toppings: [aubergine, egg, tomato, tahini]
  ingredients:
    - 1.5 aubergine, sliced 1 cm thick
    - 1.5 tbsp olive-oil
    - 2 egg
    - 2 tbsp tahini
    - 1 tbsp lemon-juice
    - 2 wholemeal-pitta
    - 1 tomato, washed and diced
    - 12 g parsley, washed and chopped
    - 1 tbsp mango-chutney
  steps:
    - Heat the oven to 220 °C (200 °C fan). Brush the aubergine with the oil and roast for 26 minutes, turning once, until bronzed and creamy inside.
    - Meanwhile, simmer the eggs for 10 minutes, until hard-boiled, then peel and slice. Thin the tahini with the lemon juice and cold water until it pours.
    - Open the pittas and fill with alternate layers of aubergine, egg, tomato and parsley, adding tahini sauce and chutney as you go.

- title: Hummus and grated carrot wrap
  introduction: The carrot is dressed Moroccan style, with orange, cumin and raisins.
  meal: main
  cuisine: middle_eastern
  method: no_cook
  texture: crunchy
  temperature: cold
  form: wrap
  servings: 1
  minutes: 7
  activeMinutes: 7
  toppings: [carrot, hummus, spinach]
  ingredients:
    - 1 carrot, peeled and coarsely grated
    - 15 g raisins
    - 10 ml orange-juice
    - 3 pinch ground-cumin
    - 1 wholemeal-wrap
    - 65 g hummus
    - 20 g spinach, washed
  steps:
    - Toss the carrot with the raisins, orange juice and cumin.
    - Cover the wrap with the hummus, right to the rim, and lay the spinach over it.
    - Put the carrot in a band across the lower half, tuck in the sides and roll. Cut on the slant.

- title: Baked falafel pitta with tahini
  introduction: Green with herbs inside and baked flat so that there is plenty of crust.
  meal: main
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 38
  activeMinutes: 16
  toppings: [chickpeas, red-cabbage, tahini]
  ingredients:
    - 240 g chickpeas, rinsed and dried well
    - 25 g parsley, washed
    - 1 garlic
    - 1 tsp ground-cumin
    - 1 tsp ground-coriander
    - 2 tbsp gram-flour
    - 2 pinch salt
    - 1 tbsp olive-oil
    - 80 g red-cabbage, washed and finely shredded
    - 1.5 tbsp lemon-juice
    - 1.5 tbsp tahini
    - 2 wholemeal-pitta
  steps:
    - Heat the oven to 210 °C (190 °C fan). Pulse the chickpeas, parsley, garlic, cumin, ground coriander, gram flour and salt to a rubble that holds when squeezed.
    - Form discs 5 cm across, turn them in the oil on a tray and bake for 22 minutes, flipping halfway, until brown.
    - Meanwhile, rub half the lemon juice into the cabbage. Stir the rest into the tahini with enough water to loosen it.
    - Stuff the pittas with the cabbage and falafel and pour the sauce in.

- title: Halloumi and roasted pepper wrap
  introduction: Squeaky cheese and blistered peppers with a smear of minted yoghurt.
  meal: main
  cuisine: greek
  method: grill
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 19
  activeMinutes: 10
  toppings: [halloumi, red-pepper, rocket]
  ingredients:
    - 2 red-pepper, sliced
    - 1 tsp olive-oil
    - 90 g halloumi, cut in fingers
    - 60 g natural-yoghurt
    - 0.5 tsp dried-mint
    - 2 tortilla-wrap
    - 30 g rocket, washed
  steps:
    - Spread the peppers on a tray, rub with the oil and put under a very hot grill for 8 minutes.
    - Stir them, add the halloumi and grill for 5 minutes more, until it is golden and the peppers have black tips.
    - Mix the yoghurt and mint, smear it over the wraps and roll up with the rocket, peppers and cheese.

- title: Chicken shawarma wrap
  introduction: Warmly spiced thighs, roasted until the edges char and then sliced thin.
  meal: main
  cuisine: middle_eastern
  method: roast
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 70
  activeMinutes: 14
  toppings: [chicken-thigh, gherkin, parsley]
  ingredients:
    - 100 g greek-yoghurt
    - 1 garlic, grated
    - 1 tbsp lemon-juice
    - 1 tsp ground-cumin
    - 0.5 tsp allspice
    - 4 pinch cardamom
    - 3 chicken-thigh, boneless
    - 1 tbsp tahini
    - 2 tortilla-wrap
    - 1 gherkin, cut in strips
    - 12 g parsley, washed
  steps:
    - Mix the yoghurt, garlic and lemon juice. Stir the tahini into half of it for a sauce and refrigerate.
    - Add the cumin, allspice and cardamom to the other half, coat the chicken and marinate in the fridge for 30 minutes. Towards the end, heat the oven to 220 °C (200 °C fan).
    - Open the thighs flat on a lined tray and roast for 24 minutes, until the juices run clear.
    - Carve into slivers and roll in the wraps with the sauce, gherkin and parsley.

- title: Turkey and cranberry soft wrap
  introduction: Freshly poached turkey is mild and moist, and the sauce takes only minutes.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: warm
  form: wrap
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [turkey-breast, cranberries]
  ingredients:
    - 200 g turkey-breast, in thin steaks
    - 1 bay-leaf (infused)
    - 60 g cranberries, washed
    - 4 tsp caster-sugar
    - 2 tortilla-wrap
    - 30 g lactose-free-cream-cheese
  steps:
    - Slide the turkey into simmering water with the bay leaf and poach on low for 8 minutes, until cooked through. Discard the bay and rest the meat on a board for 5 minutes, until just warm.
    - Meanwhile, cook the cranberries, sugar and a splash of water over a medium heat for 6 minutes, until burst and jammy.
    - Spread the wraps with the cream cheese and then the sauce. Add the turkey, sliced very thinly, and roll up snugly.

- title: Steak sandwich with horseradish and rocket
  introduction: Beaten thin, the steak cooks right through in minutes and stays tender.
  meal: main
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [beef-steak, rocket, red-onion]
  ingredients:
    - 220 g beef-steak
    - 1 tbsp rapeseed-oil
    - 1 red-onion, thinly sliced
    - 1 tbsp horseradish-sauce
    - 1 tbsp creme-fraiche
    - 4 sourdough
    - 30 g rocket, washed
  steps:
    - Brown the onion in half the oil over a medium-high heat for 6 minutes and scoop it out.
    - Beat the steak between sheets of baking paper to 5 mm thick. Sear in the remaining oil on high for 2 minutes a side, until no longer pink, and rest for 3 minutes.
    - Combine the horseradish sauce and crème fraîche and spread on the sourdough.
    - Cut the meat across the grain and sandwich it with the onion and rocket.

- title: Fish finger sandwich with quick tartare
  introduction: Chunky oven-baked fingers in soft white bread, as they should be.
  meal: main
  cuisine: british
  method: bake
  texture: crunchy
  temperature: hot
  form: toast
  servings: 2
  minutes: 30
  activeMinutes: 13
  toppings: [pollock, round-lettuce]
  ingredients:
    - 2 pollock, skinned and boned
    - 2 tbsp mayonnaise
    - 40 g breadcrumbs
    - 2 tbsp greek-yoghurt
    - 2 tsp capers, rinsed and chopped
    - 1 tsp lemon-juice
    - 4 white-bread
    - 30 g round-lettuce, washed
  steps:
    - Heat the oven to 220 °C (200 °C fan). Cut the pollock into fingers 3 cm wide and pat dry. Smear with half the mayonnaise and press into the breadcrumbs.
    - Bake on a lined tray for 13 minutes, turning once, until golden outside and opaque within.
    - Meanwhile, make the tartare from the yoghurt, capers, lemon juice and remaining mayonnaise.
    - Spread it on the bread and close round the lettuce and hot fish.

- title: Paneer kathi roll
  introduction: Kolkata street food, with spiced cheese, peppers and raw onion sharpened with lime.
  meal: main
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 18
  activeMinutes: 18
  toppings: [paneer, green-pepper, red-onion, mint]
  ingredients:
    - 0.5 red-onion, finely sliced
    - 1 tbsp lime-juice
    - 150 g paneer, cut in batons
    - 2 tbsp natural-yoghurt
    - 1 tsp garam-masala
    - 8 g ginger, grated
    - 2 pinch salt
    - 2 tsp rapeseed-oil
    - 1 green-pepper, sliced
    - 2 wholemeal-wrap
    - 12 g mint, washed
  steps:
    - Put the onion to steep in the lime juice. In another bowl, coat the paneer with the yoghurt, garam masala, ginger and salt.
    - Blister the green pepper in the oil over a medium-high heat for 3 minutes. Add the paneer and turn for 5 minutes, until its coating is dry and browned.
    - Heat the wraps in a dry pan for 20 seconds a side and roll them round the paneer, onion and mint leaves.

- title: Tempeh Reuben on rye
  introduction: Hot, tangy cabbage and a pink dressing over nutty slices of tempeh.
  meal: main
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 19
  activeMinutes: 17
  toppings: [tempeh, white-cabbage, gherkin]
  ingredients:
    - 150 g white-cabbage, finely shredded
    - 1.5 tbsp cider-vinegar
    - 0.5 tsp caraway-seeds
    - 180 g tempeh, thinly sliced
    - 1 tsp smoked-paprika
    - 1 tbsp rapeseed-oil
    - 3 tbsp soya-yoghurt
    - 2 tsp tomato-puree
    - 1 gherkin, finely chopped
    - 4 rye-bread
  steps:
    - Cook the cabbage with the vinegar, caraway and a splash of water, covered, over a medium heat for 10 minutes, until limp and sour.
    - Meanwhile, rub the tempeh with the paprika and cook in the oil on medium for 4 minutes a side, until brown and piping hot.
    - Stir the yoghurt, tomato purée and gherkin into a dressing.
    - Toast the rye bread, coat it with the dressing and stack the tempeh and drained cabbage between the slices.

- title: Caprese toastie
  introduction: Crisp from olive oil outside, with long strings of mozzarella inside.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: toast
  servings: 1
  minutes: 13
  activeMinutes: 10
  toppings: [mozzarella, tomato, basil]
  ingredients:
    - 65 g mozzarella, sliced
    - 0.5 tomato, sliced
    - 2 white-bread
    - 6 g basil, washed
    - 0.5 tsp balsamic-vinegar
    - 1.5 tsp olive-oil
  steps:
    - Blot the mozzarella and tomato well. Layer them between the slices with the basil and vinegar, keeping the cheese next to the bread.
    - Brush the outside with the oil and lay it in a frying pan over a medium-low heat, with a saucepan on top as a weight.
    - Allow 4 minutes a side, until deep gold and oozing.

- title: Spinach and feta gözleme
  introduction: Thin Turkish dough, folded like an envelope round greens that steam inside.
  meal: main
  cuisine: turkish
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 50
  activeMinutes: 28
  toppings: [spinach, feta]
  ingredients:
    - 160 g plain-flour
    - 60 g natural-yoghurt
    - 50 ml water
    - 1 tbsp olive-oil
    - 150 g spinach, washed, dried and shredded
    - 2 spring-onion, sliced
    - 90 g feta, crumbled
    - 4 pinch chilli-flakes
  steps:
    - Knead nearly all the flour with the yoghurt, water and a third of the oil for 4 minutes, until smooth. Rest it, covered, for 20 minutes.
    - Squeeze the spinach in your hands until it shrinks, then mix with the spring onions, feta and chilli flakes.
    - Using the spare flour, roll a sheet 2 mm thick for each serving. Put the filling in the centre and fold the edges over to seal.
    - Brush with the remaining oil and cook in a large frying pan over a medium heat for 4 minutes a side, until brown-spotted with no doughy patches.

- title: Sweetcorn and pinto bean quesadillas
  introduction: Charred corn and soft beans, glued together with cheese.
  meal: main
  cuisine: mexican
  method: pan_cook
  texture: crunchy
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 17
  activeMinutes: 15
  toppings: [sweetcorn, pinto-beans, soured-cream]
  ingredients:
    - 120 g sweetcorn
    - 200 g pinto-beans, rinsed
    - 2 spring-onion, sliced
    - 4 pinch chilli-powder
    - 2 wholemeal-wrap
    - 70 g cheddar, grated
    - 2 tbsp soured-cream
  steps:
    - Toss the sweetcorn in a large dry frying pan on high for 5 minutes, until hot and scorched in places.
    - Mash the beans coarsely and add the corn, spring onions and chilli powder.
    - Cover half of each wrap with the mixture and the Cheddar, fold over and cook in the wiped pan on medium for 3 minutes a side, until crisp.
    - Cut in wedges to dip in the soured cream.

- title: Poached chicken and avocado wrap
  introduction: Mild and fresh, with tarragon in the dressing and crisp lettuce.
  meal: main
  cuisine: international
  method: simmer
  texture: firm
  temperature: room
  form: wrap
  servings: 2
  minutes: 30
  activeMinutes: 10
  toppings: [chicken-breast, avocado, romaine-lettuce]
  ingredients:
    - 1.5 chicken-breast, halved through its thickness
    - 4 tbsp natural-yoghurt
    - 3 g tarragon, washed and chopped
    - 0.5 tsp lemon-zest, from washed fruit
    - 2 pinch salt
    - 2 tortilla-wrap
    - 50 g romaine-lettuce, washed and shredded
    - 1 avocado, sliced
  steps:
    - Cover the chicken with boiling water and keep it at a murmur over a low heat for 11 minutes, until cooked through. Lift out and cool for 10 minutes.
    - Tear it into strips and turn them in the yoghurt, tarragon, lemon zest and salt.
    - Make a bed of lettuce on each wrap, add the avocado and chicken, then fold up the bottom and roll from the side.

- title: Beetroot, walnut and goat's cheese wrap
  introduction: Earthy and sweet, with a handful of lentils to make it a meal.
  meal: main
  cuisine: french
  method: no_cook
  texture: crunchy
  temperature: cold
  form: wrap
  servings: 2
  minutes: 9
  activeMinutes: 9
  toppings: [cooked-beetroot, goats-cheese, walnuts, watercress]
  ingredients:
    - 160 g cooked-beetroot, diced
    - 130 g cooked-lentils, rinsed
    - 2 tsp balsamic-vinegar
    - 70 g goats-cheese
    - 2 wholemeal-wrap
    - 30 g walnuts, chopped
    - 30 g watercress, well washed
  steps:
    - Dress the beetroot and lentils with the vinegar, pressing a little with the fork so that they cling together.
    - Spread the goat's cheese across the wraps and push the walnuts into it.
    - Add the watercress and the beetroot mixture, turn in both ends and roll firmly.

- title: Peanut butter and banana roll-up
  introduction: Sliced into little wheels, it is easy to eat a bite at a time.
  meal: snack
  cuisine: north_american
  method: no_cook
  texture: firm
  temperature: room
  form: wrap
  servings: 1
  minutes: 4
  activeMinutes: 4
  toppings: [banana, peanut-butter]
  ingredients:
    - 2.5 tsp peanut-butter
    - 1 tbsp soya-yoghurt
    - 2 pinch cinnamon
    - 1 tortilla-wrap
    - 1 banana
  steps:
    - Loosen the peanut butter with the yoghurt and cinnamon so that it is less claggy, and spread it over the wrap.
    - Set the banana at the edge, easing it straight, and roll it up inside.
    - Slice into wheels 3 cm thick.

- title: Trinidad-style chickpea doubles
  introduction: Soft yellow flatbreads, cooked here in a film of oil, hold curried chickpeas and tamarind.
  meal: main
  cuisine: caribbean
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 85
  activeMinutes: 28
  toppings: [chickpeas, cucumber, tamarind-paste]
  ingredients:
    - 130 g plain-flour
    - 0.5 tsp dried-yeast
    - 0.5 tsp turmeric
    - 5 pinch salt
    - 85 ml water, lukewarm
    - 4 tsp rapeseed-oil
    - 0.5 onion, chopped
    - 2 tsp curry-powder
    - 240 g chickpeas, rinsed
    - 2 tsp tamarind-paste
    - 2 tsp brown-sugar
    - 0.3 cucumber, washed and grated
  steps:
    - Mix the flour, yeast, turmeric, half the salt and the measured water to a sticky dough. Cover for 1 hour, until doubled.
    - Meanwhile, once the dough has had half its time, soften the onion in half the oil on medium for 5 minutes. Add the curry powder, chickpeas, remaining salt and enough extra water to cover, and simmer for 25 minutes, until breaking down.
    - With oil on your fingers, pat lumps of dough into thin rounds 12 cm wide. Cook in the remaining oil on medium-high for 1 to 2 minutes a side, until puffed, and wrap in a cloth.
    - Overlap them in pairs and add the chickpeas and cucumber. Stir the tamarind and sugar with a splash of hot water and trickle over.

- title: Tantuni, Turkish beef and sumac wrap
  introduction: Tiny dice of beef from Mersin, rolled up with a sour onion and parsley salad.
  meal: main
  cuisine: turkish
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [beef-steak, red-onion, parsley, tomato]
  ingredients:
    - 0.5 red-onion, finely sliced
    - 2 tsp sumac
    - 16 g parsley, washed and chopped
    - 1 tomato, washed and diced
    - 220 g beef-steak, cut in very small dice
    - 1 tbsp rapeseed-oil
    - 1 tsp paprika
    - 2 pinch salt
    - 2 tortilla-wrap
  steps:
    - Rub the onion with the sumac until it softens, then add the parsley and tomato.
    - Cook the beef in the oil over a high heat for 4 minutes. Add the paprika, salt and a splash of water and stir for 3 minutes, until cooked through.
    - Press each wrap on to the meat for 10 seconds to take up the red juices.
    - Fill with the beef and salad and roll as thinly as you can.

- title: Hoisin mushroom pancakes with cucumber
  introduction: Shredded oyster mushrooms go chewy and crisp, ready to roll at the table.
  meal: main
  cuisine: chinese
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 25
  activeMinutes: 25
  toppings: [oyster-mushrooms, cucumber, spring-onion]
  ingredients:
    - 300 g oyster-mushrooms, torn in shreds
    - 4 tsp rapeseed-oil
    - 0.5 tsp five-spice
    - 2 tbsp hoisin-sauce
    - 120 g plain-flour
    - 200 ml water
    - 0.4 cucumber, washed and cut in matchsticks
    - 2 spring-onion, washed and shredded
  steps:
    - Cook the mushrooms in most of the oil over a medium-high heat for 12 minutes, until shrunken and crisp at the tips. Stir in the five-spice and half the hoisin sauce.
    - Meanwhile, whisk the flour and water smooth. Swirl thin pancakes in a small pan wiped with the remaining oil and cook on medium for 40 seconds a side, until dry but pale. Keep them covered.
    - Dab each with the remaining hoisin sauce and roll round mushrooms, cucumber and spring onion.

- title: Egg and spinach breakfast muffin
  introduction: The egg cooks in a ramekin, so it comes out exactly the right shape.
  meal: breakfast
  cuisine: north_american
  method: microwave
  texture: firm
  temperature: hot
  form: toast
  servings: 1
  minutes: 7
  activeMinutes: 6
  toppings: [egg, spinach, gouda]
  ingredients:
    - 0.5 tsp butter
    - 25 g spinach, washed and chopped
    - 1 egg
    - 20 g gouda, sliced
    - 1 english-muffin, split
    - 1 tsp tomato-puree
  steps:
    - Microwave the butter and spinach in a wide ramekin at 800 W for 30 seconds, until wilted.
    - Beat in the egg, cover and cook for 70 seconds, stirring halfway, until firm. Lay the Gouda on top to soften.
    - Toast the muffin, scrape the tomato purée over it and turn the egg out between the halves.

- title: Arepas with chicken and avocado
  introduction: Venezuelan corn cakes, crusty outside and steamy within, split and filled to bursting.
  meal: main
  cuisine: south_american
  method: pan_cook
  texture: firm
  temperature: hot
  form: stuffed
  servings: 2
  minutes: 36
  activeMinutes: 22
  toppings: [chicken-breast, avocado, coriander]
  ingredients:
    - 110 g masa-harina
    - 4 pinch salt
    - 160 ml water, lukewarm
    - 2 tsp rapeseed-oil
    - 1 chicken-breast
    - 0.5 avocado, ripe
    - 1 tbsp mayonnaise
    - 2 tsp lime-juice
    - 6 g coriander, washed and chopped
  steps:
    - Work the masa harina, half the salt and the water into a soft dough and wait 5 minutes. Pat into cakes 1.5 cm thick, smoothing any cracks with wet hands.
    - Cook in the oil in a covered pan on medium-low for 18 minutes, turning once, until they sound hollow when tapped.
    - Meanwhile, simmer the chicken in water for 15 minutes, until there is no pink at its thickest part, and shred it finely.
    - Mash the avocado with the mayonnaise, lime juice, coriander and remaining salt and add the chicken. Slit the arepas and fill them.

- title: Lentil sloppy joes
  introduction: Sweet, tangy lentils that spill out of the bun, so have a fork ready.
  meal: main
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [cooked-lentils, green-pepper]
  ingredients:
    - 2 tsp rapeseed-oil
    - 0.5 onion, finely chopped
    - 0.5 green-pepper, finely chopped
    - 240 g cooked-lentils, rinsed
    - 180 ml passata
    - 2 tsp brown-sugar
    - 1 tsp dijon-mustard
    - 1 tsp paprika
    - 2 tsp soy-sauce
    - 2 wholemeal-roll
  steps:
    - Give the onion and green pepper 5 minutes in the oil over a medium heat, until softening.
    - Add the lentils, passata, sugar, mustard, paprika and soy sauce and simmer for 9 minutes, until the mixture mounds on a spoon.
    - Split and toast the rolls and overfill them with the lentils.

- title: Barbecue jackfruit buns
  introduction: Jackfruit pulls into strands and bakes sticky, with beans for substance and a sharp slaw.
  meal: main
  cuisine: north_american
  method: bake
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 45
  activeMinutes: 14
  toppings: [jackfruit, red-cabbage]
  ingredients:
    - 240 g jackfruit, rinsed
    - 120 g black-eyed-beans, rinsed
    - 150 ml passata
    - 1 tbsp black-treacle
    - 2 tsp chipotle-paste
    - 0.5 tsp garlic-granules
    - 1 tbsp rapeseed-oil
    - 4 tsp cider-vinegar
    - 100 g red-cabbage, washed and finely shredded
    - 2 wholemeal-roll
  steps:
    - Heat the oven to 200 °C (180 °C fan). Squeeze the jackfruit dry and pull it into strands with your fingers, slicing any firm cores.
    - Mix in a roasting tin with the beans, passata, treacle, chipotle paste, garlic granules, oil and half the vinegar.
    - Bake for 26 minutes, stirring once, until dark and tacky at the edges.
    - Scrunch the cabbage with the remaining vinegar and pile it into the rolls on top of the jackfruit.

- title: Prawn and Little Gem roll
  introduction: Prawn cocktail that you can hold in one hand.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: cold
  form: toast
  servings: 2
  minutes: 14
  activeMinutes: 10
  toppings: [prawns, little-gem, paprika]
  ingredients:
    - 150 g prawns
    - 1.5 tbsp mayonnaise
    - 2 tbsp natural-yoghurt
    - 1.5 tsp tomato-puree
    - 2 tsp lemon-juice
    - 2 wholemeal-roll
    - 1 little-gem, washed and shredded
    - 2 pinch paprika
  steps:
    - Drop the prawns into simmering water for 3 minutes, until pink and opaque. Cool in very cold water for 4 minutes and dry well.
    - Stir the mayonnaise, yoghurt, tomato purée and lemon juice to a pink sauce and fold them in.
    - Cut down through the top of each roll, wedge in the lettuce and prawns and dust with the paprika.

- title: Soft potato lefse with cream cheese
  introduction: Tender Norwegian flatbreads, spread thinly and rolled into mild little scrolls.
  meal: snack
  cuisine: nordic
  method: pan_cook
  texture: soft
  temperature: room
  form: wrap
  servings: 4
  minutes: 75
  activeMinutes: 28
  toppings: [lactose-free-cream-cheese]
  ingredients:
    - 2 potato, floury, peeled and quartered
    - 1 tbsp butter
    - 2 pinch salt
    - 100 g plain-flour
    - 80 g lactose-free-cream-cheese
    - 2 tsp caster-sugar
  steps:
    - Boil the potatoes for 18 minutes, until soft. Drain, mash very smoothly with the butter and salt and spread out to cool for 30 minutes.
    - Knead in most of the flour for 2 minutes, until smooth. On the rest, roll small balls of dough into rounds 2 mm thick.
    - Cook each in a dry pan on medium-high for 1 minute a side, until lightly freckled, and let them cool stacked inside a cloth.
    - Spread with the cream cheese, sprinkle with the sugar and roll into scrolls.

- title: Onigirazu, rice sandwich with tuna and cucumber
  introduction: A Japanese lunchbox parcel that tastes like sushi and needs no rolling skill.
  meal: main
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: room
  form: wrap
  servings: 2
  minutes: 48
  activeMinutes: 14
  toppings: [nori, tinned-tuna, cucumber]
  ingredients:
    - 140 g sushi-rice, well rinsed
    - 190 ml water
    - 1 tbsp rice-vinegar
    - 110 g tinned-tuna
    - 1.5 tbsp mayonnaise
    - 1 tsp tamari
    - 4 nori
    - 0.3 cucumber, washed and thinly sliced
  steps:
    - Bring the rice and water to the boil, cover tightly and cook over a low heat for 12 minutes. Let it steam off the heat for 10 minutes.
    - Spread it on a tray, sprinkle with the vinegar and cool for 8 minutes. Mash the tuna with the mayonnaise and tamari.
    - In the centre of each nori sheet, stack a square of rice, some tuna, cucumber and more rice. Fold the corners in to meet.
    - Rest seam down for 5 minutes, until the nori clings, then halve with a wet knife and eat straight away.

- title: Bolani, Afghan potato and leek flatbread
  introduction: Thin, blistered half-moons with a peppery green filling.
  meal: main
  cuisine: persian
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 2
  minutes: 65
  activeMinutes: 32
  toppings: [leek, coriander]
  ingredients:
    - 160 g plain-flour
    - 95 ml water
    - 6 pinch salt
    - 1.5 potato, peeled and cubed
    - 1 leek, finely chopped
    - 5 tsp olive-oil
    - 15 g coriander, washed and chopped
    - 4 pinch black-pepper
  steps:
    - Make a firm dough from the water, half the salt and all but a dusting of the flour. Knead for 5 minutes and rest under a bowl for 30 minutes.
    - Meanwhile, boil the potatoes for 13 minutes, until soft, and drain. Wilt the leek in a little of the oil over a medium heat for 5 minutes. Mash together with the coriander, black pepper and remaining salt.
    - Roll the dough thinly into rounds 20 cm wide. Spread filling over half of each, fold, press out the air and pinch shut.
    - Cook in the remaining oil over a medium heat for 3 minutes a side, pressing the edges down, until golden and blistered.

- title: Roast vegetable and olive pressed loaf
  introduction: Bread and vegetables are weighted in a tin, then cut into striped slices.
  meal: main
  cuisine: french
  method: roast
  texture: firm
  temperature: cold
  form: loaf
  servings: 4
  minutes: 305
  activeMinutes: 22
  toppings: [red-pepper, courgette, aubergine, basil]
  ingredients:
    - 1 aubergine, sliced lengthways
    - 2 courgette, sliced lengthways
    - 2 red-pepper, quartered
    - 3 tbsp olive-oil
    - 240 g cannellini-beans, rinsed
    - 50 g black-olives
    - 1 tbsp red-wine-vinegar
    - 10 wholemeal-bread
    - 20 g basil, washed
  steps:
    - Heat the oven to 220 °C (200 °C fan). Brush the aubergine, courgettes and peppers with most of the oil. Roast on large trays for 30 minutes, until soft and browned, then cool for 15 minutes.
    - Blend the beans, olives, vinegar and remaining oil to a paste and spread it on the bread.
    - Line a 23 cm loaf tin with baking paper and then most of the slices, paste inwards. Pack with layers of vegetables and basil and cover with the other slices.
    - Wrap, set something heavy on top and refrigerate for 4 hours. Turn out and cut thickly with a serrated knife.

- title: Pork and apple pitta with mustard
  introduction: The flavours of a Sunday roast, from one pan in a quarter of an hour.
  meal: main
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [pork-fillet, apple, watercress]
  ingredients:
    - 220 g pork-fillet, sliced 1 cm thick
    - 2 g sage, chopped
    - 2 tsp rapeseed-oil
    - 1 apple, cored and cut in thin wedges
    - 2 tbsp creme-fraiche
    - 2 tsp wholegrain-mustard
    - 2 white-pitta
    - 25 g watercress, well washed
  steps:
    - Press the sage on to the pork and cook in the oil over a medium-high heat for 3 minutes a side, until no longer pink. Move it to a plate.
    - Brown the apple in the same pan for 3 minutes. Off the heat, add the crème fraîche, mustard and pork, scraping up the sticky bits.
    - Puff the pittas in the toaster, open them and fill with the watercress, pork and apple.

- title: Edamame and avocado wrap with ginger
  introduction: Green all through, with a zingy mash and crisp shreds of mangetout.
  meal: main
  cuisine: japanese
  method: simmer
  texture: crunchy
  temperature: cold
  form: wrap
  servings: 2
  minutes: 14
  activeMinutes: 10
  toppings: [edamame, avocado, mangetout]
  ingredients:
    - 180 g edamame
    - 60 g mangetout
    - 1 avocado
    - 8 g ginger, finely grated
    - 2 tsp rice-vinegar
    - 2 tsp soy-sauce
    - 2 wholemeal-wrap
  steps:
    - Boil the edamame for 5 minutes, until tender, with the mangetout in for the last 1 minute. Refresh under the cold tap and shred the mangetout.
    - Crush the edamame roughly, then mash in the avocado, ginger, vinegar and soy sauce.
    - Spread over the wraps, lay the shreds along the middle and roll up.

- title: Butter bean and sun-dried tomato pitta
  introduction: Big creamy beans in a punchy red dressing, with shaved fennel for crunch.
  meal: main
  cuisine: greek
  method: no_cook
  texture: firm
  temperature: room
  form: wrap
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [butter-beans, sun-dried-tomatoes, fennel]
  ingredients:
    - 35 g sun-dried-tomatoes
    - 1 tbsp olive-oil
    - 2 tsp red-wine-vinegar
    - 0.5 tsp dried-oregano
    - 240 g butter-beans, rinsed
    - 0.3 fennel, washed
    - 2 wholemeal-pitta
  steps:
    - Chop the sun-dried tomatoes almost to a paste and stir with the oil, vinegar and oregano.
    - Add the butter beans and break them up just enough to soak up the dressing.
    - Shave the fennel with a peeler. Cut the pittas across into pockets and fill with both.

- title: Croque with mushrooms and Gouda
  introduction: The Paris café toastie, with mushrooms inside and a bubbling top.
  meal: main
  cuisine: french
  method: grill
  texture: firm
  temperature: hot
  form: toast
  servings: 2
  minutes: 18
  activeMinutes: 14
  toppings: [gouda, mushrooms]
  ingredients:
    - 1 tsp butter
    - 200 g mushrooms, thinly sliced
    - 80 g gouda, grated
    - 3 tbsp creme-fraiche
    - 1 tsp dijon-mustard
    - 1 pinch nutmeg
    - 4 white-bread
  steps:
    - Cook the mushrooms in the butter on medium-high for 6 minutes, until their liquid has boiled away.
    - Mix the Gouda, crème fraîche, mustard and nutmeg. Toast the bread and spread every slice with the mixture.
    - Put the mushrooms on half the slices and set the others on top, cheese upwards.
    - Grill on medium for 5 minutes, until melted within and browned above.

- title: Chicken gyros with tzatziki
  introduction: Oregano chicken and cold, garlicky yoghurt in a pitta folded like a cone.
  meal: main
  cuisine: greek
  method: grill
  texture: firm
  temperature: hot
  form: wrap
  servings: 2
  minutes: 40
  activeMinutes: 18
  toppings: [chicken-breast, greek-yoghurt, tomato]
  ingredients:
    - 1.5 chicken-breast, cut in strips
    - 1 tbsp olive-oil
    - 1 tbsp lemon-juice
    - 1.5 tsp dried-oregano
    - 2 pinch salt
    - 0.3 cucumber, washed and grated
    - 120 g greek-yoghurt
    - 0.5 garlic, crushed
    - 6 g dill, washed and chopped
    - 2 white-pitta
    - 1 tomato, washed and sliced
  steps:
    - Leave the chicken in the oil, lemon juice, oregano and salt for 20 minutes in the fridge.
    - Meanwhile, wring out the cucumber and stir it into the yoghurt with the garlic and dill.
    - Grill the strips on high for 10 minutes, turning once, until charred at the tips with no pink inside.
    - Dampen the pittas and grill for 30 seconds so that they bend. Curl them round the tzatziki, tomato and chicken.

- title: Tunisian tuna and harissa roll
  introduction: The casse-croûte of Tunis, with soft potato to calm the heat.
  meal: main
  cuisine: north_african
  method: simmer
  texture: firm
  temperature: room
  form: toast
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [tinned-tuna, potato, green-olives, harissa]
  ingredients:
    - 1 potato, peeled and diced small
    - 1 tbsp lemon-juice
    - 12 g parsley, washed and chopped
    - 2 tsp harissa
    - 4 tsp olive-oil
    - 2 wholemeal-roll
    - 140 g tinned-tuna
    - 20 g green-olives, sliced
  steps:
    - Boil the potato for 8 minutes, until tender. Rinse it cool, drain and toss with the lemon juice and parsley.
    - Let down the harissa with the oil and a splash of water and paint it inside the split rolls.
    - Press in the potato, then the tuna in chunks, and finish with the olives.
