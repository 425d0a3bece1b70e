import type { ArabicTexts } from '../ArabicTexts';
import type { moderation as english } from '../en/moderation';

export const moderation: ArabicTexts<typeof english> = {
  menu: 'إبلاغ أو حظر',
  report: {
    listing: { title: 'الإبلاغ عن الإعلان', hint: 'أخبرنا بالمشكلة في هذا الإعلان.' },
    user: { title: 'الإبلاغ عن المستخدم', hint: 'سيطّلع فريقنا على آخر رسائله إليك.' },
    reasonHint: 'ما سبب البلاغ؟ لن يعرف الطرف الآخر من أبلغ.',
    reasons: {
      unavailable: 'العقار مباع أو مؤجَّر',
      wrong_information: 'السعر أو الموقع أو البيانات خاطئة',
      fraud: 'نصب أو احتيال',
      unlicensed: 'بلا ترخيص أو بترخيص غير صحيح',
      harassment: 'مضايقة أو تهديد',
      spam: 'رسائل مزعجة',
      offensive: 'محتوى مسيء',
      other: 'سبب آخر',
    },
    changeReason: 'تغيير',
    notes: 'التفاصيل',
    notesRequired: 'أخبرنا بما حدث.',
    submit: 'إرسال البلاغ',
    sent: {
      title: 'تم إرسال البلاغ',
      thanks: 'شكراً لإبلاغنا',
      hint: 'سيراجع فريقنا بلاغك، ويبقى اسمك سرياً.',
    },
  },
  block: {
    label: { listing: 'حظر المعلن', user: 'حظر المستخدم' },
    hint: 'إخفاء إعلاناته وإيقاف الرسائل بينكما.',
    title: 'حظر {{name}}؟',
    message:
      'لن ترى إعلاناته، ولن يتمكن أي منكما من مراسلة الآخر. لن نُشعره بذلك، ويمكنك إلغاء الحظر من «حسابي».',
    confirm: 'حظر',
    done: 'تم حظر المستخدم.',
  },
  unblock: { label: 'إلغاء الحظر', namedLabel: 'إلغاء الحظر عن {{name}}', done: 'تم إلغاء الحظر.' },
  blockedUsers: {
    hint: 'لا تظهر لك إعلانات هؤلاء، ولا تصل الرسائل بينك وبينهم.',
    since: 'منذ {{date}}',
    empty: {
      title: 'لم تحظر أحداً',
      hint: 'يمكنك حظر أي مستخدم من القائمة في إعلانه أو صفحته أو محادثتك معه.',
    },
    guest: { title: 'اختر من يتواصل معك', hint: 'سجّل الدخول لتحظر المستخدمين أو تلغي حظرهم.' },
  },
};
