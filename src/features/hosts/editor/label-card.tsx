import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { HostIcon } from '@/components/host-icon';
import { mergeClasses } from '@/components/ui/class-names';
import { FormTextField } from '@/components/ui/form-text-field';
import { ChangeIconButton } from '../../icons/change-icon-button';
import type { HostSectionProps } from './use-host-form';

export function LabelCard({
  form: { control, setFocus, setValue },
}: HostSectionProps): ReactElement {
  const [label, address, protocol, iconRef] = useWatch({
    control,
    name: ['label', 'address', 'protocol', 'iconRef'],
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
          className={mergeClasses('py-2 text-[17px]', label !== '' && 'font-semibold')}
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
