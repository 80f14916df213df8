import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { MailComposer } from '@/services/mail-composer';

export const deviceMailComposer: MailComposer = {
  async composeMail({ recipient, subject, body }) {
    if (!(await isAvailableAsync())) {
      return false;
    }
    await composeAsync({ recipients: [recipient], subject, body });
    return true;
  },
};
