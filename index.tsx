import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/app';
import { registerBackgroundSync } from '@/app/register-background-sync';
import { createDeviceServices } from '@/services/create-device-services';
import { DevicePdfViewer } from '@/services/device-pdf-viewer';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createDeviceServices({ apiUrl, PdfViewer: DevicePdfViewer });

void preventAutoHideAsync();
registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);
