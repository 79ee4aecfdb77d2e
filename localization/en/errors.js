export default {
  errors: {
    saveFailed: 'That change wasn’t saved. Please try again.',
    openFailed: 'That page couldn’t be opened.',
    duplicatePlace: 'Place already saved',
    lastPlace: 'Add another place before deleting this one.',
    nameEmpty: 'Enter a name.',
    nameTooLong: 'A name can have up to 60 characters.',
    queryTooLong: 'A search can have up to 100 characters.',
    latitudeRange: 'Latitude must be between −90 and 90. It comes first, then longitude.',
    longitudeRange: 'Longitude must be between −180 and 180.',
    minutesRange: 'Minutes and seconds must be below 60.',
    coordinateFormat: 'That could mean more than one place. Write it like 59.91, 10.75 or 78N 15E.',
    network: 'Search needs a connection',
    searchFailed: 'Search didn’t work',
    locationDenied: 'Daywheel isn’t allowed to use your location.',
    locationOff: 'Location is turned off on this phone. Turn it on, or search for a place.',
    noPosition: 'Your phone couldn’t tell where you are. Try near a window, or search for a place.',
    notificationsFailed: 'Your alerts couldn’t be set up.',
    storeUnavailable:
      'The store is unavailable on this device, so full access can’t be bought here.',
    offerFailed: 'The store didn’t answer. Check your connection.',
    purchaseFailed: 'The purchase didn’t go through. Please try again.',
    purchasePending:
      'Your purchase is waiting for approval. Full access starts as soon as it’s confirmed.',
    restoreFailed: 'Purchases couldn’t be restored. Check your connection.',
  },
}
