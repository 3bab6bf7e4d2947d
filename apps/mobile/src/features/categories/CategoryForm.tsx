import {
  categoryFieldsSchema,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
  type CategoryFields,
} from '@airfield/domain/categories/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { uniqBy } from 'es-toolkit/array';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { useField } from '../../ui/form/useField.ts';
import { goBack } from '../../ui/navigation.ts';
import { addTag, TagInput } from '../../ui/TagInput.tsx';
import { DeleteButton } from '../records/DeleteButton.tsx';
import { useWorkOrderCount } from '../workOrders/queries.ts';
import { categoryCollection } from './queries.ts';

const categoryFormSchema = categoryFieldsSchema.extend({ typedSubCategory: z.string() });

function CategoryDeletion({ category }: { category: Category }): ReactElement {
  const { count = 0 } = useWorkOrderCount({ category: category.name }) ?? {};
  if (count === 0) return <DeleteButton collection={categoryCollection} record={category} />;
  return (
    <Banner icon={Wrench} message={`Used by ${formatCount(count, 'work order')}, so it cannot be deleted.`} />
  );
}

/** Edits `category`, or creates a category without it. */
export function CategoryForm({ category }: { category?: Category }): ReactElement {
  const { data: categories = [] } = useActiveRecords(categoryCollection);
  const { createRecord, updateRecord } = useRecordMutations(categoryCollection);
  const { control, recordId, baseRecord, discardDraft, submitWith, setError, setValue } = useDraftForm({
    draftKey: `category:${category?.id ?? 'new'}`,
    schema: categoryFormSchema,
    defaultValues: { name: '', subCategories: [], ...category, typedSubCategory: '' },
    record: category,
  });
  const [subCategories, typedSubCategory] = useWatch({
    control,
    name: ['subCategories', 'typedSubCategory'],
  });
  const { frameProps } = useField({
    control,
    name: 'subCategories',
    label: 'Sub-categories',
    isOptional: true,
    hint: 'They group maintenance schedules and meters.',
  });

  function saveCategory({ name }: CategoryFields): boolean {
    if (
      categories.some((other) => other.id !== recordId && other.name.toLowerCase() === name.toLowerCase())
    ) {
      setError('name', { message: 'Another category has this name.' });
      return false;
    }
    const fields = {
      name,
      subCategories: uniqBy(addTag(subCategories, typedSubCategory), (text) => text.toLowerCase()),
    };
    return baseRecord ? updateRecord(baseRecord, fields) : createRecord({ id: recordId, ...fields }, {});
  }

  return (
    <FormScreen
      title={category ? 'Edit category' : 'New category'}
      submitLabel="Save category"
      onSubmit={submitWith(saveCategory, goBack)}
      onDiscardDraft={discardDraft}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        hint={category && 'A new name carries over to every record in this category.'}
      />
      <FieldFrame {...frameProps}>
        <TagInput
          label="Sub-category"
          placeholder="Type a name"
          maxLength={MAX_CATEGORY_NAME_LENGTH}
          values={subCategories}
          onChange={(names) => setValue('subCategories', names, { shouldValidate: true })}
          text={typedSubCategory}
          onTextChange={(text) => setValue('typedSubCategory', text)}
        />
      </FieldFrame>
      {category && <CategoryDeletion category={category} />}
    </FormScreen>
  );
}
