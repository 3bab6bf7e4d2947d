import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import { compact, without } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { PickerButton } from '../../ui/form/PickerButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column } from '../../ui/layout.tsx';
import { AssetPicker } from './AssetPicker.tsx';
import { AssetRow } from './AssetRow.tsx';
import { useAssetLookup } from './catalog.ts';

interface AssetInputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  isInvalid?: boolean;
  placeholder?: string;
  /** The layer filter that the picker opens with. */
  initialLayerName?: string;
}

/** The value is an asset's id. */
export function AssetInput({
  label,
  value,
  onChange,
  isInvalid,
  initialLayerName,
  placeholder = 'Choose an asset',
}: AssetInputProps<string | null>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const asset = useAssetLookup()(value);
  return (
    <>
      <PickerButton
        label={label}
        text={asset && formatAssetTitle(asset)}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AssetPicker
          title={label}
          initialIds={value ? [value] : []}
          initialLayerName={initialLayerName}
          onSelect={([id]) => onChange(id ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The value is a list of asset ids. */
export function MultiAssetInput({
  label,
  value,
  onChange,
  isInvalid,
  initialLayerName,
  placeholder = 'Add assets',
}: AssetInputProps<string[]>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const assets = compact(value.map(useAssetLookup()));
  return (
    <Column gap="sm">
      {assets.length > 0 && (
        <Card>
          {assets.map((asset) => (
            <AssetRow
              key={asset.id}
              asset={asset}
              trailing={
                <IconButton
                  icon={X}
                  color="textSecondary"
                  label={`Remove ${formatAssetTitle(asset)}`}
                  onPress={() => onChange(without(value, asset.id))}
                />
              }
            />
          ))}
        </Card>
      )}
      <PickerButton
        label={label}
        text={null}
        placeholder={placeholder}
        icon={Plus}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AssetPicker
          title={label}
          isMultiple
          initialIds={value}
          initialLayerName={initialLayerName}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
