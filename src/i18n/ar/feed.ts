import type { ArabicTexts } from '../ArabicTexts';
import type { feed as english } from '../en/feed';

export const feed: ArabicTexts<typeof english> = {
  adLicense: 'رقم ترخيص الإعلان {{licenseNumber}}',
  likeCount_zero: 'لا إعجابات',
  likeCount_one: 'إعجاب واحد',
  likeCount_two: 'إعجابان',
  likeCount_few: '{{count, number}} إعجابات',
  likeCount_many: '{{count, number}} إعجاباً',
  likeCount_other: '{{count, number}} إعجاب',
  photoPosition: 'الصورة {{position, number}} من {{total, number}}',
  video: {
    failed: 'تعذّر تشغيل الفيديو',
    mute: 'كتم الصوت',
    unmute: 'تشغيل الصوت',
    position: 'موضع الفيديو',
  },
  end: {
    title: 'شاهدت كل العقارات',
    hint: 'عُد لاحقاً لترى الجديد، أو شاهدها مرة أخرى.',
    action: 'العودة إلى البداية',
  },
};
