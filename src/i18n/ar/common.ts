import type { ArabicTexts } from '../ArabicTexts';
import type { common as english } from '../en/common';

export const common: ArabicTexts<typeof english> = {
  appName: 'لقطة',
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  done: 'تم',
  next: 'التالي',
  save: 'حفظ',
  edit: 'تعديل',
  delete: 'حذف',
  remove: 'إزالة',
  retry: 'إعادة المحاولة',
  signIn: 'تسجيل الدخول',
  loading: 'جارٍ التحميل',
  unnamedUser: 'مستخدم لقطة',
  optional: 'اختياري',
  offline: 'لا يوجد اتصال بالإنترنت',
  offlineHint: 'سيظهر المحتوى فور عودة الاتصال.',
  loadFailed: 'تعذّر التحميل',
  noAppForLink: 'لا يوجد على جهازك تطبيق يفتح هذا الرابط.',
  invalidNumber: 'أدخل رقماً، مثل 45,000.',
  ambiguousNumber: 'الفاصلة قد تعني آلافاً أو كسوراً. اكتب الرقم بدونها.',
  nextPage: {
    failed: 'تعذّر تحميل البقية.',
    offline: 'سيُحمَّل المزيد عند عودة الاتصال.',
  },
  tabs: {
    feed: 'الرئيسية',
    search: 'البحث',
    map: 'الخريطة',
    messages: 'المحادثات',
    desk: 'طلبات الفحص',
    profile: 'حسابي',
  },
  notFound: {
    title: 'لم نجد هذه الصفحة',
    hint: 'قد يكون الرابط غير صحيح أو أن محتواه لم يعد متاحاً.',
    action: 'تصفّح العقارات',
  },
  crash: {
    title: 'حدث خطأ غير متوقع',
    hint: 'مسوداتك وحسابك بأمان. جرّب فتح الصفحة من جديد.',
  },
  discard: {
    title: 'الخروج دون حفظ؟',
    message: 'ستفقد ما أدخلته.',
    confirm: 'خروج',
    cancel: 'متابعة التعديل',
  },
};
