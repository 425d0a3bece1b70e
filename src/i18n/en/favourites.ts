export const favourites = {
  title: 'Favourites',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  removed: 'Removed from favourites',
  undo: 'Undo',
  ownListing: "You can't favourite your own listing.",
  empty: {
    title: 'No favourites yet',
    hint: 'Tap the heart on a property to keep it here and compare it later.',
    action: 'Browse properties',
  },
  guest: {
    title: 'Keep the properties you like',
    hint: 'Sign in to save favourites and compare them side by side.',
  },
  compare: {
    title: 'Compare',
    selectionHint: 'Select two or three',
    selectionLimit: 'You can compare up to three properties.',
    submit: 'Compare ({{value, number}})',
    lowest: 'Lowest',
    notApplicable: 'Not applicable',
    mixedPurposes: 'Sale and rent prices are ranked separately.',
    empty: {
      title: 'Nothing to compare yet',
      hint: 'Select two or three available properties from your favourites.',
      action: 'Open favourites',
    },
  },
};
