import * as fc from 'fast-check';
import { vibrationPatternSchema } from '@/lib/patterns/schema';
import { convertTapsToSegments } from '@/lib/patterns/tapRecording';

test('a press becomes a buzz and the wait after it a pause', () => {
  const taps = [
    { pressedAt: 1000, releasedAt: 1302 },
    { pressedAt: 1498, releasedAt: 1600 },
  ];

  expect(convertTapsToSegments(taps)).toMatchObject([{ onMs: 300, offMs: 200 }, { onMs: 100 }]);
});

test('a quick tap is lengthened without shifting the next one', () => {
  const taps = [
    { pressedAt: 0, releasedAt: 10 },
    { pressedAt: 300, releasedAt: 310 },
  ];

  expect(convertTapsToSegments(taps)[0]).toMatchObject({ onMs: 60, offMs: 240 });
});

test('any taps give a pattern that the schema accepts', () => {
  const durations = fc.array(fc.tuple(fc.nat(5000), fc.nat(5000)), {
    minLength: 1,
    maxLength: 30,
    size: 'max',
  });

  fc.assert(
    fc.property(durations, (pairs) => {
      let time = 0;
      const taps = pairs.map(([waitMs, holdMs]) => {
        time += waitMs + holdMs;
        return { pressedAt: time - holdMs, releasedAt: time };
      });
      const segments = convertTapsToSegments(taps);
      vibrationPatternSchema.parse({ id: 'id', name: 'Name', segments, intensity: 1 });
    }),
    { seed: 1 },
  );
});
