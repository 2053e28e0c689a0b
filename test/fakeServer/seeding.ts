import { randomInt, randomUUID } from 'node:crypto';
import {
  ACCESS_CODE_LIFETIME_MS,
  formatQrPayload,
  getNextStatus,
  normalizeEmail,
} from '@waypost/domain';
import { createSession } from './auth';
import { storeFile } from './media';
import { storeItem } from './push';

function createPlanningHelpers(store) {
  const changeActivity = ({ id }, fields) =>
    store.change(store.find('activities', id), fields);
  const applyAction = (activity, action, fields) =>
    changeActivity(activity, {
      status: getNextStatus(
        store.find('activities', activity.id).status,
        action,
      ),
      ...fields,
    });
  return {
    addUser: (fields = {}) =>
      store.insert('users', {
        displayName: 'Test Worker',
        email: `${randomUUID()}@example.org`,
        role: 'worker',
        locale: null,
        active: true,
        ...fields,
      }),
    addProject: (fields = {}) =>
      store.insert('projects', {
        name: 'Clean Water',
        description: '',
        startDate: '2026-01-01',
        endDate: null,
        ...fields,
      }),
    addTeam: (project, { leader, members = [], name = 'Pump team' }) =>
      store.insert('teams', {
        projectId: project.id,
        name,
        leaderId: leader.id,
        memberIds: [...new Set([leader, ...members].map(({ id }) => id))],
        formerMemberIds: [],
      }),
    /** Passing the `id` of a template adds its next version. */
    addTemplate: (fields = {}) =>
      store.insert('templates', {
        name: 'Pump report',
        declarationText: null,
        declarationTranslations: {},
        fields: [],
        ...fields,
        version: (store.find('templates', fields.id)?.version ?? 0) + 1,
      }),
    addActivity: (team, fields = {}) =>
      store.insert('activities', {
        projectId: team.projectId,
        teamId: team.id,
        templateId: null,
        title: 'Repair hand pump',
        description: '',
        locationName: '',
        lat: null,
        lng: null,
        startDate: '2026-03-01',
        plannedHours: null,
        status: 'released',
        sendBackReason: null,
        releasedAt: store.getNow().toISOString(),
        completedAt: null,
        ...fields,
      }),
    changeActivity,
    completeActivity: activity =>
      applyAction(activity, 'complete', {
        completedAt: store.getNow().toISOString(),
      }),
    reopenActivity: activity =>
      applyAction(activity, 'reopen', { completedAt: null }),
    sendActivityBack: (activity, sendBackReason) =>
      applyAction(activity, 'reject_completion', { sendBackReason }),
    setLeader: (team, leader) => store.change(team, { leaderId: leader.id }),
    addMember: (team, user) =>
      store.change(team, { memberIds: [...team.memberIds, user.id] }),
    removeMember: (team, user) =>
      store.change(team, {
        memberIds: team.memberIds.filter(id => id !== user.id),
        formerMemberIds: [...team.formerMemberIds, user.id],
      }),
  };
}

function createAccountHelpers(store, serverUrl) {
  return {
    issueCode(user, fields = {}) {
      const accessCode = {
        userId: user.id,
        email: normalizeEmail(user.email),
        code: String(randomInt(100_000, 1_000_000)),
        qrToken: randomUUID(),
        expiresAt: new Date(
          store.getNow().getTime() + ACCESS_CODE_LIFETIME_MS,
        ).toISOString(),
        attemptCount: 0,
        ...fields,
      };
      store.accessCodes = [
        ...store.accessCodes.filter(({ userId }) => userId !== user.id),
        accessCode,
      ];
      return {
        ...accessCode,
        qrPayload: formatQrPayload({ serverUrl, qrToken: accessCode.qrToken }),
      };
    },
    /** Returns what a sign-in would. */
    createSession: user => createSession(store, user),
    deactivateUser: user => store.change(user, { active: false }),
    expireAccessTokens: () =>
      store.sessions.forEach(session => (session.accessToken = randomUUID())),
    expireSessions: () => void store.sessions.splice(0),
  };
}

function createRecordHelpers(store) {
  const addItem = (user, item) =>
    storeItem(store, user.id, {
      id: randomUUID(),
      createdAt: store.getNow().toISOString(),
      ...item,
    });
  return {
    /** Stores a push item as if another phone had sent it, without validation. */
    addItem,
    addTimeEntry: (user, activity, fields) =>
      addItem(user, {
        type: 'time_entry',
        activityId: activity.id,
        date: activity.startDate,
        minutes: 60,
        ...fields,
      }),
    addFile: (attachment, content) =>
      void storeFile(store, attachment, content),
    /** Returns a function that restores the backup. */
    createBackup() {
      const backup = structuredClone(
        Object.fromEntries(
          Object.entries(store).filter(
            ([, value]) => typeof value !== 'function',
          ),
        ),
      );
      return () =>
        void Object.assign(store, backup, { databaseEpoch: randomUUID() });
    },
    voidRecord: (record, voidReason) =>
      store.change(record, {
        voidedAt: store.getNow().toISOString(),
        voidReason,
      }),
  };
}

export function createSeedingHelpers(store, serverUrl) {
  return {
    ...createPlanningHelpers(store),
    ...createAccountHelpers(store, serverUrl),
    ...createRecordHelpers(store),
  };
}
