- id: egg
  name: egg
  pluralName: eggs
  terms: [yolk]
  aisle: dairy_and_eggs
  origins: [egg]
  allergens: [egg]
  traits: []
  uncookedTrait: raw_egg
  gramsPerPiece: 50
  usdaId: '01123' # Egg, whole, raw, fresh
  nutrients: { kcal: 143, protein: 12.56, fat: 9.51, saturatedFat: 3.13, carbohydrate: 0.72, sugars: 0.37, fibre: 0, salt: 0.35, calciumMg: 56, ironMg: 1.75 }

- id: egg-yolk
  name: egg yolk
  pluralName: egg yolks
  terms: [yolk, egg]
  aisle: dairy_and_eggs
  origins: [egg]
  allergens: [egg]
  traits: []
  uncookedTrait: raw_egg
  gramsPerPiece: 17
  usdaId: '01125' # Egg, yolk, raw, fresh
  nutrients: { kcal: 322, protein: 15.86, fat: 26.54, saturatedFat: 9.55, carbohydrate: 3.59, sugars: 0.56, fibre: 0, salt: 0.12, calciumMg: 129, ironMg: 2.73 }

- id: egg-white
  name: egg white
  pluralName: egg whites
  terms: [egg]
  aisle: dairy_and_eggs
  origins: [egg]
  allergens: [egg]
  traits: []
  uncookedTrait: raw_egg
  gramsPerPiece: 33
  usdaId: '01124' # Egg, white, raw, fresh
  nutrients: { kcal: 52, protein: 10.9, fat: 0.17, saturatedFat: 0, carbohydrate: 0.73, sugars: 0.71, fibre: 0, salt: 0.41, calciumMg: 7, ironMg: 0.08 }

- id: whole-milk
  name: whole milk
  terms: [milk]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '01211' # Milk, whole, 3.25% milkfat, without added vitamin A and vitamin D
  nutrients: { kcal: 61, protein: 3.15, fat: 3.27, saturatedFat: 1.86, carbohydrate: 5.05, sugars: 5.05, fibre: 0, salt: 0.11, calciumMg: 113, ironMg: 0.03 }

- id: semi-skimmed-milk
  name: semi-skimmed milk
  terms: [milk]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '01174' # Milk, reduced fat, fluid, 2% milkfat, without added vitamin A and vitamin D
  nutrients: { kcal: 50, protein: 3.3, fat: 1.98, saturatedFat: 1.26, carbohydrate: 5.06, sugars: 5.06, fibre: 0, salt: 0.12, calciumMg: 120, ironMg: 0.02 }

- id: lactose-free-milk
  name: lactose-free whole milk
  terms: [lactose free milk, milk]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '01211' # Milk, whole, 3.25% milkfat, without added vitamin A and vitamin D
  isUsdaSubstitute: true
  nutrients: { kcal: 61, protein: 3.15, fat: 3.27, saturatedFat: 1.86, carbohydrate: 5.05, sugars: 5.05, fibre: 0, salt: 0.11, calciumMg: 113, ironMg: 0.03 }

- id: buttermilk
  name: buttermilk
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '01088' # Milk, buttermilk, fluid, cultured, lowfat
  nutrients: { kcal: 40, protein: 3.31, fat: 0.88, saturatedFat: 0.55, carbohydrate: 4.79, sugars: 4.79, fibre: 0, salt: 0.47, calciumMg: 116, ironMg: 0.05 }

- id: natural-yoghurt
  name: natural yoghurt
  terms: [yoghurt]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '01116' # Yogurt, plain, whole milk, 8 grams protein per 8 ounce
  nutrients: { kcal: 61, protein: 3.47, fat: 3.25, saturatedFat: 2.1, carbohydrate: 4.66, sugars: 4.66, fibre: 0, salt: 0.12, calciumMg: 121, ironMg: 0.05 }

- id: greek-yoghurt
  name: Greek yoghurt
  terms: [yoghurt]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5.25
  gramsPerMl: 1.05
  usdaId: '01293' # Yogurt, Greek, plain, whole milk
  nutrients: { kcal: 97, protein: 9, fat: 5, saturatedFat: 2.4, carbohydrate: 4, sugars: 4, fibre: 0, salt: 0.09, calciumMg: 100, ironMg: 0 }

- id: low-fat-yoghurt
  name: low-fat natural yoghurt
  terms: [low fat yoghurt, yoghurt]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '01117' # Yogurt, plain, low fat, 12 grams protein per 8 ounce
  nutrients: { kcal: 63, protein: 5.25, fat: 1.55, saturatedFat: 1, carbohydrate: 7.04, sugars: 7.04, fibre: 0, salt: 0.17, calciumMg: 183, ironMg: 0.08 }

- id: lactose-free-yoghurt
  name: lactose-free natural yoghurt
  terms: [lactose free yoghurt, yoghurt]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: []
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '01116' # Yogurt, plain, whole milk, 8 grams protein per 8 ounce
  isUsdaSubstitute: true
  nutrients: { kcal: 61, protein: 3.47, fat: 3.25, saturatedFat: 2.1, carbohydrate: 4.66, sugars: 4.66, fibre: 0, salt: 0.12, calciumMg: 121, ironMg: 0.05 }

- id: skyr
  name: skyr
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  usdaId: '01256' # Yogurt, Greek, plain, nonfat
  isUsdaSubstitute: true
  nutrients: { kcal: 59, protein: 10.19, fat: 0.39, saturatedFat: 0.12, carbohydrate: 3.6, sugars: 3.24, fibre: 0, salt: 0.09, calciumMg: 110, ironMg: 0.07 }

- id: quark
  name: quark
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  usdaId: '01256' # Yogurt, Greek, plain, nonfat
  isUsdaSubstitute: true
  nutrients: { kcal: 59, protein: 10.19, fat: 0.39, saturatedFat: 0.12, carbohydrate: 3.6, sugars: 3.24, fibre: 0, salt: 0.09, calciumMg: 110, ironMg: 0.07 }

- id: butter
  name: unsalted butter
  terms: [butter]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  traitMinGrams: 15
  gramsPerTeaspoon: 4.7
  usdaId: '01145' # Butter, without salt
  nutrients: { kcal: 717, protein: 0.85, fat: 81.11, saturatedFat: 50.49, carbohydrate: 0.06, sugars: 0.06, fibre: 0, salt: 0.03, calciumMg: 24, ironMg: 0.02 }

- id: ghee
  name: ghee
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: []
  gramsPerTeaspoon: 4.3
  usdaId: '01003' # Butter oil, anhydrous
  nutrients: { kcal: 876, protein: 0.28, fat: 99.48, saturatedFat: 61.92, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.01, calciumMg: 4, ironMg: 0 }

- id: single-cream
  name: single cream
  terms: [cream]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '01050' # Cream, fluid, light (coffee cream or table cream)
  nutrients: { kcal: 191, protein: 2.96, fat: 19.1, saturatedFat: 10.18, carbohydrate: 3.67, sugars: 3.67, fibre: 0, salt: 0.18, calciumMg: 91, ironMg: 0.05 }

- id: double-cream
  name: double cream
  terms: [cream]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '01053' # Cream, fluid, heavy whipping
  isUsdaSubstitute: true
  estimatedNutrients: [kcal, fat, saturatedFat]
  nutrients: { kcal: 450, protein: 2.84, fat: 48, saturatedFat: 30, carbohydrate: 2.92, sugars: 2.92, fibre: 0, salt: 0.07, calciumMg: 66, ironMg: 0.1 }

- id: soured-cream
  name: soured cream
  terms: [cream]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '01056' # Cream, sour, cultured
  nutrients: { kcal: 198, protein: 2.44, fat: 19.35, saturatedFat: 10.14, carbohydrate: 4.63, sugars: 3.41, fibre: 0, salt: 0.08, calciumMg: 101, ironMg: 0.07 }

- id: creme-fraiche
  name: pasteurised half-fat crème fraîche
  terms: [creme fraiche, crème fraîche]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '01178' # Sour cream, reduced fat
  isUsdaSubstitute: true
  nutrients: { kcal: 181, protein: 7, fat: 14.1, saturatedFat: 8.7, carbohydrate: 7, sugars: 0.3, fibre: 0, salt: 0.17, calciumMg: 141, ironMg: 0.06 }

- id: cream-cheese
  name: cream cheese
  terms: [cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  usdaId: '01017' # Cheese, cream
  nutrients: { kcal: 350, protein: 6.15, fat: 34.44, saturatedFat: 20.21, carbohydrate: 5.52, sugars: 3.76, fibre: 0, salt: 0.79, calciumMg: 97, ironMg: 0.11 }

- id: lactose-free-cream-cheese
  name: lactose-free cream cheese
  terms: [cream cheese, cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: []
  gramsPerTeaspoon: 5
  usdaId: '01017' # Cheese, cream
  isUsdaSubstitute: true
  nutrients: { kcal: 350, protein: 6.15, fat: 34.44, saturatedFat: 20.21, carbohydrate: 5.52, sugars: 3.76, fibre: 0, salt: 0.79, calciumMg: 97, ironMg: 0.11 }

- id: cottage-cheese
  name: cottage cheese
  terms: [cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  usdaId: '01012' # Cheese, cottage, creamed, large or small curd
  nutrients: { kcal: 98, protein: 11.12, fat: 4.3, saturatedFat: 1.72, carbohydrate: 3.38, sugars: 2.67, fibre: 0, salt: 0.91, calciumMg: 83, ironMg: 0.07 }

- id: ricotta
  name: pasteurised vegetarian ricotta
  terms: [ricotta, cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  usdaId: '01036' # Cheese, ricotta, whole milk
  nutrients: { kcal: 174, protein: 11.26, fat: 12.98, saturatedFat: 8.29, carbohydrate: 3.04, sugars: 0.27, fibre: 0, salt: 0.21, calciumMg: 207, ironMg: 0.38 }

- id: mascarpone
  name: mascarpone
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  gramsPerTeaspoon: 5
  usdaId: '01017' # Cheese, cream
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 350, protein: 6.15, fat: 34.44, saturatedFat: 20.21, carbohydrate: 5.52, sugars: 3.76, fibre: 0, salt: 0.1, calciumMg: 97, ironMg: 0.11 }

- id: cheddar
  name: pasteurised vegetarian Cheddar
  terms: [cheddar, cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: []
  gramsPerTeaspoon: 2.4
  usdaId: '01009' # Cheese, cheddar
  nutrients: { kcal: 404, protein: 22.87, fat: 33.31, saturatedFat: 18.87, carbohydrate: 3.09, sugars: 0.48, fibre: 0, salt: 1.63, calciumMg: 710, ironMg: 0.14 }

- id: mozzarella
  name: pasteurised vegetarian mozzarella
  terms: [mozzarella, cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  usdaId: '01026' # Cheese, mozzarella, whole milk
  nutrients: { kcal: 300, protein: 22.17, fat: 22.35, saturatedFat: 13.15, carbohydrate: 2.19, sugars: 1.03, fibre: 0, salt: 1.57, calciumMg: 505, ironMg: 0.44 }

- id: feta
  name: pasteurised vegetarian feta
  terms: [feta, cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [salty, lactose]
  traitMinGrams: 10
  usdaId: '01019' # Cheese, feta
  nutrients: { kcal: 264, protein: 14.21, fat: 21.28, saturatedFat: 14.95, carbohydrate: 4.09, sugars: 4.09, fibre: 0, salt: 2.29, calciumMg: 493, ironMg: 0.65 }

- id: halloumi
  name: pasteurised vegetarian halloumi
  terms: [halloumi, cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [salty, lactose]
  traitMinGrams: 10
  usdaId: '01035' # Cheese, provolone
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 351, protein: 25.58, fat: 26.62, saturatedFat: 17.08, carbohydrate: 2.14, sugars: 0.56, fibre: 0, salt: 2.7, calciumMg: 756, ironMg: 0.52 }

- id: paneer
  name: pasteurised paneer
  terms: [cheese, paneer]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  usdaId: '01229' # Cheese, white, queso blanco
  isUsdaSubstitute: true
  estimatedNutrients: [fibre, salt]
  nutrients: { kcal: 310, protein: 20.38, fat: 24.31, saturatedFat: 13.66, carbohydrate: 2.53, sugars: 1.76, fibre: 0, salt: 0.1, calciumMg: 690, ironMg: 0.18 }

- id: parmesan
  name: Parmesan
  terms: [cheese]
  aisle: dairy_and_eggs
  origins: [dairy, animal_rennet]
  allergens: [milk]
  traits: [unpasteurised]
  gramsPerTeaspoon: 1.7
  usdaId: '01033' # Cheese, parmesan, hard
  nutrients: { kcal: 392, protein: 35.75, fat: 25.83, saturatedFat: 16.41, carbohydrate: 3.22, sugars: 0.8, fibre: 0, salt: 3.44, calciumMg: 1184, ironMg: 0.82 }

- id: italian-hard-cheese
  name: pasteurised vegetarian hard cheese
  terms: [italian hard cheese, hard cheese, cheese]
  aisle: dairy_and_eggs
  origins: [dairy, egg]
  allergens: [milk, egg]
  traits: []
  gramsPerTeaspoon: 1.7
  usdaId: '01033' # Cheese, parmesan, hard
  isUsdaSubstitute: true
  nutrients: { kcal: 392, protein: 35.75, fat: 25.83, saturatedFat: 16.41, carbohydrate: 3.22, sugars: 0.8, fibre: 0, salt: 3.44, calciumMg: 1184, ironMg: 0.82 }

- id: gouda
  name: pasteurised Gouda
  terms: [gouda, cheese]
  aisle: dairy_and_eggs
  origins: [dairy, animal_rennet]
  allergens: [milk]
  traits: []
  usdaId: '01022' # Cheese, gouda
  nutrients: { kcal: 356, protein: 24.94, fat: 27.44, saturatedFat: 17.61, carbohydrate: 2.22, sugars: 2.22, fibre: 0, salt: 2.05, calciumMg: 700, ironMg: 0.24 }

- id: goats-cheese
  name: "pasteurised rindless vegetarian goat's cheese"
  terms: [goats cheese, "goat's cheese", cheese]
  aisle: dairy_and_eggs
  origins: [dairy]
  allergens: [milk]
  traits: [lactose]
  usdaId: '01159' # Cheese, goat, soft type
  nutrients: { kcal: 264, protein: 18.52, fat: 21.08, saturatedFat: 14.57, carbohydrate: 0, sugars: 0, fibre: 0, salt: 1.15, calciumMg: 140, ironMg: 1.9 }
