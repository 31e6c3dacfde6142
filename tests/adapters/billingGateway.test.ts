import { billingGateway } from '@/adapters/billingGateway';

jest.mock('expo', () => {
  const rejectCall = () => Promise.reject(new Error('The current activity is null'));
  return {
    requireNativeModule: () => ({
      getProduct: rejectCall,
      purchase: rejectCall,
      restore: rejectCall,
    }),
  };
});

test.each(['purchase', 'restore'] as const)(
  'turns a rejected %s into an error result',
  async (call) => {
    expect(await billingGateway[call]()).toEqual({ status: 'error' });
  },
);

test('turns a rejected product query into an error result without a price', async () => {
  expect(await billingGateway.getProduct()).toEqual({ status: 'error', price: null });
});
