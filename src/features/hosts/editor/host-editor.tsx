import { useRef, type ReactElement } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { confirmDiscard } from '@/components/ui/confirm-discard';
import { useDialogs } from '@/components/ui/dialogs';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { useToast } from '@/components/ui/toast';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import type { Host } from '@/domain/host';
import type { HostDraft, HostFormValues } from '@/domain/host-form';
import type { HostEditorRequest } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { saveHost } from '@/state/hosts';
import { retryAfterUpgrade } from '../retry-after-upgrade';
import { ConnectionSection } from './connection-section';
import { LabelCard } from './label-card';
import { OrganiseSection } from './organise-section';
import { RdpDisplaySection } from './rdp-display-section';
import { RouteSection } from './route-section';
import { SignInSection } from './sign-in-section';
import { StartupSection } from './startup-section';
import { distributeAddress, useHostForm } from './use-host-form';

interface HostEditorProps {
  request: HostEditorRequest;
  onAnswer: (host: Host | null) => void;
}

export function HostEditor({ request, onAnswer }: HostEditorProps): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useFailureToast();
  const form = useHostForm(request);
  const { isDirty, isSubmitting } = form.formState;
  const protocol = useWatch({ control: form.control, name: 'protocol' });
  // A second tap can arrive before `isSubmitting` disables the button, and would queue a Paywall.
  const isSavingRef = useRef(false);

  async function saveDraft(draft: HostDraft): Promise<void> {
    const result = await retryAfterUpgrade(context, () => saveHost(context, draft));
    if (result.status === 'saved') {
      context.services.haptics.playEffect('success');
      onAnswer(result.host);
    } else if (result.status === 'invalidRoute') {
      // The message is also beside its field, which can be scrolled out of view.
      toast.showError(`Not saved. ${result.error.message}`);
    }
  }

  function reportErrors({ keyId, ...textFieldErrors }: FieldErrors<HostFormValues>): void {
    context.services.haptics.playEffect('error');
    // An invalid text field takes the focus. The Key row cannot, and can be scrolled out of view.
    if (keyId && Object.keys(textFieldErrors).length === 0) {
      toast.showError(`Not saved. ${keyId.message}`);
    }
  }

  async function handleSave(): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    distributeAddress(form);
    await runAction(form.handleSubmit(saveDraft, reportErrors));
    isSavingRef.current = false;
  }

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard(dialogs))) {
      onAnswer(null);
    }
  }

  return (
    <EditorSheet
      title={request.mode === 'edit' ? 'Edit Host' : 'New Host'}
      isSaving={isSubmitting}
      onSave={() => void handleSave()}
      onClose={() => void handleClose()}
    >
      <LabelCard form={form} />
      <ConnectionSection form={form} />
      <SignInSection form={form} />
      <RouteSection form={form} />
      {protocol === 'rdp' && <RdpDisplaySection form={form} />}
      <OrganiseSection form={form} />
      {protocol === 'ssh' && <StartupSection form={form} />}
    </EditorSheet>
  );
}
