- id: soya-drink
  name: fortified unsweetened soya drink
  terms: [soya drink]
  aisle: chilled
  origins: [plant]
  allergens: [soy]
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '16222' # Soymilk (all flavors), unsweetened, with added calcium, vitamins A and D
  nutrients: { kcal: 33, protein: 2.86, fat: 1.61, saturatedFat: 0.21, carbohydrate: 1.24, sugars: 0.41, fibre: 0.5, salt: 0.09, calciumMg: 124, ironMg: 0.46 }

- id: oat-drink
  name: fortified oat drink
  terms: [oat drink]
  aisle: chilled
  origins: [plant]
  allergens: [gluten]
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '14639' # Beverages, rice milk, unsweetened
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 47, protein: 0.28, fat: 0.97, saturatedFat: 0.1, carbohydrate: 8.87, sugars: 5.28, fibre: 0.3, salt: 0.1, calciumMg: 118, ironMg: 0.2 }

- id: gluten-free-oat-drink
  name: fortified gluten-free oat drink
  terms: [gluten free oat drink, oat drink]
  aisle: chilled
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '14639' # Beverages, rice milk, unsweetened
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 47, protein: 0.28, fat: 0.97, saturatedFat: 0.1, carbohydrate: 8.87, sugars: 5.28, fibre: 0.3, salt: 0.1, calciumMg: 118, ironMg: 0.2 }

- id: almond-drink
  name: fortified unsweetened almond drink
  terms: [almond drink]
  aisle: chilled
  origins: [plant]
  allergens: [nut]
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '14091' # Beverages, almond milk, unsweetened, shelf stable
  estimatedNutrients: [calciumMg]
  nutrients: { kcal: 15, protein: 0.59, fat: 1.1, saturatedFat: 0, carbohydrate: 0.58, sugars: 0, fibre: 0, salt: 0.18, calciumMg: 120, ironMg: 0.35 }

- id: rice-drink
  name: fortified rice drink
  terms: [rice drink]
  aisle: chilled
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '14639' # Beverages, rice milk, unsweetened
  nutrients: { kcal: 47, protein: 0.28, fat: 0.97, saturatedFat: 0, carbohydrate: 8.87, sugars: 5.28, fibre: 0.3, salt: 0.1, calciumMg: 118, ironMg: 0.2 }

- id: soya-yoghurt
  name: fortified plain soya yoghurt
  terms: [soya yoghurt, yoghurt]
  aisle: chilled
  origins: [plant]
  allergens: [soy]
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '16222' # Soymilk (all flavors), unsweetened, with added calcium, vitamins A and D
  isUsdaSubstitute: true
  estimatedNutrients: [kcal, protein, fat]
  nutrients: { kcal: 46, protein: 4, fat: 2.3, saturatedFat: 0.21, carbohydrate: 1.24, sugars: 0.41, fibre: 0.5, salt: 0.09, calciumMg: 124, ironMg: 0.46 }

- id: coconut-yoghurt
  name: dairy-free, soya-free coconut yoghurt
  terms: [coconut yoghurt, yoghurt]
  aisle: chilled
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '12118' # Nuts, coconut milk, canned (liquid expressed from grated meat and water)
  isUsdaSubstitute: true
  estimatedNutrients: [kcal, protein, fat, saturatedFat, carbohydrate, sugars, fibre, ironMg]
  nutrients: { kcal: 125, protein: 1, fat: 11, saturatedFat: 9.8, carbohydrate: 5.5, sugars: 1, fibre: 0, salt: 0.03, calciumMg: 18, ironMg: 0.5 }

- id: dairy-free-spread
  name: "dairy-free, soya-free spread"
  terms: [dairy free spread, dairy-free spread]
  aisle: chilled
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.7
  usdaId: '04613' # Margarine-like, vegetable oil spread, 60% fat, tub, with salt
  isUsdaSubstitute: true
  nutrients: { kcal: 533, protein: 0.17, fat: 59.81, saturatedFat: 12.09, carbohydrate: 0.86, sugars: 0, fibre: 0, salt: 1.54, calciumMg: 21, ironMg: 0 }

- id: firm-tofu
  name: calcium-set firm tofu
  terms: [firm tofu, tofu]
  aisle: chilled
  origins: [plant]
  allergens: [soy]
  traits: []
  usdaId: '16126' # Tofu, firm, prepared with calcium sulfate and magnesium chloride (nigari)
  nutrients: { kcal: 78, protein: 9.04, fat: 4.17, saturatedFat: 0.79, carbohydrate: 1.95, sugars: 0.6, fibre: 0.9, salt: 0.03, calciumMg: 201, ironMg: 1.61 }

- id: silken-tofu
  name: silken tofu
  terms: [tofu]
  aisle: chilled
  origins: [plant]
  allergens: [soy]
  traits: []
  usdaId: '16161' # MORI-NU, Tofu, silken, soft
  nutrients: { kcal: 55, protein: 4.8, fat: 2.7, saturatedFat: 0.36, carbohydrate: 2.8, sugars: 1.31, fibre: 0.1, salt: 0.01, calciumMg: 31, ironMg: 0.82 }

- id: smoked-tofu
  name: smoked tofu
  terms: [tofu]
  aisle: chilled
  origins: [plant]
  allergens: [soy, gluten]
  traits: []
  usdaId: '16126' # Tofu, firm, prepared with calcium sulfate and magnesium chloride (nigari)
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 78, protein: 9.04, fat: 4.17, saturatedFat: 0.79, carbohydrate: 1.95, sugars: 0.6, fibre: 0.9, salt: 0.9, calciumMg: 201, ironMg: 1.61 }

- id: tempeh
  name: plain gluten-free tempeh
  terms: [tempeh]
  aisle: chilled
  origins: [plant]
  allergens: [soy]
  traits: []
  uncookedTrait: unpasteurised
  usdaId: '16114' # Tempeh
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 192, protein: 20.29, fat: 10.8, saturatedFat: 2.54, carbohydrate: 2.64, sugars: 0.9, fibre: 5, salt: 0.02, calciumMg: 111, ironMg: 2.7 }

- id: hummus
  name: hummus
  aisle: chilled
  origins: [plant]
  allergens: [sesame]
  traits: [strong_smell, acidic]
  traitMinGrams: 30
  gramsPerTeaspoon: 5
  usdaId: '16158' # Hummus, commercial
  estimatedNutrients: [sugars]
  nutrients: { kcal: 166, protein: 7.9, fat: 9.6, saturatedFat: 1.44, carbohydrate: 8.29, sugars: 0.6, fibre: 6, salt: 0.95, calciumMg: 38, ironMg: 2.44 }

- id: gnocchi
  name: potato gnocchi
  terms: [gnocchi]
  aisle: chilled
  origins: [dairy, egg]
  allergens: [gluten, milk, egg, sulphite]
  traits: [lactose]
  groups: [plain_starch]
  usdaId: '20121' # Pasta, cooked, enriched, without added salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 158, protein: 5.8, fat: 0.93, saturatedFat: 0.18, carbohydrate: 29.06, sugars: 0.56, fibre: 1.8, salt: 0.9, calciumMg: 7, ironMg: 1.28 }

- id: filo-pastry
  name: dairy-free filo pastry
  terms: [filo, pastry, filo pastry]
  aisle: chilled
  origins: [plant]
  allergens: [gluten]
  traits: []
  usdaId: '18338' # Phyllo dough
  nutrients: { kcal: 299, protein: 7.1, fat: 6, saturatedFat: 1.47, carbohydrate: 50.7, sugars: 0.18, fibre: 1.9, salt: 1.21, calciumMg: 11, ironMg: 3.21 }

- id: puff-pastry
  name: dairy-free puff pastry
  terms: [puff pastry, pastry]
  aisle: chilled
  origins: [plant]
  allergens: [gluten]
  traits: []
  usdaId: '18337' # Puff pastry, frozen, ready-to-bake
  nutrients: { kcal: 551, protein: 7.3, fat: 38.1, saturatedFat: 9.64, carbohydrate: 43.6, sugars: 0.74, fibre: 1.5, salt: 0.62, calciumMg: 10, ironMg: 2.56 }

- id: shortcrust-pastry
  name: vegan shortcrust pastry
  terms: [shortcrust pastry, pastry]
  aisle: chilled
  origins: [plant]
  allergens: [gluten]
  traits: []
  usdaId: '18945' # Pie crust, deep dish, frozen, unbaked, made with enriched flour
  estimatedNutrients: [sugars]
  nutrients: { kcal: 468, protein: 5.52, fat: 28.74, saturatedFat: 8.13, carbohydrate: 45.39, sugars: 1, fibre: 1.4, salt: 0.88, calciumMg: 20, ironMg: 2.26 }

- id: orange-juice
  name: pasteurised orange juice
  terms: [orange juice, juice]
  aisle: chilled
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  gramsPerTeaspoon: 5.2
  gramsPerMl: 1.04
  usdaId: '09209' # Orange juice, chilled, includes from concentrate
  nutrients: { kcal: 49, protein: 0.68, fat: 0.12, saturatedFat: 0.01, carbohydrate: 11.24, sugars: 8.31, fibre: 0.3, salt: 0.01, calciumMg: 11, ironMg: 0.13 }

- id: apple-juice
  name: pasteurised apple juice
  terms: [apple juice, juice]
  aisle: chilled
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  gramsPerTeaspoon: 5.2
  gramsPerMl: 1.04
  usdaId: '09016' # Apple juice, canned or bottled, unsweetened, without added ascorbic acid
  nutrients: { kcal: 46, protein: 0.1, fat: 0.13, saturatedFat: 0.02, carbohydrate: 11.1, sugars: 9.62, fibre: 0.2, salt: 0.01, calciumMg: 8, ironMg: 0.12 }

- id: coconut-water
  name: pasteurised coconut water
  terms: [coconut water]
  aisle: chilled
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 5.1
  gramsPerMl: 1.02
  usdaId: '14090' # Beverages, Coconut water, ready-to-drink, unsweetened
  nutrients: { kcal: 18, protein: 0.22, fat: 0, saturatedFat: 0, carbohydrate: 4.24, sugars: 3.92, fibre: 0, salt: 0.07, calciumMg: 7, ironMg: 0.03 }
