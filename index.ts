import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from '@/platform/device-services';
import { Root } from '@/root';

const services = createDeviceServices();

registerRootComponent(() => createElement(Root, { services }));
