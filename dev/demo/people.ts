export const DEMO_COORDINATOR = {
  displayName: 'Demo Coordinator',
  email: 'coordinator@example.org',
  password: 'waypost-demo',
};
export const DEMO_LEADER = {
  displayName: 'Demo Leader',
  email: 'leader@example.org',
};
export const DEMO_WORKER = {
  displayName: 'Demo Worker',
  email: 'worker@example.org',
};
