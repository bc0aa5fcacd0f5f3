import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import { registerBackgroundSync } from '@/app/register-background-sync';
import { createDeviceServices } from '@/services/create-device-services';
import type { Services } from '@/services/services';

import { BillingPanel, createFakeBilling } from './billing';
import { createBrowserServices } from './browser/create-browser-services';
import { PdfViewerStandIn } from './browser/pdf-viewer';
import { getPreviewSetting } from './browser/preview-settings';
import { setUpPreview } from './browser/set-up-preview';
import { getDevServerUrl } from './get-dev-server-url';
import { TestLogins } from './test-logins';

const isPreview = Platform.OS === 'web';

const services: Services = {
  ...createDeviceServices({ apiUrl: getDevServerUrl(), PdfViewer: PdfViewerStandIn }),
  ...(isPreview ? createBrowserServices() : {}),
  createBilling: createFakeBilling,
};

const hidesDevTools = isPreview && getPreviewSetting('hideDevTools') === 'true';
const extensions = hidesDevTools
  ? {}
  : { signInFooter: <TestLogins />, moreFooter: <BillingPanel /> };

if (isPreview) setUpPreview();
registerBackgroundSync(services);
registerRootComponent(() => <App services={services} extensions={extensions} />);
