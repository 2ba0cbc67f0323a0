const password = 'copper kettle on the moor';

const login = (name: string, note: string) => ({
  name,
  email: `${name.toLowerCase().replace(' ', '.')}@airedale.example`,
  password,
  note,
});

/** They exist only in a database that the dev entry has seeded. */
export const logins = {
  busy: login('Priya Holroyd', 'a busy day'),
  idle: login('Callum Firth', 'no jobs'),
  deactivated: login('Dennis Sugden', 'deactivated'),
  lapsed: login('Marta Kaye', 'registration expired'),
};

export type Login = typeof logins.busy;
