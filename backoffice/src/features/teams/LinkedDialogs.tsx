import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Dialog } from '../../components/Dialog';
import { ErrorState } from '../../components/ErrorState';
import { useUrlParams } from '../../hooks/useUrlFilters';
import { TeamDialog } from './TeamDialog';
import { UserDialog } from './UserDialog';

/** The value of the `team` or `person` parameter that opens an empty form. Any other value is an id. */
export const NEW_ENTITY = 'new';

interface EditorProps {
  id: string;
  onClose: () => void;
}

interface LoadedDialogProps<Data> {
  query: UseQueryResult<Data, unknown>;
  onClose: () => void;
  children: (data: Data) => ReactNode;
}

function LoadedDialog<Data>({
  query,
  onClose,
  children,
}: LoadedDialogProps<Data>) {
  const { t } = useTranslation();
  // A form takes its values once, so it must not start from a cached version.
  if (query.isFetchedAfterMount && query.data !== undefined) {
    return children(query.data);
  }
  return (
    query.isError && (
      <Dialog title={t('common.edit')} onClose={onClose}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Dialog>
    )
  );
}

function TeamEditor({ id, onClose }: EditorProps) {
  const query = api.useQuery('get', '/admin/teams/{id}', {
    params: { path: { id } },
  });
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {team => <TeamDialog team={team} onClose={onClose} />}
    </LoadedDialog>
  );
}

function UserEditor({ id, onClose }: EditorProps) {
  const query = api.useQuery('get', '/admin/users/{id}', {
    params: { path: { id } },
  });
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {user => <UserDialog user={user} onClose={onClose} />}
    </LoadedDialog>
  );
}

/** Shows the form that the URL names. */
export function LinkedDialogs() {
  const { params, setParams } = useUrlParams();
  const teamId = params.get('team');
  const userId = params.get('person');
  const closeForm = () => setParams({ team: null, person: null });

  if (teamId === NEW_ENTITY) {
    return (
      <TeamDialog
        defaultProjectId={params.get('projectId') ?? undefined}
        onClose={closeForm}
      />
    );
  }
  if (userId === NEW_ENTITY) {
    return <UserDialog onClose={closeForm} />;
  }
  if (teamId) {
    return <TeamEditor key={teamId} id={teamId} onClose={closeForm} />;
  }
  return userId && <UserEditor key={userId} id={userId} onClose={closeForm} />;
}
