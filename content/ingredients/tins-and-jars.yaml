- id: chickpeas
  name: drained tinned chickpeas
  terms: [chickpeas]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: []
  groups: [pulse]
  usdaId: '16359' # Chickpeas (garbanzo beans, bengal gram), mature seeds, canned, drained, rinsed in tap water
  nutrients: { kcal: 138, protein: 7.04, fat: 2.47, saturatedFat: 0.21, carbohydrate: 16.57, sugars: 4, fibre: 6.3, salt: 0.53, calciumMg: 43, ironMg: 0.98 }

- id: cannellini-beans
  name: drained tinned cannellini beans
  terms: [cannellini beans, beans, cannellini]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: []
  groups: [pulse]
  usdaId: '16051' # Beans, white, mature seeds, canned
  isUsdaSubstitute: true
  nutrients: { kcal: 114, protein: 7.26, fat: 0.29, saturatedFat: 0.07, carbohydrate: 16.4, sugars: 0.29, fibre: 4.8, salt: 0.85, calciumMg: 73, ironMg: 2.99 }

- id: butter-beans
  name: drained tinned butter beans
  terms: [butter beans, beans]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: []
  groups: [pulse]
  usdaId: '16072' # Lima beans, large, mature seeds, cooked, boiled, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 115, protein: 7.8, fat: 0.38, saturatedFat: 0.09, carbohydrate: 13.88, sugars: 2.9, fibre: 7, salt: 0.4, calciumMg: 17, ironMg: 2.39 }

- id: haricot-beans
  name: drained tinned haricot beans
  terms: [haricot beans, beans]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16038' # Beans, navy, mature seeds, cooked, boiled, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 140, protein: 8.23, fat: 0.62, saturatedFat: 0.1, carbohydrate: 15.55, sugars: 0.37, fibre: 10.5, salt: 0.4, calciumMg: 69, ironMg: 2.36 }

- id: kidney-beans
  name: drained tinned kidney beans
  terms: [kidney beans, beans]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16145' # Beans, kidney, red, mature seeds, canned, drained solids
  nutrients: { kcal: 124, protein: 7.98, fat: 1.05, saturatedFat: 0.18, carbohydrate: 15.99, sugars: 3.8, fibre: 5.5, salt: 0.58, calciumMg: 57, ironMg: 1.5 }

- id: black-beans
  name: drained tinned black beans
  terms: [black beans, beans]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16015' # Beans, black, mature seeds, cooked, boiled, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 132, protein: 8.86, fat: 0.54, saturatedFat: 0.14, carbohydrate: 15.01, sugars: 0.32, fibre: 8.7, salt: 0.4, calciumMg: 27, ironMg: 2.1 }

- id: borlotti-beans
  name: drained tinned borlotti beans
  terms: [borlotti beans, beans, borlotti]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16020' # Beans, cranberry (roman), mature seeds, cooked, boiled, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [sugars, salt]
  nutrients: { kcal: 136, protein: 9.34, fat: 0.46, saturatedFat: 0.12, carbohydrate: 15.86, sugars: 0.3, fibre: 8.6, salt: 0.4, calciumMg: 50, ironMg: 2.09 }

- id: pinto-beans
  name: drained tinned pinto beans
  terms: [pinto beans, beans]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16043' # Beans, pinto, mature seeds, cooked, boiled, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 143, protein: 9.01, fat: 0.65, saturatedFat: 0.14, carbohydrate: 17.22, sugars: 0.34, fibre: 9, salt: 0.4, calciumMg: 46, ironMg: 2.09 }

- id: black-eyed-beans
  name: drained tinned black-eyed beans
  terms: [black eyed beans, beans]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16063' # Cowpeas, common (blackeyes, crowder, southern), mature seeds, cooked, boiled, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 116, protein: 7.73, fat: 0.53, saturatedFat: 0.14, carbohydrate: 14.26, sugars: 3.3, fibre: 6.5, salt: 0.4, calciumMg: 24, ironMg: 2.51 }

- id: cooked-lentils
  name: drained tinned green lentils
  terms: [lentils]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16070' # Lentils, mature seeds, cooked, boiled, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 116, protein: 9.02, fat: 0.38, saturatedFat: 0.05, carbohydrate: 12.23, sugars: 1.8, fibre: 7.9, salt: 0.3, calciumMg: 19, ironMg: 3.33 }

- id: chopped-tomatoes
  name: tinned chopped tomatoes
  terms: [tomatoes, tomato]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 15
  groups: [produce]
  usdaId: '11885' # Tomatoes, red, ripe, canned, packed in tomato juice, no salt added
  nutrients: { kcal: 16, protein: 0.79, fat: 0.25, saturatedFat: 0.03, carbohydrate: 2.55, sugars: 2.55, fibre: 1.9, salt: 0.03, calciumMg: 33, ironMg: 0.57 }

- id: passata
  name: passata
  terms: [tomato]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 15
  groups: [produce]
  gramsPerTeaspoon: 5.2
  gramsPerMl: 1.04
  usdaId: '11547' # Tomato products, canned, puree, without salt added
  isUsdaSubstitute: true
  nutrients: { kcal: 38, protein: 1.65, fat: 0.21, saturatedFat: 0.03, carbohydrate: 7.08, sugars: 4.83, fibre: 1.9, salt: 0.07, calciumMg: 18, ironMg: 1.78 }

- id: tomato-puree
  name: tomato purée
  terms: [tomato puree]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 3
  gramsPerTeaspoon: 5.3
  usdaId: '11546' # Tomato products, canned, paste, without salt added
  nutrients: { kcal: 82, protein: 4.32, fat: 0.47, saturatedFat: 0.1, carbohydrate: 14.81, sugars: 12.18, fibre: 4.1, salt: 0.15, calciumMg: 36, ironMg: 2.98 }

- id: sun-dried-tomatoes
  name: drained sun-dried tomatoes
  terms: [sun dried tomatoes, sun-dried tomatoes, tomatoes, tomato]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 5
  usdaId: '11956' # Tomatoes, sun-dried, packed in oil, drained
  estimatedNutrients: [sugars]
  nutrients: { kcal: 213, protein: 5.06, fat: 14.08, saturatedFat: 1.89, carbohydrate: 17.53, sugars: 12, fibre: 5.8, salt: 0.67, calciumMg: 47, ironMg: 2.68 }

- id: roasted-peppers
  name: drained roasted red peppers
  terms: [red peppers, peppers]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 20
  groups: [produce]
  usdaId: '11823' # Peppers, sweet, red, cooked, boiled, drained, without salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 28, protein: 0.92, fat: 0.2, saturatedFat: 0.03, carbohydrate: 5.5, sugars: 4.39, fibre: 1.2, salt: 0.7, calciumMg: 9, ironMg: 0.46 }

- id: artichoke-hearts
  name: drained tinned artichoke hearts
  terms: [artichoke hearts, artichokes]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11703' # Artichokes, (globe or french), frozen, cooked, boiled, drained, with salt
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 45, protein: 3.11, fat: 0.5, saturatedFat: 0.12, carbohydrate: 4.58, sugars: 0.84, fibre: 4.6, salt: 0.6, calciumMg: 21, ironMg: 0.56 }

- id: black-olives
  name: pitted black olives
  terms: [black olives, olives]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [salty]
  traitMinGrams: 8
  usdaId: '09193' # Olives, ripe, canned (small-extra large)
  nutrients: { kcal: 115, protein: 0.84, fat: 10.68, saturatedFat: 1.42, carbohydrate: 3.06, sugars: 0, fibre: 3.2, salt: 1.84, calciumMg: 88, ironMg: 3.3 }

- id: green-olives
  name: pitted green olives
  terms: [green olives, olives]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [salty]
  traitMinGrams: 5
  usdaId: '09195' # Olives, pickled, canned or bottled, green
  nutrients: { kcal: 145, protein: 1.03, fat: 15.32, saturatedFat: 2.03, carbohydrate: 0.54, sugars: 0.54, fibre: 3.3, salt: 3.89, calciumMg: 52, ironMg: 0.49 }

- id: capers
  name: capers
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic, salty]
  gramsPerTeaspoon: 2.9
  usdaId: '02054' # Capers, canned
  nutrients: { kcal: 23, protein: 2.36, fat: 0.86, saturatedFat: 0.23, carbohydrate: 1.69, sugars: 0.41, fibre: 3.2, salt: 5.87, calciumMg: 40, ironMg: 1.67 }

- id: gherkin
  name: gherkin
  pluralName: gherkins
  aisle: tins_and_jars
  origins: [plant]
  allergens: [mustard, sulphite]
  traits: [acidic, salty]
  gramsPerPiece: 30
  usdaId: '11937' # Pickles, cucumber, dill or kosher dill
  nutrients: { kcal: 12, protein: 0.5, fat: 0.3, saturatedFat: 0.08, carbohydrate: 1.41, sugars: 1.07, fibre: 1, salt: 2.02, calciumMg: 57, ironMg: 0.26 }

- id: water-chestnuts
  name: drained water chestnuts
  terms: [water chestnuts]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [rough]
  usdaId: '11590' # Waterchestnuts, chinese, canned, solids and liquids
  nutrients: { kcal: 50, protein: 0.88, fat: 0.06, saturatedFat: 0.02, carbohydrate: 9.8, sugars: 2.46, fibre: 2.5, salt: 0.02, calciumMg: 4, ironMg: 0.87 }

- id: jackfruit
  name: drained tinned young jackfruit
  terms: [jackfruit]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11961' # Hearts of palm, canned
  isUsdaSubstitute: true
  estimatedNutrients: [sugars, salt]
  nutrients: { kcal: 28, protein: 2.52, fat: 0.62, saturatedFat: 0.13, carbohydrate: 2.22, sugars: 0.5, fibre: 2.4, salt: 0.6, calciumMg: 58, ironMg: 3.13 }

- id: pumpkin-puree
  name: tinned pumpkin purée
  terms: [pumpkin puree, pumpkin]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerTeaspoon: 5
  usdaId: '11424' # Pumpkin, canned, without salt
  nutrients: { kcal: 34, protein: 1.1, fat: 0.28, saturatedFat: 0.15, carbohydrate: 5.19, sugars: 3.3, fibre: 2.9, salt: 0.01, calciumMg: 26, ironMg: 1.39 }

- id: chestnuts
  name: cooked peeled chestnuts
  terms: [chestnuts]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [nut]
  traits: []
  usdaId: '12101' # Nuts, chestnuts, european, boiled and steamed
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 131, protein: 2, fat: 1.38, saturatedFat: 0.26, carbohydrate: 23.76, sugars: 7, fibre: 4, salt: 0.07, calciumMg: 46, ironMg: 1.73 }

- id: coconut-milk
  name: tinned coconut milk
  terms: [coconut milk]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: []
  gramsPerTeaspoon: 4.9
  gramsPerMl: 0.98
  usdaId: '12118' # Nuts, coconut milk, canned (liquid expressed from grated meat and water)
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 197, protein: 2.02, fat: 21.33, saturatedFat: 18.91, carbohydrate: 2.81, sugars: 2, fibre: 0, salt: 0.03, calciumMg: 18, ironMg: 3.3 }

- id: light-coconut-milk
  name: tinned light coconut milk
  terms: [light coconut milk, coconut milk]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '12118' # Nuts, coconut milk, canned (liquid expressed from grated meat and water)
  isUsdaSubstitute: true
  estimatedNutrients: [kcal, protein, fat, saturatedFat, carbohydrate, sugars, fibre, calciumMg, ironMg]
  nutrients: { kcal: 73, protein: 0.7, fat: 7, saturatedFat: 6.2, carbohydrate: 1.6, sugars: 0.8, fibre: 0, salt: 0.03, calciumMg: 6, ironMg: 1.1 }

- id: tinned-tuna
  name: drained tinned tuna in spring water
  terms: [tinned tuna, tuna, fish]
  aisle: tins_and_jars
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  usdaId: '15121' # Fish, tuna, light, canned in water, drained solids
  nutrients: { kcal: 86, protein: 19.44, fat: 0.96, saturatedFat: 0.21, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.62, calciumMg: 17, ironMg: 1.63 }

- id: tinned-salmon
  name: drained tinned salmon
  terms: [tinned salmon, salmon, fish]
  aisle: tins_and_jars
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  usdaId: '15260' # Fish, salmon, pink, canned, drained solids
  nutrients: { kcal: 138, protein: 23.1, fat: 5.02, saturatedFat: 0.9, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.95, calciumMg: 283, ironMg: 0.77 }

- id: tinned-sardines
  name: drained tinned sardines
  terms: [tinned sardines, sardines, fish]
  aisle: tins_and_jars
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  usdaId: '15088' # Fish, sardine, Atlantic, canned in oil, drained solids with bone
  nutrients: { kcal: 208, protein: 24.62, fat: 11.45, saturatedFat: 1.53, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.77, calciumMg: 382, ironMg: 2.92 }

- id: tinned-mackerel
  name: drained tinned mackerel
  terms: [tinned mackerel, mackerel, fish]
  aisle: tins_and_jars
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  usdaId: '15048' # Fish, mackerel, jack, canned, drained solids
  estimatedNutrients: [calciumMg]
  nutrients: { kcal: 156, protein: 23.19, fat: 6.3, saturatedFat: 1.86, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.95, calciumMg: 30, ironMg: 2.04 }

- id: tinned-crab
  name: drained tinned crab
  terms: [tinned crab, crab]
  aisle: tins_and_jars
  origins: [shellfish]
  allergens: [crustacean, sulphite]
  traits: [strong_smell]
  usdaId: '15141' # Crustaceans, crab, blue, canned
  nutrients: { kcal: 83, protein: 17.88, fat: 0.74, saturatedFat: 0.2, carbohydrate: 0, sugars: 0, fibre: 0, salt: 1.41, calciumMg: 91, ironMg: 0.5 }

- id: anchovy
  name: anchovy fillet
  pluralName: anchovy fillets
  terms: [anchovy, anchovies]
  aisle: tins_and_jars
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell, salty]
  uncookedTrait: raw_fish
  gramsPerPiece: 4
  usdaId: '15002' # Fish, anchovy, european, canned in oil, drained solids
  nutrients: { kcal: 210, protein: 28.89, fat: 9.71, saturatedFat: 2.2, carbohydrate: 0, sugars: 0, fibre: 0, salt: 9.17, calciumMg: 232, ironMg: 4.63 }

- id: tinned-peaches
  name: drained tinned peaches in juice
  terms: [tinned peaches, peaches, peach, fruit]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '09238' # Peaches, canned, juice pack, solids and liquids
  nutrients: { kcal: 44, protein: 0.63, fat: 0.03, saturatedFat: 0, carbohydrate: 10.27, sugars: 10.27, fibre: 1.3, salt: 0.01, calciumMg: 6, ironMg: 0.27 }

- id: tinned-pears
  name: drained tinned pears in juice
  terms: [tinned pears, pears, fruit]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 60
  groups: [produce]
  usdaId: '09254' # Pears, canned, juice pack, solids and liquids
  nutrients: { kcal: 50, protein: 0.34, fat: 0.07, saturatedFat: 0, carbohydrate: 11.34, sugars: 9.7, fibre: 1.6, salt: 0.01, calciumMg: 9, ironMg: 0.29 }

- id: tinned-apricots
  name: drained tinned apricots in juice
  terms: [tinned apricots, apricots, fruit]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  groups: [produce]
  usdaId: '09024' # Apricots, canned, juice pack, with skin, solids and liquids
  nutrients: { kcal: 48, protein: 0.63, fat: 0.04, saturatedFat: 0, carbohydrate: 10.74, sugars: 10.74, fibre: 1.6, salt: 0.01, calciumMg: 12, ironMg: 0.3 }

- id: tinned-lychees
  name: drained tinned lychees
  terms: [tinned lychees, lychees, fruit]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 60
  groups: [produce]
  usdaId: '09164' # Litchis, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 66, protein: 0.83, fat: 0.44, saturatedFat: 0.1, carbohydrate: 15.23, sugars: 15.23, fibre: 1.3, salt: 0, calciumMg: 5, ironMg: 0.31 }

- id: apple-puree
  name: unsweetened apple purée
  terms: [apple puree, apple purée, apple]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce, plain_starch]
  gramsPerTeaspoon: 5
  usdaId: '09019' # Applesauce, canned, unsweetened, without added ascorbic acid (includes USDA commodity)
  nutrients: { kcal: 42, protein: 0.17, fat: 0.1, saturatedFat: 0.01, carbohydrate: 10.17, sugars: 9.39, fibre: 1.1, salt: 0.01, calciumMg: 4, ironMg: 0.23 }

- id: peanut-butter
  name: smooth peanut butter
  terms: [peanut butter]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [peanut]
  traits: []
  gramsPerTeaspoon: 5.3
  usdaId: '16398' # Peanut butter, smooth style, without salt
  nutrients: { kcal: 598, protein: 22.21, fat: 51.36, saturatedFat: 10.32, carbohydrate: 17.31, sugars: 10.49, fibre: 5, salt: 0.04, calciumMg: 49, ironMg: 1.74 }

- id: almond-butter
  name: smooth almond butter
  terms: [almond butter]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [nut]
  traits: []
  gramsPerTeaspoon: 5.3
  usdaId: '12195' # Nuts, almond butter, plain, without salt added
  nutrients: { kcal: 614, protein: 20.96, fat: 55.5, saturatedFat: 4.15, carbohydrate: 8.52, sugars: 4.43, fibre: 10.3, salt: 0.02, calciumMg: 347, ironMg: 3.49 }

- id: cashew-butter
  name: smooth cashew butter
  terms: [cashew butter]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [nut]
  traits: []
  gramsPerTeaspoon: 5.3
  usdaId: '12088' # Nuts, cashew butter, plain, without salt added
  estimatedNutrients: [sugars]
  nutrients: { kcal: 587, protein: 17.56, fat: 49.41, saturatedFat: 9.76, carbohydrate: 25.57, sugars: 5, fibre: 2, salt: 0.04, calciumMg: 43, ironMg: 5.03 }

- id: tahini
  name: tahini
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sesame]
  traits: []
  gramsPerTeaspoon: 5
  usdaId: '12166' # Seeds, sesame butter, tahini, from roasted and toasted kernels (most common type)
  nutrients: { kcal: 595, protein: 17, fat: 53.76, saturatedFat: 7.53, carbohydrate: 11.89, sugars: 0.49, fibre: 9.3, salt: 0.29, calciumMg: 426, ironMg: 8.95 }

- id: honey
  name: pasteurised honey
  terms: [honey]
  aisle: tins_and_jars
  origins: [honey]
  allergens: []
  traits: []
  gramsPerTeaspoon: 7.1
  gramsPerMl: 1.42
  usdaId: '19296' # Honey
  nutrients: { kcal: 304, protein: 0.3, fat: 0, saturatedFat: 0, carbohydrate: 82.2, sugars: 82.12, fibre: 0.2, salt: 0.01, calciumMg: 6, ironMg: 0.42 }

- id: maple-syrup
  name: maple syrup
  terms: [syrup, maple]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 6.6
  gramsPerMl: 1.32
  usdaId: '19353' # Syrups, maple
  nutrients: { kcal: 260, protein: 0.04, fat: 0.06, saturatedFat: 0.01, carbohydrate: 67.04, sugars: 60.46, fibre: 0, salt: 0.03, calciumMg: 102, ironMg: 0.11 }

- id: golden-syrup
  name: golden syrup
  terms: [syrup]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 7
  gramsPerMl: 1.4
  usdaId: '19350' # Syrups, corn, light
  isUsdaSubstitute: true
  nutrients: { kcal: 283, protein: 0, fat: 0.2, saturatedFat: 0, carbohydrate: 76.79, sugars: 76.77, fibre: 0, salt: 0.15, calciumMg: 13, ironMg: 0 }

- id: black-treacle
  name: black treacle
  terms: [treacle]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: []
  gramsPerTeaspoon: 7
  gramsPerMl: 1.4
  usdaId: '19304' # Molasses
  nutrients: { kcal: 290, protein: 0, fat: 0.1, saturatedFat: 0.02, carbohydrate: 74.73, sugars: 74.72, fibre: 0, salt: 0.09, calciumMg: 205, ironMg: 4.72 }

- id: raspberry-jam
  name: seedless raspberry jam
  terms: [raspberry jam, jam]
  aisle: tins_and_jars
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 6.7
  usdaId: '19297' # Jams and preserves
  nutrients: { kcal: 278, protein: 0.37, fat: 0.07, saturatedFat: 0.01, carbohydrate: 67.76, sugars: 48.5, fibre: 1.1, salt: 0.08, calciumMg: 20, ironMg: 0.49 }

- id: apricot-jam
  name: apricot jam
  terms: [jam]
  aisle: tins_and_jars
  origins: [plant]
  allergens: [sulphite]
  traits: []
  gramsPerTeaspoon: 6.7
  usdaId: '19719' # Jams and preserves, apricot
  nutrients: { kcal: 242, protein: 0.7, fat: 0.2, saturatedFat: 0.01, carbohydrate: 64.1, sugars: 43.4, fibre: 0.3, salt: 0.1, calciumMg: 20, ironMg: 0.49 }
