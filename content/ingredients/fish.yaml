- id: salmon
  name: salmon fillet
  pluralName: salmon fillets
  terms: [salmon, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  uncookedTrait: raw_fish
  gramsPerPiece: 120
  usdaId: '15236' # Fish, salmon, Atlantic, farmed, raw
  nutrients: { kcal: 208, protein: 20.42, fat: 13.42, saturatedFat: 3.05, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.15, calciumMg: 9, ironMg: 0.34 }

- id: trout
  name: trout fillet
  pluralName: trout fillets
  terms: [trout, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  uncookedTrait: raw_fish
  gramsPerPiece: 120
  usdaId: '15240' # Fish, trout, rainbow, farmed, raw
  nutrients: { kcal: 141, protein: 19.94, fat: 6.18, saturatedFat: 1.38, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.13, calciumMg: 25, ironMg: 0.31 }

- id: mackerel
  name: mackerel fillet
  pluralName: mackerel fillets
  terms: [mackerel, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  uncookedTrait: raw_fish
  gramsPerPiece: 90
  usdaId: '15046' # Fish, mackerel, Atlantic, raw
  nutrients: { kcal: 205, protein: 18.6, fat: 13.89, saturatedFat: 3.26, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.23, calciumMg: 12, ironMg: 1.63 }

- id: cod
  name: skinless cod fillet
  pluralName: skinless cod fillets
  terms: [cod, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: []
  uncookedTrait: raw_fish
  gramsPerPiece: 130
  usdaId: '15015' # Fish, cod, Atlantic, raw
  nutrients: { kcal: 82, protein: 17.81, fat: 0.67, saturatedFat: 0.13, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.14, calciumMg: 16, ironMg: 0.38 }

- id: haddock
  name: skinless haddock fillet
  pluralName: skinless haddock fillets
  terms: [haddock, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: []
  uncookedTrait: raw_fish
  gramsPerPiece: 130
  usdaId: '15033' # Fish, haddock, raw
  nutrients: { kcal: 74, protein: 16.32, fat: 0.45, saturatedFat: 0.09, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.53, calciumMg: 11, ironMg: 0.17 }

- id: smoked-haddock
  name: smoked haddock fillet
  pluralName: smoked haddock fillets
  terms: [smoked haddock, haddock, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell, salty]
  uncookedTrait: cold_smoked_fish
  gramsPerPiece: 120
  usdaId: '15033' # Fish, haddock, raw
  isUsdaSubstitute: true
  estimatedNutrients: [salt]
  nutrients: { kcal: 74, protein: 16.32, fat: 0.45, saturatedFat: 0.09, carbohydrate: 0, sugars: 0, fibre: 0, salt: 1.9, calciumMg: 11, ironMg: 0.17 }

- id: hake
  name: hake fillet
  pluralName: hake fillets
  terms: [hake, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: []
  uncookedTrait: raw_fish
  gramsPerPiece: 130
  usdaId: '15132' # Fish, whiting, mixed species, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 90, protein: 18.31, fat: 1.31, saturatedFat: 0.25, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.18, calciumMg: 48, ironMg: 0.34 }

- id: pollock
  name: skinless pollock fillet
  pluralName: skinless pollock fillets
  terms: [pollock, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: []
  uncookedTrait: raw_fish
  gramsPerPiece: 120
  usdaId: '15065' # Fish, pollock, Atlantic, raw
  nutrients: { kcal: 92, protein: 19.44, fat: 0.98, saturatedFat: 0.14, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.21, calciumMg: 60, ironMg: 0.46 }

- id: plaice
  name: plaice fillet
  pluralName: plaice fillets
  terms: [plaice, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: []
  uncookedTrait: raw_fish
  gramsPerPiece: 120
  usdaId: '15028' # Fish, flatfish (flounder and sole species), raw
  nutrients: { kcal: 70, protein: 12.41, fat: 1.93, saturatedFat: 0.44, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.74, calciumMg: 21, ironMg: 0.18 }

- id: sea-bass
  name: sea bass fillet
  pluralName: sea bass fillets
  terms: [sea bass, bass, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: []
  uncookedTrait: raw_fish
  gramsPerPiece: 95
  usdaId: '15091' # Fish, sea bass, mixed species, raw
  nutrients: { kcal: 97, protein: 18.43, fat: 2, saturatedFat: 0.51, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.17, calciumMg: 10, ironMg: 0.29 }

- id: tuna-steak
  name: tuna steak
  pluralName: tuna steaks
  terms: [tuna, fish]
  aisle: fish
  origins: [fish]
  allergens: [fish]
  traits: [strong_smell]
  uncookedTrait: raw_fish
  gramsPerPiece: 120
  usdaId: '15127' # Fish, tuna, fresh, yellowfin, raw
  nutrients: { kcal: 109, protein: 24.4, fat: 0.49, saturatedFat: 0.17, carbohydrate: 0, sugars: 0, fibre: 0, salt: 0.11, calciumMg: 4, ironMg: 0.77 }

- id: prawns
  name: raw peeled prawns
  terms: [prawns]
  aisle: fish
  origins: [shellfish]
  allergens: [crustacean, sulphite]
  traits: []
  uncookedTrait: raw_fish
  usdaId: '15149' # Crustaceans, shrimp, mixed species, raw (may have been previously frozen)
  nutrients: { kcal: 71, protein: 13.61, fat: 1.01, saturatedFat: 0.26, carbohydrate: 0.91, sugars: 0, fibre: 0, salt: 1.42, calciumMg: 54, ironMg: 0.21 }

- id: mussels
  name: plain cooked shelled mussels
  terms: [mussels]
  aisle: fish
  origins: [shellfish]
  allergens: [mollusc]
  traits: [strong_smell]
  uncookedTrait: raw_fish
  usdaId: '15165' # Mollusks, mussel, blue, cooked, moist heat
  estimatedNutrients: [sugars]
  nutrients: { kcal: 172, protein: 23.8, fat: 4.48, saturatedFat: 0.85, carbohydrate: 7.39, sugars: 0, fibre: 0, salt: 0.92, calciumMg: 33, ironMg: 6.72 }

- id: squid
  name: cleaned squid
  terms: [squid]
  aisle: fish
  origins: [shellfish]
  allergens: [mollusc]
  traits: []
  uncookedTrait: raw_fish
  usdaId: '15175' # Mollusks, squid, mixed species, raw
  nutrients: { kcal: 92, protein: 15.58, fat: 1.38, saturatedFat: 0.36, carbohydrate: 3.08, sugars: 0, fibre: 0, salt: 0.11, calciumMg: 32, ironMg: 0.68 }

- id: scallops
  name: scallops
  aisle: fish
  origins: [shellfish]
  allergens: [mollusc]
  traits: []
  uncookedTrait: raw_fish
  usdaId: '15172' # Mollusks, scallop, mixed species, raw
  nutrients: { kcal: 69, protein: 12.06, fat: 0.49, saturatedFat: 0.13, carbohydrate: 3.18, sugars: 0, fibre: 0, salt: 0.98, calciumMg: 6, ironMg: 0.38 }
