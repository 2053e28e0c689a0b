import { DEMO_LEADER, DEMO_WORKER } from '../people';
import { listMembers, type DemoProject } from './demoProject';

export const CLEAN_WATER: DemoProject = {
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
        ['Register households', 'List the households that use each point.', 40],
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
};
