import type { ArabicTexts } from '../ArabicTexts';
import type { advertiser as english } from '../en/advertiser';

export const advertiser: ArabicTexts<typeof english> = {
  title: 'المعلن',
  activeListings: 'الإعلانات النشطة',
  memberSince: 'عضو منذ',
  empty: { title: 'لا توجد إعلانات نشطة', hint: 'ستظهر هنا إعلانات هذا المعلن الجديدة.' },
  blocked: { title: 'حظرت هذا المعلن', hint: 'ألغِ الحظر لترى إعلاناته وتراسله.' },
  notFound: { title: 'هذا الحساب لم يعد متاحاً', hint: 'ربما حُذف الحساب أو أُوقف.' },
};
