import { fetchClient } from '../api/client';
import { RemoteSelect, type EntitySelectProps } from './RemoteSelect';

async function requireData<Data>(
  request: Promise<{ data?: Data; error?: unknown }>,
): Promise<Data> {
  const { data, error } = await request;
  if (data === undefined) {
    throw error;
  }
  return data;
}

function toOption({ id, name }: { id: string; name: string }) {
  return { value: id, label: name };
}

function toUserOption(user: {
  id: string;
  displayName: string;
  email: string;
}) {
  return { value: user.id, label: user.displayName, description: user.email };
}

export function ProjectSelect(props: EntitySelectProps) {
  return (
    <RemoteSelect
      {...props}
      sourceKey={['projects']}
      fetchOptions={async query =>
        (
          await requireData(
            fetchClient.GET('/admin/projects', { params: { query } }),
          )
        ).items.map(toOption)
      }
      fetchOption={async id =>
        toOption(
          await requireData(
            fetchClient.GET('/admin/projects/{id}', {
              params: { path: { id } },
            }),
          ),
        )
      }
    />
  );
}

export function TeamSelect({
  projectId,
  ...props
}: EntitySelectProps & { projectId?: string }) {
  return (
    <RemoteSelect
      {...props}
      sourceKey={['teams', projectId]}
      fetchOptions={async query =>
        (
          await requireData(
            fetchClient.GET('/admin/teams', {
              params: { query: { ...query, projectId } },
            }),
          )
        ).items.map(team => ({
          ...toOption(team),
          description: projectId ? undefined : team.projectName,
        }))
      }
      fetchOption={async id =>
        toOption(
          await requireData(
            fetchClient.GET('/admin/teams/{id}', { params: { path: { id } } }),
          ),
        )
      }
    />
  );
}

export function UserSelect(props: EntitySelectProps) {
  return (
    <RemoteSelect
      {...props}
      sourceKey={['users']}
      fetchOptions={async query =>
        (
          await requireData(
            fetchClient.GET('/admin/users', { params: { query } }),
          )
        ).items.map(toUserOption)
      }
      fetchOption={async id =>
        toUserOption(
          await requireData(
            fetchClient.GET('/admin/users/{id}', { params: { path: { id } } }),
          ),
        )
      }
    />
  );
}

export function TemplateSelect(props: EntitySelectProps) {
  return (
    <RemoteSelect
      {...props}
      sourceKey={['templates']}
      fetchOptions={async query =>
        (
          await requireData(
            fetchClient.GET('/admin/templates', { params: { query } }),
          )
        ).items.map(toOption)
      }
      fetchOption={async id =>
        toOption(
          await requireData(
            fetchClient.GET('/admin/templates/{id}', {
              params: { path: { id } },
            }),
          ),
        )
      }
    />
  );
}
