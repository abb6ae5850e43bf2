- id: onion
  name: onion
  pluralName: onions
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 60
  groups: [produce]
  gramsPerPiece: 130
  usdaId: '11282' # Onions, raw
  nutrients: { kcal: 40, protein: 1.1, fat: 0.1, saturatedFat: 0.04, carbohydrate: 7.64, sugars: 4.24, fibre: 1.7, salt: 0.01, calciumMg: 23, ironMg: 0.21 }

- id: red-onion
  name: red onion
  pluralName: red onions
  terms: [onion]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 40
  groups: [produce]
  gramsPerPiece: 120
  usdaId: '11282' # Onions, raw
  nutrients: { kcal: 40, protein: 1.1, fat: 0.1, saturatedFat: 0.04, carbohydrate: 7.64, sugars: 4.24, fibre: 1.7, salt: 0.01, calciumMg: 23, ironMg: 0.21 }

- id: shallot
  name: shallot
  pluralName: shallots
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 40
  groups: [produce]
  gramsPerPiece: 30
  usdaId: '11677' # Shallots, raw
  nutrients: { kcal: 72, protein: 2.5, fat: 0.1, saturatedFat: 0.02, carbohydrate: 13.6, sugars: 7.87, fibre: 3.2, salt: 0.03, calciumMg: 37, ironMg: 1.2 }

- id: spring-onion
  name: spring onion
  pluralName: spring onions
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 25
  groups: [produce]
  gramsPerPiece: 15
  usdaId: '11291' # Onions, spring or scallions (includes tops and bulb), raw
  nutrients: { kcal: 32, protein: 1.83, fat: 0.19, saturatedFat: 0.03, carbohydrate: 4.74, sugars: 2.33, fibre: 2.6, salt: 0.04, calciumMg: 72, ironMg: 1.48 }

- id: leek
  name: leek
  pluralName: leeks
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 80
  groups: [produce]
  gramsPerPiece: 150
  usdaId: '11246' # Leeks, (bulb and lower leaf-portion), raw
  nutrients: { kcal: 61, protein: 1.5, fat: 0.3, saturatedFat: 0.04, carbohydrate: 12.35, sugars: 3.9, fibre: 1.8, salt: 0.05, calciumMg: 59, ironMg: 2.1 }

- id: garlic
  name: garlic clove
  pluralName: garlic cloves
  terms: [garlic]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 2
  groups: [produce]
  gramsPerPiece: 3
  usdaId: '11215' # Garlic, raw
  nutrients: { kcal: 149, protein: 6.36, fat: 0.5, saturatedFat: 0.09, carbohydrate: 30.96, sugars: 1, fibre: 2.1, salt: 0.04, calciumMg: 181, ironMg: 1.7 }

- id: ginger
  name: fresh ginger
  terms: [ginger]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [spicy]
  traitMinGrams: 12
  groups: [produce, ginger]
  gramsPerTeaspoon: 2
  usdaId: '11216' # Ginger root, raw
  nutrients: { kcal: 80, protein: 1.82, fat: 0.75, saturatedFat: 0.2, carbohydrate: 15.77, sugars: 1.7, fibre: 2, salt: 0.03, calciumMg: 16, ironMg: 0.6 }

- id: lemongrass
  name: lemongrass stalk
  pluralName: lemongrass stalks
  terms: [lemongrass]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce, herb]
  gramsPerPiece: 10
  usdaId: '11972' # Lemon grass (citronella), raw
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 99, protein: 1.82, fat: 0.49, saturatedFat: 0.12, carbohydrate: 25.31, sugars: 0, fibre: 0, salt: 0.01, calciumMg: 65, ironMg: 8.17 }

- id: red-chilli
  name: red chilli
  pluralName: red chillies
  terms: [chilli, chillies]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [spicy]
  groups: [produce]
  gramsPerPiece: 12
  usdaId: '11819' # Peppers, hot chili, red, raw
  nutrients: { kcal: 40, protein: 1.87, fat: 0.44, saturatedFat: 0.04, carbohydrate: 7.31, sugars: 5.3, fibre: 1.5, salt: 0.02, calciumMg: 14, ironMg: 1.03 }

- id: green-chilli
  name: green chilli
  pluralName: green chillies
  terms: [chilli, chillies]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [spicy]
  groups: [produce]
  gramsPerPiece: 10
  usdaId: '11670' # Peppers, hot chili, green, raw
  nutrients: { kcal: 40, protein: 2, fat: 0.2, saturatedFat: 0.02, carbohydrate: 7.96, sugars: 5.1, fibre: 1.5, salt: 0.02, calciumMg: 18, ironMg: 1.2 }

- id: carrot
  name: carrot
  pluralName: carrots
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 80
  usdaId: '11124' # Carrots, raw
  nutrients: { kcal: 41, protein: 0.93, fat: 0.24, saturatedFat: 0.04, carbohydrate: 6.78, sugars: 4.74, fibre: 2.8, salt: 0.17, calciumMg: 33, ironMg: 0.3 }

- id: celery
  name: celery stick
  pluralName: celery sticks
  terms: [celery]
  aisle: vegetables
  origins: [plant]
  allergens: [celery]
  traits: []
  groups: [produce]
  gramsPerPiece: 45
  usdaId: '11143' # Celery, raw
  nutrients: { kcal: 16, protein: 0.69, fat: 0.17, saturatedFat: 0.04, carbohydrate: 1.37, sugars: 1.34, fibre: 1.6, salt: 0.2, calciumMg: 40, ironMg: 0.2 }

- id: celeriac
  name: celeriac
  aisle: vegetables
  origins: [plant]
  allergens: [celery]
  traits: []
  groups: [produce]
  usdaId: '11141' # Celeriac, raw
  nutrients: { kcal: 42, protein: 1.5, fat: 0.3, saturatedFat: 0.08, carbohydrate: 7.4, sugars: 1.6, fibre: 1.8, salt: 0.25, calciumMg: 43, ironMg: 0.7 }

- id: parsnip
  name: parsnip
  pluralName: parsnips
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 110
  usdaId: '11298' # Parsnips, raw
  nutrients: { kcal: 75, protein: 1.2, fat: 0.3, saturatedFat: 0.05, carbohydrate: 13.09, sugars: 4.8, fibre: 4.9, salt: 0.03, calciumMg: 36, ironMg: 0.59 }

- id: swede
  name: swede
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11435' # Rutabagas, raw
  nutrients: { kcal: 37, protein: 1.08, fat: 0.16, saturatedFat: 0.03, carbohydrate: 6.32, sugars: 4.46, fibre: 2.3, salt: 0.03, calciumMg: 43, ironMg: 0.44 }

- id: turnip
  name: turnip
  pluralName: turnips
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 110
  usdaId: '11564' # Turnips, raw
  nutrients: { kcal: 28, protein: 0.9, fat: 0.1, saturatedFat: 0.01, carbohydrate: 4.63, sugars: 3.8, fibre: 1.8, salt: 0.17, calciumMg: 30, ironMg: 0.3 }

- id: kohlrabi
  name: kohlrabi
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11241' # Kohlrabi, raw
  nutrients: { kcal: 27, protein: 1.7, fat: 0.1, saturatedFat: 0.01, carbohydrate: 2.6, sugars: 2.6, fibre: 3.6, salt: 0.05, calciumMg: 24, ironMg: 0.4 }

- id: beetroot
  name: raw beetroot
  terms: [beetroot]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11080' # Beets, raw
  nutrients: { kcal: 43, protein: 1.61, fat: 0.17, saturatedFat: 0.03, carbohydrate: 6.76, sugars: 6.76, fibre: 2.8, salt: 0.2, calciumMg: 16, ironMg: 0.8 }

- id: cooked-beetroot
  name: plain cooked beetroot
  terms: [beetroot]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11081' # Beets, cooked, boiled, drained
  nutrients: { kcal: 44, protein: 1.68, fat: 0.18, saturatedFat: 0.03, carbohydrate: 7.96, sugars: 7.96, fibre: 2, salt: 0.19, calciumMg: 16, ironMg: 0.79 }

- id: potato
  name: potato
  pluralName: potatoes
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 180
  usdaId: '11354' # Potatoes, white, flesh and skin, raw
  nutrients: { kcal: 69, protein: 1.68, fat: 0.1, saturatedFat: 0.03, carbohydrate: 13.31, sugars: 1.15, fibre: 2.4, salt: 0.04, calciumMg: 9, ironMg: 0.52 }

- id: new-potatoes
  name: new potatoes
  terms: [potato, potatoes]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '11355' # Potatoes, red, flesh and skin, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 70, protein: 1.89, fat: 0.14, saturatedFat: 0.04, carbohydrate: 14.2, sugars: 1.29, fibre: 1.7, salt: 0.04, calciumMg: 10, ironMg: 0.73 }

- id: sweet-potato
  name: sweet potato
  pluralName: sweet potatoes
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 200
  usdaId: '11507' # Sweet potato, raw, unprepared
  nutrients: { kcal: 86, protein: 1.57, fat: 0.05, saturatedFat: 0.02, carbohydrate: 17.12, sugars: 4.18, fibre: 3, salt: 0.14, calciumMg: 30, ironMg: 0.61 }

- id: butternut-squash
  name: butternut squash
  terms: [squash, butternut]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11485' # Squash, winter, butternut, raw
  nutrients: { kcal: 45, protein: 1, fat: 0.1, saturatedFat: 0.02, carbohydrate: 9.69, sugars: 2.2, fibre: 2, salt: 0.01, calciumMg: 48, ironMg: 0.7 }

- id: pumpkin
  name: pumpkin
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11422' # Pumpkin, raw
  nutrients: { kcal: 26, protein: 1, fat: 0.1, saturatedFat: 0.05, carbohydrate: 6, sugars: 2.76, fibre: 0.5, salt: 0, calciumMg: 21, ironMg: 0.8 }

- id: courgette
  name: courgette
  pluralName: courgettes
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 190
  usdaId: '11477' # Squash, summer, zucchini, includes skin, raw
  nutrients: { kcal: 17, protein: 1.21, fat: 0.32, saturatedFat: 0.08, carbohydrate: 2.5, sugars: 2.5, fibre: 1, salt: 0.02, calciumMg: 16, ironMg: 0.37 }

- id: aubergine
  name: aubergine
  pluralName: aubergines
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 280
  usdaId: '11209' # Eggplant, raw
  nutrients: { kcal: 25, protein: 0.98, fat: 0.18, saturatedFat: 0.03, carbohydrate: 3.53, sugars: 3.53, fibre: 3, salt: 0.01, calciumMg: 9, ironMg: 0.23 }

- id: red-pepper
  name: red pepper
  pluralName: red peppers
  terms: [pepper]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 140
  usdaId: '11821' # Peppers, sweet, red, raw
  nutrients: { kcal: 31, protein: 0.99, fat: 0.3, saturatedFat: 0.03, carbohydrate: 4.2, sugars: 4.2, fibre: 2.1, salt: 0.01, calciumMg: 7, ironMg: 0.43 }

- id: yellow-pepper
  name: yellow pepper
  pluralName: yellow peppers
  terms: [pepper]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 140
  usdaId: '11951' # Peppers, sweet, yellow, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 27, protein: 1, fat: 0.21, saturatedFat: 0.03, carbohydrate: 5.42, sugars: 4.2, fibre: 0.9, salt: 0.01, calciumMg: 11, ironMg: 0.46 }

- id: green-pepper
  name: green pepper
  pluralName: green peppers
  terms: [pepper]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 140
  usdaId: '11333' # Peppers, sweet, green, raw
  nutrients: { kcal: 20, protein: 0.86, fat: 0.17, saturatedFat: 0.06, carbohydrate: 2.94, sugars: 2.4, fibre: 1.7, salt: 0.01, calciumMg: 10, ironMg: 0.34 }

- id: tomato
  name: tomato
  pluralName: tomatoes
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 15
  groups: [produce]
  gramsPerPiece: 100
  usdaId: '11529' # Tomatoes, red, ripe, raw, year round average
  nutrients: { kcal: 18, protein: 0.88, fat: 0.2, saturatedFat: 0.03, carbohydrate: 2.69, sugars: 2.63, fibre: 1.2, salt: 0.01, calciumMg: 10, ironMg: 0.27 }

- id: cherry-tomatoes
  name: cherry tomato
  pluralName: cherry tomatoes
  terms: [tomato, tomatoes]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 15
  groups: [produce]
  gramsPerPiece: 15
  usdaId: '11529' # Tomatoes, red, ripe, raw, year round average
  nutrients: { kcal: 18, protein: 0.88, fat: 0.2, saturatedFat: 0.03, carbohydrate: 2.69, sugars: 2.63, fibre: 1.2, salt: 0.01, calciumMg: 10, ironMg: 0.27 }

- id: cucumber
  name: cucumber
  pluralName: cucumbers
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 320
  usdaId: '11205' # Cucumber, with peel, raw
  nutrients: { kcal: 15, protein: 0.65, fat: 0.11, saturatedFat: 0.04, carbohydrate: 3.13, sugars: 1.67, fibre: 0.5, salt: 0.01, calciumMg: 16, ironMg: 0.28 }

- id: radishes
  name: radish
  pluralName: radishes
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 10
  usdaId: '11429' # Radishes, raw
  nutrients: { kcal: 16, protein: 0.68, fat: 0.1, saturatedFat: 0.03, carbohydrate: 1.86, sugars: 1.86, fibre: 1.6, salt: 0.1, calciumMg: 25, ironMg: 0.34 }

- id: mooli
  name: mooli
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 175
  groups: [produce]
  usdaId: '11430' # Radishes, oriental, raw
  nutrients: { kcal: 18, protein: 0.6, fat: 0.1, saturatedFat: 0.03, carbohydrate: 2.5, sugars: 2.5, fibre: 1.6, salt: 0.05, calciumMg: 27, ironMg: 0.4 }

- id: fennel
  name: fennel bulb
  pluralName: fennel bulbs
  terms: [fennel]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 230
  usdaId: '11957' # Fennel, bulb, raw
  nutrients: { kcal: 31, protein: 1.24, fat: 0.2, saturatedFat: 0.09, carbohydrate: 4.2, sugars: 3.93, fibre: 3.1, salt: 0.13, calciumMg: 49, ironMg: 0.73 }

- id: asparagus
  name: asparagus
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11011' # Asparagus, raw
  nutrients: { kcal: 20, protein: 2.2, fat: 0.12, saturatedFat: 0.04, carbohydrate: 1.88, sugars: 1.88, fibre: 2.1, salt: 0.01, calciumMg: 24, ironMg: 2.14 }

- id: green-beans
  name: green beans
  terms: [beans]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11052' # Beans, snap, green, raw
  nutrients: { kcal: 31, protein: 1.83, fat: 0.22, saturatedFat: 0.05, carbohydrate: 4.27, sugars: 3.26, fibre: 2.7, salt: 0.01, calciumMg: 37, ironMg: 1.03 }

- id: runner-beans
  name: runner beans
  terms: [beans]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11052' # Beans, snap, green, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 31, protein: 1.83, fat: 0.22, saturatedFat: 0.05, carbohydrate: 4.27, sugars: 3.26, fibre: 2.7, salt: 0.01, calciumMg: 37, ironMg: 1.03 }

- id: mangetout
  name: mangetout
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11300' # Peas, edible-podded, raw
  nutrients: { kcal: 42, protein: 2.8, fat: 0.2, saturatedFat: 0.04, carbohydrate: 4.95, sugars: 4, fibre: 2.6, salt: 0.01, calciumMg: 43, ironMg: 2.08 }

- id: sugar-snap-peas
  name: sugar snap peas
  terms: [sugar snaps]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11300' # Peas, edible-podded, raw
  nutrients: { kcal: 42, protein: 2.8, fat: 0.2, saturatedFat: 0.04, carbohydrate: 4.95, sugars: 4, fibre: 2.6, salt: 0.01, calciumMg: 43, ironMg: 2.08 }

- id: broccoli
  name: broccoli
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 50
  groups: [produce]
  usdaId: '11090' # Broccoli, raw
  nutrients: { kcal: 34, protein: 2.82, fat: 0.37, saturatedFat: 0.04, carbohydrate: 4.04, sugars: 1.7, fibre: 2.6, salt: 0.08, calciumMg: 47, ironMg: 0.73 }

- id: long-stem-broccoli
  name: long-stem broccoli
  terms: [broccoli]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 50
  groups: [produce]
  usdaId: '11090' # Broccoli, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 34, protein: 2.82, fat: 0.37, saturatedFat: 0.04, carbohydrate: 4.04, sugars: 1.7, fibre: 2.6, salt: 0.08, calciumMg: 47, ironMg: 0.73 }

- id: cauliflower
  name: cauliflower
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell, polyols]
  traitMinGrams: 50
  groups: [produce]
  usdaId: '11135' # Cauliflower, raw
  nutrients: { kcal: 25, protein: 1.92, fat: 0.28, saturatedFat: 0.13, carbohydrate: 2.97, sugars: 1.91, fibre: 2, salt: 0.07, calciumMg: 22, ironMg: 0.42 }

- id: brussels-sprouts
  name: Brussels sprouts
  terms: [sprouts]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 30
  groups: [produce]
  usdaId: '11098' # Brussels sprouts, raw
  nutrients: { kcal: 43, protein: 3.38, fat: 0.3, saturatedFat: 0.06, carbohydrate: 5.15, sugars: 2.2, fibre: 3.8, salt: 0.06, calciumMg: 42, ironMg: 1.4 }

- id: white-cabbage
  name: white cabbage
  terms: [cabbage]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 50
  groups: [produce]
  usdaId: '11109' # Cabbage, raw
  nutrients: { kcal: 25, protein: 1.28, fat: 0.1, saturatedFat: 0.03, carbohydrate: 3.3, sugars: 3.2, fibre: 2.5, salt: 0.04, calciumMg: 40, ironMg: 0.47 }

- id: red-cabbage
  name: red cabbage
  terms: [cabbage]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 50
  groups: [produce]
  usdaId: '11112' # Cabbage, red, raw
  nutrients: { kcal: 31, protein: 1.43, fat: 0.16, saturatedFat: 0.02, carbohydrate: 5.27, sugars: 3.83, fibre: 2.1, salt: 0.07, calciumMg: 45, ironMg: 0.8 }

- id: savoy-cabbage
  name: Savoy cabbage
  terms: [cabbage]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 50
  groups: [produce]
  usdaId: '11114' # Cabbage, savoy, raw
  nutrients: { kcal: 27, protein: 2, fat: 0.1, saturatedFat: 0.01, carbohydrate: 3, sugars: 2.27, fibre: 3.1, salt: 0.07, calciumMg: 35, ironMg: 0.4 }

- id: sweetheart-cabbage
  name: sweetheart cabbage
  terms: [cabbage]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 50
  groups: [produce]
  usdaId: '11109' # Cabbage, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 25, protein: 1.28, fat: 0.1, saturatedFat: 0.03, carbohydrate: 3.3, sugars: 3.2, fibre: 2.5, salt: 0.04, calciumMg: 40, ironMg: 0.47 }

- id: chinese-leaf
  name: Chinese leaf
  terms: [cabbage]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 175
  groups: [produce]
  usdaId: '11119' # Cabbage, chinese (pe-tsai), raw
  nutrients: { kcal: 16, protein: 1.2, fat: 0.2, saturatedFat: 0.04, carbohydrate: 2.03, sugars: 1.41, fibre: 1.2, salt: 0.02, calciumMg: 77, ironMg: 0.31 }

- id: pak-choi
  name: pak choi
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 175
  groups: [produce]
  usdaId: '11116' # Cabbage, chinese (pak-choi), raw
  nutrients: { kcal: 13, protein: 1.5, fat: 0.2, saturatedFat: 0.03, carbohydrate: 1.18, sugars: 1.18, fibre: 1, salt: 0.16, calciumMg: 105, ironMg: 0.8 }

- id: kale
  name: kale
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 60
  groups: [produce]
  usdaId: '11233' # Kale, raw
  nutrients: { kcal: 49, protein: 4.28, fat: 0.93, saturatedFat: 0.09, carbohydrate: 5.15, sugars: 2.26, fibre: 3.6, salt: 0.1, calciumMg: 150, ironMg: 1.47 }

- id: cavolo-nero
  name: cavolo nero
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 60
  groups: [produce]
  usdaId: '11233' # Kale, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 49, protein: 4.28, fat: 0.93, saturatedFat: 0.09, carbohydrate: 5.15, sugars: 2.26, fibre: 3.6, salt: 0.1, calciumMg: 150, ironMg: 1.47 }

- id: spring-greens
  name: spring greens
  terms: [greens]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  traitMinGrams: 60
  groups: [produce]
  usdaId: '11161' # Collards, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 32, protein: 3.02, fat: 0.61, saturatedFat: 0.06, carbohydrate: 1.42, sugars: 0.46, fibre: 4, salt: 0.04, calciumMg: 232, ironMg: 0.47 }

- id: spinach
  name: spinach
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11457' # Spinach, raw
  nutrients: { kcal: 23, protein: 2.86, fat: 0.39, saturatedFat: 0.06, carbohydrate: 1.43, sugars: 0.42, fibre: 2.2, salt: 0.2, calciumMg: 99, ironMg: 2.71 }

- id: chard
  name: chard
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11147' # Chard, swiss, raw
  nutrients: { kcal: 19, protein: 1.8, fat: 0.2, saturatedFat: 0.03, carbohydrate: 2.14, sugars: 1.1, fibre: 1.6, salt: 0.53, calciumMg: 51, ironMg: 1.8 }

- id: watercress
  name: watercress
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11591' # Watercress, raw
  nutrients: { kcal: 11, protein: 2.3, fat: 0.1, saturatedFat: 0.03, carbohydrate: 0.79, sugars: 0.2, fibre: 0.5, salt: 0.1, calciumMg: 120, ironMg: 0.2 }

- id: rocket
  name: rocket
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11959' # Arugula, raw
  nutrients: { kcal: 25, protein: 2.58, fat: 0.66, saturatedFat: 0.09, carbohydrate: 2.05, sugars: 2.05, fibre: 1.6, salt: 0.07, calciumMg: 160, ironMg: 1.46 }

- id: little-gem
  name: Little Gem lettuce
  pluralName: Little Gem lettuces
  terms: [little gem, lettuce]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  gramsPerPiece: 100
  usdaId: '11251' # Lettuce, cos or romaine, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 17, protein: 1.23, fat: 0.3, saturatedFat: 0.04, carbohydrate: 1.19, sugars: 1.19, fibre: 2.1, salt: 0.02, calciumMg: 33, ironMg: 0.97 }

- id: romaine-lettuce
  name: romaine lettuce
  terms: [lettuce, romaine]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11251' # Lettuce, cos or romaine, raw
  nutrients: { kcal: 17, protein: 1.23, fat: 0.3, saturatedFat: 0.04, carbohydrate: 1.19, sugars: 1.19, fibre: 2.1, salt: 0.02, calciumMg: 33, ironMg: 0.97 }

- id: round-lettuce
  name: round lettuce
  terms: [lettuce]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11250' # Lettuce, butterhead (includes boston and bibb types), raw
  nutrients: { kcal: 13, protein: 1.35, fat: 0.22, saturatedFat: 0.03, carbohydrate: 1.13, sugars: 0.94, fibre: 1.1, salt: 0.01, calciumMg: 35, ironMg: 1.24 }

- id: chicory
  name: chicory
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11151' # Chicory, witloof, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 17, protein: 0.9, fat: 0.1, saturatedFat: 0.02, carbohydrate: 0.9, sugars: 0.7, fibre: 3.1, salt: 0.01, calciumMg: 19, ironMg: 0.24 }

- id: mushrooms
  name: mushrooms
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  groups: [produce]
  usdaId: '11260' # Mushrooms, white, raw
  nutrients: { kcal: 22, protein: 3.09, fat: 0.34, saturatedFat: 0.05, carbohydrate: 2.26, sugars: 1.98, fibre: 1, salt: 0.01, calciumMg: 3, ironMg: 0.5 }

- id: chestnut-mushrooms
  name: chestnut mushrooms
  terms: [mushrooms]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  groups: [produce]
  usdaId: '11266' # Mushrooms, brown, italian, or crimini, raw
  nutrients: { kcal: 22, protein: 2.5, fat: 0.1, saturatedFat: 0.01, carbohydrate: 3.7, sugars: 1.72, fibre: 0.6, salt: 0.01, calciumMg: 18, ironMg: 0.4 }

- id: portobello-mushroom
  name: portobello mushroom
  pluralName: portobello mushrooms
  terms: [mushrooms]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  groups: [produce]
  gramsPerPiece: 75
  usdaId: '11265' # Mushrooms, portabella, raw
  nutrients: { kcal: 22, protein: 2.11, fat: 0.35, saturatedFat: 0.06, carbohydrate: 2.57, sugars: 2.5, fibre: 1.3, salt: 0.02, calciumMg: 3, ironMg: 0.31 }

- id: shiitake-mushrooms
  name: shiitake mushrooms
  terms: [mushrooms, shiitake]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  groups: [produce]
  usdaId: '11238' # Mushrooms, shiitake, raw
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 34, protein: 2.24, fat: 0.49, saturatedFat: 0, carbohydrate: 4.29, sugars: 2.38, fibre: 2.5, salt: 0.02, calciumMg: 2, ironMg: 0.41 }

- id: oyster-mushrooms
  name: oyster mushrooms
  terms: [mushrooms]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11987' # Mushrooms, oyster, raw
  nutrients: { kcal: 33, protein: 3.31, fat: 0.41, saturatedFat: 0.06, carbohydrate: 3.79, sugars: 1.11, fibre: 2.3, salt: 0.04, calciumMg: 3, ironMg: 1.33 }

- id: okra
  name: okra
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11278' # Okra, raw
  nutrients: { kcal: 33, protein: 1.93, fat: 0.19, saturatedFat: 0.03, carbohydrate: 4.25, sugars: 1.48, fibre: 3.2, salt: 0.02, calciumMg: 82, ironMg: 0.62 }

- id: corn-on-the-cob
  name: corn cob
  pluralName: corn cobs
  terms: [corn on the cob, corn, cob, sweetcorn]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [produce]
  gramsPerPiece: 110
  usdaId: '11167' # Corn, sweet, yellow, raw
  nutrients: { kcal: 86, protein: 3.27, fat: 1.35, saturatedFat: 0.33, carbohydrate: 16.7, sugars: 6.26, fibre: 2, salt: 0.04, calciumMg: 2, ironMg: 0.52 }

- id: beansprouts
  name: beansprouts
  terms: [bean sprouts]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  uncookedTrait: raw_sprouts
  groups: [produce]
  usdaId: '11043' # Mung beans, mature seeds, sprouted, raw
  nutrients: { kcal: 30, protein: 3.04, fat: 0.18, saturatedFat: 0.05, carbohydrate: 4.14, sugars: 4.13, fibre: 1.8, salt: 0.01, calciumMg: 13, ironMg: 0.91 }

- id: plantain
  name: plantain
  pluralName: plantains
  terms: [plantain]
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 180
  usdaId: '09277' # Plantains, raw
  nutrients: { kcal: 122, protein: 1.3, fat: 0.37, saturatedFat: 0.14, carbohydrate: 29.59, sugars: 15, fibre: 2.3, salt: 0.01, calciumMg: 3, ironMg: 0.6 }

- id: avocado
  name: avocado
  pluralName: avocados
  aisle: vegetables
  origins: [plant]
  allergens: []
  traits: [polyols]
  traitMinGrams: 40
  groups: [produce]
  gramsPerPiece: 140
  usdaId: '09037' # Avocados, raw, all commercial varieties
  nutrients: { kcal: 160, protein: 2, fat: 14.66, saturatedFat: 2.13, carbohydrate: 1.83, sugars: 0.66, fibre: 6.7, salt: 0.02, calciumMg: 12, ironMg: 0.55 }
