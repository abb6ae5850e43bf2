- id: apple
  name: apple
  pluralName: apples
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 60
  groups: [produce]
  gramsPerPiece: 150
  usdaId: '09003' # Apples, raw, with skin
  nutrients: { kcal: 52, protein: 0.26, fat: 0.17, saturatedFat: 0.03, carbohydrate: 11.41, sugars: 10.39, fibre: 2.4, salt: 0, calciumMg: 6, ironMg: 0.12 }

- id: cooking-apple
  name: cooking apple
  pluralName: cooking apples
  terms: [apple, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 40
  groups: [produce]
  gramsPerPiece: 220
  usdaId: '09502' # Apples, raw, granny smith, with skin
  isUsdaSubstitute: true
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 58, protein: 0.44, fat: 0.19, saturatedFat: 0, carbohydrate: 10.81, sugars: 9.59, fibre: 2.8, salt: 0, calciumMg: 5, ironMg: 0.15 }

- id: pear
  name: pear
  pluralName: pears
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  groups: [produce]
  gramsPerPiece: 160
  usdaId: '09252' # Pears, raw
  nutrients: { kcal: 57, protein: 0.36, fat: 0.14, saturatedFat: 0.02, carbohydrate: 12.13, sugars: 9.75, fibre: 3.1, salt: 0, calciumMg: 9, ironMg: 0.18 }

- id: banana
  name: banana
  pluralName: bananas
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce, plain_starch]
  gramsPerPiece: 110
  usdaId: '09040' # Bananas, raw
  nutrients: { kcal: 89, protein: 1.09, fat: 0.33, saturatedFat: 0.11, carbohydrate: 20.24, sugars: 12.23, fibre: 2.6, salt: 0, calciumMg: 5, ironMg: 0.26 }

- id: orange
  name: orange
  pluralName: oranges
  terms: [orange juice, orange zest, zest, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  groups: [produce]
  gramsPerPiece: 140
  usdaId: '09202' # Oranges, raw, navels
  nutrients: { kcal: 49, protein: 0.91, fat: 0.15, saturatedFat: 0.02, carbohydrate: 10.34, sugars: 8.5, fibre: 2.2, salt: 0, calciumMg: 43, ironMg: 0.13 }

- id: clementine
  name: clementine
  pluralName: clementines
  terms: [zest, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  groups: [produce]
  gramsPerPiece: 70
  usdaId: '09433' # Clementines, raw
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 47, protein: 0.85, fat: 0.15, saturatedFat: 0, carbohydrate: 10.32, sugars: 9.18, fibre: 1.7, salt: 0, calciumMg: 30, ironMg: 0.14 }

- id: lemon
  name: lemon
  pluralName: lemons
  terms: [lemon juice, lemon zest, zest]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 1.5
  groups: [produce]
  gramsPerPiece: 45
  usdaId: '09152' # Lemon juice, raw
  nutrients: { kcal: 22, protein: 0.35, fat: 0.24, saturatedFat: 0.04, carbohydrate: 6.6, sugars: 2.52, fibre: 0.3, salt: 0, calciumMg: 6, ironMg: 0.08 }

- id: lime
  name: lime
  pluralName: limes
  terms: [lime juice, lime zest, zest]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 1.5
  groups: [produce]
  gramsPerPiece: 30
  usdaId: '09160' # Lime juice, raw
  nutrients: { kcal: 25, protein: 0.42, fat: 0.07, saturatedFat: 0.01, carbohydrate: 8.02, sugars: 1.69, fibre: 0.4, salt: 0.01, calciumMg: 14, ironMg: 0.09 }

- id: lemon-juice
  name: fresh lemon juice
  terms: [lemon, lemon juice]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 1.5
  groups: [produce]
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '09152' # Lemon juice, raw
  nutrients: { kcal: 22, protein: 0.35, fat: 0.24, saturatedFat: 0.04, carbohydrate: 6.6, sugars: 2.52, fibre: 0.3, salt: 0, calciumMg: 6, ironMg: 0.08 }

- id: lime-juice
  name: fresh lime juice
  terms: [lime, lime juice]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 1.5
  groups: [produce]
  gramsPerTeaspoon: 5.15
  gramsPerMl: 1.03
  usdaId: '09160' # Lime juice, raw
  nutrients: { kcal: 25, protein: 0.42, fat: 0.07, saturatedFat: 0.01, carbohydrate: 8.02, sugars: 1.69, fibre: 0.4, salt: 0.01, calciumMg: 14, ironMg: 0.09 }

- id: lemon-zest
  name: grated lemon zest
  terms: [lemon zest, zest]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce, spice]
  gramsPerTeaspoon: 2
  usdaId: '09156' # Lemon peel, raw
  nutrients: { kcal: 47, protein: 1.5, fat: 0.3, saturatedFat: 0.04, carbohydrate: 5.4, sugars: 4.17, fibre: 10.6, salt: 0.01, calciumMg: 134, ironMg: 0.8 }

- id: orange-zest
  name: grated orange zest
  terms: [orange zest, zest]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce, spice]
  gramsPerTeaspoon: 2
  usdaId: '09216' # Orange peel, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 97, protein: 1.5, fat: 0.2, saturatedFat: 0.02, carbohydrate: 14.4, sugars: 4.2, fibre: 10.6, salt: 0.01, calciumMg: 161, ironMg: 0.8 }

- id: strawberries
  name: strawberries
  terms: [berries, strawberry, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 30
  groups: [produce]
  usdaId: '09316' # Strawberries, raw
  nutrients: { kcal: 32, protein: 0.67, fat: 0.3, saturatedFat: 0.01, carbohydrate: 5.68, sugars: 4.89, fibre: 2, salt: 0, calciumMg: 16, ironMg: 0.41 }

- id: raspberries
  name: raspberries
  terms: [berries, raspberry, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic, rough]
  traitMinGrams: 10
  groups: [produce]
  usdaId: '09302' # Raspberries, raw
  nutrients: { kcal: 52, protein: 1.2, fat: 0.65, saturatedFat: 0.02, carbohydrate: 5.44, sugars: 4.42, fibre: 6.5, salt: 0, calciumMg: 25, ironMg: 0.69 }

- id: blueberries
  name: blueberries
  terms: [berries, blueberry, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 30
  groups: [produce]
  usdaId: '09050' # Blueberries, raw
  nutrients: { kcal: 57, protein: 0.74, fat: 0.33, saturatedFat: 0.03, carbohydrate: 12.09, sugars: 9.96, fibre: 2.4, salt: 0, calciumMg: 6, ironMg: 0.28 }

- id: blackberries
  name: blackberries
  terms: [berries, blackberry, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic, rough, polyols]
  traitMinGrams: 10
  groups: [produce]
  usdaId: '09042' # Blackberries, raw
  nutrients: { kcal: 43, protein: 1.39, fat: 0.49, saturatedFat: 0.01, carbohydrate: 4.88, sugars: 4.88, fibre: 5.3, salt: 0, calciumMg: 29, ironMg: 0.62 }

- id: gooseberries
  name: gooseberries
  terms: [berries, gooseberry, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  groups: [produce]
  usdaId: '09107' # Gooseberries, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 44, protein: 0.88, fat: 0.58, saturatedFat: 0.04, carbohydrate: 5.9, sugars: 5.9, fibre: 4.3, salt: 0, calciumMg: 25, ironMg: 0.31 }

- id: cranberries
  name: cranberries
  terms: [berries, cranberry, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  groups: [produce]
  usdaId: '09078' # Cranberries, raw
  nutrients: { kcal: 46, protein: 0.46, fat: 0.13, saturatedFat: 0.01, carbohydrate: 8.37, sugars: 4.27, fibre: 3.6, salt: 0.01, calciumMg: 8, ironMg: 0.23 }

- id: cherries
  name: cherries
  terms: [cherry, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [polyols, acidic]
  traitMinGrams: 30
  groups: [produce]
  usdaId: '09070' # Cherries, sweet, raw
  nutrients: { kcal: 63, protein: 1.06, fat: 0.2, saturatedFat: 0.04, carbohydrate: 13.91, sugars: 12.82, fibre: 2.1, salt: 0, calciumMg: 13, ironMg: 0.36 }

- id: grapes
  name: seedless grapes
  terms: [grapes, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 60
  groups: [produce]
  usdaId: '09132' # Grapes, red or green (European type, such as Thompson seedless), raw
  nutrients: { kcal: 69, protein: 0.72, fat: 0.16, saturatedFat: 0.05, carbohydrate: 17.2, sugars: 15.48, fibre: 0.9, salt: 0.01, calciumMg: 10, ironMg: 0.36 }

- id: peach
  name: peach
  pluralName: peaches
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 60
  groups: [produce]
  gramsPerPiece: 140
  usdaId: '09236' # Peaches, yellow, raw
  nutrients: { kcal: 39, protein: 0.91, fat: 0.25, saturatedFat: 0.02, carbohydrate: 8.39, sugars: 8.39, fibre: 1.5, salt: 0, calciumMg: 6, ironMg: 0.25 }

- id: nectarine
  name: nectarine
  pluralName: nectarines
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 60
  groups: [produce]
  gramsPerPiece: 135
  usdaId: '09191' # Nectarines, raw
  nutrients: { kcal: 44, protein: 1.06, fat: 0.32, saturatedFat: 0.03, carbohydrate: 8.85, sugars: 7.89, fibre: 1.7, salt: 0, calciumMg: 6, ironMg: 0.28 }

- id: plum
  name: plum
  pluralName: plums
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic, polyols]
  traitMinGrams: 30
  groups: [produce]
  gramsPerPiece: 65
  usdaId: '09279' # Plums, raw
  nutrients: { kcal: 46, protein: 0.7, fat: 0.28, saturatedFat: 0.02, carbohydrate: 10.02, sugars: 9.92, fibre: 1.4, salt: 0, calciumMg: 6, ironMg: 0.17 }

- id: apricot
  name: apricot
  pluralName: apricots
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 30
  groups: [produce]
  gramsPerPiece: 38
  usdaId: '09021' # Apricots, raw
  nutrients: { kcal: 48, protein: 1.4, fat: 0.39, saturatedFat: 0.03, carbohydrate: 9.24, sugars: 9.24, fibre: 2, salt: 0, calciumMg: 13, ironMg: 0.39 }

- id: fig
  name: fig
  pluralName: figs
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [produce]
  gramsPerPiece: 50
  usdaId: '09089' # Figs, raw
  nutrients: { kcal: 74, protein: 0.75, fat: 0.3, saturatedFat: 0.06, carbohydrate: 16.28, sugars: 16.26, fibre: 2.9, salt: 0, calciumMg: 35, ironMg: 0.37 }

- id: mango
  name: mango
  pluralName: mangoes
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 250
  usdaId: '09176' # Mangos, raw
  nutrients: { kcal: 60, protein: 0.82, fat: 0.38, saturatedFat: 0.09, carbohydrate: 13.66, sugars: 13.66, fibre: 1.6, salt: 0, calciumMg: 11, ironMg: 0.16 }

- id: papaya
  name: papaya
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '09226' # Papayas, raw
  nutrients: { kcal: 43, protein: 0.47, fat: 0.26, saturatedFat: 0.08, carbohydrate: 9.12, sugars: 7.82, fibre: 1.7, salt: 0.02, calciumMg: 20, ironMg: 0.25 }

- id: pineapple
  name: pineapple
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  groups: [produce]
  usdaId: '09266' # Pineapple, raw, all varieties
  nutrients: { kcal: 50, protein: 0.54, fat: 0.12, saturatedFat: 0.01, carbohydrate: 11.72, sugars: 9.85, fibre: 1.4, salt: 0, calciumMg: 13, ironMg: 0.29 }

- id: kiwi
  name: kiwi fruit
  pluralName: kiwi fruit
  terms: [kiwi, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  groups: [produce]
  gramsPerPiece: 70
  usdaId: '09148' # Kiwifruit, green, raw
  nutrients: { kcal: 61, protein: 1.14, fat: 0.52, saturatedFat: 0.03, carbohydrate: 11.66, sugars: 8.99, fibre: 3, salt: 0.01, calciumMg: 34, ironMg: 0.31 }

- id: passion-fruit
  name: passion fruit
  pluralName: passion fruit
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic, rough]
  groups: [produce]
  gramsPerPiece: 18
  usdaId: '09231' # Passion-fruit, (granadilla), purple, raw
  nutrients: { kcal: 97, protein: 2.2, fat: 0.7, saturatedFat: 0.06, carbohydrate: 12.98, sugars: 11.2, fibre: 10.4, salt: 0.07, calciumMg: 12, ironMg: 1.6 }

- id: cantaloupe-melon
  name: cantaloupe melon
  terms: [melon, cantaloupe, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '09181' # Melons, cantaloupe, raw
  nutrients: { kcal: 34, protein: 0.84, fat: 0.19, saturatedFat: 0.05, carbohydrate: 7.86, sugars: 7.86, fibre: 0.9, salt: 0.04, calciumMg: 9, ironMg: 0.21 }

- id: honeydew-melon
  name: honeydew melon
  terms: [melon, honeydew, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '09184' # Melons, honeydew, raw
  nutrients: { kcal: 36, protein: 0.54, fat: 0.14, saturatedFat: 0.04, carbohydrate: 8.29, sugars: 8.12, fibre: 0.8, salt: 0.04, calciumMg: 6, ironMg: 0.17 }

- id: watermelon
  name: watermelon
  terms: [melon, fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 80
  groups: [produce]
  usdaId: '09326' # Watermelon, raw
  nutrients: { kcal: 30, protein: 0.61, fat: 0.15, saturatedFat: 0.02, carbohydrate: 7.15, sugars: 6.2, fibre: 0.4, salt: 0, calciumMg: 7, ironMg: 0.24 }

- id: rhubarb
  name: rhubarb
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 10
  groups: [produce]
  usdaId: '09307' # Rhubarb, raw
  nutrients: { kcal: 21, protein: 0.9, fat: 0.2, saturatedFat: 0.05, carbohydrate: 2.74, sugars: 1.1, fibre: 1.8, salt: 0.01, calciumMg: 86, ironMg: 0.22 }

- id: persimmon
  name: persimmon
  pluralName: persimmons
  terms: [fruit]
  aisle: fruit
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 160
  usdaId: '09263' # Persimmons, japanese, raw
  nutrients: { kcal: 70, protein: 0.58, fat: 0.19, saturatedFat: 0.02, carbohydrate: 14.99, sugars: 12.53, fibre: 3.6, salt: 0, calciumMg: 8, ironMg: 0.15 }
