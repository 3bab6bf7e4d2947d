import { hasOptions, type FormField } from '@airfield/domain/forms/schemas';
import { formatCount, joinDetails } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { preventWrapping } from '../../../ui/preventWrapping.ts';
import { SectionCards } from '../SectionCards.tsx';
import { describeField, FIELD_TYPES } from './fieldTypes.ts';

/** A form's questions, to read only. */
export function FieldOutline({ fields }: { fields: FormField[] }): ReactElement {
  return (
    <SectionCards
      fields={fields}
      renderRow={(field) => (
        <ListRow
          title={field.label}
          titleVariant="body"
          subtitle={joinDetails(
            describeField(field),
            hasOptions(field.type) && preventWrapping(formatCount(field.options?.length ?? 0, 'option')),
          )}
          leading={<Icon icon={FIELD_TYPES[field.type].icon} color="textSecondary" />}
        />
      )}
    />
  );
}
