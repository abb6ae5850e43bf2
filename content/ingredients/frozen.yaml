- id: peas
  name: frozen peas
  terms: [peas]
  aisle: frozen
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11312' # Peas, green, frozen, unprepared
  nutrients: { kcal: 77, protein: 5.22, fat: 0.4, saturatedFat: 0.07, carbohydrate: 9.12, sugars: 5, fibre: 4.5, salt: 0.27, calciumMg: 22, ironMg: 1.53 }

- id: sweetcorn
  name: frozen sweetcorn
  terms: [sweetcorn, corn]
  aisle: frozen
  origins: [plant]
  allergens: []
  traits: [rough]
  traitMinGrams: 10
  groups: [produce]
  usdaId: '11178' # Corn, sweet, yellow, frozen, kernels cut off cob, unprepared
  nutrients: { kcal: 88, protein: 3.02, fat: 0.78, saturatedFat: 0.12, carbohydrate: 18.61, sugars: 2.5, fibre: 2.1, salt: 0.01, calciumMg: 4, ironMg: 0.42 }

- id: edamame
  name: frozen edamame beans
  terms: [edamame, beans]
  aisle: frozen
  origins: [plant]
  allergens: [soy]
  traits: []
  groups: [produce]
  usdaId: '11212' # Edamame, frozen, prepared
  nutrients: { kcal: 121, protein: 11.91, fat: 5.2, saturatedFat: 0.62, carbohydrate: 3.71, sugars: 2.18, fibre: 5.2, salt: 0.01, calciumMg: 63, ironMg: 2.27 }

- id: broad-beans
  name: frozen broad beans
  terms: [broad beans, beans]
  aisle: frozen
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11088' # Broadbeans, immature seeds, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 72, protein: 5.6, fat: 0.6, saturatedFat: 0.14, carbohydrate: 7.5, sugars: 1.4, fibre: 4.2, salt: 0.13, calciumMg: 22, ironMg: 1.9 }

- id: frozen-spinach
  name: frozen spinach
  terms: [spinach]
  aisle: frozen
  origins: [plant]
  allergens: []
  traits: []
  groups: [produce]
  usdaId: '11463' # Spinach, frozen, chopped or leaf, unprepared
  nutrients: { kcal: 29, protein: 3.63, fat: 0.57, saturatedFat: 0.04, carbohydrate: 1.31, sugars: 0.65, fibre: 2.9, salt: 0.18, calciumMg: 129, ironMg: 1.89 }
