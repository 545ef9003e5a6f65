import logins from '../logins.json';

const PROFILES: Record<string, { name: string; hint: string }> = {
  'ana@ribera.example': { name: 'Ana Ruiz Llorens', hint: 'a full day of work' },
  'oficina@ribera.example': { name: 'Luis Ferrer Gil', hint: 'list and map' },
  'supervision@ribera.example': { name: 'Carmen Vidal Ortega', hint: 'internal notes' },
  'admin@ribera.example': { name: 'Marta Soler Peris', hint: 'the web panel' },
  'ionut@ribera.example': { name: 'Ionuț Popescu', hint: 'loading now' },
  'paco@ribera.example': { name: 'Paco Belda Mas', hint: 'on the road' },
  'nuria@ribera.example': { name: 'Nuria Camps Roig', hint: 'no work yet' },
  'brais@atlantico.example': { name: 'Brais Otero Lago', hint: 'bound for Portugal' },
  'oficina@atlantico.example': { name: 'Uxía Pazos Rey', hint: 'list and map' },
  'supervision@atlantico.example': { name: 'Manuel Seoane Paz', hint: 'internal notes' },
  'admin@atlantico.example': { name: 'Sabela Castro Vila', hint: 'the web panel' },
};

/** Who is behind each test login. */
export const PEOPLE = logins.map((login) => ({
  ...login,
  ...(PROFILES[login.email] ?? { name: login.email, hint: '' }),
}));
export type Person = (typeof PEOPLE)[number];
