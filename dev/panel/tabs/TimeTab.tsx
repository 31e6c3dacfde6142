import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { changeSystemSetting, ConfigToggle } from '@/dev/panel/ConfigToggle';
import { Action, Choice, Group, Item, Row, TextInput, Toggle } from '@/dev/panel/controls';
import { formatPhoneTime } from '@/dev/panel/formatPhoneTime';
import type { SimulatedPhone } from '@/dev/simulatedPhone';
import type { CalendarEvent } from '@/lib/schedule/calendarEvent';
import { MINUTE_MS } from '@/lib/schedule/interval';

const EVENT_DURATION_MS = 30 * MINUTE_MS;
const SKIP_MINUTES = { '+1 min': 1, '+5 min': 5, '+1 hour': 60, '+8 hours': 480 };
const TIME_ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];

function ClockControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { state } = phone;
  const [localTime, setLocalTime] = useState(() => formatPhoneTime(state, "yyyy-MM-dd'T'HH:mm"));
  const zones = [...new Set([...TIME_ZONES, state.timeZone])];

  return (
    <Group title="Clock" hint="Skipping ahead fires every alarm on the way.">
      <Row>
        {Object.entries(SKIP_MINUTES).map(([label, minutes]) => (
          <Action
            key={label}
            label={label}
            onPress={() => phone.advanceTime(minutes * MINUTE_MS)}
          />
        ))}
      </Row>
      <Row>
        <TextInput
          label="Date and time"
          type="datetime-local"
          value={localTime}
          onChange={setLocalTime}
        />
        <Action
          label="Set clock"
          isDisabled={localTime === ''}
          onPress={() =>
            phone.setTime(DateTime.fromISO(localTime, { zone: state.timeZone }).toMillis())
          }
        />
      </Row>
      <Choice
        label="Time zone"
        value={state.timeZone}
        options={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
        onChange={phone.setTimeZone}
      />
      <ConfigToggle phone={phone} setting="uses24HourClock" label="24-hour clock" />
    </Group>
  );
}

function DndControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { isDndOn, isDndBlockingAlarms } = phone.state.config;
  return (
    <Group title="Do Not Disturb">
      <Toggle label="Do Not Disturb is on" isOn={isDndOn} onChange={(isOn) => phone.setDnd(isOn)} />
      <Toggle
        label="It blocks alarms too"
        isOn={isDndBlockingAlarms}
        onChange={(blocksAlarms) => phone.setDnd(isDndOn || blocksAlarms, { blocksAlarms })}
      />
    </Group>
  );
}

function CalendarControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { state } = phone;
  const [title, setTitle] = useState('Daily standup');
  const events = state.config.calendarEvents;
  const formatTime = (time: number): string => formatPhoneTime(state, 'ccc HH:mm', time);

  function setEvents(calendarEvents: CalendarEvent[]): void {
    changeSystemSetting(phone, () => phone.updateConfig({ calendarEvents }));
  }

  function addEvent(delayMs: number): void {
    const start = state.time + delayMs;
    setEvents([...events, { title, start, end: start + EVENT_DURATION_MS }]);
  }

  return (
    <Group title="Calendar">
      <TextInput label="Event title" value={title} onChange={setTitle} />
      <Row>
        <Action label="Starts now" onPress={() => addEvent(0)} />
        <Action label="Starts in 5 min" onPress={() => addEvent(5 * MINUTE_MS)} />
      </Row>
      {events.map((event, index) => (
        <Item
          key={index}
          title={event.title}
          detail={`${formatTime(event.start)} to ${formatTime(event.end)}`}
        >
          <Action
            label="Delete"
            onPress={() => setEvents(events.filter((other) => other !== event))}
          />
        </Item>
      ))}
    </Group>
  );
}

export function TimeTab({ phone }: { phone: SimulatedPhone }): ReactElement {
  return (
    <>
      <ClockControls phone={phone} />
      <div className="panel-stack">
        <DndControls phone={phone} />
        <CalendarControls phone={phone} />
      </div>
    </>
  );
}
