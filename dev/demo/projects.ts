import { DEMO_LEADER, DEMO_WORKER } from './people';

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

function listMembers(...displayNames: string[]) {
  return displayNames.map(displayName => ({ displayName }));
}

/** Each team's tasks are in date order: the first are completed and the last are drafts. */
export const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Kitui Clean Water',
    description:
      'Repair and test village water points, and train the committees that run them.',
    sectorCode: '14031',
    locations: [
      ['Mutomo', -1.8467, 38.2085],
      ['Ikutha', -2.0667, 38.1833],
      ['Kitui', -1.367, 38.0106],
      ['Mwingi', -0.9374, 38.0605],
      ['Zombe', -1.4436, 38.2408],
    ],
    teams: [
      {
        name: 'Pump team',
        members: [
          DEMO_LEADER,
          DEMO_WORKER,
          ...listMembers('Joseph Kilonzo', 'Faith Ndunge'),
        ],
        template: 'pump',
        sceneIndex: 0,
        notes: [
          'Removed the old cylinder',
          'Fitted new seals and primed the pump',
          'Travel and site check',
          '',
        ],
        updates: [
          'The pump works again. The apron is cracked on the north side and needs cement before the rains.',
          'Flow measured at 18 litres a minute. The caretaker has the spare seals.',
        ],
        tasks: [
          [
            'Inspect pumps along the Mutomo road',
            'Check each handle, chain and apron, and list the parts needed.',
            40,
          ],
          [
            'Replace rods at well 1',
            'Pull the rising main and replace the corroded rods.',
            32,
          ],
          [
            'Clear the intake pipe',
            'Remove silt from the intake and flush the line.',
            24,
          ],
          [
            'Rebuild the apron at well 2',
            'Break out the cracked slab and cast a new one with a drain.',
            48,
          ],
          [
            'Service the solar pump',
            'Clean the panels and test the controller.',
            16,
          ],
          [
            'Fence the spring box',
            'Keep livestock ten metres from the spring.',
            36,
          ],
          [
            'Disinfect the school tank',
            'Drain, scrub and chlorinate the tank.',
            20,
          ],
          [
            'Repair hand pump at well 4',
            'Replace the worn cylinder and seals, then measure the flow.',
            10,
          ],
          [
            'Test water quality',
            'Sample each working point for chlorine and turbidity.',
            4,
          ],
          [
            'Fit a meter at the kiosk',
            'Install the meter and record its first reading.',
            6,
          ],
          [
            'Train water committee',
            'Show the committee how to grease the chain and keep the fee book.',
            null,
          ],
          ['Chlorinate well 7', 'Shock-chlorinate after the repair.', 3],
          ['Stock spare parts', 'Deliver seals and rods to the ward store.', 5],
        ],
      },
      {
        name: 'Survey team',
        members: listMembers('Grace Mwende', 'Peter Musyoka', 'Amina Yusuf'),
        template: 'training',
        sceneIndex: 3,
        notes: [
          'Household visits',
          'Meeting with the ward chief',
          'Data checks',
          '',
        ],
        updates: [
          'We met the village elders and agreed on the sites to survey.',
          'All households on the east side are now registered.',
        ],
        tasks: [
          [
            'Map water points',
            'Record the position and state of every point in the ward.',
            48,
          ],
          [
            'Register households',
            'List the households that use each point.',
            40,
          ],
          [
            'Hold a village meeting',
            'Present the plan and elect a committee.',
            12,
          ],
          [
            'Count users at the kiosk',
            'Count from dawn to dusk on two days.',
            24,
          ],
          ['Interview caretakers', 'Ask about breakdowns and fees.', 20],
          [
            'Survey borehole sites',
            'Walk the three proposed sites with the landowners.',
            30,
          ],
          [
            'Measure walking times',
            'Time the round trip from the farthest homes.',
            24,
          ],
          ['Check fee records', 'Compare the fee book with the meter.', 16],
          [
            'Visit the health centre',
            'Collect monthly figures on waterborne illness.',
            6,
          ],
          [
            'Survey the sand dam',
            'Measure the depth of sand behind the wall.',
            12,
          ],
          ['Present survey findings', 'Report back to the ward meeting.', 4],
          [
            'Dig test pit at site 2',
            'Dig to two metres and describe the soil.',
            8,
          ],
        ],
      },
    ],
  },
  {
    name: 'Dryland Farming',
    description:
      'Help farmer groups grow drought-tolerant crops and hold rainwater in their soil.',
    sectorCode: '31161',
    locations: [
      ['Kibwezi', -2.4167, 37.9667],
      ['Wote', -1.7833, 37.6333],
      ['Makindu', -2.2833, 37.8167],
      ['Voi', -3.3961, 38.5561],
    ],
    teams: [
      {
        name: 'Farm team',
        members: [...listMembers('Daniel Mutua', 'Esther Wambua'), DEMO_WORKER],
        template: 'training',
        sceneIndex: 1,
        notes: [
          'Marked the contour lines',
          'Demonstration plot',
          'Farmer visits',
          '',
        ],
        updates: [
          'Most seedlings have taken. The group waters them every second day.',
          'The farmers asked for a second session on storing seed.',
        ],
        tasks: [
          ['Enrol farmer groups', 'Register each group and its members.', 30],
          ['Take soil samples', 'Sample five plots per group.', 24],
          [
            'Dig planting pits',
            'Lay out and dig pits on the demonstration plot.',
            48,
          ],
          ['Train on composting', 'Build one heap with each group.', 20],
          ['Build contour bunds', 'Mark the contours and raise the bunds.', 40],
          [
            'Fence the tree nursery',
            'Set posts and thorn fencing around the beds.',
            24,
          ],
          ['Plant sorghum trial', 'Sow three varieties side by side.', 36],
          ['Line the farm pond', 'Smooth the walls and lay the liner.', 40],
          [
            'Distribute seed kits',
            'Give one kit to each registered household.',
            16,
          ],
          ['Check seedling survival', 'Count live seedlings in each bed.', 8],
          [
            'Hold a field day',
            'Show the trial plots to neighbouring groups.',
            12,
          ],
          [
            'Map grazing routes',
            'Walk the dry-season routes with the herders.',
            12,
          ],
        ],
      },
    ],
  },
  {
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
          [
            'Meet school boards',
            'Explain the project and agree the dates.',
            12,
          ],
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
  },
];
