import type { ArabicTexts } from '../ArabicTexts';
import type { details as english } from '../en/details';

export const details: ArabicTexts<typeof english> = {
  sections: { fields: 'تفاصيل العقار', location: 'الموقع', advertiser: 'المعلن' },
  fields: {
    published: 'تاريخ النشر',
    updated: 'آخر تحديث',
    views: 'المشاهدات',
    likes: 'الإعجابات',
  },
  gallery: {
    position: '{{position, number}} من {{total, number}}',
    open: 'عرض بملء الشاشة',
    play: 'تشغيل الفيديو',
    pause: 'إيقاف الفيديو مؤقتاً',
  },
  showMore: 'عرض المزيد',
  showLess: 'عرض أقل',
  memberSince: 'عضو منذ {{date}}',
  unavailableHint: 'أوقف المعلن هذا الإعلان أو حذفه.',
};
