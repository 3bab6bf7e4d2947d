import { getLayerKind } from '@airfield/domain/assets/layers';
import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { getPin } from '@airfield/domain/discrepancies/rules';
import { discrepancyFieldsSchema, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getFieldPath } from '@airfield/domain/forms/fieldPath';
import { toLatLng, toPoint, type LatLng } from '@airfield/domain/geometry/positions';
import { mediaFilesSchema } from '@airfield/domain/media/schemas';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { useReplacementId } from '../../sync/useReplacementId.ts';
import { Card } from '../../ui/Card.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { goBack } from '../../ui/navigation.ts';
import { showToast } from '../../ui/toast.ts';
import { AssetField } from '../assets/AssetFields.tsx';
import { useAssetLookup } from '../assets/catalog.ts';
import { useAddComment } from '../comments/mutations.ts';
import { inspectionCollection } from '../inspections/queries.ts';
import { useLocator } from '../map/useLocator.ts';
import { MediaField } from '../media/MediaField.tsx';
import { useEnqueueUploads } from '../media/mutations.ts';
import { DescriptionField, NotamRequiredField, PinField, SeverityField } from './DiscrepancyFormFields.tsx';
import { NearbyDiscrepancies } from './NearbyDiscrepancies.tsx';
import { useReportDiscrepancy } from './useReportDiscrepancy.ts';

const formSchema = discrepancyFieldsSchema.extend({ files: mediaFilesSchema });
type FormValues = z.infer<typeof formSchema>;

interface DiscrepancyFormProps {
  inspectionId: string | null;
  fieldKey: string | null;
  asset: AssetSummary | undefined;
}

export function DiscrepancyForm({ asset, ...source }: DiscrepancyFormProps): ReactElement {
  const { findNearestAsset } = useLocator();
  const reportDiscrepancy = useReportDiscrepancy();
  const addComment = useAddComment();
  const enqueueUploads = useEnqueueUploads();
  const { control, getValues, setValue, recordId, discardDraft, submitWith } = useDraftForm({
    draftKey: ['discrepancy:new', source.inspectionId, source.fieldKey, asset?.id].join(':'),
    schema: formSchema,
    defaultValues: {
      ...source,
      ...(asset?.geometry.type === 'Point' ? toLatLng(asset.geometry.coordinates) : { lat: null, lng: null }),
      description: '',
      severity: 'medium',
      assetId: asset?.id ?? null,
      notamRequired: false,
      marksOutOfService: false,
      files: [],
    },
  });
  const [lat, lng, assetId, severity, fieldKey] = useWatch({
    control,
    name: ['lat', 'lng', 'assetId', 'severity', 'fieldKey'],
  });
  const inspectionId = useReplacementId(getValues('inspectionId')) ?? getValues('inspectionId');
  const { data: inspection } = useRecord(inspectionCollection, inspectionId);
  const fieldPath = inspection && fieldKey && getFieldPath(inspection.fields, fieldKey);
  const pin = getPin({ lat, lng });
  const isLight = getLayerKind(useAssetLookup()(assetId)?.layer ?? '') === 'light';

  function suggestAssetId(position: LatLng | null): string | null {
    return (position && findNearestAsset(toPoint(position).coordinates)?.id) ?? null;
  }

  function movePin(newPin: LatLng | null): void {
    // An asset that the user chose stays; a suggested one follows the pin.
    if (newPin && assetId === suggestAssetId(pin)) setValue('assetId', suggestAssetId(newPin));
    setValue('lat', newPin?.lat ?? null);
    setValue('lng', newPin?.lng ?? null);
  }

  function saveDiscrepancy({ files, ...fields }: FormValues): boolean {
    const marksOutOfService = isLight && fields.marksOutOfService;
    const isSaved = reportDiscrepancy(recordId, { ...fields, inspectionId, marksOutOfService }, inspection);
    return (
      isSaved && enqueueUploads({ entity: 'discrepancy', recordId, recordTitle: suggestTitle(fields) }, files)
    );
  }

  function addToDiscrepancy(discrepancy: Discrepancy, { description, files }: FormValues): boolean {
    const target = {
      entity: 'discrepancy',
      recordId: discrepancy.id,
      recordTitle: suggestTitle(discrepancy),
    } as const;
    const isSaved = addComment(target, description) && enqueueUploads(target, files);
    if (isSaved) showToast({ tone: 'success', title: 'Added to the discrepancy', body: target.recordTitle });
    return isSaved;
  }

  return (
    <FormScreen
      title="New discrepancy"
      submitLabel="Report discrepancy"
      onSubmit={submitWith(saveDiscrepancy, goBack)}
      onDiscardDraft={discardDraft}
    >
      {inspection && (
        <Card>
          <ListRow
            title={inspection.name}
            subtitle={fieldPath ?? undefined}
            leading={<IconTile icon={ClipboardCheck} />}
          />
        </Card>
      )}
      <DescriptionField control={control} name="description" />
      <SeverityField control={control} name="severity" sendsUrgentAlert={severity === 'high'} />
      <PinField pin={pin} onChange={movePin} />
      <AssetField
        control={control}
        name="assetId"
        label="Asset"
        isOptional
        hint={pin || assetId ? undefined : 'The pin fills in the nearest asset.'}
      />
      {isLight && (
        <SwitchField
          control={control}
          name="marksOutOfService"
          label="This light is out"
          hint="It counts as out of service until the discrepancy is corrected."
        />
      )}
      <NearbyDiscrepancies
        report={{ id: recordId, lat, lng, assetId, severity }}
        onSelect={(discrepancy) => submitWith((values) => addToDiscrepancy(discrepancy, values), goBack)()}
      />
      <MediaField control={control} name="files" label="Photos and files" isOptional />
      <NotamRequiredField control={control} name="notamRequired" />
    </FormScreen>
  );
}
