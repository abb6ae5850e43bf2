- id: olive-oil
  name: olive oil
  terms: [oil]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.55
  gramsPerMl: 0.91
  usdaId: '04053' # Oil, olive, salad or cooking
  nutrients: { kcal: 884, protein: 0, fat: 100, saturatedFat: 13.81, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.01, calciumMg: 1, ironMg: 0.56 }

- id: rapeseed-oil
  name: rapeseed oil
  terms: [oil]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.6
  gramsPerMl: 0.92
  usdaId: '04582' # Oil, canola
  nutrients: { kcal: 884, protein: 0, fat: 100, saturatedFat: 7.37, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0, calciumMg: 0, ironMg: 0 }

- id: sesame-oil
  name: toasted sesame oil
  terms: [sesame oil, oil]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sesame]
  traits: []
  gramsPerTeaspoon: 4.6
  gramsPerMl: 0.92
  usdaId: '04058' # Oil, sesame, salad or cooking
  nutrients: { kcal: 884, protein: 0, fat: 100, saturatedFat: 14.2, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0, calciumMg: 0, ironMg: 0 }

- id: coconut-oil
  name: coconut oil
  terms: [oil]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.6
  gramsPerMl: 0.92
  usdaId: '04047' # Oil, coconut
  nutrients: { kcal: 892, protein: 0, fat: 99.06, saturatedFat: 82.47, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0, calciumMg: 1, ironMg: 0.05 }

- id: cider-vinegar
  name: cider vinegar
  terms: [vinegar]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 1
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '02048' # Vinegar, cider
  nutrients: { kcal: 21, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0.93, sugars: 0.4, fibre: 0, salt: 0.01, calciumMg: 7, ironMg: 0.2 }

- id: red-wine-vinegar
  name: red wine vinegar
  terms: [vinegar]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 1
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '02068' # Vinegar, red wine
  nutrients: { kcal: 19, protein: 0.04, fat: 0, saturatedFat: 0, carbohydrate: 0.27, sugars: 0, fibre: 0, salt: 0.02, calciumMg: 6, ironMg: 0.45 }

- id: white-wine-vinegar
  name: white wine vinegar
  terms: [vinegar]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 1
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '02068' # Vinegar, red wine
  isUsdaSubstitute: true
  nutrients: { kcal: 19, protein: 0.04, fat: 0, saturatedFat: 0, carbohydrate: 0.27, sugars: 0, fibre: 0, salt: 0.02, calciumMg: 6, ironMg: 0.45 }

- id: sherry-vinegar
  name: sherry vinegar
  terms: [vinegar]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 1
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '02068' # Vinegar, red wine
  isUsdaSubstitute: true
  nutrients: { kcal: 19, protein: 0.04, fat: 0, saturatedFat: 0, carbohydrate: 0.27, sugars: 0, fibre: 0, salt: 0.02, calciumMg: 6, ironMg: 0.45 }

- id: balsamic-vinegar
  name: balsamic vinegar
  terms: [vinegar, balsamic]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 1
  gramsPerTeaspoon: 5.3
  gramsPerMl: 1.06
  usdaId: '02069' # Vinegar, balsamic
  estimatedNutrients: [fibre]
  nutrients: { kcal: 88, protein: 0.49, fat: 0, saturatedFat: 0, carbohydrate: 17.03, sugars: 14.95, fibre: 0, salt: 0.06, calciumMg: 27, ironMg: 0.72 }

- id: rice-vinegar
  name: gluten-free rice vinegar
  terms: [vinegar, rice vinegar]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 1
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '02053' # Vinegar, distilled
  isUsdaSubstitute: true
  nutrients: { kcal: 18, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0.04, sugars: 0.04, fibre: 0, salt: 0.01, calciumMg: 6, ironMg: 0.03 }

- id: soy-sauce
  name: reduced-salt soy sauce
  terms: [soy sauce, soy]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [gluten, soy]
  traits: [salty]
  traitMinGrams: 6
  gramsPerTeaspoon: 5.5
  gramsPerMl: 1.1
  usdaId: '16424' # Soy sauce made from soy and wheat (shoyu), low sodium
  nutrients: { kcal: 57, protein: 9.05, fat: 0.3, saturatedFat: 0.04, carbohydrate: 4.89, sugars: 0.5, fibre: 0.7, salt: 8.99, calciumMg: 30, ironMg: 1.35 }

- id: tamari
  name: gluten-free tamari
  terms: [tamari]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [soy]
  traits: [salty]
  traitMinGrams: 4
  gramsPerTeaspoon: 6
  gramsPerMl: 1.2
  usdaId: '16124' # Soy sauce made from soy (tamari)
  nutrients: { kcal: 60, protein: 10.51, fat: 0.1, saturatedFat: 0.01, carbohydrate: 4.77, sugars: 1.7, fibre: 0.8, salt: 13.96, calciumMg: 20, ironMg: 2.38 }

- id: fish-sauce
  name: gluten-free fish sauce
  terms: [fish sauce]
  aisle: oils_and_sauces
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell, salty]
  gramsPerTeaspoon: 6
  gramsPerMl: 1.2
  usdaId: '06179' # Sauce, fish, ready-to-serve
  nutrients: { kcal: 35, protein: 5.06, fat: 0.01, saturatedFat: 0, carbohydrate: 3.64, sugars: 3.64, fibre: 0, salt: 19.63, calciumMg: 43, ironMg: 0.78 }

- id: oyster-sauce
  name: oyster sauce
  aisle: oils_and_sauces
  origins: [shellfish, fish]
  allergens: [gluten, soy, mollusc, fish]
  traits: [salty]
  traitMinGrams: 6
  gramsPerTeaspoon: 6
  gramsPerMl: 1.2
  usdaId: '06176' # Sauce, oyster, ready-to-serve
  nutrients: { kcal: 51, protein: 1.35, fat: 0.25, saturatedFat: 0.04, carbohydrate: 10.62, sugars: 0, fibre: 0.3, salt: 6.83, calciumMg: 32, ironMg: 0.18 }

- id: hoisin-sauce
  name: hoisin sauce
  terms: [hoisin]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [gluten, soy, sesame]
  traits: [salty]
  traitMinGrams: 10
  gramsPerTeaspoon: 5.35
  gramsPerMl: 1.07
  usdaId: '06175' # Sauce, hoisin, ready-to-serve
  nutrients: { kcal: 220, protein: 3.31, fat: 3.39, saturatedFat: 0.57, carbohydrate: 41.28, sugars: 27.26, fibre: 2.8, salt: 4.04, calciumMg: 32, ironMg: 1.01 }

- id: worcestershire-sauce
  name: Worcestershire sauce
  aisle: oils_and_sauces
  origins: [fish]
  allergens: [gluten, fish, soy]
  traits: [acidic]
  traitMinGrams: 2
  gramsPerTeaspoon: 5.65
  gramsPerMl: 1.13
  usdaId: '06971' # Sauce, worcestershire
  nutrients: { kcal: 78, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 19.46, sugars: 10.03, fibre: 0, salt: 2.45, calciumMg: 107, ironMg: 5.3 }

- id: miso
  name: white miso
  terms: [miso]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [gluten, soy]
  traits: [salty]
  traitMinGrams: 8
  uncookedTrait: unpasteurised
  gramsPerTeaspoon: 5.7
  usdaId: '16112' # Miso
  nutrients: { kcal: 198, protein: 12.79, fat: 6.01, saturatedFat: 1.02, carbohydrate: 19.97, sugars: 6.2, fibre: 5.4, salt: 9.32, calciumMg: 57, ironMg: 2.49 }

- id: gluten-free-miso
  name: gluten-free rice miso
  terms: [gluten free miso, miso]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [soy]
  traits: [salty]
  traitMinGrams: 8
  uncookedTrait: unpasteurised
  gramsPerTeaspoon: 5.7
  usdaId: '16112' # Miso
  nutrients: { kcal: 198, protein: 12.79, fat: 6.01, saturatedFat: 1.02, carbohydrate: 19.97, sugars: 6.2, fibre: 5.4, salt: 9.32, calciumMg: 57, ironMg: 2.49 }

- id: dijon-mustard
  name: Dijon mustard
  terms: [mustard]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [mustard, sulphite]
  traits: [spicy]
  traitMinGrams: 2
  gramsPerTeaspoon: 5
  usdaId: '02046' # Mustard, prepared, yellow
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 60, protein: 3.74, fat: 3.34, saturatedFat: 0.21, carbohydrate: 1.83, sugars: 0.92, fibre: 4, salt: 5.5, calciumMg: 63, ironMg: 1.61 }

- id: wholegrain-mustard
  name: wholegrain mustard
  terms: [mustard]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [mustard, sulphite]
  traits: [spicy, rough]
  traitMinGrams: 2
  gramsPerTeaspoon: 5
  usdaId: '02046' # Mustard, prepared, yellow
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 60, protein: 3.74, fat: 3.34, saturatedFat: 0.21, carbohydrate: 1.83, sugars: 0.92, fibre: 4, salt: 4, calciumMg: 63, ironMg: 1.61 }

- id: mayonnaise
  name: pasteurised mayonnaise
  terms: [mayonnaise]
  aisle: oils_and_sauces
  origins: [egg]
  allergens: [egg, mustard]
  traits: []
  gramsPerTeaspoon: 4.6
  usdaId: '04025' # Salad dressing, mayonnaise, regular
  nutrients: { kcal: 680, protein: 0.96, fat: 74.85, saturatedFat: 11.7, carbohydrate: 0.57, sugars: 0.57, fibre: 0, salt: 1.59, calciumMg: 8, ironMg: 0.21 }

- id: horseradish-sauce
  name: horseradish sauce
  terms: [horseradish]
  aisle: oils_and_sauces
  origins: [dairy, egg]
  allergens: [milk, egg, mustard, sulphite]
  traits: [spicy, lactose]
  gramsPerTeaspoon: 5
  usdaId: '02055' # Horseradish, prepared
  isUsdaSubstitute: true
  nutrients: { kcal: 48, protein: 1.18, fat: 0.69, saturatedFat: 0.09, carbohydrate: 7.99, sugars: 7.99, fibre: 3.3, salt: 1.05, calciumMg: 56, ironMg: 0.42 }

- id: harissa
  name: harissa paste
  terms: [harissa]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [spicy]
  groups: [spice]
  gramsPerTeaspoon: 5
  usdaId: '06631' # Sauce, hot chile, sriracha
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 93, protein: 1.93, fat: 0.93, saturatedFat: 0, carbohydrate: 16.96, sugars: 15.11, fibre: 2.2, salt: 5.31, calciumMg: 18, ironMg: 1.64 }

- id: chipotle-paste
  name: gluten-free chipotle paste
  terms: [chipotle, chipotle paste]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [spicy]
  groups: [spice]
  gramsPerTeaspoon: 5
  usdaId: '06631' # Sauce, hot chile, sriracha
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 93, protein: 1.93, fat: 0.93, saturatedFat: 0, carbohydrate: 16.96, sugars: 15.11, fibre: 2.2, salt: 5.31, calciumMg: 18, ironMg: 1.64 }

- id: gochujang
  name: gochujang
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [gluten, soy]
  traits: [spicy]
  groups: [spice]
  gramsPerTeaspoon: 6
  usdaId: '06175' # Sauce, hoisin, ready-to-serve
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 220, protein: 3.31, fat: 3.39, saturatedFat: 0.57, carbohydrate: 41.28, sugars: 27.26, fibre: 2.8, salt: 6, calciumMg: 32, ironMg: 1.01 }

- id: sweet-chilli-sauce
  name: sweet chilli sauce
  terms: [chilli sauce]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: [spicy]
  gramsPerTeaspoon: 6
  usdaId: '06285' # Sauce, sweet and sour, prepared-from-recipe
  isUsdaSubstitute: true
  nutrients: { kcal: 79, protein: 1.84, fat: 0.58, saturatedFat: 0.14, carbohydrate: 16.32, sugars: 10.81, fibre: 0.4, salt: 0.87, calciumMg: 16, ironMg: 0.67 }

- id: thai-red-curry-paste
  name: Thai red curry paste
  terms: [curry paste]
  aisle: oils_and_sauces
  origins: [fish, shellfish]
  allergens: [fish, crustacean, soy]
  traits: [strong_smell, spicy]
  groups: [spice]
  gramsPerTeaspoon: 5
  usdaId: '06631' # Sauce, hot chile, sriracha
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat, salt]
  nutrients: { kcal: 93, protein: 1.93, fat: 0.93, saturatedFat: 0, carbohydrate: 16.96, sugars: 15.11, fibre: 2.2, salt: 8, calciumMg: 18, ironMg: 1.64 }

- id: vegan-thai-green-curry-paste
  name: vegan Thai green curry paste without gluten or soya
  terms: [vegan thai green curry paste, curry paste]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: [strong_smell, spicy]
  groups: [spice]
  gramsPerTeaspoon: 5
  usdaId: '06631' # Sauce, hot chile, sriracha
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat, salt]
  nutrients: { kcal: 93, protein: 1.93, fat: 0.93, saturatedFat: 0, carbohydrate: 16.96, sugars: 15.11, fibre: 2.2, salt: 8, calciumMg: 18, ironMg: 1.64 }

- id: vegan-thai-red-curry-paste
  name: vegan Thai red curry paste without gluten or soya
  terms: [vegan thai red curry paste, curry paste]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: [strong_smell, spicy]
  groups: [spice]
  gramsPerTeaspoon: 5
  usdaId: '06631' # Sauce, hot chile, sriracha
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat, salt]
  nutrients: { kcal: 93, protein: 1.93, fat: 0.93, saturatedFat: 0, carbohydrate: 16.96, sugars: 15.11, fibre: 2.2, salt: 8, calciumMg: 18, ironMg: 1.64 }

- id: tamarind-paste
  name: tamarind paste
  terms: [tamarind]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  gramsPerTeaspoon: 5
  usdaId: '09322' # Tamarinds, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 239, protein: 2.8, fat: 0.6, saturatedFat: 0.27, carbohydrate: 57.4, sugars: 38.8, fibre: 5.1, salt: 0.07, calciumMg: 74, ironMg: 2.8 }

- id: mango-chutney
  name: mango chutney
  terms: [chutney]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [mustard, sulphite]
  traits: [acidic]
  gramsPerTeaspoon: 6.5
  usdaId: '19719' # Jams and preserves, apricot
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 242, protein: 0.7, fat: 0.2, saturatedFat: 0.01, carbohydrate: 64.1, sugars: 43.4, fibre: 0.3, salt: 2, calciumMg: 20, ironMg: 0.49 }

- id: yeast-extract
  name: yeast extract
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [gluten, celery]
  traits: [salty]
  gramsPerTeaspoon: 6
  usdaId: '43406' # Yeast extract spread
  nutrients: { kcal: 185, protein: 23.88, fat: 0.9, saturatedFat: 0, carbohydrate: 13.92, sugars: 1.6, fibre: 6.5, salt: 8.45, calciumMg: 67, ironMg: 4.04 }

- id: nutritional-yeast
  name: nutritional yeast
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 1.7
  usdaId: '18375' # Leavening agents, yeast, baker's, active dry
  isUsdaSubstitute: true
  nutrients: { kcal: 325, protein: 40.44, fat: 7.61, saturatedFat: 1, carbohydrate: 14.32, sugars: 0, fibre: 26.9, salt: 0.13, calciumMg: 30, ironMg: 2.17 }

- id: vegetable-stock
  name: low-salt vegan stock
  terms: [vegetable stock, stock]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [gluten, celery, soy]
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '06700' # Soup, vegetable broth, ready to serve
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 5, protein: 0.24, fat: 0.07, saturatedFat: 0.03, carbohydrate: 0.93, sugars: 0.55, fibre: 0, salt: 0.2, calciumMg: 3, ironMg: 0.06 }

- id: gluten-free-vegetable-stock
  name: low-salt vegan stock without gluten or soya
  terms: [gluten free vegetable stock, stock]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: [celery]
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '06700' # Soup, vegetable broth, ready to serve
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 5, protein: 0.24, fat: 0.07, saturatedFat: 0.03, carbohydrate: 0.93, sugars: 0.55, fibre: 0, salt: 0.2, calciumMg: 3, ironMg: 0.06 }

- id: free-from-vegetable-stock
  name: low-salt vegan stock without gluten, celery or soya
  terms: [free from vegetable stock, stock]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '06700' # Soup, vegetable broth, ready to serve
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 5, protein: 0.24, fat: 0.07, saturatedFat: 0.03, carbohydrate: 0.93, sugars: 0.55, fibre: 0, salt: 0.2, calciumMg: 3, ironMg: 0.06 }

- id: chicken-stock
  name: low-salt chicken stock without milk or egg
  terms: [chicken stock, stock]
  aisle: oils_and_sauces
  origins: [meat]
  allergens: [gluten, celery, soy]
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '06970' # Soup, chicken broth, low sodium, canned
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 16, protein: 2, fat: 0.6, saturatedFat: 0.18, carbohydrate: 1.2, sugars: 0.13, fibre: 0, salt: 0.2, calciumMg: 4, ironMg: 0.21 }

- id: gluten-free-chicken-stock
  name: low-salt chicken stock without gluten, milk or egg
  terms: [gluten free chicken stock, chicken stock, stock]
  aisle: oils_and_sauces
  origins: [meat]
  allergens: [celery, soy]
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '06970' # Soup, chicken broth, low sodium, canned
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 16, protein: 2, fat: 0.6, saturatedFat: 0.18, carbohydrate: 1.2, sugars: 0.13, fibre: 0, salt: 0.2, calciumMg: 4, ironMg: 0.21 }

- id: beef-stock
  name: low-salt dairy-free beef stock
  terms: [beef stock, stock]
  aisle: oils_and_sauces
  origins: [meat]
  allergens: [gluten, celery, soy]
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '06008' # Soup, beef broth or bouillon canned, ready-to-serve
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 7, protein: 1.14, fat: 0.22, saturatedFat: 0.11, carbohydrate: 0.04, sugars: 0, fibre: 0, salt: 0.2, calciumMg: 6, ironMg: 0.17 }

- id: fish-stock
  name: dairy-free fish stock
  terms: [stock, fish stock]
  aisle: oils_and_sauces
  origins: [fish, shellfish]
  allergens: [gluten, fish, crustacean, mollusc, celery]
  traits: [strong_smell]
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '06174' # Soup, stock, fish, home-prepared
  nutrients: { kcal: 16, protein: 2.26, fat: 0.81, saturatedFat: 0.2, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.39, calciumMg: 3, ironMg: 0.01 }

- id: nori
  name: plain nori sheet
  pluralName: plain nori sheets
  terms: [nori, nori sheet]
  aisle: oils_and_sauces
  origins: [plant]
  allergens: []
  traits: [rough]
  gramsPerPiece: 2.5
  usdaId: '11446' # Seaweed, laver, raw
  isUsdaSubstitute: true
  estimatedNutrients: [kcal, protein, fat, carbohydrate, fibre, salt, calciumMg, ironMg]
  nutrients: { kcal: 300, protein: 40, fat: 2, saturatedFat: 0.06, carbohydrate: 10, sugars: 0.49, fibre: 30, salt: 1, calciumMg: 280, ironMg: 11 }
