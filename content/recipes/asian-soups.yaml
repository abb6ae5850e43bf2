- title: Tomato rasam
  introduction: Thin, sour and peppery, this South Indian broth can be drunk from a cup.
  meal: soup
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 12
  toppings: [coriander, tomato, mustard-seeds]
  ingredients:
    - 1 tsp cumin-seeds
    - 0.5 tsp black-pepper
    - 3 garlic
    - 1 tbsp coconut-oil
    - 0.5 tsp mustard-seeds
    - 3 tomato, ripe, finely chopped
    - 4 pinch turmeric
    - 5 pinch salt
    - 2 tsp tamarind-paste
    - 500 ml water
    - 12 g coriander, washed and chopped
  steps:
    - Crush the cumin, black pepper and garlic coarsely in a mortar.
    - Heat the oil over a medium heat and add the mustard seeds. When they pop, add the crushed mixture for 30 seconds.
    - Add the tomatoes, turmeric and salt and mash them about for 6 minutes, until mushy.
    - Stir in the tamarind and water and heat for 5 minutes, until foam covers the top. Take it off before it boils hard and add the coriander.

- title: Mulligatawny
  introduction: This Anglo-Indian soup mixes curried lentils with apple, rice and coconut.
  meal: soup
  cuisine: south_asian
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 45
  activeMinutes: 16
  toppings: [carrot, apple, mango-chutney]
  ingredients:
    - 1 onion, diced
    - 3 carrot, diced
    - 1 tbsp rapeseed-oil
    - 1.5 tbsp curry-powder
    - 200 g red-lentils, rinsed
    - 1 apple, cored and diced
    - 1400 ml gluten-free-vegetable-stock
    - 50 g basmati-rice
    - 150 ml coconut-milk
    - 2 tbsp mango-chutney
  steps:
    - Lightly brown the onion and carrots in the oil over a medium heat for 7 minutes, then toast the curry powder with them for 1 minute.
    - Add the lentils, apple and stock and simmer for 10 minutes.
    - Sprinkle in the rice and carry on for 15 minutes, until it is soft and the lentils have turned to purée.
    - Stir in the coconut milk, let it heat through and put a little chutney on each serving.

- title: Thukpa with vegetables
  introduction: A Himalayan noodle soup with enough ginger to warm you to the toes.
  meal: soup
  cuisine: south_asian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 30
  activeMinutes: 18
  toppings: [carrot, green-beans, coriander]
  ingredients:
    - 15 g ginger, finely chopped
    - 2 garlic, chopped
    - 2 tsp rapeseed-oil
    - 1 tomato, chopped
    - 1 tsp garam-masala
    - 800 ml vegetable-stock
    - 1 carrot, cut into matchsticks
    - 80 g green-beans, sliced on the slant
    - 100 g white-cabbage, shredded
    - 90 g spaghetti
    - 2 tsp soy-sauce
    - 14 g coriander, washed and torn
  steps:
    - Stir the ginger and garlic in the oil over a medium heat for 1 minute. Add the tomato and garam masala and cook for 4 minutes, to a rough paste.
    - Add the stock, carrot, green beans and cabbage and simmer for 8 minutes, until just tender.
    - Meanwhile, boil the spaghetti in its own pan for 9 minutes, until springy, and drain it into bowls.
    - Season the broth with the soy sauce, ladle it over and heap the coriander on top.

- title: Hot and sour soup
  introduction: The heat comes from black pepper and the sourness from vinegar, both added at the very end.
  meal: soup
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 13
  toppings: [firm-tofu, shiitake-mushrooms, spring-onion]
  ingredients:
    - 700 ml vegetable-stock
    - 100 g shiitake-mushrooms, thinly sliced
    - 1 carrot, cut into fine strips
    - 220 g firm-tofu, cut into batons
    - 2 tsp soy-sauce
    - 1.5 tbsp cornflour
    - 2 tbsp rice-vinegar
    - 0.5 tsp black-pepper, finely ground
    - 1 tsp sesame-oil
    - 1 spring-onion, washed and sliced
  steps:
    - Simmer the mushrooms and carrot in the stock over a medium heat for 5 minutes, then add the tofu and soy sauce for 3 minutes.
    - Mix the cornflour with a splash of cold water and stir it in. Boil for 1 minute, until the broth is clear and holds the strips suspended.
    - Off the heat, add the vinegar, black pepper and sesame oil, tasting as you go, and top with the spring onion.

- title: Chicken and sweetcorn egg-drop soup
  introduction: The takeaway favourite is quicker to make than to order.
  meal: soup
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [sweetcorn, egg, spring-onion]
  ingredients:
    - 200 g sweetcorn
    - 650 ml gluten-free-chicken-stock
    - 6 g ginger, grated
    - 1 chicken-breast, finely chopped
    - 1 tbsp cornflour
    - 1.5 tsp tamari
    - 1 egg, beaten
    - 2 spring-onion, washed and finely sliced
  steps:
    - Blend half the sweetcorn with some of the stock. Bring it to the boil with the whole kernels, the ginger and the remaining stock.
    - Add the chicken, stir to separate and simmer over a medium heat for 6 minutes, until no longer pink.
    - Thicken with the cornflour, mixed with the tamari and a little cold water.
    - Stir in a slow circle, dribble in the egg and cook for 1 minute, until set in ribbons. Finish with the spring onions.

- title: Chinese leaf, tofu and glass noodle soup
  introduction: A clear, quiet home-style soup that is sweet with simmered leaves.
  meal: soup
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [firm-tofu, chinese-leaf, glass-noodles]
  ingredients:
    - 250 g chinese-leaf, washed and sliced
    - 12 g ginger, cut into fine threads
    - 750 ml gluten-free-vegetable-stock
    - 200 g firm-tofu, cut into thin squares
    - 60 g glass-noodles
    - 2 pinch salt
    - 1 tsp sesame-oil
  steps:
    - Put the thick white parts of the Chinese leaf in a pan with the ginger, stock and salt and simmer over a medium heat for 5 minutes.
    - Slide in the tofu, the frilly tops and the noodles and cook for 5 minutes, until the strands are see-through.
    - Snip the noodles shorter with scissors and scent each bowl with sesame oil.

- title: West Lake beef and coriander soup
  introduction: Wisps of egg white drift through this silky soup from Hangzhou.
  meal: soup
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 18
  activeMinutes: 13
  toppings: [coriander, beef-mince, egg-white]
  ingredients:
    - 150 g beef-mince
    - 1.5 tsp tamari
    - 700 ml gluten-free-chicken-stock
    - 60 g mushrooms, finely diced
    - 2 tbsp cornflour
    - 2 egg-white, lightly beaten
    - 20 g coriander, washed and finely chopped
    - 2 pinch black-pepper
  steps:
    - Loosen the beef with the tamari and a good splash of cold water until it is slack.
    - Stir it into the simmering stock with the mushrooms and cook over a medium heat for 5 minutes, skimming, until no pink is left.
    - Add the cornflour as a paste made with cold water and bubble for 1 minute.
    - Pour the egg whites in through the tines of a fork and wait 1 minute, until set. Stir in the coriander and black pepper.

- title: Pork and mooli broth with ginger
  introduction: White radish turns juicy and mild in this clear Cantonese-style soup.
  meal: soup
  cuisine: chinese
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 40
  activeMinutes: 12
  toppings: [mooli, pork-fillet]
  ingredients:
    - 300 g mooli, peeled and cut into chunks
    - 15 g ginger (infused), sliced and bruised
    - 850 ml gluten-free-chicken-stock
    - 50 g jasmine-rice, well rinsed
    - 160 g pork-fillet, very thinly sliced
    - 1 tsp cornflour
    - 2 pinch salt
  steps:
    - Simmer the mooli and ginger in the stock, covered, over a low heat for 12 minutes. Add the rice and cook for 13 minutes, until the chunks look glassy.
    - Meanwhile, rub the pork with the cornflour and salt, which keeps it tender, and leave it in the fridge.
    - Add the pork slice by slice and poach for 4 minutes, until cooked through. Remove the ginger before serving.

- title: Miso soup with tofu and nori
  introduction: Light and savoury, this takes little longer than boiling the kettle.
  meal: soup
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 14
  activeMinutes: 6
  toppings: [silken-tofu, nori]
  ingredients:
    - 50 g shiitake-mushrooms (infused), sliced
    - 500 ml water
    - 1.5 tbsp miso
    - 200 g silken-tofu, cut into small cubes
    - 1 nori, torn small
  steps:
    - Simmer the mushrooms in the water over a medium-low heat for 7 minutes to make a light broth, then remove the mushrooms.
    - Dissolve the miso in a ladle of the broth and stir it back in.
    - Add the tofu and heat for 2 minutes, until the miso soup is piping hot.
    - Drop the nori on top and let it soften as you carry the bowls to the table.

- title: Kenchinjiru, Japanese root vegetable soup
  introduction: In this temple soup the roots are turned in sesame oil before they meet the broth.
  meal: soup
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 35
  activeMinutes: 18
  toppings: [carrot, mooli, firm-tofu, shiitake-mushrooms]
  ingredients:
    - 1 tbsp sesame-oil
    - 150 g mooli, peeled and cut into thin fans
    - 1 carrot, cut into half moons
    - 2 parsnip, peeled and thinly sliced
    - 70 g shiitake-mushrooms, quartered
    - 160 g firm-tofu
    - 700 ml water
    - 1 tbsp soy-sauce
  steps:
    - Toss the mooli, carrot, parsnips and mushrooms in the sesame oil over a medium heat for 5 minutes, until every piece shines.
    - Break in the tofu with your fingers and stir for 2 minutes.
    - Add the water and half the soy sauce and simmer for 14 minutes, skimming, until a skewer slides into the roots.
    - Add the remaining soy sauce at the last moment, to keep its aroma.

- title: Soft udon in ginger broth
  introduction: Fat noodles are simmered well past their usual time, in a lightly thickened broth.
  meal: soup
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 23
  activeMinutes: 6
  ingredients:
    - 300 g udon-noodles
    - 500 ml vegetable-stock
    - 10 g ginger (infused), sliced
    - 0.5 tsp soy-sauce
    - 1 tsp caster-sugar
    - 2 tsp cornflour
  steps:
    - Boil the noodles in plenty of water for 9 minutes, until they cut easily with a spoon, and rinse briefly under the tap.
    - Meanwhile, simmer the stock with the ginger, soy sauce and sugar over a low heat for 6 minutes. Remove the slices, stir in the cornflour mixed with a little cold water and boil until clear.
    - Pour the broth over the noodles and leave for 10 minutes, until just warm.

- title: Sesame and soya ramen with pak choi
  introduction: Tahini and soya drink make a creamy ramen broth in minutes.
  meal: soup
  cuisine: japanese
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 14
  toppings: [pak-choi, edamame, sesame-seeds, chilli-flakes]
  ingredients:
    - 2 tbsp tahini
    - 1 tbsp miso
    - 1 garlic, grated
    - 300 ml vegetable-stock
    - 400 ml soya-drink
    - 110 g soba-noodles
    - 80 g edamame
    - 200 g pak-choi, washed and quartered
    - 2 tsp sesame-seeds
    - 3 pinch chilli-flakes
  steps:
    - Whisk the tahini, miso and garlic with the stock in a pan and simmer over a medium heat for 3 minutes.
    - Add the soya drink and heat gently for 3 minutes, until the miso broth is piping hot. Keep it on the lowest heat, as a hard boil would curdle it.
    - In another pan, boil the noodles and edamame for 5 minutes, with the pak choi in for the last 2 minutes, until all are just tender.
    - Drain into bowls, flood with the broth and sprinkle with the sesame seeds and chilli flakes.

- title: Ochazuke with flaked salmon
  introduction: Green tea poured over rice is Japan's favourite late supper.
  meal: soup
  cuisine: japanese
  method: grill
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 16
  activeMinutes: 8
  toppings: [salmon, cooked-white-rice, nori, sesame-seeds]
  ingredients:
    - 1 salmon
    - 2 tsp tamari
    - 2 green-tea
    - 500 ml water, freshly boiled
    - 250 g cooked-white-rice, from a pouch
    - 1 nori, snipped into strips
    - 1 tsp sesame-seeds
  steps:
    - Brush the salmon with half the tamari and grill on medium-high for 9 minutes, until opaque and easy to flake.
    - Meanwhile, steep the green tea in the water for 2 minutes, remove the bags and add the remaining tamari.
    - Microwave the rice on full power for 2 minutes, until piping hot, and mound it in bowls.
    - Flake the salmon on top, add the nori and sesame seeds and pour the tea around the edge.

- title: Sujebi, Korean hand-torn noodle soup
  introduction: A rainy-day soup of thin, slippery scraps of dough and soft potato.
  meal: soup
  cuisine: korean
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 75
  activeMinutes: 20
  toppings: [courgette, potato]
  ingredients:
    - 100 g plain-flour
    - 60 ml water
    - 2 tsp sesame-oil
    - 800 ml vegetable-stock
    - 0.5 potato, peeled and thinly sliced
    - 0.5 courgette, peeled and cut into half moons
    - 0.5 tsp soy-sauce
  steps:
    - Knead the flour, water and half the sesame oil for 3 minutes to a soft dough. Cover and rest it for 30 minutes.
    - Boil the potato in the stock over a medium heat for 5 minutes.
    - With wet fingers, stretch the dough until almost see-through and tear small pieces straight into the pan.
    - Add the courgette and simmer for 10 minutes, until the pieces are limp and very tender.
    - Season with the soy sauce and remaining sesame oil, and cool in wide bowls for 15 minutes, until just warm.

- title: Korean beansprout soup
  introduction: Kongnamul guk is clean, light and refreshing, with a little rice to fill it out.
  meal: soup
  cuisine: korean
  method: simmer
  texture: crunchy
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 15
  activeMinutes: 7
  toppings: [beansprouts, spring-onion, chilli-flakes]
  ingredients:
    - 700 ml gluten-free-vegetable-stock
    - 2 garlic, finely chopped
    - 1.5 tsp tamari
    - 250 g beansprouts, rinsed
    - 125 g cooked-white-rice, from a pouch
    - 2 spring-onion, washed and sliced
    - 1 tsp sesame-oil
    - 4 pinch chilli-flakes
  steps:
    - Bring the stock to the boil with the garlic and tamari.
    - Add the beansprouts and rice and cook uncovered over a medium-high heat for 5 minutes, until piping hot and the stems are turning clear.
    - Throw in the spring onions for 1 minute, then serve with the sesame oil and chilli flakes on top.

- title: Tom yum with prawns
  introduction: Hot, sour and heady with lemongrass, this broth gets through to dulled taste buds.
  meal: soup
  cuisine: thai
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [prawns, cherry-tomatoes, coriander, red-chilli]
  ingredients:
    - 650 ml water
    - 2 lemongrass (infused), bashed and cut into lengths
    - 20 g ginger (infused), sliced
    - 1 red-chilli (infused), washed, split
    - 100 g oyster-mushrooms, torn
    - 8 cherry-tomatoes, halved
    - 180 g prawns
    - 1 tsp fish-sauce
    - 1 tsp brown-sugar
    - 2 tbsp lime-juice
    - 8 g coriander, washed
  steps:
    - Boil the lemongrass, ginger and chilli in the water for 6 minutes, until the steam is strongly scented.
    - Add the mushrooms and tomatoes for 2 minutes, then lower the heat and add the prawns for 4 minutes, until curled, opaque and cooked through.
    - Away from the heat, season with the fish sauce, sugar and lime juice and add the coriander. Leave the woody pieces and the chilli in the bowl as you eat.

- title: Tom kha with mushrooms
  introduction: Coconut milk makes this the mellow one among Thai soups, though it still has a tang.
  meal: soup
  cuisine: thai
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 9
  toppings: [mushrooms, mangetout, coriander]
  ingredients:
    - 400 ml light-coconut-milk
    - 300 ml free-from-vegetable-stock
    - 2 lemongrass (infused), bruised
    - 20 g ginger (infused), cut into coins
    - 2 shallot, sliced
    - 220 g mushrooms, halved
    - 80 g mangetout
    - 4 pinch salt
    - 1.5 tbsp lime-juice
    - 10 g coriander, washed
  steps:
    - Infuse the coconut milk and stock with the lemongrass, ginger and shallots at a lazy simmer for 7 minutes.
    - Add the mushrooms and salt and cook over a medium-low heat for 4 minutes, then the mangetout for 2 minutes, until bright and barely tender.
    - Pick out the stalks and coins, stir in the lime juice and strew with coriander leaves.

- title: Khao tom, Thai rice soup with turkey
  introduction: Thai households serve this mild, gingery bowl for breakfast and on poorly days.
  meal: soup
  cuisine: thai
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 18
  activeMinutes: 9
  toppings: [turkey-mince, ginger, celery]
  ingredients:
    - 170 g turkey-mince
    - 1 tsp tamari
    - 750 ml gluten-free-chicken-stock
    - 12 g ginger, finely shredded
    - 250 g cooked-white-rice, from a pouch
    - 1 celery, very thinly sliced
  steps:
    - Mash the turkey with the tamari until sticky, while the stock and ginger come to the boil.
    - Nudge small lumps of it off a spoon into the pan and simmer over a medium heat for 4 minutes.
    - Crumble in the rice, add the celery and cook for 6 minutes, until the turkey is cooked through and the grains are plump but separate.

- title: Chicken pho
  introduction: Charred onion and whole spices give a clear broth its unmistakable scent.
  meal: soup
  cuisine: vietnamese
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 45
  activeMinutes: 18
  toppings: [chicken-breast, mint, coriander, lime]
  ingredients:
    - 0.5 onion (infused)
    - 20 g ginger (infused), split lengthways
    - 2 star-anise (infused)
    - 1 cinnamon-stick (infused)
    - 900 ml gluten-free-chicken-stock
    - 1 chicken-breast
    - 110 g rice-noodles
    - 1 tsp fish-sauce
    - 8 g mint, washed
    - 8 g coriander, washed
    - 1 lime, washed and quartered
  steps:
    - Press the onion and ginger cut side down in a dry pan over a high heat for 5 minutes, until blackened in places.
    - Add the star anise, cinnamon, stock and chicken, bring to a simmer and poach on a low heat for 20 minutes, until the meat is cooked through. Lift it out and slice it.
    - Boil the noodles separately for 5 minutes, until supple, and share them between big bowls with the chicken.
    - Add the fish sauce to the broth, bring it to the boil and strain it over. Eat with the mint, coriander and lime.

- title: Shiitake and star anise pho
  introduction: Mushroom stalks flavour the broth, and the seared caps go on top.
  meal: soup
  cuisine: vietnamese
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 40
  activeMinutes: 18
  toppings: [shiitake-mushrooms, basil, beansprouts, red-chilli]
  ingredients:
    - 3 star-anise (infused)
    - 1 tsp fennel-seeds (infused)
    - 2 shallot (infused), halved
    - 200 g shiitake-mushrooms, stalks and caps separated
    - 900 ml gluten-free-vegetable-stock
    - 2 tsp rapeseed-oil
    - 1.5 tsp tamari
    - 110 g rice-noodles
    - 100 g beansprouts
    - 14 g basil, washed
    - 0.5 red-chilli, washed and sliced
  steps:
    - Toast the star anise, fennel seeds and shallots in a dry pot over a medium heat for 3 minutes. Add the mushroom stalks and stock, cover and simmer for 25 minutes.
    - Meanwhile, slice the caps and sear them in the oil over a high heat for 5 minutes, until bronzed. Splash in the tamari.
    - Boil the noodles and beansprouts together in water for 4 minutes, until tender and piping hot, and drain into bowls.
    - Strain the broth over them and top with the mushrooms, basil and chilli.

- title: Canh chua, sweet and sour fish soup
  introduction: Pineapple and tamarind make this Mekong Delta soup fruity and bright.
  meal: soup
  cuisine: vietnamese
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 27
  activeMinutes: 14
  toppings: [pollock, pineapple, okra, tomato, basil]
  ingredients:
    - 2 garlic, chopped
    - 2 tsp rapeseed-oil
    - 650 ml water
    - 1 tbsp tamarind-paste
    - 2 tsp caster-sugar
    - 2 tsp fish-sauce
    - 150 g pineapple, cut into thin wedges
    - 2 pollock, cut into large pieces
    - 80 g okra, sliced on the slant
    - 1 tomato, cut into wedges
    - 12 g basil, washed and shredded
  steps:
    - Turn the garlic golden in the oil over a medium heat for 1 minute and spoon it on to a saucer.
    - Add the water, tamarind, sugar, fish sauce and pineapple to the pan and simmer for 6 minutes.
    - Add the pollock, okra and tomato and cook gently without stirring for 6 minutes, until the pollock is opaque and flakes easily.
    - Serve sprinkled with the basil and the golden garlic.

- title: Squash laksa
  introduction: Some of the squash is crushed into the spicy coconut broth, so that it clings to the noodles.
  meal: soup
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 4
  minutes: 38
  activeMinutes: 20
  toppings: [butternut-squash, smoked-tofu, cucumber, mint]
  ingredients:
    - 3 tbsp vegan-thai-red-curry-paste
    - 1 tsp turmeric
    - 400 ml coconut-milk
    - 900 ml gluten-free-vegetable-stock
    - 600 g butternut-squash, peeled and cubed
    - 160 g smoked-tofu, sliced
    - 180 g rice-vermicelli
    - 2 tbsp lime-juice
    - 0.5 cucumber, washed and cut into matchsticks
    - 12 g mint, washed
  steps:
    - Cook the curry paste and turmeric in the thick top of the coconut milk over a medium heat for 3 minutes, until it splits and smells sweet.
    - Add the remaining coconut milk, the stock and the squash and simmer for 15 minutes, until tender. Mash some of the cubes and add the tofu for 2 minutes.
    - Near the end of that time, soak the vermicelli in boiling water for 4 minutes, until soft, and drain.
    - Stir the lime juice into the broth, ladle it over the vermicelli and pile on the cucumber and mint.

- title: Soto ayam
  introduction: Indonesia's yellow chicken soup is built in the bowl, over noodles, cabbage and egg.
  meal: soup
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 4
  minutes: 50
  activeMinutes: 25
  toppings: [chicken-thigh, egg, white-cabbage, lime]
  ingredients:
    - 4 shallot
    - 25 g ginger, peeled
    - 2 tsp turmeric
    - 2 tsp ground-coriander
    - 1.5 tbsp rapeseed-oil
    - 2 lemongrass (infused), bruised
    - 5 chicken-thigh
    - 1500 ml gluten-free-chicken-stock
    - 2 egg
    - 150 g rice-vermicelli
    - 160 g white-cabbage, washed and very finely shredded
    - 2 lime, washed and halved
  steps:
    - Blend the shallots, ginger, turmeric, ground coriander and oil to a paste. Stir it with the lemongrass over a medium heat for 5 minutes, until it no longer smells raw.
    - Add the chicken and stock and simmer for 28 minutes, until the meat is cooked through. Take it out and shred it, and discard the lemongrass.
    - Meanwhile, boil the eggs for 10 minutes, until hard-boiled, then cool under the tap and peel. Scald the vermicelli and cabbage in boiling water for 4 minutes, until soft, and drain.
    - Arrange the vermicelli, cabbage, chicken and halved eggs in bowls, pour on the hot broth and squeeze in plenty of lime.

- title: Tinola, chicken and papaya broth
  introduction: Unripe papaya cooks like a mild marrow in this gingery Filipino soup.
  meal: soup
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 3
  minutes: 55
  activeMinutes: 17
  toppings: [chicken-thigh, papaya, spinach]
  ingredients:
    - 30 g ginger, cut into matchsticks
    - 1 onion, sliced
    - 2 tsp rapeseed-oil
    - 4 chicken-thigh, quartered
    - 1000 ml water
    - 0.5 tsp salt
    - 400 g papaya, green and hard, peeled and cut into wedges
    - 90 g spinach, washed
  steps:
    - Cook the ginger and onion in the oil over a medium heat for 3 minutes, then add the chicken and turn it for 4 minutes, until white outside.
    - Add the water and salt and bring to the boil. Cover and simmer on low for 15 minutes.
    - Put in the papaya and cook for 15 minutes, until it is fork-tender and the chicken is cooked through.
    - Lay the spinach on top, turn off the heat and cover for 2 minutes to wilt it.

- title: Sinigang with salmon and green beans
  introduction: A mouth-watering sour broth from the Philippines that suits rich salmon perfectly.
  meal: soup
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 32
  activeMinutes: 12
  toppings: [salmon, green-beans, radishes, green-chilli]
  ingredients:
    - 2 tomato, quartered
    - 0.5 red-onion, cut into wedges
    - 700 ml water
    - 2 tbsp tamarind-paste
    - 8 radishes, washed and halved
    - 120 g green-beans, halved
    - 1 green-chilli (infused), washed, left whole
    - 2 salmon, halved
    - 2 tsp fish-sauce
  steps:
    - Boil the tomatoes and onion in the water for 10 minutes, then squash them with a ladle to release their juice.
    - Add the tamarind, radishes, green beans and chilli and simmer over a medium heat for 5 minutes.
    - Settle the salmon into the broth and cook on low for 7 minutes, until it is opaque at the thickest part.
    - Remove the chilli and season with the fish sauce. It should be sour enough to make you blink.

- title: Rice vermicelli in lemongrass broth
  introduction: Lemongrass gives a fresh citrus scent without any sting.
  meal: soup
  cuisine: vietnamese
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 30
  activeMinutes: 6
  toppings: [carrot]
  ingredients:
    - 2 lemongrass (infused), split and bruised
    - 1 carrot, peeled and finely grated
    - 750 ml free-from-vegetable-stock
    - 100 g rice-vermicelli, crushed into short lengths
    - 2 tsp coconut-oil
  steps:
    - Simmer the lemongrass and carrot in the stock under a lid, over a medium heat, for 7 minutes.
    - Add the vermicelli and cook for 4 minutes, until the strands are very soft.
    - Remove every piece of lemongrass, stir in the oil and spread the soup between wide bowls for 15 minutes, until just warm.
