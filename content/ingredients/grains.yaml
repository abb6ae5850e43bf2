- id: oats
  name: porridge oats
  terms: [oats]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 1.9
  usdaId: '08120' # Cereals, oats, regular and quick, not fortified, dry
  nutrients: { kcal: 379, protein: 13.15, fat: 6.52, saturatedFat: 1.11, carbohydrate: 57.6, sugars: 0.99, fibre: 10.1, salt: 0.01, calciumMg: 52, ironMg: 4.25 }

- id: gluten-free-oats
  name: certified gluten-free oats
  terms: [gluten free oats, oats]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 1.9
  usdaId: '08120' # Cereals, oats, regular and quick, not fortified, dry
  nutrients: { kcal: 379, protein: 13.15, fat: 6.52, saturatedFat: 1.11, carbohydrate: 57.6, sugars: 0.99, fibre: 10.1, salt: 0.01, calciumMg: 52, ironMg: 4.25 }

- id: oat-bran
  name: oat bran
  terms: [bran]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  gramsPerTeaspoon: 2
  usdaId: '20033' # Oat bran, raw
  nutrients: { kcal: 246, protein: 17.3, fat: 7.03, saturatedFat: 1.33, carbohydrate: 50.82, sugars: 1.45, fibre: 15.4, salt: 0.01, calciumMg: 58, ironMg: 5.41 }

- id: wheat-bran
  name: wheat bran
  terms: [bran]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: [rough]
  groups: [wholegrain]
  gramsPerTeaspoon: 1.2
  usdaId: '20077' # Wheat bran, crude
  nutrients: { kcal: 216, protein: 15.55, fat: 4.25, saturatedFat: 0.63, carbohydrate: 21.71, sugars: 0.41, fibre: 42.8, salt: 0.01, calciumMg: 73, ironMg: 10.57 }

- id: puffed-rice
  name: gluten-free puffed rice
  terms: [puffed rice, rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [plain_starch]
  usdaId: '08156' # Cereals ready-to-eat, rice, puffed, fortified
  estimatedNutrients: [sugars, ironMg]
  nutrients: { kcal: 402, protein: 6.3, fat: 0.5, saturatedFat: 0.13, carbohydrate: 88.1, sugars: 0, fibre: 1.7, salt: 0.01, calciumMg: 6, ironMg: 0.8 }

- id: basmati-rice
  name: white basmati rice
  terms: [basmati rice, rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20444' # Rice, white, long-grain, regular, raw, unenriched
  nutrients: { kcal: 365, protein: 7.13, fat: 0.66, saturatedFat: 0.18, carbohydrate: 78.65, sugars: 0.12, fibre: 1.3, salt: 0.01, calciumMg: 28, ironMg: 0.8 }

- id: jasmine-rice
  name: jasmine rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20444' # Rice, white, long-grain, regular, raw, unenriched
  nutrients: { kcal: 365, protein: 7.13, fat: 0.66, saturatedFat: 0.18, carbohydrate: 78.65, sugars: 0.12, fibre: 1.3, salt: 0.01, calciumMg: 28, ironMg: 0.8 }

- id: long-grain-rice
  name: white long-grain rice
  terms: [long grain rice, rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20444' # Rice, white, long-grain, regular, raw, unenriched
  nutrients: { kcal: 365, protein: 7.13, fat: 0.66, saturatedFat: 0.18, carbohydrate: 78.65, sugars: 0.12, fibre: 1.3, salt: 0.01, calciumMg: 28, ironMg: 0.8 }

- id: brown-rice
  name: brown rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  usdaId: '20036' # Rice, brown, long-grain, raw
  nutrients: { kcal: 367, protein: 7.54, fat: 3.2, saturatedFat: 0.59, carbohydrate: 72.65, sugars: 0.66, fibre: 3.6, salt: 0.01, calciumMg: 9, ironMg: 1.29 }

- id: risotto-rice
  name: risotto rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20450' # Rice, white, medium-grain, raw, unenriched
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 360, protein: 6.61, fat: 0.58, saturatedFat: 0.16, carbohydrate: 78.04, sugars: 0.1, fibre: 1.3, salt: 0, calciumMg: 9, ironMg: 0.8 }

- id: paella-rice
  name: paella rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20450' # Rice, white, medium-grain, raw, unenriched
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 360, protein: 6.61, fat: 0.58, saturatedFat: 0.16, carbohydrate: 78.04, sugars: 0.1, fibre: 1.3, salt: 0, calciumMg: 9, ironMg: 0.8 }

- id: pudding-rice
  name: pudding rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20452' # Rice, white, short-grain, raw, unenriched
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 358, protein: 6.5, fat: 0.52, saturatedFat: 0.14, carbohydrate: 77.85, sugars: 0.1, fibre: 1.3, salt: 0, calciumMg: 3, ironMg: 0.8 }

- id: sushi-rice
  name: sushi rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20452' # Rice, white, short-grain, raw, unenriched
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 358, protein: 6.5, fat: 0.52, saturatedFat: 0.14, carbohydrate: 77.85, sugars: 0.1, fibre: 1.3, salt: 0, calciumMg: 3, ironMg: 0.8 }

- id: wild-rice
  name: wild rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [wholegrain]
  usdaId: '20088' # Wild rice, raw
  nutrients: { kcal: 357, protein: 14.73, fat: 1.08, saturatedFat: 0.16, carbohydrate: 68.7, sugars: 2.5, fibre: 6.2, salt: 0.02, calciumMg: 21, ironMg: 1.96 }

- id: cooked-white-rice
  name: soya-free ready-cooked white rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20445' # Rice, white, long-grain, regular, unenriched, cooked without salt
  nutrients: { kcal: 130, protein: 2.69, fat: 0.28, saturatedFat: 0.08, carbohydrate: 27.77, sugars: 0.05, fibre: 0.4, salt: 0, calciumMg: 10, ironMg: 0.2 }

- id: cooked-brown-rice
  name: soya-free ready-cooked brown rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  usdaId: '20037' # Rice, brown, long-grain, cooked
  nutrients: { kcal: 123, protein: 2.74, fat: 0.97, saturatedFat: 0.26, carbohydrate: 23.98, sugars: 0.24, fibre: 1.6, salt: 0.01, calciumMg: 3, ironMg: 0.56 }

- id: flaked-rice
  name: flaked rice
  terms: [rice, poha]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20444' # Rice, white, long-grain, regular, raw, unenriched
  isUsdaSubstitute: true
  nutrients: { kcal: 365, protein: 7.13, fat: 0.66, saturatedFat: 0.18, carbohydrate: 78.65, sugars: 0.12, fibre: 1.3, salt: 0.01, calciumMg: 28, ironMg: 0.8 }

- id: ground-rice
  name: ground rice
  terms: [rice]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 3.3
  usdaId: '20061' # Rice flour, white, unenriched
  nutrients: { kcal: 366, protein: 5.95, fat: 1.42, saturatedFat: 0.39, carbohydrate: 77.73, sugars: 0.12, fibre: 2.4, salt: 0, calciumMg: 10, ironMg: 0.35 }

- id: quinoa
  name: quinoa
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  usdaId: '20035' # Quinoa, uncooked
  estimatedNutrients: [sugars]
  nutrients: { kcal: 368, protein: 14.12, fat: 6.07, saturatedFat: 0.71, carbohydrate: 57.16, sugars: 2.7, fibre: 7, salt: 0.01, calciumMg: 47, ironMg: 4.57 }

- id: millet
  name: millet
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  usdaId: '20031' # Millet, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 378, protein: 11.02, fat: 4.22, saturatedFat: 0.72, carbohydrate: 64.35, sugars: 0.4, fibre: 8.5, salt: 0.01, calciumMg: 8, ironMg: 3.01 }

- id: millet-flakes
  name: gluten-free millet flakes
  terms: [millet, millet flakes]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  usdaId: '20647' # Millet flour
  isUsdaSubstitute: true
  nutrients: { kcal: 382, protein: 10.75, fat: 4.25, saturatedFat: 0.54, carbohydrate: 71.62, sugars: 1.66, fibre: 3.5, salt: 0.01, calciumMg: 14, ironMg: 3.94 }

- id: buckwheat
  name: gluten-free buckwheat groats
  terms: [buckwheat]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [wholegrain]
  usdaId: '20009' # Buckwheat groats, roasted, dry
  estimatedNutrients: [sugars]
  nutrients: { kcal: 346, protein: 11.73, fat: 2.71, saturatedFat: 0.59, carbohydrate: 64.65, sugars: 2.6, fibre: 10.3, salt: 0.03, calciumMg: 17, ironMg: 2.47 }

- id: pearl-barley
  name: pearl barley
  terms: [barley]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  usdaId: '20005' # Barley, pearled, raw
  nutrients: { kcal: 352, protein: 9.91, fat: 1.16, saturatedFat: 0.24, carbohydrate: 62.12, sugars: 0.8, fibre: 15.6, salt: 0.02, calciumMg: 29, ironMg: 2.5 }

- id: pearled-spelt
  name: pearled spelt
  terms: [spelt]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  usdaId: '20140' # Spelt, uncooked
  nutrients: { kcal: 338, protein: 14.57, fat: 2.43, saturatedFat: 0.41, carbohydrate: 59.49, sugars: 6.82, fibre: 10.7, salt: 0.02, calciumMg: 27, ironMg: 4.44 }

- id: bulgur
  name: bulgur wheat
  terms: [bulgur]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  usdaId: '20012' # Bulgur, dry
  nutrients: { kcal: 342, protein: 12.29, fat: 1.33, saturatedFat: 0.23, carbohydrate: 63.37, sugars: 0.41, fibre: 12.5, salt: 0.04, calciumMg: 35, ironMg: 2.46 }

- id: freekeh
  name: freekeh
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  usdaId: '20012' # Bulgur, dry
  isUsdaSubstitute: true
  nutrients: { kcal: 342, protein: 12.29, fat: 1.33, saturatedFat: 0.23, carbohydrate: 63.37, sugars: 0.41, fibre: 12.5, salt: 0.04, calciumMg: 35, ironMg: 2.46 }

- id: couscous
  name: couscous
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20028' # Couscous, dry
  estimatedNutrients: [sugars]
  nutrients: { kcal: 376, protein: 12.76, fat: 0.64, saturatedFat: 0.12, carbohydrate: 72.43, sugars: 0.3, fibre: 5, salt: 0.03, calciumMg: 24, ironMg: 1.08 }

- id: giant-couscous
  name: giant couscous
  terms: [couscous]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20028' # Couscous, dry
  estimatedNutrients: [sugars]
  nutrients: { kcal: 376, protein: 12.76, fat: 0.64, saturatedFat: 0.12, carbohydrate: 72.43, sugars: 0.3, fibre: 5, salt: 0.03, calciumMg: 24, ironMg: 1.08 }

- id: polenta
  name: gluten-free quick-cook polenta
  terms: [polenta, cornmeal]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 3.3
  usdaId: '20422' # Cornmeal, degermed, unenriched, yellow
  nutrients: { kcal: 370, protein: 7.11, fat: 1.75, saturatedFat: 0.22, carbohydrate: 75.55, sugars: 1.61, fibre: 3.9, salt: 0.02, calciumMg: 3, ironMg: 1.1 }

- id: semolina
  name: semolina
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 3.5
  usdaId: '20466' # Semolina, unenriched
  estimatedNutrients: [sugars]
  nutrients: { kcal: 360, protein: 12.68, fat: 1.05, saturatedFat: 0.15, carbohydrate: 68.93, sugars: 0.3, fibre: 3.9, salt: 0, calciumMg: 17, ironMg: 1.23 }

- id: tapioca
  name: small tapioca pearls
  terms: [tapioca]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerTeaspoon: 3.2
  usdaId: '20068' # Tapioca, pearl, dry
  nutrients: { kcal: 358, protein: 0.19, fat: 0.02, saturatedFat: 0.01, carbohydrate: 87.79, sugars: 3.35, fibre: 0.9, salt: 0, calciumMg: 20, ironMg: 1.58 }

- id: spaghetti
  name: dried spaghetti
  terms: [pasta, spaghetti]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: linguine
  name: dried linguine
  terms: [pasta, linguine]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: tagliatelle
  name: egg tagliatelle
  terms: [tagliatelle, pasta]
  aisle: grains
  origins: [egg]
  allergens: [gluten, egg]
  traits: []
  groups: [plain_starch]
  usdaId: '20409' # Noodles, egg, dry, unenriched
  nutrients: { kcal: 384, protein: 14.16, fat: 4.44, saturatedFat: 1.18, carbohydrate: 67.97, sugars: 1.88, fibre: 3.3, salt: 0.05, calciumMg: 35, ironMg: 1.9 }

- id: penne
  name: dried penne
  terms: [pasta, penne]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: fusilli
  name: dried fusilli
  terms: [pasta, fusilli]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: macaroni
  name: macaroni
  terms: [pasta]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: pasta-shells
  name: pasta shells
  terms: [pasta]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: orzo
  name: orzo
  terms: [pasta]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: soup-pasta
  name: tiny egg-free soup pasta
  terms: [soup pasta, pasta]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: lasagne-sheet
  name: egg-free lasagne sheet
  pluralName: egg-free lasagne sheets
  terms: [lasagne, pasta, lasagne sheet]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 18
  usdaId: '20420' # Pasta, dry, unenriched
  nutrients: { kcal: 371, protein: 13.04, fat: 1.51, saturatedFat: 0.28, carbohydrate: 71.47, sugars: 2.67, fibre: 3.2, salt: 0.01, calciumMg: 21, ironMg: 1.3 }

- id: wholewheat-spaghetti
  name: wholewheat spaghetti
  terms: [spaghetti, pasta]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  usdaId: '20124' # Pasta, whole-wheat, dry
  nutrients: { kcal: 352, protein: 13.87, fat: 2.93, saturatedFat: 0.43, carbohydrate: 64.17, sugars: 2.74, fibre: 9.2, salt: 0.01, calciumMg: 29, ironMg: 3.62 }

- id: wholewheat-penne
  name: wholewheat penne
  terms: [penne, pasta]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [wholegrain]
  usdaId: '20124' # Pasta, whole-wheat, dry
  nutrients: { kcal: 352, protein: 13.87, fat: 2.93, saturatedFat: 0.43, carbohydrate: 64.17, sugars: 2.74, fibre: 9.2, salt: 0.01, calciumMg: 29, ironMg: 3.62 }

- id: gluten-free-penne
  name: gluten-free maize and rice penne
  terms: [gluten free penne, penne, pasta]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20133' # Rice noodles, dry
  isUsdaSubstitute: true
  nutrients: { kcal: 364, protein: 5.95, fat: 0.56, saturatedFat: 0.15, carbohydrate: 78.58, sugars: 0.12, fibre: 1.6, salt: 0.46, calciumMg: 18, ironMg: 0.7 }

- id: gluten-free-spaghetti
  name: gluten-free maize and rice spaghetti
  terms: [gluten free spaghetti, spaghetti, pasta]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20133' # Rice noodles, dry
  isUsdaSubstitute: true
  nutrients: { kcal: 364, protein: 5.95, fat: 0.56, saturatedFat: 0.15, carbohydrate: 78.58, sugars: 0.12, fibre: 1.6, salt: 0.46, calciumMg: 18, ironMg: 0.7 }

- id: egg-noodles
  name: dried egg noodles
  terms: [egg noodles, noodles]
  aisle: grains
  origins: [egg]
  allergens: [gluten, egg]
  traits: []
  groups: [plain_starch]
  usdaId: '20409' # Noodles, egg, dry, unenriched
  nutrients: { kcal: 384, protein: 14.16, fat: 4.44, saturatedFat: 1.18, carbohydrate: 67.97, sugars: 1.88, fibre: 3.3, salt: 0.05, calciumMg: 35, ironMg: 1.9 }

- id: rice-noodles
  name: dried flat rice noodles
  terms: [rice noodles, noodles]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20133' # Rice noodles, dry
  nutrients: { kcal: 364, protein: 5.95, fat: 0.56, saturatedFat: 0.15, carbohydrate: 78.58, sugars: 0.12, fibre: 1.6, salt: 0.46, calciumMg: 18, ironMg: 0.7 }

- id: rice-vermicelli
  name: rice vermicelli
  terms: [vermicelli, noodles, rice noodles]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '20133' # Rice noodles, dry
  nutrients: { kcal: 364, protein: 5.95, fat: 0.56, saturatedFat: 0.15, carbohydrate: 78.58, sugars: 0.12, fibre: 1.6, salt: 0.46, calciumMg: 18, ironMg: 0.7 }

- id: soba-noodles
  name: dried soba noodles
  terms: [soba noodles, soba, noodles]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  usdaId: '20114' # Noodles, japanese, soba, dry
  estimatedNutrients: [sugars, fibre, salt]
  nutrients: { kcal: 336, protein: 14.38, fat: 0.71, saturatedFat: 0.14, carbohydrate: 71.62, sugars: 1, fibre: 3, salt: 0.5, calciumMg: 35, ironMg: 2.7 }

- id: udon-noodles
  name: ready-cooked udon noodles
  terms: [udon noodles, udon, noodles]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: []
  groups: [plain_starch]
  usdaId: '20117' # Noodles, japanese, somen, cooked
  isUsdaSubstitute: true
  estimatedNutrients: [sugars, fibre]
  nutrients: { kcal: 131, protein: 4, fat: 0.18, saturatedFat: 0.03, carbohydrate: 26.34, sugars: 0.3, fibre: 1.2, salt: 0.4, calciumMg: 8, ironMg: 0.52 }

- id: glass-noodles
  name: glass noodles
  terms: [noodles]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  usdaId: '16082' # Noodles, chinese, cellophane or long rice (mung beans), dehydrated
  nutrients: { kcal: 351, protein: 0.16, fat: 0.06, saturatedFat: 0.02, carbohydrate: 85.59, sugars: 0, fibre: 0.5, salt: 0.03, calciumMg: 25, ironMg: 2.17 }

- id: rice-paper
  name: rice paper wrapper
  pluralName: rice paper wrappers
  terms: [rice paper, wrapper]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [plain_starch]
  gramsPerPiece: 9
  usdaId: '20133' # Rice noodles, dry
  isUsdaSubstitute: true
  nutrients: { kcal: 364, protein: 5.95, fat: 0.56, saturatedFat: 0.15, carbohydrate: 78.58, sugars: 0.12, fibre: 1.6, salt: 0.46, calciumMg: 18, ironMg: 0.7 }

- id: rice-cake
  name: plain rice cake
  pluralName: plain rice cakes
  terms: [rice cake]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: [rough]
  groups: [plain_starch]
  gramsPerPiece: 8
  usdaId: '19051' # Snacks, rice cracker brown rice, plain
  nutrients: { kcal: 387, protein: 8.2, fat: 2.8, saturatedFat: 0.57, carbohydrate: 77.3, sugars: 0.89, fibre: 4.2, salt: 0.81, calciumMg: 11, ironMg: 1.49 }

- id: oatcake
  name: dairy-free oatcake
  pluralName: dairy-free oatcakes
  terms: [oatcake]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: [rough]
  groups: [wholegrain]
  gramsPerPiece: 10
  usdaId: '18235' # Crackers, whole-wheat
  isUsdaSubstitute: true
  nutrients: { kcal: 427, protein: 10.58, fat: 14.13, saturatedFat: 2.06, carbohydrate: 59.25, sugars: 1.19, fibre: 10.3, salt: 1.76, calciumMg: 36, ironMg: 3.34 }

- id: rye-crispbread
  name: unseeded rye crispbread
  pluralName: unseeded rye crispbreads
  terms: [crispbread, rye crispbread]
  aisle: grains
  origins: [plant]
  allergens: [gluten]
  traits: [rough]
  groups: [wholegrain]
  gramsPerPiece: 10
  usdaId: '18216' # Crackers, crispbread, rye
  nutrients: { kcal: 366, protein: 7.9, fat: 1.3, saturatedFat: 0.14, carbohydrate: 65.7, sugars: 1.07, fibre: 16.5, salt: 1.02, calciumMg: 31, ironMg: 2.43 }

- id: red-lentils
  name: red lentils
  terms: [lentils]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16144' # Lentils, pink or red, raw
  estimatedNutrients: [sugars]
  nutrients: { kcal: 358, protein: 23.91, fat: 2.17, saturatedFat: 0.38, carbohydrate: 52.3, sugars: 2, fibre: 10.8, salt: 0.02, calciumMg: 48, ironMg: 7.39 }

- id: green-lentils
  name: dried green lentils
  terms: [green lentils, lentils]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16069' # Lentils, raw
  nutrients: { kcal: 352, protein: 24.63, fat: 1.06, saturatedFat: 0.15, carbohydrate: 52.65, sugars: 2.03, fibre: 10.7, salt: 0.01, calciumMg: 35, ironMg: 6.51 }

- id: puy-lentils
  name: dried Puy lentils
  terms: [puy lentils, lentils]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16069' # Lentils, raw
  nutrients: { kcal: 352, protein: 24.63, fat: 1.06, saturatedFat: 0.15, carbohydrate: 52.65, sugars: 2.03, fibre: 10.7, salt: 0.01, calciumMg: 35, ironMg: 6.51 }

- id: yellow-split-peas
  name: yellow split peas
  terms: [split peas, peas]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16085' # Peas, green, split, mature seeds, raw
  nutrients: { kcal: 352, protein: 23.82, fat: 1.16, saturatedFat: 0.16, carbohydrate: 38.24, sugars: 8, fibre: 25.5, salt: 0.04, calciumMg: 37, ironMg: 4.82 }

- id: moong-dal
  name: moong dal
  terms: [dal]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16080' # Mung beans, mature seeds, raw
  isUsdaSubstitute: true
  estimatedNutrients: [fibre]
  nutrients: { kcal: 347, protein: 23.86, fat: 1.15, saturatedFat: 0.35, carbohydrate: 54.62, sugars: 6.6, fibre: 8, salt: 0.04, calciumMg: 132, ironMg: 6.74 }

- id: chana-dal
  name: chana dal
  terms: [dal]
  aisle: grains
  origins: [plant]
  allergens: []
  traits: []
  groups: [pulse]
  usdaId: '16056' # Chickpeas (garbanzo beans, bengal gram), mature seeds, raw
  isUsdaSubstitute: true
  nutrients: { kcal: 378, protein: 20.47, fat: 6.04, saturatedFat: 0.6, carbohydrate: 50.75, sugars: 10.7, fibre: 12.2, salt: 0.06, calciumMg: 57, ironMg: 4.31 }
