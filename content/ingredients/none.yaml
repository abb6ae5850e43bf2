- id: water
  name: water
  aisle: none
  origins: [plant]
  allergens: []
  traits: []
  gramsPerTeaspoon: 5
  gramsPerMl: 1
  usdaId: '14411' # Beverages, water, tap, drinking
  nutrients: { kcal: 0, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.01, calciumMg: 3, ironMg: 0 }

- id: ice
  name: ice cube
  pluralName: ice cubes
  terms: [ice]
  aisle: none
  origins: [plant]
  allergens: []
  traits: []
  gramsPerPiece: 20
  usdaId: '14411' # Beverages, water, tap, drinking
  nutrients: { kcal: 0, protein: 0, fat: 0, saturatedFat: 0, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.01, calciumMg: 3, ironMg: 0 }
