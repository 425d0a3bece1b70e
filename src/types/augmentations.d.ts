import '@tanstack/react-query';
import 'i18next';
import 'react-native';

import type { en } from '@/i18n/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data on the phone for offline launches. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** Returns true for an error that the screen shows itself, which suppresses the toast. */
      isErrorHandled?: (error: Error) => boolean;
    };
  }
}

declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
  }
}
