const en = {
  open: 'Import',
  title: 'Import consignments',
  template: 'Download the template',
  templateName: 'Consignments template',
  howTo:
    "One row for each line of goods; rows with the same reference, clients and date make one consignment. Clients are found by tax id, drivers by e-mail and vehicles by plate. Leave a place empty to use the client's address.",
  drop: 'Drop a CSV or Excel file here, or',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading the file…',
  refusals: {
    too_large:
      'A file takes up to {{rows, number}} rows, {{columns}} columns and {{megabytes}} MB. Split it in parts.',
    unsupported_type: 'This file cannot be read. Save it as .xlsx or CSV, with no password.',
  },
  ignored: 'These columns are not in the template and will be left out: {{titles, list}}.',
  problems_one:
    'The file has 1 problem, so nothing was imported. Correct it and choose the file again.',
  problems_other:
    'The file has {{count}} problems, so nothing was imported. Correct them and choose the file again.',
  manyProblems:
    'Nothing was imported. These are the first {{count}} problems: correct them and choose the file again.',
  problemList: 'Problems',
  row: 'Row',
  column: 'Column',
  value: 'Value',
  cause: 'Problem',
  preview: 'Preview',
  ready: 'The file has no problems. Check below how it was understood.',
  nothingNew: 'There is nothing new in this file.',
  known_one: '1 consignment was imported before, and stays as it is.',
  known_other: '{{count, number}} consignments were imported before, and stay as they are.',
  alreadyImported: 'Imported before',
  confirm_one: 'Import 1 consignment',
  confirm_other: 'Import {{count, number}} consignments',
  importing: 'Importing…',
  created_one: '1 consignment imported.',
  created_other: '{{count, number}} consignments imported.',
};

const es: typeof en = {
  open: 'Importar',
  title: 'Importar portes',
  template: 'Descargar la plantilla',
  templateName: 'Plantilla de portes',
  howTo:
    'Una fila por línea de mercancía; las filas con la misma referencia, clientes y fecha forman un porte. Los clientes se buscan por NIF, los conductores por correo y los vehículos por matrícula. Deja un lugar vacío para usar la dirección del cliente.',
  drop: 'Suelta aquí un archivo CSV o Excel, o',
  choose: 'Elige un archivo',
  chooseAnother: 'Elegir otro archivo',
  reading: 'Leyendo el archivo…',
  refusals: {
    too_large:
      'Un archivo admite hasta {{rows, number}} filas, {{columns}} columnas y {{megabytes}} MB. Divídelo en partes.',
    unsupported_type: 'No se puede leer este archivo. Guárdalo como .xlsx o CSV, sin contraseña.',
  },
  ignored: 'Estas columnas no están en la plantilla y no se importarán: {{titles, list}}.',
  problems_one:
    'El archivo tiene 1 problema y no se ha importado nada. Corrígelo y vuelve a elegirlo.',
  problems_other:
    'El archivo tiene {{count}} problemas y no se ha importado nada. Corrígelos y vuelve a elegirlo.',
  manyProblems:
    'No se ha importado nada. Estos son los primeros {{count}} problemas: corrígelos y vuelve a elegir el archivo.',
  problemList: 'Problemas',
  row: 'Fila',
  column: 'Columna',
  value: 'Valor',
  cause: 'Problema',
  preview: 'Vista previa',
  ready: 'El archivo no tiene problemas. Comprueba abajo cómo se ha entendido.',
  nothingNew: 'No hay nada nuevo en este archivo.',
  known_one: '1 porte ya se importó y se queda como está.',
  known_other: '{{count, number}} portes ya se importaron y se quedan como están.',
  alreadyImported: 'Ya importado',
  confirm_one: 'Importar 1 porte',
  confirm_other: 'Importar {{count, number}} portes',
  importing: 'Importando…',
  created_one: '1 porte importado.',
  created_other: '{{count, number}} portes importados.',
};

export const imports = { en, es };
