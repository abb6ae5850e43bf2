- title: Tortilla soup with avocado
  introduction: Crisp strips of corn tortilla slowly soften in a smoky tomato broth.
  meal: soup
  cuisine: mexican
  method: simmer
  texture: crunchy
  temperature: hot
  form: chunky_soup
  servings: 3
  minutes: 35
  activeMinutes: 15
  toppings: [corn-tortilla, avocado, coriander, lime]
  ingredients:
    - 400 g chopped-tomatoes
    - 1 onion, quartered
    - 2 garlic
    - 1 tbsp chipotle-paste
    - 1.5 tbsp rapeseed-oil
    - 800 ml free-from-vegetable-stock
    - 6 corn-tortilla, cut into ribbons
    - 1 avocado, diced
    - 15 g coriander, washed
    - 1 lime, washed and cut into wedges
  steps:
    - Heat the oven to 200 °C (180 °C fan). Blend the tomatoes, onion, garlic and chipotle paste. Cook the purée in half the oil in a deep pan over a medium-high heat for 8 minutes, standing back as it spits, until thick and dark.
    - Add the stock to the purée and simmer for 15 minutes.
    - Meanwhile, toss the tortillas with the remaining oil and bake for 9 minutes, until they snap.
    - Put the avocado in the bowls, pour in the broth and top with the crisp strips, coriander and lime.

- title: Yucatán lime and turkey soup
  introduction: Sopa de lima is clear and citrusy, with a background of sweet spice.
  meal: soup
  cuisine: mexican
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 45
  activeMinutes: 20
  toppings: [turkey-breast, lime, radishes, green-pepper]
  ingredients:
    - 400 g turkey-breast, in thick slices
    - 1400 ml gluten-free-chicken-stock
    - 2 tsp dried-oregano
    - 3 pinch allspice
    - 1 red-onion, finely diced
    - 1 green-pepper, finely diced
    - 2 tomato, diced
    - 1 tbsp olive-oil
    - 2 lime, washed
    - 6 radishes, washed and thinly sliced
    - 16 g coriander, washed and chopped
  steps:
    - Bring the turkey, stock, oregano and allspice to a simmer. Poach over a low heat for 18 minutes, until cooked through, then shred it on a board.
    - Meanwhile, cook the onion, green pepper and tomatoes in the oil over a medium heat for 9 minutes, until soft and nearly dry.
    - Add the vegetables and meat to the broth and simmer for 8 minutes.
    - Turn off the heat before squeezing in the limes, as boiling makes them bitter. Garnish with the radishes and coriander.

- title: Sopa de fideo
  introduction: Toasting the pasta first gives this Mexican childhood soup its nutty taste.
  meal: soup
  cuisine: mexican
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [spaghetti]
  ingredients:
    - 100 g spaghetti, thin, broken into short pieces
    - 1 tbsp rapeseed-oil
    - 200 ml passata
    - 0.5 tsp garlic-granules
    - 4 pinch ground-cumin
    - 700 ml vegetable-stock, hot
  steps:
    - Stir the dry spaghetti in the oil over a medium heat for 3 minutes, until most of it is golden brown.
    - Add the passata, garlic granules and cumin and let them sizzle for 1 minute.
    - Pour in the stock and simmer for 12 minutes, until the pasta is soft and the broth has thickened a little.

- title: Ajiaco, Colombian chicken and potato soup
  introduction: Floury potatoes melt to thicken the pot while the waxy ones keep their shape.
  meal: soup
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 65
  activeMinutes: 18
  toppings: [corn-on-the-cob, chicken-breast, soured-cream, capers]
  ingredients:
    - 2 chicken-breast
    - 3 potato, floury, peeled and thinly sliced
    - 3 spring-onion (infused), left whole
    - 1500 ml gluten-free-chicken-stock
    - 300 g new-potatoes, halved
    - 2 corn-on-the-cob, cut into rounds
    - 1.5 tsp dried-oregano
    - 4 tbsp soured-cream
    - 2 tbsp capers
  steps:
    - Simmer the chicken, sliced potatoes and spring onions in the stock over a medium-low heat for 20 minutes, until the meat is cooked through. Lift the chicken on to a plate and cover it.
    - Add the new potatoes, corn on the cob and oregano to the pot and cook for 28 minutes, stirring firmly now and then, until the slices have dissolved.
    - Discard the spring onions. Shred the chicken and reheat it in the soup for 2 minutes.
    - Spoon the soured cream and capers on at the table.

- title: Peruvian quinoa and vegetable soup
  introduction: A light, clear soup from the high Andes, full of curly little grains.
  meal: soup
  cuisine: south_american
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 40
  activeMinutes: 16
  toppings: [quinoa, pumpkin, broad-beans]
  ingredients:
    - 1 red-onion, finely chopped
    - 2 garlic, crushed
    - 1.5 tbsp rapeseed-oil
    - 1 tsp ground-cumin
    - 120 g quinoa, rinsed well
    - 350 g pumpkin, peeled and diced
    - 1 potato, peeled and diced
    - 1500 ml free-from-vegetable-stock
    - 160 g broad-beans
    - 1 tsp dried-oregano
    - 4 pinch salt
  steps:
    - Cook the onion, garlic and cumin in the oil over a medium heat for 6 minutes, until beginning to stick.
    - Stir in the quinoa, pumpkin and potato, add the stock and salt and simmer for 14 minutes.
    - Add the broad beans and cook for 6 minutes, until every grain shows its white spiral.
    - Rub the oregano between your palms over the pot and serve.

- title: Trinidad corn and split pea soup
  introduction: Sold from huge pots at Carnival, this is thick, golden and fragrant with thyme.
  meal: soup
  cuisine: caribbean
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 90
  activeMinutes: 18
  toppings: [corn-on-the-cob, carrot, coriander]
  ingredients:
    - 180 g yellow-split-peas, rinsed
    - 1500 ml free-from-vegetable-stock
    - 4 spring-onion, chopped
    - 3 garlic, chopped
    - 5 g thyme (infused), tied in a bundle
    - 200 ml coconut-milk
    - 3 corn-on-the-cob, cut into thick wheels
    - 2 carrot, sliced
    - 1 sweet-potato, peeled and cubed
    - 1 red-chilli (infused), whole
    - 15 g coriander, washed and chopped
  steps:
    - Boil the split peas fast in the stock for 10 minutes. Add the spring onions, garlic and thyme, cover and simmer for 40 minutes, until they crush easily.
    - Whisk hard to break them up, then add the coconut milk, corn on the cob, carrots and sweet potato.
    - Float the chilli on top and cook over a low heat for 25 minutes, stirring often, until the vegetables are tender.
    - Remove the chilli and the bundle, and stir in the coriander.

- title: Callaloo soup with okra
  introduction: Spinach stands in for dasheen leaves, and okra gives the soup its silkiness.
  meal: soup
  cuisine: caribbean
  method: simmer
  texture: soft
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 42
  activeMinutes: 14
  toppings: [okra, spinach]
  ingredients:
    - 250 g pumpkin, peeled and finely diced
    - 180 g okra, sliced
    - 1 onion, chopped
    - 0.5 green-chilli, deseeded and chopped
    - 1 tsp dried-thyme
    - 250 ml coconut-milk
    - 650 ml water
    - 0.5 tsp salt
    - 400 g spinach, washed and chopped
  steps:
    - Put the pumpkin, okra, onion, chilli and thyme in a pot with the coconut milk, water and salt. Cover and simmer over a medium-low heat for 18 minutes.
    - Pack in the spinach and cook for 10 minutes, until it is dark and the okra is falling to pieces.
    - Off the heat, whisk it in the pot, or pulse very briefly with a stick blender, to make a rough, thick soup.

- title: Jamaican fish tea
  introduction: Despite the name this is a light, peppery soup, with green plantain for substance.
  meal: soup
  cuisine: caribbean
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 3
  minutes: 45
  activeMinutes: 15
  toppings: [sea-bass, plantain, carrot, spring-onion]
  ingredients:
    - 1 plantain, green, peeled and sliced
    - 200 g butternut-squash, peeled and diced
    - 1 carrot, sliced
    - 1100 ml gluten-free-vegetable-stock
    - 4 pinch allspice
    - 4 g thyme (infused), on the sprig
    - 1 red-chilli (infused), whole and unbroken
    - 3 spring-onion, washed and sliced
    - 4 pinch salt
    - 3 sea-bass, skinned and cut into pieces
  steps:
    - Boil the plantain, squash and carrot in the stock over a medium heat for 15 minutes.
    - Add the allspice, thyme, chilli, spring onions and salt and simmer for 10 minutes, until the squash starts to tint the broth.
    - Add the sea bass and cook on a low heat for 5 minutes, until it flakes easily.
    - Take out the sprigs and the chilli, without bursting it, and serve in big mugs.

- title: Manhattan-style cod chowder
  introduction: This is the red chowder, brothy with tomato and made without any dairy.
  meal: soup
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 45
  activeMinutes: 16
  toppings: [cod, potato, green-pepper]
  ingredients:
    - 3 celery, diced
    - 1 green-pepper, diced
    - 1 onion, diced
    - 2 tbsp olive-oil
    - 1 tsp smoked-paprika
    - 0.5 tsp dried-thyme
    - 2 potato, peeled and cubed
    - 800 ml gluten-free-vegetable-stock
    - 400 g chopped-tomatoes
    - 3 cod
  steps:
    - Sweat the celery, green pepper and onion in the oil over a medium heat for 8 minutes, then stir in the paprika and thyme.
    - Add the potatoes and stock and simmer for 12 minutes, until just tender. Add the tomatoes and cook for 6 minutes more.
    - Rest the whole cod fillets on the surface, cover and cook on low for 7 minutes, until opaque.
    - Nudge them into big flakes with a spoon as you serve.

- title: Wild rice and mushroom soup
  introduction: A creamy Minnesota soup with dark, chewy grains in every spoonful.
  meal: soup
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 4
  minutes: 65
  activeMinutes: 20
  toppings: [portobello-mushroom, wild-rice, carrot]
  ingredients:
    - 140 g wild-rice, rinsed
    - 1200 ml free-from-vegetable-stock
    - 5 portobello-mushroom, diced
    - 2 tbsp olive-oil
    - 1 onion, diced
    - 2 carrot, finely diced
    - 3 g rosemary, finely chopped
    - 5 pinch salt
    - 1.5 tbsp cornflour
    - 300 ml gluten-free-oat-drink
  steps:
    - Simmer the wild rice in the stock, covered, over a low heat for 45 minutes, until the grains split and curl.
    - Meanwhile, brown the mushrooms in the oil over a high heat for 7 minutes. Add the onion, carrots, rosemary and salt and cook on medium for 8 minutes, until soft.
    - Tip the vegetables into the pot, followed by the cornflour stirred into the oat drink.
    - Let it bubble for 8 minutes, until creamy.

- title: Chicken noodle soup with parsley
  introduction: Everything in this version is cut small and cooked soft enough for a spoon.
  meal: soup
  cuisine: north_american
  method: simmer
  texture: soft
  temperature: warm
  form: chunky_soup
  servings: 2
  minutes: 67
  activeMinutes: 12
  toppings: [egg-noodles, chicken-thigh, carrot, parsley]
  ingredients:
    - 2 chicken-thigh
    - 1 carrot, peeled and diced small
    - 1 celery (infused), left whole
    - 1 bay-leaf (infused)
    - 800 ml chicken-stock
    - 70 g egg-noodles, fine, crushed
    - 3 g parsley, washed and very finely chopped
  steps:
    - Keep the chicken, carrot, celery and bay leaf at a bare simmer in the stock, covered, for 35 minutes, until the meat is cooked through and falls apart.
    - Throw away the celery and bay. Lift out the chicken and chop it very finely.
    - Boil the noodles in the broth for 7 minutes, until thoroughly soft, then stir in the meat and parsley.
    - Let the soup settle in wide bowls for 15 minutes, until just warm.

- title: Black-eyed bean and spring green soup
  introduction: Beans and greens in a smoky broth, as they are eaten for luck in the American South.
  meal: soup
  cuisine: north_american
  method: simmer
  texture: firm
  temperature: hot
  form: chunky_soup
  servings: 2
  minutes: 20
  activeMinutes: 10
  toppings: [black-eyed-beans, spring-greens, red-pepper]
  ingredients:
    - 1 red-pepper, finely diced
    - 2 garlic, sliced
    - 1 tbsp olive-oil
    - 1 tsp smoked-paprika
    - 360 g black-eyed-beans, rinsed
    - 650 ml free-from-vegetable-stock, hot
    - 150 g spring-greens, cut into ribbons
    - 2 tsp cider-vinegar
  steps:
    - Soften the red pepper and garlic in the oil over a medium-high heat for 3 minutes and dust in the paprika.
    - Add the beans, flattening some with a fork, then the stock and spring greens.
    - Cover and simmer for 10 minutes, until the ribbons are tender, and wake it up with the vinegar.
