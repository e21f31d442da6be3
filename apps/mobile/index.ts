import { createNativeServices } from './src/device/native-services.ts';
import { registerApp } from './src/register-app.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

registerApp(createNativeServices(apiUrl));
