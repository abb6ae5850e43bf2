- id: black-tea
  name: tea bag
  pluralName: tea bags
  terms: [black tea, tea]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: [caffeine]
  gramsPerPiece: 2
  usdaId: '14355' # Beverages, tea, black, brewed, prepared with tap water
  nutrients: { kcal: 1, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0.3, sugars: 0, fibre: 0, salt: 0.01, calciumMg: 0, ironMg: 0.02 }

- id: green-tea
  name: green tea bag
  pluralName: green tea bags
  terms: [green tea, tea bag, tea]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: [caffeine]
  gramsPerPiece: 2
  usdaId: '14278' # Beverages, tea, green, brewed, regular
  nutrients: { kcal: 1, protein: 0.22, fat: 0, saturatedFat: 0, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0, calciumMg: 0, ironMg: 0.02 }

- id: rooibos-tea
  name: rooibos tea bag
  pluralName: rooibos tea bags
  terms: [rooibos tea, tea bag, tea, rooibos]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: []
  gramsPerPiece: 2
  usdaId: '14381' # Beverages, tea, herb, other than chamomile, brewed
  isUsdaSubstitute: true
  nutrients: { kcal: 1, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0.2, sugars: 0, fibre: 0, salt: 0, calciumMg: 2, ironMg: 0.08 }

- id: chamomile-tea
  name: chamomile tea bag
  pluralName: chamomile tea bags
  terms: [chamomile tea, tea bag, tea, chamomile]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: []
  gramsPerPiece: 2
  usdaId: '14545' # Beverages, tea, herb, brewed, chamomile
  nutrients: { kcal: 1, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0.2, sugars: 0, fibre: 0, salt: 0, calciumMg: 2, ironMg: 0.08 }

- id: peppermint-tea
  name: peppermint tea bag
  pluralName: peppermint tea bags
  terms: [peppermint tea, tea bag, tea]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerPiece: 2
  usdaId: '14381' # Beverages, tea, herb, other than chamomile, brewed
  nutrients: { kcal: 1, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0.2, sugars: 0, fibre: 0, salt: 0, calciumMg: 2, ironMg: 0.08 }

- id: instant-coffee
  name: instant coffee
  terms: [coffee]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: [caffeine, strong_smell]
  gramsPerTeaspoon: 1.5
  usdaId: '14214' # Beverages, coffee, instant, regular, powder
  nutrients: { kcal: 353, protein: 12.2, fat: 0.5, saturatedFat: 0.2, carbohydrate: 75.4, sugars: 0, fibre: 0, salt: 0.09, calciumMg: 141, ironMg: 4.41 }

- id: decaf-coffee
  name: decaffeinated instant coffee
  terms: [decaf coffee, coffee]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: [strong_smell]
  gramsPerTeaspoon: 1.5
  usdaId: '14218' # Beverages, coffee, instant, decaffeinated, powder
  nutrients: { kcal: 351, protein: 11.6, fat: 0.2, saturatedFat: 0.1, carbohydrate: 76, sugars: 0, fibre: 0, salt: 0.06, calciumMg: 140, ironMg: 3.8 }

- id: malted-milk-powder
  name: malted milk powder
  terms: [malt powder]
  aisle: drinks
  origins: [dairy]
  allergens: [gluten, milk]
  traits: [lactose]
  gramsPerTeaspoon: 3.5
  usdaId: '14311' # Beverages, Malted drink mix, natural, powder, dairy based.
  nutrients: { kcal: 428, protein: 14.29, fat: 9.52, saturatedFat: 4.76, carbohydrate: 71.11, sugars: 47.62, fibre: 0.1, salt: 1.01, calciumMg: 298, ironMg: 0.7 }

- id: prune-juice
  name: prune juice
  terms: [juice]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: [polyols]
  gramsPerTeaspoon: 5.4
  gramsPerMl: 1.08
  usdaId: '09294' # Prune juice, canned
  nutrients: { kcal: 71, protein: 0.61, fat: 0.03, saturatedFat: 0, carbohydrate: 16.45, sugars: 16.45, fibre: 1, salt: 0.01, calciumMg: 12, ironMg: 1.18 }

- id: elderflower-cordial
  name: elderflower cordial
  terms: [cordial, elderflower]
  aisle: drinks
  origins: [plant]
  allergens: [sulphite]
  traits: [acidic]
  traitMinGrams: 15
  gramsPerTeaspoon: 5.75
  gramsPerMl: 1.15
  usdaId: '19350' # Syrups, corn, light
  isUsdaSubstitute: true
  estimatedNutrients: [kcal, carbohydrate, sugars]
  nutrients: { kcal: 160, protein: 0, fat: 0.2, saturatedFat: 0, carbohydrate: 40, sugars: 40, fibre: 0, salt: 0.15, calciumMg: 13, ironMg: 0 }

- id: sparkling-water
  name: sparkling water
  terms: [water]
  aisle: drinks
  origins: [plant]
  allergens: []
  traits: [acidic]
  traitMinGrams: 50
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '14121' # Beverages, carbonated, club soda
  nutrients: { kcal: 0, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.05, calciumMg: 5, ironMg: 0.01 }
