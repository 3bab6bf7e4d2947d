import { describeSchedule } from '@airfield/domain/schedules/describeSchedule';
import { listRecurrenceDates, parseRecurrence } from '@airfield/domain/schedules/recurrence';
import type { ScheduleFields } from '@airfield/domain/schedules/schemas';
import { addDays, getAirportDate, toAirportTime } from '@airfield/domain/time/airportTime';
import { formatDate, formatTime } from '@airfield/domain/time/format';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';

const PREVIEW_DATE_COUNT = 4;

/** A schedule in words, with its next dates. */
export function NextDates(timing: Pick<ScheduleFields, 'rrule' | 'startDate' | 'localTime'>): ReactElement {
  const colors = useColors();
  const { now, timezone } = useAirportClock();
  const today = getAirportDate(now, timezone);
  const firstDate = formatTime(now, timezone) < timing.localTime ? today : addDays(today, 1);
  const recurrence = parseRecurrence(timing.rrule, timing.startDate);
  const dates = recurrence
    ? listRecurrenceDates(recurrence, timing.startDate, firstDate, PREVIEW_DATE_COUNT)
    : [];

  function renderDate(date: string): ReactElement {
    const day = toAirportTime(date, 'utc');
    return (
      <Column
        key={date}
        accessible
        role="img"
        aria-label={formatDate(date, 'utc')}
        fill
        align="center"
        style={{ paddingVertical: SPACING.sm, borderRadius: RADIUS.control, backgroundColor: colors.muted }}
      >
        <Text variant="caption">{day.toFormat('ccc')}</Text>
        <Text variant="title">{day.day}</Text>
        <Text variant="caption" align="center">
          {day.toFormat(today.startsWith(String(day.year)) ? 'LLL' : 'LLL yyyy')}
        </Text>
      </Column>
    );
  }

  return (
    <Card isPadded>
      <Text variant="rowTitle">{describeSchedule(timing)}</Text>
      {dates.length > 0 && (
        <Column gap="sm">
          <Text variant="caption">Next dates</Text>
          <Row align="stretch">{dates.map(renderDate)}</Row>
        </Column>
      )}
    </Card>
  );
}
