- id: almonds
  name: almonds
  terms: [nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 3
  usdaId: '12061' # Nuts, almonds
  nutrients: { kcal: 579, protein: 21.15, fat: 49.93, saturatedFat: 3.8, carbohydrate: 9.05, sugars: 4.35, fibre: 12.5, salt: 0, calciumMg: 269, ironMg: 3.71 }

- id: flaked-almonds
  name: flaked almonds
  terms: [almonds, nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 2
  usdaId: '12061' # Nuts, almonds
  nutrients: { kcal: 579, protein: 21.15, fat: 49.93, saturatedFat: 3.8, carbohydrate: 9.05, sugars: 4.35, fibre: 12.5, salt: 0, calciumMg: 269, ironMg: 3.71 }

- id: ground-almonds
  name: ground almonds
  terms: [almonds]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: []
  gramsPerTeaspoon: 2.2
  usdaId: '12062' # Nuts, almonds, blanched
  nutrients: { kcal: 590, protein: 21.4, fat: 52.52, saturatedFat: 3.95, carbohydrate: 8.77, sugars: 4.63, fibre: 9.9, salt: 0.05, calciumMg: 236, ironMg: 3.28 }

- id: walnuts
  name: walnuts
  terms: [nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 2.5
  usdaId: '12155' # Nuts, walnuts, english
  nutrients: { kcal: 654, protein: 15.23, fat: 65.21, saturatedFat: 6.13, carbohydrate: 7.01, sugars: 2.61, fibre: 6.7, salt: 0.01, calciumMg: 98, ironMg: 2.91 }

- id: cashews
  name: unsalted cashews
  terms: [cashews, nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 2.9
  usdaId: '12087' # Nuts, cashew nuts, raw
  nutrients: { kcal: 553, protein: 18.22, fat: 43.85, saturatedFat: 7.78, carbohydrate: 26.89, sugars: 5.91, fibre: 3.3, salt: 0.03, calciumMg: 37, ironMg: 6.68 }

- id: hazelnuts
  name: hazelnuts
  terms: [nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 2.8
  usdaId: '12120' # Nuts, hazelnuts or filberts
  nutrients: { kcal: 628, protein: 14.95, fat: 60.75, saturatedFat: 4.46, carbohydrate: 7, sugars: 4.34, fibre: 9.7, salt: 0, calciumMg: 114, ironMg: 4.7 }

- id: pecans
  name: pecans
  terms: [nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 2.3
  usdaId: '12142' # Nuts, pecans
  nutrients: { kcal: 691, protein: 9.17, fat: 71.97, saturatedFat: 6.18, carbohydrate: 4.26, sugars: 3.97, fibre: 9.6, salt: 0, calciumMg: 70, ironMg: 2.53 }

- id: pistachios
  name: shelled unsalted pistachios
  terms: [pistachios, nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 2.6
  usdaId: '12151' # Nuts, pistachio nuts, raw
  nutrients: { kcal: 560, protein: 20.16, fat: 45.32, saturatedFat: 5.91, carbohydrate: 16.57, sugars: 7.66, fibre: 10.6, salt: 0, calciumMg: 105, ironMg: 3.92 }

- id: pine-nuts
  name: pine nuts
  terms: [nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [nut]
  traits: [rough]
  gramsPerTeaspoon: 2.8
  usdaId: '12147' # Nuts, pine nuts, dried
  nutrients: { kcal: 673, protein: 13.69, fat: 68.37, saturatedFat: 4.9, carbohydrate: 9.38, sugars: 3.59, fibre: 3.7, salt: 0.01, calciumMg: 16, ironMg: 5.53 }

- id: peanuts
  name: unsalted roasted peanuts
  terms: [peanuts, nuts]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [peanut]
  traits: [rough]
  gramsPerTeaspoon: 3
  usdaId: '16390' # Peanuts, all types, dry-roasted, without salt
  nutrients: { kcal: 587, protein: 24.35, fat: 49.66, saturatedFat: 7.72, carbohydrate: 12.86, sugars: 4.9, fibre: 8.4, salt: 0.01, calciumMg: 58, ironMg: 1.58 }

- id: pumpkin-seeds
  name: pumpkin seeds
  terms: [seeds]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: []
  traits: [rough]
  gramsPerTeaspoon: 3
  usdaId: '12014' # Seeds, pumpkin and squash seed kernels, dried
  nutrients: { kcal: 559, protein: 30.23, fat: 49.05, saturatedFat: 8.66, carbohydrate: 4.71, sugars: 1.4, fibre: 6, salt: 0.02, calciumMg: 46, ironMg: 8.82 }

- id: sunflower-seeds
  name: sunflower seeds
  terms: [seeds]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: []
  traits: [rough]
  gramsPerTeaspoon: 3
  usdaId: '12036' # Seeds, sunflower seed kernels, dried
  nutrients: { kcal: 584, protein: 20.78, fat: 51.46, saturatedFat: 4.46, carbohydrate: 11.4, sugars: 2.62, fibre: 8.6, salt: 0.02, calciumMg: 78, ironMg: 5.25 }

- id: sesame-seeds
  name: sesame seeds
  terms: [sesame, seeds]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sesame]
  traits: [rough]
  gramsPerTeaspoon: 3
  usdaId: '12201' # Seeds, sesame seed kernels, dried (decorticated)
  nutrients: { kcal: 631, protein: 20.45, fat: 61.21, saturatedFat: 9.05, carbohydrate: 0.48, sugars: 0.48, fibre: 11.6, salt: 0.12, calciumMg: 60, ironMg: 6.36 }

- id: chia-seeds
  name: chia seeds
  terms: [chia, seeds]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: []
  traits: [rough]
  gramsPerTeaspoon: 4
  usdaId: '12006' # Seeds, chia seeds, dried
  estimatedNutrients: [sugars]
  nutrients: { kcal: 486, protein: 16.54, fat: 30.74, saturatedFat: 3.33, carbohydrate: 7.72, sugars: 0, fibre: 34.4, salt: 0.04, calciumMg: 631, ironMg: 7.72 }

- id: ground-linseed
  name: ground linseed
  terms: [linseed]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 2.4
  usdaId: '12220' # Seeds, flaxseed
  nutrients: { kcal: 534, protein: 18.29, fat: 42.16, saturatedFat: 3.66, carbohydrate: 1.58, sugars: 1.55, fibre: 27.3, salt: 0.07, calciumMg: 255, ironMg: 5.73 }

- id: hemp-seeds
  name: shelled hemp seeds
  terms: [hemp seeds, hemp, seeds]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: []
  traits: [rough]
  gramsPerTeaspoon: 3.3
  usdaId: '12012' # Seeds, hemp seed, hulled
  nutrients: { kcal: 553, protein: 31.56, fat: 48.75, saturatedFat: 4.6, carbohydrate: 4.67, sugars: 1.5, fibre: 4, salt: 0.01, calciumMg: 70, ironMg: 7.95 }

- id: poppy-seeds
  name: poppy seeds
  terms: [seeds]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: []
  traits: [rough]
  gramsPerTeaspoon: 2.8
  usdaId: '02033' # Spices, poppy seed
  nutrients: { kcal: 525, protein: 17.99, fat: 41.56, saturatedFat: 4.52, carbohydrate: 8.63, sugars: 2.99, fibre: 19.5, salt: 0.07, calciumMg: 1438, ironMg: 9.76 }

- id: desiccated-coconut
  name: desiccated coconut
  terms: [coconut]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sulphite]
  traits: [rough]
  gramsPerTeaspoon: 1.8
  usdaId: '12108' # Nuts, coconut meat, dried (desiccated), not sweetened
  nutrients: { kcal: 660, protein: 6.88, fat: 64.53, saturatedFat: 57.22, carbohydrate: 7.35, sugars: 7.35, fibre: 16.3, salt: 0.09, calciumMg: 26, ironMg: 3.32 }

- id: raisins
  name: raisins
  terms: [fruit]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sulphite]
  traits: []
  gramsPerTeaspoon: 3.2
  usdaId: '09298' # Raisins, seedless
  nutrients: { kcal: 299, protein: 3.07, fat: 0.46, saturatedFat: 0.06, carbohydrate: 75.48, sugars: 59.19, fibre: 3.7, salt: 0.03, calciumMg: 50, ironMg: 1.88 }

- id: sultanas
  name: sultanas
  terms: [fruit]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sulphite]
  traits: []
  gramsPerTeaspoon: 3.2
  usdaId: '09297' # Raisins, golden seedless
  nutrients: { kcal: 302, protein: 3.39, fat: 0.46, saturatedFat: 0.15, carbohydrate: 75.52, sugars: 59.19, fibre: 4, salt: 0.03, calciumMg: 53, ironMg: 1.79 }

- id: dates
  name: soft pitted date
  pluralName: soft pitted dates
  terms: [dates, fruit]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: []
  traits: []
  gramsPerPiece: 20
  usdaId: '09421' # Dates, medjool
  estimatedNutrients: [saturatedFat]
  nutrients: { kcal: 277, protein: 1.81, fat: 0.15, saturatedFat: 0, carbohydrate: 68.27, sugars: 66.47, fibre: 6.7, salt: 0, calciumMg: 64, ironMg: 0.9 }

- id: dried-apricots
  name: dried apricot
  pluralName: dried apricots
  terms: [apricots, fruit]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sulphite]
  traits: [polyols]
  traitMinGrams: 8
  gramsPerPiece: 8
  usdaId: '09032' # Apricots, dried, sulfured, uncooked
  nutrients: { kcal: 241, protein: 3.39, fat: 0.51, saturatedFat: 0.02, carbohydrate: 55.34, sugars: 53.44, fibre: 7.3, salt: 0.03, calciumMg: 55, ironMg: 2.66 }

- id: prunes
  name: pitted prune
  pluralName: pitted prunes
  terms: [prunes, fruit]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sulphite]
  traits: [polyols]
  gramsPerPiece: 9
  usdaId: '09291' # Plums, dried (prunes), uncooked
  nutrients: { kcal: 240, protein: 2.18, fat: 0.38, saturatedFat: 0.09, carbohydrate: 56.78, sugars: 38.13, fibre: 7.1, salt: 0.01, calciumMg: 43, ironMg: 0.93 }

- id: dried-figs
  name: dried fig
  pluralName: dried figs
  terms: [figs, fruit]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sulphite]
  traits: [rough]
  gramsPerPiece: 20
  usdaId: '09094' # Figs, dried, uncooked
  nutrients: { kcal: 249, protein: 3.3, fat: 0.93, saturatedFat: 0.14, carbohydrate: 54.07, sugars: 47.92, fibre: 9.8, salt: 0.03, calciumMg: 162, ironMg: 2.03 }

- id: dried-cranberries
  name: dried cranberries
  terms: [cranberries, fruit]
  aisle: nuts_and_dried_fruit
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 8
  gramsPerTeaspoon: 3
  usdaId: '09079' # Cranberries, dried, sweetened
  nutrients: { kcal: 308, protein: 0.17, fat: 1.09, saturatedFat: 0.09, carbohydrate: 77.5, sugars: 72.56, fibre: 5.3, salt: 0.01, calciumMg: 9, ironMg: 0.39 }
