- title: Spaghetti bolognese
  introduction: Finely chopped vegetables and a splash of milk make the sauce sweet and mellow.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 4
  minutes: 75
  activeMinutes: 25
  toppings: [beef-mince, italian-hard-cheese]
  ingredients:
    - 1 onion, finely chopped
    - 3 carrot, finely chopped
    - 2 celery, finely chopped
    - 2 tbsp olive-oil
    - 400 g beef-mince
    - 120 ml whole-milk
    - 800 g chopped-tomatoes
    - 1 bay-leaf (infused)
    - 6 pinch salt
    - 300 g wholewheat-spaghetti
    - 30 g italian-hard-cheese, grated
  steps:
    - Cook the onion, carrots and celery in the oil over a medium-low heat for 10 minutes, until soft and sweet.
    - Raise the heat and brown the beef for 5 minutes. Add the milk and let it boil away for 4 minutes.
    - Add the tomatoes, bay and salt and simmer lazily for 45 minutes, until thick and the meat is cooked through.
    - Near the end of that time, boil the spaghetti for 10 minutes, until just tender. Drain, toss with the sauce, minus the bay, and top with the cheese.

- title: Beef and spinach lasagne
  introduction: Ricotta takes the place of white sauce, which saves a pan.
  meal: main
  cuisine: italian
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 6
  minutes: 90
  activeMinutes: 25
  toppings: [mozzarella, basil]
  ingredients:
    - 500 g beef-mince
    - 3 garlic, crushed
    - 1 tbsp olive-oil
    - 690 g passata
    - 2 tsp dried-oregano
    - 0.5 tsp salt
    - 280 g frozen-spinach, thawed and squeezed
    - 400 g ricotta
    - 4 pinch nutmeg
    - 14 lasagne-sheet
    - 200 g mozzarella, torn
    - 6 g basil, washed
    - 150 ml water
  steps:
    - Heat the oven to 190 °C (170 °C fan). Brown the beef and garlic in the oil over a high heat for 6 minutes. Add the passata, oregano, salt and water and simmer for 15 minutes, until cooked through.
    - Beat the spinach into the ricotta with the nutmeg.
    - Layer meat sauce, lasagne and ricotta in a deep 22 by 30 cm dish until all are used, ending with sauce. Cover with the mozzarella.
    - Bake under foil for 30 minutes, then uncovered for 15 minutes, until a knife passes easily through the pasta.
    - Let it settle for 10 minutes and add the basil.

- title: Giouvetsi, lamb baked with orzo
  introduction: The pasta cooks in the lamb's own spiced gravy and turns plump and glossy.
  meal: main
  cuisine: greek
  method: bake
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 4
  minutes: 125
  activeMinutes: 20
  toppings: [lamb-leg, italian-hard-cheese]
  ingredients:
    - 400 g lamb-leg, cubed
    - 1 red-onion, grated
    - 2 tbsp olive-oil
    - 4 tbsp tomato-puree
    - 1 cinnamon-stick (infused)
    - 0.5 tsp allspice
    - 0.5 tsp salt
    - 850 ml water
    - 260 g orzo
    - 40 g italian-hard-cheese, grated
  steps:
    - Heat the oven to 170 °C (150 °C fan). Brown the lamb and onion in the oil in a casserole over a medium-high heat for 8 minutes. Stir in the tomato purée, cinnamon, allspice and salt.
    - Add the water, bring to the boil and cover. Bake for 80 minutes, until the meat falls apart.
    - Stir in the orzo, with a splash more boiling water if it is not covered. Bake without the lid for 20 minutes, stirring once, until tender.
    - Remove the cinnamon, rest for 5 minutes and serve with the cheese.

- title: Pork and fennel ragù with penne
  introduction: All the flavour of an Italian sausage, made from lean fresh mince.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [pork-mince, fennel-seeds]
  ingredients:
    - 200 g pork-mince
    - 1.5 tsp fennel-seeds, crushed
    - 2 garlic, crushed
    - 2 pinch chilli-flakes
    - 4 pinch salt
    - 1 tbsp olive-oil
    - 0.5 fennel, finely diced
    - 250 g passata
    - 150 g penne
    - 30 g mascarpone
  steps:
    - Work the pork with the fennel seeds, garlic, chilli and salt. Pinch it into the hot oil in small nuggets and brown on medium-high for 5 minutes.
    - Add the diced fennel for 4 minutes, then the passata. Cover and simmer for 18 minutes, until the pork is cooked through.
    - Meanwhile, boil the penne for 11 minutes, until just tender, and save a ladle of its water as you drain.
    - Stir the pasta and mascarpone into the sauce, loosening with the saved water.

- title: Chicken and broccoli pasta bake
  introduction: A family dish in cheese sauce that reheats well the next day.
  meal: main
  cuisine: british
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 45
  activeMinutes: 20
  toppings: [cheddar, broccoli, fusilli]
  ingredients:
    - 250 g fusilli
    - 280 g broccoli, in florets
    - 2 chicken-breast, diced
    - 30 g butter
    - 30 g plain-flour
    - 550 ml semi-skimmed-milk
    - 0.5 tsp garlic-granules
    - 110 g cheddar, grated
    - 4 pinch salt
  steps:
    - Heat the oven to 200 °C (180 °C fan). Boil the fusilli for 8 minutes, with the broccoli for the last 2 minutes, and drain.
    - Meanwhile, cook the chicken in the butter over a medium heat for 5 minutes. Dust with the flour and stir.
    - Add the milk gradually with the garlic granules and salt and simmer for 4 minutes. Melt in half the Cheddar and fold in the pasta and broccoli.
    - Top with the remaining cheese in a 20 by 28 cm dish and bake for 20 minutes, until golden and the chicken is cooked through.

- title: One-pan lemon chicken orzo
  introduction: Creamy without any cream, and fresh with dill and lemon.
  meal: main
  cuisine: greek
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 28
  activeMinutes: 15
  toppings: [chicken-thigh, dill, feta]
  ingredients:
    - 200 g chicken-thigh, diced
    - 1 tbsp olive-oil
    - 1 garlic, chopped
    - 140 g orzo
    - 360 ml chicken-stock
    - 0.5 lemon, washed
    - 12 g dill, washed and chopped
    - 30 g feta
  steps:
    - Brown the chicken in the oil in a deep frying pan over a medium-high heat for 6 minutes. Stir in the garlic and orzo for 1 minute.
    - Add the stock, cover and simmer on low for 11 minutes, stirring a few times, until the pasta is tender and the chicken is cooked through.
    - Grate in the lemon zest, squeeze in its juice and add the dill. Crumble the feta on top.

- title: Tagliatelle with white turkey ragù
  introduction: A tomato-free sauce, simmered in milk until the mince is very tender.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 45
  activeMinutes: 12
  toppings: [turkey-mince]
  ingredients:
    - 170 g turkey-mince
    - 1 carrot, peeled and finely grated
    - 180 ml lactose-free-milk
    - 150 ml chicken-stock
    - 1 g rosemary (infused), a whole sprig
    - 130 g tagliatelle, broken short
    - 10 g italian-hard-cheese, finely grated
  steps:
    - Mash the turkey and carrot into the milk and stock in a cold pan, so that no clumps form, and add the rosemary.
    - Bring to a simmer, stirring, then cook half covered on low for 30 minutes, until the meat is cooked through and only a little liquid is left. Remove the sprig and any loose needles.
    - Near the end of that time, boil the tagliatelle for 12 minutes, until properly soft.
    - Drain and stir it into the ragù with the cheese. Leave for 6 minutes, until just warm.

- title: Turkish pasta with mince and garlic yoghurt
  introduction: It tastes like manti dumplings, with none of the folding.
  meal: main
  cuisine: turkish
  method: pan_cook
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 18
  toppings: [beef-mince, natural-yoghurt, paprika, dried-mint]
  ingredients:
    - 130 g pasta-shells
    - 180 g beef-mince
    - 0.5 onion, grated
    - 4 pinch salt
    - 360 g natural-yoghurt
    - 1 garlic, finely grated
    - 15 g butter
    - 1 tsp paprika
    - 1 tsp dried-mint
  steps:
    - Boil the pasta for 11 minutes, until tender with a slight bite, and drain.
    - Meanwhile, cook the beef, onion and half the salt over a medium-high heat for 9 minutes, until browned with no pink left. Beat the yoghurt with the garlic and remaining salt.
    - Foam the butter in a small pan for 1 minute with the paprika and mint.
    - Cover the pasta with the yoghurt, then the mince, and drizzle with the red butter.

- title: Tuna and caper spaghetti
  introduction: A bright, briny sauce from the cupboard, made while the pasta boils.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 16
  activeMinutes: 10
  toppings: [tinned-tuna, capers, basil]
  ingredients:
    - 160 g spaghetti
    - 1 shallot, finely chopped
    - 4 tsp olive-oil
    - 250 g chopped-tomatoes
    - 1 tbsp capers, rinsed
    - 140 g tinned-tuna
    - 1 tsp lemon-zest, from washed fruit
    - 12 g basil, washed
  steps:
    - Drop the spaghetti into boiling water for 10 minutes, until just tender.
    - Meanwhile, soften the shallot in the oil over a medium heat for 3 minutes. Add the tomatoes and capers and simmer for 6 minutes.
    - Flake in the tuna, add the drained pasta and zest and toss for 1 minute, until hot. Tear the basil over.

- title: Tuna noodle casserole
  introduction: The American classic, with a proper mushroom sauce and a crumb top.
  meal: main
  cuisine: north_american
  method: bake
  texture: firm
  temperature: hot
  form: bake
  servings: 4
  minutes: 42
  activeMinutes: 20
  toppings: [breadcrumbs, cheddar, peas]
  ingredients:
    - 180 g mushrooms, chopped
    - 1 celery, finely diced
    - 30 g butter
    - 30 g plain-flour
    - 550 ml whole-milk
    - 220 g egg-noodles
    - 120 g peas
    - 240 g tinned-tuna
    - 70 g cheddar, grated
    - 25 g breadcrumbs
  steps:
    - Heat the oven to 190 °C (170 °C fan). Cook the mushrooms and celery in the butter over a medium-high heat for 7 minutes. Stir in the flour, then the milk, and simmer for 4 minutes.
    - Meanwhile, boil the noodles and peas for 3 minutes, so that they are still a little firm, and drain.
    - Combine both with the tuna in a 20 by 28 cm baking dish and cover with the Cheddar and breadcrumbs.
    - Bake for 20 minutes, until crisp on top and bubbling beneath.

- title: Pasta con le sarde, with sardines and fennel
  introduction: Palermo's sweet and savoury pasta, with sultanas, saffron and pine nuts.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 28
  activeMinutes: 20
  toppings: [tinned-sardines, pine-nuts, sultanas, dill]
  ingredients:
    - 25 g sultanas
    - 1 pinch saffron
    - 20 g pine-nuts
    - 1 fennel, finely chopped
    - 4 tsp olive-oil
    - 140 g spaghetti
    - 160 g tinned-sardines
    - 12 g dill, washed and chopped
  steps:
    - Cover the sultanas and saffron with a little boiling water. Brown the pine nuts in a dry pan over a medium heat for 2 minutes and set aside.
    - Cook the fennel in the oil on medium-low for 12 minutes, until very soft.
    - Meanwhile, boil the spaghetti for 9 minutes, until just tender, keeping some of the water when you drain it.
    - Add the sardines and the sultanas with their liquid to the fennel and break them up for 3 minutes. Toss with the pasta, dill, pine nuts and a splash of the saved water.

- title: Salmon and pea pasta shells
  introduction: The shells scoop up peas and a mild, creamy sauce, all from one pan.
  meal: main
  cuisine: british
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 18
  activeMinutes: 8
  toppings: [salmon, peas, chives]
  ingredients:
    - 140 g pasta-shells
    - 200 g salmon, skinned and cut into large cubes
    - 140 g peas
    - 70 g cream-cheese
    - 1 tsp lemon-zest, from washed fruit
    - 6 g chives, washed and snipped
    - 2 pinch salt
  steps:
    - Boil the pasta in a roomy pan for 7 minutes.
    - Add the salmon and peas and simmer gently for 5 minutes, until the fish is opaque in the middle and the shells are tender.
    - Drain, keeping a ladle of the water. Melt the cream cheese in it with the zest and salt, then fold everything back in with the chives.

- title: Crab linguine with lemon
  introduction: Light and a little luxurious, with just a prickle of chilli.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 16
  activeMinutes: 10
  toppings: [tinned-crab, rocket, red-chilli, parsley]
  ingredients:
    - 160 g linguine
    - 0.5 red-chilli, washed and finely chopped
    - 1 garlic, finely chopped
    - 2 tbsp olive-oil
    - 170 g tinned-crab
    - 1 lemon, washed
    - 12 g parsley, washed and chopped
    - 40 g rocket, washed
  steps:
    - Cook the linguine in plenty of boiling water for 9 minutes, until just tender.
    - Meanwhile, warm the chilli and garlic in the oil over a low heat for 3 minutes. Add the crab and a ladle of pasta water and heat for 2 minutes.
    - Lift the pasta into the pan, add the lemon zest and a good squeeze of its juice and toss for 1 minute, until silky. Fold in the parsley and rocket.

- title: Prawn and courgette linguine
  introduction: Grated courgette cooks down to a buttery sauce that clings to each strand.
  meal: main
  cuisine: italian
  method: pan_cook
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [prawns, courgette, mint]
  ingredients:
    - 1.5 courgette, coarsely grated
    - 2 garlic, crushed
    - 25 g butter
    - 150 g linguine
    - 200 g prawns
    - 2 pinch black-pepper
    - 4 g mint, washed and shredded
  steps:
    - Cook the courgettes and garlic in the butter over a medium-high heat for 8 minutes, until collapsed and jammy.
    - Meanwhile, boil the linguine for 9 minutes, until it has only a little bite.
    - Stir the prawns into the courgettes for 4 minutes, until pink and cooked through.
    - Add the dripping wet pasta, the black pepper and mint, and toss well.

- title: Broccoli and anchovy fusilli
  introduction: The anchovies melt away and leave only a deep savouriness, as in Puglia.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 15
  toppings: [broccoli, breadcrumbs, chilli-flakes]
  ingredients:
    - 160 g fusilli
    - 300 g broccoli, chopped small
    - 20 g breadcrumbs
    - 2 tbsp olive-oil
    - 5 anchovy
    - 3 garlic, sliced
    - 3 pinch chilli-flakes
  steps:
    - Boil the fusilli and broccoli together for 10 minutes, until the florets are very soft.
    - Meanwhile, crisp the breadcrumbs in a little of the oil over a medium heat for 3 minutes and tip out. Add the remaining oil, anchovies, garlic and chilli and stir on low for 3 minutes, until melted and piping hot.
    - Add the drained pasta and broccoli with a ladle of their water and stir hard for 1 minute to make a sauce. Top with the crumbs.

- title: Spaghetti with mussels and parsley
  introduction: A peppery taste of the seaside, with sweet little tomatoes.
  meal: main
  cuisine: italian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 12
  toppings: [mussels, cherry-tomatoes, parsley]
  ingredients:
    - 160 g spaghetti
    - 25 g parsley, washed, stalks and leaves chopped separately
    - 2 garlic, chopped
    - 10 cherry-tomatoes, halved
    - 2 tbsp olive-oil
    - 180 g mussels
    - 0.5 tsp black-pepper
  steps:
    - Boil the spaghetti for 8 minutes, so that it is slightly underdone.
    - Meanwhile, cook the parsley stalks, garlic and tomatoes in the oil over a medium heat for 5 minutes, until the tomatoes give way.
    - Add the mussels, the pasta and a large ladle of its water. Toss at a lively simmer for 4 minutes, until the mussels are piping hot.
    - Finish with the parsley leaves and black pepper.

- title: Tiny pasta with flaked haddock
  introduction: Cooked like a loose risotto, for days when a spoon is all you want to lift.
  meal: main
  cuisine: italian
  method: simmer
  texture: soft
  temperature: warm
  form: short_pasta
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [haddock]
  ingredients:
    - 130 g soup-pasta
    - 400 ml water, boiling
    - 180 g haddock, skinned, boned and diced
    - 55 g lactose-free-cream-cheese
    - 1 tsp olive-oil
  steps:
    - Simmer the pasta in the measured water over a medium-low heat for 6 minutes, stirring now and then.
    - Add the haddock, cover and cook on low for 5 minutes, until the fish flakes easily and the pasta is very soft.
    - Beat in the cream cheese and oil, breaking the fish up finely. Spread in bowls and leave for 5 minutes, until just warm.

- title: Chicken chow mein
  introduction: Leave the noodles still in the wok for a moment and they catch deliciously.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [chicken-breast, beansprouts, carrot, spring-onion]
  ingredients:
    - 130 g egg-noodles
    - 1 tsp sesame-oil
    - 220 g chicken-breast, in thin strips
    - 1 tbsp rapeseed-oil
    - 1 carrot, in matchsticks
    - 150 g beansprouts, rinsed
    - 4 spring-onion, washed, in lengths
    - 4 tsp soy-sauce
    - 1 tbsp oyster-sauce
  steps:
    - Boil the noodles for 4 minutes, until just tender, drain well and toss with the sesame oil.
    - Meanwhile, stir-fry the chicken in the rapeseed oil over a high heat for 5 minutes, until no longer pink.
    - Add the carrot, beansprouts and spring onions and toss for 3 minutes, until piping hot.
    - Add the noodles and leave them untouched for 1 minute, then toss with the soy sauce and oyster sauce until evenly brown.

- title: Prawn pad thai
  introduction: Sweet, sour and savoury noodles with crushed peanuts and a wedge of lime.
  meal: main
  cuisine: thai
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 28
  activeMinutes: 20
  toppings: [prawns, peanuts, beansprouts, chives, lime]
  ingredients:
    - 130 g rice-noodles
    - 4 tsp tamarind-paste
    - 4 tsp brown-sugar
    - 1 tsp fish-sauce
    - 140 g prawns
    - 2 shallot, sliced
    - 4 tsp rapeseed-oil
    - 2 egg
    - 140 g beansprouts, rinsed
    - 14 g chives, washed, in lengths
    - 25 g peanuts, crushed
    - 1 lime, washed, in wedges
  steps:
    - Soak the noodles in just-boiled water for 8 minutes, until bendy, and drain. Stir the tamarind, sugar and fish sauce with a good splash of water.
    - Stir-fry the prawns and shallots in the oil over a high heat for 3 minutes, until opaque. Push aside, crack in the eggs and scramble for 1 minute, until set.
    - Add the noodles, sauce and beansprouts and toss for 4 minutes, until tender and piping hot.
    - Mix in the chives and serve with the peanuts and lime.

- title: Pad see ew, Thai soy noodles with beef
  introduction: Wide noodles, darkened and a little sweet, with egg and greens and no chilli.
  meal: main
  cuisine: thai
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 20
  toppings: [beef-steak, long-stem-broccoli, egg]
  ingredients:
    - 130 g rice-noodles, the widest you can find
    - 170 g beef-steak, thinly sliced
    - 180 g long-stem-broccoli, split lengthways
    - 2 garlic, chopped
    - 4 tsp rapeseed-oil
    - 1 egg
    - 1 tbsp soy-sauce
    - 1 tbsp oyster-sauce
    - 1.5 tsp black-treacle
  steps:
    - Boil the noodles for 5 minutes, until barely tender, then rinse and drain.
    - Meanwhile, stir-fry the beef, broccoli and garlic in half the oil over a high heat for 5 minutes, until no pink remains. Break in the egg, stir until set and tip everything out.
    - Add the remaining oil, the noodles, soy sauce, oyster sauce and treacle. Cook for 3 minutes, turning seldom, until browned in places.
    - Return the beef mixture and toss for 1 minute.

- title: Singapore noodles
  introduction: Fine yellow noodles with curry spice, pork and prawns.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 25
  activeMinutes: 25
  toppings: [prawns, pork-fillet, red-pepper, coriander]
  ingredients:
    - 120 g rice-vermicelli
    - 1 egg, beaten
    - 4 tsp rapeseed-oil
    - 120 g pork-fillet, in fine strips
    - 0.5 onion, sliced
    - 1 red-pepper, finely sliced
    - 100 g prawns
    - 1 tbsp curry-powder
    - 2 tsp tamari
    - 12 g coriander, washed
  steps:
    - Soak the vermicelli in boiling water for 3 minutes, drain and spread out to dry.
    - Swirl the egg around a hot wok with a little of the oil for 1 minute, until set. Slide it out and cut into ribbons.
    - Stir-fry the pork, onion and red pepper in the remaining oil on high for 3 minutes. Add the prawns and curry powder for 3 minutes, until meat and prawns are cooked through.
    - Add the noodles, egg, tamari and a splash of water and lift and turn for 2 minutes. Top with the coriander.

- title: Yaki udon with pork
  introduction: Fat, chewy noodles with cabbage in a tangy brown sauce.
  meal: main
  cuisine: japanese
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 18
  toppings: [pork-loin, sweetheart-cabbage, shiitake-mushrooms, nori]
  ingredients:
    - 340 g udon-noodles
    - 180 g pork-loin, thinly sliced
    - 1 tbsp rapeseed-oil
    - 180 g sweetheart-cabbage, in squares
    - 80 g shiitake-mushrooms, sliced
    - 1 tbsp soy-sauce
    - 1 tbsp worcestershire-sauce
    - 0.5 nori, snipped
  steps:
    - Pour boiling water over the udon in a colander and tease the strands apart.
    - Stir-fry the pork in the oil over a high heat for 3 minutes. Add the cabbage and mushrooms for 4 minutes, until wilted and the meat is cooked through.
    - Add the noodles, soy sauce and Worcestershire sauce and toss for 2 minutes. Serve with the nori on top.

- title: Dan dan noodles
  introduction: Stir from the bottom of the bowl, where the spicy sesame sauce is hiding.
  meal: main
  cuisine: chinese
  method: stir_fry
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 18
  activeMinutes: 18
  toppings: [pork-mince, pak-choi, peanuts, chilli-flakes]
  ingredients:
    - 180 g pork-mince
    - 2 tsp rapeseed-oil
    - 1 tsp chilli-flakes
    - 0.5 tsp five-spice
    - 2 tsp hoisin-sauce
    - 130 g egg-noodles
    - 150 g pak-choi, quartered
    - 2 tbsp tahini
    - 4 tsp soy-sauce
    - 2 tsp rice-vinegar
    - 15 g peanuts, chopped
  steps:
    - Stir-fry the pork in the oil over a high heat for 6 minutes, until crisp and cooked through. Add the chilli, five-spice and hoisin for 1 minute.
    - Meanwhile, boil the noodles with the pak choi for 4 minutes, until both are just tender.
    - Whisk the tahini, soy sauce and vinegar with a ladle of the noodle water and share between bowls.
    - Add the drained noodles and pak choi, then the pork and peanuts.

- title: Pancit bihon, Filipino noodles with chicken
  introduction: Thin noodles soak up a light chicken broth, so the dish is savoury without being oily.
  meal: main
  cuisine: southeast_asian
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 32
  activeMinutes: 15
  toppings: [chicken-breast, carrot, chinese-leaf, lime]
  ingredients:
    - 200 g chicken-breast, halved through its thickness
    - 400 ml gluten-free-chicken-stock
    - 1 carrot, in matchsticks
    - 1 celery, thinly sliced
    - 140 g chinese-leaf, shredded
    - 2 tsp tamari
    - 120 g rice-vermicelli
    - 0.5 lime, washed
  steps:
    - Simmer the chicken in the stock in a covered wok for 15 minutes, turning once, until no pink remains. Lift it out and shred it.
    - Cook the carrot, celery and Chinese leaf in the broth for 3 minutes, then scoop them out too.
    - Add the tamari and dry vermicelli and turn over a medium heat for 4 minutes, until the liquid is absorbed.
    - Toss the chicken and vegetables back through and serve with the lime to squeeze.

- title: Khao soi, Chiang Mai curry noodles
  introduction: Egg noodles in a rich golden sauce, with raw shallot and lime to cut through it.
  meal: main
  cuisine: thai
  method: simmer
  texture: firm
  temperature: hot
  form: noodles
  servings: 2
  minutes: 35
  activeMinutes: 15
  toppings: [chicken-thigh, shallot, coriander, lime]
  ingredients:
    - 1 tbsp thai-red-curry-paste
    - 1.5 tsp curry-powder
    - 200 ml coconut-milk
    - 2 chicken-thigh
    - 190 ml chicken-stock
    - 1 tsp fish-sauce
    - 1 tsp brown-sugar
    - 120 g egg-noodles
    - 1 shallot, thinly sliced
    - 12 g coriander, washed
    - 1 lime, washed, in wedges
  steps:
    - Stir the curry paste and curry powder with the thick top of the coconut milk over a medium heat for 3 minutes, until it splits.
    - Add the chicken, stock, fish sauce, sugar and remaining coconut milk. Cover and simmer for 22 minutes, until cooked through, then pull the meat into pieces.
    - Near the end of that time, boil the noodles for 4 minutes, until just tender, and drain them into deep bowls.
    - Ladle on the curry and top with the shallot, coriander and lime.

- title: Soft udon with chicken and egg
  introduction: Noodles simmered until yielding, in a thick, mild sauce with wisps of egg.
  meal: main
  cuisine: japanese
  method: simmer
  texture: soft
  temperature: warm
  form: noodles
  servings: 2
  minutes: 20
  activeMinutes: 8
  toppings: [egg, chicken-mince]
  ingredients:
    - 130 g chicken-mince
    - 250 ml water
    - 1 tsp soy-sauce
    - 3 g ginger, finely grated
    - 290 g udon-noodles, cut short
    - 2 tsp cornflour
    - 2 egg, beaten
  steps:
    - Whisk the mince into the water with the soy sauce and ginger, and bring to a simmer.
    - Add the udon, cover and cook on medium-low for 9 minutes, until the noodles are very soft and the chicken is cooked through.
    - Stir in the cornflour, mixed with a splash of cold water. Trickle in the eggs and cook for 2 minutes, until set.
    - Turn into wide bowls and wait 5 minutes, until just warm.
