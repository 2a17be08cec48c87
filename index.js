import { registerRootComponent } from 'expo';

import { App } from './App';
import { startCrashReports } from './app/services/CrashReportService';
import { createDeviceServices } from './app/services/deviceServices';
import { parseReleaseApiUrl } from './app/services/releaseConfig';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services = createDeviceServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <App services={services} />);
