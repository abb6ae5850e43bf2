import { number, object, type InferType } from 'yup';

const amountField = number().required().min(0);

/** Grams, except `kcal` and the fields whose name ends in `Mg`. `carbohydrate` excludes fibre, as on UK labels. */
export const nutrientsSchema = object({
  kcal: amountField,
  protein: amountField,
  fat: amountField,
  saturatedFat: amountField,
  carbohydrate: amountField,
  sugars: amountField,
  fibre: amountField,
  salt: amountField,
  calciumMg: amountField,
  ironMg: amountField,
});
export type Nutrients = InferType<typeof nutrientsSchema>;

export const NUTRIENT_KEYS = Object.keys(nutrientsSchema.fields) as (keyof Nutrients)[];
