import type { ArabicTexts } from '../ArabicTexts';
import type { favourites as english } from '../en/favourites';

export const favourites: ArabicTexts<typeof english> = {
  title: 'المفضلة',
  add: 'إضافة إلى المفضلة',
  remove: 'إزالة من المفضلة',
  removed: 'أُزيل العقار من المفضلة',
  undo: 'تراجع',
  ownListing: 'لا يمكنك إضافة إعلانك إلى المفضلة.',
  empty: {
    title: 'لا توجد عقارات في المفضلة',
    hint: 'اضغط على القلب في أي عقار لتحفظه هنا وتقارنه لاحقاً.',
    action: 'تصفّح العقارات',
  },
  guest: {
    title: 'احفظ العقارات التي تعجبك',
    hint: 'سجّل الدخول لتحفظ عقاراتك المفضلة وتقارن بينها.',
  },
  compare: {
    title: 'مقارنة',
    selectionHint: 'اختر عقارين أو ثلاثة',
    selectionLimit: 'يمكنك مقارنة ثلاثة عقارات كحد أقصى.',
    submit: 'قارن ({{value, number}})',
    lowest: 'الأقل',
    notApplicable: 'لا ينطبق',
    mixedPurposes: 'تُقارن أسعار البيع وأسعار الإيجار كلٌّ على حدة.',
    empty: {
      title: 'لا توجد عقارات للمقارنة',
      hint: 'اختر من المفضلة عقارين متاحين أو ثلاثة.',
      action: 'فتح المفضلة',
    },
  },
};
