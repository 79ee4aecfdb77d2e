export default {
  common: {
    appName: 'Daywheel',
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    continue: 'Continuer',
    done: 'Terminé',
    locked: 'Accès complet requis',
    none: 'Aucun',
    openSettings: 'Ouvrir les réglages',
    retry: 'Réessayer',
    save: 'Valider',
  },
  tabs: {
    Sun: 'Soleil',
    Calendar: 'Calendrier',
    Places: 'Lieux',
    Settings: 'Réglages',
  },
  onboarding: {
    title: 'Au rythme de la lumière',
    location: {
      title: 'Le soleil, là où vous êtes',
      message: 'Votre position donne lever, coucher et météo.',
    },
    privacy: {
      title: 'Sans lien avec vous',
      message: 'Pas de compte. Position arrondie pour la météo.',
    },
    offline: {
      title: 'Fonctionne hors ligne',
      message: 'Calculs et recherche se font sur le téléphone.',
    },
    footnote: 'Vous pouvez aussi chercher un lieu par son nom.',
    noPosition: 'Position introuvable',
    search: 'Chercher un lieu',
  },
  failure: {
    storage: {
      title: 'Vos données sont inaccessibles',
      message:
        'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur le téléphone, puis réessayez.',
    },
    unexpected: {
      title: 'Un problème est survenu',
      message: 'Vos lieux et vos réglages sont intacts. Réessayez pour retrouver le soleil.',
    },
  },
}
