- title: Shirazi salad
  introduction: The tiny dice make plenty of minty juice, which is the best part.
  meal: side
  cuisine: persian
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [cucumber, tomato, dried-mint]
  ingredients:
    - 0.6 cucumber, washed
    - 2 tomato, washed
    - 0.3 red-onion
    - 1.5 tbsp lime-juice
    - 2 tsp olive-oil
    - 2 pinch salt
    - 1 tsp dried-mint
  steps:
    - Cut the cucumber, tomatoes and onion into even dice about 5 mm across.
    - Add the lime juice, oil and salt, and rub in the dried mint between your palms.
    - Chill for 8 minutes and serve with spoons.

- title: Fennel, orange and olive salad
  introduction: Sicilians eat this in winter to freshen the mouth after something rich.
  meal: salad
  cuisine: italian
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 12
  activeMinutes: 12
  toppings: [orange, fennel, black-olives]
  ingredients:
    - 2 orange, washed, a sweet variety
    - 1 fennel, washed
    - 1 tbsp olive-oil
    - 35 g black-olives, torn
    - 2 pinch black-pepper
  steps:
    - Cut the peel and pith from the oranges and slice them into wheels, tipping the juice from the board into a bowl.
    - Slice the fennel very finely, saving the fronds, and toss it in that juice with the oil.
    - Layer with the orange wheels and finish with the olives, fronds and black pepper.

- title: French grated carrot salad
  introduction: Carottes râpées are grated fine so that they turn juicy in their mustard dressing.
  meal: side
  cuisine: french
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 8
  toppings: [carrot, parsley]
  ingredients:
    - 1 tsp dijon-mustard
    - 1 tbsp lemon-juice
    - 0.5 tsp caster-sugar
    - 1 tbsp rapeseed-oil
    - 4 carrot, washed and peeled
    - 8 g parsley, washed and finely chopped
  steps:
    - Whisk the mustard, lemon juice and sugar, then the oil, until cloudy and thick.
    - Grate the carrots on the fine side of the grater, in long strokes, and fluff them through the dressing with the parsley.
    - Give it 5 minutes to soften before you eat.

- title: Celeriac remoulade
  introduction: Ivory matchsticks in a mustardy cream are a French deli counter staple.
  meal: side
  cuisine: french
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 4
  minutes: 20
  activeMinutes: 12
  toppings: [celeriac, gherkin, parsley]
  ingredients:
    - 400 g celeriac, washed and peeled
    - 1.5 tbsp lemon-juice
    - 2 tbsp mayonnaise
    - 3 tbsp creme-fraiche
    - 1 tbsp dijon-mustard
    - 1 gherkin, minced
    - 8 g parsley, washed and chopped
  steps:
    - Cut the celeriac into the thinnest matchsticks you can, or grate it coarsely. Toss at once with the lemon juice and leave for 8 minutes to become bendy.
    - Stir the mayonnaise, crème fraîche and mustard together and work it through until every strand is coated.
    - Twist into a heap and sprinkle with the gherkin and parsley.

- title: Smashed cucumber with garlic and sesame
  introduction: Cracked, craggy pieces hold far more dressing than neat slices do.
  meal: side
  cuisine: chinese
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 7
  toppings: [cucumber, sesame-seeds, chilli-flakes]
  ingredients:
    - 1 cucumber, washed
    - 1 tsp caster-sugar
    - 1 garlic, minced
    - 2 tsp soy-sauce
    - 1 tbsp rice-vinegar
    - 2 tsp sesame-oil
    - 1 tsp sesame-seeds
    - 2 pinch chilli-flakes
  steps:
    - Whack the cucumber with a rolling pin until it splits, then chop it into bite-sized chunks.
    - Toss with the sugar in a colander and let it weep for 10 minutes.
    - Shake dry and dress with the garlic, soy sauce, vinegar and sesame oil. Top with the sesame seeds and chilli flakes.

- title: Swedish pressed cucumber
  introduction: Pressgurka is a sweet, clean, wafer-thin pickle, eaten cold from the fridge.
  meal: side
  cuisine: nordic
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 3
  minutes: 70
  activeMinutes: 10
  toppings: [cucumber, dill]
  ingredients:
    - 1 cucumber, washed
    - 6 pinch salt
    - 3 tbsp white-wine-vinegar
    - 2 tbsp caster-sugar
    - 75 ml water
    - 8 g dill, washed and chopped
  steps:
    - Slice the cucumber thin enough to see through and layer it in a dish with the salt. Weigh it down with a plate and a heavy tin for 30 minutes.
    - Stir the vinegar, sugar and water until the liquid is clear.
    - Squeeze the slices, drop them in with the dill and chill for 30 minutes. Keep them in the fridge and eat within 24 hours.

- title: Red cabbage and apple slaw
  introduction: A glossy purple slaw with caraway and nothing creamy in it.
  meal: side
  cuisine: central_european
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 4
  minutes: 15
  activeMinutes: 15
  toppings: [red-cabbage, apple, pumpkin-seeds]
  ingredients:
    - 350 g red-cabbage, washed and cored
    - 4 pinch salt
    - 2 tbsp cider-vinegar
    - 2 apple, washed
    - 0.5 tsp caraway-seeds, bruised
    - 1.5 tbsp rapeseed-oil
    - 2 tsp maple-syrup
    - 25 g pumpkin-seeds
  steps:
    - Shred the cabbage finely and scrunch it with the salt and vinegar for 2 minutes, until it turns magenta.
    - Cut the apples into matchsticks, skin on, and mix in with the caraway, oil and maple syrup.
    - Add the pumpkin seeds only when you serve, so that they keep their snap.

- title: Kohlrabi som tam
  introduction: Kohlrabi has just the right crunch for Thailand's hot and sour pounded salad.
  meal: salad
  cuisine: thai
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [kohlrabi, cherry-tomatoes, peanuts, red-chilli]
  ingredients:
    - 1 garlic
    - 0.5 red-chilli, washed
    - 1 tbsp brown-sugar
    - 60 g mangetout, washed and sliced
    - 8 cherry-tomatoes, washed and halved
    - 2 tbsp lime-juice
    - 1 tbsp tamari
    - 300 g kohlrabi, washed, peeled and cut in fine strips
    - 30 g peanuts, crushed
  steps:
    - Pound the garlic, chilli and sugar to a paste in a sturdy bowl with the end of a rolling pin.
    - Add the mangetout and tomatoes and bruise them until the juice runs. Pour in the lime juice and tamari.
    - Add the kohlrabi, and pound lightly and turn for 1 minute, until it starts to soften. Serve under the peanuts.

- title: Shaved sprouts with lemon and hard cheese
  introduction: Raw and finely sliced, sprouts are sweet, feathery and nothing like boiled ones.
  meal: salad
  cuisine: italian
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [brussels-sprouts, italian-hard-cheese, flaked-almonds]
  ingredients:
    - 240 g brussels-sprouts, washed
    - 1.5 tbsp lemon-juice
    - 1.5 tbsp olive-oil
    - 50 g italian-hard-cheese, finely grated
    - 20 g flaked-almonds
    - 2 pinch black-pepper
  steps:
    - Hold each sprout by its stalk and slice it as finely as you can, then ruffle the slices into threads.
    - Rub in the lemon juice and oil with your fingertips and leave for 5 minutes.
    - Toss with most of the hard cheese. Put the rest on top with the almonds and black pepper.

- title: Chicory, pear and walnut salad
  introduction: Bitter leaves and ripe pear are finished with quickly candied walnuts.
  meal: salad
  cuisine: french
  method: pan_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [chicory, pear, walnuts]
  ingredients:
    - 40 g walnuts
    - 2 tsp maple-syrup
    - 2 tsp white-wine-vinegar
    - 0.5 tsp dijon-mustard
    - 1 tbsp olive-oil
    - 200 g chicory, washed
    - 1 pear, washed and thinly sliced
    - 1 pinch salt
  steps:
    - Stir the walnuts and maple syrup in a small pan over a medium heat for 3 minutes, until dry and shiny. Harden on baking paper for 5 minutes.
    - Beat the vinegar, mustard, salt and oil in a serving bowl.
    - Pull off the outer chicory leaves, quarter the hearts, and turn them in the dressing with the pear. Snap the walnuts over.

- title: Kachumbari with avocado
  introduction: Kenya's everyday tomato and onion salad is fresh, hot and made without oil.
  meal: side
  cuisine: east_african
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [tomato, avocado, red-onion, coriander]
  ingredients:
    - 0.5 red-onion, finely sliced
    - 3 pinch salt
    - 3 tomato, washed and thinly sliced
    - 0.5 green-chilli, washed, deseeded and sliced
    - 1 tbsp lemon-juice
    - 10 g coriander, washed and chopped
    - 1 avocado, cubed
  steps:
    - Rub the onion with a little of the salt, wait 5 minutes, then rinse and squeeze it to take out the harshness.
    - Mix with the tomatoes, chilli, lemon juice, coriander and remaining salt.
    - Slip the avocado in last, turning it only enough to coat.

- title: Kosambari with carrot and coconut
  introduction: This festival salad from Karnataka is finished with popping mustard seeds.
  meal: salad
  cuisine: south_asian
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 25
  activeMinutes: 10
  toppings: [carrot, moong-dal, desiccated-coconut, coriander, mustard-seeds]
  ingredients:
    - 60 g moong-dal, rinsed
    - 20 g desiccated-coconut
    - 2 carrot, washed and grated
    - 2 tsp coconut-oil
    - 1 tsp mustard-seeds
    - 0.5 green-chilli, washed and chopped
    - 1 tbsp lemon-juice
    - 3 pinch salt
    - 10 g coriander, washed and chopped
  steps:
    - Boil the dal for 12 minutes, until tender but still in separate grains. Rinse cold and drain.
    - Dampen the desiccated coconut with a splash of boiling water and mix it with the dal and carrots.
    - Heat the coconut oil on medium-high and sizzle the mustard seeds and chilli for 40 seconds, until the popping slows.
    - Pour this over the salad and stir in the lemon juice, salt and coriander.

- title: Courgette carpaccio with pine nuts
  introduction: Lemon softens raw ribbons of courgette until they are almost silky.
  meal: side
  cuisine: italian
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [courgette, pine-nuts, basil]
  ingredients:
    - 1.5 courgette, washed
    - 1 tbsp lemon-juice
    - 1 tbsp olive-oil
    - 2 pinch salt
    - 20 g pine-nuts, ready toasted
    - 6 g basil, washed, small leaves
  steps:
    - Run a peeler down the courgettes and lay the ribbons flat over a big plate.
    - Sprinkle evenly with the lemon juice, oil and salt. Chill for 10 minutes, until limp and glistening.
    - Ruffle into folds and drop the pine nuts and basil into them.

- title: Persimmon and watercress salad
  introduction: Honey-sweet orange discs brighten a peppery winter salad.
  meal: salad
  cuisine: international
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [persimmon, watercress, pumpkin-seeds]
  ingredients:
    - 10 g ginger (infused)
    - 2 tsp rice-vinegar
    - 1 tbsp rapeseed-oil
    - 2 pinch salt
    - 2 persimmon, firm, washed
    - 70 g watercress, washed
    - 20 g pumpkin-seeds
  steps:
    - Grate the ginger and squeeze its juice into the vinegar, oil and salt, discarding the fibres.
    - Cut the leafy caps off the persimmons, peel them and slice across to show the star inside.
    - Snap any thick stalks from the watercress, toss it with the fruit and dressing, and add the seeds.

- title: Pickled mooli and carrot
  introduction: Vietnamese đồ chua adds a sweet, sharp crunch to anything plain.
  meal: side
  cuisine: vietnamese
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 4
  minutes: 80
  activeMinutes: 15
  toppings: [mooli, carrot]
  ingredients:
    - 250 g mooli, washed and peeled
    - 2 carrot, washed and peeled
    - 0.5 tsp salt
    - 3 tbsp caster-sugar
    - 150 ml water, warm
    - 120 ml rice-vinegar
  steps:
    - Cut the mooli and carrots into thick matchsticks. Knead with the salt for 3 minutes, until a piece bends double without breaking.
    - Rinse, wring out and pack into a clean jar.
    - Dissolve the sugar in the water, add the vinegar and pour it in to cover.
    - Refrigerate for 1 hour before eating, and use within 24 hours.

- title: Mechouia, Tunisian grilled pepper salad
  introduction: Blackened vegetables are peeled and chopped into a smoky, spoonable salad.
  meal: side
  cuisine: north_african
  method: grill
  texture: soft
  temperature: room
  form: salad
  servings: 3
  minutes: 50
  activeMinutes: 18
  toppings: [green-pepper, tomato, olive-oil]
  ingredients:
    - 3 green-pepper
    - 3 tomato
    - 1 green-chilli, washed
    - 2 garlic, unpeeled
    - 1 tsp caraway-seeds, finely crushed
    - 2 tsp ground-coriander
    - 3 pinch salt
    - 1 tbsp lemon-juice
    - 2 tbsp olive-oil
  steps:
    - Grill the whole green peppers, tomatoes, chilli and garlic on high for 20 minutes, turning, until black and soft. Take the small things out as they are ready.
    - Shut them in a covered bowl for 15 minutes, then slip off the skins and scrape out the seeds.
    - Chop everything together to a coarse pulp and season with the caraway, ground coriander, salt and lemon juice.
    - Flatten on a plate and pool the oil on top.

- title: Moroccan cooked carrot salad
  introduction: Tender coins of carrot take in cumin and lemon as they cool.
  meal: side
  cuisine: north_african
  method: simmer
  texture: soft
  temperature: room
  form: salad
  servings: 3
  minutes: 40
  activeMinutes: 10
  toppings: [carrot, coriander]
  ingredients:
    - 6 carrot, peeled and cut in coins
    - 1 garlic, peeled
    - 1.5 tbsp olive-oil
    - 1.5 tbsp lemon-juice
    - 1 tsp ground-cumin
    - 1 tsp paprika
    - 3 pinch salt
    - 20 g coriander, washed and chopped
  steps:
    - Boil the carrots with the whole garlic clove for 12 minutes, until soft right through.
    - Lift out the garlic and mash it with the oil, lemon juice, cumin, paprika and salt.
    - Add the drained carrots while they steam, and leave for 20 minutes. Stir in the coriander once they are cool.

- title: Beetroot with prunes and walnuts
  introduction: A dark, sweet Ukrainian salad with a whisper of garlic.
  meal: side
  cuisine: eastern_european
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 8
  toppings: [cooked-beetroot, walnuts, prunes]
  ingredients:
    - 7 prunes
    - 250 g cooked-beetroot
    - 0.5 garlic, crushed
    - 3 tbsp soured-cream
    - 1 pinch salt
    - 30 g walnuts, chopped
  steps:
    - Cover the prunes with boiling water for 5 minutes, then drain and cut into slivers.
    - Grate the beetroot coarsely and press it in a sieve to lose the loose juice.
    - Bind both with the garlic, soured cream, salt and half the walnuts, and press the other half on top.

- title: Rojak-style fruit and cucumber salad
  introduction: Crisp chunks wear a dark, sticky tamarind sauce, as at a Malaysian hawker stall.
  meal: salad
  cuisine: southeast_asian
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 3
  minutes: 15
  activeMinutes: 15
  toppings: [pineapple, cucumber, mango, peanuts]
  ingredients:
    - 1 tbsp tamarind-paste
    - 2 tbsp brown-sugar
    - 2 tsp tamari
    - 3 pinch chilli-powder
    - 200 g pineapple
    - 0.5 mango, underripe, washed and peeled
    - 1 apple, washed
    - 0.5 cucumber, washed
    - 45 g peanuts, finely crushed
  steps:
    - Work the tamarind, sugar, tamari and chilli powder with a few drops of hot water into a thick syrup.
    - Cut the pineapple, mango, apple and cucumber into uneven wedges, turning them between cuts.
    - Toss with the sauce and half the peanuts, cover with the rest and eat before the juices run.

- title: Honeydew, cucumber and basil salad
  introduction: Pale green and very cold, this is nearly as much a drink as a salad.
  meal: side
  cuisine: international
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 8
  activeMinutes: 8
  toppings: [honeydew-melon, cucumber, basil]
  ingredients:
    - 350 g honeydew-melon, washed and chilled
    - 0.5 cucumber, washed and chilled
    - 2 tsp elderflower-cordial
    - 1 tsp olive-oil
    - 1 pinch salt
    - 6 g basil, washed
  steps:
    - Cut the melon from its rind in thin slivers. Peel the cucumber, scoop out its seeds and slice into crescents.
    - Turn both in the cordial, oil and salt.
    - Roll up the basil leaves, cut them into threads and let them fall over the top.

- title: Georgian tomato salad with walnut dressing
  introduction: Pounded walnuts make a thick, garlicky coat for summer tomatoes.
  meal: salad
  cuisine: eastern_european
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 12
  activeMinutes: 12
  toppings: [tomato, walnuts, cucumber, coriander, basil]
  ingredients:
    - 50 g walnuts
    - 1 garlic
    - 3 pinch salt
    - 2 tsp red-wine-vinegar
    - 4 tomato, washed and cut in wedges
    - 0.4 cucumber, washed and thickly sliced
    - 10 g coriander, washed and torn
    - 6 g basil, washed and torn
  steps:
    - Grind the walnuts, garlic and salt in a mortar until oily and clumping.
    - Stir in the vinegar, then cold water by the spoonful, until the paste turns pale and drops easily.
    - Fold it through the tomatoes and cucumber with the coriander and basil.

- title: Butter lettuce with buttermilk and chives
  introduction: Soft whole leaves are stacked up and streaked with a tangy, oniony dressing.
  meal: side
  cuisine: north_american
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 8
  activeMinutes: 8
  toppings: [round-lettuce, radishes, chives]
  ingredients:
    - 160 g round-lettuce, washed
    - 75 ml buttermilk
    - 1 tbsp mayonnaise
    - 2 pinch garlic-granules
    - 1 pinch salt
    - 10 g chives, washed and finely snipped
    - 3 radishes, washed and finely sliced
  steps:
    - Separate the lettuce and dry the leaves gently in a cloth, since dressing slides off wet ones.
    - Whisk the buttermilk into the mayonnaise with the garlic granules, salt and half the chives.
    - Stack the leaves from largest to smallest, spooning dressing between them, and finish with the radishes and remaining chives.

- title: Urap, green beans with spiced coconut
  introduction: In Java, blanched vegetables are tossed in a fragrant coconut crumb.
  meal: side
  cuisine: southeast_asian
  method: simmer
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 14
  toppings: [green-beans, desiccated-coconut, red-chilli]
  ingredients:
    - 200 g green-beans, cut short
    - 80 g beansprouts
    - 35 g desiccated-coconut
    - 60 ml water
    - 0.5 red-chilli, washed, minced
    - 8 g ginger, grated
    - 1 tsp brown-sugar
    - 3 pinch salt
    - 1 tbsp lime-juice
  steps:
    - Boil the green beans for 3 minutes, add the beansprouts and boil for 2 minutes more, until piping hot. Rinse to cool and drain.
    - Put the coconut, water, chilli, ginger, sugar and salt in the empty pan. Stir over a medium-low heat for 5 minutes, until moist, fluffy and fragrant.
    - Toss with the vegetables and lime juice so that the crumb clings.
