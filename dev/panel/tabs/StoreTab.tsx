import type { ReactElement } from 'react';
import { ConfigToggle } from '@/dev/panel/ConfigToggle';
import { Action, Choice, Group, Row, toOptions } from '@/dev/panel/controls';
import type { SimulatedPhone } from '@/dev/simulatedPhone';

const OUTCOME_OPTIONS = toOptions({
  owned: 'Succeeds',
  pending: 'Waits for payment',
  cancelled: 'Is cancelled',
  error: 'Fails',
});
const PURCHASE_STATE_OPTIONS = toOptions({
  none: 'Not bought, or refunded',
  pending: 'Waiting for payment',
  owned: 'Bought',
});
const DELAY_OPTIONS = [
  { value: '0', label: 'At once' },
  { value: '3000', label: 'After 3 seconds' },
  { value: '40000', label: 'After 40 seconds, past the timeout' },
];

export function StoreTab({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { purchaseOutcome, purchaseState, callDelaysMs } = phone.state.config;

  function setDelay(delayMs: number): void {
    phone.updateConfig({
      callDelaysMs: {
        ...callDelaysMs,
        'billing.getProduct': delayMs,
        'billing.purchase': delayMs,
        'billing.restore': delayMs,
      },
    });
  }

  return (
    <>
      <Group title="The store’s answers">
        <Choice
          label="A purchase"
          value={purchaseOutcome}
          options={OUTCOME_OPTIONS}
          onChange={(outcome) => phone.updateConfig({ purchaseOutcome: outcome })}
        />
        <Choice
          label="The store answers"
          value={String(callDelaysMs['billing.purchase'] ?? 0)}
          options={DELAY_OPTIONS}
          onChange={(delayMs) => setDelay(Number(delayMs))}
        />
        <ConfigToggle phone={phone} setting="isStoreReachable" label="The store can be reached" />
      </Group>
      <Group title="The store’s account" hint="Press Restore in the app to read it again.">
        <Choice
          label="Premium"
          value={purchaseState}
          options={PURCHASE_STATE_OPTIONS}
          onChange={(state) => phone.updateConfig({ purchaseState: state })}
        />
        <Row>
          <Action
            label="Complete the payment"
            isDisabled={purchaseState !== 'pending'}
            onPress={phone.completePendingPurchase}
          />
        </Row>
      </Group>
    </>
  );
}
