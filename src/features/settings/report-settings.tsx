import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useDialogs } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { Highlight } from '@/components/ui/highlight';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useToast } from '@/components/ui/toast';
import { useServices } from '@/state/app-context';

export function ReportSettings(): ReactElement {
  const { appInfo, clipboard, mailComposer } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const { supportEmail, systemName, version } = appInfo;
  const versionLine = `Fairlead ${version} on ${systemName}`;

  async function copyText(text: string): Promise<void> {
    await clipboard.writeText(text).then(
      () => toast.showSuccess('Copied'),
      () => toast.showError('Couldn’t copy that. Try again.'),
    );
  }

  async function writeReport(recipient: string): Promise<void> {
    const draft = {
      recipient,
      subject: `Problem in Fairlead ${version}`,
      body: `\n\n${versionLine}`,
    };
    if (await mailComposer.composeMail(draft).catch(() => false)) {
      return;
    }
    const detail = `${recipient}\n${versionLine}`;
    const isConfirmed = await dialogs.confirm({
      title: 'No mail account',
      message: 'Copy the address and version, then write from any mail app.',
      detail,
      confirmTitle: 'Copy address and version',
    });
    if (isConfirmed) {
      await copyText(detail);
    }
  }

  return (
    <>
      <Card hasDividers={false}>
        <EmptyState
          icon={Mail}
          title="Tell us what went wrong"
          message="Say what you did, what you expected and what happened instead."
        >
          {supportEmail === null ? (
            <Button title="Copy version" icon={Copy} onPress={() => void copyText(versionLine)} />
          ) : (
            <Button title="Write an email" onPress={() => void writeReport(supportEmail)} />
          )}
        </EmptyState>
        <Highlight title="Write an email" />
      </Card>
      <Section title="What’s included" footer="No logs, hosts or keys are attached.">
        <Card>
          <Row title="App version" value={version} />
          <Row title="System" value={systemName} />
        </Card>
      </Section>
    </>
  );
}
