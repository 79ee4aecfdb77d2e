export default {
  common: {
    appName: 'Daywheel',
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    continue: 'Continuar',
    done: 'Listo',
    locked: 'Requiere acceso completo',
    none: 'Ninguno',
    openSettings: 'Abrir ajustes',
    retry: 'Reintentar',
    save: 'Guardar',
  },
  tabs: {
    Sun: 'Sol',
    Calendar: 'Calendario',
    Places: 'Lugares',
    Settings: 'Ajustes',
  },
  onboarding: {
    title: 'Tu día, según la luz',
    location: {
      title: 'El sol, allí donde estés',
      message: 'Tu ubicación fija la salida, la puesta y el tiempo.',
    },
    privacy: {
      title: 'Sin vincularse a ti',
      message: 'Sin cuenta. La previsión usa una posición redondeada.',
    },
    offline: {
      title: 'Funciona sin conexión',
      message: 'Los cálculos y la búsqueda se hacen en tu teléfono.',
    },
    footnote: 'También puedes elegir un lugar por su nombre.',
    noPosition: 'No se encontró tu ubicación',
    search: 'Buscar un lugar',
  },
  failure: {
    storage: {
      title: 'No se pudieron abrir tus datos',
      message:
        'No se ha borrado nada. Comprueba que el teléfono tiene espacio libre y vuelve a intentarlo.',
    },
    unexpected: {
      title: 'Algo ha fallado',
      message: 'Tus lugares y ajustes están a salvo. Reinténtalo para volver al sol.',
    },
  },
}
