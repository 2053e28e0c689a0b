import { listMembers, type DemoProject } from './demoProject';

export const COAST_SANITATION: DemoProject = {
  name: 'Coast Sanitation',
  description: 'Build school latrines and teach hygiene in coastal villages.',
  sectorCode: '14032',
  locations: [
    ['Malindi', -3.2192, 40.1169],
    ['Kilifi', -3.6305, 39.8499],
    ['Garsen', -2.2697, 40.1069],
    ['Kwale', -4.1737, 39.4521],
  ],
  teams: [
    {
      name: 'Building team',
      members: listMembers('Omar Salim', 'Kahindi Charo', 'Mercy Dama'),
      template: 'construction',
      sceneIndex: 2,
      notes: [
        'Blockwork',
        'Mixed and poured concrete',
        'Collected materials',
        '',
      ],
      updates: [
        'The walls are up to roof height. Timber arrives on Thursday.',
        'Doors and locks are fitted, and the head teacher has the keys.',
      ],
      tasks: [
        [
          'Mark out latrine sites',
          'Agree each site with the head teacher.',
          16,
        ],
        ['Dig latrine pits', 'Dig and line two pits.', 48],
        ['Cast floor slabs', 'Cast and cure four slabs.', 36],
        [
          'Install a rainwater tank',
          'Set the tank on its base and fit the gutters.',
          24,
        ],
        ['Build handwashing stand', 'Build a stand with six taps.', 30],
        [
          'Build school latrines',
          'Raise the walls and roof of a four-door block.',
          120,
        ],
        [
          'Fit doors and vents',
          'Hang the doors and screen the vent pipes.',
          24,
        ],
        ['Build an access ramp', 'Cast a ramp with a handrail.', 32],
        ['Paint the latrine block', 'Two coats inside and out.', 16],
        ['Dig a soak pit', 'Drain the handwashing stand.', 10],
        [
          'Hand over to the school',
          'Inspect the block with the school board.',
          3,
        ],
        ['Repair the market latrine', 'Replace the roof sheets.', 14],
      ],
    },
    {
      name: 'Hygiene team',
      members: listMembers('Halima Said', 'Ruth Kadzo'),
      template: 'training',
      sceneIndex: 4,
      notes: ['Class with the upper grades', 'Home visits', ''],
      updates: [
        'The health club has elected its officers.',
        'Soap is in use at every stand that we visited.',
      ],
      tasks: [
        ['Meet school boards', 'Explain the project and agree the dates.', 12],
        ['Survey hygiene habits', 'Visit thirty homes.', 30],
        ['Start a school health club', 'Recruit pupils and a patron.', 16],
        ['Train health volunteers', 'Run the two-day course.', 28],
        ['Teach soap making', 'Make one batch with the women’s group.', 14],
        ['Visit households', 'Follow up on the survey.', 36],
        ['Paint hygiene murals', 'Paint two walls with the health club.', 20],
        ['Run a handwashing day', 'Hold games and a demonstration.', 12],
        ['Check soap supplies', 'Count the stock at each school.', 4],
        ['Train teachers', 'Hand over the lesson cards.', 8],
        ['Hold hygiene class', 'Teach the lower grades.', null],
      ],
    },
  ],
};
