import { getPhoneUrl } from '@airfield/domain/directory/rules';
import type { Contact } from '@airfield/domain/directory/schemas';
import { Linking } from 'react-native';
import { showToast } from '../../ui/toast.ts';

function openUrl(url: string, failureTitle: string): void {
  Linking.openURL(url).catch(() => showToast({ tone: 'warning', title: failureTitle }));
}

export function callContact({ phone }: Contact): void {
  openUrl(getPhoneUrl(phone), 'The call was not started');
}

export function emailContact({ email }: Contact): void {
  openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, 'No e-mail app is set up');
}
