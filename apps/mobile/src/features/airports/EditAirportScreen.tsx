import {
  airportSettingsSchema,
  CURRENCY_LABELS,
  UNIT_SYSTEM_LABELS,
  type AirportSettings,
} from '@airfield/domain/airports/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { useQuery } from '@tanstack/react-query';
import { union } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { getChangedFields } from '../../sync/fields.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useEnqueueMutation } from '../../sync/useEnqueueMutation.ts';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions, type Option } from '../../ui/OptionSheet.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';

/** Hermes cannot list time zones, so the server does. */
function useTimezoneOptions(currentTimezone: string): Option<string>[] {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['timezones'],
    queryFn: () => api.request<Page<string>>({ path: '/config/timezones' }),
  });
  return union([currentTimezone], data?.items ?? []).map((timezone) => ({
    value: timezone,
    label: timezone.replaceAll('_', ' ').split('/').reverse().join(', '),
  }));
}

export function EditAirportScreen(): ReactElement {
  const airport = useAirport();
  const enqueueMutation = useEnqueueMutation();
  const timezoneOptions = useTimezoneOptions(airport.timezone);
  const { control, discardDraft, submitWith } = useDraftForm({
    draftKey: 'airport',
    schema: airportSettingsSchema,
    defaultValues: airport,
  });

  function saveSettings(settings: AirportSettings): boolean {
    return enqueueMutation({
      entity: 'airport',
      recordId: airport.id,
      method: 'PATCH',
      path: '/settings',
      body: getChangedFields(airport, settings),
      changes: [],
      label: 'Edit airport details',
      recordTitle: settings.name,
      confirmation: 'Airport details saved',
    });
  }

  return (
    <PermissionGuard title="Airport details" permission="settings:write">
      <FormScreen
        title="Airport details"
        submitLabel="Save details"
        onSubmit={submitWith(saveSettings, goBack)}
        onDiscardDraft={discardDraft}
      >
        <TextField control={control} name="name" label="Name" hint={`Airport code: ${airport.icao}`} />
        <SelectField
          control={control}
          name="timezone"
          label="Time zone"
          hint="Every time in the app is shown in this zone."
          placeholder="Choose a time zone"
          options={timezoneOptions}
        />
        <SegmentedField
          control={control}
          name="units"
          label="Lengths and areas"
          hint="Aircraft height and speed stay in feet and knots."
          options={toOptions(UNIT_SYSTEM_LABELS)}
        />
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          hint="Amounts that are already recorded are not converted."
          placeholder="Choose a currency"
          options={toOptions(CURRENCY_LABELS)}
        />
      </FormScreen>
    </PermissionGuard>
  );
}
