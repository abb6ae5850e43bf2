- title: Leek and potato soup
  introduction: Leeks softened slowly in butter make this old favourite sweet and mellow.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 4
  minutes: 48
  activeMinutes: 15
  ingredients:
    - 30 g butter
    - 3 leek, washed and thinly sliced
    - 2 potato, peeled and diced
    - 600 ml gluten-free-vegetable-stock
    - 400 ml whole-milk
    - 5 pinch salt
  steps:
    - Melt the butter over a low heat, add the leeks, cover and cook for 10 minutes, until limp but still pale.
    - Add the potatoes, stock and salt and simmer, covered, for 15 minutes, until the cubes break under a spoon.
    - Pour in the milk, heat for 2 minutes and blend only until smooth, as long blending makes it gluey. Use a stick blender, as hot soup can burst from a closed jug.
    - Ladle out and leave for 8 minutes, until just warm.

- title: Roasted tomato and basil soup
  introduction: A spell in a hot oven gives even ordinary tomatoes a deep, jammy flavour.
  meal: soup
  cuisine: italian
  method: roast
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 55
  activeMinutes: 12
  toppings: [basil, olive-oil]
  ingredients:
    - 10 tomato (sieved), halved
    - 1 red-onion, cut into wedges
    - 4 garlic, unpeeled
    - 3 tbsp olive-oil
    - 500 ml free-from-vegetable-stock
    - 2 tsp balsamic-vinegar
    - 30 g basil, washed
    - 6 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan) and lay the tomatoes cut side up in a tin, with the onion and garlic tucked between them.
    - Spoon over most of the oil and roast for 35 minutes, until slumped and browning at the rims.
    - Slip the garlic from its skins, scrape the whole tin into a pan with the stock and simmer over a medium heat for 5 minutes.
    - Blend with the vinegar, salt and most of the basil, then sieve. Use a stick blender, as hot soup can burst from a closed jug. Finish with the remaining leaves and oil.

- title: Butternut and sage soup
  introduction: Roasted squash blends to velvet, with sage to keep its sweetness in check.
  meal: soup
  cuisine: italian
  method: roast
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 4
  minutes: 65
  activeMinutes: 15
  ingredients:
    - 900 g butternut-squash, peeled and cubed
    - 3 shallot, peeled and halved
    - 2 tbsp olive-oil
    - 600 ml free-from-vegetable-stock
    - 300 ml water
    - 5 g sage, leaves only
    - 5 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Toss the squash and shallots with the oil and roast for 35 minutes, turning once, until soft and golden at the corners.
    - Tip them into a pan with the stock, water, salt and sage and simmer over a low heat for 5 minutes, until the leaves have darkened.
    - Blend until glossy and free of flecks, then cool in bowls for 8 minutes, until just warm. Use a stick blender, as hot soup can burst from a closed jug.

- title: Curried parsnip and apple soup
  introduction: Sweet roots, a sharp apple and mild spice make a bowl for a frosty day.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 40
  activeMinutes: 15
  toppings: [coconut-yoghurt]
  ingredients:
    - 1 onion, chopped
    - 2 tbsp rapeseed-oil
    - 1 tbsp curry-powder
    - 6 parsnip, peeled and sliced
    - 1 cooking-apple, peeled, cored and chopped
    - 900 ml free-from-vegetable-stock
    - 300 ml water
    - 4 tbsp coconut-yoghurt
    - 5 pinch salt
  steps:
    - Soften the onion in the oil over a medium heat for 6 minutes, then stir in the curry powder for 1 minute, until fragrant.
    - Turn the parsnips and apple through the spice, add the stock, water and salt and simmer with a lid on for 20 minutes, until the thickest slices are tender.
    - Blend well, thinning with a little more water if it stands in peaks, and ripple the yoghurt through each bowl. Use a stick blender, as hot soup can burst from a closed jug.

- title: Broccoli and Cheddar soup
  introduction: The stalk goes in too, and gives this cheesy green soup its thickness.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [cheddar]
  ingredients:
    - 320 g broccoli
    - 350 ml gluten-free-vegetable-stock
    - 2 tsp cornflour
    - 250 ml semi-skimmed-milk
    - 60 g cheddar, grated
    - 0.5 tsp dijon-mustard
  steps:
    - Peel and thinly slice the broccoli stalk and boil it in the stock for 4 minutes. Add the florets, cover and cook for 5 minutes more, until tender but still green.
    - Slake the cornflour with the milk, pour it in and stir over a medium heat for 2 minutes, until it bubbles and thickens.
    - Off the heat, blend in the mustard and most of the Cheddar. Use a stick blender, as hot soup can burst from a closed jug. Let the rest melt on top.

- title: Cream of mushroom soup
  introduction: Browning the mushrooms well is the secret of this dark, savoury, silky soup.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 4
  minutes: 42
  activeMinutes: 20
  toppings: [single-cream]
  ingredients:
    - 30 g butter
    - 500 g chestnut-mushrooms, sliced
    - 2 shallot, chopped
    - 2 tbsp plain-flour
    - 0.5 tsp dried-thyme
    - 600 ml vegetable-stock
    - 250 ml water
    - 150 ml single-cream
    - 5 pinch salt
  steps:
    - Foam the butter in a wide pan over a medium-high heat and cook the mushrooms and shallots for 10 minutes, until their liquid has gone and they brown.
    - Stir in the flour and thyme for 1 minute, then work in the stock, water and salt, scraping up the brown bits.
    - Simmer gently for 12 minutes, until lightly thickened, and blend very thoroughly with most of the cream. Use a stick blender, as hot soup can burst from a closed jug.
    - Swirl in the last of the cream and wait 8 minutes, until just warm.

- title: Watercress soup with crème fraîche
  introduction: Peppery leaves cooked for only a moment keep their vivid colour.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [creme-fraiche]
  ingredients:
    - 3 spring-onion, sliced
    - 10 g butter
    - 1 potato, peeled and finely diced
    - 500 ml gluten-free-vegetable-stock
    - 160 g watercress, washed and chopped
    - 3 tbsp creme-fraiche
  steps:
    - Wilt the spring onions in the butter over a medium heat for 2 minutes.
    - Add the potato and stock, cover and boil for 9 minutes, until the dice are soft right through.
    - Push in the watercress, stalks and all, and give it 2 minutes, until collapsed.
    - Blend at once with half the crème fraîche and float the rest on top. Use a stick blender, as hot soup can burst from a closed jug.

- title: Celeriac and hazelnut soup
  introduction: Toasted nuts are blended into this ivory soup, which tastes far richer than it is.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 48
  activeMinutes: 20
  toppings: [olive-oil]
  ingredients:
    - 60 g hazelnuts, blanched
    - 2 tbsp olive-oil
    - 1 leek, white part sliced
    - 650 g celeriac, peeled and cubed
    - 700 ml gluten-free-vegetable-stock
    - 350 ml gluten-free-oat-drink
    - 2 tsp lemon-juice
  steps:
    - Shake the hazelnuts in a dry soup pan over a medium heat for 4 minutes, until golden.
    - Add most of the oil, the leek and the celeriac and cook for 7 minutes, until the edges begin to colour.
    - Pour in the stock and oat drink and simmer, half covered, for 22 minutes, until a knife meets no resistance.
    - Blend for 2 minutes so that no grit is left, sharpen with the lemon juice and dot with the remaining oil. Use a stick blender, as hot soup can burst from a closed jug.

- title: Cauliflower and almond velouté
  introduction: Pale and delicate, this gets all its creaminess from almonds.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 32
  activeMinutes: 12
  toppings: [nutmeg]
  ingredients:
    - 1 onion, sliced
    - 1 tbsp olive-oil
    - 60 g ground-almonds
    - 650 g cauliflower, in small florets
    - 600 ml gluten-free-vegetable-stock
    - 400 ml almond-drink
    - 3 pinch nutmeg
    - 4 pinch salt
  steps:
    - Sweat the onion in the oil over a low heat for 6 minutes, then stir in the ground almonds for 2 minutes, until they smell toasty.
    - Add the cauliflower, stock, salt and almond drink and simmer uncovered for 14 minutes, until the stems squash easily.
    - Blend until light and almost frothy, and dust each bowl with nutmeg. Use a stick blender, as hot soup can burst from a closed jug.

- title: Sweet potato, coconut and lime soup
  introduction: Lime and ginger cut cleanly through this thick, sunset-coloured soup.
  meal: soup
  cuisine: southeast_asian
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 32
  activeMinutes: 12
  toppings: [light-coconut-milk]
  ingredients:
    - 2 tsp coconut-oil
    - 25 g ginger, grated
    - 1 red-chilli, deseeded and chopped
    - 4 sweet-potato, peeled and cubed
    - 700 ml free-from-vegetable-stock
    - 400 ml light-coconut-milk
    - 3 tbsp lime-juice
  steps:
    - Sizzle the ginger and chilli in the coconut oil over a medium heat for 2 minutes, without browning.
    - Add the sweet potatoes, stock and nearly all the coconut milk. Simmer for 16 minutes, until the cubes are falling apart.
    - Blend, then add the lime juice a little at a time until it tastes bright to you. Use a stick blender, as hot soup can burst from a closed jug. Trail the last of the coconut milk over the top.

- title: Roasted red pepper and butter bean soup
  introduction: Charred peppers bring the sweetness and beans make it a proper lunch.
  meal: soup
  cuisine: iberian
  method: roast
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 55
  activeMinutes: 10
  toppings: [smoked-paprika]
  ingredients:
    - 5 red-pepper, deseeded and quartered
    - 1 red-onion, quartered
    - 2 tbsp olive-oil
    - 480 g butter-beans, rinsed
    - 2 tsp smoked-paprika
    - 500 ml free-from-vegetable-stock
    - 300 ml water
    - 2 tsp sherry-vinegar
  steps:
    - Heat the oven to 220 °C (200 °C fan). Rub the peppers and onion with the oil and roast skin side up for 30 minutes, until blistered and soft.
    - Pull off any blackened skin with tongs, then put the vegetables in a pan with the beans, most of the paprika, the stock and the water.
    - Simmer over a medium heat for 8 minutes, until the beans begin to split.
    - Blend with the vinegar and serve with the remaining paprika shaken over. Use a stick blender, as hot soup can burst from a closed jug.

- title: Courgette and cream cheese soup
  introduction: A French nursery favourite, pale green and very soothing.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 6
  ingredients:
    - 3 courgette, thinly sliced
    - 200 ml gluten-free-vegetable-stock
    - 100 ml water
    - 80 g cream-cheese, cold
    - 5 g basil, washed
  steps:
    - Pack the courgettes into a pan with the stock and water, which will not cover them. Put on a lid and boil over a medium-high heat for 9 minutes, until translucent.
    - Drop in the cream cheese and basil and blend until the skins are no more than a green tint. Use a stick blender, as hot soup can burst from a closed jug.
    - Pour into wide bowls and leave for 5 minutes, until just warm.

- title: Asparagus and tarragon soup
  introduction: Springtime in a bowl, with a faint note of aniseed.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [double-cream]
  ingredients:
    - 350 g asparagus (sieved), woody ends removed, finely sliced
    - 1 shallot, finely chopped
    - 15 g butter
    - 300 ml gluten-free-vegetable-stock
    - 150 ml water
    - 3 g tarragon, washed, leaves only
    - 3 tbsp double-cream
    - 2 pinch salt
  steps:
    - Turn the asparagus and shallot in the butter over a medium heat for 3 minutes, until glossy and bright.
    - Add the stock, water, salt and tarragon and simmer for 7 minutes, until the stalks are quite soft.
    - Blend with most of the cream and push through a sieve to catch any strings. Use a stick blender, as hot soup can burst from a closed jug.
    - Let it stand for 3 minutes, until just warm, and marble with the remaining cream.

- title: Fennel and potato soup
  introduction: Long, gentle cooking leaves fennel mild and faintly sweet.
  meal: soup
  cuisine: italian
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 4
  minutes: 50
  activeMinutes: 12
  toppings: [olive-oil]
  ingredients:
    - 2 fennel (sieved), trimmed and thinly sliced
    - 2 tbsp olive-oil
    - 0.5 tsp salt
    - 450 g new-potatoes, peeled and sliced
    - 950 ml water
    - 0.5 tsp lemon-zest, from washed fruit
  steps:
    - Stew the fennel with most of the oil and the salt in a covered pan over a low heat for 12 minutes, until floppy.
    - Add the potatoes and water and simmer for 18 minutes, until both vegetables mash against the side of the pan.
    - Blend briefly with the lemon zest and sieve out the fibres. Use a stick blender, as hot soup can burst from a closed jug.
    - Rest for 7 minutes, until just warm, and add a thread of the remaining oil.

- title: Silky sweetcorn soup
  introduction: Sieving takes out every husk and leaves something like liquid sunshine.
  meal: soup
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  ingredients:
    - 1 shallot, sliced
    - 1 tbsp dairy-free-spread
    - 400 g sweetcorn (sieved)
    - 2 pinch turmeric
    - 300 ml free-from-vegetable-stock
    - 250 ml gluten-free-oat-drink
  steps:
    - Melt the dairy-free spread over a medium heat and cook the shallot for 3 minutes, until clear.
    - Tip in the sweetcorn, turmeric, stock and oat drink and simmer for 8 minutes, until the kernels are plump and tender.
    - Blend on full speed for 2 minutes, then rub through a fine sieve with the back of a ladle until only dry husks remain. Use a stick blender, as hot soup can burst from a closed jug.

- title: Beetroot, apple and caraway soup
  introduction: Ready-cooked beetroot makes short work of this sweet and earthy crimson soup.
  meal: soup
  cuisine: central_european
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 32
  activeMinutes: 12
  toppings: [dill]
  ingredients:
    - 1 tsp caraway-seeds
    - 1 tbsp rapeseed-oil
    - 1 red-onion, chopped
    - 500 g cooked-beetroot, chopped
    - 2 apple, peeled, cored and chopped
    - 750 ml free-from-vegetable-stock
    - 1 tbsp cider-vinegar
    - 5 g dill, washed and finely chopped
  steps:
    - Warm the caraway in the oil over a medium heat for 1 minute, then add the onion and cook for 5 minutes, until soft.
    - Add the beetroot, apples and stock and simmer under a lid for 15 minutes, until the fruit has turned to pulp.
    - Use a stick blender in a deep pan, as the splashes stain. Balance with the vinegar and scatter with dill.

- title: Chestnut and thyme soup
  introduction: Soft, sweet and woody, this is a filling soup for the darkest weeks of the year.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 42
  activeMinutes: 10
  ingredients:
    - 1 carrot, peeled and diced
    - 1 parsnip, peeled and diced
    - 1 shallot, chopped
    - 1 tbsp olive-oil
    - 200 g chestnuts
    - 3 g thyme (infused), on the sprig
    - 250 ml gluten-free-vegetable-stock
    - 450 ml water
    - 3 pinch salt
  steps:
    - Cook the carrot, parsnip and shallot in the oil over a medium-low heat for 6 minutes, until lightly gilded.
    - Crumble in the chestnuts, add the thyme, stock, water and salt, and simmer covered for 20 minutes, until everything is soft.
    - Take out the sprigs and blend to a fine purée, loosening it with more water until it pours. Use a stick blender, as hot soup can burst from a closed jug.
    - Give it 8 minutes in the bowl, until just warm.

- title: Spinach and nutmeg soup
  introduction: Think of creamed spinach, made loose enough to sip from a mug.
  meal: soup
  cuisine: nordic
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [nutmeg]
  ingredients:
    - 20 g butter
    - 2 tbsp rice-flour
    - 550 ml whole-milk
    - 200 g spinach, washed
    - 3 pinch nutmeg
    - 3 pinch salt
  steps:
    - Stir the butter and rice flour over a medium heat for 1 minute, then whisk in the milk and simmer for 4 minutes, until it coats the whisk.
    - Feed in the spinach by the handful and cook for 3 minutes, until fully wilted.
    - Blend with the salt and most of the nutmeg to an even green. Use a stick blender, as hot soup can burst from a closed jug.
    - Sprinkle on the remaining nutmeg and cool for 6 minutes, until just warm.

- title: Pumpkin and miso soup
  introduction: A little white miso gives mild pumpkin a rounded, savoury depth.
  meal: soup
  cuisine: japanese
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 35
  activeMinutes: 10
  toppings: [sesame-oil]
  ingredients:
    - 500 g pumpkin, peeled and cubed
    - 8 g ginger (infused), sliced
    - 250 ml water
    - 2.5 tsp miso
    - 200 ml soya-drink
    - 2 tsp sesame-oil
  steps:
    - Put the pumpkin, ginger and water in a tightly covered pan and simmer over a medium-low heat for 15 minutes, until the flesh collapses.
    - Discard the ginger, add the miso and soya drink and blend. Use a stick blender, as hot soup can burst from a closed jug.
    - Return to the hob and stir for 2 minutes, until piping hot.
    - Bead the surface with the sesame oil and set aside for 8 minutes, until just warm.

- title: Yellow split pea soup with mustard, Swedish style
  introduction: Sweden's Thursday soup looks after itself on the hob and freezes well.
  meal: soup
  cuisine: nordic
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 85
  activeMinutes: 10
  toppings: [dijon-mustard]
  ingredients:
    - 300 g yellow-split-peas, rinsed
    - 1500 ml water
    - 1 onion, chopped
    - 2 carrot, chopped
    - 1 tsp dried-thyme
    - 2 pinch ground-cloves
    - 0.5 tsp salt
    - 4 tsp dijon-mustard
  steps:
    - Boil the split peas hard in the water for 10 minutes, skimming off the foam.
    - Add the onion, carrots, thyme and cloves, cover and cook on a low heat for 1 hour, stirring now and then, until the peas have dissolved.
    - Season with the salt and blend, adding hot water if it is too thick to pour. Use a stick blender, as hot soup can burst from a closed jug.
    - Put a dab of mustard on each bowl, to be stirred in as you eat.

- title: Cuban black bean soup
  introduction: A slow-cooked base of green pepper and cumin makes tinned beans taste as if they took all day.
  meal: soup
  cuisine: caribbean
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 38
  activeMinutes: 18
  toppings: [coriander]
  ingredients:
    - 2 tbsp olive-oil
    - 1 onion, chopped
    - 1 green-pepper, chopped
    - 3 garlic, crushed
    - 2 tsp ground-cumin
    - 1 tsp dried-oregano
    - 720 g black-beans, rinsed
    - 900 ml free-from-vegetable-stock
    - 2 tbsp lime-juice
    - 25 g coriander, washed and finely chopped
  steps:
    - Give the onion and green pepper 10 minutes in the oil over a medium-low heat, until shrunken and sweet.
    - Stir in the garlic, cumin and oregano for 1 minute, then add the beans and stock.
    - Simmer for 15 minutes, until the liquid is dark and cloudy.
    - Blend with the lime juice and most of the coriander, keeping a little for the top. Use a stick blender, as hot soup can burst from a closed jug.

- title: Bissara, Moroccan broad bean soup
  introduction: This green version of a market breakfast is finished with a pool of oil and cumin.
  meal: soup
  cuisine: north_african
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [olive-oil, paprika, ground-cumin]
  ingredients:
    - 450 g broad-beans
    - 3 garlic, peeled
    - 500 ml water
    - 1 tsp ground-cumin
    - 4 pinch salt
    - 1 tbsp lemon-juice
    - 2 tbsp olive-oil
    - 0.5 tsp paprika
  steps:
    - Boil the broad beans and garlic in the water over a medium-high heat for 10 minutes, until the skins wrinkle and split.
    - Add half the cumin, the salt, the lemon juice and half the oil, and blend for 3 minutes, until no scrap of skin remains. Use a stick blender, as hot soup can burst from a closed jug.
    - Pour into deep bowls and top with the rest of the oil, the paprika and the remaining cumin.

- title: Chickpea and rosemary soup
  introduction: A Tuscan store-cupboard soup that is nutty, thick and ready in no time.
  meal: soup
  cuisine: italian
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 3
  minutes: 18
  activeMinutes: 8
  toppings: [olive-oil, black-pepper]
  ingredients:
    - 2 tbsp olive-oil
    - 2 garlic, sliced
    - 4 g rosemary (infused), on the sprig
    - 1 tbsp tomato-puree
    - 480 g chickpeas, rinsed
    - 700 ml free-from-vegetable-stock
    - 3 pinch black-pepper
  steps:
    - Heat most of the oil gently with the garlic and rosemary for 2 minutes, until the slices are straw-coloured.
    - Stir in the tomato purée, then the chickpeas and stock, and keep at a lively simmer for 10 minutes, until a chickpea crushes to paste.
    - Remove the sprig and blend. Use a stick blender, as hot soup can burst from a closed jug. Serve with the black pepper and the last of the oil.

- title: Swede and maple soup
  introduction: A quick glaze of maple syrup takes away any bitterness from this humble root.
  meal: soup
  cuisine: north_american
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 4
  minutes: 58
  activeMinutes: 18
  ingredients:
    - 700 g swede, peeled and diced
    - 2 carrot, peeled and sliced
    - 2 tbsp rapeseed-oil
    - 1.5 tbsp maple-syrup
    - 800 ml free-from-vegetable-stock
    - 250 ml gluten-free-oat-drink
    - 2 pinch allspice
    - 4 pinch salt
  steps:
    - Cook the swede and carrots in the oil over a medium heat for 6 minutes. Add the maple syrup and stir for 2 minutes, until sticky and amber.
    - Pour in the stock, cover and simmer for 30 minutes, until the swede has turned deep gold and is completely soft.
    - Blend with the oat drink, allspice and salt, and let the bowls sit for 6 minutes, until just warm. Use a stick blender, as hot soup can burst from a closed jug.

- title: Lettuce and chive soup
  introduction: Cooked lettuce is surprisingly sweet, and this is a fine use for one that has gone limp.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 19
  activeMinutes: 8
  toppings: [single-cream]
  ingredients:
    - 400 ml gluten-free-vegetable-stock
    - 100 g peas
    - 1 tbsp ground-rice
    - 250 g round-lettuce, washed and shredded
    - 8 g chives, washed
    - 4 tbsp single-cream
    - 2 pinch salt
  steps:
    - Whisk the ground rice into the cold stock, add the peas and boil over a medium heat for 5 minutes, until slightly thickened.
    - Stir in the lettuce and cook for 3 minutes, until the ribs are limp.
    - Blend with the chives, salt and most of the cream. Use a stick blender, as hot soup can burst from a closed jug. Drizzle on the rest and cool for 5 minutes, until just warm.

- title: Cream of celery soup
  introduction: Clean-tasting and old-fashioned, with every string sieved away.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 50
  activeMinutes: 15
  ingredients:
    - 8 celery (sieved), thinly sliced
    - 0.5 onion, chopped
    - 15 g butter
    - 0.5 potato, peeled and diced
    - 200 ml gluten-free-vegetable-stock
    - 1 bay-leaf (infused)
    - 350 ml whole-milk
  steps:
    - Let the celery and onion sweat in the butter, covered, over a low heat for 12 minutes, until they have lost their crunch.
    - Add the potato, stock and bay leaf, replace the lid and simmer for 18 minutes, until very tender.
    - Discard the leaf, add the milk, blend and press through a sieve into the rinsed pan. Use a stick blender, as hot soup can burst from a closed jug.
    - Stir over a low heat for 2 minutes, until evenly just warm.

- title: Artichoke and lemon soup
  introduction: A tin of artichoke hearts becomes something tangy and rather elegant.
  meal: soup
  cuisine: greek
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 18
  activeMinutes: 9
  toppings: [parsley, lemon-zest]
  ingredients:
    - 3 spring-onion, chopped
    - 1.5 tbsp olive-oil
    - 240 g artichoke-hearts, rinsed and quartered
    - 120 g cannellini-beans, rinsed
    - 500 ml free-from-vegetable-stock
    - 1 tbsp lemon-juice
    - 8 g parsley, washed and very finely chopped
    - 0.5 tsp lemon-zest, from washed fruit
  steps:
    - Cook the spring onions and artichokes in the oil over a medium-high heat for 4 minutes, until touched with gold.
    - Add the beans and stock and bubble for 7 minutes, until the hearts come apart into petals.
    - Blend with the lemon juice, sieve if you see any fibres, and sprinkle with the parsley and lemon zest. Use a stick blender, as hot soup can burst from a closed jug.

- title: Smoky aubergine and tahini soup
  introduction: Aubergines blackened under the grill give this the flavour of baba ganoush.
  meal: soup
  cuisine: middle_eastern
  method: grill
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 55
  activeMinutes: 15
  toppings: [tahini, sumac]
  ingredients:
    - 2 aubergine
    - 500 ml gluten-free-vegetable-stock
    - 1 garlic, crushed
    - 0.5 tsp ground-cumin
    - 3 tbsp tahini
    - 1 tbsp lemon-juice
    - 3 pinch salt
    - 0.5 tsp sumac
  steps:
    - Prick the aubergines all over and put them under a high grill for 25 minutes, turning now and then, until charred and sunken.
    - Leave for 10 minutes, then split them and scrape the flesh into a pan.
    - Add the stock, garlic and cumin and simmer over a medium heat for 8 minutes, until the garlic has lost its raw smell.
    - Blend in the lemon juice, salt and most of the tahini. Use a stick blender, as hot soup can burst from a closed jug. Streak the top with the rest and add the sumac.

- title: Carrot and coriander soup
  introduction: Both the warm spice and the fresh leaf go into this cheerful classic.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 4
  minutes: 38
  activeMinutes: 14
  toppings: [coriander]
  ingredients:
    - 1 onion, sliced
    - 2 tbsp rapeseed-oil
    - 2 tsp ground-coriander
    - 9 carrot, peeled and sliced
    - 1000 ml free-from-vegetable-stock
    - 4 pinch salt
    - 30 g coriander, washed and chopped
  steps:
    - Start the onion in the oil over a medium heat for 5 minutes, then add the ground coriander and carrots and stir for 2 minutes, until aromatic.
    - Cover with the stock, add the salt and simmer for 20 minutes, until a slice slides off the point of a knife.
    - Blend to a purée, then add most of the fresh coriander and pulse until finely speckled. Use a stick blender, as hot soup can burst from a closed jug. Scatter the rest over.

- title: Plain potato and bay soup
  introduction: About as quiet as food can be, for days when any flavour feels like too much.
  meal: soup
  cuisine: international
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 35
  activeMinutes: 8
  ingredients:
    - 320 g potato, floury, peeled and thinly sliced
    - 2 bay-leaf (infused)
    - 300 ml water
    - 3 pinch salt
    - 200 ml rice-drink
    - 1 tbsp olive-oil
  steps:
    - Bring the potatoes, bay leaves, water and salt to the boil, then cover and simmer over a low heat for 18 minutes, until the slices crumble.
    - Pick out the leaves and press everything through a sieve, which keeps it lighter than a blender would.
    - Whisk in the rice drink and oil and leave for 3 minutes, until just warm.

- title: Cream of chicken and rice soup
  introduction: Poached chicken is blended right in, so a small bowl goes a long way.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 3
  minutes: 42
  activeMinutes: 10
  ingredients:
    - 3 chicken-thigh, cut into small pieces
    - 70 g long-grain-rice, rinsed
    - 550 ml gluten-free-chicken-stock
    - 3 pinch salt
    - 270 ml lactose-free-milk
    - 15 g butter
  steps:
    - Bring the chicken, rice, stock and salt to a simmer and skim the surface.
    - Cover tightly and cook on a low heat for 25 minutes, until the chicken is cooked through and the grains have split.
    - Add the milk and butter and blend for 2 minutes, until perfectly smooth, with a splash of boiled water if it is too thick. Use a stick blender, as hot soup can burst from a closed jug.
    - Serve small bowls after 5 minutes, when just warm. Chill any spare within 1 hour and eat it within 24 hours.

- title: Polenta soup with hard cheese
  introduction: From the Italian Alps comes this thin, milky, golden bowl of comfort.
  meal: soup
  cuisine: italian
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  ingredients:
    - 350 ml lactose-free-milk
    - 350 ml gluten-free-vegetable-stock
    - 1 g sage (infused), a whole leaf
    - 55 g polenta, fine and quick-cooking
    - 30 g italian-hard-cheese, finely grated
  steps:
    - Heat the milk and stock with the sage until steaming, then rain in the polenta, whisking hard.
    - Keep it on a low heat for 8 minutes, whisking often, until a drop feels soft on the tongue with no graininess.
    - Take out the leaf, beat in the hard cheese and cool in shallow bowls for 7 minutes, until just warm.

- title: Pumpkin and ground rice soup
  introduction: There is nothing to peel or chop for this mild orange soup.
  meal: soup
  cuisine: korean
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 19
  activeMinutes: 9
  ingredients:
    - 50 g ground-rice
    - 300 ml rice-drink
    - 300 ml water
    - 200 g pumpkin-puree
    - 1 tsp brown-sugar
    - 3 pinch salt
    - 1 tsp rapeseed-oil
  steps:
    - In a cold pan, whisk the ground rice with the rice drink and water until there are no lumps.
    - Add the pumpkin, sugar, salt and oil and stir over a medium-low heat for 9 minutes, until it plops slowly and is no longer gritty.
    - Spoon into bowls and stir now and then for 7 minutes, until just warm.

- title: Plantain soup, Puerto Rican style
  introduction: Green plantain is starchy and savoury, and thickens its own broth.
  meal: soup
  cuisine: caribbean
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 3
  minutes: 48
  activeMinutes: 15
  ingredients:
    - 2 plantain, green
    - 0.5 onion, chopped
    - 0.5 yellow-pepper, chopped
    - 1 tbsp olive-oil
    - 1000 ml free-from-vegetable-stock
    - 8 g coriander, washed
    - 2 pinch salt
  steps:
    - Slit the plantains along their ridges, prise off the skins and grate the flesh coarsely.
    - Soften the onion and yellow pepper in the oil over a medium-low heat for 5 minutes, then add the stock and salt and bring to the boil.
    - Scatter in the plantain, stirring so that it does not clump, and simmer for 22 minutes, until the shreds melt.
    - Blend with the coriander and allow 8 minutes for it to cool until just warm. Use a stick blender, as hot soup can burst from a closed jug.

- title: Courgette, rice and dill soup
  introduction: Peeling the courgettes makes this soup especially soft and light.
  meal: soup
  cuisine: turkish
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 40
  activeMinutes: 10
  toppings: [olive-oil]
  ingredients:
    - 2 courgette, peeled and chopped
    - 1 tbsp olive-oil
    - 60 g risotto-rice
    - 600 ml free-from-vegetable-stock
    - 4 g dill, washed, fronds only
    - 2 pinch salt
  steps:
    - Stir the courgettes in most of the oil over a medium heat for 3 minutes, until they start to glisten.
    - Add the rice, stock and salt, cover and simmer for 22 minutes, until the grains are swollen and ragged.
    - Blend in the dill, finish with the remaining drops of oil and stand for 8 minutes, until just warm. Use a stick blender, as hot soup can burst from a closed jug.

- title: Toasted semolina soup with star anise
  introduction: Based on Moroccan hssoua, this is milky, lightly scented and finished with honey.
  meal: soup
  cuisine: north_african
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [honey]
  ingredients:
    - 12 g butter
    - 55 g semolina
    - 400 ml water
    - 1 star-anise (infused)
    - 3 pinch salt
    - 300 ml lactose-free-milk
    - 2 tsp honey
  steps:
    - Stir the semolina in the butter over a medium heat for 3 minutes, until sandy in colour.
    - Whisk in the water gradually, minding the steam. Add the star anise and salt and simmer for 6 minutes, until thick.
    - Loosen with the milk, heat for 2 minutes more and remove the star anise.
    - Trickle the honey over each bowl and leave for 5 minutes, until just warm.

- title: Oatmeal soup, Scottish style
  introduction: Oats and milk make a thrifty cream soup with a soft, nutty taste.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  ingredients:
    - 0.5 onion, grated
    - 1 carrot, peeled and grated
    - 12 g butter
    - 40 g oats
    - 350 ml chicken-stock
    - 400 ml semi-skimmed-milk
    - 1 pinch salt
  steps:
    - Cook the onion and carrot in the butter over a medium heat for 3 minutes, then toast the oats with them for 1 minute.
    - Add the stock, salt and half the milk and simmer for 8 minutes, stirring, until the flakes have melted.
    - Blend with the remaining cold milk and wait 3 minutes, until just warm. Use a stick blender, as hot soup can burst from a closed jug.

- title: Silken tofu and squash potage
  introduction: Tofu vanishes into steamed squash and leaves only a silky finish.
  meal: soup
  cuisine: japanese
  method: steam
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 35
  activeMinutes: 10
  ingredients:
    - 220 g butternut-squash, peeled and sliced
    - 0.5 potato, peeled and sliced
    - 250 g silken-tofu, drained
    - 250 ml soya-drink
    - 1 tsp tamari
    - 1 tsp rapeseed-oil
  steps:
    - Steam the squash and potato over fast-boiling water for 15 minutes, until a spoon cuts through them. Sit the tofu on top for the last 3 minutes.
    - Meanwhile, warm the soya drink in a small pan over a low heat for 3 minutes, without boiling.
    - Blend everything with the tamari and oil until it shines, then rest for 6 minutes, until just warm. Use a stick blender, as hot soup can burst from a closed jug.

- title: Smooth white fish and potato soup
  introduction: Mild cod poached in milk under a lid makes very little smell.
  meal: soup
  cuisine: nordic
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 36
  activeMinutes: 10
  ingredients:
    - 1.5 potato, peeled and diced
    - 200 ml water
    - 300 ml lactose-free-milk
    - 1 cod
    - 12 g butter
    - 2 pinch salt
    - 1 pinch nutmeg
  steps:
    - Cook the potatoes in the water in a small covered pan over a medium-low heat for 12 minutes, until tender. Do not drain.
    - Add the milk, bring back to a bare simmer and lay in the cod. Cover and poach for 7 minutes, until it is opaque and flakes easily.
    - Check the flakes for bones, then blend the whole pan in short bursts with the butter, salt and nutmeg. Use a stick blender, as hot soup can burst from a closed jug.
    - Cool for 7 minutes before eating, until just warm.

- title: Turkey and parsnip velouté
  introduction: All the comfort of a Christmas dinner, with no chewing needed.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 3
  minutes: 45
  activeMinutes: 12
  ingredients:
    - 2 parsnip, peeled, cored and diced
    - 15 g butter
    - 650 ml gluten-free-chicken-stock
    - 2 g sage
    - 220 g turkey-breast, cut into strips
    - 4 tbsp double-cream
    - 3 pinch salt
  steps:
    - Colour the parsnips lightly in the butter over a medium heat for 5 minutes.
    - Add the stock, sage and salt and simmer, covered, for 12 minutes, until nearly soft.
    - Lower the heat, slip in the turkey and poach for 8 minutes, until no pink remains.
    - Blend with the cream for 2 minutes, pass through a sieve and let it cool for 6 minutes, until just warm. Use a stick blender, as hot soup can burst from a closed jug.

- title: Salmon bisque
  introduction: Coral pink and rich, this is best served in small bowls.
  meal: soup
  cuisine: french
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 3
  minutes: 40
  activeMinutes: 15
  toppings: [single-cream, paprika]
  ingredients:
    - 15 g butter
    - 2 shallot, chopped
    - 1 carrot, finely diced
    - 2 tbsp tomato-puree
    - 0.5 tsp paprika
    - 25 g long-grain-rice
    - 620 ml gluten-free-vegetable-stock
    - 2 salmon, skinless and boneless
    - 100 ml single-cream
    - 3 pinch salt
  steps:
    - Soften the shallots and carrot in the butter over a medium heat for 5 minutes. Add the tomato purée and most of the paprika and stir for 1 minute, until brick red.
    - Tip in the rice, stock and salt, cover and simmer for 15 minutes.
    - Add the salmon and cook gently for 7 minutes, until opaque in the middle.
    - Blend with most of the cream, then decorate with the rest and the remaining paprika. Use a stick blender, as hot soup can burst from a closed jug.

- title: Kale, apple and white bean soup
  introduction: An apple rounds off the bitterness of dark greens.
  meal: soup
  cuisine: british
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 20
  activeMinutes: 9
  ingredients:
    - 1 apple, cored and thinly sliced
    - 1 garlic, chopped
    - 1 tbsp rapeseed-oil
    - 240 g haricot-beans, rinsed
    - 600 ml free-from-vegetable-stock
    - 120 g kale, stripped from its stalks
    - 1 tsp cider-vinegar
  steps:
    - Cook the apple and garlic in the oil over a medium heat for 3 minutes, until the slices bend.
    - Add the beans and stock, bring to the boil and press in the kale. Cook without a lid for 8 minutes, until a leaf tears easily.
    - Blend for 2 minutes, as kale takes a while to break down, and stir in the vinegar. Use a stick blender, as hot soup can burst from a closed jug.

- title: Roasted garlic and bread soup
  introduction: A whole bulb's worth turns sweet and mild in the oven, and stale bread does the thickening.
  meal: soup
  cuisine: iberian
  method: roast
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 2
  minutes: 60
  activeMinutes: 12
  toppings: [smoked-paprika]
  ingredients:
    - 12 garlic, unpeeled
    - 2 tbsp olive-oil
    - 2 white-bread, stale and torn
    - 1 tsp smoked-paprika
    - 700 ml vegetable-stock
    - 1 tsp sherry-vinegar
  steps:
    - Heat the oven to 190 °C (170 °C fan). Wrap the garlic in foil with a little of the oil and roast for 30 minutes, until squashy and tan.
    - Turn the bread in the remaining oil in a pan over a medium heat for 4 minutes, until golden. Stir in most of the paprika off the heat.
    - Squeeze in the garlic, add the stock and simmer for 10 minutes, until the crusts disintegrate.
    - Blend with the vinegar and redden the top with the last of the paprika. Use a stick blender, as hot soup can burst from a closed jug.

- title: Tarascan pinto bean soup
  introduction: This rust-red soup from Michoacán is smoky with charred tomato and chipotle.
  meal: soup
  cuisine: mexican
  method: simmer
  texture: smooth
  temperature: hot
  form: smooth_soup
  servings: 3
  minutes: 35
  activeMinutes: 18
  ingredients:
    - 3 tomato, halved
    - 0.5 onion, thickly sliced
    - 2 garlic, peeled
    - 480 g pinto-beans, rinsed
    - 2 tsp chipotle-paste
    - 600 ml free-from-vegetable-stock
    - 1 tbsp rapeseed-oil
    - 0.5 tsp dried-oregano
  steps:
    - Scorch the tomatoes, onion and garlic in a dry heavy pan over a high heat for 8 minutes, turning, until patched with black.
    - Blend them with the beans, chipotle paste and stock until smooth. Use a stick blender, as hot soup can burst from a closed jug.
    - Heat the oil and oregano in a deep pan and pour in the purée, standing back as it spits.
    - Simmer on a low heat for 15 minutes, stirring across the base, until darker and thick enough to coat a spoon.

- title: Moong dal and ginger shorba
  introduction: The lightest of the dals makes a thin golden soup with no chilli at all.
  meal: soup
  cuisine: south_asian
  method: simmer
  texture: smooth
  temperature: warm
  form: smooth_soup
  servings: 2
  minutes: 45
  activeMinutes: 8
  toppings: [ground-cumin]
  ingredients:
    - 80 g moong-dal, well rinsed
    - 750 ml water
    - 10 g ginger (infused), sliced
    - 4 pinch turmeric
    - 2 tsp coconut-oil
    - 0.5 tsp ground-cumin
    - 4 pinch salt
  steps:
    - Bring the dal and water to the boil and spoon off the froth. Add the ginger and turmeric, half cover and simmer on a low heat for 28 minutes, until shapeless.
    - Remove the ginger, add the salt and blend. Use a stick blender, as hot soup can burst from a closed jug.
    - Warm the cumin in the oil over a low heat for 30 seconds, until it smells toasted, and swirl it in.
    - Pour into cups and cool for 8 minutes, until just warm.
