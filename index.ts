import { createServices } from '@/create-services';
import { createNativeDevice } from '@/native/native-device';
import { startApp } from '@/start-app';

// A notification or widget button can start the process with no screen. Creating the services here
// registers their background tasks in time, and gives tasks and screens the same session.
startApp(createServices(createNativeDevice()));
