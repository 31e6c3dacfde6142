import { act, screen } from '@testing-library/react-native';
import { Image, PixelRatio } from 'react-native';
import { AppIcon, Text } from '@/components/ui';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { renderComponent } from '@/tests/support/renderComponent';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
] as const)('the %s appearance sets the text colour', async (appearance, colors) => {
  await renderComponent(<Text>Hello</Text>, { settings: buildSettings({ appearance }) });

  expect(screen.getByText('Hello')).toHaveStyle({ color: colors.text });
});

test.each([
  [2, 15],
  [1, 30],
])(
  'at a font scale of 2 and a renderer scale of %d, body text is %d dp',
  async (scale, expected) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);

    await renderComponent(<Text>Hello</Text>, { config: { fontScale: 2 } });

    expect(screen.getByText('Hello')).toHaveStyle({ fontSize: expected });
  },
);

describe('AppIcon', () => {
  const { packageName, iconUri } = SAMPLE_APPS.mail;

  test('shows the icon of an installed app', async () => {
    await renderComponent(<AppIcon packageName={packageName} />);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: iconUri });
  });

  test('reads an icon from the device once', async () => {
    const app = await renderComponent(<AppIcon packageName={packageName} />);

    screen.rerender(<AppIcon key="remounted" packageName={packageName} />);
    await act(app.flushEvents);

    expect(app.phone.getCallCount('device.getAppIconUri')).toBe(1);
  });

  test('falls back to a tile when the icon cannot be read', async () => {
    await renderComponent(<AppIcon packageName={packageName} />, {
      config: { failingCalls: ['device.getAppIconUri'] },
    });

    expect(screen.UNSAFE_getByProps({ icon: 'apps' })).toBeTruthy();
  });
});

describe('the current time', () => {
  const startsAt = '2027-03-01T13:00:30+01:00';

  function Clock() {
    return <Text role="timer">{useTimeFormat().formatTime(useNow())}</Text>;
  }

  test('updates at the start of the minute', async () => {
    const app = await renderComponent(<Clock />, { startsAt });

    await act(() => app.advanceTime(30000));

    expect(screen.getByRole('timer')).toHaveTextContent('13:01');
  });

  test('does not update in the background', async () => {
    const app = await renderComponent(<Clock />, { startsAt });

    act(() => app.phone.closeApp());
    await act(() => app.advanceTime(600000));

    expect(screen.getByRole('timer')).toHaveTextContent('13:00');
  });

  test('follows a change of the time zone within a minute', async () => {
    const app = await renderComponent(<Clock />, { startsAt });

    app.phone.setTimeZone('Europe/London');
    await act(() => app.advanceTime(30000));

    expect(screen.getByRole('timer')).toHaveTextContent('12:01');
  });

  test('follows a change of the clock style after a resume', async () => {
    const app = await renderComponent(<Clock />, { startsAt });

    app.phone.updateConfig({ uses24HourClock: false });
    await act(async () => app.phone.resumeApp());

    expect(screen.getByRole('timer')).toHaveTextContent('1:00 pm');
  });
});
