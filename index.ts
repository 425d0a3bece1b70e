import { nativeAdapters } from '@/adapters/nativeAdapters';
import { registerApp } from '@/bootstrap/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

registerApp(nativeAdapters, apiUrl);
