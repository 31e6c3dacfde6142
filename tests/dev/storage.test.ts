import { createSimulatedPhone } from '@/dev/simulatedPhone';

function startPhone() {
  const phone = createSimulatedPhone();
  return { phone, storage: phone.startProcess().storage };
}

test('keeps a row for the next process', async () => {
  const { phone, storage } = startPhone();
  await storage.multiSet([['key', 'value']]);

  phone.killProcess();

  expect(await phone.startProcess().storage.multiGet(['key'])).toEqual([['key', 'value']]);
});

test('loses a write that is pending when the process is killed', async () => {
  const { phone, storage } = startPhone();
  void storage.multiSet([['key', 'value']]);

  phone.killProcess();
  await phone.advanceTime(0);

  expect(phone.state.storage.size).toBe(0);
});

test('fails only the write with the injected number', async () => {
  const { phone, storage } = startPhone();
  phone.storage.injectWriteFault(2, 'fail');

  await Promise.allSettled(['a', 'b', 'c'].map((key) => storage.multiSet([[key, 'value']])));

  expect([...phone.state.storage.keys()]).toEqual(['a', 'c']);
});

test.each([
  { fault: 'killBefore', rowCount: 0 },
  { fault: 'killAfter', rowCount: 1 },
] as const)('$fault stores $rowCount rows and never settles', async ({ fault, rowCount }) => {
  const { phone, storage } = startPhone();
  const onSettled = jest.fn();
  phone.storage.injectWriteFault(1, fault);

  void storage.multiSet([['key', 'value']]).finally(onSettled);
  await phone.advanceTime(0);

  expect(phone.state.storage.size).toBe(rowCount);
  expect(onSettled).not.toHaveBeenCalled();
});

test('rejects a call that is listed in failingCalls', async () => {
  const { phone, storage } = startPhone();

  phone.updateConfig({ failingCalls: ['storage.multiGet'] });

  await expect(storage.multiGet(['key'])).rejects.toThrow('storage.multiGet');
});

test('counts the UTF-8 bytes written under a key prefix', async () => {
  const { phone, storage } = startPhone();

  await storage.multiSet([
    ['log/1', 'é'],
    ['log/2', 'ab'],
    ['state/theme', 'dark'],
  ]);

  expect(phone.storage.getBytesWritten('log/')).toBe(4);
});
