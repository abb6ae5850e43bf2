- id: basil
  name: fresh basil
  terms: [basil, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 0.9
  usdaId: '02044' # Basil, fresh
  nutrients: { kcal: 23, protein: 3.15, fat: 0.64, saturatedFat: 0.04, carbohydrate: 1.05, sugars: 0.3, fibre: 1.6, salt: 0.01, calciumMg: 177, ironMg: 3.17 }

- id: parsley
  name: fresh parsley
  terms: [parsley, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 1.3
  usdaId: '11297' # Parsley, fresh
  nutrients: { kcal: 36, protein: 2.97, fat: 0.79, saturatedFat: 0.13, carbohydrate: 3.03, sugars: 0.85, fibre: 3.3, salt: 0.14, calciumMg: 138, ironMg: 6.2 }

- id: coriander
  name: fresh coriander
  terms: [coriander, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 1
  usdaId: '11165' # Coriander (cilantro) leaves, raw
  nutrients: { kcal: 23, protein: 2.13, fat: 0.52, saturatedFat: 0.01, carbohydrate: 0.87, sugars: 0.87, fibre: 2.8, salt: 0.12, calciumMg: 67, ironMg: 1.77 }

- id: mint
  name: fresh mint
  terms: [mint, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 1
  usdaId: '02065' # Spearmint, fresh
  estimatedNutrients: [sugars]
  nutrients: { kcal: 44, protein: 3.29, fat: 0.73, saturatedFat: 0.19, carbohydrate: 1.61, sugars: 0, fibre: 6.8, salt: 0.07, calciumMg: 199, ironMg: 11.87 }

- id: dill
  name: fresh dill
  terms: [dill, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 1
  usdaId: '02045' # Dill weed, fresh
  estimatedNutrients: [sugars]
  nutrients: { kcal: 43, protein: 3.46, fat: 1.12, saturatedFat: 0.06, carbohydrate: 4.92, sugars: 0, fibre: 2.1, salt: 0.15, calciumMg: 208, ironMg: 6.59 }

- id: chives
  name: fresh chives
  terms: [chives, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 1
  usdaId: '11156' # Chives, raw
  nutrients: { kcal: 30, protein: 3.27, fat: 0.73, saturatedFat: 0.15, carbohydrate: 1.85, sugars: 1.85, fibre: 2.5, salt: 0.01, calciumMg: 92, ironMg: 1.6 }

- id: thyme
  name: fresh thyme
  terms: [thyme, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 0.8
  usdaId: '02049' # Thyme, fresh
  estimatedNutrients: [sugars]
  nutrients: { kcal: 101, protein: 5.56, fat: 1.68, saturatedFat: 0.47, carbohydrate: 10.45, sugars: 0, fibre: 14, salt: 0.02, calciumMg: 405, ironMg: 17.45 }

- id: rosemary
  name: fresh rosemary
  terms: [rosemary, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 0.7
  usdaId: '02063' # Rosemary, fresh
  estimatedNutrients: [sugars]
  nutrients: { kcal: 131, protein: 3.31, fat: 5.86, saturatedFat: 2.84, carbohydrate: 6.6, sugars: 0, fibre: 14.1, salt: 0.07, calciumMg: 317, ironMg: 6.65 }

- id: sage
  name: fresh sage
  terms: [sage, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 0.7
  usdaId: '02049' # Thyme, fresh
  isUsdaSubstitute: true
  estimatedNutrients: [sugars]
  nutrients: { kcal: 101, protein: 5.56, fat: 1.68, saturatedFat: 0.47, carbohydrate: 10.45, sugars: 0, fibre: 14, salt: 0.02, calciumMg: 405, ironMg: 17.45 }

- id: tarragon
  name: fresh tarragon
  terms: [tarragon, herbs]
  aisle: herbs
  origins: [plant]
  allergens: []
  traits: []
  groups: [herb]
  gramsPerTeaspoon: 1
  usdaId: '02045' # Dill weed, fresh
  isUsdaSubstitute: true
  estimatedNutrients: [sugars]
  nutrients: { kcal: 43, protein: 3.46, fat: 1.12, saturatedFat: 0.06, carbohydrate: 4.92, sugars: 0, fibre: 2.1, salt: 0.15, calciumMg: 208, ironMg: 6.59 }
