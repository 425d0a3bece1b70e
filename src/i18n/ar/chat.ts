import type { ArabicTexts } from '../ArabicTexts';
import type { chat as english } from '../en/chat';

export const chat: ArabicTexts<typeof english> = {
  guest: {
    title: 'تواصل مع المعلنين مباشرة',
    hint: 'سجّل الدخول لتسأل عن أي عقار وتتابع محادثاتك.',
  },
  empty: {
    title: 'لا توجد محادثات بعد',
    hint: 'اضغط «مراسلة» على أي عقار يعجبك. وهنا أيضاً تصلك الاستفسارات عن إعلاناتك.',
    action: 'تصفّح العقارات',
  },
  conversation: 'المحادثة',
  deletedUser: 'مستخدم محذوف',
  roles: { advertiser: 'المعلن', seeker: 'استفسار عن إعلانك' },
  ownListing: 'إعلانك',
  draft: 'مسودة:',
  today: 'اليوم',
  yesterday: 'أمس',
  newMessages: 'رسائل جديدة',
  unreadCount_zero: 'لا رسائل غير مقروءة',
  unreadCount_one: 'رسالة واحدة غير مقروءة',
  unreadCount_two: 'رسالتان غير مقروءتين',
  unreadCount_few: '{{count, number}} رسائل غير مقروءة',
  unreadCount_many: '{{count, number}} رسالة غير مقروءة',
  unreadCount_other: '{{count, number}} رسالة غير مقروءة',
  scrollToLatest: 'الانتقال إلى آخر رسالة',
  loadOlder: 'تحميل الرسائل السابقة',
  start: {
    title: 'ابدأ المحادثة',
    hint: 'اختر سؤالاً، أو اكتب رسالتك.',
  },
  suggestions: {
    availability: 'السلام عليكم، هل العقار متاح؟',
    visit: 'متى يمكنني معاينة العقار؟',
    sale: 'هل السعر قابل للتفاوض؟',
    rent: 'على كم دفعة يُسدَّد الإيجار؟',
  },
  safetyTip: 'لا تدفع أي مبلغ قبل معاينة العقار والتحقق من الصك.',
  composer: {
    label: 'الرسالة',
    placeholder: 'اكتب رسالة',
    send: 'إرسال',
    offline: 'لا يوجد اتصال بالإنترنت. ستبقى رسالتك هنا لترسلها لاحقاً.',
    tooLong: 'الرسالة طويلة. اختصرها أو أرسلها على أجزاء.',
  },
  status: { sending: 'جارٍ الإرسال', sent: 'أُرسلت', read: 'قُرئت', failed: 'لم تُرسل' },
  deleteUnsent: {
    title: 'حذف هذه الرسالة؟',
    message: 'لم تُرسل الرسالة، وستفقد نصها.',
    confirm: 'حذف الرسالة',
  },
  readOnly: {
    listing_removed: 'حُذف هذا الإعلان، والمحادثة متاحة للقراءة فقط.',
    user_deleted: 'حذف هذا المستخدم حسابه، والمحادثة متاحة للقراءة فقط.',
    user_blocked: 'لقد حظرت هذا المستخدم.',
    user_unavailable: 'لا يمكن لهذا المستخدم استقبال الرسائل.',
  },
  notificationChannels: {
    messages: 'الرسائل',
    listings: 'إعلاناتي',
    inspections: 'طلبات الفحص',
  },
};
