export default {
  legal: {
    privacy: {
      title: 'Privacidad',
      sections: {
        device: {
          title: 'En tu teléfono',
          body: 'Daywheel no tiene cuentas, anuncios, analíticas ni servidor propio. Tus lugares, ajustes y previsiones se guardan en este teléfono y se borran al eliminar la aplicación. En iPhone forman parte de la copia de seguridad del dispositivo.',
        },
        location: {
          title: 'Tu ubicación',
          body: 'Con tu permiso, Daywheel lee tu posición mientras está abierta, nunca en segundo plano. Solo conserva la última posición y no la vincula a tu identidad. Las horas del sol y la búsqueda de lugares se calculan en el teléfono.',
        },
        forecasts: {
          title: 'Previsiones',
          body: 'Daywheel envía a Open-Meteo las coordenadas del lugar activo, redondeadas a un kilómetro aproximadamente. También lo hace con el tiempo oculto y en segundo plano, porque el índice UV, la potencia solar y el widget usan la previsión. Open-Meteo registra esas coordenadas con tu dirección IP durante 90 días.',
        },
        purchases: {
          title: 'Compras y avisos',
          body: 'La tienda de aplicaciones gestiona el pago. Daywheel solo conoce el estado y las fechas de tu suscripción. Los avisos se programan en el teléfono, sin ningún servicio de notificaciones remotas.',
        },
      },
    },
    terms: {
      title: 'Términos de uso',
      sections: {
        use: {
          title: 'Uso de Daywheel',
          body: 'Puedes usar Daywheel en tus dispositivos según la licencia estándar de la tienda donde la obtuviste. El sol de hoy, el tiempo, un lugar guardado, tres temas, los avisos de salida y puesta y el widget son gratis.',
        },
        subscription: {
          title: 'Acceso completo',
          body: 'El acceso completo es una suscripción anual que se cobra en tu cuenta de la tienda al precio mostrado antes de comprar. La prueba gratis pasa a ser un año de pago, y cada año se renueva, salvo que canceles en la tienda al menos 24 horas antes. La tienda gestiona los reembolsos. Si termina, tus lugares y preferencias se conservan.',
        },
        accuracy: {
          title: 'Precisión',
          body: 'Las horas suponen un horizonte llano al nivel del mar y una atmósfera media, así que el relieve, la altitud y el tiempo pueden cambiar lo que ves. Las previsiones, el índice UV y la potencia solar son estimaciones, y el teléfono puede retrasar los avisos. No uses Daywheel para navegar ni para decisiones de seguridad o salud.',
        },
      },
    },
    sources: {
      title: 'Fuentes de datos',
      sections: {
        weatherData: {
          title: 'Tiempo',
          body: 'Datos meteorológicos de Open-Meteo.com. Daywheel los convierte, los redondea y los combina con los datos del sol.',
        },
        townData: {
          title: 'Localidades',
          body: 'Los nombres, regiones, coordenadas y zonas horarias proceden de GeoNames. La lista se ha modificado: se quitaron campos, se redondearon coordenadas y se actualizaron algunas entradas.',
        },
        zoneData: {
          title: 'Límites de las zonas horarias',
          body: 'Lejos de las localidades, las zonas proceden de tz-lookup, basado en datos © colaboradores de OpenStreetMap.',
        },
        astronomy: {
          title: 'Sol y luna',
          body: 'Las posiciones y las horas se calculan en tu teléfono con los métodos publicados por Jean Meeus.',
        },
        typeface: {
          title: 'Tipografía e iconos',
          body: 'La tipografía es Outfit, © The Outfit Project Authors. Los iconos son Ionicons, © Ionic, con licencia MIT.',
        },
      },
    },
  },
}
