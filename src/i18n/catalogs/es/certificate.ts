import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Certificado de pedigrí',
  plannedLitterHeading: 'Pedigrí de una camada prevista',
  statement: 'Certifico que este pedigrí es correcto a mi leal saber y entender.',
  plannedLitterStatement: 'Esta camada está prevista y aún no ha nacido.',
  issuerNote: 'Emitido por el criador, no por un registro oficial.',
  soldTo: 'Comprador',
  preparedFor: 'Preparado para',
  signature: 'Firma',
  date: 'Fecha',
  grandparents: {
    sire: 'Abuelo',
    dam: 'Abuela',
  },
  ancestor: {
    registrationNo: 'Reg.',
    born: 'Nac.',
    died: 'Fall.',
  },
  export: {
    title: 'Certificado',
    preview: 'Vista previa del certificado de {{name}}',
    knownAncestors: '{{knownCount, number}} de {{totalCount, number}} antepasados conocidos',
    generations: 'Generaciones',
    detailHints: {
      generation3: 'Cada antepasado aparece con todos sus datos.',
      generation4: 'La generación 4 muestra nombre y número de registro.',
      generation5: 'La generación 5 muestra solo el nombre.',
    },
    paperSize: 'Tamaño del papel',
    paperSizes: {
      a4: 'A4',
      letter: 'Carta',
    },
    share: 'Compartir PDF',
    sharing: 'Creando el PDF…',
    overflowTitle: 'Demasiado texto para una página',
    overflowMessage: 'Elige menos generaciones o acorta las razas, los colores y los campos personalizados más largos.',
    fallbackFileName: 'Pedigrí',
    printsCoi: 'Imprimir la consanguinidad (COI)',
    coiHint: '{{coi}}, con todas las generaciones registradas',
    incompleteTitle_one: 'Faltan datos de {{count, number}} animal',
    incompleteTitle_other: 'Faltan datos de {{count, number}} animales',
    incompleteMessage: 'Un libro genealógico puede rechazar un pedigrí incompleto. Toca un animal para completarlo.',
    missingFields: 'Falta: {{labels}}',
    showAllIncomplete: 'Mostrar todos ({{total, number}})',
    coiUnknown: 'Faltan datos para imprimirla aquí',
  },
  profile: {
    title: 'Perfil del criador',
    emptyHint: 'Añade tu nombre y tus datos de contacto',
    hint: 'Se imprime en la cabecera de cada certificado. Omite lo que prefieras no compartir.',
    kennelName: 'Nombre del criadero o afijo',
    breederName: 'Tu nombre',
    breederAddress: 'Dirección',
    breederContact: 'Teléfono, correo o sitio web',
    addLogo: 'Añadir logotipo',
    changeLogo: 'Cambiar logotipo',
    removeLogo: 'Quitar logotipo',
    logoHint: 'Queda mejor una imagen cuadrada',
  },
};

export const certificateFailures: typeof english.certificateFailures = {
  certificateOverflow:
    'El certificado de {{name}} tiene demasiado texto para una página. Expórtalo por separado, con menos generaciones.',
};
