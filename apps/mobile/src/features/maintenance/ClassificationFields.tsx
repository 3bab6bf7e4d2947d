import type { Classification } from '@airfield/domain/maintenance/classification';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Banner } from '../../ui/Banner.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { AssetField } from '../assets/AssetFields.tsx';
import { useAssetCatalog } from '../assets/catalog.ts';
import { useCategoryOptions } from './useCategoryOptions.ts';

/** The asset, category and sub-category of a schedule or a meter. */
export function ClassificationFields<Values extends Classification>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Values>;
}): ReactElement {
  // React Hook Form's types cannot express a form that has at least these fields.
  const { control, subscribe, setValue } = form as unknown as UseFormReturn<
    Classification,
    unknown,
    Classification
  >;
  const hasNoAssets = useAssetCatalog().data?.length === 0;
  const { categoryOptions, subCategoryOptions } = useCategoryOptions(useWatch({ control, name: 'category' }));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          if (name === 'category') setValue('subCategory', null);
        },
      }),
    [subscribe, setValue],
  );

  return (
    <>
      <AssetField control={control} name="assetId" label="Asset" />
      {hasNoAssets && (
        <Banner
          icon={Plus}
          tone="primary"
          title="Add your first asset"
          message="What you typed here is kept."
          onPress={() => router.push('/assets/new')}
        />
      )}
      <SelectField
        control={control}
        name="category"
        label="Category"
        placeholder="Choose a category"
        options={categoryOptions}
      />
      {subCategoryOptions.length > 0 && (
        <SelectField
          control={control}
          name="subCategory"
          label="Sub-category"
          isOptional
          placeholder="None"
          options={[{ value: null, label: 'None' }, ...subCategoryOptions]}
        />
      )}
    </>
  );
}
