export const details = {
  sections: { fields: 'Property details', location: 'Location', advertiser: 'Advertiser' },
  fields: { published: 'Published', updated: 'Last updated', views: 'Views', likes: 'Likes' },
  gallery: {
    position: '{{position, number}} of {{total, number}}',
    open: 'View full screen',
    play: 'Play video',
    pause: 'Pause video',
  },
  showMore: 'Show more',
  showLess: 'Show less',
  memberSince: 'Member since {{date}}',
  unavailableHint: 'The advertiser has paused or removed this listing.',
};
