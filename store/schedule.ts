import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { timestampSchema } from '@/lib/settings/fieldSchemas';

export const scheduleSchema = z.object({ quietUntil: timestampSchema.nullable() });

const initialState: z.infer<typeof scheduleSchema> = { quietUntil: null };

export const scheduleSlice = createSlice({ name: 'schedule', initialState, reducers: {} });
