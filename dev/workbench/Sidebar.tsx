import { PEOPLE, type Person } from '../demo/people';

interface Props {
  apiUrl: string;
  onSignIn: (values: string[]) => void;
}

const ADMINS = PEOPLE.filter(({ role }) => role === 'admin');
const staffOf = ({ companyCode }: Person) =>
  PEOPLE.filter((person) => person.companyCode === companyCode && person.role !== 'admin');

export function Sidebar({ apiUrl, onSignIn }: Props) {
  return (
    <aside className="hidden w-72 shrink-0 flex-col gap-4 overflow-y-auto bg-night p-5 text-white lg:flex">
      <header className="flex items-center gap-3">
        <img src="/icon.svg" alt="" className="h-11 w-11 rounded-xl" />
        <div>
          <h1 className="text-xl font-bold leading-6 text-brand">Arriero</h1>
          <p className="text-rule">Development workbench</p>
        </div>
      </header>
      <p className="text-rule">Choose a user to sign in as.</p>

      {ADMINS.map((admin, index) => (
        <details
          key={admin.email}
          name="company"
          open={index === 0}
          className="border-t border-dusk pt-3"
        >
          <summary className="cursor-pointer font-bold">Company {admin.companyCode}</summary>
          <div className="-mx-2 my-2 grid">
            {staffOf(admin).map(({ companyCode, email, password, role, hint }) => (
              <button
                key={email}
                onClick={() => onSignIn([companyCode, email, password])}
                className="group flex items-center justify-between rounded-lg px-2 py-1.5 text-left hover:bg-dusk"
              >
                <span>
                  <b className="capitalize">{role}</b> · {hint}
                  <span className="block text-xs text-rule">{email}</span>
                </span>
                <span aria-hidden className="text-line group-hover:text-brand">
                  →
                </span>
              </button>
            ))}
          </div>
          <div className="rounded-xl bg-dusk p-3">
            <a
              href={`${apiUrl}/panel/`}
              target="_blank"
              className="font-bold text-brand hover:underline"
            >
              Admin · open the web panel ↗
            </a>
            <dl className="mt-2 grid grid-cols-[auto_1fr] gap-x-2 gap-y-1 text-xs [&>dd]:select-all [&>dt]:text-rule">
              <dt>Code</dt>
              <dd>{admin.companyCode}</dd>
              <dt>E-mail</dt>
              <dd>{admin.email}</dd>
              <dt>Password</dt>
              <dd>{admin.password}</dd>
            </dl>
          </div>
        </details>
      ))}
    </aside>
  );
}
