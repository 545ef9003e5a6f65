import type { Consignment } from '@arriero/core/consignment/consignment';
import type { LinkKind } from '@arriero/core/consignment/links';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../common/Button';
import { Section } from '../common/Page';

function LinkActions({ kind, url }: { kind: LinkKind; url: string }) {
  const { t } = useTranslation();
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(url) });
  return (
    <>
      <a href={url} target="_blank" rel="noreferrer" className="link block truncate py-1 text-sm">
        {url}
      </a>
      <div className="mt-1 flex flex-wrap gap-3">
        <Button onPress={() => copy.mutate()} onBlur={copy.reset}>
          {t(copy.isSuccess ? 'compliance.links.copied' : 'compliance.links.copy')}
        </Button>
        <LinkButton to={`revoke-${kind}`} variant="danger" preventScrollReset>
          {t('compliance.links.revoke')}
        </LinkButton>
      </div>
    </>
  );
}

function PublicLink({ kind, url }: { kind: LinkKind; url: string | null }) {
  const { t } = useTranslation();
  const name = t(`compliance.links.names.${kind}`);
  return (
    <div role="group" aria-label={name}>
      <h3 className="font-bold">{name}</h3>
      {url ? (
        <LinkActions key={url} kind={kind} url={url} />
      ) : (
        <p className="text-stop">{t('compliance.links.revoked')}</p>
      )}
    </div>
  );
}

export function LinksSection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  return (
    <Section title={t('compliance.links.title')}>
      <p className="text-soft">{t('compliance.links.hint')}</p>
      {consignment.decaFileId && <PublicLink kind="deca" url={consignment.decaUrl} />}
      <PublicLink kind="copy" url={consignment.copyUrl} />
    </Section>
  );
}
