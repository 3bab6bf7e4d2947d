import type { PhotoCredit } from '@airfield/domain/species/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { sortBy } from 'es-toolkit/array';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.ts';
import { useSpeciesCatalog } from './queries.ts';
import { SILHOUETTE_CREDIT } from './silhouettes.ts';
import { SpeciesImage } from './SpeciesImage.tsx';

function openSourcePage({ sourceUrl }: PhotoCredit): void {
  Linking.openURL(sourceUrl).catch(() =>
    showToast({ tone: 'danger', title: 'The page could not be opened' }),
  );
}

function CreditRow({ name, credit }: { name: string; credit: PhotoCredit }): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(credit.author, credit.license)}
      leading={<SpeciesImage name={name} width={40} />}
      trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
      onPress={() => openSourcePage(credit)}
    />
  );
}

export function PhotoCreditsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { data: catalog = [] } = useSpeciesCatalog();
  return (
    <Sheet title="Photo credits" onClose={onClose}>
      <Text color="textSecondary">
        Photos are resized and cropped. Any that is not listed is your airport’s own.
      </Text>
      <Card>
        <CreditRow name="Silhouettes" credit={SILHOUETTE_CREDIT} />
        {sortBy(catalog, ['name']).map(
          ({ name, photoCredit }) => photoCredit && <CreditRow key={name} name={name} credit={photoCredit} />,
        )}
      </Card>
    </Sheet>
  );
}
