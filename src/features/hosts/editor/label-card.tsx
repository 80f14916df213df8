import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { HostIcon } from '@/components/host-icon';
import { ChangeIconButton } from '../../icons/change-icon-button';
import { FormTextField } from '../form-text-field';
import type { HostSectionProps } from './use-host-form';

export function LabelCard({
  form: { control, setFocus, setValue },
}: HostSectionProps): ReactElement {
  const [address, protocol, iconRef] = useWatch({
    control,
    name: ['address', 'protocol', 'iconRef'],
  });
  return (
    <View className="flex-row items-center rounded-card bg-card py-1 pl-4">
      <HostIcon host={{ protocol, iconRef }} size={48} />
      <View className="flex-1">
        <FormTextField
          control={control}
          name="label"
          label="Label"
          layout="stacked"
          placeholder={address.trim() || 'Optional'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('address')}
          className="py-2 font-semibold text-[17px]"
        />
      </View>
      <ChangeIconButton
        iconRef={iconRef}
        renderIcon={(choice) => <HostIcon host={{ protocol, iconRef: choice }} size={48} />}
        onSelect={(choice) => setValue('iconRef', choice, { shouldDirty: true })}
      />
    </View>
  );
}
