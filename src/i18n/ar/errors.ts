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
  area_not_covered: 'هذه المنطقة غير مشمولة بالخدمة بعد',
  throttled: 'محاولات كثيرة. حاول مرة أخرى لاحقاً.',
  inspection_already_open: 'لديك طلب فحص مفتوح لهذا العقار.',
  inspection_not_for_sale: 'الفحص متاح للعقارات المعروضة للبيع فقط.',
  inspection_own_listing: 'لا يمكنك طلب فحص لإعلانك.',
  inspection_status_conflict: 'تغيّرت حالة الطلب للتو. راجع حالته الحالية.',
  listing_unavailable: 'لم يعد هذا الإعلان متاحاً.',
  report_not_pdf: 'هذا الملف ليس بصيغة PDF.',
  report_truncated: 'ملف PDF غير مكتمل. نزّله أو صدّره من جديد.',
  report_too_large: 'حجم الملف كبير. اضغطه ثم حاول مجدداً.',
  requester_deleted: 'حذف مقدّم الطلب حسابه.',
  invalid_code: 'الرمز غير صحيح. تأكد منه وحاول مرة أخرى.',
  code_expired: 'انتهت صلاحية الرمز. اطلب رمزاً جديداً.',
  code_attempts_exceeded: 'محاولات خاطئة كثيرة. اطلب رمزاً جديداً.',
  sms_unavailable: 'لا يمكننا إرسال رسالة نصية إلى هذا الرقم.',
  phone_in_use: 'هذا الرقم مسجّل في حساب آخر.',
  account_suspended: 'تم إيقاف هذا الحساب.',
};
