- id: wholemeal-bread
  name: slice of wholemeal bread
  pluralName: slices of wholemeal bread
  terms: [wholemeal bread, bread, toast]
  aisle: bakery
  origins: [plant]
  allergens: [gluten, soy]
  traits: []
  groups: [wholegrain]
  gramsPerPiece: 38
  usdaId: '18075' # Bread, whole-wheat, commercially prepared
  nutrients: { kcal: 252, protein: 12.45, fat: 3.5, saturatedFat: 0.72, carbohydrate: 36.71, sugars: 4.34, fibre: 6, salt: 1.14, calciumMg: 161, ironMg: 2.47 }

- id: white-bread
  name: slice of white bread
  pluralName: slices of white bread
  terms: [white bread, bread, toast]
  aisle: bakery
  origins: [plant]
  allergens: [gluten, soy]
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 36
  usdaId: '18069' # Bread, white, commercially prepared (includes soft bread crumbs)
  nutrients: { kcal: 266, protein: 8.85, fat: 3.33, saturatedFat: 0.7, carbohydrate: 46.72, sugars: 5.67, fibre: 2.7, salt: 1.23, calciumMg: 144, ironMg: 3.61 }

- id: sourdough
  name: slice of sourdough
  pluralName: slices of sourdough
  terms: [sourdough, bread, toast]
  aisle: bakery
  origins: [plant]
  allergens: [gluten]
  traits: [rough]
  groups: [plain_starch]
  gramsPerPiece: 45
  usdaId: '18029' # Bread, french or vienna (includes sourdough)
  nutrients: { kcal: 272, protein: 10.75, fat: 2.42, saturatedFat: 0.53, carbohydrate: 49.68, sugars: 4.62, fibre: 2.2, salt: 1.5, calciumMg: 52, ironMg: 3.91 }

- id: rye-bread
  name: slice of unseeded rye bread
  pluralName: slices of unseeded rye bread
  terms: [rye bread, bread, toast, rye]
  aisle: bakery
  origins: [plant]
  allergens: [gluten]
  traits: [rough]
  groups: [wholegrain]
  gramsPerPiece: 40
  usdaId: '18060' # Bread, rye
  nutrients: { kcal: 259, protein: 8.5, fat: 3.3, saturatedFat: 0.63, carbohydrate: 42.5, sugars: 3.85, fibre: 5.8, salt: 1.51, calciumMg: 73, ironMg: 2.83 }

- id: gluten-free-bread
  name: slice of gluten-free bread
  pluralName: slices of gluten-free bread
  terms: [gluten free bread, bread, toast]
  aisle: bakery
  origins: [egg]
  allergens: [egg, soy, lupin]
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 33
  usdaId: '28337' # Bread, gluten-free, white, made with rice flour, corn starch, and/or tapioca
  nutrients: { kcal: 248, protein: 4.31, fat: 5.24, saturatedFat: 0.98, carbohydrate: 41.48, sugars: 3.53, fibre: 4.3, salt: 1.12, calciumMg: 138, ironMg: 2.63 }

- id: vegan-gluten-free-bread
  name: "slice of vegan, soya-free, gluten-free bread"
  pluralName: "slices of vegan, soya-free, gluten-free bread"
  terms: [vegan gluten free bread, bread, toast]
  aisle: bakery
  origins: [plant]
  allergens: [lupin]
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 33
  usdaId: '28337' # Bread, gluten-free, white, made with rice flour, corn starch, and/or tapioca
  nutrients: { kcal: 248, protein: 4.31, fat: 5.24, saturatedFat: 0.98, carbohydrate: 41.48, sugars: 3.53, fibre: 4.3, salt: 1.12, calciumMg: 138, ironMg: 2.63 }

- id: wholemeal-pitta
  name: wholemeal pitta
  pluralName: wholemeal pittas
  terms: [pitta, bread]
  aisle: bakery
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  gramsPerPiece: 60
  usdaId: '18042' # Bread, pita, whole-wheat
  nutrients: { kcal: 262, protein: 9.8, fat: 1.71, saturatedFat: 0.15, carbohydrate: 49.79, sugars: 2.87, fibre: 6.1, salt: 1.32, calciumMg: 15, ironMg: 3.06 }

- id: white-pitta
  name: white pitta
  pluralName: white pittas
  terms: [pitta, bread]
  aisle: bakery
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 60
  usdaId: '18041' # Bread, pita, white, enriched
  nutrients: { kcal: 275, protein: 9.1, fat: 1.2, saturatedFat: 0.17, carbohydrate: 53.5, sugars: 1.3, fibre: 2.2, salt: 1.34, calciumMg: 86, ironMg: 2.62 }

- id: tortilla-wrap
  name: tortilla wrap
  pluralName: tortilla wraps
  terms: [tortilla, wrap]
  aisle: bakery
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 60
  usdaId: '18364' # Tortillas, ready-to-bake or -fry, flour, refrigerated
  estimatedNutrients: [salt]
  nutrients: { kcal: 306, protein: 8.2, fat: 7.99, saturatedFat: 2.92, carbohydrate: 45.88, sugars: 3.71, fibre: 3.5, salt: 1, calciumMg: 146, ironMg: 3.63 }

- id: wholemeal-wrap
  name: wholemeal wrap
  pluralName: wholemeal wraps
  terms: [tortilla, wrap]
  aisle: bakery
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  gramsPerPiece: 60
  usdaId: '28295' # Tortillas, ready-to-bake or -fry, whole wheat
  nutrients: { kcal: 310, protein: 9.76, fat: 9.76, saturatedFat: 4.88, carbohydrate: 36.09, sugars: 2.44, fibre: 9.8, salt: 1.28, calciumMg: 244, ironMg: 2.63 }

- id: corn-tortilla
  name: gluten-free corn tortilla
  pluralName: gluten-free corn tortillas
  terms: [corn tortilla, tortilla]
  aisle: bakery
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  gramsPerPiece: 25
  usdaId: '18363' # Tortillas, ready-to-bake or -fry, corn
  nutrients: { kcal: 218, protein: 5.7, fat: 2.85, saturatedFat: 0.45, carbohydrate: 38.34, sugars: 0.88, fibre: 6.3, salt: 0.11, calciumMg: 81, ironMg: 1.23 }

- id: bagel
  name: plain bagel
  pluralName: plain bagels
  terms: [bagel]
  aisle: bakery
  origins: [plant]
  allergens: [gluten, sesame]
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 85
  usdaId: '18001' # Bagels, plain, enriched, with calcium propionate (includes onion, poppy, sesame)
  nutrients: { kcal: 264, protein: 10.56, fat: 1.32, saturatedFat: 0.36, carbohydrate: 50.78, sugars: 8.43, fibre: 1.6, salt: 1.05, calciumMg: 219, ironMg: 3.57 }

- id: english-muffin
  name: English muffin
  pluralName: English muffins
  terms: [muffin]
  aisle: bakery
  origins: [dairy]
  allergens: [gluten, milk, soy]
  traits: [lactose]
  groups: [plain_starch]
  gramsPerPiece: 65
  usdaId: '18258' # English muffins, plain, enriched, with ca prop (includes sourdough)
  nutrients: { kcal: 227, protein: 8.87, fat: 1.69, saturatedFat: 0.73, carbohydrate: 40.67, sugars: 3.53, fibre: 3.5, salt: 1.06, calciumMg: 163, ironMg: 4 }

- id: wholemeal-roll
  name: wholemeal roll
  pluralName: wholemeal rolls
  terms: [roll, bun]
  aisle: bakery
  origins: [plant]
  allergens: [gluten, soy]
  traits: []
  groups: [wholegrain]
  gramsPerPiece: 65
  usdaId: '18348' # Rolls, dinner, whole-wheat
  nutrients: { kcal: 266, protein: 8.7, fat: 4.7, saturatedFat: 0.84, carbohydrate: 43.6, sugars: 8.46, fibre: 7.5, salt: 1.3, calciumMg: 106, ironMg: 2.42 }

- id: breadcrumbs
  name: dried breadcrumbs
  terms: [breadcrumbs, crumbs]
  aisle: bakery
  origins: [plant]
  allergens: [gluten, soy]
  traits: []
  gramsPerTeaspoon: 2.3
  usdaId: '18079' # Bread crumbs, dry, grated, plain
  nutrients: { kcal: 395, protein: 13.35, fat: 5.3, saturatedFat: 1.2, carbohydrate: 67.48, sugars: 6.2, fibre: 4.5, salt: 1.83, calciumMg: 183, ironMg: 4.83 }
