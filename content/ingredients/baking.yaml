- id: plain-flour
  name: plain flour
  terms: [flour]
  aisle: baking
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 2.7
  usdaId: '20481' # Wheat flour, white, all-purpose, unenriched
  nutrients: { kcal: 364, protein: 10.33, fat: 0.98, saturatedFat: 0.15, carbohydrate: 73.61, sugars: 0.27, fibre: 2.7, salt: 0.01, calciumMg: 15, ironMg: 1.17 }

- id: self-raising-flour
  name: self-raising flour
  terms: [flour]
  aisle: baking
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 2.7
  usdaId: '20082' # Wheat flour, white, all-purpose, self-rising, enriched
  estimatedNutrients: [salt, ironMg]
  nutrients: { kcal: 354, protein: 9.89, fat: 0.97, saturatedFat: 0.15, carbohydrate: 71.52, sugars: 0.22, fibre: 2.7, salt: 0.9, calciumMg: 338, ironMg: 2 }

- id: wholemeal-flour
  name: wholemeal flour
  terms: [flour]
  aisle: baking
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 2.6
  usdaId: '20080' # Wheat flour, whole-grain
  nutrients: { kcal: 340, protein: 13.21, fat: 2.5, saturatedFat: 0.43, carbohydrate: 61.27, sugars: 0.41, fibre: 10.7, salt: 0.01, calciumMg: 34, ironMg: 3.6 }

- id: strong-white-flour
  name: strong white flour
  terms: [flour]
  aisle: baking
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 2.8
  usdaId: '20129' # Wheat flours, bread, unenriched
  nutrients: { kcal: 361, protein: 11.98, fat: 1.66, saturatedFat: 0.24, carbohydrate: 70.13, sugars: 0.31, fibre: 2.4, salt: 0.01, calciumMg: 15, ironMg: 0.9 }

- id: spelt-flour
  name: wholemeal spelt flour
  terms: [spelt flour, flour]
  aisle: baking
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 2.6
  usdaId: '20140' # Spelt, uncooked
  isUsdaSubstitute: true
  nutrients: { kcal: 338, protein: 14.57, fat: 2.43, saturatedFat: 0.41, carbohydrate: 59.49, sugars: 6.82, fibre: 10.7, salt: 0.02, calciumMg: 27, ironMg: 4.44 }

- id: rye-flour
  name: rye flour
  terms: [flour]
  aisle: baking
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 2.2
  usdaId: '20064' # Rye flour, medium
  nutrients: { kcal: 349, protein: 10.88, fat: 1.52, saturatedFat: 0.18, carbohydrate: 63.63, sugars: 1.1, fibre: 11.8, salt: 0.01, calciumMg: 24, ironMg: 2.54 }

- id: gluten-free-flour
  name: gluten-free plain flour
  terms: [gluten free flour, flour]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 3
  usdaId: '20061' # Rice flour, white, unenriched
  isUsdaSubstitute: true
  nutrients: { kcal: 366, protein: 5.95, fat: 1.42, saturatedFat: 0.39, carbohydrate: 77.73, sugars: 0.12, fibre: 2.4, salt: 0, calciumMg: 10, ironMg: 0.35 }

- id: rice-flour
  name: rice flour
  terms: [flour]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 3.3
  usdaId: '20061' # Rice flour, white, unenriched
  nutrients: { kcal: 366, protein: 5.95, fat: 1.42, saturatedFat: 0.39, carbohydrate: 77.73, sugars: 0.12, fibre: 2.4, salt: 0, calciumMg: 10, ironMg: 0.35 }

- id: buckwheat-flour
  name: gluten-free buckwheat flour
  terms: [buckwheat flour, flour]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 2.5
  usdaId: '20011' # Buckwheat flour, whole-groat
  nutrients: { kcal: 335, protein: 12.62, fat: 3.1, saturatedFat: 0.68, carbohydrate: 60.59, sugars: 2.6, fibre: 10, salt: 0.03, calciumMg: 41, ironMg: 4.06 }

- id: gram-flour
  name: gluten-free gram flour
  terms: [gram flour, flour]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  gramsPerTeaspoon: 2
  usdaId: '16157' # Chickpea flour (besan)
  nutrients: { kcal: 387, protein: 22.39, fat: 6.69, saturatedFat: 0.69, carbohydrate: 47.02, sugars: 10.85, fibre: 10.8, salt: 0.16, calciumMg: 45, ironMg: 4.86 }

- id: masa-harina
  name: masa harina
  terms: [masa, flour]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 2.4
  usdaId: '20019' # Corn flour, masa, unenriched, white
  nutrients: { kcal: 363, protein: 8.46, fat: 3.69, saturatedFat: 0.53, carbohydrate: 70.19, sugars: 1.61, fibre: 6.4, salt: 0.01, calciumMg: 138, ironMg: 1.47 }

- id: cornflour
  name: cornflour
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 2.7
  usdaId: '20027' # Cornstarch
  nutrients: { kcal: 381, protein: 0.26, fat: 0.05, saturatedFat: 0.01, carbohydrate: 90.37, sugars: 0, fibre: 0.9, salt: 0.02, calciumMg: 2, ironMg: 0.47 }

- id: baking-powder
  name: gluten-free baking powder
  terms: [baking powder]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4
  usdaId: '18370' # Leavening agents, baking powder, double-acting, straight phosphate
  estimatedNutrients: [calciumMg]
  nutrients: { kcal: 51, protein: 0.1, fat: 0, saturatedFat: 0, carbohydrate: 23.9, sugars: 0, fibre: 0.2, salt: 19.73, calciumMg: 1100, ironMg: 11.27 }

- id: bicarbonate-of-soda
  name: bicarbonate of soda
  terms: [bicarbonate]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.6
  usdaId: '18372' # Leavening agents, baking soda
  nutrients: { kcal: 0, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0, sugars: 0, fibre: 0, salt: 68.4, calciumMg: 0, ironMg: 0 }

- id: dried-yeast
  name: fast-action dried yeast
  terms: [dried yeast, yeast]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 3
  usdaId: '18375' # Leavening agents, yeast, baker's, active dry
  nutrients: { kcal: 325, protein: 40.44, fat: 7.61, saturatedFat: 1, carbohydrate: 14.32, sugars: 0, fibre: 26.9, salt: 0.13, calciumMg: 30, ironMg: 2.17 }

- id: caster-sugar
  name: caster sugar
  terms: [sugar]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.2
  usdaId: '19335' # Sugars, granulated
  nutrients: { kcal: 387, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 99.98, sugars: 99.8, fibre: 0, salt: 0, calciumMg: 1, ironMg: 0.05 }

- id: brown-sugar
  name: soft light brown sugar
  terms: [brown sugar, sugar]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.2
  usdaId: '19334' # Sugars, brown
  nutrients: { kcal: 380, protein: 0.12, fat: 0, saturatedFat: 0, carbohydrate: 98.09, sugars: 97.02, fibre: 0, salt: 0.07, calciumMg: 83, ironMg: 0.71 }

- id: icing-sugar
  name: icing sugar
  terms: [sugar]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 2.5
  usdaId: '19336' # Sugars, powdered
  nutrients: { kcal: 389, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 99.77, sugars: 97.81, fibre: 0, salt: 0.01, calciumMg: 1, ironMg: 0.06 }

- id: vanilla
  name: alcohol-free vanilla flavouring
  terms: [vanilla]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 4.5
  gramsPerMl: 0.9
  usdaId: '02052' # Vanilla extract, imitation, no alcohol
  nutrients: { kcal: 56, protein: 0.03, fat: 0, saturatedFat: 0, carbohydrate: 14.4, sugars: 14.4, fibre: 0, salt: 0.01, calciumMg: 3, ironMg: 0.05 }

- id: rose-water
  name: alcohol-free rose water
  terms: [rose water]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '14555' # Water, bottled, generic
  isUsdaSubstitute: true
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 0, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.01, calciumMg: 10, ironMg: 0 }

- id: cocoa
  name: cocoa powder
  terms: [cocoa]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: [caffeine]
  traitMinGrams: 3
  gramsPerTeaspoon: 2
  usdaId: '19165' # Cocoa, dry powder, unsweetened
  nutrients: { kcal: 228, protein: 19.6, fat: 13.7, saturatedFat: 8.07, carbohydrate: 20.9, sugars: 1.75, fibre: 37, salt: 0.05, calciumMg: 128, ironMg: 13.86 }

- id: dark-chocolate
  name: dark chocolate
  terms: [chocolate]
  aisle: baking
  origins: [dairy]
  allergens: [milk, soy]
  traits: [caffeine, lactose]
  traitMinGrams: 6
  usdaId: '19904' # Chocolate, dark, 70-85% cacao solids
  nutrients: { kcal: 598, protein: 7.79, fat: 42.63, saturatedFat: 24.49, carbohydrate: 35, sugars: 23.99, fibre: 10.9, salt: 0.05, calciumMg: 73, ironMg: 11.9 }

- id: vegan-dark-chocolate
  name: "dairy-free, soya-free dark chocolate"
  terms: [vegan dark chocolate, chocolate]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: [caffeine]
  traitMinGrams: 6
  usdaId: '19904' # Chocolate, dark, 70-85% cacao solids
  nutrients: { kcal: 598, protein: 7.79, fat: 42.63, saturatedFat: 24.49, carbohydrate: 35, sugars: 23.99, fibre: 10.9, salt: 0.05, calciumMg: 73, ironMg: 11.9 }

- id: milk-powder
  name: skimmed milk powder
  terms: [milk powder]
  aisle: baking
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 2.5
  usdaId: '01091' # Milk, dry, nonfat, regular, without added vitamin A and vitamin D
  nutrients: { kcal: 362, protein: 36.16, fat: 0.77, saturatedFat: 0.5, carbohydrate: 51.98, sugars: 51.98, fibre: 0, salt: 1.34, calciumMg: 1257, ironMg: 0.32 }

- id: evaporated-milk
  name: evaporated milk
  terms: [milk]
  aisle: baking
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5.3
  gramsPerMl: 1.06
  usdaId: '01214' # Milk, canned, evaporated, without added vitamin A and vitamin D
  nutrients: { kcal: 135, protein: 6.81, fat: 7.56, saturatedFat: 4.59, carbohydrate: 10.04, sugars: 10.04, fibre: 0, salt: 0.27, calciumMg: 261, ironMg: 0.19 }

- id: condensed-milk
  name: condensed milk
  terms: [milk]
  aisle: baking
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 6.5
  gramsPerMl: 1.3
  usdaId: '01095' # Milk, canned, condensed, sweetened
  nutrients: { kcal: 321, protein: 7.91, fat: 8.7, saturatedFat: 5.49, carbohydrate: 54.4, sugars: 54.4, fibre: 0, salt: 0.32, calciumMg: 284, ironMg: 0.19 }

- id: gelatine
  name: powdered gelatine
  terms: [gelatine]
  aisle: baking
  origins: [meat, pork]
  allergens: [sulphite]
  traits: []
  gramsPerTeaspoon: 3
  usdaId: '19177' # Gelatins, dry powder, unsweetened
  nutrients: { kcal: 335, protein: 85.6, fat: 0.1, saturatedFat: 0.07, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.49, calciumMg: 55, ironMg: 1.11 }

- id: agar
  name: agar powder
  terms: [agar]
  aisle: baking
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 2
  usdaId: '11663' # Seaweed, agar, dried
  nutrients: { kcal: 306, protein: 6.21, fat: 0.3, saturatedFat: 0.06, carbohydrate: 73.18, sugars: 2.97, fibre: 7.7, salt: 0.26, calciumMg: 625, ironMg: 21.4 }
