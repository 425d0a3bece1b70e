export const feed = {
  adLicense: 'Ad licence {{licenseNumber}}',
  likeCount_one: '{{count, number}} like',
  likeCount_other: '{{count, number}} likes',
  photoPosition: 'Photo {{position, number}} of {{total, number}}',
  video: {
    failed: "The video didn't load",
    mute: 'Turn sound off',
    unmute: 'Turn sound on',
    position: 'Video position',
  },
  end: {
    title: "You've seen them all",
    hint: 'Come back later for new properties, or take another look.',
    action: 'Back to the top',
  },
};
