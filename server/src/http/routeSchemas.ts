import { object, string } from 'yup';

export const uuidParamsSchema = object({ id: string().required().uuid() });

export const cursorQuerySchema = object({
  cursor: string().matches(/^\d{1,16}$/, 'cursor must be the cursor of an earlier reply'),
});
