import { findViolations } from '@/scripts/bundle/findViolations';

const BUNDLE = { bytecodeBytes: 6_499_999, sourcePaths: ['/index.ts', '/node_modules/a/dev/b.js'] };

test('accepts a bundle under the size limit with no development file', () => {
  expect(findViolations(BUNDLE)).toEqual([]);
});

test.each(['/dev/native.fake.ts', '/tests/support/renderApp.tsx'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    const violations = findViolations({ ...BUNDLE, sourcePaths: ['/index.ts', sourcePath] });

    expect(violations).toEqual([expect.stringContaining(sourcePath)]);
  },
);

test('rejects a bundle of 6.5 MB', () => {
  expect(findViolations({ ...BUNDLE, bytecodeBytes: 6_500_000 })).toHaveLength(1);
});

test('rejects a source map whose paths have another format', () => {
  expect(findViolations({ ...BUNDLE, sourcePaths: ['../index.ts'] })).toHaveLength(1);
});
