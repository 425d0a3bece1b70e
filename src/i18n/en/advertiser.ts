export const advertiser = {
  title: 'Advertiser',
  activeListings: 'Active listings',
  memberSince: 'Member since',
  empty: {
    title: 'No active listings',
    hint: 'New listings from this advertiser will appear here.',
  },
  blocked: {
    title: 'You blocked this advertiser',
    hint: 'Unblock them to see their listings and message them.',
  },
  notFound: {
    title: 'This account is no longer available',
    hint: 'It may have been deleted or suspended.',
  },
};
