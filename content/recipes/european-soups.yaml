- title: Minestrone
  introduction: A big pot of vegetables, beans and pasta that tastes even better tomorrow.
  meal: soup
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 50
  activeMinutes: 20
  toppings: [borlotti-beans, savoy-cabbage, macaroni, carrot]
  ingredients:
    - 3 tbsp olive-oil
    - 1 onion, diced
    - 2 carrot, diced
    - 2 celery, diced
    - 2 garlic, chopped
    - 400 g chopped-tomatoes
    - 1200 ml vegetable-stock
    - 1 tsp mixed-herbs
    - 480 g borlotti-beans, rinsed
    - 100 g macaroni
    - 180 g savoy-cabbage, shredded
  steps:
    - Cook the onion, carrots and celery in the oil over a medium-low heat for 10 minutes, until soft and golden, adding the garlic near the end.
    - Add the tomatoes, stock and mixed herbs and simmer for 15 minutes.
    - Crush a handful of the beans, then add them all with the macaroni and cabbage.
    - Bubble for 11 minutes, stirring so that nothing catches, until the macaroni is tender.

- title: Soupe au pistou
  introduction: A plain pot of summer vegetables comes alive when pounded basil is stirred in.
  meal: soup
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 40
  activeMinutes: 20
  toppings: [basil, green-beans, courgette, haricot-beans]
  ingredients:
    - 1 leek, washed and diced
    - 1 potato, peeled and diced
    - 1300 ml vegetable-stock
    - 200 g green-beans, cut short
    - 1 courgette, diced
    - 480 g haricot-beans, rinsed
    - 60 g spaghetti, snapped into short lengths
    - 50 g basil, washed
    - 2 garlic
    - 1 tomato, washed, deseeded and chopped
    - 4 tbsp olive-oil
  steps:
    - Simmer the leek and potato in the stock over a medium heat for 10 minutes.
    - Add the green beans, courgette, haricot beans and spaghetti and cook for 14 minutes, until all are tender.
    - Meanwhile, pound or blend the basil and garlic to a paste, then work in the tomato and oil.
    - Take the pot off the heat and stir in half the paste. Spoon the rest on to the bowls.

- title: French onion soup with cheese toasts
  introduction: The onions need time more than effort, and repay it with a deep brown sweetness.
  meal: soup
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 85
  activeMinutes: 30
  toppings: [sourdough, gouda, thyme]
  ingredients:
    - 35 g butter
    - 6 onion, thinly sliced
    - 1 tbsp plain-flour
    - 1200 ml beef-stock
    - 3 g thyme, washed, leaves only
    - 2 tsp balsamic-vinegar
    - 4 sourdough
    - 130 g gouda, grated
  steps:
    - Cover the onions and butter in a heavy pan and cook over a medium heat for 10 minutes. Uncover, lower the heat and cook for 40 minutes, stirring every 5 minutes, until mahogany brown.
    - Sprinkle in the flour, then add the stock by degrees, scraping the base clean.
    - Add the thyme and vinegar and simmer for 20 minutes, until glossy.
    - Near the end of that time, toast the sourdough, heap it with the Gouda and grill on high for 3 minutes, until bubbling. Float a slice in each bowl.

- title: Stracciatella, Roman egg broth
  introduction: The name means little rags, for the soft shreds of egg and cheese that float in it.
  meal: soup
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 18
  activeMinutes: 7
  toppings: [egg]
  ingredients:
    - 550 ml chicken-stock
    - 2 egg
    - 40 g semolina
    - 15 g italian-hard-cheese, finely grated
    - 1 pinch nutmeg
    - 150 ml water
  steps:
    - Beat the eggs with the semolina, hard cheese, nutmeg and a splash of the cold stock.
    - Bring the rest of the stock and the water to the boil, lower the heat and pour in the mixture in a thin stream, stirring with a fork.
    - Simmer for 4 minutes, until the egg has set in small flakes and the semolina has swollen.
    - Leave in the bowls for 7 minutes, until just warm.

- title: Pastina in carrot broth
  introduction: Tiny pasta in a sweet golden broth is what Italian families make for anyone under the weather.
  meal: soup
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 6
  toppings: [soup-pasta, olive-oil]
  ingredients:
    - 2 carrot, peeled
    - 750 ml vegetable-stock
    - 90 g soup-pasta
    - 1 tbsp olive-oil
    - 2 tsp nutritional-yeast
  steps:
    - Grate the carrots on the finest side of the grater, straight into a pan of the boiling stock.
    - Add the pasta and simmer over a medium heat for 9 minutes, until it is very soft and the carrot has all but dissolved.
    - Beat in the oil and nutritional yeast, then cool in soup plates for 6 minutes, until just warm.

- title: Italian wedding soup
  introduction: The marriage is between little meatballs and greens, and it is a happy one.
  meal: soup
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 35
  activeMinutes: 20
  toppings: [pork-mince, spinach, orzo, italian-hard-cheese]
  ingredients:
    - 280 g pork-mince
    - 30 g breadcrumbs
    - 1 egg-yolk
    - 40 g italian-hard-cheese, grated
    - 0.5 tsp dried-oregano
    - 1000 ml chicken-stock
    - 100 g orzo
    - 120 g spinach, washed and chopped
  steps:
    - Knead the pork with the breadcrumbs, egg yolk, oregano and half the hard cheese. With wet hands, roll balls 2 cm across.
    - Bring the stock to a simmer over a medium heat, lower in the meatballs and leave undisturbed for 3 minutes to firm up.
    - Add the orzo and cook for 9 minutes, until it is tender and the pork and egg mixture is cooked through, with no pink inside.
    - Wilt in the spinach for 1 minute and hand round the remaining cheese.

- title: Pappa al pomodoro
  introduction: Tuscany's tomato and bread soup is thick enough to hold up a spoon.
  meal: soup
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 42
  activeMinutes: 10
  toppings: [basil, olive-oil]
  ingredients:
    - 2 garlic, thinly sliced
    - 2 tbsp olive-oil
    - 400 g chopped-tomatoes
    - 0.5 tsp caster-sugar
    - 350 ml water
    - 3 white-bread, from a stale country loaf, torn
    - 15 g basil, washed
  steps:
    - Let the garlic fizz in half the oil over a low heat for 2 minutes, then add the tomatoes and sugar and cook for 12 minutes, until jammy.
    - Add the water and bread and simmer for 8 minutes, beating with a whisk until it becomes a soft pulp.
    - Tear in the basil and rest off the heat for 15 minutes, until just warm. Pour the remaining oil over to serve.

- title: Avgolemono
  introduction: Egg and lemon turn Greek chicken and rice soup silky and sharp.
  meal: soup
  cuisine: greek
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 38
  activeMinutes: 16
  toppings: [chicken-breast, dill]
  ingredients:
    - 2 chicken-breast
    - 1300 ml gluten-free-chicken-stock
    - 100 g risotto-rice
    - 4 pinch salt
    - 3 egg
    - 4 tbsp lemon-juice
    - 12 g dill, washed and chopped
  steps:
    - Bring the stock to the boil, add the chicken, rice and salt and simmer over a medium-low heat for 18 minutes, until cooked through. Lift it out and shred it.
    - Whisk the eggs until frothy, add the lemon juice, then whisk in hot broth a ladle at a time until the bowl feels hot.
    - Pour back into the pan and stir on the lowest heat for 5 minutes, without boiling, until the egg has thickened the soup and it coats the back of a spoon.
    - Return the shreds to the pot and finish with the dill.

- title: Fasolada, Greek bean soup
  introduction: Olive oil boiled in at the end makes the broth thick and orange.
  meal: soup
  cuisine: greek
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 52
  activeMinutes: 10
  toppings: [cannellini-beans, carrot, celery]
  ingredients:
    - 3 carrot, cut into coins
    - 3 celery, sliced, with its leaves
    - 1 red-onion, grated
    - 1100 ml water
    - 720 g cannellini-beans, rinsed
    - 3 tbsp tomato-puree
    - 4 pinch chilli-flakes
    - 1 pinch salt
    - 5 tbsp olive-oil
  steps:
    - Boil the carrots, celery and onion in the water over a medium heat for 15 minutes, until starting to soften.
    - Stir in the beans, tomato purée, chilli flakes and salt and simmer, half covered, for 20 minutes.
    - Pour in the oil, turn up the heat and boil uncovered for 7 minutes, until the broth turns creamy and no oil floats on top.

- title: Fakes, lentil soup with vinegar and oregano
  introduction: Say it fah-kess, and do not skip the vinegar, which lifts the whole bowl.
  meal: soup
  cuisine: greek
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 55
  activeMinutes: 8
  toppings: [green-lentils, dried-oregano]
  ingredients:
    - 280 g green-lentils, rinsed
    - 1400 ml water
    - 1 onion, finely chopped
    - 4 garlic, sliced
    - 2 bay-leaf (infused)
    - 200 ml passata
    - 4 tbsp olive-oil
    - 2 tsp dried-oregano
    - 0.7 tsp salt
    - 2 tbsp red-wine-vinegar
  steps:
    - Put the lentils, water, onion, garlic and bay leaves in a pot, bring to the boil and simmer over a medium-low heat for 25 minutes, until almost tender.
    - Only now add the passata, oil, salt and most of the oregano. Cook for 20 minutes more, until the lentils are soft and the liquid has body.
    - Remove the leaves, and season each bowl with vinegar and a rub of the remaining oregano.

- title: Caldo verde with smoked paprika
  introduction: Hair-thin greens swim in a potato broth, with smoky red oil in place of sausage.
  meal: soup
  cuisine: iberian
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 38
  activeMinutes: 15
  toppings: [spring-greens, smoked-paprika]
  ingredients:
    - 4 potato, peeled and chopped
    - 1 onion, chopped
    - 3 garlic, peeled
    - 1300 ml water
    - 0.7 tsp salt
    - 220 g spring-greens, ribs removed
    - 3 tbsp olive-oil
    - 2 tsp smoked-paprika
  steps:
    - Boil the potatoes, onion and garlic in the water with the salt for 20 minutes, until soft, and blend in the pan. Use a stick blender, as hot liquid can burst from a closed jug.
    - Meanwhile, stack the spring greens, roll them tightly and shave them as finely as you can.
    - Add the greens to the pot and simmer over a medium heat for 5 minutes, until tender but still bright.
    - Warm the oil and paprika in a small pan over a low heat for 1 minute, until red, and spoon it over the soup.

- title: Canja, Portuguese chicken and mint broth
  introduction: Soft rice and finely minced chicken in a clear broth, scented with a sprig of mint.
  meal: soup
  cuisine: iberian
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 42
  activeMinutes: 8
  toppings: [chicken-mince, carrot]
  ingredients:
    - 160 g chicken-mince
    - 800 ml gluten-free-chicken-stock, cold
    - 65 g pudding-rice
    - 1 carrot, peeled and finely diced
    - 4 g mint, washed, on the sprig
  steps:
    - Break the chicken mince up in the cold stock with a fork, so that it cooks in tiny, tender grains, then bring slowly to a simmer and skim.
    - Add the rice and carrot, cover and cook over a low heat for 25 minutes, until the chicken is cooked through and the rice is very soft.
    - Lay the mint in the bowls, ladle the soup over and leave for 8 minutes, until just warm. Lift out the sprigs before eating.

- title: Açorda with coriander and egg
  introduction: In the Alentejo, boiling broth is poured over pounded herbs and yesterday's bread.
  meal: soup
  cuisine: iberian
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 16
  activeMinutes: 10
  toppings: [egg, coriander, white-bread]
  ingredients:
    - 650 ml vegetable-stock
    - 2 egg
    - 30 g coriander, washed
    - 2 garlic
    - 2 tbsp olive-oil
    - 3 white-bread, stale, in large pieces
  steps:
    - Bring the stock to a quiet simmer, crack in the eggs and poach for 7 minutes, until the whites and yolks are firm.
    - Meanwhile, crush the coriander and garlic with the oil in a mortar and share the paste between warmed bowls.
    - Lift out the eggs, boil the stock hard and strain it over the paste.
    - Push in the bread, let it drink for 2 minutes and sit an egg on each serving.

- title: Cullen skink
  introduction: Smoked haddock, potato and milk make Scotland's most comforting soup.
  meal: soup
  cuisine: british
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 35
  activeMinutes: 15
  toppings: [smoked-haddock, potato, chives]
  ingredients:
    - 25 g butter
    - 1 onion, finely chopped
    - 2 potato, peeled and cut into small dice
    - 820 ml whole-milk
    - 2 smoked-haddock, undyed
    - 8 g chives, washed and snipped
  steps:
    - Melt the butter and cook the onion over a low heat for 7 minutes, until soft and still white.
    - Add the potatoes and milk and keep just below the boil for 14 minutes, stirring often, until nearly tender.
    - Lay the haddock on top and poach for 6 minutes, until it flakes easily. Move it to a plate and remove the skin and bones.
    - Crush some of the potato to thicken the soup, fold the flakes back in and add the chives.

- title: Scotch broth
  introduction: Lamb, barley and roots simmer into a soup that is really a meal.
  meal: soup
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 110
  activeMinutes: 20
  toppings: [lamb-leg, pearl-barley, carrot, parsley]
  ingredients:
    - 300 g lamb-leg, cut into small cubes
    - 1900 ml water
    - 90 g pearl-barley, rinsed
    - 70 g yellow-split-peas, rinsed
    - 2 carrot, diced
    - 250 g swede, peeled and diced
    - 1 leek, washed and sliced
    - 0.8 tsp salt
    - 4 pinch black-pepper
    - 12 g parsley, washed and chopped
  steps:
    - Bring the lamb, barley and split peas to the boil in the water and boil for 10 minutes, skimming until the surface is clean.
    - Turn the heat low, cover and leave for 45 minutes.
    - Add the carrots, swede, leek and salt and simmer for 40 minutes more, until the lamb falls apart and the split peas have melted into the broth.
    - Stir in the black pepper and parsley just before serving.

- title: Cock-a-leekie with prunes
  introduction: The leeks go in twice, first for sweetness and then for freshness.
  meal: soup
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 58
  activeMinutes: 15
  toppings: [leek, chicken-thigh, prunes]
  ingredients:
    - 4 chicken-thigh
    - 3 leek, washed and sliced, green and white kept apart
    - 1400 ml gluten-free-chicken-stock
    - 2 bay-leaf (infused)
    - 50 g basmati-rice
    - 4 pinch salt
    - 8 prunes, cut into strips
  steps:
    - Bring the chicken, green leek tops and bay leaves to the boil in the stock, then simmer over a low heat for 30 minutes, until the meat is cooked through and pulls apart.
    - Take out the chicken and bay. Add the rice, salt and white of the leeks and cook for 12 minutes, until tender.
    - Tear the chicken into the pot, add the prunes and heat for 3 minutes, until they swell.

- title: Welsh cawl
  introduction: Big pieces of lamb and winter vegetables in a clear broth, with cheese on the side.
  meal: soup
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 125
  activeMinutes: 20
  toppings: [lamb-leg, potato, leek, swede]
  ingredients:
    - 450 g lamb-leg, in large chunks
    - 2 tsp rapeseed-oil
    - 1350 ml water
    - 0.5 tsp salt
    - 3 potato, peeled and quartered
    - 300 g swede, peeled and cut into chunks
    - 1 parsnip, peeled and thickly sliced
    - 2 leek, washed and sliced
    - 80 g cheddar
  steps:
    - Brown the lamb in the oil in a deep pot over a high heat for 6 minutes. Add the water and salt, bring to the boil, skim, cover and simmer on low for 1 hour.
    - Put in the potatoes, swede and parsnip and cook for 30 minutes, until the lamb falls apart under a spoon.
    - Scatter the leeks on top and give them 10 minutes, until silky.
    - Serve in deep bowls with a piece of Cheddar to nibble between spoonfuls.

- title: Finnish salmon and dill soup
  introduction: Lohikeitto is light and creamy, with big flakes of salmon and a hint of allspice.
  meal: soup
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 35
  activeMinutes: 15
  toppings: [salmon, dill, new-potatoes, carrot]
  ingredients:
    - 1 leek, washed and finely sliced
    - 15 g butter
    - 500 g new-potatoes, thickly sliced
    - 2 carrot, thinly sliced
    - 1000 ml gluten-free-vegetable-stock
    - 3 pinch allspice
    - 5 pinch salt
    - 3 salmon, skinned and cut into large cubes
    - 120 ml double-cream
    - 25 g dill, washed and chopped
  steps:
    - Cook the leek in the butter over a medium-low heat for 4 minutes, until it relaxes.
    - Add the potatoes, carrots, stock, allspice and salt and simmer for 15 minutes, until soft.
    - Pour in the cream, add the salmon and hold at the gentlest bubble for 5 minutes, until the cubes are opaque throughout.
    - Shower with the dill and ladle out carefully to keep the pieces whole.

- title: Finnish summer vegetable soup
  introduction: Young vegetables are cooked soft and served in sweet, buttery milk.
  meal: soup
  cuisine: nordic
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 40
  activeMinutes: 12
  toppings: [carrot, peas, cauliflower]
  ingredients:
    - 160 g new-potatoes, peeled and diced
    - 1 carrot, peeled and thinly sliced
    - 250 ml water
    - 3 pinch salt
    - 100 g cauliflower, in tiny florets
    - 60 g peas
    - 2 tsp cornflour
    - 420 ml whole-milk
    - 10 g butter
  steps:
    - Simmer the potatoes and carrot in the water with the salt, covered, over a medium heat for 8 minutes.
    - Add the cauliflower and peas and cook for 8 minutes more, until everything gives way under a fork.
    - Shake the cornflour and milk together in a jar, pour in and simmer for 4 minutes, until barely thickened.
    - Melt the butter on top and let the soup stand for 8 minutes, until just warm.

- title: Ukrainian borscht with beans
  introduction: Sweet, sour and deep ruby red, this meatless borscht is crowded with vegetables.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 55
  activeMinutes: 25
  toppings: [beetroot, kidney-beans, dill]
  ingredients:
    - 1 onion, diced
    - 1 carrot, grated
    - 400 g beetroot, peeled and cut into matchsticks
    - 2 tbsp rapeseed-oil
    - 3 tbsp tomato-puree
    - 1.5 tbsp red-wine-vinegar
    - 1400 ml free-from-vegetable-stock
    - 2 potato, peeled and cubed
    - 200 g white-cabbage, shredded
    - 240 g kidney-beans, rinsed
    - 2 garlic, crushed
    - 25 g dill, washed and chopped
  steps:
    - Cook the onion, carrot and beetroot in the oil over a medium heat for 10 minutes, until softening. Stir in the tomato purée and the vinegar, which fixes the colour.
    - Add the stock and potatoes and simmer for 18 minutes.
    - Add the cabbage and beans and cook for 10 minutes, until the roots are tender and the cabbage has a little bite.
    - Turn off the heat, stir in the garlic and dill and leave covered for 5 minutes.

- title: Shchi, cabbage and dill soup
  introduction: Fresh cabbage and turnip make a light, homely soup with a slight tang of tomato.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 42
  activeMinutes: 18
  toppings: [sweetheart-cabbage, dill, tomato]
  ingredients:
    - 450 g sweetheart-cabbage, shredded
    - 2 turnip, peeled and diced
    - 1300 ml free-from-vegetable-stock
    - 1 bay-leaf (infused)
    - 1 onion, finely sliced
    - 2 carrot, coarsely grated
    - 2 tbsp rapeseed-oil
    - 2 tomato, chopped
    - 4 pinch salt
    - 25 g dill, washed and chopped
  steps:
    - Set the cabbage, turnips and bay leaf to simmer in the stock over a medium-low heat for 18 minutes.
    - Meanwhile, cook the onion and carrots in the oil in a wide pan over a medium heat for 8 minutes, until the oil is stained gold. Add the tomatoes and cook for 4 minutes, until pulpy.
    - Scrape this into the pot, add the salt and simmer for 10 minutes, until the turnip is translucent.
    - Remove the bay and stir in all the dill.

- title: Polish gherkin soup
  introduction: Ogórkowa is creamy and properly sour, welcome when other food tastes flat.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 38
  activeMinutes: 18
  toppings: [gherkin, dill, potato]
  ingredients:
    - 3 potato, peeled and diced
    - 2 carrot, grated
    - 100 g celeriac, peeled and grated
    - 1100 ml gluten-free-chicken-stock
    - 6 gherkin, coarsely grated
    - 15 g butter
    - 120 ml soured-cream
    - 15 g dill, washed and chopped
  steps:
    - Boil the potatoes, carrots and celeriac gently in the stock for 16 minutes, until fully soft. They will soften no further once anything sour goes in.
    - Meanwhile, stew the gherkins in the butter over a low heat for 7 minutes, until limp.
    - Add them to the pot and simmer for 5 minutes.
    - Warm the soured cream with a ladle of broth, stir it in off the heat and add the dill.

- title: Krupnik, barley and mushroom soup
  introduction: Pearl barley gives this Polish soup a silky broth and a pleasant chew.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 60
  activeMinutes: 20
  toppings: [chestnut-mushrooms, pearl-barley, parsley]
  ingredients:
    - 130 g pearl-barley, rinsed
    - 1600 ml vegetable-stock
    - 3 pinch allspice
    - 2 carrot, diced
    - 2 parsnip, peeled and diced
    - 300 g chestnut-mushrooms, sliced
    - 1 leek, washed and chopped
    - 2 tbsp rapeseed-oil
    - 4 pinch salt
    - 15 g parsley, washed and chopped
  steps:
    - Bring the barley to the boil in the stock with the allspice, then cover and cook over a low heat for 25 minutes.
    - Meanwhile, sear the mushrooms in the oil over a high heat for 7 minutes, until well browned, then add the leek and salt for 3 minutes.
    - Add these to the pot with the carrots and parsnips and simmer for 22 minutes, until the grains are plump and tender.
    - Stir through the parsley. Leftovers will need extra water, as the barley keeps swelling.

- title: Goulash soup
  introduction: True Hungarian gulyás is a soup, red with sweet paprika and full of tender beef.
  meal: soup
  cuisine: central_european
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 130
  activeMinutes: 25
  toppings: [stewing-beef, potato, red-pepper]
  ingredients:
    - 2 onion, finely chopped
    - 2 tbsp rapeseed-oil
    - 400 g stewing-beef, in small cubes
    - 2 tbsp paprika
    - 1 tsp caraway-seeds, crushed
    - 1 tomato, chopped
    - 1400 ml water
    - 0.8 tsp salt
    - 2 potato, peeled and cubed
    - 2 carrot, sliced
    - 1 red-pepper, diced
  steps:
    - Cook the onions in the oil over a medium heat for 10 minutes, until golden. Add the beef and stir for 5 minutes, until sealed.
    - Pull the pan off the heat to stir in the paprika and caraway, as scorched paprika is bitter.
    - Add the tomato, water and salt, bring to the boil, cover and simmer on low for 75 minutes.
    - Add the potatoes, carrots and red pepper and cook for 25 minutes, until they are tender and the beef falls apart.

- title: Semolina dumpling broth
  introduction: Austrian Griessnockerl puff up as they poach and cut with the side of a spoon.
  meal: soup
  cuisine: central_european
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 60
  activeMinutes: 12
  toppings: [semolina, carrot]
  ingredients:
    - 20 g butter, soft
    - 1 egg
    - 65 g semolina
    - 1 pinch nutmeg
    - 800 ml beef-stock
    - 1 carrot, peeled and sliced very thinly
  steps:
    - Beat the butter until pale, then beat in the egg, semolina and nutmeg. Chill for 15 minutes, until stiff enough to shape.
    - Bring the stock and carrot to a low simmer. Form small ovals between wet spoons and slide them in.
    - Cover and poach on a low heat for 18 minutes, until the dumplings have doubled and the egg mixture is cooked through, with no hard yellow core.
    - Rest them in the pan off the heat for 10 minutes, then in bowls for 6 minutes, until just warm.

- title: Czech potato and caraway soup
  introduction: Bramboračka tastes of the forest, with mushrooms, garlic and a nut-brown roux.
  meal: soup
  cuisine: central_european
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 45
  activeMinutes: 20
  toppings: [potato, mushrooms, carrot]
  ingredients:
    - 3 tbsp rapeseed-oil
    - 200 g mushrooms, quartered
    - 1.5 tsp caraway-seeds
    - 3 tbsp plain-flour
    - 1300 ml vegetable-stock
    - 3 potato, peeled and cubed
    - 1 carrot, diced
    - 120 g celeriac, peeled and diced
    - 3 garlic
    - 5 pinch salt
    - 2 tsp dried-oregano
  steps:
    - Brown the mushrooms with the caraway in the oil over a medium-high heat for 5 minutes.
    - Lower the heat, add the flour and stir for 3 minutes, until light brown. Whisk in the stock a little at a time.
    - Add the potatoes, carrot and celeriac and simmer for 20 minutes, until tender.
    - Mash the garlic with the salt and add it with the oregano for a final 2 minutes.

- title: Romanian meatball soup with lemon
  introduction: Rice swells inside the meatballs and keeps them tender in their sour, herby broth.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 55
  activeMinutes: 25
  toppings: [pork-mince, parsley, red-pepper]
  ingredients:
    - 350 g pork-mince
    - 45 g long-grain-rice, rinsed
    - 1 egg-white
    - 25 g parsley, washed and chopped
    - 0.7 tsp salt
    - 1 onion, finely diced
    - 1 red-pepper, finely diced
    - 2 celery, finely diced
    - 1 tbsp rapeseed-oil
    - 1400 ml water
    - 150 ml passata
    - 3 tbsp lemon-juice
  steps:
    - Work the pork, raw rice and egg white together with half the parsley and half the salt, and shape into balls 3 cm across.
    - Soften the onion, red pepper and celery in the oil over a medium heat for 6 minutes. Add the water and remaining salt and bring to a simmer.
    - Drop in the meatballs and cook gently for 25 minutes, until the pork and egg white are cooked through and the rice inside is soft.
    - Add the passata for 5 minutes more, then sour with the lemon juice and add the rest of the parsley.

- title: Kharcho, Georgian beef and walnut soup
  introduction: Sour plums, pounded walnuts and handfuls of coriander make this rich and lively.
  meal: soup
  cuisine: eastern_european
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 125
  activeMinutes: 25
  toppings: [stewing-beef, coriander, walnuts]
  ingredients:
    - 400 g stewing-beef, cubed
    - 1600 ml water
    - 0.8 tsp salt
    - 2 onion, finely chopped
    - 3 plum, underripe, stoned and chopped
    - 2 tbsp tomato-puree
    - 2 tsp ground-coriander
    - 0.5 tsp chilli-flakes
    - 70 g long-grain-rice
    - 60 g walnuts
    - 4 garlic
    - 25 g coriander, washed and chopped
  steps:
    - Cover the beef with the water, add the salt, bring to the boil and skim. Simmer with a lid on over a low heat for 1 hour.
    - Add the onions, plums, tomato purée, ground coriander and chilli flakes and cook for 25 minutes, until the fruit dissolves.
    - Stir in the rice and simmer for 15 minutes, until it is tender and the beef falls apart.
    - Pound the walnuts with the garlic, stir them in and cook for 5 minutes. Add the fresh coriander off the heat.

- title: Mussel and leek chowder
  introduction: Shelled mussels bring a taste of the sea to this creamy bowl, with no scrubbing.
  meal: soup
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 3
  minutes: 35
  activeMinutes: 15
  toppings: [mussels, leek, parsley]
  ingredients:
    - 20 g butter
    - 1 leek, washed and finely sliced
    - 1 potato, peeled and finely diced
    - 570 ml whole-milk
    - 240 g mussels, thawed if frozen
    - 2 tbsp creme-fraiche
    - 6 g parsley, washed and chopped
    - 2 pinch black-pepper
  steps:
    - Stew the leek in the butter under a lid over a low heat for 6 minutes, until tender.
    - Add the potato and milk and simmer very gently for 15 minutes, stirring often, until the corners of the dice blur.
    - Stir in the mussels with any juices and cook for 5 minutes, until plump and piping hot.
    - Enrich with the crème fraîche and season with the parsley and black pepper.

- title: Provençal fish soup with fennel and saffron
  introduction: A weeknight take on bouillabaisse, fragrant with orange peel.
  meal: soup
  cuisine: french
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 45
  activeMinutes: 20
  toppings: [hake, prawns, fennel, parsley]
  ingredients:
    - 3 tbsp olive-oil
    - 1 fennel, thinly sliced
    - 1 leek, washed and sliced
    - 3 garlic, chopped
    - 400 g chopped-tomatoes
    - 3 pinch saffron
    - 1 tsp orange-zest, from washed fruit
    - 900 ml gluten-free-vegetable-stock
    - 3 hake, skinned and cut into chunks
    - 150 g prawns
    - 15 g parsley, washed and chopped
  steps:
    - Cook the fennel, leek and garlic in the oil over a medium-low heat for 10 minutes, until sweet and yielding.
    - Add the tomatoes, saffron, orange zest and stock and boil briskly for 15 minutes, until the oil and broth have merged.
    - Turn the heat down, add the hake and prawns and poach for 6 minutes, until both are opaque and cooked through.
    - Lift into wide bowls, pour the broth around and add the parsley.

- title: Gnocchi and spinach soup
  introduction: Soft little dumplings in a mild, cheesy broth need hardly any chewing.
  meal: soup
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [gnocchi, spinach]
  ingredients:
    - 350 ml semi-skimmed-milk
    - 200 ml water
    - 160 g gnocchi, halved
    - 80 g spinach, washed and finely chopped
    - 2 tbsp mascarpone
    - 10 g italian-hard-cheese, finely grated
  steps:
    - Bring the milk and water to a simmer over a medium heat, add the gnocchi and cook for 5 minutes, until very soft and the liquid has begun to thicken.
    - Stir in the spinach for 2 minutes, until dark and tender.
    - Melt in the mascarpone and hard cheese off the heat, then cool in bowls for 7 minutes, until just warm.
