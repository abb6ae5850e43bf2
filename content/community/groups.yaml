- id: newly-diagnosed
  title: Newly diagnosed
  description: The first weeks, when everything is new
  icon: compass-outline
  sortIndex: 1

- id: chemotherapy
  title: Chemotherapy
  description: Cycles, side effects and the days in between
  icon: iv-bag
  sortIndex: 2
  therapyTags: [chemotherapy]

- id: surgery
  title: Surgery and recovery
  description: Operations, reconstruction and healing
  icon: bandage
  sortIndex: 3
  therapyTags: [surgery_recovery]

- id: radiotherapy
  title: Radiotherapy
  description: Daily visits, skin and tiredness
  icon: radiology-box-outline
  sortIndex: 4
  therapyTags: [radiotherapy]

- id: antihormonal-therapy
  title: Antihormonal therapy
  description: Living with it for years
  icon: pill
  sortIndex: 5
  therapyTags: [antihormonal]

- id: targeted-therapy
  title: Targeted therapy
  description: Antibodies, tablets and immunotherapy
  icon: target
  sortIndex: 6
  therapyTags: [targeted]

- id: after-treatment
  title: After treatment
  description: Check-ups, worries and finding your feet
  icon: sprout
  sortIndex: 7
  therapyTags: [aftercare]

- id: metastatic
  title: Living with metastatic cancer
  description: For people whose cancer has spread
  icon: weather-sunset
  sortIndex: 8
  precautionTags: [bone_metastases]

- id: younger-people
  title: Younger people
  description: Fertility, dating, small children and plans
  icon: account-star-outline
  sortIndex: 9

- id: men
  title: Men with breast cancer
  description: You are not the only one
  icon: account-outline
  sortIndex: 10

- id: family-and-work
  title: Family and work
  description: Partners, children, colleagues and money
  icon: home-heart
  sortIndex: 11

- id: food-and-movement
  title: Food and movement
  description: What tastes good and what gets you going
  icon: food-apple-outline
  sortIndex: 12
