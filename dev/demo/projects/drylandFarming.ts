import { DEMO_WORKER } from '../people';
import { listMembers, type DemoProject } from './demoProject';

export const DRYLAND_FARMING: DemoProject = {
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
};
