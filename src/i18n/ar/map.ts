import type { ArabicTexts } from '../ArabicTexts';
import type { map as english } from '../en/map';

export const map: ArabicTexts<typeof english> = {
  unavailable: 'الخريطة غير متاحة حالياً',
  showList: 'عرض القائمة',
  listingCount_zero: 'لا توجد عقارات',
  listingCount_one: 'عقار واحد',
  listingCount_two: 'عقاران',
  listingCount_few: '{{count, number}} عقارات',
  listingCount_many: '{{count, number}} عقاراً',
  listingCount_other: '{{count, number}} عقار',
  inThisArea: 'في هذه المنطقة',
  atThisLocation: 'في هذا الموقع',
  noneInArea: 'لا عقارات في هذه المنطقة',
  showAll: 'عرض الكل',
  listingsFailed: 'تعذّر تحميل العقارات',
  listingGoneHint: 'أوقف المعلن الإعلان أو حذفه قبل قليل.',
  backToMap: 'العودة إلى الخريطة',
  yourPosition: 'موقعك',
  distance: '{{distance}} كم',
  nearby: {
    toggle: 'بالقرب مني',
    title: 'بالقرب منك',
    cityTitle: 'قرب وسط {{city}}',
    changeCity: 'تغيير المدينة',
    locating: 'جارٍ تحديد موقعك…',
    radius: 'ضمن {{radiusKm, number}} كم، الأقرب أولاً',
    approximateRadius: 'ضمن {{radiusKm, number}} كم، والمسافات تقريبية',
    empty: {
      title: 'لا توجد عقارات ضمن {{radiusKm, number}} كم',
      hint: 'اختر مدينة لترى العقارات القريبة من وسطها.',
    },
  },
  openSettings: 'فتح الإعدادات',
  location: {
    denied: {
      title: 'الوصول إلى الموقع غير مفعّل',
      hint: 'يحتاج تطبيق لقطة إلى إذنك لمعرفة مكانك. اسمح بذلك، أو اختر مدينة.',
    },
    blocked: {
      title: 'الوصول إلى الموقع غير مفعّل',
      hint: 'اسمح لتطبيق لقطة باستخدام الموقع من إعدادات الجوال، أو اختر مدينة.',
    },
    servicesDisabled: {
      title: 'خدمات الموقع متوقفة',
      hint: 'شغّل الموقع من إعدادات الجوال، أو اختر مدينة.',
    },
    unavailable: {
      title: 'تعذّر تحديد موقعك',
      hint: 'قد تكون الإشارة ضعيفة هنا. أعد المحاولة، أو اختر مدينة.',
    },
  },
};
