- title: Greek village salad
  introduction: Big juicy chunks under a slab of feta, with no lettuce to get in the way.
  meal: salad
  cuisine: greek
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [feta, tomato, cucumber, black-olives]
  ingredients:
    - 0.5 red-onion, thinly sliced
    - 2 tsp red-wine-vinegar
    - 4 tomato, washed
    - 0.5 cucumber, washed
    - 0.5 green-pepper, washed
    - 30 g black-olives
    - 140 g feta
    - 1 tsp dried-oregano
    - 2 tbsp olive-oil
  steps:
    - Turn the onion in the vinegar in a wide bowl and leave for 5 minutes to lose its sting.
    - Cut the tomatoes into wedges, the cucumber into thick half moons and the green pepper into rings. Toss them with the onion and olives.
    - Lay the feta on top in slabs, rub the oregano over it and pour on the oil.

- title: Salade niçoise
  introduction: Tuna, eggs and summer vegetables sit in their own heaps, so you can pick what you fancy.
  meal: salad
  cuisine: french
  method: simmer
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [egg, tinned-tuna, green-beans, tomato, black-olives]
  ingredients:
    - 300 g new-potatoes, halved
    - 150 g green-beans, trimmed
    - 2 egg
    - 2 tbsp olive-oil
    - 1 tbsp red-wine-vinegar
    - 1 tsp dijon-mustard
    - 2 tomato, washed and quartered
    - 120 g tinned-tuna
    - 30 g black-olives
  steps:
    - Boil the potatoes for 11 minutes, then add the beans and cook for 4 minutes more, until both are tender.
    - Meanwhile, simmer the eggs for 10 minutes, until hard-boiled. Cool under the tap, peel and quarter.
    - Shake the oil, vinegar and mustard in a jar. Drain the vegetables, toss with half the dressing and spread out for 15 minutes to go cold.
    - Arrange in heaps with the eggs, tomatoes, tuna and olives, and spoon over the remaining dressing.

- title: Chicken Caesar with yoghurt dressing
  introduction: All the savoury crunch of a Caesar, with a dressing that needs no raw egg.
  meal: salad
  cuisine: north_american
  method: pan_cook
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 25
  activeMinutes: 20
  toppings: [chicken-breast, romaine-lettuce, sourdough, italian-hard-cheese]
  ingredients:
    - 2 sourdough, torn small
    - 4 tsp olive-oil
    - 2 chicken-breast, halved into thin fillets
    - 90 g greek-yoghurt
    - 1 tsp worcestershire-sauce
    - 2 tsp lemon-juice
    - 0.5 garlic, grated
    - 35 g italian-hard-cheese, grated
    - 180 g romaine-lettuce, washed and torn
  steps:
    - Toss the sourdough with half the oil in a frying pan over a medium heat for 4 minutes, until crisp at the edges. Tip out.
    - Add the rest of the oil and cook the chicken for 5 minutes a side, until golden with no pink inside.
    - Meanwhile, whisk the yoghurt, Worcestershire sauce, lemon juice, garlic and half the hard cheese with a splash of water.
    - Coat the lettuce in the dressing. Slice the chicken over it and finish with the croutons and remaining cheese.

- title: Panzanella
  introduction: Yesterday's loaf drinks up the juice of very ripe tomatoes in this Tuscan salad.
  meal: salad
  cuisine: italian
  method: bake
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [tomato, sourdough, basil]
  ingredients:
    - 5 tomato, washed and roughly chopped
    - 1 shallot, thinly sliced
    - 2 pinch salt
    - 3 sourdough, stale
    - 3 tbsp olive-oil
    - 1 tbsp red-wine-vinegar
    - 1 celery, washed and sliced
    - 20 g basil, washed
  steps:
    - Heat the oven to 180 °C (160 °C fan). Mix the tomatoes, shallot and salt in a large bowl so that the juices start to run.
    - Tear the sourdough on to a tray and bake for 10 minutes, until dry but still pale.
    - Stir the oil and vinegar into the tomatoes, then fold in the sourdough and celery. Leave for 15 minutes, until the crusts give when pressed.
    - Tear in the basil and turn everything once more.

- title: Fattoush with sumac
  introduction: Shards of toasted pitta crackle through a sharp, minty chopped salad.
  meal: salad
  cuisine: middle_eastern
  method: grill
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [wholemeal-pitta, radishes, tomato, mint, sumac]
  ingredients:
    - 2 wholemeal-pitta
    - 2 tbsp olive-oil
    - 2 tsp sumac
    - 2 tbsp lemon-juice
    - 1 little-gem, washed
    - 2 tomato, washed
    - 0.5 cucumber, washed
    - 6 radishes, washed
    - 15 g mint, washed, leaves picked
  steps:
    - Split the pittas open, brush with a little of the oil and grill on a medium heat for 2 minutes a side, until they snap.
    - Whisk the remaining oil with the lemon juice and most of the sumac in a salad bowl.
    - Chop the lettuce, tomatoes and cucumber into it, slice in the radishes and toss with the mint.
    - Break in the pitta just before eating and dust with the last of the sumac.

- title: Waldorf salad with yoghurt
  introduction: Cool, sweet and noisy to eat, with a lighter dressing than the hotel original.
  meal: salad
  cuisine: north_american
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [apple, walnuts, grapes, celery]
  ingredients:
    - 120 g greek-yoghurt
    - 1 tbsp mayonnaise
    - 2 tsp lemon-juice
    - 2 apple, washed
    - 3 celery, washed
    - 120 g grapes, washed and halved
    - 50 g walnuts
    - 60 g round-lettuce, washed
    - 1 pinch salt
  steps:
    - Stir the yoghurt, mayonnaise, lemon juice and salt together until smooth.
    - Core and dice the apples, dropping them straight into the dressing so that they stay white. Slice in the celery and add the grapes.
    - Spoon into the lettuce leaves and crumble the walnuts over with your fingers.

- title: Cobb salad with turkey and avocado
  introduction: Neat stripes of smoky turkey, egg and avocado make a filling lunch.
  meal: salad
  cuisine: north_american
  method: pan_cook
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 25
  activeMinutes: 20
  toppings: [turkey-breast, avocado, egg, cherry-tomatoes, chives]
  ingredients:
    - 2 egg
    - 200 g turkey-breast, in thin steaks
    - 0.5 tsp smoked-paprika
    - 4 tsp olive-oil
    - 2 tsp red-wine-vinegar
    - 120 g romaine-lettuce, washed and shredded
    - 1 avocado, diced
    - 8 cherry-tomatoes, washed and halved
    - 40 g cheddar, crumbled
    - 5 g chives, washed and snipped
  steps:
    - Lower the eggs into boiling water and cook for 10 minutes, until hard-boiled. Chill in cold water, then shell and chop.
    - Meanwhile, rub the turkey with the paprika and a little of the oil, then wash your hands. Cook in a pan over a medium-high heat for 4 minutes a side, until no longer pink inside, and dice.
    - Dress the lettuce with the vinegar and remaining oil and spread it over a platter.
    - Lay the turkey, egg, avocado, tomatoes and Cheddar across it in rows, then scatter with the chives.

- title: Tuna, cannellini and red onion salad
  introduction: An Italian cupboard lunch that asks for little more than a tin opener.
  meal: salad
  cuisine: italian
  method: no_cook
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 7
  toppings: [tinned-tuna, cannellini-beans, red-onion, parsley]
  ingredients:
    - 0.5 red-onion, sliced paper thin
    - 320 g cannellini-beans, rinsed
    - 2 tbsp olive-oil
    - 1.5 tbsp lemon-juice
    - 15 g parsley, washed and chopped
    - 150 g tinned-tuna
    - 2 pinch black-pepper
  steps:
    - Soak the onion in very cold water for 8 minutes to make it mild, then pat dry.
    - Crush a spoonful of the beans with the oil and lemon juice to thicken the dressing. Fold in the whole ones, the onion and the parsley.
    - Add the tuna in large flakes, barely stirring, and grind the black pepper on top.

- title: Warm Puy lentils with goat's cheese
  introduction: The cheese slumps a little into mustardy lentils that keep their bite.
  meal: salad
  cuisine: french
  method: simmer
  texture: firm
  temperature: warm
  form: salad
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [goats-cheese, puy-lentils, watercress]
  ingredients:
    - 140 g puy-lentils, rinsed
    - 2 carrot, finely diced
    - 2 g thyme (infused), washed
    - 1 shallot, minced
    - 1 tbsp sherry-vinegar
    - 2 tsp wholegrain-mustard
    - 1.5 tbsp olive-oil
    - 50 g watercress, washed
    - 80 g goats-cheese
  steps:
    - Cover the lentils, carrots and thyme generously with water and simmer over a medium-low heat for 22 minutes, until tender but whole.
    - Meanwhile, steep the shallot in the vinegar, then whisk in the mustard and oil.
    - Drain the lentils, pick out the stalks and stir in the dressing. Leave for 8 minutes, until just warm.
    - Fold the watercress through and dot with the goat's cheese.

- title: Three-bean salad with cider dressing
  introduction: A sweet-sour picnic salad that tastes even better the next day.
  meal: salad
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: cold
  form: salad
  servings: 3
  minutes: 18
  activeMinutes: 10
  toppings: [kidney-beans, green-beans, haricot-beans]
  ingredients:
    - 200 g green-beans, cut short
    - 3 tbsp cider-vinegar
    - 1 tbsp caster-sugar
    - 3 pinch salt
    - 2 tbsp rapeseed-oil
    - 240 g kidney-beans, rinsed
    - 240 g haricot-beans, rinsed
    - 2 celery, washed and diced
    - 1 shallot, finely chopped
  steps:
    - Boil the green beans for 4 minutes, until they bend, and run them under the cold tap.
    - Stir the vinegar, sugar and salt in a big bowl until dissolved, then beat in the oil.
    - Add the green beans, kidney beans, haricot beans, celery and shallot. Let it stand for 8 minutes, turning now and then to bring the dressing up from the bottom.

- title: Black bean, sweetcorn and lime salad
  introduction: Bright with lime and cumin, this is easy to eat with just a spoon.
  meal: salad
  cuisine: mexican
  method: simmer
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 12
  activeMinutes: 10
  toppings: [black-beans, sweetcorn, red-pepper, coriander]
  ingredients:
    - 180 g sweetcorn
    - 2 tbsp lime-juice
    - 1.5 tbsp olive-oil
    - 0.5 tsp ground-cumin
    - 2 pinch salt
    - 240 g black-beans, rinsed
    - 1 red-pepper, washed and diced
    - 2 spring-onion, washed and sliced
    - 15 g coriander, washed and chopped
  steps:
    - Simmer the sweetcorn for 3 minutes, until plump, then cool it in a sieve under running water.
    - Whisk the lime juice with the oil, cumin and salt.
    - Shake the beans and sweetcorn really dry and toss them in the dressing with the red pepper, spring onions and coriander.

- title: Chana chaat with tamarind
  introduction: Chickpeas and potato turn sweet, sour and tingly in this street-stall salad.
  meal: salad
  cuisine: south_asian
  method: simmer
  texture: crunchy
  temperature: room
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [chickpeas, puffed-rice, red-onion, coriander]
  ingredients:
    - 1 potato, peeled and cut in small dice
    - 1 tbsp tamarind-paste
    - 2 tsp brown-sugar
    - 0.5 tsp garam-masala
    - 3 pinch salt
    - 240 g chickpeas, rinsed
    - 2 tomato, washed and diced
    - 0.5 red-onion, finely chopped
    - 15 g coriander, washed and chopped
    - 15 g puffed-rice
  steps:
    - Boil the potato for 7 minutes, until a knife tip slips in. Drain and rinse to cool.
    - Meanwhile, thin the tamarind with a splash of hot water and stir in the sugar, garam masala and salt.
    - Toss the chickpeas, potato, tomatoes and onion in the sauce until stained brown.
    - Throw on the coriander and puffed rice at the table, so that the top stays crisp.

- title: Piyaz, Turkish white bean and egg salad
  introduction: This is the Antalya way, with the beans sitting in a tangy tahini sauce.
  meal: salad
  cuisine: turkish
  method: simmer
  texture: firm
  temperature: room
  form: salad
  servings: 2
  minutes: 18
  activeMinutes: 10
  toppings: [egg, haricot-beans, tomato, parsley, sumac]
  ingredients:
    - 2 egg
    - 0.5 red-onion, thinly sliced
    - 1 tsp sumac
    - 2 pinch salt
    - 2 tbsp tahini
    - 1.5 tbsp white-wine-vinegar
    - 240 g haricot-beans, rinsed
    - 1 tomato, washed and diced
    - 20 g parsley, washed and chopped
  steps:
    - Cook the eggs at a gentle boil for 10 minutes, until hard-boiled, then cool them in cold water.
    - Meanwhile, scrunch the onion with the sumac and salt until limp and pink.
    - Beat the tahini with the vinegar, adding water little by little until it pours. Stir in the beans.
    - Top with the onion, tomato and parsley, and the eggs peeled and cut into wedges.

- title: Black-eyed bean salad, Senegalese style
  introduction: Known as saladu ñebbe, it is finely chopped and generous with lime.
  meal: salad
  cuisine: west_african
  method: no_cook
  texture: crunchy
  temperature: cold
  form: salad
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [black-eyed-beans, yellow-pepper, tomato, parsley]
  ingredients:
    - 2 tbsp lime-juice
    - 2 tbsp rapeseed-oil
    - 0.5 red-chilli, washed, deseeded and minced
    - 25 g parsley, washed and chopped
    - 3 pinch salt
    - 360 g black-eyed-beans, rinsed
    - 1 yellow-pepper, washed
    - 1 tomato, washed
    - 0.3 cucumber, washed
    - 3 spring-onion, washed
  steps:
    - Beat the lime juice, oil, chilli, parsley and salt together and tip in the beans.
    - Dice the yellow pepper, tomato, cucumber and spring onions as small as the beans and mix them through.
    - Chill for 10 minutes so that the dressing soaks in, and stir again before serving.

- title: Broad bean, pea and ricotta salad
  introduction: Sweet green vegetables are spooned over a cool bed of lemon-scented ricotta.
  meal: salad
  cuisine: italian
  method: simmer
  texture: firm
  temperature: cold
  form: salad
  servings: 2
  minutes: 15
  activeMinutes: 10
  toppings: [broad-beans, peas, ricotta, mint]
  ingredients:
    - 220 g broad-beans
    - 160 g peas
    - 180 g ricotta
    - 1 tsp lemon-zest, from washed fruit
    - 2 pinch salt
    - 1 tbsp olive-oil
    - 12 g mint, washed and torn
    - 30 g rocket, washed
  steps:
    - Boil the broad beans for 2 minutes, add the peas and give them 3 minutes more, until tender. Plunge into cold water and drain.
    - Pinch the bigger beans out of their grey skins.
    - Beat the ricotta with the lemon zest and salt and swirl it over the plates.
    - Toss the vegetables with the oil, mint and rocket and heap them on top.
