export default {
  legal: {
    privacy: {
      title: 'Confidentialité',
      sections: {
        device: {
          title: 'Sur votre téléphone',
          body: 'Daywheel n’a ni compte, ni publicité, ni mesure d’audience, ni serveur. Vos lieux, réglages et prévisions sont conservés sur ce téléphone et disparaissent avec l’application. Sur iPhone, ils font partie de la sauvegarde de l’appareil.',
        },
        location: {
          title: 'Votre position',
          body: 'Avec votre accord, Daywheel lit votre position lorsque l’application est ouverte, jamais en arrière-plan. Seule la dernière position est conservée, sans lien avec votre identité. Les heures du soleil et la recherche de lieux sont calculées sur le téléphone.',
        },
        forecasts: {
          title: 'Prévisions',
          body: 'Daywheel envoie à Open-Meteo les coordonnées du lieu actif, arrondies à un kilomètre environ. Elle le fait aussi quand la météo est masquée, et en arrière-plan, car les UV, la puissance solaire et le widget utilisent les prévisions. Open-Meteo conserve ces coordonnées avec votre adresse IP pendant 90 jours.',
        },
        purchases: {
          title: 'Achats et alertes',
          body: 'La boutique d’applications gère le paiement. Daywheel ne connaît que l’état et les dates de votre abonnement. Les alertes sont programmées sur le téléphone, sans service de notification à distance.',
        },
      },
    },
    terms: {
      title: 'Conditions d’utilisation',
      sections: {
        use: {
          title: 'Utiliser Daywheel',
          body: 'Vous pouvez utiliser Daywheel sur vos appareils selon la licence standard de la boutique où vous l’avez obtenue. Le soleil du jour, la météo, un lieu enregistré, trois thèmes, les alertes de lever et de coucher et le widget sont gratuits.',
        },
        subscription: {
          title: 'Accès complet',
          body: 'L’accès complet est un abonnement annuel, débité sur votre compte de la boutique au prix affiché avant l’achat. L’essai gratuit devient une année payante, et chaque année se renouvelle, sauf résiliation dans la boutique au moins 24 heures avant. La boutique gère les remboursements. À la fin de l’abonnement, vos lieux et vos choix sont conservés.',
        },
        accuracy: {
          title: 'Précision',
          body: 'Les heures supposent un horizon plat au niveau de la mer et une atmosphère moyenne\u00a0: le relief, l’altitude et le temps peuvent les décaler. Les prévisions, les UV et la puissance solaire sont des estimations, et le téléphone peut retarder les alertes. Ne vous fiez pas à Daywheel pour la navigation, la sécurité ou la santé.',
        },
      },
    },
    sources: {
      title: 'Sources des données',
      sections: {
        weatherData: {
          title: 'Météo',
          body: 'Données météo fournies par Open-Meteo.com. Daywheel les convertit, les arrondit et les combine aux données du soleil.',
        },
        townData: {
          title: 'Villes',
          body: 'Les noms, régions, coordonnées et fuseaux horaires proviennent de GeoNames. La liste a été modifiée\u00a0: champs retirés, coordonnées arrondies et quelques entrées actualisées.',
        },
        zoneData: {
          title: 'Limites des fuseaux',
          body: 'Loin des villes, les fuseaux proviennent de tz-lookup, fondé sur les données © les contributeurs d’OpenStreetMap.',
        },
        astronomy: {
          title: 'Soleil et lune',
          body: 'Les positions et les heures sont calculées sur votre téléphone avec les méthodes publiées par Jean Meeus.',
        },
        typeface: {
          title: 'Police et icônes',
          body: 'La police est Outfit, © The Outfit Project Authors. Les icônes sont Ionicons, © Ionic, sous licence MIT.',
        },
      },
    },
  },
}
