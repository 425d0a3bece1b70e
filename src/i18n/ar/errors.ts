import type { ArabicTexts } from '../ArabicTexts';
import type { errors as english } from '../en/errors';

export const errors: ArabicTexts<typeof english> = {
  unknown: 'حدث خطأ. حاول مرة أخرى.',
  network_error: 'تعذّر الوصول إلى لقطة. تحقق من اتصالك.',
  server_error: 'حدث خلل لدينا. حاول مرة أخرى.',
  not_authenticated: 'سجّل الدخول للمتابعة.',
  authentication_failed: 'تم تسجيل خروجك. سجّل الدخول من جديد للمتابعة.',
  permission_denied: 'ليست لديك صلاحية لهذا الإجراء.',
  not_found: 'لم يعد متاحاً',
  throttled: 'محاولات كثيرة. حاول مرة أخرى لاحقاً.',
};
