export default {
  errors: {
    saveFailed: 'Modification non enregistrée. Réessayez.',
    openFailed: 'Impossible d’ouvrir cette page.',
    duplicatePlace: 'Lieu déjà enregistré',
    lastPlace: 'Ajoutez un autre lieu avant de supprimer celui-ci.',
    nameEmpty: 'Saisissez un nom.',
    nameTooLong: 'Un nom compte 60 caractères au plus.',
    queryTooLong: 'Une recherche compte 100 caractères au plus.',
    latitudeRange: 'La latitude doit être comprise entre −90 et 90. Elle précède la longitude.',
    longitudeRange: 'La longitude doit être comprise entre −180 et 180.',
    minutesRange: 'Les minutes et les secondes doivent être inférieures à 60.',
    coordinateFormat:
      'Cela peut désigner plusieurs lieux. Écrivez par exemple 59,91 10,75 ou 78N 15E.',
    network: 'La recherche nécessite une connexion',
    searchFailed: 'La recherche a échoué',
    locationDenied: 'Daywheel n’a pas accès à votre position.',
    locationOff: 'La localisation du téléphone est désactivée. Activez-la ou cherchez un lieu.',
    noPosition:
      'Le téléphone n’a pas pu vous localiser. Approchez-vous d’une fenêtre ou cherchez un lieu.',
    notificationsFailed: 'Impossible de programmer vos alertes.',
    storeUnavailable:
      'La boutique est indisponible sur cet appareil\u00a0: l’accès complet ne peut pas y être acheté.',
    offerFailed: 'La boutique ne répond pas. Vérifiez votre connexion.',
    purchaseFailed: 'L’achat n’a pas abouti. Réessayez.',
    purchasePending:
      'Votre achat attend une validation. L’accès complet débutera dès sa confirmation.',
    restoreFailed: 'Restauration impossible. Vérifiez votre connexion.',
  },
}
