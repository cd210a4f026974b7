import { createServices } from '@/create-services';
import { startApp } from '@/start-app';

import { createPreview } from './preview/preview-device';

window.divanPreview = createPreview();
startApp(createServices(window.divanPreview.device));
