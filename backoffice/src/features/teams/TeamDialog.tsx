import { SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { ProjectSelect } from '../../components/EntitySelects';
import { FormDialog } from '../../components/FormDialog';
import { useNotify } from '../../hooks/useNotify';
import { useValidators } from '../../hooks/useValidators';
import { MemberList } from './MemberList';
import { MemberPicker } from './MemberPicker';
import type { Person } from './PersonLabel';

interface TeamDialogProps {
  /** Absent for a new team. */
  team?: Schemas['Team'];
  defaultProjectId?: string;
  onClose: () => void;
}

export function TeamDialog({
  team,
  defaultProjectId,
  onClose,
}: TeamDialogProps) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { requireText, requireValue } = useValidators();
  const createTeam = api.useMutation('post', '/admin/teams');
  const editTeam = api.useMutation('patch', '/admin/teams/{id}');
  const initialMembers: Person[] = team?.members ?? [];
  const form = useForm({
    initialValues: {
      name: team?.name ?? '',
      projectId: team?.projectId ?? defaultProjectId ?? '',
      leaderId: team?.leaderId ?? '',
      members: initialMembers,
      expectedVersion: team?.version,
    },
    validate: {
      name: requireText(MAX_NAME_LENGTH),
      projectId: requireValue,
      leaderId: id => (id ? null : t('teams.members.leaderRequired')),
    },
  });
  const { members, leaderId, projectId } = form.values;
  const memberIds = members.map(({ id }) => id);

  function addMember(person: Person) {
    form.setFieldValue('members', current => [
      person,
      ...current.filter(({ id }) => id !== person.id),
    ]);
    form.setFieldValue('leaderId', current => current || person.id);
  }

  function removeMember(id: string) {
    form.setValues({
      members: members.filter(member => member.id !== id),
      leaderId: id === leaderId ? '' : leaderId,
    });
  }

  async function saveTeam({ name, expectedVersion }: typeof form.values) {
    const body = { name, projectId, leaderId, memberIds };
    await (team
      ? editTeam.mutateAsync({
          params: { path: { id: team.id } },
          body: { ...body, expectedVersion },
        })
      : createTeam.mutateAsync({ body }));
    notifySuccess(t(team ? 'common.saved' : 'teams.teamCreated'));
  }

  return (
    <FormDialog
      title={t(team ? 'teams.editTeam' : 'teams.newTeam')}
      submitLabel={team ? undefined : t('teams.createTeam')}
      size="lg"
      form={form}
      onSubmit={saveTeam}
      onClose={onClose}
    >
      <SimpleGrid cols={2} spacing="lg">
        <TextInput
          label={t('teams.teamName')}
          withAsterisk
          data-autofocus
          {...form.getInputProps('name')}
        />
        <ProjectSelect
          label={t('common.project')}
          withAsterisk
          readOnly={Boolean(team)}
          {...form.getInputProps('projectId')}
          value={projectId || null}
        />
      </SimpleGrid>
      <Stack gap="sm">
        <MemberPicker
          memberIds={memberIds}
          error={form.errors.leaderId}
          onAdd={addMember}
        />
        <MemberList
          members={members}
          leaderId={leaderId}
          onLeaderChange={id => form.setFieldValue('leaderId', id)}
          onRemove={removeMember}
        />
      </Stack>
    </FormDialog>
  );
}
