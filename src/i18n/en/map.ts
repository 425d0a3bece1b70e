export const map = {
  unavailable: "The map isn't available right now",
  showList: 'Show list',
  listingCount_one: '1 property',
  listingCount_other: '{{count, number}} properties',
  inThisArea: 'In this area',
  atThisLocation: 'At this location',
  noneInArea: 'No properties in this area',
  showAll: 'Show all',
  listingsFailed: "Properties didn't load",
  listingGoneHint: 'The advertiser has just paused or removed it.',
  backToMap: 'Back to the map',
  yourPosition: 'Your location',
  distance: '{{distance}} km',
  nearby: {
    toggle: 'Nearby',
    title: 'Near you',
    cityTitle: 'Near central {{city}}',
    changeCity: 'Change city',
    locating: 'Finding your location…',
    radius: 'Within {{radiusKm, number}} km, nearest first',
    approximateRadius: 'Within {{radiusKm, number}} km, distances are approximate',
    empty: {
      title: 'No properties within {{radiusKm, number}} km',
      hint: 'Choose a city to see the properties around its centre.',
    },
  },
  openSettings: 'Open settings',
  location: {
    denied: {
      title: 'Location access is off',
      hint: 'Laqta needs your permission to know where you are. Allow it, or choose a city.',
    },
    blocked: {
      title: 'Location access is off',
      hint: "Allow location for Laqta in your phone's settings, or choose a city.",
    },
    servicesDisabled: {
      title: 'Location services are off',
      hint: "Turn on location in your phone's settings, or choose a city.",
    },
    unavailable: {
      title: "We couldn't find your location",
      hint: 'The signal may be weak here. Try again, or choose a city.',
    },
  },
};
