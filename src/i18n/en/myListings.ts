export const myListings = {
  title: 'My listings',
  add: 'New',
  showAll: 'Show all listings',
  pause: 'Pause',
  resume: 'Resume',
  paused: 'Listing paused. Only you can open it.',
  resumed: 'Listing resumed',
  resumeNeedsEdit: 'Complete the listing’s details before you resume it.',
  deleted: 'Listing deleted',
  views_zero: 'No views',
  views_one: '{{count, number}} view',
  views_other: '{{count, number}} views',
  likes_zero: 'No likes',
  likes_one: '{{count, number}} like',
  likes_other: '{{count, number}} likes',
  filters: {
    all: 'All',
    draft: 'Drafts',
    processing: 'Processing',
    active: 'Active',
    paused: 'Paused',
  },
  guest: {
    title: 'Your listings, in one place',
    hint: 'Sign in to manage your listings and follow their views and likes.',
  },
  empty: {
    all: {
      title: 'No listings yet',
      hint: 'Add a few photos and a short video, and your property appears in the feed.',
    },
    draft: {
      title: 'No drafts',
      hint: "A listing you haven't finished is kept here, on this phone.",
    },
    processing: {
      title: 'Nothing is processing',
      hint: 'A listing waits here until its photos and video are ready.',
    },
    active: {
      title: 'No active listings',
      hint: 'Active listings appear in the feed, in search and on the map.',
    },
    paused: {
      title: 'No paused listings',
      hint: 'Pause a listing to hide it for a while and keep its views and likes.',
    },
  },
  deletion: {
    title: 'Delete this listing?',
    rent: '“{{title}}” will be deleted for good, with its photos, video and stats. Its conversations stay readable.',
    sale: '“{{title}}” will be deleted for good, with its photos, video and stats, and any upcoming inspection is cancelled. Its conversations stay readable.',
    confirm: 'Delete listing',
  },
  stats: {
    totalViews: 'Total views',
    totalLikes: 'Total likes',
    weekViews: 'Views, past week',
    likeRate: 'Like rate',
    percent: '{{value, number}}%',
    period: '{{total}} in the last {{dayCount, number}} days',
    today: 'Today',
    rise: 'Up {{value, number}}% on the week before',
    fall: 'Down {{value, number}}% on the week before',
    views: {
      title: 'Daily views',
      emptyHint:
        'A view counts once someone has watched your listing for two seconds. Share its link to reach more people.',
    },
    likes: {
      title: 'Daily likes',
      emptyHint: 'A like counts when someone saves your listing to their favourites.',
    },
  },
};
