export default {
  legal: {
    privacy: {
      title: 'Privacy',
      sections: {
        device: {
          title: 'On your phone',
          body: 'Daywheel has no account, ads, analytics or server of its own. Your places, settings and forecasts are stored on this phone, and deleting the app deletes them. On iPhone they are part of your device backup.',
        },
        location: {
          title: 'Your location',
          body: 'With your permission, Daywheel reads your position while it is open, and never in the background. It keeps only the latest position and does not link it to who you are. Sun times and place search are worked out on the phone.',
        },
        forecasts: {
          title: 'Forecasts',
          body: 'Daywheel sends the coordinates of your active place, rounded to about a kilometre, to Open-Meteo. It does so with the weather switch off too, and in the background, because UV, solar power and the widget use the forecast. Open-Meteo logs those coordinates with your IP address for 90 days.',
        },
        purchases: {
          title: 'Purchases and alerts',
          body: 'The app store handles payment. Daywheel learns only the state and dates of your subscription. Alerts are scheduled on the phone and use no push service.',
        },
      },
    },
    terms: {
      title: 'Terms of use',
      sections: {
        use: {
          title: 'Using Daywheel',
          body: 'You may use Daywheel on your devices under the standard licence terms of the store you got it from. Today’s sun, the weather, one saved place, three themes, sunrise and sunset alerts and the widget are free.',
        },
        subscription: {
          title: 'Full access',
          body: 'Full access is a yearly subscription, charged to your store account at the price shown before you buy. A free trial turns into a paid year, and each year renews, unless you cancel in your store account at least 24 hours before. The store handles refunds. If it ends, your places and choices are kept.',
        },
        accuracy: {
          title: 'Accuracy',
          body: 'Times assume a flat horizon at sea level and average air, so hills, height and weather can shift what you see. Forecasts, UV and solar power are estimates, and your phone can delay alerts. Don’t rely on Daywheel for navigation, safety or medical decisions.',
        },
      },
    },
    sources: {
      title: 'Data sources',
      sections: {
        weatherData: {
          title: 'Weather',
          body: 'Weather data by Open-Meteo.com. Daywheel converts its units, rounds it and combines it with sun data.',
        },
        townData: {
          title: 'Towns',
          body: 'Names, regions, coordinates and time zones come from GeoNames. The list was modified: fields were removed, coordinates rounded and a few entries updated.',
        },
        zoneData: {
          title: 'Time zone borders',
          body: 'Away from towns, zones come from tz-lookup, which is built on map data © OpenStreetMap contributors.',
        },
        astronomy: {
          title: 'Sun and moon',
          body: 'Positions and times are worked out on your phone with the methods published by Jean Meeus.',
        },
        typeface: {
          title: 'Type and icons',
          body: 'The typeface is Outfit, © The Outfit Project Authors. The icons are Ionicons, © Ionic, under the MIT licence.',
        },
      },
    },
  },
}
