import { z } from 'zod';
import {
  expectedVersionSchema,
  idSchema,
  nameSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas';

const MAX_TEAM_MEMBER_COUNT = 500;

const teamFieldsSchema = z.object({
  projectId: idSchema,
  name: nameSchema,
  leaderId: idSchema,
  memberIds: z
    .array(idSchema)
    .max(MAX_TEAM_MEMBER_COUNT)
    .meta({ description: 'The leader is a member, whether listed or not.' }),
});

export const teamSchema = teamFieldsSchema
  .extend({
    id: idSchema,
    orgId: idSchema,
    projectName: z.string(),
    leaderName: z.string(),
    members: z.array(
      z.object({
        id: idSchema,
        displayName: z.string(),
        email: z.string(),
        active: z.boolean(),
      }),
    ),
    version: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Team' });

export const newTeamSchema = teamFieldsSchema.partial({ memberIds: true });

export const teamChangesSchema = teamFieldsSchema
  .partial()
  .extend({ expectedVersion: expectedVersionSchema });

export const teamCopySchema = z.object({
  projectId: idSchema,
  name: nameSchema.optional(),
});

export const teamQuerySchema = searchQuerySchema.extend({
  projectId: idSchema.optional(),
});

export type NewTeam = z.output<typeof newTeamSchema>;
export type TeamChanges = z.output<typeof teamChangesSchema>;
export type TeamCopy = z.output<typeof teamCopySchema>;
export type TeamQuery = z.output<typeof teamQuerySchema>;
export type Team = z.output<typeof teamSchema>;
