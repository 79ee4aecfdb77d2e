export default {
  errors: {
    saveFailed: 'No se guardó el cambio. Vuelve a intentarlo.',
    openFailed: 'No se pudo abrir la página.',
    duplicatePlace: 'Lugar ya guardado',
    lastPlace: 'Añade otro lugar antes de eliminar este.',
    nameEmpty: 'Escribe un nombre.',
    nameTooLong: 'Un nombre admite hasta 60 caracteres.',
    queryTooLong: 'Una búsqueda admite hasta 100 caracteres.',
    latitudeRange: 'La latitud debe estar entre −90 y 90. Va antes que la longitud.',
    longitudeRange: 'La longitud debe estar entre −180 y 180.',
    minutesRange: 'Los minutos y los segundos deben ser menores de 60.',
    coordinateFormat: 'Eso puede indicar más de un lugar. Escríbelo como 59,91 10,75 o 78N 15E.',
    network: 'La búsqueda necesita conexión',
    searchFailed: 'La búsqueda ha fallado',
    locationDenied: 'Daywheel no tiene permiso para usar tu ubicación.',
    locationOff: 'La ubicación del teléfono está desactivada. Actívala o busca un lugar.',
    noPosition: 'El teléfono no pudo ubicarte. Prueba junto a una ventana o busca un lugar.',
    notificationsFailed: 'No se pudieron programar tus avisos.',
    storeUnavailable:
      'La tienda no está disponible en este dispositivo, así que no se puede comprar el acceso completo.',
    offerFailed: 'La tienda no responde. Comprueba tu conexión.',
    purchaseFailed: 'La compra no se completó. Vuelve a intentarlo.',
    purchasePending:
      'Tu compra está pendiente de aprobación. El acceso completo empezará al confirmarse.',
    restoreFailed: 'No se pudieron restaurar las compras. Comprueba tu conexión.',
  },
}
