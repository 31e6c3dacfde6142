import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { timestampSchema } from '@/lib/settings/fieldSchemas';

export const healthSchema = z.object({ listenerConfirmedAt: timestampSchema.nullable() });

const initialState: z.infer<typeof healthSchema> = { listenerConfirmedAt: null };

export const healthSlice = createSlice({ name: 'health', initialState, reducers: {} });
