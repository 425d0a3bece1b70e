import type { ArabicTexts } from '../ArabicTexts';
import type { myListings as english } from '../en/myListings';

export const myListings: ArabicTexts<typeof english> = {
  title: 'إعلاناتي',
  add: 'إعلان جديد',
  showAll: 'عرض كل الإعلانات',
  pause: 'إيقاف',
  resume: 'استئناف',
  paused: 'تم إيقاف الإعلان مؤقتاً، ولن يراه غيرك.',
  resumed: 'تم استئناف الإعلان',
  resumeNeedsEdit: 'أكمل بيانات الإعلان قبل استئنافه.',
  deleted: 'تم حذف الإعلان',
  views_zero: 'لا مشاهدات',
  views_one: 'مشاهدة واحدة',
  views_two: 'مشاهدتان',
  views_few: '{{count, number}} مشاهدات',
  views_many: '{{count, number}} مشاهدة',
  views_other: '{{count, number}} مشاهدة',
  likes_zero: 'لا إعجابات',
  likes_one: 'إعجاب واحد',
  likes_two: 'إعجابان',
  likes_few: '{{count, number}} إعجابات',
  likes_many: '{{count, number}} إعجاباً',
  likes_other: '{{count, number}} إعجاب',
  filters: {
    all: 'الكل',
    draft: 'المسودات',
    processing: 'قيد المعالجة',
    active: 'النشطة',
    paused: 'الموقوفة',
  },
  guest: {
    title: 'إعلاناتك في مكان واحد',
    hint: 'سجّل الدخول لإدارة إعلاناتك ومتابعة مشاهداتها وإعجاباتها.',
  },
  empty: {
    all: {
      title: 'لا توجد إعلانات بعد',
      hint: 'أضف بعض الصور وفيديو قصيراً ليظهر عقارك في الصفحة الرئيسية.',
    },
    draft: { title: 'لا توجد مسودات', hint: 'الإعلان الذي لم تكمله يُحفظ هنا على هذا الجوال.' },
    processing: {
      title: 'لا توجد إعلانات قيد المعالجة',
      hint: 'يبقى الإعلان هنا حتى تجهز الصور والفيديو.',
    },
    active: {
      title: 'لا توجد إعلانات نشطة',
      hint: 'تظهر الإعلانات النشطة في الرئيسية والبحث وعلى الخريطة.',
    },
    paused: {
      title: 'لا توجد إعلانات موقوفة',
      hint: 'أوقف الإعلان لإخفائه مؤقتاً مع الاحتفاظ بمشاهداته وإعجاباته.',
    },
  },
  deletion: {
    title: 'حذف هذا الإعلان؟',
    rent: 'سيُحذف إعلان «{{title}}» نهائياً مع الصور والفيديو والإحصائيات. تبقى محادثاته متاحة للقراءة.',
    sale: 'سيُحذف إعلان «{{title}}» نهائياً مع الصور والفيديو والإحصائيات، ويُلغى أي فحص قادم. تبقى محادثاته متاحة للقراءة.',
    confirm: 'حذف الإعلان',
  },
  stats: {
    totalViews: 'إجمالي المشاهدات',
    totalLikes: 'إجمالي الإعجابات',
    weekViews: 'مشاهدات آخر أسبوع',
    likeRate: 'نسبة الإعجاب',
    percent: '\u061C{{value, number}}٪',
    period: '{{total}} خلال آخر {{dayCount, number}} يوماً',
    today: 'اليوم',
    rise: 'ارتفاع {{value, number}}٪ عن الأسبوع السابق',
    fall: 'انخفاض {{value, number}}٪ عن الأسبوع السابق',
    views: {
      title: 'المشاهدات اليومية',
      emptyHint: 'تُحتسب المشاهدة بعد ثانيتين من عرض إعلانك. شارك رابطه ليصل إلى عدد أكبر.',
    },
    likes: {
      title: 'الإعجابات اليومية',
      emptyHint: 'يُحتسب الإعجاب عندما يضيف أحدهم إعلانك إلى المفضلة.',
    },
  },
};
