import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { fairleadDark } from '@/theme/palettes/fairlead-dark';
import { ThemeProvider } from '@/theme/theme-context';
import type { FakeServices } from '../fake-services';
import { BillingControls } from './billing-controls';
import { DeviceControls } from './device-controls';
import { RdpControls } from './rdp-controls';
import { SshControls } from './ssh-controls';

/** The switches of the stand-ins, in a panel that floats above the app. */
export function ControlsPanel({ services }: { services: FakeServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View
        className="absolute bottom-40 right-3 top-16 w-80 overflow-hidden rounded-card"
        style={{ display: isOpen ? 'flex' : 'none' }}
      >
        <ThemeProvider theme={fairleadDark}>
          <ScrollView contentContainerClassName="gap-5 p-4">
            <SshControls ssh={services.ssh} />
            <RdpControls rdp={services.rdp} />
            <BillingControls billing={services.billing} />
            <DeviceControls services={services} />
          </ScrollView>
        </ThemeProvider>
      </View>
      <View className="absolute bottom-28 right-3 h-11 w-11 overflow-hidden rounded-full">
        <ThemeProvider theme={fairleadDark}>
          <IconButton
            label="Developer controls"
            icon={Wrench}
            variant="primary"
            onPress={() => setIsOpen(!isOpen)}
          />
        </ThemeProvider>
      </View>
    </>
  );
}
