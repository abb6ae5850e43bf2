- id: chicken-breast
  name: skinless chicken breast
  pluralName: skinless chicken breasts
  terms: [chicken breast, chicken, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  gramsPerPiece: 150
  usdaId: '05062' # Chicken, broiler or fryers, breast, skinless, boneless, meat only, raw
  nutrients: { kcal: 120, protein: 22.5, fat: 2.62, saturatedFat: 0.56, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.11, calciumMg: 5, ironMg: 0.37 }

- id: chicken-thigh
  name: skinless chicken thigh fillet
  pluralName: skinless chicken thigh fillets
  terms: [chicken thigh, chicken, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  gramsPerPiece: 90
  usdaId: '05096' # Chicken, broilers or fryers, dark meat, thigh, meat only, raw
  nutrients: { kcal: 121, protein: 19.66, fat: 4.12, saturatedFat: 1.1, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.24, calciumMg: 7, ironMg: 0.81 }

- id: chicken-mince
  name: chicken mince
  terms: [chicken, mince, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '05332' # Chicken, ground, raw
  nutrients: { kcal: 143, protein: 17.44, fat: 8.1, saturatedFat: 2.3, carbohydrate: 0.04, sugars: 0, fibre: 0, salt: 0.15, calciumMg: 6, ironMg: 0.82 }

- id: turkey-breast
  name: turkey breast
  terms: [turkey, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '05219' # Turkey, breast, from whole bird, meat only, raw
  nutrients: { kcal: 114, protein: 23.66, fat: 1.48, saturatedFat: 0.29, carbohydrate: 0.14, sugars: 0.05, fibre: 0, salt: 0.28, calciumMg: 11, ironMg: 0.73 }

- id: turkey-mince
  name: turkey mince
  terms: [turkey, mince, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '05665' # Ground turkey, 93% lean, 7% fat, raw
  nutrients: { kcal: 150, protein: 18.73, fat: 8.34, saturatedFat: 2.17, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.17, calciumMg: 21, ironMg: 1.17 }

- id: beef-mince
  name: lean beef mince
  terms: [beef mince, beef, mince, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '23557' # Beef, ground, 95% lean meat / 5% fat, raw
  nutrients: { kcal: 137, protein: 21.41, fat: 5, saturatedFat: 2.18, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.17, calciumMg: 9, ironMg: 2.38 }

- id: beef-steak
  name: lean rump steak
  terms: [beef steak, beef, steak, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '23625' # Beef, top sirloin, steak, separable lean only, trimmed to 1/8" fat, choice, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 135, protein: 21.91, fat: 4.62, saturatedFat: 1.71, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.14, calciumMg: 28, ironMg: 1.63 }

- id: stewing-beef
  name: lean stewing beef
  terms: [stewing beef, beef, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '23093' # Beef, chuck for stew, separable lean and fat, all grades, raw
  nutrients: { kcal: 128, protein: 21.75, fat: 4.48, saturatedFat: 1.86, carbohydrate: 0.16, sugars: 0, fibre: 0, salt: 0.2, calciumMg: 13, ironMg: 2.12 }

- id: lamb-leg
  name: lean lamb leg
  terms: [lamb leg, lamb, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: [strong_smell]
  uncookedTrait: rare_meat
  usdaId: '17013' # Lamb, domestic, leg, whole (shank and sirloin), separable lean only, trimmed to 1/4" fat, choice, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 128, protein: 20.56, fat: 4.51, saturatedFat: 1.61, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.15, calciumMg: 6, ironMg: 1.82 }

- id: lamb-mince
  name: lamb mince
  terms: [lamb, mince, meat]
  aisle: meat
  origins: [meat]
  allergens: []
  traits: [strong_smell]
  uncookedTrait: rare_meat
  usdaId: '17224' # Lamb, ground, raw
  nutrients: { kcal: 282, protein: 16.56, fat: 23.41, saturatedFat: 10.19, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.15, calciumMg: 16, ironMg: 1.55 }

- id: pork-fillet
  name: pork fillet
  terms: [pork, meat]
  aisle: meat
  origins: [meat, pork]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '10060' # Pork, fresh, loin, tenderloin, separable lean only, raw
  nutrients: { kcal: 109, protein: 20.95, fat: 2.17, saturatedFat: 0.7, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.13, calciumMg: 5, ironMg: 0.98 }

- id: pork-loin
  name: lean pork loin steak
  pluralName: lean pork loin steaks
  terms: [pork loin, pork, meat]
  aisle: meat
  origins: [meat, pork]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  gramsPerPiece: 125
  usdaId: '10040' # Pork, fresh, loin, center loin (chops), bone-in, separable lean only, raw
  nutrients: { kcal: 127, protein: 21.99, fat: 3.71, saturatedFat: 1.1, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.14, calciumMg: 18, ironMg: 0.65 }

- id: pork-mince
  name: lean pork mince
  terms: [pork mince, pork, mince, meat]
  aisle: meat
  origins: [meat, pork]
  allergens: []
  traits: []
  uncookedTrait: rare_meat
  usdaId: '10973' # Pork, ground, 96% lean / 4% fat, raw
  nutrients: { kcal: 121, protein: 21.1, fat: 4, saturatedFat: 1.42, carbohydrate: 0.21, sugars: 0, fibre: 0, salt: 0.17, calciumMg: 15, ironMg: 0.86 }
