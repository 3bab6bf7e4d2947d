import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';

export function FilingNotice(): ReactElement {
  return <Banner icon={Info} message="This app records NOTAMs. It does not file them with the FAA." />;
}
