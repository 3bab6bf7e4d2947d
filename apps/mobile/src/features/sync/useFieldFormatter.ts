import { getFieldPath } from '@airfield/domain/forms/fieldPath';
import { CONDITION_LABELS, type FormField } from '@airfield/domain/forms/schemas';
import { getAnchorPosition, toPoint, type LatLng } from '@airfield/domain/geometry/positions';
import { geometrySchema, type Position } from '@airfield/domain/geometry/schemas';
import type { Entity } from '@airfield/domain/records/entities';
import { idSchema } from '@airfield/domain/records/schemas';
import { capitalizeText, formatCount, formatMoney, formatYesNo } from '@airfield/domain/text/format';
import { formatDate, formatDateTime } from '@airfield/domain/time/format';
import { isPlainObject } from 'es-toolkit/predicate';
import { lowerCase } from 'es-toolkit/string';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import type { FieldDescription } from '../../sync/collection.ts';
import { getFieldValue, splitFieldPath } from '../../sync/fields.ts';
import type { Fields } from '../../sync/queuedMutation.ts';
import { useLocator } from '../map/useLocator.ts';
import { useMemberNames } from '../members/queries.ts';

interface FieldFormatter {
  /** False for what users do not enter, such as ids and timestamps. */
  isDescribed: (fieldPath: string) => boolean;
  getLabel: (fieldPath: string) => string;
  formatValue: (fields: Fields, fieldPath: string) => string;
}

/** Returns the position of a pin or a geometry, or null for any other value. */
function findPosition(value: unknown): Position | null {
  const isPin = isPlainObject(value) && 'lat' in value;
  const geometry = geometrySchema.safeParse(isPin ? toPoint(value as LatLng) : value);
  return geometry.success ? getAnchorPosition(geometry.data) : null;
}

function formatPlainValue(value: unknown): string {
  if (typeof value === 'boolean') return formatYesNo(value);
  if (Array.isArray(value)) return formatCount(value.length, 'item');
  const isReadable =
    typeof value === 'number' || (typeof value === 'string' && !idSchema.safeParse(value).success);
  return isReadable ? String(value) : 'Set';
}

/** Puts a record's field names and values into the user's words. `record` supplies the labels of its answers. */
export function useFieldFormatter(entity: Entity, record: Fields = {}): FieldFormatter {
  const { collections } = useAccount();
  const { timezone, currency } = useAirport();
  const { getLocationName } = useLocator();
  const getMemberName = useMemberNames();

  function findDescription(fieldPath: string): FieldDescription | undefined {
    const [name, key] = splitFieldPath(fieldPath);
    if (name === 'body') return { label: 'Text' };
    if (key === undefined)
      return collections.find((collection) => collection.entity === entity)?.fields?.[name];

    const formFields = (record.fields ?? record.customFields ?? []) as FormField[];
    return { label: getFieldPath(formFields, key) ?? 'Answer', format: CONDITION_LABELS };
  }

  function formatValue(fields: Fields, fieldPath: string): string {
    const value = getFieldValue(fields, fieldPath);
    const format = findDescription(fieldPath)?.format;
    if (value === null || value === '') return 'None';
    if (format === 'money' && typeof value === 'number') return formatMoney(value, currency);
    const position = findPosition(value);
    if (position) return getLocationName(position) ?? 'Away from the pavement';
    if (typeof format === 'function') return format(String(value), { ...record, ...fields });
    if (typeof value !== 'string') return formatPlainValue(value);
    if (format === 'member') return getMemberName(value) ?? 'A colleague';
    if (format === 'date') return formatDate(value, timezone);
    if (format === 'dateTime') return formatDateTime(value, timezone);
    return typeof format === 'object' && Object.hasOwn(format, value)
      ? String(format[value])
      : formatPlainValue(value);
  }

  return {
    isDescribed: (fieldPath) => findDescription(fieldPath) !== undefined,
    getLabel: (fieldPath) => findDescription(fieldPath)?.label ?? capitalizeText(lowerCase(fieldPath)),
    formatValue,
  };
}
