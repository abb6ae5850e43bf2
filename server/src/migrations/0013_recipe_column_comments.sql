comment on column recipes.minutes is 'From start to table, including heating the oven, chilling, freezing and rising.';
comment on column recipes.ingredients is 'A JSON list such as [{"ingredientId": "onion", "qty": 1, "unit": "piece", "note": "chopped"}]. note is optional. So is removal: "infused" for a food that is strained out, or "sieved" for one eaten without its skins or pips.';
