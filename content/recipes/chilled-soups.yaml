- title: Andalusian gazpacho
  introduction: Start with very ripe tomatoes straight from the fridge and there is no need to wait.
  meal: soup
  cuisine: iberian
  method: no_cook
  texture: smooth
  temperature: cold
  form: smooth_soup
  servings: 2
  minutes: 15
  activeMinutes: 15
  toppings: [olive-oil]
  ingredients:
    - 6 tomato (sieved), chilled, washed and quartered
    - 0.5 cucumber (sieved), washed, peeled and chopped
    - 0.5 green-pepper (sieved), washed and deseeded
    - 0.5 garlic
    - 1 tbsp sherry-vinegar
    - 4 pinch salt
    - 3 ice
    - 3 tbsp olive-oil
  steps:
    - Blend the tomatoes, cucumber, green pepper, garlic, vinegar, salt and ice for 2 minutes, until liquid.
    - With the motor running, trickle in nearly all the oil, until the soup turns paler and creamy.
    - Sieve out the skins and pips, pour into cold bowls and spot with the remaining oil.

- title: Ajo blanco with grapes
  introduction: Málaga's white almond soup is cool and savoury, with sweet fruit bobbing in it.
  meal: soup
  cuisine: iberian
  method: no_cook
  texture: firm
  temperature: cold
  form: smooth_soup
  servings: 3
  minutes: 18
  activeMinutes: 10
  toppings: [grapes, olive-oil]
  ingredients:
    - 2 white-bread, crusts removed
    - 120 g ground-almonds
    - 500 ml water, very cold
    - 1 garlic
    - 1 tbsp sherry-vinegar
    - 4 pinch salt
    - 2 tbsp olive-oil
    - 120 g grapes, washed and halved
  steps:
    - Soak the bread and ground almonds in the water in the fridge for 8 minutes, until sodden.
    - Add the garlic, vinegar, salt and most of the oil and blend for 3 minutes, until white and velvety.
    - Share among small bowls, drop in the grapes and add the last of the oil.

- title: Lithuanian pink beetroot soup
  introduction: Shockingly pink and pleasantly sour, this is served with a boiled egg on top.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: crunchy
  temperature: cold
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [egg, dill, cucumber]
  ingredients:
    - 2 egg
    - 250 g cooked-beetroot, chilled
    - 500 ml buttermilk, cold
    - 0.5 cucumber, washed and finely diced
    - 2 spring-onion, washed and sliced
    - 12 g dill, washed and chopped
    - 2 tsp lemon-juice
  steps:
    - Boil the eggs for 10 minutes, until hard-boiled, then cool under the tap for 4 minutes and peel.
    - Meanwhile, grate the beetroot into a large bowl and stir in the buttermilk, cucumber, spring onions, lemon juice and most of the dill.
    - Thin with a splash of cold water, ladle out and top with the halved eggs and remaining dill.

- title: Tarator, Bulgarian yoghurt and walnut soup
  introduction: Crisp cucumber in garlicky yoghurt is just the thing for a hot afternoon.
  meal: soup
  cuisine: eastern_european
  method: no_cook
  texture: crunchy
  temperature: cold
  form: chunky_soup
  servings: 2
  minutes: 12
  activeMinutes: 10
  toppings: [walnuts, cucumber, dill]
  ingredients:
    - 1 garlic
    - 3 pinch salt
    - 30 g walnuts
    - 400 g natural-yoghurt, cold
    - 150 ml water, very cold
    - 1 cucumber, washed and cut into tiny dice
    - 12 g dill, washed and chopped
    - 2 tsp olive-oil
  steps:
    - Pound the garlic, salt and half the walnuts to a rough paste.
    - Beat this into the yoghurt, then add the water little by little so that it stays smooth.
    - Fold in the cucumber and dill. Crumble the other walnuts over and finish with the oil.

- title: Chilled melon and ginger soup
  introduction: Pale green, fragrant and barely there, this slips down when little else will.
  meal: soup
  cuisine: international
  method: no_cook
  texture: smooth
  temperature: cold
  form: smooth_soup
  servings: 2
  minutes: 10
  activeMinutes: 10
  toppings: [coconut-yoghurt]
  ingredients:
    - 8 g ginger (sieved), peeled
    - 500 g honeydew-melon, chilled, washed before cutting
    - 0.5 cucumber, washed, peeled and deseeded
    - 4 tbsp coconut-yoghurt
    - 1 pinch salt
  steps:
    - Grate the ginger and squeeze its juice into a blender, throwing away the fibres.
    - Add the melon flesh, cucumber, salt and half the yoghurt and blend for 1 minute, until frothy.
    - Serve at once, before it separates, with the rest of the yoghurt swirled through.

- title: Chilled pea and buttermilk soup
  introduction: The peas are cooled the moment they are tender, so they stay sweet and brilliantly green.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: cold
  form: smooth_soup
  servings: 2
  minutes: 16
  activeMinutes: 10
  toppings: [buttermilk]
  ingredients:
    - 320 g peas (sieved)
    - 5 ice
    - 400 ml buttermilk, cold
    - 4 g mint, washed, leaves only
    - 2 tsp olive-oil
  steps:
    - Drop the peas into fast-boiling water for 4 minutes, until tender. Drain and rinse under the cold tap until they feel cool.
    - Blend them for 2 minutes with the ice, mint, oil and nearly all the buttermilk.
    - Work through a sieve to leave the skins behind, and draw a spiral on top with the remaining buttermilk.

- title: Kongguksu, noodles in cold soya broth
  introduction: A Korean summer dish of slippery noodles in a mild, nutty, ice-cold soup.
  meal: soup
  cuisine: korean
  method: simmer
  texture: soft
  temperature: cold
  form: noodles
  servings: 2
  minutes: 15
  activeMinutes: 10
  ingredients:
    - 110 g rice-vermicelli
    - 200 g silken-tofu, chilled, from a newly opened pack
    - 400 ml soya-drink, cold
    - 1 tbsp tahini
    - 2 pinch salt
    - 4 ice
  steps:
    - Boil the vermicelli for 4 minutes, until quite soft, then rinse in cold running water, rubbing off the starch.
    - Blend the tofu, soya drink, tahini and salt for 1 minute, until foamy.
    - Coil the vermicelli into deep bowls, pour the soup around and slip in the ice. Eat straight away.

- title: Hungarian cold cherry soup
  introduction: In Hungary this sweet-sour, gently spiced soup comes before the main course.
  meal: soup
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: cold
  form: chunky_soup
  servings: 4
  minutes: 225
  activeMinutes: 18
  toppings: [cherries, soured-cream]
  ingredients:
    - 500 g cherries, stoned
    - 700 ml water
    - 2 tbsp caster-sugar
    - 1 cinnamon-stick (infused)
    - 1 pinch ground-cloves
    - 1.5 tbsp cornflour
    - 150 ml soured-cream
    - 2 tbsp lemon-juice
  steps:
    - Simmer the cherries with the water, sugar, cinnamon and cloves over a medium heat for 10 minutes, until soft but whole.
    - Mix the cornflour with most of the soured cream, whisk in a ladle of the hot liquid and pour it all back. Stir on a low heat for 3 minutes, until slightly thick.
    - Remove the cinnamon, add the lemon juice and stand the pan in cold water for 15 minutes.
    - Chill for 3 hours and serve with a blob of the remaining soured cream.

- title: Chilled carrot and orange soup
  introduction: Cardamom adds a cool perfume to this bright, fruity soup.
  meal: soup
  cuisine: international
  method: simmer
  texture: smooth
  temperature: cold
  form: smooth_soup
  servings: 3
  minutes: 170
  activeMinutes: 12
  toppings: [orange-zest]
  ingredients:
    - 6 carrot, peeled and sliced
    - 1 shallot, sliced
    - 1 tbsp olive-oil
    - 4 pinch cardamom
    - 550 ml free-from-vegetable-stock
    - 200 ml orange-juice, cold
    - 1 tsp orange-zest, from washed fruit
  steps:
    - Sweat the carrots and shallot with the oil and cardamom over a low heat for 5 minutes, without letting them colour.
    - Add the stock and simmer under a lid for 20 minutes, until very soft, then cool the pan in a sink of cold water for 15 minutes.
    - Blend with the orange juice and refrigerate for 2 hours, until cold right through.
    - Stir well and serve flecked with the orange zest.

- title: Cold potato and coconut cream soup
  introduction: A dairy-free cousin of vichyssoise that has almost no smell once chilled.
  meal: soup
  cuisine: international
  method: simmer
  texture: smooth
  temperature: cold
  form: smooth_soup
  servings: 2
  minutes: 170
  activeMinutes: 10
  ingredients:
    - 1.5 potato, peeled and chopped
    - 0.5 leek, white part only, washed and sliced
    - 280 ml free-from-vegetable-stock
    - 3 pinch salt
    - 250 ml light-coconut-milk
  steps:
    - Put the potatoes, leek, stock and salt in a small pan and bring to the boil. Cover and cook over a low heat for 20 minutes, until all is meltingly soft.
    - Add the coconut milk and blend in a few short pulses, then sieve into a jug. Use a stick blender, as hot liquid can burst from a closed jug.
    - Cool for 15 minutes, cover and chill for 2 hours. It thickens in the fridge, so whisk in cold water until it pours.

- title: Okroshka with radish and dill
  introduction: Half salad and half soup, this is all crunch in a tangy, lightly fizzy broth.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: crunchy
  temperature: cold
  form: chunky_soup
  servings: 2
  minutes: 45
  activeMinutes: 15
  toppings: [radishes, dill, egg, chives]
  ingredients:
    - 220 g new-potatoes, halved
    - 2 egg
    - 1 tsp dijon-mustard
    - 3 pinch salt
    - 350 g natural-yoghurt, cold
    - 8 radishes, washed and diced
    - 0.5 cucumber, washed and diced
    - 10 g dill, washed and chopped
    - 6 g chives, washed and snipped
    - 250 ml sparkling-water, cold
  steps:
    - Boil the potatoes for 15 minutes, adding the eggs for the last 10 minutes, until the potatoes are tender and the eggs hard-boiled.
    - Leave both in cold water for 15 minutes, then peel and dice, setting the yolks aside.
    - Mash the yolks with the mustard and salt and stir in the yoghurt.
    - Mix in everything diced, with the radishes, cucumber, dill and chives. Pour in the sparkling water at the table.

- title: Persian yoghurt soup with raisins and herbs
  introduction: Each spoonful of abdoogh khiar is different, by turns sweet, herby and crisp.
  meal: soup
  cuisine: persian
  method: no_cook
  texture: crunchy
  temperature: cold
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [raisins, pistachios, mint]
  ingredients:
    - 400 g low-fat-yoghurt, cold
    - 200 ml water, cold
    - 3 pinch salt
    - 40 g raisins
    - 0.5 cucumber, washed and coarsely grated
    - 8 g mint, washed
    - 4 g tarragon, washed
    - 6 g basil, washed
    - 4 ice
    - 25 g pistachios, chopped
  steps:
    - Whisk the yoghurt, water and salt together, add most of the raisins and refrigerate for 10 minutes, until they begin to plump.
    - Meanwhile, pick the mint, tarragon and basil leaves and chop them finely.
    - Stir the herbs and cucumber into the soup, pour it over the ice and strew with the pistachios and the other raisins.
