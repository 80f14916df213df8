import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Protocol } from '@/domain/host';
import { splitAddress } from '@/domain/host-address';
import {
  createHostFormValues,
  getHostFormValues,
  getPortForProtocol,
  hostFormSchema,
  type HostDraft,
  type HostFormValues,
} from '@/domain/host-form';
import type { HostEditorRequest } from '@/sessions/feature-prompts';
import { useAppContext, type AppContext } from '@/state/app-context';
import { hostsAtom, keysAtom } from '@/state/collections';
import { createId } from '@/state/ids';

export type HostForm = UseFormReturn<HostFormValues, unknown, HostDraft>;

export interface HostSectionProps {
  form: HostForm;
}

export function useHostForm(request: HostEditorRequest): HostForm {
  const context = useAppContext();
  const [defaultValues] = useState(() => getInitialValues(context, request));
  return useForm({ defaultValues, resolver: zodResolver(hostFormSchema) });
}

function getInitialValues(context: AppContext, request: HostEditorRequest): HostFormValues {
  const host = request.mode === 'edit' && context.store.get(hostsAtom).get(request.hostId);
  if (host) {
    return getHostFormValues(host);
  }
  const { protocol = 'ssh', folderId = null } = request.mode === 'new' ? request : {};
  const [firstKeyId = null, secondKeyId] = context.store.get(keysAtom).keys();
  const keyId = secondKeyId === undefined ? firstKeyId : null;
  return createHostFormValues({ id: createId(context), protocol, folderId, keyId });
}

/** Sets the fields of `values` that are not undefined, as if the user had edited them. */
export function setFields(form: HostForm, values: Partial<HostFormValues>): void {
  for (const name of Object.keys(values) as (keyof HostFormValues)[]) {
    const value = values[name];
    if (value !== undefined) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    }
  }
}

export function setProtocol(form: HostForm, protocol: Protocol): void {
  setFields(form, { protocol, port: getPortForProtocol(form.getValues(), protocol) });
}

/** Moves a username, password, port or scheme from the Address field to its own field. */
export function distributeAddress(form: HostForm): void {
  const { protocol, ...parts } = splitAddress(form.getValues('address'));
  if (protocol) {
    setProtocol(form, protocol);
  }
  setFields(form, { ...parts, authMethod: parts.password === undefined ? undefined : 'password' });
}
