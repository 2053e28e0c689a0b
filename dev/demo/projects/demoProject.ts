export type TemplateName = 'pump' | 'training' | 'construction';

export interface DemoTeam {
  name: string;
  /** The first is the leader. */
  members: { displayName: string; email?: string }[];
  template: TemplateName;
  /** Title, description and planned hours. */
  tasks: [string, string, number | null][];
  notes: string[];
  updates: string[];
  sceneIndex: number;
}

export interface DemoProject {
  name: string;
  description: string;
  sectorCode: string;
  /** Name, latitude and longitude. */
  locations: [string, number, number][];
  teams: DemoTeam[];
}

export function listMembers(...displayNames: string[]) {
  return displayNames.map(displayName => ({ displayName }));
}
