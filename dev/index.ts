import './preview.css';
import './ignorePlayRejections';

import { registerApp } from '@/bootstrap/registerApp';

import { browserAdapters } from './adapters/browserAdapters';
import { API_URL } from './apiUrl';
import { registerCodeBanner } from './codeBanner';

registerCodeBanner();
registerApp(browserAdapters, API_URL);
