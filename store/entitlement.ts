import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { timestampSchema } from '@/lib/settings/fieldSchemas';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  verifiedAt: timestampSchema.nullable(),
});
type Entitlement = z.infer<typeof entitlementSchema>;

const initialState: Entitlement = { premium: false, verifiedAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified: (_entitlement, { payload }: PayloadAction<Entitlement>) => payload,
  },
});

export const { entitlementVerified } = entitlementSlice.actions;
