- title: Everyday wholemeal loaf
  introduction: A plain, close-textured tin loaf that slices well and makes very good toast.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 10
  minutes: 220
  activeMinutes: 20
  ingredients:
    - 500 g wholemeal-flour, strong
    - 7 g dried-yeast
    - 1 tsp salt
    - 360 ml water, lukewarm
    - 2 tsp black-treacle
    - 2 tbsp rapeseed-oil
  steps:
    - Mix the flour, yeast and salt, then add the water, treacle and most of the oil. Knead for 10 minutes, until stretchy and only a little tacky.
    - Cover the bowl and leave somewhere warm for 1 hour, until doubled.
    - Grease a 23 cm loaf tin with the remaining oil. Flatten the dough, roll it up tightly and drop it in, seam down.
    - Let it rise for 40 minutes, until it domes above the rim, and heat the oven to 220 °C (200 °C fan).
    - Bake for 35 minutes, until the base sounds hollow when tapped. Cool on a rack for 1 hour before slicing.

- title: Irish soda bread
  introduction: With no kneading and no rising, this craggy brown loaf is in the oven almost as soon as that is hot.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: warm
  form: loaf
  servings: 8
  minutes: 85
  activeMinutes: 10
  toppings: [oats]
  ingredients:
    - 375 g wholemeal-flour
    - 75 g plain-flour
    - 1 tsp bicarbonate-of-soda
    - 0.5 tsp salt
    - 30 g oats
    - 400 ml buttermilk
  steps:
    - Heat the oven to 210 °C (190 °C fan). In a wide bowl, run your fingers through the wholemeal flour, plain flour, bicarbonate of soda, salt and most of the oats.
    - Pour in the buttermilk and stir only until you have a soft, shaggy dough.
    - Pat it into a round 4 cm deep on a lined tray, scatter on the other oats and cut a deep cross.
    - Bake for 40 minutes, until well browned and dry in the middle of the cross.
    - Wrap in a tea towel for 25 minutes, until just warm, which keeps the crust tender.

- title: Soft milk rolls
  introduction: A spoonful of cooked flour paste, the Japanese baker's trick, keeps these white rolls especially fluffy.
  meal: baking
  cuisine: japanese
  method: bake
  texture: soft
  temperature: room
  form: balls
  servings: 9
  minutes: 190
  activeMinutes: 30
  ingredients:
    - 370 g strong-white-flour
    - 280 ml lactose-free-milk
    - 35 g butter
    - 2 tbsp caster-sugar
    - 5 g dried-yeast
    - 0.8 tsp salt
  steps:
    - Whisk a heaped spoonful of the flour into just under half the milk. Stir over a medium heat for 3 minutes, until it is a thick paste.
    - Beat in the butter and nearly all the remaining cold milk. Once lukewarm, add the rest of the flour, the sugar, yeast and salt, and knead for 12 minutes, until silky.
    - Leave under a cloth for 70 minutes, until twice the size.
    - Shape into a tight ball for each serving and set in a lined 20 cm square tin. Prove for 45 minutes, until touching, while the oven heats to 180 °C (160 °C fan).
    - Brush with the last of the milk and bake for 22 minutes, until light gold. Wait 25 minutes before pulling them apart.

- title: Rosemary focaccia
  introduction: This wet dough is folded instead of kneaded, and bakes up dimpled and full of bubbles.
  meal: baking
  cuisine: italian
  method: bake
  texture: firm
  temperature: room
  form: flatbread
  servings: 12
  minutes: 210
  activeMinutes: 15
  toppings: [rosemary, olive-oil]
  ingredients:
    - 400 g strong-white-flour
    - 100 g semolina, fine
    - 5 g dried-yeast
    - 1.3 tsp salt
    - 400 ml water, lukewarm
    - 4 tbsp olive-oil
    - 6 g rosemary, washed, in small sprigs
    - 3 g sage, torn
  steps:
    - Stir the flour, semolina, yeast, salt and water until no dry patches remain. Cover and rest for 30 minutes.
    - With a wet hand, stretch the edge of the dough up and over itself, working round the bowl. Cover again for 75 minutes, until billowy.
    - Pour half the oil into a 30 cm roasting tin, turn the dough over in it and ease it towards the corners. Leave for 45 minutes. Towards the end, heat the oven to 230 °C (210 °C fan).
    - Pour on the rest of the oil, press deep dimples all over and push in the rosemary and sage.
    - Bake for 22 minutes, until deep gold, then lift on to a rack for 20 minutes so that the base stays crisp.

- title: Seeded Danish-style rye bread
  introduction: Dark, moist and packed with seeds, it is stirred like a cake and sliced very thin.
  meal: baking
  cuisine: nordic
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 12
  minutes: 450
  activeMinutes: 15
  toppings: [sunflower-seeds, pumpkin-seeds]
  ingredients:
    - 450 ml water, lukewarm
    - 2 tbsp black-treacle
    - 1 tbsp cider-vinegar
    - 7 g dried-yeast
    - 375 g rye-flour
    - 100 g strong-white-flour
    - 50 g ground-linseed
    - 1.3 tsp salt
    - 90 g sunflower-seeds
    - 50 g pumpkin-seeds
  steps:
    - Whisk the water, treacle, vinegar and yeast in a big bowl.
    - Beat in the rye flour, strong white flour, linseed and salt, with most of the sunflower seeds and pumpkin seeds. It will be a heavy, sticky paste.
    - Pack into a lined 23 cm loaf tin, smooth with a wet spoon and press on the remaining seeds. Cover for 2 hours, until risen and pitted with pinholes. Towards the end, heat the oven to 180 °C (160 °C fan).
    - Bake for 75 minutes, until very dark and a skewer comes out almost dry.
    - Turn out, wrap in a cloth and leave for at least 4 hours, as it is gummy if cut warm.

- title: Spelt and walnut loaf
  introduction: Spelt rises quickly and needs little kneading, and the nuts tint its crumb faintly purple.
  meal: baking
  cuisine: central_european
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 10
  minutes: 180
  activeMinutes: 15
  toppings: [walnuts]
  ingredients:
    - 500 g spelt-flour
    - 6 g dried-yeast
    - 1 tsp salt
    - 0.5 tsp caraway-seeds
    - 1 apple, coarsely grated
    - 270 ml water, lukewarm
    - 100 g walnuts, broken
  steps:
    - Keeping a little flour for dusting, mix the rest with the yeast, salt, caraway, apple and water. Knead gently for 4 minutes, then fold in the walnuts.
    - Cover and let the dough rise for 50 minutes, until puffy.
    - Shape it into a tight oval on a lined tray, dust with flour and leave for 25 minutes while the oven heats to 220 °C (200 °C fan).
    - Slash along the top and bake for 35 to 40 minutes, until it is brown and feels light for its size.
    - Give it 45 minutes on a rack before you cut it.

- title: Gluten-free seed and oat loaf
  introduction: Soaked linseed and chia hold this dense, nubbly loaf together, and it is at its best toasted.
  meal: baking
  cuisine: nordic
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 12
  minutes: 325
  activeMinutes: 10
  toppings: [pumpkin-seeds, gluten-free-oats]
  ingredients:
    - 220 g gluten-free-oats
    - 100 g pumpkin-seeds
    - 60 g hemp-seeds
    - 90 g ground-linseed
    - 50 g chia-seeds
    - 0.8 tsp salt
    - 420 ml water
    - 2 tbsp olive-oil
    - 1 tbsp maple-syrup
  steps:
    - Blend half the oats to a powder. Mix with the whole oats, pumpkin seeds, hemp seeds, linseed, chia seeds and salt.
    - Add the water, oil and maple syrup and stir until very thick. Press into a lined 21 cm loaf tin and soak in the fridge for 2 hours.
    - Heat the oven to 190 °C (170 °C fan) and bake for 35 minutes, until the loaf holds its shape.
    - Wearing oven gloves, take it out of the tin and bake upside down on the oven shelf for 35 minutes more, until crusty all over.
    - Cool for 2 hours before slicing. Freeze what you will not eat within 24 hours, and toast it from frozen.

- title: Buttermilk cornbread
  introduction: Pouring the batter into a hot pan gives a crisp brown edge round a tender yellow middle.
  meal: baking
  cuisine: north_american
  method: bake
  texture: firm
  temperature: warm
  form: cake
  servings: 8
  minutes: 55
  activeMinutes: 10
  ingredients:
    - 250 g polenta, fine
    - 1.5 tsp baking-powder
    - 0.5 tsp bicarbonate-of-soda
    - 5 pinch salt
    - 2 egg
    - 350 ml buttermilk
    - 1 tbsp brown-sugar
    - 45 g butter
  steps:
    - Put a 23 cm ovenproof frying pan in the oven and heat it to 220 °C (200 °C fan).
    - Combine the polenta, baking powder, bicarbonate of soda and salt, then whisk in the eggs, buttermilk and sugar.
    - Wearing oven gloves, swirl the butter in the hot pan until melted. Stir most of it into the batter, then pour the batter into the pan.
    - Bake for 20 minutes, until firm in the centre and pulling from the sides.
    - Cut into wedges after 15 minutes, when just warm.

- title: Crumpets
  introduction: Watching the holes open one by one is half the pleasure of making your own.
  meal: baking
  cuisine: british
  method: pan_cook
  texture: firm
  temperature: hot
  form: pancakes
  servings: 4
  minutes: 75
  activeMinutes: 30
  ingredients:
    - 225 g plain-flour
    - 290 ml water, lukewarm
    - 1 tsp dried-yeast
    - 1 tsp caster-sugar
    - 5 pinch salt
    - 1.5 tsp baking-powder
    - 2 tsp rapeseed-oil
  steps:
    - Whisk the flour, water, yeast, sugar and salt hard for 2 minutes. Cover and keep warm for 40 minutes, until frothy.
    - Whisk in the baking powder. Grease some 9 cm metal rings and a non-stick pan with the oil and set them over a medium-high heat.
    - Ladle batter 1 cm deep into each ring. Cook for 2 minutes, until bubbles rise, then turn the heat low for 7 minutes, until the tops are dry and full of holes.
    - Lift off the hot rings with tongs and flip for 30 seconds to colour. Allow 10 minutes for the next batch, and eat them fresh or toasted.

- title: Wholemeal chapatis
  introduction: Thin, supple everyday breads that balloon in a dry pan.
  meal: baking
  cuisine: south_asian
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 4
  minutes: 55
  activeMinutes: 28
  ingredients:
    - 250 g wholemeal-flour, finely milled
    - 3 pinch salt
    - 2 tsp rapeseed-oil
    - 160 ml water, warm
  steps:
    - Put a small handful of the flour on a plate. Mix the rest with the salt, oil and water and knead for 5 minutes, until soft and smooth.
    - Rest under an upturned bowl for 25 minutes.
    - Divide into balls 4 cm across, dip each in the reserved flour and roll out to 16 cm.
    - Cook in a dry pan over a high heat for 40 seconds a side, until spotted, then turn again and press the edges with a folded cloth to make it puff.
    - Keep them wrapped as you go. The whole stack takes about 14 minutes.

- title: Manakish with za'atar
  introduction: Lebanon's morning flatbread is soft underneath and dark green with tangy herbs on top.
  meal: baking
  cuisine: middle_eastern
  method: bake
  texture: firm
  temperature: hot
  form: flatbread
  servings: 6
  minutes: 108
  activeMinutes: 25
  toppings: [zaatar, tomato, mint]
  ingredients:
    - 320 g plain-flour
    - 1.5 tsp dried-yeast
    - 6 pinch salt
    - 195 ml water, lukewarm
    - 5 tbsp olive-oil
    - 4 tbsp zaatar
    - 2 tomato, washed and diced
    - 10 g mint, washed
  steps:
    - Knead the flour, yeast, salt and water with a spoonful of the oil for 7 minutes, until springy. Let it double in a covered bowl for 1 hour.
    - Heat the oven to 220 °C (200 °C fan) with a heavy tray inside, and stir the za'atar into the rest of the oil.
    - On baking paper, roll out a 16 cm round for each serving, dent it all over with your fingertips and spread with the paste.
    - Wearing oven gloves, slide half of them on their paper on to the hot tray and bake for 9 minutes, until the rims are barely golden. Give the others 9 minutes too.
    - Scatter with the tomatoes and mint, and fold to eat.

- title: Simit, sesame bread rings
  introduction: A dip in thinned treacle gives these twisted Istanbul rings their deep colour and holds on the seeds.
  meal: baking
  cuisine: turkish
  method: bake
  texture: firm
  temperature: room
  form: flatbread
  servings: 6
  minutes: 145
  activeMinutes: 35
  toppings: [sesame-seeds]
  ingredients:
    - 375 g strong-white-flour
    - 1 tsp dried-yeast
    - 0.8 tsp salt
    - 225 ml water, lukewarm
    - 90 g sesame-seeds
    - 2 tbsp black-treacle
  steps:
    - Work the flour, yeast, salt and water into a stiff dough and knead for 8 minutes. Cover for 1 hour, until well risen.
    - Meanwhile, toast the sesame seeds over a medium heat for 5 minutes, until golden. In a shallow bowl, thin the treacle with the same amount of warm water.
    - For each serving, roll a piece of dough into a rope 70 cm long. Fold it in half, twist and pinch the ends into a ring.
    - Dip each ring in the treacle, then in the seeds. Rest on a lined tray for 20 minutes while the oven heats to 230 °C (210 °C fan).
    - Bake for 17 minutes, until a rich reddish brown, and cool for 20 minutes.

- title: Steamed mantou buns
  introduction: These snow-white northern Chinese buns have no crust and hardly any smell.
  meal: baking
  cuisine: chinese
  method: steam
  texture: soft
  temperature: warm
  form: balls
  servings: 8
  minutes: 125
  activeMinutes: 22
  ingredients:
    - 280 g plain-flour
    - 30 g cornflour
    - 4 tsp caster-sugar
    - 1 tsp dried-yeast
    - 180 ml soya-drink, lukewarm
    - 1 tsp rapeseed-oil
  steps:
    - Bring the plain flour, cornflour, sugar, yeast, soya drink and oil together and knead for 8 minutes to a firm dough. Leave covered for 50 minutes, until doubled.
    - Knead for another 4 minutes to press out every bubble, which is what makes the skins smooth.
    - Roll into a log 4 cm thick and cut a pillow for each serving. Sit them on squares of baking paper in a steamer for 25 minutes, until plump.
    - Steam over a medium heat for 12 minutes, until they spring back, then turn off the heat and wait 5 minutes before lifting the lid.
    - Let them stand for 8 minutes, until just warm. They freeze well.

- title: Harcha, Moroccan semolina griddle bread
  introduction: Sandy outside and crumbly within, these little rounds are good with a glass of something hot.
  meal: baking
  cuisine: north_african
  method: pan_cook
  texture: firm
  temperature: hot
  form: patties
  servings: 4
  minutes: 20
  activeMinutes: 15
  ingredients:
    - 190 g semolina, fine
    - 1 tbsp caster-sugar
    - 1 tsp baking-powder
    - 2 pinch salt
    - 30 g butter, very soft
    - 1 tbsp olive-oil
    - 100 ml lactose-free-milk
  steps:
    - Save a spoonful of the semolina. Rub the rest with the sugar, baking powder, salt, butter and oil until every grain is coated.
    - Stir in the milk and wait 3 minutes for it to be absorbed.
    - Pat into rounds 1 cm thick and press each face into the saved semolina.
    - Cook in a dry, heavy pan over a medium-low heat for 5 minutes a side, until mottled gold and firm at the edges.

- title: Sweet potato flatbreads
  introduction: Warm mash makes a gluten-free dough that bends without cracking.
  meal: baking
  cuisine: caribbean
  method: pan_cook
  texture: firm
  temperature: hot
  form: flatbread
  servings: 4
  minutes: 50
  activeMinutes: 28
  ingredients:
    - 1.5 sweet-potato, peeled and cubed
    - 2 tsp coconut-oil
    - 0.5 tsp ground-ginger
    - 4 pinch salt
    - 170 g gluten-free-flour
  steps:
    - Steam the sweet potato over a high heat for 14 minutes, until very soft, and mash it with the coconut oil, ginger and salt.
    - While it is still hot, work in most of the flour with a spoon to make a soft dough. Cover for 5 minutes.
    - Using the remaining flour, roll a piece for each serving between sheets of baking paper until 4 mm thick.
    - Flip each into a dry non-stick pan over a medium heat and turn when blistered, allowing 16 minutes for the batch. They are done when brown-spotted with no damp patches.

- title: Grissini
  introduction: Long, dry breadsticks are handy to keep by the bed for a first nibble of the day.
  meal: baking
  cuisine: italian
  method: bake
  texture: crunchy
  temperature: room
  form: bars
  servings: 8
  minutes: 120
  activeMinutes: 22
  ingredients:
    - 250 g strong-white-flour
    - 1 tsp dried-yeast
    - 0.5 tsp salt
    - 1 tsp golden-syrup
    - 140 ml water, lukewarm
    - 2 tbsp olive-oil
    - 2 tbsp semolina
  steps:
    - Knead the flour, yeast, salt, syrup, water and oil for 6 minutes, until elastic.
    - Pat into a long rectangle 10 cm wide on a board dusted with half the semolina. Sprinkle on the rest, cover and leave to swell for 1 hour.
    - Heat the oven to 200 °C (180 °C fan). Cut across into strips 1 cm wide and pull each gently to the length of your trays.
    - Bake for 18 minutes, until golden and stiff, then cool for 20 minutes. They should snap cleanly.

- title: Cheese and chive scones
  introduction: Tall and tender, with a frill of toasted Cheddar round the foot of each.
  meal: baking
  cuisine: british
  method: bake
  texture: firm
  temperature: warm
  form: muffins
  servings: 6
  minutes: 42
  activeMinutes: 15
  toppings: [cheddar, chives]
  ingredients:
    - 225 g self-raising-flour
    - 40 g butter, cold and diced
    - 140 g cheddar, mature, grated
    - 12 g chives, washed and snipped
    - 1 tsp dijon-mustard
    - 140 ml semi-skimmed-milk
  steps:
    - With the oven heating to 220 °C (200 °C fan), rub the butter into the flour until no large lumps are left.
    - Toss in the chives and most of the Cheddar. Stir the mustard into the milk and cut it in with a table knife to make a soft dough.
    - Pat out 3 cm thick, stamp into 6 cm rounds without twisting the cutter and top with the remaining cheese.
    - Bake on a lined tray for 14 minutes, until well risen and bubbling. Split after 12 minutes, when just warm.

- title: Courgette and feta muffins
  introduction: Moist and green-flecked, a single muffin makes a small lunch.
  meal: baking
  cuisine: greek
  method: bake
  texture: soft
  temperature: room
  form: muffins
  servings: 8
  minutes: 65
  activeMinutes: 15
  toppings: [feta, courgette]
  ingredients:
    - 1 courgette, coarsely grated
    - 2 egg
    - 200 g natural-yoghurt
    - 3 tbsp olive-oil
    - 10 g dill, washed and chopped
    - 220 g self-raising-flour
    - 45 g milk-powder
    - 130 g feta, crumbled
  steps:
    - Heat the oven to 190 °C (170 °C fan), put a paper case for each serving in a muffin tin and squeeze the courgette dry by the fistful.
    - Beat the eggs, yoghurt and oil, and add the courgette and dill.
    - Fold in the flour, milk powder and most of the feta, stopping while the batter is still lumpy. Fill the cases and dot with the rest of the feta.
    - Bake for 25 minutes, until golden and a skewer comes out clean. Cool for 20 minutes so that the papers peel away.

- title: Gougères
  introduction: Hollow cheese puffs from Burgundy weigh almost nothing and are easy to keep eating.
  meal: baking
  cuisine: french
  method: bake
  texture: firm
  temperature: warm
  form: balls
  servings: 5
  minutes: 55
  activeMinutes: 20
  toppings: [italian-hard-cheese]
  ingredients:
    - 125 ml water
    - 50 g butter
    - 75 g plain-flour
    - 2 egg, beaten
    - 70 g italian-hard-cheese, finely grated
    - 2 pinch nutmeg
  steps:
    - Heat the oven to 200 °C (180 °C fan). Bring the water and butter to the boil, tip in all the flour and beat over a medium heat for 2 minutes, until it leaves the sides of the pan.
    - Cool for 5 minutes, then beat in the eggs a little at a time to make a glossy paste. Add the nutmeg and most of the hard cheese.
    - Spoon mounds 3 cm wide on to a lined tray and sprinkle with the cheese that remains.
    - Bake for 24 minutes without opening the door, until puffed, brown and firm.
    - Prick each to let out the steam and leave for 6 minutes, until just warm.

- title: Scottish oatcakes
  introduction: Dry, plain and a little nutty, they keep well in a tin.
  meal: baking
  cuisine: british
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 8
  minutes: 60
  activeMinutes: 15
  ingredients:
    - 250 g gluten-free-oats
    - 0.5 tsp salt
    - 2 pinch bicarbonate-of-soda
    - 3 tbsp rapeseed-oil
    - 110 ml water, just boiled
  steps:
    - Heat the oven to 180 °C (160 °C fan) and pulse the oats in a blender to a rough meal.
    - Add the salt, bicarbonate of soda and oil, then stir in the hot water. After 3 minutes it will press into a ball.
    - Roll it 4 mm thick on baking paper while it is warm, and cut into 6 cm rounds.
    - Bake for 25 minutes, turning them over near the end, until dry and faintly coloured. They harden as they cool, in about 15 minutes.

- title: Plain water crackers
  introduction: Thin, blistered and almost flavourless, which on some days is exactly what is wanted.
  meal: baking
  cuisine: british
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 8
  minutes: 60
  activeMinutes: 18
  ingredients:
    - 200 g plain-flour
    - 0.5 tsp baking-powder
    - 6 pinch salt
    - 35 g dairy-free-spread
    - 80 ml water, cold
  steps:
    - Sift the flour, baking powder and salt, rub in the dairy-free spread and bind with the water to a tight dough.
    - Wrap it and let it relax for 20 minutes. Heat the oven to 190 °C (170 °C fan).
    - Roll out no thicker than 2 mm, prick closely with a fork and cut into squares.
    - Bake on lined trays for 13 minutes, until the blisters turn pale brown. Cool for 10 minutes and store airtight.

- title: Seed crispbread
  introduction: This Swedish cracker is spread on the tray as a paste and broken up once baked.
  meal: baking
  cuisine: nordic
  method: bake
  texture: crunchy
  temperature: room
  form: biscuits
  servings: 8
  minutes: 125
  activeMinutes: 10
  toppings: [sunflower-seeds, sesame-seeds, chia-seeds]
  ingredients:
    - 90 g sunflower-seeds
    - 50 g sesame-seeds
    - 50 g chia-seeds
    - 50 g ground-linseed
    - 50 g buckwheat-flour
    - 1 tsp fennel-seeds
    - 6 pinch salt
    - 260 ml water, boiling
  steps:
    - Mix the sunflower seeds, sesame seeds, chia seeds, linseed, flour, fennel seeds and salt. Pour on the water and leave for 15 minutes, until gluey.
    - Heat the oven to 150 °C (130 °C fan). Share the paste between large lined trays and flatten it to 3 mm under another sheet of paper.
    - Peel off the top paper and bake for 70 minutes, swapping the trays halfway, until the centre no longer bends.
    - Cool for 25 minutes before snapping into pieces.

- title: Cheese straws
  introduction: Bought puff pastry makes short work of these flaky, savoury twists.
  meal: baking
  cuisine: british
  method: bake
  texture: crunchy
  temperature: room
  form: bars
  servings: 8
  minutes: 42
  activeMinutes: 14
  toppings: [cheddar, poppy-seeds]
  ingredients:
    - 320 g puff-pastry, ready rolled
    - 1 egg, beaten
    - 150 g cheddar, finely grated
    - 0.5 tsp paprika
    - 2 tsp poppy-seeds
  steps:
    - Heat the oven to 210 °C (190 °C fan). Unroll the pastry, brush it with some of the egg and cover half with the Cheddar and paprika.
    - Fold the bare half over and roll lightly to seal. Cut into strips 1.5 cm wide.
    - Twist each strip, press its ends on to a lined tray, brush with more egg and sprinkle with the poppy seeds.
    - Bake for 16 minutes, until puffed, golden and cooked through. Leave for 10 minutes before lifting them off.

- title: Olive and tomato picnic loaf
  introduction: The French call this a savoury cake, and it travels well in thick slices.
  meal: baking
  cuisine: french
  method: bake
  texture: firm
  temperature: room
  form: loaf
  servings: 10
  minutes: 105
  activeMinutes: 15
  toppings: [black-olives, sun-dried-tomatoes]
  ingredients:
    - 4 egg
    - 100 ml whole-milk
    - 5 tbsp olive-oil
    - 220 g plain-flour
    - 2 tsp baking-powder
    - 120 g gouda, grated
    - 60 g black-olives, halved
    - 60 g sun-dried-tomatoes, chopped
    - 1 tsp mixed-herbs
  steps:
    - Line a 21 cm loaf tin and heat the oven to 180 °C (160 °C fan). Whisk the eggs until frothy, then whisk in the milk and oil.
    - In another bowl, toss the flour and baking powder with the Gouda, olives, tomatoes and herbs, so that the pieces will not sink.
    - Fold the wet into the dry and scrape into the tin.
    - Bake for 45 to 50 minutes, until split along the top and a skewer comes out clean.
    - Cool for 40 minutes. Keep it in the fridge, and freeze the slices that you will not eat within 24 hours.
