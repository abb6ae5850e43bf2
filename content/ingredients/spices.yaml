- id: salt
  name: salt
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 6
  usdaId: '02047' # Salt, table
  nutrients: { kcal: 0, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0, sugars: 0, fibre: 0, salt: 96.89, calciumMg: 24, ironMg: 0.33 }

- id: black-pepper
  name: black pepper
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  traitMinGrams: 0.07
  gramsPerTeaspoon: 2.3
  usdaId: '02030' # Spices, pepper, black
  nutrients: { kcal: 251, protein: 10.39, fat: 3.26, saturatedFat: 1.39, carbohydrate: 38.65, sugars: 0.64, fibre: 25.3, salt: 0.05, calciumMg: 443, ironMg: 9.71 }

- id: ground-cumin
  name: ground cumin
  terms: [cumin, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 2.1
  usdaId: '02014' # Spices, cumin seed
  nutrients: { kcal: 375, protein: 17.81, fat: 22.27, saturatedFat: 1.53, carbohydrate: 33.74, sugars: 2.25, fibre: 10.5, salt: 0.42, calciumMg: 931, ironMg: 66.36 }

- id: cumin-seeds
  name: cumin seeds
  terms: [cumin, seeds, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [spice]
  gramsPerTeaspoon: 2.1
  usdaId: '02014' # Spices, cumin seed
  nutrients: { kcal: 375, protein: 17.81, fat: 22.27, saturatedFat: 1.53, carbohydrate: 33.74, sugars: 2.25, fibre: 10.5, salt: 0.42, calciumMg: 931, ironMg: 66.36 }

- id: ground-coriander
  name: ground coriander
  terms: [coriander, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 1.8
  usdaId: '02013' # Spices, coriander seed
  estimatedNutrients: [sugars]
  nutrients: { kcal: 298, protein: 12.37, fat: 17.77, saturatedFat: 0.99, carbohydrate: 13.09, sugars: 0, fibre: 41.9, salt: 0.09, calciumMg: 709, ironMg: 16.32 }

- id: turmeric
  name: ground turmeric
  terms: [turmeric, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 3
  usdaId: '02043' # Spices, turmeric, ground
  nutrients: { kcal: 312, protein: 9.68, fat: 3.25, saturatedFat: 1.84, carbohydrate: 44.44, sugars: 3.21, fibre: 22.7, salt: 0.07, calciumMg: 168, ironMg: 55 }

- id: paprika
  name: sweet paprika
  terms: [paprika, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  traitMinGrams: 1.5
  groups: [spice]
  gramsPerTeaspoon: 2.3
  usdaId: '02028' # Spices, paprika
  nutrients: { kcal: 282, protein: 14.14, fat: 12.89, saturatedFat: 2.14, carbohydrate: 19.09, sugars: 10.34, fibre: 34.9, salt: 0.17, calciumMg: 229, ironMg: 21.14 }

- id: smoked-paprika
  name: smoked paprika
  terms: [paprika, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  traitMinGrams: 0.6
  groups: [spice]
  gramsPerTeaspoon: 2.3
  usdaId: '02028' # Spices, paprika
  nutrients: { kcal: 282, protein: 14.14, fat: 12.89, saturatedFat: 2.14, carbohydrate: 19.09, sugars: 10.34, fibre: 34.9, salt: 0.17, calciumMg: 229, ironMg: 21.14 }

- id: chilli-flakes
  name: chilli flakes
  terms: [chilli, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  groups: [spice]
  gramsPerTeaspoon: 1.8
  usdaId: '02031' # Spices, pepper, red or cayenne
  nutrients: { kcal: 318, protein: 12.01, fat: 17.27, saturatedFat: 3.26, carbohydrate: 29.43, sugars: 10.34, fibre: 27.2, salt: 0.07, calciumMg: 148, ironMg: 7.8 }

- id: chilli-powder
  name: mild chilli powder
  terms: [chilli powder, chilli, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  groups: [spice]
  gramsPerTeaspoon: 2.7
  usdaId: '02009' # Spices, chili powder
  nutrients: { kcal: 282, protein: 13.46, fat: 14.28, saturatedFat: 2.46, carbohydrate: 14.9, sugars: 7.19, fibre: 34.8, salt: 7.17, calciumMg: 330, ironMg: 17.3 }

- id: curry-powder
  name: mild gluten-free curry powder
  terms: [curry powder, spices]
  aisle: spices
  origins: [plant]
  allergens: [celery, mustard]
  traits: [strong_smell, spicy]
  groups: [spice]
  gramsPerTeaspoon: 2
  usdaId: '02015' # Spices, curry powder
  nutrients: { kcal: 325, protein: 14.29, fat: 14.01, saturatedFat: 1.65, carbohydrate: 2.76, sugars: 2.76, fibre: 53.2, salt: 0.13, calciumMg: 525, ironMg: 19.1 }

- id: garam-masala
  name: garam masala
  terms: [spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  groups: [spice]
  gramsPerTeaspoon: 2
  usdaId: '02015' # Spices, curry powder
  isUsdaSubstitute: true
  nutrients: { kcal: 325, protein: 14.29, fat: 14.01, saturatedFat: 1.65, carbohydrate: 2.76, sugars: 2.76, fibre: 53.2, salt: 0.13, calciumMg: 525, ironMg: 19.1 }

- id: ras-el-hanout
  name: ras el hanout
  terms: [spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  groups: [spice]
  gramsPerTeaspoon: 2
  usdaId: '02015' # Spices, curry powder
  isUsdaSubstitute: true
  nutrients: { kcal: 325, protein: 14.29, fat: 14.01, saturatedFat: 1.65, carbohydrate: 2.76, sugars: 2.76, fibre: 53.2, salt: 0.13, calciumMg: 525, ironMg: 19.1 }

- id: five-spice
  name: Chinese five-spice
  terms: [five spice, five-spice, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  traitMinGrams: 0.6
  groups: [spice]
  gramsPerTeaspoon: 2
  usdaId: '02035' # Spices, pumpkin pie spice
  isUsdaSubstitute: true
  nutrients: { kcal: 342, protein: 5.76, fat: 12.6, saturatedFat: 6.53, carbohydrate: 54.48, sugars: 7.76, fibre: 14.8, salt: 0.13, calciumMg: 682, ironMg: 19.71 }

- id: cinnamon
  name: ground cinnamon
  terms: [cinnamon, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 2.6
  usdaId: '02010' # Spices, cinnamon, ground
  nutrients: { kcal: 247, protein: 3.99, fat: 1.24, saturatedFat: 0.34, carbohydrate: 27.49, sugars: 2.17, fibre: 53.1, salt: 0.03, calciumMg: 1002, ironMg: 8.32 }

- id: cinnamon-stick
  name: cinnamon stick
  pluralName: cinnamon sticks
  terms: [cinnamon, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerPiece: 1.5
  usdaId: '02010' # Spices, cinnamon, ground
  nutrients: { kcal: 247, protein: 3.99, fat: 1.24, saturatedFat: 0.34, carbohydrate: 27.49, sugars: 2.17, fibre: 53.1, salt: 0.03, calciumMg: 1002, ironMg: 8.32 }

- id: ground-ginger
  name: ground ginger
  terms: [ginger, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [spicy]
  traitMinGrams: 1.5
  groups: [spice, ginger]
  gramsPerTeaspoon: 1.8
  usdaId: '02021' # Spices, ginger, ground
  nutrients: { kcal: 335, protein: 8.98, fat: 4.24, saturatedFat: 2.6, carbohydrate: 57.52, sugars: 3.39, fibre: 14.1, salt: 0.07, calciumMg: 114, ironMg: 19.8 }

- id: nutmeg
  name: grated nutmeg
  terms: [nutmeg, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 2.2
  usdaId: '02025' # Spices, nutmeg, ground
  nutrients: { kcal: 525, protein: 5.84, fat: 36.31, saturatedFat: 25.94, carbohydrate: 28.49, sugars: 2.99, fibre: 20.8, salt: 0.04, calciumMg: 184, ironMg: 3.04 }

- id: cardamom
  name: ground cardamom
  terms: [cardamom, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 2
  usdaId: '02006' # Spices, cardamom
  estimatedNutrients: [sugars]
  nutrients: { kcal: 311, protein: 10.76, fat: 6.7, saturatedFat: 0.68, carbohydrate: 40.47, sugars: 0, fibre: 28, salt: 0.04, calciumMg: 383, ironMg: 13.97 }

- id: allspice
  name: ground allspice
  terms: [allspice, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 1.9
  usdaId: '02001' # Spices, allspice, ground
  estimatedNutrients: [sugars]
  nutrients: { kcal: 263, protein: 6.09, fat: 8.69, saturatedFat: 2.55, carbohydrate: 50.52, sugars: 0, fibre: 21.6, salt: 0.19, calciumMg: 661, ironMg: 7.06 }

- id: ground-cloves
  name: ground cloves
  terms: [cloves, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 2.1
  usdaId: '02011' # Spices, cloves, ground
  nutrients: { kcal: 274, protein: 5.97, fat: 13, saturatedFat: 3.95, carbohydrate: 31.63, sugars: 2.38, fibre: 33.9, salt: 0.69, calciumMg: 632, ironMg: 11.83 }

- id: mixed-spice
  name: mixed spice
  terms: [spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 1.7
  usdaId: '02035' # Spices, pumpkin pie spice
  isUsdaSubstitute: true
  nutrients: { kcal: 342, protein: 5.76, fat: 12.6, saturatedFat: 6.53, carbohydrate: 54.48, sugars: 7.76, fibre: 14.8, salt: 0.13, calciumMg: 682, ironMg: 19.71 }

- id: star-anise
  name: star anise
  pluralName: star anise
  terms: [spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerPiece: 0.5
  usdaId: '02002' # Spices, anise seed
  isUsdaSubstitute: true
  estimatedNutrients: [sugars]
  nutrients: { kcal: 337, protein: 17.6, fat: 15.9, saturatedFat: 0.59, carbohydrate: 35.42, sugars: 0, fibre: 14.6, salt: 0.04, calciumMg: 646, ironMg: 36.96 }

- id: fennel-seeds
  name: fennel seeds
  terms: [seeds, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [spice]
  gramsPerTeaspoon: 2
  usdaId: '02018' # Spices, fennel seed
  estimatedNutrients: [sugars]
  nutrients: { kcal: 345, protein: 15.8, fat: 14.87, saturatedFat: 0.48, carbohydrate: 12.49, sugars: 0, fibre: 39.8, salt: 0.22, calciumMg: 1196, ironMg: 18.54 }

- id: caraway-seeds
  name: caraway seeds
  terms: [caraway, seeds, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [spice]
  gramsPerTeaspoon: 2.1
  usdaId: '02005' # Spices, caraway seed
  nutrients: { kcal: 333, protein: 19.77, fat: 14.59, saturatedFat: 0.62, carbohydrate: 11.9, sugars: 0.64, fibre: 38, salt: 0.04, calciumMg: 689, ironMg: 16.23 }

- id: mustard-seeds
  name: mustard seeds
  terms: [seeds, spices]
  aisle: spices
  origins: [plant]
  allergens: [mustard]
  traits: [rough]
  groups: [spice]
  gramsPerTeaspoon: 3.3
  usdaId: '02024' # Spices, mustard seed, ground
  nutrients: { kcal: 508, protein: 26.08, fat: 36.24, saturatedFat: 1.99, carbohydrate: 15.89, sugars: 6.79, fibre: 12.2, salt: 0.03, calciumMg: 266, ironMg: 9.21 }

- id: nigella-seeds
  name: nigella seeds
  terms: [nigella, seeds, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [spice]
  gramsPerTeaspoon: 2.5
  usdaId: '02014' # Spices, cumin seed
  isUsdaSubstitute: true
  nutrients: { kcal: 375, protein: 17.81, fat: 22.27, saturatedFat: 1.53, carbohydrate: 33.74, sugars: 2.25, fibre: 10.5, salt: 0.42, calciumMg: 931, ironMg: 66.36 }

- id: saffron
  name: saffron
  terms: [spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 0.7
  usdaId: '02037' # Spices, saffron
  estimatedNutrients: [sugars]
  nutrients: { kcal: 310, protein: 11.43, fat: 5.85, saturatedFat: 1.59, carbohydrate: 61.47, sugars: 0, fibre: 3.9, salt: 0.37, calciumMg: 111, ironMg: 11.1 }

- id: sumac
  name: sumac
  terms: [spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [acidic]
  groups: [spice]
  gramsPerTeaspoon: 2.5
  usdaId: '02028' # Spices, paprika
  isUsdaSubstitute: true
  nutrients: { kcal: 282, protein: 14.14, fat: 12.89, saturatedFat: 2.14, carbohydrate: 19.09, sugars: 10.34, fibre: 34.9, salt: 0.17, calciumMg: 229, ironMg: 21.14 }

- id: zaatar
  name: "za'atar"
  terms: [zaatar, spices]
  aisle: spices
  origins: [plant]
  allergens: [gluten, sesame]
  traits: [acidic]
  groups: [spice]
  gramsPerTeaspoon: 2.5
  usdaId: '02042' # Spices, thyme, dried
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 276, protein: 9.11, fat: 7.43, saturatedFat: 2.73, carbohydrate: 26.94, sugars: 1.71, fibre: 37, salt: 5, calciumMg: 1890, ironMg: 123.6 }

- id: garlic-granules
  name: garlic granules
  terms: [garlic, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 0.7
  groups: [spice]
  gramsPerTeaspoon: 3
  usdaId: '02020' # Spices, garlic powder
  nutrients: { kcal: 331, protein: 16.55, fat: 0.73, saturatedFat: 0.25, carbohydrate: 63.73, sugars: 2.43, fibre: 9, salt: 0.15, calciumMg: 79, ironMg: 5.65 }

- id: dried-oregano
  name: dried oregano
  terms: [oregano, herbs, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 1
  usdaId: '02027' # Spices, oregano, dried
  nutrients: { kcal: 265, protein: 9, fat: 4.28, saturatedFat: 1.55, carbohydrate: 26.42, sugars: 4.09, fibre: 42.5, salt: 0.06, calciumMg: 1597, ironMg: 36.8 }

- id: dried-thyme
  name: dried thyme
  terms: [thyme, herbs, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 1
  usdaId: '02042' # Spices, thyme, dried
  nutrients: { kcal: 276, protein: 9.11, fat: 7.43, saturatedFat: 2.73, carbohydrate: 26.94, sugars: 1.71, fibre: 37, salt: 0.14, calciumMg: 1890, ironMg: 123.6 }

- id: dried-mint
  name: dried mint
  terms: [mint, herbs, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 0.5
  usdaId: '02066' # Spearmint, dried
  estimatedNutrients: [sugars]
  nutrients: { kcal: 285, protein: 19.93, fat: 6.03, saturatedFat: 1.58, carbohydrate: 22.24, sugars: 0, fibre: 29.8, salt: 0.86, calciumMg: 1488, ironMg: 87.47 }

- id: mixed-herbs
  name: dried mixed herbs
  terms: [mixed herbs, herbs, spices]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  groups: [spice]
  gramsPerTeaspoon: 1
  usdaId: '02027' # Spices, oregano, dried
  isUsdaSubstitute: true
  nutrients: { kcal: 265, protein: 9, fat: 4.28, saturatedFat: 1.55, carbohydrate: 26.42, sugars: 4.09, fibre: 42.5, salt: 0.06, calciumMg: 1597, ironMg: 36.8 }

- id: bay-leaf
  name: bay leaf
  pluralName: bay leaves
  terms: [bay]
  aisle: spices
  origins: [plant]
  allergens: []
  traits: []
  gramsPerPiece: 0.2
  usdaId: '02004' # Spices, bay leaf
  estimatedNutrients: [sugars]
  nutrients: { kcal: 313, protein: 7.61, fat: 8.36, saturatedFat: 2.28, carbohydrate: 48.67, sugars: 0, fibre: 26.3, salt: 0.06, calciumMg: 834, ironMg: 43 }
