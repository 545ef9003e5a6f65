import type { UserRecord } from '@arriero/core/accounts/administration';
import { useTranslation } from 'react-i18next';
import { useLocation, useParams } from 'react-router';
import { useUsers } from '../api/records';
import { LinkButton } from '../common/Button';
import { QueryResult } from '../common/QueryResult';
import { RecordsPage } from '../common/RecordsPage';
import type { Column } from '../common/Table';
import { EditUserDialog, NewUserDialog, ResetPasswordDialog } from './dialogs';

export function UsersPage() {
  const { t } = useTranslation();
  const { action } = useParams();
  const { search } = useLocation();

  const columns: Column<UserRecord>[] = [
    { title: t('fields.email'), cell: ({ email }) => email, kind: 'wide' },
    { title: t('users.role'), cell: ({ role }) => t(`users.roles.${role}`) },
    {
      title: t('fields.password'),
      cell: ({ id, name }) => (
        <LinkButton
          variant="link"
          to={`/users/${id}/password${search}`}
          aria-label={t('users.resetFor', { name })}
          preventScrollReset
        >
          {t('users.reset')}
        </LinkButton>
      ),
    },
  ];

  function renderEditor(user?: UserRecord) {
    if (!user) return <NewUserDialog />;
    return action === 'password' ? (
      <ResetPasswordDialog user={user} />
    ) : (
      <EditUserDialog user={user} />
    );
  }

  return (
    <QueryResult query={useUsers()}>
      {({ users }) => (
        <RecordsPage
          kind="users"
          records={users}
          nameColumn={{ title: t('fields.name'), cell: ({ name }) => name }}
          columns={columns}
          getSearchTexts={({ name, email }) => [name, email]}
          isInactive={({ disabled }) => disabled}
          renderEditor={renderEditor}
        />
      )}
    </QueryResult>
  );
}
