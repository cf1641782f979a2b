export const routes = [
  { name: 'Scan', path: 'scan', title: 'Scan a bag', getComponent: () => require('./Scan').Scan },
];
