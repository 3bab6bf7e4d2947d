import { INSPECTION_RETENTION_MONTHS } from '@airfield/domain/records/retention';
import {
  exportPeriodSchema,
  type ExportPeriod,
  type RecordsExport,
} from '@airfield/domain/recordsExport/schemas';
import { addDays, toAirportTime } from '@airfield/domain/time/airportTime';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit/predicate';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport, useAirportClock } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { DateField } from '../../ui/form/DateFields.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { goBack } from '../../ui/navigation.ts';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { RequestError } from '../system/RequestError.tsx';
import { submitRequest } from '../system/submitRequest.ts';

const CONTENTS = [
  'A calendar of daily coverage',
  'Each inspection with its answers, findings, photos, repairs and signatures',
  'The NOTAM log',
  'Wildlife, FOD and hazards',
  'Voided records, with their reasons',
];

function getRetainedPeriod(today: string): ExportPeriod {
  const firstMonth = toAirportTime(today, 'utc').minus({ months: INSPECTION_RETENTION_MONTHS });
  return { startDate: firstMonth.startOf('month').toISODate(), endDate: today };
}

function getPeriodsByLabel(today: string): Record<string, ExportPeriod> {
  const lastMonth = toAirportTime(today, 'utc').minus({ months: 1 });
  return {
    '12 months': getRetainedPeriod(today),
    'Last month': {
      startDate: lastMonth.startOf('month').toISODate(),
      endDate: lastMonth.endOf('month').toISODate(),
    },
    '7 days': { startDate: addDays(today, -6), endDate: today },
  };
}

export function NewRecordsExportScreen(): ReactElement {
  const { api, cacheUpdater } = useAccount();
  const airport = useAirport();
  const clock = useAirportClock();
  const today = useAirportDate();
  const { data: linkedPeriod } = exportPeriodSchema.safeParse(useLocalSearchParams());
  const form = useForm({
    resolver: zodResolver(exportPeriodSchema),
    defaultValues: linkedPeriod ?? getRetainedPeriod(today),
  });
  const { control, formState } = form;
  const selectedPeriod = useWatch({ control });

  async function requestExport(period: ExportPeriod): Promise<void> {
    const recordsExport = await api.request<RecordsExport>({
      method: 'POST',
      path: `/airports/${airport.id}/records-exports`,
      body: period,
    });
    await cacheUpdater.updateRecord(airport.id, 'records_export', recordsExport.id, recordsExport);
    goBack();
  }

  return (
    <PermissionGuard title="New export" permission="records:manage">
      <FormScreen
        title="New export"
        submitLabel="Start export"
        onSubmit={submitRequest(form, requestExport)}
        isBusy={formState.isSubmitting}
      >
        <RequestError control={control} />
        <FieldFrame label="Period">
          <Row wrap>
            {Object.entries(getPeriodsByLabel(today)).map(([label, period]) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={isEqual(period, selectedPeriod)}
                onPress={() => form.reset(period)}
              />
            ))}
          </Row>
        </FieldFrame>
        <DateField control={control} name="startDate" label="First day" clock={clock} />
        <DateField control={control} name="endDate" label="Last day" clock={clock} />
        <Section title="What it holds">
          <Card isPadded>
            {CONTENTS.map((text) => (
              <Row key={text} gap="md" align="flex-start">
                <Icon icon={Check} size={18} color="success" />
                <Column fill>
                  <Text>{text}</Text>
                </Column>
              </Row>
            ))}
          </Card>
        </Section>
      </FormScreen>
    </PermissionGuard>
  );
}
