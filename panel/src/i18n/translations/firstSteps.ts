const en = {
  title: 'Get ready for your first consignment',
  done: 'Done',
  company: {
    title: 'Your company',
    why: 'Its name, tax id and address go on every note.',
    action: 'Add the address',
  },
  driver: {
    title: 'A driver',
    why: 'Signs in to the app with the password that you give them.',
    action: 'Add a driver',
  },
  vehicle: {
    title: 'A vehicle',
    why: 'Its plate, and that of its usual trailer.',
    action: 'Add a vehicle',
  },
  shipper: {
    title: 'A client that ships',
    why: 'Its address becomes the loading place.',
    action: 'Add a shipper',
  },
  consignee: {
    title: 'A client that receives',
    why: 'Its address becomes the unloading place.',
    action: 'Add a consignee',
  },
  consignment: {
    title: 'The consignment',
    why: "It appears on the driver's phone at once.",
    action: 'Create it',
  },
};

const es: typeof en = {
  title: 'Prepara tu primer porte',
  done: 'Hecho',
  company: {
    title: 'Tu empresa',
    why: 'Su nombre, NIF y dirección van en cada carta de porte.',
    action: 'Añadir la dirección',
  },
  driver: {
    title: 'Un conductor',
    why: 'Entra en la app con la contraseña que le des.',
    action: 'Añadir conductor',
  },
  vehicle: {
    title: 'Un vehículo',
    why: 'Su matrícula y la de su remolque habitual.',
    action: 'Añadir vehículo',
  },
  shipper: {
    title: 'Un cliente que envía',
    why: 'Su dirección será el lugar de carga.',
    action: 'Añadir remitente',
  },
  consignee: {
    title: 'Un cliente que recibe',
    why: 'Su dirección será el lugar de descarga.',
    action: 'Añadir destinatario',
  },
  consignment: {
    title: 'El porte',
    why: 'Aparece al momento en el teléfono del conductor.',
    action: 'Crearlo',
  },
};

export const firstSteps = { en, es };
