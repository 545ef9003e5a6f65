import { useTranslation } from 'react-i18next';
import { useClients, useCompany, useUsers, useVehicles } from '../api/records';
import { LinkButton } from '../common/Button';
import { Chip } from '../common/Chip';
import { LoadingIndicator } from '../common/QueryResult';
import { Section } from '../common/Page';

/** The onboarding checklist, shown until the company has a consignment. */
export function FirstSteps() {
  const { t } = useTranslation();
  const company = useCompany().data;
  const users = useUsers().data?.users;
  const vehicles = useVehicles().data?.vehicles;
  const clients = useClients().data?.clients;
  if (!company || !users || !vehicles || !clients) return <LoadingIndicator />;

  const steps = [
    { name: 'company', to: '/company', isDone: company.address !== '' },
    { name: 'driver', to: '/users/new', isDone: users.some(({ role }) => role === 'driver') },
    { name: 'vehicle', to: '/vehicles/new', isDone: vehicles.length > 0 },
    { name: 'shipper', to: '/clients/new', isDone: clients.length > 0 },
    { name: 'consignee', to: '/clients/new?kind=consignee', isDone: clients.length > 1 },
    { name: 'consignment', to: '/consignments/new', isDone: false },
  ] as const;
  const next = steps.find(({ isDone }) => !isDone);

  return (
    <div className="max-w-3xl">
      <Section title={t('firstSteps.title')}>
        <ol className="space-y-2">
          {steps.map((step, index) => (
            <li
              key={step.name}
              aria-current={step === next && 'step'}
              className="flex flex-wrap items-center gap-4 rounded-xl p-3 aria-[current=step]:bg-wash"
            >
              <span className="flex size-8 items-center justify-center rounded-full bg-ink font-bold text-white">
                {index + 1}
              </span>
              <p className="grow basis-48">
                <strong className="block">{t(`firstSteps.${step.name}.title`)}</strong>
                <span className="text-soft">{t(`firstSteps.${step.name}.why`)}</span>
              </p>
              {step.isDone ? (
                <Chip tone="ok">{t('firstSteps.done')}</Chip>
              ) : (
                <LinkButton
                  to={step.to}
                  state={{ isOnboarding: true }}
                  variant={step === next ? 'primary' : 'plain'}
                >
                  {t(`firstSteps.${step.name}.action`)}
                </LinkButton>
              )}
            </li>
          ))}
        </ol>
      </Section>
    </div>
  );
}
